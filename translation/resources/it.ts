import type {Translation} from '../shape';

export const it: Translation = {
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
    saving: {
      title: 'Invio in corso',
      text: 'Uscire non lo interrompe. Se poi non riesce, quello che hai inserito andrà perso.',
      discard: 'Esci comunque',
      keep: 'Attendi',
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
      'A quella profondità questo gas supera il suo limite di ppO₂ di {{limit}}, quindi la MOD resta {{mod}}.',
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
      noHelium: 'senza elio',
      modTooDeep: 'MOD troppo profonda',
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
      noDeepBailout:
        'Nessun bailout arriva a {{depth}}. Il più profondo, {{gas}}, ha una MOD di {{mod}}.',
    },
    startGas: 'Il computer inizierà l’immersione con {{gas}}.',
    noHelium: '{{gas}} ha meno ossigeno dell’aria e non ha elio.',
    modTooDeep:
      'Il computer ha una MOD di {{mod}} per {{gas}}, che è troppo ricco oltre {{limit}}.',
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
      setpointUpM: 'Profondità del setpoint alto',
      setpointDownM: 'Profondità del setpoint basso',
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
    switchHint:
      'Il loop passa all’alto in discesa e al basso in risalita. Con 0 cambi a mano.',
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
    altitude: 'Altitudine',
    altitudeHint:
      'Per un lago di montagna, dove una miscela povera resta ipossica più in profondità.',
    full: 'Al massimo {{limit}} gas',
    nothingToPush:
      'Ancora niente da inviare. Aggiungi un gas o un’impostazione.',
    capturedName: 'Da {{name}}',
    gasesNotCaptured:
      'I suoi gas sono esclusi, perché ne cambierebbero la modalità di immersione.',
    capturedUnreached:
      'Non è stato possibile rileggere il computer, quindi ora potrebbe avere altri valori.',
    captured: 'Da {{name}}, secondo la lettura di {{ago}}.',
  },
  push: {
    action: 'Invia',
    actionFor: 'Invia {{name}}',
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
      fill: 'Nuova ricarica',
      restore: 'Le tue scelte',
      units: 'Unità',
      clock: 'Orologio',
    },
    steps: {
      connect: 'Connessione',
      check: 'Controllo',
      write: 'Invio',
      verify: 'Verifica',
    },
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
          'Il computer ha rifiutato uno di questi valori perché fuori dal suo intervallo, senza dire quale. Non ne ha accettato nessuno.',
        other:
          'Il computer ha rifiutato l’invio (“{{refusal}}”) e non ha accettato nulla. Riavvialo e riprova.',
        value:
          'Il computer ha rifiutato questo valore perché fuori dal suo intervallo e non ha accettato nulla dell’invio. Cambialo e invia di nuovo.',
      },
      mismatch: {
        title: 'Non corrisponde: controlla il computer prima di immergerti',
        text: 'Contiene un valore che non hai scelto. Invia di nuovo, annulla o correggilo sul computer.',
      },
      unconfirmed: {
        title: 'Non confermato: controlla il computer prima di immergerti',
        text: 'L’invio è iniziato, ma non è stato possibile rileggere il computer. Può contenere i valori vecchi o quelli nuovi. Avvicinalo e rileggilo.',
      },
      damaged: {
        title: 'Dati persi: controlla il computer prima di immergerti',
        text: 'I dati del computer su questo telefono sono danneggiati e i loro avvisi sono persi. Controlla gas e impostazioni prima di mantenerli.',
      },
      didNotTake: {
        text: 'Questa modifica non è stata applicata. Invia di nuovo o impostala sul computer.',
      },
      changed: {
        title: 'Non è più come avevi scelto',
        text: 'Ripristina la tua scelta o mantieni i valori del computer.',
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
    unseen: '{{what}} · {{name}}. Tocca per vedere.',
    questions: {
      preview: 'Il computer è appena stato letto. Cambierà questo:',
      warnings:
        'Con ciò che contiene questo computer ci sono altri avvisi. Non è stato ancora inviato nulla.',
      keepFill:
        'Contiene la ricarica di oggi. I gas della configurazione cambierebbero questo:',
    },
    keepFill: 'Mantieni la ricarica',
    replaceFill: 'Usa i gas della configurazione',
    modKept:
      '{{gas}} mantiene la MOD di {{from}}, anche se il nuovo limite consente {{to}}. Cancella quella MOD nelle impostazioni per ottenerla.',
    again: 'Invia di nuovo',
    putBack: 'Ripristina',
    sentIsThere: 'Verificato: il computer contiene ciò che è stato inviato.',
  },
  demo: {
    title: 'Demo: computer virtuali',
    bluetooth: 'Bluetooth',
    diving: 'Immersione in corso',
    clockOut: 'Orologio avanti di un’ora',
    faults: {
      outOfRange: 'Fuori portata',
      vanishAfterWrite: 'Fuori portata dopo il prossimo invio',
      ignoreKey: 'Ignora l’O₂ del gas 1',
      correctsOnClose: 'Riporta il gas 1 al 21% di O₂ alla disconnessione',
      forgetsOnClose: 'Dimentica una scrittura alla disconnessione',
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
    scan: {
      hint: 'Riattiva il computer subacqueo, accendi il suo Bluetooth e tienilo vicino al telefono.',
      running: 'Ricerca dei computer…',
      again: 'Cerca di nuovo',
      tapToPair: 'Tocca per associare',
      pairing: 'Abbinamento… Accetta la richiesta del telefono, se compare.',
      paired: 'Già associato',
    },
    openSettings: 'Apri impostazioni di sistema',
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
    nickname: 'Soprannome',
    nicknameHint: 'Ad esempio Riserva o Polso sinistro.',
    nextDive: 'Prossima immersione',
    computers: 'Computer',
    worn: 'In uso: riceve configurazioni e ricariche',
    notWorn: 'Non in uso',
    synced: 'sincronizzato {{ago}}',
    neverSynced: 'mai sincronizzato',
    editsPending: 'Modifiche in sospeso',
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
    pairingFailed:
      'Il telefono non è riuscito ad associarsi al computer. Tocca il computer in «Aggiungi dispositivo» e accetta la richiesta di associazione del telefono. Se non compare, dissocia prima il computer nelle impostazioni Bluetooth del telefono.',
    bondLost:
      'Il computer non riconosce più questo telefono. Dissocia il computer nelle impostazioni Bluetooth del telefono, poi toccalo in «Aggiungi dispositivo».',
    silent:
      'Il computer ha smesso di rispondere. Riattivalo e riprova. Se il telefono ha chiesto l’associazione, tocca il computer in «Aggiungi dispositivo».',
    garbled:
      'La risposta del computer è incomprensibile. Riprova e, se continua a succedere, riavvia il computer.',
    replyTooLarge:
      'Il computer ha trasmesso più dati di quanti l’app ne accetti. Riavvialo e riprova.',
    wrongComputer:
      'Ha risposto un altro computer. Tieni quello giusto vicino al telefono e riprova.',
    cancelled: 'L’operazione è stata annullata.',
    unexpected: 'Qualcosa è andato storto. Riprova.',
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
    signInFailed:
      'L’accesso non è stato accettato. Riprova, oppure crea una passkey se è la tua prima volta.',
    signInUnavailable:
      'Questo metodo di accesso non è disponibile qui. Controlla che il telefono abbia un blocco schermo o prova un altro metodo.',
    forbidden: 'Il tuo account non è autorizzato a farlo.',
    postGone: 'Questo post è stato eliminato o è nascosto.',
    postEmpty: 'Scrivi qualcosa, oppure aggiungi una foto o un’immersione.',
    diveNotOnServer:
      'L’immersione non ha ancora raggiunto il server. Controlla lo stato della sincronizzazione in Profilo e riprova.',
    divePrivate:
      'Questa immersione è privata. Rendila pubblica per condividerla.',
    spotGone: 'Questo sito non esiste più. Scegline un altro.',
    spotNeeded: 'Scegli il sito a cui si riferisce questo aggiornamento.',
    tooManySpots: 'Hai aggiunto 500 siti, il massimo per un account.',
    personGone: 'Questo account non è disponibile.',
    tooManyFollows:
      'Segui 5.000 account. Smetti di seguirne uno per aggiungerne un altro.',
    followingSelf: 'Non puoi seguire il tuo account.',
    shopsOnly: 'Solo l’account di un centro sub può farlo.',
    tipGone: 'Questo consiglio non esiste più.',
    notRegistered: 'Questo computer non è registrato a tuo nome.',
    ticketGone: 'Questa richiesta di assistenza non esiste più.',
    ticketClosed:
      'Questa richiesta non accetta più risposte. Inviane una nuova.',
    commentGone: 'Questo commento è stato eliminato.',
    spotExists:
      'Qui sulla mappa c’è già un sito con questo nome. Usa quello, oppure scegli un altro nome.',
    tooManyBlocks:
      'Hai bloccato 5.000 account. Sbloccane uno per aggiungerne un altro.',
    suspended:
      'Il produttore ha sospeso il tuo account dalla community. Non puoi pubblicare né reagire, e gli altri non vedono ciò che hai condiviso. Il logbook e i computer funzionano come prima.',
    unconfirmed:
      'Non è arrivata risposta, quindi l’invio potrebbe essere già riuscito. Invia di nuovo: non comparirà due volte.',
    signInNotAdded: 'Il metodo di accesso non è stato aggiunto. Riprova.',
    passkeyExists:
      'Questo gestore di password contiene già una passkey del tuo account. Salva quella nuova in un altro, o su una chiave di sicurezza.',
    appleIdTaken:
      'Questo ID Apple appartiene a un altro account, oppure il tuo ne ha già uno.',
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
    gasesConflict:
      'I gas di una configurazione sono stati modificati in due posti. È stata mantenuta l’ultima modifica e l’altra è in Configurazioni come copia. Controllale entrambe prima di inviare.',
  },
  terms: {
    mod: 'La MOD è la massima profondità operativa: più in basso, l’ossigeno di questo gas può causare convulsioni e potresti annegare.',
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
    checkMix: 'Controlla l’analisi o inserisci l’elio.',
    correctMod: 'Correggi la MOD nelle impostazioni del computer.',
  },
  fixes: {
    depth: 'Pianifica {{depth}}',
    mix: 'Usa {{gas}}',
    clearMod: 'Cancella la MOD',
    moveFirst: 'Inizia con {{gas}}',
    add: 'Aggiungi {{gas}}',
    mod: 'Imposta la MOD a {{mod}}',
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
    now: 'Finora: {{gas}}',
    carried: 'Con me',
    addHelium: 'Elio',
    farFromPlan:
      'È lontano dal gas previsto ({{gas}}). Controlla la bombola e l’analisi.',
    checkAnalysis: 'Controlla l’analisi.',
    tooFewSlots:
      '{{name}} ha solo {{limit}} posizioni per i gas, quindi non riceve questa ricarica.',
    otherMode:
      '{{name}} è in una modalità non adatta a questi gas, quindi non riceve questa ricarica.',
    unable:
      '{{name}} non riceve questa ricarica finché le sue impostazioni non sono corrette.',
    alsoGets: 'Inoltre su {{name}}: {{to}} (prima: {{from}}).',
    alsoOff: 'Inoltre: {{gas}} si disattiva su {{name}}.',
  },
  card: {
    title: 'Scheda d’immersione di {{name}}',
    verdict: {
      verified: 'Verificato',
      changed: 'Diverso dalle tue scelte',
      inDoubt: 'Controlla il computer prima di immergerti',
      differ: 'I computer non concordano',
      missed: 'Un invio non è arrivato',
      warned: 'Controlla l’avviso',
      read: 'Ancora nessun invio',
    },
    notRead: 'non ancora letto',
    readJustNow: 'letto ora',
    read: 'letto {{ago}}',
    water: 'Acqua: {{water}}',
    notFromProfile: '{{text}} (non da questo profilo)',
    units: {
      metric: 'Metri',
      imperial: 'Piedi',
    },
    setUnits: {
      metric_one: 'Imposta il computer in metri',
      metric_other: 'Imposta i computer in metri',
      imperial_one: 'Imposta il computer in piedi',
      imperial_other: 'Imposta i computer in piedi',
    },
    gauge: {
      title: 'Modalità profondimetro',
      text: 'Non mostra decompressione né tempo senza tappe.',
    },
    analysed: {
      today: 'analizzato al {{o2}} oggi',
      earlierDay: 'analizzato al {{o2}} il {{date}}, non oggi',
      at: 'analizzato al {{o2}} alle {{time}}',
      dived: 'analizzato al {{o2}} prima dell’ultima immersione',
    },
    otherGas: '{{name}} ha {{gas}}, {{other}} ha {{otherGas}}.',
    gasOff: '{{gas}} è attivo su {{on}} e disattivato su {{off}}.',
    has: '{{name}} ha {{what}}.',
    plan: 'Piano: {{plan}}',
    toDepth: 'fino a {{depth}}',
    atAltitude: 'a {{altitude}} di quota',
    planEdited: 'La configurazione è stata modificata dopo l’invio.',
    correctMod: 'Correggi la MOD su {{name}}',
    clock: {
      wrong: 'Orologio di {{name}}: {{offset}}.',
      fast: 'avanti di {{time}}',
      slow: 'indietro di {{time}}',
      right: 'l’ora del telefono',
      set: 'Regola l’orologio',
    },
  },
  achievements: {
    firstDive: 'Prima immersione',
    dives10: '10 immersioni',
    dives50: '50 immersioni',
    dives100: '100 immersioni',
    deeperThan30m: 'Prima immersione oltre i {{depth}}',
    bottomTime24h: '24 ore di immersione',
  },
  dateField: {
    notDate: 'Scegli una data dal calendario.',
    future: 'Questa data è nel futuro.',
    tooEarly: 'L’anno non può essere precedente al {{year}}.',
    notTime: 'Scegli un orario.',
    choose: 'Scegli',
    clear: 'Cancella «{{label}}»',
  },
  logbook: {
    practice: 'Simulata',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    add: 'Aggiungi immersione',
    search: 'Cerca',
    empty:
      'Ancora nessuna immersione: aggiungine una o scaricale dal tuo computer.',
    emptyGuest:
      'Ancora nessuna immersione simulata: salvane una nel Simulatore.',
    noMatch: 'Nessuna immersione corrisponde. Cambia la ricerca o i filtri.',
    showAll: 'Mostra tutte le immersioni',
    readingOlder: 'Lettura delle immersioni precedenti…',
    totals_one: '{{count}} immersione, {{time}}',
    totals_other: '{{count}} immersioni, {{time}}',
    found_one: '{{count}} immersione trovata',
    found_other: '{{count}} immersioni trovate',
    fields: {
      date: 'Data',
      time: 'Ora',
      site: 'Sito',
      maxDepth: 'Profondità massima',
      duration: 'Durata',
      temperature: 'Temperatura dell’acqua',
      visibility: 'Visibilità',
      gases: 'Gas',
      buddies: 'Compagni',
      notes: 'Note',
      photos: 'Foto',
      position: 'Posizione',
      shop: 'Centro sub',
      privacy: 'Chi può vedere questa immersione',
      source: 'Origine',
    },
    sources: {
      manual: 'Manuale',
      computer: 'Computer',
      simulated: 'Simulata',
    },
    privacy: {
      private: 'Privata',
      followers: 'Follower',
      public: 'Pubblica',
    },
    filters: {
      title: 'Filtri',
      active: 'Filtri ({{number}})',
      any: 'Qualsiasi',
      fromDate: 'Data iniziale',
      toDate: 'Data finale',
      minDepth: 'Prof. min.',
      maxDepth: 'Prof. max.',
      gas: 'Gas',
      gases: {
        air: 'Aria',
        nitrox: 'Nitrox',
        trimix: 'Trimix',
        heliox: 'Heliox',
        oxygen: 'Ossigeno',
      },
      datesReversed: 'La data finale precede quella iniziale.',
      depthsReversed: 'La seconda profondità è minore della prima.',
      apply: 'Applica filtri',
      clear: 'Azzera filtri',
    },
    editor: {
      newTitle: 'Nuova immersione',
      editTitle: 'Modifica immersione',
      pickOnMap: 'Scegli sulla mappa',
      removePosition: 'Rimuovi la posizione',
      impossibleGas:
        'Non è stato salvato nulla: un gas ha una composizione impossibile. Correggilo o rimuovilo.',
      addGas: 'Aggiungi un gas',
      removeGas: 'Rimuovi il gas {{number}}',
      gasesChangeMetrics:
        'I parametri vengono ricalcolati in base a questi gas.',
      buddiesHint: 'Separa i nomi con una virgola.',
      buddiesLimit:
        'Inserisci fino a {{most}} nomi, ciascuno di {{length}} lettere al massimo.',
      species: 'Specie',
      rig: 'Attrezzatura fotografica',
      photoField: 'Foto {{number}}: {{field}}',
      linkedTo: 'Collegata al sito «{{spot}}»',
      linked: 'Collegata a un sito della community',
      unlink: 'Rimuovi il collegamento al sito',
    },
    detail: {
      title: 'Immersione',
      numbered: 'Immersione {{number}}',
      gone: 'Questa immersione non è più nel tuo logbook.',
      shopTagged: 'Taggato',
      metrics: 'Parametri',
      avgDepth: 'Profondità media',
      ascent: 'Velocità di risalita max.',
      perMinute: '{{distance}}/min',
      deco: 'Tempo di deco',
      ppo2: 'ppO₂ min / max',
      cns: 'CNS',
      gfEnd: 'GF finale',
      basis: 'Bühlmann ZHL-16C, con il GF alto del computer ({{gfHigh}}).',
      estimate:
        'È una stima: il computer non ha trasmesso alcun gas, quindi tutto il gas inerte è considerato azoto.',
      noGases:
        'Il computer non ha trasmesso né un gas valido né la ppO₂. Modifica l’immersione e aggiungi il gas per vedere gli altri parametri.',
      noSamples:
        'Un’immersione inserita a mano non ha campioni di profondità, quindi né grafico né parametri.',
      share: 'Condividi nella community',
      delete: 'Elimina immersione',
      deleteTitle: 'Eliminare l’immersione?',
      deleteText:
        'Vengono eliminati anche i suoi campioni e le foto, e scaricare di nuovo le immersioni dal computer non la ripristinerà.',
      basisAssumed:
        'Bühlmann ZHL-16C. Il computer non ha trasmesso il GF alto, quindi si assume {{gfHigh}}.',
      carriedOver:
        'Tempo di deco, CNS e GF finale tengono conto delle immersioni delle 48 ore precedenti.',
      earlierLeftOut:
        'Un’immersione precedente non ha campioni o dati sul gas e non è conteggiata, quindi i valori reali sono più alti.',
      surfaceInterval: 'Intervallo di superficie',
      noPpo2:
        'Il rebreather non ha registrato la ppO₂, quindi gli altri parametri non si possono conoscere.',
      dropped_one: 'È stato scartato {{count}} campione errato.',
      dropped_other: 'Sono stati scartati {{count}} campioni errati.',
      pastLimit: {
        maxAscentMpm: 'La risalita ha superato i {{limit}}.',
        ppo2Max: 'La ppO₂ ha superato {{limit}}.',
        cnsPct: 'Il CNS supera il {{limit}}.',
        gfEnd:
          'Il GF finale supera il {{limit}}: oltre il limite del modello per l’emersione.',
      },
      sameDive:
        'La voce del {{start}} è la stessa immersione. Conta una sola volta.',
      privacyPending:
        'La nuova impostazione di privacy non è ancora arrivata al server. Fino ad allora altri potrebbero ancora vedere questa immersione.',
    },
    chart: {
      spoken: 'Grafico della profondità: {{duration}}, fino a {{depth}}',
      temperature: 'Temperatura: da {{low}} a {{high}}',
      switch: 'Cambio gas: {{gas}} a {{time}}, {{depth}}',
    },
    syncComputer: 'Scarica dal computer',
    overlapped: 'Doppia',
  },
  diveImport: {
    title: 'Scarica immersioni',
    steps: {
      connect: 'Connessione al computer',
      transfer: 'Trasferimento delle immersioni',
      verify: 'Controllo dei dati ricevuti',
    },
    received: 'Immersioni ricevute: {{received}}',
    receivedOf: 'Immersioni ricevute: {{received}} su {{expected}}',
    stop: 'Interrompi',
    finished: 'Scaricamento completato',
    nothingNew: 'Nessuna nuova immersione.',
    added_one: '{{count}} nuova immersione importata.',
    added_other: '{{count}} nuove immersioni importate.',
    kept_one:
      '{{count}} immersione è stata conservata. Il prossimo scaricamento riprenderà da lì.',
    kept_other:
      '{{count}} immersioni sono state conservate. Il prossimo scaricamento riprenderà da lì.',
    openLogbook: 'Apri il logbook',
    rejected_one: 'Impossibile importare {{count}} immersione',
    rejected_other: 'Impossibile importare {{count}} immersioni',
    rejectedText:
      'Ciò che il computer ha trasmesso resta su questo telefono, fuori dal logbook.',
    rejectedMore: 'Non elencate qui: {{number}}',
    rejectedLine: '{{dive}}: {{reason}}',
    byIndex: 'Voce {{index}} del registro',
    unnamed: 'Una voce del registro',
    faults: {
      index: 'Il suo numero manca o è ripetuto.',
      start: 'La sua ora di inizio è illeggibile.',
      samples: 'I suoi campioni mancano o sono danneggiati.',
      timeBackwards: 'Il suo tempo scorre all’indietro.',
      depth: 'Contiene una profondità impossibile.',
      tooLong: 'Dura più di 48 ore.',
      gases: 'Contiene un gas impossibile o sconosciuto.',
      tooLarge: 'Supera gli 8 MB.',
    },
    checked: 'Immersioni rilette: {{checked}}',
    running:
      'Il computer è ancora in immersione, quindi l’ultima voce è stata tralasciata. Scarica di nuovo a immersione conclusa.',
    readAgain: 'Riprova a importare',
  },
  progress: {
    title: 'Progressi',
    dives: 'Immersioni',
    bottomTime: 'Tempo di immersione',
    deepest: 'Immersione più profonda',
    practiceLeftOut: 'Le immersioni simulate non vengono contate.',
    perMonth: 'Immersioni al mese',
    earlierYear: 'Anno precedente',
    laterYear: 'Anno successivo',
    month_one: '{{month}}: {{count}} immersione',
    month_other: '{{month}}: {{count}} immersioni',
    achievements: 'Traguardi',
    unlocked: 'Sbloccato: {{date}}',
    locked: 'Non ancora sbloccato',
    share: 'Condividi “{{achievement}}”',
  },
  simulator: {
    title: 'Simulatore',
    warning:
      'Solo per esplorare i computer. Non usarlo per pianificare immersioni reali.',
    computer: 'Computer virtuale',
    models: {
      handset: 'Computer da polso',
      hud: 'Display head-up',
      rebreather: 'Rebreather',
      other: 'Computer subacqueo',
    },
    withFirmware: '{{model}} v{{firmware}}',
    settings: 'Modifica impostazioni',
    apply: 'Applica impostazioni',
    tryProfile: 'Prova una configurazione',
    noProfiles:
      'Non hai ancora configurazioni salvate. Creane una nella scheda Computer.',
    profileApplied: 'Ora il computer virtuale usa “{{name}}”.',
    profilePartial: 'Questo modello accetta solo una parte di “{{name}}”.',
    usePlanned: 'Sostituisci i miei punti con la sua immersione',
    altitude: 'Questa immersione è a {{altitude}} di altitudine.',
    refused: 'Questo modello rifiuta quei valori e mantiene quelli che aveva.',
    waypoints: 'Punti di passaggio',
    waypointsHint:
      'L’immersione inizia e finisce in superficie. Ogni punto è una profondità e il minuto in cui la raggiungi.',
    waypointField: 'Punto {{number}}: {{field}}',
    addWaypoint: 'Aggiungi un punto',
    removeWaypoint: 'Rimuovi il punto {{number}}',
    notLater: 'Deve essere successivo al punto precedente.',
    neverDives: 'Almeno un punto deve essere sott’acqua.',
    fixWaypoints: 'Correggi i punti di passaggio per avviare l’immersione.',
    play: 'Avvia',
    pause: 'Pausa',
    restart: 'Torna all’inizio',
    speed: 'Velocità',
    times: '{{factor}}×',
    save: 'Salva come simulata',
    practiceDives: 'Immersioni simulate',
    display: {
      depth: 'Profondità',
      time: 'Tempo',
      gas: 'Gas',
      ppo2: 'ppO₂',
      noStop: 'Tempo no deco',
      ceiling: 'Tetto deco',
      gauge: 'Profondimetro',
      cns: 'CNS',
      safetyStop: 'Sosta di sicurezza: {{time}}',
      noAlarms: 'Nessun allarme',
    },
    alarms: {
      depth: 'Allarme di profondità',
      time: 'Allarme di tempo',
      mod: 'Più in profondità della MOD del gas',
      ppo2High: 'ppO₂ troppo alta',
      ppo2Low: 'ppO₂ troppo bassa',
      ascent: 'Risalita troppo veloce',
      ceiling: 'Sopra il tetto deco',
      cns: 'CNS alto',
    },
    profileRefused:
      'Nessun computer virtuale accetta «{{name}}». Correggi il profilo e riprova.',
  },
  gear: {
    add: 'Aggiungi attrezzatura',
    empty:
      'Ancora nessuna attrezzatura: aggiungi un articolo per seguirne le revisioni.',
    newTitle: 'Nuova attrezzatura',
    editTitle: 'Modifica attrezzatura',
    types: {
      regulator: 'Erogatore',
      bcd: 'GAV',
      cylinder: 'Bombola',
      computer: 'Computer',
      rebreather: 'Rebreather',
      suit: 'Muta',
      light: 'Torcia',
      camera: 'Fotocamera',
      other: 'Altro',
    },
    fields: {
      type: 'Tipo',
      brand: 'Marca',
      model: 'Modello',
      serial: 'Numero di serie',
      purchasedAt: 'Data di acquisto',
      interval: 'Intervallo di revisione',
      lastServiceAt: 'Ultima revisione',
      notes: 'Note',
    },
    serial: 'Numero di serie: {{serial}}',
    intervalHint: 'Lascia vuoto se l’attrezzatura non richiede revisioni.',
    needsDate:
      'Inserisci la data dell’ultima revisione o quella di acquisto, da cui contare l’intervallo.',
    due: 'Da revisionare',
    soon: 'Revisione in scadenza',
    dueSince: 'Revisione scaduta: {{date}}',
    nextService: 'Prossima revisione: {{date}}',
    servicedToday: 'Revisionato oggi',
    servicedSpoken: 'Revisionato oggi: {{name}}',
    servicedTitle: 'Registrare una revisione oggi?',
    servicedText: 'La prossima revisione di {{name}} scadrà in data {{date}}.',
    servicedConfirm: 'Registra la revisione',
    delete: 'Elimina attrezzatura',
    deleteTitle: 'Eliminare l’articolo?',
    deleteText:
      'Viene rimosso dalla tua attrezzatura, con le sue date di revisione.',
    serviceBeforePurchase:
      'L’ultima revisione precede l’acquisto. Per l’attrezzatura usata, lascia vuota la data di acquisto.',
  },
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
    conflictCopy:
      'Questa copia conserva i gas sostituiti da una modifica fatta altrove.',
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
  welcome: {
    tagline:
      'Configura il tuo computer, registra le tue immersioni e incontra altri subacquei.',
    linkWaits:
      'Un subacqueo ha condiviso gas e impostazioni per un computer subacqueo. Accedi per aprirli.',
    signIn: 'Accedi con una passkey',
    register: 'Prima volta? Crea una passkey',
    apple: 'Accedi con Apple',
    withoutAccount: 'Senza account',
    dryDiving: 'Prova l’immersione a secco',
    publicPosts: 'Leggi i post pubblici',
    practiceDives: 'Immersioni simulate',
  },
  onboarding: {
    title: 'Su di te',
    intro:
      'Gli altri subacquei vedono questi dati sulla tua pagina. Potrai cambiarli in seguito.',
    name: 'Nome visualizzato',
    nameMissing: 'Inserisci il nome che vedranno gli altri subacquei.',
    level: 'Livello di esperienza',
    certCount: 'Numero di brevetti',
    type: 'Tipo di account',
    finish: 'Inizia il mio logbook',
  },
  account: {
    title: 'Account',
    settings: 'Impostazioni',
    edit: 'Modifica i tuoi dati',
    language: 'Lingua',
    languageButton: 'Lingua: {{name}}',
    systemLanguage: 'Come il telefono',
    units: 'Unità',
    metric: 'Metriche (m, °C)',
    imperial: 'Imperiali (ft, °F)',
    signOut: 'Esci',
    signOutTitle: 'Vuoi uscire?',
    signOutText:
      'Ti servirà una connessione per accedere di nuovo. Fino ad allora non potrai aprire il logbook né configurare un computer.',
    signOutUnsent_one:
      '{{count}} modifica non ha raggiunto il server. Resta solo su questo telefono e verrà inviata al tuo prossimo accesso da qui.',
    signOutUnsent_other:
      '{{count}} modifiche non hanno raggiunto il server. Restano solo su questo telefono e verranno inviate al tuo prossimo accesso da qui.',
    delete: 'Elimina account',
    deleteTitle: 'Eliminare l’account?',
    deleteText:
      'Immersioni, foto, attrezzatura, configurazioni e post vengono subito cancellati da questo telefono e nascosti agli altri. Vengono rimossi dal server entro 30 giorni. L’operazione è irreversibile.',
    deleteConfirm: 'Elimina per sempre l’account',
    signIn: {
      title: 'Metodi di accesso',
      passkey: 'Passkey {{number}}',
      added: 'Aggiunta: {{date}}',
      used: 'Ultimo utilizzo: {{date}}',
      remove: 'Elimina la passkey {{number}}',
      removeText:
        'Non aprirà più il tuo account. Anche gli altri tuoi telefoni verranno disconnessi.',
      apple: 'ID Apple',
      linked: 'Collegato',
      advice:
        'Aggiungi un secondo metodo di accesso. Se perdi l’unico che hai, non potrai più recuperare il logbook.',
      addPasskey: 'Aggiungi una passkey',
      addApple: 'Aggiungi il tuo ID Apple',
    },
    links: {
      terms: 'Termini di utilizzo',
      privacy: 'Informativa sulla privacy',
      contact: 'Contatti',
      agree: 'Iniziando il logbook accetti i termini di utilizzo.',
      unopened: 'Nessuna app di questo telefono apre {{url}}',
    },
  },
  community: {
    diveUnseen:
      'L’immersione di questo post non è condivisa con te, o è stata eliminata.',
    tabs: {
      label: 'Feed',
      following: 'Seguiti',
      global: 'Globale',
      spots: 'Siti',
      news: 'Novità',
    },
    empty: {
      following:
        'Qui non c’è ancora nulla. Apri la pagina di un subacqueo dal feed Globale e seguilo.',
      global:
        'Ancora nessun post. Qui compaiono racconti, foto e consigli dei subacquei.',
      spots:
        'Ancora nessun post sui siti. Scegli un sito quando ne scrivi uno.',
      news: 'Ancora nessuna novità dal produttore. Torna più tardi.',
    },
    guest: 'Accedi per pubblicare, mettere Mi piace e commentare.',
    seeAll: 'Vedi tutto',
    refresh: 'Aggiorna',
    trends: 'I più frequentati negli ultimi 30 giorni',
    diveCount_one: '{{count}} immersione',
    diveCount_other: '{{count}} immersioni',
    kind: {
      story: 'Racconto',
      tip: 'Consiglio',
      spot: 'Info sito',
      news: 'Novità',
    },
    post: {
      title: 'Post',
      maker: 'Il produttore',
      like_one: 'Metti Mi piace, {{count}} Mi piace',
      like_other: 'Metti Mi piace, {{count}} Mi piace',
      unlike_one: 'Togli il tuo Mi piace, {{count}} Mi piace',
      unlike_other: 'Togli il tuo Mi piace, {{count}} Mi piace',
      likes_one: '{{count}} Mi piace',
      likes_other: '{{count}} Mi piace',
      comments_one: '{{count}} commento',
      comments_other: '{{count}} commenti',
      delete: 'Elimina post',
      deleteTitle: 'Eliminare questo post?',
      deleteText:
        'Vengono eliminati anche foto, Mi piace e commenti. Un’immersione collegata resta nel tuo logbook.',
      hidden:
        'Più persone hanno segnalato questo post. Solo tu puoi vederlo finché il produttore non lo esamina.',
    },
    comment: {
      title: 'Commenti',
      label: 'Il tuo commento',
      send: 'Invia commento',
      none: 'Ancora nessun commento.',
      delete: 'Elimina commento',
      deleteTitle: 'Eliminare questo commento?',
      deleteText: 'Verrà rimosso per tutti. Non si può annullare.',
    },
    report: {
      action: 'Segnala',
      reason: 'Qual è il problema?',
      reasons: {
        spam: 'Spam',
        abuse: 'Abuso',
        unsafe: 'Consiglio pericoloso',
        other: 'Altro',
      },
      send: 'Invia segnalazione',
      sent: 'Grazie. La tua segnalazione è stata inviata.',
      post: 'Segnala questo post',
      hides:
        'Un post segnalato da tre persone viene nascosto finché non è stato esaminato.',
      comment: 'Segnala questo commento',
      person: 'Segnala questo account',
      reviewed:
        'Il produttore esaminerà la tua segnalazione. La persona non saprà chi l’ha inviata.',
      repeated: 'Lo avevi già segnalato, quindi non conta una seconda volta.',
    },
    composer: {
      open: 'Scrivi un post',
      title: 'Nuovo post',
      kind: 'Tipo di post',
      text: 'Il tuo post',
      public: 'Chiunque può leggere il tuo post, anche senza accedere.',
      linkDive: 'Collega un’immersione',
      unlinkDive: 'Rimuovi l’immersione',
      noDives: 'Il tuo logbook non ha ancora immersioni.',
      followersOnly:
        'Questa immersione è riservata ai follower. Gli altri vedono il post senza l’immersione.',
      publish: 'Pubblica',
      privateTitle: 'Rendere pubblica l’immersione?',
      privateText:
        'Questa immersione è privata. Una volta pubblica, chiunque può vederne data, sito, profondità, durata, temperatura e foto. Note e compagni restano privati.',
      privateConfirm: 'Rendi pubblica e posta',
    },
    more: 'Mostra altro',
  },
  spots: {
    map: 'Mappa dei siti',
    spot: 'Sito',
    none: 'Ancora nessun sito. Aggiungi il primo.',
    add: 'Aggiungi un sito',
    name: 'Nome',
    narrow: 'Filtra per nome',
    noMatch: 'Nessuno ha questo nome. Prova con meno lettere.',
    position: 'Posizione',
    coordinates: '{{latitude}}, {{longitude}}',
    positionNeeded: 'Tocca la mappa per segnare la posizione.',
    shallowest: 'Profondità minima',
    deepest: 'Profondità massima',
    depthOrder: 'La profondità massima non può essere minore della minima.',
    description: 'Descrizione',
    public: 'Tutti i subacquei possono vedere i siti che aggiungi.',
    depthRange: 'Intervallo di profondità',
    range: 'da {{from}} a {{to}}',
    dives: 'Immersioni pubbliche recenti',
    noDives: 'Qui non ci sono ancora immersioni pubbliche.',
    tips: 'Consigli',
    noTips: 'Ancora nessun consiglio per questo sito.',
    updates: 'Info dai centri sub',
    noUpdates: 'Nessun centro ha ancora pubblicato aggiornamenti.',
    write: 'Scrivi su questo sito',
    field: {
      spot: {
        choose: 'Scegli un sito',
        remove: 'Rimuovi il sito',
        chosen: 'Un sito scelto',
        none: 'Ancora nessun sito. Aggiungi il primo nella Mappa dei siti.',
      },
      shop: {
        choose: 'Tagga un centro',
        remove: 'Rimuovi il centro',
        chosen: 'Un centro taggato',
        none: 'Nessun centro ha ancora una pagina.',
      },
    },
    edit: 'Modifica sito',
    stories: 'Racconti',
  },
  people: {
    title: 'Profilo',
    type: {
      diver: 'Subacqueo',
      photographer: 'Fotografo',
      shop: 'Centro sub',
    },
    level: {
      beginner: 'Principiante',
      intermediate: 'Intermedio',
      advanced: 'Avanzato',
      technical: 'Tecnico',
    },
    certifications: 'Brevetti',
    dives: 'Immersioni',
    sharedDives: 'Immersioni condivise',
    bottomTime: 'Tempo di immersione',
    deepest: 'Immersione più profonda',
    followers: 'Follower',
    following: 'Seguiti',
    follow: 'Segui',
    unfollow: 'Non seguire più',
    anyoneFollows:
      'Chiunque può seguirti, e quindi vedere le immersioni che condividi con i follower. Solo le immersioni private sono visibili soltanto a te.',
    noDives: 'Ancora nessuna immersione condivisa.',
    posts: 'Post',
    noPosts: 'Ancora nessun post.',
    gallery: 'Galleria',
    noPhotos: 'Qui compaiono le foto delle immersioni condivise.',
    species: 'Specie: {{species}}',
    rig: 'Attrezzatura fotografica: {{rig}}',
    shop: {
      title: 'Dati del centro',
      edit: 'Modifica dati del centro',
      missing:
        'Aggiungi i dati del tuo centro per inserirlo nella Mappa dei siti.',
      name: 'Nome del centro',
      services: 'Servizi',
      servicesHint:
        'Uno per riga, ad esempio ricariche nitrox o uscite in barca.',
      servicesFault:
        'Elenca fino a {{most}} servizi, ciascuno di {{max}} caratteri al massimo.',
      website: 'Sito web',
      websiteFault: 'Inserisci un indirizzo web che inizi con http o https.',
      dives: 'Immersioni con questo centro',
      noDives:
        'Questo centro non è ancora taggato in nessuna immersione condivisa.',
    },
    hiddenPosts: 'Post nascosti',
    block: {
      action: 'Blocca',
      title: 'Bloccare {{name}}?',
      text: 'Smetterete di seguirvi e non vedrete più le rispettive pagine, post, commenti e immersioni. I post restano leggibili senza accedere. Puoi sbloccare da Profilo.',
      undo: 'Sblocca',
      list: 'Account bloccati',
      none: 'Non hai bloccato nessuno. Per bloccare qualcuno, apri la sua pagina.',
    },
  },
  tips: {
    title: 'Consigli',
    intro:
      'Scelti in base al tuo livello e alle tue ultime dieci immersioni. Non sostituiscono l’addestramento.',
    none: 'Hai nascosto tutti i consigli per il tuo livello. Quelli nuovi compariranno qui.',
    helpful: 'Utile',
    markedHelpful: 'Segnato come utile',
    dismiss: 'Nascondi',
    dismissed: 'Non vedrai più questo consiglio.',
    tag: {
      deep: 'Profonda',
      cold: 'Acqua fredda',
      photo: 'Fotografia',
    },
    text: {
      keepBreathing:
        'Respira lentamente e di continuo, e non trattenere mai il respiro. Il gas si espande mentre risali, soprattutto vicino alla superficie.',
      equaliseEarly:
        'Compensa con delicatezza prima che le orecchie facciano male, già dalla superficie. Se non riesci, risali un po’ e riprova. Non forzare mai e non immergerti con il raffreddore.',
      buddyCheck:
        'Tu e il tuo compagno controllatevi a vicenda prima di ogni immersione: GAV, zavorra, sganci e gas. Fai qualche respiro guardando il manometro. Se la lancetta scende, il rubinetto non è del tutto aperto.',
      weightCheck:
        'Con la bombola quasi vuota e senza gas nel GAV, dovresti riuscire appena a mantenere la sosta di sicurezza. Annota quella zavorra, insieme alla muta e al tipo di acqua.',
      slowAscent:
        'Non risalire più veloce di quanto consente il computer, fai una sosta di sicurezza da tre a cinque minuti e da lì alla superficie sali ancora più lentamente.',
      withinTraining:
        'Resta entro la profondità prevista dal tuo addestramento, anche se una guida scende di più. Sia il gas sia il tempo no deco calano in fretta con la profondità.',
      shivering:
        'Se hai i brividi o le dita si intorpidiscono, termina l’immersione. Le mani fredde sono lente con la maschera, il comando di gonfiaggio o lo sgancio della zavorra.',
      buoyancyFirst:
        'Porta sott’acqua una fotocamera solo quando sai restare in assetto neutro senza usare le mani. Nessuna foto giustifica toccare il reef o perdere il compagno.',
      analyseNitrox:
        'Analizza di persona ogni bombola di nitrox, segnaci sopra la miscela e la sua profondità massima, e imposta quella miscela sul computer prima di entrare in acqua.',
      flying:
        'Prima di volare, attendi almeno 12 ore dopo una sola immersione senza decompressione e almeno 18 dopo più immersioni. Meglio 24 ore, e le immersioni con decompressione richiedono ancora più tempo.',
      markerBuoy:
        'Esercitati a lanciare il pedagno in acqua calma e bassa. Tieni la sagola lontana dall’attrezzatura e lascia andare il mulinello se si blocca.',
      ownComputer:
        'Usa il tuo computer in ogni immersione di un viaggio e non condividerlo mai. In coppia, segui il computer più conservativo.',
      gasAtDepth:
        'A 30\u00a0m (100\u00a0ft) ogni respiro consuma quattro volte il gas che consuma in superficie. Concorda prima una pressione di ritorno e controlla il manometro più spesso man mano che scendi.',
      freeFlow:
        'In acqua fredda usa un erogatore certificato per quell’uso. Evita di respirarci quando l’aria è gelida e non gonfiare mentre inspiri: entrambe le cose favoriscono l’erogazione continua.',
      getClose:
        'L’acqua assorbe colore e contrasto, quindi avvicinati invece di zoomare. Lascia che gli animali vengano da te, e non spostarli né metterli alle strette per una foto, mai.',
      symptoms:
        'Intorpidimento, debolezza, dolori articolari, vertigini o un’eruzione cutanea dopo un’immersione possono indicare una patologia da decompressione, qualunque cosa abbia mostrato il computer. Respira ossigeno, chiama i soccorsi e resta fuori dall’acqua.',
      reserveForTwo:
        'Calcola il gas che serve a due subacquei sotto stress per raggiungere la superficie dal punto più profondo, tappe comprese. Inizia la risalita prima che il manometro scenda a quel valore.',
      narcosis:
        'La narcosi offusca proprio il giudizio che servirebbe a notarla. Decidi i tuoi limiti in superficie e risali se tu o il tuo compagno diventate lenti, ansiosi o stranamente euforici.',
      hardWork:
        'Pinneggiare con forza in profondità fa accumulare anidride carbonica, che peggiora la narcosi e aumenta il rischio di tossicità da ossigeno. Se vai in affanno, fermati, segnala, respira a fondo e risali a una profondità minore.',
      drysuitDrills:
        'Esercitati in acqua bassa a gestire la valvola di carico della stagna bloccata e una risalita a piedi in su, con i guanti che usi davvero in immersione.',
      warmStops:
        'Avere caldo sul fondo e freddo alle tappe è la sequenza peggiore per la decompressione. Vestiti pensando alla fine dell’immersione e aggiungi margine quando hai freddo.',
      strobes:
        'Per ridurre il backscatter, allarga i flash e arretrali dietro l’oblò, così che solo i bordi dei fasci si incontrino sul soggetto. Risparmia agli animali i lampi ripetuti.',
      cameraAlarms:
        'Dietro un mirino i minuti volano. Imposta gli allarmi di profondità e di tempo, e dopo ogni soggetto controlla gas, computer e compagno.',
      gasSwitch:
        'A ogni cambio gas, leggi la profondità massima sulla bombola, controlla la tua profondità, segui la frusta fino all’erogatore e chiedi conferma a un compagno. Poi cambia gas sul computer.',
      lostGas:
        'Porta con te piani scritti per la perdita di un gas decompressivo e per un’immersione più profonda o più lunga del previsto, e controlla che il gas del team basti per ciascuno.',
      prebreathe:
        'Assembla il rebreather seguendo la sua checklist, fai la prerespirazione osservando la ppO₂ e conosci la tua ppO₂ in ogni momento. Nel dubbio, passa al bailout.',
      gasDensity:
        'Scegli l’elio in base alla densità del gas oltre che alla narcosi. Punta a 5,2\u00a0g/L o meno nel punto più profondo e considera 6,2\u00a0g/L il limite.',
      hypoxicMix:
        'Una miscela ipossica può farti perdere i sensi vicino alla superficie senza preavviso. Segna la sua profondità minima, e inizia e termina l’immersione con un gas respirabile in superficie.',
      coldScrubber:
        'Freddo, profondità e sforzo riducono tutti la durata del filtro. Pianifica secondo i dati del produttore per quelle condizioni e non prolungare mai una carica di calce per un’immersione in più.',
      stowCamera:
        'Prima dei cambi gas e delle risalite, aggancia la fotocamera dove non possa coprire un rubinetto o un erogatore di bailout. Concorda in anticipo che è la prima cosa da abbandonare.',
    },
  },
  benefits: {
    title: 'Vantaggi proprietario',
    none: 'Associa un computer subacqueo mentre sei online per registrarlo.',
    warranty: 'Garanzia',
    covered: 'Scadenza: {{date}}',
    extended: 'Estesa, scadenza: {{date}}',
    ended: 'Scaduta in data {{date}}',
    waiting: 'Verrà registrato quando sarai online',
    unknown: 'Visibile quando sei online',
    notYours: 'Non registrato a tuo nome',
    notYoursHint:
      'Questo computer è o è stato registrato su un account. Se è tuo, chiedi al produttore di liberarne il numero di serie, poi associalo di nuovo.',
    offers: 'Offerte',
    noOffers: 'Al momento non ci sono offerte per i tuoi computer.',
    validUntil: 'Scadenza: {{date}}',
    support: 'Assistenza prioritaria',
    subject: 'Oggetto',
    message: 'Messaggio',
    device: 'Dispositivo',
    send: 'Invia richiesta',
    tickets: 'Le tue richieste',
    noTickets: 'Non hai ancora chiesto assistenza.',
    priority: 'Prioritaria',
    status: {
      open: 'Aperta',
      answered: 'Risposta ricevuta',
      closed: 'Chiusa',
    },
    answer: 'Risposta del produttore',
    reply: 'Rispondi',
    yourReply: 'La tua risposta',
    sendReply: 'Invia risposta',
  },
  map: {
    label: 'Mappa',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    group: '{{total}} luoghi. Ingrandisci per vederli',
    listOnly:
      'Questa versione dell’app non ha la mappa, quindi i luoghi sono in un elenco.',
    choose: 'Tocca la mappa per impostare la posizione.',
    chosen: 'Posizione: {{latitude}}, {{longitude}}',
    useCentre: 'Usa il centro della mappa',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° O',
  },
};
