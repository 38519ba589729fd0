export const sync = {
  sync: {
    title: 'Backup und Sync',
    now: 'Synchronisieren',
    upToDate: 'Alles ist auf dem Server gespeichert.',
    lastSync: 'Zuletzt synchronisiert',
    waiting_one: '{{count}} Änderung wartet auf diesem Handy aufs Senden.',
    waiting_other: '{{count}} Änderungen warten auf diesem Handy aufs Senden.',
    noneWaiting: 'Keine Änderung wartet aufs Senden.',
    parked_one:
      '{{count}} Änderung wurde abgelehnt und bleibt nur auf diesem Handy. Bearbeite sie oder versuche es erneut.',
    parked_other:
      '{{count}} Änderungen wurden abgelehnt und bleiben nur auf diesem Handy. Bearbeite sie oder versuche es erneut.',
    item: {
      dive: 'Tauchgang: {{name}}',
      photo: 'Foto eines Tauchgangs: {{name}}',
      gear: 'Ausrüstung: {{name}}',
      profile: 'Profil: {{name}}',
      device: 'Computer: {{name}}',
      deleted: 'Ein gelöschter Eintrag',
    },
    setAside_one:
      '{{count}} Eintrag stammt aus einer neueren Version der App. Aktualisiere die App, um seinen aktuellen Stand zu sehen.',
    setAside_other:
      '{{count}} Einträge stammen aus einer neueren Version der App. Aktualisiere die App, um ihren aktuellen Stand zu sehen.',
  },
  photos: {
    add: 'Fotos hinzufügen',
    count: 'Fotos: {{total}} von {{max}}',
    photo: 'Foto',
    numbered: 'Foto {{number}} von {{total}}',
    remove: 'Foto {{number}} entfernen',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    missing: 'Nicht geladen',
    full: 'Erlaubt sind höchstens {{max}} Fotos. Entferne eines, um ein anderes hinzuzufügen.',
    overLimit_one:
      'Erlaubt sind höchstens {{max}} Fotos, daher wurde {{count}} nicht hinzugefügt.',
    overLimit_other:
      'Erlaubt sind höchstens {{max}} Fotos, daher wurden {{count}} nicht hinzugefügt.',
    unreadable_one:
      '{{count}} Datei war nicht als Foto lesbar und wurde nicht hinzugefügt.',
    unreadable_other:
      '{{count}} Dateien waren nicht als Fotos lesbar und wurden nicht hinzugefügt.',
    pending: 'Unterwegs',
  },
  failure: {
    storeFailed:
      'Das Handy konnte das nicht speichern. Gib Speicherplatz frei und versuche es erneut.',
    storeTooNew:
      'Deine Daten wurden mit einer neueren Version von Dive Logging gespeichert. Aktualisiere die App, um sie zu öffnen.',
    recordUnreadable:
      'Einige Daten auf diesem Handy waren nicht lesbar. Was der Server als Kopie hat, wird wiederhergestellt, sobald du online bist.',
    recordInvalid:
      'Das konnte nicht gespeichert werden, weil ein Wert außerhalb seiner Grenzen liegt.',
    recordDeleted: 'Das wurde gelöscht, vielleicht auf einem anderen Handy.',
    offline: 'Du bist offline',
    serverUnreachable:
      'Der Server war nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    signedOut:
      'Bitte melde dich erneut an. Dein Logbuch und nicht gesendete Änderungen bleiben auf diesem Handy.',
    missing: 'Das ist nicht mehr verfügbar.',
    photosOverLimit:
      'Mit den Fotos von deinem anderen Handy hat dieser Tauchgang zu viele. Entferne einige auf einem der Handys und versuche es erneut.',
    photoUnreadable: 'Dieses Foto war nicht lesbar. Wähle ein anderes.',
    photoPermission:
      'Die App darf nicht auf deine Fotos zugreifen. Erlaube es in den Systemeinstellungen.',
    photoPending:
      'Dieses Foto ist noch unterwegs von dem Handy, das es hinzugefügt hat.',
    accountDeleted:
      'Das Konto wurde auf einem anderen Handy gelöscht. Sein Logbuch wurde deshalb auch von diesem entfernt.',
  },
} as const;
