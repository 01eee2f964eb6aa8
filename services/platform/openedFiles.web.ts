import type { PickedDocument } from './pickFile';

/** A browser hands no file to a page by its address. There, files are picked or dropped on Import. */
export function isOpenedFile(_address: string): boolean {
  return false;
}

export async function takeOpenedFile(_address: string): Promise<PickedDocument> {
  throw new Error('A browser opens no file by its address.');
}
