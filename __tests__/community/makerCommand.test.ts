// The maker's command, beside a running server.
import {execFile} from 'node:child_process';
import {postRoutes} from '../../protocol/http';
import {makerToken, startServer} from '../server/support/server';
import {openTicket} from './support';

let server, owner, other;
beforeAll(async () => {
  server = await startServer();
  [owner, other] = [await server.addUser(), await server.addUser()];
}, 60_000);
afterAll(() => server.close());

const run = (args, env = {}) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/maker/main.ts', ...args],
      {
        env: {
          ...process.env,
          SERVER_URL: server.address,
          MAKER_TOKEN: makerToken,
          ...env,
        },
      },
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );

test('publishes news, and prints users’ control characters harmlessly', async () => {
  const {stdout} = await run(['news', 'Firmware 3 is out']);
  const {items} = await other.call(postRoutes.feed, {query: {tab: 'news'}});
  expect(items).toMatchObject([
    {id: JSON.parse(stdout).published, text: 'Firmware 3 is out'},
  ]);

  await openTicket(owner, {subject: 'a\u001b[2Jb\u009bc'});
  expect((await run(['tickets'])).stdout).toContain('a\\u001b[2Jb\\u009bc');
}, 60_000);

test.each([
  [['news', 'Text'], {MAKER_TOKEN: 'wrong'}, /does not have this MAKER_TOKEN/],
  [['news', 'Text'], {MAKER_TOKEN: ''}, /Set MAKER_TOKEN/],
  [['news', 'Two', 'words'], {}, /in quotes/],
  [['tip', 'expert', 'Text'], {}, /body\.level/],
])(
  '%j with %j fails and says why',
  async (args, env, reason) => {
    expect(await run(args, env)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(reason),
    });
  },
  60_000,
);
