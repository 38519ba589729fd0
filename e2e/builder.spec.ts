import {expect, test} from '@playwright/test';
import {button, field, signIn, tapTwice, text} from './support/app';
import {
  changeByHand,
  heldBy,
  openComputer,
  pair,
  row,
  setFaults,
} from './support/devices';
import {isWhollyInView} from './support/fit';
import {
  addGas,
  diveCard,
  expectVerified,
  fromMenu,
  gasBox,
  gasesIn,
  openLimits,
  openStarter,
  rename,
  tapGas,
  worstWarning,
} from './support/profiles';

const title = (page, name) => page.getByRole('heading', {name, exact: true});

test('trimix 18/45, EAN50 and oxygen to 60 m is built from blank and asks for no confirmation', async ({
  page,
}) => {
  await openStarter(page, 'Blank', ['handset']);
  await rename(page, 'Wreck <b>60</b>');
  await button(page, 'Add gas').click();
  await field(page, 'Planned depth (m)').fill('60 m');
  await button(page, 'Helium and role').click();
  await field(page, 'Gas 1 O₂ (%)').fill('１８ %');
  await field(page, 'Gas 1 He (%)').fill('45');
  await expect(gasBox(page, 1)).toContainText(
    /MOD\s67\sm.*1.26\sbarEND29\smDensity5.6/,
  );
  await button(page, 'Add gas').click();
  await button(page, 'Add gas').click();
  await expect(gasBox(page, 2)).toContainText(/^EAN50Decoat\s21\sm/);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save and push').click();

  await expectVerified(page);
  await expect(title(page, 'Wreck <b>60</b>')).toBeVisible();
  await expect(text(page, 'analyse every cylinder')).toBeVisible();
  await row(page, /^What changed/).click();
  await expect(text(page, 'was Air · Bottom · MOD 56 m')).toBeVisible();
  expect(gasesIn(await heldBy(page))).toEqual([
    '18/45 bottom 67',
    '50/0 deco 21',
    '100/0 deco 6',
  ]);
});

test('five gases, the depth and the limits are in view together', async ({
  page,
}) => {
  await openStarter(page, 'Trimix');
  await addGas(page, 4, '35/25');
  await addGas(page, 5, 'EAN80');
  await tapGas(page, 5);
  for (const part of [
    field(page, 'Planned depth (m)'),
    text(page, /GF\s30\/70 · ppO₂\s1.4\/1.6/),
    gasBox(page, 5),
  ]) {
    expect(await isWhollyInView(part)).toBe(true);
  }
});

test('a single nitrox hides helium, and its name follows its mix and depth until one is typed', async ({
  page,
}) => {
  await openStarter(page, 'Recreational air');
  await expect(title(page, 'Air to 30 m')).toBeVisible();
  await expect(gasBox(page, 1)).not.toContainText(/He \(|Bottom|Density/);
  await button(page, 'EAN36').click();
  await field(page, 'Planned depth (m)').fill('18');
  await expect(title(page, 'EAN36 to 18 m')).toBeVisible();
  await rename(page, 'House reef');
  await button(page, 'EAN32').click();
  await button(page, 'Save').click();
  await expect(row(page, /^House reef/)).toContainText('EAN32 · planned 18 m');
});

test('the worst warning is in the footer, leads to its field, and offers the changes that end it', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox');
  await field(page, 'Planned depth (m)').fill('36');
  await tapGas(page, 1);
  await expect(worstWarning(page)).toContainText(
    'EAN32 is too rich for 36 m. Its MOD is 33 m.',
  );
  await text(page, 'EAN32 is too rich').click();
  await expect(field(page, 'Gas 1 O₂ (%)')).toBeFocused();
  await expect(button(page, 'Plan 33 m')).toBeVisible();
  await button(page, 'Use EAN30').click();
  await expect(field(page, 'Gas 1 O₂ (%)')).toHaveValue('30');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(gasBox(page, 1), /^END/).click();
  await expect(
    text(page, 'END is the equivalent narcotic depth'),
  ).toBeVisible();
});

