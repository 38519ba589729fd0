import {randomUUID} from 'node:crypto';
import {postRoutes} from '../../protocol/http';
import {createBackend} from '../../services/backend';
import {publishPost} from '../../store/community';
import {command} from '../../store/core/command';
import {transact} from '../../store/records/accountContext';
import {syncNow} from '../../store/sync';
import {blank, pullAll} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {startApp, until} from '../support/app';
import {publish} from './support';

const logDive = command('test/logDive', dive =>
  transact(transaction => transaction.save('dive', dive)),
);

let server, owner, app, online, intercept, dive, draft;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());

/** A private dive that was logged offline, and a post that links it. */
beforeEach(async () => {
  owner = await server.addUser();
  const {user, token} = owner;
  intercept = (_, forward) => forward();
  online = false;
  const backend = createBackend(server.address, (url, request) =>
    online
      ? intercept(url, () => fetch(url, request))
      : Promise.reject(new TypeError('no network')),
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
const share = makePublic =>
  app.store.dispatch(publishPost({draft, makePublic}));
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

const afterSync = async () => {
  await app.run(syncNow());
  const [{record}] = await pullAll(owner);
  return [stored().privacy, record.privacy];
};

test.each(['/dives', '/posts'])(
  'when %s can’t be reached, the dive stays private',
  async path => {
    online = true;
    intercept = (url, forward) =>
      url.endsWith(path) ? Promise.reject(new TypeError()) : forward();
    expect(await share(true)).toMatchObject({ok: false});
    intercept = (_, forward) => forward();
    expect(await afterSync()).toEqual(['private', 'private']);
  },
);

test('when the post is refused, the dive stays private', async () => {
  online = true;
  draft.spotId = randomUUID();
  expect(await share(true)).toEqual({ok: false, failure: 'spotGone'});
  expect(await afterSync()).toEqual(['private', 'private']);
});

test('when only the reply is lost, the phone learns that the posted dive is public', async () => {
  online = true;
  intercept = async (url, forward) => {
    const response = await forward();
    return url.endsWith('/posts') ? Promise.reject(new TypeError()) : response;
  };
  expect(await share(true)).toEqual({ok: false, failure: 'unconfirmed'});
  await until(app.store, () => stored().privacy === 'public');
  expect((await read()).dive).toMatchObject({id: dive.id});
});

test('after one lost reply, publishing succeeds', async () => {
  online = true;
  let lost = 0;
  intercept = async (url, forward) => {
    const response = await forward();
    return url.endsWith('/posts') && lost++ === 0
      ? Promise.reject(new TypeError())
      : response;
  };
  expect(await share(true)).toMatchObject({ok: true});
  expect(stored().privacy).toBe('public');
});

test('a draft that is edited after a lost reply makes one post, with the edit', async () => {
  const [dropped, kept] = [await owner.addPhoto(), await owner.addPhoto()];
  await publish(owner, {id: draft.id, photoKeys: [dropped, kept]});
  await publish(owner, {id: draft.id, text: 'Edited', photoKeys: [kept]});
  expect(
    (await owner.call(postRoutes.postsBy, {params: owner, query: {}})).items,
  ).toMatchObject([{text: 'Edited', photoKeys: [kept]}]);
  const status = async key =>
    (await server.guest.send('GET', `/media/${key}`)).status;
  expect([await status(dropped), await status(kept)]).toEqual([404, 200]);
});

test('a post with no dive, written offline, says offline', async () => {
  draft.diveId = null;
  expect(await share(false)).toEqual({ok: false, failure: 'offline'});
});

test('a post waits for its dive’s photos, and not for one that hangs on another dive', async () => {
  const [own, unrelated] = [randomUUID(), randomUUID()];
  for (const key of [own, unrelated]) {
    await app.photos.open(owner.id).write(key, await jpeg());
  }
  online = true;
  let release;
  await new Promise(hanging => {
    intercept = (url, forward) =>
      url.endsWith(unrelated)
        ? new Promise((_, reject) => hanging((release = reject)))
        : forward();
    app.run(logDive(blank.dive({photoKeys: [unrelated]})));
  });
  await app.run(logDive({...dive, photoKeys: [own]}));
  expect(await share(true)).toMatchObject({ok: true});
  expect((await server.guest.send('GET', `/media/${own}`)).status).toBe(200);
  release(new TypeError());
});

test('a dive for followers stays that way', async () => {
  await app.run(logDive({...dive, privacy: 'followers'}));
  online = true;
  expect(await share(true)).toMatchObject({ok: true});
  expect([stored().privacy, (await read()).dive]).toEqual(['followers', null]);
});
