import type {ReactElement} from 'react';

export const WarrantyStatus = (_props: {
  deviceId: string;
}): ReactElement | null => null;
