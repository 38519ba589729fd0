import {expect, test} from '@playwright/test';
import {button, field, openTab, signIn, tapTwice, text} from './support/app';
import {
  changeByHand,
  computerRow,
  computers,
  heldBy,
  openComputer,
  row,
  setFaults,
} from './support/devices';
import {
  addGas,
  diveCard,
  expectVerified,
  gasesIn,
  includeSettings,
  newProfile,
  openLimits,
  openProfiles,
  openStarter,
} from './support/profiles';

const trimix = ['18/45 bottom 67', '50/0 deco 21', '100/0 deco 6'];

const tick = (page, computer) =>
  page.getByRole('checkbox', {name: computers[computer].name});

test('check 7: a two-gas profile is pushed over five gases, and lastPushedAt moves', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', ['handset']);
  await addGas(page, 4, '35/25');
  await addGas(page, 5, 'EAN80');
  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toHaveLength(5);
  await button(page, 'Done').click();

  await newProfile(page, 'Nitrox');
  await addGas(page, 2, 'EAN50');
  await button(page, 'Save').click();
  await expect(row(page, /^EAN32 to/)).toContainText('No verified push yet');
  await page.evaluate(() => {
    globalThis.heard = [];
    globalThis.virtualComputers.computers.handset.onRequest = ({op}) =>
      globalThis.heard.push(op);
  });
  await tapTwice(button(page, 'Push EAN32 to 30 m'));
  await expectVerified(page);

  expect(await page.evaluate(() => globalThis.heard)).toEqual([
    'readSettings',
    'writeSettings',
    'readSettings',
    'readSettings',
  ]);
  const held = await heldBy(page);
  expect(gasesIn(held)).toEqual(['32/0 bottom 33', '50/0 deco 21']);
  expect([3, 4, 5].map(slot => held[`gas${slot}.enabled`])).toEqual([
    false,
    false,
    false,
  ]);
  await button(page, 'Done').click();
  await expect(row(page, /^EAN32 to/)).toContainText('Last pushed');
});

test('undo says what comes back, shows it first, and is then called redo', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', ['handset']);
  const before = await heldBy(page);
  await button(page, 'Save and push').click();
  await expectVerified(page);
  await row(page, /^Undo: back to Air/).click();
  await expect(text(page, 'was Trimix 18/45')).toBeVisible();
  expect(gasesIn(await heldBy(page))).toEqual(trimix);
  await button(page, 'Push these changes').click();
  await expect(row(page, /^Redo: Trimix 18\/45/)).toBeVisible();
  expect(await heldBy(page)).toEqual(before);
});

test('one push to three computers gives each its own result, worst first, and a retry keeps the others', async ({
  page,
}) => {
  await openStarter(page, 'Rebreather', ['hud', 'rebreather', 'handset']);
  await includeSettings(page, 'Brightness');
  await page.getByRole('radio', {name: 'High', exact: true}).click();
  await setFaults(page, {diveStartsAfterRead: true});
  await button(page, 'Save and push').click();

  const results = page.getByRole('group', {
    name: /^(Handset|Head-up|Rebreather)/,
  });
  await expect(text(page, 'Verified on 2 of 3 computers')).toBeVisible();
  await expect(results).toContainText([
    /Not sent.*dive in progress/,
    /Gases left out/,
  ]);
  await expect(diveCard(page).last()).toContainText(
    /^The computers differ.*Closed circuit.*H-2041 holds Air/,
  );
  expect(gasesIn(await heldBy(page))).toEqual(['21/0 bottom 56']);
  expect(await heldBy(page, 'hud')).toMatchObject({brightness: 'high'});
  expect(gasesIn(await heldBy(page, 'rebreather'))).toEqual([
    '21/35 diluent 56',
    '21/35 bailout 56',
    '50/0 bailout 21',
  ]);

  await setFaults(page, {});
  await page.evaluate(() =>
    globalThis.virtualComputers.computers.handset.update({
      diveInProgress: false,
    }),
  );
  await button(page, 'Try again').click();
  await expect(text(page, 'Verified on 3 of 3 computers')).toBeVisible();
  await expectVerified(page);
});

