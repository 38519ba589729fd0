import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {button, signIn, text} from './support/app';
import {diveRows, fill, inspect} from './support/logbook';

const plain = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});
const file = buffer => ({name: 'reef.jpg', mimeType: 'image/jpeg', buffer});

const addPhotos = async (page, buffers) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(buffers.map(file));
};

/** What the first photo on the screen really holds. */
const shownPhoto = async page => {
  const image = page
    .getByRole('img', {name: /^Photo/})
    .locator('img')
    .first();
  const bytes = await image.evaluate(async ({src}) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return sharp(Buffer.from(bytes)).metadata();
};

const openEditor = async page => {
  const user = await signIn(page);
  await button(page, 'Add a dive').click();
  await fill(page, {'Maximum depth (m)': '18', 'Duration (min)': '45'});
  return user;
};

test('a photo is turned upright, cut to 2048 px, loses its position and reaches a second phone', async ({
  page,
  browser,
}) => {
  const user = await openEditor(page);
  const onItsSide = await plain(4000, 3000)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '28/1 34/1 0/1'}})
    .jpeg()
    .toBuffer();
  await addPhotos(page, [onItsSide]);
  const {width, height, exif} = await shownPhoto(page);
  expect([width, height, exif]).toEqual([1536, 2048, undefined]);
  await button(page, 'Save').click();
  await expect
    .poll(async () => JSON.stringify(await user.api('GET', '/dives')))
    .toContain('photoKeys');

  const second = await (await browser.newContext()).newPage();
  await signIn(second, {as: user.as});
  await diveRows(second).click();
  await button(second, 'Photo 1 of 1').click();
  await expect(second.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalHeight',
    2048,
  );
});

test('the 31st photo and a file that is no photo each get a message; the rest can be paged', async ({
  page,
}) => {
  await openEditor(page);
  const small = await plain(64, 48).jpeg().toBuffer();
  await addPhotos(page, [Buffer.from('a dive plan'), ...Array(31).fill(small)]);
  await expect(
    text(page, 'The limit is 30 photos, so 1 was not added.'),
  ).toBeVisible();
  await expect(text(page, '1 file could not be read')).toBeVisible();
  await button(page, 'Add photos').click();
  await expect(text(page, 'Remove one to add another')).toBeVisible();
  await inspect(page, 'photo-picker');
  await button(page, 'Remove photo 30').click();
  await button(page, 'Save').click();

  await button(page, 'Photo 2 of 29').click();
  await button(page, 'Next photo').click();
  await expect(text(page, 'Photo 3 of 29')).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(390, 0);
  await expect(text(page, 'Photo 4 of 29')).toBeVisible();
  await inspect(page, 'photo-viewer');
  await expect(
    page.getByRole('dialog').getByRole('img', {name: 'Photo 4 of 29'}),
  ).toBeInViewport({ratio: 0.99});
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the map takes a tap, zooms, pans, and loads nothing from elsewhere', async ({
  page,
  baseURL,
}) => {
  const elsewhere = [];
  page.on(
    'request',
    request => request.url().includes(baseURL) || elsewhere.push(request.url()),
  );
  await openEditor(page);
  await button(page, 'Pick on the map').click();
  const map = page.getByRole('group', {name: 'Map'});
  const longitude = async () => {
    const [, degrees, side] = /([\d.]+)°\s([EW])/.exec(
      await text(page.getByRole('dialog'), 'Position:').textContent(),
    );
    return side === 'W' ? -degrees : +degrees;
  };
  await map.click({position: {x: 40, y: 230}});
  const tapped = await longitude();
  await button(page, 'Zoom in').click();
  await button(page, 'Use the centre of the map').click();
  expect(await longitude()).toBe(tapped);

  const {x, y} = await map.boundingBox();
  await page.mouse.move(x + 200, y + 250);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 250, {steps: 5});
  await page.mouse.up();
  expect(await longitude()).toBe(tapped);
  await button(page, 'Use the centre of the map').click();
  expect(await longitude()).toBeGreaterThan(tapped);
  await inspect(page, 'position-picker');
  expect(elsewhere).toEqual([]);
});
