import type {AnyWording} from '../../wording';

export const en = {
  permissionDenied:
    'Dive Logging needs Bluetooth permission to find and talk to your dive computers. Allow it in the system settings.',
  bluetoothOff: 'Bluetooth is off. Switch it on to reach your dive computers.',
  locationOff:
    'This version of Android finds Bluetooth devices only while Location is on. Switch it on and try again.',
  bluetoothUnsupported:
    'This phone has no Bluetooth LE, so it can’t reach a dive computer.',
  notFound:
    'The computer was not found. Wake it, switch on its Bluetooth and keep it near the phone.',
  busy: 'Another transfer is still running. Wait for it to finish.',
  linkLost: 'The link to the computer broke. Move closer and try again.',
  pairingFailed:
    'The phone could not pair with the computer. Tap the computer under Add device, and accept the phone’s pairing request. If none appears, first forget the computer in the phone’s Bluetooth settings.',
  bondLost:
    'The computer no longer knows this phone. Forget the computer in the phone’s Bluetooth settings, then tap it under Add device.',
  silent:
    'The computer stopped answering. Wake it and try again. If the phone asked to pair, tap the computer under Add device.',
  garbled:
    'The computer’s reply could not be understood. Try again, and restart the computer if it keeps happening.',
  replyTooLarge:
    'The computer sent more than the app accepts. Restart it and try again.',
  wrongComputer:
    'A different computer answered. Keep the right one near the phone and try again.',
} as const;

export const fr: AnyWording<typeof en> = {
  permissionDenied:
    'Dive Logging a besoin de l’autorisation Bluetooth pour trouver vos ordinateurs de plongée et communiquer avec eux. Accordez-la dans les réglages système.',
  bluetoothOff:
    'Le Bluetooth est désactivé. Activez-le pour joindre vos ordinateurs de plongée.',
  locationOff:
    'Cette version d’Android ne trouve les appareils Bluetooth que si la localisation est activée. Activez-la et réessayez.',
  bluetoothUnsupported:
    'Ce téléphone n’a pas de Bluetooth LE\u00a0: il ne peut donc pas joindre un ordinateur de plongée.',
  notFound:
    'L’ordinateur est introuvable. Réveillez-le, activez son Bluetooth et gardez-le près du téléphone.',
  busy: 'Un autre transfert est encore en cours. Attendez qu’il se termine.',
  linkLost:
    'La liaison avec l’ordinateur a été coupée. Rapprochez-vous et réessayez.',
  pairingFailed:
    'Le téléphone n’a pas pu s’associer à l’ordinateur. Touchez l’ordinateur dans «\u00a0Ajouter un appareil\u00a0» et acceptez la demande d’association du téléphone. Si elle n’apparaît pas, oubliez d’abord l’ordinateur dans les réglages Bluetooth du téléphone.',
  bondLost:
    'L’ordinateur ne reconnaît plus ce téléphone. Oubliez l’ordinateur dans les réglages Bluetooth du téléphone, puis touchez-le dans «\u00a0Ajouter un appareil\u00a0».',
  silent:
    'L’ordinateur ne répond plus. Réveillez-le et réessayez. Si le téléphone a demandé une association, touchez l’ordinateur dans «\u00a0Ajouter un appareil\u00a0».',
  garbled:
    'La réponse de l’ordinateur est incompréhensible. Réessayez, et redémarrez l’ordinateur si cela se reproduit.',
  replyTooLarge:
    'L’ordinateur a transmis plus de données que l’app n’en accepte. Redémarrez-le et réessayez.',
  wrongComputer:
    'Un autre ordinateur a répondu. Gardez le bon près du téléphone et réessayez.',
};

export const es: AnyWording<typeof en> = {
  permissionDenied:
    'Dive Logging necesita el permiso de Bluetooth para encontrar tus ordenadores de buceo y comunicarse con ellos. Concédelo en los ajustes del sistema.',
  bluetoothOff:
    'El Bluetooth está desactivado. Actívalo para conectar con tus ordenadores de buceo.',
  locationOff:
    'Esta versión de Android solo encuentra aparatos Bluetooth con la Ubicación activada. Actívala y vuelve a intentarlo.',
  bluetoothUnsupported:
    'Este teléfono no tiene Bluetooth LE, así que no puede conectar con un ordenador de buceo.',
  notFound:
    'No se ha encontrado el ordenador. Enciéndelo, activa su Bluetooth y mantenlo cerca del teléfono.',
  busy: 'Hay otra transferencia en curso. Espera a que termine.',
  linkLost:
    'Se ha cortado la conexión con el ordenador. Acércate y vuelve a intentarlo.',
  pairingFailed:
    'El teléfono no ha podido vincularse con el ordenador. Toca el ordenador en «Añadir aparato» y acepta la solicitud de vinculación del teléfono. Si no aparece, olvida antes el ordenador en los ajustes de Bluetooth del teléfono.',
  bondLost:
    'El ordenador ya no reconoce este teléfono. Olvida el ordenador en los ajustes de Bluetooth del teléfono y luego tócalo en «Añadir aparato».',
  silent:
    'El ordenador ha dejado de responder. Actívalo y vuelve a intentarlo. Si el teléfono ha pedido vincularse, toca el ordenador en «Añadir aparato».',
  garbled:
    'No se ha entendido la respuesta del ordenador. Vuelve a intentarlo y, si sigue pasando, reinicia el ordenador.',
  replyTooLarge:
    'El ordenador ha enviado más de lo que admite la app. Reinícialo y vuelve a intentarlo.',
  wrongComputer:
    'Ha respondido otro ordenador. Mantén el correcto cerca del teléfono y vuelve a intentarlo.',
};

