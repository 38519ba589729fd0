import type {AnyWording} from '../../wording';

export const en = {
  addHelium: 'Add helium or stay shallower.',
  stayShallower: 'Stay shallower.',
  lessOxygen: 'Use less oxygen or plan shallower.',
  clearMod: 'Clear that MOD or plan shallower.',
  reorder: 'Lower the first or raise the second.',
  startBreathable: 'Put a deco gas first that can be breathed at the surface.',
  coverGap: 'Add one that covers those depths.',
  bottomFirst: 'Put the gas that you descend on first.',
  diluentFirst: 'Put the diluent first.',
  checkMix: 'Check the analysis, or enter the helium.',
  correctMod: 'Correct the MOD in the computer’s Settings.',
} as const;

export const fr: AnyWording<typeof en> = {
  addHelium: 'Ajoutez de l’hélium ou restez moins profond.',
  stayShallower: 'Restez moins profond.',
  lessOxygen: 'Réduisez l’oxygène ou la profondeur.',
  clearMod: 'Effacez cette MOD ou réduisez la profondeur.',
  reorder: 'Baissez le premier ou augmentez le second.',
  startBreathable: 'Placez en premier un gaz de déco respirable en surface.',
  coverGap: 'Ajoutez-en un pour ces profondeurs.',
  bottomFirst: 'Placez en premier le gaz de la descente.',
  diluentFirst: 'Placez le diluant en premier.',
  checkMix: 'Vérifiez l’analyse ou saisissez l’hélium.',
  correctMod: 'Corrigez la MOD dans les réglages de l’ordinateur.',
};

export const es: AnyWording<typeof en> = {
  addHelium: 'Añade helio o quédate a menos profundidad.',
  stayShallower: 'Quédate a menos profundidad.',
  lessOxygen: 'Usa menos oxígeno o menos profundidad.',
  clearMod: 'Borra esa MOD o reduce la profundidad.',
  reorder: 'Baja el primero o sube el segundo.',
  startBreathable:
    'Pon primero un gas de deco que se pueda respirar en superficie.',
  coverGap: 'Añade uno que cubra esas profundidades.',
  bottomFirst: 'Pon primero el gas con el que desciendes.',
  diluentFirst: 'Pon primero el diluyente.',
  checkMix: 'Revisa el análisis o introduce el helio.',
  correctMod: 'Corrige la MOD en los ajustes del ordenador.',
};

export const it: AnyWording<typeof en> = {
  addHelium: 'Aggiungi elio o resta meno profondo.',
  stayShallower: 'Resta meno profondo.',
  lessOxygen: 'Usa meno ossigeno o riduci la profondità.',
  clearMod: 'Cancella quella MOD o riduci la profondità.',
  reorder: 'Abbassa il primo o alza il secondo.',
  startBreathable: 'Metti per primo un gas deco respirabile in superficie.',
  coverGap: 'Aggiungine uno per quelle profondità.',
  bottomFirst: 'Metti per primo il gas della discesa.',
  diluentFirst: 'Metti per primo il diluente.',
  checkMix: 'Controlla l’analisi o inserisci l’elio.',
  correctMod: 'Correggi la MOD nelle impostazioni del computer.',
};

export const pt: AnyWording<typeof en> = {
  addHelium: 'Acrescente hélio ou fique mais raso.',
  stayShallower: 'Fique mais raso.',
  lessOxygen: 'Use menos oxigênio ou menos profundidade.',
  clearMod: 'Apague essa MOD ou reduza a profundidade.',
  reorder: 'Baixe o primeiro ou aumente o segundo.',
  startBreathable: 'Ponha primeiro um gás de deco respirável na superfície.',
  coverGap: 'Acrescente um que cubra essas profundidades.',
  bottomFirst: 'Ponha primeiro o gás da descida.',
  diluentFirst: 'Ponha o diluente primeiro.',
  checkMix: 'Confira a análise ou informe o hélio.',
  correctMod: 'Corrija a MOD nos ajustes do computador.',
};

export const de: AnyWording<typeof en> = {
  addHelium: 'Nimm Helium dazu oder bleib flacher.',
  stayShallower: 'Bleib flacher.',
  lessOxygen: 'Nimm weniger Sauerstoff oder plane flacher.',
  clearMod: 'Lösche diese MOD oder plane flacher.',
  reorder: 'Senke den ersten Wert oder erhöhe den zweiten.',
  startBreathable:
    'Setze ein Dekogas an den Anfang, das an der Oberfläche atembar ist.',
  coverGap: 'Füge eines für diese Tiefen hinzu.',
  bottomFirst: 'Setze das Gas für den Abstieg an den Anfang.',
  diluentFirst: 'Setze das Diluent an den Anfang.',
  checkMix: 'Prüfe die Analyse oder trage das Helium ein.',
  correctMod: 'Korrigiere die MOD in den Einstellungen des Computers.',
};

export const ko: AnyWording<typeof en> = {
  addHelium: '헬륨을 추가하거나 더 얕게 다이빙하세요.',
  stayShallower: '더 얕게 다이빙하세요.',
  lessOxygen: '산소를 줄이거나 더 얕게 계획하세요.',
  clearMod: '그 MOD를 지우거나 더 얕게 계획하세요.',
  reorder: '앞의 값을 낮추거나 뒤의 값을 높이세요.',
  startBreathable: '수면에서 호흡할 수 있는 감압 기체를 맨 앞에 두세요.',
  coverGap: '그 수심에 맞는 기체를 추가하세요.',
  bottomFirst: '하강할 때 쓰는 기체를 맨 앞에 두세요.',
  diluentFirst: '딜루언트를 맨 앞에 두세요.',
  checkMix: '분석값을 확인하거나 헬륨을 입력하세요.',
  correctMod: '컴퓨터 설정에서 MOD를 고치세요.',
};
