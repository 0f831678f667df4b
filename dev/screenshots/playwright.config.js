const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  outputDir: '../../build/screenshot-failures',
  fullyParallel: true,
  workers: '100%',
  webServer: baseConfig.webServer.filter((server) => server.name === 'Preview'),
});
