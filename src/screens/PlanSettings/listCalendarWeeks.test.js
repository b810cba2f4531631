import { listCalendarWeeks } from './listCalendarWeeks';

const listWeekBounds = (firstDate, lastDate) =>
  listCalendarWeeks(firstDate, lastDate).map((dates) => [dates[0], dates[6]]);

test('a range that ends on Sunday fills one week', () => {
  expect(listWeekBounds('2027-03-09', '2027-03-14')).toEqual([['2027-03-08', '2027-03-14']]);
});

test('a range that ends on Monday adds that week', () => {
  expect(listWeekBounds('2027-03-14', '2027-03-15')).toEqual([
    ['2027-03-08', '2027-03-14'],
    ['2027-03-15', '2027-03-21'],
  ]);
});
