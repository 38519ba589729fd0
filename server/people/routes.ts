import {and, desc, eq, isNull, sql, type SQL} from 'drizzle-orm';
import {diveTotals} from '../../diving';
import {communityLimits, type SharedDiveFilter} from '../../models';
import {peopleRoutes} from '../../protocol/http';
import {users, type UserRow} from '../accounts/schema';
import {asPage, authorColumns, writeAs} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {isSharedWith, sharedFields} from '../privacy';
import {dives} from '../sync/schema';
import {follows, shops} from './schema';

const findPerson = async (db: Db, id: string): Promise<UserRow> => {
  const [person] = await db
    .select()
    .from(users)
    .where(
      and(eq(users.id, id), eq(users.onboarded, true), isNull(users.deletedAt)),
    );
  if (!person) {
    throw new Refusal(404, 'personGone');
  }
  return person;
};

const isFollow = (followerId: string, followeeId: string) =>
  and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));

const diveLists: Record<
  SharedDiveFilter['of'],
  (id: string, viewerId: string) => (SQL | undefined)[]
> = {
  diver: (id, viewerId) => [eq(dives.ownerId, id), isSharedWith(viewerId)],
  gallery: (id, viewerId) => [
    ...diveLists.diver(id, viewerId),
    sql`${dives.record} -> 'photoKeys' <> '[]'`,
  ],
  spot: id => [eq(dives.siteId, id), isSharedWith(null)],
  shop: (id, viewerId) => [eq(dives.shopId, id), isSharedWith(viewerId)],
};

const olderThan = (cursor: string): SQL => {
  const [startAt, ownerId, id] = cursor.split('_');
  return sql`${dives.startAt} <= ${startAt}
    and (${dives.startAt}, ${dives.ownerId}, ${dives.id}) < (${startAt}, ${ownerId}, ${id})`;
};

export const servePeople = (serve: Serve, {db}: Context): void => {
  serve(peopleRoutes.person, async ({params: {id}, user}) => {
    const person = await findPerson(db, id);
    const [shared, [shop], followerCount, followingCount, followed] =
      await Promise.all([
        db
          .select({
            source: dives.source,
            startAt: dives.startAt,
            durationSec: dives.durationSec,
            maxDepthM: dives.maxDepthM,
            deviceId: sql<string | null>`${dives.record} ->> 'deviceId'`,
          })
          .from(dives)
          .where(and(...diveLists.diver(id, user.id))),
        db.select().from(shops).where(eq(shops.userId, id)),
        db.$count(follows, eq(follows.followeeId, id)),
        db.$count(follows, eq(follows.followerId, id)),
        db.$count(follows, isFollow(user.id, id)),
      ]);
    return {
      ...person,
      figures: diveTotals(shared),
      followerCount,
      followingCount,
      followed: followed > 0,
      shop: person.accountType === 'shop' && shop ? shop : null,
    };
  });

  serve(peopleRoutes.follow, ({params, body, user}) =>
    writeAs(db, user.id, async tx => {
      if (!body.followed) {
        await tx.delete(follows).where(isFollow(user.id, params.id));
        return {};
      }
      const {id: followeeId} = await findPerson(tx, params.id);
      if (followeeId === user.id) {
        throw new Refusal(400, 'followingSelf');
      }
      await tx
        .insert(follows)
        .values({followerId: user.id, followeeId})
        .onConflictDoNothing();
      const count = await tx.$count(follows, eq(follows.followerId, user.id));
      if (count > communityLimits.follows) {
        throw new Refusal(409, 'tooManyFollows');
      }
      return {};
    }),
  );

  serve(peopleRoutes.describeShop, async ({body, user}) => {
    if (user.accountType !== 'shop') {
      throw new Refusal(403, 'shopsOnly');
    }
    await writeAs(db, user.id, async tx =>
      tx
        .insert(shops)
        .values({...body, userId: user.id})
        .onConflictDoUpdate({target: shops.userId, set: body}),
    );
    return {};
  });

  serve(peopleRoutes.sharedDives, async ({query, user}) => {
    const {of, id, cursor, limit} = query;
    const rows = await db
      .select({dive: sharedFields, diver: authorColumns})
      .from(dives)
      .innerJoin(users, eq(users.id, dives.ownerId))
      .where(
        and(
          ...diveLists[of](id, user.id),
          cursor ? olderThan(cursor) : undefined,
        ),
      )
      .orderBy(desc(dives.startAt), desc(dives.ownerId), desc(dives.id))
      .limit(limit + 1);
    return asPage(
      rows.map(({dive, diver}) => ({...dive, diver})),
      limit,
      dive => `${dive.startAt}_${dive.diver.id}_${dive.id.toLowerCase()}`,
    );
  });
};
