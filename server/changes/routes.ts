import { constants } from 'node:zlib';
import { GZIPPED_JSON, LIMITS, pullQuerySchema, pushRequestSchema } from '@rowlark/core';
import compression from 'compression';
import { Router, type RequestHandler } from 'express';
import { inTurn } from '../accounts/fairShare';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { readJson } from '../http/readJson';
import { takeTurns } from '../http/takeTurns';
import { sendChanges } from './pull';
import { pushChanges } from './push';

const takeGzippedJson: RequestHandler = (request, _response, next) => {
  if (request.is(GZIPPED_JSON))
    Object.assign(request.headers, { 'content-type': 'application/json', 'content-encoding': 'gzip' });
  next();
};

export function changesRoutes(context: ServerContext): Router {
  const { pool } = context;
  const compressQuickly = compression({
    level: 3,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  return Router()
    .get('/', takeTurns(pool, 'pulls'), compressQuickly, async (request, response) => {
      const query = parseInput(pullQuerySchema, request.query);
      await inTurn(pool, 'reads', response.locals.userId, () => sendChanges(context, response, query));
    })
    .post('/', compressQuickly, takeGzippedJson, async (_request, response) => {
      const reply = await readJson(pool, response, { limit: LIMITS.pushPartBytes }, ({ outline }) =>
        pushChanges(context, response.locals.userId, parseInput(pushRequestSchema, outline)),
      );
      response.status('received' in reply ? 202 : 200).json(reply);
    });
}
