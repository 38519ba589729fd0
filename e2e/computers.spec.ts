import {expect, test} from '@playwright/test';
import {button, field, openTab, signIn, text} from './support/app';
import {computerRow, heldBy, openComputer, pair, row} from './support/devices';
import {expectVerified, tapGas} from './support/profiles';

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
  await expect(text(page, 'Pending', true)).toBeVisible();
  expect(await heldBy(page)).toMatchObject({gfHigh: 85});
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
