import { updateAccount } from '@messenger/client';
import { displayNameSchema, usernameSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { DiscardConfirmation } from '../../ui/form/DiscardConfirmation';
import { createOptionalFieldSchema } from '../../ui/form/optional-field';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { AvatarPicker } from '../media/picker/AvatarPicker';
import { useAccount } from './use-account';

const profileSchema = z.object({
  displayName: displayNameSchema,
  username: createOptionalFieldSchema(usernameSchema),
});

export function ProfileForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?: () => void;
}): ReactNode {
  const client = useClient();
  const { id, displayName, username, avatarKey } = useAccount();
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: { displayName, username: username ?? '' },
    fieldByErrorCode: { username_taken: 'username' },
    onSubmit: (changes) => updateAccount(client, changes).then(onSaved),
  });

  return (
    <>
      <AvatarPicker
        subject={{ id, name: displayName, avatarKey }}
        onChange={(newKey) => updateAccount(client, { avatarKey: newKey })}
      />
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label={t('users.name')}
        invalidText={t('users.invalidName')}
      />
      <TextField
        form={form}
        name="username"
        kind="username"
        label={t('users.username')}
        invalidText={t('users.invalidUsername')}
        isLast
      />
      <SubmitButton form={form} label={submitLabel} />
      {onSaved && <DiscardConfirmation form={form} />}
    </>
  );
}
