import { jpegQuality } from '@work-photos/shared/limits';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { noteShotOwner } from './files/strayShots';
import type { ViewfinderProps } from './viewfinderProps';

export const Viewfinder = ({
  ref,
  facing,
  flash,
  onReady,
  onError,
}: ViewfinderProps) => {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takeShot(owner) {
      noteShotOwner(owner);
      const shot = await camera.current?.takePictureAsync({
        quality: jpegQuality.shot,
      });
      return shot?.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={flash}
      ratio="4:3"
      mute
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(message)}
    />
  );
};
