import { chromium } from '@playwright/test';
import { chromiumPath } from '../../../scripts/chromium.mjs';

/** Leads to this machine, but the browser treats it as any plain HTTP host on a LAN. */
export const LAN_HOST = 'photos.lan';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: [
      `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  });
