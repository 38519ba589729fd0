import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {warrantyEndOf} from '../../diving/community';
import {
  accountRoutes,
  benefitRoutes,
  makerRoutes,
  tipRoutes,
} from '../../protocol/http';
import {purgeDeletedAccounts} from '../../server/accounts/purge';
import {seedTips} from '../../server/community';
import {commands} from '../../server/maker/commands';
import {putRecord} from '../server/support/records';
import {startServer} from '../server/support/server';
import {
  feedIds,
  hide,
  openTicket,
  publish,
  report,
  ticketBody,
} from './support';

let server, owner, other;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
beforeEach(async () => {
  server.clock.aheadMs = 0;
  [owner, other] = [await server.addUser(), await server.addUser()];
});
afterAll(() => server.close());

const benefits = user => user.call(benefitRoutes.benefits);
const registered = async user => (await benefits(user)).registrations;
const maker = (name, ...values) =>
  commands[name].run(server.maker.call, ...values);
const endAfter = ({registeredAt}, months) =>
  warrantyEndOf(new Date(registeredAt), months);

describe('registration', () => {
  test('the first to pair a computer owns it, for 24 months of warranty', async () => {
    expect(await benefits(owner)).toEqual({registrations: [], offers: []});
    const device = await putRecord(owner, 'device');
    const theirs = await putRecord(other, 'device', {
      serial: ` ${device.serial.toUpperCase()}`,
    });
    const [registration] = await registered(owner);
    expect(registration).toMatchObject({
      deviceId: device.id,
      extendedWarranty: false,
      warrantyEnd: endAfter(registration, 24),
    });
    expect(await registered(other)).toEqual([]);
    await expect(
      other.call(benefitRoutes.openTicket, {body: ticketBody(theirs)}),
    ).rejects.toThrow('notRegistered');

    await putRecord(other, 'device', {serial: device.serial, model: 'hud'});
    expect(await registered(other)).toHaveLength(1);
  });

  test('removing a computer and pairing it later does not restart its warranty', async () => {
    const device = await putRecord(owner, 'device');
    const before = await registered(owner);
    server.clock.aheadMs = 100 * 86_400_000;
    await putRecord(owner, 'device', {...device, paired: false});
    await putRecord(owner, 'device', {
      ...device,
      extendedWarranty: true,
      warrantyEnd: '2099-01-01',
    });
    expect(await registered(owner)).toEqual(before);
  });

  test('deleting the account and registering again does not restart a warranty', async () => {
    const {serial} = await putRecord(owner, 'device');
    await maker('extend', 'handset', serial);
    const [before] = await registered(owner);
    await owner.call(accountRoutes.deleteAccount);
    await purgeDeletedAccounts(server.context);
    server.clock.aheadMs = 100 * 86_400_000;
    const device = await putRecord(other, 'device', {serial});
    expect(await registered(other)).toEqual([{...before, deviceId: device.id}]);
  });

  test('an extension gives 36 months from registration, however often it is given', async () => {
    const {serial} = await putRecord(owner, 'device');
    server.clock.aheadMs = 100 * 86_400_000;
    await maker('extend', 'Handset', serial);
    await maker('extend', 'handset', ` ${serial.toUpperCase()} `);
    const [registration] = await registered(owner);
    expect(registration).toMatchObject({
      extendedWarranty: true,
      warrantyEnd: endAfter(registration, 36),
    });
    await expect(maker('extend', 'hud', serial)).rejects.toThrow(
      'notRegistered',
    );
  });

  test('both lengths are settings', async () => {
    const generous = await startServer({
      env: {WARRANTY_MONTHS: '30', EXTENDED_WARRANTY_MONTHS: '60'},
    });
    const user = await generous.addUser();
    const body = await putRecord(user, 'device');
    const [plain] = await registered(user);
    const extended = await generous.maker.call(makerRoutes.extend, {body});
    await generous.close();
    expect([plain.warrantyEnd, extended.warrantyEnd]).toEqual([
      endAfter(plain, 30),
      endAfter(plain, 60),
    ]);
  }, 60_000);

  test('a released computer goes to the buyer, not back to the seller’s next sync', async () => {
    const sold = await putRecord(owner, 'device');
    await maker('release', 'handset', sold.serial);
    await putRecord(owner, 'device', {...sold, firmware: '1.1'});
    expect(await registered(owner)).toEqual([]);
    await putRecord(other, 'device', {serial: sold.serial});
    expect(await registered(other)).toHaveLength(1);
  });

  test('after a release by mistake, the owner removes the computer and pairs it again', async () => {
    const device = await putRecord(owner, 'device');
    await maker('release', 'handset', device.serial);
    await putRecord(owner, 'device', {...device, paired: false});
    await putRecord(owner, 'device', device);
    expect(await registered(owner)).toHaveLength(1);
  });
});

test('offers match the owner’s models until their last day', async () => {
  const day = days =>
    new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
  await maker('offer', 'Rebreather, hud', day(0), 'Ends today', 'Text');
  await maker('offer', 'rebreather', day(-2), 'Over', 'Text');
  await maker('offer', 'handset', day(9), 'For another model', 'Text');
  await putRecord(owner, 'device', {model: 'rebreather'});
  expect((await benefits(owner)).offers).toMatchObject([{title: 'Ends today'}]);
  expect((await benefits(other)).offers).toEqual([]);
  await expect(
    maker('offer', 'hud', '2027-02-30', 'No such day', 'Text'),
  ).rejects.toThrow('badRequest');
});

