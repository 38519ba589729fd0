import {holdingOf} from '../../diving';
import {pairComputer, selectComputerState} from '../../store/devices';
import {storeProfile, selectProfile} from '../../store/profiles';
import {pushCancelled, startPush, warningsAccepted} from '../../store/push';
import {advertOf, createVirtualLink, VirtualComputer} from '../../virtual';
import {startApp} from '../support/app';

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

/** An app with one paired computer, whose diver answers each question with `accepts`. */
export const withComputer = async (model = 'handset', values = {}) => {
  const computer = new VirtualComputer(model);
  computer.update({values: {...computer.state.values, ...values}});
  const link = createVirtualLink([computer]);
  const app = await startApp({link});
  const deviceId = await app.run(pairComputer(advertOf(computer).address));
  const diver = {accepts: true, asked: []};
  const requests = [];
  computer.onRequest = request => requests.push(request);
  let answered = null;
  app.store.subscribe(() => {
    const asking = app.state().push?.runs[deviceId].asking;
    if (asking && asking !== answered) {
      answered = asking;
      diver.asked.push(...asking.map(finding => finding.code));
      setTimeout(() =>
        app.store.dispatch(
          (diver.accepts ? warningsAccepted : pushCancelled)(deviceId),
        ),
      );
    }
  });
  const send = async order => {
    await app.run(startPush({...order, deviceIds: [deviceId]}));
    return app.state().push.runs[deviceId].outcome;
  };
  const notes = () => selectComputerState(app.state(), deviceId);
  return {
    app,
    link,
    computer,
    deviceId,
    diver,
    requests,
    send,
    notes,
    push: async profile =>
      send({kind: 'profile', profileId: await app.run(storeProfile(profile))}),
    held: () => computer.state.values,
    holding: () =>
      holdingOf(notes(), selectProfile(app.state(), notes().held?.profileId)),
    writes: () => requests.filter(request => request.op === 'writeSettings'),
  };
};
