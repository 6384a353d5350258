import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useBottomSpace} from '../hooks/useBottomSpace';
import {useFresh} from '../hooks/useFresh';
import {itemsOf} from '../store/api';
import {space} from '../theme';
import {LoadFailure} from './LoadFailure';
import {Placeholders} from './Placeholders';
import {SavedCopyBanner} from './SavedCopyBanner';

/**
 * A virtualised list over a `pagedList` endpoint's result, with its loading, failed and offline
 * states. `empty` shows when the list has nothing; `header` scrolls with it.
 */
export function PagedList({query, header, empty, contentStyle, ...list}) {
  const {currentData, error, isFetching, isFetchingNextPage, hasNextPage} = useFresh(query);
  const [isPulled, setPulled] = useState(false);
  const paddingBottom = useBottomSpace() + space.lg;

  const pages = currentData?.pages;
  const items = useMemo(() => itemsOf(currentData), [currentData]);
  const absent = error ? <LoadFailure query={query} /> : <Placeholders />;

  function footer() {
    if (isFetchingNextPage) return <Placeholders count={1} />;
    return hasNextPage && error && <LoadFailure query={{...query, refetch: query.fetchNextPage}} />;
  }

  async function pull() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlatList
      data={items}
      ListHeaderComponent={
        <>
          {header}
          {pages && <SavedCopyBanner query={query} />}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={pages ? empty : absent}
      ListFooterComponent={footer()}
      // Absent while busy: the list reports its end only once for each length.
      onEndReached={hasNextPage && !isFetching && !error ? () => query.fetchNextPage() : null}
      refreshing={isPulled}
      onRefresh={pull}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}, contentStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: space.ms, paddingHorizontal: space.md, paddingTop: space.xs},
  header: {gap: space.ms},
});
