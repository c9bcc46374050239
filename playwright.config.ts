import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.ts',
  globalTeardown: './e2e/support/writeScreenshotIndex.ts',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmark', testDir: 'benchmarks', timeout: 900_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
