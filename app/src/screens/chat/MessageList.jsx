import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {LoadFailure} from '../../components/LoadFailure';
import {Outcome} from '../../components/Outcome';
import {Placeholders} from '../../components/Placeholders';
import {space} from '../../theme';

// A new message moves the list only for someone who is already at its end.
const KEEP_POSITION = {minIndexForVisible: 0, autoscrollToTopThreshold: 80};

/** Grows upward from the newest message, and fetches older pages as they come into view. */
export function MessageList({history, data, isArchived, ...list}) {
  const {t} = useTranslation();
  const {currentData, error, hasNextPage, isFetching} = history;

  function aboveOldest() {
    if (!currentData) return error ? <LoadFailure query={history} /> : <Placeholders height={56} />;
    if (hasNextPage && error)
      return <LoadFailure query={{...history, refetch: history.fetchNextPage}} />;
    if (hasNextPage) return <Placeholders count={1} height={56} />;
    if (data.length) return null;
    return isArchived ? (
      <Outcome icon="archive-outline" title={t('chat.emptyArchive')} />
    ) : (
      <Outcome icon="chatbubbles-outline" title={t('chat.empty')} hint={t('chat.emptyHint')} />
    );
  }

  return (
    <FlatList
      inverted
      testID="messages"
      data={data}
      initialNumToRender={20}
      windowSize={7}
      ListFooterComponent={aboveOldest()}
      ListFooterComponentStyle={styles.above}
      // Absent while busy: the list reports its end only once for each length.
      onEndReached={hasNextPage && !isFetching && !error ? () => history.fetchNextPage() : null}
      maintainVisibleContentPosition={KEEP_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.ms},
  above: {flexGrow: 1, justifyContent: 'center'},
});
