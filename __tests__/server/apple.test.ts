import Fastify from 'fastify';
import {jwtVerify, SignJWT} from 'jose';
import {createHash, generateKeyPairSync, randomUUID} from 'node:crypto';
import {accountRoutes} from '../../protocol/http';
import {users} from '../../server/accounts/schema';
import {runHousekeeping} from '../../server/housekeeping';
import {production} from '../../server/production';
import {startServer} from './support/server';

const issuer = 'https://appleid.apple.com';
const bundle = 'app.divelogging';
const rsa = () => generateKeyPairSync('rsa', {modulusLength: 2048});
const appleKeys = rsa();
const teamKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});

const tokenOf = (claims, key = appleKeys.privateKey) =>
  new SignJWT({
    iss: issuer,
    aud: bundle,
    exp: Date.now() / 1000 + 600,
    ...claims,
  })
    .setProtectedHeader({alg: 'RS256', kid: 'apple'})
    .sign(key);

/** A mock of Apple's three endpoints, on loopback. */
const startApple = async () => {
  const app = Fastify();
  const apple = {codes: new Map(), revoked: [], down: false, app};
  app.addContentTypeParser('*', {parseAs: 'string'}, async (_, form) => {
    const fields = Object.fromEntries(new URLSearchParams(form));
    await jwtVerify(fields.client_secret, teamKeys.publicKey, {
      issuer: 'TEAM123456',
      audience: issuer,
      subject: fields.client_id,
    });
    if (apple.down) {
      throw new Error('down');
    }
    return fields;
  });
  app.get('/auth/keys', async () => ({
    keys: [{...appleKeys.publicKey.export({format: 'jwk'}), kid: 'apple'}],
  }));
  app.post('/auth/token', async ({body: {code}}, reply) => {
    const sub = apple.codes.get(code);
    return apple.codes.delete(code)
      ? {refresh_token: `refresh-${sub}`, id_token: await tokenOf({sub})}
      : reply.status(400).send({error: 'invalid_grant'});
  });
  app.post('/auth/revoke', async ({body: {token}}) => {
    apple.revoked.push(token);
    return '';
  });
  apple.address = await app.listen({host: '127.0.0.1', port: 0});
  return apple;
};

let apple;
let server;
let variant;
beforeAll(async () => {
  apple = await startApple();
  server = await startServer({
    variant: settings => (variant = production(settings, apple.address)),
    env: {
      LOG_LEVEL: 'silent',
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_BUNDLE_ID: bundle,
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: teamKeys.privateKey.export({
        format: 'pem',
        type: 'pkcs8',
      }),
    },
  });
});
afterEach(() => {
  apple.down = false;
  server.clock.aheadMs = 0;
});
afterAll(() => Promise.all([server.close(), apple.app.close()]));

const proofOf = async (sub, {challenge}, {claims, key, codeOf = sub} = {}) => {
  const nonce = createHash('sha256').update(challenge).digest('hex');
  const authorizationCode = randomUUID();
  if (codeOf) {
    apple.codes.set(authorizationCode, codeOf);
  }
  const identityToken = await tokenOf({sub, nonce, ...claims}, key);
  return {body: {challenge, identityToken, authorizationCode}};
};

const signIn = async (sub, fault) => {
  const {call} = server.guest;
  const asked = await call(accountRoutes.challenge, {body: {purpose: 'apple'}});
  return call(accountRoutes.signInWithApple, await proofOf(sub, asked, fault));
};

const addTo = async ({call}, sub, fault) => {
  const asked = await call(accountRoutes.accountChallenge, {
    body: {purpose: 'addApple'},
  });
  return call(accountRoutes.addApple, await proofOf(sub, asked, fault));
};

const deleteAccountOf = ({token}) =>
  server.clientWith(token).call(accountRoutes.deleteAccount);
const isStillHeld = async ({userId}) => {
  await runHousekeeping(server.context, variant.revokeApple);
  return (await server.db.select().from(users)).some(({id}) => id === userId);
};

test('the account is keyed on Apple’s subject', async () => {
  const first = await signIn('one');
  expect(first.user).toBeNull();
  expect((await signIn('one')).userId).toBe(first.userId);
  expect((await signIn('two')).userId).not.toBe(first.userId);
});

test.each([
  ['another signature', {key: rsa().privateKey}],
  ['another issuer', {claims: {iss: 'https://apple.example'}}],
  ['another app', {claims: {aud: 'app.other'}}],
  ['a past expiry', {claims: {exp: Date.now() / 1000 - 5}}],
  ['no expiry', {claims: {exp: undefined}}],
  ['another nonce', {claims: {nonce: 'replayed'}}],
  ['no nonce', {claims: {nonce: undefined}}],
  ['an unknown code', {codeOf: null}],
  ['another user’s code', {codeOf: 'two'}],
])('a token with %s is refused', async (_, fault) => {
  await expect(signIn('one', fault)).rejects.toThrow('signInFailed');
});

test('an added Apple ID opens that account, also one that once left Onboarding', async () => {
  await signIn('added');
  const user = await server.addUser();
  await addTo(user, 'added');
  await addTo(user, 'added');
  expect((await signIn('added')).userId).toBe(user.id);
  expect((await user.call(accountRoutes.signInMethods)).apple).toBe(true);
});

test('adding takes no other account’s Apple ID, replaces none, and signs nobody out', async () => {
  const [first, second] = [await server.addUser(), await server.addUser()];
  await addTo(first, 'taken');
  await expect(addTo(second, 'taken')).rejects.toThrow('appleIdTaken');
  await expect(addTo(first, 'another')).rejects.toThrow('appleIdTaken');
  await expect(addTo(second, 'free', {claims: {nonce: 'old'}})).rejects.toThrow(
    'signInNotAdded',
  );
  expect((await signIn('taken')).userId).toBe(first.id);
});

test('while Apple is down, the diver is asked to try again', async () => {
  apple.down = true;
  await expect(signIn('one')).rejects.toThrow('serverUnreachable');
});

test('deleting the account revokes it at Apple, as soon as Apple answers', async () => {
  const grant = await signIn('leaving');
  await deleteAccountOf(grant);
  apple.down = true;
  expect(await isStillHeld(grant)).toBe(true);
  apple.down = false;
  expect(await isStillHeld(grant)).toBe(false);
  expect(apple.revoked).toEqual(['refresh-leaving']);
});

test('the same Apple ID starts afresh, and Apple can’t delay a purge past 30 days', async () => {
  const grant = await signIn('returning');
  await deleteAccountOf(grant);
  expect((await signIn('returning')).userId).not.toBe(grant.userId);
  apple.down = true;
  server.clock.aheadMs = 26 * 86_400_000;
  expect(await isStillHeld(grant)).toBe(false);
});
