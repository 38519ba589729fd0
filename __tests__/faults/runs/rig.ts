// Does to the real app what the model asks, and reports what a diver could see.

import {
  canRetry,
  doubtedKeys,
  editedSubjects,
  pickValues,
} from '../../../diving';
import {
  acceptValues,
  discardEdits,
  editSettings,
  markOutcomeSeen,
  pairComputer,
  readComputer,
  selectComputerState,
  selectComputerStatus,
  selectLinkFailure,
  selectUnseenResults,
  startPush,
} from '../../../store';
import {advertOf, createVirtualLink} from '../../../virtual';
import {startApp} from '../../support/app';
import {answerQuestions} from '../../support/questions';
import {createWorld} from '../push/world';
import {changedKeys, keysOfGas, profiles} from './values';

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

const build = (values, {slots, ticks, decoLimit}) => {
  const built = {
    ...values,
    compass: 12,
    ...(ticks && {clockSec: 1000, cnsPct: 1}),
  };
  for (let slot = 5; slot < slots; slot++) {
    Object.assign(
      built,
      keysOfGas(slot, {o2: 80, he: 0, role: 'deco'}, values),
    );
  }
  return pickValues(built, key => decoLimit || key !== 'ppo2MaxDeco');
};

export const createRig = async (prepared, quirks) => {
  const world = createWorld(prepared, quirks.mtu);
  const computer = world.computers.handset;
  const deviceId = world.deviceIds.handset;
  const usual = {singlePrecision: quirks.singlePrecision};
  const truth = () => computer.state.values;
  computer.update({values: build(truth(), quirks)});
  computer.faults = usual;

  let app, otherPhone, faults, manner;
  let seen = {events: [], requests: 0, truths: []};
  const crashes = [];
  const stateOf = () => selectComputerState(app.state(), deviceId);

  const claims = () => {
    const {contents, results} = stateOf();
    const {doubt, ...status} = selectComputerStatus(app.state(), deviceId);
    const {plannedDepthM: depthM, profile} = contents.setup;
    return {
      ...status,
      doubt,
      canRetry: results.length > 0 && canRetry(results.at(-1).outcome),
      doubted: doubtedKeys(contents),
      values: contents.reading.values,
      ageMs: Date.now() - Date.parse(contents.readAt),
      pending: editedSubjects(contents.edits).map(each =>
        typeof each === 'number' ? `gas${each + 1}` : each,
      ),
      gasProfile: {depthM, name: depthM === null ? undefined : profile.name},
      outcome: results.at(-1)?.outcome,
      announced: selectUnseenResults(app.state()).length > 0,
      linkFailure: selectLinkFailure(app.state(), deviceId),
      faults: [...world.breaches, ...crashes, ...app.crashes],
    };
  };

  const launch = async () => {
    const launched = (app = await world.launch());
    let {reading} = stateOf().contents;
    const unconfirmed = () =>
      stateOf().results.find(({outcome}) => outcome.kind === 'unconfirmed');
    let begun = unconfirmed();
    launched.store.subscribe(() => {
      begun = unconfirmed() ?? begun;
      if (launched.isAlive() && stateOf().contents.reading !== reading) {
        ({reading} = stateOf().contents);
        seen.events.push({
          type: 'reading',
          truths: seen.truths.slice(-3),
          ...claims(),
          outcome: stateOf().results.find(
            ({startedAt}) => startedAt === begun?.startedAt,
          )?.outcome,
        });
      }
    });
  };
  const restart = () => {
    crashes.push(...app.crashes);
    app.kill();
    return launch();
  };

  const answer = computer.answer.bind(computer);
  computer.answer = request => {
    const reply = answer(request);
    seen.requests += 1;
    if ('settings' in reply) {
      seen.truths.push(truth());
    }
    if (faults?.killedAt === request?.op && request) {
      app.kill();
    }
    if (faults?.dropsAtWrite && request?.op === 'writeSettings') {
      computer.faults = {...computer.faults, dropAfterBytesOut: 0};
    }
    return reply;
  };
  // A fault of the link lasts for one connection.
  world.onConnect = () =>
    (computer.faults = {...computer.faults, dropAfterBytesOut: undefined});
  world.onWrite = (_, frame) => {
    const [before, events] = [truth(), seen.events];
    const landedLater = () =>
      events.after && changedKeys(before, events.after).length > 0;
    events.push({type: 'write', frame, before, landedLater});
  };
  world.onQuestion = ({findings, changes}) => {
    seen.events.push({
      type: 'question',
      changes,
      codes: findings.map(({code}) => code),
    });
    return !manner.declines;
  };

  /** Runs a command under faults, then lets all that is late happen. */
  const observe = async (command, given) => {
    seen = {events: [], requests: 0, truths: []};
    faults = given;
    computer.faults = {...usual, ...given};
    const result = await Promise.race([app.store.dispatch(command), app.death]);
    await pause(5000);
    seen.events.after = truth();
    faults = undefined;
    computer.faults = usual;
    computer.update({diveInProgress: false});
    if (!app.isAlive()) {
      await restart();
    }
    rig.justRead = result?.ok && Object.keys(given).length === 0;
    return seen;
  };

  const pushable = name => ({...profiles[name], id: name, name, accepted: []});

  const rig = {
    truth,
    claims,
    restart,
    justRead: false,
    read: given => observe(readComputer(deviceId), given),
    edit: edits => app.run(editSettings({deviceId, edits})),
    discard: () => app.run(discardEdits(deviceId)),
    accept: () => app.run(acceptValues({deviceId, shown: claims().values})),
    changeByHand: values => computer.update({values: {...truth(), ...values}}),
    order: async ({name, ...order}, given, how) => {
      manner = how;
      const profile = name && pushable(name);
      const observed = await observe(
        startPush({...order, profile, deviceIds: [deviceId]}),
        given,
      );
      if (!how.leavesEarly && !given.killedAt) {
        for (const shown of stateOf().results) {
          await app.run(markOutcomeSeen({deviceId, shown}));
        }
      }
      return observed;
    },
    pushFromOtherPhone: async name => {
      if (!otherPhone) {
        otherPhone = await startApp({link: createVirtualLink([computer])});
        answerQuestions(otherPhone.store, () => true);
        await otherPhone.run(pairComputer(advertOf(computer).address));
      }
      await otherPhone.run(
        startPush({
          kind: 'profile',
          profile: pushable(name),
          deviceIds: [deviceId],
        }),
      );
    },
    stop: () => {
      app.kill();
      otherPhone?.store.stop();
    },
  };
  await launch();
  await rig.read({});
  return rig;
};
