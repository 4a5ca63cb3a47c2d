import type { User } from '@messenger/protocol';
import { type ReactNode, useState } from 'react';
import { type SelectionOption, type SelectionProps, SelectionScreen } from '../../ui/SelectionScreen';
import { formatUsername, getUserAvatar } from '../users/user-display';
import { useLocalSearch, useServerSearch } from './use-search';

export function toUserOption(user: User): SelectionOption<User> {
  return { subject: getUserAvatar(user), subtitle: formatUsername(user.username), value: user };
}

interface UserPickerProps extends SelectionProps<User> {
  initialUsers?: User[];
  excludedUserIds?: string[];
}

/** A screen that selects users from the contacts, the chat partners and the server's search results. */
export function UserPicker({
  initialUsers = [],
  excludedUserIds = [],
  ...props
}: UserPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const { results, loadMore } = useLocalSearch(query, excludedUserIds.length);
  const serverResults = useServerSearch(query, results);
  const options =
    results &&
    [...results.users, ...serverResults.users]
      .filter((user) => !excludedUserIds.includes(user.id))
      .map(toUserOption);
  return (
    <SelectionScreen
      {...props}
      options={options}
      isLoading={serverResults.isLoading}
      error={serverResults.error}
      initialSelection={initialUsers.map(toUserOption)}
      query={query}
      onChangeQuery={setQuery}
      onEndReached={loadMore}
    />
  );
}
