import { providerNameSchema, type ServerInfo } from '@rowlark/core';
import { Router } from 'express';
import type { ServerContext } from '../context';

/** What anyone may ask of the server itself. */
export function statusRoutes({ pool, signInProviders, contactEmail }: ServerContext): Router {
  const info: ServerInfo = {
    signInProviders: providerNameSchema.options.filter((name) => signInProviders[name]),
    contactEmail,
  };
  return Router()
    .get('/info', (_request, response) => void response.json(info))
    .get('/health', (_request, response) => void response.json({ status: 'alive' }))
    .get('/ready', async (_request, response) => {
      await pool.query('SELECT 1');
      response.json({ status: 'ready' });
    });
}
