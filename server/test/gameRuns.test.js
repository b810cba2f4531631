import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { createRide, PLAN_START_DATE } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const SECRET_RUN = { id: 'ride', mode: 'secret', routeId: 'route-a', roundNumber: 1, clueCount: 5 };
const EXPLORE_RUN = {
  id: 'ride',
  mode: 'explore',
  routeId: 'route-a',
  score: 800,
  distanceM: 12_000,
  correctCount: 3,
  finishS: 3400,
};
const GUESS = { guessLat: 45.2, guessLon: 5.7, score: 940 };

async function onboardFreeRider(email) {
  const { phone } = await onboardRider(server, { isFree: true, email });
  const sendCommand = (path, fields) =>
    phone
      .request('post', path)
      .send({ commandId: randomUUID(), raisedOn: PLAN_START_DATE, ...fields });
  return {
    ...phone,
    saveRun: (gameRun) => sendCommand('/v1/game-runs', { gameRun }),
    saveGuess: (guess, runId = 'ride') => sendCommand(`/v1/game-runs/${runId}/guess`, { guess }),
    findRun: async (runId) =>
      (await phone.request('get', `/v1/game-runs/${runId}`).expect(200)).body.gameRun,
    listRuns: async () => (await phone.getState()).gameRuns,
  };
}

describe('a game run', () => {
  test('is stored for a rider without a subscription', async () => {
    const phone = await onboardFreeRider();

    await phone.saveRun(EXPLORE_RUN).expect(200);

    expect(await phone.listRuns()).toMatchObject([{ ...EXPLORE_RUN, activityId: 'ride' }]);
  });

  test('is stored once for a ride', async () => {
    const phone = await onboardFreeRider();
    await phone.saveRun(EXPLORE_RUN).expect(200);

    await phone.saveRun({ ...EXPLORE_RUN, score: 1000 }).expect(200);

    expect(await phone.listRuns()).toMatchObject([{ score: 800 }]);
  });

  test('is listed after the earlier ones', async () => {
    const phone = await onboardFreeRider();

    for (const id of ['c', 'a', 'b']) await phone.saveRun({ ...SECRET_RUN, id }).expect(200);

    expect((await phone.listRuns()).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });

  test('follows a ride that was merged into its duplicate', async () => {
    const phone = await onboardFreeRider();
    await phone.saveActivity(createRide({ id: 'stored' })).expect(200);
    await phone.saveActivity(createRide({ id: 'ride' })).expect(200);

    await phone.saveRun(EXPLORE_RUN).expect(200);

    expect(await phone.listRuns()).toMatchObject([{ id: 'ride', activityId: 'stored' }]);
    expect(await phone.findRun('stored')).toMatchObject({ id: 'ride' });
  });

  test('outlives its ride', async () => {
    const phone = await onboardFreeRider();
    await phone.saveActivity(createRide({ id: 'ride' })).expect(200);
    await phone.saveRun(EXPLORE_RUN).expect(200);

    await phone.deleteActivity('ride').expect(200);

    expect(await phone.listRuns()).toHaveLength(1);
  });

  test.each([{ score: 1001 }, { score: 1.5 }, { mode: 'race' }, { distanceM: -1 }])(
    'with %o is refused',
    async (fields) => {
      const phone = await onboardFreeRider();

      expectError(await phone.saveRun({ ...EXPLORE_RUN, ...fields }), 400, 'invalidRequest');
    },
  );
});

describe('the rider state', () => {
  // Each run's id is its score.
  async function saveExploreRuns(phone, scores, routeId = 'route-a') {
    for (const score of scores) {
      await phone.saveRun({ ...EXPLORE_RUN, id: String(score), routeId, score }).expect(200);
    }
  }
  const listRunIds = async (phone) => (await phone.listRuns()).map(({ id }) => id);

  test('holds only the two best runs and the latest run of each route', async () => {
    const phone = await onboardFreeRider();

    await saveExploreRuns(phone, [100, 900, 200, 800, 300, 400]);
    await saveExploreRuns(phone, [50], 'route-b');

    expect(await listRunIds(phone)).toEqual(['900', '800', '400', '50']);
  });

  test('holds the run of each activity in it', async () => {
    const phone = await onboardFreeRider();
    await phone.saveActivity(createRide({ id: '100' })).expect(200);

    await saveExploreRuns(phone, [100, 900, 800]);

    expect(await listRunIds(phone)).toContain('100');
  });

  test('holds a Secret Stage without a guess', async () => {
    const phone = await onboardFreeRider();

    for (const id of ['unguessed', 'b', 'c']) {
      await phone.saveRun({ ...SECRET_RUN, id }).expect(200);
    }
    for (const id of ['b', 'c']) await phone.saveGuess(GUESS, id).expect(200);

    expect(await listRunIds(phone)).toContain('unguessed');
  });

  test('leaves out a run that can still be fetched', async () => {
    const phone = await onboardFreeRider();

    await saveExploreRuns(phone, [100, 900, 800]);

    expect(await listRunIds(phone)).not.toContain('100');
    expect(await phone.findRun('100')).toMatchObject({ score: 100 });
  });
});

describe('a guess', () => {
  test('gives a Secret Stage its score', async () => {
    const phone = await onboardFreeRider();
    await phone.saveRun(SECRET_RUN).expect(200);

    await phone.saveGuess(GUESS).expect(200);

    expect(await phone.listRuns()).toMatchObject([{ ...SECRET_RUN, ...GUESS }]);
  });

  test('cannot be replaced', async () => {
    const phone = await onboardFreeRider();
    await phone.saveRun(SECRET_RUN).expect(200);
    await phone.saveGuess(GUESS).expect(200);

    await phone.saveGuess({ guessLat: 0, guessLon: 0, score: 1000 }).expect(200);

    expect(await phone.listRuns()).toMatchObject([GUESS]);
  });

  test('is refused for an Explore run', async () => {
    const phone = await onboardFreeRider();
    await phone.saveRun(EXPLORE_RUN).expect(200);

    expectError(await phone.saveGuess(GUESS), 404, 'notFound');
  });

  test('is refused outside the range of latitudes', async () => {
    const phone = await onboardFreeRider();

    expectError(await phone.saveGuess({ ...GUESS, guessLat: 91 }), 400, 'invalidRequest');
  });
});

describe("another rider's run", () => {
  async function onboardTwoRiders() {
    const phone = await onboardFreeRider();
    await phone.saveRun(SECRET_RUN).expect(200);
    return { phone, otherPhone: await onboardFreeRider('other@example.com') };
  }

  test('is not listed', async () => {
    const { otherPhone } = await onboardTwoRiders();

    expect(await otherPhone.listRuns()).toEqual([]);
  });

  test('cannot be fetched', async () => {
    const { otherPhone } = await onboardTwoRiders();

    expect(await otherPhone.findRun('ride')).toBeNull();
  });

  test('cannot be guessed', async () => {
    const { otherPhone } = await onboardTwoRiders();

    expectError(await otherPhone.saveGuess(GUESS), 404, 'notFound');
  });

  test('is unchanged by a run with the same id', async () => {
    const { phone, otherPhone } = await onboardTwoRiders();
    await otherPhone.saveRun(SECRET_RUN).expect(200);

    await otherPhone.saveGuess(GUESS).expect(200);

    expect(await phone.listRuns()).toMatchObject([{ score: null }]);
  });
});
