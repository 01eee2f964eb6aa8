import { File, Paths } from 'expo-file-system';
import { copyAsync, moveAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { PickedDocument } from './pickFile';
import { TEMPORARY } from './temporaryFiles';

/**
 * Whether the system's address is that of a file to open, and not a link. iOS puts a copy into the app's Inbox, which
 * needs no security scope, because the app does not open documents in place. Android lends the other app's content.
 */
export function isOpenedFile(address: string): boolean {
  return Platform.OS === 'ios' ? /^file:.*\/Inbox\/[^/]+$/.test(address) : address.startsWith('content://');
}

/** Empty where Android's address ends in a number, as a mail app's does. */
function nameIn(address: string): string {
  const [path = ''] = address.split(/[?#]/);
  return /[^/:]+\.\w{3,5}$/.exec(decodeURIComponent(path))?.[0] ?? '';
}

/** Takes the file into the cache, where it can be read until the next one is opened. */
export async function takeOpenedFile(address: string): Promise<PickedDocument> {
  const { uri } = new File(Paths.cache, TEMPORARY.openedDocument);
  // Nothing else would empty the Inbox.
  await (Platform.OS === 'ios' ? moveAsync : copyAsync)({ from: address, to: uri });
  return { name: nameIn(address), uri };
}
