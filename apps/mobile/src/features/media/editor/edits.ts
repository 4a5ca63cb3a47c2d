import { dequal } from 'dequal';
import { getBounds, type Point, type Rect, type Rotation, type Size } from './geometry';

export interface Stroke {
  points: Point[];
  color: string;
  width: number;
}

export interface LabelTransform {
  center: Point;
  scale: number;
  angleRadians: number;
}

export interface LabelContent {
  text: string;
  color: string;
}

export interface Label extends LabelContent {
  lines: string[];
  /** The size of the background, before transform. */
  size: Size;
  transform: LabelTransform;
}

/** Coordinates are pixels of the upright source, so a crop or a rotation never uncovers what a stroke hides. */
export interface Edits {
  crop: Rect;
  rotation: Rotation;
  strokes: Stroke[];
  labels: Label[];
}

export interface EditHistory {
  edits: Edits;
  previous: EditHistory | null;
}

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function createHistory(source: Size): EditHistory {
  return { edits: { crop: getBounds(source), rotation: 0, strokes: [], labels: [] }, previous: null };
}

/** A change that has no effect adds no undo step. */
export function applyChange(history: EditHistory, change: Partial<Edits>): EditHistory {
  const edits = { ...history.edits, ...change };
  return dequal(edits, history.edits) ? history : { edits, previous: history };
}

export function undoChange(history: EditHistory): EditHistory {
  return history.previous ?? history;
}

export function hasEdits(edits: Edits, source: Size): boolean {
  return !dequal(edits, createHistory(source).edits);
}

export function getNextRotation(rotation: Rotation): Rotation {
  return NEXT_ROTATION[rotation];
}
