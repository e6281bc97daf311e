import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { writeToCache } from './fileSystem';
import { phone } from './phone';

interface ImageViewProps {
  source: { uri?: string }[];
  placeholder?: unknown[];
  cachePolicy?: string;
}

/** Caches on disk unless told not to, and on iOS a placeholder whatever it is told. */
export const ImageView = ({
  source,
  placeholder,
  cachePolicy = 'disk',
}: ImageViewProps) => {
  const uri = source[0]?.uri;
  const cached =
    cachePolicy.includes('disk') ||
    (Platform.OS === 'ios' && Boolean(placeholder?.length));
  useEffect(() => {
    if (uri?.startsWith('http')) phone.requests.push(uri);
    if (cached && /^(http|file):/.test(uri ?? ''))
      writeToCache('Images', Buffer.from([0xff, 0xd8]));
  }, [uri, cached]);
  return <View testID="image" nativeID={uri} />;
};
