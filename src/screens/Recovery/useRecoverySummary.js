import { useSelector } from 'react-redux';
import { api } from '../../api';
import { selectIsRecoveryActive, selectToday } from '../../store';

const POLL_INTERVAL_MS = 1500;

/**
 * The rider's recovery data. It exists only in memory, and only while recovery is active.
 *
 * @returns {{
 *   query: object,
 *   summary: import('../../api').Schemas['RecoverySummary'] | undefined,
 *   todayStatus: string | undefined
 * }} `todayStatus` is undefined without a reading for today.
 */
export function useRecoverySummary() {
  const skip = !useSelector(selectIsRecoveryActive);
  const today = useSelector(selectToday);
  const { listRecoveryDays } = api.endpoints;
  const { currentData: summary } = listRecoveryDays.useQueryState(undefined, { skip });
  const pollingInterval = summary?.isSyncing ? POLL_INTERVAL_MS : 0;
  const query = listRecoveryDays.useQuery(undefined, { skip, pollingInterval });
  return { query, summary, todayStatus: summary?.days.find(({ date }) => date === today)?.status };
}
