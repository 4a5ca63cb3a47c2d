import { renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { interruptPlayback, useExclusivePlayback } from '../../src/features/media/exclusive-playback';
import { needsBuffering } from '../../src/features/media/viewer/buffering';
import { clampZoomOffset, scaleAroundPoint } from '../../src/features/media/viewer/zoom';
import { formatDuration, formatFileSize } from '../../src/i18n/format-media';

describe('needsBuffering', () => {
  it.each([
    ['waits below 2 s', true, [0, 1.9, 60], true],
    ['starts at 2 s', true, [0, 2, 60], false],
    ['starts a loaded video that is shorter than 2 s', true, [0, 1, 1], false],
    ['continues below 2 s once started', false, [1, 2, 60], false],
    ['waits when the buffer is empty', false, [2, 2, 60], true],
    ['continues through the last frames', false, [59.9, 60, 60], false],
  ])('%s', (_title, isBuffering, [positionSeconds, bufferedSeconds, durationSeconds], expected) => {
    expect(needsBuffering(isBuffering, { positionSeconds, bufferedSeconds, durationSeconds })).toBe(expected);
  });
});

describe('zoom', () => {
  it('keeps the content under the focal point stationary', () => {
    const offset = fc.integer({ min: -400, max: 400 });
    const zooms = fc.record({ x: offset, y: offset, scale: fc.integer({ min: 1, max: 6 }) });
    const property = fc.property(
      zooms,
      fc.nat(10),
      fc.record({ x: offset, y: offset }),
      (zoom, scale, point) => {
        const result = scaleAroundPoint(zoom, scale, point);
        for (const axis of ['x', 'y']) {
          expect((point[axis] - result[axis]) / result.scale).toBeCloseTo(
            (point[axis] - zoom[axis]) / zoom.scale,
          );
        }
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('stops a pan at the edge of the content', () => {
    expect(clampZoomOffset({ x: 999, y: 0, scale: 2 }, 2, { width: 400, height: 800 }).x).toBe(200);
  });

  it('centers content that is shorter than the viewport', () => {
    expect(clampZoomOffset({ x: 0, y: 999, scale: 2 }, 2, { width: 400, height: 800 }).y).toBe(0);
  });
});

describe('useExclusivePlayback', () => {
  function renderActivePlayer() {
    const onInterrupt = jest.fn();
    return { onInterrupt, ...renderHook(() => useExclusivePlayback(true, onInterrupt)) };
  }

  it('interrupts only the earlier player when a second one starts', () => {
    const players = [renderActivePlayer(), renderActivePlayer()];

    expect(players.map(({ onInterrupt }) => onInterrupt.mock.calls.length)).toEqual([1, 0]);
  });

  it('keeps the active player registered when an interrupted one unmounts', () => {
    const [first, second] = [renderActivePlayer(), renderActivePlayer()];
    first.unmount();

    interruptPlayback();

    expect(second.onInterrupt).toHaveBeenCalledTimes(1);
  });
});

it.each([
  [-40, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [3_725_000, '1:02:05'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KB'],
  [1_258_291, '1.2 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
