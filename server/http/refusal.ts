import type {FastifyInstance} from 'fastify';
import {Failure, type FailureCode} from '../../models';

/** Thrown anywhere under a route, it becomes the reply. */
export class Refusal extends Failure {
  constructor(
    readonly status: number,
    code: FailureCode,
    readonly detail?: string,
  ) {
    super(code);
  }
}

type Thrown = Error & {statusCode?: number; cause?: {code?: unknown}};

const codeOfStatus: Record<number, FailureCode> = {
  404: 'missing',
  413: 'tooLarge',
};

const asRefusal = (error: Thrown): Refusal | null => {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500} = error;
  if (statusCode < 500) {
    const code = codeOfStatus[statusCode] ?? 'badRequest';
    return new Refusal(statusCode, code, error.message);
  }
  // PostgreSQL's class 22 is a value that its column can't hold.
  return /^22...$/.test(String(error.cause?.code))
    ? new Refusal(400, 'badRequest', 'A value is out of range')
    : null;
};

/** A failed query's message lists its parameters, which are users' data. */
export const loggable = (error: unknown): object => {
  const root =
    error instanceof Error && error.cause instanceof Error
      ? error.cause
      : error;
  return {fault: root instanceof Error ? root.stack : String(root)};
};

export const answerFailures = (app: FastifyInstance): void => {
  app.setErrorHandler((error: Thrown, request, reply) => {
    const refusal = asRefusal(error);
    if (!refusal) {
      request.log.error(loggable(error), 'request failed');
    }
    const {status, code, detail} = refusal ?? new Refusal(500, 'unexpected');
    return reply
      .status(status)
      .type('application/json')
      .send({error: code, detail});
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'missing', 'No such route');
  });
};
