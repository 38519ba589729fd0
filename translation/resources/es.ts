import type {Translation} from '../shape';

export const es: Translation = {
  common: {
    appName: 'Dive Logging',
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    done: 'Listo',
    edit: 'Editar',
    labelled: '{{label}}: {{text}}',
    loading: 'Cargando',
    never: 'Nunca',
    notRecorded: 'Sin registrar',
    off: 'Desactivado',
    on: 'Activado',
    retry: 'Reintentar',
    save: 'Guardar',
    step: 'Paso {{step}} / {{steps}}: {{name}}',
    stoppedAt: 'Detenido en el paso {{step}} / {{steps}}: {{name}}',
    tabs: {
      logbook: 'Diario',
      devices: 'Aparatos',
      community: 'Comunidad',
      gear: 'Equipo',
      account: 'Mi cuenta',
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
      months: 'meses',
    },
    typing: {
      empty: 'Escribe un número de {{min}} a {{max}}.',
      notNumber: 'Eso no es un número. Escribe uno de {{min}} a {{max}}.',
      ambiguous: 'Se puede leer de dos formas. Quita el separador de miles.',
      wrongUnit: 'Este campo usa otra unidad: de {{min}} a {{max}}.',
      notWhole: 'Escribe un número entero de {{min}} a {{max}}.',
      notWholePercent:
        'Escribe un porcentaje entero de {{min}} a {{max}}, como 32.',
      tooPrecise: 'Demasiados decimales. El máximo es {{decimals}}.',
      outOfRange: 'Debe estar entre {{min}} y {{max}}.',
    },
    unsaved: {
      title: '¿Descartar los cambios?',
      text: 'Lo que has introducido aquí no se ha guardado.',
      discard: 'Descartar cambios',
      keep: 'Seguir editando',
    },
  },
  gas: {
    name: {
      air: 'Aire',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Oxígeno',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Heliox {{o2}}/{{he}}',
    },
    number: 'Gas {{number}}',
    starting: 'Gas 1 · gas inicial',
    field: 'Gas {{number}}: {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'función',
    roles: {
      bottom: 'Fondo',
      deco: 'Deco',
      diluent: 'Diluyente',
      bailout: 'Bailout',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    offHolding: 'Desactivado ({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: 'MOD a {{limit}}',
      minDepth: 'Prof. mín.',
      ppo2At: 'ppO₂ a {{depth}}',
      end: 'END',
      density: 'Densidad',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: 'Mejor nitrox',
      trimix: 'Mejor trimix',
    },
    noBest: {
      nitrox:
        'Ningún nitrox sirve para {{depth}}, ni siquiera el aire. Prueba «Mejor trimix».',
      trimix:
        'Ningún trimix sirve para {{depth}} dentro de los límites. Planifica a menos profundidad.',
    },
    limitTooDeep:
      'La MOD solo se puede ajustar a menos profundidad. Este gas mantiene su MOD de {{mod}}.',
  },
  findings: {
    mixInvalid: {
      o2: 'El O₂ debe ser un porcentaje entero de 5 a 100.',
      he: 'El He debe ser un porcentaje entero de 0 a 95.',
      sum: 'El O₂ y el He suman más del 100%. Reduce uno de los dos.',
    },
    tooManyGases: 'Hay más gases que los {{limit}} que caben. Quita uno.',
    settingRange:
      '{{name}} tiene un valor fuera de su rango. Corrígelo primero.',
    settingOrder:
      '{{name}} ({{value}}) es mayor que {{upperName}} ({{upper}}). Reduce el primer valor o aumenta el segundo.',
    modShallow: {
      confirm:
        '{{gas}} tiene una MOD de {{mod}}, menor que la profundidad prevista de {{depth}}. Usa menos oxígeno o planifica a menos profundidad.',
      caution: 'Usa {{gas}} a {{mod}} o a menos profundidad.',
    },
    hypoxic: {
      confirm:
        '{{gas}} es hipóxico a menos de {{depth}} de profundidad, pero es el gas inicial. Pon primero un gas de viaje.',
      caution:
        '{{gas}} es hipóxico. Respíralo solo a {{depth}} o a más profundidad.',
    },
    depthGap:
      'Ningún gas de circuito abierto se puede respirar entre {{from}} y {{to}}. Añade uno que cubra esas profundidades.',
    startGas: {
      bottom:
        'El ordenador empezará la inmersión con {{gas}}. Mueve el gas de fondo al primer lugar.',
      diluent:
        'El ordenador empezará la inmersión con {{gas}}. Mueve el diluyente al primer lugar.',
    },
    noBottomGas:
      'No hay gas de fondo ni diluyente. Añade uno o cambia la función de un gas.',
    noBailout: 'Hay diluyente, pero no bailout. Añade un gas de bailout.',
    diluentRich: {
      confirm:
        '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, así que un lavado con diluyente no puede bajar la ppO₂ del circuito por debajo del setpoint de {{limit}}. Usa un diluyente con menos oxígeno.',
      caution:
        '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, superior a {{limit}}. Un diluyente con menos oxígeno lava mejor el circuito.',
    },
    setpointOverLimit:
      'El setpoint alto ({{setpoint}}) supera el límite de ppO₂ ({{limit}}). Baja el setpoint.',
    gaugeMode:
      'En modo profundímetro el ordenador no muestra la descompresión. Elige otro modo de buceo, salvo que sea eso lo que quieres.',
    narcosis:
      '{{gas}} tiene una END de {{end}} a {{depth}}, mayor que {{limit}}. Añade helio o quédate a menos profundidad.',
    density:
      '{{gas}} tiene una densidad de {{density}}\u00a0g/L a {{depth}}, superior a {{limit}}. Añade helio o quédate a menos profundidad.',
    counterdiffusion:
      'Al pasar de {{from}} a {{gas}}, el nitrógeno sube {{rise}} puntos y el helio baja {{fall}}. Algunos buceadores añaden helio aquí para evitar la contradifusión.',
    duplicateGas:
      '{{gas}} repite el gas {{number}}. Quítalo, salvo que lleves los dos.',
    modeUnsupported:
      'Un rebreather no puede funcionar en este modo: {{mode}}. Necesita circuito cerrado, con un diluyente.',
    modeConflict: {
      oc: 'El ordenador quedará en circuito abierto con un diluyente activado. Cambia el modo de buceo o los gases.',
      ccr: 'El ordenador quedará en circuito cerrado sin diluyente. Cambia el modo de buceo o los gases.',
    },
    startGasOff: 'El gas 1 es el gas inicial y debe seguir activado.',
    ppo2High: {
      confirm:
        '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, más que los {{limit}} habituales. Usa menos oxígeno o menos profundidad.',
      caution:
        'Un límite de ppO₂ de {{setting}} supera los {{limit}} habituales, así que el ordenador avisará más tarde.',
    },
    thinMargin:
      'Un GF alto de {{gfHigh}} casi no deja margen de descompresión. Los ajustes habituales llegan a {{limit}}.',
  },
  settings: {
    title: 'Ajustes del ordenador',
    groups: {
      units: 'Unidades',
      gradientFactors: 'Factores de gradiente',
      ppo2Limits: 'Límites de ppO₂',
      alarms: 'Alarmas',
      display: 'Pantalla',
      salinity: 'Salinidad',
      other: 'Otros',
    },
    names: {
      units: 'Unidades del ordenador',
      timeFormat: 'Formato de hora',
      diveMode: 'Modo de buceo',
      gfLow: 'GF bajo',
      gfHigh: 'GF alto',
      lastStopM: 'Última parada',
      ppo2Max: 'ppO₂ máx.',
      ppo2MaxDeco: 'ppO₂ máx. deco',
      ppo2Min: 'ppO₂ mín.',
      setpointLow: 'Setpoint bajo',
      setpointHigh: 'Setpoint alto',
      depthAlarmOn: 'Alarma de profundidad',
      depthAlarmM: 'Profundidad de alarma',
      timeAlarmOn: 'Alarma de tiempo',
      timeAlarmMin: 'Tiempo de alarma',
      modAlarmOn: 'Alarma de MOD',
      safetyStopMin: 'Parada de seguridad',
      brightness: 'Brillo',
      flipScreen: 'Girar pantalla',
      alwaysShowPpo2: 'Mostrar siempre la ppO₂',
      sampleIntervalSec: 'Intervalo de muestreo',
      waterType: 'Agua',
    },
    options: {
      metric: 'Métrico',
      imperial: 'Imperial',
      '24h': '24 horas',
      '12h': '12 horas',
      oc: 'Circuito abierto',
      ccr: 'Circuito cerrado',
      gauge: 'Profundímetro',
      low: 'Bajo',
      medium: 'Medio',
      high: 'Alto',
      fresh: 'Dulce',
      en13319: 'EN 13319',
      salt: 'Salada',
    },
    status: {
      synced: 'Sincronizado',
      pending: 'Pendiente',
      sending: 'Enviando',
      failed: 'Error',
    },
    gasTable: 'Tabla de gases',
    leaveOut: 'Omitir {{name}}',
    pendingOver: 'Pendiente. Última lectura del ordenador: {{value}}',
    checkedAt:
      'Los gases se comprueban a {{depth}}, la última profundidad prevista enviada a este ordenador.',
    send: 'Enviar al ordenador',
    discard: 'Descartar pendientes',
    discardText:
      'Los cambios sin enviar se descartarán. El ordenador se queda como está.',
  },
  profiles: {
    title: 'Perfiles',
    empty:
      'Aún no hay perfiles. Un perfil reúne los gases y ajustes de una inmersión, listos para enviar a tu ordenador.',
    create: 'Nuevo perfil',
    edit: 'Editar perfil',
    startFrom: 'Partir de',
    starters: {
      blank: 'En blanco',
      air: 'Recreativo con aire',
      nitrox: 'Nitrox',
      trimix: 'Trimix con gases deco',
      rebreather: 'Rebreather con bailout',
    },
    starterHints: {
      blank: 'Sin gases ni ajustes',
      air: 'Una botella de aire',
      nitrox: 'Una botella de EAN32',
      trimix: 'Trimix 18/45, EAN50 y oxígeno',
      rebreather: 'Un diluyente trimix y dos bailouts',
    },
    summary: '{{gases}} · prof. prevista {{depth}}',
    settingsOnly: 'Solo ajustes · prof. prevista {{depth}}',
    lastPushed: 'Último envío: {{when}}',
    neverPushed: 'Aún sin envío verificado',
    redWarnings_one: '{{count}} aviso rojo',
    redWarnings_other: '{{count}} avisos rojos',
    name: 'Nombre',
    nameMissing: 'Ponle un nombre al perfil.',
    plannedDepth: 'Profundidad prevista',
    gases: 'Gases',
    noGases: 'Si aquí no hay gases, el ordenador conserva los que tiene.',
    addGas: 'Añadir gas',
    full: 'Un ordenador admite hasta {{limit}} gases.',
    moveUp: 'Mover el gas {{number}} hacia arriba',
    moveDown: 'Mover el gas {{number}} hacia abajo',
    removeGas: 'Quitar el gas {{number}}',
    chart: {
      planned: 'Profundidad prevista {{depth}}',
      band: '{{gas}} de {{from}} a {{to}}',
      legend:
        'Dónde se puede respirar cada gas, frente a la profundidad prevista de {{depth}}',
    },
    settings: 'Ajustes',
    settingsHint:
      'Solo se escriben estos. El ordenador conserva sus demás ajustes.',
    modeFromGases: 'Modo de buceo, según los gases',
    chooseSettings: 'Elegir ajustes',
    saveAndPush: 'Guardar y enviar',
    duplicate: 'Duplicar',
    copyName: '{{name}} (copia)',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteText: 'Los ordenadores que tienen este perfil se quedan como están.',
    deleteConfirm: 'Eliminar perfil',
  },
  push: {
    title: 'Enviar al ordenador',
    action: 'Enviar',
    actionFor: 'Enviar {{name}}',
    preview: 'Ver qué cambia al enviar',
    sheetTitle: 'Enviar «{{name}}»',
    nonePaired:
      'Aún no hay ningún ordenador vinculado. Añade uno para enviarle este perfil.',
    choose: 'Elige un ordenador',
    toComputers_one: 'Enviar a {{count}} ordenador',
    toComputers_other: 'Enviar a {{count}} ordenadores',
    accept_one: 'Entiendo este aviso y lo acepto',
    accept_other: 'Entiendo estos {{count}} avisos y los acepto',
    notReadYet: 'Este teléfono aún no ha leído el ordenador.',
    willChange: 'Según su última lectura, cambiará esto:',
    willNotChange: 'Según su última lectura, no cambiará nada.',
    was: 'antes: {{value}}',
    holds: 'Tiene {{value}}',
    meant: 'debería ser {{value}}',
    gasesLeftOut: {
      title: 'Gases omitidos',
      text: 'Este ordenador no tiene tabla de gases, así que no guarda ninguno de los gases.',
    },
    keysLeftOut:
      'Ajustes omitidos, porque este ordenador no los tiene: {{names}}.',
    modLowered:
      '{{gas}} queda con una MOD de {{to}} en lugar de {{from}}, para respetar el límite de ppO₂ de este ordenador.',
    headings: {
      settings: 'Tus ajustes',
      undo: 'Deshacer última escritura',
    },
    steps: {
      connect: 'Conectar',
      check: 'Comprobar',
      write: 'Escribir',
      verify: 'Verificar',
    },
    newWarnings:
      'Con lo que tiene este ordenador, la comprobación ha dado más avisos. Aún no se ha escrito nada.',
    acceptAndWrite: 'Aceptar y escribir',
    dontWrite: 'No escribir',
    outcomes: {
      verified: {
        title: 'Verificado',
        text: 'Se ha vuelto a leer el ordenador y tiene exactamente lo que se envió.',
      },
      partly: {
        title: 'Verificado, con diferencias',
        text: 'Se ha vuelto a leer el ordenador y tiene todo lo que puede admitir.',
      },
      notSent: 'No enviado',
      notApplied: 'No ha cambiado nada',
      refused: {
        title: 'Rechazado',
        range:
          'El ordenador ha rechazado un valor por estar fuera de su rango y conserva lo que tenía. Busca ese valor abajo, cámbialo y vuelve a enviar.',
        other:
          'El ordenador ha rechazado la escritura («{{refusal}}») y conserva lo que tenía. Reinícialo y vuelve a enviar.',
      },
      mismatch: {
        title: 'No coincide: revisa el ordenador antes de bucear',
        text: 'El ordenador tiene algo distinto de lo que se envió. Vuelve a enviar, deshaz el cambio o corrígelo en el ordenador.',
      },
      unconfirmed: {
        title: 'Sin confirmar: revisa el ordenador antes de bucear',
        text: 'La escritura empezó, pero no se pudo volver a leer el ordenador. Puede tener la configuración antigua o la nueva. Acércalo y vuelve a leerlo.',
      },
    },
    reasons: {
      diving:
        'El ordenador indica una inmersión en curso. Espera a que la dé por terminada y vuelve a enviar.',
      blocked:
        'Junto con lo que tiene el ordenador, esto incumple una regla. No se ha escrito nada.',
      nothingFits:
        'El perfil no contiene nada que este ordenador admita, así que se queda como está.',
      nothingToSend: 'No quedaba nada por enviar.',
      writeLost:
        'La escritura se interrumpió. Se ha vuelto a leer el ordenador y conserva lo que tenía. Vuelve a enviar.',
      cancelled: 'Se canceló antes de escribir nada.',
    },
    changed: 'Qué ha cambiado',
    unchanged: 'Ya tenía todo esto.',
    refusedChanges: 'Qué no ha aceptado',
    tally: 'Verificado en {{verified}} de {{total}} ordenadores.',
    tallyPartly:
      'Algunos ordenadores no han podido aceptarlo todo. Mira abajo qué se ha omitido.',
    depthUnknown:
      'Ningún perfil ha dado a este ordenador una profundidad prevista, así que no se hacen las comprobaciones que la necesitan.',
    analyse:
      'Antes de bucear, analiza cada botella y compara el resultado con el ordenador.',
    undo: 'Deshacer última escritura',
  },
  demo: {
    title: 'Demo: ordenador virtual',
    bluetooth: 'Bluetooth',
    diving: 'Inmersión en curso',
    faults: {
      outOfRange: 'Fuera de alcance',
      vanishAfterWrite: 'Salir del alcance tras la próxima escritura',
      ignoreKey: 'Ignorar el O₂ del gas 1',
      dropAfterDives: 'Cortar la conexión tras 2 inmersiones',
    },
    reset: 'Volver a ajustes de fábrica',
    more: 'Todos los ajustes y fallos',
    less: 'Ver menos',
  },
  devices: {
    names: {
      handset: 'Ordenador de muñeca {{serial}}',
      hud: 'Visor HUD {{serial}}',
      rebreather: 'Rebreather {{serial}}',
      other: 'Ordenador de buceo {{serial}}',
    },
    yours: 'Tus ordenadores',
    empty:
      'Aún no hay ningún ordenador vinculado. Añade uno para configurarlo e importar sus inmersiones.',
    add: 'Añadir aparato',
    profilesHint: 'Gases y ajustes, comprobados y listos para enviar',
    simulator: 'Simulador',
    simulatorHint: 'Bucea en seco con un ordenador virtual',
    vitals: 'Batería {{battery}} · Firmware {{firmware}}',
    scan: {
      hint: 'Enciende tu ordenador de buceo, activa su Bluetooth y mantenlo cerca del teléfono.',
      running: 'Buscando ordenadores…',
      again: 'Buscar de nuevo',
      tapToPair: 'Toca para vincular',
      pairing: 'Vinculando…',
      paired: 'Ya vinculado',
    },
    openSettings: 'Abrir ajustes del sistema',
    holding: {
      none: 'No consta que tenga ningún perfil',
      exactly: '«{{name}}» está en este ordenador',
      partly: '«{{name}}» está solo en parte en este ordenador',
      edited: '«{{name}}» se editó después de enviarlo',
      changed: '«{{name}}» se modificó en el ordenador',
      inDoubt:
        'Revisa el ordenador antes de bucear: una escritura no se verificó',
    },
    detailTitle: 'Aparato',
    onIt: 'En este ordenador',
    readAt: 'Según la lectura del {{when}}',
    searching: 'Conectando…',
    reading: 'Leyendo…',
    readAgain: 'Volver a leer',
    diving:
      'Este ordenador indica una inmersión en curso. No se escribe nada en él hasta que termine.',
    lastWrite: 'Último intento de escritura',
    capture: 'Guardar como perfil',
    syncDives: 'Importar inmersiones',
    settings: 'Ajustes',
    settingsPending: 'Ajustes (cambios pendientes)',
    battery: 'Batería',
    firmware: 'Firmware',
    lastSync: 'Última sincronización',
    remove: 'Quitar',
    removeTitle: '¿Quitar {{name}}?',
    removeText:
      'Sus inmersiones siguen en tu diario y el ordenador se queda como está. Los cambios sin enviar se descartan.',
    removeConfirm: 'Quitar aparato',
  },
  achievements: {
    firstDive: 'Primera inmersión',
    dives10: '10 inmersiones',
    dives50: '50 inmersiones',
    dives100: '100 inmersiones',
    deeperThan30m: 'Primera inmersión a más de {{depth}}',
    bottomTime24h: '24 horas de tiempo de fondo',
  },
  dateField: {
    example: 'Por ejemplo, {{example}}',
    today: 'Hoy',
    yesterday: 'Ayer',
    empty: 'Escribe una fecha, como {{example}}.',
    notDate: 'Eso no es una fecha. Escríbela así: {{example}}.',
    noSuchDay: 'Ese día no existe en el calendario.',
    ambiguous: 'Esa fecha se puede leer de dos formas. ¿A cuál te refieres?',
    future: 'Esa fecha está en el futuro.',
    tooEarly: 'El año no puede ser anterior a {{year}}.',
    notTime: 'Eso no es una hora. Escríbela así: 14:30.',
  },
  logbook: {
    practice: 'Práctica',
    noSite: 'Sin lugar',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    add: 'Añadir inmersión',
    search: 'Buscar',
    empty: 'Aún no hay inmersiones: añade una o sincroniza tu ordenador.',
    emptyGuest:
      'Aún no hay inmersiones de práctica: guarda una en el Simulador.',
    noMatch: 'Ninguna inmersión coincide. Cambia la búsqueda o los filtros.',
    showAll: 'Ver todas las inmersiones',
    readingOlder: 'Leyendo inmersiones anteriores…',
    totals_one: '{{count}} inmersión, {{time}}',
    totals_other: '{{count}} inmersiones, {{time}}',
    found_one: '{{count}} inmersión encontrada',
    found_other: '{{count}} inmersiones encontradas',
    fields: {
      date: 'Fecha',
      time: 'Hora',
      site: 'Lugar',
      maxDepth: 'Profundidad máxima',
      duration: 'Duración',
      temperature: 'Temperatura del agua',
      visibility: 'Visibilidad',
      gases: 'Gases',
      buddies: 'Compañeros',
      notes: 'Notas',
      photos: 'Fotos',
      position: 'Posición',
      shop: 'Centro de buceo',
      privacy: 'Quién puede ver esta inmersión',
      source: 'Origen',
    },
    sources: {
      manual: 'Manual',
      computer: 'Ordenador',
      simulated: 'Práctica',
    },
    privacy: {
      private: 'Privada',
      followers: 'Seguidores',
      public: 'Pública',
    },
    filters: {
      title: 'Filtros',
      active: 'Filtros ({{number}})',
      any: 'Cualquiera',
      fromDate: 'Fecha inicial',
      toDate: 'Fecha final',
      minDepth: 'Prof. desde',
      maxDepth: 'Prof. hasta',
      gas: 'Gas',
      gases: {
        air: 'Aire',
        nitrox: 'Nitrox',
        trimix: 'Trimix',
        heliox: 'Heliox',
        oxygen: 'Oxígeno',
      },
      datesReversed: 'La fecha final es anterior a la inicial.',
      depthsReversed: 'La segunda profundidad es menor que la primera.',
      apply: 'Aplicar filtros',
      clear: 'Borrar filtros',
    },
    guestOffer: {
      text_one:
        'Guardaste {{count}} inmersión de práctica antes de iniciar sesión. ¿La añades a tu diario?',
      text_other:
        'Guardaste {{count}} inmersiones de práctica antes de iniciar sesión. ¿Las añades a tu diario?',
      accept: 'Añadir a mi diario',
      decline: 'No, gracias',
    },
    editor: {
      newTitle: 'Nueva inmersión',
      editTitle: 'Editar inmersión',
      pickOnMap: 'Elegir en el mapa',
      removePosition: 'Quitar la posición',
      impossibleGas:
        'No se ha guardado nada: un gas tiene una mezcla imposible. Corrígelo o quítalo.',
      addGas: 'Añadir gas',
      removeGas: 'Quitar el gas {{number}}',
      gasesChangeMetrics: 'Las métricas se recalculan con estos gases.',
      buddiesHint: 'Separa los nombres con comas.',
      buddiesLimit:
        'Escribe hasta {{most}} nombres de hasta {{length}} letras cada uno.',
      species: 'Especie',
      rig: 'Equipo fotográfico',
      photoField: 'Foto {{number}}: {{field}}',
    },
    detail: {
      title: 'Inmersión',
      numbered: 'Inmersión {{number}}',
      gone: 'Esta inmersión ya no está en tu diario.',
      shopTagged: 'Etiquetado',
      metrics: 'Métricas',
      avgDepth: 'Profundidad media',
      ascent: 'Velocidad máx. de ascenso',
      perMinute: '{{distance}}/min',
      deco: 'Tiempo de deco',
      ppo2: 'ppO₂ mín. / máx.',
      cns: 'SNC',
      gfEnd: 'GF final',
      basis:
        'Solo para esta inmersión, sin las anteriores. Bühlmann ZHL-16C, GF alto {{gfHigh}}.',
      estimate:
        'Es una estimación: el ordenador no envió gases, así que todo el gas inerte cuenta como nitrógeno.',
      noGases:
        'El ordenador no envió gas ni ppO₂. Edita la inmersión y añade su gas para ver las demás métricas.',
      noSamples:
        'Una inmersión manual no tiene muestras de profundidad, así que no hay gráfica ni métricas.',
      share: 'Compartir en la comunidad',
      delete: 'Eliminar inmersión',
      deleteTitle: '¿Eliminar esta inmersión?',
      deleteText:
        'También se eliminan sus muestras y fotos, y no la recuperarás al sincronizar el ordenador.',
    },
    chart: {
      spoken: 'Gráfica de profundidad: {{duration}}, hasta {{depth}}',
      temperature: 'Temperatura: de {{low}} a {{high}}',
      switch: 'Cambio a {{gas}} en {{time}}, a {{depth}}',
    },
  },
  diveImport: {
    title: 'Importar inmersiones',
    steps: {
      connect: 'Conectar con el ordenador',
      transfer: 'Transferir inmersiones',
      verify: 'Comprobar lo recibido',
    },
    received: 'Inmersiones recibidas: {{received}}',
    receivedOf: 'Inmersiones recibidas: {{received}} de {{expected}}',
    stop: 'Detener',
    finished: 'Importación terminada',
    nothingNew: 'No hay inmersiones nuevas.',
    added_one: '{{count}} inmersión nueva importada.',
    added_other: '{{count}} inmersiones nuevas importadas.',
    kept_one:
      'Se ha conservado {{count}} inmersión. La próxima importación seguirá desde ahí.',
    kept_other:
      'Se han conservado {{count}} inmersiones. La próxima importación seguirá desde ahí.',
    openLogbook: 'Abrir el diario',
    rejected_one: 'No se pudo importar {{count}} inmersión',
    rejected_other: 'No se pudieron importar {{count}} inmersiones',
    rejectedText:
      'Lo que envió el ordenador se conserva en este teléfono, fuera del diario.',
    rejectedMore: 'No aparecen aquí: {{number}}',
    rejectedLine: '{{dive}}: {{reason}}',
    byIndex: 'Registro {{index}}',
    unnamed: 'Un registro',
    faults: {
      index: 'Su número falta o está repetido.',
      start: 'No se puede leer su hora de inicio.',
      samples: 'Sus muestras faltan o están dañadas.',
      timeBackwards: 'Su tiempo va hacia atrás.',
      depth: 'Tiene una profundidad imposible.',
      tooLong: 'Dura más de 48 horas.',
      gases: 'Tiene un gas imposible o desconocido.',
    },
  },
  progress: {
    title: 'Progreso',
    dives: 'Inmersiones',
    bottomTime: 'Tiempo de fondo',
    deepest: 'Mayor profundidad',
    practiceLeftOut: 'Las inmersiones de práctica no cuentan.',
    perMonth: 'Inmersiones por mes',
    earlierYear: 'Año anterior',
    laterYear: 'Año siguiente',
    month_one: '{{month}}: {{count}} inmersión',
    month_other: '{{month}}: {{count}} inmersiones',
    achievements: 'Logros',
    unlocked: 'Conseguido el {{date}}',
    locked: 'Aún sin conseguir',
    share: 'Compartir «{{achievement}}»',
  },
  simulator: {
    title: 'Simulador',
    warning:
      'Solo para explorar los ordenadores. No lo uses para planificar inmersiones reales.',
    computer: 'Ordenador virtual',
    models: {
      handset: 'De muñeca',
      hud: 'Visor HUD',
      rebreather: 'Rebreather',
      other: 'Ordenador de buceo',
    },
    withFirmware: '{{model}} v{{firmware}}',
    settings: 'Cambiar ajustes',
    apply: 'Aplicar ajustes',
    tryProfile: 'Probar un perfil guardado',
    noProfiles:
      'Aún no tienes perfiles guardados. Crea uno en la pestaña Aparatos.',
    moreProfiles: 'Ver más perfiles',
    profileApplied: 'El ordenador virtual usa ahora «{{name}}».',
    profilePartial: 'Este modelo solo admite una parte de «{{name}}».',
    refused: 'Este modelo rechaza esos valores y conserva los que tenía.',
    waypoints: 'Puntos de paso',
    waypointsHint:
      'La inmersión empieza y termina en superficie. Cada punto de paso es una profundidad y el minuto en que la alcanzas.',
    waypointField: 'Punto de paso {{number}}: {{field}}',
    addWaypoint: 'Añadir punto de paso',
    removeWaypoint: 'Quitar el punto de paso {{number}}',
    notLater: 'Debe ser posterior al punto de paso anterior.',
    neverDives: 'Al menos un punto de paso debe estar bajo el agua.',
    fixWaypoints: 'Corrige los puntos de paso para reproducir la inmersión.',
    play: 'Reproducir',
    pause: 'Pausa',
    restart: 'Volver al inicio',
    speed: 'Velocidad',
    times: '{{factor}}×',
    save: 'Guardar como práctica',
    practiceDives: 'Inmersiones de práctica',
    display: {
      depth: 'Profundidad',
      time: 'Tiempo',
      gas: 'Gas',
      ppo2: 'ppO₂',
      noStop: 'Tiempo sin deco',
      ceiling: 'Techo',
      gauge: 'Modo profundímetro',
      cns: 'SNC',
      safetyStop: 'Parada de seguridad: {{time}}',
      noAlarms: 'Sin alarmas',
    },
    alarms: {
      depth: 'Alarma de profundidad',
      time: 'Alarma de tiempo',
      mod: 'Más profundo que la MOD del gas',
      ppo2High: 'ppO₂ demasiado alta',
      ppo2Low: 'ppO₂ demasiado baja',
      ascent: 'Ascenso demasiado rápido',
      ceiling: 'Por encima del techo',
      cns: 'SNC alto',
    },
  },
  gear: {
    add: 'Añadir equipo',
    empty:
      'Aún no hay equipo: añade un artículo para controlar sus revisiones.',
    newTitle: 'Nuevo equipo',
    editTitle: 'Editar equipo',
    types: {
      regulator: 'Regulador',
      bcd: 'Chaleco',
      cylinder: 'Botella',
      computer: 'Ordenador',
      rebreather: 'Rebreather',
      suit: 'Traje',
      light: 'Linterna',
      camera: 'Cámara',
      other: 'Otro',
    },
    fields: {
      type: 'Tipo',
      brand: 'Marca',
      model: 'Modelo',
      serial: 'Número de serie',
      purchasedAt: 'Fecha de compra',
      interval: 'Intervalo de revisión',
      lastServiceAt: 'Última revisión',
      notes: 'Notas',
    },
    serial: 'Número de serie: {{serial}}',
    intervalHint: 'Déjalo vacío si el equipo no necesita revisión.',
    needsDate:
      'Indica la última revisión o la fecha de compra, para contar el intervalo desde ahí.',
    due: 'Toca revisión',
    soon: 'Revisión en breve',
    dueSince: 'Pendiente desde el {{date}}',
    nextService: 'Próxima revisión: {{date}}',
    servicedToday: 'Revisado hoy',
    servicedSpoken: 'Revisado hoy: {{name}}',
    servicedTitle: '¿Registrar una revisión hoy?',
    servicedText: 'La próxima revisión de {{name}} tocará el {{date}}.',
    servicedConfirm: 'Registrar revisión',
    delete: 'Eliminar equipo',
    deleteTitle: '¿Eliminar este artículo?',
    deleteText: 'Se quita de tu equipo, con sus fechas de revisión.',
  },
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
  },
  sync: {
    title: 'Copia y sincronización',
    now: 'Sincronizar ahora',
    upToDate: 'Todo está guardado en el servidor.',
    lastSync: 'Última sincronización',
    waiting_one: '{{count}} cambio espera en este teléfono a ser enviado.',
    waiting_other: '{{count}} cambios esperan en este teléfono a ser enviados.',
    noneWaiting: 'No hay cambios pendientes de envío.',
    parked_one:
      'Se ha rechazado {{count}} cambio, que se queda solo en este teléfono. Edítalo o reinténtalo.',
    parked_other:
      'Se han rechazado {{count}} cambios, que se quedan solo en este teléfono. Edítalos o reinténtalo.',
    item: {
      dive: 'Inmersión: {{name}}',
      photo: 'Foto de una inmersión: {{name}}',
      gear: 'Equipo: {{name}}',
      profile: 'Perfil: {{name}}',
      device: 'Ordenador: {{name}}',
      deleted: 'Una entrada eliminada',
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
    more: 'Ver más',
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
    },
    comment: {
      title: 'Comentarios',
      label: 'Tu comentario',
      send: 'Enviar comentario',
      none: 'Aún no hay comentarios.',
    },
    report: {
      action: 'Denunciar',
      title: 'Denunciar publicación',
      reason: '¿Cuál es el problema?',
      reasons: {
        spam: 'Spam',
        abuse: 'Abuso',
        unsafe: 'Consejo peligroso',
        other: 'Otro motivo',
      },
      text: 'Una publicación denunciada por tres personas se oculta hasta que se revise.',
      send: 'Enviar denuncia',
      sent: 'Gracias. Tu denuncia se ha enviado.',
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
  },
  photos: {
    add: 'Añadir fotos',
    count: 'Fotos: {{total}} de {{max}}',
    photo: 'Foto',
    numbered: 'Foto {{number}} de {{total}}',
    remove: 'Quitar la foto {{number}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    missing: 'Sin cargar',
    full: 'El límite es de {{max}} fotos. Quita una para añadir otra.',
    overLimit_one:
      'El límite es de {{max}} fotos, así que {{count}} no se ha añadido.',
    overLimit_other:
      'El límite es de {{max}} fotos, así que {{count}} no se han añadido.',
    unreadable_one:
      '{{count}} archivo no se pudo leer como foto y no se ha añadido.',
    unreadable_other:
      '{{count}} archivos no se pudieron leer como fotos y no se han añadido.',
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
    permissionDenied:
      'Dive Logging necesita el permiso de Bluetooth para encontrar tus ordenadores de buceo y comunicarse con ellos. Concédelo en los ajustes del sistema.',
    bluetoothOff:
      'El Bluetooth está desactivado. Actívalo para conectar con tus ordenadores de buceo.',
    locationOff:
      'Esta versión de Android solo encuentra aparatos Bluetooth con la Ubicación activada. Actívala y vuelve a intentarlo.',
    bluetoothUnsupported:
      'Este teléfono no tiene Bluetooth LE, así que no puede conectar con un ordenador de buceo.',
    notFound:
      'No se ha encontrado el ordenador. Enciéndelo, activa su Bluetooth y mantenlo cerca del teléfono.',
    busy: 'Hay otra transferencia en curso. Espera a que termine.',
    linkLost:
      'Se ha cortado la conexión con el ordenador. Acércate y vuelve a intentarlo.',
    silent:
      'El ordenador ha dejado de responder. Actívalo y vuelve a intentarlo.',
    garbled:
      'No se ha entendido la respuesta del ordenador. Vuelve a intentarlo y, si sigue pasando, reinicia el ordenador.',
    replyTooLarge:
      'El ordenador ha enviado más de lo que admite la app. Reinícialo y vuelve a intentarlo.',
    wrongComputer:
      'Ha respondido otro ordenador. Mantén el correcto cerca del teléfono y vuelve a intentarlo.',
    storeFailed:
      'El teléfono no ha podido guardar esto. Libera espacio y vuelve a intentarlo.',
    storeTooNew:
      'Tus datos se guardaron con una versión más reciente de Dive Logging. Actualiza la app para abrirlos.',
    recordUnreadable:
      'No se han podido leer algunas entradas guardadas. Se conservan en el teléfono y el resto se ha cargado.',
    recordInvalid:
      'No se ha podido guardar porque un valor está fuera de sus límites.',
    recordDeleted: 'Esto se ha eliminado, quizá en otro teléfono.',
    cancelled: 'Se ha cancelado.',
    unexpected: 'Algo ha fallado. Vuelve a intentarlo.',
    offline: 'Estás sin conexión',
    serverUnreachable:
      'No se ha podido contactar con el servidor. Comprueba tu conexión y vuelve a intentarlo.',
    signedOut:
      'Vuelve a iniciar sesión. Tu diario y los cambios sin enviar se conservan en este teléfono.',
    signInFailed:
      'No se ha aceptado el inicio de sesión. Vuelve a intentarlo o, si es tu primera vez, crea una llave de acceso.',
    signInUnavailable:
      'Esta forma de iniciar sesión no está disponible aquí. Comprueba que tu teléfono tiene bloqueo de pantalla o prueba otra forma.',
    badRequest:
      'El servidor lo ha rechazado porque un valor está fuera de sus límites.',
    tooLarge: 'Esto supera el tamaño que admite el servidor.',
    tooFrequent:
      'Demasiadas acciones seguidas. Espera un minuto y vuelve a intentarlo.',
    forbidden: 'Tu cuenta no tiene permiso para hacer eso.',
    missing: 'Esto ya no está disponible.',
    notAnImage: 'El servidor no ha podido leer esa foto. Elige otra.',
    photosOverLimit:
      'Con las fotos de tu otro teléfono, esta inmersión tiene demasiadas. Quita algunas en cualquiera de los dos y vuelve a intentarlo.',
    notYourPhoto: 'Solo puedes adjuntar tus propias fotos.',
    postGone:
      'Esta publicación se ha eliminado o está oculta hasta que se revise.',
    postEmpty: 'Escribe algo, o añade una foto o una inmersión.',
    diveNotOnServer:
      'La inmersión aún no ha llegado al servidor. Mira el estado de la sincronización en Mi cuenta y vuelve a intentarlo.',
    divePrivate: 'Esta inmersión es privada. Hazla pública para compartirla.',
    spotGone: 'Este punto ya no existe. Elige otro.',
    spotNeeded: 'Elige el punto al que se refiere esta novedad.',
    tooManySpots: 'Has añadido 500 puntos, el máximo por cuenta.',
    personGone: 'Esta cuenta ya no existe.',
    tooManyFollows:
      'Sigues a 5000 cuentas. Deja de seguir una para añadir otra.',
    followingSelf: 'No puedes seguir tu propia cuenta.',
    shopsOnly: 'Solo la cuenta de un centro de buceo puede hacer esto.',
    tipGone: 'Este consejo ya no existe.',
    notRegistered: 'Este ordenador no está registrado a tu nombre.',
    ticketGone: 'Esta solicitud de asistencia ya no existe.',
    photoUnreadable: 'No se ha podido leer esa foto. Elige otra.',
    photoPermission:
      'La app no tiene permiso para abrir tus fotos. Concédelo en los ajustes del sistema.',
  },
  forms: {
    required: 'Rellena este campo.',
    tooLong:
      'Es demasiado largo: {{length}} caracteres, y el máximo es {{max}}.',
    notSaved: 'No se ha guardado nada. Corrige los campos marcados.',
  },
};
