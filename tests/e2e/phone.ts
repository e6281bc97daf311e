import { devices } from '@playwright/test';

const { userAgent } = devices['Pixel 7'];

/** Browser context options for a mid-sized phone. */
export const phone = {
  userAgent,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
};
