import { addDays } from '@peakward/training';
import { test } from './fixtures.js';

const TODAY = '2027-03-09';
const RUN_COUNT = 7;

// Runs in the page, so that the figure excludes the test runner's round trips.
async function measureClickToText(element, text) {
  const startMs = performance.now();
  element.click();
  do await new Promise(requestAnimationFrame);
  while (!document.body.textContent.includes(text));
  return performance.now() - startMs;
}

async function startLongerPlan(phone, weekCount) {
  const { settings } = (await phone.fetchFromServer()).plan;
  const goalEvent = { ...settings.goalEvent, date: addDays(TODAY, weekCount * 7 - 2) };
  const body = { commandId: 'timing-plan', raisedOn: TODAY, settings: { ...settings, goalEvent } };
  await phone.callApi('/v1/plans', { body, token: (await phone.readCredentials()).token });
}

async function measureRun(phone) {
  await phone.launch();
  await phone.waitUntilSynced();
  const measureTab = (name, text) =>
    phone.page.getByRole('tab', { name }).evaluate(measureClickToText, text);
  const planMs = await measureTab('Plan', '15–21 Mar');
  const progressMs = await measureTab('Progress', 'Average TSS a day');
  await phone.openTab('Today');
  await phone.tap('Skip / Ill');
  await phone.tap('I’m ill');
  const replanMs = await phone
    .getButton('Ill for 2 days')
    .evaluate(measureClickToText, 'Rest first.');
  await phone.tap('Undo');
  await phone.getButton('Ride indoors').waitFor();
  await phone.waitUntilSynced();
  return { planMs, progressMs, replanMs };
}

for (const weekCount of [12, 52]) {
  test(`screens with a ${weekCount}-week plan`, async ({ phone }) => {
    await phone.launchAs('subscriber');
    await startLongerPlan(phone, weekCount);
    const runs = [];
    while (runs.length < RUN_COUNT) runs.push(await measureRun(phone));

    const findMedian = (key) =>
      runs.map((run) => run[key]).sort((left, right) => left - right)[Math.floor(RUN_COUNT / 2)];
    const mediansMs = Object.keys(runs[0]).map((key) => `${key} ${findMedian(key).toFixed(0)}`);
    const cacheKb = Math.round(JSON.stringify(await phone.readCache()).length / 1000);
    console.log(`${weekCount} weeks: ${mediansMs.join(', ')}, cache ${cacheKb} kB`);
  });
}
