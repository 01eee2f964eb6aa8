import { MAX_PICTURE_PIXELS, MEDIA_BYTE_LIMITS, type MediaKind } from '@rowlark/core';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { PickedFile } from '../media/folder';
import { openFileBytes } from './fileBytes';

export type MediaOrigin = 'library' | 'camera';

type PickResult = PickedFile | 'cancelled' | 'denied' | 'tooLarge' | 'tooManyPixels';

const OPTIONS: Record<MediaKind, ImagePickerOptions> = {
  // The server does not read HEIC. iOS converts it when asked for "compatible", Android at a quality below 1.
  picture: {
    mediaTypes: 'images',
    quality: 0.85,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  },
  movie: { mediaTypes: 'videos', shouldDownloadFromNetwork: true },
};

/** On a phone the file is the picker's own copy, in a cache that the system may clear. */
export async function pickMedia(kind: MediaKind, origin: MediaOrigin): Promise<PickResult> {
  const [askForAccess, launch] =
    origin === 'camera'
      ? [requestCameraPermissionsAsync, launchCameraAsync]
      : [requestMediaLibraryPermissionsAsync, launchImageLibraryAsync];
  if (!(await askForAccess()).granted) return 'denied';
  try {
    const picked = (await launch(OPTIONS[kind])).assets?.[0];
    if (!picked) return 'cancelled';
    if (openFileBytes(picked).size > MEDIA_BYTE_LIMITS[kind]) return 'tooLarge';
    return picked.width * picked.height > MAX_PICTURE_PIXELS ? 'tooManyPixels' : picked;
  } catch (error) {
    // Before Android 10 the camera asks for storage access as well.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}
