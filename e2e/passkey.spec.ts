import {expect, test} from '@playwright/test';
import {spawnServer} from '../__tests__/server/support/process';
import {button, field, openApp, openTab, signOut, text} from './support/app';

test('against the production server, a second passkey opens the account after the first is lost and deleted', async ({
  page,
}, {outputDir}) => {
  const server = spawnServer('server/main.ts', {
    DATA_DIR: outputDir,
    WEB_DIR: 'dist/web',
  });
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    const addAuthenticator = () =>
      devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
          protocol: 'ctap2',
          transport: 'internal',
          hasResidentKey: true,
          hasUserVerification: true,
          isUserVerified: true,
        },
      });
    const first = await addAuthenticator();
    // Naming a user, as in the demo, gets nobody in.
    await openApp(page, `${await server.address}/?user=anyone`);
    await button(page, 'Sign in with a passkey').click();
    await expect(text(page, 'That sign-in was not accepted')).toBeVisible();

    await button(page, 'New here? Create a passkey').click();
    await field(page, 'Display name').fill('Passkey diver');
    await button(page, 'Start my logbook').click();
    await openTab(page, 'Profile');
    await button(page, 'Add a passkey').click();
    await expect(text(page, 'already holds a passkey')).toBeVisible();
    await devTools.send('WebAuthn.removeVirtualAuthenticator', first);
    await addAuthenticator();
    await button(page, 'Add a passkey').click();
    await expect(text(page, 'Add a second way')).toHaveCount(0);
    await button(page, 'Delete passkey 1').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'Add a second way')).toBeVisible();
    await expect(button(page, 'Delete passkey 1')).toHaveCount(0);
    await signOut(page);

    await button(page, 'Sign in with a passkey').click();
    await openTab(page, 'Profile');
    await expect(text(page, 'Passkey diver', true)).toBeVisible();
    await expect(text(page, 'Everything is saved on the server')).toBeVisible();
  } finally {
    await server.stop();
  }
});
