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
      tooPrecise: 'Demasiados decimales. El máximo es {{decimals}}.',
      outOfRange: 'Debe estar entre {{min}} y {{max}}.',
      notPercent: 'Escribe un porcentaje, como 32, y no una fracción.',
    },
    unsaved: {
      title: '¿Descartar los cambios?',
      text: 'Lo que has introducido aquí no se ha guardado.',
      discard: 'Descartar cambios',
      keep: 'Seguir editando',
    },
    undo: 'Deshacer',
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
    figures: {
      minDepth: 'Prof. mín.',
      ppo2At: 'ppO₂ a {{depth}}',
      end: 'END',
      density: 'Densidad',
      ppo2: 'ppO₂',
      loopEnd: 'END del circuito',
      loopDensity: 'Densidad del circuito',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'La MOD solo se puede ajustar a menos profundidad. Este gas mantiene su MOD de {{mod}}.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: 'a\u00a0{{depth}}',
    start: 'inicio',
    more: 'Helio y función',
    best: 'Ideal: {{gas}}',
    analysedNote:
      'El ordenador recibe {{o2}}. La MOD sale del más rico de los dos valores.',
    marks: {
      modShallow: 'supera su MOD',
      atMod: 'en su MOD',
      ppo2High: 'ppO₂ alta',
      hypoxic: 'hipóxico',
      startGas: 'gas inicial incorrecto',
      diluentRich: 'diluyente rico',
      narcosis: 'narcótico',
      density: 'denso',
      counterdiffusion: 'salto de nitrógeno',
      duplicateGas: 'repetido',
      invalid: 'hay que corregirlo',
    },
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
    settingOrder: '{{name}} ({{value}}) supera a {{upperName}} ({{upper}}).',
    hypoxic: {
      confirm:
        '{{gas}} es hipóxico por encima de {{depth}}, pero la inmersión empieza con él.',
      caution:
        '{{gas}} es hipóxico. Respíralo solo a {{depth}} o a más profundidad.',
    },
    depthGap:
      'Ningún gas de circuito abierto se puede respirar entre {{from}} y {{to}}.',
    noBottomGas:
      'No hay gas de fondo ni diluyente. Añade uno o cambia la función de un gas.',
    noBailout: 'Hay diluyente, pero no bailout. Añade un gas de bailout.',
    diluentRich: {
      confirm:
        '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, así que un lavado no baja el circuito del setpoint de {{limit}}.',
      caution:
        '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, más de {{limit}}, así que lava mal el circuito.',
    },
    setpointOverLimit:
      'El setpoint alto ({{setpoint}}) supera el límite de ppO₂ ({{limit}}). Baja el setpoint.',
    gaugeMode:
      'En modo profundímetro el ordenador no muestra la descompresión. Elige otro modo de buceo, salvo que sea eso lo que quieres.',
    narcosis: '{{gas}} tiene una END de {{end}} a {{depth}}, más de {{limit}}.',
    density:
      '{{gas}} tiene una densidad de {{density}}\u00a0g/L a {{depth}}, más de {{limit}}\u00a0g/L.',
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
        '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, más que los {{limit}} habituales.',
      caution:
        'Un límite de ppO₂ de {{setting}} supera los {{limit}} habituales, así que el ordenador avisará más tarde.',
    },
    thinMargin:
      'Un GF alto de {{gfHigh}} casi no deja margen de descompresión. Los ajustes habituales llegan a {{limit}}.',
    more_one: '(+{{count}} más)',
    more_other: '(+{{count}} más)',
    modShallow: {
      oxygen: '{{gas}} es demasiado rico para {{depth}}. Su MOD es {{mod}}.',
      ownLimit:
        'Los {{depth}} previstos superan la MOD de {{mod}} fijada para {{gas}}.',
      rounding:
        '{{gas}} está dentro de su límite a {{depth}}, pero el ordenador usa metros enteros y avisará desde {{mod}}.',
      switchDepth: 'Usa {{gas}} a {{mod}} o menos.',
    },
    startGas: 'El ordenador empezará la inmersión con {{gas}}.',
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
      gases: 'Gases',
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
    leaveOut: 'Omitir {{name}}',
    pendingOver: 'Pendiente. {{name}} en el ordenador: {{value}}',
    checkedAt:
      'Los gases se comprueban a {{depth}}, la última profundidad prevista enviada a este ordenador.',
    send: 'Enviar al ordenador',
    discard: 'Descartar pendientes',
    discardText:
      'Los cambios sin enviar se descartarán. El ordenador se queda como está.',
    depthUnknown:
      'Ningún perfil ha dado a este ordenador una profundidad prevista, así que no se hacen las comprobaciones que la necesitan.',
    gfPresets: 'Ajustes de GF',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: 'Perfiles',
    empty:
      'Aún no hay perfiles. Un perfil reúne los gases y ajustes de una inmersión, listos para enviar a tu ordenador.',
    create: 'Nuevo perfil',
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
    lastPushed: 'Último envío: {{when}}',
    neverPushed: 'Aún sin envío verificado',
    name: 'Nombre',
    plannedDepth: 'Profundidad prevista',
    noGases: 'Si aquí no hay gases, el ordenador conserva los que tiene.',
    addGas: 'Añadir gas',
    moveUp: 'Mover el gas {{number}} hacia arriba',
    moveDown: 'Mover el gas {{number}} hacia abajo',
    removeGas: 'Quitar el gas {{number}}',
    settingsHint:
      'Solo se envían estos. El ordenador conserva sus otros ajustes.',
    chooseSettings: 'Elegir ajustes',
    saveAndPush: 'Guardar y enviar',
    duplicate: 'Duplicar',
    copyName: '{{name}} (copia)',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteText: 'Los ordenadores que tienen este perfil se quedan como están.',
    deleteConfirm: 'Eliminar perfil',
    autoName: {
      open: '{{gas}} a {{depth}}',
      loop: 'CCR {{gas}} a {{depth}}',
      settings: 'Solo ajustes',
    },
    menu: 'Nombre y acciones',
    nameHint: 'Si lo dejas vacío, sigue al gas y la profundidad: {{name}}',
    share: 'Compartir',
    simulate: 'Probar en el simulador',
    limits: 'Límites',
    noLimits: 'Como en el ordenador',
    limitsHint: 'Un campo vacío conserva el valor del ordenador.',
    otherSettings: 'Otros ajustes ({{number}})',
    removed: 'Se quitó {{gas}}.',
  },
  push: {
    action: 'Enviar',
    actionFor: 'Enviar {{name}}',
    preview: 'El ordenador se acaba de leer. Esto cambiará:',
    nonePaired:
      'El perfil está guardado. Empareja un ordenador y el envío continuará.',
    choose: 'Elige un ordenador',
    toComputers_one: 'Enviar a {{count}} ordenador',
    toComputers_other: 'Enviar a {{count}} ordenadores',
    accept_one: 'Entiendo este aviso y lo acepto',
    accept_other: 'Entiendo estos {{count}} avisos y los acepto',
    notReadYet: 'Este teléfono aún no ha leído el ordenador.',
    willChange: 'Qué cambiará ({{number}})',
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
      undo: 'Deshacer',
      redo: 'Rehacer',
    },
    steps: {
      connect: 'Conectar',
      check: 'Comprobar',
      write: 'Enviar',
      verify: 'Verificar',
    },
    newWarnings:
      'Con lo que tiene este ordenador hay más avisos. Aún no se ha enviado nada.',
    outcomes: {
      verified: {
        title: 'Verificado',
      },
      partly: {
        title: 'Verificado, con diferencias',
      },
      notSent: 'No enviado',
      notApplied: 'No ha cambiado nada',
      refused: {
        title: 'Rechazado',
        range:
          'El ordenador ha rechazado un valor por estar fuera de su rango y conserva lo que tenía. Busca ese valor abajo, cámbialo y vuelve a enviar.',
        other:
          'El ordenador rechazó el envío («{{refusal}}») y conserva lo que tenía. Reinícialo y vuelve a intentarlo.',
      },
      mismatch: {
        title: 'No coincide: revisa el ordenador antes de bucear',
        text: 'Tiene algo que no elegiste. Envía de nuevo, deshaz o corrígelo en el ordenador.',
        didNotTake:
          'Este cambio no se aplicó. Envía de nuevo o ajústalo en el ordenador.',
      },
      unconfirmed: {
        title: 'Sin confirmar: revisa el ordenador antes de bucear',
        text: 'El envío empezó, pero no se pudo releer el ordenador. Puede tener los ajustes antiguos o los nuevos. Acércalo y léelo de nuevo.',
      },
      damaged: {
        title: 'Registro perdido: revisa el ordenador antes de bucear',
        text: 'El registro del ordenador en este teléfono se dañó y sus avisos se perdieron. Revisa sus gases y ajustes antes de conservarlos.',
      },
    },
    reasons: {
      diving:
        'El ordenador indicó una inmersión en curso. Espera a que la termine y vuelve a intentarlo.',
      blocked:
        'Junto con lo que tiene el ordenador, esto incumple una regla. Se queda como está.',
      nothingFits:
        'El perfil no contiene nada que este ordenador admita, así que se queda como está.',
      nothingToSend: 'No quedaba nada por enviar.',
      writeLost:
        'El envío se interrumpió. El ordenador se releyó y conserva lo que tenía.',
      cancelled: 'Se canceló y el ordenador se queda como está.',
      interrupted:
        'La app se cerró antes del envío y el ordenador se queda como está.',
      readyNow:
        'El ordenador no estaba listo. Ahora sí, así que envía de nuevo.',
    },
    changed: 'Qué cambió ({{number}})',
    unchanged: 'Ya tenía todo esto.',
    tally: 'Verificado en {{verified}} de {{total}} ordenadores.',
    analyse:
      'Antes de bucear, analiza cada botella y compara el resultado con el ordenador.',
    undo: 'Deshacer: volver a {{what}}',
    redo: 'Rehacer: {{what}}',
    acceptAndPush: 'Aceptar y enviar',
    confirm: 'Enviar estos cambios',
    dontPush: 'No enviar',
    keepValues: 'Conservar lo que tiene el ordenador',
    attention: 'Revisa: {{names}}.',
    unseen: '{{what}} · {{name}}. Toca para verlo.',
  },
  demo: {
    title: 'Demo: ordenador virtual',
    bluetooth: 'Bluetooth',
    diving: 'Inmersión en curso',
    faults: {
      outOfRange: 'Fuera de alcance',
      vanishAfterWrite: 'Salir de alcance tras el próximo envío',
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
    empty:
      'Aún no hay ningún ordenador vinculado. Añade uno para configurarlo e importar sus inmersiones.',
    add: 'Añadir aparato',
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
      exactly: '«{{name}}» está en este ordenador',
      partly: '«{{name}}» está solo en parte en este ordenador',
      edited: '«{{name}}» se editó después de enviarlo',
      changed: '«{{name}}» se modificó en el ordenador',
      adjusted: '«{{name}}» se ajustó desde este teléfono',
    },
    detailTitle: 'Aparato',
    searching: 'Conectando…',
    reading: 'Leyendo…',
    readAgain: 'Volver a leer',
    diving:
      'Este ordenador indica una inmersión en curso. No se le envía nada hasta que termine.',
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
    lastPush: 'Último envío',
    nickname: 'Apodo',
    nicknameHint: 'Por ejemplo, Reserva o Muñeca izquierda.',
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
  terms: {
    mod: 'La MOD es la profundidad máxima operativa: más abajo, el oxígeno de este gas supera tu límite de ppO₂.',
    ppo2: 'La ppO₂ es la presión del oxígeno que respiras, que sube con la profundidad y, si es excesiva, puede causar convulsiones.',
    minDepth:
      'Por encima de su profundidad mínima, este gas tiene muy poco oxígeno para mantenerte consciente.',
    end: 'La END es la profundidad narcótica equivalente: aquella a la que el aire te aturdiría tanto como este gas.',
    density:
      'La densidad es el peso de un litro del gas en el fondo: cuanto mayor es, más cuesta respirar y más CO₂ se acumula.',
    gf: 'Los factores de gradiente (GF) fijan el margen de descompresión: un GF bajo menor empieza las paradas más hondo, y un GF alto menor las alarga.',
    setpoint:
      'Un setpoint es la ppO₂ que un rebreather mantiene en su circuito: el bajo cerca de la superficie y el alto en el fondo.',
  },
  advice: {
    addHelium: 'Añade helio o quédate a menos profundidad.',
    stayShallower: 'Quédate a menos profundidad.',
    lessOxygen: 'Usa menos oxígeno o menos profundidad.',
    clearMod: 'Borra esa MOD o reduce la profundidad.',
    reorder: 'Baja el primero o sube el segundo.',
    startBreathable:
      'Pon primero un gas de deco que se pueda respirar en superficie.',
    coverGap: 'Añade uno que cubra esas profundidades.',
    bottomFirst: 'Pon primero el gas con el que desciendes.',
    diluentFirst: 'Pon primero el diluyente.',
  },
  fixes: {
    depth: 'Prever {{depth}}',
    mix: 'Usar {{gas}}',
    clearMod: 'Borrar la MOD',
    moveFirst: 'Empezar con {{gas}}',
    add: 'Añadir {{gas}}',
  },
  share: {
    paste: 'Pegar',
    copy: 'Copiar',
    copied: 'Copiado. Pégalo en cualquier chat.',
    failed: 'No se pudo copiar. Muestra el código QR.',
    qrCode: 'Código QR de este perfil',
    hint: 'Tu compañero apunta al código con la cámara del teléfono. No hace falta conexión y tus análisis no se incluyen.',
    opened:
      'Un perfil compartido, aún sin guardar. Analiza tus propias botellas.',
    refused: 'No se abrió ningún perfil',
    faults: {
      noLink:
        'No se encontró ningún enlace de perfil. Copia todo el mensaje y pega de nuevo.',
      cutShort: 'El enlace está cortado. Cópialo entero o pídelo de nuevo.',
      altered:
        'El enlace se alteró por el camino, así que sus gases no son fiables. Pídelo de nuevo.',
      laterVersion:
        'El enlace es de una versión más reciente de Dive Logging. Actualiza la app para abrirlo.',
    },
  },
  fill: {
    title: 'Nueva carga',
    analysed: 'O₂ analizado',
    alsoChanges: 'Esto también cambia',
    updates: 'Actualiza el perfil «{{name}}».',
    creates: 'Se guarda como un perfil nuevo.',
  },
  card: {
    title: 'Ficha de inmersión de {{name}}',
    verdict: {
      verified: 'Verificado',
      changed: 'Cambiado en el ordenador',
      inDoubt: 'Revisa el ordenador antes de bucear',
    },
    notRead: 'aún sin leer',
    readJustNow: 'leído ahora mismo',
    read: 'leído {{ago}}',
    analysedToday: 'analizado al {{o2}} hoy',
    analysedOn: 'analizado al {{o2}} el {{date}}, no hoy',
    water: 'Agua: {{water}}',
    notFromProfile: '{{text}} (no viene de este perfil)',
    units: {
      metric: 'Metros',
      imperial: 'Pies',
    },
    setUnits: {
      metric: 'Poner el ordenador en metros',
      imperial: 'Poner el ordenador en pies',
    },
    differs: 'difiere del otro ordenador',
    gauge: {
      title: 'Modo profundímetro',
      text: 'No muestra descompresión ni tiempo sin paradas.',
    },
  },
} as const;
