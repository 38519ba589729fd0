import {expect} from '@playwright/test';
import {button, openTab} from './app';

/** What each virtual computer advertises, and what the app then calls it. */
export const computers = {
  handset: {advert: 'Handset H-2041', name: 'Handset H-2041'},
  hud: {advert: 'HUD U-0773', name: 'Head-up display U-0773'},
  rebreather: {advert: 'Rebreather R-0158', name: 'Rebreather R-0158'},
  olderHandset: {advert: 'Handset H-0312', name: 'Handset H-0312'},
};

export const row = (page, start) =>
  page.getByRole('button', {name: start}).first();

/** A paired computer's row on the Devices list. */
export const computerRow = (page, name) =>
  row(page, new RegExp(`^${name} .*Firmware`));

/** Pairs a virtual computer, and ends on the Devices list. */
export const pair = async (page, computer = 'handset') => {
  await openTab(page, 'Devices');
  await button(page, 'Add device').click();
  await row(page, `${computers[computer].advert} Tap to pair`).click();
  await expect(computerRow(page, computers[computer].name)).toBeVisible();
};

/** From the Devices list to Device Detail. */
export const openComputer = (page, computer = 'handset') =>
  computerRow(page, computers[computer].name).click();

export const heldBy = (page, computer = 'handset') =>
  page.evaluate(
    name => globalThis.virtualComputers.computers[name].state.values,
    computer,
  );

export const setFaults = (page, faults, computer = 'handset') =>
  page.evaluate(
    ([name, given]) => {
      globalThis.virtualComputers.computers[name].faults = given;
      globalThis.virtualComputers.computers[name].update({});
    },
    [computer, faults],
  );

export const changeByHand = (page, values) =>
  page.evaluate(changed => {
    const {handset} = globalThis.virtualComputers.computers;
    handset.update({values: {...handset.state.values, ...changed}});
  }, values);

/** From the Devices list: opens New fill, and types into the field that has the focus. */
export const typeFill = async (page, analysis) => {
  await button(page, 'New fill').click();
  await expect(page.locator('input:focus')).toBeVisible();
  await page.keyboard.type(analysis);
};
