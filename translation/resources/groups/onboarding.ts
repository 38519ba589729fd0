import type {AnyWording} from '../../wording';

export const en = {
  title: 'About you',
  intro: 'Other divers see this on your page. You can change it later.',
  name: 'Display name',
  nameMissing: 'Enter the name that other divers will see.',
  level: 'Experience level',
  certCount: 'Number of certifications',
  type: 'Account type',
  finish: 'Start my logbook',
} as const;

export const fr: AnyWording<typeof en> = {
  title: 'À propos de vous',
  intro:
    'Les autres plongeurs voient ces informations sur votre page. Vous pourrez les modifier plus tard.',
  name: 'Nom affiché',
  nameMissing: 'Saisissez le nom que verront les autres plongeurs.',
  level: 'Niveau d’expérience',
  certCount: 'Nombre de brevets',
  type: 'Type de compte',
  finish: 'Commencer mon carnet',
};

export const es: AnyWording<typeof en> = {
  title: 'Sobre ti',
  intro: 'Otros buceadores ven esto en tu página. Puedes cambiarlo más tarde.',
  name: 'Nombre visible',
  nameMissing: 'Escribe el nombre que verán otros buceadores.',
  level: 'Nivel de experiencia',
  certCount: 'Número de certificaciones',
  type: 'Tipo de cuenta',
  finish: 'Empezar mi diario',
};

export const it: AnyWording<typeof en> = {
  title: 'Su di te',
  intro:
    'Gli altri subacquei vedono questi dati sulla tua pagina. Potrai cambiarli in seguito.',
  name: 'Nome visualizzato',
  nameMissing: 'Inserisci il nome che vedranno gli altri subacquei.',
  level: 'Livello di esperienza',
  certCount: 'Numero di brevetti',
  type: 'Tipo di account',
  finish: 'Inizia il mio logbook',
};

export const pt: AnyWording<typeof en> = {
  title: 'Os seus dados',
  intro:
    'Outros mergulhadores veem isto na sua página. Pode alterar mais tarde.',
  name: 'Nome público',
  nameMissing: 'Digite o nome que os outros mergulhadores vão ver.',
  level: 'Nível de experiência',
  certCount: 'Número de certificações',
  type: 'Tipo de conta',
  finish: 'Começar o meu diário',
};

export const de: AnyWording<typeof en> = {
  title: 'Über dich',
  intro:
    'Andere Taucher sehen das auf deiner Seite. Du kannst es später ändern.',
  name: 'Anzeigename',
  nameMissing: 'Gib den Namen ein, den andere Taucher sehen.',
  level: 'Erfahrungsstufe',
  certCount: 'Anzahl der Brevets',
  type: 'Kontotyp',
  finish: 'Logbuch starten',
};

export const ko: AnyWording<typeof en> = {
  title: '내 소개',
  intro: '내 페이지에서 다른 다이버에게 표시됩니다. 나중에 바꿀 수 있습니다.',
  name: '표시 이름',
  nameMissing: '다른 다이버에게 표시될 이름을 입력하세요.',
  level: '경험 수준',
  certCount: '자격증 수',
  type: '계정 유형',
  finish: '로그북 시작',
};
