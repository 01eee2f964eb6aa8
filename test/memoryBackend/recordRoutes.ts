import {
  bulkRequestSchema,
  describeZodError,
  EDIT_SCHEMAS,
  classIdOf,
  pushRequestSchema,
  RECORD_KINDS,
  type Edit,
  type RecordKind,
} from '@rowlark/core';
import { z } from 'zod';
import type { BackendAnswer, BackendRequest } from '../../services/backend/backend';
import type { MemoryAccount } from './memoryAccount';

export function errorAnswer(status: number, code: string, message = code): BackendAnswer {
  return { status, body: { error: { code, message } } };
}

export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input);
  if (error) throw errorAnswer(400, 'badRequest', describeZodError(error));
  return data;
}

/** Answers, or throws the answer. */
export function routeRecords(
  account: MemoryAccount,
  { method, path, body }: BackendRequest,
  now: number,
): BackendAnswer {
  const [route = '', search] = path.split('?');
  const query = new URLSearchParams(search);
  const [, first, id] = route.split('/');
  if (route === '/changes' && method === 'POST') {
    const reply = account.push(parse(pushRequestSchema, body), now);
    return { status: 'received' in reply ? 202 : 200, body: reply };
  }
  if (first === 'changes') return { status: 200, body: account.changes(Number(query.get('since')), now) };
  if (route === '/objects/bulk') {
    const bulk = parse(bulkRequestSchema, body);
    const deletions = bulk.deletes.map((id): Edit<'objects'> => ({ id, presence: 'deleted' }));
    return {
      status: 200,
      body: account.write('objects', deletions.concat(bulk.puts), bulk.media, now).report,
    };
  }

  const kind = RECORD_KINDS.find((known) => known === first);
  if (!kind) throw errorAnswer(404, 'notFound');
  const schema: z.ZodType<Edit<RecordKind>> = EDIT_SCHEMAS[kind];
  const write = (edits: Edit<RecordKind>[]) => account.write(kind, edits, [], now);

  if (method === 'POST' && Array.isArray(body))
    return { status: 200, body: write(parse(z.array(schema), body)).report };
  if (method === 'POST') {
    const { report, records } = write([parse(schema, body)]);
    return { status: report.added > 0 ? 201 : 200, body: account.present(kind, records)[0] };
  }
  if (id === undefined) {
    const listed = account
      .shown(kind)
      .filter((record) => [null, classIdOf(record)].includes(query.get('classId')));
    return { status: 200, body: account.present(kind, listed) };
  }

  const edit = method === 'PATCH' ? parse(schema, body) : {};
  const target = edit.presence
    ? account.find(kind, id)
    : account.shown(kind).find((record) => record.id === id);
  if (!target || target.presence === 'erased') throw errorAnswer(404, 'notFound');
  if (method === 'GET') return { status: 200, body: account.present(kind, [target])[0] };
  if (method === 'PATCH')
    return { status: 200, body: account.present(kind, write([{ ...edit, id }]).records)[0] };
  write([{ id, presence: 'deleted' }]);
  return { status: 204, body: '' };
}
