import type { FileToSend } from '../backend/backend';

/** A file as the pickers give it: a phone goes by `uri`, a browser by `file`. */
export interface PickedFile {
  uri: string;
  file?: Blob;
}

/** Its `uri` can be shown or played, and is only good until the app is closed. */
export type DeviceFile = PickedFile & FileToSend;

/** Files by name. One is either there whole or not at all. */
export interface MediaFolder {
  has(name: string): Promise<boolean>;
  open(name: string): Promise<DeviceFile | undefined>;
  write(name: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  /** The source must not be used afterwards. */
  take(name: string, source: PickedFile): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes every file, and keeps none that is still being written. */
  destroy(): Promise<void>;
}

/** One account's files on this device. */
export interface MediaFolders {
  /** Those that the server may not have yet. */
  unsent: MediaFolder;
  /** Pictures that have been shown or fetched ahead. The system may clear them when space runs out. */
  seen: MediaFolder;
}
