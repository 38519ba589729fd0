import {liveEventSchema, type LiveEvent} from '../../models';
import {notify, type Db} from '../database';

export const liveChannel = 'post_events';

/** A payload is the post's id, followed by the event as the socket sends it. */
export const idLength = 36;

/** Reaches the post's sockets in every server process once `tx` commits. */
export const announce = (
  tx: Db,
  postId: string,
  event: LiveEvent,
): Promise<void> =>
  notify(
    tx,
    liveChannel,
    postId.toLowerCase() + JSON.stringify(liveEventSchema.parse(event)),
  );
