import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './support/chromium';

const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  testDir: beside('.'),
  globalSetup: beside('support/serve-app.ts'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // Generous, because a wait costs nothing once its element is there, and CI machines can be slow.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    // Set by the global set-up, before the workers read this file.
    baseURL: process.env.E2E_APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
    },
  },
});
