import { uploadRequestSchema, WAVEFORM_SAMPLE_COUNT } from '@messenger/protocol';
import fc from 'fast-check';
import { buildWaveform, normalizeLevel, resamplePeaks } from '../../src/features/media/recording/waveform';

it('keeps the peak of each part of a longer input', () => {
  expect(resamplePeaks([1, 9, 2, 3, 0, 0], 3)).toEqual([9, 3, 0]);
});

it('stretches a shorter input', () => {
  expect(resamplePeaks([1, 2], 4)).toEqual([1, 1, 2, 2]);
});

it('returns zeros for silence', () => {
  expect(buildWaveform([-160, -90].map(normalizeLevel))).toEqual(Array(WAVEFORM_SAMPLE_COUNT).fill(0));
});

it('keeps the loudest sample for any sampleCount', () => {
  const samples = fc.array(fc.nat(255), { minLength: 1, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(samples, fc.integer({ min: 1, max: 80 }), (values, sampleCount) => {
      expect(Math.max(...resamplePeaks(values, sampleCount))).toBe(Math.max(...values));
    }),
    { seed: 1 },
  );
});

it('builds a waveform that the protocol accepts from any metering', () => {
  const metering = fc.array(fc.double({ min: -160, max: 10, noNaN: true }), { maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(metering, (levelsDb) => {
      const waveform = buildWaveform(levelsDb.map(normalizeLevel));
      expect(uploadRequestSchema.shape.waveform.parse(waveform)).toHaveLength(WAVEFORM_SAMPLE_COUNT);
    }),
    { seed: 1 },
  );
});
