import angry from '../../../../assets/stickers/faces/angry.webp';
import crying from '../../../../assets/stickers/faces/crying.webp';
import grinning from '../../../../assets/stickers/faces/grinning.webp';
import heartEyes from '../../../../assets/stickers/faces/heart-eyes.webp';
import hugging from '../../../../assets/stickers/faces/hugging.webp';
import pleading from '../../../../assets/stickers/faces/pleading.webp';
import screaming from '../../../../assets/stickers/faces/screaming.webp';
import sleeping from '../../../../assets/stickers/faces/sleeping.webp';
import sunglasses from '../../../../assets/stickers/faces/sunglasses.webp';
import tearsOfJoy from '../../../../assets/stickers/faces/tears-of-joy.webp';
import thinking from '../../../../assets/stickers/faces/thinking.webp';
import winking from '../../../../assets/stickers/faces/winking.webp';
import { t } from '../../../i18n/translate';
import type { StickerPack } from '../sticker-store';

export const facesPack: StickerPack = {
  id: 'faces',
  title: t('stickers.packs.faces'),
  isPremium: false,
  stickers: [
    { id: 'faces/grinning', label: t('stickers.names.grinning'), image: grinning },
    { id: 'faces/tears-of-joy', label: t('stickers.names.tearsOfJoy'), image: tearsOfJoy },
    { id: 'faces/heart-eyes', label: t('stickers.names.heartEyes'), image: heartEyes },
    { id: 'faces/winking', label: t('stickers.names.winking'), image: winking },
    { id: 'faces/sunglasses', label: t('stickers.names.sunglasses'), image: sunglasses },
    { id: 'faces/thinking', label: t('stickers.names.thinking'), image: thinking },
    { id: 'faces/pleading', label: t('stickers.names.pleading'), image: pleading },
    { id: 'faces/crying', label: t('stickers.names.crying'), image: crying },
    { id: 'faces/angry', label: t('stickers.names.angry'), image: angry },
    { id: 'faces/sleeping', label: t('stickers.names.sleeping'), image: sleeping },
    { id: 'faces/screaming', label: t('stickers.names.screaming'), image: screaming },
    { id: 'faces/hugging', label: t('stickers.names.hugging'), image: hugging },
  ],
};
