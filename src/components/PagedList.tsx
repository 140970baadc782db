import type { Page } from '@liftlane/core/api/fields';
import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { Blank, type BlankProps } from './Blank';
import { Loaded, type QueryResult } from './Loaded';
import { Skeleton } from './Skeleton';

interface PagedQuery<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;

  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: BlankProps;
  /** It scrolls with the list, and spans the screen's whole width. */
  header?: ReactElement;
  onRefresh?: () => void;
  ref?: Ref<FlatList<Item>>;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  onRefresh,
  ref,
}: Props<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      ref={ref}
      testID="list"
      data={query.data?.pages.flatMap(page => page.items)}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header ?? <View style={styles.topMargin} />}
      ListEmptyComponent={
        <View style={[styles.item, styles.grow]}>
          <Loaded query={query}>{() => <Blank {...empty} />}</Loaded>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.item}>
            <Skeleton cards={1} />
          </View>
        ) : undefined
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  topMargin: { height: space.xl },
  item: { paddingHorizontal: space.page, paddingBottom: space.lg },
});
