import type { ImageCapture, ImageFile, PixelSize } from '@/services/export/types';

type FakeImageCapture = ImageCapture & {
  /** The images that were written and not yet deleted. */
  storedImages: ImageFile[];
  /** While set, every capture and resize rejects with it. */
  error: Error | null;
};

export function createFakeImageCapture(): FakeImageCapture {
  let imageCount = 0;

  async function storeImage({ width, height }: PixelSize): Promise<ImageFile> {
    if (fake.error) throw fake.error;
    imageCount += 1;
    const image = { uri: `file:///cache/image-${imageCount}.png`, width, height };
    fake.storedImages.push(image);
    return image;
  }

  const fake: FakeImageCapture = {
    storedImages: [],
    error: null,
    captureView: (_view, size) => storeImage(size),
    resizeImage: (_uri, size) => storeImage(size),
    deleteImage(uri) {
      fake.storedImages = fake.storedImages.filter((image) => image.uri !== uri);
    },
  };
  return fake;
}
