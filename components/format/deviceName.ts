import type {TFunction} from 'i18next';
import type {IconName} from '../../assets/icons';
import type {Device, DeviceModel} from '../../models';

export const deviceName = (
  t: TFunction,
  {model, serial, nickname}: Pick<Device, 'model' | 'serial' | 'nickname'>,
): string => nickname || t(`devices.names.${model}`, {serial});

export const deviceIcons: Record<DeviceModel, IconName> = {
  handset: 'computer',
  hud: 'mask',
  rebreather: 'rebreather',
  other: 'computer',
};

export const deviceNames = (t: TFunction, devices: Device[]): string =>
  devices.map(device => deviceName(t, device)).join(', ');
