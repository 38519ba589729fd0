import {
  checkProfile,
  findingKey,
  goesInOneTap,
  questionFor,
} from '../../diving';
import {
  analysed,
  display,
  ean50,
  gas,
  handset,
  lines,
  nitrox,
  olderHandset,
  sheet,
  slot,
  trimix,
  twoSlots,
  unread,
} from './support';

const ask = (writePlan, agreed) =>
  questionFor(writePlan, {accepted: [], previewed: [], ...agreed});
const tooDeep = nitrox(32, {}, 36);

describe('before a write', () => {
  test('a profile asks nothing', () =>
    expect(ask(handset().preview(trimix))).toBeNull());

  test('its red warning is asked until it is accepted', () => {
    const preview = handset().preview(tooDeep);
    const question = ask(preview);
    expect(question).toMatchObject({
      kind: 'warnings',
      findings: [{code: 'modShallow'}],
      changes: [],
    });
    expect(
      ask(preview, {accepted: question.findings.map(findingKey)}),
    ).toBeNull();
  });

  test('whether to keep today’s fill is asked before any warning', () => {
    const question = ask(
      handset()
        .fill([analysed(31.6)])
        .preview(tooDeep),
    );
    expect(question).toMatchObject({kind: 'keepFill', findings: []});
    expect(lines(question.changes)).toEqual(['gas 1: 31/0 to 34 > 32/0 to 33']);
  });

  test.each([
    ['a gas', {}, {0: gas(32)}],
    ['the mode', {diveMode: 'gauge'}, {}],
    ['a GF', {gfLow: 40}, {}],
    ['a ppO2 limit', {ppo2MaxDeco: 1.5}, {}],
  ])('an edit of %s is shown first', (_, values, gases) =>
    expect(
      ask(handset().previewEdits({...values, brightness: 'low'}, gases)).kind,
    ).toBe('preview'),
  );

  test('a brightness or a maker’s own key is not, but its undo is', () => {
    const wrist = handset({logo: 'fish'}).send({
      brightness: 'low',
      logo: 'whale',
    });
    expect(ask(wrist.planned)).toBeNull();
    expect(lines(ask(wrist.undo().planned).changes)).toEqual([
      'brightness: low > medium',
      'logo: whale > fish',
    ]);
  });

  test('a fill goes as the sheet showed it, and asks where the fresh reading makes it do more', () => {
    const wrist = handset();
    const {fill, targets} = sheet([wrist], [analysed(32)]);
    const question = () =>
      ask(wrist.plan({kind: 'fill', fill}), {previewed: targets[0].changes});
    expect(question()).toBeNull();
    wrist.byHand(slot(2, ean50, 21));
    expect(lines(question().changes)).toContain('gas 2: 50/0 to 21 > off');
  });
});

describe('a profile goes in one tap', () => {
  const oneTap = (profile, ...computers) =>
    goesInOneTap(
      profile,
      computers.map(({state}) => state),
    );

  test('to several computers, read or not', () =>
    expect(oneTap(trimix, handset(), unread())).toBe(true));

  test.each([
    ['has too few slots', twoSlots],
    ['takes nothing of it', display],
    ['would lower a MOD', olderHandset],
  ])('unless one of them %s', (_, other) =>
    expect(oneTap(trimix, handset(), other())).toBe(false),
  );

  test('unless there is no computer', () => expect(oneTap(trimix)).toBe(false));

  test('unless a red warning stands, its own or a computer’s', () => {
    expect(oneTap(tooDeep, unread())).toBe(false);
    expect(oneTap(nitrox(32), handset({gfHigh: 99}))).toBe(false);
    expect(
      oneTap(
        {...tooDeep, accepted: checkProfile(tooDeep).map(findingKey)},
        handset(),
      ),
    ).toBe(true);
  });
});