test('a ticket has priority whatever the phone says, and gets the maker’s answer', async () => {
  const key = await owner.addPhoto();
  const ticket = await openTicket(owner, {
    priority: false,
    status: 'closed',
    photoKeys: [key],
  });
  await owner.call(benefitRoutes.openTicket, {
    body: ticketBody({id: ticket.deviceId}, {id: ticket.id, photoKeys: [key]}),
  });
  const list = async user =>
    (await user.call(benefitRoutes.tickets, {query: {}})).items;
  expect(await list(owner)).toMatchObject([
    {priority: true, status: 'open', answer: null},
  ]);
  expect(await list(other)).toEqual([]);
  expect(await maker('tickets')).toMatchObject([
    {id: ticket.id, owner: 'Test diver', photoKeys: [key]},
  ]);

  const file = join(server.context.settings.DATA_DIR, 'ticket.jpg');
  await maker('photo', key, file);
  expect(readFileSync(file)).toEqual(
    Buffer.from(await owner.backend.downloadPhoto(key)),
  );
  await expect(maker('photo', key, file)).rejects.toMatchObject({
    code: 'EEXIST',
  });

  await maker('answer', ticket.id, 'Soak it in fresh water.');
  expect(await list(owner)).toMatchObject([
    {status: 'answered', answer: 'Soak it in fresh water.'},
  ]);
  expect(await maker('tickets')).toEqual([]);
  await maker('close', ticket.id, 'Replaced.');
  await maker('close', ticket.id, 'Replaced.');
  expect(await list(owner)).toMatchObject([
    {
      status: 'closed',
      thread: [{from: 'maker', text: 'Soak it in fresh water.'}],
      answer: 'Replaced.',
    },
  ]);
  await expect(maker('answer', randomUUID(), 'Hello')).rejects.toThrow(
    'ticketGone',
  );
});

test('a ticket outlasts its registration, takes replies until it is closed, and the maker finds it', async () => {
  const {id, serial} = await openTicket(owner);
  const reply = (message, replyId = randomUUID()) =>
    owner.call(benefitRoutes.replyToTicket, {
      params: {id},
      body: {id: replyId, message},
    });
  const find = async (...status) =>
    (await maker('tickets', ...status)).find(each => each.id === id);
  await maker('answer', id, 'Soak it.');
  expect([await find(), await find('Answered')]).toMatchObject([
    undefined,
    {answer: 'Soak it.'},
  ]);

  await maker('release', 'handset', serial);
  const replyId = randomUUID();
  await reply('Still stiks', replyId);
  await reply('Still sticks', replyId);
  const thread = [
    {from: 'maker', text: 'Soak it.'},
    {from: 'owner', text: 'Still sticks'},
  ];
  expect(await find()).toMatchObject({status: 'open', answer: null, thread});

  await maker('close', id, 'Send it in.');
  await expect(reply('Thanks')).rejects.toThrow('ticketClosed');
  expect(
    (await owner.call(benefitRoutes.tickets, {query: {}})).items,
  ).toMatchObject([{thread, answer: 'Send it in.'}]);
  expect(await find('all')).toMatchObject({status: 'closed'});
});

test('a ticket that is edited and sent again replaces itself, until it is answered', async () => {
  const {id, deviceId} = await openTicket(owner);
  const resend = message =>
    owner.call(benefitRoutes.openTicket, {
      body: ticketBody({id: deviceId}, {id, message}),
    });
  expect((await resend('The right one')).message).toBe('The right one');
  await maker('close', id, 'Replaced.');
  expect((await resend('Both')).message).toBe('The right one');
});

test('three divers can’t hide a recall', async () => {
  const {published: id} = await maker('news', 'Stop diving the H-20 series.');
  for (const user of [owner, other, await server.addUser()]) {
    await expect(report(user, id)).rejects.toThrow('forbidden');
  }
  expect(await feedIds(server.guest, 'news')).toContain(id);
  await maker('remove', id);
});

test('a dismissed tip never returns, and feedback is each diver’s own', async () => {
  const {published: id} = await maker(
    'tip',
    'Advanced',
    'Rinse it.',
    'cold photo',
  );
  const rate = (tipId, body) =>
    owner.call(tipRoutes.rateTip, {params: {id: tipId}, body});
  const find = async (user, tipId) =>
    (await user.call(tipRoutes.tips)).find(tip => tip.id === tipId);
  await rate(id, {helpful: true});
  await rate('flying', {dismissed: true});
  await rate('flying', {helpful: true, dismissed: false});
  await seedTips(server.context);
  expect(await find(owner, id)).toEqual({
    id,
    level: 'advanced',
    tags: ['cold', 'photo'],
    text: 'Rinse it.',
    helpful: true,
  });
  expect(await find(owner, 'flying')).toBeUndefined();
  expect([await find(other, id), await find(other, 'flying')]).toMatchObject([
    {helpful: false},
    {text: null},
  ]);
  await expect(rate('nonsense', {helpful: true})).rejects.toThrow('tipGone');
});

test('the maker reviews hidden posts, and restores or removes each', async () => {
  const [fair, foul] = [await publish(owner), await publish(owner)];
  await hide(server, fair.id);
  await hide(server, foul.id);
  expect(await maker('hidden')).toMatchObject([
    {id: fair.id, reasons: ['spam', 'spam', 'spam']},
    {id: foul.id},
  ]);
  await maker('restore', fair.id);
  await maker('remove', foul.id);
  expect(await maker('hidden')).toEqual([]);
  expect(await feedIds(other)).toEqual([fair.id]);
});
