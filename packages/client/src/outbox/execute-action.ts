import type { ClientContext } from '../client';
import { executeSetPinnedMessage, executeUpdateChatSettings } from '../features/chats/chat-actions';
import { executeSetContactName } from '../features/contacts/edit-contacts';
import { executeCancelUpload } from '../features/media/media-cleanup';
import {
  executeDeleteMessage,
  executeEditMessage,
  executeSetReaction,
} from '../features/messages/message-actions';
import { executeSendMessage } from '../features/messages/send-message';
import {
  executeDeleteStory,
  executePostStory,
  executeSetStoriesMuted,
  executeViewStory,
} from '../features/stories/story-actions';
import type { OutboxAction } from './outbox-action';

/** Sends action to the server and stores the result. */
export function executeAction(context: ClientContext, action: OutboxAction): Promise<void> {
  switch (action.type) {
    case 'sendMessage':
      return executeSendMessage(context, action);
    case 'cancelUpload':
      return executeCancelUpload(context, action);
    case 'editMessage':
      return executeEditMessage(context, action);
    case 'deleteMessage':
      return executeDeleteMessage(context, action);
    case 'setReaction':
      return executeSetReaction(context, action);
    case 'setPinnedMessage':
      return executeSetPinnedMessage(context, action);
    case 'updateChatSettings':
      return executeUpdateChatSettings(context, action);
    case 'setContactName':
      return executeSetContactName(context, action);
    case 'postStory':
      return executePostStory(context, action);
    case 'deleteStory':
      return executeDeleteStory(context, action);
    case 'viewStory':
      return executeViewStory(context, action);
    case 'setStoriesMuted':
      return executeSetStoriesMuted(context, action);
  }
}
