import type { FileBytes, BytePatch } from '../files/files';
import type { PickedFile } from '../media/folder';

export function openFileBytes({ file }: { file: Blob }): FileBytes {
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export function patchFile({ uri, file }: Required<PickedFile>, patches: readonly BytePatch[]): PickedFile {
  const patched = patches.reduce(
    (blob, { offset, bytes }) =>
      new Blob([blob.slice(0, offset), bytes as BlobPart, blob.slice(offset + bytes.length)], {
        type: file.type,
      }),
    file,
  );
  URL.revokeObjectURL(uri);
  return { uri: URL.createObjectURL(patched), file: patched };
}
