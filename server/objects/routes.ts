import { bulkRequestSchema, editsOfBulkRequest } from '@rowlark/core';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { recordRoutes } from '../records/routes';
import { writeRecords } from '../records/writeRecords';

export function objectRoutes(context: ServerContext): Router {
  return recordRoutes(context, 'objects').post('/bulk', async (request, response) => {
    const bulk = parseInput(bulkRequestSchema, request.body);
    const part = { edits: editsOfBulkRequest(bulk), media: bulk.media };
    response.json(await writeRecords(context, response.locals.userId, 'objects', [part]));
  });
}
