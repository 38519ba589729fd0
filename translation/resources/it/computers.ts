export const computers = {
  common: {
    appName: 'Dive Logging',
    back: 'Indietro',
    cancel: 'Annulla',
    close: 'Chiudi',
    delete: 'Elimina',
    done: 'Fatto',
    edit: 'Modifica',
    labelled: '{{label}}: {{text}}',
    loading: 'Caricamento',
    never: 'Mai',
    notRecorded: 'Non registrato',
    off: 'Disattivato',
    on: 'Attivato',
    retry: 'Riprova',
    save: 'Salva',
    step: 'Fase {{step}} / {{steps}}: {{name}}',
    stoppedAt: 'Interrotto alla fase {{step}} / {{steps}}: {{name}}',
    tabs: {
      logbook: 'Logbook',
      devices: 'Computer',
      community: 'Community',
      gear: 'Materiale',
      account: 'Profilo',
    },
    unit: {
      m: 'm',
      ft: 'ft',
      percent: '%',
      bar: 'bar',
      min: 'min',
      sec: 's',
      celsius: '°C',
      fahrenheit: '°F',
      months: 'mesi',
    },
    typing: {
      empty: 'Inserisci un numero da {{min}} a {{max}}.',
      notNumber: 'Non è un numero. Inseriscine uno da {{min}} a {{max}}.',
      ambiguous:
        'Si può leggere in due modi. Togli il separatore delle migliaia.',
      wrongUnit: 'Questo campo usa un’altra unità: da {{min}} a {{max}}.',
      notWhole: 'Inserisci un numero intero da {{min}} a {{max}}.',
      notWholePercent:
        'Inserisci una percentuale intera da {{min}} a {{max}}, ad esempio 32.',
      tooPrecise: 'Troppi decimali. Il massimo è {{decimals}}.',
      outOfRange: 'Il valore deve andare da {{min}} a {{max}}.',
    },
    unsaved: {
      title: 'Scartare le modifiche?',
      text: 'Quello che hai inserito qui non è stato salvato.',
      discard: 'Scarta le modifiche',
      keep: 'Continua a modificare',
    },
  },
  forms: {
    required: 'Compila questo campo.',
    tooLong: 'È troppo lungo: {{length}} caratteri, e il massimo è {{max}}.',
    notSaved: 'Non è stato salvato nulla. Correggi i campi evidenziati.',
  },
  gas: {
    name: {
      air: 'Aria',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Ossigeno',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Heliox {{o2}}/{{he}}',
    },
    number: 'Gas {{number}}',
    starting: 'Gas 1 · gas iniziale',
    field: 'Gas {{number}}, {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'ruolo',
    roles: {
      bottom: 'Fondo',
      deco: 'Deco',
      diluent: 'Diluente',
      bailout: 'Bailout',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    offHolding: 'Disattivato ({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: 'MOD a {{limit}}',
      minDepth: 'Prof. min.',
      ppo2At: 'ppO₂ a {{depth}}',
      end: 'END',
      density: 'Densità',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: 'Nitrox ottimale',
      trimix: 'Trimix ottimale',
    },
    noBest: {
      nitrox:
        'Nessun nitrox è adatto a {{depth}}, nemmeno l’aria. Prova “Trimix ottimale”.',
      trimix:
        'Nessun trimix è adatto a {{depth}} entro i limiti. Pianifica una profondità minore.',
    },
    limitTooDeep:
      'La MOD si può impostare solo a una profondità minore. Questo gas mantiene la sua MOD di {{mod}}.',
  },
  findings: {
    mixInvalid: {
      o2: 'L’O₂ deve essere una percentuale intera da 5 a 100.',
      he: 'L’He deve essere una percentuale intera da 0 a 95.',
      sum: 'La somma di O₂ ed He supera il 100%. Riduci uno dei due.',
    },
    tooManyGases:
      'Il numero di gas supera il massimo di {{limit}}. Rimuovine uno.',
    settingRange: '{{name}}: il valore è fuori intervallo. Prima correggilo.',
    settingOrder:
      '{{name}} ({{value}}) supera {{upperName}} ({{upper}}). Riduci il primo valore o aumenta il secondo.',
    modShallow: {
      confirm:
        '{{gas}} ha una MOD di {{mod}}, meno profonda della profondità pianificata di {{depth}}. Usa meno ossigeno o pianifica una profondità minore.',
      caution: 'Usa {{gas}} a {{mod}} o a profondità minore.',
    },
    hypoxic: {
      confirm:
        '{{gas}} è un gas ipossico a meno di {{depth}} di profondità, eppure è il gas iniziale. Metti al primo posto un gas di viaggio.',
      caution:
        '{{gas}} è un gas ipossico. Respiralo solo a {{depth}} o a profondità maggiore.',
    },
    depthGap:
      'Nessun gas in circuito aperto è respirabile tra {{from}} e {{to}}. Aggiungine uno che copra quelle profondità.',
    startGas: {
      bottom:
        'Il computer inizierà l’immersione con {{gas}}. Sposta il gas di fondo al primo posto.',
      diluent:
        'Il computer inizierà l’immersione con {{gas}}. Sposta il diluente al primo posto.',
    },
    noBottomGas:
      'Non c’è né un gas di fondo né un diluente. Aggiungine uno o cambia un ruolo.',
    noBailout: 'C’è un diluente ma nessun bailout. Aggiungi un gas di bailout.',
    diluentRich: {
      confirm:
        '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, quindi un lavaggio con diluente non può portare il loop sotto il setpoint di {{limit}}. Usa un diluente più povero di ossigeno.',
      caution:
        '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, superiore a {{limit}}. Un diluente più povero di ossigeno rende il lavaggio più efficace.',
    },
    setpointOverLimit:
      'Il setpoint alto ({{setpoint}}) supera il limite di ppO₂ ({{limit}}). Abbassa il setpoint.',
    gaugeMode:
      'In modalità profondimetro il computer non mostra alcun dato di decompressione. Scegli un’altra modalità di immersione, a meno che non sia voluto.',
    narcosis:
      '{{gas}} ha una END di {{end}} a {{depth}}, superiore a {{limit}}. Aggiungi elio o resta a profondità minore.',
    density:
      '{{gas}} ha una densità di {{density}}\u00a0g/L a {{depth}}, superiore a {{limit}}. Aggiungi elio o resta a profondità minore.',
    counterdiffusion:
      'Passando da {{from}} a {{gas}}, l’azoto aumenta di {{rise}} punti mentre l’elio cala di {{fall}}. Alcuni subacquei qui aggiungono elio per limitare la controdiffusione.',
    duplicateGas:
      '{{gas}} è uguale al gas {{number}}. Rimuovilo, a meno che tu non li porti entrambi.',
    modeUnsupported:
      'Un rebreather non può funzionare in questa modalità: {{mode}}. Richiede il circuito chiuso, con un diluente.',
    modeConflict: {
      oc: 'Il computer sarà in circuito aperto con un diluente attivato. Cambia la modalità di immersione o i gas.',
      ccr: 'Il computer sarà in circuito chiuso senza diluente. Cambia la modalità di immersione o i gas.',
    },
    startGasOff: 'Il gas 1 è il gas iniziale e deve restare attivato.',
    ppo2High: {
      confirm:
        '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, oltre i consueti {{limit}}. Usa meno ossigeno o riduci la profondità.',
      caution:
        'Un limite di ppO₂ di {{setting}} supera i consueti {{limit}}, quindi il computer avviserà più tardi.',
    },
    thinMargin:
      'Un GF alto di {{gfHigh}} non lascia quasi margine di decompressione. Le impostazioni consuete arrivano a {{limit}}.',
  },
  settings: {
    title: 'Impostazioni computer',
    groups: {
      units: 'Unità',
      gradientFactors: 'Fattori di gradiente',
      ppo2Limits: 'Limiti di ppO₂',
      alarms: 'Allarmi',
      display: 'Display',
      salinity: 'Salinità',
      other: 'Altro',
    },
    names: {
      units: 'Unità sul computer',
      timeFormat: 'Formato ora',
      diveMode: 'Modalità di immersione',
      gfLow: 'GF basso',
      gfHigh: 'GF alto',
      lastStopM: 'Ultima tappa',
      ppo2Max: 'ppO₂ max',
      ppo2MaxDeco: 'ppO₂ max deco',
      ppo2Min: 'ppO₂ min',
      setpointLow: 'Setpoint basso',
      setpointHigh: 'Setpoint alto',
      depthAlarmOn: 'Allarme di profondità',
      depthAlarmM: 'Profondità di allarme',
      timeAlarmOn: 'Allarme di tempo',
      timeAlarmMin: 'Tempo di allarme',
      modAlarmOn: 'Allarme MOD',
      safetyStopMin: 'Sosta di sicurezza',
      brightness: 'Luminosità',
      flipScreen: 'Capovolgi schermo',
      alwaysShowPpo2: 'Mostra sempre la ppO₂',
      sampleIntervalSec: 'Intervallo di campionamento',
      waterType: 'Acqua',
    },
    options: {
      metric: 'Metriche',
      imperial: 'Imperiali',
      '24h': '24 ore',
      '12h': '12 ore',
      oc: 'Circuito aperto',
      ccr: 'Circuito chiuso',
      gauge: 'Profondimetro',
      low: 'Bassa',
      medium: 'Media',
      high: 'Alta',
      fresh: 'Dolce',
      en13319: 'EN 13319',
      salt: 'Salata',
    },
    status: {
      synced: 'Sincronizzato',
      pending: 'In attesa',
      sending: 'Invio in corso',
      failed: 'Non riuscito',
    },
    gasTable: 'Tabella dei gas',
    leaveOut: 'Escludi {{name}}',
    pendingOver: 'In attesa. Ultimo valore letto dal computer: {{value}}',
    checkedAt:
      'I gas sono controllati a {{depth}}, l’ultima profondità pianificata inviata a questo computer.',
    send: 'Invia al computer',
    discard: 'Scarta modifiche in attesa',
    discardText:
      'Le modifiche non inviate verranno scartate. Il computer resta com’è.',
  },
  profiles: {
    title: 'Configurazioni',
    empty:
      'Ancora nessuna configurazione. Una configurazione contiene i gas e le impostazioni per un’immersione, pronti da inviare al tuo computer.',
    create: 'Nuova configurazione',
    edit: 'Modifica configurazione',
    startFrom: 'Parti da',
    starters: {
      blank: 'Vuota',
      air: 'Ricreativa ad aria',
      nitrox: 'Nitrox',
      trimix: 'Trimix con gas deco',
      rebreather: 'Rebreather con bailout',
    },
    starterHints: {
      blank: 'Nessun gas e nessuna impostazione',
      air: 'Una bombola di aria',
      nitrox: 'Una bombola di EAN32',
      trimix: 'Trimix 18/45, EAN50 e ossigeno',
      rebreather: 'Un diluente trimix e due bailout',
    },
    summary: '{{gases}} · prof. pianificata {{depth}}',
    settingsOnly: 'Solo impostazioni · prof. pianificata {{depth}}',
    lastPushed: 'Ultimo invio: {{when}}',
    neverPushed: 'Ancora nessun invio verificato',
    redWarnings_one: '{{count}} avviso rosso',
    redWarnings_other: '{{count}} avvisi rossi',
    name: 'Nome',
    nameMissing: 'Dai un nome alla configurazione.',
    plannedDepth: 'Profondità pianificata',
    gases: 'Gas',
    noGases: 'Se qui non ci sono gas, il computer mantiene quelli che ha.',
    addGas: 'Aggiungi gas',
    full: 'Un computer contiene fino a {{limit}} gas.',
    moveUp: 'Sposta su il gas {{number}}',
    moveDown: 'Sposta giù il gas {{number}}',
    removeGas: 'Rimuovi il gas {{number}}',
    chart: {
      planned: 'Profondità pianificata {{depth}}',
      band: '{{gas}} da {{from}} a {{to}}',
      legend:
        'Dove ogni gas è respirabile, rispetto alla profondità pianificata di {{depth}}',
    },
    settings: 'Impostazioni',
    settingsHint:
      'Vengono scritte solo queste. Il computer mantiene le altre impostazioni.',
    modeFromGases: 'Modalità di immersione, in base ai gas',
    chooseSettings: 'Scegli impostazioni',
    saveAndPush: 'Salva e invia',
    duplicate: 'Duplica',
    copyName: '{{name}} (copia)',
    deleteTitle: 'Eliminare “{{name}}”?',
    deleteText:
      'I computer che contengono questa configurazione restano come sono.',
    deleteConfirm: 'Elimina configurazione',
  },
  push: {
    title: 'Invia al computer',
    action: 'Invia',
    actionFor: 'Invia {{name}}',
    preview: 'Vedi cosa cambia con l’invio',
    sheetTitle: 'Invia “{{name}}”',
    nonePaired:
      'Nessun computer è ancora associato. Aggiungine uno per inviargli questa configurazione.',
    choose: 'Scegli un computer',
    toComputers_one: 'Invia a {{count}} computer',
    toComputers_other: 'Invia a {{count}} computer',
    accept_one: 'Comprendo questo avviso e lo accetto',
    accept_other: 'Comprendo questi {{count}} avvisi e li accetto',
    notReadYet: 'Questo telefono non ha ancora letto il computer.',
    willChange: 'In base all’ultima lettura, cambierà questo:',
    willNotChange: 'In base all’ultima lettura, non cambierà nulla.',
    was: 'prima: {{value}}',
    holds: 'Contiene {{value}}',
    meant: 'dovrebbe essere {{value}}',
    gasesLeftOut: {
      title: 'Gas non inviati',
      text: 'Questo computer non ha una tabella dei gas, quindi non contiene nessuno dei gas.',
    },
    keysLeftOut:
      'Impostazioni non inviate, perché questo computer non le ha: {{names}}.',
    modLowered:
      '{{gas}} riceve una MOD di {{to}} invece di {{from}}, per rispettare il limite di ppO₂ di questo computer.',
    headings: {
      settings: 'Le tue impostazioni',
      undo: 'Annulla ultima scrittura',
    },
    steps: {
      connect: 'Connessione',
      check: 'Controllo',
      write: 'Scrittura',
      verify: 'Verifica',
    },
    newWarnings:
      'Considerando ciò che contiene questo computer, il controllo ha trovato altri problemi. Non è stato ancora scritto nulla.',
    acceptAndWrite: 'Accetta e scrivi',
    dontWrite: 'Non scrivere',
    outcomes: {
      verified: {
        title: 'Verificato',
        text: 'Il computer è stato riletto e contiene esattamente ciò che è stato inviato.',
      },
      partly: {
        title: 'Verificato, con differenze',
        text: 'Il computer è stato riletto e contiene tutto ciò che può accettare.',
      },
      notSent: 'Non inviato',
      notApplied: 'Non è cambiato nulla',
      refused: {
        title: 'Rifiutato',
        range:
          'Il computer ha rifiutato un valore fuori dal suo intervallo e contiene ciò che conteneva prima. Cerca il valore qui sotto, modificalo e invia di nuovo.',
        other:
          'Il computer ha rifiutato la scrittura (“{{refusal}}”) e contiene ciò che conteneva prima. Riavvialo e invia di nuovo.',
      },
      mismatch: {
        title: 'Non corrisponde: controlla il computer prima di immergerti',
        text: 'Il computer contiene dati diversi da quelli inviati. Invia di nuovo, annulla la scrittura o correggi sul computer.',
      },
      unconfirmed: {
        title: 'Non confermato: controlla il computer prima di immergerti',
        text: 'La scrittura è iniziata, ma non è stato possibile rileggere il computer. Potrebbe contenere la configurazione vecchia o quella nuova. Avvicinalo e rileggilo.',
      },
    },
    reasons: {
      diving:
        'Il computer segnala un’immersione in corso. Attendi che l’abbia conclusa, poi invia di nuovo.',
      blocked:
        'Insieme a ciò che contiene il computer, questo invio viola una regola. Non è stato scritto nulla.',
      nothingFits:
        'La configurazione non contiene nulla che questo computer accetti, quindi resta com’è.',
      nothingToSend: 'Non restava nulla da inviare.',
      writeLost:
        'La scrittura è stata interrotta. Il computer è stato riletto e contiene ciò che conteneva prima. Invia di nuovo.',
      cancelled: 'L’invio è stato annullato prima di qualsiasi scrittura.',
    },
    changed: 'Cosa è cambiato',
    unchanged: 'Conteneva già tutto questo.',
    refusedChanges: 'Cosa non ha accettato',
    tally: 'Computer verificati: {{verified}} su {{total}}.',
    tallyPartly:
      'Alcuni computer non hanno potuto accettare tutto. Guarda qui sotto cosa è stato escluso.',
    depthUnknown:
      'Nessuna configurazione ha dato a questo computer una profondità pianificata, quindi i controlli che richiedono una profondità non vengono eseguiti.',
    analyse:
      'Prima di immergerti, analizza ogni bombola e confronta il risultato con il computer.',
    undo: 'Annulla ultima scrittura',
  },
  demo: {
    title: 'Demo: computer virtuali',
    bluetooth: 'Bluetooth',
    diving: 'Immersione in corso',
    faults: {
      outOfRange: 'Fuori portata',
      vanishAfterWrite: 'Fuori portata dopo la prossima scrittura',
      ignoreKey: 'Ignora l’O₂ del gas 1',
      dropAfterDives: 'Interrompi il collegamento dopo 2 immersioni',
    },
    reset: 'Ripristina i valori di fabbrica',
    more: 'Tutte le impostazioni e i guasti',
    less: 'Mostra meno',
  },
  devices: {
    names: {
      handset: 'Computer da polso {{serial}}',
      hud: 'Display head-up {{serial}}',
      rebreather: 'Rebreather {{serial}}',
      other: 'Computer subacqueo {{serial}}',
    },
    yours: 'I tuoi computer',
    empty:
      'Nessun computer è ancora associato. Aggiungine uno per configurarlo e importarne le immersioni.',
    add: 'Aggiungi dispositivo',
    profilesHint: 'Gas e impostazioni, controllati e pronti da inviare',
    simulator: 'Simulatore',
    simulatorHint: 'Immergiti a secco con un computer virtuale',
    vitals: 'Batteria {{battery}} · Firmware {{firmware}}',
    scan: {
      hint: 'Riattiva il computer subacqueo, accendi il suo Bluetooth e tienilo vicino al telefono.',
      running: 'Ricerca dei computer…',
      again: 'Cerca di nuovo',
      tapToPair: 'Tocca per associare',
      pairing: 'Associazione…',
      paired: 'Già associato',
    },
    openSettings: 'Apri impostazioni di sistema',
    holding: {
      none: 'Nessuna configurazione nota su questo computer',
      exactly: '“{{name}}” è su questo computer',
      partly: '“{{name}}” è in parte su questo computer',
      edited: '“{{name}}” è stata modificata dopo l’invio',
      changed: '“{{name}}” è stata modificata sul computer',
      inDoubt:
        'Controlla il computer prima di immergerti: una scrittura non è stata verificata',
    },
    detailTitle: 'Dispositivo',
    onIt: 'Su questo computer',
    readAt: 'Ultima lettura: {{when}}',
    searching: 'Connessione…',
    reading: 'Lettura…',
    readAgain: 'Rileggi',
    diving:
      'Questo computer segnala un’immersione in corso. Non vi viene scritto nulla finché l’immersione non termina.',
    lastWrite: 'Ultimo tentativo di scrittura',
    capture: 'Salva come configurazione',
    syncDives: 'Scarica immersioni',
    settings: 'Impostazioni',
    settingsPending: 'Impostazioni (da inviare)',
    battery: 'Batteria',
    firmware: 'Firmware',
    lastSync: 'Ultima sincronizzazione',
    remove: 'Rimuovi',
    removeTitle: 'Rimuovere {{name}}?',
    removeText:
      'Le sue immersioni restano nel tuo logbook e il computer resta com’è. Le modifiche non inviate vengono scartate.',
    removeConfirm: 'Rimuovi dispositivo',
  },
  failure: {
    permissionDenied:
      'Dive Logging ha bisogno dell’autorizzazione Bluetooth per trovare i tuoi computer subacquei e comunicare con loro. Concedila nelle impostazioni di sistema.',
    bluetoothOff:
      'Il Bluetooth è spento. Accendilo per raggiungere i tuoi computer subacquei.',
    locationOff:
      'Questa versione di Android trova i dispositivi Bluetooth solo con la posizione attiva. Attivala e riprova.',
    bluetoothUnsupported:
      'Questo telefono non ha il Bluetooth LE, quindi non può raggiungere un computer subacqueo.',
    notFound:
      'Il computer non è stato trovato. Riattivalo, accendi il suo Bluetooth e tienilo vicino al telefono.',
    busy: 'È ancora in corso un altro trasferimento. Attendi che finisca.',
    linkLost:
      'Il collegamento con il computer si è interrotto. Avvicinati e riprova.',
    silent: 'Il computer ha smesso di rispondere. Riattivalo e riprova.',
    garbled:
      'La risposta del computer è incomprensibile. Riprova e, se continua a succedere, riavvia il computer.',
    replyTooLarge:
      'Il computer ha trasmesso più dati di quanti l’app ne accetti. Riavvialo e riprova.',
    wrongComputer:
      'Ha risposto un altro computer. Tieni quello giusto vicino al telefono e riprova.',
    cancelled: 'L’operazione è stata annullata.',
    unexpected: 'Qualcosa è andato storto. Riprova.',
  },
} as const;
