import { LIMITS } from '@rowlark/core';
import type { Response } from 'express';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { ORDINARY_BYTES } from '../accounts/fairShare';
import { httpError, parseInput } from './errors';
import { receiveBody } from './receiveBody';
import { splitJson, type SplitJson } from './splitJson';
import { splitLargeJson } from './splitLargeJson';
import { withSpool } from './spool';

interface Expected {
  limit: number;
  /** The paths of the lists that `work` will go through with `checkedBatches`. */
  lists?: readonly string[];
}

/** Gives `work` the request's JSON, within the account's share of memory. */
export function readJson<T>(
  pool: Pool,
  response: Response,
  { limit, lists = [] }: Expected,
  work: (json: SplitJson) => Promise<T>,
): Promise<T> {
  return receiveBody(pool, response, limit, async (body) =>
    body.size <= ORDINARY_BYTES
      ? work(splitJson(await body.read(0, body.size), lists))
      : withSpool(async (shelf) => work(await splitLargeJson(body, lists, shelf))),
  );
}

/** The items of the list at `path`, if the body has it. The first that does not fit `schema` throws a 400. */
export async function* checkedBatches<T>(
  { lists }: SplitJson,
  path: string,
  schema: z.ZodType<T>,
): AsyncGenerator<T[]> {
  const list = lists.get(path);
  if (!list) return;
  const fields = path.split('.').slice(1);
  if (list.length > LIMITS.editsPerRequest)
    throw httpError(
      400,
      'badRequest',
      [...fields, `Expected at most ${LIMITS.editsPerRequest} items.`].join(': '),
    );
  let index = 0;
  for await (const batch of list.batches())
    yield batch.map((item) => parseInput(schema, item, [...fields, index++]));
}
