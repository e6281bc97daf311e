import { atom } from 'jotai';

export interface ToastMessage {
  text: string;
  undo?: () => void;
}

export const toastAtom = atom<ToastMessage | null>(null);
