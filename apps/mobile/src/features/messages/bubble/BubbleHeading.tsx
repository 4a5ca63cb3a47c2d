import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { getIdentityColors } from '../../../ui/avatar-appearance';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { StoryQuote } from '../../stories/StoryQuote';
import { getUserName } from '../../users/user-display';
import { useChatControls } from '../chat-controls';
import { summarizeMessage } from '../message-summary';
import type { TimelineRow } from '../timeline/timeline-rows';
import { QuoteBlock } from './QuoteBlock';
import { useBubbleColors } from './use-bubble-colors';

/** What stands above a message's content: the sender's name, the forward label and the reply quote. */
export function BubbleHeading({
  row: { message, showsSender, joinsPrevious },
}: {
  row: TimelineRow;
}): ReactNode {
  const { isDark } = useTheme();
  const colors = useBubbleColors(message);
  const { jumpToMessage } = useChatControls();
  const { senderId, forwardedFromName, replyTo, userById } = message;
  const senderColor = getIdentityColors(senderId)[isDark ? 'darkThemeText' : 'lightThemeText'];
  return (
    <>
      {showsSender && !joinsPrevious && (
        <Text variant="label" numberOfLines={1} style={{ color: senderColor }}>
          {getUserName(userById[senderId])}
        </Text>
      )}
      {forwardedFromName !== undefined && (
        <Text variant="footnote" numberOfLines={2} style={{ color: colors.accent }}>
          {forwardedFromName
            ? t('messages.forwardedFrom', { name: forwardedFromName })
            : t('messages.forwarded')}
        </Text>
      )}
      {message.storyId && <StoryQuote storyId={message.storyId} colors={colors} />}
      {replyTo && (
        <QuoteBlock
          title={
            replyTo.senderId === message.chatId
              ? t('messages.channelPost')
              : getUserName(userById[replyTo.senderId])
          }
          text={summarizeMessage(replyTo)}
          colors={colors}
          onPress={replyTo.isDeleted ? undefined : () => jumpToMessage(replyTo.seq)}
        />
      )}
    </>
  );
}
