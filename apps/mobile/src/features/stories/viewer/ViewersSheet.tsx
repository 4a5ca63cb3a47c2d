import { observeStory } from '@messenger/client';
import { storyEndpoints, type StoryViewPage } from '@messenger/protocol';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactNode, useCallback, useEffect } from 'react';
import { skip } from 'rxjs';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRemotePages } from '../../../store/use-remote-pages';
import { AvatarRow } from '../../../ui/AvatarRow';
import { TextButton } from '../../../ui/Button';
import { EmptyState, RequestState } from '../../../ui/EmptyState';
import { LabeledIcon } from '../../../ui/LabeledIcon';
import { Sheet } from '../../../ui/Sheet';
import { palette } from '../../../ui/theme';
import { getUserAvatar } from '../../users/user-display';
import { useAgeText } from './use-age-text';

function ViewerRow({ user, viewedAt, isLiked }: StoryViewPage['views'][number]): ReactNode {
  const ageText = useAgeText(viewedAt);
  const likeIcon = (
    <LabeledIcon icon={Heart} label={t('stories.liked')} size={22} color={palette.like} fill={palette.like} />
  );
  return (
    <AvatarRow
      subject={getUserAvatar(user)}
      subtitle={ageText}
      accessory={isLiked && likeIcon}
      onPress={() => router.push(`/users/${user.id}`)}
    />
  );
}

export function ViewersSheet({ storyId }: { storyId: string }): ReactNode {
  const client = useClient();
  const { pages, loadNextPage, ...request } = useRemotePages(
    useCallback(
      (cursor?: string) =>
        client.api.sendRequest(storyEndpoints.listStoryViews, {
          params: { storyId },
          querystring: { cursor },
        }),
      [client, storyId],
    ),
  );
  const { reloadData } = request;
  // Each view or like changes the counts of the cached story.
  useEffect(() => {
    const subscription = observeStory(client, storyId).pipe(skip(1)).subscribe(reloadData);
    return () => subscription.unsubscribe();
  }, [client, storyId, reloadData]);

  return (
    <Sheet title={t('stories.viewers')}>
      {pages
        .flatMap((page) => page.views)
        .map((view) => (
          <ViewerRow key={view.user.id} {...view} />
        ))}
      {pages[0]?.views.length === 0 && <EmptyState icon={Eye} title={t('stories.noViewers')} />}
      {loadNextPage && <TextButton label={t('stories.showMore')} onPress={loadNextPage} />}
      <RequestState {...request} />
    </Sheet>
  );
}
