import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Platform, type ScrollViewProps, StyleSheet } from 'react-native';

const KEYBOARD_PROPS = Platform.select<
  Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>
>({
  native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' },
});

/** A virtualized list that fills its parent, and renders its first rows without waiting for layout. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  return (
    <LegendList showImmediately recycleItems={false} style={styles.list} {...KEYBOARD_PROPS} {...props} />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
