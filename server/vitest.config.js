import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['tests/support/setup.js'],
    // The tests mostly wait for PostgreSQL and child processes, so no core needs to stay free.
    maxWorkers: '100%',
    // No test mocks a module, so files can share the loaded modules.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
