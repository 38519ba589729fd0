import type {AnyWording} from '../../wording';

export const en = {
  title: 'Tips',
  intro:
    'Chosen for your level and your last ten dives. They don’t replace training.',
  none: 'You have dismissed every tip for your level. New ones will appear here.',
  helpful: 'Helpful',
  markedHelpful: 'Marked helpful',
  dismiss: 'Dismiss',
  dismissed: 'You won’t see this tip again.',
  tag: {
    deep: 'Deep',
    cold: 'Cold water',
    photo: 'Photography',
  },
  text: {
    keepBreathing:
      'Breathe slowly and all the time, and never hold your breath. Gas expands as you rise, and most in the shallows.',
    equaliseEarly:
      'Equalise gently before your ears hurt, starting at the surface. If they won’t clear, rise a little and try again. Never force it, and don’t dive with a cold.',
    buddyCheck:
      'Check each other before every dive: buoyancy, weights, releases and gas. Take a few breaths while you watch the gauge. If the needle dips, the valve is not fully open.',
    weightCheck:
      'With a nearly empty cylinder and no gas in your jacket, you should just be able to hold your safety stop. Note that weight, with the suit and the water you used.',
    slowAscent:
      'Ascend no faster than your computer allows, make a safety stop of three to five minutes, and go slowest from there to the surface.',
    withinTraining:
      'Stay within the depth that you were trained for, even when a guide goes deeper. Your gas and your no-stop time both shrink quickly with depth.',
    shivering:
      'If you shiver or your fingers go numb, end the dive. Cold hands are slow with a mask, an inflator or a weight release.',
    buoyancyFirst:
      'Take a camera down only once you can hover without using your hands. No picture is worth touching the reef or losing your buddy.',
    analyseNitrox:
      'Analyse every nitrox cylinder yourself, mark it with the mix and its maximum depth, and set that mix on your computer before you get in.',
    flying:
      'Wait at least 12 hours before flying after one no-stop dive, and at least 18 after several. A full day is better, and decompression dives need longer still.',
    markerBuoy:
      'Practise sending up a marker buoy in calm, shallow water. Keep the line away from your gear, and let go of the reel if it jams.',
    ownComputer:
      'Use your own computer on every dive of a trip, and never share one. In a pair, follow whichever computer is more cautious.',
    gasAtDepth:
      'At 30 m (100 ft) each breath takes four times the gas that it does at the surface. Agree on a turn pressure first, and read your gauge more often as you go down.',
    freeFlow:
      'In cold water, use a regulator that is rated for it. Avoid breathing from it in freezing air, and don’t inflate while you inhale: both invite a free flow.',
    getClose:
      'Water swallows colour and contrast, so get close rather than zoom. Let animals come to you, and never move or corner one for a picture.',
    symptoms:
      'Numbness, weakness, joint pain, dizziness or a rash after a dive may be decompression illness, whatever your computer showed. Breathe oxygen, call the emergency services and stay out of the water.',
    reserveForTwo:
      'Work out the gas that two stressed divers need to reach the surface from the deepest point, stops included. Start up before your gauge falls to it.',
    narcosis:
      'Narcosis dulls the very judgement that would notice it. Decide your limits on the surface, and ascend when you or your buddy turn slow, anxious or oddly cheerful.',
    hardWork:
      'Hard finning at depth builds up carbon dioxide, which worsens narcosis and raises the risk of oxygen toxicity. If you get short of breath, stop, signal, breathe fully and go shallower.',
    drysuitDrills:
      'Rehearse a stuck drysuit inflator and a feet-first ascent in shallow water, wearing the gloves that you really dive in.',
    warmStops:
      'Being warm at depth and cold on the stops is the worst order for decompression. Dress for the end of the dive, and add margin when you are chilled.',
    strobes:
      'To cut backscatter, move your strobes out and behind the port, so that only the edges of their beams meet on the subject. Spare an animal repeated flashes.',
    cameraAlarms:
      'A viewfinder makes minutes vanish. Set depth and time alarms, and look at your gas, your computer and your buddy after every subject.',
    gasSwitch:
      'At every gas switch, read the cylinder’s maximum depth, check your own depth, trace the hose to the regulator and have a teammate confirm. Then switch the gas on the computer.',
    lostGas:
      'Carry written schedules for a lost decompression gas and for a dive that runs deeper or longer, and check that the team’s gas covers each of them.',
    prebreathe:
      'Build a rebreather from its checklist, prebreathe it while you watch the ppO₂, and know your ppO₂ at all times. When in doubt, bail out.',
    gasDensity:
      'Choose helium for gas density as well as narcosis. Aim for 5.2 g/L or less at the deepest point, and treat 6.2 g/L as the limit.',
    hypoxicMix:
      'A hypoxic mix can make you black out near the surface without warning. Mark its minimum depth, and start and end the dive on a gas that is breathable at the surface.',
    coldScrubber:
      'Cold, depth and hard work all shorten a scrubber’s life. Plan by the maker’s rating for those conditions, and never stretch a fill for one more dive.',
    stowCamera:
      'Clip the camera off before gas switches and ascents, where it can’t cover a valve or a bailout regulator. Agree beforehand that it is the first thing to be dropped.',
  },
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Conseils',
  intro:
    'Choisis selon votre niveau et vos dix dernières plongées. Ils ne remplacent pas une formation.',
  none: 'Vous avez masqué tous les conseils de votre niveau. Les nouveaux s’afficheront ici.',
  helpful: 'Utile',
  markedHelpful: 'Jugé utile',
  dismiss: 'Masquer',
  dismissed: 'Ce conseil ne s’affichera plus.',
  tag: {
    deep: 'Profonde',
    cold: 'Eau froide',
    photo: 'Photographie',
  },
  text: {
    keepBreathing:
      'Respirez lentement et en continu, et ne retenez jamais votre respiration. Le gaz se dilate à la remontée, surtout près de la surface.',
    equaliseEarly:
      'Équilibrez doucement vos oreilles avant d’avoir mal, dès la surface. Si elles ne passent pas, remontez un peu et réessayez. Ne forcez jamais et ne plongez pas avec un rhume.',
    buddyCheck:
      'Contrôlez-vous mutuellement avant chaque plongée\u00a0: gilet, lestage, boucles de largage et gaz. Prenez quelques inspirations en regardant le manomètre. Si l’aiguille chute, le robinet n’est pas complètement ouvert.',
    weightCheck:
      'Avec un bloc presque vide et sans gaz dans le gilet, vous devez tout juste pouvoir tenir votre palier de sécurité. Notez ce lestage, avec la combinaison et le type d’eau.',
    slowAscent:
      'Ne remontez pas plus vite que votre ordinateur ne l’autorise, faites un palier de sécurité de trois à cinq minutes, puis remontez encore plus lentement jusqu’à la surface.',
    withinTraining:
      'Ne dépassez pas la profondeur prévue par votre formation, même si un guide descend plus bas. Votre gaz et votre temps sans palier diminuent vite avec la profondeur.',
    shivering:
      'Si vous frissonnez ou si vos doigts s’engourdissent, mettez fin à la plongée. Des mains froides sont lentes à manier un masque, un inflateur ou un largage de lest.',
    buoyancyFirst:
      'N’emportez un appareil photo que lorsque vous savez vous stabiliser sans les mains. Aucune image ne vaut de toucher le récif ou de perdre votre binôme.',
    analyseNitrox:
      'Analysez vous-même chaque bloc de nitrox, inscrivez-y le mélange et sa profondeur maximale, et réglez ce mélange sur votre ordinateur avant la mise à l’eau.',
    flying:
      'Avant de prendre l’avion, attendez au moins 12 heures après une seule plongée sans palier, et au moins 18 heures après plusieurs. Mieux vaut attendre 24 heures, et les plongées avec décompression exigent plus longtemps encore.',
    markerBuoy:
      'Entraînez-vous à lancer un parachute de palier en eau calme et peu profonde. Tenez le fil à l’écart de votre matériel et lâchez le dévidoir s’il se bloque.',
    ownComputer:
      'Utilisez votre propre ordinateur à chaque plongée d’un séjour, et n’en partagez jamais un. En binôme, suivez l’ordinateur le plus prudent.',
    gasAtDepth:
      'À 30\u00a0m (100\u00a0ft), chaque respiration consomme quatre fois plus de gaz qu’en surface. Convenez d’abord d’une pression de demi-tour, et consultez votre manomètre plus souvent à mesure que vous descendez.',
    freeFlow:
      'En eau froide, utilisez un détendeur homologué pour cet usage. Évitez de respirer dessus dans un air glacial, et ne gonflez pas pendant que vous inspirez\u00a0: les deux favorisent un débit continu.',
    getClose:
      'L’eau absorbe couleurs et contraste\u00a0: approchez-vous plutôt que de zoomer. Laissez les animaux venir à vous, et n’en déplacez ni n’en acculez jamais un pour une photo.',
    symptoms:
      'Un engourdissement, une faiblesse, une douleur articulaire, des vertiges ou une éruption cutanée après une plongée peuvent signaler un accident de décompression, quoi qu’ait indiqué votre ordinateur. Respirez de l’oxygène, appelez les secours et ne retournez pas dans l’eau.',
    reserveForTwo:
      'Calculez le gaz qu’il faut à deux plongeurs stressés pour regagner la surface depuis le point le plus profond, paliers compris. Entamez la remontée avant que votre manomètre ne descende à cette valeur.',
    narcosis:
      'La narcose émousse le jugement même qui permettrait de la remarquer. Fixez vos limites en surface, et remontez si vous ou votre binôme devenez lent, anxieux ou étrangement euphorique.',
    hardWork:
      'Un palmage intense en profondeur fait s’accumuler le dioxyde de carbone, ce qui aggrave la narcose et augmente le risque de toxicité de l’oxygène. En cas d’essoufflement, arrêtez-vous, faites signe, respirez à fond et remontez à une profondeur plus faible.',
    drysuitDrills:
      'Entraînez-vous, en eau peu profonde, à gérer un inflateur de combinaison étanche bloqué et une remontée pieds en l’air, avec les gants que vous portez vraiment en plongée.',
    warmStops:
      'Avoir chaud au fond et froid aux paliers est le pire enchaînement pour la décompression. Équipez-vous pour la fin de la plongée, et ajoutez de la marge quand vous avez froid.',
    strobes:
      'Pour réduire la rétrodiffusion, écartez vos flashs et reculez-les derrière le hublot, pour que seuls les bords de leurs faisceaux se rejoignent sur le sujet. Épargnez aux animaux les éclairs répétés.',
    cameraAlarms:
      'Derrière un viseur, les minutes filent. Réglez des alarmes de profondeur et de durée, et regardez votre gaz, votre ordinateur et votre binôme après chaque sujet.',
    gasSwitch:
      'À chaque changement de gaz, lisez la profondeur maximale du bloc, vérifiez votre propre profondeur, suivez le flexible jusqu’au détendeur et faites confirmer par un équipier. Changez ensuite de gaz sur l’ordinateur.',
    lostGas:
      'Emportez des plans de décompression écrits pour la perte d’un gaz de déco et pour une plongée plus profonde ou plus longue que prévu, et vérifiez que le gaz de l’équipe couvre chacun d’eux.',
    prebreathe:
      'Montez un recycleur en suivant sa check-list, faites la prérespiration en surveillant la ppO₂, et connaissez votre ppO₂ à tout moment. Dans le doute, passez sur le bailout.',
    gasDensity:
      'Choisissez l’hélium en fonction de la densité du gaz autant que de la narcose. Visez 5,2\u00a0g/L ou moins au point le plus profond, et considérez 6,2\u00a0g/L comme la limite.',
    hypoxicMix:
      'Un mélange hypoxique peut vous faire perdre connaissance près de la surface, sans signe avant-coureur. Marquez sa profondeur minimale, et commencez et terminez la plongée sur un gaz respirable en surface.',
    coldScrubber:
      'Le froid, la profondeur et l’effort réduisent tous l’autonomie de la chaux. Planifiez selon la durée donnée par le fabricant pour ces conditions, et ne prolongez jamais une charge pour une plongée de plus.',
    stowCamera:
      'Avant les changements de gaz et les remontées, accrochez l’appareil photo là où il ne peut couvrir ni un robinet ni un détendeur de bailout. Convenez à l’avance qu’il sera la première chose à larguer.',
  },
};

