import {
  onboardWithoutFtp,
  linkBikeComputer,
  openConnections,
  openImport,
  openTodaysSession,
} from '../flows.js';
import { buildFitFile } from '../rideFiles.js';
import { defineTour, scrollDown } from './capture.js';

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

defineTour('import', async (phone, capture) => {
  await phone.launchAs('free');
  await phone.openTab('Progress');
  await capture('progress-free');
  await openImport(phone);
  await capture('import');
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
  await phone.tap('Ride history');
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
  await phone.launch();
  await openConnections(phone);
  await capture('connections');
  await linkBikeComputer(phone);
  await linkBikeComputer(phone);
  await phone.page.getByText('Last synced').nth(1).waitFor();
  await phone.callApi('/dev/providers/bikeComputerB', { body: { mode: 'expired' } });
  await phone.page.getByRole('button', { name: 'Sync now' }).nth(1).click();
  await phone.getButton('Link again').waitFor();
  await capture('connections-linked');
  await phone.page
    .getByRole('button', { name: /^Link (?!again)/ })
    .first()
    .click();
  await capture('connections-consent');
});
