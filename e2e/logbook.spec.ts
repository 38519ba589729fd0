import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {button, field, openTab, signIn, text} from './support/app';
import {
  addDive,
  choose,
  diveRows,
  figure,
  fill,
  inspect,
} from './support/logbook';

const empty = 'No dives yet – add one or sync your computer.';

const addPhoto = async page => {
  const buffer = await sharp({
    create: {width: 64, height: 48, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await chooser
  ).setFiles({name: 'reef.jpg', mimeType: 'image/jpeg', buffer});
  await expect(page.getByRole('button', {name: /^Remove photo/})).toBeVisible();
};

test('check 1: a new logbook shows its empty state and "+"', async ({page}) => {
  await signIn(page);
  await expect(text(page, empty)).toBeVisible();
  await expect(button(page, 'Add a dive')).toBeVisible();
  await inspect(page, 'logbook-empty');
  await button(page, 'Sync your computer').click();
  await expect(button(page, 'Add device')).toBeVisible();
});

test('check 2: a manual dive is listed, and Progress counts it', async ({
  page,
}) => {
  await signIn(page);
  await addDive(page, {Notes: 'Seahorse'});
  await expect(text(page, 'its metrics are not recorded')).toBeVisible();
  await expect(text(page, 'Seahorse')).toBeInViewport();
  await inspect(page, 'detail-manual');
  await page.reload();
  await expect(diveRows(page)).toHaveText([/18\sm45\smin$/]);
  await button(page, 'Progress').click();
  await expect(figure(page, 'Dives')).toHaveText('Dives1');
  await expect(figure(page, 'Bottom time')).toHaveText(/time45\smin$/);
  await expect(button(page, 'Share “First dive”')).toBeVisible();
  await inspect(page, 'progress');
});

test('check 3: O₂ 60 with He 50 shows an error and saves nothing', async ({
  page,
}) => {
  await signIn(page);
  await button(page, 'Add a dive').click();
  await fill(page, {'Maximum depth (m)': '18', 'Duration (min)': '45'});
  await inspect(page, 'editor');
  await button(page, 'Add a gas').click();
  await fill(page, {'Gas 1 O₂ (%)': '60', 'Gas 1 He (%)': '50'});
  await button(page, 'Save').click();
  await expect(text(page, 'add up to more than 100%')).toBeVisible();
  await expect(text(page, 'Nothing was saved')).toBeVisible();
  await inspect(page, 'editor-error');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(text(page, empty)).toBeVisible();
});

test('a half-typed date is refused, and a time that summer time skips is kept', async ({
  page,
}) => {
  await signIn(page);
  await addDive(page, {Date: '2025-03-09', Time: '02:30'});
  await expect(text(page, '2:30 AM', true)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Filters').click();
  await field(page, 'To date').pressSequentially('05');
  await button(page, 'Apply filters').click();
  await expect(text(page, 'Choose a date')).toBeVisible();
});

test('search and filters narrow the list, newest first', async ({page}) => {
  await signIn(page);
  for (const [Site, day, depth] of [
    ['Île de Levant', '2025-06-01', '12'],
    ['Großer Weißer See', '2025-08-01', '35'],
    ['Blue Hole', '2025-07-01', '24'],
  ]) {
    await addDive(page, {Site, Date: day, 'Maximum depth (m)': depth});
    await button(page, 'Back').click();
  }
  const tops = () =>
    diveRows(page).evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(row => /Île|Großer|Blue/.exec(row.textContent)[0]),
    );
  await expect.poll(tops).toEqual(['Großer', 'Blue', 'Île']);
  await field(page, 'Search').fill('ILE');
  await expect.poll(tops).toEqual(['Île']);
  await field(page, 'Search').fill('nowhere');
  await button(page, 'Show all dives').click();
  await button(page, 'Filters').click();
  await fill(page, {'From depth (m)': '20', 'To date': '2025-07-31'});
  await choose(page, 'Manual');
  await inspect(page, 'filters');
  await button(page, 'Apply filters').click();
  await expect.poll(tops).toEqual(['Blue']);
  await expect(button(page, 'Filters (3)')).toBeVisible();
});

test('a dive takes a position and a photo, and its search goes when it is deleted', async ({
  page,
}) => {
  await signIn(page);
  await addDive(page, {Buddies: 'Sample diver; Sample guide'});
  await button(page, 'Back').click();
  await field(page, 'Search').fill('diver, guide');
  await diveRows(page).click();
  await button(page, 'Edit').click();
  await button(page, 'Pick on the map').click();
  await button(page, 'Use the centre of the map').click();
  await inspect(page, 'editor-map');
  await button(page, 'Done').click();
  await addPhoto(page);
  await inspect(page, 'editor-photos');
  await button(page, 'Save').click();
  await expect(text(page, 'Sample diver, Sample guide')).toBeVisible();
  await expect(text(page, 'Position', true)).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Delete dive').click();
  await button(page, 'Delete').click();
  await expect(text(page, empty)).toBeVisible();
  await expect(text(page, '0 dives, ')).toBeVisible();
});

test('feet and Fahrenheit are typed and shown', async ({page}) => {
  await signIn(page, {units: 'imperial'});
  await button(page, 'Add a dive').click();
  await fill(page, {
    'Maximum depth (ft)': '140.4',
    'Duration (min)': '30',
    'Water temperature (°F)': '68',
  });
  await button(page, 'Save').click();
  await expect(figure(page, 'Maximum depth')).toContainText(/140\sft/);
  await expect(figure(page, 'Water temperature')).toContainText(/68\s°F/);
  await button(page, 'Edit').click();
  await expect(field(page, 'Maximum depth (ft)')).toHaveValue('140.4');
});

test('a photographer tags a photo, a spot and a shop, and the server gets them', async ({
  page,
}) => {
  // Other tests add spots, whose pins could gather with this one's.
  await page.route(/\/spots(\?|$)/, async route => {
    const json = await (await route.fetch()).json();
    json.items = json.items.filter(({name}) => name === 'Sample wreck');
    await route.fulfill({json});
  });
  const user = await signIn(page, {accountType: 'photographer'});
  await button(page, 'Add a dive').click();
  await fill(page, {'Maximum depth (m)': '18', 'Duration (min)': '45'});
  await button(page, 'Pick on the map').click();
  await button(page, 'Sample wreck').click();
  await expect(field(page, 'Site')).toHaveValue('Sample wreck');
  await fill(page, {Site: 'The bow'});
  await expect(text(page, 'Linked to the spot “Sample wreck”')).toBeVisible();
  await addPhoto(page);
  await fill(page, {
    'Photo 1: Species': 'Moray',
    'Photo 1: Camera rig': 'Compact',
  });
  await button(page, 'Tag a shop').click();
  await button(page, 'Sample shop').click();
  await inspect(page, 'editor-tags');
  await button(page, 'Save').click();
  await expect(text(page, 'Sample shop', true)).toBeVisible();
  await button(page, 'Photo 1 of 1').click();
  await expect(text(page, 'Moray · Compact')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await user.api('GET', '/dives')))
    .toMatch(/^(?=.*"species":"Moray")(?=.*"siteId":")/);
});

test('a full store says so and keeps the form', async ({page}) => {
  await signIn(page);
  await button(page, 'Add a dive').click();
  await fill(page, {
    'Maximum depth (m)': '18',
    'Duration (min)': '45',
    Notes: 'Seahorse',
  });
  await page.evaluate(() => {
    const store = globalThis.IDBObjectStore.prototype;
    const {put} = store;
    globalThis.freeSpace = () => (store.put = put);
    store.put = () => {
      throw new globalThis.DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(text(page, 'Free some space').first()).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('Seahorse');
  await page.evaluate(() => globalThis.freeSpace());
  await button(page, 'Save').click();
  await expect(button(page, 'Share to community')).toBeVisible();
});

test('30 m typed before a change to feet is still 30 m', async ({page}) => {
  await signIn(page);
  await addDive(page, {});
  await button(page, 'Edit').click();
  await fill(page, {'Maximum depth (m)': '30'});
  await openTab(page, 'Profile');
  await choose(page, 'Imperial (ft, °F)');
  await openTab(page, 'Logbook');
  await button(page, 'Save').click();
  await expect(text(page, '98 ft').first()).toBeVisible();
});
