import {expect, test} from '@playwright/test';
import {button, field, openTab, signIn, tapTwice} from './support/app';

test('a second tap does not dismiss the tip that moves under the finger', async ({
  page,
}) => {
  await signIn(page);
  await openTab(page, 'Community');
  await button(page, 'Tips').click();
  const tips = button(page, 'Dismiss');
  await expect(tips.first()).toBeVisible();
  const count = await tips.count();
  await tapTwice(tips.first());
  await page.waitForTimeout(600);
  await expect(tips).toHaveCount(count - 1);
});

test('a second tap neither closes the sheet that opens nor presses the next screen’s button', async ({
  page,
}) => {
  await signIn(page);
  await openTab(page, 'Gear');
  await tapTwice(button(page, 'Add gear'));
  await page.waitForTimeout(600);
  await expect(field(page, 'Brand')).toBeVisible();

  await field(page, 'Brand').fill('Sample');
  await tapTwice(button(page, 'Back'));
  await page.waitForTimeout(600);
  await expect(button(page, 'Keep editing')).toBeVisible();
});
