import { listStandings } from './standings';

// Riders are at 1,000 m and 36 km/h, which is 10 m/s, unless a test says otherwise.
function listWithFriend(values) {
  const tick = { positionM: 1000, speedKmh: 36, tickedAtMs: 10_000 };
  return listStandings({
    ride: { riders: [{ id: 'self' }, { id: 'friend' }] },
    riderId: 'self',
    tickByRiderId: { self: tick, friend: values && { ...tick, ...values } },
  });
}

test('a rider ahead comes first, with a positive gap', () => {
  expect(listWithFriend({ positionM: 1120 })).toMatchObject([
    { id: 'friend', gapS: 12 },
    { id: 'self', gapS: 0, isSelf: true },
  ]);
});

test('an older tick is projected before it is compared', () => {
  expect(listWithFriend({ positionM: 990, tickedAtMs: 9000 })[1].gapS).toBe(0);
});

test.each([
  ['stopped', { speedKmh: 0 }],
  ['disconnected', { tickedAtMs: 4000 }],
  ['waiting', undefined],
])('a rider can be %s', (status, values) => {
  expect(listWithFriend(values)[1]).toMatchObject({ id: 'friend', status });
});
