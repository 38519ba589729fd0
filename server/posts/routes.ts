import {and, eq} from 'drizzle-orm';
import {postRoutes} from '../../protocol/http';
import {writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {createPostReader} from './reader';
import {posts} from './schema';
import {dropPost, storePost} from './writing';

export const servePosts = (serve: Serve, {db, now}: Context): void => {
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

  serve(postRoutes.publish, async ({body, user}) => {
    await writeAs(db, user.id, tx => storePost(tx, user, body, now()));
    return reader.one(user.id, body.id);
  });

  serve(postRoutes.removePost, async ({params, user}) => {
    await writeAs(db, user.id, tx =>
      dropPost(tx, and(eq(posts.id, params.id), eq(posts.authorId, user.id))),
    );
    return {};
  });
};
