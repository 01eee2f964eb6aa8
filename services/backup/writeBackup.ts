import { LIMITS, sumOf } from '@rowlark/core';
import { csvFile, fullSheet } from '../exporting';
import { encodeInTurns } from '../files/files';
import type { AccountMedia } from '../media/accountMedia';
import type { SliceOptions } from '../async/steps';
import type { ClassData } from '../store/snapshot';
import { entriesOfFiles, type NewZipEntry } from '../zip/writeZip';
import { objectLines, withLinkedDeletions } from './backedUpObjects';
import { backedUpClassSchema, BACKUP_VERSION, BackupError, MANIFEST_PATH, type Manifest } from './format';
import { withExtension, type UsedMedia } from './mediaFiles';
import { trackProgress } from './progress';

// Only the progress bar goes by this.
const TYPICAL_CELL_BYTES = 20;

interface BackupContent {
  classes: readonly ClassData[];
  media: readonly UsedMedia[];
  /** Without it, the archive lists pictures and movies but holds none. */
  mediaSource?: Pick<AccountMedia, 'read'>;
  now: number;
}

/** Hands objects on until, all classes together, they pass what a restore would take. */
function limitToRestorable(): (chunks: AsyncIterable<Uint8Array>) => AsyncGenerator<Uint8Array> {
  let bytes = 0;
  return async function* limited(chunks) {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > LIMITS.backupDataBytes) throw new BackupError('tooMuchData');
      yield chunk;
    }
  };
}

function expectedBytesOf({ objects, properties }: ClassData): number {
  return objects.length * properties.length * TYPICAL_CELL_BYTES;
}

/**
 * A backup holds no deleted property. An answer that uses one is left out, since it would mean something else without
 * it.
 */
function answerToKeep({ answer, properties }: ClassData): ClassData['answer'] {
  const needed = [answer?.propertyId, answer?.datePropertyId].filter(Boolean);
  return needed.every((id) => properties.some((property) => property.id === id)) ? answer : null;
}

function objectsFileOf(classIndex: number): string {
  return `objects/${classIndex + 1}.jsonl`;
}

function manifestOf(
  { classes, media, now }: BackupContent,
  mediaFiles: ReadonlyMap<string, string>,
): Manifest {
  return {
    format: 'rowlark-backup',
    version: BACKUP_VERSION,
    createdAt: new Date(now).toISOString(),
    classes: classes.map((dataClass, index) =>
      backedUpClassSchema.parse({
        ...dataClass,
        answer: answerToKeep(dataClass),
        objectCount: dataClass.objects.length,
        deletedCount: dataClass.deletedObjects.length,
        objectsFile: objectsFileOf(index),
      }),
    ),
    media: media.map(({ key, kind, sourceUrl }) => ({
      key,
      kind,
      file: mediaFiles.get(key) ?? null,
      sourceUrl,
    })),
  };
}

/** The entries of a backup. `mediaFiles` fills as they are written, with the path of each picture and movie. */
export function writeBackup(
  backup: BackupContent,
  options: SliceOptions = {},
): { entries: AsyncIterable<NewZipEntry>; mediaFiles: ReadonlyMap<string, string> } {
  const { mediaSource } = backup;
  const classes = withLinkedDeletions(backup.classes);
  const wanted = mediaSource ? backup.media : [];
  const mediaFiles = new Map<string, string>();
  const limited = limitToRestorable();
  const track = trackProgress(
    sumOf(wanted, ({ byteSize }) => byteSize) + 2 * sumOf(classes, expectedBytesOf),
    options,
  );

  async function* entries(): AsyncGenerator<NewZipEntry> {
    // These come first, since the tables and the manifest say which of them could be had.
    for (const { key, kind, byteSize } of wanted) {
      const chunks = await mediaSource?.read(key, options.signal);
      if (!chunks) continue;
      const { extension, content } = await withExtension(kind, track(chunks, byteSize));
      const path = `media/${key}.${extension}`;
      yield { path, content, packing: 'stored' };
      mediaFiles.set(key, path);
    }

    const places = new Map(backup.media.map(({ key, sourceUrl }) => [key, mediaFiles.get(key) ?? sourceUrl]));
    const tables = entriesOfFiles(
      classes.map(({ name, properties, objects }) =>
        csvFile(
          name,
          fullSheet(properties, objects, (key) => places.get(key)),
        ),
      ),
    );
    for (const [index, dataClass] of classes.entries()) {
      const lines = {
        path: objectsFileOf(index),
        content: limited(encodeInTurns(objectLines(dataClass))),
      };
      for (const { path, content } of [lines, tables[index] as NewZipEntry])
        yield { path, content: track(content, expectedBytesOf(dataClass)) };
    }

    const manifest = JSON.stringify(manifestOf({ ...backup, classes }, mediaFiles), null, 2);
    yield { path: MANIFEST_PATH, content: track(encodeInTurns([manifest]), 0) };
  }

  return { entries: entries(), mediaFiles };
}
