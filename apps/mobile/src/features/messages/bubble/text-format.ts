import { registerCustomProtocol, tokenize } from 'linkifyjs';

registerCustomProtocol('tel', true);

const ALLOWED_URL = /^(https?|mailto|tel):/i;
// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface TextSegment {
  text: string;
  url?: string;
}

/** Splits text into plain and link segments. Their concatenation is text. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: ALLOWED_URL.test(url) ? url : undefined };
  });
}

/** The first letter decides the direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
