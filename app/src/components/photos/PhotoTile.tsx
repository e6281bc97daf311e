import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoView } from '../../sync/views';
import { space } from '../../theme/metrics';
import { darkroom, palettes } from '../../theme/palettes';
import { AlwaysDark, usePalette } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';
import { Thumbnail } from './Thumbnail';
import { UploadBadge } from './UploadBadge';

interface PhotoTileProps {
  photo: PhotoView;
  position: number;
  /** Undefined unless photos are being selected. */
  selected?: boolean;
  compact?: boolean;
  onPress: (photo: PhotoView) => void;
  onLongPress?: (photo: PhotoView) => void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  position,
  selected,
  compact,
  onPress,
  onLongPress,
}: PhotoTileProps) {
  const palette = usePalette();
  const selecting = selected !== undefined;
  return (
    <Touchable
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={[`Photo ${position}`, photo.uploadState, photo.caption]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
      style={styles.tile}
    >
      <View
        style={[
          styles.fill,
          selected && {
            padding: space.sm,
            backgroundColor: palette.accentWash,
          },
        ]}
      >
        <View style={styles.fill}>
          <Thumbnail source={photo.source} style={styles.fill} />
          <UploadBadge photo={photo} compact={compact} />
        </View>
      </View>
      {selecting && (
        <View
          style={[
            styles.mark,
            styles.tick,
            selected && { backgroundColor: palette.accent },
          ]}
        >
          {selected && <Glyph name="check" tone="onFill" size={14} />}
        </View>
      )}
      {!selecting && !compact && photo.caption !== '' && (
        <AlwaysDark value>
          <View style={styles.mark}>
            <Glyph name="message-square" size={12} />
          </View>
        </AlwaysDark>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 1, padding: 1 },
  fill: { flex: 1 },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkroom.scrim,
  },
  tick: {
    borderWidth: 2,
    borderColor: palettes.light.ground,
    backgroundColor: 'rgba(0, 0, 0, 0.18)',
  },
});
