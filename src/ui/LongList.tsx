import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Left on, the list would follow its first row down the page whenever the order changed. */
const NO_ANCHOR = { disabled: true };

const typeOf = (item: unknown): string => (item instanceof Object && 'heading' in item ? 'heading' : 'row');

/** A list that mounts only the rows near the screen. */
export function LongList<T>(props: FlashListProps<T>): ReactNode {
  return (
    <FlashList
      getItemType={typeOf}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 12 } });
