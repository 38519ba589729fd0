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
      tooPrecise: 'Demasiados decimales. El máximo es {{decimals}}.',
      outOfRange: 'Debe estar entre {{min}} y {{max}}.',
      notPercent: 'Escribe un porcentaje, como 32, y no una fracción.',
    },
    saving: {
      title: 'Aún se está enviando',
      text: 'Salir no lo detendrá. Si falla después de salir, se perderá lo que has introducido.',
      discard: 'Salir de todos modos',
      keep: 'Esperar',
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
      'A esa profundidad, este gas supera su límite de ppO₂ de {{limit}}, así que su MOD sigue en {{mod}}.',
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
      noHelium: 'sin helio',
      modTooDeep: 'MOD demasiado profunda',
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
      noDeepBailout:
        'Ningún bailout llega a {{depth}}. El más profundo, {{gas}}, tiene una MOD de {{mod}}.',
    },
    startGas: 'El ordenador empezará la inmersión con {{gas}}.',
    noHelium: '{{gas}} tiene menos oxígeno que el aire y nada de helio.',
    modTooDeep:
      'El ordenador tiene una MOD de {{mod}} para {{gas}}, que es demasiado rico a más de {{limit}}.',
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
      setpointUpM: 'Profundidad del setpoint alto',
      setpointDownM: 'Profundidad del setpoint bajo',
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
    switchHint:
      'El circuito pasa al alto al bajar y al bajo al subir. Con 0, cambias a mano.',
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
    altitude: 'Altitud',
    altitudeHint:
      'Para un lago de montaña, donde una mezcla pobre es hipóxica hasta más profundidad.',
    full: '{{limit}} gases como máximo',
    nothingToPush: 'Aún no hay nada que enviar. Añade un gas o un ajuste.',
    capturedName: 'De {{name}}',
    gasesNotCaptured: 'Sus gases se omiten porque cambiarían su modo de buceo.',
    capturedUnreached:
      'No se pudo volver a leer el ordenador, así que quizá ya tenga otros valores.',
    captured: 'De {{name}}, tal como se leyó {{ago}}.',
  },
  push: {
    action: 'Enviar',
    actionFor: 'Enviar {{name}}',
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
      fill: 'Nueva carga',
      restore: 'Lo que elegiste',
      units: 'Unidades',
      clock: 'Reloj',
    },
    steps: {
      connect: 'Conectar',
      check: 'Comprobar',
      write: 'Enviar',
      verify: 'Verificar',
    },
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
          'El ordenador rechazó uno de estos valores por estar fuera de su rango, sin decir cuál. No aceptó ninguno.',
        other:
          'El ordenador rechazó el envío («{{refusal}}») y no aceptó nada. Reinícialo y vuelve a intentarlo.',
        value:
          'El ordenador rechazó este valor por estar fuera de su rango y no aceptó nada del envío. Cámbialo y envía de nuevo.',
      },
      mismatch: {
        title: 'No coincide: revisa el ordenador antes de bucear',
        text: 'Tiene algo que no elegiste. Envía de nuevo, deshaz o corrígelo en el ordenador.',
      },
      unconfirmed: {
        title: 'Sin confirmar: revisa el ordenador antes de bucear',
        text: 'El envío empezó, pero no se pudo releer el ordenador. Puede tener los ajustes antiguos o los nuevos. Acércalo y léelo de nuevo.',
      },
      damaged: {
        title: 'Registro perdido: revisa el ordenador antes de bucear',
        text: 'El registro del ordenador en este teléfono se dañó y sus avisos se perdieron. Revisa sus gases y ajustes antes de conservarlos.',
      },
      didNotTake: {
        text: 'Este cambio no se aplicó. Envía de nuevo o ajústalo en el ordenador.',
      },
      changed: {
        title: 'Ya no está como lo elegiste',
        text: 'Restablece tu elección o conserva lo que tiene el ordenador.',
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
    unseen: '{{what}} · {{name}}. Toca para verlo.',
    questions: {
      preview: 'El ordenador se acaba de leer. Esto cambiará:',
      warnings:
        'Con lo que tiene este ordenador hay más avisos. Aún no se ha enviado nada.',
      keepFill: 'Tiene la carga de hoy. Los gases del perfil cambiarían esto:',
    },
    keepFill: 'Conservar la carga',
    replaceFill: 'Usar los gases del perfil',
    modKept:
      '{{gas}} conserva su MOD de {{from}}, aunque el nuevo límite permite {{to}}. Borra esa MOD en los ajustes para obtenerla.',
    again: 'Enviar de nuevo',
    putBack: 'Restablecer',
    sentIsThere: 'Verificado: el ordenador tiene lo que se envió.',
  },
  demo: {
    title: 'Demo: ordenador virtual',
    bluetooth: 'Bluetooth',
    diving: 'Inmersión en curso',
    clockOut: 'Reloj adelantado una hora',
    faults: {
      outOfRange: 'Fuera de alcance',
      vanishAfterWrite: 'Salir de alcance tras el próximo envío',
      ignoreKey: 'Ignorar el O₂ del gas 1',
      correctsOnClose: 'Volver a 21\u00a0% de O₂ en el gas 1 al desconectar',
      forgetsOnClose: 'Olvidar una escritura al desconectar',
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
    scan: {
      hint: 'Enciende tu ordenador de buceo, activa su Bluetooth y mantenlo cerca del teléfono.',
      running: 'Buscando ordenadores…',
      again: 'Buscar de nuevo',
      tapToPair: 'Toca para vincular',
      pairing: 'Emparejando… Acepta la solicitud del teléfono si aparece.',
      paired: 'Ya vinculado',
    },
    openSettings: 'Abrir ajustes del sistema',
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
    nickname: 'Apodo',
    nicknameHint: 'Por ejemplo, Reserva o Muñeca izquierda.',
    nextDive: 'Próxima inmersión',
    computers: 'Ordenadores',
    worn: 'En uso: recibe perfiles y cargas',
    notWorn: 'Sin usar',
    synced: 'sincronizado {{ago}}',
    neverSynced: 'nunca sincronizado',
    editsPending: 'Cambios pendientes',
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
    pairingFailed:
      'El teléfono no ha podido vincularse con el ordenador. Toca el ordenador en «Añadir aparato» y acepta la solicitud de vinculación del teléfono. Si no aparece, olvida antes el ordenador en los ajustes de Bluetooth del teléfono.',
    bondLost:
      'El ordenador ya no reconoce este teléfono. Olvida el ordenador en los ajustes de Bluetooth del teléfono y luego tócalo en «Añadir aparato».',
    silent:
      'El ordenador ha dejado de responder. Actívalo y vuelve a intentarlo. Si el teléfono ha pedido vincularse, toca el ordenador en «Añadir aparato».',
    garbled:
      'No se ha entendido la respuesta del ordenador. Vuelve a intentarlo y, si sigue pasando, reinicia el ordenador.',
    replyTooLarge:
      'El ordenador ha enviado más de lo que admite la app. Reinícialo y vuelve a intentarlo.',
    wrongComputer:
      'Ha respondido otro ordenador. Mantén el correcto cerca del teléfono y vuelve a intentarlo.',
    cancelled: 'Se ha cancelado.',
    unexpected: 'Algo ha fallado. Vuelve a intentarlo.',
    storeFailed:
      'El teléfono no ha podido guardar esto. Libera espacio y vuelve a intentarlo.',
    storeTooNew:
      'Tus datos se guardaron con una versión más reciente de Dive Logging. Actualiza la app para abrirlos.',
    recordUnreadable:
      'No se han podido leer algunos datos de este teléfono. Los que tengan copia en el servidor se restauran cuando hay conexión.',
    recordInvalid:
      'No se ha podido guardar porque un valor está fuera de sus límites.',
    recordDeleted: 'Esto se ha eliminado, quizá en otro teléfono.',
    offline: 'Estás sin conexión',
    serverUnreachable:
      'No se ha podido contactar con el servidor. Comprueba tu conexión y vuelve a intentarlo.',
    signedOut:
      'Vuelve a iniciar sesión. Tu diario y los cambios sin enviar se conservan en este teléfono.',
    missing: 'Esto ya no está disponible.',
    photosOverLimit:
      'Con las fotos de tu otro teléfono, esta inmersión tiene demasiadas. Quita algunas en cualquiera de los dos y vuelve a intentarlo.',
    photoUnreadable: 'No se ha podido leer esa foto. Elige otra.',
    photoPermission:
      'La app no tiene permiso para abrir tus fotos. Concédelo en los ajustes del sistema.',
    photoPending:
      'Esta foto aún está en camino desde el teléfono que la añadió.',
    accountDeleted:
      'La cuenta se eliminó en otro teléfono, así que su diario también se ha borrado de este.',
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
    badRequest:
      'El servidor lo ha rechazado porque un valor está fuera de sus límites.',
    tooLarge: 'Esto supera el tamaño que admite el servidor.',
    tooFrequent:
      'Demasiadas acciones seguidas. Espera un minuto y vuelve a intentarlo.',
    notAnImage: 'El servidor no ha podido leer esa foto. Elige otra.',
    notYourPhoto: 'Solo puedes adjuntar tus propias fotos.',
    quotaExceeded:
      'El almacenamiento de tu cuenta está lleno. Elimina inmersiones o publicaciones para liberar espacio.',
    serverFull:
      'El servidor se ha quedado sin espacio. Vuelve a intentarlo más tarde.',
    gasesConflict:
      'Los gases de un perfil se cambiaron en dos sitios. Se ha conservado el último cambio y el otro está en Perfiles como copia. Revisa ambos antes de enviar.',
  },
  terms: {
    mod: 'La MOD es la profundidad máxima operativa: más abajo, el oxígeno de este gas puede causar convulsiones y podrías ahogarte.',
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
    checkMix: 'Revisa el análisis o introduce el helio.',
    correctMod: 'Corrige la MOD en los ajustes del ordenador.',
  },
  fixes: {
    depth: 'Prever {{depth}}',
    mix: 'Usar {{gas}}',
    clearMod: 'Borrar la MOD',
    moveFirst: 'Empezar con {{gas}}',
    add: 'Añadir {{gas}}',
    mod: 'Poner la MOD en {{mod}}',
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
    now: 'Hasta ahora: {{gas}}',
    carried: 'La llevo',
    addHelium: 'Helio',
    farFromPlan:
      'Se aleja del gas previsto ({{gas}}). Revisa la botella y el análisis.',
    checkAnalysis: 'Revisa el análisis.',
    tooFewSlots:
      '{{name}} solo tiene {{limit}} posiciones de gas, así que no recibe esta carga.',
    otherMode:
      '{{name}} está en un modo de buceo que no corresponde a estos gases, así que no recibe esta carga.',
    unable: '{{name}} no recibe esta carga hasta que se corrijan sus ajustes.',
    alsoGets: 'Además, en {{name}}: {{to}} (antes: {{from}}).',
    alsoOff: 'Además: {{gas}} se desactiva en {{name}}.',
  },
  card: {
    title: 'Ficha de inmersión de {{name}}',
    verdict: {
      verified: 'Verificado',
      changed: 'No es lo que elegiste',
      inDoubt: 'Revisa el ordenador antes de bucear',
      differ: 'Los ordenadores no coinciden',
      missed: 'Un envío no llegó',
      warned: 'Revisa el aviso',
      read: 'Aún sin envíos',
    },
    notRead: 'aún sin leer',
    readJustNow: 'leído ahora mismo',
    read: 'leído {{ago}}',
    water: 'Agua: {{water}}',
    notFromProfile: '{{text}} (no viene de este perfil)',
    units: {
      metric: 'Metros',
      imperial: 'Pies',
    },
    setUnits: {
      metric_one: 'Poner el ordenador en metros',
      metric_other: 'Poner los ordenadores en metros',
      imperial_one: 'Poner el ordenador en pies',
      imperial_other: 'Poner los ordenadores en pies',
    },
    gauge: {
      title: 'Modo profundímetro',
      text: 'No muestra descompresión ni tiempo sin paradas.',
    },
    analysed: {
      today: 'analizado al {{o2}} hoy',
      earlierDay: 'analizado al {{o2}} el {{date}}, no hoy',
      at: 'analizado al {{o2}} a las {{time}}',
      dived: 'analizado al {{o2}} antes de la última inmersión',
    },
    otherGas: '{{name}} tiene {{gas}}, {{other}} tiene {{otherGas}}.',
    gasOff: '{{gas}} está activado en {{on}} y desactivado en {{off}}.',
    has: '{{name}} tiene {{what}}.',
    plan: 'Plan: {{plan}}',
    toDepth: 'hasta {{depth}}',
    atAltitude: 'a {{altitude}} de altitud',
    planEdited: 'El perfil se editó después de enviarlo.',
    correctMod: 'Corregir la MOD en {{name}}',
    clock: {
      wrong: 'Reloj de {{name}}: {{offset}}.',
      fast: '{{time}} de adelanto',
      slow: '{{time}} de retraso',
      right: 'la hora del teléfono',
      set: 'Poner el reloj en hora',
    },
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
    notDate: 'Elige una fecha en el calendario.',
    future: 'Esa fecha está en el futuro.',
    tooEarly: 'El año no puede ser anterior a {{year}}.',
    notTime: 'Elige una hora.',
    choose: 'Elegir',
    clear: 'Borrar «{{label}}»',
  },
  logbook: {
    practice: 'Práctica',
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
      linkedTo: 'Vinculada al punto «{{spot}}»',
      linked: 'Vinculada a un punto de la comunidad',
      unlink: 'Quitar el vínculo con el punto',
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
      basis: 'Bühlmann ZHL-16C, con el GF alto del ordenador ({{gfHigh}}).',
      estimate:
        'Es una estimación: el ordenador no envió gases, así que todo el gas inerte cuenta como nitrógeno.',
      noGases:
        'El ordenador no envió ningún gas válido ni la ppO₂. Edita la inmersión y añade su gas para ver las demás métricas.',
      noSamples:
        'Una inmersión manual no tiene muestras de profundidad, así que no hay gráfica ni métricas.',
      share: 'Compartir en la comunidad',
      delete: 'Eliminar inmersión',
      deleteTitle: '¿Eliminar esta inmersión?',
      deleteText:
        'También se eliminan sus muestras y fotos, y no la recuperarás al sincronizar el ordenador.',
      basisAssumed:
        'Bühlmann ZHL-16C. El ordenador no envió el GF alto, así que se supone {{gfHigh}}.',
      carriedOver:
        'El tiempo de deco, el SNC y el GF final incluyen las inmersiones de las 48 horas anteriores.',
      earlierLeftOut:
        'Una inmersión anterior no tiene muestras o datos de gas y no se cuenta, así que los valores reales son más altos.',
      surfaceInterval: 'Intervalo en superficie',
      noPpo2:
        'El rebreather no registró la ppO₂, así que no se pueden conocer las demás métricas.',
      dropped_one: 'Se descartó {{count}} muestra errónea.',
      dropped_other: 'Se descartaron {{count}} muestras erróneas.',
      pastLimit: {
        maxAscentMpm: 'El ascenso superó los {{limit}}.',
        ppo2Max: 'La ppO₂ superó {{limit}}.',
        cnsPct: 'El SNC supera el {{limit}}.',
        gfEnd:
          'El GF final supera el {{limit}}: más allá del límite del modelo para salir a superficie.',
      },
      sameDive:
        'La entrada del {{start}} es la misma inmersión. Solo cuenta una vez.',
      privacyPending:
        'El nuevo ajuste de privacidad aún no ha llegado al servidor. Hasta entonces, otros pueden seguir viendo esta inmersión.',
    },
    chart: {
      spoken: 'Gráfica de profundidad: {{duration}}, hasta {{depth}}',
      temperature: 'Temperatura: de {{low}} a {{high}}',
      switch: 'Cambio a {{gas}} en {{time}}, a {{depth}}',
    },
    syncComputer: 'Importar del ordenador',
    overlapped: 'Duplicada',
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
      tooLarge: 'Ocupa más de 8 MB.',
    },
    checked: 'Inmersiones releídas: {{checked}}',
    running:
      'El ordenador sigue en inmersión, así que se omitió su última entrada. Importa de nuevo cuando termine la inmersión.',
    readAgain: 'Intentar importar de nuevo',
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
    profileApplied: 'El ordenador virtual usa ahora «{{name}}».',
    profilePartial: 'Este modelo solo admite una parte de «{{name}}».',
    usePlanned: 'Sustituir mis puntos de paso por su inmersión',
    altitude: 'Esta inmersión es a {{altitude}} de altitud.',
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
    profileRefused:
      'Ningún ordenador virtual acepta «{{name}}». Corrige el perfil e inténtalo de nuevo.',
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
    serviceBeforePurchase:
      'La última revisión es anterior a la compra. Si el equipo es de segunda mano, deja vacía la fecha de compra.',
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
    setAside_one:
      '{{count}} entrada se guardó con una versión más reciente de la app. Actualiza la app para verla tal como está ahora.',
    setAside_other:
      '{{count}} entradas se guardaron con una versión más reciente de la app. Actualiza la app para verlas tal como están ahora.',
    conflictCopy:
      'Esta copia conserva los gases que sustituyó un cambio hecho en otro sitio.',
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
    pending: 'En camino',
  },
  welcome: {
    tagline:
      'Configura tu ordenador, registra tus inmersiones y conoce a otros buceadores.',
    linkWaits:
      'Alguien ha compartido gases y ajustes para un ordenador de buceo. Inicia sesión para abrirlos.',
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
      passkey: 'Llave de acceso {{number}}',
      added: 'Añadida: {{date}}',
      used: 'Último uso: {{date}}',
      remove: 'Eliminar la llave de acceso {{number}}',
      removeText:
        'Ya no abrirá tu cuenta. También se cerrará la sesión en tus otros teléfonos.',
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
    dismissed: 'No volverás a ver este consejo.',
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
};
