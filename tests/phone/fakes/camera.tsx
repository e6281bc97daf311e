import { Component } from 'react';
import { Platform, View } from 'react-native';
import sharp from 'sharp';
import { writeToCache } from './fileSystem';
import { nativeDelay, phone } from './phone';

const never = new Promise<never>(() => {});
let shotCount = 0;

/** A different picture each time: 600 by 800 when upright, and on its side in the file, as iOS gives it. */
export const sensorJpeg = () =>
  sharp({
    create: {
      width: 800,
      height: 600,
      channels: 3,
      background: { r: (++shotCount * 37) % 256, g: 90, b: 100 },
    },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

/** Follows CameraPhotoCapture.swift and ExpoCameraView.kt. */
export class CameraView extends Component<{ onCameraReady(): void }> {
  private phase: 'starting' | 'idle' | 'capturing' | 'gone' = 'starting';

  // Once a mount, and not again after a flip.
  async componentDidMount() {
    await nativeDelay();
    if (this.phase === 'gone' || !phone.permission('camera').granted) return;
    this.phase = 'idle';
    this.props.onCameraReady();
  }

  componentWillUnmount() {
    this.phase = 'gone';
  }

  async takePicture() {
    if (this.phase === 'starting' && Platform.OS === 'android') return never;
    if (this.phase !== 'idle') throw new Error('Camera is not ready yet');
    this.phase = 'capturing';
    const fault = phone.cameraFaults.shift();
    const jpeg = await sensorJpeg();
    await phone.captureEnds;
    if (this.phase !== 'capturing') {
      if (Platform.OS === 'android') return never;
      throw new Error('Camera unmounted during taking photo process');
    }
    this.phase = 'idle';
    if (fault === 'error') throw new Error('Image could not be captured');
    if (fault === 'nothing') return {};
    const uri = writeToCache('Camera', jpeg);
    return fault === 'silent' ? never : { uri, width: 600, height: 800 };
  }

  render() {
    return <View testID="camera" />;
  }
}

export const camera = {
  getCameraPermissionsAsync: async () => phone.permission('camera'),
  requestCameraPermissionsAsync: async () =>
    phone.permission('camera', { ask: true }),
};
