/** Our own convention. A maker's firmware has to agree with it, or it with them. */
export const gatt = {
  service: 'd17e0001-5b1c-4f6a-9c53-7a0e6b2f48c1',
  write: 'd17e0002-5b1c-4f6a-9c53-7a0e6b2f48c1',
  notify: 'd17e0003-5b1c-4f6a-9c53-7a0e6b2f48c1',
} as const;

/** The largest MTU whose chunk still fits one radio packet. */
export const wantedMtu = 247;

const attHeaderBytes = 3;

export const splitIntoChunks = (
  bytes: Uint8Array,
  mtu: number,
): Uint8Array[] => {
  const size = Math.min(mtu, wantedMtu) - attHeaderBytes;
  return Array.from({length: Math.ceil(bytes.length / size)}, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
};
