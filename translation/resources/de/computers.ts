export const computers = {
  common: {
    appName: 'Dive Logging',
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    done: 'Fertig',
    edit: 'Bearbeiten',
    labelled: '{{label}}: {{text}}',
    loading: 'Wird geladen',
    never: 'Nie',
    notRecorded: 'Nicht erfasst',
    off: 'Aus',
    on: 'Ein',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    step: 'Schritt {{step}} / {{steps}}: {{name}}',
    stoppedAt: 'Gestoppt bei Schritt {{step}} / {{steps}}: {{name}}',
    tabs: {
      logbook: 'Logbuch',
      devices: 'Geräte',
      community: 'Community',
      gear: 'Ausrüstung',
      account: 'Konto',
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
      months: 'Monate',
    },
    typing: {
      empty: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
      notNumber: 'Das ist keine Zahl. Gib eine von {{min}} bis {{max}} ein.',
      ambiguous: 'Das ist nicht eindeutig. Lass das Tausendertrennzeichen weg.',
      wrongUnit: 'Dieses Feld hat eine andere Einheit: {{min}} bis {{max}}.',
      notWhole: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
      notWholePercent:
        'Gib ganze Prozent von {{min}} bis {{max}} ein, z. B. 32.',
      tooPrecise: 'Zu viele Nachkommastellen. Erlaubt: höchstens {{decimals}}.',
      outOfRange: 'Erlaubt sind {{min}} bis {{max}}.',
    },
    unsaved: {
      title: 'Änderungen verwerfen?',
      text: 'Deine Eingaben hier sind nicht gespeichert.',
      discard: 'Verwerfen',
      keep: 'Weiter bearbeiten',
    },
  },
  forms: {
    required: 'Fülle dieses Feld aus.',
    tooLong:
      'Das ist zu lang: {{length}} Zeichen, erlaubt sind höchstens {{max}}.',
    notSaved: 'Es wurde nichts gespeichert. Korrigiere die markierten Felder.',
  },
  gas: {
    name: {
      air: 'Luft',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Sauerstoff',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Heliox {{o2}}/{{he}}',
    },
    number: 'Gas {{number}}',
    starting: 'Gas 1 · Startgas',
    field: 'Gas {{number}} {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'Verwendung',
    roles: {
      bottom: 'Bottom',
      deco: 'Deko',
      diluent: 'Diluent',
      bailout: 'Bailout',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    offHolding: 'Aus ({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: 'MOD bei {{limit}}',
      minDepth: 'Min. Tiefe',
      ppo2At: 'ppO₂ auf {{depth}}',
      end: 'END',
      density: 'Dichte',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: 'Best Nitrox',
      trimix: 'Best Trimix',
    },
    noBest: {
      nitrox:
        'Für {{depth}} eignet sich kein Nitrox, nicht einmal Luft. Versuche „Best Trimix“.',
      trimix:
        'Für {{depth}} eignet sich innerhalb der Grenzwerte kein Trimix. Plane flacher.',
    },
    limitTooDeep:
      'Eine MOD lässt sich nur flacher einstellen. Dieses Gas behält seine MOD von {{mod}}.',
  },
  findings: {
    mixInvalid: {
      o2: 'O₂ muss ein ganzer Prozentwert von 5 bis 100 sein.',
      he: 'He muss ein ganzer Prozentwert von 0 bis 95 sein.',
      sum: 'O₂ und He ergeben zusammen mehr als 100 %. Senke einen der Werte.',
    },
    tooManyGases:
      'Es sind zu viele Gase, Platz ist nur für {{limit}}. Entferne eines.',
    settingRange:
      '{{name}} liegt außerhalb des zulässigen Bereichs. Korrigiere zuerst den Wert.',
    settingOrder:
      '{{name}} ({{value}}) liegt über {{upperName}} ({{upper}}). Senke den ersten Wert oder erhöhe den zweiten.',
    modShallow: {
      confirm:
        '{{gas}} hat eine MOD von {{mod}}, flacher als die geplanten {{depth}}. Nimm weniger Sauerstoff oder plane flacher.',
      caution: 'Atme {{gas}} nur auf {{mod}} oder flacher.',
    },
    hypoxic: {
      confirm:
        '{{gas}} ist flacher als {{depth}} hypoxisch, ist aber das Startgas. Setze ein Reisegas an die erste Stelle.',
      caution:
        '{{gas}} ist hypoxisch. Atme dieses Gas nur auf {{depth}} oder tiefer.',
    },
    depthGap:
      'Zwischen {{from}} und {{to}} ist kein Gas im offenen Kreislauf atembar. Füge eines hinzu, das diese Tiefen abdeckt.',
    startGas: {
      bottom:
        'Der Computer beginnt den Tauchgang mit {{gas}}. Setze das Bottom-Gas an die erste Stelle.',
      diluent:
        'Der Computer beginnt den Tauchgang mit {{gas}}. Setze das Diluent an die erste Stelle.',
    },
    noBottomGas:
      'Es gibt weder ein Bottom-Gas noch ein Diluent. Füge eines hinzu oder ändere die Verwendung eines Gases.',
    noBailout:
      'Es gibt ein Diluent, aber kein Bailout. Füge ein Bailout-Gas hinzu.',
    diluentRich: {
      confirm:
        '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}. Eine Diluent-Spülung kann den Kreislauf daher nicht unter den Setpoint von {{limit}} bringen. Nimm ein Diluent mit weniger Sauerstoff.',
      caution:
        '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}, mehr als {{limit}}. Ein Diluent mit weniger Sauerstoff spült besser.',
    },
    setpointOverLimit:
      'Der hohe Setpoint ({{setpoint}}) liegt über dem ppO₂-Grenzwert ({{limit}}). Senke den Setpoint.',
    gaugeMode:
      'Im Gauge-Modus zeigt der Computer keine Dekompressionsdaten an. Wähle einen anderen Tauchmodus, wenn das nicht gewollt ist.',
    narcosis:
      '{{gas}} hat auf {{depth}} eine END von {{end}}, mehr als {{limit}}. Nimm mehr Helium oder bleib flacher.',
    density:
      '{{gas}} hat auf {{depth}} eine Dichte von {{density}}\u00a0g/L, mehr als {{limit}}. Nimm mehr Helium oder bleib flacher.',
    counterdiffusion:
      'Beim Wechsel von {{from}} auf {{gas}} steigt der Stickstoff um {{rise}} Prozentpunkte, während das Helium um {{fall}} sinkt. Manche Taucher geben hier Helium zu, um Gegendiffusion vorzubeugen.',
    duplicateGas:
      '{{gas}} ist identisch mit Gas {{number}}. Entferne es, wenn du nicht beide mitführst.',
    modeUnsupported:
      'Ein Rebreather kann in diesem Modus nicht laufen: {{mode}}. Er braucht den geschlossenen Kreislauf mit einem Diluent.',
    modeConflict: {
      oc: 'Der Computer wird auf offenem Kreislauf stehen, obwohl ein Diluent eingeschaltet ist. Ändere den Tauchmodus oder die Gase.',
      ccr: 'Der Computer wird auf geschlossenem Kreislauf stehen, aber ohne Diluent. Ändere den Tauchmodus oder die Gase.',
    },
    startGasOff: 'Gas 1 ist das Startgas und muss eingeschaltet bleiben.',
    ppo2High: {
      confirm:
        '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}, mehr als die üblichen {{limit}}. Nimm weniger Sauerstoff oder plane flacher.',
      caution:
        'Eine ppO₂-Grenze von {{setting}} liegt über den üblichen {{limit}}. Der Computer warnt also später.',
    },
    thinMargin:
      'GF High {{gfHigh}} lässt fast keine Deko-Reserve. Übliche Vorgaben enden bei {{limit}}.',
  },
  settings: {
    title: 'Computereinstellungen',
    groups: {
      units: 'Einheiten',
      gradientFactors: 'Gradientenfaktoren',
      ppo2Limits: 'ppO₂-Grenzwerte',
      alarms: 'Alarme',
      display: 'Anzeige',
      salinity: 'Salzgehalt',
      other: 'Sonstiges',
    },
    names: {
      units: 'Einheiten am Computer',
      timeFormat: 'Zeitformat',
      diveMode: 'Tauchmodus',
      gfLow: 'GF Low',
      gfHigh: 'GF High',
      lastStopM: 'Letzter Stopp',
      ppo2Max: 'ppO₂ max.',
      ppo2MaxDeco: 'ppO₂ max. Deko',
      ppo2Min: 'ppO₂ min.',
      setpointLow: 'Niedriger Setpoint',
      setpointHigh: 'Hoher Setpoint',
      depthAlarmOn: 'Tiefenalarm',
      depthAlarmM: 'Alarmtiefe',
      timeAlarmOn: 'Zeitalarm',
      timeAlarmMin: 'Alarmzeit',
      modAlarmOn: 'MOD-Alarm',
      safetyStopMin: 'Sicherheitsstopp',
      brightness: 'Helligkeit',
      flipScreen: 'Anzeige drehen',
      alwaysShowPpo2: 'ppO₂ immer anzeigen',
      sampleIntervalSec: 'Speicherintervall',
      waterType: 'Wasser',
    },
    options: {
      metric: 'Metrisch',
      imperial: 'Imperial',
      '24h': '24 Stunden',
      '12h': '12 Stunden',
      oc: 'Offener Kreislauf',
      ccr: 'Geschlossener Kreislauf',
      gauge: 'Gauge',
      low: 'Niedrig',
      medium: 'Mittel',
      high: 'Hoch',
      fresh: 'Süß',
      en13319: 'EN 13319',
      salt: 'Salz',
    },
    status: {
      synced: 'Synchronisiert',
      pending: 'Ausstehend',
      sending: 'Wird gesendet',
      failed: 'Fehlgeschlagen',
    },
    gasTable: 'Gastabelle',
    leaveOut: '{{name}} weglassen',
    pendingOver: 'Ausstehend. Zuletzt vom Computer gelesen: {{value}}',
    checkedAt:
      'Die Gase werden für {{depth}} geprüft, die zuletzt auf diesen Computer übertragene geplante Tiefe.',
    send: 'An Computer senden',
    discard: 'Änderungen verwerfen',
    discardText:
      'Die nicht gesendeten Änderungen werden verworfen. Der Computer bleibt, wie er ist.',
  },
  profiles: {
    title: 'Profile',
    empty:
      'Noch keine Profile. Ein Profil enthält die Gase und Einstellungen für einen Tauchgang, bereit zum Übertragen auf deinen Computer.',
    create: 'Neues Profil',
    edit: 'Profil bearbeiten',
    startFrom: 'Vorlage',
    starters: {
      blank: 'Leer',
      air: 'Sporttauchen mit Luft',
      nitrox: 'Nitrox',
      trimix: 'Trimix mit Dekogasen',
      rebreather: 'Rebreather mit Bailout',
    },
    starterHints: {
      blank: 'Keine Gase und keine Einstellungen',
      air: 'Eine Flasche Luft',
      nitrox: 'Eine Flasche EAN32',
      trimix: 'Trimix 18/45, EAN50 und Sauerstoff',
      rebreather: 'Ein Trimix-Diluent und zwei Bailout-Gase',
    },
    summary: '{{gases}} · geplant {{depth}}',
    settingsOnly: 'Nur Einstellungen · geplant {{depth}}',
    lastPushed: 'Zuletzt übertragen: {{when}}',
    neverPushed: 'Noch keine bestätigte Übertragung',
    redWarnings_one: '{{count}} rote Warnung',
    redWarnings_other: '{{count}} rote Warnungen',
    name: 'Name',
    nameMissing: 'Gib dem Profil einen Namen.',
    plannedDepth: 'Geplante Tiefe',
    gases: 'Gase',
    noGases: 'Ohne Gase im Profil behält der Computer seine bisherigen.',
    addGas: 'Gas hinzufügen',
    full: 'Ein Computer fasst bis zu {{limit}} Gase.',
    moveUp: 'Gas {{number}} nach oben schieben',
    moveDown: 'Gas {{number}} nach unten schieben',
    removeGas: 'Gas {{number}} entfernen',
    chart: {
      planned: 'Geplante Tiefe {{depth}}',
      band: '{{gas}} von {{from}} bis {{to}}',
      legend:
        'Wo jedes Gas atembar ist, im Vergleich zu den geplanten {{depth}}',
    },
    settings: 'Einstellungen',
    settingsHint:
      'Nur diese werden geschrieben. Der Computer behält seine übrigen Einstellungen.',
    modeFromGases: 'Tauchmodus, aus den Gasen abgeleitet',
    chooseSettings: 'Einstellungen wählen',
    saveAndPush: 'Speichern & übertragen',
    duplicate: 'Duplizieren',
    copyName: '{{name}} (Kopie)',
    deleteTitle: '„{{name}}“ löschen?',
    deleteText: 'Computer mit diesem Profil bleiben, wie sie sind.',
    deleteConfirm: 'Profil löschen',
  },
  push: {
    title: 'An Computer senden',
    action: 'Übertragen',
    actionFor: '{{name}} übertragen',
    preview: 'Änderungen vorab ansehen',
    sheetTitle: '„{{name}}“ übertragen',
    nonePaired:
      'Noch ist kein Computer gekoppelt. Füge einen hinzu, um dieses Profil zu übertragen.',
    choose: 'Computer wählen',
    toComputers_one: 'Auf {{count}} Computer übertragen',
    toComputers_other: 'Auf {{count}} Computer übertragen',
    accept_one: 'Ich verstehe diese Warnung und akzeptiere sie',
    accept_other: 'Ich verstehe diese {{count}} Warnungen und akzeptiere sie',
    notReadYet: 'Dieses Handy hat den Computer noch nicht ausgelesen.',
    willChange: 'Laut dem letzten Auslesen ändert sich Folgendes:',
    willNotChange: 'Laut dem letzten Auslesen ändert sich nichts.',
    was: 'vorher {{value}}',
    holds: 'Ist: {{value}}',
    meant: 'Soll: {{value}}',
    gasesLeftOut: {
      title: 'Gase weggelassen',
      text: 'Dieser Computer hat keine Gastabelle und enthält daher keines der Gase.',
    },
    keysLeftOut: 'Weggelassen, weil dieser Computer sie nicht hat: {{names}}.',
    modLowered:
      '{{gas}} erhält eine MOD von {{to}} statt {{from}}, passend zum ppO₂-Grenzwert dieses Computers.',
    headings: {
      settings: 'Deine Einstellungen',
      undo: 'Letztes Schreiben rückgängig',
    },
    steps: {
      connect: 'Verbinden',
      check: 'Prüfen',
      write: 'Schreiben',
      verify: 'Gegenprüfen',
    },
    newWarnings:
      'Mit den Werten auf diesem Computer hat die Prüfung Weiteres gefunden. Noch wurde nichts geschrieben.',
    acceptAndWrite: 'Akzeptieren & schreiben',
    dontWrite: 'Nicht schreiben',
    outcomes: {
      verified: {
        title: 'Bestätigt',
        text: 'Der Computer wurde erneut ausgelesen und enthält genau das, was gesendet wurde.',
      },
      partly: {
        title: 'Bestätigt, mit Unterschieden',
        text: 'Der Computer wurde erneut ausgelesen und enthält alles, was er übernehmen kann.',
      },
      notSent: 'Nicht gesendet',
      notApplied: 'Nichts geändert',
      refused: {
        title: 'Abgelehnt',
        range:
          'Der Computer hat einen Wert außerhalb seines Bereichs abgelehnt und enthält dasselbe wie zuvor. Suche den Wert unten, ändere ihn und sende erneut.',
        other:
          'Der Computer hat das Schreiben abgelehnt („{{refusal}}“) und enthält dasselbe wie zuvor. Starte ihn neu und sende erneut.',
      },
      mismatch: {
        title: 'Abweichung: Prüfe den Computer vor dem Tauchen',
        text: 'Der Computer enthält etwas anderes, als gesendet wurde. Sende erneut, mache es rückgängig oder korrigiere es am Computer.',
      },
      unconfirmed: {
        title: 'Unbestätigt: Prüfe den Computer vor dem Tauchen',
        text: 'Das Schreiben hat begonnen, aber der Computer ließ sich danach nicht auslesen. Er kann die alte oder die neue Konfiguration enthalten. Bring ihn in die Nähe und lies ihn erneut aus.',
      },
    },
    reasons: {
      diving:
        'Der Computer meldet einen laufenden Tauchgang. Warte, bis er den Tauchgang beendet hat, und sende dann erneut.',
      blocked:
        'Zusammen mit den Werten auf dem Computer verletzt das eine Regel. Es wurde nichts geschrieben.',
      nothingFits:
        'Das Profil enthält nichts, was dieser Computer übernehmen kann. Er bleibt unverändert.',
      nothingToSend: 'Es gab nichts mehr zu senden.',
      writeLost:
        'Das Schreiben wurde unterbrochen. Der Computer wurde erneut ausgelesen und enthält dasselbe wie zuvor. Sende erneut.',
      cancelled:
        'Der Vorgang wurde abgebrochen, bevor etwas geschrieben wurde.',
    },
    changed: 'Was sich geändert hat',
    unchanged: 'Er enthielt das alles bereits.',
    refusedChanges: 'Was er nicht übernommen hat',
    tally: 'Auf {{verified}} von {{total}} Computern bestätigt.',
    tallyPartly:
      'Manche Computer konnten nicht alles übernehmen. Unten steht, was weggelassen wurde.',
    depthUnknown:
      'Kein Profil hat diesem Computer eine geplante Tiefe vorgegeben. Prüfungen, die eine Tiefe brauchen, entfallen daher.',
    analyse:
      'Analysiere vor dem Tauchen jede Flasche und vergleiche das Ergebnis mit dem Computer.',
    undo: 'Letztes Schreiben rückgängig',
  },
  demo: {
    title: 'Demo: virtuelle Computer',
    bluetooth: 'Bluetooth',
    diving: 'Tauchgang läuft',
    faults: {
      outOfRange: 'Außer Reichweite',
      vanishAfterWrite: 'Nach dem nächsten Schreiben außer Reichweite',
      ignoreKey: 'O₂ von Gas 1 ignorieren',
      dropAfterDives: 'Verbindung nach 2 Tauchgängen trennen',
    },
    reset: 'Auf Werkseinstellungen',
    more: 'Alle Einstellungen und Fehler',
    less: 'Weniger anzeigen',
  },
  devices: {
    names: {
      handset: 'Handset {{serial}}',
      hud: 'Head-up-Display {{serial}}',
      rebreather: 'Rebreather {{serial}}',
      other: 'Tauchcomputer {{serial}}',
    },
    yours: 'Deine Computer',
    empty:
      'Noch ist kein Computer gekoppelt. Füge einen hinzu, um ihn einzurichten und seine Tauchgänge zu importieren.',
    add: 'Gerät hinzufügen',
    profilesHint: 'Gase und Einstellungen, geprüft und bereit zum Übertragen',
    simulator: 'Simulator',
    simulatorHint: 'Tauchgänge mit einem virtuellen Computer simulieren',
    vitals: 'Akku {{battery}} · Firmware {{firmware}}',
    scan: {
      hint: 'Wecke deinen Tauchcomputer, schalte sein Bluetooth ein und halte ihn nah ans Handy.',
      running: 'Computer werden gesucht…',
      again: 'Erneut suchen',
      tapToPair: 'Zum Koppeln tippen',
      pairing: 'Wird gekoppelt…',
      paired: 'Bereits gekoppelt',
    },
    openSettings: 'Systemeinstellungen öffnen',
    holding: {
      none: 'Kein Profil auf dem Computer bekannt',
      exactly: '„{{name}}“ ist auf diesem Computer',
      partly: '„{{name}}“ ist teilweise auf diesem Computer',
      edited: '„{{name}}“ wurde seit dem Übertragen bearbeitet',
      changed: '„{{name}}“ wurde am Computer geändert',
      inDoubt:
        'Prüfe den Computer vor dem Tauchen: Ein Schreibvorgang wurde nicht bestätigt',
    },
    detailTitle: 'Gerät',
    onIt: 'Auf diesem Computer',
    readAt: 'Ausgelesen: {{when}}',
    searching: 'Wird verbunden…',
    reading: 'Wird ausgelesen…',
    readAgain: 'Neu auslesen',
    diving:
      'Dieser Computer meldet einen laufenden Tauchgang. Bis zu dessen Ende wird nichts auf ihn geschrieben.',
    lastWrite: 'Letzter Schreibversuch',
    capture: 'Als Profil speichern',
    syncDives: 'Tauchgänge abrufen',
    settings: 'Einstellungen',
    settingsPending: 'Einstellungen (Änderungen ausstehend)',
    battery: 'Akku',
    firmware: 'Firmware',
    lastSync: 'Letzter Abruf',
    remove: 'Entfernen',
    removeTitle: '{{name}} entfernen?',
    removeText:
      'Seine Tauchgänge bleiben in deinem Logbuch und der Computer bleibt, wie er ist. Nicht gesendete Änderungen werden verworfen.',
    removeConfirm: 'Gerät entfernen',
  },
  failure: {
    permissionDenied:
      'Dive Logging braucht die Bluetooth-Berechtigung, um deine Tauchcomputer zu finden und sich mit ihnen zu verbinden. Erlaube sie in den Systemeinstellungen.',
    bluetoothOff:
      'Bluetooth ist aus. Schalte es ein, um deine Tauchcomputer zu erreichen.',
    locationOff:
      'Diese Android-Version findet Bluetooth-Geräte nur bei eingeschaltetem Standort. Schalte ihn ein und versuche es erneut.',
    bluetoothUnsupported:
      'Dieses Handy hat kein Bluetooth LE und kann daher keinen Tauchcomputer erreichen.',
    notFound:
      'Der Computer wurde nicht gefunden. Wecke ihn, schalte sein Bluetooth ein und halte ihn nah ans Handy.',
    busy: 'Eine andere Übertragung läuft noch. Warte, bis sie fertig ist.',
    linkLost:
      'Die Verbindung zum Computer ist abgerissen. Geh näher heran und versuche es erneut.',
    silent:
      'Der Computer antwortet nicht mehr. Wecke ihn und versuche es erneut.',
    garbled:
      'Die Antwort des Computers war unverständlich. Versuche es erneut und starte den Computer neu, wenn es wieder passiert.',
    replyTooLarge:
      'Der Computer hat mehr gesendet, als die App annimmt. Starte ihn neu und versuche es erneut.',
    wrongComputer:
      'Ein anderer Computer hat geantwortet. Halte den richtigen nah ans Handy und versuche es erneut.',
    cancelled: 'Der Vorgang wurde abgebrochen.',
    unexpected: 'Etwas ist schiefgelaufen. Versuche es erneut.',
  },
} as const;