export const it: AnyWording<typeof en> = {
  permissionDenied:
    'Dive Logging ha bisogno dell’autorizzazione Bluetooth per trovare i tuoi computer subacquei e comunicare con loro. Concedila nelle impostazioni di sistema.',
  bluetoothOff:
    'Il Bluetooth è spento. Accendilo per raggiungere i tuoi computer subacquei.',
  locationOff:
    'Questa versione di Android trova i dispositivi Bluetooth solo con la posizione attiva. Attivala e riprova.',
  bluetoothUnsupported:
    'Questo telefono non ha il Bluetooth LE, quindi non può raggiungere un computer subacqueo.',
  notFound:
    'Il computer non è stato trovato. Riattivalo, accendi il suo Bluetooth e tienilo vicino al telefono.',
  busy: 'È ancora in corso un altro trasferimento. Attendi che finisca.',
  linkLost:
    'Il collegamento con il computer si è interrotto. Avvicinati e riprova.',
  pairingFailed:
    'Il telefono non è riuscito ad associarsi al computer. Tocca il computer in «Aggiungi dispositivo» e accetta la richiesta di associazione del telefono. Se non compare, dissocia prima il computer nelle impostazioni Bluetooth del telefono.',
  bondLost:
    'Il computer non riconosce più questo telefono. Dissocia il computer nelle impostazioni Bluetooth del telefono, poi toccalo in «Aggiungi dispositivo».',
  silent:
    'Il computer ha smesso di rispondere. Riattivalo e riprova. Se il telefono ha chiesto l’associazione, tocca il computer in «Aggiungi dispositivo».',
  garbled:
    'La risposta del computer è incomprensibile. Riprova e, se continua a succedere, riavvia il computer.',
  replyTooLarge:
    'Il computer ha trasmesso più dati di quanti l’app ne accetti. Riavvialo e riprova.',
  wrongComputer:
    'Ha risposto un altro computer. Tieni quello giusto vicino al telefono e riprova.',
};

export const pt: AnyWording<typeof en> = {
  permissionDenied:
    'O Dive Logging precisa da permissão de Bluetooth para encontrar os seus computadores de mergulho e comunicar com eles. Conceda-a nos ajustes do sistema.',
  bluetoothOff:
    'O Bluetooth está desligado. Ligue-o para comunicar com os seus computadores de mergulho.',
  locationOff:
    'Esta versão do Android só encontra aparelhos Bluetooth com a Localização ligada. Ligue-a e tente de novo.',
  bluetoothUnsupported:
    'Este telefone não tem Bluetooth LE, por isso não consegue comunicar com um computador de mergulho.',
  notFound:
    'O computador não foi encontrado. Ative-o, ligue o Bluetooth dele e mantenha-o perto do telefone.',
  busy: 'Há outra transferência em curso. Espere que termine.',
  linkLost: 'A conexão com o computador caiu. Aproxime-se e tente de novo.',
  pairingFailed:
    'O telefone não conseguiu emparelhar com o computador. Toque no computador em “Adicionar aparelho” e aceite o pedido de emparelhamento do telefone. Se não aparecer, esqueça primeiro o computador nos ajustes de Bluetooth do telefone.',
  bondLost:
    'O computador já não reconhece este telefone. Esqueça o computador nos ajustes de Bluetooth do telefone e depois toque nele em “Adicionar aparelho”.',
  silent:
    'O computador deixou de responder. Ative-o e tente de novo. Se o telefone pediu para emparelhar, toque no computador em “Adicionar aparelho”.',
  garbled:
    'Não foi possível entender a resposta do computador. Tente de novo e, se continuar a acontecer, reinicie o computador.',
  replyTooLarge:
    'O computador enviou mais do que o Dive Logging aceita. Reinicie o computador e tente de novo.',
  wrongComputer:
    'Outro computador respondeu. Mantenha o computador certo perto do telefone e tente de novo.',
};

