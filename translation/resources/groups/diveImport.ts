import type {AnyWording} from '../../wording';

export const en = {
  title: 'Sync dives',
  steps: {
    connect: 'Connect to the computer',
    transfer: 'Transfer dives',
    verify: 'Check what arrived',
  },
  received: 'Dives received: {{received}}',
  receivedOf: 'Dives received: {{received}} of {{expected}}',
  stop: 'Stop',
  finished: 'Sync finished',
  nothingNew: 'No new dives.',
  added_one: '{{count}} new dive imported.',
  added_other: '{{count}} new dives imported.',
  kept_one: '{{count}} dive was kept. The next sync carries on from there.',
  kept_other: '{{count}} dives were kept. The next sync carries on from there.',
  openLogbook: 'Open the logbook',
  rejected_one: '{{count}} dive could not be imported',
  rejected_other: '{{count}} dives could not be imported',
  rejectedText:
    'What the computer sent is kept on this phone, outside the logbook.',
  rejectedMore: 'Not listed here: {{number}}',
  rejectedLine: '{{dive}}: {{reason}}',
  byIndex: 'Log entry {{index}}',
  unnamed: 'A log entry',
  faults: {
    index: 'Its number is missing or repeated.',
    start: 'Its start time can’t be read.',
    samples: 'Its samples are missing or broken.',
    timeBackwards: 'Its time runs backwards.',
    depth: 'It has an impossible depth.',
    tooLong: 'It lasts longer than 48 hours.',
    gases: 'It has an impossible or unknown gas.',
    tooLarge: 'It is larger than 8 MB.',
  },
  checked: 'Dives read again: {{checked}}',
  running:
    'The computer is still on a dive, so its last entry was left out. Sync again once the dive has ended.',
  readAgain: 'Try importing again',
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Importer les plongées',
  steps: {
    connect: 'Connexion à l’ordinateur',
    transfer: 'Transfert des plongées',
    verify: 'Contrôle des données reçues',
  },
  received: 'Plongées reçues\u00a0: {{received}}',
  receivedOf: 'Plongées reçues\u00a0: {{received}} sur {{expected}}',
  stop: 'Arrêter',
  finished: 'Import terminé',
  nothingNew: 'Aucune nouvelle plongée.',
  added_one: '{{count}} nouvelle plongée importée.',
  added_other: '{{count}} nouvelles plongées importées.',
  kept_one:
    '{{count}} plongée a été conservée. Le prochain import reprendra de là.',
  kept_other:
    '{{count}} plongées ont été conservées. Le prochain import reprendra de là.',
  openLogbook: 'Ouvrir le carnet',
  rejected_one: '{{count}} plongée n’a pas pu être importée',
  rejected_other: '{{count}} plongées n’ont pas pu être importées',
  rejectedText:
    'Ce que l’ordinateur a transmis est conservé sur ce téléphone, hors du carnet.',
  rejectedMore: 'Non listées ici\u00a0: {{number}}',
  rejectedLine: '{{dive}}\u00a0: {{reason}}',
  byIndex: 'Entrée {{index}} du journal',
  unnamed: 'Une entrée du journal',
  faults: {
    index: 'Son numéro est absent ou en double.',
    start: 'Son heure de début est illisible.',
    samples: 'Ses mesures sont absentes ou corrompues.',
    timeBackwards: 'Son temps s’écoule à l’envers.',
    depth: 'Elle contient une profondeur impossible.',
    tooLong: 'Elle dure plus de 48 heures.',
    gases: 'Elle contient un gaz impossible ou inconnu.',
    tooLarge: 'Elle dépasse 8 Mo.',
  },
  checked: 'Plongées relues\u00a0: {{checked}}',
  running:
    'L’ordinateur est encore en plongée\u00a0: sa dernière entrée n’a pas été importée. Importez à nouveau une fois la plongée terminée.',
  readAgain: 'Réessayer l’importation',
};

