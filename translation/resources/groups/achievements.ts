import type {AnyWording} from '../../wording';

export const en = {
  firstDive: 'First dive',
  dives10: '10 dives',
  dives50: '50 dives',
  dives100: '100 dives',
  deeperThan30m: 'First dive deeper than {{depth}}',
  bottomTime24h: '24 hours of bottom time',
} as const;

export const fr: AnyWording<typeof en> = {
  firstDive: 'Première plongée',
  dives10: '10 plongées',
  dives50: '50 plongées',
  dives100: '100 plongées',
  deeperThan30m: 'Première plongée au-delà de {{depth}}',
  bottomTime24h: '24 heures d’immersion',
};

export const es: AnyWording<typeof en> = {
  firstDive: 'Primera inmersión',
  dives10: '10 inmersiones',
  dives50: '50 inmersiones',
  dives100: '100 inmersiones',
  deeperThan30m: 'Primera inmersión a más de {{depth}}',
  bottomTime24h: '24 horas de tiempo de fondo',
};

export const it: AnyWording<typeof en> = {
  firstDive: 'Prima immersione',
  dives10: '10 immersioni',
  dives50: '50 immersioni',
  dives100: '100 immersioni',
  deeperThan30m: 'Prima immersione oltre i {{depth}}',
  bottomTime24h: '24 ore di immersione',
};

export const pt: AnyWording<typeof en> = {
  firstDive: 'Primeiro mergulho',
  dives10: '10 mergulhos',
  dives50: '50 mergulhos',
  dives100: '100 mergulhos',
  deeperThan30m: 'Primeiro mergulho a mais de {{depth}}',
  bottomTime24h: '24 horas de tempo de fundo',
};

export const de: AnyWording<typeof en> = {
  firstDive: 'Erster Tauchgang',
  dives10: '10 Tauchgänge',
  dives50: '50 Tauchgänge',
  dives100: '100 Tauchgänge',
  deeperThan30m: 'Erster Tauchgang tiefer als {{depth}}',
  bottomTime24h: '24 Stunden Tauchzeit',
};

export const ko: AnyWording<typeof en> = {
  firstDive: '첫 다이빙',
  dives10: '다이빙 10회',
  dives50: '다이빙 50회',
  dives100: '다이빙 100회',
  deeperThan30m: '{{depth}}보다 깊은 첫 다이빙',
  bottomTime24h: '누적 다이빙 24시간',
};
