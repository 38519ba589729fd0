import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {accountRoutes} from '../../protocol/http';
import {purgeDeletedAccounts} from '../../server/accounts/purge';
import {users} from '../../server/accounts/schema';
import {grantSession} from '../../server/accounts/sessions';
import {deleteAccount, editAccount} from '../../store/session';
import {pullAll} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {signIn, signOut, until} from '../support/app';
import {startPhone} from './phone';

let server, user, phone;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());

describe('deleting the account', () => {
  beforeEach(async () => {
    user = await server.addUser();
    phone = await startPhone(server.address, user);
    const key = randomUUID();
    await phone.photos.open(user.id).write(key, await jpeg());
    await phone.save('dive', {photoKeys: [key], sampleCount: 4});
    await phone.app.run(editAccount({certCount: 7}));
    await phone.idle();
  });
  const ask = () => phone.app.store.dispatch(deleteAccount());
  const settled = () =>
    until(
      phone.app.store,
      ({session}) => !session.user && session.deleting.length === 0,
    );
  const expectErased = () => {
    const stored = [...phone.disk.databases.values()].flatMap(rows => [
      ...rows,
    ]);
    expect(JSON.stringify(stored)).not.toContain(user.id);
    expect(phone.photos.folders.get(user.id).size).toBe(0);
    expect(phone.disk.token).toBeNull();
  };

  test('leaves nothing on the phone', async () => {
    await phone.app.run(deleteAccount());
    expectErased();
  });

  test.each([
    ['a retry', ask],
    ['the next sync', () => phone.chance('return')],
    [
      'a retry after the purge',
      () => purgeDeletedAccounts(server.context).then(ask),
    ],
  ])('with its reply lost is finished by %s', async (_, goOn) => {
    phone.intercept = async (name, forward) => {
      const response = await forward();
      return name === 'DELETE /account'
        ? Promise.reject(new TypeError())
        : response;
    };
    expect(await ask()).toMatchObject({ok: false});
    phone.intercept = (_name, forward) => forward();
    await goOn();
    await settled();
    await new Promise(setImmediate);
    expectErased();
    expect(phone.app.state().session.refused).toBe(false);
  });

  test.each([
    ['signed in', () => phone.chance('return')],
    ['signed out', () => signOut(phone.app)],
    [
      'away until after the purge',
      () =>
        purgeDeletedAccounts(server.context).then(() => phone.chance('return')),
    ],
  ])('on another phone erases one that is %s, and says so', async (_, goOn) => {
    await user.call(accountRoutes.deleteAccount);
    await goOn();
    await until(phone.app.store, ({notices}) => notices.length > 0);
    expectErased();
    expect(phone.app.state()).toMatchObject({
      notices: ['accountDeleted'],
      session: {refused: false},
    });
  });

  test('is not what a backup from before the account means', async () => {
    await server.db.delete(users).where(eq(users.id, user.id));
    const before = new Map(phone.rows());
    phone.chance('return');
    await until(
      phone.app.store,
      ({session, account}) => session.refused && account.ready,
    );
    await phone.idle();
    expect(phone.requests.at(-1).name).toBe(`GET /deletions/${user.id}`);
    expect(phone.rows()).toEqual(before);
  });

  test('erases nothing when it is only the session that has ended', async () => {
    phone.offline = true;
    const {id} = await phone.save('dive', {notes: 'unsent'});
    await phone.idle();
    await server.clientWith(phone.disk.token).call(accountRoutes.signOut);
    phone.offline = false;
    expect(await ask()).toMatchObject({failure: 'signedOut'});
    await settled();
    const {token} = await grantSession(server.context, user.id);
    await signIn(phone.app, {...user.user, token});
    await phone.sync();
    expect((await pullAll(server.clientWith(token))).pop()).toMatchObject({
      id,
      record: {notes: 'unsent'},
    });
  });
});
