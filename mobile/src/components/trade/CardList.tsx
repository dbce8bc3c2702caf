import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import PendingState from '../common/PendingState';

export type CardListProps<Item> = {
  /** The stream or query behind `items`. */
  source: { isError: boolean; refetch: () => unknown };
  /** Undefined until `source` has loaded. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?: () => void;
};

/** FlashList would keep the old first row in view and so hide a new item above it. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list of cards, with its loading, error, offline and empty states. */
export default function CardList<Item>({
  source,
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items ?? []}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.item}>
          {items ? empty : <PendingState source={source} rowHeight={92} />}
        </View>
      }
      ListFooterComponent={<View style={styles.item}>{footer}</View>}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
  item: { paddingTop: spacing.sm },
});
