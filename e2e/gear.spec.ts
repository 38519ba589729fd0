import {expect, test} from '@playwright/test';
import moment from 'moment';
import {button, field, openTab, signIn, text} from './support/app';
import {choose, fill, inspect} from './support/logbook';

const addGear = async (page, fields) => {
  await button(page, 'Add gear').click();
  await fill(page, {'Service interval (months)': '12', ...fields});
};
const ago = (...span) =>
  moment()
    .subtract(...span)
    .format('YYYY-MM-DD');

test.beforeEach(async ({page}) => {
  await signIn(page);
  await openTab(page, 'Gear');
});

test('check 10: gear serviced 13 months ago on a 12-month interval is due', async ({
  page,
}) => {
  await addGear(page, {
    Brand: 'Sample',
    Model: 'R1',
    'Last service': ago(13, 'months'),
  });
  await inspect(page, 'gear-editor');
  await button(page, 'Save').click();
  await expect(text(page, 'Service due', true)).toBeVisible();

  await addGear(page, {
    'Serial number': 'C-77',
    'Purchase date': ago(350, 'days'),
  });
  await choose(page, 'Cylinder');
  await button(page, 'Save').click();
  await expect(text(page, 'Service due soon')).toBeVisible();
  await inspect(page, 'gear');

  await button(page, 'Serviced today: Sample R1').click();
  await button(page, 'Record the service').click();
  await expect(text(page, 'Service due', true)).toHaveCount(0);
});

test('an interval needs a date to count from, and gear can be deleted', async ({
  page,
}) => {
  await addGear(page, {});
  await button(page, 'Save').click();
  await expect(text(page, 'to count the interval from')).toBeVisible();
  await fill(page, {
    'Purchase date': '2025-06-01',
    'Last service': '2025-05-01',
  });
  await expect(text(page, 'lies before the purchase')).toBeVisible();
  await fill(page, {'Last service': ''});
  await field(page, 'Purchase date').fill(ago(0, 'days'));
  await expect(text(page, 'to count the interval from')).toHaveCount(0);
  await button(page, 'Save').click();
  await page.getByRole('button', {name: /^Regulator/}).click();
  await button(page, 'Delete gear').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No gear yet')).toBeVisible();
});
