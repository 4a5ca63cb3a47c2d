import type { ClientContext } from '../client';
import { executeDeleteMessage } from '../features/messages/delete-message';
import { executeSendMessage } from '../features/messages/send-message';
import type { OutboxAction } from './outbox-action';

/** Sends action to the server and stores the result. */
export function executeAction(context: ClientContext, action: OutboxAction): Promise<void> {
  switch (action.type) {
    case 'sendMessage':
      return executeSendMessage(context, action);
    case 'deleteMessage':
      return executeDeleteMessage(context, action);
  }
}
