import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoSource } from '../../sync/views';
import { usePalette } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Picture } from './Picture';

interface ThumbnailProps {
  source: PhotoSource | null;
  style: StyleProp<ViewStyle>;
}

export const Thumbnail = ({ source, style }: ThumbnailProps) => (
  <View
    style={[styles.frame, { backgroundColor: usePalette().surface }, style]}
  >
    {source ? (
      <Picture
        source={source}
        size="thumbnail"
        fit="cover"
        fallback={<Glyph name="cloud" tone="outline" size={24} />}
      />
    ) : (
      <Glyph name="image" tone="outline" size={24} />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
