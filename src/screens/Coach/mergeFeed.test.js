import { mergeFeed } from './mergeFeed';

const REVIEW = { key: 'review', isAsked: false, facts: {}, checkedItems: [] };
const BRIEFING = { key: 'briefing', isAsked: false, facts: { course: {} }, checkedItems: ['bike'] };

const listKeys = (messages) => messages.map(({ key }) => key);

test('a new answer is the newest message', () => {
  const feed = mergeFeed([REVIEW], [{ answer: { key: 'answer', facts: {} } }]);

  expect(listKeys(feed)).toEqual(['answer', 'review']);
});

test('an answer that the feed holds moves to its end with its ticks', () => {
  const feed = mergeFeed([REVIEW, BRIEFING], [{ answer: { key: 'briefing', facts: {} } }]);

  expect(feed).toMatchObject([{ key: 'briefing', isAsked: true, checkedItems: ['bike'] }, REVIEW]);
});

test('a briefing without the course does not hide the stored climbs', () => {
  const answer = { key: 'briefing', facts: { isCourseMissing: true } };

  expect(mergeFeed([BRIEFING], [{ answer }])[0].facts).toBe(BRIEFING.facts);
});

test('ticks apply in order', () => {
  const ticks = [
    { item: 'kit', isChecked: true },
    { item: 'bike', isChecked: false },
  ].map((tick) => ({ tick: { key: 'briefing', ...tick } }));

  expect(mergeFeed([BRIEFING], ticks)[0].checkedItems).toEqual(['kit']);
});
