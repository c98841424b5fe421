import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker grants access to the chosen photos, so no permission is requested. */
export async function pickPhotos(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    // compressPhoto encodes the image, and doing it twice would cost quality.
    quality: 1,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
