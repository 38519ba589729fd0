import type {AnyWording} from '../../wording';

export const en = {
  cancelled: 'It was cancelled.',
  unexpected: 'Something went wrong. Try again.',
  storeFailed: 'The phone could not store this. Free some space and try again.',
  storeTooNew:
    'Your data was saved by a newer version of Dive Logging. Update the app to open it.',
  recordUnreadable:
    'Some data on this phone could not be read. What the server has a copy of is restored when you are online.',
  recordInvalid:
    'This could not be saved, because a value is outside its limits.',
  recordDeleted: 'This has been deleted, perhaps on another phone.',
  offline: "You're offline",
  serverUnreachable:
    'The server could not be reached. Check your connection and try again.',
  signedOut:
    'Please sign in again. Your logbook and unsent edits are kept on this phone.',
  missing: 'This is no longer available.',
  photosOverLimit:
    'With the photos from your other phone, this dive has too many. Remove some on either phone, then try again.',
  photoUnreadable: 'That photo could not be read. Choose another one.',
  photoPermission:
    'The app may not open your photos. Allow it in the system settings.',
  photoPending: 'This photo is still on its way from the phone that added it.',
  accountDeleted:
    'The account was deleted on another phone, so its logbook has been erased from this one too.',
  signInFailed:
    'That sign-in was not accepted. Try again, or create a passkey if you are new here.',
  signInUnavailable:
    'This way of signing in is not available here. Check that your phone has a screen lock, or try another way.',
  forbidden: 'Your account is not allowed to do that.',
  postGone: 'This post has been deleted or is hidden.',
  postEmpty: 'Write something, or add a photo or a dive.',
  diveNotOnServer:
    'The dive has not reached the server yet. Check the sync status in Profile and try again.',
  divePrivate: 'This dive is private. Make it public to share it.',
  spotGone: 'This spot no longer exists. Choose another.',
  spotNeeded: 'Choose the spot that this update is about.',
  tooManySpots: 'You have added 500 spots, which is the most for one account.',
  personGone: 'This account is not available.',
  tooManyFollows: 'You follow 5,000 accounts. Unfollow one to add another.',
  followingSelf: 'You can’t follow yourself.',
  shopsOnly: 'Only a dive shop’s account can do this.',
  tipGone: 'This tip no longer exists.',
  notRegistered: 'This computer is not registered to you.',
  ticketGone: 'This support request no longer exists.',
  ticketClosed: 'This request takes no more replies. Send a new one.',
  commentGone: 'This comment has been deleted.',
  spotExists:
    'A spot of this name is already on the map here. Use that one, or choose another name.',
  tooManyBlocks: 'You have blocked 5,000 accounts. Unblock one to add another.',
  suspended:
    'The maker has suspended your account from the community. You can’t post or react, and others don’t see what you shared. Your logbook and computers work as before.',
  unconfirmed:
    'No answer came, so this may already have gone through. Send it again: it won’t appear twice.',
  signInNotAdded: 'That way of signing in was not added. Try again.',
  passkeyExists:
    'This password manager already holds a passkey for your account. Save the new one in another, or on a security key.',
  appleIdTaken:
    'This Apple ID belongs to another account, or yours already has one.',
  badRequest: 'The server refused this, because a value is outside its limits.',
  tooLarge: 'This is larger than the server accepts.',
  tooFrequent: 'That was too much at once. Wait a minute and try again.',
  notAnImage: 'The server could not read that photo. Choose another.',
  notYourPhoto: 'Only your own photos can be attached.',
  quotaExceeded:
    'Your account’s storage is full. Delete dives or posts to make room.',
  serverFull: 'The server has run out of storage. Try again later.',
  gasesConflict:
    'A profile’s gases were changed in two places. The later change was kept, and the other is in Profiles as a copy. Check both before you push.',
} as const;

