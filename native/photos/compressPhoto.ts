import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getCompressedSize } from '@/domain/photos';

const JPEG_QUALITY = 0.75;

/** Loading applies the EXIF orientation, and encoding the pixels anew drops all metadata. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const uprightImage = await context.renderAsync();
    const size = getCompressedSize(uprightImage);
    uprightImage.release();

    const resizedImage = await context.resize(size).renderAsync();
    const { uri } = await resizedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => resizedImage.release());
    return uri;
  } finally {
    context.release();
  }
}
