import type {AnyWording} from '../../wording';

export const en = {
  mixInvalid: {
    o2: 'O₂ must be a whole percent from 5 to 100.',
    he: 'He must be a whole percent from 0 to 95.',
    sum: 'O₂ and He add up to more than 100%. Lower one of them.',
  },
  tooManyGases: 'There are more gases than the {{limit}} that fit. Remove one.',
  settingRange: '{{name}} has a value outside its range. Correct it first.',
  settingOrder: '{{name}} ({{value}}) is above {{upperName}} ({{upper}}).',
  hypoxic: {
    confirm:
      '{{gas}} is hypoxic shallower than {{depth}}, yet the dive starts on it.',
    caution: '{{gas}} is hypoxic. Breathe it only at {{depth}} or deeper.',
  },
  depthGap: 'No open-circuit gas can be breathed between {{from}} and {{to}}.',
  noBottomGas:
    'There is no bottom gas and no diluent. Add one, or change a role.',
  noBailout: 'There is a diluent but no bailout. Add a bailout gas.',
  diluentRich: {
    confirm:
      '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, so a flush can’t bring the loop below the {{limit}} setpoint.',
    caution:
      '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, over {{limit}}, so it flushes the loop poorly.',
  },
  setpointOverLimit:
    'The high setpoint ({{setpoint}}) is above the ppO₂ limit ({{limit}}). Lower the setpoint.',
  gaugeMode:
    'In gauge mode the computer shows no decompression. Choose another dive mode unless you mean that.',
  narcosis: '{{gas}} has an END of {{end}} at {{depth}}, over {{limit}}.',
  density:
    '{{gas}} has a density of {{density}}\u00a0g/L at {{depth}}, over {{limit}}\u00a0g/L.',
  counterdiffusion:
    'From {{from}} to {{gas}}, nitrogen rises {{rise}} points as helium falls {{fall}}. Some divers add helium here against counterdiffusion.',
  duplicateGas:
    '{{gas}} repeats gas {{number}}. Remove it unless you carry both.',
  modeUnsupported:
    'A rebreather can’t run in this mode: {{mode}}. It needs closed circuit, with a diluent.',
  modeConflict: {
    oc: 'The computer will be in open circuit with a diluent switched on. Change the dive mode or the gases.',
    ccr: 'The computer will be in closed circuit with no diluent. Change the dive mode or the gases.',
  },
  startGasOff: 'Gas 1 is the starting gas and must stay on.',
  ppo2High: {
    confirm:
      '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, over the usual {{limit}}.',
    caution:
      'A ppO₂ limit of {{setting}} is over the usual {{limit}}, so the computer will warn later.',
  },
  thinMargin:
    'GF high {{gfHigh}} leaves almost no decompression margin. The usual presets end at {{limit}}.',
  more_one: '(+{{count}} more)',
  more_other: '(+{{count}} more)',
  modShallow: {
    oxygen: '{{gas}} is too rich for {{depth}}. Its MOD is {{mod}}.',
    ownLimit:
      'The planned {{depth}} is past the MOD of {{mod}} that is set for {{gas}}.',
    rounding:
      '{{gas}} is within its limit at {{depth}}, but the computer works in whole metres and will alarm from {{mod}}.',
    switchDepth: 'Use {{gas}} at {{mod}} or shallower.',
    noDeepBailout:
      'No bailout reaches {{depth}}. The deepest, {{gas}}, has a MOD of {{mod}}.',
  },
  startGas: 'The computer will start the dive on {{gas}}.',
  noHelium: '{{gas}} has less oxygen than air, and no helium.',
  modTooDeep:
    'The computer has a MOD of {{mod}} for {{gas}}, which is too rich below {{limit}}.',
} as const;

