import { Router, static as serveFiles } from 'express';

/** The app routes its own pages, so a browser gets the same document at every address. */
export function webAppRoutes(root: string): Router {
  return Router()
    .use(serveFiles(root))
    .get('/{*page}', (request, response, next) => {
      if (request.accepts(['json', 'html']) === 'html') response.sendFile('index.html', { root });
      else next();
    });
}
