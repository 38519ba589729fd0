import type {AnyWording} from '../../wording';

export const en = {
  title: 'Account',
  settings: 'Settings',
  edit: 'Edit your details',
  language: 'Language',
  languageButton: 'Language: {{name}}',
  systemLanguage: 'Same as the phone',
  units: 'Units',
  metric: 'Metric (m, °C)',
  imperial: 'Imperial (ft, °F)',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText:
    'You will need a connection to sign in again. Until then you can’t open your logbook or set up a computer.',
  signOutUnsent_one:
    '{{count}} change has not reached the server. It stays on this phone only, and is sent when you next sign in here.',
  signOutUnsent_other:
    '{{count}} changes have not reached the server. They stay on this phone only, and are sent when you next sign in here.',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteText:
    'Your dives, photos, gear, profiles and posts are erased from this phone and hidden from others at once. They are removed from the server within 30 days. This can’t be undone.',
  deleteConfirm: 'Delete my account for good',
  signIn: {
    title: 'Ways to sign in',
    passkey: 'Passkey {{number}}',
    added: 'Added {{date}}',
    used: 'Last used {{date}}',
    remove: 'Delete passkey {{number}}',
    removeText:
      'It will no longer open your account. Your other phones are signed out too.',
    apple: 'Apple ID',
    linked: 'Linked',
    advice:
      'Add a second way to sign in. If you lose your only one, you can’t get back to your logbook.',
    addPasskey: 'Add a passkey',
    addApple: 'Add your Apple ID',
  },
  links: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    contact: 'Contact',
    agree: 'By starting your logbook you accept the terms of use.',
    unopened: 'No app on this phone opens {{url}}',
  },
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'Compte',
  settings: 'Réglages',
  edit: 'Modifier vos infos',
  language: 'Langue',
  languageButton: 'Langue\u00a0: {{name}}',
  systemLanguage: 'Comme le téléphone',
  units: 'Unités',
  metric: 'Métriques (m, °C)',
  imperial: 'Impériales (ft, °F)',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter\u00a0?',
  signOutText:
    'Il vous faudra un accès à Internet pour vous reconnecter. D’ici là, vous ne pourrez ni ouvrir votre carnet ni régler un ordinateur.',
  signOutUnsent_one:
    '{{count}} modification n’a pas atteint le serveur. Elle reste uniquement sur ce téléphone et sera envoyée à votre prochaine connexion sur celui-ci.',
  signOutUnsent_other:
    '{{count}} modifications n’ont pas atteint le serveur. Elles restent uniquement sur ce téléphone et seront envoyées à votre prochaine connexion sur celui-ci.',
  delete: 'Supprimer le compte',
  deleteTitle: 'Supprimer votre compte\u00a0?',
  deleteText:
    'Vos plongées, photos, matériel, configurations et publications sont aussitôt effacés de ce téléphone et masqués aux autres. Ils sont supprimés du serveur sous 30 jours. Cette action est irréversible.',
  deleteConfirm: 'Supprimer définitivement',
  signIn: {
    title: 'Moyens de connexion',
    passkey: 'Clé d’accès {{number}}',
    added: 'Ajoutée le {{date}}',
    used: 'Dernière utilisation le {{date}}',
    remove: 'Supprimer la clé d’accès {{number}}',
    removeText:
      'Elle n’ouvrira plus votre compte. Vos autres téléphones seront aussi déconnectés.',
    apple: 'Identifiant Apple',
    linked: 'Associé',
    advice:
      'Ajoutez un second moyen de connexion. Si vous perdez le seul que vous avez, vous ne pourrez plus retrouver votre carnet.',
    addPasskey: 'Ajouter une clé d’accès',
    addApple: 'Ajouter votre identifiant Apple',
  },
  links: {
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    contact: 'Contact',
    agree:
      'En commençant votre carnet, vous acceptez les conditions d’utilisation.',
    unopened: 'Aucune application de ce téléphone n’ouvre {{url}}',
  },
};

