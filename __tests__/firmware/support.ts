import {once} from 'node:events';
import {createServer} from 'node:net';
import {openWire, VirtualComputer} from '../../virtual';
import {sampleDives} from '../../virtual/sampleDives';

/** A virtual computer with a log, and a setting that is not the factory's. */
export const divedComputer = name => {
  const computer = new VirtualComputer(name);
  computer.update({
    dives: sampleDives(name),
    values: {...computer.state.values, depthAlarmM: 30.48},
  });
  return computer;
};

/** Serves a virtual computer on a free port of loopback. */
export const serve = async computer => {
  const server = createServer({noDelay: true}, socket => {
    const wire = openWire(computer, {
      mtu: () => 247,
      notify: chunk => socket.write(chunk),
      onDrop: () => socket.end(),
    });
    socket
      .on('data', wire.receive)
      .on('end', wire.close)
      .on('error', wire.close);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
};
