import type { RefusalCode } from '@work-photos/shared/errors';
import {
  changesQuery,
  changesReply,
  photoChangesQuery,
  photoChangesReply,
} from '@work-photos/shared/schemas/changes';
import {
  captionEdit,
  photoList,
  photoSchema,
  uploadFields,
  uploadReply,
} from '@work-photos/shared/schemas/photo';
import {
  geocodeReply,
  geocodeRequest,
} from '@work-photos/shared/schemas/service';
import {
  newSession,
  noteVersionList,
  sessionEdit,
  sessionPage,
  sessionQuery,
  sessionSchema,
} from '@work-photos/shared/schemas/session';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  idInPath,
  passInQuery,
  sizeInPath,
  versionInPath,
} from '../express/parameters';
import { empty, file, json, operation } from './operation';

const noSession: RefusalCode[] = ['session_not_found', 'session_deleted'];
const noPhoto: RefusalCode[] = ['photo_not_found', 'photo_deleted'];
const ofSession = { path: idInPath, refuses: noSession };
const deleted = { 204: empty('Deleted, now or before') };
const jpeg = z.file().mime('image/jpeg');

export const photoBytes = {
  200: file('The photo', 'image/jpeg'),
  206: file('The range asked for', 'image/jpeg'),
  304: empty('Not modified'),
  416: empty('The range lies outside the file'),
};

export const recordPaths: ZodOpenApiPathsObject = {
  '/geocode': {
    post: operation('Name the town or district of a fix', {
      body: geocodeRequest,
      replies: { 200: json('Null when nothing is near', geocodeReply) },
    }),
  },
  '/changes': {
    get: operation('Read what changed in the account', {
      query: changesQuery,
      replies: { 200: json('One page, oldest change first', changesReply) },
    }),
  },
  '/sessions': {
    get: operation('List and search sessions', {
      query: sessionQuery,
      replies: { 200: json('One page, newest first', sessionPage) },
    }),
    post: operation('Create a session', {
      body: newSession,
      replies: {
        200: json('A repeat, which changed nothing', sessionSchema),
        201: json('Created', sessionSchema),
      },
      refuses: noSession,
    }),
  },
  '/sessions/{id}': {
    get: operation('Read a session', {
      ...ofSession,
      replies: { 200: json('The session', sessionSchema) },
    }),
    patch: operation('Edit, end or reopen a session', {
      ...ofSession,
      body: sessionEdit,
      replies: { 200: json('As it now stands, won or lost', sessionSchema) },
    }),
    delete: operation('Delete a session with its photos and links', {
      path: idInPath,
      replies: deleted,
      refuses: ['session_not_found'],
    }),
  },
  '/sessions/{id}/note-versions': {
    get: operation('List the notes that lost a conflict', {
      ...ofSession,
      replies: { 200: json('Newest first', noteVersionList) },
    }),
  },
  '/sessions/{id}/note-versions/{versionId}': {
    delete: operation('Dismiss one of them', {
      path: versionInPath,
      replies: deleted,
      refuses: noSession,
    }),
  },
  '/sessions/{id}/photos': {
    get: operation("List a session's photos", {
      ...ofSession,
      replies: { 200: json('In the order taken', photoList) },
    }),
    post: operation('Upload a photo', {
      path: idInPath,
      form: uploadFields.extend({ photo: jpeg, thumbnail: jpeg }),
      replies: {
        200: json('A repeat, which changed nothing', uploadReply),
        201: json('Stored, and on disk', uploadReply),
      },
      refuses: [
        ...noSession,
        ...noPhoto,
        'photo_conflict',
        'session_full',
        'damaged_photo',
        'disk_full',
      ],
    }),
  },
  '/sessions/{id}/photo-changes': {
    get: operation("Read what changed among a session's photos", {
      ...ofSession,
      query: photoChangesQuery,
      replies: { 200: json('Everything after `since`', photoChangesReply) },
    }),
  },
  '/photos/{id}': {
    patch: operation('Edit a caption', {
      path: idInPath,
      body: captionEdit,
      replies: { 200: json('As it now stands, won or lost', photoSchema) },
      refuses: noPhoto,
    }),
    delete: operation('Delete a photo', {
      path: idInPath,
      replies: deleted,
      refuses: ['photo_not_found'],
    }),
  },
  '/media/{id}/{size}': {
    get: operation("Fetch one of the owner's photos", {
      open: true,
      path: sizeInPath,
      query: passInQuery,
      replies: photoBytes,
      refuses: ['not_signed_in', ...noPhoto],
    }),
  },
};
