import {defineConfig} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {availableParallelism} from 'node:os';
import {TIME_ZONE} from './test/support/testServer';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 180000,
  expect: {timeout: 10000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    timezoneId: TIME_ZONE,
    actionTimeout: 20000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath, args: ['--disable-gpu']},
  },
});
