import {and, between, count, desc, eq, gt, ne} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {spotRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {dayMs} from '../accounts/sessions';
import {asPage, idTaken, writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {shops} from '../people/schema';
import {isSharedWith} from '../privacy';
import {dives} from '../sync/schema';
import {spots} from './schema';

const pinsPerPage = 2000;
const trendDays = 30;
const trendCount = 10;

export const serveSpots = (serve: Serve, {db, now}: Context): void => {
  serve(spotRoutes.spots, async ({query: {cursor}}) => {
    const rows = await db
      .select({id: spots.id, name: spots.name, lat: spots.lat, lng: spots.lng})
      .from(spots)
      .where(cursor ? gt(spots.id, cursor) : undefined)
      .orderBy(spots.id)
      .limit(pinsPerPage + 1);
    return asPage(rows, pinsPerPage, row => row.id);
  });

  serve(spotRoutes.shops, async ({query: {cursor}}) => {
    const rows = await db
      .select({
        id: shops.userId,
        name: shops.name,
        lat: shops.lat,
        lng: shops.lng,
      })
      .from(shops)
      .innerJoin(
        users,
        and(eq(users.id, shops.userId), eq(users.accountType, 'shop')),
      )
      .where(cursor ? gt(shops.userId, cursor) : undefined)
      .orderBy(shops.userId)
      .limit(pinsPerPage + 1);
    return asPage(rows, pinsPerPage, row => row.id);
  });

  serve(spotRoutes.spot, async ({params}) => {
    const [spot] = await db.select().from(spots).where(eq(spots.id, params.id));
    if (!spot) {
      throw new Refusal(404, 'spotGone');
    }
    return spot;
  });

  serve(spotRoutes.addSpot, ({body, user}) =>
    writeAs(db, user.id, async tx => {
      const isOwn = eq(spots.createdBy, user.id);
      await tx
        .insert(spots)
        .values({...body, createdBy: user.id})
        .onConflictDoNothing();
      if ((await tx.$count(spots, and(isOwn, eq(spots.id, body.id)))) === 0) {
        throw idTaken();
      }
      if ((await tx.$count(spots, isOwn)) > communityLimits.spotsPerUser) {
        throw new Refusal(409, 'tooManySpots');
      }
      return {};
    }),
  );

  serve(spotRoutes.trends, async () => {
    // Dives carry the clock on the spot, which may be most of a day ahead of UTC.
    const clockIn = (days: number) =>
      new Date(now().getTime() + days * dayMs).toISOString().slice(0, 19);
    return db
      .select({id: spots.id, name: spots.name, diveCount: count()})
      .from(dives)
      .innerJoin(spots, eq(spots.id, dives.siteId))
      .where(
        and(
          eq(dives.privacy, 'public'),
          isSharedWith(null),
          ne(dives.source, 'simulated'),
          between(dives.startAt, clockIn(-trendDays), clockIn(1)),
        ),
      )
      .groupBy(spots.id)
      .orderBy(desc(count()), spots.name)
      .limit(trendCount);
  });
};
