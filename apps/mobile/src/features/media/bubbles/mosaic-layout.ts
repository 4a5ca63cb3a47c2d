import { clampValue } from '../editor/geometry';

export const MOSAIC_GAP = 2;
const MAX_ROW_LENGTH = 3;
const LARGE_TILE_FRACTION = 0.65;

export interface Tile {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface MosaicLayout {
  height: number;
  /** One tile per aspect ratio, in the same order. */
  tiles: Tile[];
}

function computeSingleLayout(aspectRatio: number, width: number): MosaicLayout {
  const height = width / clampValue(aspectRatio, 0.75, 2.5);
  return { height, tiles: [{ left: 0, top: 0, width, height }] };
}

/** One large tile on the left, and two stacked tiles on the right. */
function computeTripleLayout(firstAspectRatio: number, width: number): MosaicLayout {
  const largeWidth = width * LARGE_TILE_FRACTION;
  const height = largeWidth / clampValue(firstAspectRatio, 0.75, 1.05);
  const left = largeWidth + MOSAIC_GAP;
  const smallTile = { left, width: width - left, height: (height - MOSAIC_GAP) / 2 };
  return {
    height,
    tiles: [
      { left: 0, top: 0, width: largeWidth, height },
      { ...smallTile, top: 0 },
      { ...smallTile, top: smallTile.height + MOSAIC_GAP },
    ],
  };
}

/** Splits into the fewest rows of nearly equal length. Shorter rows, which have larger tiles, come first. */
function splitIntoRows(aspectRatios: number[]): number[][] {
  if (aspectRatios.length === 0) return [];
  const rowCount = Math.ceil(aspectRatios.length / MAX_ROW_LENGTH);
  const rowLength = Math.floor(aspectRatios.length / rowCount);
  return [aspectRatios.slice(0, rowLength), ...splitIntoRows(aspectRatios.slice(rowLength))];
}

function computeRowLayout(aspectRatios: number[], width: number): MosaicLayout {
  const tiles: Tile[] = [];
  let top = 0;
  for (const row of splitIntoRows(aspectRatios.map((ratio) => clampValue(ratio, 0.75, 1.4)))) {
    const height = (width - MOSAIC_GAP * (row.length - 1)) / row.reduce((sum, ratio) => sum + ratio, 0);
    let left = 0;
    for (const ratio of row) {
      tiles.push({ left, top, width: height * ratio, height });
      left += height * ratio + MOSAIC_GAP;
    }
    top += height + MOSAIC_GAP;
  }
  return { height: top - MOSAIC_GAP, tiles };
}

/** Fills width with 1 to 10 tiles. Extreme aspect ratios are cropped, so that each tile is a usable touch target. */
export function computeMosaicLayout(aspectRatios: number[], width: number): MosaicLayout {
  const [firstAspectRatio = 1] = aspectRatios;
  if (aspectRatios.length <= 1) return computeSingleLayout(firstAspectRatio, width);
  if (aspectRatios.length === 3) return computeTripleLayout(firstAspectRatio, width);
  return computeRowLayout(aspectRatios, width);
}
