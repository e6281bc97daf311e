import { SECOND } from '@work-photos/shared/durations';

const RETRY_DELAY = 3 * SECOND;

/** Waits out a lost signal. Once the link has ended, reloads into the page that says so. */
export const fetchFromLink = async (path: string) => {
  for (;;) {
    try {
      const response = await fetch(path);
      if (response.ok) return await response.text();
      if (response.status === 410) location.reload();
    } catch {
      // No connection: try again below.
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY));
  }
};
