import {checksOf, expect, type Check} from './computer';
import {pause} from './session';
import {twoChanges} from './writeChecks';

/** How long it listens for bytes that should not come. */
const listenMs = 300;

const malformedRequests = {
  'a line that is not JSON': 'hello',
  'JSON that is cut short': '{"op":"writeSettings","values":{',
  'JSON that is no object': 'null',
  'a request with no op': '{}',
  'an unknown op': '{"op":"noSuchOp"}',
  'a write with no values': '{"op":"writeSettings"}',
  'listDives with no since': '{"op":"listDives"}',
};

export const frameChecks = checksOf('Frames', {
  'a request gets one reply, and nothing comes unasked': async ({session}) => {
    await pause(listenMs);
    (await session.connected()).assertOpen();
  },

  ...Object.fromEntries(
    Object.entries(malformedRequests).map(
      ([name, line]): [string, Check['run']] => [
        `${name} is refused`,
        async computer => {
          const client = await computer.session.connected();
          const {ok, err} = Object(await client.sendLine(line));
          expect(
            ok === false && err === 'request',
            '{"ok":false,"err":"request"}',
          );
          await computer.expectHolding(computer.held, 'after that line');
        },
      ],
    ),
  ),

  'an unknown field is ignored': async ({session}) => {
    const client = await session.connected();
    const reply = await client.sendLine('{"later":[1],"op":"readSettings"}');
    expect('settings' in Object(reply), '{"settings":{…}}');
  },

  'a request may be split anywhere, even inside a character':
    async computer => {
      const {session} = computer;
      const client = await session.connected();
      session.bytewise = true;
      try {
        const reply = await client.sendLine(
          '{"op":"readSettings","later":"O₂"}',
        );
        expect('settings' in Object(reply), '{"settings":{…}}');
        expect(await computer.push(twoChanges(computer)[0]), '{"ok":true}');
      } finally {
        session.bytewise = false;
      }
    },

  'part of a request is dropped on a disconnect': async computer => {
    const [values] = twoChanges(computer);
    const line = JSON.stringify({op: 'writeSettings', values});
    // The second lacks only its newline.
    for (const part of [line.slice(0, line.length / 2), line]) {
      computer.willWrite(values);
      await computer.session.sendAndDisconnect(part);
      await computer.expectHolding(computer.held, 'over a new connection');
    }
  },

  'an unsent reply is dropped on a disconnect': async computer => {
    await computer.session.sendAndDisconnect('{"op":"listDives","since":-1}\n');
    await computer.expectHolding(computer.held, 'over a new connection');
  },
});
