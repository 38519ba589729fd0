import {and, eq, inArray, isNull} from 'drizzle-orm';
import type {RecordKind} from '../../models';
import type {Receipt, Upload, Version} from '../../protocol/http';
import {users} from '../accounts/schema';
import {registerDevice} from '../benefits/registration';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import {awaitedPhotos} from '../media/divePhotos';
import {applyDives, incomingRow} from './dives';
import {resolveUpload, type UploadResult} from './resolveUpload';
import {records} from './schema';

export const asVersion = ({
  kind,
  id,
  updatedAt,
  record,
}: typeof records.$inferSelect): Version =>
  ({kind, id, updatedAt: updatedAt.toISOString(), record}) as Version;

const write = async (
  context: Context,
  ownerId: string,
  lastSeq: number,
  versions: Upload[],
): Promise<void> => {
  // Numbers jump to the clock, so that none is used twice after a restore.
  let seq = Math.max(lastSeq, context.now().getTime() * 1000);
  await context.db
    .insert(records)
    .values(
      versions.map(({kind, id, updatedAt, record}) => ({
        ownerId,
        kind,
        id,
        record,
        seq: ++seq,
        updatedAt: new Date(updatedAt),
      })),
    )
    .onConflictDoUpdate({
      target: [records.ownerId, records.kind, records.id],
      set: incomingRow(records),
    });
  await context.db
    .update(users)
    .set({changeSeq: seq})
    .where(eq(users.id, ownerId));
  await applyDives(
    context,
    ownerId,
    versions.filter(({kind}) => kind === 'dive'),
  );
  for (const {kind, record} of versions) {
    if (kind === 'device' && record) {
      await registerDevice(context, record);
    }
  }
};

const photosOf = (result: UploadResult): string[] =>
  'version' in result && result.version.kind === 'dive'
    ? (result.version.record?.photoKeys ?? [])
    : [];

const receiptFor = (result: UploadResult, awaited: Set<string>): Receipt => {
  if (result.outcome === 'needsSamples') {
    return result;
  }
  const {outcome, version} = result;
  const missingPhotos = photosOf(result).filter(key => awaited.has(key));
  return outcome === 'stored'
    ? {outcome, updatedAt: version.updatedAt, missingPhotos}
    : {outcome, by: version, missingPhotos};
};

/** One transaction. Locking the user makes changes commit in the order of their numbers. */
export const storeChanges = (
  context: Context,
  ownerId: string,
  kind: RecordKind,
  changes: Upload[],
): Promise<Receipt[]> =>
  context.db.transaction(async db => {
    const [owner] = await db
      .select({changeSeq: users.changeSeq})
      .from(users)
      .where(and(eq(users.id, ownerId), isNull(users.deletedAt)))
      .for('no key update');
    if (!owner) {
      throw new Refusal(401, 'signedOut');
    }
    const ids = changes.map(change => change.id);
    const rows = await db
      .select()
      .from(records)
      .where(
        and(
          eq(records.ownerId, ownerId),
          eq(records.kind, kind),
          inArray(records.id, ids),
        ),
      );
    const stored = new Map(rows.map(row => [row.id, asVersion(row)]));
    const nowMs = context.now().getTime();
    const results = changes.map(change =>
      resolveUpload(change, stored.get(change.id), ownerId, nowMs),
    );
    const accepted = results.flatMap(result =>
      result.outcome === 'stored' ? [result.version] : [],
    );
    if (accepted.length > 0) {
      await write({...context, db}, ownerId, owner.changeSeq, accepted);
    }
    const awaited = await awaitedPhotos(db, results.flatMap(photosOf));
    return results.map(result => receiptFor(result, awaited));
  });
