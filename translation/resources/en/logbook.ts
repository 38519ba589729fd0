export const logbookStrings = {
  achievements: {
    firstDive: 'First dive',
    dives10: '10 dives',
    dives50: '50 dives',
    dives100: '100 dives',
    deeperThan30m: 'First dive deeper than {{depth}}',
    bottomTime24h: '24 hours of bottom time',
  },
  logbook: {
    practice: 'Practice',
    noSite: 'No site',
    hoursMinutes: '{{hours}} h {{minutes}} min',
  },
} as const;
