import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import {Failure, type Authenticator, type PasskeyJson} from '../../models';

/** A browser does not tell a closed sheet from a missing passkey. */
const asCredential = (signing: Promise<object>): Promise<PasskeyJson> =>
  signing.then(
    credential => ({...credential}),
    (error: Error) => {
      const declined = error.name === 'NotAllowedError';
      throw new Failure(declined ? 'signInFailed' : 'signInUnavailable', error);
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
