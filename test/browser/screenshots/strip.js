import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { inRepository } from '../../../scripts/exportApp.mjs';

const SCREENS = ['home', 'problem-ten-frames', 'problem-area', 'summary', 'dashboard'];
const MOST_BYTES = 400_000;

const STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 20px; width: max-content }
  img { width: 390px; border: 3px solid darkslategray; border-radius: 40px }`;

async function imageOf(screen) {
  const png = await readFile(inRepository(`screenshots/390x844/${screen}.png`), 'base64');
  return `<img src="data:image/png;base64,${png}">`;
}

test('the README’s strip of screens', async ({ page }) => {
  const images = await Promise.all(SCREENS.map(imageOf));
  await page.setContent(`<style>${STYLE}</style><main>${images.join('')}</main>`);
  const strip = await page.locator('main').screenshot({ omitBackground: true });
  expect(strip.length).toBeLessThan(MOST_BYTES);
  await writeFile(inRepository('docs/screens.png'), strip);
});
