import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each file creates a database, which is slow on a busy machine.
  test: { hookTimeout: 60_000, testTimeout: 30_000 },
});
