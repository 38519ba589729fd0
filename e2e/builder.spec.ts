import {expect, test} from '@playwright/test';
import {button, field, signIn, text} from './support/app';
import {heldBy, pair, row} from './support/devices';
import {
  addGas,
  expectVerified,
  gasBox,
  gasesIn,
  includeSettings,
  newProfile,
  openProfiles,
  sheet,
} from './support/profiles';

test('trimix 18/45, EAN50 and oxygen to 60 m is built from blank and asks for no confirmation', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await openProfiles(page);
  await newProfile(page, 'Blank');
  await field(page, 'Name').fill('Wreck <b>60</b>');
  await field(page, 'Planned depth (m)').fill('60 m');
  await button(page, 'Add gas').click();
  await expect(
    text(page, 'Air has a MOD of 56 m, shallower than the planned 60 m'),
  ).toBeVisible();
  await field(page, 'Gas 1 O₂ (%)').fill('１８ %');
  await field(page, 'Gas 1 He (%)').fill('45');
  await addGas(page, 2, 'EAN50');
  await addGas(page, 3, 'Oxygen');
  await includeSettings(page, 'ppO₂ max deco');
  await field(page, 'ppO₂ max (bar)').fill('1,4');

  await expect(gasBox(page, 1)).toContainText(
    /starting gas.*MOD at 1.4\sbar67\sm.*1.26\sbarEND29\smDensity5.6/,
  );
  await expect(text(page, 'Use EAN50 at 22 m or shallower.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save and push').click();

  await expectVerified(page);
  await expect(
    page.getByRole('heading', {name: 'Wreck <b>60</b>'}),
  ).toBeVisible();
  await expect(text(page, 'was Air · Bottom · MOD 56 m')).toBeVisible();
  await expect(text(page, 'analyse every cylinder')).toBeVisible();
  expect(gasesIn(await heldBy(page))).toEqual([
    '18/45 bottom 67',
    '50/0 deco 22',
    '100/0 deco 6',
  ]);
  await button(page, 'Demo: virtual computers').click();
  await expect(
    page.getByRole('region', {name: 'Handset H-2041'}),
  ).toContainText('Trimix 18/45');
});

test('an air dive to 18 m shows no warning, and needs no computer to be saved', async ({
  page,
}) => {
  await signIn(page);
  await openProfiles(page);
  await newProfile(page, 'Recreational air');
  await field(page, 'Planned depth (m)').fill('18');
  await expect(gasBox(page, 1)).toContainText('56');
  await expect(gasBox(page, 1).locator('[aria-live]')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(text(page, 'Air · planned 18 m')).toBeVisible();

  await page.reload();
  await openProfiles(page);
  await row(page, /^Recreational air/).click();
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Name')).toHaveValue('Recreational air (copy)');
  await button(page, 'Save').click();
  await row(page, /^Recreational air \(copy\)/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete profile').click();
  await expect(text(page, 'Air · planned 18 m')).toHaveCount(1);
});

test('bad figures get their message and stop the save; leaving asks first', async ({
  page,
}) => {
  await signIn(page);
  await openProfiles(page);
  await newProfile(page, 'Nitrox');
  for (const [typed, message] of [
    ['31,8', 'Enter a whole percent'],
    ['0.32', 'Enter a whole percent'],
    ['', 'Enter a number from 5 to 100'],
    ['abc', 'That is not a number'],
  ]) {
    await field(page, 'Gas 1 O₂ (%)').fill(typed);
    await expect(gasBox(page, 1)).toContainText(message);
  }
  await field(page, 'Gas 1 O₂ (%)').fill('60');
  await field(page, 'Gas 1 He (%)').fill('50');
  await button(page, 'Save').click();
  await expect(text(page, 'add up to more than 100%')).toHaveCount(2);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Gas 1 He (%)')).toHaveValue('50');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(text(page, 'No profiles yet')).toBeVisible();
});

test('best mixes follow the planned depth, and gases can be reordered', async ({
  page,
}) => {
  await signIn(page);
  await openProfiles(page);
  await newProfile(page, 'Nitrox');
  await field(page, 'Planned depth (m)').fill('30');
  await button(page, 'Best nitrox').click();
  await expect(field(page, 'Gas 1 O₂ (%)')).toHaveValue('35');
  await field(page, 'Planned depth (m)').fill('60');
  await button(page, 'Best nitrox').click();
  await expect(text(page, 'No nitrox suits 60 m')).toBeVisible();
  await button(page, 'Best trimix').click();
  await expect(gasBox(page, 1)).toContainText('Trimix 20/51');

  await addGas(page, 2, 'Oxygen');
  await button(page, 'Move gas 2 up').click();
  await expect(gasBox(page, 1)).toContainText(
    'The computer will start the dive on Oxygen',
  );
});

test('a red warning is accepted once for each version of a profile', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await openProfiles(page);
  await newProfile(page, 'Nitrox');
  await field(page, 'Planned depth (m)').fill('34');
  await button(page, 'Save and push').click();
  await expect(sheet(page)).toContainText(/EAN32 has a MOD of 33\sm/);
  await expect(button(page, 'Push to 1 computer')).toBeDisabled();
  await page.getByRole('checkbox', {name: /I understand/}).click();
  await button(page, 'Push to 1 computer').click();
  await expectVerified(page);
  await button(page, 'Done').click();

  await button(page, 'Push Nitrox').click();
  await expect(text(page, 'It held all of this already')).toBeVisible();
  await button(page, 'Done').click();

  await row(page, /^Nitrox/).click();
  await field(page, 'Planned depth (m)').fill('35');
  await button(page, 'Save and push').click();
  await expect(button(page, 'Push to 1 computer')).toBeDisabled();
});

test('in feet, limits round to the safe side and the computer still gets metres', async ({
  page,
}) => {
  await signIn(page, {units: 'imperial'});
  await pair(page);
  await openProfiles(page);
  await newProfile(page, 'Nitrox');
  await field(page, 'Planned depth (ft)').fill('112');
  await expect(
    text(page, 'MOD of 108 ft, shallower than the planned 112 ft'),
  ).toBeVisible();
  await field(page, 'Planned depth (ft)').fill('108 ft');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await includeSettings(page, 'ppO₂ max deco');
  await addGas(page, 2, 'EAN50');
  await field(page, 'Gas 2 MOD (ft)').fill('70');
  await addGas(page, 3, 'Oxygen');
  await expect(text(page, 'Use Oxygen at 20 ft or shallower')).toBeVisible();
  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual([
    '32/0 bottom 33',
    '50/0 deco 21',
    '100/0 deco 6',
  ]);
});
