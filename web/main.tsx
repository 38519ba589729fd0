import i18next from 'i18next';
import {createRoot} from 'react-dom/client';
import {buildApp} from '../App';
import {createBackend} from '../services/backend';
import {openFleet} from './fleet';
import {mountPanel} from './panel';
import {isDemo, standInAuthenticator} from './standInSignIn';

const showLanguage = (): void => {
  document.documentElement.lang = i18next.language;
};
showLanguage();
i18next.on('languageChanged', showLanguage);

openFleet().then(fleet => {
  globalThis.fleet = fleet;
  const App = buildApp({
    link: fleet.link,
    backend: createBackend(window.location.origin),
    ...(isDemo() && {authenticator: standInAuthenticator}),
  });
  createRoot(document.getElementById('app') as HTMLElement).render(<App />);
  mountPanel(fleet);
});
