import {
  classIdOf,
  classIdSchema,
  EDIT_SCHEMAS,
  idSchema,
  LIMITS,
  presentRecords,
  type Edit,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { json, Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { TABLES } from './tables';
import { writeRecord, writeRecords } from './writeRecords';

const listQuerySchema = z.object({ classId: classIdSchema.optional() });

/** GET, POST, PATCH and DELETE, which work alike for every kind of record. */
export function recordRoutes<K extends RecordKind>(context: ServerContext, kind: K): Router {
  const { pool } = context;
  const table = TABLES[kind];
  const editSchema = EDIT_SCHEMAS[kind];
  const editsSchema = z.array(editSchema).max(LIMITS.editsPerRequest);
  const classColumn = kind === 'classes' ? 'id' : 'class_id';
  const isShown = `presence = 'live'
    AND ${classColumn} IN (SELECT id FROM classes WHERE owner_id = $1 AND presence = 'live')`;

  async function findTarget(request: Request, response: Response, condition: string): Promise<RecordOf<K>> {
    const id = parseInput(idSchema, request.params.id);
    const [record] = await table.select(pool, response.locals.userId, `id = $2 AND ${condition}`, id);
    if (!record) throw notFound();
    return record;
  }

  async function present({ locals }: Response, records: RecordOf<K>[]): Promise<object[]> {
    const classIds = [...new Set(records.map(classIdOf))];
    return presentRecords(
      kind,
      records,
      await TABLES.properties.select(pool, locals.userId, 'class_id = ANY($2)', classIds),
    );
  }

  async function answerWith(response: Response, records: RecordOf<K>[]): Promise<void> {
    response.json((await present(response, records))[0]);
  }

  const router = Router();
  router.use(json({ limit: kind === 'objects' ? LIMITS.objectRequestBytes : LIMITS.recordRequestBytes }));

  router.get('/', async (request, response) => {
    const { userId } = response.locals;
    const { classId } = parseInput(listQuerySchema, request.query);
    const records = await table.select(
      pool,
      userId,
      `${isShown} AND ($2::text IS NULL OR ${classColumn} = $2)`,
      classId,
    );
    response.json(await present(response, records));
  });

  router.get('/:id', async (request, response) => {
    await answerWith(response, [await findTarget(request, response, isShown)]);
  });

  router.post('/', async (request, response) => {
    const { userId } = response.locals;
    if (Array.isArray(request.body)) {
      response.json(
        await writeRecords(context, userId, kind, [{ edits: parseInput(editsSchema, request.body) }]),
      );
      return;
    }
    const { report, records } = await writeRecord(
      context,
      userId,
      kind,
      parseInput(editSchema, request.body),
    );
    await answerWith(response.status(report.added > 0 ? 201 : 200), records);
  });

  router.patch('/:id', async (request, response) => {
    const edit = parseInput(editSchema, request.body);
    const { id } = await findTarget(request, response, edit.presence ? "presence <> 'erased'" : isShown);
    const { records } = await writeRecord(context, response.locals.userId, kind, { ...edit, id });
    await answerWith(response, records);
  });

  router.delete('/:id', async (request, response) => {
    const { id } = await findTarget(request, response, isShown);
    await writeRecords(context, response.locals.userId, kind, [
      { edits: [{ id, presence: 'deleted' } as Edit<K>] },
    ]);
    response.status(204).end();
  });

  return router;
}