export const fr: AnyWording<typeof en> = {
  mixInvalid: {
    o2: 'L’O₂ doit être un pourcentage entier de 5 à 100.',
    he: 'L’He doit être un pourcentage entier de 0 à 95.',
    sum: 'La somme O₂ + He dépasse 100\u00a0%. Réduisez l’un des deux.',
  },
  tooManyGases:
    'Le nombre de gaz dépasse le maximum de {{limit}}. Retirez-en un.',
  settingRange:
    '{{name}}\u00a0: la valeur est hors plage. Corrigez-la d’abord.',
  settingOrder: '{{name}} ({{value}}) dépasse {{upperName}} ({{upper}}).',
  hypoxic: {
    confirm:
      '{{gas}} est hypoxique au-dessus de {{depth}}, or la plongée commence avec.',
    caution:
      '{{gas}} est hypoxique. Ne le respirez qu’à {{depth}} ou plus profond.',
  },
  depthGap:
    'Aucun gaz de circuit ouvert n’est respirable entre {{from}} et {{to}}.',
  noBottomGas:
    'Il n’y a ni gaz fond ni diluant. Ajoutez-en un ou changez un rôle.',
  noBailout:
    'Il y a un diluant, mais pas de bailout. Ajoutez un gaz de bailout.',
  diluentRich: {
    confirm:
      '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}\u00a0: un rinçage ne ramène pas la boucle sous le setpoint de {{limit}}.',
    caution:
      '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}, plus de {{limit}}\u00a0: il rince mal la boucle.',
  },
  setpointOverLimit:
    'Le setpoint haut ({{setpoint}}) dépasse la limite de ppO₂ ({{limit}}). Baissez le setpoint.',
  gaugeMode:
    'En mode profondimètre, l’ordinateur n’affiche aucune information de décompression. Choisissez un autre mode de plongée, sauf si c’est voulu.',
  narcosis: '{{gas}} a une END de {{end}} à {{depth}}, au-delà de {{limit}}.',
  density:
    '{{gas}} a une densité de {{density}}\u00a0g/L à {{depth}}, au-delà de {{limit}}\u00a0g/L.',
  counterdiffusion:
    'En passant de {{from}} à {{gas}}, l’azote augmente de {{rise}} points tandis que l’hélium baisse de {{fall}}. Certains plongeurs ajoutent ici de l’hélium pour limiter la contre-diffusion.',
  duplicateGas:
    '{{gas}} est identique au gaz {{number}}. Retirez-le, sauf si vous emportez les deux.',
  modeUnsupported:
    'Un recycleur ne peut pas fonctionner dans ce mode\u00a0: {{mode}}. Il lui faut le circuit fermé, avec un diluant.',
  modeConflict: {
    oc: 'L’ordinateur sera en circuit ouvert avec un diluant activé. Changez le mode de plongée ou les gaz.',
    ccr: 'L’ordinateur sera en circuit fermé sans diluant. Changez le mode de plongée ou les gaz.',
  },
  startGasOff: 'Le gaz 1 est le gaz de départ et doit rester activé.',
  ppo2High: {
    confirm:
      '{{gas}} donne une ppO₂ de {{ppo2}} à {{depth}}, au-delà des {{limit}} habituels.',
    caution:
      'Une limite de ppO₂ de {{setting}} dépasse les {{limit}} habituels\u00a0: l’ordinateur alertera plus tard.',
  },
  thinMargin:
    'Un GF haut de {{gfHigh}} ne laisse presque aucune marge de décompression. Les préréglages courants s’arrêtent à {{limit}}.',
  more_one: '(+{{count}} autre)',
  more_other: '(+{{count}} autres)',
  modShallow: {
    oxygen: '{{gas}} est trop riche pour {{depth}}. Sa MOD est de {{mod}}.',
    ownLimit:
      'Les {{depth}} prévus dépassent la MOD de {{mod}} fixée pour {{gas}}.',
    rounding:
      '{{gas}} reste dans sa limite à {{depth}}, mais l’ordinateur compte en mètres entiers et alertera dès {{mod}}.',
    switchDepth: 'Utilisez {{gas}} à {{mod}} ou moins.',
    noDeepBailout:
      'Aucun bailout n’atteint {{depth}}. Le plus profond, {{gas}}, a une MOD de {{mod}}.',
  },
  startGas: 'L’ordinateur commencera la plongée avec {{gas}}.',
  noHelium: '{{gas}} contient moins d’oxygène que l’air, et pas d’hélium.',
  modTooDeep:
    'L’ordinateur a une MOD de {{mod}} pour {{gas}}, qui est trop riche au-delà de {{limit}}.',
};

