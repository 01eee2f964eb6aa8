import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export type PickedFile = Pick<DocumentPickerAsset, 'name' | 'uri' | 'file'>;

/** Offers every file, since the types that apps give to CSV and JSON vary. Undefined when the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}
