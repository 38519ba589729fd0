import moment, {type Moment} from 'moment';
import {z} from 'zod';
import {
  clockFormat,
  isInRange,
  pickValues,
  readSlots,
  settingBlocks,
} from '../diving';
import {mixFault, settingValuesSchema, type SettingValues} from '../models';
import type {Request} from '../protocol';
import {
  virtualModels,
  type VirtualModel,
  type VirtualModelName,
} from './models';

/** Keys outside the catalogue that a computer counts up by itself, if it has them. */
const tickingKeys = ['clockSec', 'cnsPct'];

/** What a computer keeps while it is switched off. */
export type VirtualState = {
  serial: string;
  values: SettingValues;
  /** How far its `clock` is ahead of the real local time. */
  clockOffsetSec: number;
  diveInProgress: boolean;
  logId: string;
  /** Oldest first, as `listDives` sends them. They need not be sound. */
  dives: {index: number; [field: string]: unknown}[];
};

/** Byte and request counts run from the start of each connection, from 0. */
export type Faults = {
  outOfRange?: boolean;
  dropAfterDives?: number;
  dropAfterBytesIn?: number;
  dropAfterBytesOut?: number;
  /** Applies the write, then drops the link and stays out of range. */
  vanishAfterWrite?: boolean;
  silentAtRequest?: number;
  lateAtRequest?: {request: number; delayMs: number};
  garbageAtRequest?: {request: number; bytes: Uint8Array};
  loseChunkIn?: number;
  loseChunkOut?: number;
  repeatChunkIn?: number;
  repeatChunkOut?: number;
  /** Changes one digit of that chunk, if it has any. */
  alterChunkIn?: number;
  alterChunkOut?: number;
  diveStartsAfterRead?: boolean;
  /** Acknowledges a write but drops this key. */
  ignoreKey?: string;
  /** Acknowledges a write but keeps a number at or under its `max`. */
  clamp?: {key: string; max: number};
  /** Sets these with each write that doesn't name them. */
  sideEffects?: SettingValues;
  /** Acknowledges a write but stores only the first half of its keys. */
  appliesHalf?: boolean;
  /** Stores a write only so long after it came, or when the next one comes. */
  appliesAfterMs?: number;
  /** Reads these keys back as written, and gives them these values when the link closes. */
  correctsOnClose?: SettingValues;
  /** Reads a write back, and loses it when the link closes. */
  forgetsOnClose?: boolean;
  /** Reports 1.4 as 1.399999976. */
  singlePrecision?: boolean;
};

const requestSchema = z.discriminatedUnion('op', [
  z.object({op: z.literal('readSettings')}),
  z.object({op: z.literal('writeSettings'), values: settingValuesSchema}),
  z.object({op: z.literal('listDives'), since: z.number()}),
]);

const inSinglePrecision = (values: SettingValues): SettingValues =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      typeof value === 'number' ? Math.fround(value) : value,
    ]),
  );

/** What faulty firmware makes of a write. */
const stored = (
  written: SettingValues,
  {ignoreKey, clamp, sideEffects, appliesHalf}: Faults,
): SettingValues => {
  const entries = Object.entries(written);
  const taken = entries
    .slice(0, appliesHalf ? entries.length / 2 : undefined)
    .filter(([key]) => key !== ignoreKey)
    .map(([key, value]) => [
      key,
      key === clamp?.key ? Math.min(Number(value), clamp.max) : value,
    ]);
  return {
    ...pickValues(sideEffects ?? {}, key => !(key in written)),
    ...Object.fromEntries(taken),
  };
};

/** The local time, held as UTC so that summer time can't shift it. */
const localTime = (): Moment => moment().utc(true).startOf('second');

const parseClock = (text: unknown): Moment =>
  moment.utc(String(text), clockFormat, true);

/** A written `clock` becomes `clockOffsetSec`, so that it ticks on. */
const withClockAsOffset = ({clock, ...values}: SettingValues): SettingValues =>
  clock === undefined
    ? values
    : {
        ...values,
        clockOffsetSec: parseClock(clock).diff(localTime(), 'seconds'),
      };

