import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';
import { createScratchDatabase } from '../../server/dev/scratchDatabase.js';
import { startDevServer } from '../../server/dev/startDevServer.js';
import { PREVIEW_DIRECTORY } from './buildPreview.js';
import { Phone } from './Phone.js';

/** Every test starts on this Tuesday, whatever the real date is. */
const START_INSTANT = '2027-03-09T17:00:00Z';

export { expect };

/** Each test gets the real server on its own database, and a phone that talks to it. */
export const test = baseTest.extend({
  previewUrl: [
    async ({}, use) => {
      const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  apiUrl: async ({}, use) => {
    const { databaseUrl, drop } = await createScratchDatabase();
    const server = await startDevServer({ databaseUrl, port: 0, startInstant: START_INSTANT });
    await use(server.url);
    await server.close();
    await drop();
  },

  phone: async ({ page, apiUrl, previewUrl }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await use(new Phone(page, { apiUrl, previewUrl }));
    expect(pageErrors).toEqual([]);
  },

  secondPhone: async ({ browser, apiUrl, previewUrl }, use) => {
    const context = await browser.newContext();
    await use(new Phone(await context.newPage(), { apiUrl, previewUrl }));
    await context.close();
  },
});
