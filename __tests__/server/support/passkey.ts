import {isoCBOR} from '@simplewebauthn/server/helpers';
import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {accountRoutes} from '../../../protocol/http';
import {createBackend} from '../../../services/backend';

const sha256 = data => createHash('sha256').update(data).digest();
const text = bytes => Buffer.from(bytes).toString('base64url');
const [present, verified, attested] = [0x01, 0x04, 0x40];

/** A WebAuthn authenticator in software, with one ES256 passkey. */
export const createPasskey = (origin, id = randomBytes(16)) => {
  const keys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const {x, y} = keys.publicKey.export({format: 'jwk'});
  const coseKey = isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, new Uint8Array(Buffer.from(x, 'base64url'))],
      [-3, new Uint8Array(Buffer.from(y, 'base64url'))],
    ]),
  );
  const head = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const credential = response => ({
    id: text(id),
    rawId: text(id),
    type: 'public-key',
    response,
  });
  return {
    id,
    create: ({challenge, rp}) =>
      credential({
        clientDataJSON: text(
          JSON.stringify({type: 'webauthn.create', challenge, origin}),
        ),
        attestationObject: text(
          isoCBOR.encode(
            new Map([
              ['fmt', 'none'],
              ['attStmt', new Map()],
              [
                'authData',
                new Uint8Array([
                  ...head(rp.id, present + verified + attested),
                  ...Buffer.alloc(17),
                  id.length,
                  ...id,
                  ...coseKey,
                ]),
              ],
            ]),
          ),
        ),
      }),
    get: ({challenge, rpId}, {from = origin, unlocked = true} = {}) => {
      const client = JSON.stringify({
        type: 'webauthn.get',
        challenge,
        origin: from,
      });
      const data = head(rpId, unlocked ? present + verified : present);
      const signed = Buffer.concat([data, sha256(client)]);
      return credential({
        clientDataJSON: text(client),
        authenticatorData: text(data),
        signature: text(sign('sha256', signed, keys.privateKey)),
      });
    },
  };
};

/** Registers a passkey and finishes Onboarding, over HTTP alone. */
export const enrol = async (address, passkey = createPasskey(address)) => {
  const backend = createBackend(address);
  const {call} = backend;
  const {challenge, options} = await call(accountRoutes.challenge, {
    body: {purpose: 'register'},
  });
  const {token} = await call(accountRoutes.registerPasskey, {
    body: {challenge, credential: passkey.create(options)},
  });
  backend.setToken(token);
  const user = await call(accountRoutes.onboard, {
    body: {
      displayName: 'Test diver',
      accountType: 'diver',
      experienceLevel: 'advanced',
      certCount: 2,
      units: 'metric',
      language: null,
    },
  });
  return {id: user.id, user, token, call};
};
