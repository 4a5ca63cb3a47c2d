import cupid from '../../../../assets/stickers/love/cupid.webp';
import giftHeart from '../../../../assets/stickers/love/gift-heart.webp';
import heart from '../../../../assets/stickers/love/heart.webp';
import inLove from '../../../../assets/stickers/love/in-love.webp';
import kiss from '../../../../assets/stickers/love/kiss.webp';
import lovingCat from '../../../../assets/stickers/love/loving-cat.webp';
import sparklingHeart from '../../../../assets/stickers/love/sparkling-heart.webp';
import twoHearts from '../../../../assets/stickers/love/two-hearts.webp';
import { t } from '../../../i18n/translate';
import type { StickerPack } from '../sticker-store';

export const lovePack: StickerPack = {
  id: 'love',
  title: t('stickers.packs.love'),
  isPremium: true,
  stickers: [
    { id: 'love/heart', label: t('stickers.names.heart'), image: heart, effectKey: 'hearts' },
    {
      id: 'love/sparkling-heart',
      label: t('stickers.names.sparklingHeart'),
      image: sparklingHeart,
      effectKey: 'galaxy',
    },
    { id: 'love/kiss', label: t('stickers.names.kiss'), image: kiss, effectKey: 'hearts' },
    { id: 'love/in-love', label: t('stickers.names.inLove'), image: inLove, effectKey: 'flower' },
    { id: 'love/cupid', label: t('stickers.names.cupid'), image: cupid, effectKey: 'meteors' },
    { id: 'love/two-hearts', label: t('stickers.names.twoHearts'), image: twoHearts, effectKey: 'bubbles' },
    { id: 'love/gift-heart', label: t('stickers.names.giftHeart'), image: giftHeart, effectKey: 'confetti' },
    { id: 'love/loving-cat', label: t('stickers.names.lovingCat'), image: lovingCat, effectKey: 'hearts' },
  ],
};
