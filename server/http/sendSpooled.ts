import type { Response } from 'express';
import { withSpool } from './spool';
import { STALL_MS } from './takeTurns';

export type WriteText = (text: string) => Promise<void>;

/** Resolves once the caller has taken the chunk, or has gone. */
function sendChunk(response: Response, chunk: Buffer): Promise<void> {
  return new Promise((resolve) => {
    response.once('close', resolve).write(chunk, () => {
      response.off('close', resolve);
      resolve();
    });
  });
}

/** Answers with the JSON that `produce` writes. It is sent as it comes, but `produce` never waits for the caller. */
export function sendSpooled(response: Response, produce: (write: WriteText) => Promise<void>): Promise<void> {
  return withSpool(async (spool) => {
    let sending = Promise.resolve();

    async function send(start: number, end: number): Promise<void> {
      for await (const chunk of spool.chunks(start, end)) {
        if (response.destroyed) return;
        await sendChunk(response, chunk);
      }
    }

    response.type('json').setTimeout(STALL_MS);
    await produce(async (text) => {
      const start = spool.size;
      await spool.append(Buffer.from(text));
      const end = spool.size;
      // From here on, a failure can only break the connection off.
      response.flushHeaders();
      sending = sending.then(() => send(start, end)).catch((error: Error) => void response.destroy(error));
    });
    await sending;
    response.end();
  });
}
