import 'intl-pluralrules';
import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/ko';
import 'moment/locale/pt';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {languages, type Language} from '../models';
import {translations} from './resources';
import type {en} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const systemLanguage = (): Language =>
  findBestLanguageTag(languages)?.languageTag ?? 'en';

i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    languages.map(language => [
      language,
      {translation: translations[language]},
    ]),
  ),
  lng: systemLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: {escapeValue: false},
});
moment.locale(i18next.language);

/** Null follows the system. */
export const applyLanguage = (chosen: Language | null): void => {
  const language = chosen ?? systemLanguage();
  if (language !== i18next.language) {
    moment.locale(language);
    i18next.changeLanguage(language);
  }
};
