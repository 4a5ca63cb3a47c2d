import { setContactName } from '@messenger/client';
import { displayNameSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { DiscardConfirmation } from '../../ui/form/DiscardConfirmation';
import { FormScreen } from '../../ui/form/FormScreen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { navigateBack } from '../../ui/Header';
import { getUserName } from '../users/user-display';
import type { UserProps } from '../users/UserRoute';

export function EditContactScreen({ user }: UserProps): ReactNode {
  const client = useClient();
  const form = useAppForm({
    schema: z.object({ name: displayNameSchema }),
    defaultValues: { name: getUserName(user) },
    onSubmit: ({ name }) => setContactName(client, user, name).then(navigateBack),
  });
  return (
    <FormScreen
      title={t(user.contactName ? 'contacts.rename' : 'contacts.add')}
      description={t('contacts.nameDescription')}
    >
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('users.name')}
        invalidText={t('users.invalidName')}
        autoFocus
        isLast
      />
      <SubmitButton form={form} label={t('general.save')} />
      <DiscardConfirmation form={form} />
    </FormScreen>
  );
}
