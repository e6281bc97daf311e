import {
  signInRequest,
  signUpRequest,
} from '@work-photos/shared/schemas/account';
import { z } from 'zod';
import { serverAddressField } from '../../api/serverAddress';

const withServer = { serverUrl: serverAddressField };

/** The three forms are one, so that what was typed stays when the user moves between them. */
export const accountModes = {
  signIn: {
    title: 'Sign in',
    action: 'Sign in',
    schema: signInRequest.extend(withServer),
  },
  signUp: {
    title: 'Create your account',
    action: 'Sign up',
    schema: signUpRequest.extend(withServer),
  },
  reset: {
    title: 'Reset your password',
    action: 'Send reset link',
    schema: signInRequest.extend({ ...withServer, password: z.string() }),
  },
};
export type AccountMode = keyof typeof accountModes;
export type AccountValues = z.input<typeof accountModes.signIn.schema>;
