import type {Translation} from '../shape';
import {community} from './it/community';
import {computers} from './it/computers';
import {logbook} from './it/logbook';
import {server} from './it/server';
import {sync} from './it/sync';

export const it: Translation = {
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
