import type {Translation} from '../shape';
import {community} from './ko/community';
import {computers} from './ko/computers';
import {logbook} from './ko/logbook';
import {server} from './ko/server';
import {sync} from './ko/sync';

export const ko: Translation = {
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
