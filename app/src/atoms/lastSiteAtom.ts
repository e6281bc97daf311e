import { atom } from 'jotai';
import type { SessionDraft } from '../sync/contract';

export interface Site {
  fix: NonNullable<SessionDraft['fix']>;
  address: string | null;
  foundAt: number;
}

/** Where the device was when the app was last opened. */
export const lastSiteAtom = atom<Site | null>(null);
