// Three phones with clocks a day apart edit one logbook over a link that fails.
import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {isDeepStrictEqual} from 'node:util';
import {syncRoutes} from '../../protocol/http';
import {users} from '../../server/accounts/schema';
import {grantSession} from '../../server/accounts/sessions';
import {selectPrivacyPending, selectQueue} from '../../store/sync';
import {pullAll} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {until} from '../support/app';
import {backUp} from '../sync/backup';
import {startPhone} from '../sync/phone';
import {diveEdits, edits, profileEdits} from './sync/edits';
import {createModel} from './sync/model';
import {audiences} from './sync/rivals';

const hourMs = 3_600_000;
const stepMs = 120_000;
const kinds = ['dive', 'gear', 'profile', 'device'];

const oneOf = (...values) => fc.constantFrom(...values);
const stepOf = actions =>
  fc.record({
    index: oneOf(0, 1, 2),
    action: oneOf(...actions),
    kind: oneOf('dive', ...kinds),
    pick: fc.nat(9999),
    /** What becomes of the step's requests, in turn. */
    fates: fc.array(
      oneOf(
        ...Array(9).fill('pass'),
        ...[
          'drop',
          'loseReply',
          'arriveLate',
          'error',
          'noRoom',
          'kill',
          'fullDisk',
        ],
      ),
      {minLength: 6, maxLength: 6},
    ),
  });
const usual = [
  ...Array(14).fill('edit'),
  ...['share', 'refill', 'rename', 'move'].flatMap(each => Array(4).fill(each)),
  ...['addPhoto', 'tagPhoto', 'correct', 'sync', 'flightMode'].flatMap(each => [
    each,
    each,
  ]),
  ...['add', 'remove', 'removePhoto', 'restart', 'revoke'],
];
/** One to a schedule. A damaged row and a restore together could lose the last copy. */
const mishaps = [
  [],
  ['jump', 'jump', 'jump'],
  ['backUp', 'restore'],
  ['damage', 'damage'],
];