export const fr: AnyWording<typeof en> = {
  cancelled: 'L’opération a été annulée.',
  unexpected: 'Une erreur s’est produite. Réessayez.',
  storeFailed:
    'Le téléphone n’a pas pu enregistrer ces données. Libérez de l’espace et réessayez.',
  storeTooNew:
    'Vos données ont été enregistrées par une version plus récente de Dive Logging. Mettez l’app à jour pour les ouvrir.',
  recordUnreadable:
    'Certaines données de ce téléphone sont illisibles. Celles dont le serveur a une copie sont restaurées dès que vous êtes en ligne.',
  recordInvalid: 'Enregistrement impossible, car une valeur est hors limites.',
  recordDeleted:
    'Cet élément a été supprimé, peut-être sur un autre téléphone.',
  offline: 'Vous êtes hors ligne',
  serverUnreachable:
    'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  signedOut:
    'Veuillez vous reconnecter. Votre carnet et vos modifications non envoyées sont conservés sur ce téléphone.',
  missing: 'Cet élément n’est plus disponible.',
  photosOverLimit:
    'Avec les photos de votre autre téléphone, cette plongée en compte trop. Retirez-en sur l’un des deux, puis réessayez.',
  photoUnreadable: 'Cette photo n’a pas pu être lue. Choisissez-en une autre.',
  photoPermission:
    'L’app n’est pas autorisée à ouvrir vos photos. Autorisez-la dans les réglages système.',
  photoPending:
    'Cette photo est encore en route depuis le téléphone qui l’a ajoutée.',
  accountDeleted:
    'Le compte a été supprimé sur un autre téléphone. Son carnet a donc aussi été effacé de celui-ci.',
  signInFailed:
    'Cette connexion n’a pas été acceptée. Réessayez, ou créez une clé d’accès si c’est votre première visite.',
  signInUnavailable:
    'Ce mode de connexion n’est pas disponible ici. Vérifiez que votre téléphone a un verrouillage d’écran, ou essayez un autre mode.',
  forbidden: 'Votre compte n’est pas autorisé à faire cela.',
  postGone: 'Cette publication a été supprimée ou est masquée.',
  postEmpty: 'Écrivez quelque chose, ou ajoutez une photo ou une plongée.',
  diveNotOnServer:
    'La plongée n’a pas encore atteint le serveur. Vérifiez l’état de la synchro dans Profil et réessayez.',
  divePrivate: 'Cette plongée est privée. Rendez-la publique pour la partager.',
  spotGone: 'Ce spot n’existe plus. Choisissez-en un autre.',
  spotNeeded: 'Choisissez le spot concerné par cette info.',
  tooManySpots: 'Vous avez ajouté 500 spots, le maximum pour un compte.',
  personGone: 'Ce compte n’est pas disponible.',
  tooManyFollows:
    'Vous suivez 5\u00a0000 comptes. Cessez d’en suivre un pour en ajouter un autre.',
  followingSelf: 'Vous ne pouvez pas vous suivre vous-même.',
  shopsOnly: 'Seul le compte d’un centre de plongée peut faire cela.',
  tipGone: 'Ce conseil n’existe plus.',
  notRegistered: 'Cet ordinateur n’est pas enregistré à votre nom.',
  ticketGone: 'Cette demande d’assistance n’existe plus.',
  ticketClosed:
    'Cette demande n’accepte plus de réponses. Envoyez-en une nouvelle.',
  commentGone: 'Ce commentaire a été supprimé.',
  spotExists:
    'Un spot de ce nom figure déjà ici sur la carte. Utilisez-le, ou choisissez un autre nom.',
  tooManyBlocks:
    'Vous avez bloqué 5\u00a0000 comptes. Débloquez-en un pour en ajouter un autre.',
  suspended:
    'Le fabricant a suspendu votre compte de la communauté. Vous ne pouvez ni publier ni réagir, et les autres ne voient plus ce que vous avez partagé. Votre carnet et vos ordinateurs fonctionnent comme avant.',
  unconfirmed:
    'Aucune réponse n’est arrivée\u00a0: l’envoi a peut-être déjà abouti. Renvoyez-le, il n’apparaîtra pas en double.',
  signInNotAdded: 'Ce moyen de connexion n’a pas été ajouté. Réessayez.',
  passkeyExists:
    'Ce gestionnaire de mots de passe contient déjà une clé d’accès à votre compte. Enregistrez la nouvelle dans un autre, ou sur une clé de sécurité.',
  appleIdTaken:
    'Cet identifiant Apple est associé à un autre compte, ou le vôtre en a déjà un.',
  badRequest:
    'Le serveur a refusé la demande, car une valeur est hors limites.',
  tooLarge: 'La taille dépasse ce que le serveur accepte.',
  tooFrequent: 'Trop de demandes à la fois. Attendez une minute et réessayez.',
  notAnImage:
    'Le serveur n’a pas pu lire cette photo. Choisissez-en une autre.',
  notYourPhoto: 'Vous ne pouvez joindre que vos propres photos.',
  quotaExceeded:
    'Le stockage de votre compte est plein. Supprimez des plongées ou des publications pour libérer de l’espace.',
  serverFull: 'Le serveur n’a plus d’espace de stockage. Réessayez plus tard.',
  gasesConflict:
    'Les gaz d’une configuration ont été modifiés à deux endroits. La dernière modification est conservée, et l’autre figure dans Configurations sous forme de copie. Vérifiez les deux avant l’envoi.',
};

