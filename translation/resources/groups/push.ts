import type {AnyWording} from '../../wording';

export const en = {
  action: 'Push',
  actionFor: 'Push {{name}}',
  nonePaired: 'The profile is saved. Pair a computer, and the push goes on.',
  choose: 'Choose a computer',
  toComputers_one: 'Push to {{count}} computer',
  toComputers_other: 'Push to {{count}} computers',
  accept_one: 'I understand this warning and accept it',
  accept_other: 'I understand these {{count}} warnings and accept them',
  notReadYet: 'This phone has not read the computer yet.',
  willChange: 'What will change ({{number}})',
  willNotChange: 'Going by its last reading, nothing will change.',
  was: 'was {{value}}',
  holds: 'Holds {{value}}',
  meant: 'should be {{value}}',
  gasesLeftOut: {
    title: 'Gases left out',
    text: 'This computer has no gas table, so it holds none of the gases.',
  },
  keysLeftOut: 'Left out, because this computer lacks them: {{names}}.',
  modLowered:
    '{{gas}} gets a MOD of {{to}} instead of {{from}}, to fit this computer’s ppO₂ limit.',
  headings: {
    settings: 'Your settings',
    undo: 'Undo',
    redo: 'Redo',
    fill: 'New fill',
    restore: 'What you chose',
    units: 'Units',
    clock: 'Clock',
  },
  steps: {
    connect: 'Connect',
    check: 'Check',
    write: 'Push',
    verify: 'Verify',
  },
  outcomes: {
    verified: {
      title: 'Verified',
    },
    partly: {
      title: 'Verified, with differences',
    },
    notSent: 'Not sent',
    notApplied: 'Nothing changed',
    refused: {
      title: 'Refused',
      range:
        'The computer refused one of these values as out of its range, and does not say which. It holds what it held before.',
      other:
        'The computer refused the push (“{{refusal}}”), and holds what it held before. Restart it and try again.',
      value:
        'The computer refused this value as out of its range, and holds what it held before. Change it and send again.',
    },
    mismatch: {
      title: 'Mismatch: check the computer before diving',
      text: 'It holds something that you did not choose. Push again, undo, or correct it on the computer.',
    },
    unconfirmed: {
      title: 'Unconfirmed: check the computer before diving',
      text: 'The push began, but the computer could not be read back. It may hold the old set-up or the new one. Bring it near and read it again.',
    },
    damaged: {
      title: 'Record lost: check the computer before diving',
      text: 'This phone’s record of the computer was damaged, and any warning in it is lost. Check its gases and settings before you keep them.',
    },
    didNotTake: {
      text: 'This change did not take. Push again, or set it on the computer.',
    },
    changed: {
      title: 'No longer as you chose',
      text: 'Put your choice back, or keep what the computer holds.',
    },
  },
  reasons: {
    diving:
      'The computer reported a dive in progress. Wait until it has ended the dive, then try again.',
    blocked:
      'Together with what the computer holds, this breaks a rule. It stays as it is.',
    nothingFits:
      'The profile holds nothing that this computer can take, so it stays as it is.',
    nothingToSend: 'There was nothing left to send.',
    writeLost:
      'The push was interrupted. The computer was read again and holds what it held before.',
    cancelled: 'It was cancelled, and the computer stays as it is.',
    interrupted:
      'The app was closed before the push, and the computer stays as it is.',
    readyNow: 'The computer was not ready then. It is now, so push again.',
  },
  changed: 'What changed ({{number}})',
  unchanged: 'It held all of this already.',
  tally: 'Verified on {{verified}} of {{total}} computers.',
  analyse:
    'Before you dive, analyse every cylinder and compare it with the computer.',
  undo: 'Undo: back to {{what}}',
  redo: 'Redo: {{what}}',
  acceptAndPush: 'Accept and push',
  confirm: 'Push these changes',
  dontPush: 'Don’t push',
  keepValues: 'Keep what the computer holds',
  unseen: '{{what}} · {{name}}. Tap to see it.',
  questions: {
    preview: 'The computer was just read. This will change:',
    warnings:
      'With what this computer holds, there are more warnings. Nothing has been pushed yet.',
    keepFill:
      'It holds today’s fill. The profile’s own gases would change this:',
  },
  keepFill: 'Keep the fill',
  replaceFill: 'Use the profile’s gases',
  modKept:
    '{{gas}} keeps its MOD of {{from}}, though the new limit allows {{to}}. Clear that MOD in Settings to get it.',
  again: 'Push again',
  putBack: 'Put back',
  sentIsThere: 'Verified: the computer holds what was sent.',
} as const;

