import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './newId';

/** Keeps the screen on, where the device allows it, until the returned function is called. */
export const keepAwake = () => {
  const tag = newId();
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
};
