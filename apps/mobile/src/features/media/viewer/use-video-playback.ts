import type { Attachment } from '@messenger/protocol';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useExclusivePlayback } from '../exclusive-playback';
import { useMediaUri } from '../use-media';
import { needsBuffering, type PlaybackProgress, START_BUFFER_SECONDS } from './buffering';
import type { PlayerSource } from './use-video-source';

const POLL_INTERVAL_MS = 200;

interface PlayerState extends PlaybackProgress {
  isBuffering: boolean;
  hasFailed: boolean;
}

export interface VideoPlayback extends PlayerState {
  player: VideoPlayer;
  isPaused: boolean;
  togglePlayback: () => void;
  seekTo: (positionSeconds: number) => void;
}

function configurePlayer(player: VideoPlayer): void {
  // minBufferForPlayback applies to Android only. On iOS, needsBuffering replaces the player's own estimate.
  player.bufferOptions = {
    minBufferForPlayback: START_BUFFER_SECONDS,
    preferredForwardBufferDuration: 10,
    waitsToMinimizeStalling: false,
  };
}

function seekPlayer(player: VideoPlayer, positionSeconds: number): void {
  player.currentTime = positionSeconds;
}

/** Polls player, because on iOS it emits no timeUpdate while it is paused and loading. */
function usePlayerState(player: VideoPlayer, isStream: boolean, durationSeconds: number): PlayerState {
  const [state, setState] = useState({
    positionSeconds: 0,
    bufferedSeconds: 0,
    durationSeconds,
    isBuffering: isStream,
    hasFailed: false,
  });
  useEffect(() => {
    const timer = setInterval(() => {
      const hasFailed = player.status === 'error';
      const progress = {
        positionSeconds: player.currentTime,
        bufferedSeconds: player.bufferedPosition,
        durationSeconds,
      };
      setState(({ isBuffering }) => ({
        ...progress,
        hasFailed,
        isBuffering: isStream && needsBuffering(isBuffering, progress),
      }));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player, isStream, durationSeconds]);
  return state;
}

/**
 * Plays attachment from its beginning. Once a stream has started, the file is downloaded for offline replay.
 * The file replaces the stream at the next pause, stall or error, where the change is not noticeable.
 */
export function useVideoPlayback(attachment: Attachment, initialSource: PlayerSource): VideoPlayback {
  const isScreenVisible = useIsScreenVisible();
  const { uri: fileUri, startDownload } = useMediaUri(attachment, 'original', { autoDownload: false });
  const [{ source, startSeconds }, setInput] = useState({ source: initialSource, startSeconds: 0 });
  const [mode, setMode] = useState<'playing' | 'paused' | 'ended'>('playing');
  const isStream = source.headers !== undefined;
  const player = useVideoPlayer(source, configurePlayer);
  const state = usePlayerState(player, isStream, (attachment.durationMs ?? 0) / 1000);
  const shouldPlay = mode === 'playing' && !state.isBuffering && !state.hasFailed;

  if (mode === 'playing' && !isScreenVisible) setMode('paused');
  if (isStream && fileUri && !shouldPlay) {
    setInput({ source: { uri: fileUri }, startSeconds: mode === 'ended' ? 0 : state.positionSeconds });
  }

  useExclusivePlayback(mode === 'playing', () => setMode('paused'));
  useEventListener(player, 'playToEnd', () => setMode('ended'));

  useEffect(() => seekPlayer(player, startSeconds), [player, startSeconds]);

  useEffect(() => {
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay]);

  const downloadFile = useEffectEvent(startDownload);
  useEffect(() => {
    if (isStream && shouldPlay) downloadFile();
  }, [isStream, shouldPlay]);

  return {
    ...state,
    // A player can end slightly before the attachment's duration, which the countdown would round up to 0:01.
    positionSeconds: mode === 'ended' ? state.durationSeconds : state.positionSeconds,
    player,
    isPaused: mode !== 'playing',
    togglePlayback() {
      if (mode === 'ended') seekPlayer(player, 0);
      setMode(mode === 'playing' ? 'paused' : 'playing');
    },
    seekTo(positionSeconds) {
      seekPlayer(player, Math.min(state.durationSeconds, Math.max(0, positionSeconds)));
      if (mode === 'ended') setMode('paused');
    },
  };
}
