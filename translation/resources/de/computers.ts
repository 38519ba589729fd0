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
      tooPrecise: 'Zu viele Nachkommastellen. Erlaubt: höchstens {{decimals}}.',
      outOfRange: 'Erlaubt sind {{min}} bis {{max}}.',
      notPercent: 'Gib Prozent ein, etwa 32, und keinen Bruchteil.',
    },
    unsaved: {
      title: 'Änderungen verwerfen?',
      text: 'Deine Eingaben hier sind nicht gespeichert.',
      discard: 'Verwerfen',
      keep: 'Weiter bearbeiten',
    },
    undo: 'Rückgängig',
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
    figures: {
      minDepth: 'Min. Tiefe',
      ppo2At: 'ppO₂ auf {{depth}}',
      end: 'END',
      density: 'Dichte',
      ppo2: 'ppO₂',
      loopEnd: 'END im Loop',
      loopDensity: 'Dichte im Loop',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'Eine MOD lässt sich nur flacher einstellen. Dieses Gas behält seine MOD von {{mod}}.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: 'ab\u00a0{{depth}}',
    start: 'Start',
    more: 'Helium und Rolle',
    best: 'Best Mix: {{gas}}',
    analysedNote:
      'Der Computer bekommt {{o2}}. Die MOD folgt dem höheren der beiden Werte.',
    marks: {
      modShallow: 'MOD überschritten',
      atMod: 'an der MOD',
      ppo2High: 'hoher ppO₂',
      hypoxic: 'hypoxisch',
      startGas: 'falsches Startgas',
      diluentRich: 'viel O₂ im Diluent',
      narcosis: 'narkotisch',
      density: 'dicht',
      counterdiffusion: 'Stickstoffsprung',
      duplicateGas: 'doppelt',
      invalid: 'bitte korrigieren',
    },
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
    settingOrder: '{{name}} ({{value}}) liegt über {{upperName}} ({{upper}}).',
    hypoxic: {
      confirm:
        '{{gas}} ist flacher als {{depth}} hypoxisch, ist aber das Startgas.',
      caution:
        '{{gas}} ist hypoxisch. Atme dieses Gas nur auf {{depth}} oder tiefer.',
    },
    depthGap:
      'Zwischen {{from}} und {{to}} ist kein Gas im offenen Kreislauf atembar.',
    noBottomGas:
      'Es gibt weder ein Bottom-Gas noch ein Diluent. Füge eines hinzu oder ändere die Verwendung eines Gases.',
    noBailout:
      'Es gibt ein Diluent, aber kein Bailout. Füge ein Bailout-Gas hinzu.',
    diluentRich: {
      confirm:
        '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}. Spülen bringt den Loop nicht unter den Setpoint von {{limit}}.',
      caution:
        '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}, über {{limit}}, und spült den Loop daher schlecht.',
    },
    setpointOverLimit:
      'Der hohe Setpoint ({{setpoint}}) liegt über dem ppO₂-Grenzwert ({{limit}}). Senke den Setpoint.',
    gaugeMode:
      'Im Gauge-Modus zeigt der Computer keine Dekompressionsdaten an. Wähle einen anderen Tauchmodus, wenn das nicht gewollt ist.',
    narcosis: '{{gas}} hat auf {{depth}} eine END von {{end}}, über {{limit}}.',
    density:
      '{{gas}} hat auf {{depth}} eine Dichte von {{density}}\u00a0g/L, über {{limit}}\u00a0g/L.',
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
        '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}, mehr als die üblichen {{limit}}.',
      caution:
        'Eine ppO₂-Grenze von {{setting}} liegt über den üblichen {{limit}}. Der Computer warnt also später.',
    },
    thinMargin:
      'GF High {{gfHigh}} lässt fast keine Deko-Reserve. Übliche Vorgaben enden bei {{limit}}.',
    more_one: '(+{{count}} weitere)',
    more_other: '(+{{count}} weitere)',
    modShallow: {
      oxygen: '{{gas}} hat zu viel O₂ für {{depth}}. Die MOD ist {{mod}}.',
      ownLimit:
        'Die geplanten {{depth}} liegen unter der für {{gas}} gesetzten MOD von {{mod}}.',
      rounding:
        '{{gas}} liegt auf {{depth}} innerhalb der Grenze, aber der Computer rechnet in ganzen Metern und warnt ab {{mod}}.',
      switchDepth: 'Nutze {{gas}} auf {{mod}} oder flacher.',
    },
    startGas: 'Der Computer beginnt den Tauchgang mit {{gas}}.',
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
      gases: 'Gase',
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
    leaveOut: '{{name}} weglassen',
    pendingOver: 'Ausstehend. {{name}} auf dem Computer: {{value}}',
    checkedAt:
      'Die Gase werden für {{depth}} geprüft, die zuletzt auf diesen Computer übertragene geplante Tiefe.',
    send: 'An Computer senden',
    discard: 'Änderungen verwerfen',
    discardText:
      'Die nicht gesendeten Änderungen werden verworfen. Der Computer bleibt, wie er ist.',
    depthUnknown:
      'Kein Profil hat diesem Computer eine geplante Tiefe vorgegeben. Prüfungen, die eine Tiefe brauchen, entfallen daher.',
    gfPresets: 'GF-Vorgaben',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: 'Profile',
    empty:
      'Noch keine Profile. Ein Profil enthält die Gase und Einstellungen für einen Tauchgang, bereit zum Übertragen auf deinen Computer.',
    create: 'Neues Profil',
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
    lastPushed: 'Zuletzt übertragen: {{when}}',
    neverPushed: 'Noch keine bestätigte Übertragung',
    name: 'Name',
    plannedDepth: 'Geplante Tiefe',
    noGases: 'Ohne Gase im Profil behält der Computer seine bisherigen.',
    addGas: 'Gas hinzufügen',
    moveUp: 'Gas {{number}} nach oben schieben',
    moveDown: 'Gas {{number}} nach unten schieben',
    removeGas: 'Gas {{number}} entfernen',
    settingsHint:
      'Nur diese werden übertragen. Der Computer behält seine übrigen Einstellungen.',
    chooseSettings: 'Einstellungen wählen',
    saveAndPush: 'Speichern & übertragen',
    duplicate: 'Duplizieren',
    copyName: '{{name}} (Kopie)',
    deleteTitle: '„{{name}}“ löschen?',
    deleteText: 'Computer mit diesem Profil bleiben, wie sie sind.',
    deleteConfirm: 'Profil löschen',
    autoName: {
      open: '{{gas}} bis {{depth}}',
      loop: 'CCR {{gas}} bis {{depth}}',
      settings: 'Nur Einstellungen',
    },
    menu: 'Name und Aktionen',
    nameHint: 'Bleibt er leer, folgt er Gas und Tiefe: {{name}}',
    share: 'Teilen',
    simulate: 'Im Simulator testen',
    limits: 'Grenzwerte',
    noLimits: 'Wie auf dem Computer',
    limitsHint: 'Ein leeres Feld lässt den Wert des Computers stehen.',
    otherSettings: 'Weitere Werte ({{number}})',
    removed: '{{gas}} wurde entfernt.',
  },
  push: {
    action: 'Übertragen',
    actionFor: '{{name}} übertragen',
    preview: 'Der Computer wurde eben gelesen. Das ändert sich:',
    nonePaired:
      'Das Profil ist gespeichert. Kopple einen Computer, dann geht die Übertragung weiter.',
    choose: 'Computer wählen',
    toComputers_one: 'Auf {{count}} Computer übertragen',
    toComputers_other: 'Auf {{count}} Computer übertragen',
    accept_one: 'Ich verstehe diese Warnung und akzeptiere sie',
    accept_other: 'Ich verstehe diese {{count}} Warnungen und akzeptiere sie',
    notReadYet: 'Dieses Handy hat den Computer noch nicht ausgelesen.',
    willChange: 'Was sich ändert ({{number}})',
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
      undo: 'Rückgängig',
      redo: 'Wiederherstellen',
    },
    steps: {
      connect: 'Verbinden',
      check: 'Prüfen',
      write: 'Übertragen',
      verify: 'Gegenprüfen',
    },
    newWarnings:
      'Mit den Werten dieses Computers gibt es weitere Warnungen. Noch wurde nichts übertragen.',
    outcomes: {
      verified: {
        title: 'Bestätigt',
      },
      partly: {
        title: 'Bestätigt, mit Unterschieden',
      },
      notSent: 'Nicht gesendet',
      notApplied: 'Nichts geändert',
      refused: {
        title: 'Abgelehnt',
        range:
          'Der Computer hat einen Wert außerhalb seines Bereichs abgelehnt und enthält dasselbe wie zuvor. Suche den Wert unten, ändere ihn und sende erneut.',
        other:
          'Der Computer hat die Übertragung abgelehnt („{{refusal}}“) und behält seine Werte. Starte ihn neu und versuche es noch einmal.',
      },
      mismatch: {
        title: 'Abweichung: Prüfe den Computer vor dem Tauchen',
        text: 'Er enthält etwas, das du nicht gewählt hast. Übertrage erneut, mache es rückgängig oder korrigiere es am Computer.',
        didNotTake:
          'Diese Änderung wurde nicht übernommen. Übertrage erneut oder stelle sie am Computer ein.',
      },
      unconfirmed: {
        title: 'Unbestätigt: Prüfe den Computer vor dem Tauchen',
        text: 'Die Übertragung hat begonnen, aber der Computer ließ sich nicht zurücklesen. Er kann die alten oder die neuen Werte haben. Halte ihn nah und lies ihn erneut.',
      },
      damaged: {
        title: 'Daten verloren: Prüfe den Computer vor dem Tauchen',
        text: 'Die Daten dieses Handys zum Computer sind beschädigt, ihre Warnungen verloren. Prüfe Gase und Einstellungen, bevor du sie behältst.',
      },
    },
    reasons: {
      diving:
        'Der Computer meldete einen laufenden Tauchgang. Warte, bis er ihn beendet hat, und versuche es noch einmal.',
      blocked:
        'Zusammen mit den Werten des Computers verletzt das eine Regel. Er bleibt, wie er ist.',
      nothingFits:
        'Das Profil enthält nichts, was dieser Computer übernehmen kann. Er bleibt unverändert.',
      nothingToSend: 'Es gab nichts mehr zu senden.',
      writeLost:
        'Die Übertragung wurde unterbrochen. Der Computer wurde erneut gelesen und hat seine alten Werte.',
      cancelled: 'Es wurde abgebrochen, und der Computer bleibt, wie er ist.',
      interrupted:
        'Die App wurde vor der Übertragung geschlossen, und der Computer bleibt, wie er ist.',
      readyNow:
        'Der Computer war nicht bereit. Jetzt ist er es, übertrage also erneut.',
    },
    changed: 'Geändert ({{number}})',
    unchanged: 'Er enthielt das alles bereits.',
    tally: 'Auf {{verified}} von {{total}} Computern bestätigt.',
    analyse:
      'Analysiere vor dem Tauchen jede Flasche und vergleiche das Ergebnis mit dem Computer.',
    undo: 'Rückgängig: wieder {{what}}',
    redo: 'Wiederherstellen: {{what}}',
    acceptAndPush: 'Akzeptieren und übertragen',
    confirm: 'Änderungen übertragen',
    dontPush: 'Nicht übertragen',
    keepValues: 'Werte des Computers behalten',
    attention: 'Bitte ansehen: {{names}}.',
    unseen: '{{what}} · {{name}}. Tippe zum Ansehen.',
  },
  demo: {
    title: 'Demo: virtuelle Computer',
    bluetooth: 'Bluetooth',
    diving: 'Tauchgang läuft',
    faults: {
      outOfRange: 'Außer Reichweite',
      vanishAfterWrite: 'Nach der nächsten Übertragung außer Reichweite',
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
    empty:
      'Noch ist kein Computer gekoppelt. Füge einen hinzu, um ihn einzurichten und seine Tauchgänge zu importieren.',
    add: 'Gerät hinzufügen',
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
      exactly: '„{{name}}“ ist auf diesem Computer',
      partly: '„{{name}}“ ist teilweise auf diesem Computer',
      edited: '„{{name}}“ wurde seit dem Übertragen bearbeitet',
      changed: '„{{name}}“ wurde am Computer geändert',
      adjusted: '„{{name}}“ wurde von diesem Handy angepasst',
    },
    detailTitle: 'Gerät',
    searching: 'Wird verbunden…',
    reading: 'Wird ausgelesen…',
    readAgain: 'Neu auslesen',
    diving:
      'Dieser Computer meldet einen laufenden Tauchgang. Bis zu dessen Ende wird nichts übertragen.',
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
    lastPush: 'Letzte Übertragung',
    nickname: 'Spitzname',
    nicknameHint: 'Etwa Backup oder Linker Arm.',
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
  terms: {
    mod: 'Die MOD ist die maximale Einsatztiefe: Tiefer hat dieses Gas mehr Sauerstoff, als deine ppO₂-Grenze erlaubt.',
    ppo2: 'Der ppO₂ ist der Druck des Sauerstoffs, den du atmest: Er steigt mit der Tiefe und kann, wenn er zu hoch ist, Krämpfe auslösen.',
    minDepth:
      'Oberhalb seiner Mindesttiefe hat dieses Gas zu wenig Sauerstoff, um dich bei Bewusstsein zu halten.',
    end: 'Die END ist die äquivalente Narkosetiefe: die Tiefe, in der Luft dich so benebeln würde wie dieses Gas.',
    density:
      'Die Dichte ist das Gewicht eines Liters Gas in der Tiefe: Je dichter, desto schwerer atmest du und desto mehr CO₂ staut sich.',
    gf: 'Gradientenfaktoren (GF) bestimmen deine Deko-Reserve: Ein kleinerer GF Low lässt die Stopps tiefer beginnen, ein kleinerer GF High macht sie länger.',
    setpoint:
      'Ein Setpoint ist der ppO₂, den ein Rebreather im Loop hält: der niedrige nahe der Oberfläche, der hohe in der Tiefe.',
  },
  advice: {
    addHelium: 'Nimm Helium dazu oder bleib flacher.',
    stayShallower: 'Bleib flacher.',
    lessOxygen: 'Nimm weniger Sauerstoff oder plane flacher.',
    clearMod: 'Lösche diese MOD oder plane flacher.',
    reorder: 'Senke den ersten Wert oder erhöhe den zweiten.',
    startBreathable:
      'Setze ein Dekogas an den Anfang, das an der Oberfläche atembar ist.',
    coverGap: 'Füge eines für diese Tiefen hinzu.',
    bottomFirst: 'Setze das Gas für den Abstieg an den Anfang.',
    diluentFirst: 'Setze das Diluent an den Anfang.',
  },
  fixes: {
    depth: '{{depth}} planen',
    mix: 'Nimm {{gas}}',
    clearMod: 'MOD löschen',
    moveFirst: 'Mit {{gas}} starten',
    add: '{{gas}} dazu',
  },
  share: {
    paste: 'Einfügen',
    copy: 'Kopieren',
    copied: 'Kopiert. Füge es in einen Chat ein.',
    failed: 'Das Kopieren ging nicht. Zeige stattdessen den QR-Code.',
    qrCode: 'QR-Code dieses Profils',
    hint: 'Dein Buddy richtet die Handykamera auf den Code. Das geht ohne Verbindung, und deine Analysen bleiben bei dir.',
    opened:
      'Ein geteiltes Profil, noch nicht gespeichert. Analysiere deine eigenen Flaschen.',
    refused: 'Kein Profil geöffnet',
    faults: {
      noLink:
        'Es wurde kein Profil-Link gefunden. Kopiere die ganze Nachricht und füge sie noch einmal ein.',
      cutShort:
        'Der Link ist abgeschnitten. Kopiere ihn ganz oder lass ihn dir neu schicken.',
      altered:
        'Der Link wurde unterwegs verändert, seine Gase sind nicht verlässlich. Lass ihn dir neu schicken.',
      laterVersion:
        'Der Link stammt aus einer neueren Version von Dive Logging. Aktualisiere die App, um ihn zu öffnen.',
    },
  },
  fill: {
    title: 'Neue Füllung',
    analysed: 'Analysierter O₂',
    alsoChanges: 'Das ändert sich außerdem',
    updates: 'Aktualisiert das Profil „{{name}}“.',
    creates: 'Wird als neues Profil gespeichert.',
  },
  card: {
    title: 'Tauchkarte von {{name}}',
    verdict: {
      verified: 'Bestätigt',
      changed: 'Am Computer geändert',
      inDoubt: 'Prüfe den Computer vor dem Tauchen',
    },
    notRead: 'noch nicht gelesen',
    readJustNow: 'eben gelesen',
    read: '{{ago}} gelesen',
    analysedToday: 'heute mit {{o2}} analysiert',
    analysedOn: 'am {{date}} mit {{o2}} analysiert, nicht heute',
    water: 'Wasser: {{water}}',
    notFromProfile: '{{text}} (nicht aus diesem Profil)',
    units: {
      metric: 'Meter',
      imperial: 'Fuß',
    },
    setUnits: {
      metric: 'Computer auf Meter stellen',
      imperial: 'Computer auf Fuß stellen',
    },
    differs: 'anders als auf dem anderen Computer',
    gauge: {
      title: 'Gauge-Modus',
      text: 'Er zeigt weder Dekompression noch Nullzeit.',
    },
  },
} as const;
