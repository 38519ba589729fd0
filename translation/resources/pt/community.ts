export const community = {
  welcome: {
    tagline:
      'Configure o seu computador, anote os seus mergulhos e conheça outros mergulhadores.',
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
      passkeys: 'Chaves de acesso',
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
  failure: {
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
  },
} as const;
