import type { LegendListProps, LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useRef } from 'react';
import { AVATAR_ROW_HEIGHT } from './AvatarRow';
import { List } from './List';

/** A List that scrolls to its first result when query changes. */
export function SearchResultList<Item>({
  query,
  ...props
}: LegendListProps<Item> & { query: string }): ReactNode {
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0) void list.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return <List ref={listRef} estimatedItemSize={AVATAR_ROW_HEIGHT} {...props} />;
}
