import { buildRideOptions } from './groupSessions';

const RIDE = {
  id: 'ride',
  session: { kind: 'tempo', workout: null, source: { riderId: 'host', sessionId: 'session-1' } },
};

test("the host's ride is saved for the session that they chose", () => {
  expect(buildRideOptions({ ride: RIDE, riderId: 'host' }).session.id).toBe('session-1');
});

test("a guest's ride never carries the id of the host's session", () => {
  expect(buildRideOptions({ ride: RIDE, riderId: 'guest' }).session.id).toBeNull();
});
