import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import {
  Failure,
  type Authenticator,
  type FailureCode,
  type PasskeyJson,
} from '../../models';

const failures: Record<string, FailureCode> = {
  // A browser does not tell a closed sheet from a missing passkey.
  NotAllowedError: 'signInFailed',
  InvalidStateError: 'passkeyExists',
};

const asCredential = (signing: Promise<object>): Promise<PasskeyJson> =>
  signing.then(
    credential => ({...credential}),
    (error: Error) => {
      throw new Failure(failures[error.name] ?? 'signInUnavailable', error);
    },
  );

export const authenticator: Authenticator = {
  createPasskey: options =>
    asCredential(
      startRegistration({optionsJSON: options as unknown as CreationOptions}),
    ),
  signWithPasskey: options =>
    asCredential(
      startAuthentication({optionsJSON: options as unknown as RequestOptions}),
    ),
  signWithApple: null,
};
