import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PhotoView } from '../../sync/views';
import { radius, space } from '../../theme/metrics';
import { palettes } from '../../theme/palettes';
import { openPhoto } from '../photos/openPhoto';
import { PhotoTile } from '../photos/PhotoTile';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

const TILE = 56;

/** The session's photos, newest first, behind a badge with the count that is still pending. */
export const ShotStrip = ({
  photos,
  pending,
}: {
  photos: PhotoView[];
  pending: number;
}) => {
  const newestFirst = useMemo(() => [...photos].reverse(), [photos]);
  return (
    <Row style={styles.strip}>
      <FlatList
        horizontal
        data={newestFirst}
        keyExtractor={({ id }) => id}
        getItemLayout={(_, index) => ({
          index,
          length: TILE,
          offset: index * TILE,
        })}
        initialNumToRender={8}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <View style={{ width: TILE }}>
            <PhotoTile
              compact
              photo={item}
              position={photos.length - index}
              onPress={openPhoto}
            />
          </View>
        )}
      />
      {pending > 0 && (
        <Row style={styles.badge}>
          <Glyph name="upload-cloud" tone="onFill" size={14} />
          <ThemedText
            kind="badge"
            tone="onFill"
          >{`${pending} pending`}</ThemedText>
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { height: TILE, paddingHorizontal: space.sm },
  badge: {
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: palettes.dark.warning,
  },
});
