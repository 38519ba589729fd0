import {readFileSync} from 'node:fs';
import {isKnownKey, pickValues, slotsFor, tableValues} from '../../diving';
import {checkFirmware} from '../../firmware/run';
import {Session} from '../../firmware/session';
import {parseAddress, tcpLink} from '../../firmware/tcpLink';
import {parseReading} from '../../protocol';
import {advertOf, createVirtualLink, virtualModelNames} from '../../virtual';
import {divedComputer, serve} from './support';

const run = async (link, address, signal = new AbortController().signal) => {
  const lines = [];
  const code = await checkFirmware(
    new Session(link, address),
    line => lines.push(line),
    signal,
  );
  return {code, output: lines.join('\n')};
};

describe('over TCP', () => {
  test('the four virtual computers pass, and end as they began', () =>
    Promise.all(
      virtualModelNames.map(async name => {
        const computer = divedComputer(name);
        computer.update({clockOffsetSec: 3600});
        const before = computer.state;
        const server = await serve(computer);
        const {code, output} = await run(tcpLink, server.address).finally(
          server.stop,
        );
        expect(output).not.toContain('FAIL');
        expect(output).toContain(
          'not checked  Bluetooth LE: only a bonded phone',
        );
        expect([code, computer.state.values]).toEqual([0, before.values]);
        expect(Math.abs(computer.state.clockOffsetSec - 3600)).toBeLessThan(4);
      }),
    ));

  test('closing the socket is a disconnect, and a failure says all that a maker needs', async () => {
    const computer = divedComputer('hud');
    computer.faults = {correctsOnClose: {brightness: 'medium'}};
    const server = await serve(computer);
    const {code, output} = await run(tcpLink, server.address).finally(
      server.stop,
    );
    expect(code).toBe(1);
    expect(output).toContain(
      'request:   {"op":"writeSettings","values":{"brightness":"low"}}\n  reply:     {"ok":true}',
    );
    expect(output).toContain(
      'expected:  brightness "low" over a new connection, but read brightness "medium"\n  see:       docs/protocol.md, "Settings"',
    );
  });

  test('no connection is exit code 2', async () => {
    const server = await serve(divedComputer('hud'));
    await server.stop();
    expect(await run(tcpLink, server.address)).toEqual({
      code: 2,
      output: expect.stringContaining('Could not connect'),
    });
  });

  test('an address is a host and a port', () => {
    expect(parseAddress('[::1]:7000')).toEqual({host: '::1', port: 7000});
    expect(parseAddress('bench-2.lab:23')).toEqual({
      host: 'bench-2.lab',
      port: 23,
    });
    const wrong = ['', '7000', ':7000', 'a:', 'a:0', 'a:65536', 'tcp://a:1'];
    expect(wrong.filter(parseAddress)).toEqual([]);
  });
});

