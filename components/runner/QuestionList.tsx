import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import type { NumberedQuestion } from './questionFilters';

interface Props {
  ref: RefObject<FlashListRef<NumberedQuestion> | null>;
  rows: readonly NumberedQuestion[];
  /** The row to open at. */
  firstIndex: number;
  header: ReactElement | null;
  cardOf: (row: NumberedQuestion) => ReactElement;
}

/**
 * It stays hidden until it has scrolled to its first row. FlashList's own `initialScrollIndex`
 * lands on another row once a list is a few hundred rows long.
 */
export function QuestionList({ ref, rows, firstIndex, header, cardOf }: Props) {
  const [isPlaced, setPlaced] = useState(firstIndex <= 0);
  const show = () => setPlaced(true);
  function place() {
    const list = ref.current;
    // A list that fits the screen reports no scroll, and the promise settles only 200 ms later.
    if (!list || list.getChildContainerDimensions().height < list.getWindowSize().height) show();
    void list?.scrollToIndex({ index: firstIndex, animated: false }).then(show);
  }

  return (
    <View style={{ flex: 1, opacity: isPlaced ? 1 : 0, pointerEvents: isPlaced ? 'auto' : 'none' }}>
      <FlashList
        ref={ref}
        data={rows}
        tabIndex={0}
        keyExtractor={({ question }) => question.id}
        getItemType={({ question }) => question.type}
        onLoad={isPlaced ? undefined : place}
        onScroll={isPlaced ? undefined : show}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 4 }}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="search-outline" title="No question matches" />}
        renderItem={({ item }) => cardOf(item)}
      />
    </View>
  );
}
