import 'expo-router/entry';
import { keepShellOffline } from './src/device/keepShellOffline';

// Offline or in a private window this fails, and the app runs all the same.
keepShellOffline().catch(() => {});
