import { inRepository } from '../../../scripts/exportApp.mjs';
import { test } from '../support/fixtures.js';
import { onEveryScreen } from '../support/tours.js';

const MOST_PAGES = 8;

// The sprig is then drawn fully grown.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs in the page: scrolls the screen to its nth page, and says whether that moved it. */
function scrollToPage(number) {
  const area = [...document.querySelectorAll('[role=main] div')].findLast(
    (box) => box.scrollHeight > box.clientHeight + 1 && getComputedStyle(box).overflowY === 'auto',
  );
  if (!area) return false;
  const before = area.scrollTop;
  area.scrollTop = (number - 1) * area.clientHeight * 0.9;
  return area.scrollTop !== before;
}

onEveryScreen(async (page, name) => {
  const folder = inRepository(`screenshots/${test.info().project.name}`);
  const save = (file) => page.screenshot({ path: `${folder}/${file}.png`, animations: 'disabled' });

  await page.evaluate(scrollToPage, 1);
  // A figure is drawn a frame after its room is measured.
  await page.waitForTimeout(200);
  await save(name);
  for (let number = 2; number <= MOST_PAGES; number += 1) {
    if (await page.evaluate(scrollToPage, number)) await save(`${name}_${number}`);
  }
});
