import type {AnyWording} from '../../wording';

export const en = {
  add: 'Add photos',
  count: 'Photos: {{total}} of {{max}}',
  photo: 'Photo',
  numbered: 'Photo {{number}} of {{total}}',
  remove: 'Remove photo {{number}}',
  previous: 'Previous photo',
  next: 'Next photo',
  missing: 'Not loaded',
  full: 'The limit is {{max}} photos. Remove one to add another.',
  overLimit_one: 'The limit is {{max}} photos, so {{count}} was not added.',
  overLimit_other: 'The limit is {{max}} photos, so {{count}} were not added.',
  unreadable_one:
    '{{count}} file could not be read as a photo and was not added.',
  unreadable_other:
    '{{count}} files could not be read as photos and were not added.',
  pending: 'On its way',
} as const;

export const fr: AnyWording<typeof en> = {
  add: 'Ajouter des photos',
  count: 'Photos\u00a0: {{total}} sur {{max}}',
  photo: 'Photo',
  numbered: 'Photo {{number}} sur {{total}}',
  remove: 'Retirer la photo {{number}}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  missing: 'Non chargée',
  full: 'La limite est de {{max}} photos. Retirez-en une pour en ajouter une autre.',
  overLimit_one:
    'La limite est de {{max}} photos\u00a0: {{count}} n’a donc pas été ajoutée.',
  overLimit_other:
    'La limite est de {{max}} photos\u00a0: {{count}} n’ont donc pas été ajoutées.',
  unreadable_one:
    '{{count}} fichier n’a pas pu être lu comme photo et n’a pas été ajouté.',
  unreadable_other:
    '{{count}} fichiers n’ont pas pu être lus comme photos et n’ont pas été ajoutés.',
  pending: 'En route',
};

export const es: AnyWording<typeof en> = {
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
};

export const it: AnyWording<typeof en> = {
  add: 'Aggiungi foto',
  count: 'Foto: {{total}} su {{max}}',
  photo: 'Foto',
  numbered: 'Foto {{number}} di {{total}}',
  remove: 'Rimuovi la foto {{number}}',
  previous: 'Foto precedente',
  next: 'Foto successiva',
  missing: 'Non caricata',
  full: 'Il limite è di {{max}} foto. Rimuovine una per aggiungerne un’altra.',
  overLimit_one:
    'Il limite è di {{max}} foto, quindi {{count}} non è stata aggiunta.',
  overLimit_other:
    'Il limite è di {{max}} foto, quindi {{count}} non sono state aggiunte.',
  unreadable_one:
    '{{count}} file non è leggibile come foto e non è stato aggiunto.',
  unreadable_other:
    '{{count}} file non sono leggibili come foto e non sono stati aggiunti.',
  pending: 'In arrivo',
};

export const pt: AnyWording<typeof en> = {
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
};

export const de: AnyWording<typeof en> = {
  add: 'Fotos hinzufügen',
  count: 'Fotos: {{total}} von {{max}}',
  photo: 'Foto',
  numbered: 'Foto {{number}} von {{total}}',
  remove: 'Foto {{number}} entfernen',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  missing: 'Nicht geladen',
  full: 'Erlaubt sind höchstens {{max}} Fotos. Entferne eines, um ein anderes hinzuzufügen.',
  overLimit_one:
    'Erlaubt sind höchstens {{max}} Fotos, daher wurde {{count}} nicht hinzugefügt.',
  overLimit_other:
    'Erlaubt sind höchstens {{max}} Fotos, daher wurden {{count}} nicht hinzugefügt.',
  unreadable_one:
    '{{count}} Datei war nicht als Foto lesbar und wurde nicht hinzugefügt.',
  unreadable_other:
    '{{count}} Dateien waren nicht als Fotos lesbar und wurden nicht hinzugefügt.',
  pending: 'Unterwegs',
};

export const ko: AnyWording<typeof en> = {
  add: '사진 추가',
  count: '사진: {{total}} / {{max}}장',
  photo: '사진',
  numbered: '사진 {{total}}장 중 {{number}}번째',
  remove: '사진 {{number}} 제거',
  previous: '이전 사진',
  next: '다음 사진',
  missing: '불러오지 못함',
  full: '사진은 최대 {{max}}장입니다. 더 추가하려면 한 장을 제거하세요.',
  overLimit_one:
    '사진은 최대 {{max}}장이므로 {{count}}장은 추가되지 않았습니다.',
  overLimit_other:
    '사진은 최대 {{max}}장이므로 {{count}}장은 추가되지 않았습니다.',
  unreadable_one:
    '파일 {{count}}개는 사진으로 읽을 수 없어 추가되지 않았습니다.',
  unreadable_other:
    '파일 {{count}}개는 사진으로 읽을 수 없어 추가되지 않았습니다.',
  pending: '전송 중',
};
