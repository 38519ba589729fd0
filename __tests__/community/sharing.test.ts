import {randomUUID} from 'node:crypto';
import {postRoutes} from '../../protocol/http';
import {createBackend} from '../../services/backend';
import {publishPost} from '../../store/community';
import {command} from '../../store/core/command';
import {transact} from '../../store/records/vault';
import {blank} from '../server/support/records';
import {startServer} from '../server/support/server';
import {startApp} from '../support/app';

const logDive = command('test/logDive', dive =>
  transact(transaction => transaction.save('dive', dive)),
);

let server, app, online, dive, draft;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());

/** A private dive that was logged offline, and a post that links it. */
beforeEach(async () => {
  const {user, token} = await server.addUser();
  online = false;
  const backend = createBackend(server.address, (...request) =>
    online ? fetch(...request) : Promise.reject(new TypeError('no network')),
  );
  app = await startApp({backend, user: {...user, token}});
  dive = await app.run(logDive(blank.dive({notes: 'Mine alone'})));
  draft = {
    id: randomUUID(),
    kind: 'story',
    text: 'Look',
    photoKeys: [],
    diveId: dive.id,
    spotId: null,
    achievement: null,
  };
});
afterEach(() => app.store.stop());

const stored = () => app.state().records.byKind.dive[dive.id];
const share = mayUnveil => app.store.dispatch(publishPost({draft, mayUnveil}));
const read = () => server.guest.call(postRoutes.post, {params: draft});

test('with consent, the dive turns public and reaches the server before its post', async () => {
  online = true;
  expect(await share(true)).toMatchObject({ok: true});
  expect((await read()).dive).toMatchObject({id: dive.id, maxDepthM: 18});
  expect(stored()).toEqual({
    ...dive,
    privacy: 'public',
    updatedAt: expect.any(String),
  });
});

test('without consent, the dive stays private and nothing is posted', async () => {
  online = true;
  expect(await share(false)).toEqual({ok: false, failure: 'divePrivate'});
  expect(stored()).toEqual(dive);
  await expect(read()).rejects.toThrow('postGone');
});

test('offline, neither the post nor the change of privacy is queued', async () => {
  expect(await share(true)).toEqual({ok: false, failure: 'offline'});
  expect(stored()).toEqual(dive);
});

test('a dive for followers stays that way', async () => {
  await app.run(logDive({...dive, privacy: 'followers'}));
  online = true;
  expect(await share(true)).toMatchObject({ok: true});
  expect([stored().privacy, (await read()).dive]).toEqual(['followers', null]);
});
