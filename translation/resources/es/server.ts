export const server = {
  failure: {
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
  },
} as const;
