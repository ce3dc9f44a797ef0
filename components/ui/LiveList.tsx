import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import type { LivePage } from '@/lib/api/live';

import { Button } from './Button';
import { ContentColumnContext } from './content-column';
import { QueryState } from './QueryState';
import { BottomClearance } from './Screen';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** The distance beyond the viewport, in points, within which rows are rendered. */
const DRAW_DISTANCE = 250;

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
  const contentColumn = useContext(ContentColumnContext);
  // The first frame waits only for the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const blockStyle = [contentColumn, styles.block];
  const rows = query.error ? [] : (query.data ?? []);
  const hasNextPage = query.hasMore && rows.length > 0 && !query.isAutoLoadPaused;
  const isLoadingMore = query.isLoadingMore && rows.length > 0;
  // On the web an unfocused screen has `display: none`, where FlashList would measure every row
  // as 0 × 0 and corrupt its layout. `Freeze` defers rendering and measuring until it is shown.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={isHidden}>
      <FlashList
        tabIndex={0}
        data={rows}
        drawDistance={drawDistance}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={blockStyle}>{renderItem(item)}</View>}
        ListHeaderComponent={header ? <View style={blockStyle}>{header}</View> : null}
        ListEmptyComponent={
          <View style={blockStyle}>
            <QueryState query={query}>{() => !query.isAutoLoadPaused && empty}</QueryState>
          </View>
        }
        ListFooterComponent={
          <View style={(isLoadingMore || query.isAutoLoadPaused) && blockStyle}>
            {isLoadingMore && <Skeleton rows={1} />}
            {query.isAutoLoadPaused && <LoadMorePrompt onPress={query.loadMore} />}
          </View>
        }
        onEndReached={hasNextPage ? query.loadMore : undefined}
        onEndReachedThreshold={0.5}
        // A row that arrives at the top must come into view, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={{ paddingTop: space.lg, paddingBottom: clearance }}
      />
    </Freeze>
  );
}

function LoadMorePrompt({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text soft>{t('common.loadMore.message')}</Text>
      <Button variant="outline" label={t('common.loadMore.action')} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { outlineOffset: -2 },
  block: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
