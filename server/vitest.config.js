import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/createTemplateDatabase.js',
    // Importing the server takes longer than most files' tests. No test mocks a module.
    isolate: false,
    // Node runs these as they are. Transformed, each call of an import would go through a getter.
    server: { deps: { external: [/\/server\/(src|dev)\//, /\/packages\/training\//] } },
    // Vitest's default leaves one core idle.
    maxWorkers: '100%',
    hookTimeout: 60_000,
    testTimeout: 30_000,
  },
});
