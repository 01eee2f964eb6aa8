import { File, FileMode } from 'expo-file-system';
import type { FileBytes } from '../files';

/** Takes a file as the pickers give it: a phone goes by `uri`, a browser by `file`. */
export function openFileBytes({ uri }: { uri: string; file?: Blob }): FileBytes {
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
