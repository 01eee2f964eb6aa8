import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitJson, type SplitJson } from '../../server/http/splitJson';
import { splitLargeJson } from '../../server/http/splitLargeJson';
import { SPOOL_MEMORY_BYTES, withSpool } from '../../server/http/spool';

const PATHS = ['$', '$.puts', '$.deletes'];

async function contentsOf({ outline, lists }: SplitJson) {
  const items = new Map<string, unknown[]>();
  for (const [path, list] of lists) {
    const batches = [];
    for await (const batch of list.batches()) batches.push(batch);
    items.set(path, batches.flat());
  }
  return { outline, items };
}

/** What each of the two parsers makes of the text: its contents, or the status of its refusal. */
async function readBothWays(text: string) {
  const bytes = Buffer.from(text);
  const atOnce = async () => contentsOf(splitJson(bytes, PATHS));
  const streamed = () =>
    withSpool(async (body) => {
      await body.append(bytes);
      return withSpool(async (shelf) => contentsOf(await splitLargeJson(body, PATHS, shelf)));
    });
  return Promise.all([atOnce, streamed].map((read) => read().catch(({ answer }) => answer.status)));
}

test('a streamed body reads as JSON.parse reads it, and fails where that fails', () => {
  const field = fc.constantFrom('puts', 'deletes', 'other', '__proto__', '');
  const value = fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 });
  const body = fc.oneof(value, fc.array(value), fc.dictionary(field, fc.oneof(value, fc.array(value))));
  // The padding moves the end of the first chunk through the text.
  const property = fc.asyncProperty(
    body,
    fc.nat(60),
    fc.option(fc.nat(60), { freq: 2 }),
    async (json, offset, cut) => {
      const text = ' '.repeat(65_536 - offset) + JSON.stringify(json).slice(0, cut ?? undefined);
      const [atOnce, streamed] = await readBothWays(text);
      assert.deepEqual(streamed, atOnce);
    },
  );
  return fc.assert(property, { seed: 15, numRuns: 300 });
});

test('texts that no encoder writes read alike too', async () => {
  for (const text of ['\ufeff[1e999, -0, "\\ud800"]', '{"puts": [1], "puts": [2]}', '[1] 2', '[1,]', '']) {
    const [atOnce, streamed] = await readBothWays(text);
    assert.deepEqual(streamed, atOnce, text);
  }
});

test('a record of countless values is refused, and so is a list of them', async () => {
  const junk = new Array(120_000).fill(0);
  for (const body of [{ other: junk }, { puts: [{ values: junk }] }])
    assert.deepEqual(await readBothWays(JSON.stringify(body)), [413, 413]);
  assert.deepEqual(await readBothWays(JSON.stringify(junk)), [400, 400]);
});

test('a spool gives back any range, from its file, its memory or both', () => {
  const sizes = fc.array(fc.nat(SPOOL_MEMORY_BYTES), { maxLength: 5 });
  const property = fc.asyncProperty(sizes, fc.nat(100), fc.nat(100), (chunkSizes, a, b) =>
    withSpool(async (spool) => {
      const chunks = chunkSizes.map((size, index) => Buffer.alloc(size, `chunk ${index}`));
      for (const chunk of chunks) await spool.append(chunk);
      const [start, end] = [Math.min(a, b), Math.max(a, b)].map((percent) =>
        Math.round((spool.size * percent) / 100),
      );
      assert.ok((await spool.read(start!, end!)).equals(Buffer.concat(chunks).subarray(start, end)));
    }),
  );
  return fc.assert(property, { seed: 15, numRuns: 40 });
});
