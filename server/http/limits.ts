import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {Refusal} from './refusal';

export const usualMaxBytes = 128 * 1024;

export type Limiter = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<void>;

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
