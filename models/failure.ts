import type {BackendFailure} from './backend';
import type {CommunityFailure} from './community';
import type {LinkFailure} from './deviceLink';
import type {StoreFailure} from './localStore';
import type {PhotoFailure} from './photos';

/** Every way in which work can fail. Each has a message that says what to do. */
export type FailureCode =
  | LinkFailure
  | StoreFailure
  | PhotoFailure
  | BackendFailure
  | CommunityFailure
  | 'cancelled'
  | 'unexpected';

export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, cause?: unknown) {
    super(code, {cause});
    this.code = code;
  }
}

export const failureCode = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'unexpected';

export type Result<Value> =
  {ok: true; value: Value} | {ok: false; failure: FailureCode};
