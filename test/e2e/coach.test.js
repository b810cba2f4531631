import { askQuestion, fetchStoredMessages, getNewestMessage, sendCommand } from './coachFlows.js';
import { expect, test } from './fixtures.js';
import { reportTwoDayIllness } from './flows.js';
import { CYCLING_WORDS } from './runningFlows.js';
import { scrollDown } from './screens/capture.js';

const getCheckbox = ({ page }, name) => page.getByRole('checkbox', { name });

test('a replan is posted with its reasons and its numbers', async ({ phone }) => {
  await phone.launchAs('subscriber');
  const unreadMarker = phone.page.getByRole('img', { name: 'New messages' });
  await reportTwoDayIllness(phone);
  await phone.tap('Done');
  await expect(unreadMarker).toBeVisible();

  await phone.openTab('Coach');

  const message = getNewestMessage(phone);
  await expect(message).toContainText('Ill for 2 days');
  await expect(message).toContainText('No riding while you are ill');
  await expect(unreadMarker).toBeHidden();
  await message.getByRole('button', { name: 'Show the numbers' }).click();
  await expect(phone.getSheet()).toContainText('Sessions changed');
});

test('the briefing paces each climb, and keeps its ticks without a signal', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Coach');

  await askQuestion(phone, 'Brief me for my race');
  await phone.tap('Open the briefing');
  await getCheckbox(phone, 'Bottles filled').click();

  const [{ facts, checkedItems }] = await fetchStoredMessages(phone);
  expect(checkedItems).toEqual(['bottles']);
  expect(facts.course.climbs.length).toBeGreaterThan(1);

  await phone.setOffline(true);
  await phone.launch();
  await phone.openTab('Coach');
  await phone.tap('Open the briefing');
  await expect(getCheckbox(phone, 'Bottles filled')).toBeChecked();
  for (const { pacing } of facts.course.climbs) {
    await expect(phone.getText(`${pacing.targetW} W`)).toBeVisible();
  }
});

test('a question is answered offline, and stored once', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Coach');
  await phone.setOffline(true);

  await askQuestion(phone, 'What if I skip it?');
  await askQuestion(phone, 'Am I on track?');
  await askQuestion(phone, 'What if I skip it?');
  const offlineText = await getNewestMessage(phone).textContent();
  await phone.setOffline(false);

  const answers = (await fetchStoredMessages(phone)).filter(({ isAsked }) => isAsked);
  expect(answers.map(({ type }) => type)).toEqual(['skipSession', 'onTrack']);
  await phone.launch();
  await phone.openTab('Coach');
  await expect(getNewestMessage(phone)).toHaveText(offlineText);
});

test('older messages load as the rider scrolls back', async ({ phone }) => {
  await phone.launchAs('subscriber');
  for (let ftpW = 251; ftpW <= 256; ftpW += 1) {
    await sendCommand(phone, '/v1/profile', { profile: { ftpW } }, 'PATCH');
    await sendCommand(phone, '/v1/coach/questions', { question: 'whySession' });
  }
  expect((await phone.fetchFromServer('/v1/coach/messages')).nextBeforeKey).not.toBeNull();
  await phone.launch();
  await phone.openTab('Coach');

  await expect(async () => {
    await scrollDown(phone, -2000);
    await expect(phone.getText('I’m your coach')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a runner is briefed with pace, and has no race question', async ({ phone }) => {
  await phone.launchAs('runner');
  await phone.openTab('Coach');
  await expect(getNewestMessage(phone)).toContainText('The week ahead');

  await askQuestion(phone, 'Brief me for my race');

  await expect(getNewestMessage(phone)).toContainText(/\d:\d\d\s\/km/);
  await expect(phone.getButton('Can I race this week?')).toHaveCount(0);
  const texts = await phone.page.getByRole('listitem').allInnerTexts();
  expect(texts.join(' ')).not.toMatch(CYCLING_WORDS);
});

test('a free rider is offered the trial, which opens the feed', async ({ phone }) => {
  await phone.launchAs('free');
  await phone.openTab('Coach');
  await expect(phone.getText('A coach that never guesses')).toBeVisible();

  await phone.setSubscription('trial');

  await expect(getNewestMessage(phone)).toContainText('The week ahead');
});
