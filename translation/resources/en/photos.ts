export const photoStrings = {
  photos: {
    add: 'Add photos',
    count: 'Photos: {{total}} of {{max}}',
    photo: 'Photo',
    numbered: 'Photo {{number}} of {{total}}',
    remove: 'Remove photo {{number}}',
    previous: 'Previous photo',
    next: 'Next photo',
    openSettings: 'Open system settings',
    missing: 'Not loaded',
    full: 'The limit is {{max}} photos. Remove one to add another.',
    overLimit_one: 'The limit is {{max}} photos, so {{count}} was not added.',
    overLimit_other:
      'The limit is {{max}} photos, so {{count}} were not added.',
    unreadable_one:
      '{{count}} file could not be read as a photo and was not added.',
    unreadable_other:
      '{{count}} files could not be read as photos and were not added.',
  },
  map: {
    label: 'Map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    group: '{{total}} places. Zoom in on them',
    listOnly: 'This version of the app has no map, so the places are listed.',
    choose: 'Tap the map to set the position.',
    chosen: 'Position: {{latitude}}, {{longitude}}',
    useCentre: 'Use the centre of the map',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° W',
  },
} as const;

export const photoFailures = {
  photoUnreadable: 'That photo could not be read. Choose another one.',
  photoPermission:
    'The app may not open your photos. Allow it in the system settings.',
} as const;
