import {expect, test} from '@playwright/test';
import {button, field, openTab, signIn, tapTwice, text} from './support/app';
import {
  computers,
  heldBy,
  openComputer,
  pair,
  row,
  setFaults,
} from './support/devices';
import {
  addGas,
  expectVerified,
  gasesIn,
  includeSettings,
  newProfile,
  openProfiles,
  sheet,
} from './support/profiles';

const trimix = ['18/45 bottom 67', '50/0 deco 22', '100/0 deco 6'];

const withStarter = async (page, starter, ...paired) => {
  await signIn(page);
  for (const computer of paired) {
    await pair(page, computer);
  }
  await openProfiles(page);
  await newProfile(page, starter);
};

const backToDevices = async page => {
  await button(page, 'Done').click();
  await button(page, 'Back').click();
};

test('check 7: a two-gas profile is pushed over five gases, and lastPushedAt moves', async ({
  page,
}) => {
  await withStarter(page, 'Trimix', 'handset');
  await addGas(page, 4, '35/25');
  await addGas(page, 5, 'EAN80');
  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toHaveLength(5);
  await button(page, 'Done').click();

  await newProfile(page, 'Nitrox');
  await addGas(page, 2, 'EAN50');
  await button(page, 'Save').click();
  await expect(row(page, /^Nitrox/)).toContainText('No verified push yet');
  await page.evaluate(() => {
    globalThis.heard = [];
    globalThis.virtualComputers.computers.handset.onRequest = ({op}) =>
      globalThis.heard.push(op);
  });
  await tapTwice(button(page, 'Push Nitrox'));
  await expectVerified(page);

  expect(await page.evaluate(() => globalThis.heard)).toEqual([
    'readSettings',
    'writeSettings',
    'readSettings',
  ]);
  const held = await heldBy(page);
  expect(gasesIn(held)).toEqual(['32/0 bottom 33', '50/0 deco 18']);
  expect([3, 4, 5].map(slot => held[`gas${slot}.enabled`])).toEqual([
    false,
    false,
    false,
  ]);
  await button(page, 'Done').click();
  await expect(row(page, /^Nitrox/)).toContainText('Last pushed');
});

test('check 6: GF low 80 over GF high 70 is not sent and stays pending', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await openComputer(page);
  await button(page, 'Settings').click();
  await field(page, 'GF low (%)').fill('80');
  await field(page, 'GF high (%)').fill('70');
  await button(page, 'Send to computer').click();
  await expect(
    page.getByRole('alert').filter({hasText: 'Not sent'}),
  ).toContainText(/GF low \(80\s%\) is above GF high \(70\s%\)/);
  await expect(text(page, 'Pending', true)).toBeVisible();
  expect(await heldBy(page)).toMatchObject({gfLow: 30, gfHigh: 85});

  await field(page, 'GF low (%)').fill('45');
  await field(page, 'Gas 1 O₂ (%)').fill('');
  await field(page, 'Gas 1 O₂ (%)').pressSequentially('32');
  await button(page, 'Send to computer').click();
  await expectVerified(page);
  expect(await heldBy(page)).toMatchObject({
    gfLow: 45,
    gfHigh: 70,
    'gas1.o2': 32,
    'gas1.mod': 33,
  });
  await button(page, 'Done').click();
  await expect(text(page, 'Synced', true)).toBeVisible();
});

test('undo puts back what the computer held', async ({page}) => {
  await withStarter(page, 'Trimix', 'handset');
  const before = await heldBy(page);
  await button(page, 'Save and push').click();
  await expectVerified(page);
  await button(page, 'Undo last write').click();
  // Air is checked at the 60 m that was last pushed.
  await expect(text(page, 'Air has a MOD of 56 m')).toBeVisible();
  await button(page, 'Accept and write').click();
  await expectVerified(page);
  expect(await heldBy(page)).toEqual(before);
});

test('one push to three computers gives each its own result', async ({
  page,
}) => {
  await withStarter(page, 'Rebreather', 'handset', 'hud', 'rebreather');
  await includeSettings(page, 'Brightness');
  await page.getByRole('radio', {name: 'High', exact: true}).click();
  await button(page, 'Save and push').click();
  for (const computer of ['handset', 'hud', 'rebreather']) {
    await page.getByRole('checkbox', {name: computers[computer].name}).click();
  }
  await expect(sheet(page)).toContainText('Gases left out');
  await expect(sheet(page)).toContainText('was Medium');
  await setFaults(page, {diveStartsAfterRead: true});
  await button(page, 'Push to 3 computers').click();

  const result = computer =>
    page.getByRole('group', {name: computers[computer].name});
  await expect(text(page, 'Verified on 2 of 3 computers')).toBeVisible();
  await expect(result('handset')).toContainText(/Not sent.*dive in progress/);
  await expect(result('hud')).toContainText(/U-0773Gases left out/);
  await expect(result('rebreather')).toContainText(
    'holds exactly what was sent',
  );
  expect(gasesIn(await heldBy(page))).toEqual(['21/0 bottom 56']);
  expect(await heldBy(page, 'hud')).toMatchObject({brightness: 'high'});
  expect(gasesIn(await heldBy(page, 'rebreather'))).toEqual([
    '21/35 diluent 56',
    '21/35 bailout 56',
    '50/0 bailout 22',
  ]);
  await backToDevices(page);
  await expect(row(page, computers.hud.name)).toContainText(
    'is partly on this computer',
  );
});

