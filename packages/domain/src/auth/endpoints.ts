import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { languageSchema } from '../formats/language.ts';
import { staffMemberSchema } from '../staff/staff-member.ts';
import { emailSchema, emptySchema } from '../validation/field-schemas.ts';
import { currentPasswordSchema, newPasswordSchema, resetCodeSchema } from './credentials.ts';

export const sessionSchema = type({ accessToken: 'string', refreshToken: 'string', user: staffMemberSchema });
export type Session = typeof sessionSchema.infer;

const refreshTokenInputSchema = type({ refreshToken: '0 < string <= 200', '+': 'reject' });

export const signInEndpoint = {
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Start a session',
  input: type({ email: emailSchema, password: currentPasswordSchema, '+': 'reject' }),
  output: sessionSchema,
} satisfies Endpoint;

export const refreshSessionEndpoint = {
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for its successor and a new access token',
  input: refreshTokenInputSchema,
  output: sessionSchema,
} satisfies Endpoint;

export const signOutEndpoint = {
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the session of a refresh token',
  input: refreshTokenInputSchema,
  output: emptySchema,
} satisfies Endpoint;

export const requestPasswordResetEndpoint = {
  method: 'POST',
  path: '/auth/password-reset/request',
  summary: 'E-mail a reset code if the address has an account',
  input: type({ email: emailSchema, language: languageSchema.default('en'), '+': 'reject' }),
  output: emptySchema,
} satisfies Endpoint;

export const confirmPasswordResetEndpoint = {
  method: 'POST',
  path: '/auth/password-reset/confirm',
  summary: 'Set a password with a reset code, end all sessions and start a new one',
  input: type({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema, '+': 'reject' }),
  output: sessionSchema,
} satisfies Endpoint;

export const changePasswordEndpoint = {
  method: 'POST',
  path: '/auth/password',
  summary: "Change the caller's password and end their other sessions",
  input: type({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema, '+': 'reject' }),
  output: emptySchema,
} satisfies Endpoint;
