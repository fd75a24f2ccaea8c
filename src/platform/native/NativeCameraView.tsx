import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../types';

export function NativeCameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the camera unmounted');
      return cameraRef.current.takePictureAsync();
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      mirror={facing === 'front'}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
