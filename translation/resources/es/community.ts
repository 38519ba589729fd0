export const community = {
  welcome: {
    tagline:
      'Configura tu ordenador, registra tus inmersiones y conoce a otros buceadores.',
    signIn: 'Entrar con llave de acceso',
    register: '¿Primera vez? Crea una llave de acceso',
    apple: 'Iniciar sesión con Apple',
    withoutAccount: 'Sin cuenta',
    dryDiving: 'Probar el buceo en seco',
    publicPosts: 'Leer publicaciones públicas',
    practiceDives: 'Tus inmersiones de práctica',
  },
  onboarding: {
    title: 'Sobre ti',
    intro:
      'Otros buceadores ven esto en tu página. Puedes cambiarlo más tarde.',
    name: 'Nombre visible',
    nameMissing: 'Escribe el nombre que verán otros buceadores.',
    level: 'Nivel de experiencia',
    certCount: 'Número de certificaciones',
    type: 'Tipo de cuenta',
    finish: 'Empezar mi diario',
  },
  account: {
    title: 'Cuenta',
    settings: 'Ajustes',
    edit: 'Editar tus datos',
    language: 'Idioma',
    languageButton: 'Idioma: {{name}}',
    systemLanguage: 'El del teléfono',
    units: 'Unidades',
    metric: 'Métrico (m, °C)',
    imperial: 'Imperial (ft, °F)',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutText:
      'Necesitarás conexión para volver a iniciar sesión. Hasta entonces no podrás abrir tu diario ni configurar un ordenador.',
    signOutUnsent_one:
      '{{count}} cambio no ha llegado al servidor. Se queda solo en este teléfono y se enviará cuando vuelvas a iniciar sesión aquí.',
    signOutUnsent_other:
      '{{count}} cambios no han llegado al servidor. Se quedan solo en este teléfono y se enviarán cuando vuelvas a iniciar sesión aquí.',
    delete: 'Eliminar cuenta',
    deleteTitle: '¿Eliminar tu cuenta?',
    deleteText:
      'Tus inmersiones, fotos, equipo, perfiles y publicaciones se borran de este teléfono y se ocultan a los demás al instante. Se eliminan del servidor en un plazo de 30 días. No se puede deshacer.',
    deleteConfirm: 'Eliminar cuenta para siempre',
    signIn: {
      title: 'Formas de iniciar sesión',
      passkeys: 'Llaves de acceso',
      apple: 'ID de Apple',
      linked: 'Vinculado',
      advice:
        'Añade una segunda forma de iniciar sesión. Si pierdes la única que tienes, no podrás recuperar tu diario.',
      addPasskey: 'Añadir llave de acceso',
      addApple: 'Añadir tu ID de Apple',
    },
    links: {
      terms: 'Condiciones de uso',
      privacy: 'Política de privacidad',
      contact: 'Contacto',
      agree: 'Al empezar tu diario aceptas las condiciones de uso.',
      unopened: 'Ninguna app de este teléfono abre {{url}}',
    },
  },
  community: {
    diveUnseen:
      'La inmersión de esta publicación no se comparte contigo o se ha eliminado.',
    tabs: {
      label: 'Muro',
      following: 'Siguiendo',
      global: 'Global',
      spots: 'Puntos',
      news: 'Noticias',
    },
    empty: {
      following:
        'Aún no hay nada. Abre la página de un buceador desde el muro Global y síguelo.',
      global:
        'Aún no hay publicaciones. Aquí aparecen relatos, fotos y consejos de buceadores.',
      spots:
        'Aún no hay publicaciones sobre puntos de buceo. Elige un punto cuando escribas una.',
      news: 'Aún no hay noticias del fabricante. Vuelve más tarde.',
    },
    guest: 'Inicia sesión para publicar, dar me gusta y comentar.',
    seeAll: 'Ver todo',
    refresh: 'Actualizar',
    trends: 'Más buceados en los últimos 30 días',
    diveCount_one: '{{count}} inmersión',
    diveCount_other: '{{count}} inmersiones',
    kind: {
      story: 'Relato',
      tip: 'Consejo',
      spot: 'Novedad del punto',
      news: 'Noticia',
    },
    post: {
      title: 'Publicación',
      maker: 'El fabricante',
      like_one: 'Dar me gusta, {{count}} me gusta',
      like_other: 'Dar me gusta, {{count}} me gusta',
      unlike_one: 'Quitar tu me gusta, {{count}} me gusta',
      unlike_other: 'Quitar tu me gusta, {{count}} me gusta',
      likes_one: '{{count}} me gusta',
      likes_other: '{{count}} me gusta',
      comments_one: '{{count}} comentario',
      comments_other: '{{count}} comentarios',
      delete: 'Eliminar publicación',
      deleteTitle: '¿Eliminar esta publicación?',
      deleteText:
        'También se eliminan sus fotos, me gusta y comentarios. Si tiene una inmersión enlazada, esta sigue en tu diario.',
      hidden:
        'Varias personas han denunciado esta publicación. Solo tú puedes verla hasta que el fabricante la revise.',
    },
    comment: {
      title: 'Comentarios',
      label: 'Tu comentario',
      send: 'Enviar comentario',
      none: 'Aún no hay comentarios.',
      delete: 'Eliminar comentario',
      deleteTitle: '¿Eliminar este comentario?',
      deleteText: 'Se eliminará para todos. No se puede deshacer.',
    },
    report: {
      action: 'Denunciar',
      reason: '¿Cuál es el problema?',
      reasons: {
        spam: 'Spam',
        abuse: 'Abuso',
        unsafe: 'Consejo peligroso',
        other: 'Otro motivo',
      },
      send: 'Enviar denuncia',
      sent: 'Gracias. Tu denuncia se ha enviado.',
      post: 'Denunciar publicación',
      hides:
        'Una publicación denunciada por tres personas se oculta hasta que se revise.',
      comment: 'Denunciar comentario',
      person: 'Denunciar cuenta',
      reviewed:
        'El fabricante revisará tu denuncia. La persona no sabrá quién la ha enviado.',
      repeated: 'Ya lo habías denunciado, así que no cuenta de nuevo.',
    },
    composer: {
      open: 'Escribir publicación',
      title: 'Nueva publicación',
      kind: 'Tipo de publicación',
      text: 'Tu publicación',
      public:
        'Cualquiera puede leer tu publicación, incluso sin iniciar sesión.',
      linkDive: 'Enlazar inmersión',
      unlinkDive: 'Quitar la inmersión',
      noDives: 'Tu diario aún no tiene inmersiones.',
      followersOnly:
        'Esta inmersión es para seguidores. Los demás ven la publicación sin ella.',
      publish: 'Publicar',
      privateTitle: '¿Hacer pública esta inmersión?',
      privateText:
        'Esta inmersión es privada. Cuando sea pública, cualquiera podrá ver su fecha, lugar, profundidad, duración, temperatura y fotos. Las notas y los compañeros siguen siendo privados.',
      privateConfirm: 'Hacer pública y publicar',
    },
    more: 'Ver más',
  },
  spots: {
    map: 'Mapa de puntos',
    spot: 'Punto de buceo',
    none: 'Aún no hay puntos de buceo. Añade el primero.',
    add: 'Añadir punto',
    name: 'Nombre',
    narrow: 'Filtrar por nombre',
    noMatch: 'Ninguno tiene ese nombre. Prueba con menos letras.',
    position: 'Posición',
    coordinates: '{{latitude}}, {{longitude}}',
    positionNeeded: 'Toca el mapa para marcar la posición.',
    shallowest: 'Profundidad mínima',
    deepest: 'Profundidad máxima',
    depthOrder: 'La profundidad máxima no puede ser menor que la mínima.',
    description: 'Descripción',
    public: 'Todos los buceadores pueden ver los puntos que añadas.',
    depthRange: 'Rango de profundidad',
    range: '{{from}} a {{to}}',
    dives: 'Inmersiones públicas recientes',
    noDives: 'Aún no hay inmersiones públicas aquí.',
    tips: 'Consejos',
    noTips: 'Aún no hay consejos para este punto.',
    updates: 'Novedades de los centros',
    noUpdates: 'Ningún centro ha publicado novedades todavía.',
    write: 'Publicar sobre este punto',
    field: {
      spot: {
        choose: 'Elegir un punto',
        remove: 'Quitar el punto',
        chosen: 'Un punto elegido',
        none: 'Aún no hay puntos de buceo. Añade el primero en el Mapa de puntos.',
      },
      shop: {
        choose: 'Etiquetar un centro',
        remove: 'Quitar el centro',
        chosen: 'Un centro etiquetado',
        none: 'Ningún centro tiene página todavía.',
      },
    },
    edit: 'Editar punto',
    stories: 'Relatos',
  },
  people: {
    title: 'Página personal',
    type: {
      diver: 'Buceador',
      photographer: 'Fotógrafo',
      shop: 'Centro de buceo',
    },
    level: {
      beginner: 'Principiante',
      intermediate: 'Intermedio',
      advanced: 'Avanzado',
      technical: 'Técnico',
    },
    certifications: 'Certificaciones',
    dives: 'Inmersiones',
    sharedDives: 'Inmersiones compartidas',
    bottomTime: 'Tiempo de fondo',
    deepest: 'Mayor profundidad',
    followers: 'Seguidores',
    following: 'Siguiendo',
    follow: 'Seguir',
    unfollow: 'Dejar de seguir',
    anyoneFollows:
      'Cualquiera puede seguirte y ver así las inmersiones que compartes con tus seguidores. Solo las privadas son únicamente para ti.',
    noDives: 'Aún no hay inmersiones compartidas.',
    posts: 'Publicaciones',
    noPosts: 'Aún no hay publicaciones.',
    gallery: 'Galería',
    noPhotos: 'Aquí aparecen las fotos de las inmersiones compartidas.',
    species: 'Especie: {{species}}',
    rig: 'Equipo fotográfico: {{rig}}',
    shop: {
      title: 'Datos del centro',
      edit: 'Editar datos del centro',
      missing:
        'Añade los datos de tu centro para que aparezca en el Mapa de puntos.',
      name: 'Nombre del centro',
      services: 'Servicios',
      servicesHint: 'Uno por línea, como cargas de nitrox o salidas en barco.',
      servicesFault:
        'Indica hasta {{most}} servicios, de hasta {{max}} caracteres cada uno.',
      website: 'Sitio web',
      websiteFault: 'Escribe una dirección web que empiece por http o https.',
      dives: 'Inmersiones con este centro',
      noDives:
        'Ninguna inmersión compartida tiene etiquetado este centro todavía.',
    },
    hiddenPosts: 'Publicaciones ocultas',
    block: {
      action: 'Bloquear',
      title: '¿Bloquear a {{name}}?',
      text: 'Dejaréis de seguiros y de ver vuestras páginas, publicaciones, comentarios e inmersiones. Las publicaciones se pueden seguir leyendo sin iniciar sesión. Puedes desbloquear en Perfil.',
      undo: 'Desbloquear',
      list: 'Cuentas bloqueadas',
      none: 'No has bloqueado a nadie. Para bloquear a alguien, abre su página.',
    },
  },
  tips: {
    title: 'Consejos',
    intro:
      'Elegidos según tu nivel y tus últimas diez inmersiones. No sustituyen a la formación.',
    none: 'Has descartado todos los consejos de tu nivel. Los nuevos aparecerán aquí.',
    helpful: 'Útil',
    markedHelpful: 'Marcado como útil',
    dismiss: 'Descartar',
    tag: {
      deep: 'Profundo',
      cold: 'Agua fría',
      photo: 'Fotografía',
    },
    text: {
      keepBreathing:
        'Respira despacio y sin parar, y nunca aguantes la respiración. El gas se expande al subir, sobre todo a poca profundidad.',
      equaliseEarly:
        'Compensa con suavidad antes de que te duelan los oídos, desde la superficie. Si no compensan, sube un poco y vuelve a intentarlo. Nunca fuerces y no bucees resfriado.',
      buddyCheck:
        'Haz una revisión mutua con tu compañero antes de cada inmersión: flotabilidad, lastre, cierres y gas. Respira varias veces mirando el manómetro. Si la aguja baja, la grifería no está abierta del todo.',
      weightCheck:
        'Con la botella casi vacía y sin gas en el chaleco, deberías poder mantener justo la parada de seguridad. Anota ese lastre, con el traje y el tipo de agua.',
      slowAscent:
        'No asciendas más rápido de lo que permite tu ordenador, haz una parada de seguridad de tres a cinco minutos y sube aún más despacio desde ahí hasta la superficie.',
      withinTraining:
        'No superes la profundidad para la que te has formado, aunque el guía baje más. Tanto el gas como el tiempo sin deco se reducen rápido con la profundidad.',
      shivering:
        'Si tiritas o se te entumecen los dedos, termina la inmersión. Las manos frías son lentas con la máscara, el inflador o el zafado del lastre.',
      buoyancyFirst:
        'Baja con cámara solo cuando puedas mantenerte entre dos aguas sin usar las manos. Ninguna foto justifica tocar el arrecife ni perder a tu compañero.',
      analyseNitrox:
        'Analiza personalmente cada botella de nitrox, márcala con la mezcla y su profundidad máxima, y ajusta esa mezcla en tu ordenador antes de entrar al agua.',
      flying:
        'Espera al menos 12 horas para volar tras una sola inmersión sin deco, y al menos 18 tras varias. Un día entero es mejor, y las inmersiones con descompresión exigen aún más tiempo.',
      markerBuoy:
        'Practica el lanzamiento de la boya deco en aguas tranquilas y poco profundas. Mantén el cabo lejos de tu equipo y suelta el carrete si se atasca.',
      ownComputer:
        'Usa tu propio ordenador en todas las inmersiones de un viaje y nunca lo compartas. En pareja, sigue el ordenador más conservador.',
      gasAtDepth:
        'A 30 m (100 ft), cada respiración gasta cuatro veces el gas que gasta en superficie. Acuerda antes una presión de retorno y mira el manómetro más a menudo según bajas.',
      freeFlow:
        'En agua fría, usa un regulador homologado para ella. Evita respirar de él fuera del agua a temperaturas bajo cero y no uses el inflador mientras inspiras: ambas cosas favorecen el flujo continuo.',
      getClose:
        'El agua se come el color y el contraste, así que acércate en vez de usar el zoom. Deja que los animales vengan a ti y nunca muevas ni acorrales a uno por una foto.',
      symptoms:
        'Entumecimiento, debilidad, dolor articular, mareo o una erupción tras una inmersión pueden ser enfermedad descompresiva, indicara lo que indicara tu ordenador. Respira oxígeno, llama a emergencias y no vuelvas al agua.',
      reserveForTwo:
        'Calcula el gas que necesitan dos buceadores estresados para llegar a la superficie desde el punto más profundo, paradas incluidas. Empieza a ascender antes de que tu manómetro baje a ese valor.',
      narcosis:
        'La narcosis nubla justo el juicio que permitiría notarla. Decide tus límites en superficie y asciende si notas lentitud, ansiedad o una euforia extraña en ti o en tu compañero.',
      hardWork:
        'Aletear fuerte en profundidad acumula dióxido de carbono, que agrava la narcosis y aumenta el riesgo de toxicidad por oxígeno. Si te falta el aliento, detente, haz una señal, respira hondo y sube a menos profundidad.',
      drysuitDrills:
        'Ensaya a poca profundidad cómo resolver un inflador de traje seco atascado y un ascenso con los pies por delante, con los guantes con los que buceas de verdad.',
      warmStops:
        'Estar caliente en el fondo y frío en las paradas es el peor orden para la descompresión. Abrígate para el final de la inmersión y añade margen si te has enfriado.',
      strobes:
        'Para reducir la retrodispersión, separa los flashes y colócalos por detrás del frontal, de modo que solo los bordes de sus haces se junten en el sujeto. No sometas a un animal a destellos repetidos.',
      cameraAlarms:
        'Tras el visor, los minutos vuelan. Pon alarmas de profundidad y de tiempo, y mira tu gas, tu ordenador y a tu compañero después de cada sujeto.',
      gasSwitch:
        'En cada cambio de gas, lee la profundidad máxima de la botella, comprueba tu propia profundidad, sigue el latiguillo hasta el regulador y pide a un compañero que lo confirme. Después cambia el gas en el ordenador.',
      lostGas:
        'Lleva planes escritos para la pérdida de un gas de descompresión y para una inmersión más profunda o más larga de lo previsto, y comprueba que el gas del grupo cubre cada uno.',
      prebreathe:
        'Monta el rebreather con su lista de comprobación, haz la prerrespiración vigilando la ppO₂ y conoce tu ppO₂ en todo momento. Ante la duda, pasa a bailout.',
      gasDensity:
        'Elige el helio por la densidad del gas, además de por la narcosis. Busca 5,2 g/L o menos en el punto más profundo y toma 6,2 g/L como límite.',
      hypoxicMix:
        'Una mezcla hipóxica puede hacerte perder el conocimiento sin aviso cerca de la superficie. Marca su profundidad mínima, y empieza y termina la inmersión con un gas respirable en superficie.',
      coldScrubber:
        'El frío, la profundidad y el esfuerzo acortan la duración del absorbente de CO₂. Planifica con la duración que da el fabricante para esas condiciones y nunca estires una carga para una inmersión más.',
      stowCamera:
        'Antes de los cambios de gas y los ascensos, engancha la cámara donde no pueda tapar una válvula ni un regulador de bailout. Acuerda de antemano que es lo primero que se abandona.',
    },
  },
  benefits: {
    title: 'Ventajas de propietario',
    none: 'Vincula un ordenador de buceo con conexión a internet para registrarlo.',
    warranty: 'Garantía',
    covered: 'Hasta el {{date}}',
    extended: 'Ampliada, hasta el {{date}}',
    ended: 'Terminó el {{date}}',
    waiting: 'Se registrará cuando tengas conexión',
    unknown: 'Se mostrará cuando tengas conexión',
    notYours: 'No registrado a tu nombre',
    notYoursHint:
      'Este ordenador está o estuvo registrado en una cuenta. Si es tuyo, pide al fabricante que libere su número de serie y vuelve a vincularlo.',
    offers: 'Ofertas',
    noOffers: 'Ahora mismo no hay ofertas para tus ordenadores.',
    validUntil: 'Válida hasta el {{date}}',
    support: 'Asistencia prioritaria',
    subject: 'Asunto',
    message: 'Mensaje',
    device: 'Aparato',
    send: 'Enviar solicitud',
    tickets: 'Tus solicitudes',
    noTickets: 'Aún no has pedido asistencia.',
    priority: 'Prioritaria',
    status: {
      open: 'Abierta',
      answered: 'Respondida',
      closed: 'Cerrada',
    },
    answer: 'Respuesta del fabricante',
    reply: 'Responder',
    yourReply: 'Tu respuesta',
    sendReply: 'Enviar respuesta',
  },
  map: {
    label: 'Mapa',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    group: '{{total}} lugares. Acercar para verlos',
    listOnly:
      'Esta versión de la app no tiene mapa, así que los lugares se muestran en una lista.',
    choose: 'Toca el mapa para fijar la posición.',
    chosen: 'Posición: {{latitude}}, {{longitude}}',
    useCentre: 'Usar el centro del mapa',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° O',
  },
  failure: {
    signInFailed:
      'No se ha aceptado el inicio de sesión. Vuelve a intentarlo o, si es tu primera vez, crea una llave de acceso.',
    signInUnavailable:
      'Esta forma de iniciar sesión no está disponible aquí. Comprueba que tu teléfono tiene bloqueo de pantalla o prueba otra forma.',
    forbidden: 'Tu cuenta no tiene permiso para hacer eso.',
    postGone: 'Esta publicación se ha eliminado o está oculta.',
    postEmpty: 'Escribe algo, o añade una foto o una inmersión.',
    diveNotOnServer:
      'La inmersión aún no ha llegado al servidor. Mira el estado de la sincronización en Mi cuenta y vuelve a intentarlo.',
    divePrivate: 'Esta inmersión es privada. Hazla pública para compartirla.',
    spotGone: 'Este punto ya no existe. Elige otro.',
    spotNeeded: 'Elige el punto al que se refiere esta novedad.',
    tooManySpots: 'Has añadido 500 puntos, el máximo por cuenta.',
    personGone: 'Esta cuenta no está disponible.',
    tooManyFollows:
      'Sigues a 5000 cuentas. Deja de seguir una para añadir otra.',
    followingSelf: 'No puedes seguir tu propia cuenta.',
    shopsOnly: 'Solo la cuenta de un centro de buceo puede hacer esto.',
    tipGone: 'Este consejo ya no existe.',
    notRegistered: 'Este ordenador no está registrado a tu nombre.',
    ticketGone: 'Esta solicitud de asistencia ya no existe.',
    ticketClosed: 'Esta solicitud ya no admite respuestas. Envía una nueva.',
    commentGone: 'Este comentario se ha eliminado.',
    spotExists:
      'Ya hay un punto con este nombre en esta zona del mapa. Úsalo o elige otro nombre.',
    tooManyBlocks:
      'Has bloqueado 5000 cuentas. Desbloquea una para añadir otra.',
    suspended:
      'El fabricante ha suspendido tu cuenta en la comunidad. No puedes publicar ni reaccionar, y los demás no ven lo que has compartido. Tu diario y tus ordenadores funcionan como antes.',
    unconfirmed:
      'No ha llegado respuesta, así que puede que ya se haya enviado. Envíalo de nuevo: no aparecerá dos veces.',
    signInNotAdded:
      'No se ha añadido esa forma de iniciar sesión. Vuelve a intentarlo.',
    passkeyExists:
      'Este gestor de contraseñas ya tiene una llave de acceso de tu cuenta. Guarda la nueva en otro, o en una llave de seguridad.',
    appleIdTaken:
      'Este ID de Apple pertenece a otra cuenta, o la tuya ya tiene uno.',
  },
} as const;
