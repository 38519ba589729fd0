import {Failure, type Device, type Dive} from '../../../models';
import type {Transaction} from '../../records/transaction';
import {readRow} from '../rows';
import {importAdvanced, type DiveRefusal} from '../slice';
import {
  addDive,
  aliasKey,
  correctDive,
  findDive,
  format1Id,
  hasDive,
  indexDives,
  readEntry,
  type FirstReading,
  type KnownDives,
} from './importedDives';
import type {LogEntry, LogStatus} from './readLog';
import {
  rawKey,
  storeRaw,
  storeRefused,
  withoutRefused,
  type RefusedDive,
} from './refusedDives';

/** An entry that one reading has shown, with the dive if that reading added it. */
type SeenOnce = {dive?: FirstReading};

/**
 * What one sync knows of a computer's log. Each method changes it together with
 * the store, in one transaction, so that the next sync can go on from any point.
 */
export class LogImport {
  /** Dives have been stored up to this index. */
  receivedThrough = -1;
  /** Two readings have agreed up to this index. */
  verifiedThrough = -1;
  /** By signature. */
  private readonly seenOnce = new Map<string, SeenOnce>();
  private readonly addedNow = new Set<string>();
  private readonly known: KnownDives;
  private readonly seenPrefix: string;
  /** Holds `verifiedThrough` while that lies behind the device's `lastDiveIndex`. */
  private readonly verifiedKey: string;

  constructor(
    private readonly deviceId: string,
    private readonly status: LogStatus,
    private refused: RefusedDive[],
    dives: Dive[],
  ) {
    this.known = {deviceId, verified: indexDives(dives), unverified: new Map()};
    this.seenPrefix = `unverified/${deviceId}/`;
    this.verifiedKey = `doubt/${deviceId}`;
  }

  /** Refused dives are read again if asked for, or if the firmware has changed. */
  async open(
    transaction: Transaction,
    storeKeys: string[],
    readRefused: boolean,
  ): Promise<void> {
    for (const key of storeKeys.filter(each =>
      each.startsWith(this.seenPrefix),
    )) {
      const row = await readRow<SeenOnce>(transaction, key);
      this.remember(key.slice(this.seenPrefix.length), row ?? {});
    }
    const {logId, newestDiveIndex, firmware} = this.status;
    const device = await this.device(transaction);
    const erased =
      device.logId !== logId ||
      device.lastDiveIndex > (newestDiveIndex ?? Infinity);
    this.receivedThrough = erased ? -1 : device.lastDiveIndex;
    const stored = await transaction
      .getValue<number | null>(this.verifiedKey)
      .catch(() => -1);
    this.verifiedThrough = this.refused
      .filter(dive => readRefused || dive.firmware !== firmware)
      .reduce(
        (least, dive) => Math.min(least, (dive.index ?? 0) - 1),
        Math.min(this.receivedThrough, stored ?? Infinity),
      );
    this.refused = this.refused.map(dive => ({...dive, firmware}));
    storeRefused(transaction, this.deviceId, this.refused);
    await this.storeCursors(transaction);
  }

  async restart(transaction: Transaction): Promise<void> {
    this.receivedThrough = -1;
    this.verifiedThrough = -1;
    await this.storeCursors(transaction);
  }

  /** A first reading: sound dives enter the logbook at once. */
  async receive(transaction: Transaction, batch: LogEntry[]): Promise<void> {
    let added = 0;
    for (const entry of batch) {
      // An index past the newest was altered, or its dive has only just begun.
      const listed = entry.cursor <= (this.status.newestDiveIndex ?? Infinity);
      const read = readEntry(this.deviceId, entry);
      if (
        listed &&
        !read.fault &&
        !(await findDive(transaction, this.known, read))
      ) {
        const dive = await addDive(transaction, this.deviceId, read);
        this.noteSeen(transaction, entry, {dive});
        this.addedNow.add(dive.id);
        added += 1;
      } else {
        this.noteSeen(transaction, entry);
      }
      this.receivedThrough = listed ? entry.cursor : this.receivedThrough;
    }
    await this.storeCursors(transaction);
    const newest = this.status.newestDiveIndex;
    transaction.announce(
      importAdvanced({
        deviceId: this.deviceId,
        added,
        received: batch.length,
        remaining: newest === null ? null : newest - this.receivedThrough,
      }),
    );
  }

  /** Whether the log still has, at the last verified index, a dive that is known. */
  async isLastVerified(
    transaction: Transaction,
    entry: LogEntry,
  ): Promise<boolean> {
    const read = readEntry(this.deviceId, entry);
    if (read.index !== this.verifiedThrough) {
      return false;
    }
    if (read.fault) {
      const key = rawKey(this.deviceId, entry);
      return (
        this.refused.some(dive => dive.key === key) ||
        this.wasImported(transaction, read)
      );
    }
    const match = await findDive(transaction, this.known, read);
    return Boolean(match?.exact && !this.known.unverified.has(match.diveId));
  }

