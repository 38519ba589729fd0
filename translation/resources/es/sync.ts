export const sync = {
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
  failure: {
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
  },
} as const;
