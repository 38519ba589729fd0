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

/** In the page: covers each tapped spot for as long as the app ignores a second tap there. */
const coverTappedSpots = () =>
  globalThis.addEventListener(
    'click',
    ({clientX, clientY, detail}) => {
      if (detail > 0 && !globalThis.tapsTwice) {
        const cover = globalThis.document.createElement('div');
        cover.style = `position: fixed; z-index: 99999; width: 50px; height: 50px; left: ${clientX - 25}px; top: ${clientY - 25}px`;
        globalThis.document.body.append(cover);
        setTimeout(() => cover.remove(), 510);
      }
    },
    true,
  );

/** Playwright waits while a spot is covered, so a test pauses as a diver does. */
export const openApp = async (page, path) => {
  await page.addInitScript(coverTappedSpots);
  await page.goto(path);
};

/** A wet finger's double tap: the second lands on whatever is there by then. */
export const tapTwice = async target => {
  const page = target.page();
  await page.evaluate(() => (globalThis.tapsTwice = true));
  await target.click({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  for (const pauseMs of [200, 0]) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(pauseMs);
  }
  await page.waitForTimeout(510);
  await page.evaluate(() => (globalThis.tapsTwice = false));
};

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
  await openApp(page, `/?user=${user.as}`);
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
