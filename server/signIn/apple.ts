import {createRemoteJWKSet, errors, jwtVerify, SignJWT} from 'jose';
import {createPrivateKey} from 'node:crypto';
import {z} from 'zod';
import type {AppleProof} from '../../protocol/http';
import type {RevokeApple} from '../accounts/purge';
import {hashToken} from '../accounts/sessions';
import {Refusal} from '../http/refusal';
import type {Settings} from '../settings';
import {notAccepted} from './challenges';

export const appleIssuer = 'https://appleid.apple.com';

const timeoutMs = 5000;

const tokensSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

export type AppleIdentity = {subject: string; refreshToken: string};

export type Apple = {
  verify: (proof: AppleProof, now: Date) => Promise<AppleIdentity>;
  revoke: RevokeApple;
};

export const requireApple = (apple: Apple | null): Apple => {
  if (!apple) {
    throw new Refusal(403, 'signInUnavailable', 'Apple is not set up');
  }
  return apple;
};

const unreachable = (): never => {
  throw new Refusal(502, 'serverUnreachable', 'Apple did not answer');
};

/** jose's plain error, like a time-out, means that the keys could not be fetched. */
const isTokenError = (error: unknown): error is Error =>
  error instanceof errors.JOSEError &&
  ![errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);

/** Null when it is not set up. `address` is where Apple answers. */
export const createApple = (
  settings: Settings,
  address: string,
): Apple | null => {
  const {APPLE_TEAM_ID: team, APPLE_BUNDLE_ID: bundle} = settings;
  const {APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: pem} = settings;
  if (!keyId && !pem) {
    return null;
  }
  if (!team || !bundle || !keyId || !pem) {
    throw new Error('Sign in with Apple needs all four APPLE_ settings.');
  }
  const privateKey = createPrivateKey(pem.replaceAll('\\n', '\n'));
  const publicKeys = createRemoteJWKSet(new URL('/auth/keys', address));

  const post = async (path: string, fields: object): Promise<Response> => {
    const secret = await new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(team)
      .setSubject(bundle)
      .setAudience(appleIssuer)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    return fetch(new URL(path, address), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: bundle,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(unreachable);
  };

  const claimsOf = (token: string, currentDate: Date) =>
    jwtVerify(token, publicKeys, {
      algorithms: ['RS256'],
      issuer: appleIssuer,
      audience: bundle,
      requiredClaims: ['sub', 'exp'],
      currentDate,
    }).then(
      ({payload}) => payload,
      error => {
        throw isTokenError(error) ? notAccepted(error.message) : unreachable();
      },
    );

  return {
    verify: async ({identityToken, authorizationCode, challenge}, now) => {
      const {sub, nonce} = await claimsOf(identityToken, now);
      // The phone's library gives Apple the nonce's SHA-256.
      if (!sub || nonce !== hashToken(challenge)) {
        throw notAccepted('The nonce is wrong');
      }
      const reply = await post('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      if (reply.status === 400) {
        throw notAccepted(`Apple refused the code: ${await reply.text()}`);
      }
      const tokens = await reply
        .json()
        .then(tokensSchema.parse)
        .catch(unreachable);
      if ((await claimsOf(tokens.id_token, now)).sub !== sub) {
        throw notAccepted('The code is of another user');
      }
      return {subject: sub, refreshToken: tokens.refresh_token};
    },

    revoke: async token => {
      const reply = await post('/auth/revoke', {
        token,
        token_type_hint: 'refresh_token',
      });
      if (!reply.ok) {
        throw new Error(`Apple answered ${reply.status} to a revocation`);
      }
    },
  };
};
