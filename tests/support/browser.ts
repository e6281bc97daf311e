import { chromium, devices } from '@playwright/test';
import { chromiumPath } from '../../scripts/chromium.mjs';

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

/** Leads to this machine, but the browser treats it as any plain HTTP host on a LAN. */
export const LAN_HOST = 'photos.lan';

export const launchOptions = () => ({
  executablePath: chromiumPath(),
  args: [
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
    '--no-proxy-server',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
});

export const launchBrowser = () => chromium.launch(launchOptions());
