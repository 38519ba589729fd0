import type {AnyWording} from '../../wording';

export const en = {
  depth: 'Plan {{depth}}',
  mix: 'Use {{gas}}',
  clearMod: 'Clear the MOD',
  moveFirst: 'Start on {{gas}}',
  add: 'Add {{gas}}',
  mod: 'Set the MOD to {{mod}}',
} as const;

export const fr: AnyWording<typeof en> = {
  depth: 'Prévoir {{depth}}',
  mix: 'Prendre {{gas}}',
  clearMod: 'Effacer la MOD',
  moveFirst: 'Partir avec {{gas}}',
  add: 'Ajouter {{gas}}',
  mod: 'Régler la MOD à {{mod}}',
};

export const es: AnyWording<typeof en> = {
  depth: 'Prever {{depth}}',
  mix: 'Usar {{gas}}',
  clearMod: 'Borrar la MOD',
  moveFirst: 'Empezar con {{gas}}',
  add: 'Añadir {{gas}}',
  mod: 'Poner la MOD en {{mod}}',
};

export const it: AnyWording<typeof en> = {
  depth: 'Pianifica {{depth}}',
  mix: 'Usa {{gas}}',
  clearMod: 'Cancella la MOD',
  moveFirst: 'Inizia con {{gas}}',
  add: 'Aggiungi {{gas}}',
  mod: 'Imposta la MOD a {{mod}}',
};

export const pt: AnyWording<typeof en> = {
  depth: 'Prever {{depth}}',
  mix: 'Usar {{gas}}',
  clearMod: 'Apagar a MOD',
  moveFirst: 'Começar com {{gas}}',
  add: 'Adicionar {{gas}}',
  mod: 'Ajustar a MOD para {{mod}}',
};

export const de: AnyWording<typeof en> = {
  depth: '{{depth}} planen',
  mix: 'Nimm {{gas}}',
  clearMod: 'MOD löschen',
  moveFirst: 'Mit {{gas}} starten',
  add: '{{gas}} dazu',
  mod: 'MOD auf {{mod}} setzen',
};

export const ko: AnyWording<typeof en> = {
  depth: '{{depth}}로 계획',
  mix: '{{gas}} 사용',
  clearMod: 'MOD 지우기',
  moveFirst: '시작 기체: {{gas}}',
  add: '{{gas}} 추가',
  mod: 'MOD를 {{mod}}로 설정',
};
