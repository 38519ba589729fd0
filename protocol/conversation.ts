import type {WriteReply} from '../diving';
import {
  Failure,
  type DeviceLink,
  type Reading,
  type SettingValues,
} from '../models';
import {createFrameDecoder, encodeFrame, type Request} from './frames';
import {
  divesReplySchema,
  parseReading,
  parseReply,
  writeReplySchema,
} from './reading';

/** How long a computer may say nothing while a reply is due. */
export const silenceLimitMs = 5000;

/** An open link to one computer. After any failure it is closed. */
export type Conversation = {
  readSettings: () => Promise<Reading>;
  writeSettings: (values: SettingValues) => Promise<WriteReply>;
  /** Hands over each dive, unchecked, as soon as it has fully arrived. */
  listDives: (since: number, onDive: (dive: unknown) => void) => Promise<void>;
  close: () => Promise<void>;
};

type Exchange = {
  hear: (chunk: Uint8Array) => void;
  fail: (error: unknown) => void;
};

// Frames carry no id. So there is one request at a time, and any doubt about
// which request a byte answers ends the conversation.
export const openConversation = async (
  link: DeviceLink,
  address: string,
): Promise<Conversation> => {
  let exchange: Exchange | null = null;
  let ended: unknown = null;

  const end = (reason: unknown): void => {
    ended ??= reason;
    exchange?.fail(reason);
  };

  const connection = await link.connect(address, {
    onChunk: chunk =>
      exchange ? exchange.hear(chunk) : end(new Failure('garbled')),
    onLost: () => end(new Failure('linkLost')),
  });

  const exchangeFrames = (request: Request, onDive?: (dive: unknown) => void) =>
    new Promise<unknown>((resolve, reject) => {
      const decoder = createFrameDecoder(onDive);
      let silence: ReturnType<typeof setTimeout> | undefined;
      const awaitMore = (): void => {
        clearTimeout(silence);
        if (exchange === mine) {
          silence = setTimeout(
            () => end(new Failure('silent')),
            silenceLimitMs,
          );
        }
      };
      const finish = (): void => {
        clearTimeout(silence);
        exchange = null;
      };
      const mine: Exchange = {
        hear: chunk => {
          try {
            const reply = decoder.push(chunk);
            if (reply) {
              finish();
              // The reply can overtake the last chunk's acknowledgement.
              sent.then(() => resolve(reply.frame));
            } else {
              awaitMore();
            }
          } catch (error) {
            end(error);
          }
        },
        fail: error => {
          finish();
          reject(error);
        },
      };
      exchange = mine;
      const sent = connection.send(encodeFrame(request)).then(awaitMore, end);
    });

  let asking = false;
  const ask = async <Reply>(
    request: Request,
    parse: (frame: unknown) => Reply,
    onDive?: (dive: unknown) => void,
  ): Promise<Reply> => {
    if (asking) {
      throw new Failure('busy');
    }
    asking = true;
    try {
      if (ended) {
        throw ended;
      }
      return parse(await exchangeFrames(request, onDive));
    } catch (error) {
      end(error);
      await connection.close();
      throw error;
    } finally {
      asking = false;
    }
  };

  return {
    readSettings: () => ask({op: 'readSettings'}, parseReading),
    writeSettings: values =>
      ask({op: 'writeSettings', values}, frame =>
        parseReply(writeReplySchema, frame),
      ),
    listDives: async (since, onDive) => {
      await ask(
        {op: 'listDives', since},
        frame => parseReply(divesReplySchema, frame),
        onDive,
      );
    },
    close: () => {
      end(new Failure('cancelled'));
      return connection.close();
    },
  };
};
