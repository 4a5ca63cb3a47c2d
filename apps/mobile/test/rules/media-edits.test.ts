import fc from 'fast-check';
import { convertFrameToCrop, dragFrame, findCropHandle } from '../../src/features/media/editor/crop';
import {
  applyChange,
  createHistory,
  getNextRotation,
  hasEdits,
  undoChange,
} from '../../src/features/media/editor/edits';
import { exportMedia } from '../../src/features/media/editor/export-media';
import {
  createViewport,
  fitViewport,
  getBounds,
  invertMatrix,
  transformPoint,
  transformRect,
} from '../../src/features/media/editor/geometry';
import {
  LABEL_METRICS,
  MAX_LINE_WIDTH,
  setLabelContent,
  wrapText,
} from '../../src/features/media/editor/labels';
import { buildLayers } from '../../src/features/media/editor/scene';
import { redirectShareLink } from '../../src/features/media/share/share-link';

const PREVIEW_SIZE = { width: 390, height: 560 };
const TOLERANCE = 1e-6;

const lengths = fc.integer({ min: 1, max: 12_000 });
const sizes = fc.record({ width: lengths, height: lengths });
const rotations = fc.constantFrom(0, 90, 180, 270);
const coordinates = fc.integer({ min: -600, max: 600 });
const points = fc.record({ x: coordinates, y: coordinates });
const crops = fc.tuple(fc.nat(500), fc.nat(500), sizes).map(([x, y, size]) => ({ x, y, ...size }));

const measureText = (text, fontSize) => text.length * fontSize * 0.5;
/** Returns each scene in place of a URI. */
const processor = { renderScene: async (scene) => scene, resizePhoto: async (_photo, size) => size };

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), { seed: 4 });
}

function expectCloseTo(actual, expected) {
  for (const name of Object.keys(expected)) expect(actual[name]).toBeCloseTo(expected[name]);
}

describe('a viewport', () => {
  it('maps the crop exactly onto the output', () => {
    assertProperty(crops, rotations, (crop, rotation) => {
      const { matrix, size } = createViewport(crop, rotation, 1);
      expectCloseTo(transformRect(matrix, crop), getBounds(size));
    });
  });

  it('rotates clockwise', () => {
    const { matrix } = createViewport({ x: 0, y: 0, width: 40, height: 20 }, 90, 1);

    expectCloseTo(transformPoint(matrix, { x: 0, y: 0 }), { x: 20, y: 0 });
  });

  it('maps a touch in the preview to the same relative position in the file', () => {
    assertProperty(crops, rotations, points, (crop, rotation, touch) => {
      const { matrix, scale } = fitViewport(crop, rotation, PREVIEW_SIZE);
      const sourcePoint = transformPoint(invertMatrix(matrix), touch);
      const filePoint = transformPoint(createViewport(crop, rotation, 1).matrix, sourcePoint);
      expectCloseTo(filePoint, { x: touch.x / scale, y: touch.y / scale });
    });
  });
});

describe('the crop frame', () => {
  const dragSequences = fc.array(fc.tuple(points, points));

  function applyDrags(drags, bounds) {
    return drags.reduce(
      (frame, [touch, offset]) => dragFrame(frame, findCropHandle(frame, touch), offset, bounds),
      getBounds(bounds),
    );
  }

  function expectInside({ x, y, width, height }, bounds) {
    expect(
      Math.min(x, y, width - 1, height - 1, bounds.width - x - width, bounds.height - y - height),
    ).toBeGreaterThan(-TOLERANCE);
  }

  it('stays inside the preview after any drags', () => {
    assertProperty(dragSequences, (drags) => expectInside(applyDrags(drags, PREVIEW_SIZE), PREVIEW_SIZE));
  });

  it('always converts to a non-empty crop inside the source', () => {
    assertProperty(sizes, rotations, dragSequences, (source, rotation, drags) => {
      const viewport = fitViewport(getBounds(source), rotation, PREVIEW_SIZE);
      expectInside(convertFrameToCrop(applyDrags(drags, viewport.size), viewport, source), source);
    });
  });
});

