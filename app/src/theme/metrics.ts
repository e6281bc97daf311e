export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { control: 6, sheet: 16 };
export const TOUCH_TARGET = 48;
export const widths = { form: 480, reading: 680, twoPanes: 900, list: 1200 };

/** Centres a column that stops growing at a width. */
export const column = (maxWidth: number) =>
  ({ width: '100%', maxWidth, alignSelf: 'center' }) as const;
