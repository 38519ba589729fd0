import {failureCode, type FailureCode} from '../../models';

const permanent: FailureCode[] = [
  'badRequest',
  'tooLarge',
  'notYourPhoto',
  'notAnImage',
  'photoUnreadable',
  'recordUnreadable',
];

/** The reason to park an item. Any other failure is thrown on, and stops the round. */
export const reasonToPark = (error: unknown): FailureCode => {
  const failure = failureCode(error);
  if (!permanent.includes(failure)) {
    throw error;
  }
  return failure;
};
