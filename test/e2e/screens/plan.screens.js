import { dragDay, openSettings } from '../flows.js';
import { defineTour, scrollDown } from './capture.js';

const LONG_GOAL_NAME = 'The Great Northern Three Counties Hill Climb and Gran Fondo Challenge';

defineTour('today, session and taper', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await capture('today');
  await scrollDown(phone, 2000);
  await capture('today-end');
  await phone.tap('race-day form');
  await capture('taper');
  await scrollDown(phone, 2000);
  await capture('taper-days');
  await phone.goBack();
  await phone.tap('key session');
  await capture('session');
  await scrollDown(phone, 600);
  await capture('session-steps');
  await phone.tap('Load, TSS');
  await capture('glossary');
  await phone.tap('Got it');
});

defineTour('plan and moving', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Plan');
  await capture('plan');
  await dragDay(phone, 'Tuesday 9 March', 'Wednesday 10 March');
  await capture('plan-dragging');
  await phone.page.mouse.up();
  await capture('changes-move');
  await phone.tap('Done');
  await capture('plan-moved');
  await phone.setOffline(true);
  await capture('plan-offline');
  await phone.tap('Plan history');
  await capture('history-offline');
  await phone.setOffline(false);
  await phone.getButton('Session moved').waitFor();
  await capture('history');
  await phone.tap('Session moved');
  await capture('history-version');
});

defineTour('plan settings', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await capture('settings');
  await phone.tap('Days and hours');
  await phone.tap('Decrease: Hours a week');
  await phone.tap('Decrease: Hours a week');
  await capture('settings-week');
  await phone.goBack();
  await capture('settings-discard');
  await phone.tap('Cancel');
  await phone.tap('Rebuild my plan');
  await capture('changes-rebuild');
  await phone.tap('Done');
  await phone.tap('Add time off');
  await capture('time-off');
  await phone.tap('Plan around it');
  await capture('changes-time-off');
  await phone.tap('Done');
  await phone.goBack();
  await phone.openTab('Today');
  await capture('today-time-off');
});

defineTour('race day and after', async (phone, capture) => {
  await phone.launchAs('subscriber');
  const { plan } = await phone.fetchFromServer();
  const dayCount =
    (Date.parse(plan.settings.goalEvent.date) - Date.parse('2027-03-09')) / 86_400_000;
  await phone.advanceDate(dayCount - 4, { ridesAsPlanned: true });
  await phone.waitUntilSynced();
  await phone.tap('race-day form');
  await capture('taper-race-week');
  await phone.goBack();
  await phone.advanceDate(4, { ridesAsPlanned: true });
  await phone.waitUntilSynced();
  await scrollDown(phone, -2000);
  await capture('today-race-day');
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('I’m ill');
  await phone.tap('Ill for 2 days');
  await phone.tap(/^Done$/);
  await phone.goBack();
  await phone.openTab('Today');
  await capture('today-race-day-ill');
  await phone.tap('Better already');
  await phone.tap(/^Done$/);
  await phone.waitUntilSynced();
  await phone.advanceDate(1, { ridesAsPlanned: true });
  await phone.waitUntilSynced();
  await capture('today-after-goal');
  await phone.tap('Set my next goal');
  await capture('next-goal');
});

defineTour('a free rider with miles and a long goal name', async (phone, capture) => {
  await phone.launchAs('free');
  await openSettings(phone);
  await phone.choose('Imperial');
  await phone.goBack();
  await phone.goBack();
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap((await phone.fetchFromServer()).plan.settings.goalEvent.name);
  await phone.fill('Name', LONG_GOAL_NAME);
  await capture('imperial-rename');
  await phone.tap('Save the name');
  await phone.waitUntilSynced();
  await phone.getButton(LONG_GOAL_NAME).waitFor();
  await capture('imperial-settings');
  await phone.goBack();
  await phone.openTab('Today');
  await scrollDown(phone, 400);
  await capture('imperial-today');
  await phone.tap('race-day form');
  await capture('imperial-taper');
  await phone.goBack();
  await phone.openTab('Progress');
  await phone.tap('Ride history');
  await capture('imperial-rides');
});
