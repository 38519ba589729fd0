export const computers = {
  common: {
    appName: 'Dive Logging',
    back: 'Voltar',
    cancel: 'Cancelar',
    close: 'Fechar',
    delete: 'Apagar',
    done: 'Concluir',
    edit: 'Editar',
    labelled: '{{label}}: {{text}}',
    loading: 'Carregando',
    never: 'Nunca',
    notRecorded: 'Sem dados',
    off: 'Desligado',
    on: 'Ligado',
    retry: 'Tentar de novo',
    save: 'Guardar',
    step: 'Passo {{step}} / {{steps}}: {{name}}',
    stoppedAt: 'Parou no passo {{step}} / {{steps}}: {{name}}',
    tabs: {
      logbook: 'Diário',
      devices: 'Aparelhos',
      community: 'Comunidade',
      gear: 'Material',
      account: 'Conta',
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
      empty: 'Digite um número de {{min}} a {{max}}.',
      notNumber: 'Isso não é um número. Digite um de {{min}} a {{max}}.',
      ambiguous:
        'Isso pode ser lido de duas formas. Retire o separador de milhares.',
      wrongUnit: 'Este campo usa outra unidade: de {{min}} a {{max}}.',
      notWhole: 'Digite um número inteiro de {{min}} a {{max}}.',
      notWholePercent:
        'Digite um valor percentual inteiro de {{min}} a {{max}}, como 32.',
      tooPrecise: 'Casas decimais em excesso. O máximo é {{decimals}}.',
      outOfRange: 'Deve estar entre {{min}} e {{max}}.',
    },
    unsaved: {
      title: 'Descartar as alterações?',
      text: 'O que inseriu aqui não foi guardado.',
      discard: 'Descartar alterações',
      keep: 'Continuar a editar',
    },
  },
  forms: {
    required: 'Preencha este campo.',
    tooLong: 'Longo demais: {{length}} caracteres, e o máximo é {{max}}.',
    notSaved: 'Nada foi guardado. Corrija os campos marcados.',
  },
  gas: {
    name: {
      air: 'Ar',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Oxigênio',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Heliox {{o2}}/{{he}}',
    },
    number: 'Gás {{number}}',
    starting: 'Gás 1 · gás inicial',
    field: 'Gás {{number}}: {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'função',
    roles: {
      bottom: 'Fundo',
      deco: 'Deco',
      diluent: 'Diluente',
      bailout: 'Bailout',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    offHolding: 'Desligado ({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: 'MOD a {{limit}}',
      minDepth: 'Prof. mín.',
      ppo2At: 'ppO₂ a {{depth}}',
      end: 'END',
      density: 'Densidade',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: 'Melhor nitrox',
      trimix: 'Melhor trimix',
    },
    noBest: {
      nitrox:
        'Nenhum nitrox serve para {{depth}}, nem mesmo o ar. Tente “Melhor trimix”.',
      trimix:
        'Nenhum trimix serve para {{depth}} dentro dos limites. Escolha uma profundidade menor.',
    },
    limitTooDeep:
      'A MOD só pode ser ajustada para uma profundidade menor. Este gás mantém a MOD de {{mod}}.',
  },
  findings: {
    mixInvalid: {
      o2: 'O O₂ deve ser um valor percentual inteiro de 5 a 100.',
      he: 'O He deve ser um valor percentual inteiro de 0 a 95.',
      sum: 'O₂ e He somam mais de 100%. Reduza um deles.',
    },
    tooManyGases: 'Há mais gases do que os {{limit}} que cabem. Remova um.',
    settingRange:
      '{{name}} tem um valor fora do intervalo permitido. Corrija-o primeiro.',
    settingOrder:
      '{{name}} ({{value}}) é maior do que {{upperName}} ({{upper}}). Reduza o primeiro valor ou aumente o segundo.',
    modShallow: {
      confirm:
        '{{gas}} tem MOD de {{mod}}, menor do que a profundidade prevista de {{depth}}. Use menos oxigênio ou escolha uma profundidade menor.',
      caution: 'Use {{gas}} a {{mod}} ou a menor profundidade.',
    },
    hypoxic: {
      confirm:
        '{{gas}} é hipóxico a menos de {{depth}} de profundidade, mas é o gás inicial. Coloque um gás de viagem em primeiro lugar.',
      caution:
        '{{gas}} é hipóxico. Respire-o apenas a {{depth}} ou a maior profundidade.',
    },
    depthGap:
      'Nenhum gás de circuito aberto pode ser respirado entre {{from}} e {{to}}. Adicione um que cubra essas profundidades.',
    startGas: {
      bottom:
        'O computador vai iniciar o mergulho com {{gas}}. Mova o gás de fundo para o primeiro lugar.',
      diluent:
        'O computador vai iniciar o mergulho com {{gas}}. Mova o diluente para o primeiro lugar.',
    },
    noBottomGas:
      'Não há gás de fundo nem diluente. Adicione um ou mude a função de um gás.',
    noBailout: 'Há diluente, mas não há bailout. Adicione um gás de bailout.',
    diluentRich: {
      confirm:
        '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, por isso um flush de diluente não consegue levar a ppO₂ do circuito abaixo do setpoint de {{limit}}. Use um diluente com menos oxigênio.',
      caution:
        '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, superior a {{limit}}. Um diluente com menos oxigênio torna o flush mais eficaz.',
    },
    setpointOverLimit:
      'O setpoint alto ({{setpoint}}) excede o limite de ppO₂ ({{limit}}). Reduza o setpoint.',
    gaugeMode:
      'No modo profundímetro, o computador não mostra a descompressão. Escolha outro modo de mergulho, a menos que seja essa a intenção.',
    narcosis:
      '{{gas}} tem END de {{end}} a {{depth}}, maior do que {{limit}}. Adicione hélio ou fique a menor profundidade.',
    density:
      '{{gas}} tem densidade de {{density}}\u00a0g/L a {{depth}}, superior a {{limit}}. Adicione hélio ou fique a menor profundidade.',
    counterdiffusion:
      'Na troca de {{from}} para {{gas}}, o nitrogênio sobe {{rise}} pontos e o hélio desce {{fall}}. Alguns mergulhadores adicionam hélio aqui para evitar a contradifusão.',
    duplicateGas:
      '{{gas}} repete o gás {{number}}. Remova-o, a menos que leve os dois.',
    modeUnsupported:
      'Um rebreather não pode funcionar neste modo: {{mode}}. Precisa de circuito fechado, com um diluente.',
    modeConflict: {
      oc: 'O computador ficará em circuito aberto com um diluente ligado. Mude o modo de mergulho ou os gases.',
      ccr: 'O computador ficará em circuito fechado sem diluente. Mude o modo de mergulho ou os gases.',
    },
    startGasOff: 'O gás 1 é o gás inicial e tem de ficar ligado.',
    ppo2High: {
      confirm:
        '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, acima dos {{limit}} habituais. Use menos oxigênio ou menos profundidade.',
      caution:
        'Um limite de ppO₂ de {{setting}} supera os {{limit}} habituais, por isso o computador avisará mais tarde.',
    },
    thinMargin:
      'Um GF alto de {{gfHigh}} quase não deixa margem de descompressão. Os ajustes habituais vão até {{limit}}.',
  },
  settings: {
    title: 'Ajustes do computador',
    groups: {
      units: 'Unidades',
      gradientFactors: 'Fatores de gradiente',
      ppo2Limits: 'Limites de ppO₂',
      alarms: 'Alarmes',
      display: 'Visor',
      salinity: 'Salinidade',
      other: 'Outros',
    },
    names: {
      units: 'Unidades no computador',
      timeFormat: 'Formato da hora',
      diveMode: 'Modo de mergulho',
      gfLow: 'GF baixo',
      gfHigh: 'GF alto',
      lastStopM: 'Última parada',
      ppo2Max: 'ppO₂ máx.',
      ppo2MaxDeco: 'ppO₂ máx. deco',
      ppo2Min: 'ppO₂ mín.',
      setpointLow: 'Setpoint baixo',
      setpointHigh: 'Setpoint alto',
      depthAlarmOn: 'Alarme de profundidade',
      depthAlarmM: 'Profundidade do alarme',
      timeAlarmOn: 'Alarme de tempo',
      timeAlarmMin: 'Tempo do alarme',
      modAlarmOn: 'Alarme de MOD',
      safetyStopMin: 'Parada de segurança',
      brightness: 'Brilho',
      flipScreen: 'Inverter visor',
      alwaysShowPpo2: 'Mostrar sempre a ppO₂',
      sampleIntervalSec: 'Intervalo de amostragem',
      waterType: 'Água',
    },
    options: {
      metric: 'Métrico',
      imperial: 'Imperial',
      '24h': '24 horas',
      '12h': '12 horas',
      oc: 'Circuito aberto',
      ccr: 'Circuito fechado',
      gauge: 'Profundímetro',
      low: 'Baixo',
      medium: 'Médio',
      high: 'Alto',
      fresh: 'Doce',
      en13319: 'EN 13319',
      salt: 'Salgada',
    },
    status: {
      synced: 'Sincronizado',
      pending: 'Pendente',
      sending: 'Enviando',
      failed: 'Falhou',
    },
    gasTable: 'Tabela de gases',
    leaveOut: 'Omitir {{name}}',
    pendingOver: 'Pendente. Última leitura do computador: {{value}}',
    checkedAt:
      'Os gases são conferidos a {{depth}}, a última profundidade prevista enviada a este computador.',
    send: 'Enviar ao computador',
    discard: 'Descartar pendentes',
    discardText:
      'As alterações não enviadas serão descartadas. O computador fica como está.',
  },
  profiles: {
    title: 'Perfis',
    empty:
      'Ainda não há perfis. Um perfil reúne os gases e os ajustes de um mergulho, prontos para enviar ao seu computador.',
    create: 'Novo perfil',
    edit: 'Editar perfil',
    startFrom: 'Começar com',
    starters: {
      blank: 'Em branco',
      air: 'Recreativo com ar',
      nitrox: 'Nitrox',
      trimix: 'Trimix com gases deco',
      rebreather: 'Rebreather com bailout',
    },
    starterHints: {
      blank: 'Sem gases nem ajustes',
      air: 'Um cilindro de ar',
      nitrox: 'Um cilindro de EAN32',
      trimix: 'Trimix 18/45, EAN50 e oxigênio',
      rebreather: 'Um diluente trimix e dois bailouts',
    },
    summary: '{{gases}} · prof. planejada {{depth}}',
    settingsOnly: 'Só ajustes · prof. planejada {{depth}}',
    lastPushed: 'Último envio: {{when}}',
    neverPushed: 'Ainda sem envio verificado',
    redWarnings_one: '{{count}} aviso vermelho',
    redWarnings_other: '{{count}} avisos vermelhos',
    name: 'Nome',
    nameMissing: 'Dê um nome ao perfil.',
    plannedDepth: 'Profundidade prevista',
    gases: 'Gases',
    noGases: 'Sem gases aqui, o computador mantém os que tem.',
    addGas: 'Adicionar gás',
    full: 'Um computador aceita até {{limit}} gases.',
    moveUp: 'Mover o gás {{number}} para cima',
    moveDown: 'Mover o gás {{number}} para baixo',
    removeGas: 'Remover o gás {{number}}',
    chart: {
      planned: 'Profundidade prevista {{depth}}',
      band: '{{gas}} de {{from}} a {{to}}',
      legend:
        'Onde cada gás pode ser respirado, em relação à profundidade prevista de {{depth}}',
    },
    settings: 'Ajustes',
    settingsHint:
      'Só estes são gravados. O computador mantém os outros ajustes.',
    modeFromGases: 'Modo de mergulho, segundo os gases',
    chooseSettings: 'Escolher ajustes',
    saveAndPush: 'Guardar e enviar',
    duplicate: 'Duplicar',
    copyName: '{{name}} (cópia)',
    deleteTitle: 'Apagar “{{name}}”?',
    deleteText: 'Os computadores que têm este perfil ficam como estão.',
    deleteConfirm: 'Apagar perfil',
  },
  push: {
    title: 'Enviar ao computador',
    action: 'Enviar',
    actionFor: 'Enviar {{name}}',
    preview: 'Ver o que o envio altera',
    sheetTitle: 'Enviar “{{name}}”',
    nonePaired:
      'Ainda não há nenhum computador emparelhado. Adicione um para lhe enviar este perfil.',
    choose: 'Escolha um computador',
    toComputers_one: 'Enviar a {{count}} computador',
    toComputers_other: 'Enviar a {{count}} computadores',
    accept_one: 'Compreendo e aceito este aviso',
    accept_other: 'Compreendo e aceito estes {{count}} avisos',
    notReadYet: 'Este telefone ainda não leu o computador.',
    willChange: 'Segundo a última leitura, isto vai mudar:',
    willNotChange: 'Segundo a última leitura, nada vai mudar.',
    was: 'antes: {{value}}',
    holds: 'Tem {{value}}',
    meant: 'deveria ser {{value}}',
    gasesLeftOut: {
      title: 'Gases omitidos',
      text: 'Este computador não tem tabela de gases, por isso não guarda nenhum dos gases.',
    },
    keysLeftOut:
      'Ajustes omitidos, porque este computador não os tem: {{names}}.',
    modLowered:
      '{{gas}} fica com MOD de {{to}} em vez de {{from}}, para respeitar o limite de ppO₂ deste computador.',
    headings: {
      settings: 'Os seus ajustes',
      undo: 'Desfazer última gravação',
    },
    steps: {
      connect: 'Conectar',
      check: 'Conferir',
      write: 'Gravar',
      verify: 'Verificar',
    },
    newWarnings:
      'Com o que este computador contém, surgiram mais avisos. Ainda não foi gravado nada.',
    acceptAndWrite: 'Aceitar e gravar',
    dontWrite: 'Não gravar',
    outcomes: {
      verified: {
        title: 'Verificado',
        text: 'O computador foi relido e contém exatamente o que foi enviado.',
      },
      partly: {
        title: 'Verificado, com diferenças',
        text: 'O computador foi relido e contém tudo o que consegue aceitar.',
      },
      notSent: 'Não enviado',
      notApplied: 'Nada mudou',
      refused: {
        title: 'Recusado',
        range:
          'O computador recusou um valor por estar fora do seu intervalo e mantém o que tinha. Procure esse valor abaixo, altere-o e envie de novo.',
        other:
          'O computador recusou a gravação (“{{refusal}}”) e mantém o que tinha. Reinicie-o e envie de novo.',
      },
      mismatch: {
        title: 'Divergência: confira o computador antes de mergulhar',
        text: 'O computador contém algo diferente do que foi enviado. Envie de novo, desfaça ou corrija no próprio computador.',
      },
      unconfirmed: {
        title: 'Não confirmado: confira o computador antes de mergulhar',
        text: 'A gravação começou, mas não foi possível reler o computador. Ele pode ter a configuração antiga ou a nova. Aproxime-o e leia-o de novo.',
      },
    },
    reasons: {
      diving:
        'O computador indica um mergulho em curso. Espere até que ele encerre o mergulho e envie de novo.',
      blocked:
        'Em conjunto com o que o computador contém, isto viola uma regra. Nada foi gravado.',
      nothingFits:
        'O perfil não contém nada que este computador aceite, por isso ele fica como está.',
      nothingToSend: 'Não restava nada para enviar.',
      writeLost:
        'A gravação foi interrompida. O computador foi relido e mantém o que tinha. Envie de novo.',
      cancelled: 'Foi cancelado antes de qualquer gravação.',
    },
    changed: 'O que mudou',
    unchanged: 'Já continha tudo isto.',
    refusedChanges: 'O que não aceitou',
    tally: 'Verificado em {{verified}} de {{total}} computadores.',
    tallyPartly:
      'Alguns computadores não puderam aceitar tudo. Veja abaixo o que foi omitido.',
    depthUnknown:
      'Nenhum perfil deu a este computador uma profundidade prevista, por isso as verificações que dependem dela não são feitas.',
    analyse:
      'Antes de mergulhar, analise cada cilindro e compare o resultado com o computador.',
    undo: 'Desfazer última gravação',
  },
  demo: {
    title: 'Demo: computador virtual',
    bluetooth: 'Bluetooth',
    diving: 'Mergulho em curso',
    faults: {
      outOfRange: 'Fora de alcance',
      vanishAfterWrite: 'Sair do alcance após a próxima gravação',
      ignoreKey: 'Ignorar o O₂ do gás 1',
      dropAfterDives: 'Cortar a conexão após 2 mergulhos',
    },
    reset: 'Repor ajustes de fábrica',
    more: 'Todos os ajustes e falhas',
    less: 'Ver menos',
  },
  devices: {
    names: {
      handset: 'Computador de pulso {{serial}}',
      hud: 'Visor HUD {{serial}}',
      rebreather: 'Rebreather {{serial}}',
      other: 'Computador de mergulho {{serial}}',
    },
    yours: 'Os seus computadores',
    empty:
      'Ainda não há nenhum computador emparelhado. Adicione um para configurá-lo e importar os mergulhos.',
    add: 'Adicionar aparelho',
    profilesHint: 'Gases e ajustes, conferidos e prontos para enviar',
    simulator: 'Simulador',
    simulatorHint: 'Mergulhe a seco com um computador virtual',
    vitals: 'Bateria {{battery}} · Firmware {{firmware}}',
    scan: {
      hint: 'Ative o computador de mergulho, ligue o Bluetooth dele e mantenha-o perto do telefone.',
      running: 'À procura de computadores…',
      again: 'Procurar de novo',
      tapToPair: 'Toque para emparelhar',
      pairing: 'Emparelhando…',
      paired: 'Já emparelhado',
    },
    openSettings: 'Abrir ajustes do sistema',
    holding: {
      none: 'Não se sabe se contém algum perfil',
      exactly: '“{{name}}” está neste computador',
      partly: '“{{name}}” está só em parte neste computador',
      edited: '“{{name}}” foi editado depois do envio',
      changed: '“{{name}}” foi alterado no computador',
      inDoubt:
        'Confira o computador antes de mergulhar: uma gravação não foi verificada',
    },
    detailTitle: 'Aparelho',
    onIt: 'Neste computador',
    readAt: 'Segundo a leitura de {{when}}',
    searching: 'Conectando…',
    reading: 'Lendo…',
    readAgain: 'Ler de novo',
    diving:
      'Este computador indica um mergulho em curso. Nada é gravado nele até o mergulho terminar.',
    lastWrite: 'Última tentativa de gravação',
    capture: 'Guardar como perfil',
    syncDives: 'Importar mergulhos',
    settings: 'Ajustes',
    settingsPending: 'Ajustes (alterações pendentes)',
    battery: 'Bateria',
    firmware: 'Firmware',
    lastSync: 'Última sincronização',
    remove: 'Remover',
    removeTitle: 'Remover {{name}}?',
    removeText:
      'Os mergulhos continuam no seu diário e o computador fica como está. As alterações não enviadas são descartadas.',
    removeConfirm: 'Remover aparelho',
  },
  failure: {
    permissionDenied:
      'O Dive Logging precisa da permissão de Bluetooth para encontrar os seus computadores de mergulho e comunicar com eles. Conceda-a nos ajustes do sistema.',
    bluetoothOff:
      'O Bluetooth está desligado. Ligue-o para comunicar com os seus computadores de mergulho.',
    locationOff:
      'Esta versão do Android só encontra aparelhos Bluetooth com a Localização ligada. Ligue-a e tente de novo.',
    bluetoothUnsupported:
      'Este telefone não tem Bluetooth LE, por isso não consegue comunicar com um computador de mergulho.',
    notFound:
      'O computador não foi encontrado. Ative-o, ligue o Bluetooth dele e mantenha-o perto do telefone.',
    busy: 'Há outra transferência em curso. Espere que termine.',
    linkLost: 'A conexão com o computador caiu. Aproxime-se e tente de novo.',
    silent: 'O computador deixou de responder. Ative-o e tente de novo.',
    garbled:
      'Não foi possível entender a resposta do computador. Tente de novo e, se continuar a acontecer, reinicie o computador.',
    replyTooLarge:
      'O computador enviou mais do que o Dive Logging aceita. Reinicie o computador e tente de novo.',
    wrongComputer:
      'Outro computador respondeu. Mantenha o computador certo perto do telefone e tente de novo.',
    cancelled: 'Foi cancelado.',
    unexpected: 'Ocorreu um erro. Tente de novo.',
  },
} as const;
