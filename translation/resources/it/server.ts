export const server = {
  failure: {
    badRequest:
      'Il server ha rifiutato la richiesta, perché un valore è fuori dai limiti.',
    tooLarge: 'Le dimensioni superano quelle accettate dal server.',
    tooFrequent: 'Troppe richieste in una volta. Attendi un minuto e riprova.',
    notAnImage:
      'Il server non ha potuto leggere questa foto. Scegline un’altra.',
    notYourPhoto: 'Puoi allegare solo le tue foto.',
    quotaExceeded:
      'Lo spazio del tuo account è esaurito. Elimina immersioni o post per liberarne.',
    serverFull: 'Il server ha esaurito lo spazio. Riprova più tardi.',
  },
} as const;
