import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IS_BROWSER } from '../device/page';
import { space } from '../theme';
import { Stack } from './Layout';
import { usePullToRefresh } from './Screen';
import { EmptyState, hasData, MissingData, StaleNotice } from './States';

const keyOf = item => item.id;
// Rows that arrive at the top, such as a new order, should push into view.
const NOT_ANCHORED = { disabled: true };
const NO_ITEMS = [];
const JOINING_ANY_FETCH = { cancelRefetch: false };
// FlashList's own figure for phones. In a browser it would draw twice as far past the screen.
const DRAW_DISTANCE = 250;

// The list draws a cell again whenever it has measured or moved it, which a row need not follow.
const Cell = memo(function Cell({ row: ListRow, item, rowProps, inGrid }) {
  return (
    <View style={[styles.cell, inGrid && styles.gridCell]}>
      <ListRow item={item} {...rowProps} />
    </View>
  );
});

/** Holds a list's search box and filters above it, so that they stay while it scrolls. */
export function ListControls({ children }) {
  return (
    <Stack gap="xs" style={styles.controls}>
      {children}
    </Stack>
  );
}

/**
 * A `useList` as rows, with its loading, empty, error and paging states. `row` is a component that
 * gets `item` and `rowProps`; rows are recycled, so it keeps no state of its own. `empty` is the
 * props of an EmptyState, which a `filtered` list replaces with "Nothing matches".
 */
export function PagedList({ query, row, rowProps, empty, filtered, header, columns = 1 }) {
  const { t } = useTranslation();
  const pull = usePullToRefresh();
  const renderItem = useCallback(
    ({ item }) => <Cell {...{ row, item, rowProps }} inGrid={columns > 1} />,
    [row, rowProps, columns],
  );
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query.id]);
  const noMatches = {
    icon: 'magnify',
    title: t('states.noMatches'),
    text: t('states.noMatchesText'),
  };
  const isLoaded = hasData(query) && !(query.isPlaceholderData && query.items.length === 0);
  async function loadMore() {
    if (!query.hasNextPage) return;
    // The end is reported once, and a page that is asked for during a refresh is never fetched.
    if (query.isRefetching) await query.refetch(JOINING_ANY_FETCH);
    await query.fetchNextPage(JOINING_ANY_FETCH);
  }

  return (
    <FlashList
      key={columns}
      ref={list}
      drawDistance={DRAW_DISTANCE}
      data={isLoaded ? query.items : NO_ITEMS}
      keyExtractor={keyOf}
      renderItem={renderItem}
      numColumns={columns}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NOT_ANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...(IS_BROWSER ? { tabIndex: 0 } : pull)}
      ListHeaderComponent={
        header || (isLoaded && query.isRefetchError) ? (
          <Stack style={styles.cell}>
            {isLoaded && query.isRefetchError && <StaleNotice query={query} />}
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.cell}>
          {isLoaded ? (
            <EmptyState {...(filtered ? noMatches : empty)} />
          ) : (
            <MissingData query={query} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} />}
          {query.isFetchNextPageError && <StaleNotice query={query} onRetry={loadMore} />}
        </View>
      }
    />
  );
}

const HALF_GAP = 5;

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingTop: HALF_GAP },
  cell: { padding: HALF_GAP },
  gridCell: { flex: 1 },
});
