import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A browser talks only to the server that served the page. */
export const fixedServerUrl = Platform.OS === 'web' ? location.origin : null;

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const port = process.env.EXPO_PUBLIC_SERVER_PORT;

/** In development, the server on the machine that runs Expo. */
export const suggestedServerUrl =
  developmentHost && port ? `http://${developmentHost}:${port}` : null;
