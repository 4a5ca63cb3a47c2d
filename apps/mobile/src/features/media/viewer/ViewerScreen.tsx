import { Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useMemo, useState } from 'react';
import { t } from '../../../i18n/translate';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { darkTheme, palette, type Theme, ThemeContext } from '../../../ui/theme';
import type { ChatProps } from '../../chats/ChatRoute';
import { getUserName } from '../../users/user-display';
import { useSharedMedia } from '../shared/use-shared-media';
import { listMediaItems } from './media-items';
import { MediaPager } from './MediaPager';

const VIEWER_THEME: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: palette.black, accent: palette.white },
};

// The back swipe would compete with the swipe to the previous item.
const SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

function ViewerContent({ chat }: ChatProps): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const [activeItemId, setActiveItemId] = useState(itemId);
  const messages = useSharedMedia(chat.id, 'media');
  const items = useMemo(() => messages?.flatMap(listMediaItems), [messages]);
  if (!items) return <Screen />;

  const activeItem = items.find(({ id }) => id === activeItemId);
  if (!activeItem) {
    return (
      <Screen>
        <Header />
        <EmptyState icon={ImageOff} title={t('media.unavailable')} />
      </Screen>
    );
  }
  const { senderId, userById } = activeItem.message;
  return (
    <MediaPager
      title={chat.type === 'channel' && chat.title ? chat.title : getUserName(userById[senderId])}
      items={items}
      activeItem={activeItem}
      onActiveItemChange={({ id }) => setActiveItemId(id)}
    />
  );
}

/** Shows the photos and videos of a chat, starting at the itemId parameter. It is dark in both themes. */
export function ViewerScreen({ chat }: ChatProps): ReactNode {
  return (
    <ThemeContext value={VIEWER_THEME}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar style="light" />
      <ViewerContent chat={chat} />
    </ThemeContext>
  );
}
