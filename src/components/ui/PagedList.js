import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Button } from './Button';
import { needsFallback, QueryFallback } from './QueryFallback';
import { SkeletonList } from './SkeletonList';
import { Spinner } from './Spinner';

// Leaves room for a FloatingButton below the last row.
const BOTTOM_PADDING = 80;
const EDGE_PADDING = 16;

function ListFooter({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <Spinner style={styles.spinner} />;
  }
  return (
    query.isFetchNextPageError && (
      <Button variant="link" label={t('retry')} onPress={query.fetchNextPage} />
    )
  );
}

/**
 * A virtualized list of a query whose data is an array, such as a `usePagedQuery`. It pages as it
 * scrolls, refreshes by pulling, and shows the loading, empty, offline and error states.
 */
export function PagedList({
  ref,
  query,
  renderItem,
  empty,
  header,
  skeleton = <SkeletonList />,
  gap = 12,
  ...listProps
}) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const cellStyle = { padding: gap / 2 };

  // The results of new filters start at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, query.listKey]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  if (needsFallback(query)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header && <View style={cellStyle}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: EDGE_PADDING - gap / 2,
        paddingTop: 12 - gap / 2,
        paddingBottom: bottomInset + BOTTOM_PADDING,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 16 },
});