export const es: AnyWording<typeof en> = {
  title: 'Cuenta',
  settings: 'Ajustes',
  edit: 'Editar tus datos',
  language: 'Idioma',
  languageButton: 'Idioma: {{name}}',
  systemLanguage: 'El del teléfono',
  units: 'Unidades',
  metric: 'Métrico (m, °C)',
  imperial: 'Imperial (ft, °F)',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutText:
    'Necesitarás conexión para volver a iniciar sesión. Hasta entonces no podrás abrir tu diario ni configurar un ordenador.',
  signOutUnsent_one:
    '{{count}} cambio no ha llegado al servidor. Se queda solo en este teléfono y se enviará cuando vuelvas a iniciar sesión aquí.',
  signOutUnsent_other:
    '{{count}} cambios no han llegado al servidor. Se quedan solo en este teléfono y se enviarán cuando vuelvas a iniciar sesión aquí.',
  delete: 'Eliminar cuenta',
  deleteTitle: '¿Eliminar tu cuenta?',
  deleteText:
    'Tus inmersiones, fotos, equipo, perfiles y publicaciones se borran de este teléfono y se ocultan a los demás al instante. Se eliminan del servidor en un plazo de 30 días. No se puede deshacer.',
  deleteConfirm: 'Eliminar cuenta para siempre',
  signIn: {
    title: 'Formas de iniciar sesión',
    passkey: 'Llave de acceso {{number}}',
    added: 'Añadida: {{date}}',
    used: 'Último uso: {{date}}',
    remove: 'Eliminar la llave de acceso {{number}}',
    removeText:
      'Ya no abrirá tu cuenta. También se cerrará la sesión en tus otros teléfonos.',
    apple: 'ID de Apple',
    linked: 'Vinculado',
    advice:
      'Añade una segunda forma de iniciar sesión. Si pierdes la única que tienes, no podrás recuperar tu diario.',
    addPasskey: 'Añadir llave de acceso',
    addApple: 'Añadir tu ID de Apple',
  },
  links: {
    terms: 'Condiciones de uso',
    privacy: 'Política de privacidad',
    contact: 'Contacto',
    agree: 'Al empezar tu diario aceptas las condiciones de uso.',
    unopened: 'Ninguna app de este teléfono abre {{url}}',
  },
};

export const it: AnyWording<typeof en> = {
  title: 'Account',
  settings: 'Impostazioni',
  edit: 'Modifica i tuoi dati',
  language: 'Lingua',
  languageButton: 'Lingua: {{name}}',
  systemLanguage: 'Come il telefono',
  units: 'Unità',
  metric: 'Metriche (m, °C)',
  imperial: 'Imperiali (ft, °F)',
  signOut: 'Esci',
  signOutTitle: 'Vuoi uscire?',
  signOutText:
    'Ti servirà una connessione per accedere di nuovo. Fino ad allora non potrai aprire il logbook né configurare un computer.',
  signOutUnsent_one:
    '{{count}} modifica non ha raggiunto il server. Resta solo su questo telefono e verrà inviata al tuo prossimo accesso da qui.',
  signOutUnsent_other:
    '{{count}} modifiche non hanno raggiunto il server. Restano solo su questo telefono e verranno inviate al tuo prossimo accesso da qui.',
  delete: 'Elimina account',
  deleteTitle: 'Eliminare l’account?',
  deleteText:
    'Immersioni, foto, attrezzatura, configurazioni e post vengono subito cancellati da questo telefono e nascosti agli altri. Vengono rimossi dal server entro 30 giorni. L’operazione è irreversibile.',
  deleteConfirm: 'Elimina per sempre l’account',
  signIn: {
    title: 'Metodi di accesso',
    passkey: 'Passkey {{number}}',
    added: 'Aggiunta: {{date}}',
    used: 'Ultimo utilizzo: {{date}}',
    remove: 'Elimina la passkey {{number}}',
    removeText:
      'Non aprirà più il tuo account. Anche gli altri tuoi telefoni verranno disconnessi.',
    apple: 'ID Apple',
    linked: 'Collegato',
    advice:
      'Aggiungi un secondo metodo di accesso. Se perdi l’unico che hai, non potrai più recuperare il logbook.',
    addPasskey: 'Aggiungi una passkey',
    addApple: 'Aggiungi il tuo ID Apple',
  },
  links: {
    terms: 'Termini di utilizzo',
    privacy: 'Informativa sulla privacy',
    contact: 'Contatti',
    agree: 'Iniziando il logbook accetti i termini di utilizzo.',
    unopened: 'Nessuna app di questo telefono apre {{url}}',
  },
};

