import { countOf } from '@work-photos/shared/format/quantities';
import {
  linkLifetimes,
  type LinkLifetime,
} from '@work-photos/shared/schemas/link';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

export const ExpiryChoice = ({
  value,
  onChange,
}: {
  value: LinkLifetime;
  onChange: (days: LinkLifetime) => void;
}) => {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      <ThemedText kind="label">Link expires after</ThemedText>
      <View
        role="radiogroup"
        aria-label="Link expires after"
        style={styles.choices}
      >
        {linkLifetimes.map((days) => {
          const label = days === null ? 'Never' : countOf(days, 'day');
          const chosen = days === value;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              onPress={() => onChange(days)}
              style={[
                styles.choice,
                {
                  borderColor: chosen ? palette.accent : palette.surface,
                  backgroundColor: chosen
                    ? palette.accentWash
                    : palette.surface,
                },
              ]}
            >
              <ThemedText kind="label" tone={chosen ? 'accent' : 'text'}>
                {label}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
