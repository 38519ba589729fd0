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
      tooPrecise: 'Casas decimais em excesso. O máximo é {{decimals}}.',
      outOfRange: 'Deve estar entre {{min}} e {{max}}.',
      notPercent: 'Digite uma porcentagem, como 32, e não uma fração.',
    },
    unsaved: {
      title: 'Descartar as alterações?',
      text: 'O que inseriu aqui não foi guardado.',
      discard: 'Descartar alterações',
      keep: 'Continuar a editar',
    },
    undo: 'Desfazer',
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
    figures: {
      minDepth: 'Prof. mín.',
      ppo2At: 'ppO₂ a {{depth}}',
      end: 'END',
      density: 'Densidade',
      ppo2: 'ppO₂',
      loopEnd: 'END do circuito',
      loopDensity: 'Densidade do circuito',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'A MOD só pode ser ajustada para uma profundidade menor. Este gás mantém a MOD de {{mod}}.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: 'a\u00a0{{depth}}',
    start: 'início',
    more: 'Hélio e função',
    best: 'Ideal: {{gas}}',
    analysedNote:
      'O computador recebe {{o2}}. A MOD vem do mais rico dos dois valores.',
    marks: {
      modShallow: 'além da MOD',
      atMod: 'na MOD',
      ppo2High: 'ppO₂ alta',
      hypoxic: 'hipóxico',
      startGas: 'gás inicial errado',
      diluentRich: 'diluente rico',
      narcosis: 'narcótico',
      density: 'denso',
      counterdiffusion: 'salto de nitrogênio',
      duplicateGas: 'repetido',
      invalid: 'precisa de correção',
    },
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
      '{{name}} ({{value}}) está acima de {{upperName}} ({{upper}}).',
    hypoxic: {
      confirm:
        '{{gas}} é hipóxico acima de {{depth}}, mas o mergulho começa com ele.',
      caution:
        '{{gas}} é hipóxico. Respire-o apenas a {{depth}} ou a maior profundidade.',
    },
    depthGap:
      'Nenhum gás de circuito aberto pode ser respirado entre {{from}} e {{to}}.',
    noBottomGas:
      'Não há gás de fundo nem diluente. Adicione um ou mude a função de um gás.',
    noBailout: 'Há diluente, mas não há bailout. Adicione um gás de bailout.',
    diluentRich: {
      confirm:
        '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, por isso uma lavagem não baixa o circuito do setpoint de {{limit}}.',
      caution:
        '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, acima de {{limit}}, por isso lava mal o circuito.',
    },
    setpointOverLimit:
      'O setpoint alto ({{setpoint}}) excede o limite de ppO₂ ({{limit}}). Reduza o setpoint.',
    gaugeMode:
      'No modo profundímetro, o computador não mostra a descompressão. Escolha outro modo de mergulho, a menos que seja essa a intenção.',
    narcosis: '{{gas}} tem END de {{end}} a {{depth}}, acima de {{limit}}.',
    density:
      '{{gas}} tem densidade de {{density}}\u00a0g/L a {{depth}}, acima de {{limit}}\u00a0g/L.',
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
        '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, acima dos {{limit}} habituais.',
      caution:
        'Um limite de ppO₂ de {{setting}} supera os {{limit}} habituais, por isso o computador avisará mais tarde.',
    },
    thinMargin:
      'Um GF alto de {{gfHigh}} quase não deixa margem de descompressão. Os ajustes habituais vão até {{limit}}.',
    more_one: '(+{{count}} outro)',
    more_other: '(+{{count}} outros)',
    modShallow: {
      oxygen: '{{gas}} é rico demais para {{depth}}. A sua MOD é {{mod}}.',
      ownLimit:
        'Os {{depth}} previstos passam da MOD de {{mod}} definida para {{gas}}.',
      rounding:
        '{{gas}} está dentro do limite a {{depth}}, mas o computador usa metros inteiros e avisará a partir de {{mod}}.',
      switchDepth: 'Use {{gas}} a {{mod}} ou menos.',
    },
    startGas: 'O computador começará o mergulho com {{gas}}.',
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
      gases: 'Gases',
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
    leaveOut: 'Omitir {{name}}',
    pendingOver: 'Pendente. {{name}} no computador: {{value}}',
    checkedAt:
      'Os gases são conferidos a {{depth}}, a última profundidade prevista enviada a este computador.',
    send: 'Enviar ao computador',
    discard: 'Descartar pendentes',
    discardText:
      'As alterações não enviadas serão descartadas. O computador fica como está.',
    depthUnknown:
      'Nenhum perfil deu a este computador uma profundidade prevista, por isso as verificações que dependem dela não são feitas.',
    gfPresets: 'Predefinições de GF',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: 'Perfis',
    empty:
      'Ainda não há perfis. Um perfil reúne os gases e os ajustes de um mergulho, prontos para enviar ao seu computador.',
    create: 'Novo perfil',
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
    lastPushed: 'Último envio: {{when}}',
    neverPushed: 'Ainda sem envio verificado',
    name: 'Nome',
    plannedDepth: 'Profundidade prevista',
    noGases: 'Sem gases aqui, o computador mantém os que tem.',
    addGas: 'Adicionar gás',
    moveUp: 'Mover o gás {{number}} para cima',
    moveDown: 'Mover o gás {{number}} para baixo',
    removeGas: 'Remover o gás {{number}}',
    settingsHint:
      'Só estes são enviados. O computador mantém os outros ajustes.',
    chooseSettings: 'Escolher ajustes',
    saveAndPush: 'Guardar e enviar',
    duplicate: 'Duplicar',
    copyName: '{{name}} (cópia)',
    deleteTitle: 'Apagar “{{name}}”?',
    deleteText: 'Os computadores que têm este perfil ficam como estão.',
    deleteConfirm: 'Apagar perfil',
    autoName: {
      open: '{{gas}} a {{depth}}',
      loop: 'CCR {{gas}} a {{depth}}',
      settings: 'Só ajustes',
    },
    menu: 'Nome e ações',
    nameHint: 'Se ficar vazio, segue o gás e a profundidade: {{name}}',
    share: 'Compartilhar',
    simulate: 'Testar no simulador',
    limits: 'Limites',
    noLimits: 'Como no computador',
    limitsHint: 'Um campo vazio mantém o valor do computador.',
    otherSettings: 'Outros ajustes ({{number}})',
    removed: '{{gas}} foi removido.',
  },
  push: {
    action: 'Enviar',
    actionFor: 'Enviar {{name}}',
    preview: 'O computador acabou de ser lido. Isto vai mudar:',
    nonePaired:
      'O perfil está guardado. Pareie um computador e o envio continua.',
    choose: 'Escolha um computador',
    toComputers_one: 'Enviar a {{count}} computador',
    toComputers_other: 'Enviar a {{count}} computadores',
    accept_one: 'Compreendo e aceito este aviso',
    accept_other: 'Compreendo e aceito estes {{count}} avisos',
    notReadYet: 'Este telefone ainda não leu o computador.',
    willChange: 'O que vai mudar ({{number}})',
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
      undo: 'Desfazer',
      redo: 'Refazer',
    },
    steps: {
      connect: 'Conectar',
      check: 'Conferir',
      write: 'Enviar',
      verify: 'Verificar',
    },
    newWarnings:
      'Com o que este computador contém há mais avisos. Nada foi enviado ainda.',
    outcomes: {
      verified: {
        title: 'Verificado',
      },
      partly: {
        title: 'Verificado, com diferenças',
      },
      notSent: 'Não enviado',
      notApplied: 'Nada mudou',
      refused: {
        title: 'Recusado',
        range:
          'O computador recusou um valor por estar fora do seu intervalo e mantém o que tinha. Procure esse valor abaixo, altere-o e envie de novo.',
        other:
          'O computador recusou o envio (“{{refusal}}”) e mantém o que tinha. Reinicie-o e tente de novo.',
      },
      mismatch: {
        title: 'Divergência: confira o computador antes de mergulhar',
        text: 'Ele contém algo que você não escolheu. Envie de novo, desfaça ou corrija no computador.',
        didNotTake:
          'Esta alteração não foi aplicada. Envie de novo ou ajuste no computador.',
      },
      unconfirmed: {
        title: 'Não confirmado: confira o computador antes de mergulhar',
        text: 'O envio começou, mas não foi possível reler o computador. Ele pode ter os ajustes antigos ou os novos. Aproxime-o e leia de novo.',
      },
      damaged: {
        title: 'Registro perdido: confira o computador antes de mergulhar',
        text: 'O registro do computador neste telefone foi danificado e os avisos se perderam. Confira os gases e ajustes antes de mantê-los.',
      },
    },
    reasons: {
      diving:
        'O computador indicou um mergulho em andamento. Espere que ele o encerre e tente de novo.',
      blocked:
        'Junto com o que o computador contém, isto quebra uma regra. Ele fica como está.',
      nothingFits:
        'O perfil não contém nada que este computador aceite, por isso ele fica como está.',
      nothingToSend: 'Não restava nada para enviar.',
      writeLost:
        'O envio foi interrompido. O computador foi relido e mantém o que tinha.',
      cancelled: 'Foi cancelado e o computador fica como está.',
      interrupted:
        'O app foi fechado antes do envio e o computador fica como está.',
      readyNow:
        'O computador não estava pronto. Agora está, então envie de novo.',
    },
    changed: 'O que mudou ({{number}})',
    unchanged: 'Já continha tudo isto.',
    tally: 'Verificado em {{verified}} de {{total}} computadores.',
    analyse:
      'Antes de mergulhar, analise cada cilindro e compare o resultado com o computador.',
    undo: 'Desfazer: voltar a {{what}}',
    redo: 'Refazer: {{what}}',
    acceptAndPush: 'Aceitar e enviar',
    confirm: 'Enviar estas alterações',
    dontPush: 'Não enviar',
    keepValues: 'Manter o que está no computador',
    attention: 'Confira: {{names}}.',
    unseen: '{{what}} · {{name}}. Toque para ver.',
  },
  demo: {
    title: 'Demo: computador virtual',
    bluetooth: 'Bluetooth',
    diving: 'Mergulho em curso',
    faults: {
      outOfRange: 'Fora de alcance',
      vanishAfterWrite: 'Sair do alcance após o próximo envio',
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
    empty:
      'Ainda não há nenhum computador emparelhado. Adicione um para configurá-lo e importar os mergulhos.',
    add: 'Adicionar aparelho',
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
      exactly: '“{{name}}” está neste computador',
      partly: '“{{name}}” está só em parte neste computador',
      edited: '“{{name}}” foi editado depois do envio',
      changed: '“{{name}}” foi alterado no computador',
      adjusted: '“{{name}}” foi ajustado neste telefone',
    },
    detailTitle: 'Aparelho',
    searching: 'Conectando…',
    reading: 'Lendo…',
    readAgain: 'Ler de novo',
    diving:
      'Este computador indica um mergulho em andamento. Nada é enviado até o mergulho terminar.',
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
    lastPush: 'Último envio',
    nickname: 'Apelido',
    nicknameHint: 'Por exemplo, Reserva ou Pulso esquerdo.',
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
  terms: {
    mod: 'A MOD é a profundidade máxima de operação: mais fundo, o oxigênio deste gás passa do seu limite de ppO₂.',
    ppo2: 'A ppO₂ é a pressão do oxigênio que você respira, que sobe com a profundidade e, alta demais, pode causar convulsões.',
    minDepth:
      'Acima da profundidade mínima, este gás tem pouco oxigênio para manter você consciente.',
    end: 'A END é a profundidade narcótica equivalente: aquela em que o ar afetaria a mente tanto quanto este gás.',
    density:
      'A densidade é o peso de um litro do gás no fundo: quanto maior, mais difícil respirar e mais CO₂ se acumula.',
    gf: 'Os fatores de gradiente (GF) definem a margem de descompressão: um GF baixo menor começa as paradas mais fundo, e um GF alto menor as prolonga.',
    setpoint:
      'Um setpoint é a ppO₂ que um rebreather mantém no circuito: o baixo perto da superfície e o alto no fundo.',
  },
  advice: {
    addHelium: 'Acrescente hélio ou fique mais raso.',
    stayShallower: 'Fique mais raso.',
    lessOxygen: 'Use menos oxigênio ou menos profundidade.',
    clearMod: 'Apague essa MOD ou reduza a profundidade.',
    reorder: 'Baixe o primeiro ou aumente o segundo.',
    startBreathable: 'Ponha primeiro um gás de deco respirável na superfície.',
    coverGap: 'Acrescente um que cubra essas profundidades.',
    bottomFirst: 'Ponha primeiro o gás da descida.',
    diluentFirst: 'Ponha o diluente primeiro.',
  },
  fixes: {
    depth: 'Prever {{depth}}',
    mix: 'Usar {{gas}}',
    clearMod: 'Apagar a MOD',
    moveFirst: 'Começar com {{gas}}',
    add: 'Adicionar {{gas}}',
  },
  share: {
    paste: 'Colar',
    copy: 'Copiar',
    copied: 'Copiado. Cole em qualquer conversa.',
    failed: 'Não foi possível copiar. Mostre o código QR.',
    qrCode: 'Código QR deste perfil',
    hint: 'O seu dupla aponta a câmera do telefone para o código. Não precisa de conexão, e as suas análises ficam de fora.',
    opened:
      'Um perfil compartilhado, ainda não guardado. Analise os seus cilindros.',
    refused: 'Nenhum perfil foi aberto',
    faults: {
      noLink:
        'Nenhum link de perfil foi encontrado. Copie a mensagem inteira e cole de novo.',
      cutShort: 'O link está cortado. Copie-o inteiro ou peça de novo.',
      altered:
        'O link foi alterado no caminho, por isso os gases não são confiáveis. Peça de novo.',
      laterVersion:
        'O link é de uma versão mais recente do Dive Logging. Atualize o app para abri-lo.',
    },
  },
  fill: {
    title: 'Nova recarga',
    analysed: 'O₂ analisado',
    alsoChanges: 'Isto também muda',
    updates: 'Atualiza o perfil “{{name}}”.',
    creates: 'Guardado como um novo perfil.',
  },
  card: {
    title: 'Ficha de mergulho de {{name}}',
    verdict: {
      verified: 'Verificado',
      changed: 'Alterado no computador',
      inDoubt: 'Confira o computador antes de mergulhar',
    },
    notRead: 'ainda não lido',
    readJustNow: 'lido agora',
    read: 'lido {{ago}}',
    analysedToday: 'analisado a {{o2}} hoje',
    analysedOn: 'analisado a {{o2}} em {{date}}, não hoje',
    water: 'Água: {{water}}',
    notFromProfile: '{{text}} (não vem deste perfil)',
    units: {
      metric: 'Metros',
      imperial: 'Pés',
    },
    setUnits: {
      metric: 'Pôr o computador em metros',
      imperial: 'Pôr o computador em pés',
    },
    differs: 'difere do outro computador',
    gauge: {
      title: 'Modo profundímetro',
      text: 'Não mostra descompressão nem tempo sem paradas.',
    },
  },
} as const;
