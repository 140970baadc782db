import type { CameraOutput } from 'react-native-vision-camera';

/** A file per platform, because Android's reader is not linked on iOS and throws when imported there. */
export function useQrOutput(onCode: (text: string) => void): CameraOutput;
