import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}
