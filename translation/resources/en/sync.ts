export const sync = {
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
    setAside_one:
      '{{count}} entry was saved by a newer version of the app. Update the app to see it as it is now.',
    setAside_other:
      '{{count}} entries were saved by a newer version of the app. Update the app to see them as they are now.',
  },
  photos: {
    add: 'Add photos',
    count: 'Photos: {{total}} of {{max}}',
    photo: 'Photo',
    numbered: 'Photo {{number}} of {{total}}',
    remove: 'Remove photo {{number}}',
    previous: 'Previous photo',
    next: 'Next photo',
    missing: 'Not loaded',
    full: 'The limit is {{max}} photos. Remove one to add another.',
    overLimit_one: 'The limit is {{max}} photos, so {{count}} was not added.',
    overLimit_other:
      'The limit is {{max}} photos, so {{count}} were not added.',
    unreadable_one:
      '{{count}} file could not be read as a photo and was not added.',
    unreadable_other:
      '{{count}} files could not be read as photos and were not added.',
    pending: 'On its way',
  },
  failure: {
    storeFailed:
      'The phone could not store this. Free some space and try again.',
    storeTooNew:
      'Your data was saved by a newer version of Dive Logging. Update the app to open it.',
    recordUnreadable:
      'Some data on this phone could not be read. What the server has a copy of is restored when you are online.',
    recordInvalid:
      'This could not be saved, because a value is outside its limits.',
    recordDeleted: 'This has been deleted, perhaps on another phone.',
    offline: "You're offline",
    serverUnreachable:
      'The server could not be reached. Check your connection and try again.',
    signedOut:
      'Please sign in again. Your logbook and unsent edits are kept on this phone.',
    missing: 'This is no longer available.',
    photosOverLimit:
      'With the photos from your other phone, this dive has too many. Remove some on either phone, then try again.',
    photoUnreadable: 'That photo could not be read. Choose another one.',
    photoPermission:
      'The app may not open your photos. Allow it in the system settings.',
    photoPending:
      'This photo is still on its way from the phone that added it.',
    accountDeleted:
      'The account was deleted on another phone, so its logbook has been erased from this one too.',
  },
} as const;
