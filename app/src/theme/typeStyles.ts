import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Signika_600SemiBold } from '@expo-google-fonts/signika/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { StyleSheet } from 'react-native';

export const bundledFaces = {
  Roboto_400Regular,
  Roboto_500Medium,
  Signika_600SemiBold,
  ...Feather.font,
};

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeStyles = StyleSheet.create({
  display: face('Signika_600SemiBold', 32, 38),
  title: face('Signika_600SemiBold', 22, 28),
  subtitle: face('Signika_600SemiBold', 18, 23),
  body: face('Roboto_400Regular', 16, 22),
  strong: face('Roboto_500Medium', 16, 22),
  small: face('Roboto_400Regular', 14, 20),
  label: face('Roboto_500Medium', 14, 20),
  badge: face('Roboto_500Medium', 12, 16),
});
export type TypeStyle = keyof typeof typeStyles;

/** Titles are large already, and badges sit in a fixed tile, so these grow less with the system's text size. */
const growthLimits: Partial<Record<TypeStyle, number>> = {
  display: 1.3,
  title: 1.5,
  badge: 1.3,
};

/** How far text follows the system's text size. */
export const maxGrowth = (kind: TypeStyle) => growthLimits[kind] ?? 2;
