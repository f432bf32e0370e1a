import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { itemsOf, type PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { failedWith } from '@/services/api/failure';
import { usePalette } from '@/theme/usePalette';
import { Button } from './Button';
import { FailedState } from './EmptyState';
import { PullToRefresh } from './PullToRefresh';
import { useBottomClearance } from './Screen';
import { type Shape, Skeleton } from './Skeleton';
import { StaleBanner } from './StaleBanner';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows of people get inset hairlines. Cards get margins and gaps. */
  shape: Shape;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** How many rows fill the screen. The rest follow once those are drawn. */
  rowsInView?: number;
  /** Leaves out rows that a tap has just made untrue, before the server has answered. */
  show?(item: Item): boolean;
}

const Hairline = (): ReactNode => <View className="ml-20 mr-4 h-px bg-line" />;

/** A component of its own, so that a change to one row leaves the others as they are. */
function Row<Item>({
  item,
  shape,
  renderItem,
}: { item: Item } & Pick<PagedListProps<Item>, 'shape' | 'renderItem'>): ReactNode {
  return shape === 'cards' ? <View className="px-4 pt-3">{renderItem(item)}</View> : renderItem(item);
}

/** A server list with all its states: loading, empty, failed, offline, refreshing and loading more. */
export function PagedList<Item>({
  query,
  shape,
  keyOf,
  renderItem,
  empty,
  header,
  rowsInView = shape === 'cards' ? 3 : 9,
  show,
}: PagedListProps<Item>): ReactNode {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching, isFetchNextPageError } = query;
  const { accent } = usePalette();
  const paddingBottom = useBottomClearance();
  const [isPulled, setPulled] = useState(false);

  const isLoaded = data !== undefined && !failedWith(error, 'not_found', 'forbidden');
  // A row that moved between two fetches can arrive on two pages.
  const rows = isLoaded ? [...new Map(itemsOf(data).map((item) => [keyOf(item), item])).values()] : [];
  const waiting = error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton shape={shape} />;

  function refresh(): void {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  return (
    <>
      {isLoaded && <StaleBanner error={error} />}
      <FlatList
        data={show ? rows.filter(show) : rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <Row item={item} shape={shape} renderItem={renderItem} />}
        ItemSeparatorComponent={shape === 'people' ? Hairline : undefined}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoaded ? (hasNextPage ? null : empty) : waiting}
        ListFooterComponent={
          isFetchNextPageError ? (
            <Button kind="plain" label={t('common.retry')} onPress={fetchNextPage} />
          ) : hasNextPage ? (
            <ActivityIndicator aria-label={t('common.loading')} color={accent} className="py-5" />
          ) : null
        }
        // Passing the handler only when it can act makes the list call it again after a refetch.
        onEndReached={hasNextPage && !isFetching && !isFetchNextPageError ? () => void fetchNextPage() : undefined}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh refreshing={isPulled} onRefresh={refresh} />}
        initialNumToRender={rowsInView}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      />
    </>
  );
}
