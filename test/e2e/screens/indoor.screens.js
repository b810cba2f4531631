import { expect } from '@playwright/test';
import {
  onboardWithoutFtp,
  openTodaysSession,
  pairDevice,
  saveRide,
  skipToTestEffort,
  startSensorRide,
} from '../flows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureFailedTap, FILE_WRITE_METHODS, setFailingMethods } from './failures.js';
import { switchToImperial } from './units.js';

defineTour('indoor pairing and a manual ride', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await capture('indoor-today');
  await openTodaysSession(phone);
  await capture('indoor-session');
  await phone.tap(/^Ride indoors/);
  await capture('indoor-setup-empty');
  await phone.setRideConditions({ isScanFailing: true });
  await phone.tap('Pair your trainer');
  await capture('indoor-scan-failed');
  await phone.setRideConditions({ isScanFailing: false, isTrainerInRange: false });
  await phone.tap('Try again');
  await capture('indoor-scan-empty');
  await phone.setRideConditions({});
  await phone.getButton('Smart Trainer').waitFor();
  await capture('indoor-scan');
  await phone.tap('Smart Trainer');
  await pairDevice(phone, 'Power meter');
  await pairDevice(phone, 'Heart rate');
  await capture('indoor-setup');
  await phone.tap('Power Pedals');
  await phone.tap('Zero the meter');
  await capture('indoor-zero-offset');
  await captureFailedTap(phone, capture, {
    name: 'indoor-zero-offset-failed',
    methods: ['bluetoothLink.write'],
    buttonName: 'Zero the meter',
  });
  await phone.tap('Forget');
  await phone.setRideConditions({ isSupported: false });
  await scrollDown(phone, -2000);
  await capture('indoor-unsupported');
  await phone.setRideConditions({ isPermissionGranted: false });
  await capture('indoor-denied');
  await phone.setRideConditions({ isPoweredOn: false });
  await capture('indoor-bluetooth-off');
  await phone.tap('Ride without sensors');
  await phone.getButton('Pause').waitFor();
  await phone.skipRideTime(1200);
  await capture('indoor-manual');
  await phone.setOffline(true);
  await saveRide(phone);
  await capture('indoor-summary-manual');
  await phone.tap(/^Done$/);
  await phone.tap(/^Free ride/);
  await phone.tap('Ride without sensors');
  await phone.getButton('Pause').waitFor();
  await capture('indoor-manual-free');
  await phone.tap('Pause');
  await phone.tap('Finish');
  await capture('indoor-leave');
});

defineTour('indoor session', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await startSensorRide(phone);
  await phone.skipRideTime(1900);
  await capture('indoor-ride');
  await phone.setRideConditions({ cadenceRpm: 35 });
  await phone.skipRideTime(15);
  await capture('indoor-low-cadence');
  await phone.setRideConditions({ isTrainerTakenOver: true });
  await phone.skipRideTime(15);
  await capture('indoor-control-lost');
  await setFailingMethods(phone, ['bluetoothLink.write']);
  await phone.tap(/^Take/);
  await phone.skipRideTime(15);
  await phone.getText('Shift gears').waitFor();
  await capture('indoor-control-refused');
  await setFailingMethods(phone, FILE_WRITE_METHODS);
  await phone.tap(/^Take/);
  await phone.skipRideTime(30);
  await phone.getText('Free some space').waitFor();
  await capture('indoor-storage-failing');
  await setFailingMethods(phone, []);
  await phone.skipRideTime(30);
  await phone.rotate();
  await capture('indoor-ride-landscape');
  await phone.tap('Pause');
  await capture('indoor-paused-landscape');
  await phone.tap('Finish');
  await capture('indoor-finish-landscape');
  await phone.tap('Keep riding');
  await phone.rotate();
  await phone.setRideConditions({ isTrainerInRange: false });
  await phone.skipRideTime(45);
  await capture('indoor-dropout');
  await phone.setRideConditions({ isPoweredOn: false });
  await capture('indoor-ride-bluetooth-off');
  await phone.setRideConditions({ isPermissionGranted: false });
  await capture('indoor-ride-bluetooth-denied');
  await phone.setRideConditions({});
  await phone.skipRideTime(30);
  await phone.setRideConditions({ isPedalling: false });
  await phone.skipRideTime(10);
  await capture('indoor-auto-paused');
  await phone.setRideConditions({});
  await phone.launch();
  await capture('indoor-interrupted');
  await captureFailedTap(phone, capture, {
    name: 'indoor-interrupted-save-failed',
    methods: FILE_WRITE_METHODS,
    buttonName: /^Save/,
  });
  await phone.tap('Resume');
  await phone.getButton('Pause').waitFor();
  await phone.skipRideTime(2900);
  await capture('indoor-complete');
  await phone.tap('Pause');
  await capture('indoor-complete-paused');
  await phone.tap('Finish');
  await capture('indoor-finish');
  await captureFailedTap(phone, capture, {
    name: 'indoor-save-failed',
    methods: FILE_WRITE_METHODS,
    buttonName: 'Save ride',
  });
  await phone.tap('Save ride');
  await capture('indoor-summary');
  await phone.getText('Your device was out of reach').scrollIntoViewIfNeeded();
  await capture('indoor-summary-dropout');
  await phone.getButton(/^Show all/).scrollIntoViewIfNeeded();
  await capture('indoor-summary-middle');
  await phone.tap(/^Show all/);
  await capture('indoor-summary-steps');
  await scrollDown(phone, 4000);
  await capture('indoor-summary-end');
  await captureFailedTap(phone, capture, {
    name: 'indoor-share-failed',
    methods: ['share.shareFile'],
    buttonName: 'Share as a FIT file',
  });
});

