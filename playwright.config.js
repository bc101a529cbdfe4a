// Browser tests, against the web build in dist/.
const { findChromium } = require('./scripts/chromium');

const port = Number(process.env.TEST_PORT ?? 8377);

module.exports = {
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: { command: `node scripts/serve.mjs ${port}`, port, cwd: __dirname },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      // A wrong color space shows only when Chromium draws through a GPU, here a software one.
      args: ['--use-gl=angle', '--use-angle=swiftshader', '--ignore-gpu-blocklist', '--disable-quic'],
    },
  },
};
