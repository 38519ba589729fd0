export const computers = {
  common: {
    appName: 'Dive Logging',
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    done: 'Terminé',
    edit: 'Modifier',
    labelled: '{{label}}\u00a0: {{text}}',
    loading: 'Chargement',
    never: 'Jamais',
    notRecorded: 'Non enregistré',
    off: 'Désactivé',
    on: 'Activé',
    retry: 'Réessayer',
    save: 'Enregistrer',
    step: 'Étape {{step}} / {{steps}}\u00a0: {{name}}',
    stoppedAt: 'Arrêt à l’étape {{step}} / {{steps}}\u00a0: {{name}}',
    tabs: {
      logbook: 'Carnet',
      devices: 'Appareils',
      community: 'Communauté',
      gear: 'Matériel',
      account: 'Profil',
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
      months: 'mois',
    },
    typing: {
      empty: 'Saisissez un nombre de {{min}} à {{max}}.',
      notNumber:
        'Ce n’est pas un nombre. Saisissez-en un de {{min}} à {{max}}.',
      ambiguous:
        'Ce nombre peut se lire de deux façons. Retirez le séparateur de milliers.',
      wrongUnit: 'Ce champ attend une autre unité\u00a0: de {{min}} à {{max}}.',
      notWhole: 'Saisissez un nombre entier de {{min}} à {{max}}.',
      notWholePercent:
        'Saisissez un pourcentage entier de {{min}} à {{max}}, par exemple 32.',
      tooPrecise: 'Trop de décimales. Maximum\u00a0: {{decimals}}.',
      outOfRange: 'La valeur doit aller de {{min}} à {{max}}.',
    },
    unsaved: {
      title: 'Abandonner vos modifications\u00a0?',
      text: 'Ce que vous avez saisi ici n’a pas été enregistré.',
      discard: 'Abandonner',
      keep: 'Continuer la saisie',
    },
  },
  forms: {
    required: 'Remplissez ce champ.',
    tooLong:
      'C’est trop long\u00a0: {{length}} caractères, pour un maximum de {{max}}.',
    notSaved: 'Rien n’a été enregistré. Corrigez les champs signalés.',
  },
  gas: {
    name: {
      air: 'Air',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Oxygène',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Héliox {{o2}}/{{he}}',
    },
    number: 'Gaz {{number}}',
    starting: 'Gaz 1 · gaz de départ',
    field: 'Gaz {{number}}, {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'rôle',
    roles: {
      bottom: 'Fond',
      deco: 'Déco',
      diluent: 'Diluant',
      bailout: 'Bailout',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    offHolding: 'Désactivé ({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: 'MOD à {{limit}}',
      minDepth: 'Prof. min.',
      ppo2At: 'ppO₂ à {{depth}}',
      end: 'END',
      density: 'Densité',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: 'Nitrox optimal',
      trimix: 'Trimix optimal',
    },
    noBest: {
      nitrox:
        'Aucun nitrox ne convient à {{depth}}, pas même l’air. Essayez «\u00a0Trimix optimal\u00a0».',
      trimix:
        'Aucun trimix ne convient à {{depth}} en respectant les limites. Prévoyez une profondeur plus faible.',
    },
    limitTooDeep:
      'Une MOD ne peut être réglée qu’à une profondeur plus faible. Ce gaz garde sa MOD de {{mod}}.',
  },
  findings: {
    mixInvalid: {
      o2: 'L’O₂ doit être un pourcentage entier de 5 à 100.',
      he: 'L’He doit être un pourcentage entier de 0 à 95.',
      sum: 'La somme O₂ + He dépasse 100\u00a0%. Réduisez l’un des deux.',
    },
    tooManyGases:
      'Le nombre de gaz dépasse le maximum de {{limit}}. Retirez-en un.',
    settingRange:
      '{{name}}\u00a0: la valeur est hors plage. Corrigez-la d’abord.',
    settingOrder:
      '{{name}} ({{value}}) dépasse {{upperName}} ({{upper}}). Baissez la première valeur ou augmentez la seconde.',
    modShallow: {
      confirm:
        '{{gas}} a une MOD de {{mod}}, moins profonde que la profondeur prévue de {{depth}}. Réduisez l’oxygène ou prévoyez une profondeur plus faible.',
      caution: 'Utilisez {{gas}} à {{mod}} ou moins profond.',
    },
    hypoxic: {
      confirm:
        '{{gas}} est hypoxique à moins de {{depth}} de profondeur, alors que c’est le gaz de départ. Placez un gaz de transit (travel) en premier.',
      caution:
        '{{gas}} est hypoxique. Ne le respirez qu’à {{depth}} ou plus profond.',
    },
    depthGap:
      'Aucun gaz en circuit ouvert n’est respirable entre {{from}} et {{to}}. Ajoutez-en un qui couvre ces profondeurs.',
    startGas: {
      bottom:
        'L’ordinateur commencera la plongée sur {{gas}}. Placez le gaz fond en premier.',
      diluent:
        'L’ordinateur commencera la plongée sur {{gas}}. Placez le diluant en premier.',
    },
    noBottomGas:
      'Il n’y a ni gaz fond ni diluant. Ajoutez-en un ou changez un rôle.',
    noBailout:
      'Il y a un diluant, mais pas de bailout. Ajoutez un gaz de bailout.',
    diluentRich: {
      confirm:
        '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}\u00a0: un rinçage au diluant ne peut donc pas ramener la boucle sous le setpoint de {{limit}}. Utilisez un diluant plus pauvre en oxygène.',
      caution:
        '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}, supérieure à {{limit}}. Un diluant plus pauvre en oxygène rince mieux.',
    },
    setpointOverLimit:
      'Le setpoint haut ({{setpoint}}) dépasse la limite de ppO₂ ({{limit}}). Baissez le setpoint.',
    gaugeMode:
      'En mode profondimètre, l’ordinateur n’affiche aucune information de décompression. Choisissez un autre mode de plongée, sauf si c’est voulu.',
    narcosis:
      '{{gas}} a une END de {{end}} à {{depth}}, supérieure à {{limit}}. Ajoutez de l’hélium ou restez moins profond.',
    density:
      '{{gas}} a une densité de {{density}}\u00a0g/L à {{depth}}, supérieure à {{limit}}. Ajoutez de l’hélium ou restez moins profond.',
    counterdiffusion:
      'En passant de {{from}} à {{gas}}, l’azote augmente de {{rise}} points tandis que l’hélium baisse de {{fall}}. Certains plongeurs ajoutent ici de l’hélium pour limiter la contre-diffusion.',
    duplicateGas:
      '{{gas}} est identique au gaz {{number}}. Retirez-le, sauf si vous emportez les deux.',
    modeUnsupported:
      'Un recycleur ne peut pas fonctionner dans ce mode\u00a0: {{mode}}. Il lui faut le circuit fermé, avec un diluant.',
    modeConflict: {
      oc: 'L’ordinateur sera en circuit ouvert avec un diluant activé. Changez le mode de plongée ou les gaz.',
      ccr: 'L’ordinateur sera en circuit fermé sans diluant. Changez le mode de plongée ou les gaz.',
    },
    startGasOff: 'Le gaz 1 est le gaz de départ et doit rester activé.',
    ppo2High: {
      confirm:
        '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}, au-delà des {{limit}} habituels. Réduisez l’oxygène ou la profondeur.',
      caution:
        'Une limite de ppO₂ de {{setting}} dépasse les {{limit}} habituels\u00a0: l’ordinateur alertera plus tard.',
    },
    thinMargin:
      'Un GF haut de {{gfHigh}} ne laisse presque aucune marge de décompression. Les préréglages courants s’arrêtent à {{limit}}.',
  },
  settings: {
    title: 'Réglages de l’ordinateur',
    groups: {
      units: 'Unités',
      gradientFactors: 'Facteurs de gradient',
      ppo2Limits: 'Limites de ppO₂',
      alarms: 'Alarmes',
      display: 'Affichage',
      salinity: 'Salinité',
      other: 'Autres',
    },
    names: {
      units: 'Unités sur l’ordinateur',
      timeFormat: 'Format de l’heure',
      diveMode: 'Mode de plongée',
      gfLow: 'GF bas',
      gfHigh: 'GF haut',
      lastStopM: 'Dernier palier',
      ppo2Max: 'ppO₂ max',
      ppo2MaxDeco: 'ppO₂ max déco',
      ppo2Min: 'ppO₂ min',
      setpointLow: 'Setpoint bas',
      setpointHigh: 'Setpoint haut',
      depthAlarmOn: 'Alarme de profondeur',
      depthAlarmM: 'Profondeur d’alarme',
      timeAlarmOn: 'Alarme de durée',
      timeAlarmMin: 'Durée avant alarme',
      modAlarmOn: 'Alarme MOD',
      safetyStopMin: 'Palier de sécurité',
      brightness: 'Luminosité',
      flipScreen: 'Retourner l’écran',
      alwaysShowPpo2: 'Toujours afficher la ppO₂',
      sampleIntervalSec: 'Intervalle de mesure',
      waterType: 'Eau',
    },
    options: {
      metric: 'Métriques',
      imperial: 'Impériales',
      '24h': '24 h',
      '12h': '12 h',
      oc: 'Circuit ouvert',
      ccr: 'Circuit fermé',
      gauge: 'Profondimètre',
      low: 'Faible',
      medium: 'Moyenne',
      high: 'Forte',
      fresh: 'Douce',
      en13319: 'EN 13319',
      salt: 'Salée',
    },
    status: {
      synced: 'Synchronisé',
      pending: 'En attente',
      sending: 'Envoi en cours',
      failed: 'Échec',
    },
    gasTable: 'Liste des gaz',
    leaveOut: 'Exclure {{name}}',
    pendingOver:
      'En attente. Dernière valeur lue sur l’ordinateur\u00a0: {{value}}',
    checkedAt:
      'Les gaz sont contrôlés à {{depth}}, la dernière profondeur prévue envoyée à cet ordinateur.',
    send: 'Envoyer à l’ordinateur',
    discard: 'Abandonner les modifications',
    discardText:
      'Les modifications non envoyées seront abandonnées. L’ordinateur reste tel quel.',
  },
  profiles: {
    title: 'Configurations',
    empty:
      'Aucune configuration pour l’instant. Une configuration réunit les gaz et les réglages d’une plongée, prêts à être envoyés à votre ordinateur.',
    create: 'Nouvelle configuration',
    edit: 'Éditer la configuration',
    startFrom: 'Partir de',
    starters: {
      blank: 'Vierge',
      air: 'Loisir à l’air',
      nitrox: 'Nitrox',
      trimix: 'Trimix avec gaz de déco',
      rebreather: 'Recycleur avec bailout',
    },
    starterHints: {
      blank: 'Ni gaz ni réglages',
      air: 'Un bloc d’air',
      nitrox: 'Un bloc d’EAN32',
      trimix: 'Trimix 18/45, EAN50 et oxygène',
      rebreather: 'Un diluant trimix et deux bailouts',
    },
    summary: '{{gases}} · prof. prévue {{depth}}',
    settingsOnly: 'Réglages seuls · prof. prévue {{depth}}',
    lastPushed: 'Dernier envoi\u00a0: {{when}}',
    neverPushed: 'Aucun envoi vérifié pour l’instant',
    redWarnings_one: '{{count}} avertissement rouge',
    redWarnings_other: '{{count}} avertissements rouges',
    name: 'Nom',
    nameMissing: 'Donnez un nom à la configuration.',
    plannedDepth: 'Profondeur prévue',
    gases: 'Gaz',
    noGases: 'Sans gaz ici, l’ordinateur garde ceux qu’il a déjà.',
    addGas: 'Ajouter un gaz',
    full: 'Un ordinateur contient jusqu’à {{limit}} gaz.',
    moveUp: 'Monter le gaz {{number}} dans la liste',
    moveDown: 'Descendre le gaz {{number}} dans la liste',
    removeGas: 'Retirer le gaz {{number}}',
    chart: {
      planned: 'Profondeur prévue {{depth}}',
      band: '{{gas}} de {{from}} à {{to}}',
      legend:
        'Profondeurs où chaque gaz est respirable, par rapport à la profondeur prévue de {{depth}}',
    },
    settings: 'Réglages',
    settingsHint:
      'Seuls ces réglages sont écrits. L’ordinateur garde les autres.',
    modeFromGases: 'Mode de plongée, d’après les gaz',
    chooseSettings: 'Choisir les réglages',
    saveAndPush: 'Enregistrer et envoyer',
    duplicate: 'Dupliquer',
    copyName: '{{name}} (copie)',
    deleteTitle: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    deleteText:
      'Les ordinateurs qui contiennent cette configuration restent tels quels.',
    deleteConfirm: 'Supprimer la configuration',
  },
  push: {
    title: 'Envoyer à l’ordinateur',
    action: 'Envoyer',
    actionFor: 'Envoyer {{name}}',
    preview: 'Voir ce que l’envoi change',
    sheetTitle: 'Envoyer «\u00a0{{name}}\u00a0»',
    nonePaired:
      'Aucun ordinateur n’est encore associé. Ajoutez-en un pour lui envoyer cette configuration.',
    choose: 'Choisir un ordinateur',
    toComputers_one: 'Envoyer à {{count}} ordinateur',
    toComputers_other: 'Envoyer à {{count}} ordinateurs',
    accept_one: 'Je comprends cet avertissement et je l’accepte',
    accept_other: 'Je comprends ces {{count}} avertissements et je les accepte',
    notReadYet: 'Ce téléphone n’a pas encore lu l’ordinateur.',
    willChange: 'D’après la dernière lecture, voici ce qui changera\u00a0:',
    willNotChange: 'D’après la dernière lecture, rien ne changera.',
    was: 'avant\u00a0: {{value}}',
    holds: 'Contient {{value}}',
    meant: 'devrait être {{value}}',
    gasesLeftOut: {
      title: 'Gaz non envoyés',
      text: 'Cet ordinateur n’a pas de liste des gaz\u00a0: il ne contient donc aucun des gaz.',
    },
    keysLeftOut:
      'Réglages non envoyés, car absents de cet ordinateur\u00a0: {{names}}.',
    modLowered:
      '{{gas}} reçoit une MOD de {{to}} au lieu de {{from}}, pour respecter la limite de ppO₂ de cet ordinateur.',
    headings: {
      settings: 'Vos réglages',
      undo: 'Annuler l’écriture',
    },
    steps: {
      connect: 'Connexion',
      check: 'Contrôle',
      write: 'Écriture',
      verify: 'Vérification',
    },
    newWarnings:
      'Compte tenu du contenu de cet ordinateur, le contrôle a relevé d’autres problèmes. Rien n’a encore été écrit.',
    acceptAndWrite: 'Accepter et écrire',
    dontWrite: 'Ne pas écrire',
    outcomes: {
      verified: {
        title: 'Vérifié',
        text: 'L’ordinateur a été relu et contient exactement ce qui a été envoyé.',
      },
      partly: {
        title: 'Vérifié, avec des différences',
        text: 'L’ordinateur a été relu et contient tout ce qu’il peut accepter.',
      },
      notSent: 'Non envoyé',
      notApplied: 'Rien n’a changé',
      refused: {
        title: 'Refusé',
        range:
          'L’ordinateur a refusé une valeur hors de sa plage et garde son contenu précédent. Cherchez cette valeur ci-dessous, modifiez-la et renvoyez.',
        other:
          'L’ordinateur a refusé l’écriture («\u00a0{{refusal}}\u00a0») et garde son contenu précédent. Redémarrez-le et renvoyez.',
      },
      mismatch: {
        title: 'Non conforme\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'L’ordinateur contient autre chose que ce qui a été envoyé. Renvoyez, annulez l’écriture ou corrigez sur l’ordinateur.',
      },
      unconfirmed: {
        title: 'Non confirmé\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'L’écriture a commencé, mais l’ordinateur n’a pas pu être relu. Il peut contenir l’ancienne configuration ou la nouvelle. Rapprochez-le et relisez-le.',
      },
    },
    reasons: {
      diving:
        'L’ordinateur signale une plongée en cours. Attendez qu’il ait terminé la plongée, puis renvoyez.',
      blocked:
        'Combiné au contenu de l’ordinateur, cet envoi enfreint une règle. Rien n’a été écrit.',
      nothingFits:
        'La configuration ne contient rien que cet ordinateur accepte. Il reste donc tel quel.',
      nothingToSend: 'Il ne restait rien à envoyer.',
      writeLost:
        'L’écriture a été interrompue. L’ordinateur a été relu et garde son contenu précédent. Renvoyez.',
      cancelled: 'L’envoi a été annulé avant toute écriture.',
    },
    changed: 'Ce qui a changé',
    unchanged: 'Il contenait déjà tout cela.',
    refusedChanges: 'Ce qu’il n’a pas accepté',
    tally: 'Ordinateurs vérifiés\u00a0: {{verified}} sur {{total}}.',
    tallyPartly:
      'Certains ordinateurs n’ont pas pu tout accepter. Voyez ci-dessous ce qui a été omis.',
    depthUnknown:
      'Aucune configuration n’a donné de profondeur prévue à cet ordinateur\u00a0: les contrôles qui exigent une profondeur ne sont donc pas effectués.',
    analyse:
      'Avant de plonger, analysez chaque bloc et comparez le résultat avec l’ordinateur.',
    undo: 'Annuler la dernière écriture',
  },
  demo: {
    title: 'Démo\u00a0: modèles virtuels',
    bluetooth: 'Bluetooth',
    diving: 'Plongée en cours',
    faults: {
      outOfRange: 'Hors de portée',
      vanishAfterWrite: 'Hors de portée après la prochaine écriture',
      ignoreKey: 'Ignorer l’O₂ du gaz 1',
      dropAfterDives: 'Couper la liaison après 2 plongées',
    },
    reset: 'Rétablir les réglages d’usine',
    more: 'Tous les réglages et pannes',
    less: 'Afficher moins',
  },
  devices: {
    names: {
      handset: 'Ordinateur de poignet {{serial}}',
      hud: 'Afficheur tête haute {{serial}}',
      rebreather: 'Recycleur {{serial}}',
      other: 'Ordinateur de plongée {{serial}}',
    },
    yours: 'Vos ordinateurs',
    empty:
      'Aucun ordinateur n’est encore associé. Ajoutez-en un pour le régler et importer ses plongées.',
    add: 'Ajouter un appareil',
    profilesHint: 'Gaz et réglages, contrôlés et prêts à envoyer',
    simulator: 'Simulateur',
    simulatorHint: 'Plongez à sec avec un ordinateur virtuel',
    vitals: 'Batterie {{battery}} · Firmware {{firmware}}',
    scan: {
      hint: 'Réveillez votre ordinateur de plongée, activez son Bluetooth et gardez-le près du téléphone.',
      running: 'Recherche d’ordinateurs…',
      again: 'Relancer la recherche',
      tapToPair: 'Touchez pour associer',
      pairing: 'Association…',
      paired: 'Déjà associé',
    },
    openSettings: 'Ouvrir les réglages système',
    holding: {
      none: 'Aucune configuration connue sur cet ordinateur',
      exactly: '«\u00a0{{name}}\u00a0» est sur cet ordinateur',
      partly: '«\u00a0{{name}}\u00a0» est en partie sur cet ordinateur',
      edited: '«\u00a0{{name}}\u00a0» a été modifiée depuis son envoi',
      changed: '«\u00a0{{name}}\u00a0» a été modifiée sur l’ordinateur',
      inDoubt:
        'Vérifiez l’ordinateur avant de plonger\u00a0: une écriture n’a pas été vérifiée',
    },
    detailTitle: 'Appareil',
    onIt: 'Sur cet ordinateur',
    readAt: 'D’après la lecture du {{when}}',
    searching: 'Connexion…',
    reading: 'Lecture…',
    readAgain: 'Relire',
    diving:
      'Cet ordinateur signale une plongée en cours. Rien n’y est écrit avant la fin de la plongée.',
    lastWrite: 'Dernière tentative d’écriture',
    capture: 'En faire une configuration',
    syncDives: 'Importer les plongées',
    settings: 'Réglages',
    settingsPending: 'Réglages (envoi en attente)',
    battery: 'Batterie',
    firmware: 'Firmware',
    lastSync: 'Dernière synchro',
    remove: 'Retirer',
    removeTitle: 'Retirer {{name}}\u00a0?',
    removeText:
      'Ses plongées restent dans votre carnet et l’ordinateur reste tel quel. Les modifications non envoyées sont abandonnées.',
    removeConfirm: 'Retirer l’appareil',
  },
  failure: {
    permissionDenied:
      'Dive Logging a besoin de l’autorisation Bluetooth pour trouver vos ordinateurs de plongée et communiquer avec eux. Accordez-la dans les réglages système.',
    bluetoothOff:
      'Le Bluetooth est désactivé. Activez-le pour joindre vos ordinateurs de plongée.',
    locationOff:
      'Cette version d’Android ne trouve les appareils Bluetooth que si la localisation est activée. Activez-la et réessayez.',
    bluetoothUnsupported:
      'Ce téléphone n’a pas de Bluetooth LE\u00a0: il ne peut donc pas joindre un ordinateur de plongée.',
    notFound:
      'L’ordinateur est introuvable. Réveillez-le, activez son Bluetooth et gardez-le près du téléphone.',
    busy: 'Un autre transfert est encore en cours. Attendez qu’il se termine.',
    linkLost:
      'La liaison avec l’ordinateur a été coupée. Rapprochez-vous et réessayez.',
    silent: 'L’ordinateur ne répond plus. Réveillez-le et réessayez.',
    garbled:
      'La réponse de l’ordinateur est incompréhensible. Réessayez, et redémarrez l’ordinateur si cela se reproduit.',
    replyTooLarge:
      'L’ordinateur a transmis plus de données que l’app n’en accepte. Redémarrez-le et réessayez.',
    wrongComputer:
      'Un autre ordinateur a répondu. Gardez le bon près du téléphone et réessayez.',
    cancelled: 'L’opération a été annulée.',
    unexpected: 'Une erreur s’est produite. Réessayez.',
  },
} as const;
