import {
  assignIds,
  classIdSchema,
  EDIT_SCHEMAS,
  idSchema,
  LIMITS,
  type Edit,
  type IdentifiedEdit,
  type RecordKind,
  type WriteReport,
} from '@rowlark/core';
import { Router, type Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { checkedBatches, readJson } from '../http/readJson';
import type { SplitJson } from '../http/splitJson';
import { isShown, sendList, sendRecord } from './sendRecords';
import { writeRecords, type WritePart } from './writeRecords';

const listQuerySchema = z.object({ classId: classIdSchema.optional() });

/** GET, POST, PATCH and DELETE, which work alike for every kind of record. */
export function recordRoutes<K extends RecordKind>(context: ServerContext, kind: K): Router {
  const { pool } = context;
  const editSchema = EDIT_SCHEMAS[kind];
  const limit = kind === 'objects' ? LIMITS.objectRequestBytes : LIMITS.recordRequestBytes;

  async function findTargetId({ req: request, locals }: Response, condition: string): Promise<string> {
    const id = parseInput(idSchema, request.params.id);
    const sql = `SELECT FROM ${kind} WHERE owner_id = $1 AND id = $2 AND ${condition}`;
    if (!(await pool.query(sql, [locals.userId, id])).rowCount) throw notFound();
    return id;
  }

  function writeOne({ locals }: Response, edit: Edit<K>): Promise<WriteReport> {
    return writeRecords(context, locals.userId, kind, [{ edits: [edit] }]);
  }

  async function* partsOf(json: SplitJson): AsyncGenerator<WritePart<K>> {
    for await (const edits of checkedBatches(json, '$', editSchema)) yield { edits };
  }

  /** With the record's id, unless the body is an array. */
  async function writePosted(
    response: Response,
    json: SplitJson,
  ): Promise<{ report: WriteReport; id?: string }> {
    if (Array.isArray(json.outline))
      return { report: await writeRecords(context, response.locals.userId, kind, partsOf(json)) };
    const [edit] = assignIds(kind, [parseInput(editSchema, json.outline)]) as [IdentifiedEdit<K>];
    return { report: await writeOne(response, edit), id: edit.id };
  }

  const router = Router();

  router.get('/', async (request, response) => {
    await sendList(pool, response, kind, parseInput(listQuerySchema, request.query).classId);
  });

  router.get('/:id', async (request, response) => {
    await sendRecord(pool, response, kind, parseInput(idSchema, request.params.id), isShown(kind));
  });

  router.post('/', async (_request, response) => {
    const { report, id } = await readJson(pool, response, { limit, lists: ['$'] }, (json) =>
      writePosted(response, json),
    );
    if (id === undefined) response.json(report);
    else await sendRecord(pool, response.status(report.added > 0 ? 201 : 200), kind, id);
  });

  router.patch('/:id', async (_request, response) => {
    const patchedId = await readJson(pool, response, { limit }, async ({ outline }) => {
      const edit = parseInput(editSchema, outline);
      const id = await findTargetId(response, edit.presence ? "presence <> 'erased'" : isShown(kind));
      await writeOne(response, { ...edit, id });
      return id;
    });
    await sendRecord(pool, response, kind, patchedId);
  });

  router.delete('/:id', async (_request, response) => {
    const id = await findTargetId(response, isShown(kind));
    await writeOne(response, { id, presence: 'deleted' } as Edit<K>);
    response.status(204).end();
  });

  return router;
}