export const es: AnyWording<typeof en> = {
  mixInvalid: {
    o2: 'El O₂ debe ser un porcentaje entero de 5 a 100.',
    he: 'El He debe ser un porcentaje entero de 0 a 95.',
    sum: 'El O₂ y el He suman más del 100%. Reduce uno de los dos.',
  },
  tooManyGases: 'Hay más gases que los {{limit}} que caben. Quita uno.',
  settingRange: '{{name}} tiene un valor fuera de su rango. Corrígelo primero.',
  settingOrder: '{{name}} ({{value}}) supera a {{upperName}} ({{upper}}).',
  hypoxic: {
    confirm:
      '{{gas}} es hipóxico por encima de {{depth}}, pero la inmersión empieza con él.',
    caution:
      '{{gas}} es hipóxico. Respíralo solo a {{depth}} o a más profundidad.',
  },
  depthGap:
    'Ningún gas de circuito abierto se puede respirar entre {{from}} y {{to}}.',
  noBottomGas:
    'No hay gas de fondo ni diluyente. Añade uno o cambia la función de un gas.',
  noBailout: 'Hay diluyente, pero no bailout. Añade un gas de bailout.',
  diluentRich: {
    confirm:
      '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, así que un lavado no baja el circuito del setpoint de {{limit}}.',
    caution:
      '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, más de {{limit}}, así que lava mal el circuito.',
  },
  setpointOverLimit:
    'El setpoint alto ({{setpoint}}) supera el límite de ppO₂ ({{limit}}). Baja el setpoint.',
  gaugeMode:
    'En modo profundímetro el ordenador no muestra la descompresión. Elige otro modo de buceo, salvo que sea eso lo que quieres.',
  narcosis: '{{gas}} tiene una END de {{end}} a {{depth}}, más de {{limit}}.',
  density:
    '{{gas}} tiene una densidad de {{density}}\u00a0g/L a {{depth}}, más de {{limit}}\u00a0g/L.',
  counterdiffusion:
    'Al pasar de {{from}} a {{gas}}, el nitrógeno sube {{rise}} puntos y el helio baja {{fall}}. Algunos buceadores añaden helio aquí para evitar la contradifusión.',
  duplicateGas:
    '{{gas}} repite el gas {{number}}. Quítalo, salvo que lleves los dos.',
  modeUnsupported:
    'Un rebreather no puede funcionar en este modo: {{mode}}. Necesita circuito cerrado, con un diluyente.',
  modeConflict: {
    oc: 'El ordenador quedará en circuito abierto con un diluyente activado. Cambia el modo de buceo o los gases.',
    ccr: 'El ordenador quedará en circuito cerrado sin diluyente. Cambia el modo de buceo o los gases.',
  },
  startGasOff: 'El gas 1 es el gas inicial y debe seguir activado.',
  ppo2High: {
    confirm:
      '{{gas}} da una ppO₂ de {{ppo2}} a {{depth}}, más que los {{limit}} habituales.',
    caution:
      'Un límite de ppO₂ de {{setting}} supera los {{limit}} habituales, así que el ordenador avisará más tarde.',
  },
  thinMargin:
    'Un GF alto de {{gfHigh}} casi no deja margen de descompresión. Los ajustes habituales llegan a {{limit}}.',
  more_one: '(+{{count}} más)',
  more_other: '(+{{count}} más)',
  modShallow: {
    oxygen: '{{gas}} es demasiado rico para {{depth}}. Su MOD es {{mod}}.',
    ownLimit:
      'Los {{depth}} previstos superan la MOD de {{mod}} fijada para {{gas}}.',
    rounding:
      '{{gas}} está dentro de su límite a {{depth}}, pero el ordenador usa metros enteros y avisará desde {{mod}}.',
    switchDepth: 'Usa {{gas}} a {{mod}} o menos.',
    noDeepBailout:
      'Ningún bailout llega a {{depth}}. El más profundo, {{gas}}, tiene una MOD de {{mod}}.',
  },
  startGas: 'El ordenador empezará la inmersión con {{gas}}.',
  noHelium: '{{gas}} tiene menos oxígeno que el aire y nada de helio.',
  modTooDeep:
    'El ordenador tiene una MOD de {{mod}} para {{gas}}, que es demasiado rico a más de {{limit}}.',
};

