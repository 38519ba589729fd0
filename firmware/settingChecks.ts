import {z} from 'zod';
import {
  isGasKey,
  isInRange,
  orderedSettings,
  pickValues,
  readSlots,
  roundTo,
  settingKeys,
  settingsCatalogue,
  slotFields,
  slotKey,
  slotValues,
  type Setting,
  type SettingKey,
  type Slot,
} from '../diving';
import {gasRoles, mixFault, type SettingValue} from '../models';
import {
  checksOf,
  clockAt,
  expect,
  NotChecked,
  valuesText,
  type Check,
  type Computer,
} from './computer';
import {pause} from './session';

const readOnlySchema = z.object({
  model: z.string(),
  serial: z.string(),
  diveInProgress: z.boolean(),
  firmware: z.string().optional(),
  battery: z.number().min(0).max(100).optional(),
  newestDiveIndex: z.int().min(-1).optional(),
  logId: z.string().optional(),
});

const readingChecks = checksOf('Settings', {
  'each key has its type and is in range': async ({held}) => {
    const [issue] = readOnlySchema.safeParse(held).error?.issues ?? [];
    expect(!issue, `a valid ${issue?.path.join()} (${issue?.message})`);
    const wrong = valuesText(
      pickValues(held, (key, value) => !isInRange(key, value)),
    );
    expect(!wrong, `values from the table of keys, but read ${wrong}`);
  },

  'two readings agree': computer =>
    computer.expectHolding(computer.held, 'once more'),
});

/** Keeps a pair in order: GF high 10 takes GF low down with it. */
const pushSetting = (
  computer: Computer,
  key: SettingKey,
  value: SettingValue,
): Promise<boolean> => {
  const merged = {...computer.held, [key]: value};
  const keys = orderedSettings.find(
    pair =>
      pair.includes(key) && Number(merged[pair[0]]) > Number(merged[pair[1]]),
  ) ?? [key];
  return computer.push(Object.fromEntries(keys.map(each => [each, value])));
};

const checkNumber = async (
  computer: Computer,
  key: SettingKey,
  {min, max, decimals}: Extract<Setting, {type: 'number'}>,
): Promise<string> => {
  const start = Number(computer.held[key]);
  /** Firmware may have a narrower range. Its end is found by halving. */
  const furthestTaken = async (end: number): Promise<number> => {
    let [taken, refused, next] = [start, end, end];
    do {
      if (await pushSetting(computer, key, next)) {
        taken = next;
      } else {
        refused = next;
      }
      next = roundTo((taken + refused) / 2, max - min > 2 ? 0 : 2);
    } while (next !== taken && next !== refused);
    return taken;
  };
  const ends = [await furthestTaken(min), await furthestTaken(max)];
  const step = decimals > 0 ? 0.01 : 1;
  for (const value of [start - step, start + step]) {
    if (value > min && value < max) {
      await pushSetting(computer, key, roundTo(value, 2));
    }
  }
  return `takes ${ends.join(' to ')}`;
};

/** Pushes each case, and remarks on those refused. */
const pushEach = async <Case>(
  cases: Case[],
  push: (each: Case) => Promise<boolean>,
): Promise<string | void> => {
  const refused: string[] = [];
  for (const each of cases) {
    if (!(await push(each))) {
      refused.push(JSON.stringify(each));
    }
  }
  if (refused.length === cases.length) {
    throw new NotChecked('it refused every value');
  }
  return refused.length > 0 ? `refuses ${refused.join(', ')}` : undefined;
};

const settingCheck = (key: SettingKey): Check => ({
  section: 'Settings',
  name: `${key} keeps what is written`,
  run: async computer => {
    const setting: Setting = settingsCatalogue[key];
    const value = computer.held[key];
    if (value === undefined || !isInRange(key, value)) {
      throw new NotChecked(
        value === undefined ? 'not reported' : 'its present value is invalid',
      );
    }
    return setting.type === 'number'
      ? checkNumber(computer, key, setting)
      : pushEach(
          setting.type === 'choice' ? setting.options : [true, false],
          option => pushSetting(computer, key, option),
        );
  },
});

const tableCheck: Check = {
  section: 'Gases',
  name: 'the gas table is whole, or absent',
  run: async ({held}) => {
    const slots = readSlots(held);
    expect(
      Object.keys(held).filter(isGasKey).length ===
        slots.length * slotFields.length,
      'all five keys of each slot, and no slot missing between two others',
    );
    expect(
      slots.every(
        slot =>
          !slot.enabled ||
          (!mixFault(slot) &&
            gasRoles.includes(slot.role) &&
            Number.isInteger(slot.mod)),
      ),
      'a possible mix, a known role and a whole mod in each slot that is on',
    );
    return `${slots.length} slots`;
  },
};

const air = {o2: 21, he: 0, mod: 30};

/** Each field at both its ends, and at a value that a narrower range still has. */
const slotCases: Partial<Slot>[] = [
  ...gasRoles.map(role => ({role})),
  {o2: 33, mod: 19},
  {he: 35},
  {o2: 100, mod: 0},
  {o2: 100, mod: 3},
  {o2: 5, he: 95, mod: 181},
  {o2: 5, he: 95, mod: 310},
  {enabled: false},
];

const slotCheck = (index: number, {role}: Slot): Check => ({
  section: 'Gases',
  name: `gas${index + 1} keeps each field as written`,
  run: computer =>
    pushEach(slotCases, fields =>
      computer.push(
        fields.enabled === false
          ? {[slotKey(index, 'enabled')]: false}
          : slotValues({enabled: true, ...air, role, ...fields}, index),
      ),
    ),
});

const clockCheck: Check = {
  section: 'Clock',
  name: 'the clock ticks, and can be set',
  run: async computer => {
    const before = computer.held;
    if (Number.isNaN(computer.foundClockOffsetMs)) {
      throw new NotChecked(
        'no clock of the form 2027-01-06T09:30:00 is reported',
      );
    }
    const deadline = Date.now() + 3000;
    while ((await computer.read()).clock === before.clock) {
      expect(Date.now() < deadline, 'a later time after 3 s');
      await pause(250);
    }
    // A day, an hour and seven minutes on, so that each part has to change.
    const offsetMs = computer.foundClockOffsetMs + (25 * 60 + 7) * 60_000;
    expect((await computer.write(clockAt(offsetMs))).ok, '{"ok":true}');
    await computer.session.disconnect();
    await computer.expectHolding(
      {...before, ...clockAt(offsetMs)},
      'over a new connection',
    );
  },
};

export const settingChecks = (slots: Slot[]): Check[] => [
  ...readingChecks,
  ...settingKeys.map(settingCheck),
  tableCheck,
  // A slot that is off may hold no valid role.
  ...slots.map((slot, index) =>
    slotCheck(index, slot.enabled ? slot : slots[0]!),
  ),
  clockCheck,
];
