export const community = {
  welcome: {
    tagline:
      'Richte deinen Computer ein, logge deine Tauchgänge und triff andere Taucher.',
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
      passkeys: 'Passkeys',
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
  failure: {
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
  },
} as const;
