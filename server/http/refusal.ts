import type {FastifyInstance} from 'fastify';
import {Failure, type FailureCode} from '../../models';
import type {DiskSpace} from '../storage/diskSpace';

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

export const diskFull = (): Refusal =>
  new Refusal(507, 'serverFull', 'The server’s disk is full');

export const tooLarge = (maxBytes: number): Refusal =>
  new Refusal(
    413,
    'tooLarge',
    `The body is too large: over ${Math.floor(maxBytes / 1024)} KB`,
  );

type Thrown = Error & {
  statusCode?: number;
  code?: unknown;
  cause?: {code?: unknown};
};

/** The system's two codes, and PostgreSQL's. */
const diskFullCodes: unknown[] = ['ENOSPC', 'EDQUOT', '53100'];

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

export const answerFailures = (
  app: FastifyInstance,
  diskSpace: () => Promise<DiskSpace>,
): void => {
  const refusalOfFault = async (error: Thrown): Promise<Refusal> =>
    diskFullCodes.includes(error.cause?.code ?? error.code) ||
    // A database that stops in a transaction tells only that its connection broke.
    (await diskSpace().then(
      ({spareBytes}) => spareBytes <= 0,
      () => false,
    ))
      ? diskFull()
      : new Refusal(500, 'unexpected');

  app.setErrorHandler(async (error: Thrown, request, reply) => {
    const refusal = asRefusal(error);
    if (!refusal) {
      request.log.error(loggable(error), 'request failed');
    }
    const {status, code, detail} = refusal ?? (await refusalOfFault(error));
    // A client that is still sending would lose the reply if its connection closed.
    reply.removeHeader('connection');
    return reply
      .status(status)
      .type('application/json')
      .send({error: code, detail});
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'missing', 'No such route');
  });
};
