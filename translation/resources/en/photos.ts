export const photoStrings = {} as const;

export const photoFailures = {
  photoUnreadable: 'That photo could not be read. Choose another one.',
  photoPermission:
    'The app may not open your photos. Allow it in the system settings.',
} as const;
