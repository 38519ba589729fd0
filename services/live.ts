import {liveEventSchema, type LiveEvent, type OpenPostSocket} from '../models';
import {livePath, liveTokenProtocol} from '../protocol/http';

/** Ignores what is not an event, and the events of a newer server. */
const readEvent = (data: unknown): LiveEvent | undefined => {
  try {
    return liveEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
};

export const openPostSocket: OpenPostSocket = (
  backend,
  postId,
  {onEvent, onDrop},
) => {
  const token = backend.token();
  const socket = new WebSocket(
    backend.address.replace(/^http/, 'ws') +
      livePath.replace(':id', encodeURIComponent(postId)),
    token ? [liveTokenProtocol, token] : [],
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
