import cat from '../../../../assets/stickers/animals/cat.webp';
import dog from '../../../../assets/stickers/animals/dog.webp';
import fox from '../../../../assets/stickers/animals/fox.webp';
import frog from '../../../../assets/stickers/animals/frog.webp';
import hedgehog from '../../../../assets/stickers/animals/hedgehog.webp';
import koala from '../../../../assets/stickers/animals/koala.webp';
import lion from '../../../../assets/stickers/animals/lion.webp';
import octopus from '../../../../assets/stickers/animals/octopus.webp';
import owl from '../../../../assets/stickers/animals/owl.webp';
import panda from '../../../../assets/stickers/animals/panda.webp';
import penguin from '../../../../assets/stickers/animals/penguin.webp';
import whale from '../../../../assets/stickers/animals/whale.webp';
import { t } from '../../../i18n/translate';
import type { StickerPack } from '../sticker-store';

export const animalsPack: StickerPack = {
  id: 'animals',
  title: t('stickers.packs.animals'),
  isPremium: false,
  stickers: [
    { id: 'animals/cat', label: t('stickers.names.cat'), image: cat },
    { id: 'animals/dog', label: t('stickers.names.dog'), image: dog },
    { id: 'animals/fox', label: t('stickers.names.fox'), image: fox },
    { id: 'animals/panda', label: t('stickers.names.panda'), image: panda },
    { id: 'animals/koala', label: t('stickers.names.koala'), image: koala },
    { id: 'animals/lion', label: t('stickers.names.lion'), image: lion },
    { id: 'animals/frog', label: t('stickers.names.frog'), image: frog },
    { id: 'animals/penguin', label: t('stickers.names.penguin'), image: penguin },
    { id: 'animals/owl', label: t('stickers.names.owl'), image: owl },
    { id: 'animals/octopus', label: t('stickers.names.octopus'), image: octopus },
    { id: 'animals/whale', label: t('stickers.names.whale'), image: whale },
    { id: 'animals/hedgehog', label: t('stickers.names.hedgehog'), image: hedgehog },
  ],
};
