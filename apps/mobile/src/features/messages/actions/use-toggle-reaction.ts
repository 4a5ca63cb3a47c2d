import { type MessageView, setReaction } from '@messenger/client';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';

export function useToggleReaction({ chatId, id, ownReaction }: MessageView): (emoji: string) => void {
  const client = useClient();
  const runAction = useRunAction();
  return (emoji) => runAction(setReaction(client, chatId, id, emoji === ownReaction ? null : emoji));
}
