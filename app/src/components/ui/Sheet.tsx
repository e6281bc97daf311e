import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, widths } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { GlyphButton } from './GlyphButton';
import { Row } from './Row';
import { ThemedText } from './ThemedText';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const rise = { duration: 200 };

/** Open for as long as it is mounted. The Modal brings Android's Back, Escape and a focus trap. */
export const Sheet = ({ title, onClose, children }: SheetProps) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - widths.form) / 2);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          animationConfigs={rise}
          topInset={insets.top + space.lg}
          // Otherwise a screen reader meets the whole sheet as one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          containerStyle={{ marginHorizontal: margin }}
          style={[
            styles.sheet,
            {
              backgroundColor: palette.ground,
              boxShadow: `0 0 0 1px ${palette.divider}`,
            },
          ]}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + space.md },
              ]}
            >
              <Row spread style={styles.heading}>
                <ThemedText role="heading" kind="title">
                  {title}
                </ThemedText>
                <GlyphButton
                  icon="x"
                  label="Close"
                  tone="quiet"
                  onPress={onClose}
                />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { padding: space.md, gap: space.md },
  heading: { marginRight: -12, marginVertical: -space.xs },
});
