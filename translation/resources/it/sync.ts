export const sync = {
  sync: {
    title: 'Backup e sync',
    now: 'Sincronizza ora',
    upToDate: 'Tutto è salvato sul server.',
    lastSync: 'Ultima sincronizzazione',
    waiting_one: '{{count}} modifica è in attesa di invio su questo telefono.',
    waiting_other:
      '{{count}} modifiche sono in attesa di invio su questo telefono.',
    noneWaiting: 'Nessuna modifica è in attesa di invio.',
    parked_one:
      '{{count}} modifica è stata rifiutata e resta solo su questo telefono. Correggila o riprova.',
    parked_other:
      '{{count}} modifiche sono state rifiutate e restano solo su questo telefono. Correggile o riprova.',
    item: {
      dive: 'Immersione: {{name}}',
      photo: 'Foto di un’immersione: {{name}}',
      gear: 'Attrezzatura: {{name}}',
      profile: 'Configurazione: {{name}}',
      device: 'Computer: {{name}}',
      deleted: 'Una voce eliminata',
    },
    setAside_one:
      '{{count}} voce è stata salvata da una versione più recente dell’app. Aggiorna l’app per vederla com’è ora.',
    setAside_other:
      '{{count}} voci sono state salvate da una versione più recente dell’app. Aggiorna l’app per vederle come sono ora.',
  },
  photos: {
    add: 'Aggiungi foto',
    count: 'Foto: {{total}} su {{max}}',
    photo: 'Foto',
    numbered: 'Foto {{number}} di {{total}}',
    remove: 'Rimuovi la foto {{number}}',
    previous: 'Foto precedente',
    next: 'Foto successiva',
    missing: 'Non caricata',
    full: 'Il limite è di {{max}} foto. Rimuovine una per aggiungerne un’altra.',
    overLimit_one:
      'Il limite è di {{max}} foto, quindi {{count}} non è stata aggiunta.',
    overLimit_other:
      'Il limite è di {{max}} foto, quindi {{count}} non sono state aggiunte.',
    unreadable_one:
      '{{count}} file non è leggibile come foto e non è stato aggiunto.',
    unreadable_other:
      '{{count}} file non sono leggibili come foto e non sono stati aggiunti.',
    pending: 'In arrivo',
  },
  failure: {
    storeFailed:
      'Il telefono non ha potuto salvare questi dati. Libera spazio e riprova.',
    storeTooNew:
      'I tuoi dati sono stati salvati da una versione più recente di Dive Logging. Aggiorna l’app per aprirli.',
    recordUnreadable:
      'Alcuni dati di questo telefono non sono leggibili. Quelli di cui il server ha una copia vengono ripristinati quando sei online.',
    recordInvalid: 'Impossibile salvare, perché un valore è fuori dai limiti.',
    recordDeleted:
      'Questo elemento è stato eliminato, forse su un altro telefono.',
    offline: 'Sei offline',
    serverUnreachable:
      'Impossibile raggiungere il server. Controlla la connessione e riprova.',
    signedOut:
      'Accedi di nuovo. Il logbook e le modifiche non inviate restano su questo telefono.',
    missing: 'Questo elemento non è più disponibile.',
    photosOverLimit:
      'Con le foto dell’altro tuo telefono, questa immersione ne ha troppe. Rimuovine alcune su uno dei due, poi riprova.',
    photoUnreadable: 'Impossibile leggere questa foto. Scegline un’altra.',
    photoPermission:
      'L’app non è autorizzata ad aprire le tue foto. Consentilo nelle impostazioni di sistema.',
    photoPending:
      'Questa foto è ancora in arrivo dal telefono che l’ha aggiunta.',
    accountDeleted:
      'L’account è stato eliminato su un altro telefono, quindi il suo logbook è stato cancellato anche da questo.',
  },
} as const;
