import {and, eq} from 'drizzle-orm';
import {postRoutes} from '../../protocol/http';
import {publishAs, writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {announce} from '../live/events';
import {createPostReader} from './reader';
import {likes, posts} from './schema';
import {dropPost, lockPost, shareDive, storePost} from './writing';

export const servePosts = (serve: Serve, context: Context): void => {
  const {db, now} = context;
  const reader = createPostReader(db);

  serve(postRoutes.feed, async ({query: {tab, ...query}, user}) => {
    if (tab === 'following' && !user) {
      throw new Refusal(401, 'signedOut');
    }
    return reader.page(tab, {...query, viewerId: user?.id ?? null});
  });

  serve(postRoutes.postsBy, ({params, query, user}) =>
    reader.page('author', {...params, ...query, viewerId: user.id}),
  );

  serve(postRoutes.ownHiddenPosts, ({query, user}) =>
    reader.page('hidden', {...query, viewerId: user.id}),
  );

  serve(postRoutes.postsAt, ({params, query, user}) =>
    reader.page('spot', {...params, ...query, viewerId: user.id}),
  );

  serve(postRoutes.post, ({params, user}) =>
    reader.one(user?.id ?? null, params.id),
  );

  serve(postRoutes.publish, async ({body: {mayUnveil, ...draft}, user}) => {
    await publishAs(db, user.id, async tx => {
      if (draft.diveId) {
        await shareDive({...context, db: tx}, user.id, draft.diveId, mayUnveil);
      }
      await storePost(tx, user, draft, now().toISOString());
    });
    return reader.one(user.id, draft.id);
  });

  serve(postRoutes.removePost, async ({params, user}) => {
    await writeAs(db, user.id, tx =>
      dropPost(tx, and(eq(posts.id, params.id), eq(posts.authorId, user.id))),
    );
    return {};
  });

  serve(postRoutes.like, ({params: {id: postId}, body: {liked}, user}) =>
    publishAs(db, user.id, async tx => {
      const post = await lockPost(tx, postId, user.id);
      const changed = await (
        liked
          ? tx
              .insert(likes)
              .values({postId, userId: user.id})
              .onConflictDoNothing()
          : tx
              .delete(likes)
              .where(and(eq(likes.postId, postId), eq(likes.userId, user.id)))
      ).returning();
      const likeCount = post.likeCount + (liked ? 1 : -1) * changed.length;
      if (changed.length > 0) {
        await tx.update(posts).set({likeCount}).where(eq(posts.id, postId));
        await announce(tx, postId, {type: 'likes', likeCount});
      }
      return {liked, likeCount};
    }),
  );
};
