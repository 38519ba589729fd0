import type {SimulatorLink} from '../models';
import {VirtualComputer} from './computer';
import {advertOf, createVirtualLink} from './link';
import {virtualModelNames} from './models';

/** One new computer of each model, on a radio that nothing else hears. */
export const createSimulatorLink = (): SimulatorLink => {
  const computers = virtualModelNames.map(name => new VirtualComputer(name));
  return {link: createVirtualLink(computers), adverts: computers.map(advertOf)};
};
