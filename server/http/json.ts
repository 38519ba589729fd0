import type {FastifyInstance, FastifyRequest} from 'fastify';
import {setTimeout} from 'node:timers/promises';
import {Refusal} from './refusal';
import {createQueue} from './queue';
import {usualMaxBytes} from './limits';

/** The app's largest batch, of 100 dives and 50,000 samples, has 350,000 values and 30,000 fields. */
const maxValues = 500_000;
const maxFields = 50_000;
const maxFieldsPerObject = 1000;
const maxNesting = 16;

const checkCount = (count: number, most: number, what: string): void => {
  if (count > most) {
    throw new Refusal(413, 'tooLarge', `Over ${most} ${what}`);
  }
};

/** Parsing costs by the value, not by the byte, so the values are counted first. */
export const checkJsonSize = (text: string): void => {
  const outerFields: number[] = [];
  let [values, fields, ownFields] = [0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    switch (text[at]) {
      case '"':
        for (at++; at < text.length && text[at] !== '"'; at++) {
          at += text[at] === '\\' ? 1 : 0;
        }
        break;
      case '[':
      case '{':
        if (outerFields.push(ownFields) > maxNesting) {
          throw new Refusal(
            400,
            'badRequest',
            `Nested over ${maxNesting} deep`,
          );
        }
        ownFields = 0;
        checkCount(++values, maxValues, 'values');
        break;
      case ']':
      case '}':
        ownFields = outerFields.pop() ?? 0;
        break;
      case ',':
        checkCount(++values, maxValues, 'values');
        break;
      case ':':
        checkCount(++fields, maxFields, 'fields');
        checkCount(++ownFields, maxFieldsPerObject, 'fields in one object');
    }
  }
};

/** Long enough for a small request to be answered. */
const pauseMs = 5;

/** Large bodies take turns, with a pause before each is parsed and before it is validated. */
export const parseJsonBodies = (app: FastifyInstance): void => {
  const defaultParser = app.getDefaultJsonParser('error', 'error');
  const parse = (request: FastifyRequest, text: string): Promise<unknown> =>
    new Promise((resolve, reject) => {
      checkJsonSize(text);
      defaultParser(request, text, (error, body) =>
        error ? reject(error) : resolve(body),
      );
    });
  const largeBodies = createQueue();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request: FastifyRequest, text: string) =>
      text.length <= usualMaxBytes
        ? parse(request, text)
        : largeBodies(async () => {
            await setTimeout(pauseMs);
            return setTimeout(pauseMs, await parse(request, text));
          }),
  );
};
