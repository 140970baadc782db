import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(onCode: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    // One frame could not be read, and the next is already on its way.
    onError: console.warn,
  });
}
