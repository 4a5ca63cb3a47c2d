import { setUserBlocked } from '@messenger/client';
import { blockEndpoints, type User } from '@messenger/protocol';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useCallback } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useRemotePages } from '../../store/use-remote-pages';
import { ConfirmationSheet } from '../../ui/ActionSheet';
import { AVATAR_ROW_HEIGHT, AvatarRow } from '../../ui/AvatarRow';
import { EmptyState, RequestState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { useOverlay } from '../../ui/OverlayProvider';
import { Screen } from '../../ui/Screen';
import { formatUsername, getUserAvatar, getUserName } from '../users/user-display';

export function BlockedUsersScreen(): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const { showOverlay } = useOverlay();
  const { pages, loadNextPage, ...request } = useRemotePages(
    useCallback(
      (cursor) => client.api.sendRequest(blockEndpoints.listBlockedUsers, { querystring: { cursor } }),
      [client],
    ),
  );

  function confirmUnblock(user: User): void {
    const action = {
      icon: UserCheck,
      label: t('blocks.unblock'),
      onPress: () => runAction(setUserBlocked(client, user.id, false).then(request.reloadData)),
    };
    const title = t('blocks.unblockQuestion', { name: getUserName(user) });
    showOverlay(<ConfirmationSheet title={title} action={action} />);
  }

  return (
    <Screen>
      <Header title={t('blocks.title')} />
      <RequestState {...request} />
      {pages.length > 0 && (
        <List
          data={pages.flatMap((page) => page.users)}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => (
            <AvatarRow
              subject={getUserAvatar(item)}
              subtitle={formatUsername(item.username)}
              onPress={() => confirmUnblock(item)}
            />
          )}
          estimatedItemSize={AVATAR_ROW_HEIGHT}
          onEndReached={loadNextPage}
          ListEmptyComponent={
            <EmptyState icon={Ban} title={t('blocks.empty')} description={t('blocks.description')} />
          }
        />
      )}
    </Screen>
  );
}
