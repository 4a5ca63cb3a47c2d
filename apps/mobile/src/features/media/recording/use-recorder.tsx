import { saveVoiceDraft, sendMedia } from '@messenger/client';
import type { Quote } from '@messenger/protocol';
import { useEffect, useRef, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useRunAction } from '../../../shell/use-run-action';
import { useObservable } from '../../../store/use-observable';
import { playHapticImpact } from '../../../ui/haptics';
import { useOverlay } from '../../../ui/OverlayProvider';
import { PermissionSheet } from '../../../ui/PermissionNotice';
import { useRunOutsideCall } from '../../calls/use-run-outside-call';
import { useExclusivePlayback } from '../exclusive-playback';
import { useAutoplaySuspension } from './autoplay-suspension';
import { type RecordedMedia, Recorder, type RecordingKind, type RecordingResult } from './recorder';

export interface RecordingTarget {
  chatId: string;
  replyTo?: Quote;
  onSent: () => void;
}

interface RecorderControls {
  recorder: Recorder;
  isRecording: boolean;
  startRecording: (kind: RecordingKind) => void;
}

/** Connects a Recorder to the calling screen, and sends, saves or explains the result of each recording. */
export function useRecorder(
  { chatId, replyTo, onSent }: RecordingTarget,
  setHint: (hint: string | null) => void,
): RecorderControls {
  const services = useServices();
  const client = useClient();
  const runAction = useRunAction();
  const runOutsideCall = useRunOutsideCall();
  const { showOverlay } = useOverlay();
  const isVisible = useIsScreenVisible();
  const [recorder] = useState(() => new Recorder(services));
  const isRecording = useObservable(recorder.isActive) ?? false;

  // The user can start or cancel a reply during a locked recording.
  const replyToRef = useRef(replyTo);
  useEffect(() => {
    replyToRef.current = replyTo;
  }, [replyTo]);

  useAutoplaySuspension(isRecording);
  useExclusivePlayback(isRecording, () => recorder.stopRecording('interrupt'));
  useEffect(() => {
    if (!isVisible) return;
    return () => recorder.stopRecording('interrupt');
  }, [recorder, isVisible]);

  async function sendRecording(media: RecordedMedia): Promise<void> {
    // A circle whose poster cannot be extracted is sent without a thumbnail.
    const video =
      media.type === 'circle'
        ? await services.mediaProcessor.readVideo(media.uri).catch(client.reportError)
        : undefined;
    const options = { replyTo: replyToRef.current };
    await sendMedia(client, chatId, [{ ...media, posterUri: video?.posterUri }], options);
    onSent();
  }

  async function handleResult(result: RecordingResult): Promise<void> {
    if (client.lifetime.closed) return;
    playHapticImpact();
    switch (result.type) {
      case 'completed':
        await sendRecording(result.media);
        return client.files.deleteSource(result.media.uri);
      case 'draft':
        await saveVoiceDraft(client, chatId, result.media);
        return client.files.deleteSource(result.media.uri);
      case 'denied': {
        showOverlay(<PermissionSheet permission={result.permission} />);
        return;
      }
      case 'tooShort':
      case 'circleInterrupted': {
        setHint(t(`recording.${result.type}`));
        return;
      }
      case 'cancelled':
        return;
    }
  }

  function startRecording(kind: RecordingKind): void {
    setHint(null);
    playHapticImpact();
    runOutsideCall(() => runAction(recorder.recordMedia(kind).then(handleResult)));
  }

  return { recorder, isRecording, startRecording };
}
