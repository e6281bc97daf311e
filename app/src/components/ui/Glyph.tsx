import Feather from '@expo/vector-icons/Feather';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

export type GlyphName = keyof typeof Feather.glyphMap;

interface GlyphProps {
  name: GlyphName;
  tone?: Tone;
  size?: number;
}

/** An icon. It is decoration: the control around it carries the label. */
export const Glyph = ({ name, tone = 'text', size = 20 }: GlyphProps) => (
  <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />
);
