import {appleAuth} from '@invertase/react-native-apple-authentication';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import {
  Failure,
  type AppleCredential,
  type Authenticator,
  type FailureCode,
  type PasskeyJson,
} from '../../models';

const passkeyFailures: Record<string, FailureCode> = {
  UserCancelled: 'cancelled',
  CredentialAlreadyExists: 'passkeyExists',
  NotSupported: 'signInUnavailable',
  BadConfiguration: 'signInUnavailable',
  NoCreateOption: 'signInUnavailable',
};

/** The library may leave out what WebAuthn's JSON form requires. */
const asCredential = (signing: Promise<{id: string}>): Promise<PasskeyJson> =>
  signing.then(
    result => ({rawId: result.id, type: 'public-key', ...result}),
    (error: PasskeyError) => {
      throw new Failure(passkeyFailures[error.error] ?? 'signInFailed', error);
    },
  );

/** No scope is asked for: the app needs neither name nor address. */
const signWithApple = async (nonce: string): Promise<AppleCredential> => {
  const {identityToken, authorizationCode, user} = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [],
      nonce,
    })
    .catch((error: {code?: string}) => {
      const closed = error.code === appleAuth.Error.CANCELED;
      throw new Failure(closed ? 'cancelled' : 'signInFailed', error);
    });
  if (!identityToken || !authorizationCode) {
    throw new Failure('signInFailed');
  }
  return {identityToken, authorizationCode, appleUser: user};
};

export const authenticator: Authenticator = {
  createPasskey: options =>
    asCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
  signWithPasskey: options =>
    asCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
  signWithApple: appleAuth.isSupported ? signWithApple : null,
  // An error or "not found" must not lock a diver out where there is no network.
  isAppleRevoked: appleUser =>
    appleAuth.getCredentialStateForUser(appleUser).then(
      state => state === appleAuth.State.REVOKED,
      () => false,
    ),
};
