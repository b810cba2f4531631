import { buildRiderState, TODAY } from '../../../test/app/builders';
import { getSessionPermissions } from './getSessionPermissions';

const SESSION = buildRiderState().plan.sessions.find(({ date }) => date === TODAY);
const GOAL_EVENT = { kind: 'race', role: 'goalEvent' };

function listPermissions(overrides, sport = 'cycle') {
  const permissions = getSessionPermissions({ ...SESSION, ...overrides }, { today: TODAY, sport });
  return Object.keys(permissions).filter((name) => permissions[name]);
}

test.each([
  ["today's session", ['canAdjust', 'canStart', 'canMarkDone'], {}],
  ['a future session', ['canAdjust'], { date: '2027-03-04' }],
  ['a missed session', ['canMarkDone'], { date: '2027-03-01', status: 'missed' }],
  ['a skipped future session', [], { date: '2027-03-04', status: 'skipped' }],
  ['a done session', [], { status: 'done' }],
  ['a day of illness', [], { durationS: 0 }],
  ["a cyclist's goal event", ['canMarkDone'], GOAL_EVENT],
])('%s has the permissions %j', (_description, expected, overrides) => {
  expect(listPermissions(overrides)).toEqual(expected);
});

test('a runner can start the goal event', () => {
  expect(listPermissions(GOAL_EVENT, 'run')).toEqual(['canStart', 'canMarkDone']);
});