export const es: AnyWording<typeof en> = {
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
  photoPending: 'Esta foto aún está en camino desde el teléfono que la añadió.',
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
  tooManyFollows: 'Sigues a 5000 cuentas. Deja de seguir una para añadir otra.',
  followingSelf: 'No puedes seguir tu propia cuenta.',
  shopsOnly: 'Solo la cuenta de un centro de buceo puede hacer esto.',
  tipGone: 'Este consejo ya no existe.',
  notRegistered: 'Este ordenador no está registrado a tu nombre.',
  ticketGone: 'Esta solicitud de asistencia ya no existe.',
  ticketClosed: 'Esta solicitud ya no admite respuestas. Envía una nueva.',
  commentGone: 'Este comentario se ha eliminado.',
  spotExists:
    'Ya hay un punto con este nombre en esta zona del mapa. Úsalo o elige otro nombre.',
  tooManyBlocks: 'Has bloqueado 5000 cuentas. Desbloquea una para añadir otra.',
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
};

export const it: AnyWording<typeof en> = {
  cancelled: 'L’operazione è stata annullata.',
  unexpected: 'Qualcosa è andato storto. Riprova.',
  storeFailed:
    'Il telefono non ha potuto salvare questi dati. Libera spazio e riprova.',
  storeTooNew:
    'I tuoi dati sono stati salvati da una versione più recente di Dive Logging. Aggiorna l’app per aprirli.',
  recordUnreadable:
    'Alcuni dati di questo telefono non sono leggibili. Quelli di cui il server ha una copia vengono ripristinati quando sei online.',
  recordInvalid: 'Impossibile salvare, perché un valore è fuori dai limiti.',
  recordDeleted:
    'Questo elemento è stato eliminato, forse su un altro telefono.',
  offline: 'Sei offline',
  serverUnreachable:
    'Impossibile raggiungere il server. Controlla la connessione e riprova.',
  signedOut:
    'Accedi di nuovo. Il logbook e le modifiche non inviate restano su questo telefono.',
  missing: 'Questo elemento non è più disponibile.',
  photosOverLimit:
    'Con le foto dell’altro tuo telefono, questa immersione ne ha troppe. Rimuovine alcune su uno dei due, poi riprova.',
  photoUnreadable: 'Impossibile leggere questa foto. Scegline un’altra.',
  photoPermission:
    'L’app non è autorizzata ad aprire le tue foto. Consentilo nelle impostazioni di sistema.',
  photoPending:
    'Questa foto è ancora in arrivo dal telefono che l’ha aggiunta.',
  accountDeleted:
    'L’account è stato eliminato su un altro telefono, quindi il suo logbook è stato cancellato anche da questo.',
  signInFailed:
    'L’accesso non è stato accettato. Riprova, oppure crea una passkey se è la tua prima volta.',
  signInUnavailable:
    'Questo metodo di accesso non è disponibile qui. Controlla che il telefono abbia un blocco schermo o prova un altro metodo.',
  forbidden: 'Il tuo account non è autorizzato a farlo.',
  postGone: 'Questo post è stato eliminato o è nascosto.',
  postEmpty: 'Scrivi qualcosa, oppure aggiungi una foto o un’immersione.',
  diveNotOnServer:
    'L’immersione non ha ancora raggiunto il server. Controlla lo stato della sincronizzazione in Profilo e riprova.',
  divePrivate:
    'Questa immersione è privata. Rendila pubblica per condividerla.',
  spotGone: 'Questo sito non esiste più. Scegline un altro.',
  spotNeeded: 'Scegli il sito a cui si riferisce questo aggiornamento.',
  tooManySpots: 'Hai aggiunto 500 siti, il massimo per un account.',
  personGone: 'Questo account non è disponibile.',
  tooManyFollows:
    'Segui 5.000 account. Smetti di seguirne uno per aggiungerne un altro.',
  followingSelf: 'Non puoi seguire il tuo account.',
  shopsOnly: 'Solo l’account di un centro sub può farlo.',
  tipGone: 'Questo consiglio non esiste più.',
  notRegistered: 'Questo computer non è registrato a tuo nome.',
  ticketGone: 'Questa richiesta di assistenza non esiste più.',
  ticketClosed: 'Questa richiesta non accetta più risposte. Inviane una nuova.',
  commentGone: 'Questo commento è stato eliminato.',
  spotExists:
    'Qui sulla mappa c’è già un sito con questo nome. Usa quello, oppure scegli un altro nome.',
  tooManyBlocks:
    'Hai bloccato 5.000 account. Sbloccane uno per aggiungerne un altro.',
  suspended:
    'Il produttore ha sospeso il tuo account dalla community. Non puoi pubblicare né reagire, e gli altri non vedono ciò che hai condiviso. Il logbook e i computer funzionano come prima.',
  unconfirmed:
    'Non è arrivata risposta, quindi l’invio potrebbe essere già riuscito. Invia di nuovo: non comparirà due volte.',
  signInNotAdded: 'Il metodo di accesso non è stato aggiunto. Riprova.',
  passkeyExists:
    'Questo gestore di password contiene già una passkey del tuo account. Salva quella nuova in un altro, o su una chiave di sicurezza.',
  appleIdTaken:
    'Questo ID Apple appartiene a un altro account, oppure il tuo ne ha già uno.',
  badRequest:
    'Il server ha rifiutato la richiesta, perché un valore è fuori dai limiti.',
  tooLarge: 'Le dimensioni superano quelle accettate dal server.',
  tooFrequent: 'Troppe richieste in una volta. Attendi un minuto e riprova.',
  notAnImage: 'Il server non ha potuto leggere questa foto. Scegline un’altra.',
  notYourPhoto: 'Puoi allegare solo le tue foto.',
  quotaExceeded:
    'Lo spazio del tuo account è esaurito. Elimina immersioni o post per liberarne.',
  serverFull: 'Il server ha esaurito lo spazio. Riprova più tardi.',
  gasesConflict:
    'I gas di una configurazione sono stati modificati in due posti. È stata mantenuta l’ultima modifica e l’altra è in Configurazioni come copia. Controllale entrambe prima di inviare.',
};

