import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.workphotos.organizer';
const ACCENT = '#0F5C63';

// Libraries and Expo's template add these. The app uses none of them.
const blockedPermissions = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Work Photos',
  slug: 'work-photo-organizer',
  scheme: 'workphotos',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Otherwise an iPad turns and resizes the app, and crops photos to match.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Sends your work photos to your own server on this network.',
      // Neither system can allow HTTP to private address ranges alone, so the
      // sign-in form is what refuses it for a public address.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
  },
  web: {
    output: 'single',
    name: 'Work Photo Organizer',
    themeColor: ACCENT,
    favicon: './assets/favicon.png',
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: ACCENT,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Takes your job-site photos. They go to your server, not your photo library.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fills in the address of the job site when you start a session.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission:
          'Adds a work photo to your library when you choose Save to device.',
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    'expo-background-task',
    'expo-font',
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
};

export default config;
