import { WAVEFORM_SAMPLE_COUNT } from '@messenger/protocol';

export const MAX_AMPLITUDE = 255;
const NOISE_FLOOR_DB = -50;

/** Maps levelDb (dBFS) to 0..1. NOISE_FLOOR_DB and below is 0. */
export function normalizeLevel(levelDb: number): number {
  return Math.min(1, Math.max(0, 1 - levelDb / NOISE_FLOOR_DB));
}

/** Returns sampleCount values, each the peak of its part of samples. A shorter input is stretched. */
export function resamplePeaks(samples: number[], sampleCount: number): number[] {
  return Array.from({ length: sampleCount }, (_value, index) => {
    const startIndex = Math.floor((index * samples.length) / sampleCount);
    const endIndex = Math.floor(((index + 1) * samples.length) / sampleCount);
    return Math.max(0, ...samples.slice(startIndex, Math.max(endIndex, startIndex + 1)));
  });
}

/** Converts levels (0..1) to WAVEFORM_SAMPLE_COUNT amplitudes, of which the loudest is MAX_AMPLITUDE. */
export function buildWaveform(levels: number[]): number[] {
  const peaks = resamplePeaks(levels, WAVEFORM_SAMPLE_COUNT);
  const maxPeak = Math.max(...peaks);
  return peaks.map((peak) => (maxPeak === 0 ? 0 : Math.round((peak / maxPeak) * MAX_AMPLITUDE)));
}
