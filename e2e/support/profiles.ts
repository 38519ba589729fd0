import {expect} from '@playwright/test';
import {button, field, openTab, text} from './app';
import {row} from './devices';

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

/** The gases that are switched on, as "18/45 bottom 67". */
export const gasesIn = values =>
  [1, 2, 3, 4, 5]
    .filter(slot => values[`gas${slot}.enabled`])
    .map(slot =>
      ['o2', 'he', 'role', 'mod'].map(name => values[`gas${slot}.${name}`]),
    )
    .map(([o2, he, role, mod]) => `${o2}/${he} ${role} ${mod}`);
