import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PhotoView } from '../../sync/views';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
  photos: PhotoView[];
  index: number;
  onTurn: (index: number) => void;
}

const slide = { duration: 180 };
// How many seconds of a flick's speed count towards its distance.
const FLICK = 0.15;

/** Mounts the photo on show and its two neighbours. */
export const PhotoPager = ({ photos, index, onTurn }: PhotoPagerProps) => {
  const { width } = useWindowDimensions();
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const shownId = photos[index]?.id;
  const lastIndex = photos.length - 1;
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, slide)), [position, index]);

  const swipe = Gesture.Pan()
    .enabled(zoomedId !== shownId)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }, finished) => {
      const reach = translationX + velocityX * FLICK;
      const step =
        finished && Math.abs(reach) > width / 4 ? -Math.sign(reach) : 0;
      const target = Math.min(Math.max(index + step, 0), lastIndex);
      position.set(withTiming(target, slide));
      scheduleOnRN(onTurn, target);
    });
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));
  const first = Math.max(0, index - 1);

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.window}>
        <Animated.View style={[styles.track, sliding]}>
          {photos.slice(first, index + 2).map((photo, offset) => (
            <View
              key={photo.id}
              aria-hidden={photo.id !== shownId}
              style={[styles.page, { width, left: (first + offset) * width }]}
            >
              <ZoomablePhoto
                photo={photo}
                onZoom={(zoomed) => setZoomedId(zoomed ? photo.id : null)}
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
