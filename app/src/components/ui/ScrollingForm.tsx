import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, widths } from '../../theme/metrics';

// Leaves room under the focused field for its error and the button after it.
const KEYBOARD_CLEARANCE = 112;

export const ScrollingForm = ({
  children,
  maxWidth = widths.form,
}: {
  children: ReactNode;
  maxWidth?: number;
}) => (
  <KeyboardAwareScrollView
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      styles.content,
      column(maxWidth),
      { paddingBottom: useSafeAreaInsets().bottom + space.lg },
    ]}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md, gap: space.md },
});
