import type {z} from 'zod';
import {Refusal} from './refusal';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const storableText = (text: string): string =>
  text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd');

/** Cleans arrays in place: a batch holds tens of thousands of them. */
const storable = (value: unknown): unknown => {
  if (typeof value === 'string') {
    return storableText(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    value.forEach((item, index) => (value[index] = storable(item)));
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [
      storableText(name),
      storable(item),
    ]),
  );
};

/** As in zod's `validate`. Listing every fault of a large body takes seconds. */
const stopAtFirstFault: z.core.ParseContextInternal<z.core.$ZodIssue> = {
  abortEarly: true,
};

/** Parses one part of a request, or refuses it and names the first fault. */
export const parseInput = (
  part: string,
  schema: z.ZodType | undefined,
  value: unknown,
): unknown => {
  const parsed = schema?.safeParse(storable(value), stopAtFirstFault);
  const [issue] = parsed?.error?.issues ?? [];
  if (issue) {
    const place = [part, ...issue.path].join('.').slice(0, 200);
    throw new Refusal(400, 'badRequest', `${place}: ${issue.message}`);
  }
  return parsed?.data;
};
