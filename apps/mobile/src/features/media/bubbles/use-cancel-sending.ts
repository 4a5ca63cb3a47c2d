import { deleteMessage, type MessageView } from '@messenger/client';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';

export function useCancelSending({ chatId, id }: MessageView): () => void {
  const client = useClient();
  const runAction = useRunAction();
  return () => runAction(deleteMessage(client, chatId, id));
}
