import type {DeviceModel} from './device';
import type {FailureCode} from './failure';
import type {Finding} from './finding';
import type {Mix} from './gas';
import type {SettingValue, SettingValues} from './settings';

/** One reply to `readSettings`. */
export type Reading = {
  model: DeviceModel;
  serial: string;
  firmware: string;
  /** Percent. */
  battery: number | null;
  diveInProgress: boolean;
  newestDiveIndex: number | null;
  logId: string | null;
  /** Everything that can be written: the settings and the gas table. */
  values: SettingValues;
};

export type Change = {key: string; from?: SettingValue; to?: SettingValue};

/** What a computer can't take of a profile. */
export type PushLimitations = {
  gasesLeftOut: boolean;
  keysLeftOut: string[];
  loweredMods: {gas: number; mix: Mix; fromM: number; toM: number}[];
};

/** The version of a profile that a computer was verified to hold. */
export type HeldProfile = {
  profileId: string;
  name: string;
  version: string;
  values: SettingValues;
  partial: boolean;
  verifiedAt: string;
};

/** All that is known of a computer's set-up at one moment. */
export type Setup = {
  values: SettingValues;
  held: HeldProfile | null;
  plannedDepthM: number | null;
};

export type WriteKind = 'profile' | 'settings' | 'undo';

/** Stored before a write begins, so that any later read can settle it. */
export type WriteIntent = {
  kind: WriteKind;
  before: Setup;
  /** `values` is the frame; the rest applies once it is verified. */
  sent: Setup;
  /** The pending edits that it carries. */
  edits: SettingValues;
  shortfall: PushLimitations;
};

export const pushSteps = ['connect', 'check', 'write', 'verify'] as const;
export type PushStep = (typeof pushSteps)[number];

export type NotSentReason =
  | FailureCode
  | 'diving'
  | 'blocked'
  | 'nothingToSend'
  /** The computer lacks all that the profile holds. */
  | 'nothingFits'
  /** The link broke during the write, and a later read found nothing changed. */
  | 'writeLost';

export type Outcome =
  | {kind: 'verified'; changes: Change[]; shortfall: PushLimitations}
  | {
      kind: 'notSent';
      step: PushStep;
      reason: NotSentReason;
      blocks?: Finding[];
      shortfall?: PushLimitations;
    }
  | {kind: 'refused'; refusal: string; changes: Change[]}
  /** Each difference runs from what was meant to what the computer holds. */
  | {kind: 'mismatch'; differences: Change[]}
  | {kind: 'unconfirmed'; step: PushStep};

/** What this phone knows of one computer. It is never synced. */
export type ComputerState = {
  /** Only a hint for reconnecting. */
  address: string | null;
  reading: Reading | null;
  readAt: string | null;
  held: HeldProfile | null;
  plannedDepthM: number | null;
  /** Edits made in Computer Settings and not yet verified. */
  pending: SettingValues;
  /** A write that began and that no read has settled. */
  unconfirmed: WriteIntent | null;
  /** A write after which the computer held neither the old nor the new. */
  mismatched: WriteIntent | null;
  undo: Setup | null;
  lastOutcome: Outcome | null;
};
