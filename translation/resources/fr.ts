import type {Translation} from '../shape';

export const fr: Translation = {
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
    saving: {
      title: 'Envoi en cours',
      text: 'Quitter ne l’arrêtera pas. S’il échoue ensuite, votre saisie sera perdue.',
      discard: 'Quitter quand même',
      keep: 'Attendre',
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
      'À cette profondeur, ce gaz dépasse sa limite de ppO₂ de {{limit}}. Sa MOD reste donc de {{mod}}.',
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
      noHelium: 'sans hélium',
      modTooDeep: 'MOD trop profonde',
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
      noDeepBailout:
        'Aucun bailout n’atteint {{depth}}. Le plus profond, {{gas}}, a une MOD de {{mod}}.',
    },
    startGas: 'L’ordinateur commencera la plongée avec {{gas}}.',
    noHelium: '{{gas}} contient moins d’oxygène que l’air, et pas d’hélium.',
    modTooDeep:
      'L’ordinateur a une MOD de {{mod}} pour {{gas}}, qui est trop riche au-delà de {{limit}}.',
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
      setpointUpM: 'Profondeur du setpoint haut',
      setpointDownM: 'Profondeur du setpoint bas',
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
    switchHint:
      'La boucle passe au setpoint haut à la descente, et au bas à la remontée. À 0, vous changez à la main.',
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
    altitude: 'Altitude',
    altitudeHint:
      'Pour un lac de montagne, où un mélange pauvre reste hypoxique plus profond.',
    full: '{{limit}} gaz au maximum',
    nothingToPush:
      'Rien à envoyer pour l’instant. Ajoutez un gaz ou un réglage.',
    capturedName: 'Depuis {{name}}',
    gasesNotCaptured:
      'Ses gaz sont omis, car ils changeraient son mode de plongée.',
    capturedUnreached:
      'L’ordinateur n’a pas pu être relu. Son contenu a peut-être changé depuis.',
    captured: 'Depuis {{name}}, d’après la lecture faite {{ago}}.',
  },
  push: {
    action: 'Envoyer',
    actionFor: 'Envoyer {{name}}',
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
      fill: 'Nouveau gonflage',
      restore: 'Vos choix',
      units: 'Unités',
      clock: 'Horloge',
    },
    steps: {
      connect: 'Connexion',
      check: 'Contrôle',
      write: 'Envoi',
      verify: 'Vérification',
    },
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
          'L’ordinateur a refusé l’une de ces valeurs, hors de sa plage, sans dire laquelle. Il n’en a pris aucune.',
        other:
          'L’ordinateur a refusé l’envoi («\u00a0{{refusal}}\u00a0») et n’en a rien pris. Redémarrez-le et réessayez.',
        value:
          'L’ordinateur a refusé cette valeur, hors de sa plage, et n’a rien pris de cet envoi. Modifiez-la et renvoyez.',
      },
      mismatch: {
        title: 'Non conforme\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'Il contient une valeur que vous n’avez pas choisie. Renvoyez, annulez ou corrigez-la sur l’ordinateur.',
      },
      unconfirmed: {
        title: 'Non confirmé\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'L’envoi a commencé, mais l’ordinateur n’a pas pu être relu. Il peut contenir les anciens réglages ou les nouveaux. Rapprochez-le et relisez-le.',
      },
      damaged: {
        title: 'Données perdues\u00a0: vérifiez l’ordinateur avant de plonger',
        text: 'Les données de ce téléphone sur l’ordinateur sont abîmées, et leurs alertes perdues. Vérifiez ses gaz et ses réglages avant de les garder.',
      },
      didNotTake: {
        text: 'Ce changement n’a pas été pris. Renvoyez-le ou réglez-le sur l’ordinateur.',
      },
      changed: {
        title: 'Ne correspond plus à vos choix',
        text: 'Rétablissez votre choix ou gardez les valeurs de l’ordinateur.',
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
    unseen: '{{what}} · {{name}}. Touchez pour voir.',
    questions: {
      preview: 'L’ordinateur vient d’être lu. Voici ce qui va changer\u00a0:',
      warnings:
        'Avec ce que contient cet ordinateur, il y a d’autres alertes. Rien n’a encore été envoyé.',
      keepFill:
        'Il contient le gonflage du jour. Les gaz de la configuration changeraient ceci\u00a0:',
    },
    keepFill: 'Garder le gonflage',
    replaceFill: 'Utiliser les gaz de la configuration',
    modKept:
      '{{gas}} garde sa MOD de {{from}}, bien que la nouvelle limite permette {{to}}. Effacez cette MOD dans les réglages pour en profiter.',
    again: 'Renvoyer',
    putBack: 'Rétablir',
    sentIsThere: 'Vérifié\u00a0: l’ordinateur contient ce qui a été envoyé.',
  },
  demo: {
    title: 'Démo\u00a0: modèles virtuels',
    bluetooth: 'Bluetooth',
    diving: 'Plongée en cours',
    clockOut: 'Horloge en avance d’une heure',
    faults: {
      outOfRange: 'Hors de portée',
      vanishAfterWrite: 'Hors de portée après le prochain envoi',
      ignoreKey: 'Ignorer l’O₂ du gaz 1',
      correctsOnClose: 'Remettre le gaz 1 à 21\u00a0% d’O₂ à la déconnexion',
      forgetsOnClose: 'Oublier une écriture à la déconnexion',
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
    scan: {
      hint: 'Réveillez votre ordinateur de plongée, activez son Bluetooth et gardez-le près du téléphone.',
      running: 'Recherche d’ordinateurs…',
      again: 'Relancer la recherche',
      tapToPair: 'Touchez pour associer',
      pairing: 'Appairage… Acceptez la demande du téléphone si elle s’affiche.',
      paired: 'Déjà associé',
    },
    openSettings: 'Ouvrir les réglages système',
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
    nickname: 'Surnom',
    nicknameHint: 'Par exemple Secours ou Poignet gauche.',
    nextDive: 'Prochaine plongée',
    computers: 'Ordinateurs',
    worn: 'Porté\u00a0: reçoit configurations et gonflages',
    notWorn: 'Non porté',
    synced: 'synchronisé {{ago}}',
    neverSynced: 'jamais synchronisé',
    editsPending: 'Modifications en attente',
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
    pairingFailed:
      'Le téléphone n’a pas pu s’associer à l’ordinateur. Touchez l’ordinateur dans «\u00a0Ajouter un appareil\u00a0» et acceptez la demande d’association du téléphone. Si elle n’apparaît pas, oubliez d’abord l’ordinateur dans les réglages Bluetooth du téléphone.',
    bondLost:
      'L’ordinateur ne reconnaît plus ce téléphone. Oubliez l’ordinateur dans les réglages Bluetooth du téléphone, puis touchez-le dans «\u00a0Ajouter un appareil\u00a0».',
    silent:
      'L’ordinateur ne répond plus. Réveillez-le et réessayez. Si le téléphone a demandé une association, touchez l’ordinateur dans «\u00a0Ajouter un appareil\u00a0».',
    garbled:
      'La réponse de l’ordinateur est incompréhensible. Réessayez, et redémarrez l’ordinateur si cela se reproduit.',
    replyTooLarge:
      'L’ordinateur a transmis plus de données que l’app n’en accepte. Redémarrez-le et réessayez.',
    wrongComputer:
      'Un autre ordinateur a répondu. Gardez le bon près du téléphone et réessayez.',
    cancelled: 'L’opération a été annulée.',
    unexpected: 'Une erreur s’est produite. Réessayez.',
    storeFailed:
      'Le téléphone n’a pas pu enregistrer ces données. Libérez de l’espace et réessayez.',
    storeTooNew:
      'Vos données ont été enregistrées par une version plus récente de Dive Logging. Mettez l’app à jour pour les ouvrir.',
    recordUnreadable:
      'Certaines données de ce téléphone sont illisibles. Celles dont le serveur a une copie sont restaurées dès que vous êtes en ligne.',
    recordInvalid:
      'Enregistrement impossible, car une valeur est hors limites.',
    recordDeleted:
      'Cet élément a été supprimé, peut-être sur un autre téléphone.',
    offline: 'Vous êtes hors ligne',
    serverUnreachable:
      'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    signedOut:
      'Veuillez vous reconnecter. Votre carnet et vos modifications non envoyées sont conservés sur ce téléphone.',
    missing: 'Cet élément n’est plus disponible.',
    photosOverLimit:
      'Avec les photos de votre autre téléphone, cette plongée en compte trop. Retirez-en sur l’un des deux, puis réessayez.',
    photoUnreadable:
      'Cette photo n’a pas pu être lue. Choisissez-en une autre.',
    photoPermission:
      'L’app n’est pas autorisée à ouvrir vos photos. Autorisez-la dans les réglages système.',
    photoPending:
      'Cette photo est encore en route depuis le téléphone qui l’a ajoutée.',
    accountDeleted:
      'Le compte a été supprimé sur un autre téléphone. Son carnet a donc aussi été effacé de celui-ci.',
    signInFailed:
      'Cette connexion n’a pas été acceptée. Réessayez, ou créez une clé d’accès si c’est votre première visite.',
    signInUnavailable:
      'Ce mode de connexion n’est pas disponible ici. Vérifiez que votre téléphone a un verrouillage d’écran, ou essayez un autre mode.',
    forbidden: 'Votre compte n’est pas autorisé à faire cela.',
    postGone: 'Cette publication a été supprimée ou est masquée.',
    postEmpty: 'Écrivez quelque chose, ou ajoutez une photo ou une plongée.',
    diveNotOnServer:
      'La plongée n’a pas encore atteint le serveur. Vérifiez l’état de la synchro dans Profil et réessayez.',
    divePrivate:
      'Cette plongée est privée. Rendez-la publique pour la partager.',
    spotGone: 'Ce spot n’existe plus. Choisissez-en un autre.',
    spotNeeded: 'Choisissez le spot concerné par cette info.',
    tooManySpots: 'Vous avez ajouté 500 spots, le maximum pour un compte.',
    personGone: 'Ce compte n’est pas disponible.',
    tooManyFollows:
      'Vous suivez 5\u00a0000 comptes. Cessez d’en suivre un pour en ajouter un autre.',
    followingSelf: 'Vous ne pouvez pas vous suivre vous-même.',
    shopsOnly: 'Seul le compte d’un centre de plongée peut faire cela.',
    tipGone: 'Ce conseil n’existe plus.',
    notRegistered: 'Cet ordinateur n’est pas enregistré à votre nom.',
    ticketGone: 'Cette demande d’assistance n’existe plus.',
    ticketClosed:
      'Cette demande n’accepte plus de réponses. Envoyez-en une nouvelle.',
    commentGone: 'Ce commentaire a été supprimé.',
    spotExists:
      'Un spot de ce nom figure déjà ici sur la carte. Utilisez-le, ou choisissez un autre nom.',
    tooManyBlocks:
      'Vous avez bloqué 5\u00a0000 comptes. Débloquez-en un pour en ajouter un autre.',
    suspended:
      'Le fabricant a suspendu votre compte de la communauté. Vous ne pouvez ni publier ni réagir, et les autres ne voient plus ce que vous avez partagé. Votre carnet et vos ordinateurs fonctionnent comme avant.',
    unconfirmed:
      'Aucune réponse n’est arrivée\u00a0: l’envoi a peut-être déjà abouti. Renvoyez-le, il n’apparaîtra pas en double.',
    signInNotAdded: 'Ce moyen de connexion n’a pas été ajouté. Réessayez.',
    passkeyExists:
      'Ce gestionnaire de mots de passe contient déjà une clé d’accès à votre compte. Enregistrez la nouvelle dans un autre, ou sur une clé de sécurité.',
    appleIdTaken:
      'Cet identifiant Apple est associé à un autre compte, ou le vôtre en a déjà un.',
    badRequest:
      'Le serveur a refusé la demande, car une valeur est hors limites.',
    tooLarge: 'La taille dépasse ce que le serveur accepte.',
    tooFrequent:
      'Trop de demandes à la fois. Attendez une minute et réessayez.',
    notAnImage:
      'Le serveur n’a pas pu lire cette photo. Choisissez-en une autre.',
    notYourPhoto: 'Vous ne pouvez joindre que vos propres photos.',
    quotaExceeded:
      'Le stockage de votre compte est plein. Supprimez des plongées ou des publications pour libérer de l’espace.',
    serverFull:
      'Le serveur n’a plus d’espace de stockage. Réessayez plus tard.',
    gasesConflict:
      'Les gaz d’une configuration ont été modifiés à deux endroits. La dernière modification est conservée, et l’autre figure dans Configurations sous forme de copie. Vérifiez les deux avant l’envoi.',
  },
  terms: {
    mod: 'La MOD est la profondeur maximale d’utilisation\u00a0: plus bas, l’oxygène de ce gaz peut provoquer des convulsions et la noyade.',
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
    checkMix: 'Vérifiez l’analyse ou saisissez l’hélium.',
    correctMod: 'Corrigez la MOD dans les réglages de l’ordinateur.',
  },
  fixes: {
    depth: 'Prévoir {{depth}}',
    mix: 'Prendre {{gas}}',
    clearMod: 'Effacer la MOD',
    moveFirst: 'Partir avec {{gas}}',
    add: 'Ajouter {{gas}}',
    mod: 'Régler la MOD à {{mod}}',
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
    now: 'Jusqu’ici\u00a0: {{gas}}',
    carried: 'Emporté',
    addHelium: 'Hélium',
    farFromPlan:
      'C’est loin du gaz prévu ({{gas}}). Vérifiez le bloc et l’analyse.',
    checkAnalysis: 'Vérifiez l’analyse.',
    tooFewSlots:
      '{{name}} n’a que {{limit}} emplacements de gaz et ne reçoit donc pas ce gonflage.',
    otherMode:
      '{{name}} est dans un mode de plongée qui ne convient pas à ces gaz et ne reçoit donc pas ce gonflage.',
    unable:
      '{{name}} ne reçoit pas ce gonflage tant que ses réglages ne sont pas corrigés.',
    alsoGets: 'En plus sur {{name}}\u00a0: {{to}} (avant\u00a0: {{from}}).',
    alsoOff: 'En plus\u00a0: {{gas}} est désactivé sur {{name}}.',
  },
  card: {
    title: 'Fiche de plongée de {{name}}',
    verdict: {
      verified: 'Vérifié',
      changed: 'Différent de vos choix',
      inDoubt: 'Vérifiez l’ordinateur avant de plonger',
      differ: 'Les ordinateurs diffèrent',
      missed: 'Un envoi n’a pas abouti',
      warned: 'Voir l’avertissement',
      read: 'Aucun envoi pour l’instant',
    },
    notRead: 'pas encore lu',
    readJustNow: 'lu à l’instant',
    read: 'lu {{ago}}',
    water: 'Eau\u00a0: {{water}}',
    notFromProfile: '{{text}} (hors de ce profil)',
    units: {
      metric: 'Mètres',
      imperial: 'Pieds',
    },
    setUnits: {
      metric_one: 'Régler l’ordinateur en mètres',
      metric_other: 'Régler les ordinateurs en mètres',
      imperial_one: 'Régler l’ordinateur en pieds',
      imperial_other: 'Régler les ordinateurs en pieds',
    },
    gauge: {
      title: 'Mode profondimètre',
      text: 'Il n’affiche ni décompression ni temps sans palier.',
    },
    analysed: {
      today: 'analysé à {{o2}} aujourd’hui',
      earlierDay: 'analysé à {{o2}} le {{date}}, pas aujourd’hui',
      at: 'analysé à {{o2}} à {{time}}',
      dived: 'analysé à {{o2}} avant la dernière plongée',
    },
    otherGas: '{{name}} contient {{gas}}, {{other}} contient {{otherGas}}.',
    gasOff: '{{gas}} est activé sur {{on}} et désactivé sur {{off}}.',
    has: '{{name}}\u00a0: {{what}}.',
    plan: 'Plan\u00a0: {{plan}}',
    toDepth: 'jusqu’à {{depth}}',
    atAltitude: 'à {{altitude}} d’altitude',
    planEdited: 'La configuration a été modifiée depuis son envoi.',
    correctMod: 'Corriger la MOD sur {{name}}',
    clock: {
      wrong: 'Horloge de {{name}}\u00a0: {{offset}}.',
      fast: '{{time}} d’avance',
      slow: '{{time}} de retard',
      right: 'l’heure du téléphone',
      set: 'Régler l’horloge',
    },
  },
  achievements: {
    firstDive: 'Première plongée',
    dives10: '10 plongées',
    dives50: '50 plongées',
    dives100: '100 plongées',
    deeperThan30m: 'Première plongée au-delà de {{depth}}',
    bottomTime24h: '24 heures d’immersion',
  },
  dateField: {
    notDate: 'Choisissez une date dans le calendrier.',
    future: 'Cette date est dans le futur.',
    tooEarly: 'L’année ne peut pas être antérieure à {{year}}.',
    notTime: 'Choisissez une heure.',
    choose: 'Choisir',
    clear: 'Effacer «\u00a0{{label}}\u00a0»',
  },
  logbook: {
    practice: 'Simulée',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    add: 'Ajouter une plongée',
    search: 'Rechercher',
    empty:
      'Aucune plongée pour l’instant – ajoutez-en une ou importez celles de votre ordinateur.',
    emptyGuest:
      'Aucune plongée simulée pour l’instant – enregistrez-en une dans le Simulateur.',
    noMatch:
      'Aucune plongée ne correspond. Modifiez la recherche ou les filtres.',
    showAll: 'Voir toutes les plongées',
    readingOlder: 'Lecture des plongées plus anciennes…',
    totals_one: '{{count}} plongée, {{time}}',
    totals_other: '{{count}} plongées, {{time}}',
    found_one: '{{count}} plongée trouvée',
    found_other: '{{count}} plongées trouvées',
    fields: {
      date: 'Date',
      time: 'Heure',
      site: 'Site',
      maxDepth: 'Profondeur maximale',
      duration: 'Durée',
      temperature: 'Température de l’eau',
      visibility: 'Visibilité',
      gases: 'Gaz',
      buddies: 'Binômes',
      notes: 'Notes',
      photos: 'Photos',
      position: 'Position',
      shop: 'Centre de plongée',
      privacy: 'Qui peut voir cette plongée',
      source: 'Source',
    },
    sources: {
      manual: 'Manuelle',
      computer: 'Ordinateur',
      simulated: 'Simulée',
    },
    privacy: {
      private: 'Privée',
      followers: 'Abonnés',
      public: 'Publique',
    },
    filters: {
      title: 'Filtres',
      active: 'Filtres ({{number}})',
      any: 'Tout',
      fromDate: 'Date de début',
      toDate: 'Date de fin',
      minDepth: 'Prof. min.',
      maxDepth: 'Prof. max.',
      gas: 'Gaz',
      gases: {
        air: 'Air',
        nitrox: 'Nitrox',
        trimix: 'Trimix',
        heliox: 'Héliox',
        oxygen: 'Oxygène',
      },
      datesReversed: 'La date de fin précède la date de début.',
      depthsReversed: 'La seconde profondeur est plus faible que la première.',
      apply: 'Appliquer',
      clear: 'Effacer les filtres',
    },
    editor: {
      newTitle: 'Nouvelle plongée',
      editTitle: 'Modifier la plongée',
      pickOnMap: 'Choisir sur la carte',
      removePosition: 'Retirer la position',
      impossibleGas:
        'Rien n’a été enregistré\u00a0: un gaz a une composition impossible. Corrigez-le ou retirez-le.',
      addGas: 'Ajouter un gaz',
      removeGas: 'Retirer le gaz {{number}}',
      gasesChangeMetrics: 'Les paramètres sont recalculés à partir de ces gaz.',
      buddiesHint: 'Séparez les noms par des virgules.',
      buddiesLimit:
        'Saisissez jusqu’à {{most}} noms de {{length}} lettres au plus chacun.',
      species: 'Espèce',
      rig: 'Matériel photo',
      photoField: 'Photo {{number}}\u00a0: {{field}}',
      linkedTo: 'Liée au spot «\u00a0{{spot}}\u00a0»',
      linked: 'Liée à un spot de la communauté',
      unlink: 'Retirer le lien vers le spot',
    },
    detail: {
      title: 'Plongée',
      numbered: 'Plongée {{number}}',
      gone: 'Cette plongée n’est plus dans votre carnet.',
      shopTagged: 'Identifié',
      metrics: 'Paramètres',
      avgDepth: 'Profondeur moyenne',
      ascent: 'Vitesse de remontée max.',
      perMinute: '{{distance}}/min',
      deco: 'Temps de déco',
      ppo2: 'ppO₂ min / max',
      cns: 'SNC',
      gfEnd: 'GF final',
      basis: 'Bühlmann ZHL-16C, avec le GF haut de l’ordinateur ({{gfHigh}}).',
      estimate:
        'Estimation\u00a0: l’ordinateur n’a transmis aucun gaz, donc tout le gaz inerte est compté comme de l’azote.',
      noGases:
        'L’ordinateur n’a transmis ni gaz exploitable ni ppO₂. Modifiez la plongée et ajoutez son gaz pour voir les autres paramètres.',
      noSamples:
        'Une plongée saisie à la main n’a pas de mesures de profondeur, donc ni courbe ni paramètres.',
      share: 'Partager dans le fil',
      delete: 'Supprimer la plongée',
      deleteTitle: 'Supprimer cette plongée\u00a0?',
      deleteText:
        'Ses mesures et ses photos sont aussi supprimées, et un nouvel import depuis votre ordinateur ne la rétablira pas.',
      basisAssumed:
        'Bühlmann ZHL-16C. L’ordinateur n’a pas transmis de GF haut\u00a0: {{gfHigh}} est supposé.',
      carriedOver:
        'Le temps de déco, le SNC et le GF final tiennent compte des plongées des 48 heures précédentes.',
      earlierLeftOut:
        'Une plongée précédente, sans mesures ou sans données de gaz, n’est pas comptée\u00a0: les valeurs réelles sont plus élevées.',
      surfaceInterval: 'Intervalle de surface',
      noPpo2:
        'Le recycleur n’a enregistré aucune ppO₂\u00a0: les autres paramètres ne peuvent pas être connus.',
      dropped_one: '{{count}} mesure erronée a été écartée.',
      dropped_other: '{{count}} mesures erronées ont été écartées.',
      pastLimit: {
        maxAscentMpm: 'La remontée a dépassé {{limit}}.',
        ppo2Max: 'La ppO₂ a dépassé {{limit}}.',
        cnsPct: 'Le SNC dépasse {{limit}}.',
        gfEnd:
          'Le GF final dépasse {{limit}}\u00a0: au-delà de la limite du modèle pour faire surface.',
      },
      sameDive:
        'L’entrée du {{start}} est la même plongée. Elle ne compte qu’une fois.',
      privacyPending:
        'Le nouveau réglage de confidentialité n’a pas encore atteint le serveur. D’ici là, d’autres peuvent encore voir cette plongée.',
    },
    chart: {
      spoken: 'Courbe de profondeur\u00a0: {{duration}}, jusqu’à {{depth}}',
      temperature: 'Température\u00a0: de {{low}} à {{high}}',
      switch: 'Passage sur {{gas}} à {{time}}, {{depth}}',
    },
    syncComputer: 'Importer depuis l’ordinateur',
    overlapped: 'En double',
  },
  diveImport: {
    title: 'Importer les plongées',
    steps: {
      connect: 'Connexion à l’ordinateur',
      transfer: 'Transfert des plongées',
      verify: 'Contrôle des données reçues',
    },
    received: 'Plongées reçues\u00a0: {{received}}',
    receivedOf: 'Plongées reçues\u00a0: {{received}} sur {{expected}}',
    stop: 'Arrêter',
    finished: 'Import terminé',
    nothingNew: 'Aucune nouvelle plongée.',
    added_one: '{{count}} nouvelle plongée importée.',
    added_other: '{{count}} nouvelles plongées importées.',
    kept_one:
      '{{count}} plongée a été conservée. Le prochain import reprendra de là.',
    kept_other:
      '{{count}} plongées ont été conservées. Le prochain import reprendra de là.',
    openLogbook: 'Ouvrir le carnet',
    rejected_one: '{{count}} plongée n’a pas pu être importée',
    rejected_other: '{{count}} plongées n’ont pas pu être importées',
    rejectedText:
      'Ce que l’ordinateur a transmis est conservé sur ce téléphone, hors du carnet.',
    rejectedMore: 'Non listées ici\u00a0: {{number}}',
    rejectedLine: '{{dive}}\u00a0: {{reason}}',
    byIndex: 'Entrée {{index}} du journal',
    unnamed: 'Une entrée du journal',
    faults: {
      index: 'Son numéro est absent ou en double.',
      start: 'Son heure de début est illisible.',
      samples: 'Ses mesures sont absentes ou corrompues.',
      timeBackwards: 'Son temps s’écoule à l’envers.',
      depth: 'Elle contient une profondeur impossible.',
      tooLong: 'Elle dure plus de 48 heures.',
      gases: 'Elle contient un gaz impossible ou inconnu.',
      tooLarge: 'Elle dépasse 8 Mo.',
    },
    checked: 'Plongées relues\u00a0: {{checked}}',
    running:
      'L’ordinateur est encore en plongée\u00a0: sa dernière entrée n’a pas été importée. Importez à nouveau une fois la plongée terminée.',
    readAgain: 'Réessayer l’importation',
  },
  progress: {
    title: 'Progression',
    dives: 'Plongées',
    bottomTime: 'Temps d’immersion',
    deepest: 'Plongée la plus profonde',
    practiceLeftOut: 'Les plongées simulées ne sont pas comptées.',
    perMonth: 'Plongées par mois',
    earlierYear: 'Année précédente',
    laterYear: 'Année suivante',
    month_one: '{{month}}\u00a0: {{count}} plongée',
    month_other: '{{month}}\u00a0: {{count}} plongées',
    achievements: 'Badges',
    unlocked: 'Débloqué le {{date}}',
    locked: 'Pas encore débloqué',
    share: 'Partager «\u00a0{{achievement}}\u00a0»',
  },
  simulator: {
    title: 'Simulateur',
    warning:
      'Uniquement pour découvrir les ordinateurs. Ne pas utiliser pour planifier de vraies plongées.',
    computer: 'Ordinateur virtuel',
    models: {
      handset: 'Ordinateur de poignet',
      hud: 'Afficheur tête haute',
      rebreather: 'Recycleur',
      other: 'Ordinateur de plongée',
    },
    withFirmware: '{{model}} v{{firmware}}',
    settings: 'Modifier les réglages',
    apply: 'Appliquer les réglages',
    tryProfile: 'Essayer une configuration',
    noProfiles:
      'Vous n’avez pas encore de configuration enregistrée. Créez-en une dans l’onglet Appareils.',
    profileApplied:
      'L’ordinateur virtuel utilise maintenant «\u00a0{{name}}\u00a0».',
    profilePartial:
      'Ce modèle n’accepte qu’une partie de «\u00a0{{name}}\u00a0».',
    usePlanned: 'Remplacer mes points de passage par sa plongée',
    altitude: 'Cette plongée a lieu à {{altitude}} d’altitude.',
    refused: 'Ce modèle refuse ces valeurs et garde celles qu’il avait.',
    waypoints: 'Points de passage',
    waypointsHint:
      'La plongée commence et finit en surface. Chaque point est une profondeur et la minute à laquelle vous l’atteignez.',
    waypointField: 'Point {{number}}\u00a0: {{field}}',
    addWaypoint: 'Ajouter un point',
    removeWaypoint: 'Retirer le point {{number}}',
    notLater: 'Doit venir après le point précédent.',
    neverDives: 'Au moins un point doit être sous l’eau.',
    fixWaypoints: 'Corrigez les points de passage pour lancer la plongée.',
    play: 'Lancer',
    pause: 'Pause',
    restart: 'Revenir au début',
    speed: 'Vitesse',
    times: '{{factor}}×',
    save: 'Enregistrer la simulation',
    practiceDives: 'Plongées simulées',
    display: {
      depth: 'Profondeur',
      time: 'Durée',
      gas: 'Gaz',
      ppo2: 'ppO₂',
      noStop: 'Temps sans palier',
      ceiling: 'Plafond',
      gauge: 'Mode profondimètre',
      cns: 'SNC',
      safetyStop: 'Palier de sécurité\u00a0: {{time}}',
      noAlarms: 'Aucune alarme',
    },
    alarms: {
      depth: 'Alarme de profondeur',
      time: 'Alarme de durée',
      mod: 'Plus profond que la MOD du gaz',
      ppo2High: 'ppO₂ trop élevée',
      ppo2Low: 'ppO₂ trop basse',
      ascent: 'Remontée trop rapide',
      ceiling: 'Au-dessus du plafond',
      cns: 'SNC élevé',
    },
    profileRefused:
      'Aucun ordinateur virtuel n’accepte «\u00a0{{name}}\u00a0». Corrigez le profil et réessayez.',
  },
  gear: {
    add: 'Ajouter du matériel',
    empty:
      'Aucun matériel pour l’instant – ajoutez un équipement pour suivre ses révisions.',
    newTitle: 'Nouveau matériel',
    editTitle: 'Modifier le matériel',
    types: {
      regulator: 'Détendeur',
      bcd: 'Gilet',
      cylinder: 'Bloc',
      computer: 'Ordinateur',
      rebreather: 'Recycleur',
      suit: 'Combinaison',
      light: 'Lampe',
      camera: 'Appareil photo',
      other: 'Autre',
    },
    fields: {
      type: 'Type',
      brand: 'Marque',
      model: 'Modèle',
      serial: 'Numéro de série',
      purchasedAt: 'Date d’achat',
      interval: 'Intervalle de révision',
      lastServiceAt: 'Dernière révision',
      notes: 'Notes',
    },
    serial: 'Numéro de série\u00a0: {{serial}}',
    intervalHint: 'Laissez vide si le matériel ne demande pas de révision.',
    needsDate:
      'Saisissez la date de la dernière révision ou celle de l’achat, d’où partira l’intervalle.',
    due: 'À réviser',
    soon: 'À réviser bientôt',
    dueSince: 'À réviser depuis le {{date}}',
    nextService: 'Prochaine révision\u00a0: {{date}}',
    servicedToday: 'Révisé aujourd’hui',
    servicedSpoken: 'Révisé aujourd’hui\u00a0: {{name}}',
    servicedTitle: 'Noter une révision aujourd’hui\u00a0?',
    servicedText: 'La prochaine révision de {{name}} sera à faire le {{date}}.',
    servicedConfirm: 'Noter la révision',
    delete: 'Supprimer le matériel',
    deleteTitle: 'Supprimer cet équipement\u00a0?',
    deleteText: 'Il est retiré de votre matériel, avec ses dates de révision.',
    serviceBeforePurchase:
      'La dernière révision précède l’achat. Pour du matériel d’occasion, laissez la date d’achat vide.',
  },
  sync: {
    title: 'Sauvegarde et synchro',
    now: 'Synchroniser',
    upToDate: 'Tout est enregistré sur le serveur.',
    lastSync: 'Dernière synchro',
    waiting_one:
      '{{count}} modification attend d’être envoyée depuis ce téléphone.',
    waiting_other:
      '{{count}} modifications attendent d’être envoyées depuis ce téléphone.',
    noneWaiting: 'Aucune modification n’attend d’être envoyée.',
    parked_one:
      '{{count}} modification a été refusée et reste uniquement sur ce téléphone. Corrigez-la ou réessayez.',
    parked_other:
      '{{count}} modifications ont été refusées et restent uniquement sur ce téléphone. Corrigez-les ou réessayez.',
    item: {
      dive: 'Plongée\u00a0: {{name}}',
      photo: 'Photo d’une plongée\u00a0: {{name}}',
      gear: 'Matériel\u00a0: {{name}}',
      profile: 'Configuration\u00a0: {{name}}',
      device: 'Ordinateur\u00a0: {{name}}',
      deleted: 'Un élément supprimé',
    },
    setAside_one:
      '{{count}} élément a été enregistré par une version plus récente de l’app. Mettez l’app à jour pour le voir dans son état actuel.',
    setAside_other:
      '{{count}} éléments ont été enregistrés par une version plus récente de l’app. Mettez l’app à jour pour les voir dans leur état actuel.',
    conflictCopy:
      'Cette copie conserve les gaz remplacés par une modification faite ailleurs.',
  },
  photos: {
    add: 'Ajouter des photos',
    count: 'Photos\u00a0: {{total}} sur {{max}}',
    photo: 'Photo',
    numbered: 'Photo {{number}} sur {{total}}',
    remove: 'Retirer la photo {{number}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    missing: 'Non chargée',
    full: 'La limite est de {{max}} photos. Retirez-en une pour en ajouter une autre.',
    overLimit_one:
      'La limite est de {{max}} photos\u00a0: {{count}} n’a donc pas été ajoutée.',
    overLimit_other:
      'La limite est de {{max}} photos\u00a0: {{count}} n’ont donc pas été ajoutées.',
    unreadable_one:
      '{{count}} fichier n’a pas pu être lu comme photo et n’a pas été ajouté.',
    unreadable_other:
      '{{count}} fichiers n’ont pas pu être lus comme photos et n’ont pas été ajoutés.',
    pending: 'En route',
  },
  welcome: {
    tagline:
      'Réglez votre ordinateur, notez vos plongées et rencontrez d’autres plongeurs.',
    linkWaits:
      'Un plongeur a partagé des gaz et des réglages pour un ordinateur de plongée. Connectez-vous pour les ouvrir.',
    signIn: 'Connexion par clé d’accès',
    register: 'Nouveau\u00a0? Créer une clé d’accès',
    apple: 'Se connecter avec Apple',
    withoutAccount: 'Sans compte',
    dryDiving: 'Essayer la plongée à sec',
    publicPosts: 'Voir les publications',
    practiceDives: 'Vos plongées simulées',
  },
  onboarding: {
    title: 'À propos de vous',
    intro:
      'Les autres plongeurs voient ces informations sur votre page. Vous pourrez les modifier plus tard.',
    name: 'Nom affiché',
    nameMissing: 'Saisissez le nom que verront les autres plongeurs.',
    level: 'Niveau d’expérience',
    certCount: 'Nombre de brevets',
    type: 'Type de compte',
    finish: 'Commencer mon carnet',
  },
  account: {
    title: 'Compte',
    settings: 'Réglages',
    edit: 'Modifier vos infos',
    language: 'Langue',
    languageButton: 'Langue\u00a0: {{name}}',
    systemLanguage: 'Comme le téléphone',
    units: 'Unités',
    metric: 'Métriques (m, °C)',
    imperial: 'Impériales (ft, °F)',
    signOut: 'Se déconnecter',
    signOutTitle: 'Se déconnecter\u00a0?',
    signOutText:
      'Il vous faudra un accès à Internet pour vous reconnecter. D’ici là, vous ne pourrez ni ouvrir votre carnet ni régler un ordinateur.',
    signOutUnsent_one:
      '{{count}} modification n’a pas atteint le serveur. Elle reste uniquement sur ce téléphone et sera envoyée à votre prochaine connexion sur celui-ci.',
    signOutUnsent_other:
      '{{count}} modifications n’ont pas atteint le serveur. Elles restent uniquement sur ce téléphone et seront envoyées à votre prochaine connexion sur celui-ci.',
    delete: 'Supprimer le compte',
    deleteTitle: 'Supprimer votre compte\u00a0?',
    deleteText:
      'Vos plongées, photos, matériel, configurations et publications sont aussitôt effacés de ce téléphone et masqués aux autres. Ils sont supprimés du serveur sous 30 jours. Cette action est irréversible.',
    deleteConfirm: 'Supprimer définitivement',
    signIn: {
      title: 'Moyens de connexion',
      passkey: 'Clé d’accès {{number}}',
      added: 'Ajoutée le {{date}}',
      used: 'Dernière utilisation le {{date}}',
      remove: 'Supprimer la clé d’accès {{number}}',
      removeText:
        'Elle n’ouvrira plus votre compte. Vos autres téléphones seront aussi déconnectés.',
      apple: 'Identifiant Apple',
      linked: 'Associé',
      advice:
        'Ajoutez un second moyen de connexion. Si vous perdez le seul que vous avez, vous ne pourrez plus retrouver votre carnet.',
      addPasskey: 'Ajouter une clé d’accès',
      addApple: 'Ajouter votre identifiant Apple',
    },
    links: {
      terms: 'Conditions d’utilisation',
      privacy: 'Politique de confidentialité',
      contact: 'Contact',
      agree:
        'En commençant votre carnet, vous acceptez les conditions d’utilisation.',
      unopened: 'Aucune application de ce téléphone n’ouvre {{url}}',
    },
  },
  community: {
    diveUnseen:
      'La plongée de cette publication n’est pas partagée avec vous, ou a été supprimée.',
    tabs: {
      label: 'Fil',
      following: 'Suivis',
      global: 'Monde',
      spots: 'Spots',
      news: 'Actus',
    },
    empty: {
      following:
        'Rien ici pour l’instant. Ouvrez la page d’un plongeur depuis le fil Monde et suivez-le.',
      global:
        'Aucune publication pour l’instant. Les récits, photos et conseils des plongeurs s’affichent ici.',
      spots:
        'Aucune publication sur les spots pour l’instant. Choisissez un spot quand vous en écrivez une.',
      news: 'Aucune actualité du fabricant pour l’instant. Revenez plus tard.',
    },
    guest: 'Connectez-vous pour publier, aimer et commenter.',
    seeAll: 'Tout voir',
    refresh: 'Actualiser',
    trends: 'Les plus fréquentés ces 30 derniers jours',
    diveCount_one: '{{count}} plongée',
    diveCount_other: '{{count}} plongées',
    kind: {
      story: 'Récit',
      tip: 'Conseil',
      spot: 'Info spot',
      news: 'Actu',
    },
    post: {
      title: 'Publication',
      maker: 'Le fabricant',
      like_one: 'Aimer, {{count}} J’aime',
      like_other: 'Aimer, {{count}} J’aime',
      unlike_one: 'Retirer votre J’aime, {{count}} J’aime',
      unlike_other: 'Retirer votre J’aime, {{count}} J’aime',
      likes_one: '{{count}} J’aime',
      likes_other: '{{count}} J’aime',
      comments_one: '{{count}} commentaire',
      comments_other: '{{count}} commentaires',
      delete: 'Supprimer la publication',
      deleteTitle: 'Supprimer la publication\u00a0?',
      deleteText:
        'Ses photos, J’aime et commentaires sont supprimés avec elle. Une plongée liée reste dans votre carnet.',
      hidden:
        'Plusieurs personnes ont signalé cette publication. Elle n’est visible que par vous jusqu’à son examen par le fabricant.',
    },
    comment: {
      title: 'Commentaires',
      label: 'Votre commentaire',
      send: 'Envoyer le commentaire',
      none: 'Aucun commentaire pour l’instant.',
      delete: 'Supprimer le commentaire',
      deleteTitle: 'Supprimer ce commentaire\u00a0?',
      deleteText: 'Il sera supprimé pour tout le monde. C’est irréversible.',
    },
    report: {
      action: 'Signaler',
      reason: 'Quel est le problème\u00a0?',
      reasons: {
        spam: 'Spam',
        abuse: 'Abus',
        unsafe: 'Conseil dangereux',
        other: 'Autre chose',
      },
      send: 'Envoyer le signalement',
      sent: 'Merci. Votre signalement a été envoyé.',
      post: 'Signaler la publication',
      hides:
        'Une publication signalée par trois personnes est masquée jusqu’à son examen.',
      comment: 'Signaler le commentaire',
      person: 'Signaler le compte',
      reviewed:
        'Le fabricant examinera votre signalement. La personne ne saura pas qui l’a envoyé.',
      repeated:
        'Vous l’avez déjà signalé\u00a0: ce signalement ne compte pas une seconde fois.',
    },
    composer: {
      open: 'Écrire une publication',
      title: 'Nouvelle publication',
      kind: 'Type de publication',
      text: 'Votre publication',
      public:
        'Tout le monde peut lire votre publication, même sans se connecter.',
      linkDive: 'Lier une plongée',
      unlinkDive: 'Retirer la plongée',
      noDives: 'Votre carnet ne contient encore aucune plongée.',
      followersOnly:
        'Cette plongée est réservée aux abonnés. Les autres voient la publication sans elle.',
      publish: 'Publier',
      privateTitle: 'Rendre cette plongée publique\u00a0?',
      privateText:
        'Cette plongée est privée. Une fois publique, tout le monde peut voir sa date, son site, sa profondeur, sa durée, sa température et ses photos. Les notes et les binômes restent privés.',
      privateConfirm: 'Rendre publique et publier',
    },
    more: 'Afficher plus',
  },
  spots: {
    map: 'Carte des spots',
    spot: 'Spot',
    none: 'Aucun spot pour l’instant. Ajoutez le premier.',
    add: 'Ajouter un spot',
    name: 'Nom',
    narrow: 'Filtrer par nom',
    noMatch: 'Aucun ne porte ce nom. Essayez avec moins de lettres.',
    position: 'Position',
    coordinates: '{{latitude}}, {{longitude}}',
    positionNeeded: 'Touchez la carte pour marquer la position.',
    shallowest: 'Profondeur minimale',
    deepest: 'Profondeur maximale',
    depthOrder:
      'La profondeur maximale ne peut pas être inférieure à la minimale.',
    description: 'Description',
    public: 'Tous les plongeurs peuvent voir les spots que vous ajoutez.',
    depthRange: 'Plage de profondeur',
    range: 'de {{from}} à {{to}}',
    dives: 'Plongées publiques récentes',
    noDives: 'Aucune plongée publique ici pour l’instant.',
    tips: 'Conseils',
    noTips: 'Aucun conseil pour ce spot pour l’instant.',
    updates: 'Infos des centres',
    noUpdates: 'Aucun centre n’a encore publié d’info.',
    write: 'Publier sur ce spot',
    field: {
      spot: {
        choose: 'Choisir un spot',
        remove: 'Retirer le spot',
        chosen: 'Un spot choisi',
        none: 'Aucun spot pour l’instant. Ajoutez le premier sur la Carte des spots.',
      },
      shop: {
        choose: 'Identifier un centre',
        remove: 'Retirer le centre',
        chosen: 'Un centre identifié',
        none: 'Aucun centre n’a encore de page.',
      },
    },
    edit: 'Modifier le spot',
    stories: 'Récits',
  },
  people: {
    title: 'Profil',
    type: {
      diver: 'Plongeur',
      photographer: 'Photographe',
      shop: 'Centre de plongée',
    },
    level: {
      beginner: 'Débutant',
      intermediate: 'Intermédiaire',
      advanced: 'Confirmé',
      technical: 'Technique',
    },
    certifications: 'Brevets',
    dives: 'Plongées',
    sharedDives: 'Plongées partagées',
    bottomTime: 'Temps d’immersion',
    deepest: 'Plongée la plus profonde',
    followers: 'Abonnés',
    following: 'Abonnements',
    follow: 'Suivre',
    unfollow: 'Ne plus suivre',
    anyoneFollows:
      'Tout le monde peut vous suivre, et donc voir les plongées que vous partagez avec vos abonnés. Seules les plongées privées ne sont visibles que par vous.',
    noDives: 'Aucune plongée partagée pour l’instant.',
    posts: 'Publications',
    noPosts: 'Aucune publication pour l’instant.',
    gallery: 'Galerie',
    noPhotos: 'Les photos des plongées partagées s’affichent ici.',
    species: 'Espèce\u00a0: {{species}}',
    rig: 'Matériel photo\u00a0: {{rig}}',
    shop: {
      title: 'Infos du centre',
      edit: 'Modifier le centre',
      missing:
        'Ajoutez les infos de votre centre pour le placer sur la Carte des spots.',
      name: 'Nom du centre',
      services: 'Services',
      servicesHint:
        'Un par ligne, par exemple gonflage nitrox ou sorties bateau.',
      servicesFault:
        'Indiquez jusqu’à {{most}} services de {{max}} caractères au plus chacun.',
      website: 'Site web',
      websiteFault: 'Saisissez une adresse web qui commence par http ou https.',
      dives: 'Plongées avec ce centre',
      noDives: 'Ce centre n’est encore identifié dans aucune plongée partagée.',
    },
    hiddenPosts: 'Publications masquées',
    block: {
      action: 'Bloquer',
      title: 'Bloquer {{name}}\u00a0?',
      text: 'Vous ne vous suivrez plus et ne verrez plus vos pages, publications, commentaires et plongées respectifs. Les publications restent lisibles sans connexion à un compte. Vous pourrez débloquer ce compte dans Profil.',
      undo: 'Débloquer',
      list: 'Comptes bloqués',
      none: 'Vous n’avez bloqué personne. Pour bloquer quelqu’un, ouvrez sa page.',
    },
  },
  tips: {
    title: 'Conseils',
    intro:
      'Choisis selon votre niveau et vos dix dernières plongées. Ils ne remplacent pas une formation.',
    none: 'Vous avez masqué tous les conseils de votre niveau. Les nouveaux s’afficheront ici.',
    helpful: 'Utile',
    markedHelpful: 'Jugé utile',
    dismiss: 'Masquer',
    dismissed: 'Ce conseil ne s’affichera plus.',
    tag: {
      deep: 'Profonde',
      cold: 'Eau froide',
      photo: 'Photographie',
    },
    text: {
      keepBreathing:
        'Respirez lentement et en continu, et ne retenez jamais votre respiration. Le gaz se dilate à la remontée, surtout près de la surface.',
      equaliseEarly:
        'Équilibrez doucement vos oreilles avant d’avoir mal, dès la surface. Si elles ne passent pas, remontez un peu et réessayez. Ne forcez jamais et ne plongez pas avec un rhume.',
      buddyCheck:
        'Contrôlez-vous mutuellement avant chaque plongée\u00a0: gilet, lestage, boucles de largage et gaz. Prenez quelques inspirations en regardant le manomètre. Si l’aiguille chute, le robinet n’est pas complètement ouvert.',
      weightCheck:
        'Avec un bloc presque vide et sans gaz dans le gilet, vous devez tout juste pouvoir tenir votre palier de sécurité. Notez ce lestage, avec la combinaison et le type d’eau.',
      slowAscent:
        'Ne remontez pas plus vite que votre ordinateur ne l’autorise, faites un palier de sécurité de trois à cinq minutes, puis remontez encore plus lentement jusqu’à la surface.',
      withinTraining:
        'Ne dépassez pas la profondeur prévue par votre formation, même si un guide descend plus bas. Votre gaz et votre temps sans palier diminuent vite avec la profondeur.',
      shivering:
        'Si vous frissonnez ou si vos doigts s’engourdissent, mettez fin à la plongée. Des mains froides sont lentes à manier un masque, un inflateur ou un largage de lest.',
      buoyancyFirst:
        'N’emportez un appareil photo que lorsque vous savez vous stabiliser sans les mains. Aucune image ne vaut de toucher le récif ou de perdre votre binôme.',
      analyseNitrox:
        'Analysez vous-même chaque bloc de nitrox, inscrivez-y le mélange et sa profondeur maximale, et réglez ce mélange sur votre ordinateur avant la mise à l’eau.',
      flying:
        'Avant de prendre l’avion, attendez au moins 12 heures après une seule plongée sans palier, et au moins 18 heures après plusieurs. Mieux vaut attendre 24 heures, et les plongées avec décompression exigent plus longtemps encore.',
      markerBuoy:
        'Entraînez-vous à lancer un parachute de palier en eau calme et peu profonde. Tenez le fil à l’écart de votre matériel et lâchez le dévidoir s’il se bloque.',
      ownComputer:
        'Utilisez votre propre ordinateur à chaque plongée d’un séjour, et n’en partagez jamais un. En binôme, suivez l’ordinateur le plus prudent.',
      gasAtDepth:
        'À 30\u00a0m (100\u00a0ft), chaque respiration consomme quatre fois plus de gaz qu’en surface. Convenez d’abord d’une pression de demi-tour, et consultez votre manomètre plus souvent à mesure que vous descendez.',
      freeFlow:
        'En eau froide, utilisez un détendeur homologué pour cet usage. Évitez de respirer dessus dans un air glacial, et ne gonflez pas pendant que vous inspirez\u00a0: les deux favorisent un débit continu.',
      getClose:
        'L’eau absorbe couleurs et contraste\u00a0: approchez-vous plutôt que de zoomer. Laissez les animaux venir à vous, et n’en déplacez ni n’en acculez jamais un pour une photo.',
      symptoms:
        'Un engourdissement, une faiblesse, une douleur articulaire, des vertiges ou une éruption cutanée après une plongée peuvent signaler un accident de décompression, quoi qu’ait indiqué votre ordinateur. Respirez de l’oxygène, appelez les secours et ne retournez pas dans l’eau.',
      reserveForTwo:
        'Calculez le gaz qu’il faut à deux plongeurs stressés pour regagner la surface depuis le point le plus profond, paliers compris. Entamez la remontée avant que votre manomètre ne descende à cette valeur.',
      narcosis:
        'La narcose émousse le jugement même qui permettrait de la remarquer. Fixez vos limites en surface, et remontez si vous ou votre binôme devenez lent, anxieux ou étrangement euphorique.',
      hardWork:
        'Un palmage intense en profondeur fait s’accumuler le dioxyde de carbone, ce qui aggrave la narcose et augmente le risque de toxicité de l’oxygène. En cas d’essoufflement, arrêtez-vous, faites signe, respirez à fond et remontez à une profondeur plus faible.',
      drysuitDrills:
        'Entraînez-vous, en eau peu profonde, à gérer un inflateur de combinaison étanche bloqué et une remontée pieds en l’air, avec les gants que vous portez vraiment en plongée.',
      warmStops:
        'Avoir chaud au fond et froid aux paliers est le pire enchaînement pour la décompression. Équipez-vous pour la fin de la plongée, et ajoutez de la marge quand vous avez froid.',
      strobes:
        'Pour réduire la rétrodiffusion, écartez vos flashs et reculez-les derrière le hublot, pour que seuls les bords de leurs faisceaux se rejoignent sur le sujet. Épargnez aux animaux les éclairs répétés.',
      cameraAlarms:
        'Derrière un viseur, les minutes filent. Réglez des alarmes de profondeur et de durée, et regardez votre gaz, votre ordinateur et votre binôme après chaque sujet.',
      gasSwitch:
        'À chaque changement de gaz, lisez la profondeur maximale du bloc, vérifiez votre propre profondeur, suivez le flexible jusqu’au détendeur et faites confirmer par un équipier. Changez ensuite de gaz sur l’ordinateur.',
      lostGas:
        'Emportez des plans de décompression écrits pour la perte d’un gaz de déco et pour une plongée plus profonde ou plus longue que prévu, et vérifiez que le gaz de l’équipe couvre chacun d’eux.',
      prebreathe:
        'Montez un recycleur en suivant sa check-list, faites la prérespiration en surveillant la ppO₂, et connaissez votre ppO₂ à tout moment. Dans le doute, passez sur le bailout.',
      gasDensity:
        'Choisissez l’hélium en fonction de la densité du gaz autant que de la narcose. Visez 5,2\u00a0g/L ou moins au point le plus profond, et considérez 6,2\u00a0g/L comme la limite.',
      hypoxicMix:
        'Un mélange hypoxique peut vous faire perdre connaissance près de la surface, sans signe avant-coureur. Marquez sa profondeur minimale, et commencez et terminez la plongée sur un gaz respirable en surface.',
      coldScrubber:
        'Le froid, la profondeur et l’effort réduisent tous l’autonomie de la chaux. Planifiez selon la durée donnée par le fabricant pour ces conditions, et ne prolongez jamais une charge pour une plongée de plus.',
      stowCamera:
        'Avant les changements de gaz et les remontées, accrochez l’appareil photo là où il ne peut couvrir ni un robinet ni un détendeur de bailout. Convenez à l’avance qu’il sera la première chose à larguer.',
    },
  },
  benefits: {
    title: 'Avantages propriétaire',
    none: 'Associez un ordinateur de plongée en étant en ligne pour l’enregistrer.',
    warranty: 'Garantie',
    covered: 'Jusqu’au {{date}}',
    extended: 'Prolongée jusqu’au {{date}}',
    ended: 'Expirée le {{date}}',
    waiting: 'Sera enregistré une fois en ligne',
    unknown: 'S’affichera une fois en ligne',
    notYours: 'Non enregistré à votre nom',
    notYoursHint:
      'Cet ordinateur est ou a été enregistré sur un compte. S’il est à vous, demandez au fabricant de libérer son numéro de série, puis associez-le de nouveau.',
    offers: 'Offres',
    noOffers: 'Il n’y a aucune offre pour vos ordinateurs en ce moment.',
    validUntil: 'Valable jusqu’au {{date}}',
    support: 'Assistance prioritaire',
    subject: 'Objet',
    message: 'Message',
    device: 'Appareil',
    send: 'Envoyer la demande',
    tickets: 'Vos demandes',
    noTickets: 'Vous n’avez pas encore demandé d’assistance.',
    priority: 'Prioritaire',
    status: {
      open: 'Ouverte',
      answered: 'Réponse reçue',
      closed: 'Fermée',
    },
    answer: 'Réponse du fabricant',
    reply: 'Répondre',
    yourReply: 'Votre réponse',
    sendReply: 'Envoyer la réponse',
  },
  map: {
    label: 'Carte',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    group: '{{total}} lieux. Zoomer dessus',
    listOnly:
      'Cette version de l’app n’a pas de carte\u00a0: les lieux sont donc affichés en liste.',
    choose: 'Touchez la carte pour définir la position.',
    chosen: 'Position\u00a0: {{latitude}}, {{longitude}}',
    useCentre: 'Utiliser le centre de la carte',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° O',
  },
};
