import {z} from 'zod';
import {gasBlocks, gasOfSlot, readSlots, settingBlocks} from '../diving';
import {settingValuesSchema, type SettingValues} from '../models';
import type {Request} from '../protocol';
import {
  virtualModels,
  type VirtualModel,
  type VirtualModelName,
} from './models';

/** What a computer keeps while it is switched off. */
export type VirtualState = {
  serial: string;
  values: SettingValues;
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
  diveStartsAfterRead?: boolean;
  /** Acknowledges a write but drops this key. */
  ignoreKey?: string;
};

const requestSchema = z.discriminatedUnion('op', [
  z.object({op: z.literal('readSettings')}),
  z.object({op: z.literal('writeSettings'), values: settingValuesSchema}),
  z.object({op: z.literal('listDives'), since: z.number()}),
]);

/** A dive computer's firmware, as far as the three requests see it. */
export class VirtualComputer {
  readonly model: VirtualModel;
  state: VirtualState;
  faults: Faults = {};
  /** Hears each request before it is carried out. */
  onRequest?: (request: Request) => void;
  onChange?: () => void;

  constructor(readonly name: VirtualModelName) {
    this.model = virtualModels[name];
    this.state = {
      serial: this.model.serial,
      values: this.model.factoryValues,
      diveInProgress: false,
      logId: 'log-1',
      dives: [],
    };
  }

  update(change: Partial<VirtualState>): void {
    this.state = {...this.state, ...change};
    this.onChange?.();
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
        ...values,
      },
    };
  }

  private write(written: SettingValues): object {
    const held = this.state.values;
    if (this.state.diveInProgress) {
      return {ok: false, err: 'diving'};
    }
    const values = {...held, ...written};
    const acceptable =
      Object.entries(written).every(
        ([key, value]) =>
          typeof value === typeof held[key] && this.model.takes(key, value),
      ) &&
      settingBlocks(values).length === 0 &&
      gasBlocks(readSlots(values).map(gasOfSlot)).length === 0;
    if (!acceptable) {
      return {ok: false, err: 'range'};
    }
    const {ignoreKey = ''} = this.faults;
    const kept = held[ignoreKey];
    this.update({
      values: kept === undefined ? values : {...values, [ignoreKey]: kept},
    });
    return {ok: true};
  }
}
