import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePullToSync } from '@/hooks/useSync';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows of one kind reuse each other's views. */
  kindOf?: (item: Item) => string;
  cardOf: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** Lets the last card scroll clear of a floating button. */
  isUnderFab?: boolean;
  onEndReached?: () => void;
}

/** Any number of cards, for a screen that does not scroll by itself. Pulling it down syncs. */
export function CardList<Item>(props: Props<Item>) {
  const { items, keyOf, kindOf, cardOf, header, empty, isUnderFab, onEndReached } = props;
  const pullToSync = usePullToSync();
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...pullToSync}
      renderItem={({ item }) => <View className="px-4 py-1.5">{cardOf(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 px-4 pb-1.5 pt-4">{header}</View> : undefined}
      ListEmptyComponent={empty}
      ListFooterComponent={<View className={isUnderFab ? 'h-24' : 'h-3'} />}
      onEndReached={onEndReached}
    />
  );
}
