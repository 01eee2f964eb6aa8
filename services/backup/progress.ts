import { throwIfCancelled, type SliceOptions } from '../async/steps';

/** Hands chunks on, and counts them toward the bytes that were expected of them. Rejects once the work is cancelled. */
type Track = (chunks: AsyncIterable<Uint8Array>, expectedBytes: number) => AsyncGenerator<Uint8Array>;

export function trackProgress(totalBytes: number, { signal, onProgress }: SliceOptions): Track {
  let finished = 0;
  return async function* track(chunks, expectedBytes) {
    let passed = 0;
    for await (const chunk of chunks) {
      if (signal?.aborted) break;
      passed = Math.min(passed + chunk.length, expectedBytes);
      onProgress?.((finished + passed) / Math.max(totalBytes, 1));
      yield chunk;
    }
    throwIfCancelled(signal);
    finished += expectedBytes;
  };
}
