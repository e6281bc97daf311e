import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { noteShotOwner } from './files/strayShots';
import type { ViewfinderProps } from './viewfinderProps';

// Photos are compressed again before upload. At 1 the first file doubles, with no visible gain.
const SHOT_QUALITY = 0.95;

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
        quality: SHOT_QUALITY,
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
