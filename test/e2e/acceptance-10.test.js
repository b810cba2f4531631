import { expect, test } from './fixtures.js';
import { openTodaysSession } from './flows.js';

test('a free rider who taps Export sees the paywall', async ({ phone }) => {
  await phone.launchAs('free');

  await openTodaysSession(phone);
  await phone.tap('Export');

  await expect(phone.getText('Exporting sessions as workout files')).toBeVisible();
  await expect(phone.getButton('Start my 14-day free trial')).toBeVisible();
});
