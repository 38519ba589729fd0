import {z} from 'zod';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import type {Settings} from '../settings';

const file = {method: 'GET', access: 'signIn', reply: z.unknown()} as const;

/** The files by which iOS and Android let the app use this domain's passkeys and open its profile links. */
export const serveAssociations = (serve: Serve, settings: Settings): void => {
  const {APPLE_TEAM_ID, APPLE_BUNDLE_ID} = settings;
  const {ANDROID_PACKAGE, ANDROID_CERT_SHA256} = settings;

  serve(
    {...file, path: '/.well-known/apple-app-site-association'},
    async () => {
      if (!APPLE_TEAM_ID || !APPLE_BUNDLE_ID) {
        const detail = 'Set APPLE_TEAM_ID and APPLE_BUNDLE_ID';
        throw new Refusal(404, 'missing', detail);
      }
      const apps = [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`];
      return {
        webcredentials: {apps},
        applinks: {details: [{appIDs: apps, components: [{'/': '/profile'}]}]},
      };
    },
  );

  serve({...file, path: '/.well-known/assetlinks.json'}, async () => {
    if (!ANDROID_PACKAGE || ANDROID_CERT_SHA256.length === 0) {
      const detail = 'Set ANDROID_PACKAGE and ANDROID_CERT_SHA256';
      throw new Refusal(404, 'missing', detail);
    }
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ];
  });
};
