import {chromium} from '@playwright/test';
import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const onPath = () =>
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
    )
    .find(existsSync);

/** CHROMIUM, else one on the PATH, else Playwright's own, installed if need be. */
export const launchOptions = () => {
  const executablePath =
    process.env.CHROMIUM ?? onPath() ?? chromium.executablePath();
  if (!existsSync(executablePath)) {
    execSync('npx playwright install chromium', {stdio: 'inherit'});
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
};
