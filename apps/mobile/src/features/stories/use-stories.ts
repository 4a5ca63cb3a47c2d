import { observeStories, type StoryItem } from '@messenger/client';
import { useMemo } from 'react';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';

export function useStories(authorId: string): StoryItem[] {
  const client = useClient();
  const stories = useMemo(() => observeStories(client, [authorId]), [client, authorId]);
  return useObservable(stories) ?? [];
}
