import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { QueryFallback } from './QueryFallback';

/**
 * A list that loads the next page of an infinite query as the rider nears its end.
 *
 * @param {{ query: object } & import('@shopify/flash-list').FlashListProps<unknown>} props
 */
export function PagedList({ query, ListEmptyComponent, ...listProps }) {
  const insets = useSafeAreaInsets();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = query;
  const isComplete = Boolean(data) && !hasNextPage;

  function loadNextPage() {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }

  return (
    <FlashList
      onEndReached={loadNextPage}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={isComplete ? ListEmptyComponent : null}
      ListFooterComponent={
        isComplete ? null : (
          <QueryFallback query={{ ...query, refetch: data ? fetchNextPage : query.refetch }} />
        )
      }
      {...listProps}
    />
  );
}
