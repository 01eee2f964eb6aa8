import type { FileBytes } from '../files';

export function openFileBytes({ file }: { file: Blob }): FileBytes {
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
