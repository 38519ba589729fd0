// What a diver, her computers and the radio may do next.
import {controlsOf, fieldsOf, linesOf} from './view';

const gas = (number, o2, he, role, mod) =>
  Object.fromEntries(
    Object.entries({enabled: true, o2, he, role, mod}).map(([field, value]) => [
      `gas${number}.${field}`,
      value,
    ]),
  );

const changesByHand = [
  {gfLow: 20},
  {gfLow: 35, gfHigh: 75},
  {ppo2Max: 1.2},
  {diveMode: 'gauge'},
  {waterType: 'fresh'},
  {depthAlarmOn: false},
  {units: 'imperial'},
  {'gas1.o2': 30},
  {'gas1.mod': 25},
  {'gas1.mod': 70},
  {'gas2.enabled': false},
  gas(1, 30, 30, 'bottom', 36),
  gas(2, 50, 0, 'deco', 18),
];

const faults = [
  {outOfRange: true},
  {outOfRange: true},
  {vanishAfterWrite: true},
  {vanishAfterWrite: true},
  {ignoreKey: 'gas1.o2'},
  {ignoreKey: 'gas1.mod'},
  {clamp: {key: 'gfHigh', max: 80}},
  {sideEffects: {gfLow: 25}},
  {appliesHalf: true},
  {forgetsOnClose: true},
  {correctsOnClose: {'gas1.o2': 28}},
  {singlePrecision: true},
];

const typedTexts = [
  [
    /^(Analysed|Gas 1) O₂/,
    8,
    ['32', '31,6', '27.9', '36', '21', '18.4', '33.1', ''],
  ],
  [/^Gas [23] O₂/, 3, ['50.2', '51.8', '40', '99']],
  [/^Gas 1 He/, 1, ['44', '30', '0']],
  [/^Gas \d MOD \(m/, 2, ['15', '21', '30', '']],
  [/^Gas \d MOD \(ft/, 2, ['50', '70', '100', '']],
  [/^GF low/, 1, ['25', '40']],
  [/^GF high/, 3, ['40', '70', '90', '']],
  [/^ppO₂ max \(/, 2, ['1,3', '1.2', '1.5']],
  [/^Planned depth \(m/, 1, ['18', '30']],
  [/^Planned depth \(ft/, 1, ['60', '100']],
];

const startsWrite =
  /^(Push|Send to|Accept and|Keep the fill|Use the profile|Put back)/;

/** The first that matches gives a control its weight. Any other leads away from these screens. */
const tapWeights = [
  [/^(Push these|Accept and|Push to|Push$|Send to)/, 22],
  [/^(I understand|Keep the fill|Use the profile|Discard changes)/, 10],
  [/^(Undo:|Redo:|Settings|New fill|Set the computer)/, 8],
  [/^(Push|Put back|Keep|Try again|Correct the MOD|Done|Profiles|Plan \d)/, 5],
  [/^(Don’t push|Read again|Carried|Remove gas)|What (will )?change/, 2],
  [/^(Depth alarm|Fresh|Gauge|45\/95|Add gas|Helium|Discard pending)/, 0.7],
];

const tapsOn = (view, names) =>
  controlsOf(view).flatMap(control => {
    const {name, role, group, expanded} = control;
    if (/^Gas \d$/.test(group) && control.first) {
      return expanded
        ? []
        : [[group === 'Gas 1' ? 8 : 2, ['tap', name, group]]];
    }
    if (names.includes(name)) {
      return [[(role === 'checkbox' ? 1 : 8) / names.length, ['tap', name]]];
    }
    if (
      linesOf(control).some(line => /^Worn|Tap to see it/.test(line)) ||
      (name === 'Air' && view.name === 'NewFill')
    ) {
      return [[1, ['tap', name]]];
    }
    const [, weight] = tapWeights.find(([words]) => words.test(name)) ?? [];
    const short = name.replace(/^(Undo:|Redo:|Settings|I understand).*/, '$1');
    const within = names.includes(group) ? [group] : [];
    const interruptions = startsWrite.test(name)
      ? ['tapAndLeave', 'tapAndRestart']
      : [];
    return weight
      ? [
          [weight, ['tap', short, ...within]],
          ...interruptions.map(kind => [weight / 25, [kind, short]]),
        ]
      : [];
  });

export const nextAction = (random, view, computers) => {
  const pick = list => list[Math.floor(random() * list.length)];
  const names = Object.keys(computers);
  const name = names.find(each => each === linesOf(view)[0]) ?? pick(names);
  const choices = [
    ...tapsOn(view, names),
    ...fieldsOf(view).flatMap(field => {
      const [, weight, texts] =
        typedTexts.find(([words]) => words.test(field.name)) ?? [];
      return weight ? [[weight, ['type', field.name, pick(texts)]]] : [];
    }),
    ...names
      .filter(each => Object.keys(computers[each].faults).length > 0)
      .map(each => [
        computers[each].faults.outOfRange ? 3 : 1,
        ['setFaults', each, {}],
      ]),
    [view.name === 'Devices' || view.sheet ? 0 : 2, ['back']],
    [2, ['setByHand', name, pick(changesByHand)]],
    [1.5, ['setFaults', name, pick(faults)]],
    [0.4, ['factoryReset', name]],
    [0.3, ['restart']],
    [0.3, ['wait', pick([3, 20])]],
  ];
  let left = random() * choices.reduce((sum, [weight]) => sum + weight, 0);
  return choices.find(([weight]) => (left -= weight) < 0)[1];
};
