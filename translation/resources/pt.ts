import type {Translation} from '../shape';
import {community} from './pt/community';
import {computers} from './pt/computers';
import {logbook} from './pt/logbook';
import {server} from './pt/server';
import {sync} from './pt/sync';

export const pt: Translation = {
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