export const fr: AnyWording<typeof en> = {
  action: 'Envoyer',
  actionFor: 'Envoyer {{name}}',
  nonePaired:
    'Le profil est enregistré. Associez un ordinateur et l’envoi continuera.',
  choose: 'Choisir un ordinateur',
  toComputers_one: 'Envoyer à {{count}} ordinateur',
  toComputers_other: 'Envoyer à {{count}} ordinateurs',
  accept_one: 'Je comprends cet avertissement et je l’accepte',
  accept_other: 'Je comprends ces {{count}} avertissements et je les accepte',
  notReadYet: 'Ce téléphone n’a pas encore lu l’ordinateur.',
  willChange: 'Ce qui va changer ({{number}})',
  willNotChange: 'D’après la dernière lecture, rien ne changera.',
  was: 'avant\u00a0: {{value}}',
  holds: 'Contient {{value}}',
  meant: 'devrait être {{value}}',
  gasesLeftOut: {
    title: 'Gaz non envoyés',
    text: 'Cet ordinateur n’a pas de liste des gaz\u00a0: il ne contient donc aucun des gaz.',
  },
  keysLeftOut:
    'Réglages non envoyés, car absents de cet ordinateur\u00a0: {{names}}.',
  modLowered:
    '{{gas}} reçoit une MOD de {{to}} au lieu de {{from}}, pour respecter la limite de ppO₂ de cet ordinateur.',
  headings: {
    settings: 'Vos réglages',
    undo: 'Annulation',
    redo: 'Rétablissement',
    fill: 'Nouveau gonflage',
    restore: 'Vos choix',
    units: 'Unités',
    clock: 'Horloge',
  },
  steps: {
    connect: 'Connexion',
    check: 'Contrôle',
    write: 'Envoi',
    verify: 'Vérification',
  },
  outcomes: {
    verified: {
      title: 'Vérifié',
    },
    partly: {
      title: 'Vérifié, avec des différences',
    },
    notSent: 'Non envoyé',
    notApplied: 'Rien n’a changé',
    refused: {
      title: 'Refusé',
      range:
        'L’ordinateur a refusé l’une de ces valeurs, hors de sa plage, sans dire laquelle. Il garde ses anciennes valeurs.',
      other:
        'L’ordinateur a refusé l’envoi («\u00a0{{refusal}}\u00a0») et garde ses valeurs. Redémarrez-le et réessayez.',
      value:
        'L’ordinateur a refusé cette valeur, hors de sa plage, et garde ses anciennes valeurs. Modifiez-la et renvoyez.',
    },
    mismatch: {
      title: 'Non conforme\u00a0: vérifiez l’ordinateur avant de plonger',
      text: 'Il contient une valeur que vous n’avez pas choisie. Renvoyez, annulez ou corrigez-la sur l’ordinateur.',
    },
    unconfirmed: {
      title: 'Non confirmé\u00a0: vérifiez l’ordinateur avant de plonger',
      text: 'L’envoi a commencé, mais l’ordinateur n’a pas pu être relu. Il peut contenir les anciens réglages ou les nouveaux. Rapprochez-le et relisez-le.',
    },
    damaged: {
      title: 'Données perdues\u00a0: vérifiez l’ordinateur avant de plonger',
      text: 'Les données de ce téléphone sur l’ordinateur sont abîmées, et leurs alertes perdues. Vérifiez ses gaz et ses réglages avant de les garder.',
    },
    didNotTake: {
      text: 'Ce changement n’a pas été pris. Renvoyez-le ou réglez-le sur l’ordinateur.',
    },
    changed: {
      title: 'Ne correspond plus à vos choix',
      text: 'Rétablissez votre choix ou gardez les valeurs de l’ordinateur.',
    },
  },
  reasons: {
    diving:
      'L’ordinateur a signalé une plongée en cours. Attendez qu’il la termine, puis réessayez.',
    blocked:
      'Avec ce que contient l’ordinateur, cela enfreint une règle. Il reste tel quel.',
    nothingFits:
      'La configuration ne contient rien que cet ordinateur accepte. Il reste donc tel quel.',
    nothingToSend: 'Il ne restait rien à envoyer.',
    writeLost:
      'L’envoi a été interrompu. L’ordinateur a été relu et garde ses valeurs.',
    cancelled: 'L’envoi a été annulé et l’ordinateur reste tel quel.',
    interrupted:
      'L’app a été fermée avant l’envoi et l’ordinateur reste tel quel.',
    readyNow:
      'L’ordinateur n’était pas prêt. Il l’est maintenant\u00a0: renvoyez.',
  },
  changed: 'Ce qui a changé ({{number}})',
  unchanged: 'Il contenait déjà tout cela.',
  tally: 'Ordinateurs vérifiés\u00a0: {{verified}} sur {{total}}.',
  analyse:
    'Avant de plonger, analysez chaque bloc et comparez le résultat avec l’ordinateur.',
  undo: 'Annuler\u00a0: revenir à {{what}}',
  redo: 'Rétablir\u00a0: {{what}}',
  acceptAndPush: 'Accepter et envoyer',
  confirm: 'Envoyer ces changements',
  dontPush: 'Ne pas envoyer',
  keepValues: 'Garder les valeurs de l’ordinateur',
  unseen: '{{what}} · {{name}}. Touchez pour voir.',
  questions: {
    preview: 'L’ordinateur vient d’être lu. Voici ce qui va changer\u00a0:',
    warnings:
      'Avec ce que contient cet ordinateur, il y a d’autres alertes. Rien n’a encore été envoyé.',
    keepFill:
      'Il contient le gonflage du jour. Les gaz de la configuration changeraient ceci\u00a0:',
  },
  keepFill: 'Garder le gonflage',
  replaceFill: 'Utiliser les gaz de la configuration',
  modKept:
    '{{gas}} garde sa MOD de {{from}}, bien que la nouvelle limite permette {{to}}. Effacez cette MOD dans les réglages pour en profiter.',
  again: 'Renvoyer',
  putBack: 'Rétablir',
  sentIsThere: 'Vérifié\u00a0: l’ordinateur contient ce qui a été envoyé.',
};

