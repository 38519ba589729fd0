import {and, between, count, desc, eq, gt, ne, sql} from 'drizzle-orm';
import {
  isSameSpot,
  metresPerDegree,
  sameSpotWithinM,
} from '../../diving/community';
import {communityLimits, spotSchema, type Spot} from '../../models';
import {spotRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {dayMs} from '../accounts/sessions';
import {asPage, idTaken, publishAs, requireRow} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {parseInput} from '../http/input';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {shops} from '../people/schema';
import {isShownAtSpots, isVisibleTo} from '../privacy';
import {dives} from '../sync/schema';
import {spots} from './schema';

const pinsPerPage = 2000;
const trendDays = 30;
const trendCount = 10;

/** A spot is a place, so no block takes its pin away. Its author's suspension does. */
const isOnMap = isVisibleTo(null, spots.createdBy);

const findSpot = (db: Db, id: string) =>
  requireRow('spotGone', db.select().from(spots).where(eq(spots.id, id)));

const refuseDuplicate = async (tx: Db, spot: Spot): Promise<void> => {
  // One at a time, or two divers could add the same spot at once.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('spots'))`);
  const degrees = sameSpotWithinM / metresPerDegree;
  const nearby = await tx
    .select({id: spots.id, name: spots.name, lat: spots.lat, lng: spots.lng})
    .from(spots)
    .where(
      and(
        between(spots.lat, spot.lat - degrees, spot.lat + degrees),
        ne(spots.id, spot.id),
        isOnMap,
      ),
    );
  const same = nearby.find(other => isSameSpot(spot, other));
  if (same) {
    throw new Refusal(409, 'spotExists', `It is spot ${same.id}`);
  }
};

export const serveSpots = (serve: Serve, {db, now}: Context): void => {
  serve(spotRoutes.spots, async ({query: {cursor}}) => {
    const rows = await db
      .select({id: spots.id, name: spots.name, lat: spots.lat, lng: spots.lng})
      .from(spots)
      .where(and(isOnMap, cursor ? gt(spots.id, cursor) : undefined))
      .orderBy(spots.id)
      .limit(pinsPerPage + 1);
    return asPage(rows, pinsPerPage, row => row.id);
  });

  serve(spotRoutes.shops, async ({query: {cursor}, user}) => {
    const {userId: id, name, lat, lng} = shops;
    const isShown = and(
      eq(users.accountType, 'shop'),
      isVisibleTo(user.id, id),
    );
    const rows = await db
      .select({id, name, lat, lng})
      .from(shops)
      .innerJoin(users, eq(users.id, id))
      .where(and(isShown, cursor ? gt(id, cursor) : undefined))
      .orderBy(id)
      .limit(pinsPerPage + 1);
    return asPage(rows, pinsPerPage, row => row.id);
  });

  serve(spotRoutes.spot, async ({params, user}) => {
    const spot = await findSpot(db, params.id);
    const authorVisible = await db.$count(
      spots,
      and(eq(spots.id, spot.id), isVisibleTo(user.id, spot.createdBy)),
    );
    const description = authorVisible ? spot.description : '';
    return {...spot, description, own: spot.createdBy === user.id};
  });

  // Sent again after a lost reply, a draft replaces its spot.
  serve(spotRoutes.addSpot, ({body, user}) =>
    publishAs(db, user.id, async tx => {
      const isOwn = eq(spots.createdBy, user.id);
      const stored = await tx
        .insert(spots)
        .values({...body, createdBy: user.id})
        .onConflictDoUpdate({target: spots.id, set: body, setWhere: isOwn})
        .returning();
      if (stored.length === 0) {
        throw idTaken();
      }
      if ((await tx.$count(spots, isOwn)) > communityLimits.spotsPerUser) {
        throw new Refusal(409, 'tooManySpots');
      }
      await refuseDuplicate(tx, body);
      return {};
    }),
  );

  serve(spotRoutes.editSpot, ({params, body, user}) =>
    publishAs(db, user.id, async tx => {
      const spot = await findSpot(tx, params.id);
      if (spot.createdBy !== user.id) {
        throw new Refusal(403, 'forbidden', 'Only its author corrects a spot');
      }
      const edited = parseInput('body', spotSchema, {...spot, ...body}) as Spot;
      await tx.update(spots).set(edited).where(eq(spots.id, spot.id));
      if ('name' in body || 'lat' in body || 'lng' in body) {
        await refuseDuplicate(tx, edited);
      }
      return {};
    }),
  );

  serve(spotRoutes.trends, async ({user}) => {
    // Dives carry the clock on the spot, which may be most of a day ahead of UTC.
    const clockIn = (days: number) =>
      new Date(now().getTime() + days * dayMs).toISOString().slice(0, 19);
    return db
      .select({id: spots.id, name: spots.name, diveCount: count()})
      .from(dives)
      .innerJoin(spots, eq(spots.id, dives.siteId))
      .where(
        and(
          isShownAtSpots(user.id),
          ne(dives.source, 'simulated'),
          between(dives.startAt, clockIn(-trendDays), clockIn(1)),
        ),
      )
      .groupBy(spots.id)
      .orderBy(desc(count()), spots.name)
      .limit(trendCount);
  });
};
