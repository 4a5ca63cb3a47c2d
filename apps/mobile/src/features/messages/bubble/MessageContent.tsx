import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { CallMessage } from '../../calls/CallMessage';
import { GameMessage } from '../../games/chat/GameMessage';
import { FileMessage } from '../../media/bubbles/FileMessage';
import { MediaMosaic } from '../../media/bubbles/MediaMosaic';
import { CircleMessage } from '../../media/circle/CircleMessage';
import { VoiceMessage } from '../../media/voice/VoiceMessage';
import { StickerMessage } from '../../stickers/StickerMessage';

/** The part of a bubble that depends on the message's kind. The text or caption follows it. */
export function MessageContent({ message }: { message: MessageView }): ReactNode {
  switch (message.kind) {
    case 'photo':
    case 'video':
    case 'album':
      return <MediaMosaic message={message} />;
    case 'voice':
      return <VoiceMessage message={message} />;
    case 'circle':
      return <CircleMessage message={message} />;
    case 'call':
      return message.call && <CallMessage message={message} call={message.call} />;
    case 'game':
      return message.game && <GameMessage message={message} summary={message.game} />;
    case 'file':
      return <FileMessage message={message} />;
    case 'sticker':
      return <StickerMessage message={message} />;
    default:
      return null;
  }
}