export const es: AnyWording<typeof en> = {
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
        'El ordenador rechazó uno de estos valores por estar fuera de su rango, sin decir cuál. Conserva lo que tenía.',
      other:
        'El ordenador rechazó el envío («{{refusal}}») y conserva lo que tenía. Reinícialo y vuelve a intentarlo.',
      value:
        'El ordenador rechazó este valor por estar fuera de su rango y conserva lo que tenía. Cámbialo y envía de nuevo.',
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
    readyNow: 'El ordenador no estaba listo. Ahora sí, así que envía de nuevo.',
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
};

export const it: AnyWording<typeof en> = {
  action: 'Invia',
  actionFor: 'Invia {{name}}',
  nonePaired: 'Il profilo è salvato. Associa un computer e l’invio proseguirà.',
  choose: 'Scegli un computer',
  toComputers_one: 'Invia a {{count}} computer',
  toComputers_other: 'Invia a {{count}} computer',
  accept_one: 'Comprendo questo avviso e lo accetto',
  accept_other: 'Comprendo questi {{count}} avvisi e li accetto',
  notReadYet: 'Questo telefono non ha ancora letto il computer.',
  willChange: 'Cosa cambierà ({{number}})',
  willNotChange: 'In base all’ultima lettura, non cambierà nulla.',
  was: 'prima: {{value}}',
  holds: 'Contiene {{value}}',
  meant: 'dovrebbe essere {{value}}',
  gasesLeftOut: {
    title: 'Gas non inviati',
    text: 'Questo computer non ha una tabella dei gas, quindi non contiene nessuno dei gas.',
  },
  keysLeftOut:
    'Impostazioni non inviate, perché questo computer non le ha: {{names}}.',
  modLowered:
    '{{gas}} riceve una MOD di {{to}} invece di {{from}}, per rispettare il limite di ppO₂ di questo computer.',
  headings: {
    settings: 'Le tue impostazioni',
    undo: 'Annulla',
    redo: 'Ripristina',
    fill: 'Nuova ricarica',
    restore: 'Le tue scelte',
    units: 'Unità',
    clock: 'Orologio',
  },
  steps: {
    connect: 'Connessione',
    check: 'Controllo',
    write: 'Invio',
    verify: 'Verifica',
  },
  outcomes: {
    verified: {
      title: 'Verificato',
    },
    partly: {
      title: 'Verificato, con differenze',
    },
    notSent: 'Non inviato',
    notApplied: 'Non è cambiato nulla',
    refused: {
      title: 'Rifiutato',
      range:
        'Il computer ha rifiutato uno di questi valori perché fuori dal suo intervallo, senza dire quale. Mantiene i valori di prima.',
      other:
        'Il computer ha rifiutato l’invio (“{{refusal}}”) e mantiene i valori di prima. Riavvialo e riprova.',
      value:
        'Il computer ha rifiutato questo valore perché fuori dal suo intervallo e mantiene i valori di prima. Cambialo e invia di nuovo.',
    },
    mismatch: {
      title: 'Non corrisponde: controlla il computer prima di immergerti',
      text: 'Contiene un valore che non hai scelto. Invia di nuovo, annulla o correggilo sul computer.',
    },
    unconfirmed: {
      title: 'Non confermato: controlla il computer prima di immergerti',
      text: 'L’invio è iniziato, ma non è stato possibile rileggere il computer. Può contenere i valori vecchi o quelli nuovi. Avvicinalo e rileggilo.',
    },
    damaged: {
      title: 'Dati persi: controlla il computer prima di immergerti',
      text: 'I dati del computer su questo telefono sono danneggiati e i loro avvisi sono persi. Controlla gas e impostazioni prima di mantenerli.',
    },
    didNotTake: {
      text: 'Questa modifica non è stata applicata. Invia di nuovo o impostala sul computer.',
    },
    changed: {
      title: 'Non è più come avevi scelto',
      text: 'Ripristina la tua scelta o mantieni i valori del computer.',
    },
  },
  reasons: {
    diving:
      'Il computer ha segnalato un’immersione in corso. Attendi che la termini, poi riprova.',
    blocked:
      'Insieme a ciò che contiene il computer, questo viola una regola. Resta com’è.',
    nothingFits:
      'La configurazione non contiene nulla che questo computer accetti, quindi resta com’è.',
    nothingToSend: 'Non restava nulla da inviare.',
    writeLost:
      'L’invio è stato interrotto. Il computer è stato riletto e mantiene i valori di prima.',
    cancelled: 'È stato annullato e il computer resta com’è.',
    interrupted:
      'L’app è stata chiusa prima dell’invio e il computer resta com’è.',
    readyNow: 'Il computer non era pronto. Ora lo è: invia di nuovo.',
  },
  changed: 'Cosa è cambiato ({{number}})',
  unchanged: 'Conteneva già tutto questo.',
  tally: 'Computer verificati: {{verified}} su {{total}}.',
  analyse:
    'Prima di immergerti, analizza ogni bombola e confronta il risultato con il computer.',
  undo: 'Annulla: torna a {{what}}',
  redo: 'Ripristina: {{what}}',
  acceptAndPush: 'Accetta e invia',
  confirm: 'Invia queste modifiche',
  dontPush: 'Non inviare',
  keepValues: 'Mantieni i valori del computer',
  unseen: '{{what}} · {{name}}. Tocca per vedere.',
  questions: {
    preview: 'Il computer è appena stato letto. Cambierà questo:',
    warnings:
      'Con ciò che contiene questo computer ci sono altri avvisi. Non è stato ancora inviato nulla.',
    keepFill:
      'Contiene la ricarica di oggi. I gas della configurazione cambierebbero questo:',
  },
  keepFill: 'Mantieni la ricarica',
  replaceFill: 'Usa i gas della configurazione',
  modKept:
    '{{gas}} mantiene la MOD di {{from}}, anche se il nuovo limite consente {{to}}. Cancella quella MOD nelle impostazioni per ottenerla.',
  again: 'Invia di nuovo',
  putBack: 'Ripristina',
  sentIsThere: 'Verificato: il computer contiene ciò che è stato inviato.',
};