export const de: AnyWording<typeof en> = {
  permissionDenied:
    'Dive Logging braucht die Bluetooth-Berechtigung, um deine Tauchcomputer zu finden und sich mit ihnen zu verbinden. Erlaube sie in den Systemeinstellungen.',
  bluetoothOff:
    'Bluetooth ist aus. Schalte es ein, um deine Tauchcomputer zu erreichen.',
  locationOff:
    'Diese Android-Version findet Bluetooth-Geräte nur bei eingeschaltetem Standort. Schalte ihn ein und versuche es erneut.',
  bluetoothUnsupported:
    'Dieses Handy hat kein Bluetooth LE und kann daher keinen Tauchcomputer erreichen.',
  notFound:
    'Der Computer wurde nicht gefunden. Wecke ihn, schalte sein Bluetooth ein und halte ihn nah ans Handy.',
  busy: 'Eine andere Übertragung läuft noch. Warte, bis sie fertig ist.',
  linkLost:
    'Die Verbindung zum Computer ist abgerissen. Geh näher heran und versuche es erneut.',
  pairingFailed:
    'Das Handy konnte sich nicht mit dem Computer koppeln. Tippe unter „Gerät hinzufügen“ auf den Computer und nimm die Kopplungsanfrage des Handys an. Erscheint keine, entferne den Computer zuerst in den Bluetooth-Einstellungen des Handys.',
  bondLost:
    'Der Computer kennt dieses Handy nicht mehr. Entferne den Computer in den Bluetooth-Einstellungen des Handys und tippe dann unter „Gerät hinzufügen“ auf ihn.',
  silent:
    'Der Computer antwortet nicht mehr. Wecke ihn und versuche es erneut. Hat das Handy nach einer Kopplung gefragt, tippe unter „Gerät hinzufügen“ auf den Computer.',
  garbled:
    'Die Antwort des Computers war unverständlich. Versuche es erneut und starte den Computer neu, wenn es wieder passiert.',
  replyTooLarge:
    'Der Computer hat mehr gesendet, als die App annimmt. Starte ihn neu und versuche es erneut.',
  wrongComputer:
    'Ein anderer Computer hat geantwortet. Halte den richtigen nah ans Handy und versuche es erneut.',
};

export const ko: AnyWording<typeof en> = {
  permissionDenied:
    'Dive Logging에서 다이브 컴퓨터를 찾고 통신하려면 블루투스 권한이 필요합니다. 시스템 설정에서 허용하세요.',
  bluetoothOff:
    '블루투스가 꺼져 있습니다. 다이브 컴퓨터에 연결하려면 블루투스를 켜세요.',
  locationOff:
    '이 Android 버전에서는 위치가 켜져 있어야 블루투스 기기를 찾을 수 있습니다. 위치를 켜고 다시 시도하세요.',
  bluetoothUnsupported:
    '이 휴대폰은 블루투스 LE를 지원하지 않아 다이브 컴퓨터에 연결할 수 없습니다.',
  notFound:
    '컴퓨터를 찾지 못했습니다. 컴퓨터를 깨우고 컴퓨터의 블루투스를 켠 뒤 휴대폰 가까이에 두세요.',
  busy: '다른 전송이 아직 진행 중입니다. 끝날 때까지 기다리세요.',
  linkLost: '컴퓨터와의 연결이 끊겼습니다. 더 가까이에서 다시 시도하세요.',
  pairingFailed:
    '휴대폰을 컴퓨터와 페어링하지 못했습니다. ‘기기 추가’에서 컴퓨터를 탭하고 휴대폰의 페어링 요청을 수락하세요. 요청이 나타나지 않으면 먼저 휴대폰의 블루투스 설정에서 컴퓨터를 지우세요.',
  bondLost:
    '컴퓨터가 이 휴대폰을 더 이상 인식하지 못합니다. 휴대폰의 블루투스 설정에서 컴퓨터를 지운 뒤 ‘기기 추가’에서 탭하세요.',
  silent:
    '컴퓨터가 응답을 멈췄습니다. 컴퓨터를 깨우고 다시 시도하세요. 휴대폰이 페어링을 요청했다면 ‘기기 추가’에서 컴퓨터를 탭하세요.',
  garbled:
    '컴퓨터의 응답을 해석하지 못했습니다. 다시 시도하고, 문제가 계속되면 컴퓨터를 재시작하세요.',
  replyTooLarge:
    '컴퓨터가 앱이 받을 수 있는 양보다 많은 데이터를 보냈습니다. 컴퓨터를 재시작하고 다시 시도하세요.',
  wrongComputer:
    '다른 컴퓨터가 응답했습니다. 올바른 컴퓨터를 휴대폰 가까이에 두고 다시 시도하세요.',
};
