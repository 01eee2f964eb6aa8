import { memoize } from '@rowlark/core';
import type { Response } from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { ORDINARY_BYTES } from '../accounts/fairShare';
import { parseInput } from './errors';
import { receiveBody } from './receiveBody';
import { splitJson, type SplitJson } from './splitJson';
import { splitLargeJson } from './splitLargeJson';
import { withSpool, type Spool } from './spool';

// An empty object or array is two bytes, but takes far more time and memory to parse. So a body's brackets are
// counted too.
const ORDINARY_BRACKETS = 350_000;

// A compiled schema checks the objects of an import five times as fast.
const compiled = memoize((schema: z.ZodType) => z.compile(schema), new WeakMap());

interface Expected {
  limit: number;
  /** The paths of the lists that `work` will go through with `checkedBatches`. */
  lists?: readonly string[];
}

/** The body's bytes, unless parsing them at once would hold up other requests. */
async function bytesIfOrdinary(body: Spool): Promise<Buffer | undefined> {
  if (body.size > ORDINARY_BYTES) return undefined;
  const bytes = await body.read(0, body.size);
  let brackets = 0;
  for (const bracket of Buffer.from('{[')) {
    for (let at = bytes.indexOf(bracket); at >= 0; at = bytes.indexOf(bracket, at + 1))
      if (++brackets > ORDINARY_BRACKETS) return undefined;
  }
  return bytes;
}

/** Gives `work` the request's JSON, within the account's share of memory. */
export function readJson<T>(
  pool: Pool,
  response: Response,
  { limit, lists = [] }: Expected,
  work: (json: SplitJson) => Promise<T>,
): Promise<T> {
  return receiveBody(pool, response, limit, async (body) => {
    const bytes = await bytesIfOrdinary(body);
    if (bytes) return work(splitJson(bytes, lists));
    return withSpool(async (shelf) => work(await splitLargeJson(body, lists, shelf)));
  });
}

/** The items of the list at `path`, if the body has it. The first that does not fit `schema` throws a 400. */
export async function* checkedBatches<T>(
  { lists }: SplitJson,
  path: string,
  schema: z.ZodType<T>,
): AsyncGenerator<T[]> {
  const fields = path.split('.').slice(1);
  const itemSchema = compiled(schema) as z.ZodType<T>;
  let index = 0;
  for await (const batch of lists.get(path)?.batches() ?? [])
    yield batch.map((item) => parseInput(itemSchema, item, [...fields, index++]));
}