  /**
   * A later reading: entries are final as far as it agrees with an earlier one.
   * Returns whether it still agrees.
   */
  async verify(
    transaction: Transaction,
    batch: LogEntry[],
    agreedSoFar: boolean,
  ): Promise<boolean> {
    const refusedBefore = this.refused;
    let agreed = agreedSoFar;
    let added = 0;
    for (const entry of batch) {
      agreed &&= this.seenOnce.has(entry.signature);
      if (agreed) {
        added += Number(await this.accept(transaction, entry));
        this.forget(transaction, entry.signature);
        this.verifiedThrough = entry.cursor;
      } else {
        this.noteSeen(transaction, entry);
      }
    }
    this.receivedThrough = Math.max(this.receivedThrough, this.verifiedThrough);
    await this.storeCursors(transaction);
    if (this.refused !== refusedBefore) {
      storeRefused(transaction, this.deviceId, this.refused);
    }
    transaction.announce(
      importAdvanced({
        deviceId: this.deviceId,
        added,
        checked: batch.length,
        refused: this.refused.filter(dive => !refusedBefore.includes(dive)),
      }),
    );
    return agreed;
  }

  /**
   * Ends a sync whose readings agree. If the log stood still meanwhile, a dive that
   * only its first reading had was misread. One from an earlier sync may have been
   * erased since, and stays.
   */
  async close(
    transaction: Transaction,
    logStoodStill: boolean,
    lastSyncAt: string,
  ): Promise<void> {
    let added = 0;
    for (const [signature, {dive}] of logStoodStill ? this.seenOnce : []) {
      if (
        dive &&
        this.addedNow.has(dive.id) &&
        this.known.unverified.has(dive.id)
      ) {
        await transaction.delete('dive', dive.id);
        added -= 1;
      }
      this.forget(transaction, signature);
    }
    this.receivedThrough = this.verifiedThrough;
    await this.storeCursors(transaction, {lastSyncAt});
    transaction.announce(importAdvanced({deviceId: this.deviceId, added}));
  }

  /** Makes an entry final. Returns whether it adds a dive to the logbook. */
  private async accept(
    transaction: Transaction,
    entry: LogEntry,
  ): Promise<boolean> {
    const {deviceId, known} = this;
    const first = this.seenOnce.get(entry.signature)?.dive;
    if (first && this.refused.length === 0) {
      known.unverified.delete(first.id);
      return false;
    }
    const read = readEntry(deviceId, entry);
    const key = rawKey(deviceId, entry);
    this.refused = withoutRefused(transaction, this.refused, read, key);
    if (read.fault) {
      if (!(await this.wasImported(transaction, read))) {
        const slices = storeRaw(transaction, key, entry.text);
        const {firmware} = this.status;
        this.refused = [...this.refused, {...read, key, slices, firmware}];
      }
      return false;
    }
    const match = await findDive(transaction, known, read);
    if (!match) {
      await addDive(transaction, deviceId, read);
      return true;
    }
    const {diveId, exact} = match;
    const unverified = known.unverified.get(diveId);
    if (!exact || (unverified && !first)) {
      await correctDive(transaction, diveId, read, unverified);
    }
    if (diveId !== read.id) {
      transaction.setValue(aliasKey(read.id), diveId);
    }
    known.unverified.delete(diveId);
    for (const [signature, {dive}] of unverified && !first
      ? this.seenOnce
      : []) {
      if (dive?.id === diveId) {
        this.noteSeen(transaction, {signature}, {});
      }
    }
    return false;
  }

  /** Format 1 took some dives that are now refused. */
  private wasImported(
    transaction: Transaction,
    {index, startAt}: DiveRefusal,
  ): Promise<boolean> {
    return hasDive(transaction, format1Id(this.deviceId, index, startAt));
  }

  private remember(signature: string, row: SeenOnce): void {
    this.seenOnce.set(signature, row);
    if (row.dive) {
      this.known.unverified.set(row.dive.id, row.dive);
    }
  }

  private noteSeen(
    transaction: Transaction,
    {signature}: Pick<LogEntry, 'signature'>,
    row: SeenOnce = this.seenOnce.get(signature) ?? {},
  ): void {
    this.remember(signature, row);
    transaction.setValue(this.seenPrefix + signature, row);
  }

  private forget(transaction: Transaction, signature: string): void {
    this.seenOnce.delete(signature);
    transaction.removeValue(this.seenPrefix + signature);
  }

  private async device(transaction: Transaction): Promise<Device> {
    const device = (await transaction.get('device', this.deviceId))?.record;
    if (!device) {
      throw new Failure('recordDeleted');
    }
    return device;
  }

  private async storeCursors(
    transaction: Transaction,
    more?: Pick<Device, 'lastSyncAt'>,
  ): Promise<void> {
    const {receivedThrough: lastDiveIndex, verifiedThrough} = this;
    const {logId} = this.status;
    const device = await this.device(transaction);
    if (
      more ||
      device.lastDiveIndex !== lastDiveIndex ||
      device.logId !== logId
    ) {
      await transaction.save(
        'device',
        {...device, ...more, lastDiveIndex, logId},
        {minor: true},
      );
    }
    transaction.setValue(
      this.verifiedKey,
      verifiedThrough < lastDiveIndex ? verifiedThrough : null,
    );
  }
}
