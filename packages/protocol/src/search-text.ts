import { normalizeTypedText } from './login';
import { truncateText } from './primitives';

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel, and variation selectors.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|\u0640|[\u064b-\u065f]|\u0670|[\ufe00-\ufe0f]/g;
// Letters that have no Unicode decomposition.
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
// Thai, Lao, Burmese, Khmer, Japanese and Chinese are written without spaces, so each character counts as a word.
const UNSPACED_CHARACTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/g;
const WORD_BOUNDARY = new RegExp(`(?=\\s|${UNSPACED_CHARACTER.source})`);
const ASCII_TEXT = /^[\n -~]*$/;
const MAX_WORD_LENGTH = 32;
const MAX_SNIPPET_PREFIX_LENGTH = 20;

function splitFoldedWords(text: string): string[] {
  // Every sent message passes through here, and ASCII needs none of the Unicode steps.
  if (ASCII_TEXT.test(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const foldedText = normalizeTypedText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => REPLACEMENT_BY_LETTER[letter] ?? letter)
    .replace(UNSPACED_CHARACTER, ' $& ');
  return foldedText.match(/[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu) ?? [];
}

/** Returns the distinct words of text, without case and accents. Indexing and querying both use it. */
export function extractSearchWords(text: string): string[] {
  return [...new Set(splitFoldedWords(text).map((word) => truncateText(word, MAX_WORD_LENGTH)))];
}

/** Returns text from its first word that matches query, or all of text if that word is near the start. */
export function buildSearchSnippet(text: string, query: string): string {
  const queryWords = extractSearchWords(query);
  const segments = text.split(WORD_BOUNDARY);
  const matchIndex = segments.findIndex((segment) =>
    extractSearchWords(segment).some((word) => queryWords.some((queryWord) => word.startsWith(queryWord))),
  );
  const matchOffset = segments.slice(0, Math.max(matchIndex, 0)).join('').length;
  return matchOffset > MAX_SNIPPET_PREFIX_LENGTH ? `…${text.slice(matchOffset).trimStart()}` : text;
}
