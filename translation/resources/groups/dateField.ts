import type {AnyWording} from '../../wording';

export const en = {
  example: 'Such as {{example}}',
  today: 'Today',
  yesterday: 'Yesterday',
  empty: 'Enter a date, such as {{example}}.',
  notDate: 'That is not a date. Write it like {{example}}.',
  noSuchDay: 'The calendar has no such day.',
  ambiguous: 'That date could be read two ways. Which one do you mean?',
  future: 'That date is in the future.',
  tooEarly: 'The earliest year is {{year}}.',
  notTime: 'That is not a time of day. Write it like 14:30.',
  noTime: 'Enter the time, such as 14:30.',
} as const;

export const fr: AnyWording<typeof en> = {
  example: 'Par exemple {{example}}',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  empty: 'Saisissez une date, par exemple {{example}}.',
  notDate: 'Ce n’est pas une date. Écrivez-la ainsi\u00a0: {{example}}.',
  noSuchDay: 'Ce jour n’existe pas dans le calendrier.',
  ambiguous:
    'Cette date peut se lire de deux façons. Laquelle est la bonne\u00a0?',
  future: 'Cette date est dans le futur.',
  tooEarly: 'L’année ne peut pas être antérieure à {{year}}.',
  notTime: 'Ce n’est pas une heure. Écrivez-la ainsi\u00a0: 14:30.',
  noTime: 'Saisissez l’heure, par exemple 14:30.',
};

export const es: AnyWording<typeof en> = {
  example: 'Por ejemplo, {{example}}',
  today: 'Hoy',
  yesterday: 'Ayer',
  empty: 'Escribe una fecha, como {{example}}.',
  notDate: 'Eso no es una fecha. Escríbela así: {{example}}.',
  noSuchDay: 'Ese día no existe en el calendario.',
  ambiguous: 'Esa fecha se puede leer de dos formas. ¿A cuál te refieres?',
  future: 'Esa fecha está en el futuro.',
  tooEarly: 'El año no puede ser anterior a {{year}}.',
  notTime: 'Eso no es una hora. Escríbela así: 14:30.',
  noTime: 'Escribe la hora, por ejemplo 14:30.',
};

export const it: AnyWording<typeof en> = {
  example: 'Ad esempio {{example}}',
  today: 'Oggi',
  yesterday: 'Ieri',
  empty: 'Inserisci una data, ad esempio {{example}}.',
  notDate: 'Non è una data. Scrivila così: {{example}}.',
  noSuchDay: 'Questo giorno non esiste nel calendario.',
  ambiguous: 'Questa data si può leggere in due modi. Quale intendi?',
  future: 'Questa data è nel futuro.',
  tooEarly: 'L’anno non può essere precedente al {{year}}.',
  notTime: 'Non è un orario. Scrivilo così: 14:30.',
  noTime: 'Inserisci l’orario, ad esempio 14:30.',
};

export const pt: AnyWording<typeof en> = {
  example: 'Por exemplo, {{example}}',
  today: 'Hoje',
  yesterday: 'Ontem',
  empty: 'Digite uma data, como {{example}}.',
  notDate: 'Isso não é uma data. Escreva assim: {{example}}.',
  noSuchDay: 'Esse dia não existe no calendário.',
  ambiguous: 'Essa data pode ser lida de duas formas. Qual é a certa?',
  future: 'Essa data está no futuro.',
  tooEarly: 'O ano não pode ser anterior a {{year}}.',
  notTime: 'Isso não é uma hora. Escreva assim: 14:30.',
  noTime: 'Digite a hora, por exemplo 14:30.',
};

export const de: AnyWording<typeof en> = {
  example: 'Z. B. {{example}}',
  today: 'Heute',
  yesterday: 'Gestern',
  empty: 'Gib ein Datum ein, z. B. {{example}}.',
  notDate: 'Das ist kein Datum. Schreibe es so: {{example}}.',
  noSuchDay: 'Diesen Tag gibt es im Kalender nicht.',
  ambiguous: 'Dieses Datum ist nicht eindeutig. Welches meinst du?',
  future: 'Dieses Datum liegt in der Zukunft.',
  tooEarly: 'Das früheste Jahr ist {{year}}.',
  notTime: 'Das ist keine Uhrzeit. Schreibe sie so: 14:30.',
  noTime: 'Gib die Uhrzeit ein, zum Beispiel 14:30.',
};

export const ko: AnyWording<typeof en> = {
  example: '예: {{example}}',
  today: '오늘',
  yesterday: '어제',
  empty: '날짜를 입력하세요(예: {{example}}).',
  notDate: '날짜가 아닙니다. {{example}} 형식으로 입력하세요.',
  noSuchDay: '달력에 없는 날짜입니다.',
  ambiguous: '두 가지로 읽힐 수 있는 날짜입니다. 어느 쪽인가요?',
  future: '미래의 날짜입니다.',
  tooEarly: '{{year}}년부터 입력할 수 있습니다.',
  notTime: '시각이 아닙니다. 14:30 형식으로 입력하세요.',
  noTime: '시각을 입력하세요. 예: 14:30',
};
