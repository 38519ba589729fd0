export const sync = {
  sync: {
    title: 'Sauvegarde et synchro',
    now: 'Synchroniser',
    upToDate: 'Tout est enregistré sur le serveur.',
    lastSync: 'Dernière synchro',
    waiting_one:
      '{{count}} modification attend d’être envoyée depuis ce téléphone.',
    waiting_other:
      '{{count}} modifications attendent d’être envoyées depuis ce téléphone.',
    noneWaiting: 'Aucune modification n’attend d’être envoyée.',
    parked_one:
      '{{count}} modification a été refusée et reste uniquement sur ce téléphone. Corrigez-la ou réessayez.',
    parked_other:
      '{{count}} modifications ont été refusées et restent uniquement sur ce téléphone. Corrigez-les ou réessayez.',
    item: {
      dive: 'Plongée\u00a0: {{name}}',
      photo: 'Photo d’une plongée\u00a0: {{name}}',
      gear: 'Matériel\u00a0: {{name}}',
      profile: 'Configuration\u00a0: {{name}}',
      device: 'Ordinateur\u00a0: {{name}}',
      deleted: 'Un élément supprimé',
    },
    setAside_one:
      '{{count}} élément a été enregistré par une version plus récente de l’app. Mettez l’app à jour pour le voir dans son état actuel.',
    setAside_other:
      '{{count}} éléments ont été enregistrés par une version plus récente de l’app. Mettez l’app à jour pour les voir dans leur état actuel.',
  },
  photos: {
    add: 'Ajouter des photos',
    count: 'Photos\u00a0: {{total}} sur {{max}}',
    photo: 'Photo',
    numbered: 'Photo {{number}} sur {{total}}',
    remove: 'Retirer la photo {{number}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    missing: 'Non chargée',
    full: 'La limite est de {{max}} photos. Retirez-en une pour en ajouter une autre.',
    overLimit_one:
      'La limite est de {{max}} photos\u00a0: {{count}} n’a donc pas été ajoutée.',
    overLimit_other:
      'La limite est de {{max}} photos\u00a0: {{count}} n’ont donc pas été ajoutées.',
    unreadable_one:
      '{{count}} fichier n’a pas pu être lu comme photo et n’a pas été ajouté.',
    unreadable_other:
      '{{count}} fichiers n’ont pas pu être lus comme photos et n’ont pas été ajoutés.',
    pending: 'En route',
  },
  failure: {
    storeFailed:
      'Le téléphone n’a pas pu enregistrer ces données. Libérez de l’espace et réessayez.',
    storeTooNew:
      'Vos données ont été enregistrées par une version plus récente de Dive Logging. Mettez l’app à jour pour les ouvrir.',
    recordUnreadable:
      'Certaines données de ce téléphone sont illisibles. Celles dont le serveur a une copie sont restaurées dès que vous êtes en ligne.',
    recordInvalid:
      'Enregistrement impossible, car une valeur est hors limites.',
    recordDeleted:
      'Cet élément a été supprimé, peut-être sur un autre téléphone.',
    offline: 'Vous êtes hors ligne',
    serverUnreachable:
      'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    signedOut:
      'Veuillez vous reconnecter. Votre carnet et vos modifications non envoyées sont conservés sur ce téléphone.',
    missing: 'Cet élément n’est plus disponible.',
    photosOverLimit:
      'Avec les photos de votre autre téléphone, cette plongée en compte trop. Retirez-en sur l’un des deux, puis réessayez.',
    photoUnreadable:
      'Cette photo n’a pas pu être lue. Choisissez-en une autre.',
    photoPermission:
      'L’app n’est pas autorisée à ouvrir vos photos. Autorisez-la dans les réglages système.',
    photoPending:
      'Cette photo est encore en route depuis le téléphone qui l’a ajoutée.',
    accountDeleted:
      'Le compte a été supprimé sur un autre téléphone. Son carnet a donc aussi été effacé de celui-ci.',
  },
} as const;
