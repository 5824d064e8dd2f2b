import { APP_RETURN_URL } from '@morning/core/api/auth';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Env } from '../config/env';

const LOCAL = ["'self'", 'data:', 'blob:'];

export function browserPolicy({ WEB_URL }: Env): RequestHandler[] {
  const webApp = WEB_URL ? [WEB_URL] : [];
  const headers = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: LOCAL,
        // SQLite is WebAssembly, in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Browsers apply this to the redirect that ends a sign-in.
        formAction: ["'self'", new URL(APP_RETURN_URL).protocol, ...webApp],
        baseUri: ["'self'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Any opener policy would cut the sign-in popup off from the app once it has visited a provider.
    crossOriginOpenerPolicy: false,
  });
  return WEB_URL
    ? [headers, cors({ origin: webApp, exposedHeaders: ['Retry-After'], maxAge: 3600 })]
    : [headers];
}
