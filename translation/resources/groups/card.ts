import type {AnyWording} from '../../wording';

export const en = {
  title: 'Dive card of {{name}}',
  verdict: {
    verified: 'Verified',
    changed: 'Changed on the computer',
    inDoubt: 'Check the computer before diving',
  },
  notRead: 'not read yet',
  readJustNow: 'read just now',
  read: 'read {{ago}}',
  analysedToday: 'analysed {{o2}} today',
  analysedOn: 'analysed {{o2}} on {{date}}, not today',
  water: 'Water: {{water}}',
  notFromProfile: '{{text}} (not from this profile)',
  units: {
    metric: 'Metres',
    imperial: 'Feet',
  },
  setUnits: {
    metric: 'Set the computer to metres',
    imperial: 'Set the computer to feet',
  },
  differs: 'differs from the other computer',
  gauge: {
    title: 'Gauge mode',
    text: 'It shows no decompression and no no-stop time.',
  },
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Fiche de plongée de {{name}}',
  verdict: {
    verified: 'Vérifié',
    changed: 'Modifié sur l’ordinateur',
    inDoubt: 'Vérifiez l’ordinateur avant de plonger',
  },
  notRead: 'pas encore lu',
  readJustNow: 'lu à l’instant',
  read: 'lu {{ago}}',
  analysedToday: 'analysé à {{o2}} aujourd’hui',
  analysedOn: 'analysé à {{o2}} le {{date}}, pas aujourd’hui',
  water: 'Eau\u00a0: {{water}}',
  notFromProfile: '{{text}} (hors de ce profil)',
  units: {
    metric: 'Mètres',
    imperial: 'Pieds',
  },
  setUnits: {
    metric: 'Régler l’ordinateur en mètres',
    imperial: 'Régler l’ordinateur en pieds',
  },
  differs: 'diffère de l’autre ordinateur',
  gauge: {
    title: 'Mode profondimètre',
    text: 'Il n’affiche ni décompression ni temps sans palier.',
  },
};

export const es: AnyWording<typeof en> = {
  title: 'Ficha de inmersión de {{name}}',
  verdict: {
    verified: 'Verificado',
    changed: 'Cambiado en el ordenador',
    inDoubt: 'Revisa el ordenador antes de bucear',
  },
  notRead: 'aún sin leer',
  readJustNow: 'leído ahora mismo',
  read: 'leído {{ago}}',
  analysedToday: 'analizado al {{o2}} hoy',
  analysedOn: 'analizado al {{o2}} el {{date}}, no hoy',
  water: 'Agua: {{water}}',
  notFromProfile: '{{text}} (no viene de este perfil)',
  units: {
    metric: 'Metros',
    imperial: 'Pies',
  },
  setUnits: {
    metric: 'Poner el ordenador en metros',
    imperial: 'Poner el ordenador en pies',
  },
  differs: 'difiere del otro ordenador',
  gauge: {
    title: 'Modo profundímetro',
    text: 'No muestra descompresión ni tiempo sin paradas.',
  },
};

export const it: AnyWording<typeof en> = {
  title: 'Scheda d’immersione di {{name}}',
  verdict: {
    verified: 'Verificato',
    changed: 'Modificato sul computer',
    inDoubt: 'Controlla il computer prima di immergerti',
  },
  notRead: 'non ancora letto',
  readJustNow: 'letto ora',
  read: 'letto {{ago}}',
  analysedToday: 'analizzato al {{o2}} oggi',
  analysedOn: 'analizzato al {{o2}} il {{date}}, non oggi',
  water: 'Acqua: {{water}}',
  notFromProfile: '{{text}} (non da questo profilo)',
  units: {
    metric: 'Metri',
    imperial: 'Piedi',
  },
  setUnits: {
    metric: 'Imposta il computer in metri',
    imperial: 'Imposta il computer in piedi',
  },
  differs: 'diverso dall’altro computer',
  gauge: {
    title: 'Modalità profondimetro',
    text: 'Non mostra decompressione né tempo senza tappe.',
  },
};

export const pt: AnyWording<typeof en> = {
  title: 'Ficha de mergulho de {{name}}',
  verdict: {
    verified: 'Verificado',
    changed: 'Alterado no computador',
    inDoubt: 'Confira o computador antes de mergulhar',
  },
  notRead: 'ainda não lido',
  readJustNow: 'lido agora',
  read: 'lido {{ago}}',
  analysedToday: 'analisado a {{o2}} hoje',
  analysedOn: 'analisado a {{o2}} em {{date}}, não hoje',
  water: 'Água: {{water}}',
  notFromProfile: '{{text}} (não vem deste perfil)',
  units: {
    metric: 'Metros',
    imperial: 'Pés',
  },
  setUnits: {
    metric: 'Pôr o computador em metros',
    imperial: 'Pôr o computador em pés',
  },
  differs: 'difere do outro computador',
  gauge: {
    title: 'Modo profundímetro',
    text: 'Não mostra descompressão nem tempo sem paradas.',
  },
};

export const de: AnyWording<typeof en> = {
  title: 'Tauchkarte von {{name}}',
  verdict: {
    verified: 'Bestätigt',
    changed: 'Am Computer geändert',
    inDoubt: 'Prüfe den Computer vor dem Tauchen',
  },
  notRead: 'noch nicht gelesen',
  readJustNow: 'eben gelesen',
  read: '{{ago}} gelesen',
  analysedToday: 'heute mit {{o2}} analysiert',
  analysedOn: 'am {{date}} mit {{o2}} analysiert, nicht heute',
  water: 'Wasser: {{water}}',
  notFromProfile: '{{text}} (nicht aus diesem Profil)',
  units: {
    metric: 'Meter',
    imperial: 'Fuß',
  },
  setUnits: {
    metric: 'Computer auf Meter stellen',
    imperial: 'Computer auf Fuß stellen',
  },
  differs: 'anders als auf dem anderen Computer',
  gauge: {
    title: 'Gauge-Modus',
    text: 'Er zeigt weder Dekompression noch Nullzeit.',
  },
};

export const ko: AnyWording<typeof en> = {
  title: '{{name}} 다이브 카드',
  verdict: {
    verified: '검증됨',
    changed: '컴퓨터에서 변경됨',
    inDoubt: '다이빙 전에 컴퓨터를 확인하세요',
  },
  notRead: '아직 읽지 않음',
  readJustNow: '방금 읽음',
  read: '{{ago}} 읽음',
  analysedToday: '오늘 분석 {{o2}}',
  analysedOn: '{{date}} 분석 {{o2}} (오늘 아님)',
  water: '물: {{water}}',
  notFromProfile: '{{text}} (이 프로파일의 값이 아님)',
  units: {
    metric: '미터',
    imperial: '피트',
  },
  setUnits: {
    metric: '컴퓨터를 미터로 설정',
    imperial: '컴퓨터를 피트로 설정',
  },
  differs: '다른 컴퓨터와 다름',
  gauge: {
    title: '게이지 모드',
    text: '감압 정보와 무감압 시간이 표시되지 않습니다.',
  },
};
