import { isObsoleteBriefing } from '@peakward/training';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { selectIsAdaptationLocked, selectPlan } from '../../store';
import { selectCoachState } from '../../store/coachSlice';
import { mergeFeed } from './mergeFeed';

/**
 * @returns {{
 *   query: object, messages: import('../../store/coachSlice').FeedMessage[], unreadId: number | null
 * }} Messages are newest first. `unreadId` is the id of the latest post, until it has been seen.
 */
export function useCoachFeed() {
  const isLocked = useSelector(selectIsAdaptationLocked);
  const plan = useSelector(selectPlan);
  const { localChanges, briefing, lastReadId } = useSelector(selectCoachState);
  const query = api.endpoints.coachMessagePages.useInfiniteQuery(undefined, { skip: isLocked });
  const pages = isLocked ? undefined : query.data?.pages;

  const messages = useMemo(() => {
    const stored = pages?.flatMap((page) => page.messages) ?? [briefing].filter(Boolean);
    const merged = mergeFeed(stored, localChanges);
    // Offline, a removed race leaves the plan before the server can delete its briefing.
    return plan ? merged.filter((message) => !isObsoleteBriefing(message, plan)) : merged;
  }, [pages, briefing, localChanges, plan]);

  const postIds = pages?.[0].messages.filter(({ isAsked }) => !isAsked).map(({ id }) => id) ?? [];
  const latestPostId = Math.max(0, ...postIds);
  return { query, messages, unreadId: latestPostId > lastReadId ? latestPostId : null };
}
