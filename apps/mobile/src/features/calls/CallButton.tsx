import type { User } from '@messenger/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { useStartCall } from './use-start-call';

export function CallButton({ peer }: { peer: User | null }): ReactNode {
  const startCall = useStartCall();
  if (!peer || peer.isDeleted || peer.isBlocked) return null;
  return <IconButton icon={Phone} label={t('calls.call')} onPress={() => startCall(peer)} />;
}
