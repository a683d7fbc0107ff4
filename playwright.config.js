const { defineConfig } = require('@playwright/test');
const which = require('which');
const { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } = require('./e2e/support/addresses');

// The headless shell has no browser UI to start for each test, which saves a third of the time.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];
const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

// A zone in which it is about noon, so that no test sees the day or the week change.
const hoursAfterNoon = new Date().getUTCHours() - 12;
process.env.TZ ??= `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath,
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.benchmark.js', timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'npm run dev:temporary --prefix server',
      url: `${API_URL}/ready`,
      // Empty model settings select the fixtures even when server/.env names a real model.
      env: {
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
        MODEL_BASE_URL: '',
        MODEL_API_KEY: '',
        MODEL_NAME: '',
      },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
