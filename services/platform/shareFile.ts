import { createId, HOUR_MS } from '@rowlark/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileNameOf, type ShareOutcome, type OutgoingFile } from '../files/files';
import { TEMPORARY } from './temporaryFiles';

// Another app may still be reading a file after the share sheet has closed.
const KEEP_MS = HOUR_MS;

export type ShareDestination = 'shareSheet' | 'folder';

function createCacheFolder(): Directory {
  const root = new Directory(Paths.cache, TEMPORARY.exports);
  root.create({ idempotent: true });
  for (const earlier of root.list()) if (parseInt(earlier.name, 10) < Date.now() - KEEP_MS) earlier.delete();
  const folder = new Directory(root, `${Date.now()}-${createId()}`);
  folder.create();
  return folder;
}

async function createFile(outgoing: OutgoingFile, destination: ShareDestination): Promise<File | undefined> {
  if (destination === 'shareSheet') {
    const file = new File(createCacheFolder(), fileNameOf(outgoing));
    file.create();
    return file;
  }
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    error.code === 'ERR_PICKER_CANCELLED' ? undefined : Promise.reject(error),
  );
  return folder?.createFile(fileNameOf(outgoing), outgoing.mimeType);
}

/** Resolves with undefined when the user picks no folder. If it fails, no part of the file is left behind. */
export async function shareFile(
  outgoing: OutgoingFile,
  destination: ShareDestination,
): Promise<ShareOutcome | undefined> {
  const { content, mimeType, title } = outgoing;
  const file = await createFile(outgoing, destination);
  if (!file) return undefined;
  try {
    if (typeof content === 'string' || content instanceof Uint8Array) file.write(content);
    else for await (const chunk of content) if (chunk.length > 0) file.write(chunk, { append: true });
    if (destination === 'folder') return 'saved';
    await shareAsync(file.uri, { mimeType, dialogTitle: title });
    return 'offered';
  } catch (error) {
    file.delete();
    throw error;
  }
}
