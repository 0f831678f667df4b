const {defineConfig} = require('@playwright/test');
const {getDatabaseUrl} = require('./dev/api/databaseUrl.mjs');
const {getChromiumLaunchOptions} = require('./dev/chromiumLaunchOptions');

// The ports and the database differ from those of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = 8090;
const API_PORT = 3090;
const DATABASE_URL = getDatabaseUrl('milli_browser_test');

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  outputDir: 'build/browser-tests',
  metadata: {databaseUrl: DATABASE_URL},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Fits the phone frame and the controls.
    viewport: {width: 900, height: 900},
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
    contextOptions: {reducedMotion: 'reduce'},
  },
  webServer: [
    {
      name: 'API',
      command: 'npm run --silent api',
      cwd: __dirname,
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: {PORT: String(API_PORT), DATABASE_URL, LOG_LEVEL: 'warn'},
      // Shows the API's message about a missing prerequisite.
      stdout: 'pipe',
    },
    {
      name: 'Preview',
      // Without the dev-server client, saving a file does not reload a page under test.
      command: 'npm run web -- --no-client',
      cwd: __dirname,
      url: PREVIEW_URL,
      env: {PREVIEW_PORT: String(PREVIEW_PORT), API_PORT: String(API_PORT)},
      timeout: 240_000,
    },
  ],
});
