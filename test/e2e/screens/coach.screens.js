import { askQuestion, getNewestMessage } from '../coachFlows.js';
import { reportTwoDayIllness } from '../flows.js';
import { defineTour, scrollDown } from './capture.js';

async function captureMessage(phone, capture, eyebrow, name) {
  const message = phone.page.getByRole('listitem').filter({ hasText: eyebrow }).first();
  await message.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(name);
}

async function raiseFtp(phone) {
  const { token } = await phone.readCredentials();
  const body = { commandId: 'raise-the-ftp', raisedOn: '2027-03-09', profile: { ftpW: 258 } };
  await phone.waitUntilSynced();
  await phone.callApi('/v1/profile', { token, body, method: 'PATCH' });
  await phone.launch();
  await phone.openTab('Coach');
}

defineTour('coach feed', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.page.getByRole('img', { name: 'New messages' }).waitFor();
  await capture('coach-unread');
  await phone.openTab('Coach');
  await capture('coach');
  await captureMessage(phone, capture, 'Your week reviewed', 'coach-review');
  await captureMessage(phone, capture, 'Your ride', 'coach-ride');
  for (const [question, name] of [
    ['Am I on track?', 'coach-on-track'],
    ['Why this session?', 'coach-why'],
    ['What if I skip it?', 'coach-skip'],
    ['Can I race this week?', 'coach-race'],
    ['Brief me for my race', 'coach-briefing-card'],
  ]) {
    await askQuestion(phone, question);
    await capture(name);
  }
  await phone.tap('Open the briefing');
  await capture('coach-briefing');
  await scrollDown(phone, 600);
  await capture('coach-briefing-pacing');
  await phone.page.getByRole('checkbox', { name: 'Bottles filled' }).click();
  await scrollDown(phone, 3000);
  await capture('coach-briefing-checklist');
  await phone.goBack();
  await raiseFtp(phone);
  await getNewestMessage(phone).getByText('Your FTP is up').waitFor();
  await capture('coach-ftp');
  await phone.openTab('Today');
  await reportTwoDayIllness(phone);
  await phone.tap('Done');
  await phone.openTab('Coach');
  await getNewestMessage(phone).getByText('Ill for 2 days').waitFor();
  await capture('coach-replan');
  await getNewestMessage(phone).getByRole('button', { name: 'Show the numbers' }).click();
  await capture('coach-numbers');
});

defineTour('coach runner', async (phone, capture) => {
  await phone.launchAs('runner');
  await phone.openTab('Coach');
  await captureMessage(phone, capture, 'The week ahead', 'coach-runner');
  await captureMessage(phone, capture, 'Your run', 'coach-runner-run');
  await askQuestion(phone, 'Brief me for my race');
  await phone.tap('Open the briefing');
  await capture('coach-runner-briefing');
  await scrollDown(phone, 3000);
  await capture('coach-runner-checklist');
});

defineTour('coach states', async (phone, capture) => {
  await phone.launchAs('free');
  await phone.openTab('Coach');
  await capture('coach-locked');

  const feedUrl = '**/v1/coach/messages*';
  const requests = [];
  await phone.page.route(feedUrl, (route) => requests.push(route));
  await phone.setSubscription('active');
  await capture('coach-loading');
  await phone.page.route(feedUrl, (route) => route.abort());
  await Promise.all(requests.map((route) => route.abort()));
  await phone.getText('That didn’t load').waitFor({ timeout: 30_000 });
  await capture('coach-error');
  await phone.setOffline(true);
  await capture('coach-offline');
  await askQuestion(phone, 'Am I on track?');
  await capture('coach-offline-answer');
  await phone.page.unrouteAll();
  await phone.setOffline(false);
  await phone.getText('I’m your coach').scrollIntoViewIfNeeded();
  await capture('coach-start');
});
