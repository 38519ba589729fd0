import {and, eq, gt, inArray, sum} from 'drizzle-orm';
import {recordKinds, type RecordKind, type RouteReply} from '../../models';
import {
  firstPage,
  maxChangesPerPage,
  maxSamplesPerPage,
  syncRoutes,
  uploadRoutes,
} from '../../protocol/http';
import type {UserRow} from '../accounts/schema';
import {asUser} from '../accounts/sessions';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {emptyTrash} from '../media/files';
import {checkChanges} from './resolveUpload';
import {dives, diveSamples, records} from './schema';
import {asVersion, storeChanges} from './store';

export const serveSync = (serve: Serve, context: Context): void => {
  const {db, now} = context;

  const pull = async (
    user: UserRow,
    after: number,
    kind?: RecordKind,
  ): Promise<RouteReply<typeof syncRoutes.pullChanges>> => {
    const rows = await db
      .select()
      .from(records)
      .where(
        and(
          eq(records.ownerId, user.id),
          gt(records.seq, after),
          kind && eq(records.kind, kind),
        ),
      )
      .orderBy(records.seq)
      .limit(maxChangesPerPage + 1);
    const page = firstPage(rows);
    return {
      changes: page.map(asVersion),
      cursor: page.at(-1)?.seq ?? after,
      more: page.length < rows.length,
      user: asUser(user),
      serverTime: now().toISOString(),
    };
  };

  serve(syncRoutes.pullChanges, ({user, query}) => pull(user, query.after));
  serve(syncRoutes.pullDives, ({user, query}) =>
    pull(user, query.after, 'dive'),
  );

  serve(syncRoutes.pullSamples, async ({user, body: {diveIds}}) => {
    const [asked] = await db
      .select({samples: sum(dives.sampleCount)})
      .from(dives)
      .where(and(eq(dives.ownerId, user.id), inArray(dives.id, diveIds)));
    if (Number(asked?.samples) > maxSamplesPerPage) {
      throw new Refusal(413, 'tooLarge', `Over ${maxSamplesPerPage} samples`);
    }
    const rows = await db
      .select()
      .from(diveSamples)
      .where(
        and(
          eq(diveSamples.ownerId, user.id),
          inArray(diveSamples.diveId, diveIds),
        ),
      );
    return Object.fromEntries(rows.map(row => [row.diveId, row.samples]));
  });

  for (const kind of recordKinds) {
    serve(uploadRoutes[kind], async ({user, body: {changes}}) => {
      checkChanges(changes);
      const receipts = await storeChanges(context, user.id, kind, changes);
      if (kind === 'dive' && changes.some(change => !change.record)) {
        await emptyTrash(context);
      }
      return {receipts};
    });
  }
};
