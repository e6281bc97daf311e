import { userSchema } from '@work-photos/shared/schemas/account';
import {
  changesReply,
  photoChangesReply,
} from '@work-photos/shared/schemas/changes';
import {
  shareLinkList,
  shareLinkSchema,
  type NewLink,
} from '@work-photos/shared/schemas/link';
import {
  photoRecord,
  uploadReply,
  type CaptionEdit,
  type UploadFields,
} from '@work-photos/shared/schemas/photo';
import {
  geocodeReply,
  type Coordinates,
} from '@work-photos/shared/schemas/service';
import {
  noteVersionList,
  sessionSchema,
  type NewSession,
  type SessionEdit,
} from '@work-photos/shared/schemas/session';
import { z } from 'zod';
import type { UploadPart } from '../device/ports';
import type { Send } from './authorize';
import type { UploadWatch } from './exchange';

interface Upload {
  sessionId: string;
  fields: Omit<UploadFields, 'caption'>;
  parts: Record<'photo' | 'thumbnail', UploadPart>;
  watch: UploadWatch;
}

const uploadForm = ({ fields, parts }: Upload) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  // React Native's FormData takes a described file where the DOM's types know only Blob.
  for (const [name, part] of Object.entries(parts))
    form.append(name, part as Blob);
  return form;
};

/** The calls of a signed-in user. */
export const recordCalls = (send: Send) => {
  const get = <Reply>(path: string, reply: z.ZodType<Reply>) =>
    send({ method: 'GET', path, reply });
  const post = <Reply>(path: string, body: object, reply: z.ZodType<Reply>) =>
    send({ method: 'POST', path, body, reply });
  const patch = <Reply>(path: string, body: object, reply: z.ZodType<Reply>) =>
    send({ method: 'PATCH', path, body, reply });
  const remove = (path: string) =>
    send({ method: 'DELETE', path, reply: z.unknown() });

  return {
    changes: (cursor: string | null) =>
      get(
        `/changes${cursor ? `?cursor=${encodeURIComponent(cursor)}` : ''}`,
        changesReply,
      ),
    editAccount: (keepLocalCopy: boolean) =>
      patch('/account', { keepLocalCopy }, userSchema),
    deleteAccount: () => remove('/account'),
    geocode: ({ lat, lng }: Coordinates) =>
      post('/geocode', { lat, lng }, geocodeReply),

    session: (id: string) => get(`/sessions/${id}`, sessionSchema),
    createSession: (session: NewSession) =>
      post('/sessions', session, sessionSchema),
    editSession: (id: string, edit: SessionEdit) =>
      patch(`/sessions/${id}`, edit, sessionSchema),
    deleteSession: (id: string) => remove(`/sessions/${id}`),
    noteVersions: (id: string) =>
      get(`/sessions/${id}/note-versions`, noteVersionList),
    dismissNoteVersion: (id: string, versionId: string) =>
      remove(`/sessions/${id}/note-versions/${versionId}`),

    photoChanges: (sessionId: string, since: number) =>
      get(
        `/sessions/${sessionId}/photo-changes?since=${since}`,
        photoChangesReply,
      ),
    upload: (upload: Upload) =>
      send({
        method: 'POST',
        path: `/sessions/${upload.sessionId}/photos`,
        body: uploadForm(upload),
        reply: uploadReply,
        upload: upload.watch,
      }),
    editCaption: (id: string, edit: CaptionEdit) =>
      patch(`/photos/${id}`, edit, photoRecord),
    deletePhoto: (id: string) => remove(`/photos/${id}`),

    createLink: (link: NewLink) => post('/links', link, shareLinkSchema),
    links: () => get('/links', shareLinkList),
    revokeLink: (id: string) => post(`/links/${id}/revoke`, {}, z.unknown()),
  };
};

export type RecordCalls = ReturnType<typeof recordCalls>;
