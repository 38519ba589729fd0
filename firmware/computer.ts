import moment from 'moment';
import {
  atCataloguePrecision,
  clockFormat,
  isKnownKey,
  pickValues,
  slotKey,
  slotNumberOf,
  type WriteReply,
} from '../diving';
import {Failure, type SettingValues} from '../models';
import {readUntilAgreed} from '../protocol';
import type {Session} from './session';

/** One duty of docs/protocol.md. `run` throws if it doesn't hold, and may return a remark. */
export type Check = {
  section:
    | 'Bluetooth LE'
    | 'Frames'
    | 'Settings'
    | 'Gases'
    | 'Clock'
    | 'Writing'
    | 'Dives';
  name: string;
  run: (computer: Computer) => Promise<string | void>;
};

export const checksOf = (
  section: Check['section'],
  byName: Record<string, Check['run']>,
): Check[] =>
  Object.entries(byName).map(([name, run]) => ({section, name, run}));

/** The message is what was expected. */
export class CheckFailed extends Error {}
/** The message is the reason. */
export class NotChecked extends Error {}

export const expect = (holds: boolean, expected: string): void => {
  if (!holds) {
    throw new CheckFailed(expected);
  }
};

export const valuesText = (
  values: SettingValues,
  keys = Object.keys(values),
): string =>
  keys
    .map(key => `${key} ${JSON.stringify(values[key]) ?? 'missing'}`)
    .join(', ');

export const differing = (
  wanted: SettingValues,
  held: SettingValues,
): SettingValues => pickValues(wanted, (key, value) => held[key] !== value);

/** Firmware may clear the gas of a slot that is off. */
export const withoutUnusedGases = (values: SettingValues): SettingValues =>
  pickValues(values, key => {
    const slot = slotNumberOf(key);
    const switchKey = slot === undefined ? key : slotKey(slot, 'enabled');
    return key === switchKey || values[switchKey] !== false;
  });

/** How far a `clock` is ahead of this machine's UTC. NaN if it is no time. */
export const clockOffsetMs = ({clock}: SettingValues): number =>
  moment.utc(String(clock), clockFormat, true).valueOf() - Date.now();

/** By more than two minutes. False if either is no time. */
export const clocksDiffer = (
  one: SettingValues,
  other: SettingValues,
): boolean => Math.abs(clockOffsetMs(one) - clockOffsetMs(other)) > 120_000;

export const clockAt = (offsetMs: number): SettingValues => ({
  clock: moment.utc(Date.now() + offsetMs).format(clockFormat),
});

/** The computer under test. Its values include the read-only keys. */
export class Computer {
  /** What it held before any write. */
  found: SettingValues = {};
  foundClockOffsetMs = NaN;
  /** The last reading. */
  held: SettingValues = {};
  /** For each key, a value that it has taken other than the one found. */
  readonly alternatives: SettingValues = {};
  readonly writtenKeys = new Set<string>();

  constructor(readonly session: Session) {}

  async readFirst(): Promise<void> {
    this.found = await this.read({twice: true});
    // A clock shows whole seconds, so it is on average half a second further on.
    this.foundClockOffsetMs = clockOffsetMs(this.found) + 500;
  }

  async read({twice = false} = {}): Promise<SettingValues> {
    const client = await this.session.connected();
    await (twice ? readUntilAgreed(client, null) : client.readSettings());
    // Taken from the transcript, because the client forgives faults that a maker should hear of.
    const {settings} = JSON.parse(
      this.session.transcript.at(-1)!.reply.split('\n')[0]!,
    );
    if (settings.serial !== (this.found.serial ?? settings.serial)) {
      throw new Failure('wrongComputer');
    }
    this.held = atCataloguePrecision(settings);
    return this.held;
  }

  assertNotDiving(): void {
    if (this.held.diveInProgress) {
      throw new NotChecked('a dive is in progress');
    }
  }

  /** Comes before every request that could change these values. */
  willWrite(values: SettingValues): void {
    this.assertNotDiving();
    Object.keys(values).forEach(key => this.writtenKeys.add(key));
  }

  async write(values: SettingValues): Promise<WriteReply> {
    this.willWrite(values);
    return (await this.session.connected()).writeSettings(values);
  }

  /** Reads, and compares all that may not change by itself. */
  async expectHolding(wanted: SettingValues, when: string): Promise<void> {
    const held = await this.read();
    const fixed = pickValues(
      withoutUnusedGases(wanted),
      key => isKnownKey(key) || ['model', 'logId'].includes(key),
    );
    const keys = Object.keys({...wanted, ...held}).filter(key =>
      key in fixed
        ? held[key] !== wanted[key]
        : !(key in wanted && key in held),
    );
    if (clocksDiffer(wanted, held)) {
      keys.push('clock');
    }
    expect(
      keys.length === 0,
      `${valuesText(wanted, keys)} ${when}, but read ${valuesText(held, keys)}`,
    );
  }

  /** Writes and verifies as a push does. False if the computer refused, and changed nothing. */
  async push(values: SettingValues): Promise<boolean> {
    const before = this.held;
    this.session.transcript = [];
    const reply = await this.write(values);
    if (!reply.ok) {
      await this.expectHolding(before, 'after a refusal');
      this.assertNotDiving();
      expect(reply.err === 'range', '{"ok":true}, or the err "range"');
      return false;
    }
    await this.expectHolding({...before, ...values}, 'after the write');
    await this.session.disconnect();
    await this.expectHolding({...before, ...values}, 'over a new connection');
    Object.assign(this.alternatives, differing(values, this.found));
    return true;
  }
}
