import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

/** A page cannot open its browser's settings. */
export const canOpenAppSettings = Platform.OS !== 'web';

export const openAppSettings = () => Linking.openSettings();

export const appVersion = Constants.expoConfig?.version ?? '';
