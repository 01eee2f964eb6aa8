import { createId } from '@rowlark/core';
import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFile, MediaFolder, MediaFolders, PickedFile } from '../media/folder';
import { openFileBytes } from './fileBytes';
import { TEMPORARY } from './temporaryFiles';

function deviceFileOf(file: File): DeviceFile {
  return {
    ...openFileBytes(file),
    uri: file.uri,
    async content(url, { headers, signal, onProgress }) {
      const { status, body } = await file.upload(url, {
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      });
      // A proxy in front of the server answers with a page of its own.
      return { status, body: body.startsWith('{') ? JSON.parse(body) : body };
    },
  };
}

function openFolder(directory: Directory): MediaFolder {
  let isDestroyed = false;

  async function take(name: string, { uri }: PickedFile): Promise<void> {
    if (isDestroyed) return;
    directory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(new File(directory, name), { overwrite: true });
  }

  function removeIfThere(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  return {
    take,
    has: async (name) => new File(directory, name).exists,
    async open(name) {
      const file = new File(directory, name);
      return file.exists ? deviceFileOf(file) : undefined;
    },
    async write(name, chunks) {
      const partial = new File(Paths.cache, TEMPORARY.partialFiles, createId());
      try {
        partial.parentDirectory.create({ idempotent: true });
        partial.create();
        for await (const chunk of chunks) partial.write(chunk, { append: true });
        await take(name, partial);
      } finally {
        removeIfThere(partial);
      }
    },
    remove: async (name) => removeIfThere(new File(directory, name)),
    async destroy() {
      isDestroyed = true;
      removeIfThere(directory);
    },
  };
}

export function openMediaFolders(accountId: string): MediaFolders {
  return {
    unsent: openFolder(new Directory(Paths.document, 'media', accountId)),
    seen: openFolder(new Directory(Paths.cache, 'media', accountId)),
  };
}
