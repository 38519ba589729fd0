import {expect, test} from '@playwright/test';
import {shopBody} from '../__tests__/community/support';
import {
  button,
  createUser,
  field,
  openApp,
  openTab,
  signIn,
  text,
} from './support/app';
import {syncDive} from './support/community';

test('a shop’s Profile tab is up to date on coming back, and its editor saves only what was touched', async ({
  page,
}) => {
  const shop = await signIn(page, {accountType: 'shop'});
  // Clear of the sample pins, which other tests tap.
  await shop.api('PUT', '/shop', {...shopBody, lat: 42, lng: 33});
  await openTab(page, 'Profile');
  await expect(text(page, 'No shared dive is tagged')).toBeVisible();
  await expect(text(page, 'Intermediate')).toHaveCount(0);
  await syncDive(await createUser(page), {
    shopId: shop.id,
    privacy: 'public',
    siteName: 'Tagged reef',
  });
  await openTab(page, 'Gear');
  await openTab(page, 'Profile');
  await expect(text(page, 'Tagged reef')).toBeVisible();

  await button(page, 'Edit shop details').click();
  await shop.api('PATCH', '/shop', {services: ['From another phone']});
  await field(page, 'Shop name').fill('Renamed centre');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('heading', {name: 'Renamed centre'}),
  ).toBeVisible();
  await expect(text(page, 'From another phone')).toBeVisible();
});

test('a guest’s feed comes back with the network', async ({page, context}) => {
  await openApp(page, '/');
  await button(page, 'Read public posts').hover();
  await context.setOffline(true);
  await button(page, 'Read public posts').click();
  await expect(text(page, /You.re offline/)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('article').first()).toBeVisible();
});