export const es: AnyWording<typeof en> = {
  title: 'Importar inmersiones',
  steps: {
    connect: 'Conectar con el ordenador',
    transfer: 'Transferir inmersiones',
    verify: 'Comprobar lo recibido',
  },
  received: 'Inmersiones recibidas: {{received}}',
  receivedOf: 'Inmersiones recibidas: {{received}} de {{expected}}',
  stop: 'Detener',
  finished: 'Importación terminada',
  nothingNew: 'No hay inmersiones nuevas.',
  added_one: '{{count}} inmersión nueva importada.',
  added_other: '{{count}} inmersiones nuevas importadas.',
  kept_one:
    'Se ha conservado {{count}} inmersión. La próxima importación seguirá desde ahí.',
  kept_other:
    'Se han conservado {{count}} inmersiones. La próxima importación seguirá desde ahí.',
  openLogbook: 'Abrir el diario',
  rejected_one: 'No se pudo importar {{count}} inmersión',
  rejected_other: 'No se pudieron importar {{count}} inmersiones',
  rejectedText:
    'Lo que envió el ordenador se conserva en este teléfono, fuera del diario.',
  rejectedMore: 'No aparecen aquí: {{number}}',
  rejectedLine: '{{dive}}: {{reason}}',
  byIndex: 'Registro {{index}}',
  unnamed: 'Un registro',
  faults: {
    index: 'Su número falta o está repetido.',
    start: 'No se puede leer su hora de inicio.',
    samples: 'Sus muestras faltan o están dañadas.',
    timeBackwards: 'Su tiempo va hacia atrás.',
    depth: 'Tiene una profundidad imposible.',
    tooLong: 'Dura más de 48 horas.',
    gases: 'Tiene un gas imposible o desconocido.',
    tooLarge: 'Ocupa más de 8 MB.',
  },
  checked: 'Inmersiones releídas: {{checked}}',
  running:
    'El ordenador sigue en inmersión, así que se omitió su última entrada. Importa de nuevo cuando termine la inmersión.',
  readAgain: 'Intentar importar de nuevo',
};

export const it: AnyWording<typeof en> = {
  title: 'Scarica immersioni',
  steps: {
    connect: 'Connessione al computer',
    transfer: 'Trasferimento delle immersioni',
    verify: 'Controllo dei dati ricevuti',
  },
  received: 'Immersioni ricevute: {{received}}',
  receivedOf: 'Immersioni ricevute: {{received}} su {{expected}}',
  stop: 'Interrompi',
  finished: 'Scaricamento completato',
  nothingNew: 'Nessuna nuova immersione.',
  added_one: '{{count}} nuova immersione importata.',
  added_other: '{{count}} nuove immersioni importate.',
  kept_one:
    '{{count}} immersione è stata conservata. Il prossimo scaricamento riprenderà da lì.',
  kept_other:
    '{{count}} immersioni sono state conservate. Il prossimo scaricamento riprenderà da lì.',
  openLogbook: 'Apri il logbook',
  rejected_one: 'Impossibile importare {{count}} immersione',
  rejected_other: 'Impossibile importare {{count}} immersioni',
  rejectedText:
    'Ciò che il computer ha trasmesso resta su questo telefono, fuori dal logbook.',
  rejectedMore: 'Non elencate qui: {{number}}',
  rejectedLine: '{{dive}}: {{reason}}',
  byIndex: 'Voce {{index}} del registro',
  unnamed: 'Una voce del registro',
  faults: {
    index: 'Il suo numero manca o è ripetuto.',
    start: 'La sua ora di inizio è illeggibile.',
    samples: 'I suoi campioni mancano o sono danneggiati.',
    timeBackwards: 'Il suo tempo scorre all’indietro.',
    depth: 'Contiene una profondità impossibile.',
    tooLong: 'Dura più di 48 ore.',
    gases: 'Contiene un gas impossibile o sconosciuto.',
    tooLarge: 'Supera gli 8 MB.',
  },
  checked: 'Immersioni rilette: {{checked}}',
  running:
    'Il computer è ancora in immersione, quindi l’ultima voce è stata tralasciata. Scarica di nuovo a immersione conclusa.',
  readAgain: 'Riprova a importare',
};

export const pt: AnyWording<typeof en> = {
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
};

