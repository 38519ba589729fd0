import type {Translation} from '../shape';

export const de: Translation = {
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
    saving: {
      title: 'Wird noch gesendet',
      text: 'Verlassen hält das Senden nicht auf. Schlägt es danach fehl, gehen deine Eingaben verloren.',
      discard: 'Trotzdem verlassen',
      keep: 'Warten',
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
      'In dieser Tiefe liegt das Gas über seiner ppO₂-Grenze von {{limit}}. Die MOD bleibt daher {{mod}}.',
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
      noHelium: 'kein Helium',
      modTooDeep: 'MOD zu tief',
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
      noDeepBailout:
        'Kein Bailout reicht bis {{depth}}. Das tiefste, {{gas}}, hat eine MOD von {{mod}}.',
    },
    startGas: 'Der Computer beginnt den Tauchgang mit {{gas}}.',
    noHelium: '{{gas}} hat weniger Sauerstoff als Luft und kein Helium.',
    modTooDeep:
      'Der Computer hat für {{gas}} eine MOD von {{mod}}. Tiefer als {{limit}} hat das Gas zu viel Sauerstoff.',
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
      setpointUpM: 'Tiefe für hohen Setpoint',
      setpointDownM: 'Tiefe für niedrigen Setpoint',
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
    switchHint:
      'Der Loop wechselt beim Abstieg auf hoch und beim Aufstieg auf niedrig. Bei 0 schaltest du von Hand.',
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
    altitude: 'Höhe',
    altitudeHint:
      'Für Bergseen: Dort ist ein sauerstoffarmes Gemisch bis in größere Tiefe hypoxisch.',
    full: 'Höchstens {{limit}} Gase',
    nothingToPush:
      'Noch nichts zu übertragen. Füge ein Gas oder eine Einstellung hinzu.',
    capturedName: 'Von {{name}}',
    gasesNotCaptured: 'Die Gase fehlen, weil sie den Tauchmodus ändern würden.',
    capturedUnreached:
      'Der Computer ließ sich nicht erneut lesen. Er kann inzwischen andere Werte haben.',
    captured: 'Von {{name}}, wie {{ago}} gelesen.',
  },
  push: {
    action: 'Übertragen',
    actionFor: '{{name}} übertragen',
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
      fill: 'Neue Füllung',
      restore: 'Deine Werte',
      units: 'Einheiten',
      clock: 'Uhr',
    },
    steps: {
      connect: 'Verbinden',
      check: 'Prüfen',
      write: 'Übertragen',
      verify: 'Gegenprüfen',
    },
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
          'Der Computer hat einen dieser Werte als außerhalb seines Bereichs abgelehnt und sagt nicht, welchen. Er hat keinen übernommen.',
        other:
          'Der Computer hat die Übertragung abgelehnt („{{refusal}}“) und nichts übernommen. Starte ihn neu und versuche es noch einmal.',
        value:
          'Der Computer hat diesen Wert als außerhalb seines Bereichs abgelehnt und nichts übernommen. Ändere ihn und übertrage erneut.',
      },
      mismatch: {
        title: 'Abweichung: Prüfe den Computer vor dem Tauchen',
        text: 'Er enthält etwas, das du nicht gewählt hast. Übertrage erneut, mache es rückgängig oder korrigiere es am Computer.',
      },
      unconfirmed: {
        title: 'Unbestätigt: Prüfe den Computer vor dem Tauchen',
        text: 'Die Übertragung hat begonnen, aber der Computer ließ sich nicht zurücklesen. Er kann die alten oder die neuen Werte haben. Halte ihn nah und lies ihn erneut.',
      },
      damaged: {
        title: 'Daten verloren: Prüfe den Computer vor dem Tauchen',
        text: 'Die Daten dieses Handys zum Computer sind beschädigt, ihre Warnungen verloren. Prüfe Gase und Einstellungen, bevor du sie behältst.',
      },
      didNotTake: {
        text: 'Diese Änderung wurde nicht übernommen. Übertrage erneut oder stelle sie am Computer ein.',
      },
      changed: {
        title: 'Nicht mehr wie gewählt',
        text: 'Stelle deine Wahl wieder her oder behalte die Werte des Computers.',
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
    unseen: '{{what}} · {{name}}. Tippe zum Ansehen.',
    questions: {
      preview: 'Der Computer wurde eben gelesen. Das ändert sich:',
      warnings:
        'Mit den Werten dieses Computers gibt es weitere Warnungen. Noch wurde nichts übertragen.',
      keepFill:
        'Er enthält die heutige Füllung. Die Gase des Profils würden dies ändern:',
    },
    keepFill: 'Füllung behalten',
    replaceFill: 'Gase des Profils verwenden',
    modKept:
      '{{gas}} behält die MOD von {{from}}, obwohl die neue Grenze {{to}} erlaubt. Lösche dafür diese MOD in den Einstellungen.',
    again: 'Erneut übertragen',
    putBack: 'Meine Wahl übertragen',
    sentIsThere: 'Bestätigt: Der Computer enthält, was übertragen wurde.',
  },
  demo: {
    title: 'Demo: virtuelle Computer',
    bluetooth: 'Bluetooth',
    diving: 'Tauchgang läuft',
    clockOut: 'Uhr geht eine Stunde vor',
    faults: {
      outOfRange: 'Außer Reichweite',
      vanishAfterWrite: 'Nach der nächsten Übertragung außer Reichweite',
      ignoreKey: 'O₂ von Gas 1 ignorieren',
      correctsOnClose: 'Gas 1 beim Trennen auf 21\u00a0% O₂ zurücksetzen',
      forgetsOnClose: 'Geschriebenes beim Trennen vergessen',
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
    scan: {
      hint: 'Wecke deinen Tauchcomputer, schalte sein Bluetooth ein und halte ihn nah ans Handy.',
      running: 'Computer werden gesucht…',
      again: 'Erneut suchen',
      tapToPair: 'Zum Koppeln tippen',
      pairing:
        'Wird gekoppelt … Bestätige die Anfrage des Telefons, falls eine erscheint.',
      paired: 'Bereits gekoppelt',
    },
    openSettings: 'Systemeinstellungen öffnen',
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
    nickname: 'Spitzname',
    nicknameHint: 'Etwa Backup oder Linker Arm.',
    nextDive: 'Nächster Tauchgang',
    computers: 'Computer',
    worn: 'Getragen: erhält Profile und Füllungen',
    notWorn: 'Nicht getragen',
    synced: '{{ago}} abgerufen',
    neverSynced: 'nie abgerufen',
    editsPending: 'Änderungen ausstehend',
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
    pairingFailed:
      'Das Handy konnte sich nicht mit dem Computer koppeln. Tippe unter „Gerät hinzufügen“ auf den Computer und nimm die Kopplungsanfrage des Handys an. Erscheint keine, entferne den Computer zuerst in den Bluetooth-Einstellungen des Handys.',
    bondLost:
      'Der Computer kennt dieses Handy nicht mehr. Entferne den Computer in den Bluetooth-Einstellungen des Handys und tippe dann unter „Gerät hinzufügen“ auf ihn.',
    silent:
      'Der Computer antwortet nicht mehr. Wecke ihn und versuche es erneut. Hat das Handy nach einer Kopplung gefragt, tippe unter „Gerät hinzufügen“ auf den Computer.',
    garbled:
      'Die Antwort des Computers war unverständlich. Versuche es erneut und starte den Computer neu, wenn es wieder passiert.',
    replyTooLarge:
      'Der Computer hat mehr gesendet, als die App annimmt. Starte ihn neu und versuche es erneut.',
    wrongComputer:
      'Ein anderer Computer hat geantwortet. Halte den richtigen nah ans Handy und versuche es erneut.',
    cancelled: 'Der Vorgang wurde abgebrochen.',
    unexpected: 'Etwas ist schiefgelaufen. Versuche es erneut.',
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
    signInFailed:
      'Die Anmeldung wurde nicht akzeptiert. Versuche es erneut oder erstelle einen Passkey, wenn du neu hier bist.',
    signInUnavailable:
      'Diese Anmeldeart ist hier nicht verfügbar. Prüfe, ob dein Handy eine Bildschirmsperre hat, oder melde dich anders an.',
    forbidden: 'Dein Konto ist dazu nicht berechtigt.',
    postGone: 'Dieser Beitrag wurde gelöscht oder ist ausgeblendet.',
    postEmpty: 'Schreibe etwas oder füge ein Foto oder einen Tauchgang hinzu.',
    diveNotOnServer:
      'Der Tauchgang hat den Server noch nicht erreicht. Prüfe den Sync-Status im Tab „Konto“ und versuche es erneut.',
    divePrivate:
      'Dieser Tauchgang ist privat. Mache ihn öffentlich, um ihn zu teilen.',
    spotGone: 'Diesen Spot gibt es nicht mehr. Wähle einen anderen.',
    spotNeeded: 'Wähle den Spot, um den es in diesem Update geht.',
    tooManySpots:
      'Du hast 500 Spots hinzugefügt. Mehr sind pro Konto nicht möglich.',
    personGone: 'Dieses Konto ist nicht verfügbar.',
    tooManyFollows:
      'Du folgst 5.000 Konten. Entfolge einem, um ein weiteres hinzuzufügen.',
    followingSelf: 'Du kannst dir nicht selbst folgen.',
    shopsOnly: 'Das kann nur das Konto einer Tauchbasis.',
    tipGone: 'Diesen Tipp gibt es nicht mehr.',
    notRegistered: 'Dieser Computer ist nicht auf dich registriert.',
    ticketGone: 'Diese Supportanfrage gibt es nicht mehr.',
    ticketClosed:
      'Auf diese Anfrage kannst du nicht mehr antworten. Sende eine neue.',
    commentGone: 'Dieser Kommentar wurde gelöscht.',
    spotExists:
      'Hier gibt es auf der Karte schon einen Spot mit diesem Namen. Nutze ihn oder wähle einen anderen Namen.',
    tooManyBlocks:
      'Du hast 5.000 Konten blockiert. Gib eines frei, um ein weiteres zu blockieren.',
    suspended:
      'Der Hersteller hat dein Konto für die Community gesperrt. Du kannst weder posten noch reagieren, und andere sehen nicht, was du geteilt hast. Dein Logbuch und deine Computer funktionieren wie bisher.',
    unconfirmed:
      'Es kam keine Antwort, vielleicht ist es also schon angekommen. Sende es noch einmal: Es erscheint nicht doppelt.',
    signInNotAdded:
      'Die Anmeldemethode wurde nicht hinzugefügt. Versuche es erneut.',
    passkeyExists:
      'Dieser Passwortmanager enthält schon einen Passkey für dein Konto. Speichere den neuen in einem anderen oder auf einem Sicherheitsschlüssel.',
    appleIdTaken:
      'Diese Apple-ID gehört zu einem anderen Konto, oder deines hat schon eine.',
    badRequest:
      'Der Server hat das abgelehnt, weil ein Wert außerhalb seiner Grenzen liegt.',
    tooLarge: 'Das ist größer, als der Server annimmt.',
    tooFrequent:
      'Das war zu viel auf einmal. Warte eine Minute und versuche es erneut.',
    notAnImage: 'Der Server konnte dieses Foto nicht lesen. Wähle ein anderes.',
    notYourPhoto: 'Du kannst nur eigene Fotos anhängen.',
    quotaExceeded:
      'Der Speicher deines Kontos ist voll. Lösche Tauchgänge oder Beiträge, um Platz zu schaffen.',
    serverFull:
      'Der Server hat keinen Speicherplatz mehr. Versuche es später erneut.',
    gasesConflict:
      'Die Gase eines Profils wurden an zwei Stellen geändert. Die spätere Änderung gilt, die andere steht als Kopie unter „Profile“. Prüfe beide vor dem Übertragen.',
  },
  terms: {
    mod: 'Die MOD ist die maximale Einsatztiefe: Tiefer kann der Sauerstoff in diesem Gas Krämpfe auslösen, und du kannst ertrinken.',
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
    checkMix: 'Prüfe die Analyse oder trage das Helium ein.',
    correctMod: 'Korrigiere die MOD in den Einstellungen des Computers.',
  },
  fixes: {
    depth: '{{depth}} planen',
    mix: 'Nimm {{gas}}',
    clearMod: 'MOD löschen',
    moveFirst: 'Mit {{gas}} starten',
    add: '{{gas}} dazu',
    mod: 'MOD auf {{mod}} setzen',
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
    now: 'Bisher: {{gas}}',
    carried: 'Dabei',
    addHelium: 'Helium',
    farFromPlan:
      'Das weicht stark vom Plan ab ({{gas}}). Prüfe Flasche und Analyse.',
    checkAnalysis: 'Prüfe die Analyse.',
    tooFewSlots:
      '{{name}} hat nur {{limit}} Gasplätze und erhält diese Füllung daher nicht.',
    otherMode:
      '{{name}} ist in einem Tauchmodus, zu dem diese Gase nicht passen, und erhält diese Füllung daher nicht.',
    unable:
      '{{name}} erhält diese Füllung erst, wenn seine Einstellungen korrigiert sind.',
    alsoGets: 'Außerdem auf {{name}}: {{to}} (vorher: {{from}}).',
    alsoOff: 'Außerdem: {{gas}} wird auf {{name}} ausgeschaltet.',
  },
  card: {
    title: 'Tauchkarte von {{name}}',
    verdict: {
      verified: 'Bestätigt',
      changed: 'Nicht wie gewählt',
      inDoubt: 'Prüfe den Computer vor dem Tauchen',
      differ: 'Die Computer weichen ab',
      missed: 'Nicht alles übertragen',
      warned: 'Warnung beachten',
      read: 'Noch nichts übertragen',
    },
    notRead: 'noch nicht gelesen',
    readJustNow: 'eben gelesen',
    read: '{{ago}} gelesen',
    water: 'Wasser: {{water}}',
    notFromProfile: '{{text}} (nicht aus diesem Profil)',
    units: {
      metric: 'Meter',
      imperial: 'Fuß',
    },
    setUnits: {
      metric_one: 'Computer auf Meter stellen',
      metric_other: 'Computer auf Meter stellen',
      imperial_one: 'Computer auf Fuß stellen',
      imperial_other: 'Computer auf Fuß stellen',
    },
    gauge: {
      title: 'Gauge-Modus',
      text: 'Er zeigt weder Dekompression noch Nullzeit.',
    },
    analysed: {
      today: 'heute mit {{o2}} analysiert',
      earlierDay: 'am {{date}} mit {{o2}} analysiert, nicht heute',
      at: 'um {{time}} mit {{o2}} analysiert',
      dived: 'vor dem letzten Tauchgang mit {{o2}} analysiert',
    },
    otherGas: '{{name}} hat {{gas}}, {{other}} hat {{otherGas}}.',
    gasOff: '{{gas}} ist auf {{on}} ein und auf {{off}} aus.',
    has: '{{name}} hat {{what}}.',
    plan: 'Plan: {{plan}}',
    toDepth: 'bis {{depth}}',
    atAltitude: 'auf {{altitude}} Höhe',
    planEdited: 'Das Profil wurde seit der Übertragung bearbeitet.',
    correctMod: 'MOD auf {{name}} korrigieren',
    clock: {
      wrong: 'Die Uhr von {{name}} geht {{offset}}.',
      fast: '{{time}} vor',
      slow: '{{time}} nach',
      right: 'die Zeit des Telefons',
      set: 'Uhr stellen',
    },
  },
  achievements: {
    firstDive: 'Erster Tauchgang',
    dives10: '10 Tauchgänge',
    dives50: '50 Tauchgänge',
    dives100: '100 Tauchgänge',
    deeperThan30m: 'Erster Tauchgang tiefer als {{depth}}',
    bottomTime24h: '24 Stunden Tauchzeit',
  },
  dateField: {
    notDate: 'Wähle ein Datum im Kalender.',
    future: 'Dieses Datum liegt in der Zukunft.',
    tooEarly: 'Das früheste Jahr ist {{year}}.',
    notTime: 'Wähle eine Uhrzeit.',
    choose: 'Wählen',
    clear: '„{{label}}“ leeren',
  },
  logbook: {
    practice: 'Übung',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    add: 'Tauchgang eintragen',
    search: 'Suchen',
    empty:
      'Noch keine Tauchgänge – trage einen ein oder rufe sie vom Computer ab.',
    emptyGuest: 'Noch keine Übungstauchgänge – speichere einen im Simulator.',
    noMatch: 'Kein Tauchgang passt. Ändere die Suche oder die Filter.',
    showAll: 'Alle Tauchgänge zeigen',
    readingOlder: 'Ältere Tauchgänge werden geladen…',
    totals_one: '{{count}} Tauchgang, {{time}}',
    totals_other: '{{count}} Tauchgänge, {{time}}',
    found_one: '{{count}} Tauchgang gefunden',
    found_other: '{{count}} Tauchgänge gefunden',
    fields: {
      date: 'Datum',
      time: 'Uhrzeit',
      site: 'Tauchplatz',
      maxDepth: 'Maximale Tiefe',
      duration: 'Dauer',
      temperature: 'Wassertemperatur',
      visibility: 'Sichtweite',
      gases: 'Gase',
      buddies: 'Buddys',
      notes: 'Notizen',
      photos: 'Fotos',
      position: 'Position',
      shop: 'Tauchbasis',
      privacy: 'Wer diesen Tauchgang sehen kann',
      source: 'Quelle',
    },
    sources: {
      manual: 'Manuell',
      computer: 'Computer',
      simulated: 'Übung',
    },
    privacy: {
      private: 'Privat',
      followers: 'Follower',
      public: 'Öffentlich',
    },
    filters: {
      title: 'Filter',
      active: 'Filter ({{number}})',
      any: 'Alle',
      fromDate: 'Ab Datum',
      toDate: 'Bis Datum',
      minDepth: 'Ab Tiefe',
      maxDepth: 'Bis Tiefe',
      gas: 'Gas',
      gases: {
        air: 'Luft',
        nitrox: 'Nitrox',
        trimix: 'Trimix',
        heliox: 'Heliox',
        oxygen: 'Sauerstoff',
      },
      datesReversed: 'Das Enddatum liegt vor dem Anfangsdatum.',
      depthsReversed: 'Die zweite Tiefe ist flacher als die erste.',
      apply: 'Filter anwenden',
      clear: 'Filter löschen',
    },
    editor: {
      newTitle: 'Neuer Tauchgang',
      editTitle: 'Tauchgang bearbeiten',
      pickOnMap: 'Auf der Karte wählen',
      removePosition: 'Position entfernen',
      impossibleGas:
        'Es wurde nichts gespeichert: Ein Gas hat ein unmögliches Gemisch. Korrigiere oder entferne es.',
      addGas: 'Gas hinzufügen',
      removeGas: 'Gas {{number}} entfernen',
      gasesChangeMetrics:
        'Die Kennwerte werden mit diesen Gasen neu berechnet.',
      buddiesHint: 'Trenne Namen mit Kommas.',
      buddiesLimit:
        'Gib bis zu {{most}} Namen mit je höchstens {{length}} Zeichen ein.',
      species: 'Art',
      rig: 'Kameraausrüstung',
      photoField: 'Foto {{number}}: {{field}}',
      linkedTo: 'Mit dem Spot „{{spot}}“ verknüpft',
      linked: 'Mit einem Spot der Community verknüpft',
      unlink: 'Verknüpfung mit dem Spot entfernen',
    },
    detail: {
      title: 'Tauchgang',
      numbered: 'Tauchgang {{number}}',
      gone: 'Dieser Tauchgang ist nicht mehr in deinem Logbuch.',
      shopTagged: 'Markiert',
      metrics: 'Kennwerte',
      avgDepth: 'Durchschnittstiefe',
      ascent: 'Max. Aufstiegsrate',
      perMinute: '{{distance}}/min',
      deco: 'Dekozeit',
      ppo2: 'ppO₂ min. / max.',
      cns: 'CNS',
      gfEnd: 'GF am Ende',
      basis: 'Bühlmann ZHL-16C, mit dem GF High des Computers ({{gfHigh}}).',
      estimate:
        'Eine Schätzung: Der Computer hat keine Gase gesendet, daher zählt alles Inertgas als Stickstoff.',
      noGases:
        'Der Computer hat weder ein gültiges Gas noch einen ppO₂ gesendet. Bearbeite den Tauchgang und ergänze sein Gas, um die übrigen Kennwerte zu sehen.',
      noSamples:
        'Ein manueller Tauchgang hat keine Tiefenmesswerte, daher auch kein Diagramm und keine Kennwerte.',
      share: 'In der Community teilen',
      delete: 'Tauchgang löschen',
      deleteTitle: 'Diesen Tauchgang löschen?',
      deleteText:
        'Seine Messwerte und Fotos werden mitgelöscht. Auch ein Abruf vom Computer bringt ihn nicht zurück.',
      basisAssumed:
        'Bühlmann ZHL-16C. Der Computer hat kein GF High gesendet, daher wird {{gfHigh}} angenommen.',
      carriedOver:
        'Dekozeit, CNS und GF am Ende berücksichtigen die Tauchgänge der 48 Stunden davor.',
      earlierLeftOut:
        'Ein früherer Tauchgang hat keine Messwerte oder Gasdaten und zählt nicht mit, daher sind die wahren Werte höher.',
      surfaceInterval: 'Oberflächenpause',
      noPpo2:
        'Der Rebreather hat keinen ppO₂ aufgezeichnet, daher sind die übrigen Kennwerte unbekannt.',
      dropped_one: '{{count}} fehlerhafter Messwert wurde ausgelassen.',
      dropped_other: '{{count}} fehlerhafte Messwerte wurden ausgelassen.',
      pastLimit: {
        maxAscentMpm: 'Der Aufstieg war schneller als {{limit}}.',
        ppo2Max: 'Der ppO₂ lag über {{limit}}.',
        cnsPct: 'Der CNS-Wert liegt über {{limit}}.',
        gfEnd:
          'Der GF am Ende liegt über {{limit}}: jenseits der Grenze des Modells fürs Auftauchen.',
      },
      sameDive:
        'Der Eintrag vom {{start}} ist derselbe Tauchgang. Er zählt nur einmal.',
      privacyPending:
        'Die neue Sichtbarkeit hat den Server noch nicht erreicht. Bis dahin können andere diesen Tauchgang noch sehen.',
    },
    chart: {
      spoken: 'Tiefendiagramm: {{duration}}, bis auf {{depth}}',
      temperature: 'Temperatur: {{low}} bis {{high}}',
      switch: 'Wechsel auf {{gas}} bei {{time}}, {{depth}}',
    },
    syncComputer: 'Vom Computer abrufen',
    overlapped: 'Doppelt erfasst',
  },
  diveImport: {
    title: 'Tauchgänge abrufen',
    steps: {
      connect: 'Mit dem Computer verbinden',
      transfer: 'Tauchgänge laden',
      verify: 'Empfangenes prüfen',
    },
    received: 'Empfangene Tauchgänge: {{received}}',
    receivedOf: 'Empfangene Tauchgänge: {{received}} von {{expected}}',
    stop: 'Stopp',
    finished: 'Abruf beendet',
    nothingNew: 'Keine neuen Tauchgänge.',
    added_one: '{{count}} neuer Tauchgang importiert.',
    added_other: '{{count}} neue Tauchgänge importiert.',
    kept_one:
      '{{count}} Tauchgang wurde gespeichert. Der nächste Abruf macht dort weiter.',
    kept_other:
      '{{count}} Tauchgänge wurden gespeichert. Der nächste Abruf macht dort weiter.',
    openLogbook: 'Logbuch öffnen',
    rejected_one: '{{count}} Tauchgang konnte nicht importiert werden',
    rejected_other: '{{count}} Tauchgänge konnten nicht importiert werden',
    rejectedText:
      'Was der Computer gesendet hat, bleibt auf diesem Handy, außerhalb des Logbuchs.',
    rejectedMore: 'Hier nicht aufgeführt: {{number}}',
    rejectedLine: '{{dive}}: {{reason}}',
    byIndex: 'Logeintrag {{index}}',
    unnamed: 'Ein Logeintrag',
    faults: {
      index: 'Seine Nummer fehlt oder ist doppelt.',
      start: 'Seine Startzeit ist nicht lesbar.',
      samples: 'Seine Messwerte fehlen oder sind beschädigt.',
      timeBackwards: 'Seine Zeit läuft rückwärts.',
      depth: 'Er hat eine unmögliche Tiefe.',
      tooLong: 'Er dauert länger als 48 Stunden.',
      gases: 'Er hat ein unmögliches oder unbekanntes Gas.',
      tooLarge: 'Er ist größer als 8 MB.',
    },
    checked: 'Erneut gelesene Tauchgänge: {{checked}}',
    running:
      'Der Computer ist noch im Tauchgang, daher wurde sein letzter Eintrag ausgelassen. Rufe ihn ab, sobald der Tauchgang beendet ist.',
    readAgain: 'Import erneut versuchen',
  },
  progress: {
    title: 'Fortschritt',
    dives: 'Tauchgänge',
    bottomTime: 'Tauchzeit',
    deepest: 'Tiefster Tauchgang',
    practiceLeftOut: 'Übungstauchgänge zählen nicht mit.',
    perMonth: 'Tauchgänge pro Monat',
    earlierYear: 'Vorheriges Jahr',
    laterYear: 'Nächstes Jahr',
    month_one: '{{month}}: {{count}} Tauchgang',
    month_other: '{{month}}: {{count}} Tauchgänge',
    achievements: 'Erfolge',
    unlocked: 'Erreicht: {{date}}',
    locked: 'Noch nicht erreicht',
    share: '„{{achievement}}“ teilen',
  },
  simulator: {
    title: 'Simulator',
    warning:
      'Nur zum Kennenlernen der Computer. Nicht zum Planen echter Tauchgänge.',
    computer: 'Virtueller Computer',
    models: {
      handset: 'Handset',
      hud: 'Head-up-Display',
      rebreather: 'Rebreather',
      other: 'Tauchcomputer',
    },
    withFirmware: '{{model}} v{{firmware}}',
    settings: 'Einstellungen ändern',
    apply: 'Übernehmen',
    tryProfile: 'Gespeichertes Profil testen',
    noProfiles:
      'Du hast noch keine Profile gespeichert. Erstelle eines im Tab „Geräte“.',
    profileApplied: 'Der virtuelle Computer nutzt jetzt „{{name}}“.',
    profilePartial: 'Dieses Modell übernimmt nur einen Teil von „{{name}}“.',
    usePlanned: 'Meine Wegpunkte durch seinen Tauchgang ersetzen',
    altitude: 'Dieser Tauchgang liegt auf {{altitude}} Höhe.',
    refused: 'Dieses Modell lehnt diese Werte ab und behält die bisherigen.',
    waypoints: 'Wegpunkte',
    waypointsHint:
      'Der Tauchgang beginnt und endet an der Oberfläche. Jeder Wegpunkt besteht aus einer Tiefe und der Minute, in der du sie erreichst.',
    waypointField: 'Wegpunkt {{number}}: {{field}}',
    addWaypoint: 'Wegpunkt hinzufügen',
    removeWaypoint: 'Wegpunkt {{number}} entfernen',
    notLater: 'Muss später sein als der vorige Wegpunkt.',
    neverDives: 'Mindestens ein Wegpunkt muss unter Wasser liegen.',
    fixWaypoints: 'Korrigiere die Wegpunkte, um den Tauchgang abzuspielen.',
    play: 'Start',
    pause: 'Pause',
    restart: 'Zum Anfang',
    speed: 'Tempo',
    times: '{{factor}}×',
    save: 'Als Übung speichern',
    practiceDives: 'Übungstauchgänge',
    display: {
      depth: 'Tiefe',
      time: 'Tauchzeit',
      gas: 'Gas',
      ppo2: 'ppO₂',
      noStop: 'Nullzeit',
      ceiling: 'Ceiling',
      gauge: 'Gauge-Modus',
      cns: 'CNS',
      safetyStop: 'Sicherheitsstopp: {{time}}',
      noAlarms: 'Keine Alarme',
    },
    alarms: {
      depth: 'Tiefenalarm',
      time: 'Zeitalarm',
      mod: 'Tiefer als die MOD des Gases',
      ppo2High: 'ppO₂ zu hoch',
      ppo2Low: 'ppO₂ zu niedrig',
      ascent: 'Aufstieg zu schnell',
      ceiling: 'Flacher als das Ceiling',
      cns: 'CNS hoch',
    },
    profileRefused:
      'Kein virtueller Computer nimmt „{{name}}“ an. Korrigiere das Profil und versuche es erneut.',
  },
  gear: {
    add: 'Ausrüstung hinzufügen',
    empty:
      'Noch keine Ausrüstung – füge ein Teil hinzu, um seine Wartung im Blick zu behalten.',
    newTitle: 'Neue Ausrüstung',
    editTitle: 'Ausrüstung bearbeiten',
    types: {
      regulator: 'Atemregler',
      bcd: 'Jacket',
      cylinder: 'Flasche',
      computer: 'Computer',
      rebreather: 'Rebreather',
      suit: 'Anzug',
      light: 'Lampe',
      camera: 'Kamera',
      other: 'Sonstiges',
    },
    fields: {
      type: 'Typ',
      brand: 'Marke',
      model: 'Modell',
      serial: 'Seriennummer',
      purchasedAt: 'Kaufdatum',
      interval: 'Wartungsintervall',
      lastServiceAt: 'Letzte Wartung',
      notes: 'Notizen',
    },
    serial: 'Seriennummer: {{serial}}',
    intervalHint: 'Bei wartungsfreier Ausrüstung leer lassen.',
    needsDate:
      'Gib die letzte Wartung oder das Kaufdatum ein. Ab dann zählt das Intervall.',
    due: 'Wartung fällig',
    soon: 'Wartung bald fällig',
    dueSince: 'Fällig seit {{date}}',
    nextService: 'Nächste Wartung: {{date}}',
    servicedToday: 'Heute gewartet',
    servicedSpoken: 'Heute gewartet: {{name}}',
    servicedTitle: 'Wartung für heute eintragen?',
    servicedText:
      'Die nächste Wartung von {{name}} ist dann am {{date}} fällig.',
    servicedConfirm: 'Wartung eintragen',
    delete: 'Ausrüstung löschen',
    deleteTitle: 'Dieses Teil löschen?',
    deleteText: 'Es wird samt Wartungsdaten aus deiner Ausrüstung entfernt.',
    serviceBeforePurchase:
      'Die letzte Wartung liegt vor dem Kauf. Lass bei gebraucht gekaufter Ausrüstung das Kaufdatum leer.',
  },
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
    conflictCopy:
      'Diese Kopie bewahrt die Gase, die eine Änderung an anderer Stelle ersetzt hat.',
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
  welcome: {
    tagline:
      'Richte deinen Computer ein, logge deine Tauchgänge und triff andere Taucher.',
    linkWaits:
      'Jemand hat Gase und Einstellungen für einen Tauchcomputer geteilt. Melde dich an, um sie zu öffnen.',
    signIn: 'Mit Passkey anmelden',
    register: 'Neu hier? Passkey erstellen',
    apple: 'Mit Apple anmelden',
    withoutAccount: 'Ohne Konto',
    dryDiving: 'Tauchgang simulieren',
    publicPosts: 'Öffentliche Beiträge lesen',
    practiceDives: 'Deine Übungstauchgänge',
  },
  onboarding: {
    title: 'Über dich',
    intro:
      'Andere Taucher sehen das auf deiner Seite. Du kannst es später ändern.',
    name: 'Anzeigename',
    nameMissing: 'Gib den Namen ein, den andere Taucher sehen.',
    level: 'Erfahrungsstufe',
    certCount: 'Anzahl der Brevets',
    type: 'Kontotyp',
    finish: 'Logbuch starten',
  },
  account: {
    title: 'Konto',
    settings: 'Einstellungen',
    edit: 'Angaben bearbeiten',
    language: 'Sprache',
    languageButton: 'Sprache: {{name}}',
    systemLanguage: 'Wie auf dem Handy',
    units: 'Einheiten',
    metric: 'Metrisch (m, °C)',
    imperial: 'Imperial (ft, °F)',
    signOut: 'Abmelden',
    signOutTitle: 'Abmelden?',
    signOutText:
      'Zum erneuten Anmelden brauchst du eine Internetverbindung. Bis dahin kannst du weder dein Logbuch öffnen noch einen Computer einrichten.',
    signOutUnsent_one:
      '{{count}} Änderung hat den Server nicht erreicht. Sie bleibt nur auf diesem Handy und wird gesendet, wenn du dich hier wieder anmeldest.',
    signOutUnsent_other:
      '{{count}} Änderungen haben den Server nicht erreicht. Sie bleiben nur auf diesem Handy und werden gesendet, wenn du dich hier wieder anmeldest.',
    delete: 'Konto löschen',
    deleteTitle: 'Dein Konto löschen?',
    deleteText:
      'Deine Tauchgänge, Fotos, Ausrüstung, Profile und Beiträge werden sofort von diesem Handy gelöscht und für andere ausgeblendet. Vom Server werden sie innerhalb von 30 Tagen entfernt. Das lässt sich nicht rückgängig machen.',
    deleteConfirm: 'Konto endgültig löschen',
    signIn: {
      title: 'Anmeldemethoden',
      passkey: 'Passkey {{number}}',
      added: 'Hinzugefügt: {{date}}',
      used: 'Zuletzt verwendet: {{date}}',
      remove: 'Passkey {{number}} löschen',
      removeText:
        'Er öffnet dein Konto dann nicht mehr. Deine anderen Handys werden außerdem abgemeldet.',
      apple: 'Apple-ID',
      linked: 'Verknüpft',
      advice:
        'Füge eine zweite Anmeldemethode hinzu. Verlierst du die einzige, kommst du nicht mehr an dein Logbuch.',
      addPasskey: 'Passkey hinzufügen',
      addApple: 'Apple-ID hinzufügen',
    },
    links: {
      terms: 'Nutzungsbedingungen',
      privacy: 'Datenschutzerklärung',
      contact: 'Kontakt',
      agree:
        'Wenn du dein Logbuch startest, akzeptierst du die Nutzungsbedingungen.',
      unopened: 'Keine App auf diesem Telefon öffnet {{url}}',
    },
  },
  community: {
    diveUnseen:
      'Der Tauchgang dieses Beitrags ist nicht mit dir geteilt oder wurde gelöscht.',
    tabs: {
      label: 'Feed',
      following: 'Gefolgt',
      global: 'Global',
      spots: 'Spots',
      news: 'News',
    },
    empty: {
      following:
        'Noch nichts hier. Öffne im Feed „Global“ die Seite einer Person und folge ihr.',
      global:
        'Noch keine Beiträge. Hier erscheinen Berichte, Fotos und Tipps von Tauchern.',
      spots:
        'Noch keine Beiträge zu Spots. Wähle einen Spot, wenn du einen Beitrag schreibst.',
      news: 'Noch keine News vom Hersteller. Schau später wieder vorbei.',
    },
    guest: 'Melde dich an, um zu posten, zu liken und zu kommentieren.',
    seeAll: 'Alle ansehen',
    refresh: 'Aktualisieren',
    trends: 'Meistbetaucht in den letzten 30 Tagen',
    diveCount_one: '{{count}} Tauchgang',
    diveCount_other: '{{count}} Tauchgänge',
    kind: {
      story: 'Bericht',
      tip: 'Tipp',
      spot: 'Spot-Update',
      news: 'News',
    },
    post: {
      title: 'Beitrag',
      maker: 'Der Hersteller',
      like_one: 'Liken, {{count}} Like',
      like_other: 'Liken, {{count}} Likes',
      unlike_one: 'Like zurücknehmen, {{count}} Like',
      unlike_other: 'Like zurücknehmen, {{count}} Likes',
      likes_one: '{{count}} Like',
      likes_other: '{{count}} Likes',
      comments_one: '{{count}} Kommentar',
      comments_other: '{{count}} Kommentare',
      delete: 'Beitrag löschen',
      deleteTitle: 'Diesen Beitrag löschen?',
      deleteText:
        'Seine Fotos, Likes und Kommentare werden mitgelöscht. Ein verknüpfter Tauchgang bleibt in deinem Logbuch.',
      hidden:
        'Mehrere Personen haben diesen Beitrag gemeldet. Bis der Hersteller ihn geprüft hat, siehst nur du ihn.',
    },
    comment: {
      title: 'Kommentare',
      label: 'Dein Kommentar',
      send: 'Kommentar senden',
      none: 'Noch keine Kommentare.',
      delete: 'Kommentar löschen',
      deleteTitle: 'Diesen Kommentar löschen?',
      deleteText:
        'Er wird für alle entfernt. Das lässt sich nicht rückgängig machen.',
    },
    report: {
      action: 'Melden',
      reason: 'Was stimmt damit nicht?',
      reasons: {
        spam: 'Spam',
        abuse: 'Beleidigung',
        unsafe: 'Gefährlicher Rat',
        other: 'Etwas anderes',
      },
      send: 'Meldung senden',
      sent: 'Danke. Deine Meldung wurde gesendet.',
      post: 'Beitrag melden',
      hides:
        'Ein Beitrag, den drei Personen melden, wird bis zur Prüfung ausgeblendet.',
      comment: 'Kommentar melden',
      person: 'Konto melden',
      reviewed:
        'Der Hersteller prüft deine Meldung. Die Person erfährt nicht, von wem sie kommt.',
      repeated: 'Du hast das schon gemeldet, daher zählt es nicht noch einmal.',
    },
    composer: {
      open: 'Beitrag schreiben',
      title: 'Neuer Beitrag',
      kind: 'Art des Beitrags',
      text: 'Dein Beitrag',
      public: 'Alle können deinen Beitrag lesen, auch ohne Anmeldung.',
      linkDive: 'Tauchgang verknüpfen',
      unlinkDive: 'Tauchgang entfernen',
      noDives: 'Dein Logbuch hat noch keine Tauchgänge.',
      followersOnly:
        'Dieser Tauchgang ist für Follower. Alle anderen sehen den Beitrag ohne ihn.',
      publish: 'Posten',
      privateTitle: 'Tauchgang öffentlich machen?',
      privateText:
        'Dieser Tauchgang ist privat. Sobald er öffentlich ist, können alle Datum, Tauchplatz, Tiefe, Dauer, Temperatur und Fotos sehen. Notizen und Buddys bleiben privat.',
      privateConfirm: 'Öffentlich machen & posten',
    },
    more: 'Mehr anzeigen',
  },
  spots: {
    map: 'Spot-Karte',
    spot: 'Spot',
    none: 'Noch keine Spots. Füge den ersten hinzu.',
    add: 'Spot hinzufügen',
    name: 'Name',
    narrow: 'Nach Name filtern',
    noMatch: 'Kein Treffer für diesen Namen. Versuche weniger Buchstaben.',
    position: 'Position',
    coordinates: '{{latitude}}, {{longitude}}',
    positionNeeded: 'Tippe auf die Karte, um die Position zu markieren.',
    shallowest: 'Geringste Tiefe',
    deepest: 'Größte Tiefe',
    depthOrder: 'Die größte Tiefe darf nicht kleiner sein als die geringste.',
    description: 'Beschreibung',
    public: 'Alle Taucher können die Spots sehen, die du hinzufügst.',
    depthRange: 'Tiefenbereich',
    range: '{{from}} bis {{to}}',
    dives: 'Neueste öffentliche Tauchgänge',
    noDives: 'Hier gibt es noch keine öffentlichen Tauchgänge.',
    tips: 'Tipps',
    noTips: 'Noch keine Tipps zu diesem Spot.',
    updates: 'Updates von Tauchbasen',
    noUpdates: 'Noch hat keine Tauchbasis ein Update gepostet.',
    write: 'Zu diesem Spot posten',
    field: {
      spot: {
        choose: 'Spot wählen',
        remove: 'Spot entfernen',
        chosen: 'Ein gewählter Spot',
        none: 'Noch keine Spots. Füge den ersten auf der Spot-Karte hinzu.',
      },
      shop: {
        choose: 'Tauchbasis markieren',
        remove: 'Tauchbasis entfernen',
        chosen: 'Eine markierte Tauchbasis',
        none: 'Noch hat keine Tauchbasis eine Seite.',
      },
    },
    edit: 'Spot bearbeiten',
    stories: 'Berichte',
  },
  people: {
    title: 'Nutzerprofil',
    type: {
      diver: 'Taucher',
      photographer: 'Fotograf',
      shop: 'Tauchbasis',
    },
    level: {
      beginner: 'Anfänger',
      intermediate: 'Fortgeschritten',
      advanced: 'Erfahren',
      technical: 'Tec',
    },
    certifications: 'Brevets',
    dives: 'Tauchgänge',
    sharedDives: 'Geteilte Tauchgänge',
    bottomTime: 'Tauchzeit',
    deepest: 'Tiefster Tauchgang',
    followers: 'Follower',
    following: 'Gefolgt',
    follow: 'Folgen',
    unfollow: 'Entfolgen',
    anyoneFollows:
      'Alle können dir folgen und so die Tauchgänge sehen, die du mit Followern teilst. Nur private Tauchgänge siehst du allein.',
    noDives: 'Noch keine geteilten Tauchgänge.',
    posts: 'Beiträge',
    noPosts: 'Noch keine Beiträge.',
    gallery: 'Galerie',
    noPhotos: 'Hier erscheinen Fotos geteilter Tauchgänge.',
    species: 'Art: {{species}}',
    rig: 'Kameraausrüstung: {{rig}}',
    shop: {
      title: 'Angaben zur Tauchbasis',
      edit: 'Tauchbasis bearbeiten',
      missing:
        'Ergänze die Angaben zu deiner Tauchbasis, damit sie auf der Spot-Karte erscheint.',
      name: 'Name der Tauchbasis',
      services: 'Leistungen',
      servicesHint:
        'Eine pro Zeile, z. B. Nitrox-Füllungen oder Bootsausfahrten.',
      servicesFault:
        'Nenne bis zu {{most}} Leistungen mit je höchstens {{max}} Zeichen.',
      website: 'Website',
      websiteFault: 'Gib eine Webadresse ein, die mit http oder https beginnt.',
      dives: 'Tauchgänge mit dieser Tauchbasis',
      noDives:
        'Diese Tauchbasis ist noch in keinem geteilten Tauchgang markiert.',
    },
    hiddenPosts: 'Ausgeblendete Beiträge',
    block: {
      action: 'Blockieren',
      title: '{{name}} blockieren?',
      text: 'Ihr folgt einander nicht mehr und seht die Seiten, Beiträge, Kommentare und Tauchgänge der anderen Person nicht mehr. Beiträge bleiben ohne Anmeldung lesbar. Im Profil kannst du die Blockierung aufheben.',
      undo: 'Freigeben',
      list: 'Blockierte Konten',
      none: 'Du hast niemanden blockiert. Um jemanden zu blockieren, öffne die Seite der Person.',
    },
  },
  tips: {
    title: 'Tipps',
    intro:
      'Passend zu deiner Erfahrung und deinen letzten zehn Tauchgängen. Sie ersetzen keine Ausbildung.',
    none: 'Du hast alle Tipps für deine Stufe ausgeblendet. Neue erscheinen hier.',
    helpful: 'Hilfreich',
    markedHelpful: 'Als hilfreich markiert',
    dismiss: 'Ausblenden',
    dismissed: 'Dieser Tipp wird nicht mehr angezeigt.',
    tag: {
      deep: 'Tief',
      cold: 'Kaltwasser',
      photo: 'Fotografie',
    },
    text: {
      keepBreathing:
        'Atme langsam und durchgehend und halte nie die Luft an. Gas dehnt sich beim Aufstieg aus, am stärksten im Flachen.',
      equaliseEarly:
        'Mach den Druckausgleich sanft, bevor die Ohren schmerzen, und beginne an der Oberfläche. Klappt er nicht, steig etwas auf und versuche es erneut. Erzwinge ihn nie und tauche nicht mit einer Erkältung.',
      buddyCheck:
        'Prüft euch vor jedem Tauchgang gegenseitig: Tarierung, Blei, Schnallen und Gas. Nimm ein paar Atemzüge und schau dabei aufs Finimeter. Fällt der Zeiger ab, ist das Ventil nicht ganz offen.',
      weightCheck:
        'Mit fast leerer Flasche und ohne Gas im Jacket solltest du den Sicherheitsstopp gerade noch halten können. Notiere diese Bleimenge, zusammen mit Anzug und Wasserart.',
      slowAscent:
        'Steig nicht schneller auf, als dein Computer erlaubt, mach drei bis fünf Minuten Sicherheitsstopp und steig von dort bis zur Oberfläche am langsamsten auf.',
      withinTraining:
        'Bleib innerhalb der Tiefe, für die du ausgebildet bist, auch wenn ein Guide tiefer geht. Gasvorrat und Nullzeit schrumpfen mit der Tiefe schnell.',
      shivering:
        'Wenn du zitterst oder deine Finger taub werden, beende den Tauchgang. Kalte Hände sind langsam an Maske, Inflator und Bleiabwurf.',
      buoyancyFirst:
        'Nimm erst dann eine Kamera mit, wenn du ohne Hilfe der Hände schweben kannst. Kein Bild ist es wert, das Riff zu berühren oder deinen Buddy zu verlieren.',
      analyseNitrox:
        'Analysiere jede Nitrox-Flasche selbst, beschrifte sie mit dem Gemisch und seiner maximalen Tiefe und stelle dieses Gemisch am Computer ein, bevor du ins Wasser gehst.',
      flying:
        'Warte vor dem Fliegen nach einem Nullzeittauchgang mindestens 12 Stunden, nach mehreren mindestens 18. Ein ganzer Tag ist besser, und nach Dekotauchgängen musst du noch länger warten.',
      markerBuoy:
        'Übe das Setzen einer Boje in ruhigem, flachem Wasser. Halte die Leine von deiner Ausrüstung fern und lass das Reel los, wenn es klemmt.',
      ownComputer:
        'Nutze bei jedem Tauchgang einer Reise deinen eigenen Computer und teile ihn nie. Richtet euch im Buddyteam nach dem konservativeren Computer.',
      gasAtDepth:
        'Auf 30 m (100 ft) braucht jeder Atemzug viermal so viel Gas wie an der Oberfläche. Vereinbart vorher einen Umkehrdruck und schau öfter aufs Finimeter, je tiefer du kommst.',
      freeFlow:
        'Nutze in kaltem Wasser einen dafür zugelassenen Atemregler. Atme bei Frost nicht an der Luft daraus und betätige den Inflator nicht beim Einatmen: Beides begünstigt ein Abblasen.',
      getClose:
        'Wasser schluckt Farbe und Kontrast, geh also nah heran, statt zu zoomen. Lass Tiere zu dir kommen und bewege oder bedränge sie nie für ein Bild.',
      symptoms:
        'Taubheit, Schwäche, Gelenkschmerzen, Schwindel oder Hautausschlag nach dem Tauchen können eine Dekompressionserkrankung sein, egal was dein Computer angezeigt hat. Atme Sauerstoff, rufe den Notruf und bleib aus dem Wasser.',
      reserveForTwo:
        'Berechne das Gas, das zwei gestresste Taucher vom tiefsten Punkt bis zur Oberfläche brauchen, samt Stopps. Beginne den Aufstieg, bevor dein Finimeter auf diesen Wert fällt.',
      narcosis:
        'Tiefenrausch trübt genau das Urteilsvermögen, das ihn bemerken würde. Lege deine Grenzen an der Oberfläche fest und steig auf, wenn du oder dein Buddy langsam, ängstlich oder seltsam fröhlich werdet.',
      hardWork:
        'Kräftiger Flossenschlag in der Tiefe lässt das Kohlendioxid ansteigen. Das verstärkt den Tiefenrausch und erhöht das Risiko einer Sauerstoffvergiftung. Wenn du außer Atem kommst: anhalten, Zeichen geben, tief durchatmen und flacher gehen.',
      drysuitDrills:
        'Übe in flachem Wasser, was bei klemmendem Trocki-Inflator und bei einem Aufstieg mit den Füßen voran zu tun ist, und zwar mit den Handschuhen, mit denen du wirklich tauchst.',
      warmStops:
        'Warm in der Tiefe und kalt auf den Stopps ist die schlechteste Reihenfolge für die Dekompression. Zieh dich für das Ende des Tauchgangs an und gib Sicherheitszuschlag, wenn du ausgekühlt bist.',
      strobes:
        'Gegen Rückstreuung setze die Blitze nach außen und hinter den Port, sodass sich nur die Ränder der Lichtkegel am Motiv treffen. Erspare Tieren wiederholtes Blitzen.',
      cameraAlarms:
        'Am Sucher verfliegen die Minuten. Stelle Tiefen- und Zeitalarme ein und schau nach jedem Motiv auf dein Gas, deinen Computer und deinen Buddy.',
      gasSwitch:
        'Bei jedem Gaswechsel: Lies die maximale Tiefe auf der Flasche ab, prüfe deine eigene Tiefe, verfolge den Schlauch bis zum Atemregler und lass einen Teampartner bestätigen. Stelle dann den Computer um.',
      lostGas:
        'Führe schriftliche Pläne für den Verlust eines Dekogases und für einen tieferen oder längeren Tauchgang mit, und prüfe, ob das Gas des Teams für jeden davon reicht.',
      prebreathe:
        'Baue einen Rebreather nach seiner Checkliste auf, atme ihn vor, beobachte dabei den ppO₂ und kenne deinen ppO₂ jederzeit. Wechsle im Zweifel auf Bailout.',
      gasDensity:
        'Wähle den Heliumanteil nach Gasdichte und Narkose. Strebe am tiefsten Punkt höchstens 5,2 g/L an und betrachte 6,2 g/L als Obergrenze.',
      hypoxicMix:
        'Ein hypoxisches Gemisch kann dich nahe der Oberfläche ohne Vorwarnung bewusstlos machen. Beschrifte es mit seiner Mindesttiefe und beginne und beende den Tauchgang mit einem Gas, das an der Oberfläche atembar ist.',
      coldScrubber:
        'Kälte, Tiefe und Anstrengung verkürzen die Standzeit des Atemkalks. Plane nach der Herstellerangabe für diese Bedingungen und reize eine Füllung nie für einen weiteren Tauchgang aus.',
      stowCamera:
        'Klippe die Kamera vor Gaswechseln und Aufstiegen dort fest, wo sie kein Ventil und keinen Bailout-Regler verdecken kann. Vereinbart vorher, dass sie als Erstes abgeworfen wird.',
    },
  },
  benefits: {
    title: 'Vorteile für Besitzer',
    none: 'Kopple einen Tauchcomputer, während du online bist, um ihn zu registrieren.',
    warranty: 'Garantie',
    covered: 'Bis {{date}}',
    extended: 'Verlängert, bis {{date}}',
    ended: 'Abgelaufen am {{date}}',
    waiting: 'Wird registriert, sobald du online bist',
    unknown: 'Wird angezeigt, sobald du online bist',
    notYours: 'Nicht auf dich registriert',
    notYoursHint:
      'Dieser Computer ist oder war auf ein Konto registriert. Wenn er dir gehört, bitte den Hersteller, die Seriennummer freizugeben, und kopple ihn dann erneut.',
    offers: 'Angebote',
    noOffers: 'Für deine Computer gibt es gerade keine Angebote.',
    validUntil: 'Gültig bis {{date}}',
    support: 'Bevorzugter Support',
    subject: 'Betreff',
    message: 'Nachricht',
    device: 'Gerät',
    send: 'Anfrage senden',
    tickets: 'Deine Anfragen',
    noTickets: 'Du hast noch keine Supportanfrage gestellt.',
    priority: 'Bevorzugt',
    status: {
      open: 'Offen',
      answered: 'Beantwortet',
      closed: 'Geschlossen',
    },
    answer: 'Antwort des Herstellers',
    reply: 'Antworten',
    yourReply: 'Deine Antwort',
    sendReply: 'Antwort senden',
  },
  map: {
    label: 'Karte',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    group: '{{total}} Orte. Heranzoomen',
    listOnly:
      'Diese Version der App hat keine Karte, daher stehen die Orte in einer Liste.',
    choose: 'Tippe auf die Karte, um die Position festzulegen.',
    chosen: 'Position: {{latitude}}, {{longitude}}',
    useCentre: 'Kartenmitte verwenden',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° O',
    west: '{{degrees}}° W',
  },
};
