import { askQuestion, getNewestMessage, sendCommand } from '../coachFlows.js';
import { reportTwoDayIllness } from '../flows.js';
import { defineTour, scrollDown } from './capture.js';

async function captureMessage(phone, capture, eyebrow, name) {
  const message = phone.page.getByRole('listitem').filter({ hasText: eyebrow }).first();
  await message.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(name);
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
  await phone.waitUntilSynced();
  await sendCommand(phone, '/v1/profile', { profile: { ftpW: 258 } }, 'PATCH');
  await phone.launch();
  await phone.openTab('Coach');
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

defineTour('coach virtual race', async (phone, capture) => {
  await phone.launchAs('subscriber');
  const { planId } = await phone.waitUntilSynced();
  const channels = { heartRateBpm: null, cadenceRpm: null, altitudeM: null, resumeIndexes: [] };
  await sendCommand(phone, '/v1/activities', {
    activity: {
      id: 'record',
      source: 'app',
      sport: 'cycle',
      start: '2027-03-09T06:00:00Z',
      durationS: 300,
    },
    samples: { powerW: Array(300).fill(390), ...channels },
  });
  const entry = {
    name: 'North Downs Wheelers and Weald Road Club Tuesday night winter league, round nine',
    start: '2027-03-09T19:00:00Z',
    type: 'race',
    profile: 'punchy',
    category: null,
    externalEventId: null,
  };
  const race = { id: 'league', date: '2027-03-09', durationS: 2700, entry };
  await sendCommand(phone, `/v1/plans/${planId}/triggers`, { trigger: { type: 'addRace', race } });
  await phone.launch();
  await phone.tap(/^Done$/);
  await phone.openTab('Coach');
  await phone.getButton('Open the briefing').waitFor();
  await capture('coach-virtual-card');
  await captureMessage(phone, capture, 'power record', 'coach-record');
  await phone.tap('Open the briefing');
  await scrollDown(phone, 300);
  await capture('coach-virtual-briefing');
  await phone.setOffline(true);
  const trigger = { type: 'removeRace', raceId: race.id };
  await sendCommand(phone, `/v1/plans/${planId}/triggers`, { trigger });
  await phone.setOffline(false);
  await phone.tap(/^Done$/);
  await phone.getText('This briefing is gone').waitFor();
  await capture('coach-briefing-removed');
});

defineTour('coach runner, in miles', async (phone, capture) => {
  await phone.launchAs('runner');
  await sendCommand(phone, '/v1/profile', { profile: { units: 'imperial' } }, 'PATCH');
  await phone.launch();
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
