import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8123;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  webServer: {
    command: `expo export dev --platform web && serve dev/dist --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
    port: PORT,
    timeout: 300_000,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 868 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
});
