import {expect, test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {button, createUser, openTab, signIn, text} from './support/app';
import {asMaker, card, post, unique} from './support/community';
import {row} from './support/devices';
import {inspect} from './support/logbook';

const dialog = page => page.getByRole('dialog').first();

test('an author reports and deletes a comment, then blocks its writer and unblocks', async ({
  page,
}) => {
  const [words, name] = [unique('My wreck dive'), unique('Test pest')];
  const pest = await createUser(page, {name});
  const user = await signIn(page);
  const {id} = await post(user, {text: words});
  for (const said of ['First insult', 'Second insult']) {
    await pest.api('POST', `/posts/${id}/comments`, {
      id: randomUUID(),
      text: said,
    });
  }
  await openTab(page, 'Profile');
  await button(page, words).click();
  for (const outcome of ['Your report was sent', 'doesn’t count again']) {
    await button(page, 'Report this comment').first().click();
    await button(page, 'Send report').click();
    await expect(text(page, outcome)).toBeVisible();
  }
  await inspect(page, 'comments');
  await button(page, 'Delete comment').first().click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Second insult')).toHaveCount(0);

  await row(page, name).click();
  await inspect(page, 'person');
  await button(page, 'Block').click();
  await button(dialog(page), 'Block').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();

  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No posts yet.')).toBeVisible();
  await button(page, 'Blocked accounts').click();
  await inspect(page, 'blocked');
  await button(page, `Unblock: ${name}`).click();
  await expect(text(page, 'You have blocked nobody')).toBeVisible();
});

test('the Profile tab tells of a hidden post and of a suspension', async ({
  page,
}) => {
  const words = unique('Buy my fins');
  const user = await signIn(page);
  const {id: postId} = await post(user, {text: words});
  for (let count = 0; count < 3; count++) {
    await (
      await createUser(page)
    ).api('POST', '/reports', {postId, reason: 'spam'});
  }
  await asMaker(page)('PUT', `/maker/accounts/${user.id}/suspension`, {
    suspended: true,
  });
  await openTab(page, 'Profile');
  await expect(text(page, 'suspended your account')).toBeVisible();
  await expect(card(page, words)).toContainText('Only you can see it');
  await inspect(page, 'suspended');
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Hidden posts')).toHaveCount(0);
});
