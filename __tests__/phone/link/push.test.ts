import {starterProfile} from '../../../diving';
import {
  pairComputer,
  selectComputerState,
  selectProfile,
  startPush,
  storeProfile,
} from '../../../store';
import {advertOf, VirtualComputer} from '../../../virtual';
import {startApp} from '../../support/app';
import {finish} from '../../support/phone/bluetooth';
import {links} from '../../support/phone/links';
import {answerQuestions} from '../../support/questions';

jest.useFakeTimers();

const holdsTrimix = ({state: {values}}) =>
  values['gas1.he'] === 45 && values['gas3.o2'] === 100 && values.gfHigh === 70;

describe.each(links)('a trimix push over $name', ({open}) => {
  let handset, rig, app;

  /** Pairs the computers, and returns the way to push to all of them. */
  const prepare = async (...others) => {
    handset = new VirtualComputer('handset');
    const computers = [handset, ...others];
    rig = open(computers);
    app = await finish(startApp({link: rig.link}));
    const run = action => finish(app.run(action));
    const deviceIds = [];
    for (const computer of computers) {
      deviceIds.push(await run(pairComputer(advertOf(computer).address)));
    }
    const profileId = await run(
      storeProfile({...starterProfile('trimix', 'technical'), name: 'Wreck'}),
    );
    return async (kind = 'profile') => {
      const profile = selectProfile(app.state(), profileId);
      await run(startPush({kind, profile, redo: false, deviceIds}));
      return deviceIds.map(
        id => selectComputerState(app.state(), id).results.at(-1).outcome,
      );
    };
  };

  afterEach(async () => {
    app.store.stop();
    expect([...(await rig.leftovers()), ...app.crashes]).toEqual([]);
  });

  test('takes four requests, is verified, and can be undone', async () => {
    const push = await prepare();
    const before = handset.state.values;
    const requests = [];
    handset.onRequest = ({op}) => requests.push(op);
    expect(await push()).toMatchObject([{kind: 'verified'}]);
    expect(requests).toEqual([
      'readSettings',
      'writeSettings',
      'readSettings',
      'readSettings',
    ]);
    expect(holdsTrimix(handset)).toBe(true);
    answerQuestions(app.store, () => true);
    expect(await push('undo')).toMatchObject([{kind: 'verified'}]);
    expect(handset.state.values).toEqual(before);
  });

  test('reaches three computers at once, though one is asleep', async () => {
    const [hud, older] = ['hud', 'olderHandset'].map(
      name => new VirtualComputer(name),
    );
    const push = await prepare(hud, older);
    hud.faults.outOfRange = true;
    expect(await push()).toMatchObject([
      {kind: 'verified'},
      {kind: 'notSent', reason: 'notFound'},
      {kind: 'verified'},
    ]);
    expect([handset, older].map(holdsTrimix)).toEqual([true, true]);
  });

  test.each([
    [{silentAtRequest: 0}, {kind: 'notSent', reason: 'silent'}, false],
    [{silentAtRequest: 1}, {kind: 'verified'}, true],
    [{lateAtRequest: {request: 1, delayMs: 5500}}, {kind: 'verified'}, true],
    [{dropAfterBytesIn: 100}, {kind: 'notSent', reason: 'writeLost'}, false],
    [{vanishAfterWrite: true}, {kind: 'unconfirmed'}, true],
    [{diveStartsAfterRead: true}, {kind: 'notSent', reason: 'diving'}, false],
    [{ignoreKey: 'gas1.he'}, {kind: 'mismatch'}, false],
  ])('with %j ends as %j', async (faults, outcome, arrives) => {
    const push = await prepare();
    handset.faults = faults;
    expect(await push()).toMatchObject([outcome]);
    expect(holdsTrimix(handset)).toBe(arrives);
  });

  test('is unconfirmed when Bluetooth goes off under the write', async () => {
    const push = await prepare();
    handset.onRequest = ({op}) => op === 'writeSettings' && rig.setRadio('off');
    expect(await push()).toMatchObject([{kind: 'unconfirmed'}]);
    expect(holdsTrimix(handset)).toBe(true);
  });

  test.each(['dropAfterBytesIn', 'dropAfterBytesOut'])(
    'tells the truth wherever the link is cut (%s)',
    async fault => {
      const push = await prepare();
      const before = handset.state.values;
      const kinds = new Set();
      for (let bytes = 0; bytes < 2400; bytes += 97) {
        handset.update({values: before});
        handset.faults = {[fault]: bytes};
        const [{kind}] = await push();
        kinds.add(kind);
        expect([bytes, kind]).toEqual([
          bytes,
          holdsTrimix(handset) ? 'verified' : 'notSent',
        ]);
      }
      expect(kinds.size).toBe(2);
    },
  );
});