export const es: AnyWording<typeof en> = {
  title: 'Consejos',
  intro:
    'Elegidos según tu nivel y tus últimas diez inmersiones. No sustituyen a la formación.',
  none: 'Has descartado todos los consejos de tu nivel. Los nuevos aparecerán aquí.',
  helpful: 'Útil',
  markedHelpful: 'Marcado como útil',
  dismiss: 'Descartar',
  dismissed: 'No volverás a ver este consejo.',
  tag: {
    deep: 'Profundo',
    cold: 'Agua fría',
    photo: 'Fotografía',
  },
  text: {
    keepBreathing:
      'Respira despacio y sin parar, y nunca aguantes la respiración. El gas se expande al subir, sobre todo a poca profundidad.',
    equaliseEarly:
      'Compensa con suavidad antes de que te duelan los oídos, desde la superficie. Si no compensan, sube un poco y vuelve a intentarlo. Nunca fuerces y no bucees resfriado.',
    buddyCheck:
      'Haz una revisión mutua con tu compañero antes de cada inmersión: flotabilidad, lastre, cierres y gas. Respira varias veces mirando el manómetro. Si la aguja baja, la grifería no está abierta del todo.',
    weightCheck:
      'Con la botella casi vacía y sin gas en el chaleco, deberías poder mantener justo la parada de seguridad. Anota ese lastre, con el traje y el tipo de agua.',
    slowAscent:
      'No asciendas más rápido de lo que permite tu ordenador, haz una parada de seguridad de tres a cinco minutos y sube aún más despacio desde ahí hasta la superficie.',
    withinTraining:
      'No superes la profundidad para la que te has formado, aunque el guía baje más. Tanto el gas como el tiempo sin deco se reducen rápido con la profundidad.',
    shivering:
      'Si tiritas o se te entumecen los dedos, termina la inmersión. Las manos frías son lentas con la máscara, el inflador o el zafado del lastre.',
    buoyancyFirst:
      'Baja con cámara solo cuando puedas mantenerte entre dos aguas sin usar las manos. Ninguna foto justifica tocar el arrecife ni perder a tu compañero.',
    analyseNitrox:
      'Analiza personalmente cada botella de nitrox, márcala con la mezcla y su profundidad máxima, y ajusta esa mezcla en tu ordenador antes de entrar al agua.',
    flying:
      'Espera al menos 12 horas para volar tras una sola inmersión sin deco, y al menos 18 tras varias. Un día entero es mejor, y las inmersiones con descompresión exigen aún más tiempo.',
    markerBuoy:
      'Practica el lanzamiento de la boya deco en aguas tranquilas y poco profundas. Mantén el cabo lejos de tu equipo y suelta el carrete si se atasca.',
    ownComputer:
      'Usa tu propio ordenador en todas las inmersiones de un viaje y nunca lo compartas. En pareja, sigue el ordenador más conservador.',
    gasAtDepth:
      'A 30 m (100 ft), cada respiración gasta cuatro veces el gas que gasta en superficie. Acuerda antes una presión de retorno y mira el manómetro más a menudo según bajas.',
    freeFlow:
      'En agua fría, usa un regulador homologado para ella. Evita respirar de él fuera del agua a temperaturas bajo cero y no uses el inflador mientras inspiras: ambas cosas favorecen el flujo continuo.',
    getClose:
      'El agua se come el color y el contraste, así que acércate en vez de usar el zoom. Deja que los animales vengan a ti y nunca muevas ni acorrales a uno por una foto.',
    symptoms:
      'Entumecimiento, debilidad, dolor articular, mareo o una erupción tras una inmersión pueden ser enfermedad descompresiva, indicara lo que indicara tu ordenador. Respira oxígeno, llama a emergencias y no vuelvas al agua.',
    reserveForTwo:
      'Calcula el gas que necesitan dos buceadores estresados para llegar a la superficie desde el punto más profundo, paradas incluidas. Empieza a ascender antes de que tu manómetro baje a ese valor.',
    narcosis:
      'La narcosis nubla justo el juicio que permitiría notarla. Decide tus límites en superficie y asciende si notas lentitud, ansiedad o una euforia extraña en ti o en tu compañero.',
    hardWork:
      'Aletear fuerte en profundidad acumula dióxido de carbono, que agrava la narcosis y aumenta el riesgo de toxicidad por oxígeno. Si te falta el aliento, detente, haz una señal, respira hondo y sube a menos profundidad.',
    drysuitDrills:
      'Ensaya a poca profundidad cómo resolver un inflador de traje seco atascado y un ascenso con los pies por delante, con los guantes con los que buceas de verdad.',
    warmStops:
      'Estar caliente en el fondo y frío en las paradas es el peor orden para la descompresión. Abrígate para el final de la inmersión y añade margen si te has enfriado.',
    strobes:
      'Para reducir la retrodispersión, separa los flashes y colócalos por detrás del frontal, de modo que solo los bordes de sus haces se junten en el sujeto. No sometas a un animal a destellos repetidos.',
    cameraAlarms:
      'Tras el visor, los minutos vuelan. Pon alarmas de profundidad y de tiempo, y mira tu gas, tu ordenador y a tu compañero después de cada sujeto.',
    gasSwitch:
      'En cada cambio de gas, lee la profundidad máxima de la botella, comprueba tu propia profundidad, sigue el latiguillo hasta el regulador y pide a un compañero que lo confirme. Después cambia el gas en el ordenador.',
    lostGas:
      'Lleva planes escritos para la pérdida de un gas de descompresión y para una inmersión más profunda o más larga de lo previsto, y comprueba que el gas del grupo cubre cada uno.',
    prebreathe:
      'Monta el rebreather con su lista de comprobación, haz la prerrespiración vigilando la ppO₂ y conoce tu ppO₂ en todo momento. Ante la duda, pasa a bailout.',
    gasDensity:
      'Elige el helio por la densidad del gas, además de por la narcosis. Busca 5,2 g/L o menos en el punto más profundo y toma 6,2 g/L como límite.',
    hypoxicMix:
      'Una mezcla hipóxica puede hacerte perder el conocimiento sin aviso cerca de la superficie. Marca su profundidad mínima, y empieza y termina la inmersión con un gas respirable en superficie.',
    coldScrubber:
      'El frío, la profundidad y el esfuerzo acortan la duración del absorbente de CO₂. Planifica con la duración que da el fabricante para esas condiciones y nunca estires una carga para una inmersión más.',
    stowCamera:
      'Antes de los cambios de gas y los ascensos, engancha la cámara donde no pueda tapar una válvula ni un regulador de bailout. Acuerda de antemano que es lo primero que se abandona.',
  },
};