export const de: AnyWording<typeof en> = {
  title: 'Tauchgänge abrufen',
  steps: {
    connect: 'Mit dem Computer verbinden',
    transfer: 'Tauchgänge laden',
    verify: 'Empfangenes prüfen',
  },
  received: 'Empfangene Tauchgänge: {{received}}',
  receivedOf: 'Empfangene Tauchgänge: {{received}} von {{expected}}',
  stop: 'Stopp',
  finished: 'Abruf beendet',
  nothingNew: 'Keine neuen Tauchgänge.',
  added_one: '{{count}} neuer Tauchgang importiert.',
  added_other: '{{count}} neue Tauchgänge importiert.',
  kept_one:
    '{{count}} Tauchgang wurde gespeichert. Der nächste Abruf macht dort weiter.',
  kept_other:
    '{{count}} Tauchgänge wurden gespeichert. Der nächste Abruf macht dort weiter.',
  openLogbook: 'Logbuch öffnen',
  rejected_one: '{{count}} Tauchgang konnte nicht importiert werden',
  rejected_other: '{{count}} Tauchgänge konnten nicht importiert werden',
  rejectedText:
    'Was der Computer gesendet hat, bleibt auf diesem Handy, außerhalb des Logbuchs.',
  rejectedMore: 'Hier nicht aufgeführt: {{number}}',
  rejectedLine: '{{dive}}: {{reason}}',
  byIndex: 'Logeintrag {{index}}',
  unnamed: 'Ein Logeintrag',
  faults: {
    index: 'Seine Nummer fehlt oder ist doppelt.',
    start: 'Seine Startzeit ist nicht lesbar.',
    samples: 'Seine Messwerte fehlen oder sind beschädigt.',
    timeBackwards: 'Seine Zeit läuft rückwärts.',
    depth: 'Er hat eine unmögliche Tiefe.',
    tooLong: 'Er dauert länger als 48 Stunden.',
    gases: 'Er hat ein unmögliches oder unbekanntes Gas.',
    tooLarge: 'Er ist größer als 8 MB.',
  },
  checked: 'Erneut gelesene Tauchgänge: {{checked}}',
  running:
    'Der Computer ist noch im Tauchgang, daher wurde sein letzter Eintrag ausgelassen. Rufe ihn ab, sobald der Tauchgang beendet ist.',
  readAgain: 'Import erneut versuchen',
};

export const ko: AnyWording<typeof en> = {
  title: '다이빙 동기화',
  steps: {
    connect: '컴퓨터에 연결',
    transfer: '다이빙 가져오기',
    verify: '받은 내용 확인',
  },
  received: '받은 다이빙: {{received}}개',
  receivedOf: '받은 다이빙: {{expected}}개 중 {{received}}개',
  stop: '중지',
  finished: '동기화 완료',
  nothingNew: '새 다이빙이 없습니다.',
  added_one: '새 다이빙 {{count}}개를 가져왔습니다.',
  added_other: '새 다이빙 {{count}}개를 가져왔습니다.',
  kept_one:
    '다이빙 {{count}}개를 저장했습니다. 다음 동기화 때 이어서 가져옵니다.',
  kept_other:
    '다이빙 {{count}}개를 저장했습니다. 다음 동기화 때 이어서 가져옵니다.',
  openLogbook: '로그북 열기',
  rejected_one: '다이빙 {{count}}개를 가져오지 못했습니다',
  rejected_other: '다이빙 {{count}}개를 가져오지 못했습니다',
  rejectedText: '컴퓨터가 보낸 내용은 로그북과 별도로 이 휴대폰에 보관됩니다.',
  rejectedMore: '여기에 표시되지 않은 항목: {{number}}개',
  rejectedLine: '{{dive}}: {{reason}}',
  byIndex: '로그 항목 {{index}}',
  unnamed: '로그 항목',
  faults: {
    index: '번호가 없거나 중복됩니다.',
    start: '시작 시각을 읽을 수 없습니다.',
    samples: '샘플이 없거나 손상되었습니다.',
    timeBackwards: '시간이 거꾸로 흐릅니다.',
    depth: '불가능한 수심이 있습니다.',
    tooLong: '48시간보다 깁니다.',
    gases: '불가능하거나 알 수 없는 기체가 있습니다.',
    tooLarge: '8MB보다 큽니다.',
  },
  checked: '다시 읽은 다이빙: {{checked}}개',
  running:
    '컴퓨터가 아직 다이빙 중이어서 마지막 기록은 가져오지 않았습니다. 다이빙이 끝난 뒤 다시 동기화하세요.',
  readAgain: '다시 가져오기',
};