// Time-outs are simulated here, so these take no real seconds.
describe('over the virtual link', () => {
  let computer, link;

  beforeEach(() => {
    jest.useFakeTimers();
    computer = divedComputer('handset');
    computer.state.dives.forEach(dive => dive.samples.splice(20));
    // A small computer keeps each run quick.
    drop(/^(?!timeFormat|gf|lastStop|ppo2Max$|waterType|gas1)/);
    link = createVirtualLink([computer], {mtu: 100});
  });
  afterEach(() => jest.useRealTimers());

  /** Also holds every run to its minute, and to the truth about what it put back. */
  const check = async signal => {
    const before = computer.state.values;
    const start = Date.now();
    const running = run(link, advertOf(computer).address, signal);
    await jest.runAllTimersAsync();
    const result = await running;
    expect(Date.now() - start).toBeLessThan(60_000);
    const restored = !result.output.includes('COULD NOT BE PUT BACK');
    if (restored) {
      expect(computer.state.values).toEqual({
        ...before,
        ...('cnsPct' in before && {cnsPct: expect.any(Number)}),
      });
      expect(Math.abs(computer.state.clockOffsetSec)).toBeLessThan(6);
    }
    return {...result, restored};
  };

  const hold = values =>
    computer.update({values: {...computer.state.values, ...values}});
  const drop = pattern =>
    computer.update({
      values: Object.fromEntries(
        Object.entries(computer.state.values).filter(
          ([key]) => !pattern.test(key),
        ),
      ),
    });
  /** Puts other firmware in front of the virtual computer's. */
  const answer = firmware => {
    const own = computer.answer.bind(computer);
    computer.answer = request => firmware(Object(request), own) ?? own(request);
  };
  const report = change =>
    answer((request, own) =>
      request.op === 'readSettings'
        ? {settings: {...own(request).settings, ...change()}}
        : null,
    );
  const list = change =>
    answer((request, own) =>
      'since' in request
        ? {dives: change(own(request).dives, request.since)}
        : null,
    );
  const atWrite = (nth, act) => {
    let writes = 0;
    computer.onRequest = ({op}) =>
      op === 'writeSettings' && ++writes === nth && act();
  };
  const air = [{o2: 21, he: 0, role: 'bottom'}];

  test.each(
    Object.entries({
      'single-precision numbers': () =>
        (computer.faults.singlePrecision = true),
      'keys of its own, one of which ticks': () =>
        hold({cnsPct: 3, diver: 'Zoë'}),
      'a clock of its own kind': () => report(() => ({clock: Date.now()})),
      'no optional key': () => {
        drop(/^(?!gfLow)/);
        report(() =>
          Object.fromEntries(
            ['firmware', 'battery', 'newestDiveIndex', 'logId', 'clock'].map(
              key => [key, undefined],
            ),
          ),
        );
      },
      'the keys of the page’s example': () => {
        const page = readFileSync('docs/protocol.md', 'utf8');
        const {values} = parseReading(
          JSON.parse(page.match(/```json([^`]*)/)[1]),
        );
        computer.update({values: pickValues(values, isKnownKey)});
      },
      'eight slots': () => hold(tableValues(slotsFor(air, {}, 8))),
      'slots that are cleared when off': () => {
        const clear = () =>
          [1, 2]
            .filter(n => !computer.state.values[`gas${n}.enabled`])
            .forEach(n => hold({[`gas${n}.o2`]: 0, [`gas${n}.he`]: 0}));
        computer.model = {
          ...computer.model,
          takes: (key, value) => !key.endsWith('.o2') || value > 0,
        };
        hold(tableValues(slotsFor(air, {}, 2)));
        clear();
        answer(clear);
      },
      'one dive a page, and gaps between indexes': () => {
        computer.state.dives.forEach(
          dive => (dive.index = 40 + 3 * dive.index),
        );
        list(dives => dives.slice(0, 1));
      },
      'an empty log': () => computer.update({dives: []}),
    }),
  )('firmware with %s passes', async (_, build) => {
    build();
    const {code, output} = await check();
    expect(output).not.toContain('FAIL');
    expect(code).toBe(0);
  });

  test('narrower ranges pass, and their ends are found', async () => {
    const ranges = {
      gfHigh: [45, 95],
      ppo2Max: [1.2, 1.55],
      o2: [21, 40],
      he: [0, 0],
      mod: [1, 99],
    };
    const takes = (key, value) => {
      const [min, max] = ranges[key.split('.').at(-1)] ?? [value, value];
      return value >= min && value <= max;
    };
    computer.model = {...computer.model, takes};
    const {code, output} = await check();
    expect(output).toContain('gfHigh keeps what is written (takes 45 to 95)');
    expect(output).toContain(
      'ppo2Max keeps what is written (takes 1.2 to 1.55)',
    );
    expect(code).toBe(0);
  });

  test.each([
    [{ignoreKey: 'gas1.he'}, true],
    [{ignoreKey: 'clock'}, true],
    [{clamp: {key: 'gfHigh', max: 99}}, true],
    [{clamp: {key: 'gas1.mod', max: 255}}, true],
    [{sideEffects: {lastStopM: 6}}, true],
    [{sideEffects: {clock: '2000-01-01T00:00:00'}}, true],
    // The value that it holds already.
    [{sideEffects: {waterType: 'salt'}}, true],
    [{appliesHalf: true}, true],
    [{appliesAfterMs: 3000}, true],
    [{forgetsOnClose: true}, true],
    [{correctsOnClose: {'gas1.o2': 21}}, true],
    [{correctsOnClose: {'gas1.o2': 28}}, false],
    [{vanishAfterWrite: true}, false],
    [{silentAtRequest: 0}, true],
    [{silentAtRequest: 2}, true],
    [{lateAtRequest: {request: 3, delayMs: 6000}}, true],
    [{garbageAtRequest: {request: 2, bytes: Uint8Array.of(27, 10)}}, true],
    [{dropAfterDives: 2}, true],
    [{dropAfterBytesIn: 300}, true],
    [{dropAfterBytesOut: 1500}, true],
    [{loseChunkIn: 4}, true],
    [{loseChunkOut: 12}, true],
    [{repeatChunkIn: 5}, true],
    [{repeatChunkOut: 10}, true],
    [{alterChunkIn: 5}, true],
    [{alterChunkOut: 2}, true],
  ])('the fault %j fails, and restored is %s', async (faults, restored) => {
    computer.faults = faults;
    expect(await check()).toEqual({
      code: 1,
      restored,
      output: expect.stringMatching(/FAIL.*\n +request:/),
    });
  });

  test.each([
    [
      'rounds a ppO₂ to a tenth',
      'ppo2Max keeps',
      () =>
        answer(({values}) => {
          if (values?.ppo2Max) {
            values.ppo2Max = Math.round(values.ppo2Max * 10) / 10;
          }
        }),
    ],
    [
      'stores the sound part of a refused write',
      'an impossible value',
      () =>
        answer((request, own) => {
          const reply = own(request);
          if (reply.err === 'range' && request.values.timeFormat) {
            hold({timeFormat: request.values.timeFormat});
          }
          return reply;
        }),
    ],
    [
      'takes any GF',
      'an impossible value',
      () =>
        answer(({values}) =>
          values?.gfHigh > 100 ? (hold(values) ?? {ok: true}) : null,
        ),
    ],
    [
      'acknowledges an unknown op',
      'an unknown op',
      () => answer(({op}) => (op === 'noSuchOp' ? {ok: true} : null)),
    ],
    [
      'refuses an unknown field',
      'an unknown field',
      () => answer(({later}) => (later ? {ok: false, err: 'request'} : null)),
    ],
    [
      'reports its battery as text',
      'its type',
      () => report(() => ({battery: '86'})),
    ],
    [
      'has half a sixth slot',
      'gas table is whole',
      () => hold({...tableValues(slotsFor(air, {})), 'gas6.o2': 21}),
    ],
    [
      'has a stopped clock',
      'clock ticks',
      () => report(() => ({clock: '2027-01-06T09:30:00'})),
    ],
    [
      'counts a dive that it never sends',
      'newestDiveIndex',
      () => report(() => ({newestDiveIndex: 3})),
    ],
    [
      'lists the newest dive first',
      'oldest first',
      () => list(dives => dives.reverse()),
    ],
    [
      'includes the dive at since',
      'since gives',
      () =>
        list((_, since) =>
          computer.state.dives.filter(({index}) => index >= since),
        ),
    ],
    [
      'lists only from the start',
      'since gives',
      () => list((dives, since) => (since < 0 ? dives : [])),
    ],
    [
      'sends a start in seconds',
      'can import',
      () => list(dives => dives.map(dive => ({...dive, start: 1779528600}))),
    ],
    [
      'sends a dive differently each time',
      'is the same',
      () => {
        let sent = 0;
        list(dives =>
          dives.map(dive => ({...dive, gfHigh: 40 + (sent++ % 50)})),
        );
      },
    ],
    [
      'keeps half a request for the next connection',
      'part of a request',
      () => {
        const {connect} = link;
        let kept = [];
        link = {
          connect: async (...options) => {
            const {send, close} = await connect(...options);
            await send(Uint8Array.from(kept));
            return {
              close,
              send: bytes => {
                kept = bytes.includes(10) ? [] : [...kept, ...bytes];
                return send(bytes);
              },
            };
          },
        };
      },
    ],
  ])('firmware that %s fails "%s"', async (_, name, build) => {
    build();
    expect(await check()).toEqual({
      code: 1,
      restored: true,
      output: expect.stringMatching(`FAIL .*${name}`),
    });
  });

  test.each([
    ['is on a dive', () => computer.update({diveInProgress: true})],
    [
      'starts one after the first reading',
      () => (computer.faults.diveStartsAfterRead = true),
    ],
  ])('a computer that %s gets no write', async (_, dive) => {
    const onWrite = jest.fn();
    atWrite(1, onWrite);
    dive();
    expect(await check()).toMatchObject({
      code: 2,
      output: expect.stringContaining('dive in progress'),
    });
    expect(onWrite).not.toHaveBeenCalled();
  });

  test('a dive that starts midway ends the writing, and the printed request restores the computer', async () => {
    const before = computer.state.values;
    const laterWrite = jest.fn();
    computer.onRequest = () => {
      if (computer.state.values.gfLow === 100) {
        computer.update({diveInProgress: true});
        atWrite(1, laterWrite);
      }
    };
    const {code, restored, output} = await check();
    expect([code, restored]).toEqual([1, false]);
    expect(laterWrite).not.toHaveBeenCalled();
    computer.update({diveInProgress: false});
    computer.answer(JSON.parse(output.split('To restore it, send: ')[1]));
    expect(computer.state.values).toEqual(before);
  });

  test.each([1, 14, 40])(
    'Ctrl-C at write %i puts everything back',
    async nth => {
      const interrupt = new AbortController();
      atWrite(nth, () => interrupt.abort());
      expect(await check(interrupt.signal)).toEqual({
        code: 130,
        restored: true,
        output: expect.stringContaining('Interrupted'),
      });
    },
  );
});
