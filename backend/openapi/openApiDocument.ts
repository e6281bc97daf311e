import { userSchema } from '@work-photos/shared/schemas/account';
import { shareLinkSchema } from '@work-photos/shared/schemas/link';
import { photoSchema } from '@work-photos/shared/schemas/photo';
import { errorReply } from '@work-photos/shared/schemas/service';
import { sessionSchema } from '@work-photos/shared/schemas/session';
import { createDocument } from 'zod-openapi';
import { version } from '../config/version';
import { accountPaths } from './accountPaths';
import { recordPaths } from './recordPaths';
import { sharingPaths } from './sharingPaths';

export const openApiFile = new URL('../../docs/openapi.json', import.meta.url);

export const openApiDocument = () =>
  createDocument({
    openapi: '3.1.0',
    info: { title: 'Work Photo Organizer', version },
    security: [{ accessToken: [] }],
    paths: { ...accountPaths, ...recordPaths, ...sharingPaths },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: {
        User: userSchema,
        Session: sessionSchema,
        Photo: photoSchema,
        ShareLink: shareLinkSchema,
        Error: errorReply,
      },
    },
  });
