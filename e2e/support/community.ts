import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import sharp from 'sharp';
import {blank} from '../../__tests__/server/support/records';
import {apiOf, button, makerToken, openTab} from './app';
import {computerRow, row} from './devices';

/** Every test shares one server, so each names its own things. */
export const unique = name => `${name} ${randomUUID().slice(0, 6)}`;

export const asMaker = page => apiOf(page, makerToken);

export const card = (page, words) =>
  page.getByRole('article').filter({hasText: words, visible: true});

export const post = (user, fields) =>
  user.api('POST', '/posts', {id: randomUUID(), ...fields});

export const syncDive = async (user, fields) => {
  const updatedAt = new Date().toISOString();
  const record = {...blank.dive(fields), ownerId: user.id, updatedAt};
  await user.api('PUT', '/dives', {
    changes: [{kind: 'dive', id: record.id, updatedAt, record}],
  });
  return record;
};

export const picture = background =>
  sharp({create: {width: 400, height: 300, channels: 3, background}})
    .jpeg()
    .toBuffer();

export const addPhotos = async (page, count) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  const file = {
    name: 'reef.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture('teal'),
  };
  await (await chooser).setFiles(Array(count).fill(file));
};

/** Pairs the handset under a serial of its own, or under the one given. */
export const pairOwnHandset = async (
  page,
  serial = `H-${randomUUID().slice(0, 6).toUpperCase()}`,
) => {
  await page.evaluate(
    given =>
      globalThis.virtualComputers.computers.handset.update({serial: given}),
    serial,
  );
  await openTab(page, 'Devices');
  await button(page, 'Add device').click();
  await row(page, `Handset ${serial} Tap to pair`).click();
  await expect(computerRow(page, `Handset ${serial}`)).toBeVisible();
  return serial;
};
