const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

// Workers load this file again, and inherit the id from the main process.
process.env.CAUCE_E2E_RUN_ID ??= `${Date.now()}-${process.pid}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  globalSetup: './e2e/support/globalSetup.js',
  outputDir: path.join('test-results', process.env.CAUCE_E2E_RUN_ID),
  preserveOutput: 'failures-only',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Each worker runs a browser and an API process.
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    // Layout and contrast checks need final frames; motion.spec.js turns motion on.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'es-MX',
    timezoneId: 'America/Mexico_City',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
