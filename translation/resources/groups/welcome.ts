import type {AnyWording} from '../../wording';

export const en = {
  tagline: 'Set up your computer, log your dives and meet other divers.',
  linkWaits:
    'A diver shared gases and settings for a dive computer. Sign in to open them.',
  signIn: 'Sign in with a passkey',
  register: 'New here? Create a passkey',
  apple: 'Sign in with Apple',
  withoutAccount: 'Without an account',
  dryDiving: 'Try dry-diving',
  publicPosts: 'Read public posts',
  practiceDives: 'Your practice dives',
} as const;

export const fr: AnyWording<typeof en> = {
  tagline:
    'Réglez votre ordinateur, notez vos plongées et rencontrez d’autres plongeurs.',
  linkWaits:
    'Un plongeur a partagé des gaz et des réglages pour un ordinateur de plongée. Connectez-vous pour les ouvrir.',
  signIn: 'Connexion par clé d’accès',
  register: 'Nouveau\u00a0? Créer une clé d’accès',
  apple: 'Se connecter avec Apple',
  withoutAccount: 'Sans compte',
  dryDiving: 'Essayer la plongée à sec',
  publicPosts: 'Voir les publications',
  practiceDives: 'Vos plongées simulées',
};

export const es: AnyWording<typeof en> = {
  tagline:
    'Configura tu ordenador, registra tus inmersiones y conoce a otros buceadores.',
  linkWaits:
    'Alguien ha compartido gases y ajustes para un ordenador de buceo. Inicia sesión para abrirlos.',
  signIn: 'Entrar con llave de acceso',
  register: '¿Primera vez? Crea una llave de acceso',
  apple: 'Iniciar sesión con Apple',
  withoutAccount: 'Sin cuenta',
  dryDiving: 'Probar el buceo en seco',
  publicPosts: 'Leer publicaciones públicas',
  practiceDives: 'Tus inmersiones de práctica',
};

export const it: AnyWording<typeof en> = {
  tagline:
    'Configura il tuo computer, registra le tue immersioni e incontra altri subacquei.',
  linkWaits:
    'Un subacqueo ha condiviso gas e impostazioni per un computer subacqueo. Accedi per aprirli.',
  signIn: 'Accedi con una passkey',
  register: 'Prima volta? Crea una passkey',
  apple: 'Accedi con Apple',
  withoutAccount: 'Senza account',
  dryDiving: 'Prova l’immersione a secco',
  publicPosts: 'Leggi i post pubblici',
  practiceDives: 'Immersioni simulate',
};

export const pt: AnyWording<typeof en> = {
  tagline:
    'Configure o seu computador, anote os seus mergulhos e conheça outros mergulhadores.',
  linkWaits:
    'Alguém partilhou gases e definições para um computador de mergulho. Entre para os abrir.',
  signIn: 'Entrar com chave de acesso',
  register: 'Primeira vez? Crie uma chave de acesso',
  apple: 'Iniciar sessão com a Apple',
  withoutAccount: 'Sem conta',
  dryDiving: 'Testar o mergulho a seco',
  publicPosts: 'Ler publicações públicas',
  practiceDives: 'Os seus mergulhos de treino',
};

export const de: AnyWording<typeof en> = {
  tagline:
    'Richte deinen Computer ein, logge deine Tauchgänge und triff andere Taucher.',
  linkWaits:
    'Jemand hat Gase und Einstellungen für einen Tauchcomputer geteilt. Melde dich an, um sie zu öffnen.',
  signIn: 'Mit Passkey anmelden',
  register: 'Neu hier? Passkey erstellen',
  apple: 'Mit Apple anmelden',
  withoutAccount: 'Ohne Konto',
  dryDiving: 'Tauchgang simulieren',
  publicPosts: 'Öffentliche Beiträge lesen',
  practiceDives: 'Deine Übungstauchgänge',
};

export const ko: AnyWording<typeof en> = {
  tagline: '컴퓨터를 설정하고, 다이빙을 기록하고, 다른 다이버를 만나 보세요.',
  linkWaits:
    '다이브 컴퓨터용 기체와 설정이 공유되었습니다. 열려면 로그인하세요.',
  signIn: '패스키로 로그인',
  register: '처음이신가요? 패스키 만들기',
  apple: 'Apple로 로그인',
  withoutAccount: '계정 없이 이용',
  dryDiving: '모의 다이빙 체험',
  publicPosts: '공개 게시물 보기',
  practiceDives: '내 연습 다이빙',
};
