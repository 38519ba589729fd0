// Plays actions on a phone, and holds each screen against the model.
import {Diver} from '../model/diver';
import {checkScreen} from '../model/screenRules';
import {startPhone} from './phone';
import {controlsOf, fieldsOf, linesOf, named} from './view';

/** The screen has no such control. A shortened run skips that action. */
export class NotOnScreen extends Error {}

const isBusy = view =>
  linesOf(view).some(line =>
    /^(Step \d|Sending|Connecting…|Reading…)/.test(line),
  );

export const startSession = async setup => {
  const phone = await startPhone(setup);
  const {computers} = phone;
  const diver = new Diver(setup, computers);
  phone.onConnect = name => diver.reaches(name);
  let view = phone.look();

  const find = (parts, name) => {
    const part = named(parts, name);
    if (!part) {
      throw new NotOnScreen(`No "${name}" in: ${linesOf(view).join(' | ')}`);
    }
    return part;
  };
  const tap = (name, group) => {
    const controls = controlsOf(view).filter(
      each => !group || each.group === group,
    );
    const control = find(controls, name);
    diver.taps(control, view);
    phone.press(control);
  };
  /** `howMany` is `some` or `every`, of the computers in range. */
  const tapUntilWrite = async (name, howMany) => {
    tap(name);
    const {targets = [], writes} = diver.active ?? {};
    await phone.pass(
      100,
      () =>
        writes?.size > 0 &&
        [...targets]
          .filter(({virtual}) => !virtual.faults.outOfRange)
          [howMany](each => writes.has(each)),
    );
  };
  const back = () => {
    if (view.name === 'Devices' || view.sheet) {
      throw new NotOnScreen('No way back');
    }
    phone.back(view);
  };
  const restart = async () => {
    diver.active?.writes.forEach(write => {
      write.acknowledged = false;
      // A read-back is stored only once the phone has connected again.
      write.readBack &&= write.reconnected;
    });
    await phone.kill();
    await phone.launch();
  };
  const setByHand = (name, values) => {
    const held = computers[name].state.values;
    const own = Object.entries(values).filter(([key]) => key in held);
    computers[name].update({values: {...held, ...Object.fromEntries(own)}});
  };

  const actions = {
    tap,
    back,
    restart,
    setByHand,
    type: (name, text) => {
      const field = find(fieldsOf(view), name);
      diver.types(field, text, view);
      phone.type(field, text);
    },
    tapAndLeave: async name => {
      await tapUntilWrite(name, 'some');
      view = phone.look();
      diver.about(view);
      back();
    },
    tapAndRestart: async name => {
      // The model can't tell whether a reading that is on its way was stored.
      await tapUntilWrite(name, 'every');
      await restart();
    },
    factoryReset: name => setByHand(name, computers[name].model.factoryValues),
    setFaults: (name, faults) => {
      computers[name].faults = faults;
    },
    wait: minutes => phone.sleep(minutes * 60_000),
  };

  const act = async ([kind, ...details]) => {
    diver.beginsAction();
    await actions[kind](...details);
    await phone.pass(100);
    // An unconfirmed write may land late, so the app waits and reads again.
    if (
      diver.computers.some(
        ({unconfirmed}) =>
          unconfirmed?.readBack && unconfirmed.push !== diver.active,
      )
    ) {
      await phone.pass(6000);
    }
    view = phone.look();
    // Long enough for an outcome to count as seen, and for a search to give up.
    for (
      let turn = 0;
      isBusy(view) || (!turn && view.name === 'Push');
      turn++
    ) {
      if (turn > 40) {
        throw new Error(`it hangs on: ${linesOf(view).join(' | ')}`);
      }
      await phone.pass(4000);
      view = phone.look();
    }
    diver.endsAction(view, /Leave|estart/.test(kind));
    checkScreen(diver, view);
  };

  return {
    phone,
    view: () => view,
    play: async (...list) => {
      for (const action of list) {
        await act(action);
      }
    },
  };
};
