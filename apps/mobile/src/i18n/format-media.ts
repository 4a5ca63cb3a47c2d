import { t } from './translate';

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;
const sizeFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1, useGrouping: false });

/** Returns m:ss, or h:mm:ss from one hour. It rounds up, so a countdown shows 0:00 only at its end. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.ceil(Math.max(0, durationMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatFileSize(sizeBytes: number): string {
  const unit = SIZE_UNITS.find((_, index) => sizeBytes < 1024 ** (index + 1)) ?? 'gigabytes';
  return t(`media.size.${unit}`, { size: sizeFormat.format(sizeBytes / 1024 ** SIZE_UNITS.indexOf(unit)) });
}
