import helmet from 'helmet';
import { ApiError } from './errors.js';
import { API_ROOT } from './router.js';

const SELF = "'self'";
const NONE = "'none'";

export const securityHeaders = helmet({
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // SQLite is WebAssembly in the browser.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web and expo-font write style elements as the app runs.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:'],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [NONE],
      frameSrc: [NONE],
      frameAncestors: [NONE],
    },
  },
});

/** Refuses, and does not redirect: by then a password would have crossed the network in the clear. */
export function httpsOnly(request, _response, next) {
  if (!request.secure && request.path !== `${API_ROOT}/health`) throw new ApiError('httpsRequired');
  next();
}
