import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './pickFile';

export async function pickFile(): Promise<PickedDocument | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}
