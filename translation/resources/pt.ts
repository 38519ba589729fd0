import type {Translation} from '../shape';

export const pt: Translation = {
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
    saving: {
      title: 'Envio em curso',
      text: 'Sair não interrompe o envio. Se o envio falhar depois de sair, perde o que inseriu.',
      discard: 'Sair mesmo assim',
      keep: 'Aguardar',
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
      'Nessa profundidade, este gás passa do limite de ppO₂ de {{limit}}, então a MOD continua em {{mod}}.',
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
      noHelium: 'sem hélio',
      modTooDeep: 'MOD funda demais',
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
      noDeepBailout:
        'Nenhum bailout chega a {{depth}}. O mais fundo, {{gas}}, tem MOD de {{mod}}.',
    },
    startGas: 'O computador começará o mergulho com {{gas}}.',
    noHelium: '{{gas}} tem menos oxigênio que o ar e nenhum hélio.',
    modTooDeep:
      'O computador tem uma MOD de {{mod}} para {{gas}}, que é rico demais além de {{limit}}.',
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
      setpointUpM: 'Profundidade do setpoint alto',
      setpointDownM: 'Profundidade do setpoint baixo',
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
    switchHint:
      'O circuito passa ao alto na descida e ao baixo na subida. Com 0, você troca à mão.',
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
    altitude: 'Altitude',
    altitudeHint:
      'Para um lago de montanha, onde uma mistura pobre é hipóxica até mais fundo.',
    full: 'No máximo {{limit}} gases',
    nothingToPush:
      'Ainda não há nada para enviar. Adicione um gás ou um ajuste.',
    capturedName: 'De {{name}}',
    gasesNotCaptured:
      'Os gases ficam de fora, porque mudariam o modo de mergulho.',
    capturedUnreached:
      'Não foi possível ler o computador de novo, então ele pode ter outros valores agora.',
    captured: 'De {{name}}, conforme a leitura feita {{ago}}.',
  },
  push: {
    action: 'Enviar',
    actionFor: 'Enviar {{name}}',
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
      fill: 'Nova recarga',
      restore: 'O que você escolheu',
      units: 'Unidades',
      clock: 'Relógio',
    },
    steps: {
      connect: 'Conectar',
      check: 'Conferir',
      write: 'Enviar',
      verify: 'Verificar',
    },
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
          'O computador recusou um destes valores por estar fora da sua faixa, sem dizer qual. Ele não aceitou nenhum.',
        other:
          'O computador recusou o envio (“{{refusal}}”) e não aceitou nada. Reinicie-o e tente de novo.',
        value:
          'O computador recusou este valor por estar fora da sua faixa e não aceitou nada do envio. Altere-o e envie de novo.',
      },
      mismatch: {
        title: 'Divergência: confira o computador antes de mergulhar',
        text: 'Ele contém algo que você não escolheu. Envie de novo, desfaça ou corrija no computador.',
      },
      unconfirmed: {
        title: 'Não confirmado: confira o computador antes de mergulhar',
        text: 'O envio começou, mas não foi possível reler o computador. Ele pode ter os ajustes antigos ou os novos. Aproxime-o e leia de novo.',
      },
      damaged: {
        title: 'Registro perdido: confira o computador antes de mergulhar',
        text: 'O registro do computador neste telefone foi danificado e os avisos se perderam. Confira os gases e ajustes antes de mantê-los.',
      },
      didNotTake: {
        text: 'Esta alteração não foi aplicada. Envie de novo ou ajuste no computador.',
      },
      changed: {
        title: 'Não está mais como você escolheu',
        text: 'Restaure a sua escolha ou mantenha o que está no computador.',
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
    unseen: '{{what}} · {{name}}. Toque para ver.',
    questions: {
      preview: 'O computador acabou de ser lido. Isto vai mudar:',
      warnings:
        'Com o que este computador contém há mais avisos. Nada foi enviado ainda.',
      keepFill:
        'Ele está com a recarga de hoje. Os gases do perfil mudariam isto:',
    },
    keepFill: 'Manter a recarga',
    replaceFill: 'Usar os gases do perfil',
    modKept:
      '{{gas}} mantém a MOD de {{from}}, embora o novo limite permita {{to}}. Apague essa MOD nas configurações para obtê-la.',
    again: 'Enviar de novo',
    putBack: 'Restaurar',
    sentIsThere: 'Verificado: o computador tem o que foi enviado.',
  },
  demo: {
    title: 'Demo: computador virtual',
    bluetooth: 'Bluetooth',
    diving: 'Mergulho em curso',
    clockOut: 'Relógio uma hora adiantado',
    faults: {
      outOfRange: 'Fora de alcance',
      vanishAfterWrite: 'Sair do alcance após o próximo envio',
      ignoreKey: 'Ignorar o O₂ do gás 1',
      correctsOnClose: 'Repor o gás 1 em 21% de O₂ ao desconectar',
      forgetsOnClose: 'Esquecer uma gravação ao desconectar',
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
    scan: {
      hint: 'Ative o computador de mergulho, ligue o Bluetooth dele e mantenha-o perto do telefone.',
      running: 'À procura de computadores…',
      again: 'Procurar de novo',
      tapToPair: 'Toque para emparelhar',
      pairing: 'Pareando… Aceite a solicitação do telefone, se aparecer.',
      paired: 'Já emparelhado',
    },
    openSettings: 'Abrir ajustes do sistema',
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
    nickname: 'Apelido',
    nicknameHint: 'Por exemplo, Reserva ou Pulso esquerdo.',
    nextDive: 'Próximo mergulho',
    computers: 'Computadores',
    worn: 'Em uso: recebe perfis e recargas',
    notWorn: 'Fora de uso',
    synced: 'sincronizado {{ago}}',
    neverSynced: 'nunca sincronizado',
    editsPending: 'Alterações pendentes',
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
    pairingFailed:
      'O telefone não conseguiu emparelhar com o computador. Toque no computador em “Adicionar aparelho” e aceite o pedido de emparelhamento do telefone. Se não aparecer, esqueça primeiro o computador nos ajustes de Bluetooth do telefone.',
    bondLost:
      'O computador já não reconhece este telefone. Esqueça o computador nos ajustes de Bluetooth do telefone e depois toque nele em “Adicionar aparelho”.',
    silent:
      'O computador deixou de responder. Ative-o e tente de novo. Se o telefone pediu para emparelhar, toque no computador em “Adicionar aparelho”.',
    garbled:
      'Não foi possível entender a resposta do computador. Tente de novo e, se continuar a acontecer, reinicie o computador.',
    replyTooLarge:
      'O computador enviou mais do que o Dive Logging aceita. Reinicie o computador e tente de novo.',
    wrongComputer:
      'Outro computador respondeu. Mantenha o computador certo perto do telefone e tente de novo.',
    cancelled: 'Foi cancelado.',
    unexpected: 'Ocorreu um erro. Tente de novo.',
    storeFailed:
      'O telefone não conseguiu guardar isto. Abra espaço no armazenamento e tente de novo.',
    storeTooNew:
      'Os seus dados foram guardados por uma versão mais recente do Dive Logging. Atualize-o para abri-los.',
    recordUnreadable:
      'Não foi possível ler alguns dados deste telefone. Os que têm cópia no servidor são restaurados quando houver rede.',
    recordInvalid:
      'Não foi possível guardar, porque um valor está fora dos limites.',
    recordDeleted: 'Isto foi apagado, talvez em outro telefone.',
    offline: 'Sem internet',
    serverUnreachable:
      'Não foi possível chegar ao servidor. Verifique a sua conexão e tente de novo.',
    signedOut:
      'Entre de novo na sua conta. O diário e as alterações não enviadas continuam neste telefone.',
    missing: 'Isto já não está disponível.',
    photosOverLimit:
      'Com as fotos do seu outro telefone, este mergulho tem fotos a mais. Remova algumas num dos dois e tente novamente.',
    photoUnreadable: 'Não foi possível ler essa foto. Escolha outra.',
    photoPermission:
      'O Dive Logging não tem permissão para abrir as suas fotos. Conceda-a nos ajustes do sistema.',
    photoPending:
      'Esta foto ainda está a caminho, vinda do telefone que a adicionou.',
    accountDeleted:
      'A conta foi apagada noutro telefone, por isso o diário também foi removido deste.',
    signInFailed:
      'Esse acesso foi recusado. Tente de novo ou, se for a sua primeira vez, crie uma chave de acesso.',
    signInUnavailable:
      'Esta forma de entrar não está disponível aqui. Confirme que o telefone tem um código de bloqueio ou tente outra forma.',
    forbidden: 'A sua conta não tem permissão para fazer isso.',
    postGone: 'Esta publicação foi apagada ou está oculta.',
    postEmpty: 'Escreva algo, ou adicione uma foto ou um mergulho.',
    diveNotOnServer:
      'O mergulho ainda não chegou ao servidor. Veja o estado da sincronização em Conta e tente de novo.',
    divePrivate:
      'Este mergulho é privado. Torne-o público para compartilhá-lo.',
    spotGone: 'Este ponto já não existe. Escolha outro.',
    spotNeeded: 'Escolha o ponto a que esta novidade se refere.',
    tooManySpots: 'Já adicionou 500 pontos, o máximo por conta.',
    personGone: 'Esta conta não está disponível.',
    tooManyFollows:
      'Já segue 5000 contas. Deixe de seguir uma para adicionar outra.',
    followingSelf: 'Não pode seguir a sua própria conta.',
    shopsOnly: 'Só a conta de um centro de mergulho pode fazer isto.',
    tipGone: 'Esta dica já não existe.',
    notRegistered: 'Este computador não está registrado em seu nome.',
    ticketGone: 'Este pedido de suporte já não existe.',
    ticketClosed: 'Este pedido já não aceita respostas. Envie um novo.',
    commentGone: 'Este comentário foi apagado.',
    spotExists:
      'Já existe um ponto com este nome nesta zona do mapa. Use esse ou escolha outro nome.',
    tooManyBlocks:
      'Já bloqueou 5000 contas. Desbloqueie uma para adicionar outra.',
    suspended:
      'O fabricante suspendeu a sua conta da comunidade. Não pode publicar nem reagir, e os outros não veem o que compartilhou. O diário e os computadores funcionam como antes.',
    unconfirmed:
      'Não houve resposta, por isso talvez já tenha sido enviado. Envie de novo: não aparecerá duas vezes.',
    signInNotAdded: 'Essa forma de entrar não foi adicionada. Tente de novo.',
    passkeyExists:
      'Este gestor de senhas já tem uma chave de acesso da sua conta. Guarde a nova em outro, ou numa chave de segurança.',
    appleIdTaken: 'Este ID Apple pertence a outra conta, ou a sua já tem um.',
    badRequest:
      'O servidor recusou isto, porque um valor está fora dos limites.',
    tooLarge: 'Isto excede o tamanho que o servidor aceita.',
    tooFrequent:
      'Foram muitas ações seguidas. Espere um minuto e tente de novo.',
    notAnImage: 'O servidor não conseguiu ler essa foto. Escolha outra.',
    notYourPhoto: 'Só pode anexar as suas próprias fotos.',
    quotaExceeded:
      'O armazenamento da sua conta está cheio. Apague mergulhos ou publicações para liberar espaço.',
    serverFull: 'O servidor ficou sem espaço. Tente de novo mais tarde.',
    gasesConflict:
      'Os gases de um perfil foram alterados em dois lugares. Ficou a última alteração, e a outra está em Perfis como cópia. Verifique as duas antes de enviar.',
  },
  terms: {
    mod: 'A MOD é a profundidade máxima de operação: mais fundo, o oxigênio deste gás pode causar convulsões, e você pode se afogar.',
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
    checkMix: 'Confira a análise ou informe o hélio.',
    correctMod: 'Corrija a MOD nos ajustes do computador.',
  },
  fixes: {
    depth: 'Prever {{depth}}',
    mix: 'Usar {{gas}}',
    clearMod: 'Apagar a MOD',
    moveFirst: 'Começar com {{gas}}',
    add: 'Adicionar {{gas}}',
    mod: 'Ajustar a MOD para {{mod}}',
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
    now: 'Até agora: {{gas}}',
    carried: 'Levo',
    addHelium: 'Hélio',
    farFromPlan:
      'Está longe do gás planejado ({{gas}}). Confira o cilindro e a análise.',
    checkAnalysis: 'Confira a análise.',
    tooFewSlots:
      '{{name}} só tem {{limit}} posições de gás, então não recebe esta recarga.',
    otherMode:
      '{{name}} está em um modo de mergulho que não serve para estes gases, então não recebe esta recarga.',
    unable:
      '{{name}} não recebe esta recarga até que suas configurações sejam corrigidas.',
    alsoGets: 'Também em {{name}}: {{to}} (antes: {{from}}).',
    alsoOff: 'Também: {{gas}} é desativado em {{name}}.',
  },
  card: {
    title: 'Ficha de mergulho de {{name}}',
    verdict: {
      verified: 'Verificado',
      changed: 'Diferente do que você escolheu',
      inDoubt: 'Confira o computador antes de mergulhar',
      differ: 'Os computadores divergem',
      missed: 'Um envio não chegou',
      warned: 'Confira o aviso',
      read: 'Nada enviado ainda',
    },
    notRead: 'ainda não lido',
    readJustNow: 'lido agora',
    read: 'lido {{ago}}',
    water: 'Água: {{water}}',
    notFromProfile: '{{text}} (não vem deste perfil)',
    units: {
      metric: 'Metros',
      imperial: 'Pés',
    },
    setUnits: {
      metric_one: 'Pôr o computador em metros',
      metric_other: 'Pôr os computadores em metros',
      imperial_one: 'Pôr o computador em pés',
      imperial_other: 'Pôr os computadores em pés',
    },
    gauge: {
      title: 'Modo profundímetro',
      text: 'Não mostra descompressão nem tempo sem paradas.',
    },
    analysed: {
      today: 'analisado a {{o2}} hoje',
      earlierDay: 'analisado a {{o2}} em {{date}}, não hoje',
      at: 'analisado a {{o2}} às {{time}}',
      dived: 'analisado a {{o2}} antes do último mergulho',
    },
    otherGas: '{{name}} tem {{gas}}, {{other}} tem {{otherGas}}.',
    gasOff: '{{gas}} está ativado em {{on}} e desativado em {{off}}.',
    has: '{{name}} tem {{what}}.',
    plan: 'Plano: {{plan}}',
    toDepth: 'até {{depth}}',
    atAltitude: 'a {{altitude}} de altitude',
    planEdited: 'O perfil foi editado depois do envio.',
    correctMod: 'Corrigir a MOD em {{name}}',
    clock: {
      wrong: 'Relógio de {{name}}: {{offset}}.',
      fast: 'adiantado {{time}}',
      slow: 'atrasado {{time}}',
      right: 'a hora do telefone',
      set: 'Acertar o relógio',
    },
  },
  achievements: {
    firstDive: 'Primeiro mergulho',
    dives10: '10 mergulhos',
    dives50: '50 mergulhos',
    dives100: '100 mergulhos',
    deeperThan30m: 'Primeiro mergulho a mais de {{depth}}',
    bottomTime24h: '24 horas de tempo de fundo',
  },
  dateField: {
    notDate: 'Escolha uma data no calendário.',
    future: 'Essa data está no futuro.',
    tooEarly: 'O ano não pode ser anterior a {{year}}.',
    notTime: 'Escolha uma hora.',
    choose: 'Escolher',
    clear: 'Limpar «{{label}}»',
  },
  logbook: {
    practice: 'Treino',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    add: 'Adicionar mergulho',
    search: 'Pesquisar',
    empty:
      'Ainda não há mergulhos – adicione um ou sincronize o seu computador.',
    emptyGuest: 'Ainda não há mergulhos de treino – guarde um no Simulador.',
    noMatch: 'Nenhum mergulho corresponde. Mude a pesquisa ou os filtros.',
    showAll: 'Ver todos os mergulhos',
    readingOlder: 'Lendo mergulhos mais antigos…',
    totals_one: '{{count}} mergulho, {{time}}',
    totals_other: '{{count}} mergulhos, {{time}}',
    found_one: '{{count}} mergulho encontrado',
    found_other: '{{count}} mergulhos encontrados',
    fields: {
      date: 'Data',
      time: 'Hora',
      site: 'Local',
      maxDepth: 'Profundidade máxima',
      duration: 'Duração',
      temperature: 'Temperatura da água',
      visibility: 'Visibilidade',
      gases: 'Gases',
      buddies: 'Companheiros',
      notes: 'Notas',
      photos: 'Fotos',
      position: 'Posição',
      shop: 'Centro de mergulho',
      privacy: 'Quem pode ver este mergulho',
      source: 'Origem',
    },
    sources: {
      manual: 'Manual',
      computer: 'Computador',
      simulated: 'Treino',
    },
    privacy: {
      private: 'Privado',
      followers: 'Seguidores',
      public: 'Público',
    },
    filters: {
      title: 'Filtros',
      active: 'Filtros ({{number}})',
      any: 'Qualquer',
      fromDate: 'Data inicial',
      toDate: 'Data final',
      minDepth: 'Prof. desde',
      maxDepth: 'Prof. até',
      gas: 'Gás',
      gases: {
        air: 'Ar',
        nitrox: 'Nitrox',
        trimix: 'Trimix',
        heliox: 'Heliox',
        oxygen: 'Oxigênio',
      },
      datesReversed: 'A data final é anterior à inicial.',
      depthsReversed: 'A segunda profundidade é menor do que a primeira.',
      apply: 'Aplicar filtros',
      clear: 'Limpar filtros',
    },
    editor: {
      newTitle: 'Novo mergulho',
      editTitle: 'Editar mergulho',
      pickOnMap: 'Escolher no mapa',
      removePosition: 'Remover a posição',
      impossibleGas:
        'Nada foi guardado: um gás tem uma mistura impossível. Corrija-o ou remova-o.',
      addGas: 'Adicionar gás',
      removeGas: 'Remover o gás {{number}}',
      gasesChangeMetrics: 'As métricas são recalculadas com estes gases.',
      buddiesHint: 'Separe os nomes com vírgulas.',
      buddiesLimit: 'Digite até {{most}} nomes de até {{length}} letras cada.',
      species: 'Espécie',
      rig: 'Equipamento fotográfico',
      photoField: 'Foto {{number}}: {{field}}',
      linkedTo: 'Vinculado ao ponto “{{spot}}”',
      linked: 'Vinculado a um ponto da comunidade',
      unlink: 'Remover o vínculo com o ponto',
    },
    detail: {
      title: 'Mergulho',
      numbered: 'Mergulho {{number}}',
      gone: 'Este mergulho já não está no seu diário.',
      shopTagged: 'Marcado',
      metrics: 'Métricas',
      avgDepth: 'Profundidade média',
      ascent: 'Velocidade máx. de subida',
      perMinute: '{{distance}}/min',
      deco: 'Tempo de deco',
      ppo2: 'ppO₂ mín. / máx.',
      cns: 'SNC',
      gfEnd: 'GF final',
      basis: 'Bühlmann ZHL-16C, com o GF alto do computador ({{gfHigh}}).',
      estimate:
        'É uma estimativa: o computador não enviou gases, por isso todo o gás inerte conta como nitrogênio.',
      noGases:
        'O computador não enviou nenhum gás válido nem a ppO₂. Edite o mergulho e adicione o gás para ver as outras métricas.',
      noSamples:
        'Um mergulho manual não tem amostras de profundidade, por isso não há gráfico nem métricas.',
      share: 'Publicar na comunidade',
      delete: 'Apagar mergulho',
      deleteTitle: 'Apagar este mergulho?',
      deleteText:
        'As amostras e as fotos também são apagadas, e sincronizar o computador não traz o mergulho de volta.',
      basisAssumed:
        'Bühlmann ZHL-16C. O computador não enviou o GF alto, por isso supõe-se {{gfHigh}}.',
      carriedOver:
        'O tempo de deco, o SNC e o GF final incluem os mergulhos das 48 horas anteriores.',
      earlierLeftOut:
        'Um mergulho anterior não tem amostras ou dados de gás e não entra na conta, por isso os valores reais são mais altos.',
      surfaceInterval: 'Intervalo de superfície',
      noPpo2:
        'O rebreather não registrou a ppO₂, por isso não é possível saber as outras métricas.',
      dropped_one: '{{count}} amostra com erro foi descartada.',
      dropped_other: '{{count}} amostras com erro foram descartadas.',
      pastLimit: {
        maxAscentMpm: 'A subida passou de {{limit}}.',
        ppo2Max: 'A ppO₂ passou de {{limit}}.',
        cnsPct: 'O SNC passa de {{limit}}.',
        gfEnd:
          'O GF final passa de {{limit}}: além do limite do modelo para emergir.',
      },
      sameDive: 'A entrada de {{start}} é o mesmo mergulho. Conta só uma vez.',
      privacyPending:
        'A nova configuração de privacidade ainda não chegou ao servidor. Até lá, outras pessoas ainda podem ver este mergulho.',
    },
    chart: {
      spoken: 'Gráfico de profundidade: {{duration}}, até {{depth}}',
      temperature: 'Temperatura: de {{low}} a {{high}}',
      switch: 'Troca para {{gas}} aos {{time}}, a {{depth}}',
    },
    syncComputer: 'Importar do computador',
    overlapped: 'Duplicado',
  },
  diveImport: {
    title: 'Importar mergulhos',
    steps: {
      connect: 'Conectar ao computador',
      transfer: 'Transferir mergulhos',
      verify: 'Conferir o que chegou',
    },
    received: 'Mergulhos recebidos: {{received}}',
    receivedOf: 'Mergulhos recebidos: {{received}} de {{expected}}',
    stop: 'Parar',
    finished: 'Importação concluída',
    nothingNew: 'Não há mergulhos novos.',
    added_one: '{{count}} mergulho novo importado.',
    added_other: '{{count}} mergulhos novos importados.',
    kept_one:
      '{{count}} mergulho foi guardado. A próxima importação continua a partir daí.',
    kept_other:
      '{{count}} mergulhos foram guardados. A próxima importação continua a partir daí.',
    openLogbook: 'Abrir o diário',
    rejected_one: 'Não foi possível importar {{count}} mergulho',
    rejected_other: 'Não foi possível importar {{count}} mergulhos',
    rejectedText:
      'O que o computador enviou fica guardado neste telefone, fora do diário.',
    rejectedMore: 'Fora desta lista: {{number}}',
    rejectedLine: '{{dive}}: {{reason}}',
    byIndex: 'Entrada {{index}}',
    unnamed: 'Uma entrada',
    faults: {
      index: 'O número falta ou está repetido.',
      start: 'Não é possível ler a hora de início.',
      samples: 'As amostras faltam ou estão danificadas.',
      timeBackwards: 'O tempo anda para trás.',
      depth: 'Tem uma profundidade impossível.',
      tooLong: 'Dura mais de 48 horas.',
      gases: 'Tem um gás impossível ou desconhecido.',
      tooLarge: 'Tem mais de 8 MB.',
    },
    checked: 'Mergulhos relidos: {{checked}}',
    running:
      'O computador ainda está em mergulho, por isso o último registro ficou de fora. Importe de novo quando o mergulho terminar.',
    readAgain: 'Tentar importar de novo',
  },
  progress: {
    title: 'Progresso',
    dives: 'Mergulhos',
    bottomTime: 'Tempo de fundo',
    deepest: 'Maior profundidade',
    practiceLeftOut: 'Os mergulhos de treino não contam.',
    perMonth: 'Mergulhos por mês',
    earlierYear: 'Ano anterior',
    laterYear: 'Ano seguinte',
    month_one: '{{month}}: {{count}} mergulho',
    month_other: '{{month}}: {{count}} mergulhos',
    achievements: 'Conquistas',
    unlocked: 'Alcançada em {{date}}',
    locked: 'Ainda não alcançada',
    share: 'Publicar “{{achievement}}”',
  },
  simulator: {
    title: 'Simulador',
    warning:
      'Apenas para explorar os computadores. Não use para planejar mergulhos reais.',
    computer: 'Computador virtual',
    models: {
      handset: 'De pulso',
      hud: 'Visor HUD',
      rebreather: 'Rebreather',
      other: 'Computador de mergulho',
    },
    withFirmware: '{{model}} v{{firmware}}',
    settings: 'Alterar ajustes',
    apply: 'Aplicar ajustes',
    tryProfile: 'Testar um perfil guardado',
    noProfiles: 'Ainda não tem perfis guardados. Crie um em Aparelhos.',
    profileApplied: 'O computador virtual agora usa “{{name}}”.',
    profilePartial: 'Este modelo só aceita uma parte de “{{name}}”.',
    usePlanned: 'Substituir os meus pontos pelo mergulho do perfil',
    altitude: 'Este mergulho é a {{altitude}} de altitude.',
    refused: 'Este modelo recusa esses valores e mantém os que tinha.',
    waypoints: 'Pontos de passagem',
    waypointsHint:
      'O mergulho começa e termina na superfície. Cada ponto de passagem é uma profundidade e o minuto em que é atingida.',
    waypointField: 'Ponto de passagem {{number}}: {{field}}',
    addWaypoint: 'Adicionar passagem',
    removeWaypoint: 'Remover o ponto de passagem {{number}}',
    notLater: 'Deve vir depois do ponto de passagem anterior.',
    neverDives: 'Pelo menos um ponto de passagem deve estar debaixo de água.',
    fixWaypoints: 'Corrija os pontos de passagem para reproduzir o mergulho.',
    play: 'Reproduzir',
    pause: 'Pausa',
    restart: 'Voltar ao início',
    speed: 'Velocidade',
    times: '{{factor}}×',
    save: 'Guardar como treino',
    practiceDives: 'Mergulhos de treino',
    display: {
      depth: 'Profundidade',
      time: 'Tempo',
      gas: 'Gás',
      ppo2: 'ppO₂',
      noStop: 'Tempo sem deco',
      ceiling: 'Teto',
      gauge: 'Modo profundímetro',
      cns: 'SNC',
      safetyStop: 'Parada de segurança: {{time}}',
      noAlarms: 'Sem alarmes',
    },
    alarms: {
      depth: 'Alarme de profundidade',
      time: 'Alarme de tempo',
      mod: 'Mais fundo do que a MOD do gás',
      ppo2High: 'ppO₂ alta demais',
      ppo2Low: 'ppO₂ baixa demais',
      ascent: 'Subida rápida demais',
      ceiling: 'Acima do teto',
      cns: 'SNC alto',
    },
    profileRefused:
      'Nenhum computador virtual aceita “{{name}}”. Corrija o perfil e tente de novo.',
  },
  gear: {
    add: 'Adicionar material',
    empty:
      'Ainda não há material – adicione um item para acompanhar as revisões.',
    newTitle: 'Novo material',
    editTitle: 'Editar material',
    types: {
      regulator: 'Regulador',
      bcd: 'Colete',
      cylinder: 'Cilindro',
      computer: 'Computador',
      rebreather: 'Rebreather',
      suit: 'Traje',
      light: 'Lanterna',
      camera: 'Câmara',
      other: 'Outro',
    },
    fields: {
      type: 'Tipo',
      brand: 'Marca',
      model: 'Modelo',
      serial: 'Número de série',
      purchasedAt: 'Data de compra',
      interval: 'Intervalo de revisão',
      lastServiceAt: 'Última revisão',
      notes: 'Notas',
    },
    serial: 'Número de série: {{serial}}',
    intervalHint: 'Deixe em branco se o material não precisar de revisão.',
    needsDate:
      'Indique a última revisão ou a data de compra, para contar o intervalo a partir daí.',
    due: 'Revisão vencida',
    soon: 'Revisão em breve',
    dueSince: 'Vencida desde {{date}}',
    nextService: 'Próxima revisão: {{date}}',
    servicedToday: 'Revisão feita hoje',
    servicedSpoken: 'Revisão feita hoje: {{name}}',
    servicedTitle: 'Anotar uma revisão feita hoje?',
    servicedText: 'A próxima revisão de {{name}} vence em {{date}}.',
    servicedConfirm: 'Anotar revisão',
    delete: 'Apagar material',
    deleteTitle: 'Apagar este item?',
    deleteText: 'O item é removido do seu material, com as datas de revisão.',
    serviceBeforePurchase:
      'A última revisão é anterior à compra. Se o equipamento é usado, deixe a data de compra vazia.',
  },
  sync: {
    title: 'Backup e sincronização',
    now: 'Sincronizar agora',
    upToDate: 'Está tudo guardado no servidor.',
    lastSync: 'Última sincronização',
    waiting_one: '{{count}} alteração aguarda envio neste telefone.',
    waiting_other: '{{count}} alterações aguardam envio neste telefone.',
    noneWaiting: 'Nenhuma alteração aguarda envio.',
    parked_one:
      '{{count}} alteração foi recusada e fica apenas neste telefone. Edite-a ou tente de novo.',
    parked_other:
      '{{count}} alterações foram recusadas e ficam apenas neste telefone. Edite-as ou tente de novo.',
    item: {
      dive: 'Mergulho: {{name}}',
      photo: 'Foto de um mergulho: {{name}}',
      gear: 'Material: {{name}}',
      profile: 'Perfil: {{name}}',
      device: 'Computador: {{name}}',
      deleted: 'Uma entrada apagada',
    },
    setAside_one:
      '{{count}} entrada foi guardada por uma versão mais recente do Dive Logging. Atualize-o para vê-la como está agora.',
    setAside_other:
      '{{count}} entradas foram guardadas por uma versão mais recente do Dive Logging. Atualize-o para vê-las como estão agora.',
    conflictCopy:
      'Esta cópia guarda os gases substituídos por uma alteração feita em outro lugar.',
  },
  photos: {
    add: 'Adicionar fotos',
    count: 'Fotos: {{total}} de {{max}}',
    photo: 'Foto',
    numbered: 'Foto {{number}} de {{total}}',
    remove: 'Remover a foto {{number}}',
    previous: 'Foto anterior',
    next: 'Foto seguinte',
    missing: 'Não carregada',
    full: 'O limite é de {{max}} fotos. Remova uma para adicionar outra.',
    overLimit_one:
      'O limite é de {{max}} fotos, por isso {{count}} não foi adicionada.',
    overLimit_other:
      'O limite é de {{max}} fotos, por isso {{count}} não foram adicionadas.',
    unreadable_one:
      '{{count}} item não pôde ser lido como foto e não foi adicionado.',
    unreadable_other:
      '{{count}} itens não puderam ser lidos como fotos e não foram adicionados.',
    pending: 'A caminho',
  },
  welcome: {
    tagline:
      'Configure o seu computador, anote os seus mergulhos e conheça outros mergulhadores.',
    linkWaits:
      'Alguém partilhou gases e definições para um computador de mergulho. Entre para os abrir.',
    signIn: 'Entrar com chave de acesso',
    register: 'Primeira vez? Crie uma chave de acesso',
    apple: 'Iniciar sessão com a Apple',
    withoutAccount: 'Sem conta',
    dryDiving: 'Testar o mergulho a seco',
    publicPosts: 'Ler publicações públicas',
    practiceDives: 'Os seus mergulhos de treino',
  },
  onboarding: {
    title: 'Os seus dados',
    intro:
      'Outros mergulhadores veem isto na sua página. Pode alterar mais tarde.',
    name: 'Nome público',
    nameMissing: 'Digite o nome que os outros mergulhadores vão ver.',
    level: 'Nível de experiência',
    certCount: 'Número de certificações',
    type: 'Tipo de conta',
    finish: 'Começar o meu diário',
  },
  account: {
    title: 'Conta',
    settings: 'Ajustes',
    edit: 'Editar os seus dados',
    language: 'Idioma',
    languageButton: 'Idioma: {{name}}',
    systemLanguage: 'O do telefone',
    units: 'Unidades',
    metric: 'Métrico (m, °C)',
    imperial: 'Imperial (ft, °F)',
    signOut: 'Sair da conta',
    signOutTitle: 'Sair da conta?',
    signOutText:
      'Vai precisar de internet para voltar a entrar. Até lá, não poderá abrir o diário nem configurar um computador.',
    signOutUnsent_one:
      '{{count}} alteração não chegou ao servidor. Fica apenas neste telefone e será enviada quando voltar a entrar aqui.',
    signOutUnsent_other:
      '{{count}} alterações não chegaram ao servidor. Ficam apenas neste telefone e serão enviadas quando voltar a entrar aqui.',
    delete: 'Apagar conta',
    deleteTitle: 'Apagar a sua conta?',
    deleteText:
      'Os seus mergulhos, fotos, material, perfis e publicações são imediatamente apagados deste telefone e ocultados das outras pessoas. São removidos do servidor no prazo de 30 dias. Não é possível desfazer.',
    deleteConfirm: 'Apagar conta para sempre',
    signIn: {
      title: 'Formas de entrar',
      passkey: 'Chave de acesso {{number}}',
      added: 'Adicionada: {{date}}',
      used: 'Última utilização: {{date}}',
      remove: 'Apagar a chave de acesso {{number}}',
      removeText:
        'Deixa de abrir a sua conta. A sessão também é terminada nos seus outros telemóveis.',
      apple: 'ID Apple',
      linked: 'Associado',
      advice:
        'Adicione uma segunda forma de entrar. Se perder a única que tem, não poderá recuperar o diário.',
      addPasskey: 'Adicionar chave de acesso',
      addApple: 'Adicionar o seu ID Apple',
    },
    links: {
      terms: 'Termos de uso',
      privacy: 'Política de privacidade',
      contact: 'Fale com o fabricante',
      agree: 'Ao começar o seu diário, aceita os termos de uso.',
      unopened: 'Nenhuma app deste telefone abre {{url}}',
    },
  },
  community: {
    diveUnseen:
      'O mergulho desta publicação tem visibilidade restrita ou foi apagado.',
    tabs: {
      label: 'Feed',
      following: 'Seguindo',
      global: 'Global',
      spots: 'Pontos',
      news: 'Notícias',
    },
    empty: {
      following:
        'Ainda não há nada aqui. Abra a página de um mergulhador no feed Global e siga-o.',
      global:
        'Ainda não há publicações. Aqui aparecem relatos, fotos e dicas de mergulhadores.',
      spots:
        'Ainda não há publicações sobre pontos de mergulho. Escolha um ponto ao escrever uma.',
      news: 'Ainda não há notícias do fabricante. Volte mais tarde.',
    },
    guest: 'Entre na sua conta para publicar, dar likes e comentar.',
    seeAll: 'Ver tudo',
    refresh: 'Atualizar',
    trends: 'Com mais mergulhos nos últimos 30 dias',
    diveCount_one: '{{count}} mergulho',
    diveCount_other: '{{count}} mergulhos',
    kind: {
      story: 'Relato',
      tip: 'Dica',
      spot: 'Novidade do ponto',
      news: 'Notícia',
    },
    post: {
      title: 'Publicação',
      maker: 'O fabricante',
      like_one: 'Dar like, {{count}} like',
      like_other: 'Dar like, {{count}} likes',
      unlike_one: 'Retirar o seu like, {{count}} like',
      unlike_other: 'Retirar o seu like, {{count}} likes',
      likes_one: '{{count}} like',
      likes_other: '{{count}} likes',
      comments_one: '{{count}} comentário',
      comments_other: '{{count}} comentários',
      delete: 'Apagar publicação',
      deleteTitle: 'Apagar esta publicação?',
      deleteText:
        'As fotos, os likes e os comentários também são apagados. Um mergulho associado continua no seu diário.',
      hidden:
        'Várias pessoas denunciaram esta publicação. Mais ninguém a vê até o fabricante a analisar.',
    },
    comment: {
      title: 'Comentários',
      label: 'O seu comentário',
      send: 'Enviar comentário',
      none: 'Ainda não há comentários.',
      delete: 'Apagar comentário',
      deleteTitle: 'Apagar este comentário?',
      deleteText: 'Será removido para todos. Não é possível desfazer.',
    },
    report: {
      action: 'Denunciar',
      reason: 'Qual é o problema?',
      reasons: {
        spam: 'Spam',
        abuse: 'Abuso',
        unsafe: 'Conselho perigoso',
        other: 'Outro motivo',
      },
      send: 'Enviar denúncia',
      sent: 'Agradecemos. A sua denúncia foi enviada.',
      post: 'Denunciar publicação',
      hides:
        'Uma publicação denunciada por três pessoas fica oculta até ser analisada.',
      comment: 'Denunciar comentário',
      person: 'Denunciar conta',
      reviewed:
        'O fabricante vai analisar a sua denúncia. A pessoa não saberá quem a enviou.',
      repeated: 'Já tinha feito esta denúncia, por isso ela não conta de novo.',
    },
    composer: {
      open: 'Escrever publicação',
      title: 'Nova publicação',
      kind: 'Tipo de publicação',
      text: 'A sua publicação',
      public:
        'Qualquer pessoa pode ler a sua publicação, mesmo sem entrar numa conta.',
      linkDive: 'Associar mergulho',
      unlinkDive: 'Remover o mergulho',
      noDives: 'O seu diário ainda não tem mergulhos.',
      followersOnly:
        'Este mergulho é para seguidores. As outras pessoas veem a publicação sem ele.',
      publish: 'Publicar',
      privateTitle: 'Tornar este mergulho público?',
      privateText:
        'Este mergulho é privado. Quando for público, qualquer pessoa poderá ver a data, o local, a profundidade, a duração, a temperatura e as fotos. As notas e os companheiros continuam privados.',
      privateConfirm: 'Tornar público e publicar',
    },
    more: 'Ver mais',
  },
  spots: {
    map: 'Mapa de pontos',
    spot: 'Ponto de mergulho',
    none: 'Ainda não há pontos de mergulho. Adicione o primeiro.',
    add: 'Adicionar ponto',
    name: 'Nome',
    narrow: 'Filtrar por nome',
    noMatch: 'Nenhum tem esse nome. Tente com menos letras.',
    position: 'Posição',
    coordinates: '{{latitude}}, {{longitude}}',
    positionNeeded: 'Toque no mapa para marcar a posição.',
    shallowest: 'Profundidade mínima',
    deepest: 'Profundidade máxima',
    depthOrder: 'A profundidade máxima não pode ser menor do que a mínima.',
    description: 'Descrição',
    public: 'Todos os mergulhadores podem ver os pontos que adicionar.',
    depthRange: 'Faixa de profundidade',
    range: '{{from}} a {{to}}',
    dives: 'Mergulhos públicos recentes',
    noDives: 'Ainda não há mergulhos públicos aqui.',
    tips: 'Dicas',
    noTips: 'Ainda não há dicas para este ponto.',
    updates: 'Novidades dos centros',
    noUpdates: 'Nenhum centro publicou novidades ainda.',
    write: 'Publicar sobre este ponto',
    field: {
      spot: {
        choose: 'Escolher um ponto',
        remove: 'Remover o ponto',
        chosen: 'Um ponto escolhido',
        none: 'Ainda não há pontos de mergulho. Adicione o primeiro no Mapa de pontos.',
      },
      shop: {
        choose: 'Marcar um centro',
        remove: 'Remover o centro',
        chosen: 'Um centro marcado',
        none: 'Nenhum centro tem página ainda.',
      },
    },
    edit: 'Editar ponto',
    stories: 'Relatos',
  },
  people: {
    title: 'Página pessoal',
    type: {
      diver: 'Mergulhador',
      photographer: 'Fotógrafo',
      shop: 'Centro de mergulho',
    },
    level: {
      beginner: 'Principiante',
      intermediate: 'Intermediário',
      advanced: 'Avançado',
      technical: 'Técnico',
    },
    certifications: 'Certificações',
    dives: 'Mergulhos',
    sharedDives: 'Mergulhos compartilhados',
    bottomTime: 'Tempo de fundo',
    deepest: 'Maior profundidade',
    followers: 'Seguidores',
    following: 'Seguindo',
    follow: 'Seguir',
    unfollow: 'Deixar de seguir',
    anyoneFollows:
      'Qualquer pessoa pode seguir a sua conta e, assim, ver os mergulhos que compartilha com seguidores. Só os mergulhos privados não são vistos por mais ninguém.',
    noDives: 'Ainda não há mergulhos compartilhados.',
    posts: 'Publicações',
    noPosts: 'Ainda não há publicações.',
    gallery: 'Galeria',
    noPhotos: 'Aqui aparecem as fotos dos mergulhos compartilhados.',
    species: 'Espécie: {{species}}',
    rig: 'Equipamento fotográfico: {{rig}}',
    shop: {
      title: 'Dados do centro',
      edit: 'Editar dados do centro',
      missing:
        'Adicione os dados do seu centro para que apareça no Mapa de pontos.',
      name: 'Nome do centro',
      services: 'Serviços',
      servicesHint: 'Um por linha, como recargas de nitrox ou saídas de barco.',
      servicesFault:
        'Indique até {{most}} serviços, de até {{max}} caracteres cada.',
      website: 'Site',
      websiteFault: 'Digite um endereço web que comece por http ou https.',
      dives: 'Mergulhos com este centro',
      noDives:
        'Este centro ainda não foi marcado em nenhum mergulho compartilhado.',
    },
    hiddenPosts: 'Publicações ocultas',
    block: {
      action: 'Bloquear',
      title: 'Bloquear {{name}}?',
      text: 'As duas contas deixam de se seguir e de ver as páginas, publicações, comentários e mergulhos uma da outra. As publicações ainda podem ser lidas sem entrar numa conta. Pode desbloquear em Perfil.',
      undo: 'Desbloquear',
      list: 'Contas bloqueadas',
      none: 'Não bloqueou ninguém. Para bloquear alguém, abra a página dessa pessoa.',
    },
  },
  tips: {
    title: 'Dicas',
    intro:
      'Escolhidas para o seu nível e os seus últimos dez mergulhos. Não substituem a formação.',
    none: 'Já dispensou todas as dicas do seu nível. As novas vão aparecer aqui.',
    helpful: 'Útil',
    markedHelpful: 'Marcada como útil',
    dismiss: 'Dispensar',
    dismissed: 'Esta dica não volta a aparecer.',
    tag: {
      deep: 'Profundo',
      cold: 'Água fria',
      photo: 'Fotografia',
    },
    text: {
      keepBreathing:
        'Respire devagar e sem parar, e nunca prenda a respiração. O gás expande na subida, sobretudo a pouca profundidade.',
      equaliseEarly:
        'Compense suavemente antes de os ouvidos doerem, desde a superfície. Se não conseguir, suba um pouco e tente de novo. Nunca force e não mergulhe resfriado.',
      buddyCheck:
        'Faça uma verificação mútua com o companheiro antes de cada mergulho: flutuabilidade, lastro, fivelas e gás. Respire algumas vezes olhando para o manômetro. Se o ponteiro cair, a torneira não está totalmente aberta.',
      weightCheck:
        'Com o cilindro quase vazio e sem gás no colete, o lastro deve ser apenas o suficiente para manter a parada de segurança. Anote esse lastro, com o traje e o tipo de água.',
      slowAscent:
        'Não suba mais depressa do que o seu computador permite, faça uma parada de segurança de três a cinco minutos e suba ainda mais devagar daí até a superfície.',
      withinTraining:
        'Não ultrapasse a profundidade para a qual tem formação, mesmo que o guia desça mais. O gás e o tempo sem deco diminuem depressa com a profundidade.',
      shivering:
        'Se tremer de frio ou ficar com os dedos dormentes, termine o mergulho. Mãos frias são lentas com a máscara, com o inflador ou ao soltar o lastro.',
      buoyancyFirst:
        'Só leve uma câmara quando conseguir pairar sem usar as mãos. Nenhuma foto justifica tocar no recife ou perder o companheiro.',
      analyseNitrox:
        'Analise pessoalmente cada cilindro de nitrox, marque-o com a mistura e a profundidade máxima, e configure essa mistura no computador antes de entrar na água.',
      flying:
        'Espere pelo menos 12 horas para voar após um único mergulho sem deco, e pelo menos 18 após vários. Um dia inteiro é melhor, e mergulhos com descompressão exigem ainda mais tempo.',
      markerBuoy:
        'Pratique o lançamento da boia de sinalização em águas calmas e pouco profundas. Mantenha o cabo longe do equipamento e largue a carretilha se ela encravar.',
      ownComputer:
        'Use o seu próprio computador em todos os mergulhos de uma viagem e nunca o divida com ninguém. Em dupla, siga o computador mais conservador.',
      gasAtDepth:
        'A 30 m (100 ft), cada respiração gasta quatro vezes o gás que gasta na superfície. Combine antes uma pressão de retorno e consulte o manômetro com mais frequência à medida que desce.',
      freeFlow:
        'Em água fria, use um regulador certificado para isso. Evite respirar por ele fora da água com temperaturas negativas e não use o inflador enquanto inspira: as duas coisas favorecem o fluxo contínuo.',
      getClose:
        'A água absorve a cor e o contraste, por isso aproxime-se em vez de usar o zoom. Deixe que os animais se aproximem e nunca mova nem encurrale um deles por uma foto.',
      symptoms:
        'Dormência, fraqueza, dor nas articulações, tontura ou erupção na pele após um mergulho podem ser doença descompressiva, seja o que for que o computador tenha mostrado. Respire oxigênio, ligue para os serviços de emergência e não volte à água.',
      reserveForTwo:
        'Calcule o gás de que dois mergulhadores sob stress precisam para chegar à superfície a partir do ponto mais fundo, incluindo as paradas. Comece a subir antes de o manômetro baixar até esse valor.',
      narcosis:
        'A narcose afeta justamente o discernimento que permitiria notá-la. Decida os seus limites na superfície e suba se sentir, ou notar no companheiro, lentidão, ansiedade ou uma euforia estranha.',
      hardWork:
        'Bater as pernas com força em profundidade acumula dióxido de carbono, que agrava a narcose e aumenta o risco de toxicidade do oxigênio. Se ficar ofegante, pare, sinalize, respire fundo e suba para uma profundidade menor.',
      drysuitDrills:
        'Treine, a pouca profundidade, como resolver um inflador de traje seco preso e uma subida com os pés para cima, usando as luvas com que realmente mergulha.',
      warmStops:
        'Estar quente no fundo e frio nas paradas é a pior ordem para a descompressão. Vista-se para o final do mergulho e aumente a margem quando estiver com frio.',
      strobes:
        'Para reduzir o backscatter, afaste os flashes para os lados e para trás da porta da caixa estanque, para que só as bordas dos feixes se cruzem no motivo. Poupe os animais a disparos repetidos.',
      cameraAlarms:
        'Atrás da câmara, os minutos voam. Configure alarmes de profundidade e de tempo, e olhe para o gás, o computador e o companheiro depois de cada motivo.',
      gasSwitch:
        'Em cada troca de gás, leia a profundidade máxima do cilindro, confira a sua própria profundidade, siga a mangueira até o regulador e peça a um companheiro que confirme. Depois, troque o gás no computador.',
      lostGas:
        'Leve planos escritos para a perda de um gás de descompressão e para um mergulho mais fundo ou mais longo do que o previsto, e confirme que o gás do grupo cobre cada um deles.',
      prebreathe:
        'Monte o rebreather seguindo a checklist, faça a pré-respiração vigiando a ppO₂ e saiba sempre qual é a sua ppO₂. Na dúvida, passe para o bailout.',
      gasDensity:
        'Escolha o hélio pela densidade do gás, além da narcose. Procure ficar em 5,2 g/L ou menos no ponto mais fundo e considere 6,2 g/L o limite.',
      hypoxicMix:
        'Uma mistura hipóxica pode causar perda de consciência, sem aviso, perto da superfície. Marque a profundidade mínima dela, e comece e termine o mergulho com um gás respirável na superfície.',
      coldScrubber:
        'O frio, a profundidade e o esforço reduzem a duração do absorvente de CO₂. Siga a duração indicada pelo fabricante para essas condições e nunca estique uma carga para mais um mergulho.',
      stowCamera:
        'Antes das trocas de gás e das subidas, prenda a câmara onde não possa cobrir uma válvula nem um regulador de bailout. Combine de antemão que ela é a primeira coisa a largar.',
    },
  },
  benefits: {
    title: 'Vantagens de cliente',
    none: 'Emparelhe um computador de mergulho enquanto estiver online para registrá-lo.',
    warranty: 'Garantia',
    covered: 'Até {{date}}',
    extended: 'Estendida, até {{date}}',
    ended: 'Terminou em {{date}}',
    waiting: 'Será registrado quando estiver online',
    unknown: 'Aparece quando estiver online',
    notYours: 'Não registrado em seu nome',
    notYoursHint:
      'Este computador está ou esteve registrado numa conta. Se for seu, peça ao fabricante que desvincule o número de série e emparelhe-o de novo.',
    offers: 'Ofertas',
    noOffers: 'Neste momento não há ofertas para os seus computadores.',
    validUntil: 'Válida até {{date}}',
    support: 'Suporte prioritário',
    subject: 'Assunto',
    message: 'Mensagem',
    device: 'Aparelho',
    send: 'Enviar pedido',
    tickets: 'Os seus pedidos',
    noTickets: 'Ainda não pediu suporte.',
    priority: 'Prioritário',
    status: {
      open: 'Aberto',
      answered: 'Respondido',
      closed: 'Fechado',
    },
    answer: 'Resposta do fabricante',
    reply: 'Responder',
    yourReply: 'A sua resposta',
    sendReply: 'Enviar resposta',
  },
  map: {
    label: 'Mapa',
    zoomIn: 'Aproximar',
    zoomOut: 'Afastar',
    group: '{{total}} locais. Aproximar para vê-los',
    listOnly:
      'Esta versão não tem mapa, por isso os locais aparecem numa lista.',
    choose: 'Toque no mapa para definir a posição.',
    chosen: 'Posição: {{latitude}}, {{longitude}}',
    useCentre: 'Usar o centro do mapa',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° O',
  },
};
