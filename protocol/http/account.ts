import {z} from 'zod';
import {userFieldsSchema, userSchema, type Route} from '../../models';
import {idSchema, instantSchema} from '../../models/fields';
import {noReply} from './route';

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
    /** For Apple the challenge is the nonce, and there are no options. */
    reply: z.object({challenge, options: passkeyJson}),
  },
  registerPasskey: {
    ...signIn,
    path: '/auth/passkey/register',
    body: z.object({challenge, credential: passkeyJson}),
    reply: grantSchema,
  },
  signInWithPasskey: {
    ...signIn,
    path: '/auth/passkey',
    body: z.object({challenge, credential: passkeyJson}),
    reply: grantSchema,
  },
  signInWithApple: {
    ...signIn,
    path: '/auth/apple',
    body: z.object({
      challenge,
      identityToken: z.string().min(1).max(8000),
      authorizationCode: z.string().min(1).max(1000),
    }),
    reply: grantSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    access: 'newcomer',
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
