import { summarizeRaceRoom } from '@peakward/training';
import { buildRiderState, TODAY } from '../../../test/app/builders';
import { describeRace, describeRoom } from './raceText';

const CLIMB = { type: 'race', profile: 'climb', category: 'C', distanceM: 17_000, ascentM: 720 };

function describeWeekOf(date) {
  const room = summarizeRaceRoom(buildRiderState().plan, { today: TODAY, activities: [] }, date);
  return describeRoom(room, { today: TODAY, units: 'metric', ftpW: 250 });
}

test.each([
  [CLIMB, 'metric', '17 km · 720 m · category\u00a0C'],
  [CLIMB, 'imperial', '11 mi · 2,362 ft · category\u00a0C'],
  [{ type: 'race', profile: 'timeTrial', category: null }, 'metric', 'Time trial'],
  [{ ...CLIMB, type: 'group', category: null }, 'metric', '17 km · group ride'],
])('the race %j in %s units reads "%s"', (race, units, expected) => {
  expect(describeRace(race, units)).toBe(expected);
});

test('a week with room names the session that gives way', () => {
  expect(describeWeekOf('2027-03-11')).toEqual({
    title: 'Room for 2 races next week',
    body: 'One takes the place of Thursday’s VO2 max session.',
  });
});

test('a week without room says why and names the next week with room', () => {
  expect(describeWeekOf('2027-03-23').body).toMatch(
    /has none left\. The next week with room is 29 Mar – 4 Apr\.$/,
  );
});

test('race week says that no later week has room', () => {
  expect(describeWeekOf('2027-05-18').body).toMatch(/No later week of this plan has room\.$/);
});
