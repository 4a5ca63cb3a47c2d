import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';

/** The part of a bubble that depends on the message's kind. The text or caption follows it. */
export function MessageContent({ message }: { message: MessageView }): ReactNode {
  switch (message.kind) {
    default:
      return null;
  }
}