export const pt: AnyWording<typeof en> = {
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
  divePrivate: 'Este mergulho é privado. Torne-o público para compartilhá-lo.',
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
  badRequest: 'O servidor recusou isto, porque um valor está fora dos limites.',
  tooLarge: 'Isto excede o tamanho que o servidor aceita.',
  tooFrequent: 'Foram muitas ações seguidas. Espere um minuto e tente de novo.',
  notAnImage: 'O servidor não conseguiu ler essa foto. Escolha outra.',
  notYourPhoto: 'Só pode anexar as suas próprias fotos.',
  quotaExceeded:
    'O armazenamento da sua conta está cheio. Apague mergulhos ou publicações para liberar espaço.',
  serverFull: 'O servidor ficou sem espaço. Tente de novo mais tarde.',
  gasesConflict:
    'Os gases de um perfil foram alterados em dois lugares. Ficou a última alteração, e a outra está em Perfis como cópia. Verifique as duas antes de enviar.',
};

export const de: AnyWording<typeof en> = {
  cancelled: 'Der Vorgang wurde abgebrochen.',
  unexpected: 'Etwas ist schiefgelaufen. Versuche es erneut.',
  storeFailed:
    'Das Handy konnte das nicht speichern. Gib Speicherplatz frei und versuche es erneut.',
  storeTooNew:
    'Deine Daten wurden mit einer neueren Version von Dive Logging gespeichert. Aktualisiere die App, um sie zu öffnen.',
  recordUnreadable:
    'Einige Daten auf diesem Handy waren nicht lesbar. Was der Server als Kopie hat, wird wiederhergestellt, sobald du online bist.',
  recordInvalid:
    'Das konnte nicht gespeichert werden, weil ein Wert außerhalb seiner Grenzen liegt.',
  recordDeleted: 'Das wurde gelöscht, vielleicht auf einem anderen Handy.',
  offline: 'Du bist offline',
  serverUnreachable:
    'Der Server war nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  signedOut:
    'Bitte melde dich erneut an. Dein Logbuch und nicht gesendete Änderungen bleiben auf diesem Handy.',
  missing: 'Das ist nicht mehr verfügbar.',
  photosOverLimit:
    'Mit den Fotos von deinem anderen Handy hat dieser Tauchgang zu viele. Entferne einige auf einem der Handys und versuche es erneut.',
  photoUnreadable: 'Dieses Foto war nicht lesbar. Wähle ein anderes.',
  photoPermission:
    'Die App darf nicht auf deine Fotos zugreifen. Erlaube es in den Systemeinstellungen.',
  photoPending:
    'Dieses Foto ist noch unterwegs von dem Handy, das es hinzugefügt hat.',
  accountDeleted:
    'Das Konto wurde auf einem anderen Handy gelöscht. Sein Logbuch wurde deshalb auch von diesem entfernt.',
  signInFailed:
    'Die Anmeldung wurde nicht akzeptiert. Versuche es erneut oder erstelle einen Passkey, wenn du neu hier bist.',
  signInUnavailable:
    'Diese Anmeldeart ist hier nicht verfügbar. Prüfe, ob dein Handy eine Bildschirmsperre hat, oder melde dich anders an.',
  forbidden: 'Dein Konto ist dazu nicht berechtigt.',
  postGone: 'Dieser Beitrag wurde gelöscht oder ist ausgeblendet.',
  postEmpty: 'Schreibe etwas oder füge ein Foto oder einen Tauchgang hinzu.',
  diveNotOnServer:
    'Der Tauchgang hat den Server noch nicht erreicht. Prüfe den Sync-Status im Tab „Konto“ und versuche es erneut.',
  divePrivate:
    'Dieser Tauchgang ist privat. Mache ihn öffentlich, um ihn zu teilen.',
  spotGone: 'Diesen Spot gibt es nicht mehr. Wähle einen anderen.',
  spotNeeded: 'Wähle den Spot, um den es in diesem Update geht.',
  tooManySpots:
    'Du hast 500 Spots hinzugefügt. Mehr sind pro Konto nicht möglich.',
  personGone: 'Dieses Konto ist nicht verfügbar.',
  tooManyFollows:
    'Du folgst 5.000 Konten. Entfolge einem, um ein weiteres hinzuzufügen.',
  followingSelf: 'Du kannst dir nicht selbst folgen.',
  shopsOnly: 'Das kann nur das Konto einer Tauchbasis.',
  tipGone: 'Diesen Tipp gibt es nicht mehr.',
  notRegistered: 'Dieser Computer ist nicht auf dich registriert.',
  ticketGone: 'Diese Supportanfrage gibt es nicht mehr.',
  ticketClosed:
    'Auf diese Anfrage kannst du nicht mehr antworten. Sende eine neue.',
  commentGone: 'Dieser Kommentar wurde gelöscht.',
  spotExists:
    'Hier gibt es auf der Karte schon einen Spot mit diesem Namen. Nutze ihn oder wähle einen anderen Namen.',
  tooManyBlocks:
    'Du hast 5.000 Konten blockiert. Gib eines frei, um ein weiteres zu blockieren.',
  suspended:
    'Der Hersteller hat dein Konto für die Community gesperrt. Du kannst weder posten noch reagieren, und andere sehen nicht, was du geteilt hast. Dein Logbuch und deine Computer funktionieren wie bisher.',
  unconfirmed:
    'Es kam keine Antwort, vielleicht ist es also schon angekommen. Sende es noch einmal: Es erscheint nicht doppelt.',
  signInNotAdded:
    'Die Anmeldemethode wurde nicht hinzugefügt. Versuche es erneut.',
  passkeyExists:
    'Dieser Passwortmanager enthält schon einen Passkey für dein Konto. Speichere den neuen in einem anderen oder auf einem Sicherheitsschlüssel.',
  appleIdTaken:
    'Diese Apple-ID gehört zu einem anderen Konto, oder deines hat schon eine.',
  badRequest:
    'Der Server hat das abgelehnt, weil ein Wert außerhalb seiner Grenzen liegt.',
  tooLarge: 'Das ist größer, als der Server annimmt.',
  tooFrequent:
    'Das war zu viel auf einmal. Warte eine Minute und versuche es erneut.',
  notAnImage: 'Der Server konnte dieses Foto nicht lesen. Wähle ein anderes.',
  notYourPhoto: 'Du kannst nur eigene Fotos anhängen.',
  quotaExceeded:
    'Der Speicher deines Kontos ist voll. Lösche Tauchgänge oder Beiträge, um Platz zu schaffen.',
  serverFull:
    'Der Server hat keinen Speicherplatz mehr. Versuche es später erneut.',
  gasesConflict:
    'Die Gase eines Profils wurden an zwei Stellen geändert. Die spätere Änderung gilt, die andere steht als Kopie unter „Profile“. Prüfe beide vor dem Übertragen.',
};

