import { buffer } from 'node:stream/consumers';
import { crc32 as zlibCrc32 } from 'node:zlib';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { inMemory } from '../../test/support/backups';
import { encodeInTurns } from '../files/files';
import { crc32 } from './crc32';
import { readZipEntry } from './readZipEntry';
import { entriesOfFiles, zipFile } from './writeZip';
import { listZipEntries } from './zipDirectory';

async function unpack(archive: Uint8Array) {
  const file = inMemory(archive);
  const entries = await listZipEntries(file);
  return Promise.all(entries.map(async (entry) => [entry.path, await buffer(readZipEntry(file, entry))]));
}

async function* inChunks(bytes: Uint8Array, size: number) {
  for (let from = 0; from < bytes.length; from += size) yield bytes.subarray(from, from + size);
}

test('any bytes come back from an archive, also those that look like its own headers', async () => {
  const piece = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    fc
      .constantFrom('PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06', 'row,'.repeat(30_000))
      .map((text) => strToU8(text)),
  );
  const file = fc.record({
    bytes: fc.array(piece, { maxLength: 8 }).map((pieces) => Buffer.concat(pieces)),
    chunkBytes: fc.integer({ min: 999, max: 99_999 }),
    packing: fc.constantFrom('stored', 'framed', 'compressed'),
  });
  const comesBack = fc.asyncProperty(fc.array(file, { maxLength: 4 }), async (files) => {
    const entries = files.map(({ bytes, chunkBytes, packing }, i) => ({
      path: `Bücher/${i}`,
      content: inChunks(bytes, chunkBytes),
      packing,
    }));
    const unpacked = await unpack(await buffer(zipFile('Archive', entries).content));
    expect(unpacked.map(([path, bytes], i) => [path, files[i].bytes.equals(bytes as Buffer)])).toEqual(
      entries.map(({ path }) => [path, true]),
    );
  });
  await fc.assert(comesBack, { seed: 7, numRuns: 40 });
});

test('the checksum is that of zlib, wherever the bytes are cut', () => {
  const isSame = fc.property(fc.uint8Array({ maxLength: 99 }), fc.nat(99), (bytes, cut) => {
    expect(crc32(bytes.subarray(cut), crc32(bytes.subarray(0, cut)))).toBe(zlibCrc32(bytes));
  });
  fc.assert(isSame, { seed: 7 });
});

test('sizes and offsets are read from ZIP64 records', async () => {
  // Written by Python's zipfile with its 4 GB threshold set to zero.
  const archive = Buffer.from(
    'UEsDBC0AAAAAADEOKV7xhmx6//////////8BABQAYQEAEAADAAAAAAAAAAMAAAAAAAAAb25lUEsDBC0AAAAAADEOKV5misoR////' +
      '//////8BABQAYgEAEAADAAAAAAAAAAMAAAAAAAAAdHdvUEsBAi0DLQAAAAAAMQ4pXvGGbHr//////////wEAFAAAAAAAAAAAAIAB' +
      'AAAAAGEBABAAAwAAAAAAAAADAAAAAAAAAFBLAQItAy0AAAAAADEOKV5misoR//////////8BABwAAAAAAAAAAACAAf////9iAQAY' +
      'AAMAAAAAAAAAAwAAAAAAAAA2AAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAIAAAAAAAAAAgAAAAAAAACOAAAAAAAAAGwA' +
      'AAAAAAAAUEsGBwAAAAD6AAAAAAAAAAEAAABQSwUGAAAAAAIAAgCOAAAAbAAAAAAA',
    'base64',
  );
  expect((await unpack(archive)).map(String)).toEqual(['a,one', 'b,two']);
});

test('an entry that unpacks past its stated size is stopped there', async () => {
  const file = inMemory(zipSync({ bomb: new Uint8Array(1_000_000) }));
  const [entry] = await listZipEntries(file);
  await expect(readZipEntry(file, { ...entry, size: 100 }).next()).rejects.toMatchObject({
    code: 'damaged',
    path: 'bomb',
  });
});

test('an entry with a password is named as the cause', async () => {
  const archive = Buffer.from(zipSync({ secret: strToU8('text') }));
  archive[archive.indexOf('PK\x01\x02') + 8] |= 1;
  await expect(unpack(archive)).rejects.toMatchObject({ code: 'unsupported' });
});

test('files whose names would collide are numbered', () => {
  const files = ['In/out', 'in:out'].map((title) => ({
    title,
    extension: 'csv',
    mimeType: 'text/csv',
    content: encodeInTurns([]),
  }));
  expect(entriesOfFiles(files).map(({ path }) => path)).toEqual(['In out.csv', 'in out (2).csv']);
});
