import {
  accountEdit,
  refreshRequest,
  resetReply,
  resetRequest,
  signInReply,
  signInRequest,
  signUpRequest,
  tokenPair,
  userSchema,
} from '@work-photos/shared/schemas/account';
import { healthReply } from '@work-photos/shared/schemas/service';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { empty, json, operation } from './operation';

export const accountPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: operation('Check that the server is up', {
      open: true,
      replies: { 200: json('It is up', healthReply) },
    }),
  },
  '/auth/signup': {
    post: operation('Create an account', {
      open: true,
      body: signUpRequest,
      replies: { 201: json('Created and signed in', signInReply) },
      refuses: ['signup_closed', 'email_taken'],
    }),
  },
  '/auth/login': {
    post: operation('Sign in', {
      open: true,
      body: signInRequest,
      replies: { 200: json('Signed in', signInReply) },
      refuses: ['wrong_credentials', 'too_many_requests'],
    }),
  },
  '/auth/refresh': {
    post: operation('Exchange a refresh token for new tokens', {
      open: true,
      body: refreshRequest,
      replies: { 200: json('A repeat gives the same successor', tokenPair) },
      refuses: ['not_signed_in'],
    }),
  },
  '/auth/logout': {
    post: operation('Sign out', {
      open: true,
      body: refreshRequest,
      replies: { 204: empty('Both tokens of that sign-in stop working') },
    }),
  },
  '/auth/reset': {
    post: operation('Ask for a password reset', {
      open: true,
      body: resetRequest,
      replies: { 202: json('Whether or not the account exists', resetReply) },
      refuses: ['too_many_requests'],
    }),
  },
  '/account': {
    get: operation('Read the account', {
      replies: { 200: json('The account', userSchema) },
    }),
    patch: operation('Change its settings', {
      body: accountEdit,
      replies: { 200: json('The account', userSchema) },
    }),
    delete: operation('Delete the account and all its data', {
      replies: {
        202: empty('Tokens and links are dead, and the purge has begun'),
      },
    }),
  },
};
