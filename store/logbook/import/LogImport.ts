import equal from 'fast-deep-equal';
import type {Device, Dive, Reading} from '../../../models';
import type {Transaction} from '../../records/transaction';
import {readRow, storeDive} from '../rows';
import {importChanged, type RefusedDive} from '../slice';
import {
  aliasKey,
  correctDive,
  findDive,
  readEntry,
  type FirstReading,
  type ReadDive,
} from './importedDives';
import {checksum, type LogEntry} from './readLog';
import {
  dropText,
  isReadAgain,
  keepText,
  readRefused,
  refusedKey,
  type KeptDive,
} from './refusedDives';

/**
 * What one sync knows of a computer's log. Each method changes it together with
 * the store, in one transaction, so that the next sync can go on from any point.
 */
export class LogImport {
  /** Dives have been stored up to this index. */
  receivedThrough = -1;
  /** Two readings have agreed up to this index. */
  verifiedThrough = -1;
  /** Entries that await a second reading, by signature, each with the dive that it added. */
  private readonly readOnce = new Map<string, {dive?: FirstReading}>();
  private readonly added = new Set<string>();
  private refused: KeptDive[] = [];
  private newlyRefused: RefusedDive[] = [];
  private received = 0;
  private checked = 0;

  constructor(
    private readonly deviceId: string,
    private readonly status: Reading,
    /** This computer's dives in the logbook, as the sync began. */
    private readonly logged: Dive[],
  ) {}

  async open(
    transaction: Transaction,
    storeKeys: string[],
    retryRefused: boolean,
  ): Promise<void> {
    const prefix = this.readOnceKey('');
    for (const key of storeKeys.filter(each => each.startsWith(prefix))) {
      const signature = key.slice(prefix.length);
      this.readOnce.set(signature, (await readRow(transaction, key)) ?? {});
    }
    const {logId, newestDiveIndex, firmware} = this.status;
    const device = await transaction.getRecord('device', this.deviceId);
    const erased =
      device.logId !== logId ||
      device.lastDiveIndex > (newestDiveIndex ?? Infinity);
    this.receivedThrough = erased ? -1 : device.lastDiveIndex;
    const verified = await transaction
      .getValue<number | null>(`doubt/${this.deviceId}`)
      .catch(() => -1);
    const refused = await readRefused(transaction, this.deviceId);
    this.verifiedThrough = Math.min(
      this.receivedThrough,
      verified ?? Infinity,
      ...refused
        .filter(dive => retryRefused || dive.firmware !== firmware)
        .map(dive => (dive.index ?? 0) - 1),
    );
    this.refused = refused.map(dive => ({...dive, firmware}));
    transaction.setValue(refusedKey(this.deviceId), this.refused);
    await this.storeProgress(transaction);
  }

  restart(): void {
    this.receivedThrough = this.verifiedThrough = -1;
    this.received = this.checked = 0;
  }

  /** The first reading: a sound dive enters the logbook at once. */
  async receive(transaction: Transaction, entry: LogEntry): Promise<void> {
    this.noteReading(transaction, entry);
    // An index past the newest was misread, or its dive has only just begun.
    if (entry.cursor > (this.status.newestDiveIndex ?? Infinity)) {
      return;
    }
    const read = readEntry(this.deviceId, entry);
    if (!read.fault && !(await this.find(transaction, read))) {
      const {id, deviceDiveIndex, startAt, gases, minTempC} = read.dive;
      const dive = {id, deviceDiveIndex, startAt, gases, minTempC};
      await storeDive(transaction, read.dive, read.samples);
      this.noteReading(transaction, entry, {dive});
      this.added.add(id);
    }
    this.received += 1;
    this.receivedThrough = entry.cursor;
  }

  /** Whether the log still holds the same entry at the last verified index. */
  async isLastVerified(
    transaction: Transaction,
    entry: LogEntry,
  ): Promise<boolean> {
    const read = readEntry(this.deviceId, entry);
    const copy = !read.fault && (await this.find(transaction, read));
    const known = copy
      ? copy.exact && !copy.first
      : this.refused.some(dive => dive.key === this.textKey(entry));
    return known && read.index === this.verifiedThrough;
  }

  /** Remembers a reading, so that a later one can agree with it. */
  noteReading(
    transaction: Transaction,
    {signature}: LogEntry,
    row = this.readOnce.get(signature) ?? {},
  ): void {
    this.readOnce.set(signature, row);
    transaction.setValue(this.readOnceKey(signature), row);
  }

  wasReadBefore({signature}: LogEntry): boolean {
    return this.readOnce.has(signature);
  }

