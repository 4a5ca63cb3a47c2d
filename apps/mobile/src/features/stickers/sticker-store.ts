import { t } from '../../i18n/translate';
import type { EffectKey } from '../effects/effect-catalog';

export interface Sticker {
  /** `<packId>/<name>`. Messages store it, so it must not change. */
  id: string;
  label: string;
  image: number;
  /** The full-screen effect. Present on premium stickers only. */
  effectKey?: EffectKey;
}

export interface StickerPack {
  id: string;
  title: string;
  isPremium: boolean;
  /** The first sticker is the pack's icon. */
  stickers: [Sticker, ...Sticker[]];
}

export interface StickerStore {
  packs: [StickerPack, ...StickerPack[]];
  /** Returns undefined for a sticker that this version of the app does not have. */
  findSticker: (stickerId?: string) => Sticker | undefined;
}

export function createStickerStore(packs: StickerStore['packs']): StickerStore {
  const stickers = packs.flatMap((pack) => pack.stickers);
  return { packs, findSticker: (stickerId) => stickers.find(({ id }) => id === stickerId) };
}

export function getStickerLabel({ label, effectKey }: Sticker): string {
  return t(effectKey ? 'stickers.premiumLabel' : 'stickers.label', { name: label });
}
