import {once} from 'node:events';
import {connect} from 'node:net';
import {startServer} from './support/server';

test('closing lets a running request finish, and does not wait on its connection', async () => {
  let closed;
  const install = async (_serve, _context, app) => {
    app.get('/slow', async () => {
      closed = server.close();
      await new Promise(resolve => setTimeout(resolve, 200));
      return 'finished';
    });
  };
  const server = await startServer({variant: () => ({name: 'test', install})});
  expect(await (await fetch(`${server.address}/slow`)).text()).toBe('finished');
  await closed;
  expect(server.app.server.listening).toBe(false);
});

test('closing does not wait on a connection that never sent a request', async () => {
  const server = await startServer();
  const {hostname, port} = new URL(server.address);
  const socket = connect(Number(port), hostname);
  await once(server.app.server, 'connection');
  await Promise.all([server.close(), once(socket, 'close')]);
  expect(server.app.server.listening).toBe(false);
});
