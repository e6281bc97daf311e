import { engine } from './engine';
import { liveAtom } from './liveAtom';

export const authAtom = liveAtom(engine.auth);
