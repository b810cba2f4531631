import { summarizeRecentWeeks } from './summarizeRecentWeeks';

const SUMMARY = summarizeRecentWeeks(
  [
    { id: 'tooOld', date: '2027-02-14', durationS: 7200, tss: 100 },
    { id: 'first', date: '2027-02-15', durationS: 3600, tss: 50 },
    { id: 'easy', date: '2027-03-09', durationS: 3600, tss: 40 },
    { id: 'hard', date: '2027-03-09', durationS: 1800, tss: 60 },
  ],
  '2027-03-09',
);

test('the weeks run from Monday, and end with the current one', () => {
  expect(SUMMARY.weeks.map(({ startDate }) => startDate)).toEqual([
    '2027-02-15',
    '2027-02-22',
    '2027-03-01',
    '2027-03-08',
  ]);
});

test('the totals cover only those weeks', () => {
  expect(SUMMARY).toMatchObject({ durationS: 9000, tss: 150, activeDayCount: 2 });
});

test('a day with two rides has the time of both, and the harder as its main one', () => {
  expect(SUMMARY.weeks[3].days[1]).toMatchObject({ durationS: 5400, mainActivity: { id: 'hard' } });
});
