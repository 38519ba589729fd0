import {openStore} from '../services/localStore';
import {
  createVirtualLink,
  VirtualComputer,
  virtualModelNames,
  type VirtualLink,
  type VirtualModelName,
} from '../virtual';
import {sampleDives} from '../virtual/sampleDives';

export type VirtualComputers = {
  computers: Record<VirtualModelName, VirtualComputer>;
  link: VirtualLink;
  subscribe: (listener: () => void) => () => void;
};

declare global {
  /** For the browser tests, and for trying faults from the console. */
  var virtualComputers: VirtualComputers;
}

/** Slow enough for the steps of a push to be seen. */
const latencyMs = 120;

/** The four virtual computers, which keep their state across reloads. */
export const openVirtualComputers = async (): Promise<VirtualComputers> => {
  const store = openStore('virtual-computers');
  const saved = await store.read(virtualModelNames);
  const listeners = new Set<() => void>();
  const computers = virtualModelNames.map(name => {
    const computer = new VirtualComputer(name);
    const text = saved[name];
    if (text) {
      const {state, outOfRange} = JSON.parse(text);
      computer.update(state);
      computer.faults = {outOfRange};
    } else {
      computer.update({dives: sampleDives(name)});
    }
    computer.onChange = () => {
      const {state, faults} = computer;
      store
        .write({[name]: JSON.stringify({state, outOfRange: faults.outOfRange})})
        .catch(console.error);
      listeners.forEach(listener => listener());
    };
    return computer;
  });
  return {
    computers: Object.fromEntries(
      computers.map(computer => [computer.name, computer]),
    ) as VirtualComputers['computers'],
    link: createVirtualLink(computers, {latencyMs}),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
