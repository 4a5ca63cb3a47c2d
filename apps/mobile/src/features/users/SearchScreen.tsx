import { openDirectChat, searchUsers } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { router } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { getErrorText } from '../../i18n/error-text';
import { getRegionCode } from '../../i18n/region';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { SEARCH_DEBOUNCE_MS, useRemoteQuery } from '../../store/use-remote-query';
import { AvatarRow } from '../../ui/AvatarRow';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { formatUsername, getUserAvatar } from './user-display';

function SearchResults({ query }: { query: string }): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const fetchUsers = useCallback(() => searchUsers(client, query, getRegionCode()), [client, query]);
  const { data: users, error, isLoading } = useRemoteQuery(fetchUsers, SEARCH_DEBOUNCE_MS);

  async function openChat(user: User): Promise<void> {
    router.replace(`/chats/${await openDirectChat(client, user)}`);
  }

  if (isLoading) return <LoadingState />;
  if (!users) return <EmptyState icon={UserSearch} title={getErrorText(error)} />;
  if (users.length === 0)
    return (
      <EmptyState icon={UserSearch} title={t('users.noResultsTitle')} description={t('users.noResults')} />
    );
  return users.map((user) => (
    <AvatarRow
      key={user.id}
      subject={getUserAvatar(user)}
      subtitle={formatUsername(user.username)}
      onPress={() => runAction(openChat(user))}
    />
  ));
}

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <Screen>
      <Header>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={t('users.searchPlaceholder')}
        />
      </Header>
      <ScrollView keyboardShouldPersistTaps="handled">
        {query ? (
          <SearchResults query={query} />
        ) : (
          <EmptyState
            icon={UserSearch}
            title={t('users.searchHintTitle')}
            description={t('users.searchHint')}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
