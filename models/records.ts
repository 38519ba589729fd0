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

/** What this phone has done to a dive since the server last had it. */
export type EditLog = {
  /** The stamp of the server's version, or null if none was ever seen. */
  basedOn: string | null;
  /** When each field, or each photo by its key, was last changed. */
  touched: Record<string, string>;
};

/** A record as the phone stores it. The unsent ones are the upload queue. */
export type Entry<Kind extends RecordKind = RecordKind> = {
  kind: Kind;
  id: string;
  /** Rises with every edit, so it is the revision too. */
  updatedAt: string;
  /** Null is a tombstone, and final. */
  record: RecordTypes[Kind] | null;
  unsent: boolean;
  /** Why the server refused this revision for good. */
  parked?: FailureCode;
  /** The server may still share this dive more widely than the diver wants. */
  privacyPending?: boolean;
  /** Of an unsent dive. */
  trail?: EditLog;
};
