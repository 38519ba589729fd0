import {
  isKnownKey,
  isSettingKey,
  pickValues,
  readSlots,
  tableValues,
} from '../diving';
import {maxGases, type SettingValues} from '../models';
import {
  checksOf,
  expect,
  NotChecked,
  valuesText,
  withoutUnusedGases,
  type Computer,
} from './computer';

/** Two writes of one key each that the computer is known to take. */
export const twoChanges = ({
  alternatives,
}: Computer): [SettingValues, SettingValues] => {
  const [first, second] = Object.entries(alternatives)
    .filter(([key]) => isSettingKey(key))
    .map(([key, value]) => ({[key]: value}));
  if (!first) {
    throw new NotChecked('no setting could be changed');
  }
  return [first, second ?? first];
};

const impossibleWrites: SettingValues[] = [
  {gfHigh: 200},
  {gfLow: 'forty'},
  {ppo2Max: 2.5},
  {depthAlarmM: -1},
  {units: 'fathoms'},
  {'gas1.enabled': true, 'gas1.o2': 60, 'gas1.he': 60},
];

export const writeChecks = checksOf('Writing', {
  'it takes all its own values in one write': async computer => {
    const own = pickValues(withoutUnusedGases(computer.held), isKnownKey);
    expect(await computer.push(own), '{"ok":true}');
  },

  'a whole profile outlasts later writes': async computer => {
    const {found, alternatives} = computer;
    const changes = twoChanges(computer);
    const slots = readSlots(found).map((slot, index, [first]) => ({
      enabled: index < maxGases,
      o2: 26 + index,
      he: 0,
      role: (slot.enabled ? slot : first!).role,
      mod: 22 - index,
    }));
    const profile = {
      ...pickValues(alternatives, isSettingKey),
      ...withoutUnusedGases(tableValues(slots)),
    };
    if (!(await computer.push(profile))) {
      throw new NotChecked('it refused that combination of values');
    }
    for (const change of changes) {
      await computer.push(pickValues(found, key => key in change));
    }
  },

  'an impossible value refuses the whole write': async computer => {
    const before = computer.held;
    const [first, last] = twoChanges(computer);
    const writes = impossibleWrites.filter(values =>
      Object.keys(values).every(key => key in before),
    );
    if (writes.length === 0) {
      throw new NotChecked('it has none of the keys that are tried');
    }
    for (const values of writes) {
      // Sound values on both sides catch firmware that stores as it parses.
      const taken = await computer.push({
        ...first,
        ...values,
        ...last,
        ...values,
      });
      expect(!taken, `the err "range" for ${valuesText(values)}`);
      await computer.session.disconnect();
      await computer.expectHolding(before, 'after a refusal and a disconnect');
    }
  },
});
