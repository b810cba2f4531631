import { expect, test } from './fixtures.js';
import { reportTwoDayIllness } from './flows.js';

async function replanFromDemoState(phone) {
  await phone.launchAs('subscriber');
  const before = (await phone.fetchFromServer()).plan.sessions;
  await reportTwoDayIllness(phone);
  return { before, after: (await phone.waitUntilSynced()).plan.sessions };
}

test('the same replan from the same state gives the same sessions', async ({ phone }) => {
  const firstRun = await replanFromDemoState(phone);
  const secondRun = await replanFromDemoState(phone);

  expect(firstRun.after).not.toEqual(firstRun.before);
  expect(secondRun).toEqual(firstRun);
});
