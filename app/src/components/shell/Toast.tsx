import { SECOND } from '@work-photos/shared/durations';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastAtom } from '../../atoms/toastAtom';
import { radius, space, TOUCH_TARGET, widths } from '../../theme/metrics';
import { palettes } from '../../theme/palettes';
import { AlwaysDark } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

const ABOVE_BARS = 140;

export const Toast = () => {
  const [message, setMessage] = useAtom(toastAtom);
  const bottom = useSafeAreaInsets().bottom + ABOVE_BARS;

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      (message.undo ? 15 : 5) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [message, setMessage]);
  // A message belongs to the account that raised it.
  useEffect(() => () => setMessage(null), [setMessage]);

  if (!message) return null;
  const { text, undo } = message;
  return (
    <AlwaysDark value>
      <View role="status" style={[styles.place, { bottom }]}>
        <Row style={[styles.toast, !undo && styles.untouchable]}>
          <ThemedText style={styles.text}>{text}</ThemedText>
          {undo && (
            <Button
              look="plain"
              label="Undo"
              onPress={() => {
                setMessage(null);
                undo();
              }}
            />
          )}
        </Row>
      </View>
    </AlwaysDark>
  );
};

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: widths.form,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: palettes.dark.divider,
  },
  untouchable: { pointerEvents: 'none' },
  text: { paddingVertical: space.sm },
});
