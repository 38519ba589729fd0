export const baseStrings = {
  common: {
    appName: 'Dive Logging',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    labelled: '{{label}}: {{text}}',
    loading: 'Loading',
    never: 'Never',
    notRecorded: 'Not recorded',
    off: 'Off',
    on: 'On',
    retry: 'Try again',
    save: 'Save',
    step: 'Step {{step}} / {{steps}}: {{name}}',
    stoppedAt: 'Stopped at step {{step}} / {{steps}}: {{name}}',
    tabs: {
      logbook: 'Logbook',
      devices: 'Devices',
      community: 'Community',
      gear: 'Gear',
      account: 'Profile',
    },
    unit: {
      m: 'm',
      ft: 'ft',
      percent: '%',
      bar: 'bar',
      min: 'min',
      sec: 's',
      celsius: '°C',
      fahrenheit: '°F',
      months: 'months',
    },
    typing: {
      empty: 'Enter a number from {{min}} to {{max}}.',
      notNumber: 'That is not a number. Enter one from {{min}} to {{max}}.',
      ambiguous:
        'That could be read two ways. Leave out the thousands separator.',
      wrongUnit: 'This field takes another unit: {{min}} to {{max}}.',
      notWhole: 'Enter a whole number from {{min}} to {{max}}.',
      notWholePercent:
        'Enter a whole percent from {{min}} to {{max}}, such as 32.',
      tooPrecise: 'Too many decimals. The most is {{decimals}}.',
      outOfRange: 'Must be from {{min}} to {{max}}.',
    },
    unsaved: {
      title: 'Discard your changes?',
      text: 'What you entered here has not been saved.',
      discard: 'Discard changes',
      keep: 'Keep editing',
    },
  },
} as const;

export const baseFailures = {
  permissionDenied:
    'Dive Logging needs Bluetooth permission to find and talk to your dive computers. Allow it in the system settings.',
  bluetoothOff: 'Bluetooth is off. Switch it on to reach your dive computers.',
  locationOff:
    'This version of Android finds Bluetooth devices only while Location is on. Switch it on and try again.',
  bluetoothUnsupported:
    'This phone has no Bluetooth LE, so it can’t reach a dive computer.',
  notFound:
    'The computer was not found. Wake it, switch on its Bluetooth and keep it near the phone.',
  busy: 'Another transfer is still running. Wait for it to finish.',
  linkLost: 'The link to the computer broke. Move closer and try again.',
  silent: 'The computer stopped answering. Wake it and try again.',
  garbled:
    'The computer’s reply could not be understood. Try again, and restart the computer if it keeps happening.',
  replyTooLarge:
    'The computer sent more than the app accepts. Restart it and try again.',
  wrongComputer:
    'A different computer answered. Keep the right one near the phone and try again.',
  storeFailed: 'The phone could not store this. Free some space and try again.',
  storeTooNew:
    'Your data was saved by a newer version of Dive Logging. Update the app to open it.',
  recordUnreadable:
    'Some stored entries could not be read. They are kept on the phone, and the rest has loaded.',
  recordInvalid:
    'This could not be saved, because a value is outside its limits.',
  recordDeleted: 'This has been deleted, perhaps on another phone.',
  cancelled: 'It was cancelled.',
  unexpected: 'Something went wrong. Try again.',
} as const;
