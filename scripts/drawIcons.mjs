// `npm run icons`: draws every icon and the splash from assets/sprout.json.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.js';
import { inRepository } from './exportApp.mjs';

// `fills` is the sprout's share of the width. Launchers crop an adaptive or maskable icon.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, fills: 0.6, hasGround: true },
  { path: 'assets/adaptive-icon.png', size: 1024, fills: 0.44 },
  { path: 'assets/splash-icon.png', size: 1024, fills: 0.76 },
  { path: 'assets/favicon.png', size: 96, fills: 0.8, hasGround: true },
  { path: 'public/icon-192.png', size: 192, fills: 0.6, hasGround: true },
  { path: 'public/icon-512.png', size: 512, fills: 0.56, hasGround: true },
];

const { stem, leaves, veins } = JSON.parse(await readFile(inRepository('assets/sprout.json')));

const pageFor = ({ fills, hasGround }) => `
  <body style="margin: 0; height: 100vh; display: grid; place-items: center;
               background: ${hasGround ? 'linear-gradient(#1D362E, #0B1512)' : 'none'}">
    <svg width="${fills * 100}%" viewBox="0 0 100 100" fill="none" stroke="#3FA37E" stroke-linecap="round">
      <path d="${stem}" stroke-width="5" />
      <path d="${leaves}" fill="#7BE0B8" stroke="none" />
      <path d="${veins}" stroke-width="2.4" />
    </svg>
  </body>`;

const browser = await chromium.launch(launchOptions);
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(pageFor(icon));
  await page.screenshot({ path: inRepository(icon.path), omitBackground: !icon.hasGround });
}
await browser.close();