  /** Two readings agree on this entry, so it is final. */
  async verify(transaction: Transaction, entry: LogEntry): Promise<void> {
    // Mostly the first reading stored the dive, and nothing is left to do.
    if (!this.readOnce.get(entry.signature)?.dive || this.refused.length > 0) {
      await this.storeVerified(transaction, entry);
    }
    this.forget(transaction, entry.signature);
    this.checked += 1;
    this.verifiedThrough = entry.cursor;
    this.receivedThrough = Math.max(this.receivedThrough, entry.cursor);
  }

  /**
   * Ends a sync whose readings agree. If the log did not change meanwhile, a dive
   * that only this sync's first reading had was misread, and is deleted. One that an
   * earlier sync read once stays: the computer may have erased it since.
   */
  async close(
    transaction: Transaction,
    logUnchanged: boolean,
    lastSyncAt: string,
  ): Promise<void> {
    for (const [signature, {dive}] of logUnchanged ? this.readOnce : []) {
      if (dive && this.added.delete(dive.id)) {
        await transaction.delete('dive', dive.id);
      }
      this.forget(transaction, signature);
    }
    this.receivedThrough = this.verifiedThrough;
    await this.storeProgress(transaction, {lastSyncAt});
  }

  /** Refuses the entry's dive, adds it, or corrects the logbook's copy of it. */
  private async storeVerified(
    transaction: Transaction,
    entry: LogEntry,
  ): Promise<void> {
    const read = readEntry(this.deviceId, entry);
    const key = this.textKey(entry);
    const replaced = this.refused.filter(
      dive => dive.key === key || isReadAgain(dive, read),
    );
    replaced.forEach(dive => dropText(transaction, dive));
    this.refused = this.refused.filter(dive => !replaced.includes(dive));
    const copy = !read.fault && (await this.find(transaction, read));
    if (read.fault) {
      const slices = keepText(transaction, key, entry.text);
      this.refused.push({...read, key, slices, firmware: this.status.firmware});
      this.newlyRefused = [...this.newlyRefused, read];
    } else if (!copy) {
      await storeDive(transaction, read.dive, read.samples);
      this.added.add(read.dive.id);
    } else {
      if (!copy.exact || copy.first) {
        await correctDive(transaction, copy.id, read, copy.first);
      }
      if (copy.id !== read.dive.id) {
        transaction.setValue(aliasKey(read.dive.id), copy.id);
      }
      for (const [signature, {dive}] of this.readOnce) {
        if (dive?.id === copy.id) {
          this.forget(transaction, signature);
        }
      }
    }
    transaction.setValue(refusedKey(this.deviceId), this.refused);
  }

  /** The logbook's copy of a dive, with its first reading if it has had no second. */
  private async find(transaction: Transaction, read: ReadDive) {
    const unverified = [...this.readOnce.values()]
      .map(row => row.dive)
      .filter(dive => dive !== undefined);
    const copy = await findDive(transaction, read, this.logged, unverified);
    return copy && {...copy, first: unverified.find(({id}) => id === copy.id)};
  }

  private readOnceKey(signature: string): string {
    return `unverified/${this.deviceId}/${signature}`;
  }

  private textKey({text}: LogEntry): string {
    return `rejected/${this.deviceId}/${checksum(text)}`;
  }

  private forget(transaction: Transaction, signature: string): void {
    this.readOnce.delete(signature);
    transaction.removeValue(this.readOnceKey(signature));
  }

  /** Stores both cursors, and tells the screen. */
  async storeProgress(
    transaction: Transaction,
    finished?: Pick<Device, 'lastSyncAt'>,
  ): Promise<void> {
    const {deviceId, receivedThrough: lastDiveIndex, verifiedThrough} = this;
    const {logId, newestDiveIndex: newest} = this.status;
    const device = await transaction.getRecord('device', deviceId);
    const advanced = {...device, ...finished, lastDiveIndex, logId};
    if (!equal(advanced, device)) {
      await transaction.save('device', advanced, {minor: true});
    }
    // Null follows `lastDiveIndex`, which another phone's sync may move on.
    const behind = verifiedThrough < lastDiveIndex;
    transaction.setValue(`doubt/${deviceId}`, behind ? verifiedThrough : null);
    const {received, checked} = this;
    transaction.announce(
      importChanged({
        deviceId,
        received,
        checked,
        added: this.added.size,
        refused: this.newlyRefused,
        expected:
          received && newest !== null
            ? received + newest - lastDiveIndex
            : null,
      }),
    );
  }
}
