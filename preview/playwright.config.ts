import { defineConfig } from '@playwright/test';
import which from 'which';

const port = process.env.PREVIEW_PORT ?? '5174';
const baseURL = `http://localhost:${port}`;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export default defineConfig({
  outputDir: '../build/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { viewport: VIEWPORTS.phone } },
    ...Object.entries(VIEWPORTS).map(([viewportName, viewport]) => ({
      name: `screenshots-${viewportName}`,
      testDir: 'e2e/screenshots',
      metadata: { viewportName },
      // Reduced motion makes every animation skip to its end state.
      use: { viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
});