const runSchedule = async (server, seed, photo) => {
  const mishap = mishaps[seed % mishaps.length];
  const steps = fc.sample(stepOf([...usual, ...mishap]), {
    seed,
    numRuns: 60,
    unbiased: true,
  });
  const model = createModel({clocksJump: mishap.includes('jump')});
  const user = await server.addUser();
  const serverNow = () => server.context.now().getTime();
  const newToken = async () =>
    (await grantSession(server.context, user.id)).token;
  const skews = [12 * hourMs, -12 * hourMs, 0];
  const phones = [];
  const holdPhone = index => {
    Date.now = () => serverNow() + skews[index];
    return phones[index];
  };
  for (const index of skews.keys()) {
    holdPhone(index);
    const session = {user: user.user, token: await newToken()};
    phones.push(await startPhone(server.address, session, {serverNow}));
  }
  const late = [];
  const faults = [];
  const expectSame = (what, found, wanted) =>
    isDeepStrictEqual(found, wanted) ||
    faults.push(`${what}: ${JSON.stringify({found, wanted}).slice(0, 900)}`);

  const restart = async phone => {
    // A sign-out on the full disk rightly reports that it could not be stored.
    const crashes = phone.app.crashes.filter(
      ({code}) => code !== 'storeFailed',
    );
    expectSame('crashes', crashes.map(String), []);
    phone.disk.full = false;
    phone.token = await newToken();
    await phone.start();
  };

  /** Brings back an app that was killed or sent to Welcome. */
  const recover = async phone => {
    await phone.idle();
    while (phone.killed || !phone.app.state().session.user) {
      if (!phone.killed) {
        await until(phone.app.store, ({account}) => account.ready);
      }
      phone.killed = false;
      await restart(phone);
    }
    phone.disk.full = false;
  };

  for (const kind of ['dive', ...kinds]) {
    await edits.add({phone: holdPhone(0), model, kind});
  }
  for (const index of skews.keys()) {
    await holdPhone(index).sync();
  }
  let restore = mishap.includes('restore') && (await backUp(server));

  const events = {
    sync: ({phone}) => phone.chance('return'),
    restart: ({phone}) => restart(phone),
    revoke: ({phone}) =>
      server.clientWith(phone.disk.token).send('DELETE', '/auth/session'),
    flightMode: ({phone}) => (phone.offline = !phone.offline),
    jump: ({index, pick}) => (skews[index] += ((pick % 100) - 50) * hourMs),
    backUp: async () => (restore = await backUp(server)),
    restore: () => restore(),
    damage: async ({phone, kind, held, pick}) => {
      const key = [
        `${kind}/${held?.id}`,
        'sync/photos',
        'sync/cursor',
        'sync/seen',
      ][pick % 4];
      if (phone.rows().has(key) && !phone.app.state().records.waiting[key]) {
        phone.rows().set(key, ['{"kind":', '"text"', 'null'][pick % 3]);
        await restart(phone);
      }
    },
  };

  /** A phone that shows the last privacy chosen, with no remark, has the server's word for it. */
  const checkPrivacy = async (phone, id) => {
    const shown = phone.held('dive', id)?.privacy;
    if (
      shown &&
      mishap.length === 0 &&
      !selectPrivacyPending(phone.app.state(), id)
    ) {
      const served = (await pullAll(user)).find(each => each.id === id)?.record
        ?.privacy;
      expectSame(
        'seen by more',
        audiences.indexOf(served) > audiences.indexOf(shown),
        false,
      );
    }
  };

  for (const [n, {action, fates, ...step}] of steps.entries()) {
    server.clock.aheadMs += stepMs;
    const phone = holdPhone(step.index);
    phone.intercept = async (name, send) => {
      const {reached, carry} = model.rivals;
      const sent = name.startsWith('PUT') ? reached(phone) : [];
      const forward = async () => {
        carry(sent, server);
        const response = await send();
        carry(reached(server), phone);
        return response;
      };
      const fate = fates.shift() ?? 'pass';
      if (fate === 'error') {
        return new Response('', {status: 503});
      }
      if (fate === 'noRoom' && name !== 'GET /changes') {
        return Response.json({error: 'serverFull'}, {status: 507});
      }
      if (fate === 'arriveLate') {
        late.push(forward);
      } else if (fate !== 'drop') {
        const response = await forward();
        if (fate === 'fullDisk' && response.ok) {
          phone.disk.full = true;
        }
        if (fate !== 'loseReply' && fate !== 'kill') {
          return response;
        }
      }
      if (fate === 'kill') {
        // A killed app stores nothing more.
        phone.disk.full = phone.killed = true;
      }
      throw new TypeError('Network request failed');
    };
    const kind =
      action in diveEdits
        ? 'dive'
        : action in profileEdits
          ? 'profile'
          : step.kind;
    // The two oldest, so that the phones' edits often meet.
    const oldest = [...model.records.keys()]
      .flatMap(id => phone.held(kind, id) ?? [])
      .slice(0, 2);
    const held = oldest[step.pick % 7 === 0 ? oldest.length - 1 : 0];
    if (held || action in events || action === 'add') {
      const act = {...edits, ...diveEdits, ...profileEdits, ...events}[action];
      await act({...step, phone, model, kind, held, n, photo});
    }
    await recover(phone);
    const narrowed =
      action === 'share' &&
      held &&
      audiences.indexOf(model.allowed(held.id, 'privacy')[0]) <
        audiences.indexOf(held.privacy);
    if (narrowed) {
      await checkPrivacy(phone, held.id);
    }
    if (step.pick % 3 === 0) {
      await late.shift()?.();
    }
  }

  if (restore) {
    await restore();
  }
  for (const index of [0, 1, 2, 0, 1, 2]) {
    const phone = holdPhone(index);
    Object.assign(phone, {offline: false, intercept: (_, pass) => pass()});
    await restart(phone);
    await recover(phone);
    await Promise.all(late.splice(0).map(arrive => arrive()));
  }

  const live = (await pullAll(user)).filter(({record}) => record);
  const profiles = live
    .filter(({kind}) => kind === 'profile')
    .map(({record}) => record);
  const copies = profiles.filter(({conflictCopy}) => conflictCopy);
  faults.push(...model.rivals.gasFaults(profiles, copies));
  expectSame(
    'records that exist',
    live
      .filter(({record}) => !copies.includes(record))
      .map(({id}) => id)
      .sort(),
    [...model.records].flatMap(([id, {deleted}]) => (deleted ? [] : id)).sort(),
  );
  for (const {kind, id, record} of live) {
    const {[id]: samples} = await user.call(syncRoutes.pullSamples, {
      body: {diveIds: [id]},
    });
    if (!copies.includes(record)) {
      faults.push(...model.faultsOf({...record, samples}));
    }
    for (const key of record.photoKeys ?? []) {
      expectSame(
        'photo',
        (await user.send('GET', `/media/${key}`)).status,
        200,
      );
    }
    for (const phone of phones) {
      expectSame(
        `a phone’s ${kind}`,
        JSON.parse(JSON.stringify(phone.held(kind, id) ?? null)),
        record,
      );
      expectSame('a phone’s samples', await phone.samples(id), samples);
    }
  }
  for (const {app} of phones) {
    const held = Object.values(app.state().records.byKind).flatMap(Object.keys);
    expectSame('a phone’s records', held.length, live.length);
    expectSame('a phone’s queue', selectQueue(app.state()), []);
    app.store.stop();
  }
  await server.db.delete(users).where(eq(users.id, user.id));
  return faults.map(fault => `seed ${seed}: ${fault}`);
};

export const sweep = async ({quick}) => {
  const schedules = quick ? 8 : 150;
  const trueNow = Date.now;
  const server = await startServer();
  const photo = await jpeg();
  const falseOutcomes = [];
  try {
    for (let seed = 1; seed <= schedules; seed++) {
      falseOutcomes.push(...(await runSchedule(server, seed, photo)));
    }
  } finally {
    Date.now = trueNow;
    await server.close();
  }
  return {schedules, falseOutcomes};
};
