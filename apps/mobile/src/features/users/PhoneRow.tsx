import { formatPhoneNumber, type User } from '@messenger/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { t } from '../../i18n/translate';
import { useCopyText } from '../../shell/use-copy-text';
import { useRunAction } from '../../shell/use-run-action';
import { ActionSheet } from '../../ui/ActionSheet';
import { useOverlay } from '../../ui/OverlayProvider';
import { ValueRow } from '../../ui/SectionRow';
import { useStartCall } from '../calls/use-start-call';

export function PhoneRow({ user, phone }: { user: User; phone: string }): ReactNode {
  const startCall = useStartCall();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const copyText = useCopyText();
  const formattedPhone = formatPhoneNumber(phone);
  const actions = [
    { icon: Phone, label: t('calls.callInApp'), onPress: () => startCall(user) },
    {
      icon: Smartphone,
      label: t('settings.phoneCall'),
      onPress: () => runAction(Linking.openURL(`tel:${phone}`)),
    },
    { icon: Copy, label: t('settings.copyPhone'), onPress: () => copyText(phone) },
  ];
  return (
    <ValueRow
      label={t('settings.phone')}
      value={formattedPhone}
      onPress={() => showOverlay(<ActionSheet title={formattedPhone} actions={actions} />)}
    />
  );
}
