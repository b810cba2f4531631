import { openConnections } from '../flows.js';
import {
  buildRecoveryFile,
  importRecoveryFile,
  openRecovery,
  setHealthStoreMode,
  switchRecoveryOff,
  switchRecoveryOn,
} from '../recoveryFlows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureFailedTap, setFailingMethods, waitForAlert } from './failures.js';
import { captureQueryStates } from './queryStates.js';

async function returnToToday(phone) {
  await phone.goBack();
  await phone.goBack();
}

defineTour('recovery status', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await openRecovery(phone);
  await capture('recovery-off');
  await returnToToday(phone);
  await switchRecoveryOn(phone, 'granted');
  await capture('recovery-good');
  await returnToToday(phone);
  await capture('recovery-today-good');
  await setHealthStoreMode(phone, 'lowDay');
  await phone.tap('Recovery good');
  await phone.getText('Lower than').waitFor();
  await capture('recovery-low');
  await phone.choose('Sleep');
  await scrollDown(phone, 3000);
  await capture('recovery-end');
  await phone.tap('Sources and privacy');
  await capture('recovery-settings');
  await returnToToday(phone);
  await capture('recovery-today-low');
  await phone.setOffline(true);
  await phone.launch();
  await phone.tap(/^Recovery$/);
  await capture('recovery-offline');
  await phone.page.getByRole('switch').click();
  await capture('recovery-confirm');
  await phone.tap('Cancel');
  await switchRecoveryOff(phone);
  await capture('recovery-deletion-pending');
});

defineTour('recovery of a runner with a session to move', async (phone, capture) => {
  await phone.launchAs('runner');
  await phone.advanceDate(2, { ridesAsPlanned: true });
  await phone.launch();
  await switchRecoveryOn(phone, 'lowDay');
  await phone
    .getText(/^Move .* to Friday$/)
    .last()
    .scrollIntoViewIfNeeded();
  await scrollDown(phone, 200);
  await capture('recovery-runner-move');
  await scrollDown(phone, 3000);
  await capture('recovery-runner-end');
  await returnToToday(phone);
  await capture('recovery-runner-today');
  await phone.tap('Accept');
  await phone.getButton('Undo').waitFor();
  await capture('recovery-runner-moved');
});

defineTour('recovery outside the EU', async (phone, capture) => {
  await phone.page.route('**/v1/recovery', async (route) => {
    const json = { isAvailable: false, isEnabled: false, storedDayCount: 0 };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await phone.launchAs('free');
  await openRecovery(phone);
  await phone.getText('isn’t available here').waitFor();
  await capture('recovery-unavailable');
});

defineTour('recovery files', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await switchRecoveryOn(phone, 'noData');
  await capture('recovery-empty');
  await phone.tap('Import a file');
  const sleepBuffer = Buffer.from('date,sleepSecs\n2027-03-08,25200\n2027-03-09,26100');
  await phone.pickFiles('Choose a file', [{ name: 'sleep.csv', buffer: sleepBuffer }]);
  await phone.tap('Save 2 days');
  await phone.getText('A status needs both').waitFor();
  await phone.getText('Recovery days saved').waitFor({ state: 'hidden' });
  await capture('recovery-incomplete');
  await phone.tap('Sources and privacy');
  await importRecoveryFile(phone, 9);
  await phone.getText('Recovery days saved').waitFor({ state: 'hidden' });
  await capture('recovery-calibrating');
  await phone.tap('Sources and privacy');
  await phone.tap('Import a file');
  await capture('recovery-import');
  await phone.setOffline(true);
  await capture('recovery-import-offline');
  await phone.setOffline(false);
  const buffer = Buffer.from('Date,HRV\n01/02/2027,55\n02/02/2027,61');
  await phone.pickFiles('Choose a file', [{ name: 'february.csv', buffer }]);
  await phone.getText('either way round').waitFor();
  await capture('recovery-import-error');
  await captureFailedTap(phone, capture, {
    name: 'recovery-import-picker-failed',
    methods: ['filePicker.pickFiles'],
    buttonName: 'Choose a file',
  });
  const heldRoutes = [];
  await phone.page.route('**/v1/recovery/previews*', (route) => heldRoutes.push(route));
  await phone.pickFiles('Choose a file', [buildRecoveryFile(200)]);
  await capture('recovery-import-loading');
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await phone.page.unrouteAll();
  await phone.getText('days found').waitFor();
  await capture('recovery-preview');
  await phone.setOffline(true);
  await phone.tap('Save 180 days');
  await waitForAlert(phone);
  await capture('recovery-save-failed');
  await phone.setOffline(false);
  await phone.tap('Save 180 days');
  await phone.getText('Close to').waitFor();
  await phone.getText('Recovery days saved').waitFor({ state: 'hidden' });
  await capture('recovery-normal');
  await returnToToday(phone);
  await capture('recovery-today-normal');
  await captureQueryStates(phone, capture, {
    name: 'recovery',
    url: '**/v1/recovery/days',
    async open() {
      await phone.launch();
      await openRecovery(phone);
    },
  });
});

defineTour('recovery locked and health workouts', async (phone, capture) => {
  await phone.launchAs('free');
  await openRecovery(phone);
  await capture('recovery-locked');
  await returnToToday(phone);
  await setHealthStoreMode(phone, 'noData');
  await openConnections(phone);
  await setFailingMethods(phone, ['healthStore.requestAccess']);
  await phone.tap('Connect Apple Health');
  await phone.getText('isn’t available on this phone').scrollIntoViewIfNeeded();
  await scrollDown(phone, 3000);
  await capture('connections-health-unavailable');
  await setFailingMethods(phone, []);
  await phone.tap('Connect Apple Health');
  await phone.getText('No recent runs').waitFor();
  await capture('connections-health-empty');
  await setFailingMethods(phone, ['healthStore.readWorkouts']);
  await phone.tap('Read now');
  await phone.getText('The last read didn’t finish').waitFor();
  await capture('connections-health-failed');
  await phone.setOffline(true);
  await capture('connections-health-offline');
});
