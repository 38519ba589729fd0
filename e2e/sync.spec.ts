import {expect, test} from '@playwright/test';
import {jpeg} from '../__tests__/server/support/photo';
import {button, field, openTab, signIn, text} from './support/app';
import {addDive, diveRows, inspect} from './support/logbook';

const divesOnServer = async user =>
  (await user.api('GET', '/dives')).changes.map(({record}) => record);

test('check 9: notes edited in airplane mode reach the server after it', async ({
  page,
  context,
}) => {
  const user = await signIn(page);
  await addDive(page, {Notes: 'Calm'});
  await expect.poll(() => divesOnServer(user)).toMatchObject([{notes: 'Calm'}]);

  await context.setOffline(true);
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('A turtle at the safety stop');
  await button(page, 'Save').click();
  await expect(text(page, 'A turtle at the safety stop')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(text(page, '1 change is waiting')).toBeVisible();
  expect(await divesOnServer(user)).toMatchObject([{notes: 'Calm'}]);

  await context.setOffline(false);
  await expect(text(page, 'Everything is saved on the server')).toBeVisible();
  expect(await divesOnServer(user)).toMatchObject([
    {notes: 'A turtle at the safety stop', privacy: 'private', maxDepthM: 18},
  ]);
});

test('a second phone shows the dive, and its photo once that has arrived', async ({
  page,
  browser,
}) => {
  const user = await signIn(page);
  await addDive(page, {});
  await button(page, 'Edit').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  const file = {name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg()};
  await (await chooser).setFiles(file);
  await expect(page.getByRole('button', {name: /^Remove photo/})).toBeVisible();
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/media?*', route => held.then(() => route.continue()));
  await Promise.all([
    page.waitForRequest('**/media?*'),
    button(page, 'Save').click(),
  ]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();

  const second = await (await browser.newContext()).newPage();
  await signIn(second, {as: user.as});
  await diveRows(second).click();
  await text(second, 'On its way').scrollIntoViewIfNeeded();
  await inspect(second, 'photo-on-its-way');
  release();
  await expect(button(second, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    32,
    {timeout: 15_000},
  );
  await second.context().close();
});

test('a refused dive is named on the Profile tab, and can be sent again', async ({
  page,
}) => {
  const user = await signIn(page);
  await page.route('**/dives', route =>
    route.fulfill({status: 413, json: {error: 'tooLarge'}}),
  );
  await addDive(page, {Site: 'Blue Hole'});
  await openTab(page, 'Profile');
  await expect(text(page, '1 change was refused')).toBeVisible();
  await expect(text(page, /^Dive: .*Blue Hole$/)).toBeVisible();
  await button(page, 'Try again').scrollIntoViewIfNeeded();
  await inspect(page, 'account-parked');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(text(page, 'Everything is saved on the server')).toBeVisible();
  expect(await divesOnServer(user)).toHaveLength(1);
});

test('an account that is deleted on another phone is erased here, with a notice', async ({
  page,
}) => {
  const user = await signIn(page);
  await addDive(page, {Site: 'Blue Hole'});
  await user.api('DELETE', '/account');
  await page.reload();
  await expect(
    text(page, 'The account was deleted on another phone'),
  ).toBeVisible();
  await expect(text(page, 'Please sign in again')).toBeHidden();
  await inspect(page, 'welcome-deleted');
});
