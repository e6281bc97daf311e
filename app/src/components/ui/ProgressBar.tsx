import { View } from 'react-native';
import { usePalette } from '../../theme/usePalette';

export const ProgressBar = ({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}) => {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={{ height: 4, backgroundColor: palette.divider }}
    >
      <View
        style={{
          height: 4,
          width: `${percent}%`,
          backgroundColor: palette.accent,
        }}
      />
    </View>
  );
};
