import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export const copyText = async (text: string) => {
  if (!(await setStringAsync(text)))
    throw new Error('The text could not be copied');
};

/** False when no share sheet opened, as in most desktop browsers. */
export const shareUrl = (url: string, title: string) =>
  Share.share(
    // Android drops `url`.
    Platform.OS === 'android' ? { title, message: url } : { title, url },
    { subject: title, dialogTitle: title },
  ).then(
    () => true,
    () => false,
  );
