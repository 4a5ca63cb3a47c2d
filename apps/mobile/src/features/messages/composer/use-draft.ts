import { type ChatView, saveDraft } from '@messenger/client';
import { useEffect, useState } from 'react';
import { auditTime, BehaviorSubject, finalize, skip } from 'rxjs';
import { useClient } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';

const SAVE_INTERVAL_MS = 400;

/** Returns the composer's text and its setter. The text is saved while the user types, and on unmount. */
export function useDraft(chat: ChatView): [string, (text: string) => void] {
  const client = useClient();
  const [draft] = useState(() => new BehaviorSubject(chat.draft));

  useEffect(() => {
    function saveCurrentDraft(): void {
      if (!client.lifetime.closed) saveDraft(client, chat.id, draft.value).catch(client.reportError);
    }
    const subscription = draft
      .pipe(skip(1), auditTime(SAVE_INTERVAL_MS), finalize(saveCurrentDraft))
      .subscribe(saveCurrentDraft);
    // Timers stop in the background, where the system can kill the app.
    subscription.add(client.isForeground.pipe(skip(1)).subscribe(saveCurrentDraft));
    return () => subscription.unsubscribe();
  }, [client, chat.id, draft]);

  return [useSubjectValue(draft), (text) => draft.next(text)];
}
