import { expect, test } from './fixtures.js';
import { openLinkedCalendar, startPlanWithOneHardSession } from './raceFlows.js';

const TODAY = '2027-03-09';
const SUNDAY = '2027-03-14';

const listWeekSessions = (plan, kinds) =>
  plan.sessions.filter(({ date, kind }) => date <= SUNDAY && kinds.includes(kind));

test('a race replaces the only hard session, gets a warm-up, and a second is refused', async ({
  phone,
}) => {
  await phone.launchAs('subscriber');
  const planBefore = await startPlanWithOneHardSession(phone);
  expect(listWeekSessions(planBefore, ['threshold', 'vo2'])).toHaveLength(1);
  await openLinkedCalendar(phone);
  await expect(phone.getText('Room for 1 race this week')).toBeVisible();

  await phone.tap(/^18:10.*Harbour Crit/);
  await phone.tap('Add to my plan');

  await expect(phone.getSheet()).toContainText('Replaced');
  await expect(phone.getSheet()).toContainText('Race warm-up');
  const { plan } = await phone.waitUntilSynced();
  expect(listWeekSessions(plan, ['threshold', 'vo2'])).toMatchObject([{ status: 'replaced' }]);
  expect(listWeekSessions(plan, ['warmup', 'race'])).toMatchObject([
    { kind: 'warmup', date: TODAY },
    { kind: 'race', date: TODAY, raceEntry: { name: 'Harbour Crit', category: 'C' } },
  ]);

  await phone.tap(/^Done$/);
  await expect(phone.getText('Week full')).toBeVisible();
  await phone.choose('Friday 12 March');
  await phone.tap(/^18:10.*Harbour Crit/);

  await expect(phone.getSheet()).toContainText('has none left');
  await expect(phone.getSheet()).toContainText('The next week with room is 15–21 Mar.');
  await expect(phone.getButton('Add to my plan')).toHaveCount(0);
});
