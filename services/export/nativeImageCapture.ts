import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';
import { createId } from '@/utils/createId';
import { deleteFile, getTemporaryFile } from './temporaryFiles';
import type { ImageCapture, ImageFile, PixelSize } from './types';

export function createNativeImageCapture(): ImageCapture {
  return {
    async captureView(view, size) {
      // view-shot's own size options are points on iOS and pixels on Android, so the resize sets the size.
      // Without `useRenderInContext`, iOS captures a view larger than the screen as a blank image.
      const path = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
      return resizeImage(path, size);
    },
    resizeImage,
    deleteImage: deleteFile,
  };
}

async function resizeImage(pathOrUri: string, size: PixelSize): Promise<ImageFile> {
  const sourceUri = toFileUri(pathOrUri);
  try {
    const resizedFile = new File(await writeResizedPng(sourceUri, size));
    const destination = getTemporaryFile(`${createId()}.png`);
    await resizedFile.move(destination);
    return { uri: destination.uri, width: size.width, height: size.height };
  } finally {
    deleteFile(sourceUri);
  }
}

async function writeResizedPng(sourceUri: string, { width, height }: PixelSize): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const image = await context.resize({ width, height }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
    return uri;
  } finally {
    context.release();
  }
}

/** On iOS, view-shot returns a path without a scheme. */
function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}
