import type { MessageStatus } from '@messenger/client';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n/translate';

const ICON_BY_STATUS: Record<MessageStatus, LucideIcon> = {
  pending: Clock,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
  failed: CircleAlert,
};

interface StatusIconProps {
  status: MessageStatus;
  color: string;
  readColor: string;
}

export function StatusIcon({ status, color, readColor }: StatusIconProps): ReactNode {
  const Icon = ICON_BY_STATUS[status];
  const isRead = status === 'read';
  return (
    <View role="img" aria-label={t(`messages.status.${status}`)}>
      <Icon size={15} color={isRead ? readColor : color} strokeWidth={isRead ? 3 : 1.75} />
    </View>
  );
}
