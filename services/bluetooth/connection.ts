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
/** What every link carries, whatever the system reports. */
const minMtu = 23;

/** One connection to one computer, from the first call to the last. */
export class GattConnection implements Connection {
  /** Set once closing begins. It resolves when the address is free again. */
  closed: Promise<void> | null = null;
  private mtu = minMtu;
  private readonly subscriptions: Subscription[] = [];
  private readonly sending = new Mutex();
  /** Ends the call in flight, which the library may never answer. */
  private interrupt = (): void => {};

  constructor(
    private readonly manager: BleManager,
    private readonly address: string,
    private readonly onClosed: () => void,
  ) {}

  async open(listener: ConnectionListener): Promise<void> {
    try {
      await this.connect();
    } catch (error) {
      await this.close();
      throw toFailure(error, 'notFound');
    }
    try {
      await this.prepare(listener);
    } catch (error) {
      await this.close();
      throw toFailure(error, 'linkLost');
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
        }
      } catch (error) {
        // Half a frame may lie in the computer, so nothing may follow it.
        this.close();
        throw toFailure(error, 'linkLost');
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
    const lose = (): void => {
      if (!this.closed) {
        this.close();
        if (opened) {
          onLost();
        }
      }
    };
    // Not earlier: a failed attempt to connect is reported as a disconnection too.
    this.subscriptions.push(manager.onDeviceDisconnected(address, lose));

    // iOS sets both by itself. A refusal of either only makes the link slower.
    if (Platform.OS === 'android') {
      await this.transact(id =>
        manager.requestConnectionPriorityForDevice(
          address,
          ConnectionPriority.High,
          id,
        ),
      ).catch(() => {});
      await this.transact(id =>
        manager.requestMTUForDevice(address, wantedMtu, id),
      ).catch(() => {});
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
            lose();
          } else if (characteristic?.value && !this.closed) {
            onChunk(toByteArray(characteristic.value));
          }
        },
      ),
    );
    opened = true;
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
      return await withTimeout(answer, 'silent', limitMs);
    } catch (error) {
      ignoreFailure(this.manager.cancelTransaction(transactionId));
      throw error;
    }
  }
}
