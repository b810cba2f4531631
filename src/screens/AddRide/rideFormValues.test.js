import { buildRideValues, toActivityInput } from './rideFormValues';

const toMs = (localDateTime) => new Date(localDateTime).getTime();

test('a session marked done today has just ended', () => {
  const values = buildRideValues({
    date: '2027-03-02',
    session: { durationS: 5400 },
    nowMs: toMs('2027-03-02T19:00'),
  });
  expect(values.startTime).toBe('17:30');
});

test('a ride marked just after midnight stays on its own day', () => {
  expect(buildRideValues({ date: '2027-03-02', nowMs: toMs('2027-03-02T00:20') }).startTime).toBe(
    '00:00',
  );
});

test('the start is the local time as an instant', () => {
  const values = buildRideValues({ date: '2027-03-01', nowMs: toMs('2027-03-02T19:00') });
  expect(Date.parse(toActivityInput(values, { id: 'ride-1' }).start)).toBe(
    toMs('2027-03-01T12:00'),
  );
});

test.each([
  ['has begun keeps its start', '2027-03-02T22:00', '19:00'],
  ['has not begun has just ended', '2027-03-02T17:00', '16:15'],
])('a virtual race that %s', (_description, now, expected) => {
  const raceEntry = { start: new Date('2027-03-02T19:00').toISOString() };
  const session = { kind: 'race', durationS: 2700, raceEntry };

  expect(buildRideValues({ date: '2027-03-02', session, nowMs: toMs(now) }).startTime).toBe(
    expected,
  );
});
