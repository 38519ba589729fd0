import {expect} from '@playwright/test';

/** Screens below the top one stay in the page, hidden. */
export const text = (page, words, exact = false) =>
  page.getByText(words, {exact}).filter({visible: true});
export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});
export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});
export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).click();

/** Opens the app as a diver with a new, empty account. */
export const signIn = async (page, {units = 'metric'} = {}) => {
  await page.goto('/');
  await button(page, units).click();
  await expect(page.getByRole('tab', {name: 'Devices'})).toBeVisible();
};
