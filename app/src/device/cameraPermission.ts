import { Camera } from 'expo-camera';

/** `insecure` is a page served over plain HTTP, to which a browser gives no camera. */
export type CameraAccess = 'granted' | 'denied' | 'insecure';

/** With `ask`, prompts if the system still allows it. */
export const cameraAccess = async ({
  ask,
}: {
  ask: boolean;
}): Promise<CameraAccess> => {
  if (globalThis.isSecureContext === false) return 'insecure';
  const known = await Camera.getCameraPermissionsAsync();
  const { granted } =
    ask && !known.granted
      ? await Camera.requestCameraPermissionsAsync()
      : known;
  return granted ? 'granted' : 'denied';
};
