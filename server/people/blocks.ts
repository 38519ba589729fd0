import {and, eq, or} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {peopleRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {authorColumns, newestPage, writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {findPerson, isFollow} from './routes';
import {blocks, follows} from './schema';

/** What a block hides is decided by `isVisibleTo`. */
export const serveBlocks = (serve: Serve, {db}: Context): void => {
  serve(peopleRoutes.block, ({params, body, user: {id: blockerId}}) =>
    writeAs(db, blockerId, async tx => {
      const isOwn = eq(blocks.blockerId, blockerId);
      if (!body.blocked) {
        await tx
          .delete(blocks)
          .where(and(isOwn, eq(blocks.blockedId, params.id)));
        return {};
      }
      const {id: blockedId} = await findPerson(tx, params.id);
      if (blockedId === blockerId) {
        throw new Refusal(400, 'badRequest', 'params.id: is your own');
      }
      await tx
        .insert(blocks)
        .values({blockerId, blockedId})
        .onConflictDoNothing();
      if ((await tx.$count(blocks, isOwn)) > communityLimits.blocks) {
        throw new Refusal(409, 'tooManyBlocks');
      }
      await tx
        .delete(follows)
        .where(
          or(isFollow(blockerId, blockedId), isFollow(blockedId, blockerId)),
        );
      return {};
    }),
  );

  serve(peopleRoutes.blockedPeople, ({query, user}) => {
    const blocked = db
      .select({...authorColumns, seq: blocks.seq})
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId));
    return newestPage(blocked, blocks, query, eq(blocks.blockerId, user.id));
  });
};
