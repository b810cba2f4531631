import { expect, test } from './fixtures.js';
import {
  fillFitness,
  fillGoal,
  finishOnboarding,
  pairDevice,
  saveRide,
  signInByEmail,
} from './flows.js';
import {
  createSimulatedRide,
  hostGroupRide,
  launchByLink,
  openLink,
  sendHostEvent,
} from './groupFlows.js';

async function joinSimulatedRide(phone) {
  await phone.launchAs('free');
  const { inviteCode, inviteUrl } = await createSimulatedRide(phone, 2);
  await openLink(phone, inviteUrl);
  await pairDevice(phone, 'Trainer');
  await sendHostEvent(phone, inviteCode, 'start');
  await expect(phone.getText('All together')).toBeVisible();
  return inviteCode;
}

async function openLobbyWithGuest(host, guest) {
  await host.launchAs('subscriber');
  await guest.launchAs('free');
  await openLink(guest, await hostGroupRide(host, 'Anna'));
  await pairDevice(guest, 'Trainer');
}

test('an invite is kept through a restart, sign-in and onboarding', async ({ phone }) => {
  await launchByLink(phone, (await createSimulatedRide(phone, 1)).inviteUrl);
  await expect.poll(async () => (await phone.readCache())?.invite.code).toEqual(expect.any(String));

  await phone.launch();
  await expect(phone.getText('You’re invited to a group ride')).toBeVisible();
  await signInByEmail(phone, 'friend@example.com');
  await fillGoal(phone);
  await phone.tap('Continue');
  await fillFitness(phone);
  await finishOnboarding(phone);

  await expect(phone.getText('Waiting for Marta')).toBeVisible();
});

test('the typed code of a full ride gets a clear refusal', async ({ phone }) => {
  await phone.launchAs('free');
  const { inviteCode } = await createSimulatedRide(phone, 10);

  await phone.tap(/^Group ride/);
  await phone.fill('Invite code', inviteCode.toLowerCase());
  await phone.tap(/^Join$/);

  await expect(phone.getText('This ride is full')).toBeVisible();
});

test("a guest rides the host's session at their own FTP, and it counts for their plan", async ({
  phone: guest,
  secondPhone: host,
}) => {
  await openLobbyWithGuest(host, guest);
  const { session } = (await guest.fetchFromServer('/v1/group-rides/current')).membership.ride;
  const { ftpW } = (await guest.fetchFromServer()).user;

  await host.tap('Start without sensors');

  const targetW = Math.round((ftpW * session.intervals[0].targetPctFtp) / 100);
  await expect(guest.getText(new RegExp(`^${targetW} W$`))).toBeVisible();
  await expect(guest.getText(`${session.intervals[0].targetPctFtp}% FTP`)).toBeVisible();
  await host.page.close();
  await guest.skipRideTime(3000);
  await saveRide(guest);
  const { plan, activities } = await guest.waitUntilSynced();
  expect(activities.find(({ source }) => source === 'app').name).toMatch(/^Group ride: /);
  expect(plan.sessions.find(({ date }) => date === '2027-03-09').status).toBe('done');
  expect(await guest.fetchFromServer('/v1/group-rides/current')).toEqual({ membership: null });
});

test('a rider who loses the connection keeps recording and rejoins', async ({ phone }) => {
  await joinSimulatedRide(phone);

  await phone.setOffline(true);
  await expect(phone.getText('Your ride is still recording')).toBeVisible();
  await expect(phone.getButton(/^Show all riders$/)).toBeDisabled();
  await phone.skipRideTime(120);
  await phone.setOffline(false);

  await expect(phone.getText('All together')).toBeVisible();
  await saveRide(phone);
  const { activities } = await phone.waitUntilSynced();
  expect(activities.find(({ source }) => source === 'app').durationS).toBeGreaterThan(120);
});

test('a ride that the app was killed during rejoins its group', async ({ phone }) => {
  await joinSimulatedRide(phone);
  await phone.skipRideTime(30);

  await phone.launch();
  await phone.tap('Resume');

  await expect(phone.getText('All together')).toBeVisible();
});

test("the host's end leaves a guest's own ride running", async ({ phone }) => {
  const inviteCode = await joinSimulatedRide(phone);

  await sendHostEvent(phone, inviteCode, 'end');

  await expect(phone.getText('Your own ride goes on')).toBeVisible();
  await expect(phone.getButton('Pause')).toBeVisible();
});

test('a guest becomes the host when the host leaves during the ride', async ({
  phone: guest,
  secondPhone: host,
}) => {
  await openLobbyWithGuest(host, guest);
  await host.tap('Start without sensors');
  await expect(guest.getText('All together')).toBeVisible();

  await host.skipRideTime(60);
  await saveRide(host);

  await guest.tap('Alone on the road. Show all riders');
  await expect(guest.getButton('End for everyone')).toBeVisible();
});
