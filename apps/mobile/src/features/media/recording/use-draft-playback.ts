import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AudioPlayback } from '../../../platform/device-audio';
import { useServices } from '../../../shell/app-services';
import { usePlayState } from '../voice/use-play-state';

export interface DraftPlayback {
  isPlaying: boolean;
  positionMs: number;
  setIsPlaying: (isPlaying: boolean) => void;
  seekTo: (positionMs: number) => void;
}

/** A native player exists only while isPlaying is true. */
export function useDraftPlayback(uri: string): DraftPlayback {
  const { audio } = useServices();
  const { isPlaying, setIsPlaying, handleError } = usePlayState();
  const playbackRef = useRef<AudioPlayback>(null);
  const [positionMs, setPositionMs] = useState(0);

  const startPlayback = useEffectEvent((sourceUri: string) =>
    audio.startPlayback(sourceUri, {
      positionMs,
      rate: 1,
      onProgress: setPositionMs,
      onPause: () => setIsPlaying(false),
      onFinish() {
        setIsPlaying(false);
        setPositionMs(0);
      },
      onError: handleError,
    }),
  );

  useEffect(() => {
    if (!isPlaying) return;
    playbackRef.current = startPlayback(uri);
    return () => {
      playbackRef.current?.releasePlayer();
      playbackRef.current = null;
    };
  }, [isPlaying, uri]);

  function seekTo(newPositionMs: number): void {
    setPositionMs(newPositionMs);
    playbackRef.current?.seekTo(newPositionMs);
  }

  return { isPlaying, positionMs, setIsPlaying, seekTo };
}
