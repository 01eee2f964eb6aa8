import { createId } from '@rowlark/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileNameOf, type OutgoingFile } from '../files';

// Another app may still be reading a file after the share sheet has closed.
const KEEP_MS = 3_600_000;

function createFolder(): Directory {
  const root = new Directory(Paths.cache, 'outgoing');
  root.create({ idempotent: true });
  for (const earlier of root.list()) if (parseInt(earlier.name, 10) < Date.now() - KEEP_MS) earlier.delete();
  const folder = new Directory(root, `${Date.now()}-${createId()}`);
  folder.create();
  return folder;
}

async function write(file: File, content: OutgoingFile['content']): Promise<void> {
  file.create();
  if (typeof content === 'string' || content instanceof Uint8Array) return file.write(content);
  const handle = file.open();
  try {
    for await (const chunk of content) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

/** Writes the file and opens the system's share sheet on it. Leaves nothing behind if it fails. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const folder = createFolder();
  try {
    const file = new File(folder, fileNameOf(outgoing));
    await write(file, outgoing.content);
    await shareAsync(file.uri, { mimeType: outgoing.mimeType, dialogTitle: outgoing.title });
  } catch (error) {
    folder.delete();
    throw error;
  }
}