describe('the edit history', () => {
  it('returns to the initial edits when every change is undone', () => {
    assertProperty(
      fc.array(fc.record({ crop: crops, rotation: rotations }, { requiredKeys: [] })),
      (changes) => {
        const history = changes.reduce(applyChange, createHistory(PREVIEW_SIZE));
        expect(changes.reduce(undoChange, history)).toEqual(createHistory(PREVIEW_SIZE));
      },
    );
  });

  it('has no edits after four rotations', () => {
    const rotation = [1, 2, 3, 4].reduce(getNextRotation, 0);

    expect(hasEdits(applyChange(createHistory(PREVIEW_SIZE), { rotation }).edits, PREVIEW_SIZE)).toBe(false);
  });
});

describe('a label', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', 'ж', 'longword', '👨‍👩‍👧', ' ', '\n'), size: 'medium' });

  it('wraps without losing a character', () => {
    assertProperty(texts, (text) => {
      expect(wrapText(text, measureText).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    });
  });

  it('has no line wider than MAX_LINE_WIDTH', () => {
    assertProperty(texts, (text) =>
      wrapText(text, measureText).every(
        (line) => measureText(line, LABEL_METRICS.fontSize) <= MAX_LINE_WIDTH,
      ),
    );
  });

  it('starts upright in the center of the output', () => {
    assertProperty(crops, rotations, (crop, rotation) => {
      const edits = { crop, rotation, strokes: [], labels: [] };
      const labels = setLabelContent(edits, 0, { text: 'Hello', color: 'white' }, measureText);
      const [layer] = buildLayers({ ...edits, labels });
      const { matrix, size } = createViewport(crop, rotation, 1);
      const unitPoint = transformPoint(matrix, transformPoint(layer.matrix, { x: 1, y: 0 }));
      expectCloseTo(unitPoint, { x: size.width / 2 + labels[0].transform.scale, y: size.height / 2 });
    });
  });
});

describe('exportMedia', () => {
  const source = { type: 'video', uri: 'video', posterUri: 'poster', width: 1600, height: 900 };
  const strokes = [{ points: [{ x: 500, y: 100 }], color: 'black', width: 40 }];
  const edits = { crop: { x: 400, y: 0, width: 800, height: 450 }, rotation: 90, strokes, labels: [] };

  it('describes the edits of a video relative to its whole frame', async () => {
    const { videoEdits } = await exportMedia(processor, { source, edits, quality: 'standard' });

    expect(videoEdits).toEqual({
      crop: { x: 0.25, y: 0, width: 0.5, height: 0.5 },
      rotation: 90,
      overlayUri: { viewport: createViewport(getBounds(source), 0, 1), layers: buildLayers(edits) },
    });
  });

  it('applies the edits of a video to its poster', async () => {
    const { posterUri: scene } = await exportMedia(processor, { source, edits, quality: 'standard' });

    expect(scene).toEqual({
      viewport: createViewport(edits.crop, 90, 0.9),
      background: { uri: 'poster', width: 1600, height: 900 },
      layers: buildLayers(edits),
    });
  });

  it.each([
    [
      { width: 3840, height: 2880 },
      { width: 1920, height: 1440 },
    ],
    [
      { width: 15_360, height: 2880 },
      { width: 3840, height: 720 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('exports a photo of %j as %j in standard quality', async (size, expectedSize) => {
    const request = {
      source: { type: 'photo', ...size },
      edits: createHistory(size).edits,
      quality: 'standard',
    };

    expect(await exportMedia(processor, request)).toMatchObject(expectedSize);
  });
});

it.each([
  ['messagingstories://expo-sharing', '/share'],
  ['messagingstories://join/expo-sharing', 'messagingstories://join/expo-sharing'],
])('resolves the system link %s to %s', (path, expectedPath) => {
  expect(redirectShareLink({ path })).toBe(expectedPath);
});
