import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { chunksOf, type OutgoingFile } from '../files/files';
import type { Paper } from '../report';
import { openFileBytes } from './fileBytes';

export interface PrintedDocument {
  title: string;
  html: string;
  paper: Paper;
}

/** expo-print gives its file a random name, so the bytes go on into one with a proper name. */
async function* takeBytes(uri: string): AsyncGenerator<Uint8Array> {
  try {
    yield* chunksOf(openFileBytes({ uri }));
  } finally {
    new File(uri).delete();
  }
}

/** Gives the PDF. A browser hands it to the user itself, and gives nothing. */
export async function printToPdf({ title, html, paper }: PrintedDocument): Promise<OutgoingFile | undefined> {
  // Android would enlarge the text by the user's font size, and the rows would no longer fit their pages.
  const { uri } = await printToFileAsync({ html, width: paper.width, height: paper.height, textZoom: 100 });
  return { title, extension: 'pdf', mimeType: 'application/pdf', content: takeBytes(uri) };
}
