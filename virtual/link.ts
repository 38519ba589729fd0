import {
  Failure,
  radioFailures,
  type Advert,
  type DeviceLink,
  type RadioState,
} from '../models';
import {splitIntoChunks, wantedMtu} from '../protocol';
import type {VirtualComputer} from './computer';
import {openWire} from './wire';

export type VirtualLink = DeviceLink & {setRadio: (state: RadioState) => void};

export const advertOf = (computer: VirtualComputer): Advert => ({
  address: `virtual-${computer.name}`,
  name: `${computer.model.label} ${computer.state.serial}`,
});

const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

/** A radio with these computers in range. */
export const createVirtualLink = (
  computers: VirtualComputer[],
  {mtu = wantedMtu, latencyMs = 0} = {},
): VirtualLink => {
  const watchers = new Set<(state: RadioState) => void>();
  const dropByAddress = new Map<string, () => void>();
  let radio: RadioState = 'on';

  const inRange = async (): Promise<VirtualComputer[]> => {
    await pause(latencyMs);
    const failure = radioFailures[radio];
    if (failure) {
      throw new Failure(failure);
    }
    return computers.filter(computer => !computer.faults.outOfRange);
  };

  return {
    setRadio: state => {
      radio = state;
      watchers.forEach(watcher => watcher(state));
      if (state !== 'on') {
        dropByAddress.forEach(drop => drop());
      }
    },

    watchRadio: watcher => {
      watchers.add(watcher);
      watcher(radio);
      return () => watchers.delete(watcher);
    },

    scan: async (onFound, signal) => {
      const found = await inRange();
      if (!signal.aborted) {
        const stopped = new Promise(resolve =>
          signal.addEventListener('abort', resolve),
        );
        found.forEach(computer => onFound(advertOf(computer)));
        await stopped;
      }
    },

    connect: async (address, listener) => {
      const computer = (await inRange()).find(
        each => advertOf(each).address === address,
      );
      if (!computer) {
        throw new Failure('notFound');
      }
      if (dropByAddress.has(address)) {
        throw new Failure('busy');
      }
      const isOpen = (): boolean => dropByAddress.get(address) === drop;
      const close = (): void => {
        if (isOpen()) {
          dropByAddress.delete(address);
          wire.close();
        }
      };
      const drop = (): void => {
        close();
        listener.onLost();
      };
      const wire = openWire(computer, {
        mtu: () => mtu,
        latencyMs,
        notify: listener.onChunk,
        onDrop: drop,
      });
      dropByAddress.set(address, drop);
      return {
        send: async bytes => {
          for (const chunk of splitIntoChunks(bytes, mtu)) {
            await Promise.resolve();
            if (!isOpen()) {
              throw new Failure('linkLost');
            }
            wire.receive(chunk);
          }
        },
        close: async () => close(),
      };
    },
  };
};
