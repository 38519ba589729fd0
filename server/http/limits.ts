import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {createCapacity} from './capacity';
import {Refusal, tooLarge} from './refusal';

export const usualMaxBytes = 128 * 1024;

type Limiter = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Counts by address, unless `keyOf` is given. */
export const createLimiter = (
  app: FastifyInstance,
  perMinute: number,
  keyOf?: (request: FastifyRequest) => string,
): Limiter => {
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    ...(keyOf && {keyGenerator: keyOf}),
  });
  return async (request, reply) => {
    const limit = await count(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header('retry-after', limit.ttlInSeconds);
      throw new Refusal(429, 'tooFrequent', `Over ${perMinute} a minute`);
    }
  };
};

/** Reserves memory for a body that is yet to be read. Returns the function that frees it. */
type ReserveBody = (request: FastifyRequest, callerKey: string) => () => void;

export const createBodyReserver = (): ReserveBody => {
  const take = createCapacity({
    what: 'KB of uploads at once',
    per: 'account',
    each: 32 * 1024,
    inAll: 96 * 1024,
  });
  return ({headers, routeOptions: {bodyLimit}}, callerKey) => {
    const bytes = headers['transfer-encoding']
      ? bodyLimit
      : Number(headers['content-length'] ?? 0);
    if (bytes > bodyLimit) {
      throw tooLarge(bodyLimit);
    }
    // A small body, such as a deletion, is never held up by uploads.
    return bytes > usualMaxBytes
      ? take(callerKey, Math.ceil(bytes / 1024))
      : () => {};
  };
};
