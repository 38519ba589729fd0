import {deviceSchema, type Device} from './device';
import {diveSchema, type Dive} from './dive';
import type {FailureCode} from './failure';
import {gearItemSchema, type GearItem} from './gear';
import {profileSchema, type Profile} from './profile';

/** What is kept on the phone and synced with the server. */
export type RecordTypes = {
  dive: Dive;
  gear: GearItem;
  profile: Profile;
  device: Device;
};
export type RecordKind = keyof RecordTypes;

export const recordSchemas = {
  dive: diveSchema,
  gear: gearItemSchema,
  profile: profileSchema,
  device: deviceSchema,
} as const;
export const recordKinds = ['device', 'profile', 'gear', 'dive'] as const;

export type AnyRecord = RecordTypes[RecordKind];

/** When each field was last edited, in ms since 1970. One that never was has no stamp. */
export type Stamps = Record<string, number>;

/** A record at one time, with the stamps of its fields. */
export type Version<Kind extends RecordKind = RecordKind> = {
  kind: Kind;
  id: string;
  /** Rises with every change. */
  updatedAt: string;
  /** Null is a tombstone, and final. */
  record: RecordTypes[Kind] | null;
  stamps?: Stamps;
  /** Of an unsent edit: `updatedAt` of the server's version, or null if none was seen. */
  basedOn?: string | null;
};

/** A version as the phone stores it. The unsent ones are the upload queue. */
export type Entry<Kind extends RecordKind = RecordKind> = Version<Kind> & {
  unsent: boolean;
  /** Why the server will never take this version. */
  parked?: FailureCode;
  /** The server may still share this dive more widely than the diver wants. */
  privacyPending?: boolean;
};
