import {expect, test} from '@playwright/test';
import {listedDives, realDives} from '../__tests__/support/dives';
import {sampleDives} from '../virtual/sampleDives';
import {button, openTab, signIn, text} from './support/app';
import {openComputer, pair, setFaults} from './support/devices';
import {
  choose,
  diveRows,
  figure,
  inspect,
  setLog,
  syncDives,
} from './support/logbook';

test.beforeEach(async ({page}) => {
  await signIn(page);
  await pair(page);
  await openComputer(page);
});

const chart = page => page.getByRole('img', {name: /^Depth chart/});

test('check 4: three dives import with charts, and a second sync adds none', async ({
  page,
}) => {
  await syncDives(page, '3 new dives imported.');
  await expect(diveRows(page)).toHaveCount(3);
  await inspect(page, 'logbook');
  for (const number of [1, 2, 3]) {
    await diveRows(page)
      .filter({hasText: new RegExp(`^${number}\\D`)})
      .click();
    await expect(chart(page)).toBeVisible();
    await expect(page.getByTestId('temperature-line')).toBeVisible();
    if (number === 2) {
      await expect(figure(page, 'Surface interval')).toContainText(
        '2 h 53 min',
      );
    }
    if (number === 3) {
      await expect(text(page, 'Switch to EAN50')).toBeVisible();
      await inspect(page, 'detail');
    }
    await button(page, 'Back').click();
  }
  await expect(
    diveRows(page).filter({hasText: 'May 23, 2026 9:30 AM'}),
  ).toBeVisible();
  await openTab(page, 'Devices');
  await expect(text(page, 'Never', true)).toHaveCount(0);
  await syncDives(page, 'No new dives.');
  await expect(diveRows(page)).toHaveCount(3);
});

test('check 5: a link dropped after dive 2 keeps 2, and the next sync brings only dive 3', async ({
  page,
}) => {
  await setFaults(page, {dropAfterDives: 2});
  await button(page, 'Sync dives').click();
  await expect(
    text(page, 'Stopped at step 2 / 3: Transfer dives'),
  ).toBeVisible();
  await expect(text(page, '2 dives were kept')).toBeVisible();
  await inspect(page, 'import-failed');
  await button(page, 'Close').click();
  await openTab(page, 'Logbook');
  await expect(diveRows(page)).toHaveCount(2);

  await setFaults(page, {});
  await page.evaluate(() => {
    globalThis.asked = [];
    globalThis.virtualComputers.computers.handset.onRequest = request =>
      globalThis.asked.push(request);
  });
  await openTab(page, 'Devices');
  await syncDives(page, '1 new dive imported.');
  await expect(diveRows(page)).toHaveCount(3);
  const asked = await page.evaluate(() => globalThis.asked);
  expect(asked.filter(({op}) => op === 'listDives')).toEqual([
    {op: 'listDives', since: 1},
    {op: 'listDives', since: -1},
  ]);
});

test('a broken dive is reported and the others import', async ({page}) => {
  const dives = sampleDives('handset');
  dives[1].samples.fill([200, 900], 20, 60);
  await setLog(page, dives);
  await button(page, 'Sync dives').click();
  await expect(text(page, '2 new dives imported.')).toBeVisible();
  await expect(text(page, 'It has an impossible depth.')).toBeVisible();
  await inspect(page, 'import-done');
});

test('real dives draw, and show their metrics', async ({page}) => {
  const real = realDives();
  test.skip(real.length === 0, 'REFERENCE_DIR holds no dives');
  await setLog(
    page,
    real.map(({listed}) => listed),
  );
  await syncDives(page, `${real.length} new dives imported.`);
  const oldestFirst = real.sort((a, b) =>
    a.listed.start.localeCompare(b.listed.start),
  );
  for (const [place, {name, expected}] of oldestFirst.entries()) {
    await diveRows(page)
      .filter({hasText: new RegExp(`^${place + 1}\\D`)})
      .click();
    await expect(chart(page)).toBeVisible();
    await expect(page.getByTestId('depth-curve')).not.toHaveAttribute(
      'points',
      /NaN/,
    );
    await expect(figure(page, 'Average depth')).toContainText(
      String(Math.round(expected.avgDepthM * 10) / 10),
    );
    if (process.env.SCREENSHOTS) {
      await chart(page).screenshot({
        path: `${process.env.SCREENSHOTS}/real-${name}.png`,
      });
    }
    await button(page, 'Back').click();
  }
});

test('a long logbook draws only the rows in view, also while it is covered', async ({
  page,
}) => {
  const drawn = page.getByText(/, 2020 /);
  await setLog(page, listedDives(300));
  await syncDives(page, '300 new dives imported.');
  const newest = diveRows(page).filter({hasText: /^300\D/});
  await expect(newest).toBeInViewport();
  await newest.click();
  await expect(chart(page)).toBeVisible();
  expect(await drawn.count()).toBeLessThan(60);
  await button(page, 'Back').click();
  await expect(newest).toBeInViewport();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  await expect(newest).not.toBeInViewport();
  await button(page, 'Filters').click();
  await choose(page, 'Computer');
  await button(page, 'Apply filters').click();
  await expect(newest).toBeInViewport();
});
