import { expect, test } from './fixtures.js';

async function openPanelAsSubscriber({ page, apiUrl, previewUrl }) {
  await page.goto(`${previewUrl}/preview.html?api=${apiUrl}`);
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: /Subscriber/ }).click();
  await expect(app.getByText('Threshold · key session')).toBeVisible();
  return app;
}

test('the dev panel signs in a demo rider and moves the date for the app', async ({
  page,
  apiUrl,
  previewUrl,
}) => {
  const app = await openPanelAsSubscriber({ page, apiUrl, previewUrl });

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

test('the dev panel sends an invite and adds a simulated rider', async ({
  page,
  apiUrl,
  previewUrl,
}) => {
  const app = await openPanelAsSubscriber({ page, apiUrl, previewUrl });

  await page.getByRole('button', { name: 'Get an invite' }).click();
  await expect(app.getByText('4 of 10 riders')).toBeVisible();
  await page.getByRole('button', { name: 'Add a rider' }).click();

  await expect(app.getByText('5 of 10 riders')).toBeVisible();
});
