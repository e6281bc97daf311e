import type { Ref } from 'react';
import type { ShotOwner } from './ports';

export interface ViewfinderHandle {
  takeShot(owner: ShotOwner): Promise<string | undefined>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  flash: 'off' | 'on' | 'auto';
  onReady: () => void;
  onError: (message: string) => void;
}
