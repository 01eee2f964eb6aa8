import type { FileBytes } from '../files/files';

/** A search that asks for the bytes that it needs, so that it runs on a file and on bytes in memory alike. */
export type Lookup<T> = Generator<{ offset: number; length: number }, T, Uint8Array>;

/** Shorter where the file ends sooner. */
export function* viewOf(offset: number, length: number): Lookup<DataView> {
  const bytes = yield { offset, length };
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function lookUpIn<T>(file: FileBytes, lookup: Lookup<T>): Promise<T> {
  let step = lookup.next();
  while (!step.done) {
    const { offset, length } = step.value;
    const rest = file.size - offset;
    step = lookup.next(rest > 0 ? await file.read(offset, Math.min(length, rest)) : new Uint8Array());
  }
  return step.value;
}

export function lookUpNow<T>(bytes: Uint8Array, lookup: Lookup<T>): T {
  let step = lookup.next();
  while (!step.done) {
    const { offset, length } = step.value;
    step = lookup.next(bytes.subarray(offset, offset + length));
  }
  return step.value;
}
