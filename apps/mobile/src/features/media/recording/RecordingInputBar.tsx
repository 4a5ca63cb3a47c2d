import { observeVoiceDraft } from '@messenger/client';
import { type ReactNode, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';
import { playHapticImpact } from '../../../ui/haptics';
import { InputBar, type InputBarProps } from '../../messages/composer/InputBar';
import { NO_DRAG, RecordButton } from './RecordButton';
import type { RecordingKind } from './recorder';
import { RecordingHint } from './RecordingHint';
import { RecordingPanel } from './RecordingPanel';
import { type RecordingTarget, useRecorder } from './use-recorder';
import { VoiceDraftBar } from './VoiceDraftBar';

/** An InputBar that offers the record button in place of trailingButton while its value is blank. */
export function RecordingInputBar({
  chatId,
  replyTo,
  onSent,
  trailingButton,
  ...inputBarProps
}: InputBarProps & RecordingTarget): ReactNode {
  const target = { chatId, replyTo, onSent };
  const client = useClient();
  const draft = useObservable(useMemo(() => observeVoiceDraft(client, chatId), [client, chatId]));
  const dragOffset = useSharedValue(NO_DRAG);
  const [kind, setKind] = useState<RecordingKind>('voice');
  const [hint, setHint] = useState<string | null>(null);
  const { recorder, isRecording, startRecording } = useRecorder(target, setHint);

  function changeKind(newKind: RecordingKind): void {
    playHapticImpact();
    setKind(newKind);
    setHint(t(`recording.holdHint.${newKind}`));
  }

  if (draft && !isRecording) return <VoiceDraftBar {...target} draft={draft} />;

  const recordButton = (
    <RecordButton
      recorder={recorder}
      kind={kind}
      dragOffset={dragOffset}
      onStart={() => startRecording(kind)}
      onChangeKind={changeKind}
    />
  );
  return (
    <>
      {hint && <RecordingHint key={hint} text={hint} onHide={() => setHint(null)} />}
      <InputBar
        {...inputBarProps}
        trailingButton={isRecording || !inputBarProps.value?.trim() ? recordButton : trailingButton}
        overlay={isRecording && <RecordingPanel recorder={recorder} dragOffset={dragOffset} />}
      />
    </>
  );
}
