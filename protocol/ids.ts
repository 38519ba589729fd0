import {v4, v5} from 'uuid';

const namespace = '6f1d3c52-8a47-4b0e-9d35-2c7e51a9b804';

export const newId = (): string => v4();

/** The same parts give the same id on every phone. */
export const derivedId = (...parts: (string | number)[]): string =>
  v5(JSON.stringify(parts), namespace);

export const deviceIdFor = (
  ownerId: string,
  {model, serial}: {model: string; serial: string},
): string => derivedId('device', ownerId, model, serial);