export const pt: AnyWording<typeof en> = {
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
        'O computador recusou um destes valores por estar fora da sua faixa, sem dizer qual. Ele mantém o que tinha.',
      other:
        'O computador recusou o envio (“{{refusal}}”) e mantém o que tinha. Reinicie-o e tente de novo.',
      value:
        'O computador recusou este valor por estar fora da sua faixa e mantém o que tinha. Altere-o e envie de novo.',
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
};

export const de: AnyWording<typeof en> = {
  action: 'Übertragen',
  actionFor: '{{name}} übertragen',
  nonePaired:
    'Das Profil ist gespeichert. Kopple einen Computer, dann geht die Übertragung weiter.',
  choose: 'Computer wählen',
  toComputers_one: 'Auf {{count}} Computer übertragen',
  toComputers_other: 'Auf {{count}} Computer übertragen',
  accept_one: 'Ich verstehe diese Warnung und akzeptiere sie',
  accept_other: 'Ich verstehe diese {{count}} Warnungen und akzeptiere sie',
  notReadYet: 'Dieses Handy hat den Computer noch nicht ausgelesen.',
  willChange: 'Was sich ändert ({{number}})',
  willNotChange: 'Laut dem letzten Auslesen ändert sich nichts.',
  was: 'vorher {{value}}',
  holds: 'Ist: {{value}}',
  meant: 'Soll: {{value}}',
  gasesLeftOut: {
    title: 'Gase weggelassen',
    text: 'Dieser Computer hat keine Gastabelle und enthält daher keines der Gase.',
  },
  keysLeftOut: 'Weggelassen, weil dieser Computer sie nicht hat: {{names}}.',
  modLowered:
    '{{gas}} erhält eine MOD von {{to}} statt {{from}}, passend zum ppO₂-Grenzwert dieses Computers.',
  headings: {
    settings: 'Deine Einstellungen',
    undo: 'Rückgängig',
    redo: 'Wiederherstellen',
    fill: 'Neue Füllung',
    restore: 'Deine Werte',
    units: 'Einheiten',
    clock: 'Uhr',
  },
  steps: {
    connect: 'Verbinden',
    check: 'Prüfen',
    write: 'Übertragen',
    verify: 'Gegenprüfen',
  },
  outcomes: {
    verified: {
      title: 'Bestätigt',
    },
    partly: {
      title: 'Bestätigt, mit Unterschieden',
    },
    notSent: 'Nicht gesendet',
    notApplied: 'Nichts geändert',
    refused: {
      title: 'Abgelehnt',
      range:
        'Der Computer hat einen dieser Werte als außerhalb seines Bereichs abgelehnt und sagt nicht, welchen. Er bleibt unverändert.',
      other:
        'Der Computer hat die Übertragung abgelehnt („{{refusal}}“) und behält seine Werte. Starte ihn neu und versuche es noch einmal.',
      value:
        'Der Computer hat diesen Wert als außerhalb seines Bereichs abgelehnt und bleibt unverändert. Ändere ihn und übertrage erneut.',
    },
    mismatch: {
      title: 'Abweichung: Prüfe den Computer vor dem Tauchen',
      text: 'Er enthält etwas, das du nicht gewählt hast. Übertrage erneut, mache es rückgängig oder korrigiere es am Computer.',
    },
    unconfirmed: {
      title: 'Unbestätigt: Prüfe den Computer vor dem Tauchen',
      text: 'Die Übertragung hat begonnen, aber der Computer ließ sich nicht zurücklesen. Er kann die alten oder die neuen Werte haben. Halte ihn nah und lies ihn erneut.',
    },
    damaged: {
      title: 'Daten verloren: Prüfe den Computer vor dem Tauchen',
      text: 'Die Daten dieses Handys zum Computer sind beschädigt, ihre Warnungen verloren. Prüfe Gase und Einstellungen, bevor du sie behältst.',
    },
    didNotTake: {
      text: 'Diese Änderung wurde nicht übernommen. Übertrage erneut oder stelle sie am Computer ein.',
    },
    changed: {
      title: 'Nicht mehr wie gewählt',
      text: 'Stelle deine Wahl wieder her oder behalte die Werte des Computers.',
    },
  },
  reasons: {
    diving:
      'Der Computer meldete einen laufenden Tauchgang. Warte, bis er ihn beendet hat, und versuche es noch einmal.',
    blocked:
      'Zusammen mit den Werten des Computers verletzt das eine Regel. Er bleibt, wie er ist.',
    nothingFits:
      'Das Profil enthält nichts, was dieser Computer übernehmen kann. Er bleibt unverändert.',
    nothingToSend: 'Es gab nichts mehr zu senden.',
    writeLost:
      'Die Übertragung wurde unterbrochen. Der Computer wurde erneut gelesen und hat seine alten Werte.',
    cancelled: 'Es wurde abgebrochen, und der Computer bleibt, wie er ist.',
    interrupted:
      'Die App wurde vor der Übertragung geschlossen, und der Computer bleibt, wie er ist.',
    readyNow:
      'Der Computer war nicht bereit. Jetzt ist er es, übertrage also erneut.',
  },
  changed: 'Geändert ({{number}})',
  unchanged: 'Er enthielt das alles bereits.',
  tally: 'Auf {{verified}} von {{total}} Computern bestätigt.',
  analyse:
    'Analysiere vor dem Tauchen jede Flasche und vergleiche das Ergebnis mit dem Computer.',
  undo: 'Rückgängig: wieder {{what}}',
  redo: 'Wiederherstellen: {{what}}',
  acceptAndPush: 'Akzeptieren und übertragen',
  confirm: 'Änderungen übertragen',
  dontPush: 'Nicht übertragen',
  keepValues: 'Werte des Computers behalten',
  unseen: '{{what}} · {{name}}. Tippe zum Ansehen.',
  questions: {
    preview: 'Der Computer wurde eben gelesen. Das ändert sich:',
    warnings:
      'Mit den Werten dieses Computers gibt es weitere Warnungen. Noch wurde nichts übertragen.',
    keepFill:
      'Er enthält die heutige Füllung. Die Gase des Profils würden dies ändern:',
  },
  keepFill: 'Füllung behalten',
  replaceFill: 'Gase des Profils verwenden',
  modKept:
    '{{gas}} behält die MOD von {{from}}, obwohl die neue Grenze {{to}} erlaubt. Lösche dafür diese MOD in den Einstellungen.',
  again: 'Erneut übertragen',
  putBack: 'Meine Wahl übertragen',
  sentIsThere: 'Bestätigt: Der Computer enthält, was übertragen wurde.',
};

