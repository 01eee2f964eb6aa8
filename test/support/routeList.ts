import { mock } from 'node:test';
import { Router } from 'express';
import { startTestServer } from './testServer';

export interface Route {
  method: string;
  path: string;
}

/** Starts a server and lists every route that it has. Express forgets where a router is mounted, so that is watched. */
export async function startServerWithRoutes() {
  const use = mock.method(Router.prototype, 'use');
  const server = await startTestServer();
  const mountOf = (router: unknown) =>
    use.mock.calls.find((call) => call.arguments.includes(router))!.arguments[0];

  function routesOf({ stack }: any, prefix: string): Route[] {
    return stack.flatMap(({ route, handle }: any) => {
      if (route)
        return Object.keys(route.methods).map((method) => ({
          method: method.toUpperCase(),
          path: (prefix + route.path).replace(/\/$/, ''),
        }));
      if (!handle.stack) return [];
      const mount = mountOf(handle);
      return routesOf(handle, prefix + (typeof mount === 'string' && mount !== '/' ? mount : ''));
    });
  }

  const routes = routesOf(server.app.router, '');
  use.mock.restore();
  return { server, routes };
}
