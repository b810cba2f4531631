import { formatList, formatWeekday } from '../format';
import { t } from '../i18n';
import { getKindNoun } from './facts';

const MAX_CLAUSE_COUNT = 2;

// Each day of `spacing` names its own neighbour, so those days cannot share a clause.
const getGroupKey = ({ code, neighborDate = '' }) => code + neighborDate;

function describeGroup(days) {
  const [{ code, neighborDate, neighborKind }] = days;
  return t([`coach.blockedDays.${code}`, 'coach.blockedDays.unknown'], {
    count: days.length,
    days: formatList(days.map(({ date }) => formatWeekday(date))),
    neighborDay: neighborDate && formatWeekday(neighborDate),
    neighborKind: neighborKind && getKindNoun(neighborKind),
  });
}

/**
 * Says why days of one week could not take a key session. Riders know which days they never ride,
 * so those are left out.
 *
 * @param {{ date: string, code: string }[]} passedOverDays
 * @returns {string} A sentence, or '' if there is nothing to tell.
 */
export function describeBlockedDays(passedOverDays) {
  const days = passedOverDays.filter(({ code }) => code !== 'unavailable');
  const clauses = [...new Set(days.map(getGroupKey))]
    .slice(0, MAX_CLAUSE_COUNT)
    .map((key) => describeGroup(days.filter((day) => getGroupKey(day) === key)));
  if (clauses.length === 0) return '';
  const [first, second] = clauses;
  return t('coach.blockedDays.sentence', { count: clauses.length, first, second });
}
