export const accountStrings = {
  welcome: {
    tagline: 'Set up your computer, log your dives and meet other divers.',
    signIn: 'Sign in with a passkey',
    register: 'New here? Create a passkey',
    apple: 'Sign in with Apple',
    withoutAccount: 'Without an account',
    dryDiving: 'Try dry-diving',
    publicPosts: 'Read public posts',
    practiceDives: 'Your practice dives',
  },
  onboarding: {
    title: 'About you',
    intro: 'Other divers see this on your page. You can change it later.',
    name: 'Display name',
    nameMissing: 'Enter the name that other divers will see.',
    nameTooLong: 'Use at most {{max}} characters.',
    level: 'Experience level',
    certCount: 'Number of certifications',
    type: 'Account type',
    finish: 'Start my logbook',
  },
  account: {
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
  },
  sync: {
    title: 'Backup and sync',
    now: 'Sync now',
    upToDate: 'Everything is saved on the server.',
    lastSync: 'Last synced',
    waiting_one: '{{count}} change is waiting on this phone to be sent.',
    waiting_other: '{{count}} changes are waiting on this phone to be sent.',
    noneWaiting: 'No change is waiting to be sent.',
    parked_one:
      '{{count}} change was refused and stays on this phone only. Edit it, or try again.',
    parked_other:
      '{{count}} changes were refused and stay on this phone only. Edit them, or try again.',
    item: {
      dive: 'Dive: {{name}}',
      photo: 'Photo of a dive: {{name}}',
      gear: 'Gear: {{name}}',
      profile: 'Profile: {{name}}',
      device: 'Computer: {{name}}',
      deleted: 'A deleted entry',
    },
  },
} as const;

export const accountFailures = {
  offline: "You're offline",
  serverUnreachable:
    'The server could not be reached. Check your connection and try again.',
  signedOut:
    'Please sign in again. Your logbook and unsent edits are kept on this phone.',
  signInFailed:
    'That sign-in was not accepted. Try again, or create a passkey if you are new here.',
  signInUnavailable:
    'This way of signing in is not available here. Check that your phone has a screen lock, or try another way.',
  badRequest: 'The server refused this, because a value is outside its limits.',
  tooLarge: 'This is larger than the server accepts.',
  tooFrequent: 'That was too much at once. Wait a minute and try again.',
  forbidden: 'Your account is not allowed to do that.',
  missing: 'This is no longer available.',
  notAnImage: 'The server could not read that photo. Choose another.',
  notYourPhoto: 'Only your own photos can be attached.',
} as const;