export const pt: AnyWording<typeof en> = {
  title: 'Conta',
  settings: 'Ajustes',
  edit: 'Editar os seus dados',
  language: 'Idioma',
  languageButton: 'Idioma: {{name}}',
  systemLanguage: 'O do telefone',
  units: 'Unidades',
  metric: 'Métrico (m, °C)',
  imperial: 'Imperial (ft, °F)',
  signOut: 'Sair da conta',
  signOutTitle: 'Sair da conta?',
  signOutText:
    'Vai precisar de internet para voltar a entrar. Até lá, não poderá abrir o diário nem configurar um computador.',
  signOutUnsent_one:
    '{{count}} alteração não chegou ao servidor. Fica apenas neste telefone e será enviada quando voltar a entrar aqui.',
  signOutUnsent_other:
    '{{count}} alterações não chegaram ao servidor. Ficam apenas neste telefone e serão enviadas quando voltar a entrar aqui.',
  delete: 'Apagar conta',
  deleteTitle: 'Apagar a sua conta?',
  deleteText:
    'Os seus mergulhos, fotos, material, perfis e publicações são imediatamente apagados deste telefone e ocultados das outras pessoas. São removidos do servidor no prazo de 30 dias. Não é possível desfazer.',
  deleteConfirm: 'Apagar conta para sempre',
  signIn: {
    title: 'Formas de entrar',
    passkey: 'Chave de acesso {{number}}',
    added: 'Adicionada: {{date}}',
    used: 'Última utilização: {{date}}',
    remove: 'Apagar a chave de acesso {{number}}',
    removeText:
      'Deixa de abrir a sua conta. A sessão também é terminada nos seus outros telemóveis.',
    apple: 'ID Apple',
    linked: 'Associado',
    advice:
      'Adicione uma segunda forma de entrar. Se perder a única que tem, não poderá recuperar o diário.',
    addPasskey: 'Adicionar chave de acesso',
    addApple: 'Adicionar o seu ID Apple',
  },
  links: {
    terms: 'Termos de uso',
    privacy: 'Política de privacidade',
    contact: 'Fale com o fabricante',
    agree: 'Ao começar o seu diário, aceita os termos de uso.',
    unopened: 'Nenhuma app deste telefone abre {{url}}',
  },
};

