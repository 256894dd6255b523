import { test } from './fixtures.js';
import { tourAccountScreens } from './tourAccountScreens.js';
import { tourDashboard } from './tourDashboard.js';
import { tourSession } from './tourSession.js';
import { tourTroubles } from './tourTroubles.js';
import { tourUnitCheck } from './tourUnitCheck.js';
import { installVoice } from './voice.js';

const TOURS = {
  account: tourAccountScreens,
  session: tourSession,
  'unit-check': tourUnitCheck,
  dashboard: tourDashboard,
  troubles: tourTroubles,
};

/** Declares a test for each tour, which calls `look(page, name)` while each of its stops shows. */
export function onEveryScreen(look) {
  for (const [title, tour] of Object.entries(TOURS)) {
    test(`the ${title} tour`, async ({ page, server, faults }) => {
      test.slow();
      await installVoice(page);
      await tour({ page, server, faults }, (name, landmark) =>
        test.step(name, async () => {
          await landmark.waitFor();
          await look(landmark.page(), name);
        }),
      );
    });
  }
}
