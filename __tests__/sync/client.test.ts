import {accountRoutes, syncRoutes} from '../../protocol/http';
import {createBackend} from '../../services/backend';
import {signInWith} from '../../store/session';
import {createDisk} from '../support/memoryStore';
import {diver, startApp} from '../support/app';

const address = 'http://127.0.0.1';
const hang = (_, {signal}) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a server that hangs gives a guest the retry message', async () => {
  const app = await startApp({
    user: null,
    backend: createBackend(address, hang),
  });
  const result = app.store.dispatch(signInWith('passkey'));
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await result).toEqual({ok: false, failure: 'serverUnreachable'});
});

test('a server that hangs neither delays a diver nor signs them out', async () => {
  const {disk} = await startApp();
  const app = await startApp({disk, backend: createBackend(address, hang)});
  expect(app.state().account).toMatchObject({ready: true, ownerId: diver.id});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.state().sync.failure).toBe('serverUnreachable');
  expect(app.state().session.user.id).toBe(diver.id);
});

test('a token that outlived an uninstall is cleared, so a guest has none', async () => {
  const disk = Object.assign(createDisk(), {token: 'left behind'});
  const app = await startApp({disk, user: null});
  expect([disk.token, app.backend.token()]).toEqual([null, null]);
});

test('a late 401 to an earlier token does not end the next session', async () => {
  const backend = createBackend(
    address,
    async () => new Response('', {status: 401}),
  );
  const onRefusal = jest.fn();
  backend.watchRefusals(onRefusal);
  backend.setToken('earlier');
  const late = backend.call(syncRoutes.pullChanges, {query: {}});
  backend.setToken('next');
  await expect(late).rejects.toThrow('signedOut');
  expect(onRefusal).not.toHaveBeenCalled();
  await expect(backend.call(accountRoutes.signOut, {})).rejects.toThrow();
  expect(onRefusal).toHaveBeenCalledTimes(1);
});
