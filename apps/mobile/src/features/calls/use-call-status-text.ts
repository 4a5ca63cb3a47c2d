import type { CallView } from '@messenger/client';
import { useEffect, useState } from 'react';
import { formatDuration } from '../../i18n/format-media';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';

const SECOND_MS = 1000;

/** Returns the phase of the call, or its running timer. */
export function useCallStatusText({ status, isAccepted }: CallView): string {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    if (!('connectedAt' in status)) return;
    const delayMs = SECOND_MS - ((clock.now() - status.connectedAt) % SECOND_MS);
    return clock.startTimer(delayMs, () => setNow(clock.now()));
  }, [clock, status, now]);

  if (status.phase === 'ended') return t(`calls.endReason.${status.reason}`);
  if (status.phase !== 'active') return t(`calls.status.${isAccepted ? status.phase : 'incoming'}`);
  const elapsedSeconds = Math.floor((now - status.connectedAt) / SECOND_MS);
  return formatDuration(elapsedSeconds * SECOND_MS).padStart('00:00'.length, '0');
}