export const it: AnyWording<typeof en> = {
  title: 'Consigli',
  intro:
    'Scelti in base al tuo livello e alle tue ultime dieci immersioni. Non sostituiscono l’addestramento.',
  none: 'Hai nascosto tutti i consigli per il tuo livello. Quelli nuovi compariranno qui.',
  helpful: 'Utile',
  markedHelpful: 'Segnato come utile',
  dismiss: 'Nascondi',
  dismissed: 'Non vedrai più questo consiglio.',
  tag: {
    deep: 'Profonda',
    cold: 'Acqua fredda',
    photo: 'Fotografia',
  },
  text: {
    keepBreathing:
      'Respira lentamente e di continuo, e non trattenere mai il respiro. Il gas si espande mentre risali, soprattutto vicino alla superficie.',
    equaliseEarly:
      'Compensa con delicatezza prima che le orecchie facciano male, già dalla superficie. Se non riesci, risali un po’ e riprova. Non forzare mai e non immergerti con il raffreddore.',
    buddyCheck:
      'Tu e il tuo compagno controllatevi a vicenda prima di ogni immersione: GAV, zavorra, sganci e gas. Fai qualche respiro guardando il manometro. Se la lancetta scende, il rubinetto non è del tutto aperto.',
    weightCheck:
      'Con la bombola quasi vuota e senza gas nel GAV, dovresti riuscire appena a mantenere la sosta di sicurezza. Annota quella zavorra, insieme alla muta e al tipo di acqua.',
    slowAscent:
      'Non risalire più veloce di quanto consente il computer, fai una sosta di sicurezza da tre a cinque minuti e da lì alla superficie sali ancora più lentamente.',
    withinTraining:
      'Resta entro la profondità prevista dal tuo addestramento, anche se una guida scende di più. Sia il gas sia il tempo no deco calano in fretta con la profondità.',
    shivering:
      'Se hai i brividi o le dita si intorpidiscono, termina l’immersione. Le mani fredde sono lente con la maschera, il comando di gonfiaggio o lo sgancio della zavorra.',
    buoyancyFirst:
      'Porta sott’acqua una fotocamera solo quando sai restare in assetto neutro senza usare le mani. Nessuna foto giustifica toccare il reef o perdere il compagno.',
    analyseNitrox:
      'Analizza di persona ogni bombola di nitrox, segnaci sopra la miscela e la sua profondità massima, e imposta quella miscela sul computer prima di entrare in acqua.',
    flying:
      'Prima di volare, attendi almeno 12 ore dopo una sola immersione senza decompressione e almeno 18 dopo più immersioni. Meglio 24 ore, e le immersioni con decompressione richiedono ancora più tempo.',
    markerBuoy:
      'Esercitati a lanciare il pedagno in acqua calma e bassa. Tieni la sagola lontana dall’attrezzatura e lascia andare il mulinello se si blocca.',
    ownComputer:
      'Usa il tuo computer in ogni immersione di un viaggio e non condividerlo mai. In coppia, segui il computer più conservativo.',
    gasAtDepth:
      'A 30\u00a0m (100\u00a0ft) ogni respiro consuma quattro volte il gas che consuma in superficie. Concorda prima una pressione di ritorno e controlla il manometro più spesso man mano che scendi.',
    freeFlow:
      'In acqua fredda usa un erogatore certificato per quell’uso. Evita di respirarci quando l’aria è gelida e non gonfiare mentre inspiri: entrambe le cose favoriscono l’erogazione continua.',
    getClose:
      'L’acqua assorbe colore e contrasto, quindi avvicinati invece di zoomare. Lascia che gli animali vengano da te, e non spostarli né metterli alle strette per una foto, mai.',
    symptoms:
      'Intorpidimento, debolezza, dolori articolari, vertigini o un’eruzione cutanea dopo un’immersione possono indicare una patologia da decompressione, qualunque cosa abbia mostrato il computer. Respira ossigeno, chiama i soccorsi e resta fuori dall’acqua.',
    reserveForTwo:
      'Calcola il gas che serve a due subacquei sotto stress per raggiungere la superficie dal punto più profondo, tappe comprese. Inizia la risalita prima che il manometro scenda a quel valore.',
    narcosis:
      'La narcosi offusca proprio il giudizio che servirebbe a notarla. Decidi i tuoi limiti in superficie e risali se tu o il tuo compagno diventate lenti, ansiosi o stranamente euforici.',
    hardWork:
      'Pinneggiare con forza in profondità fa accumulare anidride carbonica, che peggiora la narcosi e aumenta il rischio di tossicità da ossigeno. Se vai in affanno, fermati, segnala, respira a fondo e risali a una profondità minore.',
    drysuitDrills:
      'Esercitati in acqua bassa a gestire la valvola di carico della stagna bloccata e una risalita a piedi in su, con i guanti che usi davvero in immersione.',
    warmStops:
      'Avere caldo sul fondo e freddo alle tappe è la sequenza peggiore per la decompressione. Vestiti pensando alla fine dell’immersione e aggiungi margine quando hai freddo.',
    strobes:
      'Per ridurre il backscatter, allarga i flash e arretrali dietro l’oblò, così che solo i bordi dei fasci si incontrino sul soggetto. Risparmia agli animali i lampi ripetuti.',
    cameraAlarms:
      'Dietro un mirino i minuti volano. Imposta gli allarmi di profondità e di tempo, e dopo ogni soggetto controlla gas, computer e compagno.',
    gasSwitch:
      'A ogni cambio gas, leggi la profondità massima sulla bombola, controlla la tua profondità, segui la frusta fino all’erogatore e chiedi conferma a un compagno. Poi cambia gas sul computer.',
    lostGas:
      'Porta con te piani scritti per la perdita di un gas decompressivo e per un’immersione più profonda o più lunga del previsto, e controlla che il gas del team basti per ciascuno.',
    prebreathe:
      'Assembla il rebreather seguendo la sua checklist, fai la prerespirazione osservando la ppO₂ e conosci la tua ppO₂ in ogni momento. Nel dubbio, passa al bailout.',
    gasDensity:
      'Scegli l’elio in base alla densità del gas oltre che alla narcosi. Punta a 5,2\u00a0g/L o meno nel punto più profondo e considera 6,2\u00a0g/L il limite.',
    hypoxicMix:
      'Una miscela ipossica può farti perdere i sensi vicino alla superficie senza preavviso. Segna la sua profondità minima, e inizia e termina l’immersione con un gas respirabile in superficie.',
    coldScrubber:
      'Freddo, profondità e sforzo riducono tutti la durata del filtro. Pianifica secondo i dati del produttore per quelle condizioni e non prolungare mai una carica di calce per un’immersione in più.',
    stowCamera:
      'Prima dei cambi gas e delle risalite, aggancia la fotocamera dove non possa coprire un rubinetto o un erogatore di bailout. Concorda in anticipo che è la prima cosa da abbandonare.',
  },
};

