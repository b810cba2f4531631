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
    // No test crashes PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    // Files share a server, so a spy must not outlive its test.
    restoreMocks: true,
    hookTimeout: 60_000,
    testTimeout: 30_000,
  },
});
