import { constants } from 'node:zlib';
import { GZIPPED_JSON, LIMITS, pullQuerySchema, pushRequestSchema } from '@rowlark/core';
import compression from 'compression';
import { json, Router, type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { pullChanges } from './pull';
import { pushChanges } from './push';

const takeGzippedJson: RequestHandler = (request, _response, next) => {
  if (request.is(GZIPPED_JSON))
    Object.assign(request.headers, { 'content-type': 'application/json', 'content-encoding': 'gzip' });
  next();
};

export function changesRoutes(context: ServerContext): Router {
  const compressQuickly = compression({
    level: 3,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  return Router()
    .get('/', compressQuickly, async (request, response) => {
      const query = parseInput(pullQuerySchema, request.query);
      response.type('json').send(await pullChanges(context, response.locals.userId, query));
    })
    .post('/', compressQuickly, takeGzippedJson, json({ limit: LIMITS.pushPartBytes }), async (request, response) => {
      const reply = await pushChanges(context, response.locals.userId, parseInput(pushRequestSchema, request.body));
      response.status('received' in reply ? 202 : 200).json(reply);
    });
}
