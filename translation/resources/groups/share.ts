import type {AnyWording} from '../../wording';

export const en = {
  paste: 'Paste',
  copy: 'Copy',
  copied: 'Copied. Paste it into any chat.',
  failed: 'It could not be copied. Show the QR code instead.',
  qrCode: 'QR code of this profile',
  hint: 'Your buddy points their phone’s camera at the code. It needs no connection, and your analyses are left out.',
  opened: 'A shared profile, not yet saved. Analyse your own cylinders.',
  refused: 'No profile was opened',
  faults: {
    noLink:
      'No profile link was found. Copy the whole message, then paste again.',
    cutShort: 'The link is cut short. Copy all of it, or ask for it again.',
    altered:
      'The link was altered on the way, so its gases can’t be trusted. Ask for it again.',
    laterVersion:
      'The link is from a later version of Dive Logging. Update the app to open it.',
  },
} as const;

export const fr: AnyWording<typeof en> = {
  paste: 'Coller',
  copy: 'Copier',
  copied: 'Copié. Collez-le dans une discussion.',
  failed: 'La copie a échoué. Montrez plutôt le code QR.',
  qrCode: 'Code QR de ce profil',
  hint: 'Votre binôme vise le code avec l’appareil photo de son téléphone. Aucune connexion n’est requise, et vos analyses ne sont pas transmises.',
  opened:
    'Un profil partagé, pas encore enregistré. Analysez vos propres blocs.',
  refused: 'Aucun profil ouvert',
  faults: {
    noLink:
      'Aucun lien de profil trouvé. Copiez tout le message, puis collez à nouveau.',
    cutShort: 'Le lien est tronqué. Copiez-le en entier ou redemandez-le.',
    altered:
      'Le lien a été modifié en route\u00a0: ses gaz ne sont pas fiables. Redemandez-le.',
    laterVersion:
      'Le lien vient d’une version plus récente de Dive Logging. Mettez l’app à jour pour l’ouvrir.',
  },
};

export const es: AnyWording<typeof en> = {
  paste: 'Pegar',
  copy: 'Copiar',
  copied: 'Copiado. Pégalo en cualquier chat.',
  failed: 'No se pudo copiar. Muestra el código QR.',
  qrCode: 'Código QR de este perfil',
  hint: 'Tu compañero apunta al código con la cámara del teléfono. No hace falta conexión y tus análisis no se incluyen.',
  opened:
    'Un perfil compartido, aún sin guardar. Analiza tus propias botellas.',
  refused: 'No se abrió ningún perfil',
  faults: {
    noLink:
      'No se encontró ningún enlace de perfil. Copia todo el mensaje y pega de nuevo.',
    cutShort: 'El enlace está cortado. Cópialo entero o pídelo de nuevo.',
    altered:
      'El enlace se alteró por el camino, así que sus gases no son fiables. Pídelo de nuevo.',
    laterVersion:
      'El enlace es de una versión más reciente de Dive Logging. Actualiza la app para abrirlo.',
  },
};

export const it: AnyWording<typeof en> = {
  paste: 'Incolla',
  copy: 'Copia',
  copied: 'Copiato. Incollalo in una chat.',
  failed: 'Copia non riuscita. Mostra il codice QR.',
  qrCode: 'Codice QR di questo profilo',
  hint: 'Il tuo compagno inquadra il codice con la fotocamera del telefono. Non serve connessione e le tue analisi non sono incluse.',
  opened: 'Un profilo condiviso, non ancora salvato. Analizza le tue bombole.',
  refused: 'Nessun profilo aperto',
  faults: {
    noLink:
      'Nessun link di profilo trovato. Copia tutto il messaggio e incolla di nuovo.',
    cutShort: 'Il link è troncato. Copialo per intero o chiedilo di nuovo.',
    altered:
      'Il link è stato alterato, quindi i suoi gas non sono affidabili. Chiedilo di nuovo.',
    laterVersion:
      'Il link proviene da una versione più recente di Dive Logging. Aggiorna l’app per aprirlo.',
  },
};

export const pt: AnyWording<typeof en> = {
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
};

export const de: AnyWording<typeof en> = {
  paste: 'Einfügen',
  copy: 'Kopieren',
  copied: 'Kopiert. Füge es in einen Chat ein.',
  failed: 'Das Kopieren ging nicht. Zeige stattdessen den QR-Code.',
  qrCode: 'QR-Code dieses Profils',
  hint: 'Dein Buddy richtet die Handykamera auf den Code. Das geht ohne Verbindung, und deine Analysen bleiben bei dir.',
  opened:
    'Ein geteiltes Profil, noch nicht gespeichert. Analysiere deine eigenen Flaschen.',
  refused: 'Kein Profil geöffnet',
  faults: {
    noLink:
      'Es wurde kein Profil-Link gefunden. Kopiere die ganze Nachricht und füge sie noch einmal ein.',
    cutShort:
      'Der Link ist abgeschnitten. Kopiere ihn ganz oder lass ihn dir neu schicken.',
    altered:
      'Der Link wurde unterwegs verändert, seine Gase sind nicht verlässlich. Lass ihn dir neu schicken.',
    laterVersion:
      'Der Link stammt aus einer neueren Version von Dive Logging. Aktualisiere die App, um ihn zu öffnen.',
  },
};

export const ko: AnyWording<typeof en> = {
  paste: '붙여넣기',
  copy: '복사',
  copied: '복사했습니다. 채팅에 붙여 넣으세요.',
  failed: '복사하지 못했습니다. 대신 QR 코드를 보여 주세요.',
  qrCode: '이 프로파일의 QR 코드',
  hint: '버디가 휴대폰 카메라로 코드를 비추면 됩니다. 연결이 필요 없으며 분석값은 포함되지 않습니다.',
  opened:
    '공유받은 프로파일이며 아직 저장되지 않았습니다. 본인의 탱크를 분석하세요.',
  refused: '프로파일을 열지 못했습니다',
  faults: {
    noLink:
      '프로파일 링크를 찾지 못했습니다. 메시지 전체를 복사한 뒤 다시 붙여 넣으세요.',
    cutShort: '링크가 잘렸습니다. 전체를 복사하거나 다시 받으세요.',
    altered:
      '링크가 도중에 바뀌어 기체 정보를 믿을 수 없습니다. 다시 받으세요.',
    laterVersion:
      '더 새로운 Dive Logging 버전의 링크입니다. 앱을 업데이트하세요.',
  },
};
