import {liveEventSchema, type LiveEvent, type OpenPostSocket} from '../models';
import {livePath} from '../protocol/http';

/** What is no event, or one of a newer server, is passed over. */
const readEvent = (data: unknown): LiveEvent | undefined => {
  try {
    return liveEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
};

export const openPostSocket: OpenPostSocket = (
  address,
  postId,
  {onEvent, onDrop},
) => {
  const socket = new WebSocket(
    address.replace(/^http/, 'ws') +
      livePath.replace(':id', encodeURIComponent(postId)),
  );
  socket.onmessage = ({data}) => {
    const event = readEvent(data);
    if (event) {
      onEvent(event);
    }
  };
  // A failure closes the socket too, which is where it is handled.
  socket.onerror = () => {};
  socket.onclose = onDrop;
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
