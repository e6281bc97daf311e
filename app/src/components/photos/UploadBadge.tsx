import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { PhotoView } from '../../sync/views';
import { radius, space } from '../../theme/metrics';
import { darkroom } from '../../theme/palettes';
import { AlwaysDark } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

const badges = {
  queued: { icon: 'clock', tone: 'text', word: 'Queued' },
  uploading: { icon: 'upload-cloud', tone: 'text', word: 'Uploading' },
  failed: { icon: 'alert-triangle', tone: 'danger', word: 'Failed' },
} as const;

const UploadProgress = ({ photoId }: { photoId: string }) => {
  const { photos } = useWorkspace();
  const fraction = useLive(
    useMemo(() => photos.progress(photoId), [photos, photoId]),
  );
  return <ProgressBar fraction={fraction} label="Upload" />;
};

/** Lies along the foot of a tile until the server has the photo. */
export const UploadBadge = ({
  photo,
  compact,
}: {
  photo: PhotoView;
  compact?: boolean;
}) => {
  if (photo.uploadState === 'uploaded') return null;
  const { icon, tone, word } = badges[photo.uploadState];
  return (
    <AlwaysDark value>
      <View style={styles.badge}>
        <Row style={[styles.words, compact && styles.corner]}>
          <Glyph name={icon} tone={tone} size={13} />
          {!compact && (
            <ThemedText kind="badge" tone={tone} numberOfLines={1}>
              {word}
            </ThemedText>
          )}
        </Row>
        {photo.uploadState === 'uploading' && (
          <UploadProgress photoId={photo.id} />
        )}
      </View>
    </AlwaysDark>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
  },
  words: {
    justifyContent: 'center',
    columnGap: space.xs,
    padding: 3,
    backgroundColor: darkroom.scrim,
  },
  corner: { alignSelf: 'flex-end', borderTopLeftRadius: radius.control },
});
