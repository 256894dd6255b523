import { expectWellMade } from './support/expectWellMade.js';
import { test } from './support/fixtures.js';
import { tourAccountScreens } from './support/tourAccountScreens.js';

test.use({ viewport: { width: 360, height: 640 } });

test('every account and family screen is accessible on a small phone', async ({ page, server }) => {
  test.slow();
  await tourAccountScreens({ page, server }, (name) => test.step(name, () => expectWellMade(page)));
});
