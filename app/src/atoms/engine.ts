import { z } from 'zod';
import { device } from '../device/device';
import { createEngine } from '../sync/createEngine';

// zod would otherwise try eval, which the browser build's content security policy forbids.
z.config({ jitless: true });

export const engine = createEngine(device);
