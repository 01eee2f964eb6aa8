// A workbook is a zip archive of XML parts that name each other in relationships (ECMA-376, part 2).
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { LIMITS, toMegabytes } from '@rowlark/core';
import type { Steps } from '../../async/steps';
import { lookUpNow } from '../../zip/lookup';
import { unpackZipEntry } from '../../zip/readZipEntry';
import { findEntries, type ZipEntry } from '../../zip/zipDirectory';
import { ImportError } from '../messages';
import { collectElements, refuseAsDamaged, type XmlElement } from './xml';

const LONGEST_ITEM = 16_000_000;

export interface Archive {
  bytes: Uint8Array;
  /** By their paths in lower case. */
  entries: ReadonlyMap<string, ZipEntry>;
}

export interface Relationship {
  id: string | undefined;
  /** The last word of its type, which is the same in strict workbooks. */
  type: string | undefined;
  path: string;
}

/** The long list in a part, such as a sheet's rows. Patterns read it several times sooner than a parser. */
interface BulkList {
  container: string;
  item: string;
  /** Takes whole items, without prefixes. */
  read(xml: string): void;
}

export function openArchive(bytes: Uint8Array): Archive {
  const entries = lookUpNow(bytes, findEntries(bytes.length));
  return { bytes, entries: new Map(entries.map((entry) => [resolvePath('', entry.path), entry])) };
}

/** Unpacking stops at an entry's stated size, so this bounds the work even where the sizes lie. */
export function checkUnpackedSize(size: number): void {
  if (size > LIMITS.workbookBytes)
    throw new ImportError({ code: 'unpacksTooLarge', limit: toMegabytes(LIMITS.workbookBytes) });
}

function resolvePath(folder: string, target: string): string {
  const path: string[] = [];
  for (const step of (/^[/\\]/.test(target) ? target : folder + target).split(/[/\\]/)) {
    if (step === '..') path.pop();
    else if (step !== '' && step !== '.') path.push(step);
  }
  return path.join('/').replaceAll('%20', ' ').toLowerCase();
}

/** Hands the list's items to its reader, and all the rest to `writeRest`. The last call has `isLast`. */
function splitOffList(
  list: BulkList,
  writeRest: (xml: string) => void,
): (text: string, isLast?: boolean) => void {
  const opening = new RegExp(`<([\\w.-]{1,40}:)?${list.container}(?:\\s[^<>]*[^/<>])?\\s?>`);
  let place: 'before' | 'inside' | 'after' = 'before';
  let prefix = '';
  let pending = '';

  function take(length: number): string {
    const taken = pending.slice(0, length);
    pending = pending.slice(length);
    return taken;
  }

  return (text, isLast) => {
    pending += text;
    if (pending.length > LONGEST_ITEM) refuseAsDamaged();
    if (place === 'before') {
      const start = opening.exec(pending);
      writeRest(take(start ? start.index + start[0].length : Math.max(0, pending.lastIndexOf('<'))));
      if (start) {
        place = 'inside';
        prefix = start[1] ?? '';
      }
    }
    if (place === 'inside') {
      const end = pending.indexOf(`</${prefix}${list.container}`);
      const items = take(end === -1 ? Math.max(0, pending.lastIndexOf(`<${prefix}${list.item}`)) : end);
      list.read(prefix ? items.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</') : items);
      if (end !== -1) place = 'after';
    }
    if (place === 'after' || isLast) writeRest(take(pending.length));
  };
}

/** The wanted elements of a part, apart from those in `list`. */
export function* readPart(
  { bytes, entries }: Archive,
  path: string,
  wanted: readonly string[],
  list?: BulkList,
): Steps<XmlElement[]> {
  const entry = entries.get(path) ?? refuseAsDamaged();
  checkUnpackedSize(entry.size);
  const collector = collectElements(wanted);
  const write: ReturnType<typeof splitOffList> = list ? splitOffList(list, collector.write) : collector.write;
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let unpacked = 0;
  for (const chunk of unpackZipEntry(bytes, entry)) {
    decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
    write(decoder.decode(chunk, { stream: true }));
    unpacked += chunk.length;
    yield unpacked / entry.size;
  }
  write('', true);
  return collector.end();
}

/** Those of the archive itself have the empty path. */
export function* readRelationships(archive: Archive, path: string): Steps<Relationship[]> {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const listPath = `${folder}_rels/${path.slice(folder.length)}.rels`;
  if (!archive.entries.has(listPath)) return [];
  const elements = yield* readPart(archive, listPath, ['Relationship']);
  return elements.map(({ attributes: { Id, Type, Target = '' } }) => ({
    id: Id,
    type: Type?.split('/').at(-1),
    path: resolvePath(folder, Target),
  }));
}