export const it: AnyWording<typeof en> = {
  mixInvalid: {
    o2: 'L’O₂ deve essere una percentuale intera da 5 a 100.',
    he: 'L’He deve essere una percentuale intera da 0 a 95.',
    sum: 'La somma di O₂ ed He supera il 100%. Riduci uno dei due.',
  },
  tooManyGases:
    'Il numero di gas supera il massimo di {{limit}}. Rimuovine uno.',
  settingRange: '{{name}}: il valore è fuori intervallo. Prima correggilo.',
  settingOrder: '{{name}} ({{value}}) supera {{upperName}} ({{upper}}).',
  hypoxic: {
    confirm:
      '{{gas}} è ipossico sopra i {{depth}}, ma l’immersione inizia con questo gas.',
    caution:
      '{{gas}} è un gas ipossico. Respiralo solo a {{depth}} o a profondità maggiore.',
  },
  depthGap: 'Nessun gas a circuito aperto è respirabile tra {{from}} e {{to}}.',
  noBottomGas:
    'Non c’è né un gas di fondo né un diluente. Aggiungine uno o cambia un ruolo.',
  noBailout: 'C’è un diluente ma nessun bailout. Aggiungi un gas di bailout.',
  diluentRich: {
    confirm:
      '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, quindi un lavaggio non porta il loop sotto il setpoint di {{limit}}.',
    caution:
      '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, oltre {{limit}}, quindi lava male il loop.',
  },
  setpointOverLimit:
    'Il setpoint alto ({{setpoint}}) supera il limite di ppO₂ ({{limit}}). Abbassa il setpoint.',
  gaugeMode:
    'In modalità profondimetro il computer non mostra alcun dato di decompressione. Scegli un’altra modalità di immersione, a meno che non sia voluto.',
  narcosis: '{{gas}} ha una END di {{end}} a {{depth}}, oltre {{limit}}.',
  density:
    '{{gas}} ha una densità di {{density}}\u00a0g/L a {{depth}}, oltre {{limit}}\u00a0g/L.',
  counterdiffusion:
    'Passando da {{from}} a {{gas}}, l’azoto aumenta di {{rise}} punti mentre l’elio cala di {{fall}}. Alcuni subacquei qui aggiungono elio per limitare la controdiffusione.',
  duplicateGas:
    '{{gas}} è uguale al gas {{number}}. Rimuovilo, a meno che tu non li porti entrambi.',
  modeUnsupported:
    'Un rebreather non può funzionare in questa modalità: {{mode}}. Richiede il circuito chiuso, con un diluente.',
  modeConflict: {
    oc: 'Il computer sarà in circuito aperto con un diluente attivato. Cambia la modalità di immersione o i gas.',
    ccr: 'Il computer sarà in circuito chiuso senza diluente. Cambia la modalità di immersione o i gas.',
  },
  startGasOff: 'Il gas 1 è il gas iniziale e deve restare attivato.',
  ppo2High: {
    confirm:
      '{{gas}} dà una ppO₂ di {{ppo2}} a {{depth}}, oltre i consueti {{limit}}.',
    caution:
      'Un limite di ppO₂ di {{setting}} supera i consueti {{limit}}, quindi il computer avviserà più tardi.',
  },
  thinMargin:
    'Un GF alto di {{gfHigh}} non lascia quasi margine di decompressione. Le impostazioni consuete arrivano a {{limit}}.',
  more_one: '(+{{count}} altro)',
  more_other: '(+{{count}} altri)',
  modShallow: {
    oxygen: '{{gas}} è troppo ricco per {{depth}}. La sua MOD è {{mod}}.',
    ownLimit:
      'I {{depth}} pianificati superano la MOD di {{mod}} impostata per {{gas}}.',
    rounding:
      '{{gas}} è entro il limite a {{depth}}, ma il computer usa metri interi e darà l’allarme da {{mod}}.',
    switchDepth: 'Usa {{gas}} a {{mod}} o meno.',
    noDeepBailout:
      'Nessun bailout arriva a {{depth}}. Il più profondo, {{gas}}, ha una MOD di {{mod}}.',
  },
  startGas: 'Il computer inizierà l’immersione con {{gas}}.',
  noHelium: '{{gas}} ha meno ossigeno dell’aria e non ha elio.',
  modTooDeep:
    'Il computer ha una MOD di {{mod}} per {{gas}}, che è troppo ricco oltre {{limit}}.',
};

