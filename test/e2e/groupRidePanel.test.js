import { expect, test } from './fixtures.js';

test('the dev panel sends an invite and adds a simulated rider', async ({
  page,
  apiUrl,
  previewUrl,
}) => {
  await page.goto(`${previewUrl}/preview.html?api=${apiUrl}`);
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: /Subscriber/ }).click();
  await expect(app.getByText('Threshold · key session')).toBeVisible();

  await page.getByRole('button', { name: 'Get an invite' }).click();
  await expect(app.getByText('4 of 10 riders')).toBeVisible();
  await page.getByRole('button', { name: 'Add a rider' }).click();

  await expect(app.getByText('5 of 10 riders')).toBeVisible();
});
