import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {
  apiOf,
  button,
  createUser,
  field,
  openApp,
  openTab,
  signIn,
  signOut,
  text,
} from './support/app';
import {
  addPhotos,
  card,
  picture,
  post,
  syncDive,
  unique,
} from './support/community';
import {row} from './support/devices';
import {choose, inspect} from './support/logbook';

// Each test looks for its posts at the top of the Global feed.
test.describe.configure({mode: 'default'});

test('check 12: a post that three users report leaves the Global feed', async ({
  page,
}) => {
  const [kept, words] = [unique('A fine dive'), unique('Buy my fins')];
  const author = await createUser(page);
  await post(author, {text: kept});
  await post(author, {text: words});

  for (const reporter of [1, 2, 3]) {
    await signIn(page);
    await openTab(page, 'Community');
    await button(card(page, words), 'Report').click();
    await choose(page, 'Spam');
    if (reporter === 1) {
      await inspect(page, 'report');
    }
    await button(page, 'Send report').click();
    if (reporter < 3) {
      await expect(card(page, words)).toContainText('Your report was sent');
    } else {
      await expect(card(page, words)).toHaveCount(0);
    }
    await signOut(page);
  }

  await button(page, 'Read public posts').click();
  await expect(card(page, kept)).toBeVisible();
  await expect(card(page, words)).toHaveCount(0);
});

test('a guest reads posts and their comments, with markup as text', async ({
  page,
}) => {
  const words = unique('<b>Bold</b> <img src=x>');
  const author = await createUser(page, {name: '<i>Name</i>'});
  const {id} = await post(author, {text: words});
  await author.api('POST', `/posts/${id}/comments`, {
    id: randomUUID(),
    text: 'First',
  });
  await openApp(page, '/');
  await button(page, 'Read public posts').click();
  await expect(card(page, words)).toContainText('<i>Name</i>');
  await expect(button(page, 'Write a post')).toHaveCount(0);
  await inspect(page, 'guest-feed');
  await button(card(page, words), '1 comment').click();
  await expect(text(page, 'First', true)).toBeVisible();
  await expect(field(page, 'Your comment')).toHaveCount(0);
});

test('a post of nothing but a dive says so to a reader who may not see the dive', async ({
  page,
}) => {
  const name = unique('Test diver');
  const author = await createUser(page, {name});
  const dive = await syncDive(author, {privacy: 'followers'});
  await post(author, {text: '', diveId: dive.id});
  await openApp(page, '/');
  await button(page, 'Read public posts').click();
  await expect(card(page, name)).toContainText('isn’t shared with you');
  await inspect(page, 'unseen-dive');
});

test('a thumbnail that failed offline loads once the connection is back', async ({
  page,
}) => {
  const words = unique('A manta');
  const author = await createUser(page);
  const key = randomUUID();
  await page.request.post(`/media?key=${key}`, {
    headers: {authorization: `Bearer ${author.token}`},
    multipart: {
      photo: {
        name: 'reef.jpg',
        mimeType: 'image/jpeg',
        buffer: await picture('teal'),
      },
    },
  });
  await post(author, {text: words, photoKeys: [key]});
  await page.route('**/media/*', route => route.abort());
  await openApp(page, '/');
  await button(page, 'Read public posts').click();
  await expect(card(page, words)).toContainText('Not loaded');
  await page.unroute('**/media/*');
  await expect(card(page, words).locator('img')).toBeAttached({
    timeout: 15_000,
  });
});

test('an open post gets likes and comments as they happen, also after a drop', async ({
  page,
}) => {
  const sockets = [];
  let reachable = true;
  await page.routeWebSocket(/\/live$/, socket => {
    sockets.push(socket);
    return reachable ? socket.connectToServer() : socket.close();
  });
  const words = unique('Seahorse');
  const friend = await createUser(page, {name: 'Test friend'});
  const {id} = await post(friend, {text: words});
  const say = comment =>
    friend.api('POST', `/posts/${id}/comments`, {
      id: randomUUID(),
      text: comment,
    });
  await signIn(page);
  await openTab(page, 'Community');
  await button(page, words).click();
  await expect(text(page, 'No comments yet.')).toBeVisible();

  await friend.api('PUT', `/posts/${id}/like`, {liked: true});
  await button(page, 'Like, 1 like').first().click();
  await field(page, 'Your comment').fill('Where was it?');
  await button(page, 'Send comment').click();
  await expect(field(page, 'Your comment')).toHaveValue('');
  await say('By the mooring');
  await expect(text(page, 'By the mooring')).toBeVisible();
  await expect(text(page, 'Where was it?')).toHaveCount(1);
  await inspect(page, 'post');

  reachable = false;
  await sockets[0].close();
  await expect.poll(() => sockets.length).toBeGreaterThan(1);
  await say('Said during the drop');
  reachable = true;
  await expect(text(page, 'Said during the drop')).toBeVisible();

  await button(page, 'Back').click();
  await expect(
    button(card(page, words), 'Take back your like, 2 likes'),
  ).toBeVisible();
  await button(card(page, words), '3 comments').click();
  await expect(text(page, 'By the mooring')).toBeVisible();
  await friend.api('DELETE', `/posts/${id}`);
  await expect(text(page, 'This post has been deleted')).toBeVisible();
});

