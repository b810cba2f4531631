import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';
import { createScratchDatabase } from '../../server/dev/scratchDatabase.js';
import { startDevServer } from '../../server/dev/startDevServer.js';
import { PREVIEW_DIRECTORY } from './buildPreview.js';
import { Phone } from './Phone.js';
import { START_INSTANT } from './templateDatabase.js';

const CACHE_MAX_AGE_S = 3600;

export { expect };

function setBundleType(response, path) {
  if (path.endsWith('.bundle')) response.setHeader('Content-Type', 'text/javascript');
}

// The preview stores everything in localStorage. The app is unloaded first, so that it writes no more.
async function resetPage(page, previewUrl) {
  await page.unrouteAll();
  await page.goto(`${previewUrl}/panel.css`);
  await page.evaluate(() => localStorage.clear());
  await page.mouse.up();
}

/** Each test gets the real server on its own database, and a phone that talks to it. */
export const test = baseTest.extend({
  /** Set this along with any context option but `viewport`: `workerPage` has the project's. */
  hasOwnPage: [false, { option: true }],

  previewUrl: [
    async ({}, use) => {
      const serveFiles = sirv(PREVIEW_DIRECTORY, {
        maxAge: CACHE_MAX_AGE_S,
        setHeaders: setBundleType,
      });
      const server = createServer(serveFiles).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  // A new page opens a window and compiles the app and Skia, which costs more than most tests.
  workerPage: [
    async ({ browser }, use, { project }) => {
      const { locale, timezoneId, reducedMotion, actionTimeout } = project.use;
      const page = await browser.newPage({ locale, timezoneId, reducedMotion });
      page.setDefaultTimeout(actionTimeout);
      await use(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  page: async ({ hasOwnPage, context, workerPage, viewport, previewUrl }, use) => {
    if (hasOwnPage) {
      await use(await context.newPage());
      return;
    }
    await workerPage.setViewportSize(viewport);
    await use(workerPage);
    await resetPage(workerPage, previewUrl);
  },

  apiUrl: async ({}, use) => {
    const { databaseUrl, drop } = await createScratchDatabase(process.env.TEMPLATE_DATABASE_URL);
    const server = await startDevServer({ databaseUrl, port: 0, startInstant: START_INSTANT });
    await use(server.url);
    await server.close();
    await drop();
  },

  phone: async ({ page, apiUrl, previewUrl }, use) => {
    const pageErrors = [];
    const recordError = (error) => pageErrors.push(error.message);
    page.on('pageerror', recordError);
    await use(new Phone(page, { apiUrl, previewUrl }));
    page.off('pageerror', recordError);
    expect(pageErrors).toEqual([]);
  },

  secondPhone: async ({ browser, apiUrl, previewUrl }, use) => {
    const context = await browser.newContext();
    await use(new Phone(await context.newPage(), { apiUrl, previewUrl }));
    await context.close();
  },
});
