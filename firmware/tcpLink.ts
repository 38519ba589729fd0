import {once} from 'node:events';
import {connect} from 'node:net';
import {Failure, type DeviceLink} from '../models';

const connectLimitMs = 5000;
/** How long the firmware gets to close its end, so that it sees the disconnect before the next connection. */
const closeLimitMs = 100;

/** `HOST:PORT`, with an IPv6 host in brackets. */
export const parseAddress = (
  text: string,
): {host: string; port: number} | null => {
  const [, ipv6, name, digits] =
    /^(?:\[([\da-f:.]+)\]|(\w[\w.-]*)):(\d+)$/i.exec(text) ?? [];
  const host = ipv6 ?? name;
  const port = Number(digits);
  return host && port >= 1 && port <= 65_535 ? {host, port} : null;
};

/** One socket stands for one Bluetooth connection. */
export const tcpLink: Pick<DeviceLink, 'connect'> = {
  connect: async (address, {onChunk, onLost}) => {
    const socket = connect({...parseAddress(address)!, noDelay: true});
    // Every error is followed by `close`.
    socket.on('error', () => {});
    const closed = new Promise<void>(resolve =>
      socket.on('close', () => resolve()),
    );
    try {
      await once(socket, 'connect', {
        signal: AbortSignal.timeout(connectLimitMs),
      });
    } catch (error) {
      socket.destroy();
      throw new Failure('notFound', error);
    }
    let open = true;
    socket.on('data', bytes => open && onChunk(bytes));
    closed.then(() => open && onLost());
    return {
      send: bytes =>
        new Promise((resolve, reject) =>
          socket.write(bytes, error =>
            error ? reject(new Failure('linkLost', error)) : resolve(),
          ),
        ),
      close: () => {
        open = false;
        socket.end();
        const timer = setTimeout(() => socket.destroy(), closeLimitMs);
        return closed.then(() => clearTimeout(timer));
      },
    };
  },
};