export const pt: AnyWording<typeof en> = {
  title: 'Dicas',
  intro:
    'Escolhidas para o seu nível e os seus últimos dez mergulhos. Não substituem a formação.',
  none: 'Já dispensou todas as dicas do seu nível. As novas vão aparecer aqui.',
  helpful: 'Útil',
  markedHelpful: 'Marcada como útil',
  dismiss: 'Dispensar',
  dismissed: 'Esta dica não volta a aparecer.',
  tag: {
    deep: 'Profundo',
    cold: 'Água fria',
    photo: 'Fotografia',
  },
  text: {
    keepBreathing:
      'Respire devagar e sem parar, e nunca prenda a respiração. O gás expande na subida, sobretudo a pouca profundidade.',
    equaliseEarly:
      'Compense suavemente antes de os ouvidos doerem, desde a superfície. Se não conseguir, suba um pouco e tente de novo. Nunca force e não mergulhe resfriado.',
    buddyCheck:
      'Faça uma verificação mútua com o companheiro antes de cada mergulho: flutuabilidade, lastro, fivelas e gás. Respire algumas vezes olhando para o manômetro. Se o ponteiro cair, a torneira não está totalmente aberta.',
    weightCheck:
      'Com o cilindro quase vazio e sem gás no colete, o lastro deve ser apenas o suficiente para manter a parada de segurança. Anote esse lastro, com o traje e o tipo de água.',
    slowAscent:
      'Não suba mais depressa do que o seu computador permite, faça uma parada de segurança de três a cinco minutos e suba ainda mais devagar daí até a superfície.',
    withinTraining:
      'Não ultrapasse a profundidade para a qual tem formação, mesmo que o guia desça mais. O gás e o tempo sem deco diminuem depressa com a profundidade.',
    shivering:
      'Se tremer de frio ou ficar com os dedos dormentes, termine o mergulho. Mãos frias são lentas com a máscara, com o inflador ou ao soltar o lastro.',
    buoyancyFirst:
      'Só leve uma câmara quando conseguir pairar sem usar as mãos. Nenhuma foto justifica tocar no recife ou perder o companheiro.',
    analyseNitrox:
      'Analise pessoalmente cada cilindro de nitrox, marque-o com a mistura e a profundidade máxima, e configure essa mistura no computador antes de entrar na água.',
    flying:
      'Espere pelo menos 12 horas para voar após um único mergulho sem deco, e pelo menos 18 após vários. Um dia inteiro é melhor, e mergulhos com descompressão exigem ainda mais tempo.',
    markerBuoy:
      'Pratique o lançamento da boia de sinalização em águas calmas e pouco profundas. Mantenha o cabo longe do equipamento e largue a carretilha se ela encravar.',
    ownComputer:
      'Use o seu próprio computador em todos os mergulhos de uma viagem e nunca o divida com ninguém. Em dupla, siga o computador mais conservador.',
    gasAtDepth:
      'A 30 m (100 ft), cada respiração gasta quatro vezes o gás que gasta na superfície. Combine antes uma pressão de retorno e consulte o manômetro com mais frequência à medida que desce.',
    freeFlow:
      'Em água fria, use um regulador certificado para isso. Evite respirar por ele fora da água com temperaturas negativas e não use o inflador enquanto inspira: as duas coisas favorecem o fluxo contínuo.',
    getClose:
      'A água absorve a cor e o contraste, por isso aproxime-se em vez de usar o zoom. Deixe que os animais se aproximem e nunca mova nem encurrale um deles por uma foto.',
    symptoms:
      'Dormência, fraqueza, dor nas articulações, tontura ou erupção na pele após um mergulho podem ser doença descompressiva, seja o que for que o computador tenha mostrado. Respire oxigênio, ligue para os serviços de emergência e não volte à água.',
    reserveForTwo:
      'Calcule o gás de que dois mergulhadores sob stress precisam para chegar à superfície a partir do ponto mais fundo, incluindo as paradas. Comece a subir antes de o manômetro baixar até esse valor.',
    narcosis:
      'A narcose afeta justamente o discernimento que permitiria notá-la. Decida os seus limites na superfície e suba se sentir, ou notar no companheiro, lentidão, ansiedade ou uma euforia estranha.',
    hardWork:
      'Bater as pernas com força em profundidade acumula dióxido de carbono, que agrava a narcose e aumenta o risco de toxicidade do oxigênio. Se ficar ofegante, pare, sinalize, respire fundo e suba para uma profundidade menor.',
    drysuitDrills:
      'Treine, a pouca profundidade, como resolver um inflador de traje seco preso e uma subida com os pés para cima, usando as luvas com que realmente mergulha.',
    warmStops:
      'Estar quente no fundo e frio nas paradas é a pior ordem para a descompressão. Vista-se para o final do mergulho e aumente a margem quando estiver com frio.',
    strobes:
      'Para reduzir o backscatter, afaste os flashes para os lados e para trás da porta da caixa estanque, para que só as bordas dos feixes se cruzem no motivo. Poupe os animais a disparos repetidos.',
    cameraAlarms:
      'Atrás da câmara, os minutos voam. Configure alarmes de profundidade e de tempo, e olhe para o gás, o computador e o companheiro depois de cada motivo.',
    gasSwitch:
      'Em cada troca de gás, leia a profundidade máxima do cilindro, confira a sua própria profundidade, siga a mangueira até o regulador e peça a um companheiro que confirme. Depois, troque o gás no computador.',
    lostGas:
      'Leve planos escritos para a perda de um gás de descompressão e para um mergulho mais fundo ou mais longo do que o previsto, e confirme que o gás do grupo cobre cada um deles.',
    prebreathe:
      'Monte o rebreather seguindo a checklist, faça a pré-respiração vigiando a ppO₂ e saiba sempre qual é a sua ppO₂. Na dúvida, passe para o bailout.',
    gasDensity:
      'Escolha o hélio pela densidade do gás, além da narcose. Procure ficar em 5,2 g/L ou menos no ponto mais fundo e considere 6,2 g/L o limite.',
    hypoxicMix:
      'Uma mistura hipóxica pode causar perda de consciência, sem aviso, perto da superfície. Marque a profundidade mínima dela, e comece e termine o mergulho com um gás respirável na superfície.',
    coldScrubber:
      'O frio, a profundidade e o esforço reduzem a duração do absorvente de CO₂. Siga a duração indicada pelo fabricante para essas condições e nunca estique uma carga para mais um mergulho.',
    stowCamera:
      'Antes das trocas de gás e das subidas, prenda a câmara onde não possa cobrir uma válvula nem um regulador de bailout. Combine de antemão que ela é a primeira coisa a largar.',
  },
};

