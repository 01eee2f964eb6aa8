import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A copy of that width as a `data:` address. WebP keeps what is transparent, which Android's JPEG turns black. */
export async function shrinkPicture(uri: string, width: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.resize({ width }).renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.WEBP, compress: 0.8, base64: true })
      .finally(() => image.release());
    new File(saved.uri).delete();
    return `data:image/webp;base64,${saved.base64}`;
  } finally {
    context.release();
  }
}
