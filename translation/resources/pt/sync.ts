export const sync = {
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
  failure: {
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
  },
} as const;
