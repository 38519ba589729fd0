export const computers = {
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
  forms: {
    required: 'Rellena este campo.',
    tooLong:
      'Es demasiado largo: {{length}} caracteres, y el máximo es {{max}}.',
    notSaved: 'No se ha guardado nada. Corrige los campos marcados.',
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
    cancelled: 'Se ha cancelado.',
    unexpected: 'Algo ha fallado. Vuelve a intentarlo.',
  },
} as const;
