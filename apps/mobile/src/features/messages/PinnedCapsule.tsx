import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { Capsule } from '../../ui/Capsule';
import type { ChatProps } from '../chats/ChatRoute';
import { isStored, useChatControls } from './chat-controls';
import { summarizeMessage } from './message-summary';

export function PinnedCapsule({ chat: { pinnedMessageView: message } }: ChatProps): ReactNode {
  const { jumpToMessage } = useChatControls();
  if (!message || !isStored(message)) return null;
  return (
    <Capsule
      icon={Pin}
      title={t('messages.pinned')}
      text={summarizeMessage(message)}
      onPress={() => jumpToMessage(message.seq)}
    />
  );
}
