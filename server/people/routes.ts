import {and, desc, eq, isNull, sql, type SQL} from 'drizzle-orm';
import {
  communityLimits,
  type Author,
  type SharedDiveFilter,
} from '../../models';
import {peopleRoutes} from '../../protocol/http';
import {users, type UserRow} from '../accounts/schema';
import {
  asPage,
  authorColumns,
  publishAs,
  requireRow,
} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {
  isSharedWith,
  isShownAtSpots,
  isVisibleTo,
  sharedFields,
} from '../privacy';
import {dives} from '../sync/schema';
import {follows, shops} from './schema';
import {sharedTotals} from './totals';

type PersonRow = Author &
  Pick<UserRow, 'experienceLevel' | 'certCount' | 'suspended'>;

export const findPerson = (
  db: Db,
  id: string,
  condition?: SQL,
): Promise<PersonRow> => {
  const {experienceLevel, certCount, suspended} = users;
  const isActive = and(eq(users.onboarded, true), isNull(users.deletedAt));
  return requireRow(
    'personGone',
    db
      .select({...authorColumns, experienceLevel, certCount, suspended})
      .from(users)
      .where(and(eq(users.id, id), isActive, condition)),
  );
};

export const isFollow = (
  followerId: string,
  followeeId: string,
): SQL | undefined =>
  and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));

const requireShop = ({accountType}: UserRow): void => {
  if (accountType !== 'shop') {
    throw new Refusal(403, 'shopsOnly');
  }
};

const diveLists: Record<
  SharedDiveFilter['of'],
  (id: string, viewerId: string) => (SQL | undefined)[]
> = {
  diver: (id, viewerId) => [eq(dives.ownerId, id), isSharedWith(viewerId)],
  gallery: (id, viewerId) => [
    ...diveLists.diver(id, viewerId),
    sql`${dives.record} -> 'photoKeys' <> '[]'`,
  ],
  spot: (id, viewerId) => [eq(dives.siteId, id), isShownAtSpots(viewerId)],
  shop: (id, viewerId) => [eq(dives.shopId, id), isSharedWith(viewerId)],
};

const olderThan = (cursor: string): SQL => {
  const [startAt, ownerId, id] = cursor.split('_');
  return sql`${dives.startAt} <= ${startAt}
    and (${dives.startAt}, ${dives.ownerId}, ${dives.id}) < (${startAt}, ${ownerId}, ${id})`;
};

export const servePeople = (serve: Serve, {db}: Context): void => {
  serve(peopleRoutes.person, async ({params: {id}, user}) => {
    const person = await findPerson(db, id, isVisibleTo(user.id, id));
    const [figures, [shop], followerCount, followingCount, followed] =
      await Promise.all([
        sharedTotals(db, id, user.id),
        db.select().from(shops).where(eq(shops.userId, id)),
        db.$count(follows, eq(follows.followeeId, id)),
        db.$count(follows, eq(follows.followerId, id)),
        db.$count(follows, isFollow(user.id, id)),
      ]);
    return {
      ...person,
      figures,
      followerCount,
      followingCount,
      followed: followed > 0,
      shop: person.accountType === 'shop' && shop ? shop : null,
    };
  });

  serve(peopleRoutes.follow, async ({params: {id}, body, user}) => {
    if (!body.followed) {
      await db.delete(follows).where(isFollow(user.id, id));
      return {};
    }
    return publishAs(db, user.id, async tx => {
      const followee = await findPerson(tx, id, isVisibleTo(user.id, id));
      if (followee.id === user.id) {
        throw new Refusal(400, 'followingSelf');
      }
      await tx
        .insert(follows)
        .values({followerId: user.id, followeeId: id})
        .onConflictDoNothing();
      const count = await tx.$count(follows, eq(follows.followerId, user.id));
      if (count > communityLimits.follows) {
        throw new Refusal(409, 'tooManyFollows');
      }
      return {};
    });
  });

  serve(peopleRoutes.describeShop, ({body, user}) =>
    publishAs(db, user.id, async tx => {
      requireShop(user);
      await tx
        .insert(shops)
        .values({...body, userId: user.id})
        .onConflictDoUpdate({target: shops.userId, set: body});
      return {};
    }),
  );

  serve(peopleRoutes.editShop, ({body, user}) =>
    publishAs(db, user.id, async tx => {
      requireShop(user);
      const edited = await tx
        .update(shops)
        .set({...body, userId: user.id})
        .where(eq(shops.userId, user.id))
        .returning();
      if (edited.length === 0) {
        throw new Refusal(404, 'missing', 'PUT the shop’s details first');
      }
      return {};
    }),
  );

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
