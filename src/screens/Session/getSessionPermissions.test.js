import { buildRiderState, TODAY } from '../../../test/app/builders';
import { getSessionPermissions } from './getSessionPermissions';

const SESSION = buildRiderState().plan.sessions.find(({ date }) => date === TODAY);
const GOAL_EVENT = { kind: 'race', role: 'goalEvent' };

function listPermissions(overrides, sport = 'cycle') {
  const permissions = getSessionPermissions({ ...SESSION, ...overrides }, { today: TODAY, sport });
  return Object.keys(permissions).filter((name) => permissions[name]);
}

test.each([
  ["today's session", {}, ['canAdjust', 'canStart', 'canMarkDone']],
  ['a future session', { date: '2027-03-04' }, ['canAdjust']],
  ['a missed session', { date: '2027-03-01', status: 'missed' }, ['canMarkDone']],
  ['a skipped future session', { date: '2027-03-04', status: 'skipped' }, []],
  ['a done session', { status: 'done' }, []],
  ['a day of illness', { durationS: 0 }, []],
  ["a cyclist's goal event", GOAL_EVENT, ['canMarkDone']],
])('the permissions of %s', (_description, overrides, expected) => {
  expect(listPermissions(overrides)).toEqual(expected);
});

test('a runner can start the goal event', () => {
  expect(listPermissions(GOAL_EVENT, 'run')).toEqual(['canStart', 'canMarkDone']);
});
