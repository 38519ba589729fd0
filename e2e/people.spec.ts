import {expect, test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  button,
  createUser,
  field,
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
import {choose, fill, inspect} from './support/logbook';

const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 19);

test('following a photographer opens the dives and the gallery that are for followers', async ({
  page,
}) => {
  const name = unique('Test photographer');
  const photographer = await createUser(page, {
    name,
    accountType: 'photographer',
  });
  const key = randomUUID();
  await page.request.post(`/media?key=${key}`, {
    headers: {authorization: `Bearer ${photographer.token}`},
    multipart: {
      photo: {
        name: 'a.jpg',
        mimeType: 'image/jpeg',
        buffer: await picture('coral'),
      },
    },
  });
  await syncDive(photographer, {siteName: 'Hidden cave', maxDepthM: 55});
  await syncDive(photographer, {
    siteName: 'Turtle bay',
    privacy: 'followers',
    photoKeys: [key],
    photoTags: {[key]: {species: 'Green turtle', rig: 'Fisheye, two strobes'}},
  });
  await post(photographer, {text: 'Back from the islands'});
  const user = await signIn(page);
  // The Following tab holds this author alone, whatever other tests post.
  await user.api('PUT', `/people/${photographer.id}/follow`, {followed: true});
  await openTab(page, 'Community');
  await choose(page, 'Following');
  await row(page, name).click();

  await button(page, 'Unfollow').click();
  await expect(text(page, 'No shared dives yet.')).toBeVisible();
  await button(page, 'Follow').click();
  await expect(text(page, 'Turtle bay').first()).toBeVisible();
  await expect(text(page, 'Hidden cave')).toHaveCount(0);
  await expect(text(page, /55\sm/)).toHaveCount(0);
  await inspect(page, 'photographer');
  await row(page, 'Photo 1 of 1').click();
  await expect(
    text(page.getByRole('dialog').first(), 'Species: Green turtle'),
  ).toBeVisible();
});

