import { useState } from 'react';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useRunOutsideCall } from '../../calls/use-run-outside-call';
import { useExclusivePlayback } from '../exclusive-playback';

export interface PlayState {
  isPlaying: boolean;
  setIsPlaying: (isPlaying: boolean) => void;
  handleError: (error: unknown) => void;
}

/** The play state of a voice draft or a circle. It pauses when the screen is hidden or another player starts. */
export function usePlayState(): PlayState {
  const { reportError, showToast } = useServices();
  const isVisible = useIsScreenVisible();
  const runOutsideCall = useRunOutsideCall();
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isVisible) setIsPlaying(false);
  useExclusivePlayback(isPlaying, () => setIsPlaying(false));

  function handleError(error: unknown): void {
    setIsPlaying(false);
    reportError(error);
    showToast(t('recording.playbackFailed'), 'error');
  }

  function requestPlayState(shouldPlay: boolean): void {
    if (shouldPlay) runOutsideCall(() => setIsPlaying(true));
    else setIsPlaying(false);
  }

  return { isPlaying, setIsPlaying: requestPlayState, handleError };
}

/** Returns what a press on the play button does. */
export function getPlayAction(isPlaying: boolean, downloadError: unknown): 'play' | 'pause' | 'retry' {
  if (downloadError) return 'retry';
  return isPlaying ? 'pause' : 'play';
}
