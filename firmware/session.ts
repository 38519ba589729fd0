import {Failure, type Connection, type DeviceLink} from '../models';
import {frameLimits, openDeviceClient, type DeviceClient} from '../protocol';

/** A board or its bridge may need a moment after a disconnect. */
const reconnectLimitMs = 3000;

export const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

export type Exchange = {request: string; reply: string};

/** The app's own client, connected whenever it is needed, with a transcript of what passes. */
export class Session {
  transcript: Exchange[] = [];
  /** Sends requests one byte at a time. */
  bytewise = false;
  /** Once it aborts, no further request begins. */
  interrupt: AbortSignal | null = null;
  private client: DeviceClient | null = null;
  private connection: Connection | null = null;

  constructor(
    private readonly link: Pick<DeviceLink, 'connect'>,
    readonly address: string,
  ) {}

  async connected(): Promise<DeviceClient> {
    if (this.interrupt?.aborted) {
      throw new Failure('cancelled');
    }
    const deadline = this.connection ? Date.now() + reconnectLimitMs : 0;
    while (!this.client) {
      try {
        this.client = await openDeviceClient(
          {connect: this.connect},
          this.address,
        );
      } catch (error) {
        if (Date.now() >= deadline) {
          throw error;
        }
        await pause(50);
      }
    }
    return this.client;
  }

  async disconnect(): Promise<void> {
    await this.client?.close();
    this.client = null;
  }

  /** Waits for no reply. */
  async sendAndDisconnect(text: string): Promise<void> {
    await this.connected();
    await this.send(new TextEncoder().encode(text));
    await this.disconnect();
  }

  private connect: DeviceLink['connect'] = async (address, listener) => {
    const decoder = new TextDecoder();
    this.connection = await this.link.connect(address, {
      ...listener,
      onChunk: chunk => {
        const exchange = this.transcript.at(-1);
        if (exchange && exchange.reply.length <= frameLimits.settingsBytes) {
          exchange.reply += decoder.decode(chunk, {stream: true});
        }
        listener.onChunk(chunk);
      },
    });
    return {send: this.send, close: this.connection.close};
  };

  private send = async (bytes: Uint8Array): Promise<void> => {
    const {send} = this.connection!;
    this.transcript.push({request: new TextDecoder().decode(bytes), reply: ''});
    if (!this.bytewise) {
      return send(bytes);
    }
    for (const byte of bytes) {
      // Without a pause, TCP would join the bytes again.
      await pause(2);
      await send(Uint8Array.of(byte));
    }
  };
}
