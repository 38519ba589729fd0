import type {FailureCode} from '../../models';
import {community} from './en/community';
import {computers} from './en/computers';
import {logbook} from './en/logbook';
import {server} from './en/server';
import {sync} from './en/sync';

export const en = {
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
} as const satisfies {
  failure: Record<FailureCode, string>;
  [group: string]: object;
};
