import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatListTime } from '../../../i18n/format-time';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { IconButton } from '../../../ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles, SCREEN_PADDING } from '../../../ui/theme';
import { MessageContent } from '../../messages/bubble/MessageContent';
import type { StoredMessageView } from '../../messages/chat-controls';

/** A file, a voice message or a video circle outside its bubble. */
export function SharedMessageRow({ message }: { message: StoredMessageView }): ReactNode {
  const styles = useStyles();
  const { clock } = useClient();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        {/* A null status selects the colors of an incoming message, which suit the screen's background. */}
        <MessageContent message={{ ...message, status: null }} />
      </View>
      <View style={styles.accessory}>
        <IconButton
          icon={MessageCircle}
          label={t('media.showInChat')}
          onPress={() => router.push(`/chats/${message.chatId}?seq=${message.seq}`)}
        />
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} color="secondaryText">
          {formatListTime(message.createdAt, clock.now())}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginLeft: SCREEN_PADDING,
    paddingRight: 6,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  content: { flex: 1 },
  accessory: { alignItems: 'center' },
}));
