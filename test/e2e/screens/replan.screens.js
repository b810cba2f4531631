import { sendCommand } from '../coachFlows.js';
import { skipTodaysSession } from '../flows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureQueryStates } from './queryStates.js';

defineTour('illness', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.tap('Skip / Ill');
  await capture('skip');
  await phone.tap('I’m ill');
  await capture('illness');
  await phone.tap('Ill for 2 days');
  await capture('changes-illness');
  await phone.tap('Done');
  await capture('today-ill');
  await phone.tap('Still ill');
  await capture('illness-extend');
  const { planId } = await phone.waitUntilSynced();
  const trigger = { type: 'reportIllness', startDate: '2027-03-09', dayCount: 60 };
  await sendCommand(phone, `/v1/plans/${planId}/triggers`, { trigger });
  await phone.launch();
  await phone.tap(/^Done$/);
  await phone.tap('Still ill');
  await capture('illness-limit');
  await phone.launch();
  await phone.openTab('Plan');
  await captureQueryStates(phone, capture, {
    name: 'history',
    url: /\/versions(\?|$)/,
    open: () => phone.tap('Plan history'),
  });
});

defineTour('adjusting a session', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.tap('Adjust');
  await capture('adjust');
  await phone.tap('I have less time');
  await capture('shorten');
  await phone.tap('Shorten to');
  await capture('changes-shorten');
  await phone.tap('Undo');
  await capture('toast');
  await phone.tap('Adjust');
  await phone.tap('Move to another day');
  await capture('move');
});

defineTour('rides', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.tap('Mark as done');
  await capture('ride-mark-done');
  await phone.tap('Save ride');
  await phone.getText('Ride saved.').waitFor({ state: 'hidden' });
  await capture('today-done');
  await phone.tap('Done today');
  await capture('ride');
  await phone.tap('Delete');
  await capture('ride-delete');
  await phone.tap('Cancel');
  await phone.goBack();
  await phone.openTab('Plan');
  await phone.tap(/Done · /);
  await capture('session-done');
  await phone.goBack();
  await phone.openTab('Today');
  await phone.tap(/^Add a ride$/);
  await capture('ride-add');
  await phone.goBack();
  await phone.advanceDate(6);
  await phone.getText('While you were away').waitFor();
  await capture('changes-away');
  await phone.tap(/^Done$/);
  await capture('today-rest');
  await phone.tap('I have time today');
  await capture('add-session');
  await phone.advanceDate(1);
  await phone.getButton(/^Add/).and(phone.page.locator('[aria-disabled=true]')).waitFor();
  await capture('add-session-refused');
});

defineTour('an unreported break', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.advanceDate(21);
  await phone.getText('While you were away').waitFor();
  await capture('changes-unreported-break');
  await phone.tap(/^Done$/);
  await capture('today-after-break');
  await phone.openTab('Plan');
  await scrollDown(phone, -600);
  await capture('plan-missed');
  await phone.tap(/Missed · /);
  await capture('session-missed');
});

defineTour('free and expired riders', async (phone, capture) => {
  await phone.launchAs('free');
  await phone.tap('Skip / Ill');
  await phone.tap('I’m ill');
  await phone.tap('Ill for 2 days');
  await capture('changes-illness-free');
  await phone.tap('Undo');
  await skipTodaysSession(phone);
  await phone.getText('Undone.').waitFor({ state: 'hidden' });
  await capture('paywall');
  await phone.tap('free trial');
  await capture('changes-skip');
  await phone.tap('Done');
  await phone.waitUntilSynced();
  await phone.advanceDate(15, { ridesAsPlanned: true });
  await phone.waitUntilSynced();
  await skipTodaysSession(phone);
  await capture('paywall-expired');
});