test('bad figures get their message and stop the save; leaving asks first', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox');
  for (const [typed, message] of [
    ['31,85', 'Too many decimals'],
    ['0.32', 'Enter a percent, such as 32'],
    ['', 'Enter a number from 5 to 100'],
    ['abc', 'That is not a number'],
  ]) {
    await field(page, 'Gas 1 O₂ (%)').fill(typed);
    await expect(gasBox(page, 1)).toContainText(message);
  }
  await field(page, 'Gas 1 O₂ (%)').fill('60');
  await field(page, 'Gas 1 MOD (m)').fill('0');
  await expect(gasBox(page, 1)).toContainText('MOD: Must be from 1');
  await field(page, 'Gas 1 MOD (m)').fill('');
  await button(page, 'Helium and role').click();
  await field(page, 'Gas 1 He (%)').fill('50');
  await button(page, 'Save').click();
  await expect(worstWarning(page)).toContainText('add up to more than 100%');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Gas 1 He (%)')).toHaveValue('50');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(text(page, 'No profiles yet')).toBeVisible();
});

test('a half-typed field hides no red warning of the others', async ({
  page,
}) => {
  await openStarter(page, 'Trimix');
  await field(page, 'Planned depth (m)').fill('80');
  await tapGas(page, 2);
  await field(page, 'Gas 2 O₂ (%)').fill('');
  await expect(gasBox(page, 1)).toContainText('past its MOD');
  await expect(worstWarning(page)).toContainText(/Gas 2.*more\)/);
});

test('a switch depth stays with its own mix, and leaves with it', async ({
  page,
}) => {
  await openStarter(page, 'Trimix');
  await tapGas(page, 2);
  await field(page, 'Gas 2 MOD (m)').fill('18');
  await button(gasBox(page, 2), 'EAN50').click();
  await expect(gasBox(page, 2)).toContainText(/^EAN50Decoat\s18\sm/);
  await field(page, 'Gas 2 O₂ (%)').fill('40');
  await expect(gasBox(page, 2)).toContainText(/^EAN40Decoat\s30\sm/);
});

test('oxygen moved to the start asks, and a double tap removes one gas, which can be put back', async ({
  page,
}) => {
  await openStarter(page, 'Trimix');
  await tapGas(page, 3);
  await button(page, 'Move gas 3 up').click();
  await button(page, 'Move gas 2 up').click();
  await expect(worstWarning(page)).toContainText(
    'The computer will start the dive on Oxygen',
  );
  await tapTwice(button(page, 'Remove gas 1'));
  await expect(page.getByRole('group', {name: /^Gas \d$/})).toHaveCount(2);
  await expect(text(page, 'Oxygen was removed.')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Start on Trimix 18/45').click();
  await expect(gasBox(page, 1)).toContainText('Trimix 18/45');
  await expect(gasBox(page, 3)).toBeVisible();
});

test('a duplicate holds the edits, survives Back, and says that it is a copy', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox');
  await rename(page, 'x'.repeat(80));
  await button(page, 'Save').click();
  await row(page, /^xxx/).click();
  await button(page, 'EAN28').click();
  await fromMenu(page, 'Duplicate');
  await expect(page.getByRole('heading', {name: /\(copy\)$/})).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, /^x{80} /)).toContainText('EAN32');
  await expect(row(page, /^x+ \(copy\)/)).toContainText('EAN28');

  await row(page, /^x+ \(copy\)/).click();
  await fromMenu(page, 'Delete');
  await button(page, 'Delete profile').click();
  await expect(text(page, '· planned')).toHaveCount(1);
});

test('GF 100/100 is accepted once for each version of a profile', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox', ['handset']);
  await openLimits(page);
  await page.getByRole('radio', {name: '35/75'}).click();
  await expect(field(page, 'GF low (%)')).toHaveValue('35');
  await field(page, 'GF low (%)').fill('100');
  await field(page, 'GF high (%)').fill('100');
  await button(page, 'Save and push').click();
  await expect(button(page, 'Push to 1 computer')).toBeDisabled();
  await expect(
    text(page, 'leaves almost no decompression margin'),
  ).toBeVisible();

  await page.getByRole('checkbox', {name: /I understand/}).click();
  await button(page, 'Push to 1 computer').click();
  await expectVerified(page);
  await button(page, 'Done').click();

  await button(page, 'Push EAN32 to 30 m').click();
  await expect(text(page, 'It held all of this already')).toBeVisible();
  await button(page, 'Done').click();

  await row(page, /^EAN32 to/).click();
  await field(page, 'Planned depth (m)').fill('31');
  await button(page, 'Save and push').click();
  await expect(button(page, 'Push to 1 computer')).toBeDisabled();
});

