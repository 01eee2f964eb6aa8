import { bulkRequestSchema, EDIT_SCHEMAS, idSchema, LIMITS, mediaSourceSchema } from '@rowlark/core';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { checkedBatches, readJson } from '../http/readJson';
import type { SplitJson } from '../http/splitJson';
import { recordRoutes } from '../records/routes';
import { writeRecords, type WritePart } from '../records/writeRecords';

const BULK_BODY = { limit: LIMITS.objectRequestBytes, lists: ['$.deletes', '$.puts', '$.media'] };

/** Deletes come first, since they make room. */
async function* partsOfBulk(json: SplitJson): AsyncGenerator<WritePart<'objects'>> {
  for await (const ids of checkedBatches(json, '$.deletes', idSchema))
    yield { edits: ids.map((id) => ({ id, presence: 'deleted' })) };
  for await (const edits of checkedBatches(json, '$.puts', EDIT_SCHEMAS.objects)) yield { edits };
  for await (const media of checkedBatches(json, '$.media', mediaSourceSchema)) yield { edits: [], media };
}

export function objectRoutes(context: ServerContext): Router {
  return recordRoutes(context, 'objects').post('/bulk', async (_request, response) => {
    const report = await readJson(context.pool, response, BULK_BODY, (json) => {
      parseInput(bulkRequestSchema, json.outline);
      return writeRecords(context, response.locals.userId, 'objects', partsOfBulk(json));
    });
    response.json(report);
  });
}
