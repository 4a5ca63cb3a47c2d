import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Lower case, because ids are compared as strings and used as room names.
export const idSchema = z.uuid().toLowerCase();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** A value of a per-chat counter (seq or version). PostgreSQL stores it as a 32-bit integer. */
export const counterSchema = z.int32().nonnegative();

export const counterParameterSchema = z.coerce.number<number>().pipe(counterSchema);

export function createLimitParameterSchema(
  defaultLimit: number,
  maxLimit: number,
): z.ZodDefault<z.ZodCoercedNumber<number>> {
  return z.coerce.number<number>().int().min(1).max(maxLimit).default(defaultLimit);
}

/** Removes NUL and replaces unpaired surrogates with U+FFFD. PostgreSQL can store neither. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(/[\ud800-\udfff]/gu, '\ufffd');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first maxLength code points of text. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Multi-line text of at most maxLength code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `expected at most ${maxLength} code points`,
    );
}

// A family emoji, one of the longest graphemes in use, has 11 UTF-16 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

// Excludes whitespace, control and format characters, and the Hangul fillers, which have no glyph.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\u115f\u1160\u3164\uffa0]/u;

/** A visible, single-line name of 1 to maxLength graphemes. Runs of whitespace become one space. */
export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((name) => sanitizeText(name).normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(1, { abort: true })
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .refine((name) => VISIBLE_CHARACTER.test(name), 'expected at least one visible character')
    .refine((name) => countGraphemes(name) <= maxLength, `expected at most ${maxLength} graphemes`);
}

export const searchQuerySchema = createTextSchema(128).trim().min(1);
