import 'expo-router/entry';
import { engine } from './src/atoms/engine';
import { scheduleBackgroundUploads } from './src/device/backgroundUploads';

scheduleBackgroundUploads(async () => {
  await engine.start();
  const auth = engine.auth.get();
  if (auth.status === 'signedIn') await auth.workspace.drain();
});
