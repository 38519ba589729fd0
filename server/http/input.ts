import type {z} from 'zod';
import {Refusal} from './refusal';

const maxNesting = 16;

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const storableText = (text: string): string =>
  text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd');

const storable = (value: unknown, depth: number): unknown => {
  if (typeof value === 'string') {
    return storableText(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth > maxNesting) {
    throw new Refusal(400, 'badRequest', `Nested over ${maxNesting} deep`);
  }
  return Array.isArray(value)
    ? value.map(item => storable(item, depth + 1))
    : Object.fromEntries(
        Object.entries(value).map(([name, item]) => [
          storableText(name),
          storable(item, depth + 1),
        ]),
      );
};

/** Parses one part of a request, or refuses it and names the first fault. */
export const parseInput = (
  part: string,
  schema: z.ZodType | undefined,
  value: unknown,
): unknown => {
  const parsed = schema?.safeParse(storable(value, 1));
  const [issue] = parsed?.error?.issues ?? [];
  if (issue) {
    const place = [part, ...issue.path].join('.').slice(0, 200);
    throw new Refusal(400, 'badRequest', `${place}: ${issue.message}`);
  }
  return parsed?.data;
};
