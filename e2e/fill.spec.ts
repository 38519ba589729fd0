import {expect, test} from '@playwright/test';
import {button, field, text} from './support/app';
import {heldBy, row, setFaults, typeFill} from './support/devices';
import {
  diveCard,
  expectVerified,
  gasesIn,
  openStarter,
} from './support/profiles';

const handsets = ['handset', 'olderHandset'];

const gasesOn = (page, computers) =>
  Promise.all(computers.map(async name => gasesIn(await heldBy(page, name))));

const pushAndReturn = async page => {
  await row(page, /^Push to/).click();
  await expectVerified(page);
  await button(page, 'Done').click();
};

test('a liveaboard day: four fills reach both computers, and the plan stays as it was', async ({
  page,
}) => {
  await openStarter(page, 'Nitrox', handsets);
  await button(page, 'Save and push').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await typeFill(page, '31,6');
  await expect(page.getByTestId('fill-mod')).toHaveText('34 m');
  await pushAndReturn(page);
  await expect(diveCard(page)).toContainText(
    /EAN31MOD\s34\smanalysed 31.6% at/,
  );

  await setFaults(page, {outOfRange: true}, 'olderHandset');
  await typeFill(page, '33.1');
  await button(page, 'Push to 2 computers').click();
  await expect(diveCard(page)).toContainText('EAN33');
  await button(page, 'Cancel').click();
  await button(page, 'Done').click();
  await expect(diveCard(page)).toContainText(
    /^The computers differ.*H-0312 holds EAN31, Handset H-2041 holds EAN33/,
  );

  await setFaults(page, {}, 'olderHandset');
  await page.reload();
  await page.getByRole('tab', {name: 'Devices'}).click();
  await typeFill(page, '39.5');
  await expect(button(page, 'Push to 2 computers')).toBeDisabled();
  await button(page, 'Plan 25 m').click();
  await pushAndReturn(page);
  expect(await gasesOn(page, handsets)).toEqual([
    ['39/0 bottom 25'],
    ['39/0 bottom 25'],
  ]);

  await button(page, 'New fill').click();
  await button(page, 'Air').click();
  await pushAndReturn(page);
  expect(await gasesOn(page, handsets)).toEqual([
    ['21/0 bottom 56'],
    ['21/0 bottom 56'],
  ]);
  await button(page, 'Profiles').click();
  await expect(row(page, /^EAN32 to 30/)).toBeVisible();
});

test('a trimix day: a lost gas stays off when the plan is pushed again over the fill', async ({
  page,
}) => {
  await openStarter(page, 'Trimix', handsets);
  await button(page, 'Save and push').click();
  await pushAndReturn(page);
  await button(page, 'Back').click();
  await typeFill(page, '18.4');
  await field(page, 'Gas 1 He (%)').fill('43');
  await field(page, 'Gas 2 O₂ (%)').fill('49,2');
  await page.getByRole('switch', {name: 'Carried: Oxygen'}).click();
  await pushAndReturn(page);

  await button(page, 'Profiles').click();
  await row(page, /^Push Trimix/).click();
  await button(page, 'Push to 2 computers').click();
  await expect(text(page, 'It holds today’s fill')).toHaveCount(2);
  await button(page, 'Keep the fill').click();
  await expectVerified(page);
  expect(await gasesOn(page, handsets)).toEqual([
    ['18/43 bottom 66', '49/0 deco 21'],
    ['18/43 bottom 66', '49/0 deco 18'],
  ]);
});

test('a rebreather day: one fill of diluent and bailout reaches three computers', async ({
  page,
}) => {
  const worn = ['rebreather', ...handsets];
  await openStarter(page, 'Rebreather', worn);
  await button(page, 'Save and push').click();
  await pushAndReturn(page);
  await button(page, 'Back').click();
  await page.setViewportSize({width: 320, height: 568});
  await typeFill(page, '20,4');
  await field(page, 'Gas 2 O₂ (%)').fill('21.8');
  await pushAndReturn(page);
  await expect(diveCard(page).getByText('Verified')).toBeInViewport();
  for (const gases of await gasesOn(page, worn)) {
    expect(gases.slice(0, 2)).toEqual(['20/35 diluent 58', '21/35 bailout 54']);
  }
});
