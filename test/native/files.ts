import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

/** Where the system's pickers leave what was picked. */
export function cachedFile(name: string, bytes: ArrayLike<number>) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file;
}

/** Makes this the file that the document picker gives. On Android the app then copies it. */
export function offerDocument(name: string, bytes: ArrayLike<number>) {
  const { uri } = cachedFile(name, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri }] } as any);
  jest
    .mocked(copyAsync)
    .mockImplementation(async ({ from, to }) => new File(from).copy(new File(to), { overwrite: true }));
}