test('the Composer refuses what is too much, keeps the text offline and queues nothing', async ({
  page,
  context,
}) => {
  const words = unique('Night dive');
  const user = await signIn(page);
  await openTab(page, 'Community');
  await button(page, 'Write a post').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Write something')).toBeVisible();
  await field(page, 'Your post').fill('x'.repeat(5001));
  await button(page, 'Publish').click();
  await expect(
    text(page, '5001 characters, and the most is 5000'),
  ).toBeVisible();

  await field(page, 'Your post').fill(words);
  await choose(page, 'Tip');
  await addPhotos(page, 11);
  await expect(
    page
      .getByRole('alert')
      .or(page.locator('[aria-live]'))
      .filter({hasText: /10 photos/}),
  ).toBeVisible();
  await button(page, 'Choose a spot').click();
  await button(page, 'Sample reef').click();
  await inspect(page, 'composer');

  await context.setOffline(true);
  await button(page, 'Publish').click();
  await expect(
    text(page, 'You’re offline').or(text(page, "You're offline")),
  ).toBeVisible();
  await expect(field(page, 'Your post')).toHaveValue(words);
  await context.setOffline(false);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  const own = async () =>
    (await user.api('GET', `/people/${user.id}/posts`)).items;
  expect(await own()).toEqual([]);

  await button(page, 'Publish').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();
  const [sent] = await own();
  expect([sent.kind, sent.photoKeys.length, sent.spot.name]).toEqual([
    'tip',
    10,
    'Sample reef',
  ]);
  await field(page, 'Your comment').fill('Half a thought');
  await button(card(page, words), 'Delete post').click();
  await button(page, 'Delete').click();
  await button(page, 'Write a post').click({trial: true});
  await expect(card(page, words)).toHaveCount(0);
  expect(await own()).toEqual([]);
});

test('sharing a private practice dive asks first and labels it, and an achievement is shared too', async ({
  page,
}) => {
  const siteName = unique('Pool');
  const user = await createUser(page, {units: 'imperial'});
  await syncDive(user, {siteName, source: 'simulated', notes: 'Mine alone'});
  await syncDive(user, {startAt: '2026-01-02T10:00:00'});
  await signIn(page, {as: user.as});
  await row(page, siteName).click();
  await button(page, 'Share to community').click();
  await button(page, 'Publish').click();
  await inspect(page, 'private-dive');
  await button(page, 'Cancel').click();
  const shared = async () =>
    (await user.api('GET', `/shared-dives?of=diver&id=${user.id}`)).items;
  expect(await shared()).toEqual([]);

  await button(page, 'Publish').click();
  await button(page, 'Make public and publish').click();
  await expect(card(page, siteName)).toContainText(/Practice.*59\sft/);
  const feed = JSON.stringify(await apiOf(page)('GET', '/feed'));
  expect([feed.includes(siteName), feed.includes('Mine alone')]).toEqual([
    true,
    false,
  ]);

  await page.reload();
  await button(page, 'Progress').click();
  await row(page, /^Share “/).click();
  await button(page, 'Publish').click();
  await expect(card(page, 'First dive')).toBeVisible();
});

test('the feed pages as it scrolls, and says when it is offline', async ({
  page,
  context,
}) => {
  const author = await createUser(page);
  for (let number = 1; number <= 45; number++) {
    await post(author, {text: `Day ${number} of the trip`});
  }
  const user = await signIn(page);
  await user.api('PUT', `/people/${author.id}/follow`, {followed: true});
  await openTab(page, 'Community');
  await context.setOffline(true);
  await choose(page, 'Following');
  await expect(text(page, /You.re offline/)).toBeVisible();
  await context.setOffline(false);
  await card(page, 'Day 45 of').hover();
  await context.setOffline(true);
  for (const day of [45, 44]) {
    await button(card(page, `Day ${day} of`), 'Like, 0 likes').click();
  }
  await button(page, 'Refresh').click();
  await expect(text(page, /You.re offline/)).toHaveCount(1);
  await inspect(page, 'feed-offline');
  await context.setOffline(false);
  await expect(text(page, /You.re offline/)).toHaveCount(0);
  await card(page, 'Day 45 of').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'Day 1 of')).toBeInViewport({timeout: 300});
  }).toPass();

  await row(card(page, 'Day 1 of'), 'Test diver').click();
  await expect(card(page, 'of the trip')).toHaveCount(3);
  await button(page, 'See all').click();
  await expect(card(page, 'Day 42 of')).toBeVisible();
});

test('a returning feed drops a dive that was made private, and keeps the reader’s place', async ({
  page,
}) => {
  const author = await createUser(page);
  const dive = await syncDive(author, {
    privacy: 'public',
    siteName: 'Secret cove',
  });
  for (let day = 1; day <= 30; day++) {
    await post(author, {
      text: `Day ${day} aboard`,
      diveId: day === 8 ? dive.id : null,
    });
  }
  const user = await signIn(page);
  await user.api('PUT', `/people/${author.id}/follow`, {followed: true});
  await openTab(page, 'Community');
  await choose(page, 'Following');
  await card(page, 'Day 30 aboard').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(text(page, 'Secret cove')).toBeInViewport({timeout: 150});
  }).toPass({intervals: [0]});

  await syncDive(author, {...dive, privacy: 'private'});
  for (let count = 0; count < 6; count++) {
    await post(author, {text: 'Home again'});
  }
  await openTab(page, 'Gear');
  await openTab(page, 'Community');
  await expect(text(page, 'Secret cove')).toHaveCount(0);
  await expect(card(page, 'Day 8 aboard')).toBeInViewport();

  // More new posts than a page holds.
  for (let count = 0; count < 25; count++) {
    await post(author, {text: 'Home again'});
  }
  await syncDive(author, {...dive, privacy: 'public'});
  await button(page, 'Refresh').click();
  await expect(text(page, 'Secret cove')).toBeVisible();
  await expect(card(page, 'Day 8 aboard')).toBeInViewport();
});
