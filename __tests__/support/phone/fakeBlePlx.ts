// react-native-ble-plx's native module, written from its Java and Swift sources,
// with virtual computers in range.
import {Buffer} from 'node:buffer';
import {gatt} from '../../../protocol';
import {advertOf, openWire} from '../../../virtual';

export const bleEvents = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  RestoreStateEvent: 'RestoreStateEvent',
  DisconnectionEvent: 'DisconnectionEvent',
};

const codeOfState = {
  Unsupported: 100,
  Unauthorized: 101,
  PoweredOff: 102,
  Unknown: 103,
  Resetting: 104,
};
/** An error is the library's code, or an object with the system's codes too. */
const errorText = error =>
  JSON.stringify(typeof error === 'number' ? {errorCode: error} : error);
const bleError = error => new Error(errorText(error));
const later = (work, ms = 1) => setTimeout(work, ms);

/** `mtu` is the most that phone and computer can agree on. */
export const createFakeBlePlx = ({os, mtu, computers, emit}) => {
  const ios = os === 'ios';
  const links = new Map();
  const transactions = new Map();
  let scan = null;

  const radio = {
    links,
    transactions,
    created: false,
    state: 'PoweredOn',
    /** By method: an error code, or 'hang', for each of its next calls. */
    faults: {},
    /**
     * Set when the computers want a bond. `state` is none, bonded or lost; the
     * diver's `answer` to the prompt is accept or refuse, after `answerMs`.
     */
    bond: null,
    /** What the app did that a real phone punishes. */
    breaches: [],
    calls: [],
    /** Every chunk, as {direction, bytes}. */
    traffic: [],
    isScanning: () => scan !== null,
    setState: state => {
      radio.state = state;
      emit('StateChangeEvent', state);
      if (state !== 'PoweredOn') {
        [...links.keys()].forEach(id => drop(id));
        failScan(codeOfState[state]);
      }
    },
  };

  const insist = (condition, breach) =>
    condition || radio.breaches.push(breach);
  const inRange = () => computers.filter(({faults}) => !faults.outOfRange);

  const endScan = () => {
    clearInterval(scan);
    scan = null;
  };
  const failScan = code => {
    if (scan) {
      endScan();
      later(() => emit('ScanEvent', [errorText(code), null]));
    }
  };

  const drop = (id, error = 201) => {
    const link = links.get(id);
    if (!link) {
      return;
    }
    links.delete(id);
    link.wire.close();
    if (error !== 201) {
      // On Android this event, which has no reason, can overtake the calls' errors.
      emit('DisconnectionEvent', [null, {id}]);
    }
    later(() => {
      for (const [transactionId, open] of transactions) {
        if (open.link === link && ios && transactionId === link.monitor) {
          // iOS tells a monitor twice: by an event, then by its promise.
          emit('ReadEvent', [errorText(201), null, transactionId]);
          open.fail(2);
        } else if (open.link === link) {
          open.fail(error);
        }
      }
      emit('DisconnectionEvent', [null, {id}]);
    });
  };

  const nextFault = method => {
    radio.calls.push(method);
    return radio.faults[method]?.shift();
  };

  /** The system holds a subscription or a write while its prompt is up. Resolves with its error, if any. */
  const askToPair = (id, link) =>
    (link.prompt ??= new Promise(resolve =>
      later(() => {
        if (links.get(id) !== link) {
          return;
        }
        if (radio.bond.answer === 'accept') {
          radio.bond.state = 'bonded';
          resolve(undefined);
        } else if (ios) {
          resolve({errorCode: 403, attErrorCode: 15});
        } else {
          // Android answers no call, and hangs up a little later.
          later(() => drop(id, {errorCode: 201, attErrorCode: 22}), 3000);
        }
      }, radio.bond.answerMs),
    ));

  /** A call on an open link. With no `work` it stays open, as a monitor does. */
  const transact = (method, id, transactionId, work) =>
    new Promise((resolve, reject) => {
      let fault = nextFault(method);
      const link = links.get(id);
      const fail = code => {
        transactions.delete(transactionId);
        reject(bleError(code));
      };
      transactions.set(transactionId, {method, link, fail});
      later(async () => {
        if (link && radio.bond?.state === 'lost') {
          return drop(id, {errorCode: 201, attErrorCode: 6});
        }
        if (
          link &&
          radio.bond?.state === 'none' &&
          ['monitor', 'write'].includes(method)
        ) {
          fault ??= await askToPair(id, link);
        }
        if (!transactions.has(transactionId) || fault === 'hang') {
          return;
        }
        if (fault || !link) {
          fail(fault ?? 205);
        } else if (work && links.get(id) === link) {
          const answer = work(link);
          // A link that ends under a write takes its acknowledgement with it.
          if (links.get(id) === link) {
            transactions.delete(transactionId);
            resolve(answer);
          }
        }
      });
    });

  const openLink = (id, computer) => {
    const link = {mtu: 23, monitor: null, discovered: false, wire: null};
    link.wire = openWire(computer, {
      mtu: () => link.mtu,
      onDrop: () => drop(id),
      notify: bytes => {
        radio.traffic.push({direction: 'in', bytes});
        const value = Buffer.from(bytes).toString('base64');
        later(() => emit('ReadEvent', [null, {value}, link.monitor]));
      },
    });
    links.set(id, link);
  };

  /** These methods return nothing on iOS, and a promise on Android. */
  const done = () => (ios ? undefined : Promise.resolve(null));

  const native = {
    ...bleEvents,
    addListener: () => {},
    removeListeners: () => {},

    createClient: () => {
      const {state} = radio;
      radio.created = true;
      if (ios) {
        radio.state = 'Unknown';
        later(() => radio.state === 'Unknown' && radio.setState(state), 50);
      }
    },
    state: async () => radio.state,

    startDeviceScan: uuids => {
      const fault = nextFault('startDeviceScan') ?? codeOfState[radio.state];
      insist(!scan, 'a second scan replaced the first');
      endScan();
      scan = setInterval(() => {
        for (const computer of uuids.includes(gatt.service) ? inRange() : []) {
          const {address: id, name: localName} = advertOf(computer);
          // The name comes in the scan response, after the first packet.
          emit('ScanEvent', [null, {id, name: null, localName: null, mtu: 23}]);
          emit('ScanEvent', [null, {id, name: 'Old name', localName, mtu: 23}]);
        }
      }, 100);
      if (fault) {
        failScan(fault);
      }
      return done();
    },
    stopDeviceScan: () => {
      endScan();
      return done();
    },

    isDeviceConnected: async id => links.has(id),
    connectToDevice: (id, options) =>
      new Promise((resolve, reject) => {
        const fault = nextFault('connectToDevice') ?? codeOfState[radio.state];
        insist(!links.has(id), 'connected to an open address');
        const computer = inRange().find(each => advertOf(each).address === id);
        const fail = code => {
          emit('DisconnectionEvent', [null, {id}]);
          reject(bleError(code));
        };
        if (fault === 'hang') {
          return;
        } else if (fault) {
          later(() => fail(fault));
        } else if (computer && ios && radio.bond?.state === 'lost') {
          later(() => fail({errorCode: 200, iosErrorCode: 14}));
        } else if (computer) {
          later(() => {
            if (radio.state === 'PoweredOn') {
              openLink(id, computer);
              resolve({id, mtu: 23});
            } else {
              fail(codeOfState[radio.state]);
            }
          }, 30);
        } else if (options?.timeout) {
          later(() => fail(ios ? 3 : 2), options.timeout);
        }
      }),
    cancelDeviceConnection: id =>
      new Promise((resolve, reject) => {
        const fault = nextFault('cancelDeviceConnection');
        const wasOpen = links.has(id);
        drop(id);
        if (fault !== 'hang') {
          later(
            () => (wasOpen ? resolve({id}) : reject(bleError(ios ? 2 : 205))),
            5,
          );
        }
      }),

    requestConnectionPriorityForDevice: (id, priority, transactionId) =>
      transact('requestPriority', id, transactionId, link => {
        link.priority = priority;
        return {id};
      }),
    requestMTUForDevice: (id, wanted, transactionId) =>
      transact('requestMtu', id, transactionId, link => {
        link.mtu = ios ? link.mtu : Math.min(wanted, mtu);
        return {id, mtu: link.mtu};
      }),
    discoverAllServicesAndCharacteristicsForDevice: (id, transactionId) =>
      transact('discover', id, transactionId, link => {
        link.discovered = true;
        link.mtu = ios ? mtu : link.mtu;
        return {id, mtu: link.mtu};
      }),
    servicesForDevice: async () => [{uuid: gatt.service}],

    monitorCharacteristicForDevice: (id, service, uuid, transactionId) => {
      const link = links.get(id);
      insist(service === gatt.service && uuid === gatt.notify, 'wrong UUID');
      if (link) {
        insist(link.discovered, 'subscribed before discovery');
        link.monitor = transactionId;
      }
      return transact('monitor', id, transactionId, null);
    },
    writeCharacteristicForDevice: (id, service, uuid, value, answered, own) => {
      const bytes = new Uint8Array(Buffer.from(value, 'base64'));
      const overlaps = [...transactions.values()].some(
        ({method, link}) => method === 'write' && link === links.get(id),
      );
      insist(service === gatt.service && uuid === gatt.write, 'wrong UUID');
      insist(answered, 'wrote without response');
      insist(!overlaps, 'wrote before the last write was acknowledged');
      return transact('write', id, own, link => {
        insist(link.monitor, 'wrote before subscribing');
        insist(bytes.length <= Math.min(link.mtu - 3, 244), 'chunk too long');
        radio.traffic.push({direction: 'out', bytes});
        link.wire.receive(bytes);
        return {value};
      });
    },
    cancelTransaction: transactionId => {
      transactions.get(transactionId)?.fail(2);
      return done();
    },
  };

  return {radio, native};
};
