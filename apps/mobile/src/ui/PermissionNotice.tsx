import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { t } from '../i18n/translate';
import { useRunAction } from '../shell/use-run-action';
import { ConfirmationSheet } from './ActionSheet';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

type PermissionName = 'contacts' | 'camera' | 'microphone' | 'photos' | 'notifications';

function usePermissionContent(permission: PermissionName): {
  title: string;
  description: string;
  action: ButtonProps;
} {
  const runAction = useRunAction();
  return {
    title: t(`permissions.title.${permission}`),
    description: t(`permissions.explanation.${permission}`),
    action: { label: t('permissions.openSettings'), onPress: () => runAction(Linking.openSettings()) },
  };
}

/** Explains a denied permission, in place of the content that needs it. */
export function PermissionNotice({ permission }: { permission: PermissionName }): ReactNode {
  return <EmptyState icon={ShieldAlert} {...usePermissionContent(permission)} />;
}

/** Explains a denied permission, for showOverlay. */
export function PermissionSheet({ permission }: { permission: PermissionName }): ReactNode {
  const content = usePermissionContent(permission);
  return <ConfirmationSheet {...content} action={{ ...content.action, icon: Settings }} />;
}
