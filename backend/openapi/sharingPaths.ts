import { photoSizes } from '@work-photos/shared/protocol';
import {
  newLink,
  shareLinkList,
  shareLinkSchema,
} from '@work-photos/shared/schemas/link';
import { z } from 'zod';
import type {
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
} from 'zod-openapi';
import { idInPath } from '../express/parameters';
import { empty, file, json, operation, textInPath } from './operation';
import { photoBytes } from './recordPaths';

/** What a link's holder can fetch. A dead link, like a malformed one, gets the unavailable page. */
const byLink = (
  summary: string,
  requestParams: ZodOpenApiOperationObject['requestParams'],
  replies: ZodOpenApiOperationObject['responses'],
) => ({
  get: {
    summary,
    security: [],
    requestParams,
    responses: {
      ...replies,
      410: file('The link is no longer available', 'text/html'),
    },
  },
});

const path = textInPath('token');

export const sharingPaths: ZodOpenApiPathsObject = {
  '/links': {
    get: operation('List the live links', {
      replies: { 200: json('The links', shareLinkList) },
    }),
    post: operation('Create a link', {
      body: newLink,
      replies: {
        200: json('A repeat with the same `id`', shareLinkSchema),
        201: json('Created', shareLinkSchema),
      },
      refuses: [
        'nothing_to_share',
        'session_not_found',
        'photo_not_found',
        'session_deleted',
      ],
    }),
  },
  '/links/{id}/revoke': {
    post: operation('Revoke a link', {
      path: idInPath,
      replies: { 204: empty('Revoked, now or before') },
      refuses: ['not_found'],
    }),
  },
  '/s/{token}': byLink(
    'Open the share page',
    { path, query: z.object({ after: z.int().optional() }) },
    { 200: file('The page', 'text/html') },
  ),
  '/s/{token}/download': byLink(
    'Download all',
    { path },
    { 200: file("The link's photos", 'application/zip') },
  ),
  '/s/{token}/photos/{photoId}': byLink(
    'Open one photo',
    {
      path: textInPath('token', 'photoId'),
      query: z.object({ download: z.string().optional() }),
    },
    { 302: empty('To its signed original') },
  ),
  '/s/{token}/pass': byLink(
    'Get a pass for another hour',
    { path },
    { 200: file('The pass', 'text/plain') },
  ),
  '/shared/{pass}/{photoId}/{size}': byLink(
    'Fetch a shared photo',
    {
      path: textInPath('pass', 'photoId').extend({ size: z.enum(photoSizes) }),
    },
    photoBytes,
  ),
};
