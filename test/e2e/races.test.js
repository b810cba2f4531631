import { expect, test } from './fixtures.js';
import { saveRide, startSensorRide } from './flows.js';
import { addRaceByHand, openLinkedCalendar, openOrdinaryRide } from './raceFlows.js';

const listEntrySessions = ({ plan }) => plan.sessions.filter(({ raceEntryId }) => raceEntryId);

test.beforeEach(({ phone }) => phone.launchAs('subscriber'));

test("the filter keeps the event that fits today's session, and it says why", async ({ phone }) => {
  await openLinkedCalendar(phone);

  await phone.page.getByRole('checkbox', { name: 'Fits my plan' }).click();

  await expect(phone.getButton(/^18:10.*Harbour Crit/)).toHaveCount(0);
  await phone.tap(/Ridge Hill Climb.*Fits today · Threshold/);
  await expect(phone.getSheet()).toContainText('One long, hard effort');
});

test('a race that is added by hand offline reaches the server', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.openTab('Races');

  await addRaceByHand(phone, 'Club league');
  await phone.setOffline(false);

  expect(listEntrySessions(await phone.waitUntilSynced())).toMatchObject([
    { kind: 'warmup' },
    { kind: 'race', raceEntry: { name: 'Club league', start: '2027-03-09T19:00:00.000Z' } },
  ]);
});

test('removing a race offline gives back the hard session', async ({ phone }) => {
  await phone.openTab('Races');
  await addRaceByHand(phone, 'Club league');
  await phone.tap(/^Done$/);
  await phone.waitUntilSynced();
  await phone.setOffline(true);

  await phone.tap(/Club league.*In your plan/);
  await phone.tap('Remove Club league');
  await phone.tap(/^Done$/);

  await phone.openTab('Today');
  await expect(phone.getText('Threshold · key session')).toBeVisible();
  await phone.setOffline(false);
  expect(listEntrySessions(await phone.waitUntilSynced())).toEqual([]);
});

test('the warm-up is ridden indoors, and the race stays open', async ({ phone }) => {
  await phone.openTab('Races');
  await addRaceByHand(phone, 'Club league');
  await phone.tap(/^Done$/);
  await phone.openTab('Today');

  await startSensorRide(phone, 'Ride the warm-up');
  await phone.skipRideTime(15 * 60);
  await saveRide(phone);
  await phone.tap(/^Done$/);

  await expect(phone.getText('Warm-up done')).toBeVisible();
  expect(listEntrySessions(await phone.waitUntilSynced())).toMatchObject([
    { kind: 'warmup', status: 'done' },
    { kind: 'race', status: 'planned' },
  ]);
});

test('the last race opens with its surges, sprint and place in the field', async ({ phone }) => {
  await phone.openTab('Races');

  await phone.tap(/Last race.*Harbour Crit/i);

  await expect(phone.getText('You answered 3 of 4')).toBeVisible();
  await expect(phone.getText(/W for 5 s, \d+ W for 15 s/)).toBeVisible();
  await expect(phone.getText('You beat 82% of the other finishers.')).toBeVisible();
});

test('a ride that is marked as a race says that it has no field data', async ({ phone }) => {
  await openOrdinaryRide(phone);

  await phone.tap('Analyse as a race');

  await expect(phone.getText('Surges need the pack’s effort')).toBeVisible();
  await expect(phone.getText('there is no result for this ride')).toBeVisible();
  await expect.poll(async () => (await phone.fetchFromServer('/v1/races')).races).toHaveLength(4);
});
