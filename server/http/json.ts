import type {FastifyInstance, FastifyRequest} from 'fastify';
import {setImmediate} from 'node:timers/promises';
import {Refusal} from './refusal';
import {createQueue} from './queue';
import {usualMaxBytes} from './limits';

/** The app's largest batch, of 100 dives and 50,000 samples, has 350,000 values and 30,000 fields. */
const jsonLimits = {nesting: 16, values: 500_000, fields: 50_000};

/** Parsing costs by the value, not by the byte, so the values are counted first. */
export const checkJsonSize = (text: string): void => {
  let [depth, values, fields] = [0, 0, 0];
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (inString) {
      at += char === '\\' ? 1 : 0;
      inString = char !== '"';
    } else if (char === '"') {
      inString = true;
    } else if (char === ']' || char === '}') {
      depth--;
    } else if (char === ':' && ++fields > jsonLimits.fields) {
      throw new Refusal(413, 'tooLarge', `Over ${jsonLimits.fields} fields`);
    } else if (char === '[' || char === '{' || char === ',') {
      if (char !== ',' && ++depth > jsonLimits.nesting) {
        throw new Refusal(
          400,
          'badRequest',
          `Nested over ${jsonLimits.nesting} deep`,
        );
      }
      if (++values > jsonLimits.values) {
        throw new Refusal(413, 'tooLarge', `Over ${jsonLimits.values} values`);
      }
    }
  }
};

export const parseJsonBodies = (app: FastifyInstance): void => {
  const parse = app.getDefaultJsonParser('error', 'error');
  const largeBodies = createQueue();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    async (request: FastifyRequest, text: string) => {
      if (text.length > usualMaxBytes) {
        // Other requests are served between one large body and the next.
        await largeBodies(() => setImmediate());
      }
      checkJsonSize(text);
      return new Promise((resolve, reject) =>
        parse(request, text, (error, body) =>
          error ? reject(error) : resolve(body),
        ),
      );
    },
  );
};
