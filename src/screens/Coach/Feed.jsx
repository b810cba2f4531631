import { useIsFocused } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MessageState } from '../../components/MessageState';
import { selectIsOnline } from '../../store';
import { feedRead } from '../../store/coachSlice';
import { spacing } from '../../theme';
import { QueryFallback } from '../Loading/QueryFallback';
import { FeedItem } from './FeedItem';
import { QuestionBar } from './QuestionBar';
import { useCoachFeed } from './useCoachFeed';

const SKELETON_HEIGHTS = [150, 220];
const FIRST_SCREEN_MESSAGE_COUNT = 4;

// What stands above the oldest loaded message.
function FeedStart({ query }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { data, hasNextPage, fetchNextPage, refetch } = query;
  const isComplete = Boolean(data) && !hasNextPage;
  if (!isComplete && isOnline) {
    const retryQuery = { ...query, refetch: data ? fetchNextPage : refetch };
    return <QueryFallback query={retryQuery} heights={SKELETON_HEIGHTS} />;
  }
  const state = isComplete ? 'intro' : 'offline';
  return (
    <MessageState
      icon={isComplete ? MessageSquareText : WifiOff}
      title={t(`coachFeed.${state}.title`)}
      body={t(`coachFeed.${state}.body`)}
    />
  );
}

/** The messages, with the newest at the bottom, and the questions below them. */
export function Feed() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const { query, messages, unreadId } = useCoachFeed();

  useEffect(() => {
    if (isFocused && unreadId) dispatch(feedRead(unreadId));
  }, [dispatch, isFocused, unreadId]);

  function loadOlderPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  return (
    <>
      {/* Inverted, it opens at the newest message and loads older ones without moving. */}
      <FlatList
        ref={listRef}
        inverted
        role="list"
        data={messages}
        keyExtractor={({ key }) => key}
        initialNumToRender={FIRST_SCREEN_MESSAGE_COUNT}
        renderItem={({ item, index }) => (
          <FeedItem message={item} isFirstOfDay={messages[index + 1]?.date !== item.date} />
        )}
        onEndReached={loadOlderPage}
        ListFooterComponent={<FeedStart query={query} />}
        ListFooterComponentStyle={styles.start}
        contentContainerStyle={styles.content}
      />
      <QuestionBar onAsk={() => listRef.current.scrollToOffset({ offset: 0, animated: false })} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  start: { flexGrow: 1 },
});
