import { addDays } from '@peakward/training';
import { test } from './fixtures.js';
import { switchRecoveryOn } from './recoveryFlows.js';

const TODAY = '2027-03-09';
const RUN_COUNT = 5;
const IMPORT_BATCH_SIZE = 500;
/** The demo subscriber's own rides begin after this date. */
const HISTORY_END_DATE = '2026-09-30';

// Runs in the page, so that the figure excludes the test runner's round trips.
async function measureClick(element) {
  const textBefore = document.body.textContent;
  // A list keeps a skeleton for its next page outside the screen.
  function isOnScreen(skeleton) {
    const { top, bottom } = skeleton.getBoundingClientRect();
    return bottom > 0 && top < window.innerHeight;
  }
  const isLoaded = () =>
    document.body.textContent !== textBefore &&
    ![...document.querySelectorAll('[aria-label="Loading"]')].some(isOnScreen);
  const startMs = performance.now();
  element.click();
  do await new Promise(requestAnimationFrame);
  while (!isLoaded());
  return performance.now() - startMs;
}

async function measureStartUp({ page }) {
  await page.reload({ waitUntil: 'commit' });
  const elapsedMs = await page.waitForFunction(
    () => document.body?.textContent.includes('Ride indoors') && performance.now(),
  );
  return elapsedMs.jsonValue();
}

async function importHistory(phone, yearCount) {
  const { token } = await phone.readCredentials();
  const workouts = Array.from({ length: Math.round((yearCount * 365) / 2) }, (_item, index) => ({
    externalId: `ride-${index}`,
    sport: 'cycle',
    start: `${addDays(HISTORY_END_DATE, -2 * index)}T08:00:00Z`,
    durationS: 5400,
    elapsedS: 5400,
    distanceM: 42_000,
    hrAvg: 140,
  }));
  for (let index = 0; index < workouts.length; index += IMPORT_BATCH_SIZE) {
    const body = { workouts: workouts.slice(index, index + IMPORT_BATCH_SIZE) };
    await phone.callApi('/v1/health-workouts', { body, token });
  }
}

async function startPlan(phone, weekCount) {
  const { settings } = (await phone.fetchFromServer()).plan;
  const goalEvent = { ...settings.goalEvent, date: addDays(TODAY, weekCount * 7 - 2) };
  const body = { commandId: 'timing-plan', raisedOn: TODAY, settings: { ...settings, goalEvent } };
  await phone.callApi('/v1/plans', { body, token: (await phone.readCredentials()).token });
}

async function measureRun(phone) {
  const durationMsByAction = { 'Start-up': await measureStartUp(phone) };
  await phone.waitUntilSynced();
  async function measure(action, locator) {
    durationMsByAction[action] = await locator.evaluate(measureClick);
  }
  async function measureAndGoBack(action, buttonName) {
    await measure(action, phone.getButton(buttonName));
    await phone.goBack();
  }

  for (const name of ['Plan', 'Races', 'Coach', 'Progress']) {
    await measure(name, phone.page.getByRole('tab', { name }));
  }
  await measure('Ride history', phone.getButton('Ride history'));
  await measure('A ride', phone.page.getByRole('button', { name: /km.*TSS$/ }).nth(1));
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Today');
  await measureAndGoBack('Session', /key session/i);
  await measureAndGoBack('Taper', /race-day form/);
  await measureAndGoBack('Course', 'Climbs and pacing');
  await measure('Profile', phone.getButton('Profile'));
  await measureAndGoBack('Recovery', /^Recovery HRV/);
  await phone.goBack();
  await measure('Indoor ride', phone.getButton('Ride indoors'));
  await phone.choose('Explore');
  await measureAndGoBack('Explore routes', 'Change route');
  await phone.goBack();
  await phone.tap(/^Group ride/);
  await measure('Lobby', phone.getButton('Host a group ride'));
  await phone.tap(/^Leave$/);
  await phone.getSheet().getByRole('button', { name: 'Leave' }).click();

  await phone.tap('Skip / Ill');
  await phone.tap('I’m ill');
  await measure('Illness, until the diff', phone.getButton('Ill for 2 days'));
  await phone.tap('Undo');
  await phone.getButton('Ride indoors').waitFor();
  await phone.waitUntilSynced();
  return durationMsByAction;
}

for (const { weekCount, yearCount } of [
  { weekCount: 12, yearCount: 0 },
  { weekCount: 52, yearCount: 10 },
]) {
  const title = `a ${weekCount}-week plan and ${yearCount} more years of rides`;
  test(title, async ({ phone }) => {
    await phone.launchAs('subscriber');
    await switchRecoveryOn(phone, 'granted');
    await importHistory(phone, yearCount);
    await startPlan(phone, weekCount);

    await phone.launch();
    await phone.waitUntilSynced();
    const runs = [];
    while (runs.length < RUN_COUNT) runs.push(await measureRun(phone));

    const findMedian = (key) =>
      runs.map((run) => run[key]).sort((left, right) => left - right)[Math.floor(RUN_COUNT / 2)];
    const mediansMs = Object.keys(runs[0]).map((key) => `${key} ${findMedian(key).toFixed(0)} ms`);
    const cacheKb = Math.round(JSON.stringify(await phone.readCache()).length / 1000);
    console.log([title, ...mediansMs, `Cache ${cacheKb} kB`].join('\n  '));
  });
}
