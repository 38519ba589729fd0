import type {ServerVariant} from './build';
import {localUrl, serveWeb} from './http/web';
import type {Settings} from './settings';
import {appleIssuer, createApple} from './signIn/apple';
import {serveAssociations} from './signIn/associations';
import {createPasskeys} from './signIn/passkeys';
import {serveProfilePage} from './signIn/profilePage';
import {serveSignIn} from './signIn/routes';

/** Real sign-in only. No setting can move `appleAddress`; tests pass a mock's. */
export const production = (
  settings: Settings,
  appleAddress = appleIssuer,
): ServerVariant => {
  const apple = createApple(settings, appleAddress);
  return {
    name: 'production',
    revokeApple: apple?.revoke,
    install: async (serve, context, app) => {
      const publicUrl = (): URL =>
        new URL(settings.PUBLIC_URL ?? localUrl(app));
      serveSignIn(serve, context, createPasskeys(context, publicUrl), apple);
      serveAssociations(serve, settings);
      if (settings.WEB_DIR) {
        await serveWeb(app, settings.WEB_DIR);
      } else {
        serveProfilePage(app);
      }
    },
  };
};
