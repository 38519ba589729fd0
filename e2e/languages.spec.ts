import {expect, test} from '@playwright/test';
import {translations} from '../translation/resources';
import {button, field, openTab, signIn, text} from './support/app';
import {row} from './support/devices';

/** Words that leave the screen or their own box. A strip that scrolls sideways may run on. */
const cutOff = page =>
  page.evaluate(() => {
    const {document, innerWidth, getComputedStyle} = globalThis;
    const scrollsSideways = box =>
      box &&
      (getComputedStyle(box).overflowX === 'auto' ||
        scrollsSideways(box.parentElement));
    return [
      ...document.querySelectorAll('#app [dir=auto], [role=dialog] [dir=auto]'),
    ]
      .filter(
        box =>
          box.checkVisibility() &&
          !box.closest('[aria-hidden=true]') &&
          !box.matches('input, textarea'),
      )
      .filter(box => {
        const {left, right} = box.getBoundingClientRect();
        return (
          box.scrollWidth > box.clientWidth + 1 ||
          ((left < -1 || right > innerWidth + 1) && !scrollsSideways(box))
        );
      })
      .map(box => box.textContent);
  });

for (const [language, words] of Object.entries(translations)) {
  test(`nothing is cut off at 320 pt in ${language}`, async ({page}) => {
    const look = async name => {
      await page.waitForTimeout(300);
      if (process.env.SCREENSHOTS) {
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${language}-${name}.png`,
        });
      }
      expect.soft(await cutOff(page), name).toEqual([]);
    };
    const {common, devices, profiles} = words;
    await page.setViewportSize({width: 320, height: 844});
    await signIn(page, {language});
    await openTab(page, common.tabs.devices);
    await button(page, devices.add).click();
    await look('scan');
    await row(page, 'Handset H-2041').click();
    await row(page, devices.holding.none).click();
    await look('device');
    await button(page, devices.settings).click();
    await look('settings');
    await button(page, common.back).click();

    await button(page, profiles.title).click();
    await button(page, profiles.create).click();
    await row(page, profiles.starterHints.trimix).click();
    await look('builder');
    await field(page, `${profiles.plannedDepth} (m)`).fill('70');
    await page
      .getByRole('group')
      .first()
      .evaluate(box => box.scrollIntoView());
    await look('gas');
    await field(page, `${profiles.plannedDepth} (m)`).fill('60');
    await button(page, profiles.saveAndPush).click();
    await expect(text(page, words.push.outcomes.verified.text)).toBeVisible();
    await look('result');
    await button(page, common.done).click();
    await look('profiles');
    await button(page, common.back).click();

    await button(page, devices.syncDives).click();
    await button(page, words.diveImport.openLogbook).click();
    await look('logbook');
    await row(page, words.logbook.noSite).click();
    await look('dive');
    for (const tab of ['community', 'gear', 'account']) {
      await openTab(page, common.tabs[tab]);
      await look(tab);
    }
  });
}

test.describe('on a German phone', () => {
  test.use({locale: 'de-AT'});

  test('the app follows the system until Welcome’s picker overrides it', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await page.getByRole('button', {name: /Deutsch/}).click();
    await page.getByText('한국어').click();
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
    await expect(
      page.getByRole('button', {name: /패스키/}).first(),
    ).toBeVisible();
  });
});