test('the choice of computers is remembered, and one that can take nothing is not ticked', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox', ['handset', 'olderHandset', 'rebreather']);
  await button(page, 'Save and push').click();
  await expect(tick(page, 'rebreather')).toBeDisabled();
  await expect(text(page, 'It needs closed circuit')).toBeVisible();
  await tick(page, 'olderHandset').click();
  await button(page, 'Push to 1 computer').click();
  await expectVerified(page);

  await page.reload();
  await openProfiles(page);
  await button(page, 'Push EAN32 to 30 m').click();
  await expect(tick(page, 'handset')).toBeChecked();
  await expect(tick(page, 'olderHandset')).not.toBeChecked();
});

test('an unconfirmed push that was left early is announced, survives a reload and settles at the next read', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', ['handset']);
  await setFaults(page, {vanishAfterWrite: true});
  await button(page, 'Save and push').click();
  await expect(text(page, 'Step 4 / 4')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, /^Trimix 18\/45 to/)).toContainText(
    'Handset H-2041: Unconfirmed',
    {timeout: 30_000},
  );

  await page.reload();
  await expect(text(page, /Unconfirmed.*Tap to see it/)).toBeVisible();
  await openTab(page, 'Devices');
  await expect(computerRow(page, computers.handset.name)).toContainText(
    'Check the computer before diving',
  );
  await setFaults(page, {});
  await openComputer(page);
  await expect(diveCard(page)).toContainText(
    /^Verified.*Plan: Trimix 18\/45 to 60/,
  );
  expect(gasesIn(await heldBy(page))).toEqual(trimix);
  await button(page, 'Profiles').click();
  await expect(text(page, 'Last pushed')).toBeVisible();
});

test('a range refusal and a dropped value each say what to do, and set no lastPushedAt', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', ['olderHandset']);
  await openLimits(page);
  await field(page, 'GF high (%)').fill('40');
  await button(page, 'Save and push').click();
  await button(page, 'Push to 1 computer').click();
  await expect(text(page, 'refused one of these values')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
  await button(page, 'Done').click();

  await row(page, /^Trimix/).click();
  await openLimits(page);
  await field(page, 'GF high (%)').fill('70');
  await setFaults(page, {ignoreKey: 'gas1.o2'}, 'olderHandset');
  await button(page, 'Save and push').click();
  await button(page, 'Push to 1 computer').click();
  await expect(
    text(page, 'Mismatch: check the computer before diving', true),
  ).toBeVisible();
  await expect(text(page, 'Holds Trimix 21/45')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'No verified push yet')).toBeVisible();
});

test('a computer says when its profile was edited or changed, and can be captured and removed', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox', ['handset']);
  await button(page, 'Save and push').click();
  await button(page, 'Done').click();
  await row(page, /^EAN32 to/).click();
  await button(page, 'EAN28').click();
  await button(page, 'Save').click();
  await expect(row(page, /^EAN28 to/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'has been edited since it was pushed')).toBeVisible();

  await changeByHand(page, {'gas1.o2': 30, diveMode: 'gauge'});
  await openComputer(page);
  await expect(diveCard(page)).toContainText(/^Check the warning.*Gauge mode/);
  await changeByHand(page, {diveMode: 'oc'});
  await button(page, 'Read again').click();
  await expect(diveCard(page)).not.toContainText('Gauge mode');
  await button(page, 'Save as profile').click();
  await expect(field(page, 'Gas 1 O₂ (%)')).toHaveValue('30');
  await button(page, 'Save').click();

  await button(page, 'Remove').click();
  await button(page, 'Remove device').click();
  await expect(text(page, 'No computer is paired yet')).toBeVisible();
});

test('what is pushed is what the editor shows, whatever another phone did meanwhile', async ({
  page,
  browser,
}) => {
  const {as} = await openStarter(page, 'Nitrox', ['handset']);
  await button(page, 'Save').click();
  await row(page, /^EAN32 to/).click();

  const other = await browser.newPage();
  await signIn(other, {as});
  await openProfiles(other);
  await row(other, /^EAN32 to/).click();
  await button(other, 'EAN28').click();
  const uploaded = other.waitForResponse(
    reply => reply.request().method() === 'PUT',
  );
  await button(other, 'Save').click();
  await uploaded;
  await other.close();
  await page.evaluate(() =>
    globalThis.document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(page.getByText('EAN28 to 30 m')).toBeAttached();

  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual(['32/0 bottom 33']);
});
