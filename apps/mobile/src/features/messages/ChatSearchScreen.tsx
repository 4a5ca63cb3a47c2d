import TextSearch from 'lucide-react-native/icons/text-search';
import { type ReactNode, useState } from 'react';
import { t } from '../../i18n/translate';
import { EmptyState, RequestState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SearchResultList } from '../../ui/SearchResultList';
import type { ChatProps } from '../chats/ChatRoute';
import { MessageSearchRow } from './MessageSearchRow';
import { useMessageSearch } from './use-message-search';

export function ChatSearchScreen({ chat }: ChatProps): ReactNode {
  const [query, setQuery] = useState('');
  const search = useMessageSearch(query, chat.id);
  return (
    <Screen>
      <Header>
        <SearchField autoFocus value={query} onChangeText={setQuery} placeholder={t('messages.search')} />
      </Header>
      <RequestState {...search} />
      {search.pages.length > 0 && (
        <SearchResultList
          query={query}
          data={search.results}
          keyExtractor={({ message }) => message.id}
          renderItem={({ item }) => <MessageSearchRow {...item} showsSender={chat.type !== 'channel'} />}
          onEndReached={search.loadNextPage}
          ListEmptyComponent={
            <EmptyState icon={TextSearch} title={t(query ? 'messages.noResults' : 'messages.search')} />
          }
        />
      )}
    </Screen>
  );
}
