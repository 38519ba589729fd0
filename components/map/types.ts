import type {Coordinates} from '../../models';

export type Pin = Coordinates & {
  id: string;
  title: string;
  kind: 'spot' | 'shop';
};

export const pinIcons = {spot: 'pin', shop: 'shop'} as const;

/** What the system's map and the drawn one both take. */
export type MapProps = {
  pins: Pin[];
  onPinPress?: (pin: Pin) => void;
  chosen?: Coordinates | null;
  onChoose?: (position: Coordinates) => void;
  onCentreChange?: (centre: Coordinates) => void;
};
