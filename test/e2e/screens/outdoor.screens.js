import {
  openOutdoorSetup,
  pairSensors,
  saveRecording,
  setOutdoorConditions,
  startFreeRun,
} from '../outdoorFlows.js';
import { defineTour, scrollDown } from './capture.js';
import { FILE_WRITE_METHODS, setFailingMethods } from './failures.js';
import { switchToImperial } from './units.js';

defineTour('outdoor free run', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await setOutdoorConditions(phone, { reception: 'none' });
  await openOutdoorSetup(phone, 'free');
  await phone.choose('Run');
  await capture('outdoor-setup-searching');
  await setOutdoorConditions(phone, {});
  await phone.getText('GPS good').waitFor();
  await capture('outdoor-setup');
  await pairSensors(phone, ['Heart rate']);
  await phone.tap('Start run');
  await phone.getButton(/^Pause$/).waitFor();
  await phone.tap(/^Splits$/);
  await capture('outdoor-splits-empty');
  await phone.tap('Close');
  for (const speedKmh of [9, 11, 13, 11]) {
    await setOutdoorConditions(phone, { speedKmh });
    await phone.skipRideTime(420);
  }
  await capture('outdoor-run');
  await phone.tap('Last split');
  await capture('outdoor-splits');
  await phone.tap('Close');
  await setOutdoorConditions(phone, { reception: 'none' });
  await phone.skipRideTime(70);
  await capture('outdoor-signal-lost');
  await setOutdoorConditions(phone, { reception: 'poor', speedKmh: 0 });
  await phone.skipRideTime(20);
  await capture('outdoor-auto-paused');
  await phone.tap('Finish');
  await capture('outdoor-finish');
  await phone.tap('Save run');
  await capture('outdoor-summary');
  await phone.getText('No GPS for').scrollIntoViewIfNeeded();
  await capture('outdoor-summary-gap');
  await scrollDown(phone, 700);
  await capture('outdoor-summary-splits');
});

defineTour('outdoor guided ride and free run in miles', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await switchToImperial(phone);
  await setOutdoorConditions(phone, { speedKmh: 28 });
  await openOutdoorSetup(phone, 'session');
  await capture('outdoor-setup-ride-empty');
  await pairSensors(phone, ['Power meter', 'Heart rate']);
  await capture('outdoor-setup-ride');
  await phone.tap(/^Power meter/);
  await capture('outdoor-sensors');
  await phone.goBack();
  await phone.tap('Start ride');
  await phone.getButton(/^Pause$/).waitFor();
  await phone.skipRideTime(240);
  await capture('outdoor-ride-warm-up');
  await phone.skipRideTime(900);
  await capture('outdoor-ride');
  await phone.setRideConditions({ isPowerMeterInRange: false });
  await phone.skipRideTime(10);
  await phone.getText('Sensor dropped out').waitFor();
  await capture('outdoor-sensor-dropped');
  await phone.setRideConditions({ isPoweredOn: false });
  await phone.skipRideTime(10);
  await capture('outdoor-sensor-waiting');
  await phone.setRideConditions({});
  await phone.tap(/^Pause$/);
  await capture('outdoor-paused');
  await phone.tap('Resume');
  await saveRecording(phone, 'ride');
  await capture('outdoor-summary-ride');
  await phone.getButton(/^Show all/).scrollIntoViewIfNeeded();
  await capture('outdoor-summary-steps');
  await phone.tap(/^Done$/);
  await setOutdoorConditions(phone, { speedKmh: 9 });
  await startFreeRun(phone);
  await phone.skipRideTime(700);
  await capture('outdoor-run-imperial');
  await setOutdoorConditions(phone, { access: 'denied' });
  await phone.skipRideTime(30);
  await capture('outdoor-access-lost');
  await setFailingMethods(phone, FILE_WRITE_METHODS);
  await phone.skipRideTime(30);
  await phone.getText('Free some space').waitFor();
  await capture('outdoor-storage-failing');
});

defineTour('outdoor timed run', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await setOutdoorConditions(phone, { access: 'off' });
  await openOutdoorSetup(phone, 'free');
  await capture('outdoor-location-off');
  await phone.goBack();
  await setOutdoorConditions(phone, { access: 'denied' });
  await openOutdoorSetup(phone, 'free');
  await phone.choose('Run');
  await capture('outdoor-denied');
  await phone.goBack();
  await startFreeRun(phone, 'Start a timed run');
  await phone.skipRideTime(754);
  await capture('outdoor-timed');
  await phone.launch();
  await phone.getText('Your run was interrupted').waitFor();
  await capture('outdoor-interrupted');
  await phone.tap(/^Save/);
  await capture('outdoor-summary-timed');
  await phone.tap(/^Done$/);
  await setOutdoorConditions(phone, { reception: 'none' });
  await openOutdoorSetup(phone, 'session');
  await pairSensors(phone, ['Power meter']);
  await phone.tap('Start ride');
  await phone.getButton(/^Pause$/).waitFor();
  await phone.skipRideTime(10);
  await phone.setRideConditions({ isPoweredOn: false });
  await phone.skipRideTime(120);
  await saveRecording(phone, 'ride');
  await phone.getText('out of reach for most').scrollIntoViewIfNeeded();
  await capture('outdoor-summary-unmeasured');
});
