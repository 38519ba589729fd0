import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {timingSafeEqual} from 'node:crypto';
import {finished} from 'node:stream';
import type {z} from 'zod';
import type {Access, ParsedInput, Route} from '../../models';
import type {UserRow} from '../accounts/schema';
import {authenticate, hashToken} from '../accounts/sessions';
import type {Context} from '../context';
import {checkRoomForRoute} from '../storage/checkRoom';
import {parseInput} from './input';
import {createBodyReserver, createLimiter} from './limits';
import {Refusal} from './refusal';

type UserOf<Level> = Level extends 'user' | 'newcomer'
  ? UserRow
  : UserRow | null;

type Call<Of extends Route> = ParsedInput<Of> & {
  /** From the token. Null for a guest. */
  user: UserOf<Of['access']>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export type Serve = <Of extends Route>(
  route: Of,
  handle: (call: Call<Of>) => Promise<z.input<Of['reply']>>,
) => void;

export const bearerOf = (request: FastifyRequest): string | undefined =>
  request.headers.authorization?.replace(/^Bearer /i, '');

const isSameSecret = (given: string, secret: string): boolean =>
  timingSafeEqual(
    Buffer.from(hashToken(given)),
    Buffer.from(hashToken(secret)),
  );

const authorize = async (
  context: Context,
  access: Access,
  token: string | undefined,
): Promise<UserRow | null> => {
  if (access === 'signIn' || (access === 'anyone' && token === undefined)) {
    return null;
  }
  if (token === undefined) {
    throw new Refusal(401, 'signedOut');
  }
  if (access === 'maker') {
    const secret = context.settings.MAKER_TOKEN;
    if (!secret || !isSameSecret(token, secret)) {
      throw new Refusal(403, 'forbidden', 'This takes the maker token');
    }
    return null;
  }
  const user = await authenticate(context, token);
  if (!user) {
    throw new Refusal(401, 'signedOut');
  }
  if (access === 'user' && !user.onboarded) {
    throw new Refusal(403, 'forbidden', 'Finish onboarding first');
  }
  return user;
};

/** Serves a declared route: access, rate, room, input and the reply's fields all follow from it. */
export const createServe = (app: FastifyInstance, context: Context): Serve => {
  const callers = new WeakMap<FastifyRequest, UserRow | null>();
  const callerKey = (request: FastifyRequest): string =>
    callers.get(request)?.id ?? normalizeIP(request.ip);
  const reserveBody = createBodyReserver();
  const unhandledBodies = new WeakMap<FastifyRequest, () => void>();

  return (route, handle) => {
    const limit =
      route.perMinute && context.settings.REQUESTS_PER_MINUTE > 0
        ? createLimiter(app, route.perMinute, callerKey)
        : undefined;
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxBytes,
      // Before the body is read.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const user = await authorize(context, route.access, bearerOf(request));
        callers.set(request, user);
        await limit?.(request, reply);
        unhandledBodies.set(request, reserveBody(request, callerKey(request)));
        finished(reply.raw, () => unhandledBodies.get(request)?.());
      },
      handler: async (request, reply) => {
        // From here the body is held until the work is done, even if its sender leaves.
        const freeBody = unhandledBodies.get(request);
        unhandledBodies.delete(request);
        try {
          const user = callers.get(request);
          const input = {
            params: parseInput('params', route.params, request.params),
            query: parseInput('query', route.query, request.query),
            body: parseInput('body', route.body, request.body),
          };
          await checkRoomForRoute(context, route, user?.id, input.query);
          return route.reply.parse(
            await handle({...input, user, request, reply} as never),
          );
        } finally {
          freeBody?.();
        }
      },
    });
  };
};
