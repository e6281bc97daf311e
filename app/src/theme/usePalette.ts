import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from './palettes';

/** True around photos, which are shown on dark whatever the system's theme. */
export const AlwaysDark = createContext(false);

export const usePalette = () => {
  const systemIsDark = useColorScheme() === 'dark';
  return use(AlwaysDark) || systemIsDark ? palettes.dark : palettes.light;
};
