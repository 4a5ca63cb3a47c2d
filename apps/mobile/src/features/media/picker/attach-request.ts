import type { LocalMedia } from '@messenger/client';
import type { Quote } from '@messenger/protocol';

export interface AttachTarget {
  chatId: string;
  caption: string;
  replyTo?: Quote;
  onSent: () => void;
}

/** The input of the editor's route. It is not in the route's params, with which a link could name any local file. */
export interface AttachRequest extends AttachTarget {
  media: LocalMedia[];
}
