import { buildRiderState } from '../../../test/app/builders';
import { describeOutcome } from './describeCause';
import { describeChange } from './describeChange';

const session = buildRiderState().plan.sessions.find(({ kind }) => kind === 'long');

function describeOnlyChange(before, after) {
  const change = { date: (after ?? before).date, before, after };
  return describeChange(change, [change]);
}

test('a skipped session points to its status', () => {
  expect(describeOnlyChange(session, { ...session, status: 'skipped' })).toEqual({
    from: 'Long ride',
    to: 'Skipped',
  });
});

test('a moved session shows both days', () => {
  expect(describeOnlyChange(session, { ...session, date: '2027-03-07' })).toEqual({
    subject: 'Long ride',
    from: 'Sat 6 Mar',
    to: 'Sun 7 Mar',
  });
});

test('a shortened session shows both durations', () => {
  expect(
    describeOnlyChange({ ...session, durationS: 9000 }, { ...session, durationS: 7200 }),
  ).toMatchObject({ from: '2:30 h', to: '2:00 h' });
});

test('a session on an empty day replaces a rest day', () => {
  expect(describeOnlyChange(null, session).from).toBe('Rest day');
});

test('a session that takes the day of another does not claim a rest day', () => {
  const addition = { date: session.date, before: null, after: session };
  const removal = { date: session.date, before: { ...session, id: 'other' }, after: null };
  expect(describeChange(addition, [removal, addition]).from).toBeUndefined();
});

test.each([
  [51, [], 'Rest first. Your goal holds.'],
  [48, [], 'Rest first. It costs some fitness.'],
  [52, [{ code: 'illnessNearGoal' }], 'Rest first. One thing to know.'],
])(
  'race-day fitness going from 52 to %i with warnings %j reads "%s"',
  (raceDayFitness, newWarnings, expected) => {
    const report = {
      cause: { type: 'reportIllness', dayCount: 2 },
      outlookBefore: { raceDayFitness: 52 },
      outlookAfter: { raceDayFitness },
      newWarnings,
    };
    expect(describeOutcome(report, true)).toBe(expected);
  },
);
