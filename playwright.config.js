const {defineConfig} = require('@playwright/test');
const {availableParallelism} = require('node:os');
const {launchOptions} = require('./e2e/support/chromium');
const {makerToken} = require('./e2e/support/maker');

const port = Number(process.env.E2E_PORT ?? 4310);

const chromium = launchOptions();
// A page lives for seconds, too short for V8's optimising compilers to pay off.
chromium.args.push('--js-flags=--max-opt=1');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // A test waits about a third of its time.
  workers: Math.min(8, Math.ceil(availableParallelism() * 1.5)),
  // A test that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: chromium,
  },
  webServer: {
    // `npm test` has built the app already.
    command: process.env.PREBUILT
      ? 'node bin/dive-logging.js demo'
      : 'npm run demo',
    // Playwright empties test-results before each run.
    env: {
      PORT: String(port),
      DATA_DIR: 'test-results/server',
      MAKER_TOKEN: makerToken,
    },
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
    url: `http://localhost:${port}`,
    timeout: 180_000,
  },
});
