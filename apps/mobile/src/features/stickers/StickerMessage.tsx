import type { MessageView } from '@messenger/client';
import { Image } from 'expo-image';
import StickerIcon from 'lucide-react-native/icons/sticker';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { Text } from '../../ui/Text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { BubbleButton } from '../messages/bubble/BubbleButton';
import { useChatControls } from '../messages/chat-controls';
import { PremiumStar } from './PremiumStar';
import { getStickerLabel } from './sticker-store';

const STICKER_SIZE = 140;

export function StickerMessage({ message }: { message: MessageView }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { playEffect } = useChatControls();
  const isMotionReduced = useReducedMotion();
  const sticker = useServices().stickerStore.findSticker(message.stickerId);
  if (!sticker) {
    return (
      <BubbleButton role="none" style={styles.placeholder}>
        <StickerIcon size={40} color={colors.secondaryText} strokeWidth={1.5} />
        <Text variant="footnote" color="secondaryText" style={styles.placeholderText}>
          {t('stickers.unknown')}
        </Text>
      </BubbleButton>
    );
  }
  return (
    <BubbleButton
      role={sticker.effectKey ? 'button' : 'img'}
      aria-label={getStickerLabel(sticker)}
      onPress={() => playEffect(message)}
    >
      <Image source={sticker.image} autoplay={!isMotionReduced} style={styles.image} />
      {sticker.effectKey && <PremiumStar />}
    </BubbleButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { width: STICKER_SIZE, height: STICKER_SIZE },
  placeholder: {
    width: STICKER_SIZE,
    minHeight: STICKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
    borderRadius: 18,
    backgroundColor: colors.incomingBubble,
  },
  placeholderText: { textAlign: 'center' },
}));
