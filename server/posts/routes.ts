import {and, eq} from 'drizzle-orm';
import {postRoutes} from '../../protocol/http';
import {writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {createPostReader} from './reader';
import {posts} from './schema';
import {dropPost, storePost, makeDivePublic} from './writing';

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

  serve(postRoutes.postsAt, ({params, query, user}) =>
    reader.page('spot', {...params, ...query, viewerId: user.id}),
  );

  serve(postRoutes.post, ({params, user}) =>
    reader.one(user?.id ?? null, params.id),
  );

  serve(postRoutes.publish, async ({body: {mayUnveil, ...draft}, user}) => {
    await writeAs(db, user.id, async tx => {
      if (mayUnveil && draft.diveId) {
        await makeDivePublic({...context, db: tx}, user.id, draft.diveId);
      }
      await storePost(tx, user, draft, now());
    });
    return reader.one(user.id, draft.id);
  });

  serve(postRoutes.removePost, async ({params, user}) => {
    await writeAs(db, user.id, tx =>
      dropPost(tx, and(eq(posts.id, params.id), eq(posts.authorId, user.id))),
    );
    return {};
  });
};
