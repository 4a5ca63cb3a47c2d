import { tokenize } from 'linkifyjs';

const ALLOWED_URL = /^(https?|mailto):/i;
// A custom protocol of linkifyjs does not match a number that starts with a plus sign.
const PHONE_URL = /(\btel:\+?\d+(?:-\d+)*)/i;
// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface TextSegment {
  text: string;
  url?: string;
}

function splitWebLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: ALLOWED_URL.test(url) ? url : undefined };
  });
}

function splitPhoneLinks(text: string): TextSegment[] {
  // split returns each captured match at an odd index.
  return text
    .split(PHONE_URL)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? part : undefined }));
}

/** Splits text into plain and link segments. Their concatenation is text. */
export function splitLinks(text: string): TextSegment[] {
  return splitWebLinks(text).flatMap((segment) => (segment.url ? segment : splitPhoneLinks(segment.text)));
}

/** The first letter decides the direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

/** Wraps a right-to-left name in left-to-right marks, so that it does not reverse the sentence that it starts. */
export function isolateDirection(name: string): string {
  return isRightToLeft(name) ? `\u200e${name}\u200e` : name;
}
