import type {Translation} from '../shape';
import {community} from './de/community';
import {computers} from './de/computers';
import {logbook} from './de/logbook';
import {server} from './de/server';
import {sync} from './de/sync';

export const de: Translation = {
  ...computers,
  ...logbook,
  ...sync,
  ...community,
  ...server,
  failure: {
    ...computers.failure,
    ...sync.failure,
    ...community.failure,
    ...server.failure,
  },
};
