export const community = {
  welcome: {
    tagline:
      'Configura il tuo computer, registra le tue immersioni e incontra altri subacquei.',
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
      passkeys: 'Passkey',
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
  failure: {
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
  },
} as const;
