import { type ChatView, sendText } from '@messenger/client';
import type { Quote } from '@messenger/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { IconButton } from '../../../ui/IconButton';
import { useOverlay } from '../../../ui/OverlayProvider';
import { EffectPicker } from '../../effects/EffectPicker';
import { AttachButton } from '../../media/picker/AttachButton';
import { RecordingInputBar } from '../../media/recording/RecordingInputBar';
import { StickerButton } from '../../stickers/StickerButton';
import { useDraft } from './use-draft';

export interface ComposerProps {
  chat: ChatView;
  replyTo?: Quote;
  onSent: () => void;
}

export function Composer({ chat, replyTo, onSent }: ComposerProps): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const { showOverlay } = useOverlay();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useDraft(chat);

  useEffect(() => {
    if (replyTo) inputRef.current?.focus();
  }, [replyTo]);

  function handleChangeText(newText: string): void {
    setText(newText);
    if (newText !== '') client.typing.reportTyping(chat.id);
  }

  async function submitText(effect?: number): Promise<void> {
    setText('');
    try {
      await sendText(client, chat.id, text, { replyTo, effect });
    } catch (error) {
      setText(text);
      throw error;
    }
    onSent();
  }

  function handleAttachmentSent(): void {
    setText('');
    onSent();
  }

  function showEffectPicker(): void {
    showOverlay(<EffectPicker text={text} onSend={(effect) => runAction(submitText(effect))} />);
  }

  const sendButton = (
    <IconButton
      isPrimary
      icon={ArrowUp}
      label={t('messages.send')}
      disabled={text.trim() === ''}
      onPress={() => runAction(submitText())}
      longPressAction={{ label: t('messages.chooseEffect'), onPress: showEffectPicker }}
    />
  );
  return (
    <RecordingInputBar
      chatId={chat.id}
      replyTo={replyTo}
      onSent={onSent}
      ref={inputRef}
      leadingButton={
        <AttachButton chatId={chat.id} caption={text} replyTo={replyTo} onSent={handleAttachmentSent} />
      }
      innerButton={<StickerButton chatId={chat.id} replyTo={replyTo} onSent={onSent} />}
      value={text}
      onChangeText={handleChangeText}
      trailingButton={sendButton}
    />
  );
}
