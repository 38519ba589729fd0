import {and, eq, inArray, sum} from 'drizzle-orm';
import {recordKinds} from '../../models';
import {maxSamplesPerPage, syncRoutes, uploadRoutes} from '../../protocol/http';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {emptyTrash} from '../media/files';
import {wasDeleted} from './deletions';
import {pullPage} from './pull';
import {checkChanges} from './resolveChange';
import {dives, diveSamples} from './schema';
import {storeChanges} from './store';

export const serveSync = (serve: Serve, context: Context): void => {
  const {db} = context;

  serve(syncRoutes.pullChanges, ({user, query}) =>
    pullPage(context, user, query),
  );
  serve(syncRoutes.pullDives, ({user, query}) =>
    pullPage(context, user, query, 'dive'),
  );
  serve(syncRoutes.accountDeleted, async ({params}) => ({
    deleted: await wasDeleted(db, params.id),
  }));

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
    serve(uploadRoutes[kind], async ({user, body: {changes, seen}}) => {
      checkChanges(changes);
      const reply = await storeChanges(context, user.id, kind, changes, seen);
      if (kind === 'dive' && changes.some(change => !change.record)) {
        await emptyTrash(context);
      }
      return reply;
    });
  }
};
