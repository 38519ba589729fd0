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
      tooPrecise: 'Trop de décimales. Maximum\u00a0: {{decimals}}.',
      outOfRange: 'La valeur doit aller de {{min}} à {{max}}.',
      notPercent:
        'Saisissez un pourcentage, par exemple 32, et non une fraction.',
    },
    unsaved: {
      title: 'Abandonner vos modifications\u00a0?',
      text: 'Ce que vous avez saisi ici n’a pas été enregistré.',
      discard: 'Abandonner',
      keep: 'Continuer la saisie',
    },
    undo: 'Annuler',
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
    figures: {
      minDepth: 'Prof. min.',
      ppo2At: 'ppO₂ à {{depth}}',
      end: 'END',
      density: 'Densité',
      ppo2: 'ppO₂',
      loopEnd: 'END de la boucle',
      loopDensity: 'Densité de la boucle',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'Une MOD ne peut être réglée qu’à une profondeur plus faible. Ce gaz garde sa MOD de {{mod}}.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: 'à\u00a0{{depth}}',
    start: 'départ',
    more: 'Hélium et rôle',
    best: 'Idéal\u00a0: {{gas}}',
    analysedNote:
      'L’ordinateur reçoit {{o2}}. La MOD suit la plus riche des deux valeurs.',
    marks: {
      modShallow: 'au-delà de sa MOD',
      atMod: 'à sa MOD',
      ppo2High: 'ppO₂ élevée',
      hypoxic: 'hypoxique',
      startGas: 'mauvais gaz de départ',
      diluentRich: 'diluant riche',
      narcosis: 'narcotique',
      density: 'dense',
      counterdiffusion: 'saut d’azote',
      duplicateGas: 'en double',
      invalid: 'à corriger',
    },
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
    settingOrder: '{{name}} ({{value}}) dépasse {{upperName}} ({{upper}}).',
    hypoxic: {
      confirm:
        '{{gas}} est hypoxique au-dessus de {{depth}}, or la plongée commence avec.',
      caution:
        '{{gas}} est hypoxique. Ne le respirez qu’à {{depth}} ou plus profond.',
    },
    depthGap:
      'Aucun gaz de circuit ouvert n’est respirable entre {{from}} et {{to}}.',
    noBottomGas:
      'Il n’y a ni gaz fond ni diluant. Ajoutez-en un ou changez un rôle.',
    noBailout:
      'Il y a un diluant, mais pas de bailout. Ajoutez un gaz de bailout.',
    diluentRich: {
      confirm:
        '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}\u00a0: un rinçage ne ramène pas la boucle sous le setpoint de {{limit}}.',
      caution:
        '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}, plus de {{limit}}\u00a0: il rince mal la boucle.',
    },
    setpointOverLimit:
      'Le setpoint haut ({{setpoint}}) dépasse la limite de ppO₂ ({{limit}}). Baissez le setpoint.',
    gaugeMode:
      'En mode profondimètre, l’ordinateur n’affiche aucune information de décompression. Choisissez un autre mode de plongée, sauf si c’est voulu.',
    narcosis: '{{gas}} a une END de {{end}} à {{depth}}, au-delà de {{limit}}.',
    density:
      '{{gas}} a une densité de {{density}}\u00a0g/L à {{depth}}, au-delà de {{limit}}\u00a0g/L.',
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
        '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}, au-delà des {{limit}} habituels.',
      caution:
        'Une limite de ppO₂ de {{setting}} dépasse les {{limit}} habituels\u00a0: l’ordinateur alertera plus tard.',
    },
    thinMargin:
      'Un GF haut de {{gfHigh}} ne laisse presque aucune marge de décompression. Les préréglages courants s’arrêtent à {{limit}}.',
    more_one: '(+{{count}} autre)',
    more_other: '(+{{count}} autres)',
    modShallow: {
      oxygen: '{{gas}} est trop riche pour {{depth}}. Sa MOD est de {{mod}}.',
      ownLimit:
        'Les {{depth}} prévus dépassent la MOD de {{mod}} fixée pour {{gas}}.',
      rounding:
        '{{gas}} reste dans sa limite à {{depth}}, mais l’ordinateur compte en mètres entiers et alertera dès {{mod}}.',
      switchDepth: 'Utilisez {{gas}} à {{mod}} ou moins.',
    },
    startGas: 'L’ordinateur commencera la plongée avec {{gas}}.',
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
      gases: 'Gaz',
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
    leaveOut: 'Exclure {{name}}',
    pendingOver: 'En attente. {{name}} sur l’ordinateur\u00a0: {{value}}',
    checkedAt:
      'Les gaz sont contrôlés à {{depth}}, la dernière profondeur prévue envoyée à cet ordinateur.',
    send: 'Envoyer à l’ordinateur',
    discard: 'Abandonner les modifications',
    discardText:
      'Les modifications non envoyées seront abandonnées. L’ordinateur reste tel quel.',
    depthUnknown:
      'Aucune configuration n’a donné de profondeur prévue à cet ordinateur\u00a0: les contrôles qui exigent une profondeur ne sont donc pas effectués.',
    gfPresets: 'Préréglages GF',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: 'Configurations',
    empty:
      'Aucune configuration pour l’instant. Une configuration réunit les gaz et les réglages d’une plongée, prêts à être envoyés à votre ordinateur.',
    create: 'Nouvelle configuration',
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
    lastPushed: 'Dernier envoi\u00a0: {{when}}',
    neverPushed: 'Aucun envoi vérifié pour l’instant',
    name: 'Nom',
    plannedDepth: 'Profondeur prévue',
    noGases: 'Sans gaz ici, l’ordinateur garde ceux qu’il a déjà.',
    addGas: 'Ajouter un gaz',
    moveUp: 'Monter le gaz {{number}} dans la liste',
    moveDown: 'Descendre le gaz {{number}} dans la liste',
    removeGas: 'Retirer le gaz {{number}}',
    settingsHint:
      'Seuls ceux-ci sont envoyés. L’ordinateur garde ses autres réglages.',
    chooseSettings: 'Choisir les réglages',
    saveAndPush: 'Enregistrer et envoyer',
    duplicate: 'Dupliquer',
    copyName: '{{name}} (copie)',
    deleteTitle: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    deleteText:
      'Les ordinateurs qui contiennent cette configuration restent tels quels.',
    deleteConfirm: 'Supprimer la configuration',
    autoName: {
      open: '{{gas}} à {{depth}}',
      loop: 'CCR {{gas}} à {{depth}}',
      settings: 'Réglages seuls',
    },
    menu: 'Nom et actions',
    nameHint: 'Laissé vide, il suit le gaz et la profondeur\u00a0: {{name}}',
    share: 'Partager',
    simulate: 'Essayer dans le simulateur',
    limits: 'Limites',
    noLimits: 'Comme sur l’ordinateur',
    limitsHint: 'Un champ vide conserve la valeur de l’ordinateur.',
    otherSettings: 'Autres réglages ({{number}})',
    removed: '{{gas}} a été retiré.',
  },
  push: {
    action: 'Envoyer',
    actionFor: 'Envoyer {{name}}',
    preview: 'L’ordinateur vient d’être lu. Voici ce qui va changer\u00a0:',
    nonePaired:
      'Le profil est enregistré. Associez un ordinateur et l’envoi continuera.',
    choose: 'Choisir un ordinateur',
    toComputers_one: 'Envoyer à {{count}} ordinateur',
    toComputers_other: 'Envoyer à {{count}} ordinateurs',
    accept_one: 'Je comprends cet avertissement et je l’accepte',
    accept_other: 'Je comprends ces {{count}} avertissements et je les accepte',
    notReadYet: 'Ce téléphone n’a pas encore lu l’ordinateur.',
    willChange: 'Ce qui va changer ({{number}})',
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
      undo: 'Annulation',
      redo: 'Rétablissement',
    },
    steps: {
      connect: 'Connexion',
      check: 'Contrôle',
      write: 'Envoi',
      verify: 'Vérification',
    },
    newWarnings:
      'Avec ce que contient cet ordinateur, il y a d’autres alertes. Rien n’a encore été envoyé.',
    outcomes: {
      verified: {
        title: 'Vérifié',
      },
      partly: {
        title: 'Vérifié, avec des différences',
      },
      notSent: 'Non envoyé',
      notApplied: 'Rien n’a changé',
      refused: {
        title: 'Refusé',
        range:
          'L’ordinateur a refusé une valeur hors de sa plage et garde son contenu précédent. Cherchez cette valeur ci-dessous, modifiez-la et renvoyez.',
        other:
          'L’ordinateur a refusé l’envoi («\u00a0{{refusal}}\u00a0») et garde ses valeurs. Redémarrez-le et réessayez.',
      },
      mismatch: {
        title: 'Non conforme\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'Il contient une valeur que vous n’avez pas choisie. Renvoyez, annulez ou corrigez-la sur l’ordinateur.',
        didNotTake:
          'Ce changement n’a pas été pris. Renvoyez-le ou réglez-le sur l’ordinateur.',
      },
      unconfirmed: {
        title: 'Non confirmé\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'L’envoi a commencé, mais l’ordinateur n’a pas pu être relu. Il peut contenir les anciens réglages ou les nouveaux. Rapprochez-le et relisez-le.',
      },
      damaged: {
        title: 'Données perdues\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'Les données de ce téléphone sur l’ordinateur sont abîmées, et leurs alertes perdues. Vérifiez ses gaz et ses réglages avant de les garder.',
      },
    },
    reasons: {
      diving:
        'L’ordinateur a signalé une plongée en cours. Attendez qu’il la termine, puis réessayez.',
      blocked:
        'Avec ce que contient l’ordinateur, cela enfreint une règle. Il reste tel quel.',
      nothingFits:
        'La configuration ne contient rien que cet ordinateur accepte. Il reste donc tel quel.',
      nothingToSend: 'Il ne restait rien à envoyer.',
      writeLost:
        'L’envoi a été interrompu. L’ordinateur a été relu et garde ses valeurs.',
      cancelled: 'L’envoi a été annulé et l’ordinateur reste tel quel.',
      interrupted:
        'L’app a été fermée avant l’envoi et l’ordinateur reste tel quel.',
      readyNow:
        'L’ordinateur n’était pas prêt. Il l’est maintenant\u00a0: renvoyez.',
    },
    changed: 'Ce qui a changé ({{number}})',
    unchanged: 'Il contenait déjà tout cela.',
    tally: 'Ordinateurs vérifiés\u00a0: {{verified}} sur {{total}}.',
    analyse:
      'Avant de plonger, analysez chaque bloc et comparez le résultat avec l’ordinateur.',
    undo: 'Annuler\u00a0: revenir à {{what}}',
    redo: 'Rétablir\u00a0: {{what}}',
    acceptAndPush: 'Accepter et envoyer',
    confirm: 'Envoyer ces changements',
    dontPush: 'Ne pas envoyer',
    keepValues: 'Garder les valeurs de l’ordinateur',
    attention: 'À vérifier\u00a0: {{names}}.',
    unseen: '{{what}} · {{name}}. Touchez pour voir.',
  },
  demo: {
    title: 'Démo\u00a0: modèles virtuels',
    bluetooth: 'Bluetooth',
    diving: 'Plongée en cours',
    faults: {
      outOfRange: 'Hors de portée',
      vanishAfterWrite: 'Hors de portée après le prochain envoi',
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
    empty:
      'Aucun ordinateur n’est encore associé. Ajoutez-en un pour le régler et importer ses plongées.',
    add: 'Ajouter un appareil',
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
      exactly: '«\u00a0{{name}}\u00a0» est sur cet ordinateur',
      partly: '«\u00a0{{name}}\u00a0» est en partie sur cet ordinateur',
      edited: '«\u00a0{{name}}\u00a0» a été modifiée depuis son envoi',
      changed: '«\u00a0{{name}}\u00a0» a été modifiée sur l’ordinateur',
      adjusted: '«\u00a0{{name}}\u00a0» a été ajusté depuis ce téléphone',
    },
    detailTitle: 'Appareil',
    searching: 'Connexion…',
    reading: 'Lecture…',
    readAgain: 'Relire',
    diving:
      'Cet ordinateur signale une plongée en cours. Rien ne lui est envoyé avant la fin de la plongée.',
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
    lastPush: 'Dernier envoi',
    nickname: 'Surnom',
    nicknameHint: 'Par exemple Secours ou Poignet gauche.',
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
  terms: {
    mod: 'La MOD est la profondeur maximale d’utilisation\u00a0: plus bas, l’oxygène de ce gaz dépasse votre limite de ppO₂.',
    ppo2: 'La ppO₂ est la pression de l’oxygène respiré\u00a0: elle augmente avec la profondeur et, trop élevée, peut provoquer des convulsions.',
    minDepth:
      'Au-dessus de sa profondeur minimale, ce gaz contient trop peu d’oxygène pour rester conscient.',
    end: 'L’END est la profondeur narcotique équivalente\u00a0: celle où l’air troublerait l’esprit autant que ce gaz.',
    density:
      'La densité est le poids d’un litre de gaz au fond\u00a0: plus elle est forte, plus on peine à respirer et plus le CO₂ s’accumule.',
    gf: 'Les facteurs de gradient (GF) fixent la marge de décompression\u00a0: un GF bas plus faible fait commencer les paliers plus bas, un GF haut plus faible les allonge.',
    setpoint:
      'Un setpoint est la ppO₂ qu’un recycleur maintient dans sa boucle\u00a0: le bas près de la surface, le haut au fond.',
  },
  advice: {
    addHelium: 'Ajoutez de l’hélium ou restez moins profond.',
    stayShallower: 'Restez moins profond.',
    lessOxygen: 'Réduisez l’oxygène ou la profondeur.',
    clearMod: 'Effacez cette MOD ou réduisez la profondeur.',
    reorder: 'Baissez le premier ou augmentez le second.',
    startBreathable: 'Placez en premier un gaz de déco respirable en surface.',
    coverGap: 'Ajoutez-en un pour ces profondeurs.',
    bottomFirst: 'Placez en premier le gaz de la descente.',
    diluentFirst: 'Placez le diluant en premier.',
  },
  fixes: {
    depth: 'Prévoir {{depth}}',
    mix: 'Prendre {{gas}}',
    clearMod: 'Effacer la MOD',
    moveFirst: 'Partir avec {{gas}}',
    add: 'Ajouter {{gas}}',
  },
  share: {
    paste: 'Coller',
    copy: 'Copier',
    copied: 'Copié. Collez-le dans une discussion.',
    failed: 'La copie a échoué. Montrez plutôt le code QR.',
    qrCode: 'Code QR de ce profil',
    hint: 'Votre binôme vise le code avec l’appareil photo de son téléphone. Aucune connexion n’est requise, et vos analyses ne sont pas transmises.',
    opened:
      'Un profil partagé, pas encore enregistré. Analysez vos propres blocs.',
    refused: 'Aucun profil ouvert',
    faults: {
      noLink:
        'Aucun lien de profil trouvé. Copiez tout le message, puis collez à nouveau.',
      cutShort: 'Le lien est tronqué. Copiez-le en entier ou redemandez-le.',
      altered:
        'Le lien a été modifié en route\u00a0: ses gaz ne sont pas fiables. Redemandez-le.',
      laterVersion:
        'Le lien vient d’une version plus récente de Dive Logging. Mettez l’app à jour pour l’ouvrir.',
    },
  },
  fill: {
    title: 'Nouveau gonflage',
    analysed: 'O₂ analysé',
    alsoChanges: 'Cela change aussi',
    updates: 'Met à jour le profil «\u00a0{{name}}\u00a0».',
    creates: 'Enregistré comme nouveau profil.',
  },
  card: {
    title: 'Fiche de plongée de {{name}}',
    verdict: {
      verified: 'Vérifié',
      changed: 'Modifié sur l’ordinateur',
      inDoubt: 'Vérifiez l’ordinateur avant de plonger',
    },
    notRead: 'pas encore lu',
    readJustNow: 'lu à l’instant',
    read: 'lu {{ago}}',
    analysedToday: 'analysé à {{o2}} aujourd’hui',
    analysedOn: 'analysé à {{o2}} le {{date}}, pas aujourd’hui',
    water: 'Eau\u00a0: {{water}}',
    notFromProfile: '{{text}} (hors de ce profil)',
    units: {
      metric: 'Mètres',
      imperial: 'Pieds',
    },
    setUnits: {
      metric: 'Régler l’ordinateur en mètres',
      imperial: 'Régler l’ordinateur en pieds',
    },
    differs: 'diffère de l’autre ordinateur',
    gauge: {
      title: 'Mode profondimètre',
      text: 'Il n’affiche ni décompression ni temps sans palier.',
    },
  },
} as const;
