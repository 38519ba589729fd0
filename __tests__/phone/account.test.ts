import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {accountRoutes} from '../../protocol/http';
import {reportCrash} from '../../services/crashes';
import {keychain} from '../../services/keychain';
import {watchSyncTriggers} from '../../services/network';
import {authenticator} from '../../services/signIn';
import {signInWith} from '../../store/session';
import {diver, startApp, until} from '../support/app';
import {phone} from '../support/phone/natives';

const mockRecordError = jest.fn();
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: (...parts) => mockRecordError(...parts),
}));

const {Passkey, RNAppleAuthModule} = NativeModules;
const options = {challenge: 'Y2hhbGxlbmdl', rpId: 'dives.example'};

test('the token lies in the keychain, on this device only', async () => {
  await keychain.write('secret');
  expect([...phone.keychain.values()]).toMatchObject([
    {
      password: 'secret',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  ]);
  expect(await keychain.read()).toBe('secret');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('a passkey signs the server’s challenge, in the form that the server reads', async () => {
  const signed = {id: 'aWQ', response: {signature: 'c2ln'}};
  Passkey.get.mockResolvedValue(
    Platform.select({ios: signed, android: JSON.stringify(signed)}),
  );
  expect(await authenticator.signWithPasskey(options)).toEqual({
    ...signed,
    rawId: 'aWQ',
    type: 'public-key',
  });
  expect(JSON.parse(Passkey.get.mock.lastCall[0])).toMatchObject(options);
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'signInFailed'],
  ['BadConfiguration', 'signInUnavailable'],
])('a passkey sheet that ends with %s is %s', async (code, failure) => {
  Passkey.get.mockRejectedValue({code});
  await expect(authenticator.signWithPasskey(options)).rejects.toThrow(failure);
});

if (Platform.OS === 'ios') {
  test('Apple is given the nonce, and closing its sheet is no failure', async () => {
    const credential = {identityToken: 'token', authorizationCode: 'code'};
    RNAppleAuthModule.performRequest.mockResolvedValue(credential);
    expect(await authenticator.signWithApple('nonce')).toEqual(credential);
    expect(RNAppleAuthModule.performRequest).toHaveBeenCalledWith(
      expect.objectContaining({nonce: 'nonce', requestedScopes: []}),
    );
    RNAppleAuthModule.performRequest.mockRejectedValue({code: '1001'});
    await expect(authenticator.signWithApple('n')).rejects.toThrow('cancelled');
  });

  describe('after Sign in with Apple', () => {
    const [revoked, authorized, notFound] = [0, 1, 2];
    const {getCredentialStateForUser} = RNAppleAuthModule;
    const listeners = new Set();
    let app;
    const start = async setup => {
      app = await startApp({
        authenticator,
        watchSyncTriggers: listener => {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
        ...setup,
      });
    };
    const returnToApp = () => {
      listeners.forEach(listener => listener('return'));
      return new Promise(resolve => setTimeout(resolve, 20));
    };

    beforeEach(async () => {
      getCredentialStateForUser.mockResolvedValue(authorized);
      RNAppleAuthModule.performRequest.mockResolvedValue({
        identityToken: 'token',
        authorizationCode: 'code',
        user: 'apple-user',
      });
      await start({user: null});
      const {call} = app.backend;
      const replies = new Map([
        [accountRoutes.challenge, {challenge: 'nonce'}],
        [
          accountRoutes.signInWithApple,
          {token: 'session', user: diver, serverTime: new Date().toISOString()},
        ],
      ]);
      app.backend.call = jest.fn(async route => replies.get(route) ?? call());
      await app.run(signInWith('apple'));
    });
    afterEach(() => app.store.stop());

    test('revoking it in the settings ends the session, and no other answer does', async () => {
      getCredentialStateForUser
        .mockResolvedValueOnce(authorized)
        .mockResolvedValueOnce(notFound)
        .mockRejectedValueOnce(new Error('No network'))
        .mockResolvedValueOnce(revoked);
      for (const user of [diver, diver, diver, null]) {
        await returnToApp();
        expect(app.state().session.user).toEqual(user);
      }
      expect(getCredentialStateForUser).toHaveBeenLastCalledWith('apple-user');
      expect(app.backend.call).toHaveBeenCalledWith(accountRoutes.signOut, {});
      expect(app.disk.token).toBeNull();
    });

    test('revoking it while the app is closed ends the session at the next start', async () => {
      app.store.stop();
      getCredentialStateForUser.mockImplementation(
        () => new Promise(resolve => setTimeout(resolve, 20, revoked)),
      );
      await start({disk: app.disk});
      await until(app.store, ({session}) => session.refused);
      expect(app.state().session.user).toBeNull();
    });
  });
} else {
  test('Sign in with Apple is not offered', () => {
    expect(authenticator.signWithApple).toBeNull();
  });
}

test('leaving airplane mode is a chance to sync, and asks no third party', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});
  const chances = [];
  const stop = watchSyncTriggers(chance => chances.push(chance));
  await new Promise(resolve => setTimeout(resolve));
  for (const isConnected of [true, false, true, true]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: isConnected ? 'wifi' : 'none',
      isConnected,
    });
  }
  stop();
  expect(chances).toEqual(['return']);
  expect(fetched).not.toHaveBeenCalled();
});

test('a crash is reported only where Crashlytics is linked, and its failure is silent', () => {
  const error = new Error('Lost the buoy');
  reportCrash(error);
  expect(mockRecordError).not.toHaveBeenCalled();

  NativeModules.NativeRNFBTurboCrashlytics = {};
  mockRecordError.mockImplementation(() => {
    throw new Error('No Firebase app');
  });
  expect(() => reportCrash(error)).not.toThrow();
  expect(mockRecordError).toHaveBeenCalledWith('crashlytics', error);
});
