import type { MessageStatus } from '@messenger/client';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { LabeledIcon } from '../../../ui/LabeledIcon';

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
  const isRead = status === 'read';
  return (
    <LabeledIcon
      icon={ICON_BY_STATUS[status]}
      label={t(`messages.status.${status}`)}
      color={isRead ? readColor : color}
      strokeWidth={isRead ? 3 : 1.75}
    />
  );
}
