import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { ScannerProps } from '../Device';
import { useQrOutput } from './useQrOutput';

export function Scanner({
  torchOn,
  onCode,
  onUnavailable,
}: ScannerProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const qrOutput = useQrOutput(onCode);

  // Not the `torchMode` prop: it reports a missing or busy torch to `onError`, as if the camera had failed.
  useEffect(() => {
    if (isRunning) {
      camera.current?.controller
        ?.setTorchMode(torchOn ? 'on' : 'off')
        .catch(console.warn);
    }
  }, [isRunning, torchOn]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[qrOutput]}
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
    />
  );
}
