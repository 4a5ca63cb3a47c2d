import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the start of codePoints that has at most maxLength of them and ends at whitespace or a grapheme boundary. */
function takePart(codePoints: string[], maxLength: number): string {
  if (codePoints.length <= maxLength) return codePoints.join('');

  const candidate = codePoints.slice(0, maxLength + 1).join('');
  const whitespaceIndex = Math.max(candidate.lastIndexOf('\n'), candidate.lastIndexOf(' '));
  if (whitespaceIndex > candidate.length / 2) return candidate.slice(0, whitespaceIndex);

  const completeGraphemes = [...splitGraphemes(candidate)].slice(0, -1);
  return (completeGraphemes.length > 0 ? completeGraphemes : codePoints.slice(0, maxLength)).join('');
}

/** Splits text into trimmed, non-empty parts of at most maxLength code points. Only whitespace is lost. */
export function splitText(text: string, maxLength: number): string[] {
  const codePoints = Array.from(text);
  const parts: string[] = [];
  for (let index = 0; index < codePoints.length;) {
    const part = takePart(codePoints.slice(index, index + maxLength + 1), maxLength);
    parts.push(part.trim());
    index += Array.from(part).length;
  }
  return parts.filter((part) => part !== '');
}
