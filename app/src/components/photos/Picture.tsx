import { SECOND } from '@work-photos/shared/durations';
import type { PhotoSize } from '@work-photos/shared/protocol';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { PhotoSource } from '../../sync/views';

interface PictureProps {
  source: PhotoSource;
  size: PhotoSize;
  fit: 'cover' | 'contain';
  /** Shown when the photo cannot be had. */
  fallback?: ReactNode;
}

/** Fills its parent. Nothing is cached on disk, so an uploaded photo really leaves the device. */
export const Picture = ({ source, size, fit, fallback }: PictureProps) => {
  const image = usePhotoUri(source, size);
  const online = useOnline();
  // A failed image is tried again with a renewed signature, when the connection changes, and after a pause.
  const attempt = `${image?.uri} ${online}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  if (failedAttempt !== null && failedAttempt !== attempt)
    setFailedAttempt(null);

  useEffect(() => {
    if (failedAttempt === null || !online) return;
    const timer = setTimeout(() => setFailedAttempt(null), 10 * SECOND);
    return () => clearTimeout(timer);
  }, [failedAttempt, online]);

  if (!image) return source.local || online ? null : fallback;
  if (failedAttempt === attempt) return fallback;
  return (
    <Image
      source={image}
      cachePolicy="memory"
      recyclingKey={source.photoId}
      contentFit={fit}
      // Zooming needs every pixel of the original.
      allowDownscaling={size !== 'original'}
      accessibilityLabel=""
      draggable={false}
      loading="eager"
      onError={() => setFailedAttempt(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
};
