import {z} from 'zod';
import {Refusal} from './refusal';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const storableText = (text: string): string =>
  text.replace(/\0|\p{Surrogate}/gu, char => (char === '\0' ? '' : '\ufffd'));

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

/** Parses one part of a request, or refuses it and names the first fault. */
export const parseInput = (
  part: string,
  schema: z.ZodType | undefined,
  value: unknown,
): unknown => {
  // As zod's `validate` does. `safeParse` finds and words every fault, which can take seconds.
  const options = {async: false, abortEarly: true};
  const parsed = schema?._zod.run(
    {value: storable(value), issues: []},
    options,
  ) as z.core.ParsePayload | undefined;
  const [first] = parsed?.issues ?? [];
  if (first) {
    const {path, message} = z.core.util.finalizeIssue(
      first,
      options,
      z.config(),
    );
    const place = [part, ...path].join('.').slice(0, 200);
    throw new Refusal(400, 'badRequest', `${place}: ${message}`);
  }
  return parsed?.value;
};
