import { ActivityIndicator } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

export const Spinner = ({ tone = 'accent' }: { tone?: Tone }) => (
  <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} />
);
