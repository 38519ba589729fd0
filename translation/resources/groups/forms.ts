import type {AnyWording} from '../../wording';

export const en = {
  required: 'Fill this in.',
  tooLong: 'This is too long: {{length}} characters, and the most is {{max}}.',
  notSaved: 'Nothing was saved. Correct the marked fields.',
} as const;

export const fr: AnyWording<typeof en> = {
  required: 'Remplissez ce champ.',
  tooLong:
    'C’est trop long\u00a0: {{length}} caractères, pour un maximum de {{max}}.',
  notSaved: 'Rien n’a été enregistré. Corrigez les champs signalés.',
};

export const es: AnyWording<typeof en> = {
  required: 'Rellena este campo.',
  tooLong: 'Es demasiado largo: {{length}} caracteres, y el máximo es {{max}}.',
  notSaved: 'No se ha guardado nada. Corrige los campos marcados.',
};

export const it: AnyWording<typeof en> = {
  required: 'Compila questo campo.',
  tooLong: 'È troppo lungo: {{length}} caratteri, e il massimo è {{max}}.',
  notSaved: 'Non è stato salvato nulla. Correggi i campi evidenziati.',
};

export const pt: AnyWording<typeof en> = {
  required: 'Preencha este campo.',
  tooLong: 'Longo demais: {{length}} caracteres, e o máximo é {{max}}.',
  notSaved: 'Nada foi guardado. Corrija os campos marcados.',
};

export const de: AnyWording<typeof en> = {
  required: 'Fülle dieses Feld aus.',
  tooLong:
    'Das ist zu lang: {{length}} Zeichen, erlaubt sind höchstens {{max}}.',
  notSaved: 'Es wurde nichts gespeichert. Korrigiere die markierten Felder.',
};

export const ko: AnyWording<typeof en> = {
  required: '이 항목을 입력하세요.',
  tooLong: '너무 깁니다. 현재 {{length}}자이며 최대 {{max}}자입니다.',
  notSaved: '저장되지 않았습니다. 표시된 항목을 수정하세요.',
};
