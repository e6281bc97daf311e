const light = {
  ground: '#FFFFFF',
  surface: '#F0F4F4',
  divider: '#DCE3E4',
  outline: '#7C8B8D',
  text: '#132022',
  quiet: '#516164',
  accent: '#0F5C63',
  accentWash: '#DFEEEF',
  /** Text on a filled button. */
  onFill: '#FFFFFF',
  warning: '#8A5200',
  danger: '#B3261E',
};

const dark: typeof light = {
  ground: '#111516',
  surface: '#1D2426',
  divider: '#2C3638',
  outline: '#6B7C7F',
  text: '#EDF2F2',
  quiet: '#A2B1B3',
  accent: '#5CC4C9',
  accentWash: '#173437',
  onFill: '#0A1A1C',
  warning: '#F2BC66',
  danger: '#FF9C92',
};

export const palettes = { light, dark };
export type Tone = keyof typeof light;

/** For what lies behind or over a photo, in either theme. */
export const darkroom = { ground: '#000000', scrim: 'rgba(0, 0, 0, 0.72)' };
