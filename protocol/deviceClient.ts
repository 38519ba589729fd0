import type {WriteReply} from '../diving';
import {
  Failure,
  type ConnectionListener,
  type ConnectOptions,
  type DeviceLink,
  type Reading,
  type SettingValues,
} from '../models';
import {
  createFrameDecoder,
  encodeFrame,
  encodeLine,
  type Request,
} from './frames';
import {
  divesReplySchema,
  parseReading,
  parseReply,
  writeReplySchema,
} from './reading';

/** How long a computer may say nothing while a reply is due. */
const silenceLimitMs = 5000;

/** An open link to one computer. After any failure it is closed. */
export type DeviceClient = {
  readSettings: () => Promise<Reading>;
  writeSettings: (values: SettingValues) => Promise<WriteReply>;
  /** Hands over each dive, unchecked, as soon as it has fully arrived. */
  listDives: (since: number, onDive: (dive: unknown) => void) => Promise<void>;
  /** For the firmware check: sends any text as a request, and returns the reply unchecked. */
  sendLine: (line: string) => Promise<unknown>;
  /** Throws why the link has closed, if it has. */
  assertOpen: () => void;
  close: () => Promise<void>;
};

type Exchange = {
  onChunk: (chunk: Uint8Array) => void;
  fail: (error: unknown) => void;
};

// Frames carry no id. So there is one request at a time, and a byte that may
// belong to another request closes the link.
export const openDeviceClient = async (
  link: Pick<DeviceLink, 'connect'>,
  address: string,
  options?: ConnectOptions,
): Promise<DeviceClient> => {
  let exchange: Exchange | null = null;
  let ended: unknown = null;

  const end = (reason: unknown): void => {
    ended ??= reason;
    exchange?.fail(reason);
  };

  const listener: ConnectionListener = {
    onChunk: chunk =>
      exchange ? exchange.onChunk(chunk) : end(new Failure('garbled')),
    onLost: (reason = new Failure('linkLost')) => end(reason),
  };
  const connection = await link.connect(address, listener, options);

  const exchangeFrames = (
    request: Uint8Array,
    onDive?: (dive: unknown) => void,
  ) =>
    new Promise<unknown>((resolve, reject) => {
      const decoder = createFrameDecoder(onDive);
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const restartTimeout = (): void => {
        clearTimeout(timeout);
        if (exchange === current) {
          timeout = setTimeout(
            () => end(new Failure('silent')),
            silenceLimitMs,
          );
        }
      };
      const finish = (): void => {
        clearTimeout(timeout);
        exchange = null;
      };
      const current: Exchange = {
        onChunk: chunk => {
          try {
            const reply = decoder.push(chunk);
            if (reply) {
              finish();
              // The reply can overtake the last chunk's acknowledgement.
              sent.then(() => resolve(reply.frame));
            } else {
              restartTimeout();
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
      exchange = current;
      const sent = connection.send(request).then(restartTimeout, end);
    });

  const assertOpen = (): void => {
    if (ended) {
      throw ended;
    }
  };

  let busy = false;
  const sendRequest = async <Reply>(
    request: Request | string,
    parse: (frame: unknown) => Reply,
    onDive?: (dive: unknown) => void,
  ): Promise<Reply> => {
    if (busy) {
      throw new Failure('busy');
    }
    busy = true;
    try {
      assertOpen();
      const bytes =
        typeof request === 'string'
          ? encodeLine(request)
          : encodeFrame(request);
      return parse(await exchangeFrames(bytes, onDive));
    } catch (error) {
      end(error);
      await connection.close();
      throw error;
    } finally {
      busy = false;
    }
  };

  return {
    assertOpen,
    readSettings: () => sendRequest({op: 'readSettings'}, parseReading),
    writeSettings: values =>
      sendRequest({op: 'writeSettings', values}, frame =>
        parseReply(writeReplySchema, frame),
      ),
    listDives: async (since, onDive) => {
      await sendRequest(
        {op: 'listDives', since},
        frame => parseReply(divesReplySchema, frame),
        onDive,
      );
    },
    sendLine: line => sendRequest(line, frame => frame),
    close: () => {
      end(new Failure('cancelled'));
      return connection.close();
    },
  };
};
