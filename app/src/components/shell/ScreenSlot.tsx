import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { CrashGuard } from './CrashGuard';

const inFront = { flex: 1 };
// A browser would leave a covered screen's controls within reach of the Tab key. A phone ignores this.
const covered = { flex: 1, visibility: 'hidden' };

/** Holds each screen of a navigator, so that a crash in one leaves the others working. */
export const ScreenSlot = ({ children }: { children: ReactNode }) => {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) Keyboard.dismiss();
  }, [focused]);
  return (
    <View style={focused ? inFront : covered}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
};
