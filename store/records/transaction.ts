import type {UnknownAction} from '@reduxjs/toolkit';
import {
  Failure,
  recordSchemas,
  type Dive,
  type Entry,
  type LocalStore,
  type RecordKind,
  type RecordTypes,
} from '../../models';
import {isWider, logEdits} from '../sync/merge';
import {entriesStored, entryKey, samplesKey} from './slice';

export type Unstamped<Kind extends RecordKind> = Omit<
  RecordTypes[Kind],
  'ownerId' | 'updatedAt'
>;

/** Changes that reach the store together or not at all. Reads see earlier changes. */
export class Transaction {
  readonly writes: Record<string, string> = {};
  /** Removed once the writes are safe. */
  readonly removals = new Set<string>();
  readonly droppedPhotos: string[] = [];
  private readonly entries = new Map<string, Entry>();
  private readonly announcements: UnknownAction[] = [];
  private readonly fetched: Record<string, string | null> = {};

  constructor(
    private readonly store: LocalStore,
    private readonly ownerId: string,
    private readonly nowMs: number,
  ) {}

  /** Reads many keys at once, ahead of the calls that need them. */
  async prefetch(keys: string[]): Promise<void> {
    const missing = keys.filter(key => !(key in this.fetched));
    if (missing.length > 0) {
      Object.assign(this.fetched, await this.store.read(missing));
    }
  }

  async getValue<Value>(key: string): Promise<Value | undefined> {
    await this.prefetch([key]);
    const text = this.writes[key] ?? this.fetched[key];
    if (!text || this.removals.has(key)) {
      return undefined;
    }
    try {
      return JSON.parse(text);
    } catch (error) {
      throw new Failure('recordUnreadable', error);
    }
  }

  setValue(key: string, value: unknown): void {
    this.removals.delete(key);
    this.writes[key] = JSON.stringify(value);
  }

  removeValue(key: string): void {
    this.removals.add(key);
  }

  /** Dispatches the action once the transaction is stored. */
  announce(action: UnknownAction): void {
    this.announcements.push(action);
  }

  get actions(): UnknownAction[] {
    const entries = [...this.entries.values()];
    return entries.length > 0
      ? [entriesStored(entries), ...this.announcements]
      : this.announcements;
  }

  get<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<Entry<Kind> | undefined> {
    return this.getValue(entryKey(kind, id));
  }

  /** Stores the entry as it is. What a dive no longer has is deleted with it. */
  async put(entry: Entry): Promise<void> {
    if (entry.kind === 'dive') {
      const {record} = entry as Entry<'dive'>;
      const before = await this.get('dive', entry.id);
      this.droppedPhotos.push(
        ...(before?.record?.photoKeys ?? []).filter(
          key => !record?.photoKeys.includes(key),
        ),
      );
      if (!record) {
        this.removeValue(samplesKey(entry.id));
      }
    }
    const key = entryKey(entry.kind, entry.id);
    this.entries.set(key, entry);
    this.setValue(key, entry);
  }

  /**
   * Stamps the record and queues it for upload. A `minor` change, which the
   * diver did not type, is stamped so that any edit from another phone beats it.
   */
  async save<Kind extends RecordKind>(
    kind: Kind,
    fields: Unstamped<Kind>,
    {minor = false} = {},
  ): Promise<RecordTypes[Kind]> {
    const before = await this.get(kind, fields.id);
    if (before && !before.record) {
      throw new Failure('recordDeleted');
    }
    const updatedAt = this.stampAfter(before, minor);
    const parsed = recordSchemas[kind].safeParse({
      ...fields,
      ownerId: this.ownerId,
      updatedAt,
    });
    if (!parsed.success) {
      throw new Failure('recordInvalid', parsed.error);
    }
    const record = parsed.data as RecordTypes[Kind];
    const trail =
      kind === 'dive'
        ? logEdits(before as Entry<'dive'> | undefined, record as Dive)
        : undefined;
    await this.put({
      kind,
      id: record.id,
      updatedAt,
      record,
      unsent: true,
      trail,
      privacyPending:
        before?.privacyPending || isWider(before?.record, record) || undefined,
    });
    return record;
  }

  async delete(kind: RecordKind, id: string): Promise<void> {
    const updatedAt = this.stampAfter(await this.get(kind, id), false);
    await this.put({kind, id, updatedAt, record: null, unsent: true});
  }

  private stampAfter(before: Entry | undefined, minor: boolean): string {
    const next = before ? Date.parse(before.updatedAt) + 1 : 0;
    return new Date(minor ? next : Math.max(next, this.nowMs)).toISOString();
  }
}
