// Two phones with clocks a day apart edit one logbook over a link that fails.
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {syncRoutes} from '../../protocol/http';
import {endSession, grantSession} from '../../server/accounts/sessions';
import {selectQueue} from '../../store/sync';
import {pullAll, samplesOf} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {until} from '../support/app';
import {startPhone} from '../sync/phone';

const hourMs = 3_600_000;
const stepMs = 120_000;
const labels = {
  dive: 'notes',
  gear: 'notes',
  profile: 'name',
  device: 'firmware',
};

const oneOf = (...values) => fc.constantFrom(...values);
const stepOf = (...actions) =>
  fc.record({
    phone: oneOf(0, 1),
    action: oneOf(...actions),
    kind: oneOf('dive', 'dive', 'dive', 'gear', 'profile', 'device'),
    pick: fc.nat(99),
    /** What becomes of the step's requests, in turn. */
    fates: fc.array(
      oneOf(
        ...Array(7).fill('pass'),
        ...['drop', 'loseReply', 'arriveLate', 'error', 'kill', 'fullDisk'],
      ),
      {minLength: 6, maxLength: 6},
    ),
  });
const usual = [
  ...['add', 'edit', 'edit', 'edit', 'edit', 'minor', 'photo', 'photo'],
  'hide',
  ...['delete', 'sync', 'sync', 'restart', 'revoke', 'flightMode'],
];

const runSchedule = async (server, seed, photo) => {
  // When a clock is set while offline, nobody can know which edit was later.
  const clocksJump = seed % 4 === 0;
  const steps = fc.sample(stepOf(...usual, ...(clocksJump ? ['jump'] : [])), {
    seed,
    numRuns: 40,
    unbiased: true,
  });
  const user = await server.addUser();
  const serverNow = () => server.context.now().getTime();
  const newToken = async () =>
    (await grantSession(server.context, user.id)).token;
  const skews = [12 * hourMs, -12 * hourMs];
  const holdPhone = index => {
    Date.now = () => serverNow() + skews[index];
  };
  const phones = [];
  for (const index of [0, 1]) {
    holdPhone(index);
    const session = {user: user.user, token: await newToken()};
    phones.push(await startPhone(server.address, session, {serverNow}));
  }
  /** By id: each label that was typed, in true order. */
  const typed = new Map();
  /** By dive: nobody removes a photo or shares a hidden dive, so both must last. */
  const photosAdded = new Map();
  const hidden = new Set();
  const deleted = new Set();
  const late = [];
  const crashes = [];

  const restart = async phone => {
    crashes.push(...phone.app.crashes);
    phone.disk.full = false;
    phone.token = await newToken();
    await phone.start();
  };

  const act = async (phone, {action, kind, pick, phone: index}, label) => {
    // The two oldest, so that the phones' edits often meet.
    const ids = [...typed.keys()]
      .filter(id => phone.held(kind, id))
      .slice(0, 2);
    const id = action === 'add' ? randomUUID() : ids[pick % ids.length];
    const type = async fields => {
      await phone.save(kind, {id, [labels[kind]]: label, ...fields});
      typed.set(id, [...(typed.get(id) ?? []), label]);
    };
    if (action === 'add') {
      await type(
        kind === 'dive' && {sampleCount: pick % 20, privacy: 'public'},
      );
    } else if (action === 'edit' && id) {
      await type();
    } else if (action === 'photo' && id && kind === 'dive') {
      const key = randomUUID();
      await phone.photos.open(user.id).write(key, photo);
      await type({photoKeys: [...phone.held(kind, id).photoKeys, key]});
      photosAdded.set(id, [...(photosAdded.get(id) ?? []), key]);
    } else if (action === 'hide' && id && kind === 'dive') {
      await type({privacy: 'private'});
      hidden.add(id);
    } else if (action === 'minor' && id && kind === 'dive') {
      await phone.save(kind, {id, buddies: [label]}, {minor: true});
    } else if (action === 'delete' && id) {
      await phone.delete(kind, id);
      deleted.add(id);
    } else if (action === 'restart') {
      await restart(phone);
    } else if (action === 'revoke') {
      await endSession(server.context, phone.disk.token);
    } else if (action === 'flightMode') {
      phone.offline = !phone.offline;
    } else if (action === 'jump') {
      skews[index] += (pick - 50) * hourMs;
    } else {
      phone.chance('return');
    }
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

  holdPhone(1);
  for (const kind of ['dive', ...Object.keys(labels)]) {
    await act(phones[1], {action: 'add', kind, pick: 7}, 'first');
  }
  await phones[1].sync();
  holdPhone(0);
  await phones[0].sync();

  for (const [number, step] of steps.entries()) {
    const phone = phones[step.phone];
    server.clock.aheadMs += stepMs;
    holdPhone(step.phone);
    const fates = [...step.fates];
    phone.intercept = async (name, forward) => {
      const fate = fates.shift() ?? 'pass';
      if (fate === 'error') {
        return new Response('', {status: 503});
      }
      if (fate === 'arriveLate') {
        late.push(forward);
      } else if (fate !== 'drop') {
        const response = await forward();
        if (fate === 'fullDisk' && response.ok) {
          phone.disk.full = true;
        }
        if (fate === 'pass' || fate === 'fullDisk') {
          return response;
        }
      }
      if (fate === 'kill') {
        // A killed app stores nothing more.
        phone.disk.full = phone.killed = true;
      }
      throw new TypeError('Network request failed');
    };
    await act(phone, step, `step ${number}`);
    await recover(phone);
    if (step.pick % 3 === 0) {
      await late.shift()?.();
    }
  }

  for (const index of [0, 1, 0]) {
    const phone = phones[index];
    holdPhone(index);
    Object.assign(phone, {offline: false, intercept: (_, pass) => pass()});
    await restart(phone);
    await recover(phone);
  }
  await Promise.all(late.map(arrive => arrive()));

  const faults = crashes.map(error => `crash: ${error}`);
  const expectSame = (what, found, wanted) =>
    isDeepStrictEqual(found, wanted) ||
    faults.push(`${what}: ${JSON.stringify({found, wanted}).slice(0, 900)}`);
  const versions = await pullAll(user);
  const live = versions.filter(({record}) => record);
  expectSame(
    'records that exist',
    live.map(({id}) => id).sort(),
    [...typed.keys()].filter(id => !deleted.has(id)).sort(),
  );
  const byKind = {dive: {}, gear: {}, profile: {}, device: {}};
  for (const {kind, id, record} of live) {
    byKind[kind][id] = record;
    const allowed = typed.get(id).slice(clocksJump ? 0 : -1);
    expectSame(`${kind} won`, allowed.includes(record[labels[kind]]), true);
    expectSame(
      'photos kept',
      [...(record.photoKeys ?? [])].sort(),
      (photosAdded.get(id) ?? []).sort(),
    );
    expectSame('hidden', record.privacy === 'private', hidden.has(id));
    for (const key of record.photoKeys ?? []) {
      expectSame(
        'photo',
        (await user.send('GET', `/media/${key}`)).status,
        200,
      );
    }
    if (record.sampleCount) {
      const body = {diveIds: [id]};
      const held = [
        (await user.call(syncRoutes.pullSamples, {body}))[id],
        ...(await Promise.all(phones.map(phone => phone.samples(id)))),
      ];
      expectSame('samples', held, Array(3).fill(samplesOf(record.sampleCount)));
    }
  }
  for (const {app} of phones) {
    expectSame(
      'a phone’s records',
      structuredClone(app.state().records.byKind),
      byKind,
    );
    expectSame('a phone’s queue', selectQueue(app.state()), []);
    app.store.stop();
  }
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
