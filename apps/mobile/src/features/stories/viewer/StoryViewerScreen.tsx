import { type Client, observeStories, observeStoryStrip } from '@messenger/client';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { defer, firstValueFrom, map, type Observable, switchMap } from 'rxjs';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';
import { EdgeBackGesture } from '../../../ui/EdgeBackGesture';
import { navigateBack } from '../../../ui/Header';
import { useMediaUri } from '../../media/use-media';
import { StoryScreen } from '../StoryScreen';
import { ExpiredStoryNotice } from './ExpiredStoryNotice';
import {
  findStartStory,
  findStepTarget,
  listAuthorStories,
  type Playlist,
  type StoryStep,
} from './story-navigation';
import { StoryPage } from './StoryPage';

/** Muted authors play only when they are opened directly. */
async function listAuthorIds(client: Client, userId: string, isFromStrip: boolean): Promise<string[]> {
  const entries = isFromStrip ? await firstValueFrom(observeStoryStrip(client)) : [];
  const authorIds = entries.filter(({ state }) => state !== 'muted').map(({ author }) => author.id);
  return authorIds.includes(userId) ? authorIds : [userId];
}

/** The order of authors is read once, because watching reorders the strip. */
function observePlaylist(client: Client, userId: string, isFromStrip: boolean): Observable<Playlist> {
  return defer(() => listAuthorIds(client, userId, isFromStrip)).pipe(
    switchMap((authorIds) =>
      observeStories(client, authorIds).pipe(map((stories) => ({ authorIds, stories }))),
    ),
  );
}

interface StoryPlayerProps {
  playlist: Playlist;
  initialAuthorId: string;
  initialStoryId?: string;
}

function StoryPlayer({ playlist, initialAuthorId, initialStoryId }: StoryPlayerProps): ReactNode {
  const isFocused = useIsFocused();
  const [selectedStory, setSelectedStory] = useState(
    () =>
      playlist.stories.find(({ id }) => id === initialStoryId) ?? findStartStory(playlist, [initialAuthorId]),
  );
  const [replyText, setReplyText] = useState('');
  const nextStory = selectedStory && findStepTarget(playlist, selectedStory, 'nextStory');
  // The selected story can expire or be deleted while it plays. It stays open until a typed reply is sent.
  const fallbackStory = replyText.trim() === '' ? nextStory : selectedStory;
  const story = playlist.stories.find(({ id }) => id === selectedStory?.id) ?? fallbackStory;
  if (story && story.id !== selectedStory?.id) setSelectedStory(story);

  const hasEnded = selectedStory !== undefined && !story;
  useEffect(() => {
    if (hasEnded && isFocused) navigateBack();
  }, [hasEnded, isFocused]);

  // Preloads the next story into the media cache.
  useMediaUri(nextStory?.attachment, 'original');

  function applyStep(step: StoryStep): void {
    const target = story && findStepTarget(playlist, story, step);
    if (target) setSelectedStory(target);
    else navigateBack();
  }

  if (hasEnded) return null;
  if (!story) return <ExpiredStoryNotice />;
  const stories = listAuthorStories(playlist, story.authorId);
  return (
    <StoryPage
      key={story.id}
      story={story}
      index={stories.indexOf(story)}
      storyCount={stories.length}
      isExpired={!stories.includes(story)}
      replyText={replyText}
      onReplyTextChange={setReplyText}
      onStep={applyStep}
    />
  );
}

export function StoryViewerScreen(): ReactNode {
  const client = useClient();
  const { userId, storyId, source } = useLocalSearchParams<{
    userId: string;
    storyId?: string;
    source?: string;
  }>();
  const playlist = useObservable(
    useMemo(() => observePlaylist(client, userId, source === 'strip'), [client, userId, source]),
  );
  return (
    <StoryScreen>
      <EdgeBackGesture />
      {playlist && <StoryPlayer playlist={playlist} initialAuthorId={userId} initialStoryId={storyId} />}
    </StoryScreen>
  );
}
