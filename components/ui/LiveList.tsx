import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { column, space } from '@/constants/layout';
import type { LivePage } from '@/lib/api/live';

import { QueryState } from './QueryState';
import { BottomClearance } from './Screen';
import { Skeleton } from './Skeleton';

interface Props<T> {
  query: LivePage<T>;
  keyOf(item: T): string;
  renderItem(item: T): ReactElement;
  /** Scrolls with the rows, and stays while they load or fail. */
  header?: ReactNode;
  empty: ReactNode;
}

/** A paged list that fills a `Screen` with `scroll={false}`. */
export function LiveList<T>({ query, keyOf, renderItem, header, empty }: Props<T>): ReactElement {
  const clearance = useContext(BottomClearance);
  const rows = query.error ? [] : (query.data ?? []);
  const continues = query.hasMore && rows.length > 0;
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.block}>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        continues ? (
          <View style={styles.block}>
            <Skeleton rows={1} />
          </View>
        ) : null
      }
      onEndReached={continues ? query.loadMore : undefined}
      onEndReachedThreshold={0.5}
      // A row that arrives at the top must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: space.lg, paddingBottom: clearance }}
    />
  );
}

const styles = StyleSheet.create({
  block: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
