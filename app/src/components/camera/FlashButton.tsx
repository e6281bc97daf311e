import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Glyph } from '../ui/Glyph';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const settings = {
  off: { word: 'Off', icon: 'zap-off', tone: 'text', next: 'auto' },
  auto: { word: 'Auto', icon: 'zap', tone: 'text', next: 'on' },
  on: { word: 'On', icon: 'zap', tone: 'warning', next: 'off' },
} as const;
export type Flash = keyof typeof settings;

export const FlashButton = ({
  flash,
  onChange,
}: {
  flash: Flash;
  onChange: (flash: Flash) => void;
}) => {
  const { word, icon, tone, next } = settings[flash];
  return (
    <Touchable
      aria-label={`Flash ${flash}`}
      onPress={() => onChange(next)}
      style={styles.button}
    >
      <Glyph name={icon} tone={tone} />
      <ThemedText kind="badge" tone={tone}>
        {word}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
