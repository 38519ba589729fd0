export type LinkFailure =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'locationOff'
  | 'bluetoothUnsupported'
  | 'notFound'
  | 'busy'
  | 'pairingFailed'
  | 'bondLost'
  | 'linkLost'
  | 'silent'
  | 'garbled'
  | 'replyTooLarge'
  | 'wrongComputer';

export type RadioState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** Why the radio can't be used, in the states in which it can't. */
export const radioFailures: Partial<Record<RadioState, LinkFailure>> = {
  off: 'bluetoothOff',
  denied: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
};

/** `address` differs from phone to phone. `name` ends in the computer's serial. */
export type Advert = {address: string; name: string};

export type ConnectionListener = {
  onChunk: (bytes: Uint8Array) => void;
  /** Called at most once, and not after `close`. With no reason, it is `linkLost`. */
  onLost: (reason?: Error) => void;
};

export type Connection = {
  /** Splits the bytes into chunks and resolves once the last is acknowledged. A failure closes the link. */
  send: (bytes: Uint8Array) => Promise<void>;
  /** Never rejects, and may be called twice. */
  close: () => Promise<void>;
};

export type ConnectOptions = {
  /** Leaves the diver time to answer the system's pairing prompt, if the computer wants a bond. */
  pairing?: boolean;
};

/** Moves bytes to and from dive computers. It fails only with a `Failure`. */
export type DeviceLink = {
  /** Reports the present state, then each change. Returns the way to stop. */
  watchRadio: (listener: (state: RadioState) => void) => () => void;
  /** Asks for permission if need be. Resolves when the signal aborts. */
  scan: (
    onFound: (advert: Advert) => void,
    signal: AbortSignal,
  ) => Promise<void>;
  /** Asks for permission if need be. An address that is open already is `busy`. */
  connect: (
    address: string,
    listener: ConnectionListener,
    options?: ConnectOptions,
  ) => Promise<Connection>;
};
