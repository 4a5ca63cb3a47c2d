import fc from 'fast-check';
import { computeMosaicLayout, MOSAIC_GAP } from '../../src/features/media/bubbles/mosaic-layout';
import { MIN_TOUCH_SIZE } from '../../src/ui/theme';

const EPSILON = 1e-6;

function assertForAllLayouts(assertLayout) {
  const property = fc.property(
    fc.array(
      fc.integer({ min: 1, max: 400 }).map((percent) => percent / 100),
      { minLength: 1, maxLength: 10 },
    ),
    fc.integer({ min: 224, max: 320 }),
    (aspectRatios, width) =>
      void assertLayout({ ...computeMosaicLayout(aspectRatios, width), width, aspectRatios }),
  );
  fc.assert(property, { seed: 1 });
}

it('returns one tile per item', () => {
  assertForAllLayouts(({ tiles, aspectRatios }) => expect(tiles).toHaveLength(aspectRatios.length));
});

it('positions each tile right of or below every earlier tile', () => {
  assertForAllLayouts(({ tiles }) => {
    const overlappingTiles = tiles.filter((tile, index) =>
      tiles
        .slice(0, index)
        .some(({ left, top, width, height }) => tile.left < left + width && tile.top < top + height),
    );
    expect(overlappingTiles).toEqual([]);
  });
});

it('keeps every tile inside the mosaic', () => {
  assertForAllLayouts(({ tiles, width, height }) => {
    expect(Math.max(...tiles.map((tile) => tile.left + tile.width))).toBeLessThan(width + EPSILON);
    expect(Math.max(...tiles.map((tile) => tile.top + tile.height))).toBeLessThan(height + EPSILON);
  });
});

it('leaves only the gaps uncovered', () => {
  const getAreaWithGap = ({ width, height }) => (width + MOSAIC_GAP) * (height + MOSAIC_GAP);

  assertForAllLayouts((layout) =>
    expect(layout.tiles.reduce((sum, tile) => sum + getAreaWithGap(tile), 0)).toBeCloseTo(
      getAreaWithGap(layout),
    ),
  );
});

it('makes every tile at least MIN_TOUCH_SIZE on both sides', () => {
  assertForAllLayouts(({ tiles }) =>
    expect(Math.min(...tiles.flatMap(({ width, height }) => [width, height]))).toBeGreaterThanOrEqual(
      MIN_TOUCH_SIZE,
    ),
  );
});

it('keeps the aspect ratio of a single 3:2 photo', () => {
  expect(computeMosaicLayout([3 / 2], 300).height).toBe(200);
});
