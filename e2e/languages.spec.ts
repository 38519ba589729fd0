import {expect, test} from '@playwright/test';
import {translations} from '../translation/resources';
import {button, field, openApp, openTab, signIn, text} from './support/app';
import {row} from './support/devices';
import {cutOff, doubleText} from './support/fit';

const settings = [
  ...Object.keys(translations).map(language => ({
    language,
    width: 320,
    percent: 100,
  })),
  {language: 'en', width: 390, percent: 200},
];

for (const {language, width, percent} of settings) {
  const words = translations[language];
  test(`nothing is cut off in ${language}, ${width} pt wide, with text at ${percent}%`, async ({
    page,
  }) => {
    const look = async name => {
      await page.waitForTimeout(300);
      if (percent === 200) {
        await doubleText(page);
      }
      if (process.env.SCREENSHOTS) {
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${language}${percent}-${name}.png`,
        });
      }
      expect.soft(await cutOff(page), name).toEqual([]);
    };
    const {common, devices, profiles} = words;
    await page.setViewportSize({width, height: 844});
    await signIn(page, {language});
    await openTab(page, common.tabs.devices);
    await button(page, devices.add).click();
    await look('scan');
    await row(page, 'Handset H-2041').click();
    await row(page, /H-2041.*%/).waitFor();
    await look('devices');
    await row(page, words.fill.title).click();
    await page.keyboard.type('39,5');
    await look('fill');
    await button(page, common.back).click();
    await button(page, common.unsaved.discard).click();
    await row(page, /H-2041.*%/).click();
    await look('device');
    await button(page, devices.settings).click();
    await look('settings');
    await button(page, common.back).click();

    await button(page, profiles.title).click();
    await button(page, profiles.create).click();
    await row(page, profiles.starterHints.trimix).click();
    await look('builder');
    await field(page, `${profiles.plannedDepth} (m)`).fill('70');
    await look('warning');
    await field(page, `${profiles.plannedDepth} (m)`).fill('60');
    await page.getByRole('group').first().getByRole('button').first().click();
    await look('gas');
    await row(page, profiles.limits).click();
    await look('limits');
    await button(page, profiles.menu).click();
    await button(page, profiles.share).click();
    await look('share');
    await button(page, common.back).click();
    await button(page, profiles.saveAndPush).click();
    await expect(text(page, words.push.analyse)).toBeVisible();
    await look('result');
    await button(page, common.done).click();
    await look('profiles');
    await button(page, common.back).click();

    await button(page, devices.syncDives).click();
    await button(page, words.diveImport.openLogbook).click();
    await look('logbook');
    await page.getByRole('button', {name: /10:05/}).click();
    await look('dive');
    for (const tab of ['community', 'gear', 'account']) {
      await openTab(page, common.tabs[tab]);
      await look(tab);
    }
    await openTab(page, common.tabs.gear);
    await button(page, words.gear.add).click();
    await look('gear-editor');
    await button(page, common.back).click();
    await openTab(page, common.tabs.logbook);
    await button(page, common.edit).click();
    await look('dive-editor');
    await page.reload();
    await button(page, words.progress.title).click();
    await look('progress');
    await openTab(page, common.tabs.devices);
    await row(page, devices.simulatorHint).click();
    await look('simulator');
  });
}

test.describe('on a German phone', () => {
  test.use({locale: 'de-AT'});

  test('the app follows the system until Welcome’s picker overrides it', async ({
    page,
  }) => {
    await openApp(page, '/');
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
