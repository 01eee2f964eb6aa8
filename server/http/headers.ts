import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  frameAncestors: ["'none'"],
  formAction: ["'self'"],
  // SQLite runs as WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  // A feed may be at any address, and a picked file is read through its blob or data URL.
  connectSrc: ["'self'", 'https:', 'http:', 'blob:', 'data:'],
};

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** For every answer. A route whose answer may be cached says so itself. */
export function standardHeaders(allowedOrigins: RegExp[]): RequestHandler[] {
  const isShared = allowedOrigins.length > 0;
  const security = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // It would cut the sign-in popup off from the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: isShared ? 'cross-origin' : 'same-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  return [security, forbidCaching, ...(isShared ? [cors({ origin: allowedOrigins, maxAge: 3_600 })] : [])];
}
