import type {z} from 'zod';

export type BackendFailure =
  | 'offline'
  | 'serverUnreachable'
  | 'signedOut'
  | 'signInFailed'
  | 'signInUnavailable'
  | 'badRequest'
  | 'tooLarge'
  | 'tooFrequent'
  | 'quotaExceeded'
  | 'serverFull'
  | 'forbidden'
  | 'missing'
  | 'notAnImage'
  | 'photosOverLimit'
  | 'photoPending'
  | 'accountDeleted'
  | 'notYourPhoto';

/**
 * `signIn` routes take no token, and `anyone` routes take one if there is one.
 * A `newcomer` has signed in, a `user` has finished Onboarding too, and the
 * `maker` holds the server's maker token.
 */
export type Access = 'signIn' | 'anyone' | 'newcomer' | 'user' | 'maker';

/** One call of the API, declared once for the app and the server. */
export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** A tighter rate than the general one, for each user or guest address. */
  perMinute?: number;
  maxBytes?: number;
  timeoutMs?: number;
};

type Part = 'params' | 'query' | 'body';

export type RouteInput<Of extends Route> = {
  [Name in Part & keyof Of]: z.input<Of[Name]>;
};
export type ParsedInput<Of extends Route> = {
  [Name in Part & keyof Of]: z.output<Of[Name]>;
};
export type RouteReply<Of extends Route> = z.output<Of['reply']>;

/** The app's own server. Every call fails with a `Failure`. */
export type Backend = {
  /** With no slash at its end. */
  address: string;
  token: () => string | null;
  setToken: (token: string | null) => void;
  /** Tells of each 401 to the present token. Returns the way to stop. */
  watchRefusals: (listener: () => void) => () => void;
  call: <Of extends Route>(
    route: Of,
    input: RouteInput<Of>,
    signal?: AbortSignal,
  ) => Promise<RouteReply<Of>>;
  /** Sending the same key again changes nothing. */
  uploadPhoto: (key: string, formPart: Blob) => Promise<void>;
  downloadPhoto: (key: string) => Promise<Uint8Array>;
};

/** WebAuthn's options and credentials, in their JSON form. */
export type PasskeyJson = Record<string, unknown>;

export type AppleCredential = {
  identityToken: string;
  authorizationCode: string;
  /** Apple's id for the user, which stays on the phone. */
  appleUser?: string;
};

/** The platform's sign-in sheets. Closing one fails as `cancelled`. */
export type Authenticator = {
  createPasskey: (options: PasskeyJson) => Promise<PasskeyJson>;
  signWithPasskey: (options: PasskeyJson) => Promise<PasskeyJson>;
  /** Null where the platform has no Sign in with Apple. */
  signWithApple: ((nonce: string) => Promise<AppleCredential>) | null;
  /** Whether the user has stopped using Sign in with Apple for this app. False if unknown. */
  isAppleRevoked?: (appleUser: string) => Promise<boolean>;
};

/** Holds the session token. */
export type Keychain = {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
};

/**
 * Calls the listener with `return` when the network or the app comes back, and
 * with `tick` at intervals. Returns the function that stops it.
 */
export type WatchSyncTriggers = (
  listener: (trigger: 'return' | 'tick') => void,
) => () => void;
