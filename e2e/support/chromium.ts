import {chromium} from '@playwright/test';
import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** The headless shell draws no window, so it is the quickest. */
const onPath = () =>
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
    )
    .find(existsSync);

const unusedFeatures = [
  // These cost each test a second of CPU, for windows that it never sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it repeats what matters of that.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'Translate',
];

/** CHROMIUM, else one on the PATH, else Playwright's own, installed if need be. */
export const launchOptions = () => {
  const executablePath =
    process.env.CHROMIUM ?? onPath() ?? chromium.executablePath();
  if (!existsSync(executablePath)) {
    execSync('npx playwright install chromium', {stdio: 'inherit'});
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${unusedFeatures}`,
    ],
  };
};
