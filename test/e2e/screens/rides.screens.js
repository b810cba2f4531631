import { sendCommand } from '../coachFlows.js';
import {
  onboardWithoutFtp,
  linkBikeComputer,
  openConnections,
  openImport,
  openTodaysSession,
} from '../flows.js';
import { buildFitFile } from '../rideFiles.js';
import { defineTour, scrollDown } from './capture.js';
import { captureFailedTap, waitForAlert } from './failures.js';
import { captureQueryStates } from './queryStates.js';

const LONG_NAME =
  'Over the North Downs and back along the river with the Wheelers, into a headwind';

defineTour('progress and history', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Progress');
  await phone.getText('Power curve').waitFor();
  await capture('progress');
  await phone.choose('Year');
  await capture('progress-year');
  await phone.choose('6 w');
  await capture('progress-six-weeks');
  await scrollDown(phone, 3000);
  await capture('progress-end');
  await phone.tap('Ride history');
  await capture('rides');
  await phone.page
    .getByRole('button', { name: /km.*TSS$/ })
    .nth(1)
    .click();
  await phone.getText('Best efforts').waitFor();
  await capture('ride-detail');
  await scrollDown(phone, 3000);
  await capture('ride-detail-end');
  await phone.goBack();
  await phone.setOffline(true);
  await phone.page.getByRole('button', { name: /TSS$/ }).first().click();
  await capture('ride-detail-offline');
});

defineTour('progress states, in miles', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await sendCommand(phone, '/v1/profile', { profile: { units: 'imperial' } }, 'PATCH');
  await sendCommand(phone, '/v1/activities', {
    activity: {
      id: 'long-name',
      source: 'manual',
      sport: 'cycle',
      name: LONG_NAME,
      start: '2027-03-08T09:00:00Z',
      durationS: 3000,
      distanceM: 24_000,
      ascentM: 410,
      perceivedEffort: 'easy',
    },
  });
  const heldRoutes = [];
  const queryUrl = /\/v1\/(progress|ftp|connections)$/;
  await phone.page.route(queryUrl, (route) => heldRoutes.push(route));
  await phone.launch();
  await phone.waitUntilSynced();
  await phone.openTab('Progress');
  await scrollDown(phone, 3000);
  await capture('progress-loading');
  await phone.page.route(queryUrl, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await phone.getText('That didn’t load').waitFor({ timeout: 30_000 });
  await scrollDown(phone, 3000);
  await capture('progress-error');
  await phone.setOffline(true);
  await capture('progress-offline');
  await phone.tap('Ride history');
  await scrollDown(phone, 200);
  await capture('rides-miles');
  await phone.tap(LONG_NAME);
  await capture('ride-miles');
  await phone.goBack();
  await scrollDown(phone, 6000);
  await capture('rides-offline');
  await phone.tap('Import rides');
  await capture('import-offline');
  await phone.goBack();
  await phone.goBack();
  await phone.openTab('Today');
  await phone.tap('Profile');
  await capture('profile-pounds');
  await phone.tap('Connections');
  await capture('connections-offline');
});

defineTour('import', async (phone, capture) => {
  await phone.launchAs('free');
  await phone.openTab('Progress');
  await capture('progress-free');
  await scrollDown(phone, 3000);
  await capture('progress-locked');
  await openImport(phone);
  await capture('import');
  await captureFailedTap(phone, capture, {
    name: 'import-picker-failed',
    methods: ['filePicker.pickFiles'],
    buttonName: 'Choose files',
  });
  const ride = buildFitFile({ start: '2027-03-08T06:00:00Z', powerW: null });
  const heldRoutes = [];
  await phone.page.route('**/v1/imports/*', (route) => heldRoutes.push(route));
  await phone.pickFiles('Choose files', [
    ride,
    { ...ride, name: 'copy.fit' },
    { name: 'cut.fit', buffer: ride.buffer.subarray(0, 900) },
  ]);
  await capture('import-running');
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await phone.page.unrouteAll();
  await phone.getText('Import finished').waitFor();
  await capture('import-finished');
  await phone.tap('Done');
  await phone.tap('1:00 h · 50 TSS');
  await capture('ride-heart-rate-prompt');
  await phone.tap('Enter my heart rates');
  await capture('heart-rate');
});

defineTour('a rider without rides', async (phone, capture) => {
  await onboardWithoutFtp(phone);
  await phone.openTab('Progress');
  await phone.tap('Try it free');
  await phone.tap('free trial');
  await phone.getText('Everything is unlocked.').waitFor();
  await phone.getText('Everything is unlocked.').waitFor({ state: 'hidden' });
  await capture('progress-empty');
  await phone.choose('Women');
  await phone.getText('Not enough yet').waitFor();
  await scrollDown(phone, 3000);
  await capture('progress-empty-end');
  await captureQueryStates(phone, capture, {
    name: 'rides',
    url: '**/v1/activities?*',
    open: () => phone.tap('Ride history'),
  });
  await capture('rides-empty');
  await phone.tap('Import rides');
  const longRides = [2, 4, 6, 7].map((day) =>
    buildFitFile({ start: `2027-03-0${day}T09:00:00Z`, durationS: 10_800 }),
  );
  await phone.pickFiles('Choose files', [
    ...longRides,
    buildFitFile({ start: '2027-03-08T09:00:00Z', sport: 'run', powerW: null, name: 'run.fit' }),
  ]);
  await phone.getButton('Rebuild from my rides').waitFor();
  await capture('import-history-rebuild');
  await phone.tap('run.fit');
  await capture('run');
  await phone.tap('Enter my pace');
  await capture('pace');
});

defineTour('connections and export', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await openTodaysSession(phone);
  await phone.tap('Export');
  await capture('export');
  await captureFailedTap(phone, capture, {
    name: 'export-failed',
    methods: ['share.shareFile'],
    buttonName: 'For bike computers',
  });
  await phone.launch();
  await openTodaysSession(phone);
  await phone.tap('Send to device');
  await phone.getText('To send a session').waitFor();
  await capture('connections-needs-device');
  await captureQueryStates(phone, capture, {
    name: 'connections',
    url: '**/v1/connections',
    async open() {
      await phone.launch();
      await openConnections(phone);
    },
  });
  await capture('connections');
  await linkBikeComputer(phone);
  await linkBikeComputer(phone);
  await phone.page.getByText('Last synced').nth(1).waitFor();
  await phone.callApi('/dev/providers/bikeComputerB', { body: { mode: 'expired' } });
  await phone.page.getByRole('button', { name: 'Sync now' }).nth(1).click();
  await phone.getButton('Link again').waitFor();
  await capture('connections-linked');
  await phone.tap('Unlink');
  await capture('connections-unlink');
  await phone.setOffline(true);
  await phone.tap('Unlink');
  await waitForAlert(phone);
  await capture('connections-unlink-failed');
  await phone.tap('Cancel');
  await phone.setOffline(false);
  await phone.callApi('/dev/providers/bikeComputerA', { body: { mode: 'failing' } });
  await phone.tap('Sync now');
  await phone.getText('Peakward keeps trying').waitFor();
  await capture('connections-platform-failing');
  await phone.setOffline(true);
  await phone.tap('Sync now');
  await waitForAlert(phone);
  await capture('connections-sync-failed');
  await phone.setOffline(false);
  await phone.page
    .getByRole('button', { name: /^Link (?!again)/ })
    .first()
    .click();
  await capture('connections-consent');
  await phone.page.route('**/v1/connections', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { connections: [] } }),
  );
  await phone.launch();
  await openConnections(phone);
  await phone.getText('No platforms are available yet').waitFor();
  await capture('connections-none');
});
