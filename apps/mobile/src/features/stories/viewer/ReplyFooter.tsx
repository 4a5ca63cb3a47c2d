import { replyToStory, setStoryLiked, type StoryItem } from '@messenger/client';
import type { User } from '@messenger/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { IconButton } from '../../../ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, typography } from '../../../ui/Text';
import { darkTheme, MIN_TOUCH_SIZE, palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface ReplyFooterProps {
  story: StoryItem;
  author: User;
  text: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function ReplyFooter({
  story,
  author,
  text,
  onChangeText,
  onFocusChange,
}: ReplyFooterProps): ReactNode {
  const client = useClient();
  const { showToast } = useServices();
  const runAction = useRunAction();
  const { id, isLiked } = story;
  const hasText = text.trim() !== '';
  const inputRef = useRef<TextInput>(null);

  // Android's back button hides the keyboard without a blur event, which would leave the story paused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  async function sendReply(): Promise<void> {
    if (!hasText) return;
    onChangeText('');
    try {
      await replyToStory(client, author, id, text);
    } catch (error) {
      onChangeText(text);
      throw error;
    }
    Keyboard.dismiss();
    showToast(t('stories.replyAdded'), 'success');
  }

  return (
    <>
      <TextInput
        ref={inputRef}
        aria-label={t('stories.replyLabel')}
        placeholder={t('stories.replyPlaceholder')}
        placeholderTextColor={darkTheme.colors.secondaryText}
        keyboardAppearance="dark"
        enterKeyHint="send"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        onSubmitEditing={() => runAction(sendReply())}
        style={[typography.body, styles.input]}
      />
      {hasText ? (
        <IconButton
          isPrimary
          icon={ArrowUp}
          label={t('stories.sendReply')}
          onPress={() => runAction(sendReply())}
        />
      ) : (
        <Touchable
          aria-label={t(isLiked ? 'stories.removeLike' : 'stories.like')}
          onPress={() => runAction(setStoryLiked(client, id, !isLiked))}
          style={styles.likeButton}
        >
          <Heart
            size={28}
            color={isLiked ? palette.like : palette.white}
            fill={isLiked ? palette.like : 'none'}
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 15,
    borderRadius: 23,
    color: darkTheme.colors.text,
    backgroundColor: darkTheme.colors.surface,
  },
  likeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
