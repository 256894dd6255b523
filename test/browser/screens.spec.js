import { expectWellMade } from './support/expectWellMade.js';
import { test } from './support/fixtures.js';
import { onEveryScreen } from './support/tours.js';

test.use({ viewport: { width: 360, height: 640 } });

test.describe('every screen is accessible on a small phone', () => onEveryScreen(expectWellMade));
