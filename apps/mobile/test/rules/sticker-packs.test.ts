import { stickerIdSchema } from '@messenger/protocol';
import { bundledStickerStore } from '../../src/features/stickers/bundled-sticker-store';

describe.each(bundledStickerStore.packs)('the $id pack', ({ stickers, isPremium }) => {
  it('has ids that the server accepts', () => {
    expect(stickers.filter(({ id }) => !stickerIdSchema.safeParse(id).success)).toEqual([]);
  });

  it('has unique ids', () => {
    expect(stickers.filter((sticker) => bundledStickerStore.findSticker(sticker.id) !== sticker)).toEqual([]);
  });

  it('has effects if and only if it is premium', () => {
    expect(stickers.filter(({ effectKey }) => Boolean(effectKey) !== isPremium)).toEqual([]);
  });
});
