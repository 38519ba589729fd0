import {expect, test} from '@playwright/test';
import {button, createUser, field, openTab, signIn, text} from './support/app';
import {addPhotos, card, syncDive, unique} from './support/community';

/** Holds the app's writes to this path, until the function that it gives is called. */
const hold = async (page, path) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(path, async route => {
    if (route.request().method() !== 'GET') {
      await released;
    }
    await route.continue();
  });
  return release;
};

test('leaving during Publish says that the post is still being sent, and offers no Discard', async ({
  page,
}) => {
  const words = unique('A slow story');
  await signIn(page);
  const release = await hold(page, '**/posts');
  await openTab(page, 'Community');
  await button(page, 'Write a post').click();
  await field(page, 'Your post').fill(words);
  await button(page, 'Publish').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Leaving won’t stop it')).toBeVisible();
  await expect(button(page, 'Discard changes')).toHaveCount(0);
  release();
  await expect(field(page, 'Your comment')).toBeVisible();
  await expect(card(page, words)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a photo or a dive can’t be removed from a post that is being published', async ({
  page,
}) => {
  const user = await createUser(page);
  await syncDive(user, {siteName: 'Quarry', privacy: 'public'});
  await signIn(page, {as: user.as});
  await hold(page, '**/posts');
  await text(page, 'Quarry').click();
  await button(page, 'Share to community').click();
  await addPhotos(page, 1);
  const removers = disabled =>
    page.getByRole('button', {name: /^(Remove|Unlink)/, disabled});
  await expect(removers(false)).toHaveCount(2);
  await button(page, 'Publish').click();
  await expect(removers(true)).toHaveCount(2);
  await expect(field(page, 'Your post')).not.toBeEditable();
});

test('"Delete my account" offers no way to cancel once it has been sent', async ({
  page,
}) => {
  await signIn(page);
  const release = await hold(page, '**/account');
  await openTab(page, 'Profile');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account for good').click();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await expect(button(page, 'Close')).toBeDisabled();
  await page.keyboard.press('Escape');
  await page.mouse.click(200, 150);
  await expect(text(page, 'Delete your account?')).toBeVisible();
  release();
  await expect(button(page, 'Sign in with a passkey')).toBeVisible();
});

test('a second Dismiss on a slow link leaves the next tip alone', async ({
  page,
}) => {
  const user = await signIn(page);
  const countTips = async () => (await user.api('GET', '/tips')).length;
  const before = await countTips();
  const release = await hold(page, '**/tips/**');
  await openTab(page, 'Community');
  await button(page, 'Tips').click();
  const dismiss = button(page, 'Dismiss');
  const next = await dismiss.nth(1).boundingBox();
  await dismiss.first().click();
  await expect(dismiss.first()).toBeDisabled();
  release();
  await expect(text(page, 'You won’t see this tip again')).toHaveCount(1);
  expect((await dismiss.first().boundingBox()).y).toBeCloseTo(next.y, -1);
  expect(await countTips()).toBe(before - 1);
});