export const pt: AnyWording<typeof en> = {
  mixInvalid: {
    o2: 'O O₂ deve ser um valor percentual inteiro de 5 a 100.',
    he: 'O He deve ser um valor percentual inteiro de 0 a 95.',
    sum: 'O₂ e He somam mais de 100%. Reduza um deles.',
  },
  tooManyGases: 'Há mais gases do que os {{limit}} que cabem. Remova um.',
  settingRange:
    '{{name}} tem um valor fora do intervalo permitido. Corrija-o primeiro.',
  settingOrder: '{{name}} ({{value}}) está acima de {{upperName}} ({{upper}}).',
  hypoxic: {
    confirm:
      '{{gas}} é hipóxico acima de {{depth}}, mas o mergulho começa com ele.',
    caution:
      '{{gas}} é hipóxico. Respire-o apenas a {{depth}} ou a maior profundidade.',
  },
  depthGap:
    'Nenhum gás de circuito aberto pode ser respirado entre {{from}} e {{to}}.',
  noBottomGas:
    'Não há gás de fundo nem diluente. Adicione um ou mude a função de um gás.',
  noBailout: 'Há diluente, mas não há bailout. Adicione um gás de bailout.',
  diluentRich: {
    confirm:
      '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, por isso uma lavagem não baixa o circuito do setpoint de {{limit}}.',
    caution:
      '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, acima de {{limit}}, por isso lava mal o circuito.',
  },
  setpointOverLimit:
    'O setpoint alto ({{setpoint}}) excede o limite de ppO₂ ({{limit}}). Reduza o setpoint.',
  gaugeMode:
    'No modo profundímetro, o computador não mostra a descompressão. Escolha outro modo de mergulho, a menos que seja essa a intenção.',
  narcosis: '{{gas}} tem END de {{end}} a {{depth}}, acima de {{limit}}.',
  density:
    '{{gas}} tem densidade de {{density}}\u00a0g/L a {{depth}}, acima de {{limit}}\u00a0g/L.',
  counterdiffusion:
    'Na troca de {{from}} para {{gas}}, o nitrogênio sobe {{rise}} pontos e o hélio desce {{fall}}. Alguns mergulhadores adicionam hélio aqui para evitar a contradifusão.',
  duplicateGas:
    '{{gas}} repete o gás {{number}}. Remova-o, a menos que leve os dois.',
  modeUnsupported:
    'Um rebreather não pode funcionar neste modo: {{mode}}. Precisa de circuito fechado, com um diluente.',
  modeConflict: {
    oc: 'O computador ficará em circuito aberto com um diluente ligado. Mude o modo de mergulho ou os gases.',
    ccr: 'O computador ficará em circuito fechado sem diluente. Mude o modo de mergulho ou os gases.',
  },
  startGasOff: 'O gás 1 é o gás inicial e tem de ficar ligado.',
  ppo2High: {
    confirm:
      '{{gas}} dá uma ppO₂ de {{ppo2}} a {{depth}}, acima dos {{limit}} habituais.',
    caution:
      'Um limite de ppO₂ de {{setting}} supera os {{limit}} habituais, por isso o computador avisará mais tarde.',
  },
  thinMargin:
    'Um GF alto de {{gfHigh}} quase não deixa margem de descompressão. Os ajustes habituais vão até {{limit}}.',
  more_one: '(+{{count}} outro)',
  more_other: '(+{{count}} outros)',
  modShallow: {
    oxygen: '{{gas}} é rico demais para {{depth}}. A sua MOD é {{mod}}.',
    ownLimit:
      'Os {{depth}} previstos passam da MOD de {{mod}} definida para {{gas}}.',
    rounding:
      '{{gas}} está dentro do limite a {{depth}}, mas o computador usa metros inteiros e avisará a partir de {{mod}}.',
    switchDepth: 'Use {{gas}} a {{mod}} ou menos.',
    noDeepBailout:
      'Nenhum bailout chega a {{depth}}. O mais fundo, {{gas}}, tem MOD de {{mod}}.',
  },
  startGas: 'O computador começará o mergulho com {{gas}}.',
  noHelium: '{{gas}} tem menos oxigênio que o ar e nenhum hélio.',
  modTooDeep:
    'O computador tem uma MOD de {{mod}} para {{gas}}, que é rico demais além de {{limit}}.',
};

