import { atom } from 'jotai';
import type { ShotOwner } from '../device/ports';

export interface UnsavedShot extends ShotOwner {
  uri: string;
  reason: string;
}

/** Shots that the camera took but that could not be moved to the pending folder. They outlive the camera screen. */
export const unsavedShotsAtom = atom<UnsavedShot[]>([]);
