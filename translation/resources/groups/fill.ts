import type {AnyWording} from '../../wording';

export const en = {
  title: 'New fill',
  analysed: 'Analysed O₂',
  alsoChanges: 'This also changes',
  updates: 'Updates the profile “{{name}}”.',
  creates: 'Saves a new profile.',
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Nouveau gonflage',
  analysed: 'O₂ analysé',
  alsoChanges: 'Cela change aussi',
  updates: 'Met à jour le profil «\u00a0{{name}}\u00a0».',
  creates: 'Enregistré comme nouveau profil.',
};

export const es: AnyWording<typeof en> = {
  title: 'Nueva carga',
  analysed: 'O₂ analizado',
  alsoChanges: 'Esto también cambia',
  updates: 'Actualiza el perfil «{{name}}».',
  creates: 'Se guarda como un perfil nuevo.',
};

export const it: AnyWording<typeof en> = {
  title: 'Nuova ricarica',
  analysed: 'O₂ analizzato',
  alsoChanges: 'Cambia anche',
  updates: 'Aggiorna il profilo “{{name}}”.',
  creates: 'Salvato come nuovo profilo.',
};

export const pt: AnyWording<typeof en> = {
  title: 'Nova recarga',
  analysed: 'O₂ analisado',
  alsoChanges: 'Isto também muda',
  updates: 'Atualiza o perfil “{{name}}”.',
  creates: 'Guardado como um novo perfil.',
};

export const de: AnyWording<typeof en> = {
  title: 'Neue Füllung',
  analysed: 'Analysierter O₂',
  alsoChanges: 'Das ändert sich außerdem',
  updates: 'Aktualisiert das Profil „{{name}}“.',
  creates: 'Wird als neues Profil gespeichert.',
};

export const ko: AnyWording<typeof en> = {
  title: '새 충전',
  analysed: '분석한 O₂',
  alsoChanges: '함께 바뀌는 항목',
  updates: '“{{name}}” 프로파일을 업데이트합니다.',
  creates: '새 프로파일로 저장됩니다.',
};