export const de: AnyWording<typeof en> = {
  mixInvalid: {
    o2: 'O₂ muss ein ganzer Prozentwert von 5 bis 100 sein.',
    he: 'He muss ein ganzer Prozentwert von 0 bis 95 sein.',
    sum: 'O₂ und He ergeben zusammen mehr als 100 %. Senke einen der Werte.',
  },
  tooManyGases:
    'Es sind zu viele Gase, Platz ist nur für {{limit}}. Entferne eines.',
  settingRange:
    '{{name}} liegt außerhalb des zulässigen Bereichs. Korrigiere zuerst den Wert.',
  settingOrder: '{{name}} ({{value}}) liegt über {{upperName}} ({{upper}}).',
  hypoxic: {
    confirm:
      '{{gas}} ist flacher als {{depth}} hypoxisch, ist aber das Startgas.',
    caution:
      '{{gas}} ist hypoxisch. Atme dieses Gas nur auf {{depth}} oder tiefer.',
  },
  depthGap:
    'Zwischen {{from}} und {{to}} ist kein Gas im offenen Kreislauf atembar.',
  noBottomGas:
    'Es gibt weder ein Bottom-Gas noch ein Diluent. Füge eines hinzu oder ändere die Verwendung eines Gases.',
  noBailout:
    'Es gibt ein Diluent, aber kein Bailout. Füge ein Bailout-Gas hinzu.',
  diluentRich: {
    confirm:
      '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}. Spülen bringt den Loop nicht unter den Setpoint von {{limit}}.',
    caution:
      '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}, über {{limit}}, und spült den Loop daher schlecht.',
  },
  setpointOverLimit:
    'Der hohe Setpoint ({{setpoint}}) liegt über dem ppO₂-Grenzwert ({{limit}}). Senke den Setpoint.',
  gaugeMode:
    'Im Gauge-Modus zeigt der Computer keine Dekompressionsdaten an. Wähle einen anderen Tauchmodus, wenn das nicht gewollt ist.',
  narcosis: '{{gas}} hat auf {{depth}} eine END von {{end}}, über {{limit}}.',
  density:
    '{{gas}} hat auf {{depth}} eine Dichte von {{density}}\u00a0g/L, über {{limit}}\u00a0g/L.',
  counterdiffusion:
    'Beim Wechsel von {{from}} auf {{gas}} steigt der Stickstoff um {{rise}} Prozentpunkte, während das Helium um {{fall}} sinkt. Manche Taucher geben hier Helium zu, um Gegendiffusion vorzubeugen.',
  duplicateGas:
    '{{gas}} ist identisch mit Gas {{number}}. Entferne es, wenn du nicht beide mitführst.',
  modeUnsupported:
    'Ein Rebreather kann in diesem Modus nicht laufen: {{mode}}. Er braucht den geschlossenen Kreislauf mit einem Diluent.',
  modeConflict: {
    oc: 'Der Computer wird auf offenem Kreislauf stehen, obwohl ein Diluent eingeschaltet ist. Ändere den Tauchmodus oder die Gase.',
    ccr: 'Der Computer wird auf geschlossenem Kreislauf stehen, aber ohne Diluent. Ändere den Tauchmodus oder die Gase.',
  },
  startGasOff: 'Gas 1 ist das Startgas und muss eingeschaltet bleiben.',
  ppo2High: {
    confirm:
      '{{gas}} ergibt auf {{depth}} einen ppO₂ von {{ppo2}}, mehr als die üblichen {{limit}}.',
    caution:
      'Eine ppO₂-Grenze von {{setting}} liegt über den üblichen {{limit}}. Der Computer warnt also später.',
  },
  thinMargin:
    'GF High {{gfHigh}} lässt fast keine Deko-Reserve. Übliche Vorgaben enden bei {{limit}}.',
  more_one: '(+{{count}} weitere)',
  more_other: '(+{{count}} weitere)',
  modShallow: {
    oxygen: '{{gas}} hat zu viel O₂ für {{depth}}. Die MOD ist {{mod}}.',
    ownLimit:
      'Die geplanten {{depth}} liegen unter der für {{gas}} gesetzten MOD von {{mod}}.',
    rounding:
      '{{gas}} liegt auf {{depth}} innerhalb der Grenze, aber der Computer rechnet in ganzen Metern und warnt ab {{mod}}.',
    switchDepth: 'Nutze {{gas}} auf {{mod}} oder flacher.',
    noDeepBailout:
      'Kein Bailout reicht bis {{depth}}. Das tiefste, {{gas}}, hat eine MOD von {{mod}}.',
  },
  startGas: 'Der Computer beginnt den Tauchgang mit {{gas}}.',
  noHelium: '{{gas}} hat weniger Sauerstoff als Luft und kein Helium.',
  modTooDeep:
    'Der Computer hat für {{gas}} eine MOD von {{mod}}. Tiefer als {{limit}} hat das Gas zu viel Sauerstoff.',
};

