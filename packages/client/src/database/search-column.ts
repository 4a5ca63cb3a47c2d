import { extractSearchWords, normalizeTypedText } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';

/** Returns the value of a search_text column. SQLite's LIKE folds only ASCII, so the words are stored normalized. */
export function buildSearchColumn(...texts: (string | null | undefined)[]): string {
  return ` ${extractSearchWords(texts.join(' ')).join(' ')}`;
}

/** Each word of query must start a word of search_text. Digits match any part of a phone number. */
export function buildSearchConditions(query: string): Q.Clause[] {
  const text = normalizeTypedText(query);
  // Leading zeros are a trunk or international prefix, which an E.164 number does not contain.
  const digits = text.replace(/[\s()+.-]/g, '').replace(/^0+/, '');
  if (/^\d+$/.test(digits)) return [Q.where('search_text', Q.like(`%${digits}%`))];
  return extractSearchWords(text).map((word) => Q.where('search_text', Q.like(`% ${word}%`)));
}
