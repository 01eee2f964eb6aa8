import { Directory, File, Paths } from 'expo-file-system';

/** What lies in the cache, by name. */
export const TEMPORARY = {
  exports: 'outgoing',
  partialFiles: 'partial',
  pickedDocument: 'picked-document',
  openedDocument: 'opened-document',
};

/** Where Expo's pickers, its image manipulator and expo-print leave their files, on both systems. */
const EXPO_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Removes the copies of a user's files that sharing and picking leave behind. */
export function clearTemporaryFiles(): void {
  const folders = [TEMPORARY.exports, TEMPORARY.partialFiles, ...EXPO_FOLDERS];
  const entries = [
    ...folders.map((name) => new Directory(Paths.cache, name)),
    new File(Paths.cache, TEMPORARY.pickedDocument),
    new File(Paths.cache, TEMPORARY.openedDocument),
  ];
  for (const entry of entries) if (entry.exists) entry.delete();
}
