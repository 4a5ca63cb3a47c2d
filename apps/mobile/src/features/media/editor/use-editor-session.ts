import type { LocalMedia } from '@messenger/client';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { EditorSession } from './editor-session';

/** Opens a session with the initial value of media. A toast explains each item that is refused. */
export function useEditorSession(media: LocalMedia[]): { session: EditorSession; isLoading: boolean } {
  const client = useClient();
  const { mediaProcessor } = useServices();
  const runAction = useRunAction();
  const [session] = useState(() => new EditorSession(client, mediaProcessor));
  const [isLoading, setIsLoading] = useState(true);

  const loadMedia = useEffectEvent(() => {
    const additions = media.map((item) => session.addMedia(item));
    additions.forEach(runAction);
    void Promise.allSettled(additions).then(() => setIsLoading(false));
  });

  useEffect(() => {
    loadMedia();
    return () => void session.close().catch(client.reportError);
  }, [session, client]);

  return { session, isLoading };
}