export const de: AnyWording<typeof en> = {
  title: 'Konto',
  settings: 'Einstellungen',
  edit: 'Angaben bearbeiten',
  language: 'Sprache',
  languageButton: 'Sprache: {{name}}',
  systemLanguage: 'Wie auf dem Handy',
  units: 'Einheiten',
  metric: 'Metrisch (m, °C)',
  imperial: 'Imperial (ft, °F)',
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutText:
    'Zum erneuten Anmelden brauchst du eine Internetverbindung. Bis dahin kannst du weder dein Logbuch öffnen noch einen Computer einrichten.',
  signOutUnsent_one:
    '{{count}} Änderung hat den Server nicht erreicht. Sie bleibt nur auf diesem Handy und wird gesendet, wenn du dich hier wieder anmeldest.',
  signOutUnsent_other:
    '{{count}} Änderungen haben den Server nicht erreicht. Sie bleiben nur auf diesem Handy und werden gesendet, wenn du dich hier wieder anmeldest.',
  delete: 'Konto löschen',
  deleteTitle: 'Dein Konto löschen?',
  deleteText:
    'Deine Tauchgänge, Fotos, Ausrüstung, Profile und Beiträge werden sofort von diesem Handy gelöscht und für andere ausgeblendet. Vom Server werden sie innerhalb von 30 Tagen entfernt. Das lässt sich nicht rückgängig machen.',
  deleteConfirm: 'Konto endgültig löschen',
  signIn: {
    title: 'Anmeldemethoden',
    passkey: 'Passkey {{number}}',
    added: 'Hinzugefügt: {{date}}',
    used: 'Zuletzt verwendet: {{date}}',
    remove: 'Passkey {{number}} löschen',
    removeText:
      'Er öffnet dein Konto dann nicht mehr. Deine anderen Handys werden außerdem abgemeldet.',
    apple: 'Apple-ID',
    linked: 'Verknüpft',
    advice:
      'Füge eine zweite Anmeldemethode hinzu. Verlierst du die einzige, kommst du nicht mehr an dein Logbuch.',
    addPasskey: 'Passkey hinzufügen',
    addApple: 'Apple-ID hinzufügen',
  },
  links: {
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutzerklärung',
    contact: 'Kontakt',
    agree:
      'Wenn du dein Logbuch startest, akzeptierst du die Nutzungsbedingungen.',
    unopened: 'Keine App auf diesem Telefon öffnet {{url}}',
  },
};

export const ko: AnyWording<typeof en> = {
  title: '계정',
  settings: '설정',
  edit: '내 정보 편집',
  language: '언어',
  languageButton: '언어: {{name}}',
  systemLanguage: '휴대폰과 동일',
  units: '단위',
  metric: '미터법(m, °C)',
  imperial: '야드파운드법(ft, °F)',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutText:
    '다시 로그인하려면 인터넷 연결이 필요합니다. 그때까지는 로그북을 열거나 컴퓨터를 설정할 수 없습니다.',
  signOutUnsent_one:
    '변경 사항 {{count}}개가 서버에 전달되지 않았습니다. 이 휴대폰에만 남아 있으며, 다음에 이 휴대폰에서 로그인하면 전송됩니다.',
  signOutUnsent_other:
    '변경 사항 {{count}}개가 서버에 전달되지 않았습니다. 이 휴대폰에만 남아 있으며, 다음에 이 휴대폰에서 로그인하면 전송됩니다.',
  delete: '계정 삭제',
  deleteTitle: '계정을 삭제할까요?',
  deleteText:
    '다이빙, 사진, 장비, 프로파일, 게시물이 즉시 이 휴대폰에서 지워지고 다른 사람에게 보이지 않게 됩니다. 서버에서는 30일 이내에 삭제됩니다. 되돌릴 수 없습니다.',
  deleteConfirm: '계정 영구 삭제',
  signIn: {
    title: '로그인 방법',
    passkey: '패스키 {{number}}',
    added: '추가: {{date}}',
    used: '마지막 사용: {{date}}',
    remove: '패스키 {{number}} 삭제',
    removeText:
      '이 패스키로는 더 이상 로그인할 수 없습니다. 다른 휴대폰에서도 로그아웃됩니다.',
    apple: 'Apple ID',
    linked: '연결됨',
    advice:
      '두 번째 로그인 방법을 추가하세요. 하나뿐인 방법을 잃어버리면 로그북을 되찾을 수 없습니다.',
    addPasskey: '패스키 추가',
    addApple: 'Apple ID 추가',
  },
  links: {
    terms: '이용약관',
    privacy: '개인정보 처리방침',
    contact: '문의하기',
    agree: '로그북을 시작하면 이용약관에 동의하는 것으로 간주됩니다.',
    unopened: '이 휴대폰에는 다음 주소를 열 수 있는 앱이 없습니다: {{url}}',
  },
};
