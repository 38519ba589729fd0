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

/** A record as one phone, or the server, knows it. */
export type Revision<Kind extends RecordKind = RecordKind> = {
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

/** A record as the phone stores it. The unsent ones are the upload queue. */
export type Entry<Kind extends RecordKind = RecordKind> = Revision<Kind> & {
  unsent: boolean;
  /** Why the server refused this revision for good. */
  parked?: FailureCode;
  /** The server may still share this dive more widely than the diver wants. */
  privacyPending?: boolean;
};
