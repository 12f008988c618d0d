import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/shell/CardList';
import {
  EmptyState,
  Fab,
  matchesSearch,
  QueryState,
  Screen,
  SearchBox,
  type IconName,
} from '@/components/ui';

interface Props<Item> {
  /** What the list holds, as in "Search users". */
  plural: string;
  icon: IconName;
  query: { data?: Item[]; error?: unknown; refetch: () => unknown };
  textsOf: (item: Item) => string[];
  cardOf: (item: Item) => ReactElement;
  whenEmpty: string;
  add: { label: string; onPress: () => void };
}

/** A search box over cards, and a floating button that adds one. */
export function AdminList<Item extends { id: string }>(props: Props<Item>) {
  const { plural, icon, query, textsOf, cardOf, whenEmpty, add } = props;
  const [search, setSearch] = useState('');

  return (
    <Screen scroll={false}>
      <QueryState query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={icon} title={`No ${plural} yet`} message={whenEmpty} action={add} />
          ) : (
            <>
              <View className="px-4 pb-1.5 pt-4">
                <SearchBox label={`Search ${plural}`} value={search} onChangeText={setSearch} />
              </View>
              <CardList
                isUnderFab
                items={items.filter((item) => matchesSearch(search, ...textsOf(item)))}
                keyOf={(item) => item.id}
                cardOf={cardOf}
                empty={<EmptyState icon="search-outline" title="No matches" message="Try other words." />}
              />
              <Fab {...add} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
