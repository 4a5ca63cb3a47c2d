import cake from '../../../../assets/stickers/party/cake.webp';
import champagne from '../../../../assets/stickers/party/champagne.webp';
import fire from '../../../../assets/stickers/party/fire.webp';
import partying from '../../../../assets/stickers/party/partying.webp';
import popper from '../../../../assets/stickers/party/popper.webp';
import rocket from '../../../../assets/stickers/party/rocket.webp';
import starStruck from '../../../../assets/stickers/party/star-struck.webp';
import unicorn from '../../../../assets/stickers/party/unicorn.webp';
import { t } from '../../../i18n/translate';
import type { StickerPack } from '../sticker-store';

export const partyPack: StickerPack = {
  id: 'party',
  title: t('stickers.packs.party'),
  isPremium: true,
  stickers: [
    { id: 'party/popper', label: t('stickers.names.popper'), image: popper, effectKey: 'confetti' },
    { id: 'party/partying', label: t('stickers.names.partying'), image: partying, effectKey: 'lasers' },
    { id: 'party/cake', label: t('stickers.names.cake'), image: cake, effectKey: 'balloons' },
    { id: 'party/rocket', label: t('stickers.names.rocket'), image: rocket, effectKey: 'rocket' },
    { id: 'party/fire', label: t('stickers.names.fire'), image: fire, effectKey: 'fire' },
    {
      id: 'party/star-struck',
      label: t('stickers.names.starStruck'),
      image: starStruck,
      effectKey: 'meteors',
    },
    { id: 'party/unicorn', label: t('stickers.names.unicorn'), image: unicorn, effectKey: 'rainbow' },
    { id: 'party/champagne', label: t('stickers.names.champagne'), image: champagne, effectKey: 'fireworks' },
  ],
};
