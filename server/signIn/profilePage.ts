import type {FastifyInstance} from 'fastify';
import {languages, type Language} from '../../models';

/** What the link is, and the label of the link that opens the app. */
const wording: Record<Language, [string, string]> = {
  en: [
    'A diver shared gases and settings for a dive computer. Install the Dive Logging app, then open this link again.',
    'Open in the app',
  ],
  fr: [
    'Un plongeur a partagé des gaz et des réglages pour un ordinateur de plongée. Installez l’app Dive Logging, puis rouvrez ce lien.',
    'Ouvrir dans l’app',
  ],
  es: [
    'Alguien ha compartido gases y ajustes para un ordenador de buceo. Instala la app Dive Logging y vuelve a abrir este enlace.',
    'Abrir en la app',
  ],
  it: [
    'Un subacqueo ha condiviso gas e impostazioni per un computer subacqueo. Installa l’app Dive Logging, poi riapri questo link.',
    'Apri nell’app',
  ],
  pt: [
    'Alguém partilhou gases e definições para um computador de mergulho. Instale a app Dive Logging e volte a abrir esta ligação.',
    'Abrir na app',
  ],
  de: [
    'Jemand hat Gase und Einstellungen für einen Tauchcomputer geteilt. Installiere die App Dive Logging und öffne diesen Link erneut.',
    'In der App öffnen',
  ],
  ko: [
    '다이브 컴퓨터용 기체와 설정이 공유되었습니다. Dive Logging 앱을 설치한 뒤 이 링크를 다시 여세요.',
    '앱에서 열기',
  ],
};

// The profile is after the #, which only the browser sees. A chat app's own
// browser keeps https links to itself, but hands this scheme to the app.
const pageIn = (language: Language): string => `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Dive Logging</title>
<main style="font: 18px/1.5 system-ui; max-width: 30em; margin: auto; padding: 1em">
<h1>Dive Logging</h1>
<p>${wording[language][0]}</p>
<a href="divelogging://profile/" style="display: block; padding: 12px 0">${wording[language][1]}</a>
</main>
<script>document.links[0].href += location.hash.slice(1)</script>`;

/** Says what a shared profile's link is, where no app has taken it. */
export const serveProfilePage = (app: FastifyInstance): void => {
  app.get('/profile', ({headers}, reply) => {
    const [language = 'en'] = (headers['accept-language'] ?? '')
      .split(/[\s,;-]+/)
      .flatMap(word => languages.filter(known => known === word));
    return reply
      .type('text/html; charset=utf-8')
      .header('vary', 'accept-language')
      .send(pageIn(language));
  });
};
