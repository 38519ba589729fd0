import {expect, test} from '@playwright/test';
import {button, field, openTab, signIn, text} from './support/app';
import {computerRow, heldBy, openComputer, pair, row} from './support/devices';
import {
  diveCard,
  expectVerified,
  gasesIn,
  openStarter,
  sheet,
  tapGas,
} from './support/profiles';

const openSettings = async page => {
  await signIn(page);
  await pair(page);
  await openComputer(page);
  await button(page, 'Settings').click();
};

test('check 6: GF low 80 over GF high 70 is not sent and stays pending', async ({
  page,
}) => {
  await openSettings(page);
  await field(page, 'GF low (%)').fill('80');
  await field(page, 'GF high (%)').fill('70');
  await button(page, 'Send to computer').click();
  await expect(page.getByRole('alert').last()).toContainText(
    /GF low \(80\s%\) is above GF high \(70\s%\)/,
  );
  await expect(text(page, 'Pending', true)).toBeVisible();
  expect(await heldBy(page)).toMatchObject({gfLow: 30, gfHigh: 85});

  await field(page, 'GF low (%)').fill('45');
  await tapGas(page, 1);
  await field(page, 'Gas 1 O₂ (%)').fill('');
  await field(page, 'Gas 1 O₂ (%)').pressSequentially('32');
  await button(page, 'Send to computer').click();
  await expect(text(page, 'was Air')).toBeVisible();
  await button(page, 'Push these changes').click();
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

test('Computer Settings names its computer, and asks before GF high 100', async ({
  page,
}) => {
  await openSettings(page);
  await expect(text(page, 'Handset H-2041').first()).toBeVisible();
  await field(page, 'GF high (%)').fill('100');
  await button(page, 'Send to computer').click();
  await expect(
    text(page, 'leaves almost no decompression margin'),
  ).toBeVisible();
  await button(page, 'Don’t push').click();
  await expect(text(page, 'It was cancelled')).toBeVisible();
  expect(await heldBy(page)).toMatchObject({gfHigh: 85});
});

test('a new fill of 31.6% takes three taps from launch, and updates the computer’s profile', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox', ['handset']);
  await button(page, 'Save and push').click();
  await expectVerified(page);
  await page.reload();

  await openTab(page, 'Devices');
  await row(page, /^New fill/).click();
  await page.keyboard.type('31,6');
  await expect(page.getByTestId('fill-mod')).toHaveText('34 m');
  await button(page, 'Push').click();
  await expectVerified(page);

  await expect(diveCard(page)).toContainText(
    /EAN31.*MOD\s34\sm.*analysed 31.6\s?% today/,
  );
  expect(gasesIn(await heldBy(page))).toEqual(['31/0 bottom 34']);
  await button(page, 'Done').click();
  await button(page, 'Profiles').click();
  await expect(text(page, 'Last pushed')).toHaveCount(1);
  await expect(row(page, /^EAN31 to 30/)).toBeVisible();
});

test('a fill that is too rich for the planned depth waits for a shallower plan', async ({
  page,
}) => {
  await signIn(page);
  await pair(page);
  await row(page, /^New fill/).click();
  await page.keyboard.type('39.5');
  await expect(sheet(page)).toContainText('too rich for 30 m');
  await expect(button(page, 'Push')).toBeDisabled();
  await button(page, 'Plan 25 m').click();
  await button(page, 'Push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual(['39/0 bottom 25']);
});

test('a new fill of trimix lists every gas, helium included', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', ['handset']);
  await button(page, 'Save and push').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await row(page, /^New fill/).click();
  await page.keyboard.type('18.4');
  await field(page, 'Gas 1 He (%)').fill('43');
  await field(page, 'Gas 2 O₂ (%)').fill('49,2');
  await button(page, 'Push').click();
  await expectVerified(page);
  expect(gasesIn(await heldBy(page))).toEqual([
    '18/43 bottom 66',
    '49/0 deco 21',
    '100/0 deco 6',
  ]);
});

test('a computer takes a nickname', async ({page}) => {
  await signIn(page);
  await pair(page);
  await openComputer(page);
  await row(page, /^Nickname/).click();
  await field(page, 'Nickname').fill('Left wrist');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(computerRow(page, 'Left wrist')).toBeVisible();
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
