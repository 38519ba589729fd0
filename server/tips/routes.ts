import {and, eq, sql} from 'drizzle-orm';
import {shippedTips} from '../../diving/community';
import {tipRoutes} from '../../protocol/http';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {tipFeedback, tips} from './schema';

/** Runs at every start of every server. */
export const seedTips = async ({db}: Context): Promise<void> => {
  await db
    .insert(tips)
    .values(
      Object.entries(shippedTips).map(([id, [level, ...tags]], index) => ({
        id,
        level,
        tags,
        position: index + 1,
      })),
    )
    .onConflictDoUpdate({
      target: tips.id,
      set: {
        level: sql`excluded.level`,
        tags: sql`excluded.tags`,
        position: sql`excluded.position`,
      },
    });
};

/** The phone ranks the tips, since it knows the latest dives first. */
export const serveTips = (serve: Serve, {db}: Context): void => {
  serve(tipRoutes.tips, async ({user}) => {
    const rows = await db
      .select({tip: tips, helpful: tipFeedback.helpful})
      .from(tips)
      .leftJoin(
        tipFeedback,
        and(eq(tipFeedback.tipId, tips.id), eq(tipFeedback.userId, user.id)),
      )
      .where(sql`${tipFeedback.dismissed} is not true`)
      .orderBy(tips.position, tips.id);
    return rows.map(({tip, helpful}) => ({...tip, helpful: helpful ?? false}));
  });

  serve(tipRoutes.rateTip, async ({params, body, user}) => {
    if ((await db.$count(tips, eq(tips.id, params.id))) === 0) {
      throw new Refusal(404, 'tipGone');
    }
    await db
      .insert(tipFeedback)
      .values({...body, userId: user.id, tipId: params.id})
      .onConflictDoUpdate({
        target: [tipFeedback.userId, tipFeedback.tipId],
        set: body,
      });
    return {};
  });
};
