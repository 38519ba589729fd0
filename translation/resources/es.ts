import type {Translation} from '../shape';
import {community} from './es/community';
import {computers} from './es/computers';
import {logbook} from './es/logbook';
import {server} from './es/server';
import {sync} from './es/sync';

export const es: Translation = {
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
