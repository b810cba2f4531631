import { sendCommand } from '../coachFlows.js';
import {
  addRaceByHand,
  openLinkedCalendar,
  openOrdinaryRide,
  startPlanWithOneHardSession,
} from '../raceFlows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureQueryStates } from './queryStates.js';

const LONG_NAME =
  'North Downs Wheelers and Weald Road Club Tuesday night winter league, round nine';

const setPlatformMode = (phone, mode) =>
  phone.callApi('/dev/providers/racingPlatform', { body: { mode } });

defineTour('races: calendar and entry', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await openLinkedCalendar(phone);
  await phone.getText('Surges answered').waitFor();
  await capture('races');
  await phone.tap(/^19:30.*Ridge Hill Climb/);
  await capture('races-event');
  await phone.tap('Add to my plan');
  await capture('races-added');
  await phone.tap(/^Done$/);
  await phone.choose('Friday 12 March');
  await capture('races-day-refused');
  await phone.tap(/^18:10.*Harbour Crit/);
  await capture('races-refused');
  await phone.tap(/^Show \d+–/);
  await phone.page.getByRole('checkbox', { name: 'Fits my plan' }).click();
  await capture('races-filtered');
  await phone.choose('Wednesday 17 March');
  await capture('races-no-match');
  await phone.tap('Next week');
  await phone.tap('Next week');
  await capture('races-no-room');
  await phone.openTab('Plan');
  await capture('races-plan');
  await phone.openTab('Today');
  await capture('races-today');
  await phone.tap(/^Race Ridge Hill Climb/i);
  await capture('races-session');
  await scrollDown(phone, 600);
  await capture('races-session-end');
  await phone.setOffline(true);
  await phone.tap('Send to device');
  await phone.page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('races-session-offline');
});

defineTour('races: by hand', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Races');
  await phone.getText('Surges answered').waitFor();
  await capture('races-unlinked');
  await phone.choose('Wednesday 10 March');
  await phone.tap('Add a race by hand');
  await phone.tap('Add to my plan');
  await capture('races-by-hand');
  await scrollDown(phone, 3000);
  await capture('races-by-hand-end');
  await phone.goBack();
  await phone.choose('Tuesday 9 March');
  await addRaceByHand(phone, LONG_NAME);
  await phone.tap(/^Done$/);
  await phone.tap('Add a race by hand');
  await capture('races-by-hand-refused');
  await phone.goBack();
  await phone.openTab('Today');
  await capture('races-today-long-name');
  await phone.tap('Mark as done');
  await phone.tap('Save ride');
  await phone.waitUntilSynced();
  await phone.launch();
  await phone.openTab('Races');
  await phone.getText('Surges answered').waitFor();
  await capture('races-ridden');
  await phone.tap(/^Last race/i);
  await capture('races-analysis-no-power');
});

defineTour('races: analysis', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await captureQueryStates(phone, capture, {
    name: 'races-past',
    url: '**/race-analysis',
    open: () => phone.openTab('Races'),
  });
  await phone.tap(/^Last race/i);
  await capture('races-analysis');
  await scrollDown(phone, 700);
  await capture('races-analysis-surges');
  await scrollDown(phone, 3000);
  await capture('races-analysis-end');
  await phone.goBack();
  await captureQueryStates(phone, capture, {
    name: 'ride-detail',
    url: '**/v1/activities/*',
    open: () => openOrdinaryRide(phone),
  });
  await phone.getText('Best efforts').waitFor();
  await scrollDown(phone, 3000);
  await capture('races-ride-unmarked');
  await captureQueryStates(phone, capture, {
    name: 'races-analysis',
    url: '**/race-analysis',
    open: () => phone.tap('Analyse as a race'),
  });
  await phone.getText('What to take from it').waitFor();
  await capture('races-analysis-no-field');
  await phone.goBack();
  await scrollDown(phone, -3000);
  await capture('races-ride');
  await phone.tap(/^Race analysis/);
  await phone.setSubscription('expired');
  await capture('races-analysis-locked');
});

defineTour('races: states', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.setOffline(true);
  await phone.openTab('Races');
  await capture('races-offline');
  await openOrdinaryRide(phone);
  await phone.tap('Analyse as a race');
  await capture('races-analysis-offline');
  await phone.setOffline(false);
  await sendCommand(phone, '/v1/profile', { profile: { units: 'imperial' } }, 'PATCH');
  await phone.launch();
  await openLinkedCalendar(phone);
  await phone.getButton(/^19:30.*Ridge Hill Climb/).scrollIntoViewIfNeeded();
  await capture('races-miles');
  await setPlatformMode(phone, 'failing');
  await phone.launch();
  await phone.openTab('Races');
  await capture('races-loading');
  await phone.getText('The calendar didn’t load').waitFor();
  await capture('races-failed');
  await setPlatformMode(phone, 'expired');
  await phone.tap('Try again');
  await phone.getButton('Link again').waitFor();
  await capture('races-expired');
  await phone.launchAs('free');
  await phone.openTab('Races');
  await capture('races-locked');
});

defineTour('races: no platform, and a full week', async (phone, capture) => {
  await phone.page.route('**/v1/race-calendar', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { status: 'notConfigured', platformName: null, events: [] },
    }),
  );
  await phone.launchAs('free');
  await phone.setSubscription('active');
  await phone.openTab('Races');
  await phone.getText('Your races are analysed here').waitFor();
  await capture('races-no-platform');
  await phone.launchAs('subscriber');
  await startPlanWithOneHardSession(phone);
  await phone.openTab('Races');
  await addRaceByHand(phone, 'Club league');
  await phone.tap(/^Done$/);
  await phone.getText('Week full').waitFor();
  await capture('races-week-full');
});

defineTour('races: refused during sync', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.setOffline(true);
  await phone.openTab('Races');
  await addRaceByHand(phone, 'Club league');
  await phone.tap(/^Done$/);
  const { planId } = await phone.fetchFromServer();
  const trigger = { type: 'reportIllness', startDate: '2027-03-09', dayCount: 3 };
  await phone.callApi(`/v1/plans/${planId}/triggers`, {
    token: (await phone.readCredentials()).token,
    body: { commandId: 'from-another-phone', raisedOn: trigger.startDate, trigger },
  });
  await phone.setOffline(false);
  await phone.getSheet().getByText('The next week with room is').waitFor();
  await capture('races-refused-by-sync');
});