test('a shop describes itself, and posts an update on a spot that it adds in feet', async ({
  page,
}) => {
  const [shopName, spotName] = [unique('Harbour divers'), unique('North wall')];
  const shop = await signIn(page, {accountType: 'shop', units: 'imperial'});
  const map = page.getByRole('group', {name: 'Map'});
  await openTab(page, 'Profile');
  await button(page, 'Edit shop details').click();
  await field(page, 'Shop name').fill(shopName);
  await field(page, 'Services').fill('Nitrox fills\n\nBoat trips');
  await field(page, 'Website').fill('ftp://example.com');
  await button(page, 'Save').click();
  await expect(text(page, 'starts with http or https')).toBeVisible();
  await expect(text(page, 'Tap the map to mark the position.')).toBeVisible();
  await field(page, 'Website').fill(' example.com');
  await map.click({position: {x: 30, y: 200}});
  await inspect(page, 'shop-editor');
  await button(page, 'Save').click();
  await expect(button(page, 'https://example.com')).toBeVisible();
  await inspect(page, 'own-shop');

  await openTab(page, 'Community');
  await button(page, 'Spots Map').click();
  await expect(map).toBeVisible();
  await inspect(page, 'spots-map');
  await button(page, 'Add a spot').click();
  await field(page, 'Name').fill(spotName);
  await field(page, 'Shallowest depth (ft)').fill('100');
  await field(page, 'Deepest depth (ft)').fill('20');
  await map.click({position: {x: 330, y: 250}});
  await button(page, 'Save').click();
  await expect(text(page, 'can’t be less than the shallowest')).toBeVisible();
  await field(page, 'Deepest depth (ft)').fill('130,0 ft');
  await inspect(page, 'spot-editor');
  await button(page, 'Save').click();
  await expect(text(page, /100\sft to 130\sft/)).toBeVisible();
  const {id} = (await shop.api('GET', '/spots')).items.find(
    spot => spot.name === spotName,
  );
  expect(await shop.api('GET', `/spots/${id}`)).toMatchObject({
    depthMinM: 30.48,
    depthMaxM: 39.624,
  });

  await button(page, 'Post about this spot').click();
  await field(page, 'Your post').fill('Calm and clear today');
  await button(page, 'Publish').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Calm and clear today')).toContainText('Spot update');

  const diver = await createUser(page, {name: 'Test visitor'});
  await syncDive(diver, {
    privacy: 'public',
    siteId: id,
    shopId: shop.id,
    startAt: yesterday,
  });
  await button(page, 'Back').click();
  await button(page, shopName).click();
  await expect(row(page, 'Test visitor')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await choose(page, 'Spots');
  await expect(row(page, `${spotName} · 1 dive`)).toBeVisible();
  await inspect(page, 'spots-tab');
  await row(page, `${spotName} · 1 dive`).click();
  await expect(row(page, 'Test visitor')).toBeVisible();
  await inspect(page, 'spot');

  await signOut(page);
  await signIn(page);
  await openTab(page, 'Community');
  await choose(page, 'Spots');
  await row(page, `${spotName} · 1 dive`).click();
  await button(page, 'Post about this spot').click();
  await field(page, 'Your post').fill('Enter by the steps');
  await button(page, 'Publish').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Enter by the steps')).toContainText('Tip');
});

test('tips follow the level and the recent dives, and a dismissed one stays away', async ({
  page,
}) => {
  const user = await createUser(page, {experienceLevel: 'intermediate'});
  await syncDive(user, {minTempC: 6, siteName: 'Quarry'});
  await signIn(page, {as: user.as});
  await expect(text(page, 'Quarry')).toBeVisible();
  const openTips = async () => {
    await openTab(page, 'Community');
    await button(page, 'Tips').click();
  };
  await openTips();
  await expect(card(page, 'Intermediate').first()).toContainText('free flow');
  await expect(card(page, 'Technical')).toHaveCount(0);
  await button(card(page, 'nitrox cylinder'), 'Helpful').click();
  await expect(button(page, 'Marked helpful')).toBeVisible();
  await inspect(page, 'tips');
  await button(card(page, 'free flow'), 'Dismiss').click();
  await expect(card(page, 'free flow')).toHaveCount(0);

  await page.reload();
  await openTips();
  await expect(
    button(card(page, 'nitrox cylinder'), 'Marked helpful'),
  ).toBeVisible();
  await expect(card(page, 'free flow')).toHaveCount(0);
});

test('a dive that is tagged in the Dive Editor reaches its spot, its shop and the gallery', async ({
  page,
}) => {
  const name = unique('Test photographer');
  await signIn(page, {name, accountType: 'photographer'});
  await button(page, 'Add a dive').click();
  await fill(page, {'Maximum depth (m)': '18', 'Duration (min)': '45'});
  await button(page, 'Pick on the map').click();
  await button(page, 'Sample wreck').click();
  await button(page, 'Tag a shop').click();
  await button(page, 'Sample shop').click();
  await addPhotos(page, 1);
  await field(page, 'Photo 1: Species').fill('Dusky grouper');
  await choose(page, 'Public');
  await button(page, 'Save').click();

  await openTab(page, 'Profile');
  await expect(text(page, 'Species: Dusky grouper')).toBeVisible();
  await inspect(page, 'own-page');
  await openTab(page, 'Community');
  await button(page, 'Spots Map').click();
  for (const pin of ['Sample wreck', 'Sample shop']) {
    await button(page, pin).click();
    await expect(button(page, name)).toBeVisible();
    await row(page, /° N/).click();
    await inspect(page, `position-${pin}`);
    await button(page, 'Close').click();
    await button(page, 'Back').click();
  }
});

test('all of a diver’s shared dives and posts can be opened', async ({
  page,
}) => {
  const user = await signIn(page);
  for (let count = 1; count <= 6; count++) {
    await syncDive(user, {privacy: 'public', siteName: `Reef ${count}`});
    await post(user, {kind: 'story', text: `Story number ${count}`});
  }
  await openTab(page, 'Profile');
  await expect(button(page, 'See all')).toHaveCount(2);
  await button(page, 'See all').first().click();
  await expect(text(page, /^Reef \d$/)).toHaveCount(6);
  await inspect(page, 'shared-dives');
  await button(page, 'Back').click();
  await button(page, 'See all').last().click();
  await expect(text(page, 'Story number 6')).toBeVisible();
  await inspect(page, 'posts');
});
