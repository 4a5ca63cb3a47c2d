import { setContactName } from '@messenger/client';
import { router } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useWithConfirmation } from '../../ui/ActionSheet';
import { Section } from '../../ui/Section';
import { SectionRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';
import type { UserProps } from '../users/UserRoute';

export function ContactSection({ user }: UserProps): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const { contactName } = user;
  const removeAction = {
    icon: UserMinus,
    label: t('contacts.remove'),
    isDestructive: true,
    onPress: () => runAction(setContactName(client, user, undefined)),
  };

  return (
    <Section>
      <SectionRow
        icon={contactName ? UserPen : UserPlus}
        iconColor={palette.teal}
        label={t(contactName ? 'contacts.rename' : 'contacts.add')}
        onPress={() => router.push(`/users/${user.id}/contact`)}
      />
      {contactName && (
        <SectionRow
          {...withConfirmation(removeAction, t('contacts.removeQuestion', { name: contactName }))}
        />
      )}
    </Section>
  );
}
