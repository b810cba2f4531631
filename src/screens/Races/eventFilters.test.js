import { filterEvents, findFittingKind, NO_FILTERS } from './eventFilters';

const CRIT = { type: 'race', profile: 'punchy', durationS: 2400, category: 'C' };
const CLIMB = { type: 'race', profile: 'climb', durationS: 4200, category: 'B' };
const SOCIAL = { type: 'group', profile: 'flat', durationS: 3600, category: null };
const VO2_DAY = { session: { kind: 'vo2' }, refusal: null };

test.each([
  [{ isFitting: true }, [CRIT]],
  [{ type: 'group' }, [SOCIAL]],
  [{ maxDurationS: 3600 }, [CRIT, SOCIAL]],
  [{ category: 'B' }, [CLIMB, SOCIAL]],
  [{ type: 'race', maxDurationS: 3600 }, [CRIT]],
])('the filters %j keep the matching events', (filters, expected) => {
  const events = [CRIT, CLIMB, SOCIAL];

  expect(filterEvents(events, { ...NO_FILTERS, ...filters }, VO2_DAY)).toEqual(expected);
});

test('an event does not fit a day on which it would be refused', () => {
  const day = { ...VO2_DAY, refusal: { code: 'secondRaceNeedsForm', facts: {} } };

  expect(findFittingKind(CRIT, day)).toBeNull();
});

test('an event does not fit a rest day', () => {
  expect(findFittingKind(CRIT, { session: null, refusal: null })).toBeNull();
});
