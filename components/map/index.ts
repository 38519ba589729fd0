export * from './PinMap';
export * from './PositionPicker';
export type {Pin} from './types';
