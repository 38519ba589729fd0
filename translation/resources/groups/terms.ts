import type {AnyWording} from '../../wording';

export const en = {
  mod: 'MOD is the maximum operating depth: any deeper, the oxygen in this gas can cause a seizure, and you could drown.',
  ppo2: 'ppO₂ is the pressure of the oxygen that you breathe, which rises with depth and can cause a seizure when it is too high.',
  minDepth:
    'Any shallower than its minimum depth, this gas has too little oxygen to keep you conscious.',
  end: 'END is the equivalent narcotic depth: the depth at which air would cloud your mind as much as this gas does.',
  density:
    'Density is the weight of a litre of the gas at depth: the denser it is, the harder you breathe and the more CO₂ builds up.',
  gf: 'Gradient factors (GF) set your decompression margin: a lower GF low starts the stops deeper, and a lower GF high makes them longer.',
  setpoint:
    'A setpoint is the ppO₂ that a rebreather keeps in its loop: the low one near the surface, the high one at depth.',
} as const;

export const fr: AnyWording<typeof en> = {
  mod: 'La MOD est la profondeur maximale d’utilisation\u00a0: plus bas, l’oxygène de ce gaz peut provoquer des convulsions et la noyade.',
  ppo2: 'La ppO₂ est la pression de l’oxygène respiré\u00a0: elle augmente avec la profondeur et, trop élevée, peut provoquer des convulsions.',
  minDepth:
    'Au-dessus de sa profondeur minimale, ce gaz contient trop peu d’oxygène pour rester conscient.',
  end: 'L’END est la profondeur narcotique équivalente\u00a0: celle où l’air troublerait l’esprit autant que ce gaz.',
  density:
    'La densité est le poids d’un litre de gaz au fond\u00a0: plus elle est forte, plus on peine à respirer et plus le CO₂ s’accumule.',
  gf: 'Les facteurs de gradient (GF) fixent la marge de décompression\u00a0: un GF bas plus faible fait commencer les paliers plus bas, un GF haut plus faible les allonge.',
  setpoint:
    'Un setpoint est la ppO₂ qu’un recycleur maintient dans sa boucle\u00a0: le bas près de la surface, le haut au fond.',
};

export const es: AnyWording<typeof en> = {
  mod: 'La MOD es la profundidad máxima operativa: más abajo, el oxígeno de este gas puede causar convulsiones y podrías ahogarte.',
  ppo2: 'La ppO₂ es la presión del oxígeno que respiras, que sube con la profundidad y, si es excesiva, puede causar convulsiones.',
  minDepth:
    'Por encima de su profundidad mínima, este gas tiene muy poco oxígeno para mantenerte consciente.',
  end: 'La END es la profundidad narcótica equivalente: aquella a la que el aire te aturdiría tanto como este gas.',
  density:
    'La densidad es el peso de un litro del gas en el fondo: cuanto mayor es, más cuesta respirar y más CO₂ se acumula.',
  gf: 'Los factores de gradiente (GF) fijan el margen de descompresión: un GF bajo menor empieza las paradas más hondo, y un GF alto menor las alarga.',
  setpoint:
    'Un setpoint es la ppO₂ que un rebreather mantiene en su circuito: el bajo cerca de la superficie y el alto en el fondo.',
};

export const it: AnyWording<typeof en> = {
  mod: 'La MOD è la massima profondità operativa: più in basso, l’ossigeno di questo gas può causare convulsioni e potresti annegare.',
  ppo2: 'La ppO₂ è la pressione dell’ossigeno che respiri: sale con la profondità e, se è troppo alta, può causare convulsioni.',
  minDepth:
    'Sopra la sua profondità minima, questo gas ha troppo poco ossigeno per mantenerti cosciente.',
  end: 'La END è la profondità narcotica equivalente: quella a cui l’aria ti annebbierebbe quanto questo gas.',
  density:
    'La densità è il peso di un litro di gas in profondità: più è alta, più fatichi a respirare e più CO₂ si accumula.',
  gf: 'I fattori di gradiente (GF) fissano il margine di decompressione: un GF basso minore inizia le tappe più in profondità, un GF alto minore le allunga.',
  setpoint:
    'Un setpoint è la ppO₂ che un rebreather mantiene nel loop: quello basso vicino alla superficie, quello alto in profondità.',
};

