import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';

export {makerToken} from './maker';

/** Screens below the top one stay in the page, hidden. */
export const text = (page, words, exact = false) =>
  page.getByText(words, {exact}).filter({visible: true});
export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});
export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});
export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).click();

/** Calls the API, and fails the test unless it answers 2xx. */
export const apiOf = (page, token) => async (method, path, data) => {
  const reply = await page.request.fetch(path, {
    method,
    data,
    headers: token ? {authorization: `Bearer ${token}`} : {},
  });
  expect(reply.ok(), await reply.text()).toBe(true);
  return reply.json();
};

/** Makes an account without opening the app. With `as`, finds that one again. */
export const createUser = async (
  page,
  {
    as = randomUUID(),
    name = 'Test diver',
    accountType = 'diver',
    experienceLevel = 'intermediate',
    units = 'metric',
    language = null,
  } = {},
) => {
  const {token, userId, user} = await apiOf(page)('POST', '/auth/passkey', {
    challenge: 'demo',
    credential: {standInUser: as},
  });
  const api = apiOf(page, token);
  if (!user) {
    await api('PUT', '/account', {
      displayName: name,
      accountType,
      experienceLevel,
      certCount: 3,
      units,
      language,
    });
  }
  return {id: userId, as, token, api};
};

/** From Welcome, opens a new, empty account, or again the one that `as` names. */
export const signIn = async (page, options = {}) => {
  const user = await createUser(page, options);
  await page.goto(`/?user=${user.as}`);
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('tab').first()).toBeVisible();
  return user;
};

export const signOut = async page => {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog').first(), 'Sign out').click();
  await expect(button(page, 'Sign in with a passkey')).toBeVisible();
};
