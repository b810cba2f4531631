import { toInstant } from '../../format';
import { buildEventTrigger, buildManualTrigger, buildRaceValues } from './raceTriggers';

const DATE = '2027-03-09';
const getMsAt = (time) => Date.parse(toInstant(DATE, time));
const VALUES = buildRaceValues(DATE, getMsAt('09:00'));

test('a race by hand starts in the evening by default', () => {
  expect(VALUES).toMatchObject({ date: DATE, startTime: '19:00' });
});

test('the default start is still to come late in the evening', () => {
  const { date, startTime } = buildRaceValues(DATE, getMsAt('23:40'));

  expect(Date.parse(toInstant(date, startTime))).toBeGreaterThan(getMsAt('23:40'));
});

test('a pasted name loses its tabs and line breaks', () => {
  const { race } = buildManualTrigger('id', { ...VALUES, name: ' Club\tleague\n' });

  expect(race.entry.name).toBe('Club league');
});

test("an event is added on the phone's date of its start", () => {
  const { race } = buildEventTrigger('id', { start: toInstant(DATE, '00:10'), durationS: 2400 });

  expect(race.date).toBe(DATE);
});
