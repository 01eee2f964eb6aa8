import { setImmediate as nextTurn } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import { LIMITS } from '@rowlark/core';
import { getManyValues, none } from 'stream-chain/defs.js';
import { Assembler } from 'stream-json/core/assembler.js';
import { jsonParser, type Token } from 'stream-json/core/parser.js';
import { checkItemCount, checkValueCount, notJson, type JsonList, type SplitJson } from './splitJson';
import type { Spool } from './spool';

// Other requests get a turn after each step.
const STEP_BYTES = 16 * 1024;
const BATCH_BYTES = 2 * 1024 * 1024;
// About what a token takes up in memory beside its text.
const TOKEN_BYTES = 16;
// Ten times what any field takes, so that a text which is merely too long is refused by name.
const LONGEST_STRING = 10 * LIMITS.textLength;

async function* tokensOf(body: Spool): AsyncGenerator<Token[]> {
  const parse = jsonParser({ streamValues: false, maxPackedLength: LONGEST_STRING });
  const decoder = new TextDecoder();

  function tokenize(text: string | typeof none): Token[] {
    try {
      const tokens = parse(text as string);
      return tokens === none ? [] : getManyValues(tokens);
    } catch (error) {
      throw notJson(error);
    }
  }

  for await (const chunk of body.chunks(0, body.size)) {
    for (let at = 0; at < chunk.length; at += STEP_BYTES) {
      yield tokenize(decoder.decode(chunk.subarray(at, at + STEP_BYTES), { stream: true }));
      await nextTurn();
    }
  }
  yield [...tokenize(decoder.decode()), ...tokenize(none)];
}

/** Moves the items of an array that is being assembled to `shelf`, a batch at a time. */
class ShelvedList implements JsonList {
  unshelvedBytes = 0;

  private shelvedCount = 0;
  private readonly ranges: [start: number, end: number][] = [];

  constructor(
    readonly items: unknown[],
    private readonly shelf: Spool,
  ) {}

  async shelve(): Promise<void> {
    const start = this.shelf.size;
    this.shelvedCount += this.items.length;
    checkItemCount(this.shelvedCount);
    this.unshelvedBytes = 0;
    await this.shelf.append(serialize(this.items.splice(0)));
    this.ranges.push([start, this.shelf.size]);
  }

  async *batches(): AsyncGenerator<unknown[]> {
    for (const range of this.ranges) yield deserialize(await this.shelf.read(...range)) as unknown[];
  }
}

/** Reads a body that is too large to parse at once. No more than a batch of its lists is in memory at a time. */
export async function splitLargeJson(
  body: Spool,
  paths: readonly string[],
  shelf: Spool,
): Promise<SplitJson> {
  const assembler = new Assembler();
  const lists = new Map<string, JsonList>();
  const valueCounts = { item: 0, outline: 0 };
  let list: ShelvedList | undefined;

  for await (const tokens of tokensOf(body)) {
    for (const token of tokens) {
      if (list && assembler.current === list.items) {
        const isAtEnd = token.name === 'endArray';
        valueCounts.item = 0;
        if (isAtEnd || list.unshelvedBytes >= BATCH_BYTES) await list.shelve();
        if (isAtEnd) list = undefined;
      }

      if (!/^(end|key)/.test(token.name)) checkValueCount(++valueCounts[list ? 'item' : 'outline']);
      // Measuring a string also flattens it. Until then V8 holds each escape in it as a piece of its own.
      const textBytes = 'value' in token ? Buffer.byteLength(String(token.value)) : 0;
      if (list) list.unshelvedBytes += TOKEN_BYTES + textBytes;
      assembler.consume(token);

      if (!list && token.name === 'startArray' && assembler.depth <= 2) {
        const path = ['$', ...assembler.path].join('.');
        if (paths.includes(path)) {
          list = new ShelvedList(assembler.current as unknown[], shelf);
          lists.set(path, list);
        }
      }
    }
  }
  return { outline: assembler.current, lists };
}
