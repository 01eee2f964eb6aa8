import { File, FileMode } from 'expo-file-system';
import type { FileBytes, BytePatch } from '../files/files';
import type { PickedFile } from '../media/folder';

export function openFileBytes({ uri }: PickedFile): FileBytes {
  const file = new File(uri);
  return {
    size: file.size,
    async read(offset, length) {
      // `slice` would load the whole file first.
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** The source must be the app's own copy, and must not be used afterwards. */
export function patchFile({ uri }: PickedFile, patches: readonly BytePatch[]): PickedFile {
  const handle = new File(uri).open(FileMode.ReadWrite);
  try {
    for (const { offset, bytes } of patches) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    }
  } finally {
    handle.close();
  }
  return { uri };
}
