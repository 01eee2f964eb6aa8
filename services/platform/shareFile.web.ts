import { fileNameOf, type ShareOutcome, type OutgoingFile } from '../files/files';

// The download reads from the address for a while after the click.
const KEEP_MS = 60_000;

async function partsOf(content: OutgoingFile['content']): Promise<BlobPart[]> {
  if (typeof content === 'string' || content instanceof Uint8Array) return [content as BlobPart];
  const parts: Blob[] = [];
  // A browser moves blobs to disk when memory runs short.
  for await (const chunk of content) parts.push(new Blob([chunk as BlobPart]));
  return parts;
}

/** Downloads the file. */
export async function shareFile(outgoing: OutgoingFile): Promise<ShareOutcome> {
  const href = URL.createObjectURL(new Blob(await partsOf(outgoing.content), { type: outgoing.mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileNameOf(outgoing) }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  return 'saved';
}
