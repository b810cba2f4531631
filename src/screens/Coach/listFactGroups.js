import { formatDay, formatNumber } from '../../format';
import { t } from '../../i18n';
import { formatMessageFacts } from './formatMessageFacts';

/** @typedef {{ title: string, rows: { label: string, value: string }[] }} FactGroup */

/** The points of charts, and ids. */
const HIDDEN_NAMES = ['intervals', 'altitudesM', 'history', 'version', 'errors', 'passedOverDays'];

/** These wrap values that belong to their parent's group. */
const INLINE_NAMES = ['facts', 'reason', 'workout', 'pacing'];

const isObject = (value) => typeof value === 'object' && value !== null;

function listEntries(facts) {
  return Object.entries(facts)
    .filter(([name]) => !HIDDEN_NAMES.includes(name))
    .flatMap(([name, value]) =>
      INLINE_NAMES.includes(name) && isObject(value) ? listEntries(value) : [[name, value]],
    );
}

function formatValue(name, value, rider) {
  if (name === 'dayIndex') return formatNumber(value + 1);
  const text = String(formatMessageFacts({ [name]: value }, rider)[name]);
  if (name.endsWith('Tss')) return t('coachFeed.tss', { value: text });
  return name.endsWith('Pct') && !text.endsWith('%') ? t('common.pct', { value: text }) : text;
}

// A steady session has no efforts to count, and a rest day no time.
const isEmptyFact = (name, value) => value === 0 && /^repetition|[a-z]S$/.test(name);

function listGroups(facts, title, rider) {
  const entries = listEntries(facts);
  const rows = entries
    .filter(([name, value]) => typeof value === 'number' && !isEmptyFact(name, value))
    .map(([name, value]) => ({
      label: t([`coachFeed.numbers.labels.${name}`, 'coachFeed.numbers.labels.unknown']),
      value: formatValue(name, value, rider),
    }));
  const subgroups = entries.flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(isObject)
      .flatMap((child) => {
        const parts = [
          t(`coachFeed.numbers.groups.${name}`, ''),
          child.date && formatDay(child.date),
        ];
        return listGroups(child, parts.filter(Boolean).join(' · '), rider);
      }),
  );
  return rows.length > 0 ? [{ title, rows }, ...subgroups] : subgroups;
}

/**
 * @param {object} facts Of a message.
 * @param {import('../../coach/facts').Rider} rider From `getMessageRider`.
 * @returns {FactGroup[]} Each of their numbers with a label. The top level has an empty title.
 */
export function listFactGroups(facts, rider) {
  return listGroups(facts, '', rider);
}
