import {and, eq, inArray, isNull} from 'drizzle-orm';
import type {Device, Dive, RecordKind, Version} from '../../models';
import type {Change, Receipt} from '../../protocol/http';
import {isWider} from '../../protocol/sync';
import {users, type UserRow} from '../accounts/schema';
import {registerDevice} from '../benefits/registration';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import {awaitedPhotos} from '../media/divePhotos';
import {checkRoom} from '../storage/checkRoom';
import {applyDives, upsert} from './dives';
import {rememberHead, remembersHead} from './history';
import {resolveChange, withOwnTags, type Resolution} from './resolveChange';
import {records} from './schema';

export const asVersion = ({
  kind,
  id,
  updatedAt,
  record,
  stamps,
}: typeof records.$inferSelect): Version => ({
  kind,
  id,
  updatedAt: updatedAt.toISOString(),
  record: record && withOwnTags(kind, record),
  ...(stamps && {stamps}),
});

/** Returns the number of the last change. */
const storeVersions = async (
  context: Context,
  owner: Pick<UserRow, 'id' | 'changeSeq'>,
  versions: Change[],
): Promise<number> => {
  const ownerId = owner.id;
  await rememberHead(context.db, owner);
  // Numbers jump to the clock, so that none is used twice after a restore.
  let seq = Math.max(owner.changeSeq, context.now().getTime() * 1000);
  const rows = versions.map(version => ({
    ...version,
    ownerId,
    seq: ++seq,
    updatedAt: new Date(version.updatedAt),
  }));
  const key = [records.ownerId, records.kind, records.id];
  await upsert(context.db, records, key, rows);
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
      await registerDevice(context, record as Device);
    }
  }
  return seq;
};

const photosOf = (version: Version | undefined): string[] =>
  version?.kind === 'dive'
    ? ((version.record as Dive | null)?.photoKeys ?? [])
    : [];

/** A diver can delete, hide a dive or take a photo off it even where there is no room. */
const showsLess = (next: Version, stored: Version | undefined): boolean =>
  !!stored?.record &&
  (!next.record ||
    (next.kind === 'dive' && isWider(stored.record, next.record)) ||
    photosOf(next).length < photosOf(stored).length);

const receiptFor = (result: Resolution, awaited: Set<string>): Receipt => {
  if (result.outcome === 'needsSamples') {
    return {outcome: result.outcome};
  }
  const {outcome, version} = result;
  const missingPhotos = photosOf(version).filter(key => awaited.has(key));
  return outcome === 'stored'
    ? {outcome, updatedAt: version.updatedAt, missingPhotos}
    : {outcome, by: version, missingPhotos};
};

/** One transaction. Locking the user makes changes commit in the order of their numbers. */
export const storeChanges = (
  context: Context,
  ownerId: string,
  kind: RecordKind,
  changes: Change[],
  seen = 0,
): Promise<{receipts: Receipt[]; head?: number}> =>
  context.db.transaction(async db => {
    const [owner] = await db
      .select({id: users.id, changeSeq: users.changeSeq})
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
      resolveChange(change, stored.get(change.id), ownerId, nowMs),
    );
    const accepted = results.flatMap(result => result.toStore);
    // A batch is stored whole or not at all, so its most demanding change decides.
    if (changes.some(({id, record}) => record && !stored.has(id))) {
      await checkRoom({...context, db}, ownerId, 'addition');
    } else if (!accepted.every(next => showsLess(next, stored.get(next.id)))) {
      await checkRoom({...context, db}, ownerId, 'edit');
    }
    const continues = await remembersHead(db, owner, seen);
    const head =
      accepted.length > 0
        ? await storeVersions({...context, db}, owner, accepted)
        : owner.changeSeq;
    const photos = results.flatMap(({version}) => photosOf(version));
    const awaited = await awaitedPhotos(db, photos);
    return {
      receipts: results.map(result => receiptFor(result, awaited)),
      head: continues ? head : undefined,
    };
  });
