import type {Advert} from './deviceLink';

/** Only a hint: a computer is known for sure by the serial in its settings. */
export const advertises = ({name}: Advert, serial: string): boolean =>
  name.endsWith(` ${serial}`);
