import { LIMITS, MEDIA_BYTE_LIMITS, sumOf } from '@rowlark/core';
import type { FileBytes } from '../files/files';
import { readZipEntry } from '../zip/readZipEntry';
import { listZipEntries, type ZipEntry } from '../zip/zipDirectory';
import {
  BACKUP_VERSION,
  BackupError,
  MANIFEST_PATH,
  manifestHeadSchema,
  manifestSchema,
  type Manifest,
} from './format';

// Of unpacked to packed size, past which the archive is a zip bomb. Objects are not held to it, since thousands may
// share one long text.
const LARGEST_RATIO = 200;

export interface Backup {
  manifest: Manifest;
  sizeOf(path: string): number;
  read(path: string): AsyncIterable<Uint8Array>;
}

export function parseJson(text: string, path: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('damaged', path);
  }
}

export async function* decoded(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
}

async function readManifest(chunks: AsyncIterable<Uint8Array>): Promise<Manifest> {
  let text = '';
  for await (const part of decoded(chunks)) text += part;
  const json = parseJson(text, MANIFEST_PATH);
  const head = manifestHeadSchema.safeParse(json).data;
  if (!head) throw new BackupError('foreign');
  if (head.version > BACKUP_VERSION) throw new BackupError('newer');
  const { data, error } = manifestSchema.safeParse(json);
  if (error) throw new BackupError('damaged', `${MANIFEST_PATH} (${error.issues[0]?.path.join('.')})`);
  return data;
}

/** Reading never gives more than an entry's stated size, so these checks bound all that a restore unpacks. */
function checkSizes({ manifest, sizeOf }: Backup, archiveBytes: number): void {
  if (sumOf(manifest.classes, ({ objectsFile }) => sizeOf(objectsFile)) > LIMITS.backupDataBytes)
    throw new BackupError('tooMuchData');
  const mediaBytes = sumOf(manifest.media, ({ file, kind }) => {
    if (file !== null && sizeOf(file) > MEDIA_BYTE_LIMITS[kind]) throw new BackupError('mediaTooLarge', file);
    return file === null ? 0 : sizeOf(file);
  });
  if (mediaBytes > Math.min(archiveBytes * LARGEST_RATIO, LIMITS.backupBytes))
    throw new BackupError('overblown');
}

/** Reads what an archive says it holds. Throws a `ZipError` or a `BackupError` if it is no backup that can be restored. */
export async function openBackup(file: FileBytes): Promise<Backup> {
  if (file.size > LIMITS.backupBytes) throw new BackupError('tooLarge');
  const entries = new Map((await listZipEntries(file)).map((entry) => [entry.path, entry]));
  // Safari unpacks what it downloads, and packing that again puts it all into a folder.
  const manifestEntry =
    entries.get(MANIFEST_PATH) ??
    [...entries.values()].find(({ path }) => path.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) throw new BackupError('foreign');
  if (manifestEntry.size > Math.min(file.size * LARGEST_RATIO, LIMITS.backupDataBytes))
    throw new BackupError('overblown');
  const folder = manifestEntry.path.slice(0, -MANIFEST_PATH.length);

  function entryAt(path: string): ZipEntry {
    const entry = entries.get(folder + path);
    if (!entry) throw new BackupError('damaged', path);
    return entry;
  }

  const backup: Backup = {
    manifest: await readManifest(readZipEntry(file, manifestEntry)),
    sizeOf: (path) => entryAt(path).size,
    read: (path) => readZipEntry(file, entryAt(path)),
  };
  checkSizes(backup, file.size);
  return backup;
}
