import { expect, test } from './fixtures.js';
import { reportTwoDayIllness } from './flows.js';

const RECOVERY_DAYS = {
  '2027-03-09': 'Tue 9 Mar',
  '2027-03-10': 'Wed 10 Mar',
  '2027-03-11': 'Thu 11 Mar',
  '2027-03-12': 'Fri 12 Mar',
};

test('two ill days make four recovery days, each listed with its reason', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await expect(phone.getText('Threshold · key session')).toBeVisible();

  await reportTwoDayIllness(phone);

  const { plan } = await phone.waitUntilSynced();
  for (const [date, day] of Object.entries(RECOVERY_DAYS)) {
    const row = phone
      .getSheet()
      .getByRole('listitem')
      .filter({ hasText: new RegExp(`^${day}`) });
    await expect(row).toContainText('Recovery');
    await expect(row).toContainText(/ill|easy day/);
    expect(
      plan.sessions.filter((session) => session.date === date).map(({ kind }) => kind),
    ).toEqual(['recovery']);
  }
});
