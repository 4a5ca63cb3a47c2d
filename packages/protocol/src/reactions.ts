import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { sanitizeText } from './primitives';

// The characters that are drawn as plain text unless U+FE0F follows them.
const TEXT_STYLE_EMOJI =
  /(?!\p{Emoji_Presentation})\p{Extended_Pictographic}(?!\p{Emoji_Modifier})|[\d#*](?=\u20e3)/gu;

/** Returns the fully qualified form, so that emoji which differ only by a variation selector are equal. */
export function normalizeEmoji(emoji: string): string {
  return sanitizeText(emoji)
    .replace(/\ufe0e|\ufe0f/g, '')
    .replace(TEXT_STYLE_EMOJI, '$&\ufe0f');
}

export const emojiSchema = z
  .string()
  .max(32, { abort: true })
  .overwrite(normalizeEmoji)
  .refine(
    (text) =>
      countGraphemes(text) === 1 && /^(\p{Emoji_Presentation}|\p{Extended_Pictographic}|.\ufe0f)/u.test(text),
    'expected one emoji',
  );

export const reactionCountSchema = z.object({ emoji: z.string(), count: z.int() });
export type ReactionCount = z.infer<typeof reactionCountSchema>;

/** Orders reactions by descending count. Emoji with equal counts keep the same order on every device. */
export function sortReactions(reactions: ReactionCount[]): ReactionCount[] {
  return [...reactions].sort(
    (first, second) => second.count - first.count || (first.emoji < second.emoji ? -1 : 1),
  );
}
