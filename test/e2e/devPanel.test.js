import { expect, test } from './fixtures.js';

test('the dev panel signs in a demo rider and moves the date for the app', async ({
  page,
  apiUrl,
  previewUrl,
}) => {
  await page.goto(`${previewUrl}/preview.html?api=${apiUrl}`);
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: /Subscriber/ }).click();
  await expect(app.getByText('Threshold · key session')).toBeVisible();

  await page.getByRole('button', { name: '+1 day' }).click();

  await expect(app.getByText('Wednesday 10 March')).toBeVisible();
});
