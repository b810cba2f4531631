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

test('the dev panel switches Bluetooth off and skips ride time', async ({
  page,
  apiUrl,
  previewUrl,
}) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await page.goto(`${previewUrl}/preview.html?api=${apiUrl}`);
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'Free rider' }).click();
  await app.getByRole('button', { name: 'Ride indoors' }).click();
  await page.getByLabel('Bluetooth on').uncheck();
  await expect(app.getByText('Bluetooth is off')).toBeVisible();
  await app.getByRole('button', { name: 'Ride without sensors' }).click();
  await expect(app.getByRole('button', { name: 'Pause' })).toBeVisible();

  await page.getByRole('button', { name: '+60 min' }).click();

  await expect(app.getByText('Finish to save your ride.')).toBeVisible();
});
