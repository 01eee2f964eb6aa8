import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

// Expo puts a hash of the content into these files' names.
const HASHED_FILES = ['/_expo/*file', '/assets/*file'];
const NAMED_FILES = [
  '/index.html',
  '/sw.js',
  '/register.js',
  '/routes.js',
  '/manifest.webmanifest',
  '/favicon.ico',
  '/icons/:name',
];

export function webAppRoutes(root: string): Router {
  const revalidated = { root, headers: { 'Cache-Control': 'no-cache' } };
  const hashedFiles = serveCompressed(root, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
    },
  });
  return Router()
    .get(HASHED_FILES, hashedFiles)
    .get(NAMED_FILES, (request, response) => response.sendFile(request.path, revalidated))
    .get('/{*page}', (request, response, next) => {
      // The app routes its own pages, so a browser gets the same document at every address.
      if (request.path === '/' || request.accepts(['json', 'html']) === 'html')
        response.sendFile('index.html', revalidated);
      else next();
    });
}
