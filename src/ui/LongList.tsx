import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Left on, the list would follow its first row down the page whenever the order changed. */
const NO_ANCHOR = { disabled: true };

const typeOf = (item: unknown): string => (item instanceof Object && 'heading' in item ? 'heading' : 'row');

/** A list that mounts only the rows near the screen. It returns to its top when `subject`, such as a search, changes. */
export function LongList<T>({ subject, ...props }: FlashListProps<T> & { subject?: string }): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToTop(), [subject]);
  return (
    <FlashList
      ref={list}
      getItemType={typeOf}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 12 } });
