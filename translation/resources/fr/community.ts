export const community = {
  welcome: {
    tagline:
      'Réglez votre ordinateur, notez vos plongées et rencontrez d’autres plongeurs.',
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
      passkeys: 'Clés d’accès',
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
  failure: {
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
  },
} as const;
