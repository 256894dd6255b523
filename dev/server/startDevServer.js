import { systemClock } from '@tenleaf/server/clock.js';
import { startServer } from '@tenleaf/server/startServer.js';
import cors from 'cors';
import { galleryRoutes } from '../gallery/galleryRoutes.js';
import { devPurchaseVerifier } from './purchaseVerifier.js';

// Failures are printed whole, since there is no real family's data in them.
const failuresOnly = { info() {}, error: (details, message) => console.error(message, details) };

/** The real server with the stand-ins handed in. It takes plain HTTP, from any origin. */
export const startDevServer = ({ settings, ...services }) =>
  startServer({
    clock: systemClock,
    logger: failuresOnly,
    purchaseVerifier: devPurchaseVerifier,
    admit: [cors({ exposedHeaders: 'Retry-After', maxAge: 600 }), galleryRoutes],
    ...services,
    settings: { poolSize: 10, supportEmail: 'support@tenleaf.test', ...settings },
  });
