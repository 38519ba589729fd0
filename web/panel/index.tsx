import type {Fleet} from '../fleet';

export const mountPanel = (_fleet: Fleet): void => {};
