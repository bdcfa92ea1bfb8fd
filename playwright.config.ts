import { defineConfig } from '@playwright/test';

const PORT = '8181';
const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///inkover_dev');
databaseUrl.pathname = '/inkover_e2e';

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 60_000 },
  forbidOnly: true,
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' },
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    url: `http://localhost:${PORT}`,
    // With CI set, Metro does not reload the app when a file changes.
    env: { PORT, RELAY_PORT: '5151', DATABASE_URL: databaseUrl.href, REDIS_URL: '', CI: '1' },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
