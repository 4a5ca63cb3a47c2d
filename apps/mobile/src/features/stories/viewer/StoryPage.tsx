import { markStoryViewed, type StoryItem } from '@messenger/client';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useWithConfirmation } from '../../../ui/ActionSheet';
import { KeepAwake } from '../../../ui/KeepAwake';
import { IsOverlayVisibleContext } from '../../../ui/OverlayProvider';
import { palette } from '../../../ui/theme';
import { useHasCall } from '../../calls/use-has-call';
import { useVoiceState } from '../../media/voice/use-voice-state';
import { useAccount } from '../../users/use-account';
import { useUser } from '../../users/use-user';
import { StoryFrame } from '../StoryScreen';
import { AuthorFooter } from './AuthorFooter';
import { ExpiredStoryNotice } from './ExpiredStoryNotice';
import { ReplyFooter } from './ReplyFooter';
import type { StoryStep } from './story-navigation';
import { StoryGestures } from './StoryGestures';
import { StoryHeader } from './StoryHeader';
import { StoryMedia } from './StoryMedia';
import { StoryProgress } from './StoryProgress';

export const PHOTO_DURATION_MS = 6000;

interface StoryPageProps {
  story: StoryItem;
  index: number;
  storyCount: number;
  /** True if story has expired or was deleted while a reply to it was being typed. */
  isExpired: boolean;
  replyText: string;
  onReplyTextChange: (text: string) => void;
  onStep: (step: StoryStep) => void;
}

export function StoryPage({
  story,
  index,
  storyCount,
  isExpired,
  replyText,
  onReplyTextChange,
  onStep,
}: StoryPageProps): ReactNode {
  const client = useClient();
  const navigation = useNavigation();
  const withConfirmation = useWithConfirmation();
  const { bottom } = useSafeAreaInsets();
  const account = useAccount();
  const author = useUser(story.authorId);
  const isScreenVisible = useIsScreenVisible();
  const hasCall = useHasCall();
  const isVoicePlaying = useVoiceState((state) => state?.isPlaying ?? false);
  const isOverlayVisible = use(IsOverlayVisibleContext);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const { id, attachment } = story;
  const isOwn = story.authorId === client.userId;
  const hasReply = replyText.trim() !== '';
  const hasFailed = story.status === 'failed';
  // A video pauses a voice message when it starts to load. The user can then resume that message in the voice bar.
  const isInterrupted = attachment.type === 'video' && isLoaded && isVoicePlaying;
  const isPaused =
    isHeld || isTyping || hasReply || hasFailed || isInterrupted || isOverlayVisible || !isScreenVisible;
  const isPlaying = isLoaded && !isPaused;

  const isFirstView = isLoaded && isScreenVisible && !isOwn && !isExpired && !story.isViewed;
  useEffect(() => {
    if (isFirstView) markStoryViewed(client, id).catch(client.reportError);
  }, [isFirstView, client, id]);

  function confirmDiscard(onPress: () => void): void {
    const action = { icon: Trash, label: t('stories.discardReply'), isDestructive: true, onPress };
    withConfirmation(action, t('stories.discardReplyQuestion')).onPress();
  }
  usePreventRemove(hasReply, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  function requestStep(step: StoryStep): void {
    if (isTyping) Keyboard.dismiss();
    else if (hasReply) confirmDiscard(() => onReplyTextChange(''));
    else onStep(step);
  }

  const showNextStory = (): void => onStep('nextStory');
  return (
    <Animated.View style={[styles.page, dragStyle]}>
      {isPlaying && <KeepAwake />}
      {isExpired ? (
        <StoryFrame>
          <ExpiredStoryNotice />
        </StoryFrame>
      ) : (
        <StoryFrame>
          <StoryMedia
            attachment={attachment}
            isPaused={isPaused}
            isLoaded={isLoaded}
            onLoadedChange={setIsLoaded}
            onEnd={showNextStory}
          >
            <StoryGestures
              label={t('stories.position', { number: index + 1, total: storyCount })}
              dragOffset={dragOffset}
              isHeld={isHeld}
              onHeldChange={setIsHeld}
              onStep={requestStep}
            />
          </StoryMedia>
          <StoryHeader story={story} author={isOwn ? account : author}>
            {/* A video starts again after a call, so its progress does too. */}
            <StoryProgress
              key={String(hasCall)}
              index={index}
              storyCount={storyCount}
              durationMs={attachment.durationMs ?? PHOTO_DURATION_MS}
              isRunning={isPlaying}
              onEnd={attachment.type === 'photo' ? showNextStory : undefined}
            />
          </StoryHeader>
        </StoryFrame>
      )}
      <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
        {isOwn && <AuthorFooter story={story} />}
        {!isOwn && author && (
          <ReplyFooter
            story={story}
            author={author}
            text={replyText}
            onChangeText={onReplyTextChange}
            onFocusChange={setIsTyping}
          />
        )}
      </KeyboardStickyView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 70,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 12,
    backgroundColor: palette.black,
  },
});
