import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each test has its own server and database, so the files can share loaded modules.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    expect: {poll: {timeout: 20_000, interval: 5}},
  },
});
