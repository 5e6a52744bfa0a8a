import { defineConfig } from '@playwright/test';

import { APP_PORT } from './dev/ports';
import { findChromium } from './scripts/find-chromium';

const baseURL = `http://localhost:${APP_PORT}`;

const executablePath = findChromium();

// Hermes has no JIT. `--jitless` would also disable WebAssembly, which SQLite needs in a browser.
const INTERPRETER_FLAGS = '--js-flags=--no-turbofan --no-maglev --no-sparkplug';

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'capture-screenshots.ts' },
    {
      name: 'bench',
      testDir: 'e2e',
      testMatch: '*.bench.ts',
      workers: 1,
      timeout: 900_000,
      use: { launchOptions: { executablePath, args: [INTERPRETER_FLAGS] } },
    },
  ],
  webServer: {
    command: 'expo export --platform web --output-dir dist dev && tsx dev/serve-export.ts',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
