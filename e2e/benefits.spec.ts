import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {button, field, openTab, signIn, signOut, text} from './support/app';
import {
  addPhotos,
  asMaker,
  card,
  pairOwnHandset,
  unique,
} from './support/community';
import {computerRow} from './support/devices';
import {inspect} from './support/logbook';

const yearIn = years => new Date().getUTCFullYear() + years;

test('check 11: Owner Benefits appears with a registered device, and its ticket has priority', async ({
  page,
}) => {
  const user = await signIn(page);
  const maker = asMaker(page);
  const loaded = page.waitForResponse('**/benefits');
  await openTab(page, 'Profile');
  await loaded;
  await expect(text(page, 'No posts yet.')).toBeVisible();
  await expect(text(page, 'Anyone can follow you')).toBeVisible();
  await expect(button(page, 'Owner Benefits')).toHaveCount(0);

  const otherOffer = unique('Loop service');
  await maker('POST', '/maker/offers', {
    id: randomUUID(),
    title: otherOffer,
    body: 'For rebreathers',
    validUntil: `${yearIn(1)}-01-01`,
    deviceModels: ['rebreather'],
  });
  const serial = await pairOwnHandset(page);
  await openTab(page, 'Profile');
  await button(page, 'Owner Benefits').click();
  await expect(text(page, new RegExp(`^Until .*${yearIn(2)}`))).toBeVisible();
  await expect(text(page, 'Sample offer')).toBeVisible();
  await expect(text(page, otherOffer)).toHaveCount(0);

  await button(page, 'Priority support').click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Fill this in.')).toHaveCount(2);
  await field(page, 'Subject').fill('A button sticks');
  await field(page, 'Message').fill('The left one, since a shore dive.');
  await addPhotos(page, 1);
  await inspect(page, 'ticket');
  await button(page, 'Send request').click();
  await expect(card(page, 'A button sticks')).toContainText('OpenPriority');
  const {items} = await user.api('GET', '/tickets');
  expect(items).toMatchObject([
    {priority: true, serial, photoKeys: [expect.any(String)]},
  ]);

  await maker('POST', `/maker/tickets/${items[0].id}/answer`, {
    answer: 'Soak it in fresh water.',
    close: false,
  });
  await maker('POST', '/maker/extensions', {model: 'handset', serial});
  await button(page, 'Back').click();
  await button(page, 'Owner Benefits').click();
  await expect(card(page, 'Soak it in fresh water.')).toContainText('Answered');
  await expect(
    text(page, new RegExp(`^Extended, until .*${yearIn(3)}`)),
  ).toBeVisible();
  await inspect(page, 'benefits');

  await maker('POST', '/maker/releases', {model: 'handset', serial});
  await button(page, 'Back').click();
  await button(page, 'Your requests').click();
  await button(page, 'Reply').click();
  await field(page, 'Message').fill('It still sticks.');
  await button(page, 'Send reply').click();
  await expect(card(page, 'It still sticks.')).toContainText(/Open.*Soak it/);
  await inspect(page, 'ticket-thread');
});

test('a computer that is paired offline registers once online, and to one account only', async ({
  page,
  context,
}) => {
  await signIn(page);
  await context.setOffline(true);
  const serial = await pairOwnHandset(page);
  await computerRow(page, `Handset ${serial}`).click();
  await expect(text(page, 'Registers when you are online')).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, new RegExp(`^Until .*${yearIn(2)}`))).toBeVisible();

  await signOut(page);
  await signIn(page);
  await pairOwnHandset(page, serial);
  await computerRow(page, `Handset ${serial}`).click();
  await expect(text(page, 'Not registered to you')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(text(page, 'No posts yet.')).toBeVisible();
  await expect(button(page, 'Owner Benefits')).toHaveCount(0);
});
