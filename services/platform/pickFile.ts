import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { TEMPORARY } from './temporaryFiles';

export type PickedDocument = Pick<DocumentPickerAsset, 'name' | 'uri' | 'file'>;

/**
 * Offers every file, since the types that apps give to CSV and JSON vary. Undefined when the user cancels. The file
 * can be read until the next one is picked.
 */
export async function pickFile(): Promise<PickedDocument | undefined> {
  // Android's picker would copy on the main thread, and a large file would freeze the app. iOS only clones it.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const picked = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
  if (!picked || copyToCacheDirectory) return picked;
  const { uri } = new File(Paths.cache, TEMPORARY.pickedDocument);
  // `File.copy` goes by the size of the source, which is 0 where a cloud app sends it through a pipe.
  await copyAsync({ from: picked.uri, to: uri });
  return { name: picked.name, uri };
}
