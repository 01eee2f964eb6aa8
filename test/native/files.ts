import { File, Paths } from 'expo-file-system';

/** Where the system's pickers leave what was picked. */
export function cachedFile(name: string, bytes: ArrayLike<number>) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file;
}
