import { collapseMissedMoves } from './collapseMissedMoves';

const SESSION = {
  id: 'long',
  date: '2027-03-13',
  kind: 'long',
  status: 'planned',
  movedFromDate: null,
};
const MISS = { before: SESSION, after: { ...SESSION, status: 'missed' } };

const buildCopy = (status) => ({
  before: null,
  after: { ...SESSION, id: 'copy', date: '2027-03-14', movedFromDate: SESSION.date, status },
});

test('a session that moved and was missed again gets one row', () => {
  expect(collapseMissedMoves([MISS, buildCopy('missed')])).toEqual([
    { ...MISS, isMissedTwice: true },
  ]);
});

test('a moved session that is still to be ridden keeps its own row', () => {
  expect(collapseMissedMoves([MISS, buildCopy('planned')])).toHaveLength(2);
});
