import type {SimulatorRig} from '../models';
import {createVirtualLink} from './link';

export const createSimulatorRig = (): SimulatorRig => ({
  link: createVirtualLink([]),
});
