/** The stand-in for the WebSocket: a test says what each opened line hears. */
export const createScriptedSocket = () => {
  const lines = [];
  const latest = () => lines.at(-1);
  return {
    lines,
    open: (_address, postId, listener) => {
      const line = {postId, listener, openedAt: Date.now(), closed: false};
      lines.push(line);
      return () => {
        line.closed = true;
      };
    },
    emit: (...events) =>
      events.forEach(event => latest().listener.onEvent(event)),
    drop: () => latest().listener.onDrop(),
  };
};
