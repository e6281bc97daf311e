import { device } from '../device/device';
import { createEngine } from '../sync/createEngine';

export const engine = createEngine(device);
