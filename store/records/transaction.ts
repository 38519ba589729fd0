import type {UnknownAction} from '@reduxjs/toolkit';
import {
  Failure,
  recordSchemas,
  type Dive,
  type Entry,
  type LocalStore,
  type Profile,
  type RecordKind,
  type RecordTypes,
} from '../../models';
import {
  changedFields,
  digestOf,
  isoOf,
  isWider,
  stampEdit,
} from '../../protocol/sync';
import {noticeRaised} from '../notices/slice';
import {baseOf, parseEntry} from './entry';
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
  /** The keys of entries that could not be read. */
  readonly damaged = new Set<string>();
  private readonly parsed = new Map<string, Entry | undefined>();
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

  async getText(key: string): Promise<string | undefined> {
    await this.prefetch([key]);
    const text = this.writes[key] ?? this.fetched[key];
    return text && !this.removals.has(key) ? text : undefined;
  }

  async getValue<Value>(key: string): Promise<Value | undefined> {
    const text = await this.getText(key);
    if (!text) {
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

  /** A damaged entry counts as absent, so that it blocks nothing, and is reported. */
  async get<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<Entry<Kind> | undefined> {
    const key = entryKey(kind, id);
    if (!this.parsed.has(key)) {
      const text = await this.getText(key);
      const entry = text ? parseEntry(key, text) : undefined;
      this.parsed.set(key, entry);
      if (text && !entry) {
        this.damaged.add(key);
      }
    }
    return (this.entries.get(key) ?? this.parsed.get(key)) as
      Entry<Kind> | undefined;
  }

  /** For an edit: throws why the record is not there. */
  async getRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<RecordTypes[Kind]> {
    const record = (await this.get(kind, id))?.record;
    if (!record) {
      const isDamaged = this.damaged.has(entryKey(kind, id));
      throw new Failure(isDamaged ? 'recordUnreadable' : 'recordDeleted');
    }
    return record;
  }

  /** Stores the entry as it is. What a dive no longer has is deleted with it. */
  async put(entry: Entry): Promise<void> {
    const key = entryKey(entry.kind, entry.id);
    const before = await this.get(entry.kind, entry.id);
    if (entry.kind === 'dive') {
      const [was, is] = [before, entry] as (Entry<'dive'> | undefined)[];
      this.droppedPhotos.push(
        ...(was?.record?.photoKeys ?? []).filter(
          photo => !is?.record?.photoKeys.includes(photo),
        ),
      );
      if (!entry.record) {
        this.removeValue(samplesKey(entry.id));
      }
    }
    if (!before && (entry.record as Profile | null)?.conflictCopy) {
      this.announce(noticeRaised('gasesConflict'));
    }
    // The damaged text may hold an edit that nobody else has.
    if (this.damaged.has(key) && entry.record) {
      this.setValue(`damaged/${key}`, this.fetched[key]);
    }
    this.entries.set(key, entry);
    this.setValue(key, entry);
  }

  /**
   * Stamps the fields that changed, and queues the record for upload. A `minor`
   * change is one that the diver did not type: in a dive, a typed one beats it.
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
    const yields = minor && kind === 'dive';
    const updatedAt = this.stampAfter(before, yields);
    const parsed = recordSchemas[kind].safeParse({
      ...fields,
      ownerId: this.ownerId,
      updatedAt,
    });
    if (!parsed.success) {
      throw new Failure('recordInvalid', parsed.error);
    }
    const record = parsed.data as RecordTypes[Kind];
    const edited = before?.record
      ? changedFields(kind, before.record, record)
      : [];
    // Pairing counts even where this phone had not heard of a removal. Naming doesn't.
    if (kind === 'device' && !minor && !edited.includes('nickname')) {
      edited.push('paired');
    }
    const narrowed = before?.record && isWider(before.record, record);
    const isPublic = (record as Dive).privacy === 'public';
    await this.put({
      kind,
      id: record.id,
      updatedAt,
      record,
      stamps: before
        ? stampEdit(before, edited, yields ? 0 : Date.parse(updatedAt))
        : {},
      basedOn: baseOf(before),
      unsent: true,
      privacyPending:
        narrowed || (before?.privacyPending && !isPublic) || undefined,
    });
    return record;
  }

  async delete(kind: RecordKind, id: string): Promise<void> {
    const updatedAt = this.stampAfter(await this.get(kind, id), false);
    await this.put({kind, id, updatedAt, record: null, unsent: true});
  }

  /** Returns their digest, to be saved as the dive's `samplesDigest`. */
  setSamples(diveId: string, samples: unknown): string {
    this.setValue(samplesKey(diveId), samples);
    return digestOf(this.writes[samplesKey(diveId)] as string);
  }

  private stampAfter(before: Entry | undefined, yields: boolean): string {
    const next = before ? Date.parse(before.updatedAt) + 1 : 0;
    return isoOf(yields ? next : Math.max(next, this.nowMs));
  }
}