defineTour('indoor free ride in miles', async (phone, capture) => {
  await phone.launchAs('free');
  await switchToImperial(phone);
  await phone.tap('Profile');
  await phone.tap('Trainer and sensors');
  await pairDevice(phone, 'Power meter');
  await capture('indoor-devices');
  await phone.launch();
  await startSensorRide(phone, 'Free ride');
  await phone.skipRideTime(200);
  await phone.choose('Gradient');
  await phone.tap('Increase: Slope');
  await phone.tap('Increase: Slope');
  await phone.tap('Increase: Slope');
  await phone.skipRideTime(200);
  await capture('indoor-free-ride');
  await phone.setRideConditions({ isPowerMeterInRange: false });
  await phone.skipRideTime(10);
  await phone.getText('Power meter dropped out').waitFor();
  await capture('indoor-meter-dropped');
  await phone.setRideConditions({});
  await phone.page.route('**/v1/activities', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'activityInFuture' } },
    }),
  );
  await saveRide(phone);
  await phone.tap('Got it');
  await phone.tap(/^Done$/);
  await scrollDown(phone, -4000);
  await capture('indoor-refused');
  await phone.tap('Discard');
  await capture('indoor-discard');
});

defineTour('indoor FTP test', async (phone, capture) => {
  await onboardWithoutFtp(phone);
  await startSensorRide(phone);
  await phone.skipRideTime(90);
  await phone.setRideConditions({ isTrainerInRange: false });
  await phone.launch();
  await phone.tap('Resume');
  await phone.getText('Looking for your trainer').waitFor();
  await capture('indoor-trainer-connecting');
  await phone.setRideConditions({ isTrainerControllable: false });
  await phone.skipRideTime(40);
  await phone.getText('Resistance is yours').waitFor();
  await expect(phone.page.getByRole('radio', { name: 'ERG' })).toHaveCount(0);
  await capture('indoor-trainer-uncontrollable');
  await saveRide(phone);
  await phone.setRideConditions({});
  await phone.getText('No FTP from this ride').waitFor();
  await capture('indoor-ftp-missing');
  await phone.tap(/^Done$/);
  await phone.tap(/^Ride indoors/);
  await phone.tap('Start ride');
  await phone.getButton('Pause').waitFor();
  await phone.skipRideTime(120);
  await capture('indoor-assumed-ftp');
  await skipToTestEffort(phone);
  await phone.skipRideTime(600);
  await capture('indoor-ftp-test');
  await phone.skipRideTime(660);
  await saveRide(phone);
  await capture('indoor-ftp-result');
  await phone.getText('Use your new FTP').scrollIntoViewIfNeeded();
  await capture('indoor-ftp-unconfirmed');
  await phone.tap('Use it');
  await phone.getText('FTP saved.').waitFor();
  await expect
    .poll(
      async () =>
        (await phone.readCache()).rider.plan.sessions.find(({ role }) => role === 'ftpTest').status,
    )
    .toBe('done');
  await capture('indoor-ftp-confirmed');
});
