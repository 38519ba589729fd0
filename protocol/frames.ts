import {JSONParser, TokenType} from '@streamparser/json';
import {Failure, type SettingValues} from '../models';

export type Request =
  | {op: 'readSettings'}
  | {op: 'writeSettings'; values: SettingValues}
  | {op: 'listDives'; since: number};

export const frameLimits = {
  settingsBytes: 64 * 1024,
  diveBytes: 8 * 1024 * 1024,
  nesting: 16,
} as const;

const newline = 10;

export const encodeLine = (line: string): Uint8Array =>
  new TextEncoder().encode(`${line}\n`);

export const encodeFrame = (frame: unknown): Uint8Array =>
  encodeLine(JSON.stringify(frame));

/** A dive past the size limit, of which only `index` and `start` are kept. */
export class OversizedDive {
  constructor(readonly fields: unknown) {}
}

export type FrameDecoder = {
  /** Returns the frame once its newline has come. Throws only a `Failure`. */
  push: (chunk: Uint8Array) => {frame: unknown} | null;
};

/**
 * Decodes one frame from chunks. With `onDive`, each element of its `dives` is
 * handed over as it closes and then forgotten, so the size limit is per dive.
 * A dive past it loses its samples, and the later ones still come.
 */
export const createFrameDecoder = (
  onDive?: (dive: unknown) => void,
): FrameDecoder => {
  const {diveBytes, settingsBytes} = frameLimits;
  const maxBytes = onDive ? 2 * diveBytes : settingsBytes;
  const parser = new JSONParser({
    paths: onDive ? ['$', '$.dives.*', '$.dives.*.samples.*'] : ['$'],
  });
  let bytesHeld = 0;
  let nesting = 0;
  let whole: {frame: unknown} | null = null;

  parser.onToken = ({token}) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      nesting += 1;
    } else if (
      token === TokenType.RIGHT_BRACE ||
      token === TokenType.RIGHT_BRACKET
    ) {
      nesting -= 1;
    }
    if (nesting > frameLimits.nesting) {
      throw new Failure('replyTooLarge');
    }
  };
  parser.onValue = ({value, parent, stack}) => {
    if (stack.length === 0) {
      whole = {frame: value};
    } else if (stack.length === 2 && Array.isArray(parent)) {
      parent.pop();
      const oversized = bytesHeld > diveBytes;
      bytesHeld = 0;
      onDive?.(
        oversized
          ? new OversizedDive({
              index: Object(value).index,
              start: Object(value).start,
            })
          : value,
      );
    } else if (bytesHeld > diveBytes && Array.isArray(parent)) {
      parent.length = 0;
      bytesHeld = diveBytes + 1;
    }
  };

  return {
    push: chunk => {
      const end = chunk.indexOf(newline);
      const body = end < 0 ? chunk : chunk.subarray(0, end);
      bytesHeld += body.length;
      if (bytesHeld > maxBytes) {
        throw new Failure('replyTooLarge');
      }
      try {
        parser.write(body);
      } catch (error) {
        throw error instanceof Failure ? error : new Failure('garbled', error);
      }
      if (end < 0) {
        return null;
      }
      if (!whole || end !== chunk.length - 1) {
        throw new Failure('garbled');
      }
      return whole;
    },
  };
};
