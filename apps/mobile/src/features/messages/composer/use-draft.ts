import { type ChatView, saveDraft } from '@messenger/client';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { auditTime, BehaviorSubject, finalize, merge } from 'rxjs';
import { useClient } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';

const SAVE_INTERVAL_MS = 400;

/** Returns the composer's text and its setter. The text is saved while the user types, and on unmount. */
export function useDraft(chat: ChatView): [string, (text: string) => void] {
  const client = useClient();
  // null while the composer shows the stored draft.
  const [typedText] = useState(() => new BehaviorSubject<string | null>(null));

  const saveTypedText = useCallback(() => {
    if (typedText.value === null || client.lifetime.closed) return;
    saveDraft(client, chat.id, typedText.value).catch(client.reportError);
  }, [client, chat.id, typedText]);

  useEffect(() => {
    // Timers stop in the background, where the system can kill the app.
    const saveRequests = merge(typedText.pipe(auditTime(SAVE_INTERVAL_MS)), client.isForeground);
    const subscription = saveRequests.pipe(finalize(saveTypedText)).subscribe(saveTypedText);
    return () => subscription.unsubscribe();
  }, [client, typedText, saveTypedText]);

  // A search result opens a second screen of the same chat, which can change the stored draft.
  useFocusEffect(
    useCallback(
      () =>
        function handleBlur() {
          saveTypedText();
          typedText.next(null);
        },
      [typedText, saveTypedText],
    ),
  );

  return [useSubjectValue(typedText) ?? chat.draft, (text) => typedText.next(text)];
}
