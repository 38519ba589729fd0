import i18next from 'i18next';
import {createRoot} from 'react-dom/client';
import {buildApp} from '../App';
import {createBackend} from '../services/backend';
import {openVirtualComputers} from './virtualComputers';
import {mountPanel} from './panel';
import {isDemo, standInAuthenticator} from './standInSignIn';

const showLanguage = (): void => {
  document.documentElement.lang = i18next.language;
};
showLanguage();
i18next.on('languageChanged', showLanguage);

openVirtualComputers().then(virtualComputers => {
  globalThis.virtualComputers = virtualComputers;
  const App = buildApp({
    link: virtualComputers.link,
    backend: createBackend(window.location.origin),
    ...(isDemo() && {authenticator: standInAuthenticator}),
  });
  createRoot(document.getElementById('app') as HTMLElement).render(<App />);
  mountPanel(virtualComputers);
});
