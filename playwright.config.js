const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium.js');

// The tests and the browser share a zone where it is about noon, so no run meets a midnight.
const hoursWest = new Date().getUTCHours() - 12;
process.env.TZ = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/support/buildDevApp.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