test('an unconfirmed push survives a reload and settles at the next read', async ({
  page,
}) => {
  await withStarter(page, 'Trimix', 'handset');
  await setFaults(page, {vanishAfterWrite: true});
  await button(page, 'Save and push').click();
  await expect(
    text(page, 'Unconfirmed: check the computer before diving'),
  ).toBeVisible({timeout: 30_000});

  await page.reload();
  await openTab(page, 'Devices');
  await expect(row(page, computers.handset.name)).toContainText(
    'Check the computer before diving',
  );
  await setFaults(page, {});
  await openComputer(page);
  await expect(
    text(page, '“Trimix with deco gases” is on this computer'),
  ).toBeVisible();
  expect(gasesIn(await heldBy(page))).toEqual(trimix);
  await button(page, 'Profiles').click();
  await expect(text(page, 'Last pushed')).toBeVisible();
});

test('a range refusal and a dropped value each say what to do, and set no lastPushedAt', async ({
  page,
}) => {
  await withStarter(page, 'Trimix', 'olderHandset');
  await field(page, 'GF high (%)').fill('40');
  await button(page, 'Save and push').click();
  await expect(text(page, 'refused a value as out of its range')).toBeVisible();
  await button(page, 'Done').click();

  await row(page, /^Trimix/).click();
  await field(page, 'GF high (%)').fill('70');
  await setFaults(page, {ignoreKey: 'gas1.o2'}, 'olderHandset');
  await button(page, 'Save and push').click();
  await expect(
    text(page, 'Mismatch: check the computer before diving'),
  ).toBeVisible();
  await expect(text(page, 'Holds Trimix 21/45')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'No verified push yet')).toBeVisible();
});

test('a computer says when its profile was edited or changed, and can be captured and removed', async ({
  page,
}) => {
  await withStarter(page, 'Nitrox', 'handset');
  await button(page, 'Save and push').click();
  await button(page, 'Done').click();
  await row(page, /^Nitrox/).click();
  await button(page, 'EAN28').click();
  await button(page, 'Save').click();
  await expect(text(page, 'EAN28 · planned')).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    text(page, '“Nitrox” was edited since it was pushed'),
  ).toBeVisible();

  await page.evaluate(() => {
    const {handset} = globalThis.virtualComputers.computers;
    handset.update({values: {...handset.state.values, 'gas1.o2': 30}});
  });
  await openComputer(page);
  await expect(
    text(page, '“Nitrox” was changed on the computer'),
  ).toBeVisible();
  await button(page, 'Save as profile').click();
  await expect(field(page, 'Gas 1 O₂ (%)')).toHaveValue('30');
  await button(page, 'Save').click();

  await button(page, 'Remove').click();
  await button(page, 'Remove device').click();
  await expect(text(page, 'No computer is paired yet')).toBeVisible();
});

test('with Bluetooth off there is a banner, and the scan resumes when it is on', async ({
  page,
}) => {
  await signIn(page);
  await page.evaluate(() => globalThis.virtualComputers.link.setRadio('off'));
  await openTab(page, 'Devices');
  await button(page, 'Add device').click();
  await expect(text(page, 'Bluetooth is off')).toBeVisible();
  await page.evaluate(() => globalThis.virtualComputers.link.setRadio('on'));
  await expect(text(page, 'Tap to pair')).toHaveCount(4);
});

test('what is pushed is what the editor shows, whatever another phone did meanwhile', async ({
  page,
  browser,
}) => {
  const {as} = await signIn(page);
  await pair(page);
  await openProfiles(page);
  await newProfile(page, 'Nitrox');
  await button(page, 'Save').click();
  await row(page, /^Nitrox/).click();

  const other = await browser.newPage();
  await signIn(other, {as});
  await openProfiles(other);
  await row(other, /^Nitrox/).click();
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
  await expect(page.getByText('EAN28 · planned')).toBeAttached();

  await button(page, 'Save and push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual(['32/0 bottom 33']);
});

test('Computer Settings sends the MOD that it shows, also after the limit is raised', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await openComputer(page);
  await button(page, 'Settings').click();
  await button(page, 'EAN32').click();
  await field(page, 'ppO₂ max (bar)').fill('1.6');
  await expect(field(page, 'Gas 1 MOD (m)')).toHaveValue('33');
  await field(page, 'Gas 1 MOD (m)').fill('');
  await expect(text(page, 'MOD at 1.6 bar')).toBeVisible();
  await button(page, 'Send to computer').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual(['32/0 bottom 40']);
});
