import {expect, test} from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {button, field, text} from './support/app';
import {heldBy} from './support/devices';
import {
  fromMenu,
  gasBox,
  gasesIn,
  openStarter,
  rename,
  tapGas,
} from './support/profiles';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

const clipboard = page =>
  page.evaluate(() => globalThis.navigator.clipboard.readText());

const paste = async (page, words) => {
  await page.evaluate(
    given => globalThis.navigator.clipboard.writeText(given),
    words,
  );
  await button(page, 'Paste').click();
};

/** Shares an analysed trimix, and ends on its QR code. */
const share = async page => {
  await openStarter(page, 'Trimix', ['handset']);
  await rename(page, 'Épave & 난파선');
  await tapGas(page, 2);
  await field(page, 'Gas 2 O₂ (%)').fill('49.6');
  await fromMenu(page, 'Share');
};

const backToProfiles = async page => {
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
};

const expectDraft = async page => {
  await expect(text(page, 'A shared profile, not yet saved')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Épave & 난파선'}),
  ).toBeVisible();
  await expect(gasBox(page, 1)).toContainText('Trimix 18/45');
  await expect(gasBox(page, 2)).toContainText(/^EAN49Decoat/);
  expect(gasesIn(await heldBy(page))).toEqual(['21/0 bottom 56']);
};

for (const colorScheme of ['light', 'dark']) {
  test(`a profile survives its QR code, read back from a ${colorScheme} screenshot`, async ({
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    await share(page);
    await expect(page.getByRole('img', {name: /^QR code/})).toBeVisible();
    await page.waitForTimeout(500);
    const {data, info} = await sharp(await page.screenshot())
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    const code = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
      inversionAttempts: 'dontInvert',
    });
    await backToProfiles(page);
    await paste(page, code.data);
    await expectDraft(page);
  });
}

test('a profile survives a chat’s text and line breaks, and a link that is cut short is refused', async ({
  page,
}) => {
  await share(page);
  await button(page, 'Copy').click();
  const message = await clipboard(page);
  expect(message).toMatch(/Trimix 18\/45 · Bottom · MOD\s67\sm/);
  await backToProfiles(page);

  await paste(page, message.slice(0, -12));
  await expect(text(page, 'The link is cut short')).toBeVisible();
  await button(page, 'Done').click();

  const wrapped = message.replace(/\S{40}/g, '$&\n');
  await paste(page, `[09:14] Tomorrow’s gases:\r\n${wrapped}\r\nSee you at 8!`);
  await expectDraft(page);
});