export const de: AnyWording<typeof en> = {
  title: 'Tipps',
  intro:
    'Passend zu deiner Erfahrung und deinen letzten zehn Tauchgängen. Sie ersetzen keine Ausbildung.',
  none: 'Du hast alle Tipps für deine Stufe ausgeblendet. Neue erscheinen hier.',
  helpful: 'Hilfreich',
  markedHelpful: 'Als hilfreich markiert',
  dismiss: 'Ausblenden',
  dismissed: 'Dieser Tipp wird nicht mehr angezeigt.',
  tag: {
    deep: 'Tief',
    cold: 'Kaltwasser',
    photo: 'Fotografie',
  },
  text: {
    keepBreathing:
      'Atme langsam und durchgehend und halte nie die Luft an. Gas dehnt sich beim Aufstieg aus, am stärksten im Flachen.',
    equaliseEarly:
      'Mach den Druckausgleich sanft, bevor die Ohren schmerzen, und beginne an der Oberfläche. Klappt er nicht, steig etwas auf und versuche es erneut. Erzwinge ihn nie und tauche nicht mit einer Erkältung.',
    buddyCheck:
      'Prüft euch vor jedem Tauchgang gegenseitig: Tarierung, Blei, Schnallen und Gas. Nimm ein paar Atemzüge und schau dabei aufs Finimeter. Fällt der Zeiger ab, ist das Ventil nicht ganz offen.',
    weightCheck:
      'Mit fast leerer Flasche und ohne Gas im Jacket solltest du den Sicherheitsstopp gerade noch halten können. Notiere diese Bleimenge, zusammen mit Anzug und Wasserart.',
    slowAscent:
      'Steig nicht schneller auf, als dein Computer erlaubt, mach drei bis fünf Minuten Sicherheitsstopp und steig von dort bis zur Oberfläche am langsamsten auf.',
    withinTraining:
      'Bleib innerhalb der Tiefe, für die du ausgebildet bist, auch wenn ein Guide tiefer geht. Gasvorrat und Nullzeit schrumpfen mit der Tiefe schnell.',
    shivering:
      'Wenn du zitterst oder deine Finger taub werden, beende den Tauchgang. Kalte Hände sind langsam an Maske, Inflator und Bleiabwurf.',
    buoyancyFirst:
      'Nimm erst dann eine Kamera mit, wenn du ohne Hilfe der Hände schweben kannst. Kein Bild ist es wert, das Riff zu berühren oder deinen Buddy zu verlieren.',
    analyseNitrox:
      'Analysiere jede Nitrox-Flasche selbst, beschrifte sie mit dem Gemisch und seiner maximalen Tiefe und stelle dieses Gemisch am Computer ein, bevor du ins Wasser gehst.',
    flying:
      'Warte vor dem Fliegen nach einem Nullzeittauchgang mindestens 12 Stunden, nach mehreren mindestens 18. Ein ganzer Tag ist besser, und nach Dekotauchgängen musst du noch länger warten.',
    markerBuoy:
      'Übe das Setzen einer Boje in ruhigem, flachem Wasser. Halte die Leine von deiner Ausrüstung fern und lass das Reel los, wenn es klemmt.',
    ownComputer:
      'Nutze bei jedem Tauchgang einer Reise deinen eigenen Computer und teile ihn nie. Richtet euch im Buddyteam nach dem konservativeren Computer.',
    gasAtDepth:
      'Auf 30 m (100 ft) braucht jeder Atemzug viermal so viel Gas wie an der Oberfläche. Vereinbart vorher einen Umkehrdruck und schau öfter aufs Finimeter, je tiefer du kommst.',
    freeFlow:
      'Nutze in kaltem Wasser einen dafür zugelassenen Atemregler. Atme bei Frost nicht an der Luft daraus und betätige den Inflator nicht beim Einatmen: Beides begünstigt ein Abblasen.',
    getClose:
      'Wasser schluckt Farbe und Kontrast, geh also nah heran, statt zu zoomen. Lass Tiere zu dir kommen und bewege oder bedränge sie nie für ein Bild.',
    symptoms:
      'Taubheit, Schwäche, Gelenkschmerzen, Schwindel oder Hautausschlag nach dem Tauchen können eine Dekompressionserkrankung sein, egal was dein Computer angezeigt hat. Atme Sauerstoff, rufe den Notruf und bleib aus dem Wasser.',
    reserveForTwo:
      'Berechne das Gas, das zwei gestresste Taucher vom tiefsten Punkt bis zur Oberfläche brauchen, samt Stopps. Beginne den Aufstieg, bevor dein Finimeter auf diesen Wert fällt.',
    narcosis:
      'Tiefenrausch trübt genau das Urteilsvermögen, das ihn bemerken würde. Lege deine Grenzen an der Oberfläche fest und steig auf, wenn du oder dein Buddy langsam, ängstlich oder seltsam fröhlich werdet.',
    hardWork:
      'Kräftiger Flossenschlag in der Tiefe lässt das Kohlendioxid ansteigen. Das verstärkt den Tiefenrausch und erhöht das Risiko einer Sauerstoffvergiftung. Wenn du außer Atem kommst: anhalten, Zeichen geben, tief durchatmen und flacher gehen.',
    drysuitDrills:
      'Übe in flachem Wasser, was bei klemmendem Trocki-Inflator und bei einem Aufstieg mit den Füßen voran zu tun ist, und zwar mit den Handschuhen, mit denen du wirklich tauchst.',
    warmStops:
      'Warm in der Tiefe und kalt auf den Stopps ist die schlechteste Reihenfolge für die Dekompression. Zieh dich für das Ende des Tauchgangs an und gib Sicherheitszuschlag, wenn du ausgekühlt bist.',
    strobes:
      'Gegen Rückstreuung setze die Blitze nach außen und hinter den Port, sodass sich nur die Ränder der Lichtkegel am Motiv treffen. Erspare Tieren wiederholtes Blitzen.',
    cameraAlarms:
      'Am Sucher verfliegen die Minuten. Stelle Tiefen- und Zeitalarme ein und schau nach jedem Motiv auf dein Gas, deinen Computer und deinen Buddy.',
    gasSwitch:
      'Bei jedem Gaswechsel: Lies die maximale Tiefe auf der Flasche ab, prüfe deine eigene Tiefe, verfolge den Schlauch bis zum Atemregler und lass einen Teampartner bestätigen. Stelle dann den Computer um.',
    lostGas:
      'Führe schriftliche Pläne für den Verlust eines Dekogases und für einen tieferen oder längeren Tauchgang mit, und prüfe, ob das Gas des Teams für jeden davon reicht.',
    prebreathe:
      'Baue einen Rebreather nach seiner Checkliste auf, atme ihn vor, beobachte dabei den ppO₂ und kenne deinen ppO₂ jederzeit. Wechsle im Zweifel auf Bailout.',
    gasDensity:
      'Wähle den Heliumanteil nach Gasdichte und Narkose. Strebe am tiefsten Punkt höchstens 5,2 g/L an und betrachte 6,2 g/L als Obergrenze.',
    hypoxicMix:
      'Ein hypoxisches Gemisch kann dich nahe der Oberfläche ohne Vorwarnung bewusstlos machen. Beschrifte es mit seiner Mindesttiefe und beginne und beende den Tauchgang mit einem Gas, das an der Oberfläche atembar ist.',
    coldScrubber:
      'Kälte, Tiefe und Anstrengung verkürzen die Standzeit des Atemkalks. Plane nach der Herstellerangabe für diese Bedingungen und reize eine Füllung nie für einen weiteren Tauchgang aus.',
    stowCamera:
      'Klippe die Kamera vor Gaswechseln und Aufstiegen dort fest, wo sie kein Ventil und keinen Bailout-Regler verdecken kann. Vereinbart vorher, dass sie als Erstes abgeworfen wird.',
  },
};

