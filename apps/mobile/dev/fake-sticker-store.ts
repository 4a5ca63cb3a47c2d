import { bundledStickerStore } from '../src/features/stickers/bundled-sticker-store';
import { createStickerStore, type StickerPack } from '../src/features/stickers/sticker-store';
import avocado from './sample-stickers/avocado.webp';
import coffee from './sample-stickers/coffee.webp';
import doughnut from './sample-stickers/doughnut.webp';
import pizza from './sample-stickers/pizza.webp';

const samplePack: StickerPack = {
  id: 'sample',
  title: 'Sample',
  isPremium: false,
  stickers: [
    { id: 'sample/coffee', label: 'Coffee', image: coffee },
    { id: 'sample/pizza', label: 'Pizza', image: pizza },
    { id: 'sample/avocado', label: 'Avocado', image: avocado },
    { id: 'sample/doughnut', label: 'Doughnut', image: doughnut },
  ],
};

/** For trying a pack before it is bundled. A phone shows the placeholder for these stickers. */
export const fakeStickerStore = createStickerStore([...bundledStickerStore.packs, samplePack]);
