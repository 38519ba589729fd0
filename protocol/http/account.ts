import {z} from 'zod';
import {userFieldsSchema, userSchema, type Route} from '../../models';
import {idSchema, instantSchema} from '../../models/fields';
import {derivedId} from '../ids';
import {noReply} from './route';

/** A one-way hash of the token: it can end the session, and can't use it. */
export const sessionIdOf = (token: string): string =>
  derivedId('session', token);

const passkeyJson = z.record(z.string(), z.unknown());
const challenge = z.string().min(1).max(200);

const grantSchema = z.object({
  token: z.string(),
  userId: idSchema,
  /** Null until Onboarding is done. */
  user: userSchema.nullable(),
  serverTime: instantSchema,
});
export type Grant = z.infer<typeof grantSchema>;

const signIn = {method: 'POST', access: 'signIn', perMinute: 30} as const;

const addSignIn = {method: 'POST', access: 'user', perMinute: 30} as const;

const passkeyProof = z.object({challenge, credential: passkeyJson});
const appleProof = z.object({
  challenge,
  identityToken: z.string().min(1).max(8000),
  authorizationCode: z.string().min(1).max(1000),
});
export type AppleProof = z.infer<typeof appleProof>;

/** For Apple the challenge is the nonce, and there are no options. */
const challengeReply = z.object({challenge, options: passkeyJson});

const signInMethodsSchema = z.object({
  passkeys: z.int(),
  passkeyList: z.array(
    z.object({
      id: idSchema,
      createdAt: instantSchema.nullable(),
      lastUsedAt: instantSchema.nullable(),
    }),
  ),
  apple: z.boolean(),
});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const accountRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'signIn',
    reply: z.object({ok: z.literal(true)}),
  },
  challenge: {
    ...signIn,
    path: '/auth/challenge',
    body: z.object({purpose: z.enum(['register', 'passkey', 'apple'])}),
    reply: challengeReply,
  },
  registerPasskey: {
    ...signIn,
    path: '/auth/passkey/register',
    body: passkeyProof,
    reply: grantSchema,
  },
  signInWithPasskey: {
    ...signIn,
    path: '/auth/passkey',
    body: passkeyProof,
    reply: grantSchema,
  },
  signInWithApple: {
    ...signIn,
    path: '/auth/apple',
    body: appleProof,
    reply: grantSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    access: 'newcomer',
    reply: noReply,
  },
  /** For a phone that signed out offline, and kept only `sessionIdOf` its token. */
  endSession: {
    ...signIn,
    method: 'DELETE',
    path: '/auth/sessions/:id',
    params: z.object({id: idSchema}),
    reply: noReply,
  },
  signInMethods: {
    method: 'GET',
    path: '/account/sign-in',
    access: 'user',
    reply: signInMethodsSchema,
  },
  accountChallenge: {
    ...addSignIn,
    path: '/account/challenge',
    body: z.object({purpose: z.enum(['addPasskey', 'addApple'])}),
    reply: challengeReply,
  },
  addPasskey: {
    ...addSignIn,
    path: '/account/passkeys',
    body: passkeyProof,
    reply: noReply,
  },
  /** Also ends the account's other sessions, in case the passkey was stolen. */
  removePasskey: {
    method: 'DELETE',
    path: '/account/passkeys/:id',
    access: 'user',
    params: z.object({id: idSchema}),
    reply: noReply,
  },
  addApple: {
    ...addSignIn,
    path: '/account/apple',
    body: appleProof,
    reply: noReply,
  },
  onboard: {
    method: 'PUT',
    path: '/account',
    access: 'newcomer',
    body: userFieldsSchema,
    reply: userSchema,
  },
  editAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'user',
    body: userFieldsSchema.partial(),
    reply: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'newcomer',
    reply: noReply,
  },
  /** For a phone that asked for a deletion and never heard the answer. */
  accountExists: {
    ...signIn,
    method: 'GET',
    path: '/accounts/:id',
    params: z.object({id: idSchema}),
    reply: z.object({exists: z.boolean()}),
  },
} satisfies Record<string, Route>;
