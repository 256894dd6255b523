import { existsSync } from 'node:fs';
import { basename, extname } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;

function setCacheHeader(response, file) {
  const neverChanges = CONTENT_HASH.test(basename(file));
  response.set('Cache-Control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
}

const isScreen = (path) => !extname(path) && !/^\/api(\/|$)/.test(path);

/** Serves the web build, if there is one, from its .br and .gz files where the browser takes them. */
export function serveWebApp(folder) {
  const router = Router();
  if (!folder || !existsSync(folder)) return router;

  return router.get(
    '/{*path}',
    (request, _response, next) => {
      if (isScreen(request.path)) request.url = '/index.html';
      next();
    },
    serveCompressed(folder, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { cacheControl: false, redirect: false, setHeaders: setCacheHeader },
    }),
  );
}
