import {createFrameDecoder, encodeFrame, splitIntoChunks} from '../protocol';
import type {Faults, VirtualComputer} from './computer';

/** The computer's end of one connection. */
export type Wire = {
  /** Takes one chunk from the phone. Replies come later, never during this call. */
  receive: (chunk: Uint8Array) => void;
  close: () => void;
};

export type WirePeer = {
  mtu: () => number;
  notify: (chunk: Uint8Array) => void;
  /** The computer dropped the link. */
  onDrop: () => void;
  /** How long a reply takes to begin. */
  latencyMs?: number;
};

/** The length of a dives reply up to the end of its `count`th dive. */
const bytesThroughDive = (reply: object, count: number | undefined): number =>
  count !== undefined && 'dives' in reply && Array.isArray(reply.dives)
    ? encodeFrame({dives: reply.dives.slice(0, count)}).length - ']}\n'.length
    : Infinity;

const digit = {zero: 48, seven: 55, eight: 56, nine: 57};

/** The chunk with its last digit turned into a 7, or a 7 into an 8. */
const altered = (chunk: Uint8Array): Uint8Array => {
  const at = chunk.reduce(
    (last, byte, index) =>
      byte >= digit.zero && byte <= digit.nine ? index : last,
    -1,
  );
  return chunk.map((byte, index) =>
    index !== at ? byte : byte === digit.seven ? digit.eight : digit.seven,
  );
};

/** What arrives of the nth chunk in one direction. */
const carried = (
  chunk: Uint8Array,
  nth: number,
  faults: Faults,
  direction: 'In' | 'Out',
): Uint8Array[] => {
  switch (nth) {
    case faults[`loseChunk${direction}`]:
      return [];
    case faults[`repeatChunk${direction}`]:
      return [chunk, chunk];
    case faults[`alterChunk${direction}`]:
      return [altered(chunk)];
    default:
      return [chunk];
  }
};

/** Carries frames in chunks, with the faults that the computer has been given. */
export const openWire = (computer: VirtualComputer, peer: WirePeer): Wire => {
  const counted = {
    bytesIn: 0,
    bytesOut: 0,
    chunksIn: 0,
    chunksOut: 0,
    requests: 0,
  };
  let decoder = createFrameDecoder();
  let open = true;

  const close = (): void => {
    if (open) {
      open = false;
      computer.linkClosed();
    }
  };

  const drop = (): void => {
    if (open) {
      close();
      peer.onDrop();
    }
  };

  const transmit = (bytes: Uint8Array, cutAt: number): void => {
    const {dropAfterBytesOut = Infinity} = computer.faults;
    const allowed = Math.min(
      cutAt,
      Math.max(0, dropAfterBytesOut - counted.bytesOut),
    );
    for (const chunk of splitIntoChunks(
      bytes.subarray(0, allowed),
      peer.mtu(),
    )) {
      carried(chunk, counted.chunksOut++, computer.faults, 'Out').forEach(
        each => open && peer.notify(each),
      );
    }
    counted.bytesOut += bytes.length;
    if (allowed <= bytes.length) {
      drop();
    }
  };

  const respond = (reply: object): void => {
    const {faults} = computer;
    const request = counted.requests++;
    const {garbageAtRequest: garbage, lateAtRequest: late} = faults;
    if (faults.vanishAfterWrite && 'ok' in reply) {
      computer.faults = {...faults, vanishAfterWrite: false, outOfRange: true};
      computer.onChange?.();
      drop();
    } else if (faults.silentAtRequest !== request) {
      const bytes =
        garbage?.request === request ? garbage.bytes : encodeFrame(reply);
      setTimeout(
        () => transmit(bytes, bytesThroughDive(reply, faults.dropAfterDives)),
        late?.request === request ? late.delayMs : (peer.latencyMs ?? 0),
      );
    }
  };

  const decode = (chunk: Uint8Array): {frame: unknown} | null => {
    try {
      return decoder.push(chunk);
    } catch {
      // Firmware reads on to the newline before it complains.
      decoder = {push: rest => (rest.includes(10) ? {frame: null} : null)};
      return decoder.push(chunk);
    }
  };

  return {
    receive: chunk => {
      if (!open) {
        return;
      }
      const {dropAfterBytesIn = Infinity} = computer.faults;
      const allowed = Math.max(0, dropAfterBytesIn - counted.bytesIn);
      counted.bytesIn += chunk.length;
      for (const each of carried(
        chunk.subarray(0, allowed),
        counted.chunksIn++,
        computer.faults,
        'In',
      )) {
        const request = decode(each);
        if (request) {
          decoder = createFrameDecoder();
          respond(computer.answer(request.frame));
        }
      }
      if (allowed <= chunk.length) {
        drop();
      }
    },
    close,
  };
};
