import {randomUUID} from 'node:crypto';
import {localUrl} from '../../server/http/web';
import {communityAccess} from './communityAccess';
import {createPasskey} from './support/passkey';
import {changeOf, pullAll, putRecord} from './support/records';
import {formOf, jpeg, startServer} from './support/server';

const everyone = status => ({guest: status, owner: status, other: status});
const signedIn = {guest: 401, owner: 200, other: 200};
const at = (url, body) => async () => ({url, body});
const secret = 'Only the owner may read this';

const withSecretDive =
  (url, bodyOf) =>
  async ({owner}) => {
    const dive = await putRecord(owner, 'dive', {
      notes: secret,
      sampleCount: 3,
    });
    return {url, body: bodyOf?.(dive)};
  };

/** Sends an edit of the owner's record, naming the owner in the body. */
const uploadRow = (kind, url) => ({
  expect: signedIn,
  prepare: async ({owner}) => {
    const {id} = await putRecord(owner, kind);
    return {url, body: {changes: [changeOf(owner, kind, {id})]}};
  },
});

const noProof = {challenge: 'none', credential: {}};
const noAppleProof = {
  challenge: 'none',
  identityToken: 'none',
  authorizationCode: 'none',
};

const ownAccess = {
  'GET /health': {expect: everyone(200), prepare: at('/health')},
  'GET /.well-known/apple-app-site-association': {
    expect: everyone(404),
    prepare: at('/.well-known/apple-app-site-association'),
  },
  'GET /.well-known/assetlinks.json': {
    expect: everyone(404),
    prepare: at('/.well-known/assetlinks.json'),
  },
  'GET /profile': {expect: everyone(200), prepare: at('/profile')},
  'POST /auth/challenge': {
    expect: everyone(200),
    prepare: at('/auth/challenge', {purpose: 'passkey'}),
  },
  'POST /auth/passkey/register': {
    expect: everyone(401),
    prepare: at('/auth/passkey/register', noProof),
  },
  'POST /auth/passkey': {
    expect: everyone(401),
    prepare: at('/auth/passkey', noProof),
  },
  'POST /auth/apple': {
    expect: everyone(401),
    prepare: at('/auth/apple', noAppleProof),
  },
  'DELETE /auth/session': {expect: signedIn, prepare: at('/auth/session')},
  // It takes the session's id, which only the token's holder can work out.
  'DELETE /auth/sessions/:id': {
    expect: everyone(200),
    prepare: async ({owner}) => ({url: `/auth/sessions/${owner.id}`}),
  },
  'GET /account/sign-in': {expect: signedIn, prepare: at('/account/sign-in')},
  'POST /account/challenge': {
    expect: signedIn,
    prepare: at('/account/challenge', {purpose: 'addPasskey'}),
  },
  'POST /account/passkeys': {
    expect: {guest: 401, owner: 200, other: 403},
    prepare: async ({owner, server}) => {
      const {body} = await owner.send('POST', '/account/challenge', {
        purpose: 'addPasskey',
      });
      const credential = createPasskey(localUrl(server.app)).create(
        body.options,
      );
      return {url: '/account/passkeys', body: {...body, credential}};
    },
  },
  'DELETE /account/passkeys/:id': {
    expect: {guest: 401, owner: 200, other: 404},
    prepare: async ({owner, server}) => {
      for (let added = 0; added < 2; added++) {
        const {url, body} = await ownAccess['POST /account/passkeys'].prepare({
          owner,
          server,
        });
        await owner.send('POST', url, body);
      }
      const {body} = await owner.send('GET', '/account/sign-in');
      return {url: `/account/passkeys/${body.passkeyList[0].id}`};
    },
  },
  'POST /account/apple': {
    expect: {guest: 401, owner: 403, other: 403},
    prepare: at('/account/apple', noAppleProof),
  },
  'GET /accounts/:id': {
    expect: everyone(200),
    prepare: async ({owner}) => ({url: `/accounts/${owner.id}`}),
  },
  'GET /deletions/:id': {
    expect: everyone(200),
    prepare: async ({owner}) => ({url: `/deletions/${owner.id}`}),
  },
  'PUT /account': {
    expect: signedIn,
    prepare: async ({owner}) => ({
      url: '/account',
      body: {...owner.user, displayName: 'Renamed'},
    }),
  },
  'PATCH /account': {
    expect: signedIn,
    prepare: async ({owner}) => ({
      url: '/account',
      body: {id: owner.id, certCount: 9},
    }),
  },
  'DELETE /account': {expect: signedIn, prepare: at('/account')},
  'GET /changes': {expect: signedIn, prepare: withSecretDive('/changes')},
  'GET /dives': {expect: signedIn, prepare: withSecretDive('/dives')},
  'POST /samples': {
    expect: signedIn,
    prepare: withSecretDive('/samples', dive => ({diveIds: [dive.id]})),
  },
  'PUT /dives': uploadRow('dive', '/dives'),
  'PUT /gear': uploadRow('gear', '/gear'),
  'PUT /profiles': uploadRow('profile', '/profiles'),
  'PUT /devices': uploadRow('device', '/devices'),
  'POST /media': {
    expect: {guest: 401, owner: 200, other: 403},
    prepare: async ({owner}) => ({
      url: `/media?key=${await owner.addPhoto(randomUUID())}`,
      ...(await formOf(await jpeg())),
    }),
  },
  'GET /media/:key': {
    expect: {guest: 404, owner: 200, other: 404},
    prepare: async ({owner}) => {
      const key = await owner.addPhoto();
      await putRecord(owner, 'dive', {photoKeys: [key]});
      return {url: `/media/${key}`};
    },
  },
};

const table = {...ownAccess, ...communityAccess};

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const logbookOf = async owner => ({
  changes: await pullAll(owner),
  user: (await owner.send('GET', '/changes')).body.user,
});

test('every route has a row in the table, and every row a route', () => {
  expect([...server.routes].sort()).toEqual(Object.keys(table).sort());
});

describe.each(Object.entries(table))('%s', (route, row) => {
  const attempt = async caller => {
    const [owner, other] = [await server.addUser(), await server.addUser()];
    const {url, body, headers} = await row.prepare({server, owner, other});
    const before = await logbookOf(owner);
    const client = {guest: server.guest, owner, other}[caller];
    const reply = await client.send(route.split(' ')[0], url, body, headers);
    return {reply, owner, before};
  };

  test(`answers the owner ${row.expect.owner}`, async () => {
    expect((await attempt('owner')).reply.status).toBe(row.expect.owner);
  });

  test.each(['guest', 'other'])(
    'gives %s its due, and neither shows nor changes the owner’s logbook',
    async caller => {
      const {reply, owner, before} = await attempt(caller);
      expect(reply.status).toBe(row.expect[caller]);
      expect(await logbookOf(owner)).toEqual(before);
      const privateIds = before.changes
        .filter(({record}) => record?.notes === secret)
        .map(({id}) => id);
      for (const words of [secret, ...privateIds]) {
        expect(JSON.stringify(reply.body)).not.toContain(words);
      }
    },
  );
});

test('someone who has not finished Onboarding can neither sync nor post photos', async () => {
  const newcomer = await server.addUser({onboarded: false});
  expect((await newcomer.send('GET', '/changes')).status).toBe(403);
  await expect(newcomer.addPhoto()).rejects.toThrow('forbidden');
});
