const {defineConfig} = require('@playwright/test');
const which = require('which');

const BASE_URL = 'http://localhost:8081';

module.exports = defineConfig({
  testDir: './test/browser',
  outputDir: `${__dirname}/test-results`,
  // The first test also waits for Metro's first build.
  timeout: 300_000,
  expect: {timeout: 30_000},
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    url: BASE_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
