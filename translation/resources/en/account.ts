export const accountStrings = {} as const;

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