export const pt: AnyWording<typeof en> = {
  mod: 'A MOD é a profundidade máxima de operação: mais fundo, o oxigênio deste gás pode causar convulsões, e você pode se afogar.',
  ppo2: 'A ppO₂ é a pressão do oxigênio que você respira, que sobe com a profundidade e, alta demais, pode causar convulsões.',
  minDepth:
    'Acima da profundidade mínima, este gás tem pouco oxigênio para manter você consciente.',
  end: 'A END é a profundidade narcótica equivalente: aquela em que o ar afetaria a mente tanto quanto este gás.',
  density:
    'A densidade é o peso de um litro do gás no fundo: quanto maior, mais difícil respirar e mais CO₂ se acumula.',
  gf: 'Os fatores de gradiente (GF) definem a margem de descompressão: um GF baixo menor começa as paradas mais fundo, e um GF alto menor as prolonga.',
  setpoint:
    'Um setpoint é a ppO₂ que um rebreather mantém no circuito: o baixo perto da superfície e o alto no fundo.',
};

export const de: AnyWording<typeof en> = {
  mod: 'Die MOD ist die maximale Einsatztiefe: Tiefer kann der Sauerstoff in diesem Gas Krämpfe auslösen, und du kannst ertrinken.',
  ppo2: 'Der ppO₂ ist der Druck des Sauerstoffs, den du atmest: Er steigt mit der Tiefe und kann, wenn er zu hoch ist, Krämpfe auslösen.',
  minDepth:
    'Oberhalb seiner Mindesttiefe hat dieses Gas zu wenig Sauerstoff, um dich bei Bewusstsein zu halten.',
  end: 'Die END ist die äquivalente Narkosetiefe: die Tiefe, in der Luft dich so benebeln würde wie dieses Gas.',
  density:
    'Die Dichte ist das Gewicht eines Liters Gas in der Tiefe: Je dichter, desto schwerer atmest du und desto mehr CO₂ staut sich.',
  gf: 'Gradientenfaktoren (GF) bestimmen deine Deko-Reserve: Ein kleinerer GF Low lässt die Stopps tiefer beginnen, ein kleinerer GF High macht sie länger.',
  setpoint:
    'Ein Setpoint ist der ppO₂, den ein Rebreather im Loop hält: der niedrige nahe der Oberfläche, der hohe in der Tiefe.',
};

export const ko: AnyWording<typeof en> = {
  mod: 'MOD는 최대 운용 수심으로, 이보다 깊으면 이 기체의 산소가 경련을 일으켜 익사할 수 있습니다.',
  ppo2: 'ppO₂는 호흡하는 산소의 압력으로, 깊을수록 높아지며 너무 높으면 경련을 일으킬 수 있습니다.',
  minDepth:
    '최소 수심보다 얕은 곳에서는 이 기체의 산소가 부족해 의식을 잃을 수 있습니다.',
  end: 'END는 등가 마취 수심으로, 공기가 이 기체와 같은 정도의 마취를 일으키는 수심입니다.',
  density:
    '밀도는 수심에서 기체 1리터의 무게로, 높을수록 호흡이 힘들고 CO₂가 더 쌓입니다.',
  gf: '그래디언트 팩터(GF)는 감압 여유를 정하며, GF Low가 낮으면 정지가 더 깊이 시작되고 GF High가 낮으면 더 길어집니다.',
  setpoint:
    '세트포인트는 재호흡기가 루프에 유지하는 ppO₂로, 수면 근처에서는 낮은 값을, 깊은 곳에서는 높은 값을 씁니다.',
};
