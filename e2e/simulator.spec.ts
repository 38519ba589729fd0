import {expect, test} from '@playwright/test';
import {button, field, openApp, signIn, text} from './support/app';
import {row} from './support/devices';
import {
  choose,
  diveRows,
  figure,
  inspect,
  openSimulator,
} from './support/logbook';
import {
  fromMenu,
  newProfile,
  openProfiles,
  openStarter,
} from './support/profiles';

const savePracticeAsGuest = async page => {
  await openApp(page, '/');
  await button(page, 'Try dry-diving').click();
  await expect(text(page, 'Not for planning real dives')).toBeVisible();
  await button(page, 'Play').click();
  await expect(figure(page, 'depth')).toContainText(/18\sm/);
  await button(page, 'Save as practice dive').click();
  await expect(text(page, 'Practice', true)).toBeVisible();
};

test('check 8: a guest’s practice dive shows "Practice" and stays out of Progress', async ({
  page,
}) => {
  await savePracticeAsGuest(page);
  await expect(button(page, 'Share to community')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Save as practice dive').click();
  await expect(button(page, 'Delete dive')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Practice dives').click();
  await expect(diveRows(page)).toHaveText([/Practice/]);
  await expect(button(page, 'Add a dive')).toHaveCount(0);
  await button(page, 'Progress').click();
  await expect(figure(page, 'Dives')).toHaveText('Dives0');
  await expect(text(page, 'Not yet unlocked')).toHaveCount(6);
});

test('a changed setting sounds its alarm, and playing saves and pairs nothing', async ({
  page,
}) => {
  await signIn(page);
  await openSimulator(page);
  await inspect(page, 'simulator');
  await button(page, 'Change settings').click();
  await page.getByRole('switch', {name: 'Depth alarm'}).click();
  await page
    .getByRole('textbox', {name: /^(Depth alarm|Alarm depth).*\(m\)/i})
    .fill('15');
  await inspect(page, 'simulator-settings');
  await button(page, 'Apply settings').click();
  await button(page, 'Play').click();
  await expect(text(page, 'Depth alarm', true)).toBeVisible();
  await button(page, 'Pause').click();
  const paused = await figure(page, 'time').textContent();
  await page.waitForTimeout(500);
  await expect(figure(page, 'time')).toHaveText(paused);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', {name: /Battery/})).toHaveCount(0);
  await page.reload();
  await expect(text(page, 'No dives yet')).toBeVisible();
});

test('a saved profile leaves typed waypoints until asked, and a waypoint out of order stops the dive', async ({
  page,
}) => {
  await signIn(page);
  await openProfiles(page);
  await newProfile(page, 'Trimix');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openSimulator(page);
  const depth = field(page, 'Waypoint 1: Depth (m)');
  await depth.fill('23');
  await button(page, 'Try a saved profile').click();
  await row(page.getByRole('dialog'), /^Trimix/).click();
  await expect(text(page, 'now runs “Trimix')).toBeVisible();
  await expect(depth).toHaveValue('23');
  await inspect(page, 'simulator-profile');
  await button(page, 'Replace my waypoints with its dive').click();
  await expect(depth).toHaveValue('60');
  await field(page, 'Waypoint 2: Dive time (min)').fill('1');
  await expect(text(page, 'Must be later')).toBeVisible();
  await expect(button(page, 'Save as practice dive')).toBeDisabled();
  await inspect(page, 'simulator-waypoints');
});

test('Try in Simulator dives an unsaved trimix to its planned depth, and comes up on its deco gases', async ({
  page,
}) => {
  await openStarter(page, 'Trimix');
  await fromMenu(page, 'Try in Simulator');
  await expect(field(page, 'Waypoint 1: Depth (m)')).toHaveValue('60');
  await choose(page, '300×');
  await button(page, 'Play').click();
  await expect(figure(page, 'gas')).toContainText('Trimix 18/45');
  await expect(figure(page, 'gas')).toContainText('Oxygen', {timeout: 20_000});
  await button(page, 'Pause').click();
  await expect(text(page, 'Above the ceiling')).toHaveCount(0);
  await inspect(page, 'simulator-deco');
});
