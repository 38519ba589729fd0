import type {AnyWording} from '../../wording';

export const en = {
  title: 'Backup and sync',
  now: 'Sync now',
  upToDate: 'Everything is saved on the server.',
  lastSync: 'Last synced',
  waiting_one: '{{count}} change is waiting on this phone to be sent.',
  waiting_other: '{{count}} changes are waiting on this phone to be sent.',
  noneWaiting: 'No change is waiting to be sent.',
  parked_one:
    '{{count}} change was refused and stays on this phone only. Edit it, or try again.',
  parked_other:
    '{{count}} changes were refused and stay on this phone only. Edit them, or try again.',
  item: {
    dive: 'Dive: {{name}}',
    photo: 'Photo of a dive: {{name}}',
    gear: 'Gear: {{name}}',
    profile: 'Profile: {{name}}',
    device: 'Computer: {{name}}',
    deleted: 'A deleted entry',
  },
  setAside_one:
    '{{count}} entry was saved by a newer version of the app. Update the app to see it as it is now.',
  setAside_other:
    '{{count}} entries were saved by a newer version of the app. Update the app to see them as they are now.',
  conflictCopy: 'Kept as a copy: a change made elsewhere replaced these gases.',
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Sauvegarde et synchro',
  now: 'Synchroniser',
  upToDate: 'Tout est enregistré sur le serveur.',
  lastSync: 'Dernière synchro',
  waiting_one:
    '{{count}} modification attend d’être envoyée depuis ce téléphone.',
  waiting_other:
    '{{count}} modifications attendent d’être envoyées depuis ce téléphone.',
  noneWaiting: 'Aucune modification n’attend d’être envoyée.',
  parked_one:
    '{{count}} modification a été refusée et reste uniquement sur ce téléphone. Corrigez-la ou réessayez.',
  parked_other:
    '{{count}} modifications ont été refusées et restent uniquement sur ce téléphone. Corrigez-les ou réessayez.',
  item: {
    dive: 'Plongée\u00a0: {{name}}',
    photo: 'Photo d’une plongée\u00a0: {{name}}',
    gear: 'Matériel\u00a0: {{name}}',
    profile: 'Configuration\u00a0: {{name}}',
    device: 'Ordinateur\u00a0: {{name}}',
    deleted: 'Un élément supprimé',
  },
  setAside_one:
    '{{count}} élément a été enregistré par une version plus récente de l’app. Mettez l’app à jour pour le voir dans son état actuel.',
  setAside_other:
    '{{count}} éléments ont été enregistrés par une version plus récente de l’app. Mettez l’app à jour pour les voir dans leur état actuel.',
  conflictCopy:
    'Cette copie conserve les gaz remplacés par une modification faite ailleurs.',
};

export const es: AnyWording<typeof en> = {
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
  conflictCopy:
    'Esta copia conserva los gases que sustituyó un cambio hecho en otro sitio.',
};

export const it: AnyWording<typeof en> = {
  title: 'Backup e sync',
  now: 'Sincronizza ora',
  upToDate: 'Tutto è salvato sul server.',
  lastSync: 'Ultima sincronizzazione',
  waiting_one: '{{count}} modifica è in attesa di invio su questo telefono.',
  waiting_other:
    '{{count}} modifiche sono in attesa di invio su questo telefono.',
  noneWaiting: 'Nessuna modifica è in attesa di invio.',
  parked_one:
    '{{count}} modifica è stata rifiutata e resta solo su questo telefono. Correggila o riprova.',
  parked_other:
    '{{count}} modifiche sono state rifiutate e restano solo su questo telefono. Correggile o riprova.',
  item: {
    dive: 'Immersione: {{name}}',
    photo: 'Foto di un’immersione: {{name}}',
    gear: 'Attrezzatura: {{name}}',
    profile: 'Configurazione: {{name}}',
    device: 'Computer: {{name}}',
    deleted: 'Una voce eliminata',
  },
  setAside_one:
    '{{count}} voce è stata salvata da una versione più recente dell’app. Aggiorna l’app per vederla com’è ora.',
  setAside_other:
    '{{count}} voci sono state salvate da una versione più recente dell’app. Aggiorna l’app per vederle come sono ora.',
  conflictCopy:
    'Questa copia conserva i gas sostituiti da una modifica fatta altrove.',
};

export const pt: AnyWording<typeof en> = {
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
};

export const de: AnyWording<typeof en> = {
  title: 'Backup und Sync',
  now: 'Synchronisieren',
  upToDate: 'Alles ist auf dem Server gespeichert.',
  lastSync: 'Zuletzt synchronisiert',
  waiting_one: '{{count}} Änderung wartet auf diesem Handy aufs Senden.',
  waiting_other: '{{count}} Änderungen warten auf diesem Handy aufs Senden.',
  noneWaiting: 'Keine Änderung wartet aufs Senden.',
  parked_one:
    '{{count}} Änderung wurde abgelehnt und bleibt nur auf diesem Handy. Bearbeite sie oder versuche es erneut.',
  parked_other:
    '{{count}} Änderungen wurden abgelehnt und bleiben nur auf diesem Handy. Bearbeite sie oder versuche es erneut.',
  item: {
    dive: 'Tauchgang: {{name}}',
    photo: 'Foto eines Tauchgangs: {{name}}',
    gear: 'Ausrüstung: {{name}}',
    profile: 'Profil: {{name}}',
    device: 'Computer: {{name}}',
    deleted: 'Ein gelöschter Eintrag',
  },
  setAside_one:
    '{{count}} Eintrag stammt aus einer neueren Version der App. Aktualisiere die App, um seinen aktuellen Stand zu sehen.',
  setAside_other:
    '{{count}} Einträge stammen aus einer neueren Version der App. Aktualisiere die App, um ihren aktuellen Stand zu sehen.',
  conflictCopy:
    'Diese Kopie bewahrt die Gase, die eine Änderung an anderer Stelle ersetzt hat.',
};

export const ko: AnyWording<typeof en> = {
  title: '백업 및 동기화',
  now: '지금 동기화',
  upToDate: '모두 서버에 저장되어 있습니다.',
  lastSync: '마지막 동기화',
  waiting_one: '변경 사항 {{count}}개가 이 휴대폰에서 전송 대기 중입니다.',
  waiting_other: '변경 사항 {{count}}개가 이 휴대폰에서 전송 대기 중입니다.',
  noneWaiting: '전송 대기 중인 변경 사항이 없습니다.',
  parked_one:
    '변경 사항 {{count}}개가 거부되어 이 휴대폰에만 남아 있습니다. 편집하거나 다시 시도하세요.',
  parked_other:
    '변경 사항 {{count}}개가 거부되어 이 휴대폰에만 남아 있습니다. 편집하거나 다시 시도하세요.',
  item: {
    dive: '다이빙: {{name}}',
    photo: '다이빙 사진: {{name}}',
    gear: '장비: {{name}}',
    profile: '프로파일: {{name}}',
    device: '컴퓨터: {{name}}',
    deleted: '삭제된 항목',
  },
  setAside_one:
    '항목 {{count}}개가 더 새로운 버전의 앱에서 저장되었습니다. 최신 내용을 보려면 앱을 업데이트하세요.',
  setAside_other:
    '항목 {{count}}개가 더 새로운 버전의 앱에서 저장되었습니다. 최신 내용을 보려면 앱을 업데이트하세요.',
  conflictCopy: '다른 곳에서 변경되어 대체된 기체를 보관한 사본입니다.',
};
