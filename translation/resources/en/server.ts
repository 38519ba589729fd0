export const server = {
  failure: {
    badRequest:
      'The server refused this, because a value is outside its limits.',
    tooLarge: 'This is larger than the server accepts.',
    tooFrequent: 'That was too much at once. Wait a minute and try again.',
    notAnImage: 'The server could not read that photo. Choose another.',
    notYourPhoto: 'Only your own photos can be attached.',
    quotaExceeded:
      'Your account’s storage is full. Delete dives or posts to make room.',
    serverFull: 'The server has run out of storage. Try again later.',
  },
} as const;
