import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/createTemplateDatabase.js',
    // Importing the server takes longer than most files' tests. No test mocks a module.
    isolate: false,
    // Vitest's default leaves one core idle.
    maxWorkers: '100%',
    hookTimeout: 60_000,
    testTimeout: 30_000,
  },
});
