import {Mutex} from 'async-mutex';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';
import type {z} from 'zod';
import {usualMaxBytes} from './limits';
import {Refusal} from './refusal';

/** The app's largest batch, of 100 dives and 50,000 samples, has 350,000 values and 30,000 fields. */
const jsonLimits = [
  {what: 'values', most: 500_000, sign: /[,[{]/},
  {what: 'fields', most: 50_000, sign: /"\s*:/},
];
const maxFieldsPerObject = 1000;
const maxNesting = 16;

const hasOver = (most: number, sign: RegExp, text: string): boolean => {
  const search = new RegExp(sign, 'g');
  let count = 0;
  while (count <= most && search.test(text)) {
    count++;
  }
  return count > most;
};

/** Long enough for a small request to be answered. */
const pauseMs = 5;

/**
 * A limit in bytes is not enough: 8 MB of `{}` block the process for half a second.
 * So large bodies are counted first, and then take turns at Fastify's parser.
 */
export const parseJsonBodies = (app: FastifyInstance): void => {
  const parse = promisify(app.getDefaultJsonParser('error', 'error'));
  const turn = new Mutex();
  const parseLarge = async (request: FastifyRequest, text: string) => {
    await setTimeout(pauseMs);
    for (const {what, most, sign} of jsonLimits) {
      if (hasOver(most, sign, text)) {
        throw new Refusal(413, 'tooLarge', `Over ${most} ${what}`);
      }
    }
    await setTimeout(pauseMs);
    return setTimeout(pauseMs, await parse(request, text));
  };
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request: FastifyRequest, text: string) =>
      text.length <= usualMaxBytes
        ? parse(request, text)
        : turn.runExclusive(() => parseLarge(request, text)),
  );
};

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const storableText = (text: string): string =>
  text.replace(/\0|\p{Surrogate}/gu, char => (char === '\0' ? '' : '\ufffd'));

const storable = (value: unknown, depth = 1): unknown => {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'string' ? storableText(value) : value;
  }
  if (depth > maxNesting) {
    throw new Refusal(400, 'badRequest', `Nested over ${maxNesting} deep`);
  }
  if (Array.isArray(value)) {
    // In place, since a batch holds tens of thousands of arrays.
    value.forEach((item, index) => (value[index] = storable(item, depth + 1)));
    return value;
  }
  const fields = Object.entries(value);
  if (fields.length > maxFieldsPerObject) {
    const detail = `Over ${maxFieldsPerObject} fields in one object`;
    throw new Refusal(413, 'tooLarge', detail);
  }
  return Object.fromEntries(
    fields.map(([name, item]) => [
      storableText(name),
      storable(item, depth + 1),
    ]),
  );
};

/**
 * Wording every fault of a large batch takes seconds. zod doesn't document this
 * option; were it dropped, replies would be the same but slower.
 */
const stopAtFirstFault = {
  abortEarly: true,
} as z.core.ParseContext<z.core.$ZodIssue>;

/** Parses one part of a request, or rejects it and names the first fault. */
export const parseInput = (
  part: string,
  schema: z.ZodType | undefined,
  value: unknown,
): unknown => {
  const parsed = schema?.safeParse(storable(value), stopAtFirstFault);
  const fault = parsed?.error?.issues[0];
  if (fault) {
    const place = [part, ...fault.path].join('.').slice(0, 200);
    throw new Refusal(400, 'badRequest', `${place}: ${fault.message}`);
  }
  return parsed?.data;
};
