import {failureCode, type FailureCode} from '../../models';

const permanent: FailureCode[] = [
  'badRequest',
  'tooLarge',
  'notYourPhoto',
  'photosOverLimit',
  'notAnImage',
  'photoUnreadable',
  'recordUnreadable',
];

/** The server has no room. The edit stays queued, and goes when there is. */
export const isOutOfSpace = (failure: FailureCode | null): boolean =>
  failure === 'quotaExceeded' || failure === 'serverFull';

/** The reason to park an item. Any other failure is thrown on, and stops the round. */
export const reasonToPark = (error: unknown): FailureCode => {
  const failure = failureCode(error);
  if (!permanent.includes(failure)) {
    throw error;
  }
  return failure;
};
