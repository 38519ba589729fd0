import type {FailureCode} from '../../../models';
import {accountFailures, accountStrings} from './account';
import {baseFailures, baseStrings} from './base';
import {communityFailures, communityStrings} from './community';
import {deviceStrings} from './devices';
import {logbookStrings} from './logbook';
import {photoFailures, photoStrings} from './photos';

export const en = {
  ...baseStrings,
  ...deviceStrings,
  ...logbookStrings,
  ...accountStrings,
  ...communityStrings,
  ...photoStrings,
  failure: {
    ...baseFailures,
    ...accountFailures,
    ...communityFailures,
    ...photoFailures,
  } satisfies Record<FailureCode, string>,
} as const;
