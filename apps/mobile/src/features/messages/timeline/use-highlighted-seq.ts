import { useEffect, useState } from 'react';
import type { TimelineRow } from './timeline-rows';

const HIGHLIGHT_DURATION_MS = 1800;

/** State for the seq of the message that was jumped to. It resets to undefined shortly after rows contains it. */
export function useHighlightedSeq(
  rows: TimelineRow[],
  initialSeq?: number,
): [number | undefined, (seq: number) => void] {
  const [seq, setSeq] = useState(initialSeq);
  const isLoaded = rows.some((row) => row.message.seq === seq);
  useEffect(() => {
    if (!isLoaded) return;
    const timeout = setTimeout(() => setSeq(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [seq, isLoaded]);
  return [seq, setSeq];
}
