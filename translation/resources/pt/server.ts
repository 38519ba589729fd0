export const server = {
  failure: {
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
  },
} as const;
