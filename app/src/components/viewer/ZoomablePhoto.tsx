import { ZOOM_TYPE, Zoomable } from '@likashefqet/react-native-image-zoom';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import type { PhotoView } from '../../sync/views';
import { space } from '../../theme/metrics';
import { Picture } from '../photos/Picture';
import { Notice } from '../ui/Notice';

/** Shows the thumbnail at once, then the preview, and fetches the original only on zoom. */
export const ZoomablePhoto = ({
  photo: { source, caption },
  onZoom,
}: {
  photo: PhotoView;
  onZoom: (zoomed: boolean) => void;
}) => {
  const online = useOnline();
  const [wantsOriginal, setWantsOriginal] = useState(false);
  const zoomIn = () => {
    setWantsOriginal(true);
    onZoom(true);
  };
  const unavailable = (
    <View style={styles.unavailable}>
      <Notice
        icon="cloud-off"
        text={
          online
            ? 'This photo could not be loaded'
            : 'This photo is on your server, and needs a connection'
        }
      />
    </View>
  );
  return (
    <Zoomable
      isDoubleTapEnabled
      maxScale={8}
      onPinchStart={zoomIn}
      onDoubleTap={(type) => type === ZOOM_TYPE.ZOOM_IN && zoomIn()}
      onResetAnimationEnd={() => onZoom(false)}
    >
      <View
        accessible
        role="img"
        aria-label={caption || 'Photo'}
        style={styles.layers}
      >
        <Picture source={source} size="thumbnail" fit="contain" />
        <Picture
          source={source}
          size="preview"
          fit="contain"
          fallback={unavailable}
        />
        {wantsOriginal && (
          <Picture source={source} size="original" fit="contain" />
        )}
      </View>
    </Zoomable>
  );
};

const styles = StyleSheet.create({
  layers: { flex: 1, justifyContent: 'center' },
  unavailable: { alignSelf: 'center', width: 280, margin: space.md },
});
