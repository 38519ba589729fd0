import {expect, test} from '@playwright/test';
import {button, field, signIn, text} from './support/app';
import {openComputer, pair, row, setFaults, typeFill} from './support/devices';
import {inspect} from './support/logbook';
import {
  diveCard,
  expectVerified,
  newProfile,
  openLimits,
  openProfiles,
  openStarter,
  sheet,
  tapGas,
} from './support/profiles';

test('the builder and its sharing pass axe, light and dark', async ({page}) => {
  await signIn(page);
  await openProfiles(page);
  await inspect(page, 'profiles-empty');
  await newProfile(page, 'Nitrox');
  await field(page, 'Planned depth (m)').fill('36');
  await inspect(page, 'builder-nitrox');
  await button(page, 'Plan 33 m').click();
  await button(page, 'Save').click();
  await newProfile(page, 'Trimix');
  await inspect(page, 'builder');
  await tapGas(page, 1);
  await inspect(page, 'builder-gas');
  await openLimits(page);
  await inspect(page, 'builder-limits');
  await button(page, 'Name and actions').click();
  await inspect(page, 'builder-menu');
  await button(sheet(page), 'Share').click();
  await inspect(page, 'share');
});

test('the push and its results pass axe, light and dark', async ({page}) => {
  await openStarter(page, 'Trimix', ['handset', 'olderHandset', 'hud']);
  await button(page, 'Save and push').click();
  await inspect(page, 'push-choose');
  await button(page, 'Push to 2 computers').click();
  await expectVerified(page);
  await diveCard(page).last().scrollIntoViewIfNeeded();
  await inspect(page, 'push-two');
  await row(page, /^Undo/).click();
  await expect(text(page, 'This will change')).toHaveCount(2);
  await inspect(page, 'push-preview');
  await setFaults(page, {ignoreKey: 'gas1.he'}, 'olderHandset');
  await button(page, 'Push these changes').click();
  await expect(text(page, 'H-0312: Mismatch')).toBeVisible();
  await inspect(page, 'push-mismatch');
  await button(page, 'Done').click();
  await inspect(page, 'profiles');
});

test('the device screens pass axe, light and dark', async ({page}) => {
  await signIn(page);
  await pair(page);
  await typeFill(page, '31,6');
  await inspect(page, 'new-fill');
  await button(page, 'Push').click();
  await expectVerified(page);
  await inspect(page, 'push-verified');
  await button(page, 'Done').click();
  await inspect(page, 'devices');
  await button(page, 'Add device').click();
  await expect(text(page, 'Already paired')).toBeVisible();
  await inspect(page, 'add-device');
  await button(page, 'Back').click();
  await openComputer(page);
  await inspect(page, 'device-detail');
  await button(page, 'Settings').click();
  await field(page, 'GF low (%)').fill('90');
  await inspect(page, 'computer-settings');
});