/** A dive computer's firmware, as far as the three requests see it. */
export class VirtualComputer {
  readonly model: VirtualModel;
  state: VirtualState;
  faults: Faults = {};
  /** Hears each request before it is carried out. */
  onRequest?: (request: Request) => void;
  onChange?: () => void;
  private applyLateWrite?: () => void;
  private storedOnClose: SettingValues = {};

  constructor(readonly name: VirtualModelName) {
    this.model = virtualModels[name];
    this.state = {
      serial: this.model.serial,
      values: this.model.factoryValues,
      clockOffsetSec: 0,
      diveInProgress: false,
      logId: 'log-1',
      dives: [],
    };
  }

  update(change: Partial<VirtualState>): void {
    this.state = {...this.state, ...change};
    this.onChange?.();
  }

  /** The `clock` key, if this model has one. */
  clockValues(): SettingValues {
    const time = localTime().add(this.state.clockOffsetSec, 'seconds');
    return this.model.hasClock ? {clock: time.toISOString().slice(0, 19)} : {};
  }

  linkClosed(): void {
    if (Object.keys(this.storedOnClose).length > 0) {
      this.store(this.storedOnClose);
      this.storedOnClose = {};
    }
  }

  answer(frame: unknown): object {
    const {data: request} = requestSchema.safeParse(frame);
    if (!request) {
      return {ok: false, err: 'request'};
    }
    this.onRequest?.(request);
    switch (request.op) {
      case 'readSettings':
        return this.read();
      case 'writeSettings':
        return this.write(request.values);
      case 'listDives':
        return {
          dives: this.state.dives.filter(dive => dive.index > request.since),
        };
    }
  }

  private read(): object {
    for (const key of tickingKeys.filter(each => each in this.state.values)) {
      const {values} = this.state;
      this.state = {
        ...this.state,
        values: {...values, [key]: Number(values[key]) + 1},
      };
    }
    const {serial, values, diveInProgress, logId, dives} = this.state;
    const {model, firmware, battery} = this.model;
    const newestDiveIndex = dives[dives.length - 1]?.index ?? -1;
    if (this.faults.diveStartsAfterRead) {
      this.update({diveInProgress: true});
    }
    return {
      settings: {
        serial,
        model,
        firmware,
        battery,
        diveInProgress,
        newestDiveIndex,
        logId,
        ...this.clockValues(),
        ...(this.faults.singlePrecision ? inSinglePrecision(values) : values),
      },
    };
  }

  private write(written: SettingValues): object {
    this.applyLateWrite?.();
    const current = {...this.clockValues(), ...this.state.values};
    if (this.state.diveInProgress) {
      return {ok: false, err: 'diving'};
    }
    const merged = {...current, ...written};
    const acceptable =
      Object.entries(written).every(
        ([key, value]) =>
          typeof value === typeof current[key] &&
          isInRange(key, value) &&
          (key !== 'clock' || parseClock(value).isValid()) &&
          this.model.takes(key, value),
      ) &&
      !settingBlocks(merged).some(({code}) => code === 'settingOrder') &&
      !readSlots(merged).some(slot => slot.enabled && mixFault(slot));
    if (!acceptable) {
      return {ok: false, err: 'range'};
    }
    const values = withClockAsOffset(stored(written, this.faults));
    const {forgetsOnClose = false, correctsOnClose = {}} = this.faults;
    const before = {...current, clockOffsetSec: this.state.clockOffsetSec};
    this.storedOnClose = {
      ...pickValues(before, key => forgetsOnClose && key in values),
      ...this.storedOnClose,
      ...withClockAsOffset(pickValues(correctsOnClose, key => key in written)),
    };
    const apply = (): void => {
      if (this.applyLateWrite === apply) {
        this.applyLateWrite = undefined;
        this.store(values);
      }
    };
    this.applyLateWrite = apply;
    if (this.faults.appliesAfterMs) {
      setTimeout(apply, this.faults.appliesAfterMs);
    } else {
      apply();
    }
    return {ok: true};
  }

  private store({clockOffsetSec, ...values}: SettingValues): void {
    this.update({
      values: {...this.state.values, ...values},
      clockOffsetSec: Number(clockOffsetSec ?? this.state.clockOffsetSec),
    });
  }
}
