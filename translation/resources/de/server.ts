export const server = {
  failure: {
    badRequest:
      'Der Server hat das abgelehnt, weil ein Wert außerhalb seiner Grenzen liegt.',
    tooLarge: 'Das ist größer, als der Server annimmt.',
    tooFrequent:
      'Das war zu viel auf einmal. Warte eine Minute und versuche es erneut.',
    notAnImage: 'Der Server konnte dieses Foto nicht lesen. Wähle ein anderes.',
    notYourPhoto: 'Du kannst nur eigene Fotos anhängen.',
    quotaExceeded:
      'Der Speicher deines Kontos ist voll. Lösche Tauchgänge oder Beiträge, um Platz zu schaffen.',
    serverFull:
      'Der Server hat keinen Speicherplatz mehr. Versuche es später erneut.',
  },
} as const;
