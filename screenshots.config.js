const { defineConfig } = require('@playwright/test');
const baseConfig = require('./playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testMatch: '**/*.screens.spec.js',
  metadata: { savesCaptures: true },
});