export const ko: AnyWording<typeof en> = {
  cancelled: '취소되었습니다.',
  unexpected: '문제가 발생했습니다. 다시 시도하세요.',
  storeFailed:
    '휴대폰에 저장하지 못했습니다. 저장 공간을 확보하고 다시 시도하세요.',
  storeTooNew:
    '더 새로운 버전의 Dive Logging에서 저장한 데이터입니다. 열려면 앱을 업데이트하세요.',
  recordUnreadable:
    '이 휴대폰의 일부 데이터를 읽지 못했습니다. 서버에 사본이 있는 데이터는 온라인 상태일 때 복원됩니다.',
  recordInvalid: '허용 범위를 벗어난 값이 있어 저장하지 못했습니다.',
  recordDeleted: '삭제된 항목입니다. 다른 휴대폰에서 삭제했을 수 있습니다.',
  offline: '오프라인 상태입니다',
  serverUnreachable:
    '서버에 연결하지 못했습니다. 연결 상태를 확인하고 다시 시도하세요.',
  signedOut:
    '다시 로그인해 주세요. 로그북과 전송하지 않은 변경 사항은 이 휴대폰에 보관됩니다.',
  missing: '더 이상 이용할 수 없습니다.',
  photosOverLimit:
    '다른 휴대폰의 사진과 합치면 이 다이빙의 사진이 너무 많습니다. 어느 한쪽에서 일부를 삭제한 후 다시 시도하세요.',
  photoUnreadable: '사진을 읽지 못했습니다. 다른 사진을 선택하세요.',
  photoPermission:
    '앱에 사진 접근 권한이 없습니다. 시스템 설정에서 허용하세요.',
  photoPending: '이 사진은 추가한 휴대폰에서 아직 전송 중입니다.',
  accountDeleted:
    '다른 휴대폰에서 계정이 삭제되어 이 휴대폰에서도 로그북을 지웠습니다.',
  signInFailed:
    '로그인이 승인되지 않았습니다. 다시 시도하거나, 처음이라면 패스키를 만드세요.',
  signInUnavailable:
    '여기서는 이 로그인 방법을 사용할 수 없습니다. 휴대폰에 화면 잠금이 설정되어 있는지 확인하거나 다른 방법을 사용하세요.',
  forbidden: '이 계정에는 해당 권한이 없습니다.',
  postGone: '삭제되었거나 숨겨진 게시물입니다.',
  postEmpty: '내용을 쓰거나 사진 또는 다이빙을 추가하세요.',
  diveNotOnServer:
    '다이빙이 아직 서버에 전달되지 않았습니다. ‘내 정보’에서 동기화 상태를 확인하고 다시 시도하세요.',
  divePrivate: '비공개 다이빙입니다. 공유하려면 전체 공개로 바꾸세요.',
  spotGone: '더 이상 존재하지 않는 포인트입니다. 다른 포인트를 선택하세요.',
  spotNeeded: '이 소식에 해당하는 포인트를 선택하세요.',
  tooManySpots: '계정당 최대 개수인 포인트 500개를 추가했습니다.',
  personGone: '볼 수 없는 계정입니다.',
  tooManyFollows:
    '계정 5,000개를 팔로우하고 있습니다. 더 추가하려면 한 계정의 팔로우를 취소하세요.',
  followingSelf: '자신은 팔로우할 수 없습니다.',
  shopsOnly: '다이빙 숍 계정만 할 수 있습니다.',
  tipGone: '더 이상 존재하지 않는 팁입니다.',
  notRegistered: '내 계정에 등록되지 않은 컴퓨터입니다.',
  ticketGone: '더 이상 존재하지 않는 문의입니다.',
  ticketClosed: '이 문의에는 더 이상 답장할 수 없습니다. 새 문의를 보내세요.',
  commentGone: '삭제된 댓글입니다.',
  spotExists:
    '이 근처에 같은 이름의 포인트가 이미 있습니다. 그 포인트를 사용하거나 다른 이름을 선택하세요.',
  tooManyBlocks:
    '계정 5,000개를 차단했습니다. 더 추가하려면 한 계정의 차단을 해제하세요.',
  suspended:
    '제조사가 이 계정의 커뮤니티 이용을 정지했습니다. 게시하거나 반응할 수 없고, 공유한 내용은 다른 사람에게 보이지 않습니다. 로그북과 컴퓨터는 그대로 사용할 수 있습니다.',
  unconfirmed:
    '응답이 없어 이미 전송되었을 수도 있습니다. 다시 보내도 중복으로 등록되지 않습니다.',
  signInNotAdded: '로그인 방법이 추가되지 않았습니다. 다시 시도하세요.',
  passkeyExists:
    '이 암호 관리자에는 이미 계정의 패스키가 있습니다. 새 패스키는 다른 암호 관리자나 보안 키에 저장하세요.',
  appleIdTaken:
    '이 Apple ID는 다른 계정에 연결되어 있거나, 내 계정에 이미 Apple ID가 있습니다.',
  badRequest: '허용 범위를 벗어난 값이 있어 서버가 거부했습니다.',
  tooLarge: '서버가 허용하는 크기를 초과합니다.',
  tooFrequent: '한 번에 너무 많이 요청했습니다. 1분 후 다시 시도하세요.',
  notAnImage: '서버가 사진을 읽지 못했습니다. 다른 사진을 선택하세요.',
  notYourPhoto: '본인의 사진만 첨부할 수 있습니다.',
  quotaExceeded:
    '계정의 저장 공간이 가득 찼습니다. 다이빙이나 게시물을 삭제해 공간을 확보하세요.',
  serverFull: '서버의 저장 공간이 부족합니다. 나중에 다시 시도하세요.',
  gasesConflict:
    '한 프로파일의 기체가 두 곳에서 변경되었습니다. 나중에 변경한 내용이 적용되었고, 다른 내용은 프로파일 목록에 사본으로 보관되었습니다. 전송하기 전에 둘 다 확인하세요.',
};
