import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import {eq} from 'drizzle-orm';
import type {PasskeyJson} from '../../models';
import {passkeys} from '../accounts/schema';
import type {Context} from '../context';
import type {Db} from '../database';
import {challengeLifeMs, notAccepted, type Challenge} from './challenges';

const appName = 'Dive Logging';

/** ES256 and RS256, which every platform's passkeys offer. */
const supportedAlgorithmIDs = [-7, -257];

const bytesOf = (base64url: string): Uint8Array<ArrayBuffer> =>
  new Uint8Array(Buffer.from(base64url, 'base64url'));

/** An Android app's origin is the hash of its signing certificate. */
const androidOrigin = (fingerprint: string): string => {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
};

const refuse = (error: Error): never => {
  throw notAccepted(error.message.slice(0, 200));
};

export type Passkeys = {
  options: (challenge: Challenge) => Promise<PasskeyJson>;
  /** Stores the passkey for the challenge's user. */
  register: (tx: Db, challenge: Challenge, credential: object) => Promise<void>;
  /** Returns the user's id, and locks the passkey until `tx` ends. */
  verify: (tx: Db, challenge: Challenge, credential: object) => Promise<string>;
};

export const createPasskeys = (
  {db, now, settings}: Context,
  publicUrl: () => URL,
): Passkeys => {
  const expectations = (challenge: Challenge) => ({
    expectedChallenge: challenge.value,
    expectedRPID: publicUrl().hostname,
    expectedOrigin: [
      publicUrl().origin,
      ...settings.ANDROID_CERT_SHA256.map(androidOrigin),
    ],
    requireUserVerification: true,
  });

  return {
    options: async ({purpose, value, userId}) => {
      const common = {
        rpID: publicUrl().hostname,
        challenge: bytesOf(value),
        timeout: challengeLifeMs,
      };
      // The date tells apart the passkeys of several accounts.
      const name = `${appName} ${now().toISOString().slice(0, 10)}`;
      const options =
        purpose !== 'passkey'
          ? await generateRegistrationOptions({
              ...common,
              supportedAlgorithmIDs,
              rpName: appName,
              // No userID, so each passkey gets a random one. iOS before 17.4 ignores
              // this list, and would overwrite a passkey that has the same.
              excludeCredentials: await db
                .select({id: passkeys.id})
                .from(passkeys)
                .where(eq(passkeys.userId, userId)),
              userName: name,
              userDisplayName: name,
              authenticatorSelection: {
                residentKey: 'required',
                userVerification: 'required',
              },
            })
          : await generateAuthenticationOptions({
              ...common,
              userVerification: 'required',
            });
      return {...options};
    },

    register: async (tx, challenge, credential) => {
      const {registrationInfo} = await verifyRegistrationResponse({
        ...expectations(challenge),
        supportedAlgorithmIDs,
        response: credential as RegistrationResponseJSON,
      }).catch(refuse);
      if (!registrationInfo) {
        throw notAccepted('The passkey is not valid');
      }
      const {id, publicKey, counter} = registrationInfo.credential;
      const [added] = await tx
        .insert(passkeys)
        .values({
          id,
          userId: challenge.userId,
          counter,
          createdAt: now(),
          publicKey: Buffer.from(publicKey).toString('base64url'),
        })
        .onConflictDoNothing()
        .returning();
      if (!added) {
        throw notAccepted('The passkey is already registered');
      }
    },

    verify: async (tx, challenge, credential) => {
      const response = credential as AuthenticationResponseJSON;
      const [known] =
        typeof response.id === 'string'
          ? await tx
              .select()
              .from(passkeys)
              .where(eq(passkeys.id, response.id))
              .for('update')
          : [];
      if (!known) {
        throw notAccepted('The passkey is not registered');
      }
      const {verified, authenticationInfo} = await verifyAuthenticationResponse(
        {
          ...expectations(challenge),
          response,
          credential: {...known, publicKey: bytesOf(known.publicKey)},
        },
      ).catch(refuse);
      if (!verified) {
        throw notAccepted('The signature is wrong');
      }
      await tx
        .update(passkeys)
        .set({counter: authenticationInfo.newCounter, lastUsedAt: now()})
        .where(eq(passkeys.id, known.id));
      return known.userId;
    },
  };
};
