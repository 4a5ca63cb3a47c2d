import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getErrorText } from '../../i18n/error-text';
import { t } from '../../i18n/translate';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SearchResultList } from '../../ui/SearchResultList';
import { SectionRow } from '../../ui/SectionRow';
import { useMessageSearch } from '../messages/use-message-search';
import { type SearchResult, SearchResultRow } from './SearchResultRow';
import { useLocalSearch, useServerSearch } from './use-search';

function buildSection(title: string, items: SearchResult[] = []): SearchResult[] {
  return items.length > 0 ? [{ type: 'heading', id: title, title }, ...items] : [];
}

function AddressBookRow(): ReactNode {
  return (
    <View>
      <SectionRow
        icon={BookUser}
        label={t('contacts.findInAddressBook')}
        onPress={() => router.push('/contact-suggestions')}
      />
    </View>
  );
}

function NoResults({ query, error }: { query: string; error: unknown }): ReactNode {
  if (error) return <EmptyState icon={UserSearch} title={getErrorText(error)} />;
  return (
    <EmptyState
      icon={UserSearch}
      title={t(query ? 'contacts.noResults' : 'contacts.emptyTitle')}
      description={t('contacts.empty')}
    />
  );
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const { results: local, loadMore } = useLocalSearch(query);
  const server = useServerSearch(query, local);
  const messages = useMessageSearch(query);

  // The server's results go below the local ones, so their arrival moves no row that is already shown.
  const items = [
    ...buildSection(
      t('chats.groupsAndChannels'),
      query ? local?.chats.map((chat) => ({ type: 'chat', id: chat.id, chat })) : [],
    ),
    ...buildSection(
      t('contacts.people'),
      local?.users.map((user) => ({ type: 'user', id: user.id, user })),
    ),
    ...buildSection(t('contacts.globalSearch'), [
      ...server.users.map((user): SearchResult => ({ type: 'user', id: user.id, user })),
      ...server.channels.map((channel): SearchResult => ({ type: 'channel', id: channel.id, channel })),
    ]),
    ...buildSection(
      t('messages.searchResults'),
      server.isLoading
        ? []
        : messages.results.map((result) => ({ type: 'message', id: result.message.id, result })),
    ),
  ];

  return (
    <Screen>
      <Header>
        <SearchField
          autoFocus
          value={query}
          onChangeText={setQuery}
          placeholder={t('contacts.searchPlaceholder')}
        />
      </Header>
      <ConnectionBanner />
      {local && (
        <SearchResultList
          query={query}
          data={items}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <SearchResultRow item={item} />}
          recycleItems
          onEndReached={loadMore ?? messages.loadNextPage}
          ListHeaderComponent={query === '' ? <AddressBookRow /> : null}
          ListEmptyComponent={
            server.isLoading || messages.isLoading ? (
              <LoadingState />
            ) : (
              <NoResults query={query} error={server.error} />
            )
          }
        />
      )}
    </Screen>
  );
}
