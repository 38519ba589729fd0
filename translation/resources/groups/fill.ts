import type {AnyWording} from '../../wording';

export const en = {
  title: 'New fill',
  analysed: 'Analysed O₂',
  now: 'Until now: {{gas}}',
  carried: 'Carried',
  addHelium: 'Helium',
  farFromPlan:
    'This is far from the plan’s {{gas}}. Check the cylinder and the analysis.',
  checkAnalysis: 'Check the analysis.',
  tooFewSlots:
    '{{name}} has only {{limit}} gas slots, so it does not get this fill.',
  otherMode:
    '{{name}} is in a dive mode that these gases don’t suit, so it does not get this fill.',
  unable: '{{name}} does not get this fill until its settings are corrected.',
  alsoGets: 'Also on {{name}}: {{to}} (was {{from}}).',
  alsoOff: 'Also: {{gas}} goes off on {{name}}.',
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Nouveau gonflage',
  analysed: 'O₂ analysé',
  now: 'Jusqu’ici\u00a0: {{gas}}',
  carried: 'Emporté',
  addHelium: 'Hélium',
  farFromPlan:
    'C’est loin du gaz prévu ({{gas}}). Vérifiez le bloc et l’analyse.',
  checkAnalysis: 'Vérifiez l’analyse.',
  tooFewSlots:
    '{{name}} n’a que {{limit}} emplacements de gaz et ne reçoit donc pas ce gonflage.',
  otherMode:
    '{{name}} est dans un mode de plongée qui ne convient pas à ces gaz et ne reçoit donc pas ce gonflage.',
  unable:
    '{{name}} ne reçoit pas ce gonflage tant que ses réglages ne sont pas corrigés.',
  alsoGets: 'En plus sur {{name}}\u00a0: {{to}} (avant\u00a0: {{from}}).',
  alsoOff: 'En plus\u00a0: {{gas}} est désactivé sur {{name}}.',
};

export const es: AnyWording<typeof en> = {
  title: 'Nueva carga',
  analysed: 'O₂ analizado',
  now: 'Hasta ahora: {{gas}}',
  carried: 'La llevo',
  addHelium: 'Helio',
  farFromPlan:
    'Se aleja del gas previsto ({{gas}}). Revisa la botella y el análisis.',
  checkAnalysis: 'Revisa el análisis.',
  tooFewSlots:
    '{{name}} solo tiene {{limit}} posiciones de gas, así que no recibe esta carga.',
  otherMode:
    '{{name}} está en un modo de buceo que no corresponde a estos gases, así que no recibe esta carga.',
  unable: '{{name}} no recibe esta carga hasta que se corrijan sus ajustes.',
  alsoGets: 'Además, en {{name}}: {{to}} (antes: {{from}}).',
  alsoOff: 'Además: {{gas}} se desactiva en {{name}}.',
};

export const it: AnyWording<typeof en> = {
  title: 'Nuova ricarica',
  analysed: 'O₂ analizzato',
  now: 'Finora: {{gas}}',
  carried: 'Con me',
  addHelium: 'Elio',
  farFromPlan:
    'È lontano dal gas previsto ({{gas}}). Controlla la bombola e l’analisi.',
  checkAnalysis: 'Controlla l’analisi.',
  tooFewSlots:
    '{{name}} ha solo {{limit}} posizioni per i gas, quindi non riceve questa ricarica.',
  otherMode:
    '{{name}} è in una modalità non adatta a questi gas, quindi non riceve questa ricarica.',
  unable:
    '{{name}} non riceve questa ricarica finché le sue impostazioni non sono corrette.',
  alsoGets: 'Inoltre su {{name}}: {{to}} (prima: {{from}}).',
  alsoOff: 'Inoltre: {{gas}} si disattiva su {{name}}.',
};

export const pt: AnyWording<typeof en> = {
  title: 'Nova recarga',
  analysed: 'O₂ analisado',
  now: 'Até agora: {{gas}}',
  carried: 'Levo',
  addHelium: 'Hélio',
  farFromPlan:
    'Está longe do gás planejado ({{gas}}). Confira o cilindro e a análise.',
  checkAnalysis: 'Confira a análise.',
  tooFewSlots:
    '{{name}} só tem {{limit}} posições de gás, então não recebe esta recarga.',
  otherMode:
    '{{name}} está em um modo de mergulho que não serve para estes gases, então não recebe esta recarga.',
  unable:
    '{{name}} não recebe esta recarga até que suas configurações sejam corrigidas.',
  alsoGets: 'Também em {{name}}: {{to}} (antes: {{from}}).',
  alsoOff: 'Também: {{gas}} é desativado em {{name}}.',
};

export const de: AnyWording<typeof en> = {
  title: 'Neue Füllung',
  analysed: 'Analysierter O₂',
  now: 'Bisher: {{gas}}',
  carried: 'Dabei',
  addHelium: 'Helium',
  farFromPlan:
    'Das weicht stark vom Plan ab ({{gas}}). Prüfe Flasche und Analyse.',
  checkAnalysis: 'Prüfe die Analyse.',
  tooFewSlots:
    '{{name}} hat nur {{limit}} Gasplätze und erhält diese Füllung daher nicht.',
  otherMode:
    '{{name}} ist in einem Tauchmodus, zu dem diese Gase nicht passen, und erhält diese Füllung daher nicht.',
  unable:
    '{{name}} erhält diese Füllung erst, wenn seine Einstellungen korrigiert sind.',
  alsoGets: 'Außerdem auf {{name}}: {{to}} (vorher: {{from}}).',
  alsoOff: 'Außerdem: {{gas}} wird auf {{name}} ausgeschaltet.',
};

export const ko: AnyWording<typeof en> = {
  title: '새 충전',
  analysed: '분석한 O₂',
  now: '현재: {{gas}}',
  carried: '휴대',
  addHelium: '헬륨',
  farFromPlan:
    '계획한 기체({{gas}})와 차이가 큽니다. 탱크와 분석 값을 확인하세요.',
  checkAnalysis: '분석 값을 확인하세요.',
  tooFewSlots:
    '{{name}}: 기체 슬롯이 {{limit}}개뿐이어서 이 충전 값을 받지 못합니다.',
  otherMode:
    '{{name}}: 다이빙 모드가 이 기체와 맞지 않아 이 충전 값을 받지 못합니다.',
  unable: '{{name}}: 설정을 고치기 전에는 이 충전 값을 받지 못합니다.',
  alsoGets: '{{name}}에서 함께 바뀜: {{to}} (이전: {{from}}).',
  alsoOff: '{{name}}에서 함께 꺼짐: {{gas}}.',
};
