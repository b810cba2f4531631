import { useIsFocused } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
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

const getHeight = ({ nativeEvent }) => nativeEvent.layout.height;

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
  const [listHeight, setListHeight] = useState(0);
  const [newestHeight, setNewestHeight] = useState(0);
  const [questionCount, setQuestionCount] = useState(0);
  const { query, messages, unreadId } = useCoachFeed();

  useEffect(() => {
    if (isFocused && unreadId) dispatch(feedRead(unreadId));
  }, [dispatch, isFocused, unreadId]);

  // A message that is taller than the list is shown from its first line.
  useEffect(() => {
    const offset = listHeight > 0 ? Math.max(0, newestHeight + spacing.sm - listHeight) : 0;
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [listHeight, newestHeight, questionCount]);

  function renderMessage({ item, index }) {
    const isFirstOfDay = messages[index + 1]?.date !== item.date;
    const feedItem = <FeedItem message={item} isFirstOfDay={isFirstOfDay} />;
    if (index > 0) return feedItem;
    return <View onLayout={(event) => setNewestHeight(getHeight(event))}>{feedItem}</View>;
  }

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
        renderItem={renderMessage}
        onLayout={(event) => setListHeight(getHeight(event))}
        onEndReached={loadOlderPage}
        ListFooterComponent={<FeedStart query={query} />}
        ListFooterComponentStyle={styles.start}
        contentContainerStyle={styles.content}
      />
      <QuestionBar onAsk={() => setQuestionCount(questionCount + 1)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  start: { flexGrow: 1 },
});