export const ko: AnyWording<typeof en> = {
  title: '팁',
  intro:
    '경험 수준과 최근 다이빙 10회에 맞춰 골랐습니다. 교육을 대신하지는 않습니다.',
  none: '내 수준에 맞는 팁을 모두 숨겼습니다. 새 팁이 생기면 여기에 표시됩니다.',
  helpful: '도움 됨',
  markedHelpful: '도움 됨 표시함',
  dismiss: '숨기기',
  dismissed: '이 팁은 다시 표시되지 않습니다.',
  tag: {
    deep: '딥 다이빙',
    cold: '찬물',
    photo: '사진 촬영',
  },
  text: {
    keepBreathing:
      '천천히 계속 호흡하고 절대 숨을 참지 마세요. 기체는 상승할수록 팽창하며, 얕은 곳에서 가장 크게 팽창합니다.',
    equaliseEarly:
      '수면에서부터, 귀가 아프기 전에 부드럽게 이퀄라이징하세요. 잘 안 되면 조금 상승한 뒤 다시 시도하세요. 절대 억지로 하지 말고, 감기에 걸렸을 때는 다이빙하지 마세요.',
    buddyCheck:
      '다이빙 전에는 매번 서로 부력 장비, 웨이트, 버클, 기체를 점검하세요. 잔압계를 보면서 몇 번 호흡해 보세요. 바늘이 떨어지면 밸브가 완전히 열리지 않은 것입니다.',
    weightCheck:
      '탱크가 거의 비고 BCD에 기체가 없는 상태에서 안전 정지를 딱 유지할 수 있을 정도여야 합니다. 그때의 웨이트를 슈트, 물 종류와 함께 기록해 두세요.',
    slowAscent:
      '컴퓨터가 허용하는 속도보다 빠르게 상승하지 말고, 3~5분간 안전 정지를 한 뒤 수면까지는 가장 천천히 올라가세요.',
    withinTraining:
      '가이드가 더 깊이 내려가더라도 교육받은 수심 한계를 지키세요. 깊어질수록 기체와 무감압 한계 시간이 모두 빠르게 줄어듭니다.',
    shivering:
      '몸이 떨리거나 손가락 감각이 없어지면 다이빙을 끝내세요. 손이 차가우면 마스크, 인플레이터, 웨이트 해제 장치를 다루는 속도가 느려집니다.',
    buoyancyFirst:
      '손을 쓰지 않고 호버링할 수 있게 된 뒤에만 카메라를 가지고 들어가세요. 산호초를 건드리거나 버디를 놓치면서까지 찍을 사진은 없습니다.',
    analyseNitrox:
      '모든 나이트록스 탱크를 직접 분석하고, 혼합비와 최대 수심을 탱크에 표시한 뒤, 입수 전에 그 혼합비를 컴퓨터에 설정하세요.',
    flying:
      '비행 전에는 무감압 다이빙 1회 후 최소 12시간, 여러 회 후에는 최소 18시간을 기다리세요. 만 하루를 기다리는 편이 더 좋고, 감압 다이빙 후에는 그보다 더 오래 기다려야 합니다.',
    markerBuoy:
      '잔잔하고 얕은 물에서 SMB 띄우기를 연습하세요. 줄은 장비에서 멀리 두고, 릴이 걸리면 손에서 놓으세요.',
    ownComputer:
      '투어 중 모든 다이빙에서 본인의 컴퓨터를 사용하고 절대 함께 쓰지 마세요. 버디와 다이빙할 때는 더 보수적인 컴퓨터를 따르세요.',
    gasAtDepth:
      '수심 30 m(100 ft)에서는 호흡할 때마다 수면의 네 배에 해당하는 기체를 씁니다. 돌아올 잔압을 미리 정하고, 깊이 내려갈수록 잔압계를 더 자주 확인하세요.',
    freeFlow:
      '찬물에서는 찬물용으로 인증된 호흡기를 사용하세요. 영하의 대기 중에서는 호흡기로 호흡하지 말고, 숨을 들이쉬는 동안 인플레이터로 급기하지 마세요. 둘 다 프리플로우를 일으키기 쉽습니다.',
    getClose:
      '물은 색과 대비를 흡수하므로 줌 대신 가까이 다가가세요. 생물이 스스로 다가오게 하고, 사진을 위해 옮기거나 구석으로 몰지 마세요.',
    symptoms:
      '다이빙 후 감각 저하, 근력 약화, 관절통, 어지럼증, 발진이 나타나면 컴퓨터 표시와 관계없이 감압병일 수 있습니다. 산소를 호흡하고, 응급 구조를 요청하고, 물에 들어가지 마세요.',
    reserveForTwo:
      '스트레스 상태의 다이버 두 명이 가장 깊은 지점에서 정지를 포함해 수면까지 올라오는 데 필요한 기체량을 계산하세요. 잔압이 그 값까지 떨어지기 전에 상승을 시작하세요.',
    narcosis:
      '질소 마취는 마취를 알아차릴 판단력부터 흐리게 합니다. 한계는 수면에서 미리 정하고, 본인이나 버디가 둔해지거나 불안해하거나 이상하게 들뜨면 상승하세요.',
    hardWork:
      '깊은 곳에서 핀킥을 세게 하면 이산화탄소가 쌓여 마취가 심해지고 산소 중독 위험이 커집니다. 숨이 차면 멈추고, 신호를 보내고, 깊게 호흡한 뒤 더 얕은 수심으로 이동하세요.',
    drysuitDrills:
      '드라이슈트 인플레이터가 고착된 상황과 발부터 떠오르는 상황의 대처법을 얕은 물에서 연습하세요. 실제 다이빙에 쓰는 장갑을 끼고 연습하세요.',
    warmStops:
      '깊은 곳에서 따뜻하고 정지 중에 추운 것이 감압에는 최악의 순서입니다. 다이빙 후반에 맞춰 보온하고, 몸이 차가워졌다면 안전 여유를 더 두세요.',
    strobes:
      '백스캐터를 줄이려면 스트로브를 바깥쪽으로 벌려 포트 뒤에 두고, 빛의 가장자리만 피사체에서 만나게 하세요. 생물에게 플래시를 반복해서 터뜨리지 마세요.',
    cameraAlarms:
      '뷰파인더를 보다 보면 몇 분이 금세 지나갑니다. 수심과 시간 알람을 설정하고, 피사체 하나를 찍을 때마다 기체, 컴퓨터, 버디를 확인하세요.',
    gasSwitch:
      '기체를 전환할 때마다 탱크에 표시된 최대 수심을 읽고, 현재 수심을 확인하고, 호스를 호흡기까지 따라가 확인한 뒤 팀원의 확인을 받으세요. 그다음 컴퓨터의 기체를 전환하세요.',
    lostGas:
      '감압 기체를 잃은 경우와 더 깊거나 길어진 다이빙에 대비한 감압 계획을 적어서 휴대하고, 팀의 기체가 각 경우에 충분한지 확인하세요.',
    prebreathe:
      '재호흡기는 체크리스트에 따라 조립하고, ppO₂를 보면서 사전 호흡을 하고, 항상 자신의 ppO₂를 파악하세요. 의심스러우면 베일아웃하세요.',
    gasDensity:
      '헬륨 비율은 마취뿐 아니라 기체 밀도도 고려해 정하세요. 가장 깊은 지점에서 5.2 g/L 이하를 목표로 하고, 6.2 g/L를 한계로 삼으세요.',
    hypoxicMix:
      '저산소 혼합 기체는 수면 근처에서 전조 없이 의식을 잃게 할 수 있습니다. 최소 수심을 표시하고, 수면에서 호흡할 수 있는 기체로 다이빙을 시작하고 끝내세요.',
    coldScrubber:
      '추위, 깊은 수심, 격한 활동은 모두 스크러버 사용 시간을 줄입니다. 해당 조건에 대한 제조사 기준으로 계획하고, 한 번 더 다이빙하려고 흡수제 교체를 절대 미루지 마세요.',
    stowCamera:
      '기체 전환과 상승 전에는 밸브나 베일아웃 호흡기를 가리지 않는 곳에 카메라를 클립으로 고정하세요. 카메라를 가장 먼저 버리기로 미리 합의해 두세요.',
  },
};
