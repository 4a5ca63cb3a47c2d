import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Edits, Label, LabelContent, LabelTransform } from './edits';
import { clampValue, getCenter, getFitScale, type Point, type Rect, rotateSize, type Size } from './geometry';

export const LABEL_METRICS = {
  fontSize: 24,
  lineHeight: 30,
  baseline: 23,
  paddingX: 16,
  paddingY: 9,
  radius: 12,
};
export const MAX_LINE_WIDTH = 270;
/** A new label has scale 1 on an output of this width, which is about that of a phone's preview. */
const REFERENCE_WIDTH = 350;

export type MeasureText = (text: string, fontSize: number) => number;

/** Breaks text at spaces, and inside a word that is wider than MAX_LINE_WIDTH. */
export function wrapText(text: string, measureText: MeasureText): string[] {
  const canFit = (line: string): boolean =>
    measureText(line.trim(), LABEL_METRICS.fontSize) <= MAX_LINE_WIDTH;
  const words = text
    .trim()
    .split(/\s+/)
    .map((word) => `${word} `);
  const segments = words.flatMap((word) => (canFit(word) ? [word] : [...splitGraphemes(word)]));
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (!canFit(line + segment)) {
      lines.push(line.trim());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trim()];
}

function getInitialTransform(size: Size, { crop, rotation }: Edits): LabelTransform {
  return {
    center: getCenter(crop),
    scale: getFitScale({ width: REFERENCE_WIDTH, height: size.height * 1.5 }, rotateSize(crop, rotation)),
    angleRadians: (-rotation * Math.PI) / 180,
  };
}

/** Returns the labels with content at index. A new index adds a centered, upright label; blank text removes one. */
export function setLabelContent(
  edits: Edits,
  index: number,
  content: LabelContent,
  measureText: MeasureText,
): Label[] {
  if (content.text.trim() === '') return edits.labels.filter((_, labelIndex) => labelIndex !== index);

  const { fontSize, lineHeight, paddingX, paddingY } = LABEL_METRICS;
  const lines = wrapText(content.text, measureText);
  const size = {
    width: Math.max(...lines.map((line) => measureText(line, fontSize))) + 2 * paddingX,
    height: lines.length * lineHeight + 2 * paddingY,
  };
  const labels = [...edits.labels];
  labels[index] = {
    ...content,
    lines,
    size,
    transform: labels[index]?.transform ?? getInitialTransform(size, edits),
  };
  return labels;
}

export function setLabelTransform(edits: Edits, index: number, transform: LabelTransform): Label[] {
  return edits.labels.map((label, labelIndex) => (labelIndex === index ? { ...label, transform } : label));
}

/** The center stays inside crop, where the user can reach the label again. */
export function moveLabel(transform: LabelTransform, { x, y }: Point, crop: Rect): LabelTransform {
  'worklet';
  const center = {
    x: clampValue(x, crop.x, crop.x + crop.width),
    y: clampValue(y, crop.y, crop.y + crop.height),
  };
  return { ...transform, center };
}
