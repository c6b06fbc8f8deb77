import { Banner } from '@campus-ride/ui/components/states/banner';
import { usePullToRefresh } from '@campus-ride/ui/layout/use-pull-to-refresh';
import { screenPadding, spacing } from '@campus-ride/ui/theme/tokens';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../errors/get-error-message';
import { QueryFallback } from './query-fallback';
import { loadNextPage } from './use-paged-query';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of a `usePagedQuery`, with its loading, empty, offline and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);

  if (!query.data?.length) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[styles.content, styles.fill]}
      >
        {header}
        {query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollView>
    );
  }

  return (
    <FlatList
      {...refreshProps}
      testID="paged-list"
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() => loadNextPage(query)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {query.isRefetchError && (
            <RetryBanner title="This list may be out of date" error={query.error} onRetry={refreshProps.onRefresh} />
          )}
        </>
      }
      ListFooterComponent={
        <>
          {query.isFetchNextPageError && (
            <RetryBanner title="The rest didn’t load" error={query.error} onRetry={() => loadNextPage(query)} />
          )}
          {query.isFetchingNextPage && <View style={styles.listEdge}>{skeleton}</View>}
        </>
      }
    />
  );
}

function RetryBanner({ title, error, onRetry }: { title: string; error: Error; onRetry: () => void }): ReactElement {
  return (
    <View style={styles.listEdge}>
      <Banner tone="warning" title={title} message={getErrorMessage(error)} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: screenPadding, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  fill: { flexGrow: 1 },
  listEdge: { marginVertical: spacing.sm },
});
