/** In a browser, expo-image-manipulator resamples in JavaScript, which holds the page up for each large picture. */
export async function shrinkPicture(uri: string, width: number): Promise<string> {
  const file = await (await fetch(uri)).blob();
  const picture = await createImageBitmap(file, { resizeWidth: width, resizeQuality: 'high' });
  const canvas = Object.assign(document.createElement('canvas'), { width, height: picture.height });
  // Reading a canvas back from the graphics card takes far longer than drawing this small one without it.
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  // JPEG would turn what is transparent black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, picture.height);
  pen.drawImage(picture, 0, 0);
  picture.close();
  return canvas.toDataURL('image/jpeg', 0.8);
}
