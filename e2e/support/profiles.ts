import {expect} from '@playwright/test';
import {button, field, openTab, signIn} from './app';
import {pair, row} from './devices';

export {gasesIn} from '../../__tests__/faults/push/orders';

export const gasBox = (page, number) =>
  page.getByRole('group', {name: `Gas ${number}`, exact: true});

export const sheet = page => page.getByRole('dialog');

export const diveCard = (page, name = '') =>
  page.getByRole('group', {name: new RegExp(`^Dive card of ${name}`)});

/** The red warning in the footer. */
export const worstWarning = page => page.getByRole('alert').last();

/** From the Devices list to the list of profiles. */
export const openProfiles = async page => {
  await openTab(page, 'Devices');
  await button(page, 'Profiles').click();
};

export const newProfile = async (page, starter) => {
  await button(page, 'New profile').click();
  await sheet(page)
    .getByRole('button', {name: new RegExp(`^${starter}`)})
    .click();
  await expect(button(page, 'Save and push')).toBeVisible();
};

/** Signs in, pairs these computers, and opens a starter. */
export const openStarter = async (page, starter, paired = [], user = {}) => {
  const account = await signIn(page, user);
  for (const computer of paired) {
    await pair(page, computer);
  }
  await openProfiles(page);
  await newProfile(page, starter);
  return account;
};

/** Opens a gas, or closes it. */
export const tapGas = (page, number) =>
  gasBox(page, number).getByRole('button').first().click();

export const addGas = async (page, number, mix) => {
  await button(page, 'Add gas').click();
  await button(gasBox(page, number), mix).click();
};

export const openLimits = page => row(page, /^Limits/).click();

export const includeSettings = async (page, ...names) => {
  if (!(await button(page, 'Choose settings').isVisible())) {
    await row(page, /^Other settings/).click();
  }
  await button(page, 'Choose settings').click();
  for (const name of names) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
  await button(page, 'Done').click();
};

export const fromMenu = async (page, action) => {
  await button(page, 'Name and actions').click();
  await button(sheet(page).first(), action).click();
};

export const rename = async (page, name) => {
  await button(page, 'Name and actions').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Close').click();
};

export const expectVerified = async page => {
  await expect(button(page, 'Done')).toBeVisible();
  await expect(diveCard(page).first()).toContainText(
    /^Verified.* · read just now/,
  );
};