export const ko: AnyWording<typeof en> = {
  mixInvalid: {
    o2: 'O₂는 5~100% 범위의 정수여야 합니다.',
    he: 'He는 0~95% 범위의 정수여야 합니다.',
    sum: 'O₂와 He의 합이 100%를 넘습니다. 둘 중 하나를 낮추세요.',
  },
  tooManyGases:
    '기체가 최대 개수인 {{limit}}개보다 많습니다. 하나를 제거하세요.',
  settingRange: '{{name}} 값이 허용 범위를 벗어났습니다. 먼저 수정하세요.',
  settingOrder:
    '{{name}}({{value}}) 값이 {{upperName}}({{upper}})보다 높습니다.',
  hypoxic: {
    confirm:
      '{{gas}}: {{depth}}보다 얕은 곳에서는 저산소인데 시작 기체로 되어 있습니다.',
    caution:
      '{{gas}} 기체는 저산소 기체입니다. {{depth}} 또는 그보다 깊은 수심에서만 호흡하세요.',
  },
  depthGap:
    '{{from}}부터 {{to}} 사이에서 호흡할 수 있는 개방식 기체가 없습니다.',
  noBottomGas:
    '바텀 기체도 딜루언트도 없습니다. 하나를 추가하거나 기체의 용도를 바꾸세요.',
  noBailout:
    '딜루언트는 있지만 베일아웃이 없습니다. 베일아웃 기체를 추가하세요.',
  diluentRich: {
    confirm:
      '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}여서 플러시해도 루프를 세트포인트 {{limit}} 아래로 낮출 수 없습니다.',
    caution:
      '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}로 {{limit}}를 넘어 루프 플러시 효과가 낮습니다.',
  },
  setpointOverLimit:
    '높은 세트포인트({{setpoint}})가 ppO₂ 한계({{limit}})보다 높습니다. 세트포인트를 낮추세요.',
  gaugeMode:
    '게이지 모드에서는 컴퓨터가 감압 정보를 표시하지 않습니다. 의도한 것이 아니라면 다른 다이빙 모드를 선택하세요.',
  narcosis: '{{gas}}: {{depth}}에서 END가 {{end}}로 {{limit}}를 넘습니다.',
  density:
    '{{gas}}: {{depth}}에서 밀도가 {{density}}\u00a0g/L로 {{limit}}\u00a0g/L를 넘습니다.',
  counterdiffusion:
    '{{from}}에서 {{gas}} 기체로 전환하면 질소가 {{rise}}%p 늘고 헬륨이 {{fall}}%p 줄어듭니다. 역확산에 대비해 여기에 헬륨을 더하는 다이버도 있습니다.',
  duplicateGas:
    '{{gas}} 기체가 {{number}}번 기체와 중복됩니다. 둘 다 휴대하는 것이 아니라면 제거하세요.',
  modeUnsupported:
    '재호흡기는 이 모드로 작동할 수 없습니다: {{mode}}. 폐쇄회로 모드와 딜루언트가 필요합니다.',
  modeConflict: {
    oc: '딜루언트가 켜진 채로 컴퓨터가 개방회로 모드가 됩니다. 다이빙 모드나 기체를 바꾸세요.',
    ccr: '딜루언트 없이 컴퓨터가 폐쇄회로 모드가 됩니다. 다이빙 모드나 기체를 바꾸세요.',
  },
  startGasOff: '기체 1은 시작 기체이므로 켜 두어야 합니다.',
  ppo2High: {
    confirm:
      '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}로 통상 한계 {{limit}}를 넘습니다.',
    caution:
      'ppO₂ 한계 {{setting}}는 통상 값 {{limit}}보다 높아 컴퓨터가 더 늦게 경고합니다.',
  },
  thinMargin:
    'GF High {{gfHigh}}에서는 감압 여유가 거의 없습니다. 통상 프리셋은 {{limit}}까지입니다.',
  more_one: '(외 {{count}}개)',
  more_other: '(외 {{count}}개)',
  modShallow: {
    oxygen: '{{gas}}: {{depth}}에는 산소가 너무 많습니다. MOD는 {{mod}}입니다.',
    ownLimit:
      '계획 수심 {{depth}}가 {{gas}}에 설정한 MOD {{mod}}보다 깊습니다.',
    rounding:
      '{{gas}}: {{depth}}에서 한계 이내이지만, 컴퓨터는 미터 단위로 계산하므로 {{mod}}부터 경고합니다.',
    switchDepth: '{{gas}}: {{mod}} 이내에서 사용하세요.',
    noDeepBailout:
      '{{depth}}까지 쓸 수 있는 베일아웃이 없습니다. 가장 깊이 쓸 수 있는 {{gas}}의 MOD는 {{mod}}입니다.',
  },
  startGas: '컴퓨터가 {{gas}} 기체로 다이빙을 시작합니다.',
  noHelium: '{{gas}}: 산소가 공기보다 적은데 헬륨이 없습니다.',
  modTooDeep:
    '컴퓨터에 설정된 {{gas}}의 MOD는 {{mod}}이지만, {{limit}}보다 깊으면 산소가 너무 많습니다.',
};
