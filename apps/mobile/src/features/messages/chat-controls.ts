import type { MessageView } from '@messenger/client';
import { createContext, type SetStateAction } from 'react';
import { useRequiredContext } from '../../ui/use-required-context';

export interface StoredMessageView extends MessageView {
  seq: number;
}

export function isStored(message: MessageView): message is StoredMessageView {
  return message.seq !== null;
}

export interface ComposerMode {
  type: 'reply' | 'edit';
  message: StoredMessageView;
}

/** What a message row can ask of its chat screen. The object never changes, so it re-renders no row. */
export interface ChatControls {
  setComposerMode: (mode: SetStateAction<ComposerMode | null>) => void;
  jumpToMessage: (seq: number) => void;
  playEffect: (message: MessageView) => void;
}

export const ChatControlsContext = createContext<ChatControls | null>(null);

export function useChatControls(): ChatControls {
  return useRequiredContext(ChatControlsContext, 'ChatControlsContext');
}
