import {Mutex} from 'async-mutex';
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {
  BleErrorCode,
  ConnectionPriority,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import {Failure, type Connection, type ConnectionListener} from '../../models';
import {gatt, splitIntoChunks, wantedMtu} from '../../protocol/gatt';
import {newId} from '../../protocol/ids';
import {bondFailure} from './bond';
import {
  callLimitMs,
  hasCode,
  withTimeout,
  ignoreFailure,
  toFailure,
} from './nativeCall';

const connectLimitMs = 8000;
/** Discovery is many round trips, on an interval that is still slow. */
const discoveryLimitMs = 15_000;
/** Bluetooth gives each step of a pairing 30 s, and a phone may ask twice: to pair, then for the code. */
const pairingLimitMs = 65_000;
/** What every link carries, whatever the system reports. */
const minMtu = 23;

/** One connection to one computer, from the first call to the last. */
export class GattConnection implements Connection {
  /** Set once closing begins. It resolves when the address is free again. */
  closed: Promise<void> | null = null;
  private mtu = minMtu;
  /** A computer that has acknowledged a write has the bond that it wants. */
  private acknowledged = false;
  private readonly subscriptions: Subscription[] = [];
  private readonly sending = new Mutex();
  /** Ends the call in flight, which the library may never answer. */
  private interrupt = (): void => {};

  constructor(
    private readonly manager: BleManager,
    private readonly address: string,
    private readonly pairing: boolean,
    private readonly onClosed: () => void,
  ) {}

  async open(listener: ConnectionListener): Promise<void> {
    try {
      await this.connect();
    } catch (error) {
      await this.close();
      throw toFailure(error, bondFailure(error) ?? 'notFound');
    }
    try {
      await this.prepare(listener);
    } catch (error) {
      await this.close();
      throw this.failureOf(error);
    }
  }

  /** Each write waits for the last: on iOS they take each other's acknowledgements. */
  send = (bytes: Uint8Array): Promise<void> =>
    this.sending.runExclusive(async () => {
      try {
        for (const chunk of splitIntoChunks(bytes, this.mtu)) {
          await this.transact(transactionId =>
            this.manager.writeCharacteristicWithResponseForDevice(
              this.address,
              gatt.service,
              gatt.write,
              fromByteArray(chunk),
              transactionId,
            ),
          );
          this.acknowledged = true;
        }
      } catch (error) {
        // Half a frame may lie in the computer, so nothing may follow it.
        this.close();
        throw this.failureOf(error);
      }
    });

  close = (): Promise<void> => {
    if (!this.closed) {
      this.interrupt();
      this.subscriptions.forEach(subscription => subscription.remove());
      this.closed = ignoreFailure(
        this.manager.cancelDeviceConnection(this.address),
      ).then(this.onClosed);
    }
    return this.closed;
  };

  /** Android often fails a first attempt at once (GATT status 133) and passes the next. */
  private connect(): Promise<unknown> {
    const attempt = () =>
      withTimeout(
        this.manager.connectToDevice(this.address, {timeout: connectLimitMs}),
        'notFound',
        connectLimitMs + callLimitMs,
      );
    return attempt().catch(error =>
      hasCode(
        error,
        BleErrorCode.DeviceConnectionFailed,
        BleErrorCode.DeviceDisconnected,
      )
        ? attempt()
        : Promise.reject(error),
    );
  }

  private async prepare({onChunk, onLost}: ConnectionListener): Promise<void> {
    const {manager, address} = this;
    let opened = false;
    // One fault can be reported several times, and so is our own closing.
    const lose = (error?: unknown): void => {
      if (!this.closed) {
        this.close();
        if (opened) {
          onLost(this.failureOf(error));
        }
      }
    };
    // Not earlier: a failed attempt to connect is reported as a disconnection too.
    // The event never has the reason, so the error of a call gets time to come first.
    this.subscriptions.push(
      manager.onDeviceDisconnected(address, () => setTimeout(lose, 100)),
    );

    // iOS sets both by itself. A refusal of either only makes the link slower.
    if (Platform.OS === 'android') {
      const carryOn = (error: unknown): void => {
        if (bondFailure(error)) {
          throw error;
        }
      };
      await this.transact(id =>
        manager.requestConnectionPriorityForDevice(
          address,
          ConnectionPriority.High,
          id,
        ),
      ).catch(carryOn);
      await this.transact(id =>
        manager.requestMTUForDevice(address, wantedMtu, id),
      ).catch(carryOn);
    }
    const {mtu} = await this.transact(
      id => manager.discoverAllServicesAndCharacteristicsForDevice(address, id),
      discoveryLimitMs,
    );
    this.requireOpen();
    this.mtu = Math.max(mtu, minMtu);
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(
        address,
        gatt.service,
        gatt.notify,
        (error, characteristic) => {
          if (error) {
            lose(error);
          } else if (characteristic?.value && !this.closed) {
            onChunk(toByteArray(characteristic.value));
          }
        },
      ),
    );
    opened = true;
  }

  private get awaitsPairing(): boolean {
    return this.pairing && !this.acknowledged;
  }

  private failureOf(error: unknown): Failure {
    const named = this.acknowledged ? undefined : bondFailure(error);
    const failure = toFailure(error, named ?? 'linkLost');
    // Android may answer a dismissed prompt with nothing, or only by hanging up.
    return this.awaitsPairing && ['linkLost', 'silent'].includes(failure.code)
      ? new Failure('pairingFailed', error)
      : failure;
  }

  private requireOpen(): void {
    if (this.closed) {
      throw new Failure('linkLost');
    }
  }

  /** Runs one call, and cancels it when it overruns or the link ends. */
  private async transact<Value>(
    call: (transactionId: string) => Promise<Value>,
    limitMs?: number,
  ): Promise<Value> {
    this.requireOpen();
    const transactionId = newId();
    const answer = new Promise<Value>((resolve, reject) => {
      this.interrupt = () => reject(new Failure('linkLost'));
      call(transactionId).then(resolve, reject);
    });
    try {
      return await withTimeout(
        answer,
        'silent',
        this.awaitsPairing ? pairingLimitMs : limitMs,
      );
    } catch (error) {
      ignoreFailure(this.manager.cancelTransaction(transactionId));
      throw error;
    }
  }
}
