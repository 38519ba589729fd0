import type {Translation} from '../shape';
import {community} from './fr/community';
import {computers} from './fr/computers';
import {logbook} from './fr/logbook';
import {server} from './fr/server';
import {sync} from './fr/sync';

export const fr: Translation = {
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
