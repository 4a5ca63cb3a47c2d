import { useEffect, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 1800;

/** State for the seq of the message that was jumped to. It resets itself to undefined. */
export function useHighlightedSeq(initialSeq?: number): [number | undefined, (seq: number) => void] {
  const [seq, setSeq] = useState(initialSeq);
  useEffect(() => {
    if (seq === undefined) return;
    const timeout = setTimeout(() => setSeq(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [seq]);
  return [seq, setSeq];
}
