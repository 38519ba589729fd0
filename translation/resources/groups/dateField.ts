import type {AnyWording} from '../../wording';

export const en = {
  notDate: 'Choose a date from the calendar.',
  future: 'That date is in the future.',
  tooEarly: 'The earliest year is {{year}}.',
  notTime: 'Choose a time.',
  choose: 'Choose',
  clear: 'Clear “{{label}}”',
} as const;

export const fr: AnyWording<typeof en> = {
  notDate: 'Choisissez une date dans le calendrier.',
  future: 'Cette date est dans le futur.',
  tooEarly: 'L’année ne peut pas être antérieure à {{year}}.',
  notTime: 'Choisissez une heure.',
  choose: 'Choisir',
  clear: 'Effacer «\u00a0{{label}}\u00a0»',
};

export const es: AnyWording<typeof en> = {
  notDate: 'Elige una fecha en el calendario.',
  future: 'Esa fecha está en el futuro.',
  tooEarly: 'El año no puede ser anterior a {{year}}.',
  notTime: 'Elige una hora.',
  choose: 'Elegir',
  clear: 'Borrar «{{label}}»',
};

export const it: AnyWording<typeof en> = {
  notDate: 'Scegli una data dal calendario.',
  future: 'Questa data è nel futuro.',
  tooEarly: 'L’anno non può essere precedente al {{year}}.',
  notTime: 'Scegli un orario.',
  choose: 'Scegli',
  clear: 'Cancella «{{label}}»',
};

export const pt: AnyWording<typeof en> = {
  notDate: 'Escolha uma data no calendário.',
  future: 'Essa data está no futuro.',
  tooEarly: 'O ano não pode ser anterior a {{year}}.',
  notTime: 'Escolha uma hora.',
  choose: 'Escolher',
  clear: 'Limpar «{{label}}»',
};

export const de: AnyWording<typeof en> = {
  notDate: 'Wähle ein Datum im Kalender.',
  future: 'Dieses Datum liegt in der Zukunft.',
  tooEarly: 'Das früheste Jahr ist {{year}}.',
  notTime: 'Wähle eine Uhrzeit.',
  choose: 'Wählen',
  clear: '„{{label}}“ leeren',
};

export const ko: AnyWording<typeof en> = {
  notDate: '달력에서 날짜를 선택하세요.',
  future: '미래의 날짜입니다.',
  tooEarly: '{{year}}년부터 입력할 수 있습니다.',
  notTime: '시간을 선택하세요.',
  choose: '선택',
  clear: '{{label}} 지우기',
};
