import { defineConfig } from '@playwright/test';
import browserTests from '../../../playwright.config.js';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

const captures = SIZES.map((viewport) => ({
  name: `${viewport.width}x${viewport.height}`,
  testMatch: 'capture.js',
  use: { viewport },
}));

export default defineConfig(browserTests, {
  testDir: '.',
  globalSetup: '../support/buildDevApp.js',
  projects: [...captures, { name: 'readme', testMatch: 'strip.js', dependencies: ['390x844'] }],
});
