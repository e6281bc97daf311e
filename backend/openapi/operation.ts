import { refusals, type RefusalCode } from '@work-photos/shared/errors';
import { errorReply } from '@work-photos/shared/schemas/service';
import { z } from 'zod';
import type {
  ZodOpenApiOperationObject,
  ZodOpenApiResponseObject,
} from 'zod-openapi';

interface Operation {
  /** Needs no access token. */
  open?: boolean;
  path?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  form?: z.ZodType;
  replies: Record<number, ZodOpenApiResponseObject>;
  refuses?: RefusalCode[];
}

export const json = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
});

export const file = (description: string, mediaType: string) => ({
  description,
  content: { [mediaType]: {} },
});

export const empty = (description: string) => ({ description });

const refusalReplies = (codes: RefusalCode[]) =>
  Object.fromEntries(
    codes.map((code) => {
      const { status } = refusals[code];
      const alike = codes.filter((other) => refusals[other].status === status);
      const names = alike.map((other) => `\`${other}\``).join(' or ');
      return [status, json(names, errorReply)];
    }),
  );

/** Describes one route. The refusals that follow from its input and its sign-in are added here. */
export const operation = (
  summary: string,
  { open, path, query, body, form, replies, refuses = [] }: Operation,
): ZodOpenApiOperationObject => {
  const schema = body ?? form;
  const mediaType = form ? 'multipart/form-data' : 'application/json';
  const codes = [...refuses];
  if (path ?? query ?? schema) codes.push('invalid_input');
  if (schema) codes.push('too_large');
  if (!open) codes.push('not_signed_in');
  return {
    summary,
    security: open ? [] : undefined,
    requestParams: { ...(path && { path }), ...(query && { query }) },
    requestBody: schema && {
      required: true,
      content: { [mediaType]: { schema } },
    },
    responses: { ...refusalReplies(codes), ...replies },
  };
};

export const textInPath = (...names: string[]) =>
  z.object(Object.fromEntries(names.map((name) => [name, z.string()])));
