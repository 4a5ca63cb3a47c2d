import { sendSticker } from '@messenger/client';
import type { Quote } from '@messenger/protocol';
import StickerIcon from 'lucide-react-native/icons/sticker';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { IconButton } from '../../ui/IconButton';
import { useOverlay } from '../../ui/OverlayProvider';
import { useTheme } from '../../ui/theme';
import type { Sticker } from './sticker-store';
import { StickerPanel } from './StickerPanel';

interface StickerButtonProps {
  chatId: string;
  replyTo?: Quote;
  onSent: () => void;
}

export function StickerButton({ chatId, replyTo, onSent }: StickerButtonProps): ReactNode {
  const client = useClient();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const { showOverlay, hideOverlay } = useOverlay();

  function handleSelect(sticker: Sticker): void {
    hideOverlay();
    runAction(sendSticker(client, chatId, sticker.id, { replyTo }).then(onSent));
  }

  return (
    <IconButton
      icon={StickerIcon}
      label={t('stickers.title')}
      color={colors.secondaryText}
      onPress={() => showOverlay(<StickerPanel onSelect={handleSelect} />)}
    />
  );
}
