import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/e2e/buildPreview.js', './test/e2e/templateDatabase.js'],
  // Node runs these as they are.
  build: { external: ['**/server/**', '**/packages/**'] },
  fullyParallel: true,
  // Tests also wait for timers, so two workers would not keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Skia needs WebGL. Everything else is drawn faster without the emulated GPU.
    launchOptions: {
      executablePath,
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.js' },
    { name: 'screenshots', testMatch: '*.screens.js', timeout: 300_000, use: { hasOwnPage: true } },
    { name: 'timings', testMatch: '*.timing.js', timeout: 300_000, use: { hasOwnPage: true } },
  ],
});
