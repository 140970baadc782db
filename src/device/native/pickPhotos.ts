import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedPhoto } from '../Device';

const LONGEST_SIDE = 2048;

export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    // Turns HEIC, which the server cannot decode, into JPEG.
    assetRepresentationMode: 'compatible',
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    quality: 0.8,
  });
  if (errorCode) {
    throw new Error(`The photo picker failed: ${errorCode}`);
  }
  const photos = assets.flatMap(({ uri, fileName, type }) =>
    uri && fileName && type ? [{ uri, name: fileName, type }] : [],
  );
  // Before Android 13 the picker does not enforce the limit.
  return photos.slice(0, limit);
}
