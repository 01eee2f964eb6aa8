import { MAX_PICTURE_PIXELS, MEDIA_BYTE_LIMITS, type FileFailure, type MediaKind } from '@rowlark/core';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile } from '../media/folder';
import { findFault } from '../media/formats';
import { blankPositions } from '../media/positions';
import { openFileBytes, patchFile } from './fileBytes';

export type MediaOrigin = 'library' | 'camera';

type PickResult = PickedFile | { denied: MediaOrigin } | 'cancelled' | FileFailure;

const OPTIONS: Record<MediaKind, ImagePickerOptions> = {
  // The server does not read HEIC. iOS converts it when asked for "compatible", Android at a quality below 1.
  picture: {
    mediaTypes: 'images',
    quality: 0.85,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  },
  movie: { mediaTypes: 'videos', shouldDownloadFromNetwork: true },
};

async function acceptPicked(kind: MediaKind, { assets }: ImagePickerResult): Promise<PickResult> {
  const picked = assets?.[0];
  if (!picked) return 'cancelled';
  const file = openFileBytes(picked);
  if (file.size > MEDIA_BYTE_LIMITS[kind]) return 'tooLarge';
  if (picked.width * picked.height > MAX_PICTURE_PIXELS) return 'tooManyPixels';
  const fault = await findFault(kind, file);
  return fault ?? patchFile(picked, await blankPositions(kind, file));
}

/** On a phone the file is the picker's own copy, in a cache that the system may clear. */
export async function pickMedia(kind: MediaKind, origin: MediaOrigin): Promise<PickResult> {
  // The system's picker runs outside the app and hands over only what was chosen, so it needs no access.
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { denied: 'camera' };
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    return await acceptPicked(kind, await launch(OPTIONS[kind]));
  } catch (error) {
    // Before Android 10 the camera asks for access to photos and storage as well.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return { denied: 'library' };
    throw error;
  }
}

/** What the camera or the library handed over after Android had ended the app behind it. It is given only once. */
export async function recoverPick(kind: MediaKind): Promise<PickResult> {
  const result = await getPendingResultAsync();
  if (!result) return 'cancelled';
  if ('code' in result) throw new Error(result.message);
  return acceptPicked(kind, result);
}
