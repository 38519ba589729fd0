import {expect} from '@playwright/test';
import axe from 'axe-core';
import {button, field, openTab, text} from './app';

export const diveRows = page => page.getByRole('button', {name: /\d\smin$/});
export const figure = (page, label) =>
  page.getByTestId(label).filter({visible: true});
export const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();

export const fill = async (page, fields) => {
  for (const [name, value] of Object.entries(fields)) {
    await field(page, name).fill(value);
  }
};

/** From the Logbook to the new dive's page. */
export const addDive = async (page, fields) => {
  await button(page, 'Add a dive').click();
  await fill(page, {
    'Maximum depth (m)': '18',
    'Duration (min)': '45',
    ...fields,
  });
  await button(page, 'Save').click();
  await expect(button(page, 'Share to community')).toBeVisible();
};

export const setLog = (page, dives) =>
  page.evaluate(
    given =>
      globalThis.virtualComputers.computers.handset.update({dives: given}),
    dives,
  );

/** From Device Detail to the Logbook. */
export const syncDives = async (page, report) => {
  await button(page, 'Sync dives').click();
  await expect(text(page, report)).toBeVisible();
  await button(page, 'Open the logbook').click();
  await expect(button(page, 'Add a dive')).toBeVisible();
};

export const openSimulator = async page => {
  await openTab(page, 'Devices');
  await page.getByRole('button', {name: /^Simulator/}).click();
  await expect(button(page, 'Play')).toBeVisible();
};

/** Until the page has loaded and stood still for a moment, or has moved for two seconds. */
export const settle = page =>
  page.evaluate(async () => {
    const {document, MutationObserver, requestAnimationFrame} = globalThis;
    const startMs = performance.now();
    let changedMs = startMs;
    const observer = new MutationObserver(
      () => (changedMs = performance.now()),
    );
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (let frames = 0; performance.now() - startMs < 2000; frames++) {
      await new Promise(requestAnimationFrame);
      // A spinner is a CSS animation, which changes no node.
      if (document.getAnimations().length > 0) {
        changedMs = performance.now();
      } else if (frames > 2 && performance.now() - changedMs > 100) {
        break;
      }
    }
    observer.disconnect();
  });

/** No serious axe finding in light or dark. With SCREENSHOTS set to a folder, it keeps pictures. */
export const inspect = async (page, name) => {
  const folder = process.env.SCREENSHOTS;
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.evaluate(axe.source);
  }
  for (const [colorScheme, width] of [
    ['dark', 320],
    ['light', 390],
  ]) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height: 844});
    // A sheet fades in, and axe would measure its contrast half way.
    await settle(page);
    if (folder) {
      await page.screenshot({path: `${folder}/${name}-${colorScheme}.png`});
    }
    const violations = await page.evaluate(
      async () =>
        (
          await globalThis.axe.run({
            resultTypes: ['violations'],
            // It is slow, and never more than moderate.
            rules: {region: {enabled: false}},
          })
        ).violations,
    );
    expect(
      violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `${name} ${colorScheme} ${id}: ${nodes[0].html}`),
    ).toEqual([]);
  }
};
