import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array on each render would restart the camera.
const TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput(onCode: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onCode(value);
        }
      }
    },
  });
}
