export const server = {
  failure: {
    badRequest:
      'Le serveur a refusé la demande, car une valeur est hors limites.',
    tooLarge: 'La taille dépasse ce que le serveur accepte.',
    tooFrequent:
      'Trop de demandes à la fois. Attendez une minute et réessayez.',
    notAnImage:
      'Le serveur n’a pas pu lire cette photo. Choisissez-en une autre.',
    notYourPhoto: 'Vous ne pouvez joindre que vos propres photos.',
    quotaExceeded:
      'Le stockage de votre compte est plein. Supprimez des plongées ou des publications pour libérer de l’espace.',
    serverFull:
      'Le serveur n’a plus d’espace de stockage. Réessayez plus tard.',
  },
} as const;
