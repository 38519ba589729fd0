import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {
  button,
  createUser,
  field,
  openApp,
  openTab,
  signIn,
  signOut,
  text,
} from './support/app';
import {choose, inspect} from './support/logbook';

const storedUser = async user => (await user.api('GET', '/changes')).user;

test('the first sign-in leads to Onboarding, which saves to the account', async ({
  page,
}) => {
  const as = randomUUID();
  await openApp(page, `/?user=${as}`);
  await button(page, 'Sign in with Apple').click();
  await field(page, 'Number of certifications').fill('2,5');
  await button(page, 'Start my logbook').click();
  await expect(text(page, 'Enter the name that other divers')).toBeVisible();
  await expect(text(page, 'Enter a whole number from 0 to 200')).toBeVisible();

  await field(page, 'Display name').fill('  <b>Test</b> diver ');
  await field(page, 'Number of certifications').fill(' 4 ');
  await choose(page, 'Technical');
  await choose(page, 'Photographer');
  await button(page, 'Start my logbook').click();
  await openTab(page, 'Profile');
  await expect(text(page, '<b>Test</b> diver', true)).toBeVisible();
  expect(await storedUser(await createUser(page, {as}))).toMatchObject({
    displayName: '<b>Test</b> diver',
    certCount: 4,
    experienceLevel: 'technical',
    accountType: 'photographer',
  });

  await signOut(page);
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('tab', {name: 'Devices'})).toBeVisible();
});

test('with no server, sign-in asks to try again and the Simulator opens', async ({
  page,
  context,
}) => {
  await openApp(page, '/');
  await expect(button(page, 'Try dry-diving')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Sign in with a passkey').click();
  await expect(text(page, 'Check your connection and try again')).toBeVisible();
  await button(page, 'Try dry-diving').click();
  await expect(button(page, 'Play')).toBeVisible();
});

test('a signed-in diver’s app opens while the server hangs', async ({page}) => {
  await signIn(page);
  await page.route('**/changes*', () => {});
  await page.reload();
  await openTab(page, 'Devices');
  await expect(button(page, 'Add device')).toBeVisible();
});

test('units, language and details change offline and follow later', async ({
  page,
  context,
}) => {
  const user = await signIn(page);
  await openTab(page, 'Profile');
  await context.setOffline(true);
  await choose(page, 'Imperial (ft, °F)');
  await button(page, 'Edit your details').click();
  await inspect(page, 'account-editor');
  await field(page, 'Display name').fill('Renamed diver');
  await button(page, 'Save').click();
  await expect(text(page, '1 change is waiting')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(text(page, '1 change has not reached the server')).toBeVisible();
  await button(page, 'Cancel').click();
  await page.getByRole('button', {name: /^Language/}).click();
  await choose(page, 'Deutsch');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  await context.setOffline(false);
  await expect
    .poll(() => storedUser(user))
    .toMatchObject({
      units: 'imperial',
      language: 'de',
      displayName: 'Renamed diver',
    });
});

test('a 401 returns to Welcome and says why', async ({page}) => {
  await signIn(page);
  await openTab(page, 'Profile');
  await expect(text(page, 'Everything is saved on the server')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('sessionToken', 'expired'));
  await page.reload();
  await expect(text(page, 'Please sign in again')).toBeVisible();
  await expect(button(page, 'Sign in with a passkey')).toBeVisible();
});

test('deleting the account needs the server, and ends its sessions', async ({
  page,
  context,
}) => {
  const user = await signIn(page);
  await openTab(page, 'Profile');
  await button(page, 'Delete account').click();
  await context.setOffline(true);
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('dialog').first()).toContainText(
    "You're offline",
  );
  await context.setOffline(false);
  await button(page, 'Delete my account for good').click();
  await expect(button(page, 'Sign in with a passkey')).toBeVisible();
  const reply = await page.request.get('/changes', {
    headers: {authorization: `Bearer ${user.token}`},
  });
  expect(reply.status()).toBe(401);
  await button(page, 'Sign in with a passkey').click();
  await expect(field(page, 'Display name')).toHaveValue('');
});

test('the account’s screens pass axe', async ({page}) => {
  await openApp(page, `/?user=${randomUUID()}`);
  await expect(button(page, 'Try dry-diving')).toBeVisible();
  await inspect(page, 'welcome');
  await button(page, 'Language: English').click();
  await inspect(page, 'language');
  await choose(page, 'English');
  await button(page, 'New here? Create a passkey').click();
  await field(page, 'Display name').fill('Test diver');
  await inspect(page, 'onboarding');
  await button(page, 'Start my logbook').click();
  await openTab(page, 'Profile');
  await expect(text(page, 'Everything is saved')).toBeVisible();
  await inspect(page, 'account');
  await button(page, 'Delete account').click();
  await inspect(page, 'account-deletion');
});

test.describe('on an American phone', () => {
  test.use({locale: 'en-US'});

  test('a guest’s Simulator and a new account start in feet', async ({
    page,
  }) => {
    await openApp(page, `/?user=${randomUUID()}`);
    await button(page, 'Try dry-diving').click();
    await expect(field(page, 'Waypoint 1: Depth (ft)')).toHaveValue('60');
    await button(page, 'Back').click();
    await button(page, 'Sign in with a passkey').click();
    await expect(page.getByRole('radio', {name: /^Imperial/})).toBeChecked();
    await field(page, 'Display name').fill('Test diver');
    await button(page, 'Start my logbook').click();
    await button(page, 'Add a dive').click();
    await expect(field(page, 'Maximum depth (ft)')).toBeVisible();
  });
});
