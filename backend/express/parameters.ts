import { photoSizes } from '@work-photos/shared/protocol';
import { idField } from '@work-photos/shared/schemas/fields';
import { z } from 'zod';

export const idInPath = z.object({ id: idField });
export const versionInPath = idInPath.extend({ versionId: idField });
export const sizeInPath = idInPath.extend({ size: z.enum(photoSizes) });
export const passInQuery = z.object({ pass: z.string().default('') });
