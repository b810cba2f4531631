import { pairDevice, saveRide } from '../flows.js';
import {
  addSimulatedRiders,
  createSimulatedRide,
  enterName,
  launchByLink,
  openLink,
  sendHostEvent,
} from '../groupFlows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureFailedTap, waitForAlert } from './failures.js';

const SPREAD_MS = 6000;
const LONGEST_NAME =
  'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley of the Lakes Wheelers Club';

// The names of the simulated riders are all short.
function renameSimulatedRider({ page }, name, newName) {
  return page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((message) => socket.send(message.replaceAll(name, newName)));
  });
}

async function captureOfflineLobbyActions(phone, capture) {
  await phone.setOffline(true);
  await phone.getText('You keep your place').waitFor();
  await phone.tap('Change your name');
  await phone.tap(/^Save$/);
  await capture('group-name-failed');
  await phone.tap('Change your name');
  await phone.tap(/ TSS$/);
  await phone.tap(/^Free ride/);
  await capture('group-session-failed');
  await phone.page.mouse.click(10, 10); // On the sheet's backdrop.
  await phone.getSheet().waitFor({ state: 'hidden' });
  await phone.tap(/^Leave$/);
  await phone.tap(/^Leave/);
  await capture('group-leave-failed');
  await phone.tap('End for everyone');
  await phone.tap('End for everyone');
  await capture('group-end-failed');
  await phone.tap('Cancel');
  await phone.toggle('Rubber band');
  await capture('group-band-failed');
  await phone.tap('Start for everyone');
  await capture('group-start-failed');
  await phone.setOffline(false);
  await phone.getText('You keep your place').waitFor({ state: 'hidden' });
}

async function captureLeavingOnAnotherPhone(phone, capture) {
  const { inviteUrl } = await createSimulatedRide(phone, 1);
  const { inviteCode } = await createSimulatedRide(phone, 1);
  await launchByLink(phone, inviteUrl);
  await phone.getButton('Change your name').waitFor();
  const { token } = await phone.readCredentials();
  const body = { inviteCode, leavesCurrentRide: true };
  await phone.callApi('/v1/group-rides/riders', { token, body });
  await phone.getText('You’ve left this ride').waitFor();
  await capture('group-left');
}

defineTour('group ride as its host', async (phone, capture) => {
  await renameSimulatedRider(phone, 'Jonas', LONGEST_NAME);
  await phone.launchAs('subscriber');
  await scrollDown(phone, 4000);
  await capture('group-today');
  await phone.tap(/^Group ride/);
  await capture('group-start');
  await phone.page.route('**/v1/group-rides', (route) => route.abort());
  await phone.tap('Host a group ride');
  await waitForAlert(phone);
  await capture('group-host-failed');
  await phone.page.unroute('**/v1/group-rides');
  await phone.tap('Host a group ride');
  await phone.getText('Invite your friends').waitFor();
  await capture('group-lobby-name');
  await enterName(phone, 'Anna');
  await addSimulatedRiders(phone, 3);
  await capture('group-lobby');
  await captureFailedTap(phone, capture, {
    name: 'group-share-failed',
    methods: ['share.shareText'],
    buttonName: 'Share link',
  });
  await phone.tap(/ TSS$/);
  await capture('group-session');
  await phone.getSheet().getByRole('button', { name: 'Chosen' }).click();
  await pairDevice(phone, 'Trainer');
  await capture('group-lobby-end');
  await captureOfflineLobbyActions(phone, capture);
  await phone.tap('Start for everyone');
  await phone.getText('All together').waitFor();
  await phone.skipRideTime(900);
  await phone.page.waitForTimeout(SPREAD_MS);
  await capture('group-ride');
  await addSimulatedRiders(phone, 6);
  await phone.page.waitForTimeout(SPREAD_MS);
  await capture('group-ride-full');
  await phone.rotate();
  await capture('group-ride-landscape');
  await phone.rotate();
  await phone.setOffline(true);
  await capture('group-ride-offline');
  await phone.setOffline(false);
  await phone.tap('Show all riders');
  await capture('group-standings');
  await phone.tap('End for everyone');
  await capture('group-end');
  await phone.tap('End for everyone');
  await phone.getText('Your own ride goes on').waitFor();
  await capture('group-ride-ended');
  await saveRide(phone);
  await capture('group-summary');
  await captureLeavingOnAnotherPhone(phone, capture);
});

defineTour('group ride as a guest', async (phone, capture) => {
  const [open, full, old] = await Promise.all(
    [3, 10, 1].map((riderCount) => createSimulatedRide(phone, riderCount)),
  );
  await phone.page.goto(open.inviteUrl);
  await capture('group-web-page');
  await launchByLink(phone, full.inviteUrl);
  await phone.getText('You’re invited').waitFor();
  await capture('group-sign-in');
  await phone.launchAs('free');
  await phone.getText('This ride is full').waitFor();
  await capture('group-full');
  await openLink(phone, 'peakward://join/ZZZZZZZZ');
  await phone.getText('can’t find that ride').waitFor();
  await capture('group-not-found');
  await phone.tap('Enter the code');
  await phone.setOffline(true);
  await phone.fill('Invite code', 'K7Q');
  await phone.tap(/^Join$/);
  await capture('group-start-offline');
  await openLink(phone, open.inviteUrl);
  await capture('group-invite-offline');
  await phone.setOffline(false);
  await enterName(phone, LONGEST_NAME);
  await capture('group-lobby-guest');
  await phone.setOffline(true);
  await scrollDown(phone, -4000);
  await capture('group-lobby-offline');
  await phone.setOffline(false);
  await openLink(phone, old.inviteUrl);
  await phone.tap('Not now');
  await phone.tap(/^Leave$/);
  await capture('group-leave');
  await phone.tap('Cancel');
  await sendHostEvent(phone, open.inviteCode, 'start');
  await capture('group-lobby-live');
  await openLink(phone, old.inviteUrl);
  await phone.getButton('Not now').waitFor();
  await capture('group-switch');
  await phone.tap('Not now');
  await sendHostEvent(phone, open.inviteCode, 'end');
  await capture('group-ended');
  await phone.callApi('/dev/clock/advance', { body: { dayCount: 1 } });
  await openLink(phone, old.inviteUrl);
  await phone.getText('This invite has expired').waitFor();
  await capture('group-expired');
  await phone.page.route('**/v1/**', () => {});
  await openLink(phone, open.inviteUrl);
  await capture('group-invite-loading');
  await phone.page.route('**/v1/**', (route) => route.abort());
  await openLink(phone, full.inviteUrl);
  await phone.getButton('Try again').waitFor();
  await capture('group-invite-error');
});
