import { FlashList } from '@shopify/flash-list';
import { createElement, useCallback } from 'react';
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
    ({ item }) => (
      <View style={[styles.cell, columns > 1 && styles.gridCell]}>
        {createElement(row, { item, ...rowProps })}
      </View>
    ),
    [row, rowProps, columns],
  );
  const noMatches = {
    icon: 'magnify',
    title: t('states.noMatches'),
    text: t('states.noMatchesText'),
  };
  const isLoaded = hasData(query) && !(query.isPlaceholderData && query.items.length === 0);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlashList
      key={columns}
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
  controls: { paddingHorizontal: space.lg, paddingTop: space.md },
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingTop: HALF_GAP },
  cell: { padding: HALF_GAP },
  gridCell: { flex: 1 },
});