test('in feet, EAN32 at 110 ft is amber, a switch at 70 ft stays 70, and the computer gets metres', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox', ['handset'], {units: 'imperial'});
  await field(page, 'Planned depth (ft)').fill('115');
  await expect(worstWarning(page)).toContainText(
    'EAN32 is too rich for 115 ft',
  );
  await field(page, 'Planned depth (ft)').fill('110 ft');
  await expect(gasBox(page, 1)).toContainText(
    'works in whole metres and will alarm from 108 ft',
  );
  await expect(page.getByRole('alert')).toHaveCount(0);
  await addGas(page, 2, 'EAN50');
  await field(page, 'Gas 2 MOD (ft)').fill('70');
  await expect(gasBox(page, 2)).not.toContainText(/6[89]\sft/);
  await button(page, 'Save and push').click();
  await expectVerified(page);
  await expect(diveCard(page)).toContainText(/EAN50.*70\sft/);
  expect(gasesIn(await heldBy(page))).toEqual([
    '32/0 bottom 33',
    '50/0 deco 21',
  ]);

  await button(page, 'Set the computer to feet').click();
  await expect(diveCard(page)).toContainText('Feet');
  expect(await heldBy(page)).toMatchObject({units: 'imperial'});
});

test('a rebreather’s diluent shows the loop’s figures, and its mode leaves with its gases', async ({
  page,
}) => {
  await openStarter(page, 'Rebreather', ['handset']);
  await tapGas(page, 1);
  await expect(gasBox(page, 1)).toContainText(/Loop END.*Loop density/);
  await tapGas(page, 1);
  for (const number of [3, 2, 1]) {
    await tapGas(page, number);
    await button(page, `Remove gas ${number}`).click();
  }
  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(await heldBy(page)).toMatchObject({diveMode: 'oc', gfHigh: 70});
});

test('with no computer, Save and push saves, offers pairing, and goes on', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox');
  await button(page, 'Save and push').click();
  await expect(text(page, 'The profile is saved')).toBeVisible();
  await row(page, 'Handset H-2041 Tap to pair').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual(['32/0 bottom 33']);
  await button(page, 'Done').click();
  await expect(row(page, /^EAN32 to/)).toContainText('Last pushed');
});

test('at a mountain lake 18/45 is hypoxic at the surface, so the dive starts on EAN50', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', ['handset']);
  await field(page, 'Planned depth (m)').fill('50');
  await openLimits(page);
  await field(page, 'Altitude (m)').fill('1900');
  await expect(worstWarning(page)).toContainText(
    'Trimix 18/45 is hypoxic shallower than 3 m',
  );
  await button(page, 'Start on EAN50').click();
  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual([
    '50/0 deco 21',
    '18/45 bottom 67',
    '100/0 deco 6',
  ]);
  await button(page, 'Done').click();
  await expect(row(page, /^Trimix 18\/45 to/)).toContainText('Altitude 1900 m');
});

test('Settings shows a MOD that was set too deep by hand, corrects it, and follows an undo', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await changeByHand(page, {'gas1.o2': 30});
  await openComputer(page);
  await row(page, /^Settings/).click();
  await expect(gasBox(page, 1)).toContainText(/^EAN30MOD\s56\sm/);
  await button(page, 'Set the MOD to 36 m').click();
  await expect(gasBox(page, 1)).toContainText(/^EAN30MOD\s36\smPending/);
  await tapGas(page, 1);
  await field(page, 'Gas 1 O₂ (%)').fill('');
  await field(page, 'Gas 1 O₂ (%)').pressSequentially('31.6');
  await field(page, 'GF low (%)').fill('40');
  await button(page, 'Send to computer').click();
  await button(page, 'Push these changes').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual(['31/0 bottom 34']);
  await row(page, /^Undo/).click();
  await button(page, 'Push these changes').click();
  await expect(row(page, /^Redo/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(gasBox(page, 1)).toContainText(/^EAN30/);
  await expect(field(page, 'GF low (%)')).toHaveValue('30');
});

test('Save as profile tells of an old reading, and never repeats a name', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await setFaults(page, {outOfRange: true});
  await openComputer(page);
  for (const name of [
    'Air to 30 m',
    'From Handset H-2041',
    'From Handset H-2041 (2)',
  ]) {
    await button(page, 'Save as profile').click();
    await expect(title(page, name)).toBeVisible();
    await expect(text(page, /as it was read .* ago/)).toBeVisible();
    await expect(text(page, 'could not be read again')).toBeVisible();
    await button(page, 'Save').click();
  }
});
