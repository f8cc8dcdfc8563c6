const { defineConfig } = require('@playwright/test');

const { chromiumPath } = require('./tests/support/chromium');

const PORT = Number(process.env.PORT ?? 8391);

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 10_000,
    launchOptions: { executablePath: chromiumPath }
  },
  webServer: { command: 'node scripts/serve.mjs', env: { PORT }, port: PORT }
});
