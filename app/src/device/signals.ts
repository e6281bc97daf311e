import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceSignal } from './ports';

const createSignal = (initial: boolean) => {
  let value = initial;
  const listeners = new Set<() => void>();
  const signal: DeviceSignal = {
    get: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const set = (next: boolean) => {
    if (next === value) return;
    value = next;
    [...listeners].forEach((listener) => listener());
  };
  return [signal, set] as const;
};

const [connected, setConnected] = createSignal(true);
// iOS is "inactive" under a permission prompt or the share sheet, while the app still runs.
const [foreground, setForeground] = createSignal(
  AppState.currentState !== 'background',
);

// Left on, NetInfo's probe would call Google.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) =>
  setConnected(isConnected !== false),
);

AppState.addEventListener('change', (state) => {
  setForeground(state !== 'background');
  // A suspended app is not told when the network changes.
  if (state === 'active') void NetInfo.refresh();
});

export { connected, foreground };
