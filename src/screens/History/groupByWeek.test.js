import { groupByWeek } from './groupByWeek';

const buildRide = (id, start) => ({
  id,
  start,
  date: start.slice(0, 10),
  durationS: 3600,
  tss: 50,
});

const ROWS = groupByWeek([
  buildRide('sunday', '2027-03-07T09:00:00Z'),
  buildRide('evening', '2027-03-08T18:00:00Z'),
  buildRide('morning', '2027-03-08T07:00:00Z'),
]);

test('rides follow their week, newest first', () => {
  expect(ROWS.map((row) => row.key)).toEqual([
    '2027-03-08',
    'evening',
    'morning',
    '2027-03-01',
    'sunday',
  ]);
});

test('a week totals its rides', () => {
  expect(ROWS[0]).toMatchObject({ durationS: 7200, tss: 100 });
});

test('only the first ride of a day shows the date', () => {
  expect(ROWS.slice(1, 3).map((row) => row.isFirstOfDay)).toEqual([true, false]);
});
