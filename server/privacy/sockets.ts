import {eq, sql} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {LiveEvent} from '../../models';
import {liveTokenProtocol} from '../../protocol/http';
import {authenticate} from '../accounts/sessions';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {posts} from '../posts/schema';
import {isPostShownTo, isVisibleTo} from '.';

/** Whose socket this is, by the token among its subprotocols. Null is a guest's. */
export const socketViewer = async (
  context: Context,
  {headers}: FastifyRequest,
): Promise<string | null> => {
  const [name, token] = headers['sec-websocket-protocol']?.split(',') ?? [];
  if (name !== liveTokenProtocol) {
    return null;
  }
  const user = await authenticate(context, token?.trim() ?? '');
  if (!user) {
    throw new Refusal(401, 'signedOut');
  }
  return user.id;
};

/** Those of a post's viewers who may hear an event, as of now, in one query. */
export const audienceOf = async (
  db: Db,
  postId: string,
  event: LiveEvent,
  viewerIds: (string | null)[],
): Promise<Set<string | null>> => {
  if (event.type === 'gone') {
    return new Set(viewerIds);
  }
  const viewer = sql<string | null>`viewer.id`;
  const writerId = event.type === 'comment' ? event.comment.author.id : null;
  const rows = await db
    .select({id: viewer})
    .from(
      sql`unnest(${sql.param([...new Set(viewerIds)])}::uuid[]) viewer (id)`,
    )
    .innerJoin(posts, eq(posts.id, postId))
    .where(sql`${isPostShownTo(viewer)} and ${isVisibleTo(viewer, writerId)}`);
  return new Set(rows.map(({id}) => id));
};
