import {expect} from '@playwright/test';
import {button, field, openTab, text} from './app';
import {row} from './devices';

export {gasesIn} from '../../__tests__/faults/push/orders';

export const gasBox = (page, number) =>
  page.getByRole('group', {name: `Gas ${number}`, exact: true});
export const sheet = page => page.getByRole('dialog');

/** From the Devices list to the list of profiles. */
export const openProfiles = async page => {
  await openTab(page, 'Devices');
  await row(page, /^Profiles/).click();
};

export const newProfile = async (page, starter) => {
  await button(page, 'New profile').click();
  await sheet(page)
    .getByRole('button', {name: new RegExp(`^${starter}`)})
    .click();
  await expect(field(page, 'Name')).toBeVisible();
};

export const addGas = async (page, number, mix) => {
  await button(page, 'Add gas').click();
  await button(gasBox(page, number), mix).click();
};

export const includeSettings = async (page, ...names) => {
  await button(page, 'Choose settings').click();
  for (const name of names) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
  await button(page, 'Done').click();
};

export const expectVerified = page =>
  expect(text(page, 'holds exactly what was sent')).toBeVisible();
