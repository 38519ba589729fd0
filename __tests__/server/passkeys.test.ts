import {accountRoutes} from '../../protocol/http';
import {createPasskey, enrol} from './support/passkey';
import {startServer} from './support/server';

const origin = 'https://dives.example';
const fingerprint = Array(32).fill('FB').join(':');

let server;
let passkey;
let user;
beforeAll(async () => {
  server = await startServer({
    env: {
      PUBLIC_URL: origin,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_BUNDLE_ID: 'app.divelogging',
      ANDROID_PACKAGE: 'app.divelogging',
      ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
    },
  });
});
beforeEach(async () => {
  passkey = createPasskey(origin);
  user = await enrol(server.address, passkey);
});
afterAll(() => server.close());

const proof = async (sign = passkey.get, purpose = 'passkey') => {
  const {challenge, options} = await server.guest.call(
    accountRoutes.challenge,
    {body: {purpose}},
  );
  return {challenge, credential: sign({rpId: 'dives.example', ...options})};
};
const signIn = body =>
  server.guest.call(accountRoutes.signInWithPasskey, {body});

test('a registered passkey signs in to its own account', async () => {
  expect(await signIn(await proof())).toMatchObject({
    userId: user.id,
    user: {displayName: 'Test diver'},
  });
});

test('the Android app signs in by the hash of its certificate', async () => {
  const from = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
  const body = await proof(options => passkey.get(options, {from}));
  expect((await signIn(body)).userId).toBe(user.id);
});

test.each([
  [
    'another site',
    options => passkey.get(options, {from: 'https://a.example'}),
  ],
  ['another domain', options => passkey.get({...options, rpId: 'a.example'})],
  ['a locked phone', options => passkey.get(options, {unlocked: false})],
  ['another challenge', options => passkey.get({...options, challenge: 'AA'})],
  ['another key', options => createPasskey(origin, passkey.id).get(options)],
  ['an unknown passkey', options => createPasskey(origin).get(options)],
  ['a torn credential', options => ({...passkey.get(options), response: 7})],
  ['the demo’s stand-in', () => ({standInUser: ''})],
])('an assertion from %s is refused', async (_, sign) => {
  await expect(signIn(await proof(sign))).rejects.toThrow('signInFailed');
});

test('a challenge works once, for five minutes, for its own purpose', async () => {
  const [used, late] = [await proof(), await proof()];
  await signIn(used);
  await expect(signIn(used)).rejects.toThrow('signInFailed');
  await expect(signIn(await proof(passkey.get, 'register'))).rejects.toThrow(
    'signInFailed',
  );
  server.clock.aheadMs += 301_000;
  await expect(signIn(late)).rejects.toThrow('signInFailed');
});

test('registering another’s credential id takes nothing over', async () => {
  await expect(
    enrol(server.address, createPasskey(origin, passkey.id)),
  ).rejects.toThrow('signInFailed');
  expect((await signIn(await proof())).userId).toBe(user.id);
});

describe('adding and removing a passkey', () => {
  const add = async added => {
    const {challenge, options} = await user.call(
      accountRoutes.accountChallenge,
      {body: {purpose: 'addPasskey'}},
    );
    await user.call(accountRoutes.addPasskey, {
      body: {challenge, credential: added.create(options)},
    });
    return options;
  };

  test('either one opens the same account, and neither can overwrite the other', async () => {
    const second = createPasskey(origin);
    const options = await add(second);
    expect(options.excludeCredentials).toMatchObject([
      {id: passkey.id.toString('base64url')},
    ]);
    expect((await add(createPasskey(origin))).user.id).not.toBe(
      options.user.id,
    );
    for (const {get} of [passkey, second]) {
      expect((await signIn(await proof(get))).userId).toBe(user.id);
    }
  });

  test('a refused one adds nothing, and does not sign the diver out', async () => {
    const anothers = createPasskey(origin);
    await enrol(server.address, anothers);
    for (const refused of [createPasskey('https://a.example'), anothers]) {
      await expect(add(refused)).rejects.toThrow('signInNotAdded');
    }
    expect(await user.call(accountRoutes.signInMethods, {})).toMatchObject({
      passkeys: 1,
      apple: false,
    });
  });

  const list = async () =>
    (await user.call(accountRoutes.signInMethods, {})).passkeyList;
  const remove = ({id}) =>
    user.call(accountRoutes.removePasskey, {params: {id}});
  const statusFor = async ({token}) =>
    (
      await fetch(`${server.address}/changes`, {
        headers: {authorization: `Bearer ${token}`},
      })
    ).status;

  test('a stolen passkey, once removed, opens nothing, and the thief’s session ends', async () => {
    const spare = createPasskey(origin);
    await add(spare);
    const anothers = createPasskey(origin);
    await enrol(server.address, anothers);
    const bystander = await signIn(await proof(anothers.get));
    const thief = await signIn(await proof());
    const [stolen, kept] = await list();
    expect([stolen.lastUsedAt, kept.lastUsedAt]).toEqual([
      expect.any(String),
      null,
    ]);

    await remove(stolen);
    expect(await list()).toEqual([kept]);
    expect([await statusFor(thief), await statusFor(bystander)]).toEqual([
      401, 200,
    ]);
    await expect(signIn(await proof())).rejects.toThrow('signInFailed');
    expect((await signIn(await proof(spare.get))).userId).toBe(user.id);
  });

  test('the last way to sign in stays, even when both are removed at once', async () => {
    await add(createPasskey(origin));
    const results = await Promise.allSettled((await list()).map(remove));
    expect(results.flatMap(({reason}) => reason?.message ?? [])).toEqual([
      'forbidden',
    ]);
    expect(await list()).toHaveLength(1);
  });

  test('its challenge is no use without the token', async () => {
    const {challenge, options} = await user.call(
      accountRoutes.accountChallenge,
      {body: {purpose: 'addPasskey'}},
    );
    const body = {challenge, credential: createPasskey(origin).create(options)};
    await expect(
      server.guest.call(accountRoutes.registerPasskey, {body}),
    ).rejects.toThrow('signInFailed');
  });
});

test('a deleted account’s passkey opens nothing', async () => {
  await user.call(accountRoutes.deleteAccount, {});
  await expect(signIn(await proof())).rejects.toThrow('signInFailed');
});

test('the association files name the two apps', async () => {
  const file = async name =>
    (await server.guest.send('GET', `/.well-known/${name}`)).body;
  expect(await file('apple-app-site-association')).toEqual({
    webcredentials: {apps: ['TEAM123456.app.divelogging']},
    applinks: {
      details: [
        {
          appIDs: ['TEAM123456.app.divelogging'],
          components: [{'/': '/profile'}],
        },
      ],
    },
  });
  const [{relation, target}] = await file('assetlinks.json');
  expect(relation).toContain('delegate_permission/common.get_login_creds');
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'app.divelogging',
    sha256_cert_fingerprints: [fingerprint],
  });
});

test.each([
  ['nl-BE,de-CH;q=0.8,en;q=0.5', 'Tauchcomputer'],
  ['<b>', 'A diver shared gases'],
])(
  'without the app, a profile link’s page explains itself to a reader of %s',
  async (language, words) => {
    const reply = await fetch(`${server.address}/profile`, {
      headers: {'accept-language': language},
    });
    expect(await reply.text()).toContain(words);
  },
);
