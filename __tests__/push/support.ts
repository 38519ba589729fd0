import {doubtedKeys} from '../../diving';
import {
  editSettings,
  readComputer,
  selectComputerStatus,
  selectUnseenResults,
} from '../../store';
import {pairComputer, selectComputerState} from '../../store/devices';
import {selectProfile, storeProfile} from '../../store/profiles';
import {startPush} from '../../store/push';
import {advertOf, createVirtualLink, VirtualComputer} from '../../virtual';
import {gasesIn} from '../faults/push/orders';
import {startApp} from '../support/app';
import {installClock} from '../support/clock';
import {answerQuestions} from '../support/questions';

export const gas = (o2, he = 0, role = 'bottom') => ({o2, he, role});

export const nitrox = {
  name: 'Nitrox',
  plannedDepthM: 30,
  values: {ppo2Max: 1.4},
  gases: [gas(32)],
};
export const trimix = {
  name: 'Trimix',
  plannedDepthM: 60,
  values: {ppo2Max: 1.4, ppo2MaxDeco: 1.6},
  gases: [gas(18, 45), gas(50, 0, 'deco'), gas(100, 0, 'deco')],
};

export const ean36 = {
  ...nitrox,
  name: 'EAN36',
  plannedDepthM: 25,
  gases: [gas(36)],
};

export const settingsOnly = values => ({
  name: 'Settings',
  plannedDepthM: 18,
  values,
  gases: [],
});

/** An app with one paired computer, whose diver answers each question with `accepts`. */
export const withComputer = async (model = 'handset', values = {}) => {
  const computer = new VirtualComputer(model);
  const byHand = changed =>
    computer.update({values: {...computer.state.values, ...changed}});
  byHand(values);
  const link = createVirtualLink([computer]);
  const diver = {accepts: true, asked: [], previews: []};
  const launch = async disk => {
    rig.app = await startApp({link, disk});
    answerQuestions(rig.app.store, ({findings, changes}) => {
      diver.asked.push(...findings.map(finding => finding.code));
      diver.previews.push(...(changes.length > 0 ? [changes] : []));
      return diver.accepts;
    });
  };
  const requests = [];
  const state = () => selectComputerState(rig.app.state(), rig.deviceId);
  const status = () => selectComputerStatus(rig.app.state(), rig.deviceId);
  const send = async (order = {kind: 'settings'}) => {
    const [outcome] = await rig.app.run(
      startPush({...order, deviceIds: [rig.deviceId]}),
    );
    return outcome;
  };
  const store = async profile => {
    const id = await rig.app.run(storeProfile(profile));
    return selectProfile(rig.app.state(), id);
  };

  const rig = {
    link,
    computer,
    diver,
    requests,
    byHand,
    send,
    store,
    state,
    status,
    push: async profile =>
      send({kind: 'profile', profile: await store(profile)}),
    undo: () => send({kind: 'undo', redo: status().undo.redo}),
    edit: (edited, gases) =>
      rig.app.run(
        editSettings({deviceId: rig.deviceId, edits: {values: edited, gases}}),
      ),
    read: () => rig.app.run(readComputer(rig.deviceId)),
    restart: () => {
      rig.app.store.stop();
      return launch(rig.app.disk);
    },
    held: () => computer.state.values,
    gases: () => gasesIn(computer.state.values),
    verdict: () => status().verdict,
    doubted: () => doubtedKeys(state().contents),
    pending: () => state().contents.edits,
    unseen: () =>
      selectUnseenResults(rig.app.state()).map(
        ({outcome}) => outcome.reason ?? outcome.kind,
      ),
    writes: () => requests.filter(request => request.op === 'writeSettings'),
  };
  await launch();
  rig.deviceId = await rig.app.run(pairComputer(advertOf(computer).address));
  computer.onRequest = request => requests.push(request);
  return rig;
};

/** Runs a test on a clock that skips every wait. */
export const quickly =
  work =>
  async (...given) => {
    const clock = installClock();
    try {
      await clock.settle(work(...given));
    } finally {
      clock.uninstall();
    }
  };