export const ko: AnyWording<typeof en> = {
  action: '전송',
  actionFor: '{{name}} 전송',
  nonePaired: '프로파일을 저장했습니다. 컴퓨터를 페어링하면 전송이 이어집니다.',
  choose: '컴퓨터 선택',
  toComputers_one: '컴퓨터 {{count}}대로 전송',
  toComputers_other: '컴퓨터 {{count}}대로 전송',
  accept_one: '이 경고를 이해했으며 이를 감수합니다',
  accept_other: '경고 {{count}}개를 이해했으며 이를 감수합니다',
  notReadYet: '이 휴대폰에서 아직 컴퓨터를 읽지 않았습니다.',
  willChange: '바뀔 항목 ({{number}})',
  willNotChange: '마지막으로 읽은 내용 기준으로는 변경되는 것이 없습니다.',
  was: '이전: {{value}}',
  holds: '실제 값: {{value}}',
  meant: '의도한 값: {{value}}',
  gasesLeftOut: {
    title: '기체 제외됨',
    text: '이 컴퓨터에는 기체 목록이 없어 어떤 기체도 저장되지 않습니다.',
  },
  keysLeftOut: '이 컴퓨터에 없는 항목이라 제외됨: {{names}}.',
  modLowered:
    '이 컴퓨터의 ppO₂ 한계에 맞춰 {{gas}}의 MOD는 {{from}} 대신 {{to}} 값으로 설정됩니다.',
  headings: {
    settings: '내 설정',
    undo: '되돌리기',
    redo: '다시 적용',
    fill: '새 충전',
    restore: '선택한 값',
    units: '단위',
    clock: '시계',
  },
  steps: {
    connect: '연결',
    check: '점검',
    write: '전송',
    verify: '검증',
  },
  outcomes: {
    verified: {
      title: '검증됨',
    },
    partly: {
      title: '검증됨, 차이 있음',
    },
    notSent: '전송되지 않음',
    notApplied: '변경되지 않음',
    refused: {
      title: '거부됨',
      range:
        '컴퓨터가 이 값들 중 하나를 범위 밖이라며 거부했지만 어느 값인지는 알리지 않습니다. 이전 값을 유지합니다.',
      other:
        '컴퓨터가 전송을 거부했으며(“{{refusal}}”) 이전 값을 유지합니다. 재시작한 뒤 다시 시도하세요.',
      value:
        '컴퓨터가 이 값을 범위 밖이라며 거부했고 이전 값을 유지합니다. 값을 바꿔 다시 전송하세요.',
    },
    mismatch: {
      title: '불일치: 다이빙 전에 컴퓨터를 확인하세요',
      text: '선택하지 않은 값이 들어 있습니다. 다시 전송하거나 되돌리거나 컴퓨터에서 고치세요.',
    },
    unconfirmed: {
      title: '미확인: 다이빙 전에 컴퓨터를 확인하세요',
      text: '전송은 시작됐지만 컴퓨터를 다시 읽지 못했습니다. 이전 설정일 수도, 새 설정일 수도 있습니다. 가까이 두고 다시 읽으세요.',
    },
    damaged: {
      title: '기록 손상: 다이빙 전에 컴퓨터를 확인하세요',
      text: '이 휴대폰의 컴퓨터 기록이 손상되어 경고가 사라졌습니다. 유지하기 전에 기체와 설정을 확인하세요.',
    },
    didNotTake: {
      text: '이 변경이 적용되지 않았습니다. 다시 전송하거나 컴퓨터에서 설정하세요.',
    },
    changed: {
      title: '선택한 값과 달라짐',
      text: '선택한 값으로 복원하거나 컴퓨터의 현재 값을 유지하세요.',
    },
  },
  reasons: {
    diving:
      '컴퓨터가 다이빙 중이라고 알렸습니다. 다이빙이 종료된 뒤 다시 시도하세요.',
    blocked:
      '컴퓨터의 현재 설정과 합치면 규칙에 어긋납니다. 컴퓨터는 그대로 유지됩니다.',
    nothingFits:
      '프로파일에 이 컴퓨터가 받을 수 있는 항목이 없어 컴퓨터는 그대로 유지됩니다.',
    nothingToSend: '전송할 내용이 남아 있지 않았습니다.',
    writeLost:
      '전송이 중단되었습니다. 컴퓨터를 다시 읽었으며 이전 값 그대로입니다.',
    cancelled: '취소되었으며 컴퓨터는 그대로 유지됩니다.',
    interrupted: '전송 전에 앱이 종료되어 컴퓨터는 그대로 유지됩니다.',
    readyNow:
      '그때는 컴퓨터가 준비되지 않았습니다. 지금은 준비되었으니 다시 전송하세요.',
  },
  changed: '바뀐 항목 ({{number}})',
  unchanged: '이미 모두 저장되어 있었습니다.',
  tally: '컴퓨터 {{total}}대 중 {{verified}}대에서 검증되었습니다.',
  analyse: '다이빙 전에 모든 탱크의 기체를 분석하고 컴퓨터 설정과 비교하세요.',
  undo: '되돌리기: {{what}}',
  redo: '다시 적용: {{what}}',
  acceptAndPush: '수락 후 전송',
  confirm: '변경 사항 전송',
  dontPush: '전송 안 함',
  keepValues: '컴퓨터의 현재 값 유지',
  unseen: '{{what}} · {{name}}. 탭해서 확인하세요.',
  questions: {
    preview: '방금 컴퓨터를 읽었습니다. 다음이 바뀝니다:',
    warnings:
      '이 컴퓨터의 현재 설정 때문에 경고가 더 있습니다. 아직 아무것도 전송하지 않았습니다.',
    keepFill:
      '오늘 충전한 기체가 설정되어 있습니다. 프로파일의 기체를 쓰면 다음이 바뀝니다:',
  },
  keepFill: '충전 값 유지',
  replaceFill: '프로파일의 기체 사용',
  modKept:
    '새 한계로는 {{to}}까지 가능하지만 {{gas}}의 MOD는 {{from}} 그대로입니다. 바꾸려면 설정에서 이 MOD를 지우세요.',
  again: '다시 전송',
  putBack: '복원',
  sentIsThere: '검증됨: 전송한 값이 컴퓨터에 있습니다.',
};
