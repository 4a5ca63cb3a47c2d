import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AudioPlayback } from '../../../platform/device-audio';
import { useServices } from '../../../shell/app-services';
import { usePlayState } from './use-play-state';

const RATE_STEP = 0.5;
const MAX_RATE = 2;

export interface VoicePlayback {
  isPlaying: boolean;
  positionMs: number;
  rate: number;
  setIsPlaying: (isPlaying: boolean) => void;
  seekTo: (positionMs: number) => void;
  selectNextRate: () => void;
}

/** A native player exists only while isPlaying is true. Playback waits until uri is defined. */
export function useVoicePlayback(uri: string | undefined): VoicePlayback {
  const { audio } = useServices();
  const { isPlaying, setIsPlaying, handleError } = usePlayState();
  const playbackRef = useRef<AudioPlayback>(null);
  const [positionMs, setPositionMs] = useState(0);
  const [rate, setRate] = useState(1);

  const startPlayback = useEffectEvent((sourceUri: string) =>
    audio.startPlayback(sourceUri, {
      positionMs,
      rate,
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
    if (!isPlaying || !uri) return;
    playbackRef.current = startPlayback(uri);
    return () => {
      playbackRef.current?.release();
      playbackRef.current = null;
    };
  }, [isPlaying, uri]);

  function seekTo(newPositionMs: number): void {
    setPositionMs(newPositionMs);
    playbackRef.current?.seekTo(newPositionMs);
  }

  function selectNextRate(): void {
    const nextRate = rate < MAX_RATE ? rate + RATE_STEP : 1;
    setRate(nextRate);
    playbackRef.current?.setRate(nextRate);
  }

  return { isPlaying, positionMs, rate, setIsPlaying, seekTo, selectNextRate };
}
