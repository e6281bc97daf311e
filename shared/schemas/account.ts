import { z } from 'zod';
import { limits } from '../limits';

const invalidEmail = 'Enter a valid email address';

export const emailField = z
  .string(invalidEmail)
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(limits.emailLength, invalidEmail)
  .regex(
    /^[^\s@\p{C}"<>,;]+@[^\s@.\p{C}"<>,;]+(\.[^\s@.\p{C}"<>,;]+)+$/u,
    invalidEmail,
  );

// Keyboards differ in how they compose accents.
const passwordField = z
  .string('Enter your password')
  .normalize('NFC')
  .max(limits.passwordMaxLength, 'The password is too long');

const newPasswordField = passwordField.min(
  limits.passwordMinLength,
  `The password must have at least ${limits.passwordMinLength} characters`,
);

export const signUpRequest = z.object({
  email: emailField,
  password: newPasswordField,
});
export const signInRequest = z.object({
  email: emailField,
  password: passwordField.min(1, 'Enter your password'),
});
export type EmailAndPassword = z.infer<typeof signInRequest>;

export const refreshRequest = z.object({
  refreshToken: z.string().min(1).max(1024),
});
export const resetRequest = z.object({ email: emailField });
/** `delivery` depends on the server's settings alone, never on whether the account exists. */
export const resetReply = z.object({ delivery: z.enum(['email', 'operator']) });
export const accountEdit = z.object({ keepLocalCopy: z.boolean() });

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.string(),
  keepLocalCopy: z.boolean(),
  deletionRequestedAt: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const tokenPair = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokenPair>;

export const signInReply = tokenPair.extend({ user: userSchema });
export type SignInReply = z.infer<typeof signInReply>;
