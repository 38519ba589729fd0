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
      tooPrecise: 'Troppi decimali. Il massimo è {{decimals}}.',
      outOfRange: 'Il valore deve andare da {{min}} a {{max}}.',
      notPercent:
        'Inserisci una percentuale, ad esempio 32, e non una frazione.',
    },
    unsaved: {
      title: 'Scartare le modifiche?',
      text: 'Quello che hai inserito qui non è stato salvato.',
      discard: 'Scarta le modifiche',
      keep: 'Continua a modificare',
    },
    undo: 'Annulla',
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
    figures: {
      minDepth: 'Prof. min.',
      ppo2At: 'ppO₂ a {{depth}}',
      end: 'END',
      density: 'Densità',
      ppo2: 'ppO₂',
      loopEnd: 'END del loop',
      loopDensity: 'Densità del loop',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'La MOD si può impostare solo a una profondità minore. Questo gas mantiene la sua MOD di {{mod}}.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: 'a\u00a0{{depth}}',
    start: 'inizio',
    more: 'Elio e ruolo',
    best: 'Ideale: {{gas}}',
    analysedNote:
      'Il computer riceve {{o2}}. La MOD segue il più ricco dei due valori.',
    marks: {
      modShallow: 'oltre la MOD',
      atMod: 'alla MOD',
      ppo2High: 'ppO₂ alta',
      hypoxic: 'ipossico',
      startGas: 'gas iniziale errato',
      diluentRich: 'diluente ricco',
      narcosis: 'narcotico',
      density: 'denso',
      counterdiffusion: 'salto di azoto',
      duplicateGas: 'ripetuto',
      invalid: 'da correggere',
    },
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
    settingOrder: '{{name}} ({{value}}) supera {{upperName}} ({{upper}}).',
    hypoxic: {
      confirm:
        '{{gas}} è ipossico sopra i {{depth}}, ma l’immersione inizia con questo gas.',
      caution:
        '{{gas}} è un gas ipossico. Respiralo solo a {{depth}} o a profondità maggiore.',
    },
    depthGap:
      'Nessun gas a circuito aperto è respirabile tra {{from}} e {{to}}.',
    noBottomGas:
      'Non c’è né un gas di fondo né un diluente. Aggiungine uno o cambia un ruolo.',
    noBailout: 'C’è un diluente ma nessun bailout. Aggiungi un gas di bailout.',
    diluentRich: {
      confirm:
        '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, quindi un lavaggio non porta il loop sotto il setpoint di {{limit}}.',
      caution:
        '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, oltre {{limit}}, quindi lava male il loop.',
    },
    setpointOverLimit:
      'Il setpoint alto ({{setpoint}}) supera il limite di ppO₂ ({{limit}}). Abbassa il setpoint.',
    gaugeMode:
      'In modalità profondimetro il computer non mostra alcun dato di decompressione. Scegli un’altra modalità di immersione, a meno che non sia voluto.',
    narcosis: '{{gas}} ha una END di {{end}} a {{depth}}, oltre {{limit}}.',
    density:
      '{{gas}} ha una densità di {{density}}\u00a0g/L a {{depth}}, oltre {{limit}}\u00a0g/L.',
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
        '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, oltre i consueti {{limit}}.',
      caution:
        'Un limite di ppO₂ di {{setting}} supera i consueti {{limit}}, quindi il computer avviserà più tardi.',
    },
    thinMargin:
      'Un GF alto di {{gfHigh}} non lascia quasi margine di decompressione. Le impostazioni consuete arrivano a {{limit}}.',
    more_one: '(+{{count}} altro)',
    more_other: '(+{{count}} altri)',
    modShallow: {
      oxygen: '{{gas}} è troppo ricco per {{depth}}. La sua MOD è {{mod}}.',
      ownLimit:
        'I {{depth}} pianificati superano la MOD di {{mod}} impostata per {{gas}}.',
      rounding:
        '{{gas}} è entro il limite a {{depth}}, ma il computer usa metri interi e darà l’allarme da {{mod}}.',
      switchDepth: 'Usa {{gas}} a {{mod}} o meno.',
    },
    startGas: 'Il computer inizierà l’immersione con {{gas}}.',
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
      gases: 'Gas',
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
    leaveOut: 'Escludi {{name}}',
    pendingOver: 'In sospeso. {{name}} sul computer: {{value}}',
    checkedAt:
      'I gas sono controllati a {{depth}}, l’ultima profondità pianificata inviata a questo computer.',
    send: 'Invia al computer',
    discard: 'Scarta modifiche in attesa',
    discardText:
      'Le modifiche non inviate verranno scartate. Il computer resta com’è.',
    depthUnknown:
      'Nessuna configurazione ha dato a questo computer una profondità pianificata, quindi i controlli che richiedono una profondità non vengono eseguiti.',
    gfPresets: 'Preimpostazioni GF',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: 'Configurazioni',
    empty:
      'Ancora nessuna configurazione. Una configurazione contiene i gas e le impostazioni per un’immersione, pronti da inviare al tuo computer.',
    create: 'Nuova configurazione',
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
    lastPushed: 'Ultimo invio: {{when}}',
    neverPushed: 'Ancora nessun invio verificato',
    name: 'Nome',
    plannedDepth: 'Profondità pianificata',
    noGases: 'Se qui non ci sono gas, il computer mantiene quelli che ha.',
    addGas: 'Aggiungi gas',
    moveUp: 'Sposta su il gas {{number}}',
    moveDown: 'Sposta giù il gas {{number}}',
    removeGas: 'Rimuovi il gas {{number}}',
    settingsHint:
      'Vengono inviate solo queste. Il computer mantiene le altre impostazioni.',
    chooseSettings: 'Scegli impostazioni',
    saveAndPush: 'Salva e invia',
    duplicate: 'Duplica',
    copyName: '{{name}} (copia)',
    deleteTitle: 'Eliminare “{{name}}”?',
    deleteText:
      'I computer che contengono questa configurazione restano come sono.',
    deleteConfirm: 'Elimina configurazione',
    autoName: {
      open: '{{gas}} a {{depth}}',
      loop: 'CCR {{gas}} a {{depth}}',
      settings: 'Solo impostazioni',
    },
    menu: 'Nome e azioni',
    nameHint: 'Se resta vuoto, segue il gas e la profondità: {{name}}',
    share: 'Condividi',
    simulate: 'Prova nel simulatore',
    limits: 'Limiti',
    noLimits: 'Come sul computer',
    limitsHint: 'Un campo vuoto mantiene il valore del computer.',
    otherSettings: 'Altre impostazioni ({{number}})',
    removed: '{{gas}} è stato rimosso.',
  },
  push: {
    action: 'Invia',
    actionFor: 'Invia {{name}}',
    preview: 'Il computer è appena stato letto. Cambierà questo:',
    nonePaired:
      'Il profilo è salvato. Associa un computer e l’invio proseguirà.',
    choose: 'Scegli un computer',
    toComputers_one: 'Invia a {{count}} computer',
    toComputers_other: 'Invia a {{count}} computer',
    accept_one: 'Comprendo questo avviso e lo accetto',
    accept_other: 'Comprendo questi {{count}} avvisi e li accetto',
    notReadYet: 'Questo telefono non ha ancora letto il computer.',
    willChange: 'Cosa cambierà ({{number}})',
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
      undo: 'Annulla',
      redo: 'Ripristina',
    },
    steps: {
      connect: 'Connessione',
      check: 'Controllo',
      write: 'Invio',
      verify: 'Verifica',
    },
    newWarnings:
      'Con ciò che contiene questo computer ci sono altri avvisi. Non è stato ancora inviato nulla.',
    outcomes: {
      verified: {
        title: 'Verificato',
      },
      partly: {
        title: 'Verificato, con differenze',
      },
      notSent: 'Non inviato',
      notApplied: 'Non è cambiato nulla',
      refused: {
        title: 'Rifiutato',
        range:
          'Il computer ha rifiutato un valore fuori dal suo intervallo e contiene ciò che conteneva prima. Cerca il valore qui sotto, modificalo e invia di nuovo.',
        other:
          'Il computer ha rifiutato l’invio (“{{refusal}}”) e mantiene i valori di prima. Riavvialo e riprova.',
      },
      mismatch: {
        title: 'Non corrisponde: controlla il computer prima di immergerti',
        text: 'Contiene un valore che non hai scelto. Invia di nuovo, annulla o correggilo sul computer.',
        didNotTake:
          'Questa modifica non è stata applicata. Invia di nuovo o impostala sul computer.',
      },
      unconfirmed: {
        title: 'Non confermato: controlla il computer prima di immergerti',
        text: 'L’invio è iniziato, ma non è stato possibile rileggere il computer. Può contenere i valori vecchi o quelli nuovi. Avvicinalo e rileggilo.',
      },
      damaged: {
        title: 'Dati persi: controlla il computer prima di immergerti',
        text: 'I dati del computer su questo telefono sono danneggiati e i loro avvisi sono persi. Controlla gas e impostazioni prima di mantenerli.',
      },
    },
    reasons: {
      diving:
        'Il computer ha segnalato un’immersione in corso. Attendi che la termini, poi riprova.',
      blocked:
        'Insieme a ciò che contiene il computer, questo viola una regola. Resta com’è.',
      nothingFits:
        'La configurazione non contiene nulla che questo computer accetti, quindi resta com’è.',
      nothingToSend: 'Non restava nulla da inviare.',
      writeLost:
        'L’invio è stato interrotto. Il computer è stato riletto e mantiene i valori di prima.',
      cancelled: 'È stato annullato e il computer resta com’è.',
      interrupted:
        'L’app è stata chiusa prima dell’invio e il computer resta com’è.',
      readyNow: 'Il computer non era pronto. Ora lo è: invia di nuovo.',
    },
    changed: 'Cosa è cambiato ({{number}})',
    unchanged: 'Conteneva già tutto questo.',
    tally: 'Computer verificati: {{verified}} su {{total}}.',
    analyse:
      'Prima di immergerti, analizza ogni bombola e confronta il risultato con il computer.',
    undo: 'Annulla: torna a {{what}}',
    redo: 'Ripristina: {{what}}',
    acceptAndPush: 'Accetta e invia',
    confirm: 'Invia queste modifiche',
    dontPush: 'Non inviare',
    keepValues: 'Mantieni i valori del computer',
    attention: 'Da controllare: {{names}}.',
    unseen: '{{what}} · {{name}}. Tocca per vedere.',
  },
  demo: {
    title: 'Demo: computer virtuali',
    bluetooth: 'Bluetooth',
    diving: 'Immersione in corso',
    faults: {
      outOfRange: 'Fuori portata',
      vanishAfterWrite: 'Fuori portata dopo il prossimo invio',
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
    empty:
      'Nessun computer è ancora associato. Aggiungine uno per configurarlo e importarne le immersioni.',
    add: 'Aggiungi dispositivo',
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
      exactly: '“{{name}}” è su questo computer',
      partly: '“{{name}}” è in parte su questo computer',
      edited: '“{{name}}” è stata modificata dopo l’invio',
      changed: '“{{name}}” è stata modificata sul computer',
      adjusted: '“{{name}}” è stato ritoccato da questo telefono',
    },
    detailTitle: 'Dispositivo',
    searching: 'Connessione…',
    reading: 'Lettura…',
    readAgain: 'Rileggi',
    diving:
      'Questo computer segnala un’immersione in corso. Non gli viene inviato nulla finché non termina.',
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
    lastPush: 'Ultimo invio',
    nickname: 'Soprannome',
    nicknameHint: 'Ad esempio Riserva o Polso sinistro.',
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
  terms: {
    mod: 'La MOD è la massima profondità operativa: più in basso, l’ossigeno di questo gas supera il tuo limite di ppO₂.',
    ppo2: 'La ppO₂ è la pressione dell’ossigeno che respiri: sale con la profondità e, se è troppo alta, può causare convulsioni.',
    minDepth:
      'Sopra la sua profondità minima, questo gas ha troppo poco ossigeno per mantenerti cosciente.',
    end: 'La END è la profondità narcotica equivalente: quella a cui l’aria ti annebbierebbe quanto questo gas.',
    density:
      'La densità è il peso di un litro di gas in profondità: più è alta, più fatichi a respirare e più CO₂ si accumula.',
    gf: 'I fattori di gradiente (GF) fissano il margine di decompressione: un GF basso minore inizia le tappe più in profondità, un GF alto minore le allunga.',
    setpoint:
      'Un setpoint è la ppO₂ che un rebreather mantiene nel loop: quello basso vicino alla superficie, quello alto in profondità.',
  },
  advice: {
    addHelium: 'Aggiungi elio o resta meno profondo.',
    stayShallower: 'Resta meno profondo.',
    lessOxygen: 'Usa meno ossigeno o riduci la profondità.',
    clearMod: 'Cancella quella MOD o riduci la profondità.',
    reorder: 'Abbassa il primo o alza il secondo.',
    startBreathable: 'Metti per primo un gas deco respirabile in superficie.',
    coverGap: 'Aggiungine uno per quelle profondità.',
    bottomFirst: 'Metti per primo il gas della discesa.',
    diluentFirst: 'Metti per primo il diluente.',
  },
  fixes: {
    depth: 'Pianifica {{depth}}',
    mix: 'Usa {{gas}}',
    clearMod: 'Cancella la MOD',
    moveFirst: 'Inizia con {{gas}}',
    add: 'Aggiungi {{gas}}',
  },
  share: {
    paste: 'Incolla',
    copy: 'Copia',
    copied: 'Copiato. Incollalo in una chat.',
    failed: 'Copia non riuscita. Mostra il codice QR.',
    qrCode: 'Codice QR di questo profilo',
    hint: 'Il tuo compagno inquadra il codice con la fotocamera del telefono. Non serve connessione e le tue analisi non sono incluse.',
    opened:
      'Un profilo condiviso, non ancora salvato. Analizza le tue bombole.',
    refused: 'Nessun profilo aperto',
    faults: {
      noLink:
        'Nessun link di profilo trovato. Copia tutto il messaggio e incolla di nuovo.',
      cutShort: 'Il link è troncato. Copialo per intero o chiedilo di nuovo.',
      altered:
        'Il link è stato alterato, quindi i suoi gas non sono affidabili. Chiedilo di nuovo.',
      laterVersion:
        'Il link proviene da una versione più recente di Dive Logging. Aggiorna l’app per aprirlo.',
    },
  },
  fill: {
    title: 'Nuova ricarica',
    analysed: 'O₂ analizzato',
    alsoChanges: 'Cambia anche',
    updates: 'Aggiorna il profilo “{{name}}”.',
    creates: 'Salvato come nuovo profilo.',
  },
  card: {
    title: 'Scheda d’immersione di {{name}}',
    verdict: {
      verified: 'Verificato',
      changed: 'Modificato sul computer',
      inDoubt: 'Controlla il computer prima di immergerti',
    },
    notRead: 'non ancora letto',
    readJustNow: 'letto ora',
    read: 'letto {{ago}}',
    analysedToday: 'analizzato al {{o2}} oggi',
    analysedOn: 'analizzato al {{o2}} il {{date}}, non oggi',
    water: 'Acqua: {{water}}',
    notFromProfile: '{{text}} (non da questo profilo)',
    units: {
      metric: 'Metri',
      imperial: 'Piedi',
    },
    setUnits: {
      metric: 'Imposta il computer in metri',
      imperial: 'Imposta il computer in piedi',
    },
    differs: 'diverso dall’altro computer',
    gauge: {
      title: 'Modalità profondimetro',
      text: 'Non mostra decompressione né tempo senza tappe.',
    },
  },
} as const;
