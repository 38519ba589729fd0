export const computers = {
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
  forms: {
    required: 'Fill this in.',
    tooLong:
      'This is too long: {{length}} characters, and the most is {{max}}.',
    notSaved: 'Nothing was saved. Correct the marked fields.',
  },
  gas: {
    name: {
      air: 'Air',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Oxygen',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Heliox {{o2}}/{{he}}',
    },
    number: 'Gas {{number}}',
    starting: 'Gas 1 · starting gas',
    field: 'Gas {{number}} {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'role',
    roles: {
      bottom: 'Bottom',
      deco: 'Deco',
      diluent: 'Diluent',
      bailout: 'Bailout',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    offHolding: 'Off ({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: 'MOD at {{limit}}',
      minDepth: 'Min. depth',
      ppo2At: 'ppO₂ at {{depth}}',
      end: 'END',
      density: 'Density',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: 'Best nitrox',
      trimix: 'Best trimix',
    },
    noBest: {
      nitrox: 'No nitrox suits {{depth}}, not even air. Try Best trimix.',
      trimix: 'No trimix suits {{depth}} within the limits. Plan shallower.',
    },
    limitTooDeep:
      'A MOD can only be set shallower. This gas keeps its MOD of {{mod}}.',
  },
  findings: {
    mixInvalid: {
      o2: 'O₂ must be a whole percent from 5 to 100.',
      he: 'He must be a whole percent from 0 to 95.',
      sum: 'O₂ and He add up to more than 100%. Lower one of them.',
    },
    tooManyGases:
      'There are more gases than the {{limit}} that fit. Remove one.',
    settingRange: '{{name}} has a value outside its range. Correct it first.',
    settingOrder:
      '{{name}} ({{value}}) is above {{upperName}} ({{upper}}). Lower the first or raise the second.',
    modShallow: {
      confirm:
        '{{gas}} has a MOD of {{mod}}, shallower than the planned {{depth}}. Use less oxygen or plan shallower.',
      caution: 'Use {{gas}} at {{mod}} or shallower.',
    },
    hypoxic: {
      confirm:
        '{{gas}} is hypoxic shallower than {{depth}}, yet it is the starting gas. Put a travel gas first.',
      caution: '{{gas}} is hypoxic. Breathe it only at {{depth}} or deeper.',
    },
    depthGap:
      'No open-circuit gas can be breathed between {{from}} and {{to}}. Add one that covers those depths.',
    startGas: {
      bottom:
        'The computer will start the dive on {{gas}}. Move the bottom gas to first place.',
      diluent:
        'The computer will start the dive on {{gas}}. Move the diluent to first place.',
    },
    noBottomGas:
      'There is no bottom gas and no diluent. Add one, or change a role.',
    noBailout: 'There is a diluent but no bailout. Add a bailout gas.',
    diluentRich: {
      confirm:
        '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, so a diluent flush can’t bring the loop below the {{limit}} setpoint. Use a diluent with less oxygen.',
      caution:
        '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, over {{limit}}. One with less oxygen flushes better.',
    },
    setpointOverLimit:
      'The high setpoint ({{setpoint}}) is above the ppO₂ limit ({{limit}}). Lower the setpoint.',
    gaugeMode:
      'In gauge mode the computer shows no decompression. Choose another dive mode unless you mean that.',
    narcosis:
      '{{gas}} has an END of {{end}} at {{depth}}, over {{limit}}. Add helium or stay shallower.',
    density:
      '{{gas}} has a density of {{density}}\u00a0g/L at {{depth}}, over {{limit}}\u00a0g/L. Add helium or stay shallower.',
    counterdiffusion:
      'From {{from}} to {{gas}}, nitrogen rises {{rise}} points as helium falls {{fall}}. Some divers add helium here against counterdiffusion.',
    duplicateGas:
      '{{gas}} repeats gas {{number}}. Remove it unless you carry both.',
    modeUnsupported:
      'A rebreather can’t run in this mode: {{mode}}. It needs closed circuit, with a diluent.',
    modeConflict: {
      oc: 'The computer will be in open circuit with a diluent switched on. Change the dive mode or the gases.',
      ccr: 'The computer will be in closed circuit with no diluent. Change the dive mode or the gases.',
    },
    startGasOff: 'Gas 1 is the starting gas and must stay on.',
    ppo2High: {
      confirm:
        '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, over the usual {{limit}}. Use less oxygen or plan shallower.',
      caution:
        'A ppO₂ limit of {{setting}} is over the usual {{limit}}, so the computer will warn later.',
    },
    thinMargin:
      'GF high {{gfHigh}} leaves almost no decompression margin. The usual presets end at {{limit}}.',
  },
  settings: {
    title: 'Computer Settings',
    groups: {
      units: 'Units',
      gradientFactors: 'Gradient factors',
      ppo2Limits: 'ppO₂ limits',
      alarms: 'Alarms',
      display: 'Display',
      salinity: 'Salinity',
      other: 'Other',
    },
    names: {
      units: 'Units on the computer',
      timeFormat: 'Time format',
      diveMode: 'Dive mode',
      gfLow: 'GF low',
      gfHigh: 'GF high',
      lastStopM: 'Last stop',
      ppo2Max: 'ppO₂ max',
      ppo2MaxDeco: 'ppO₂ max deco',
      ppo2Min: 'ppO₂ min',
      setpointLow: 'Low setpoint',
      setpointHigh: 'High setpoint',
      depthAlarmOn: 'Depth alarm',
      depthAlarmM: 'Alarm depth',
      timeAlarmOn: 'Time alarm',
      timeAlarmMin: 'Alarm time',
      modAlarmOn: 'MOD alarm',
      safetyStopMin: 'Safety stop',
      brightness: 'Brightness',
      flipScreen: 'Flip screen',
      alwaysShowPpo2: 'Always show ppO₂',
      sampleIntervalSec: 'Sample interval',
      waterType: 'Water',
    },
    options: {
      metric: 'Metric',
      imperial: 'Imperial',
      '24h': '24-hour',
      '12h': '12-hour',
      oc: 'Open circuit',
      ccr: 'Closed circuit',
      gauge: 'Gauge',
      low: 'Low',
      medium: 'Medium',
      high: 'High',
      fresh: 'Fresh',
      en13319: 'EN 13319',
      salt: 'Salt',
    },
    status: {
      synced: 'Synced',
      pending: 'Pending',
      sending: 'Sending',
      failed: 'Failed',
    },
    gasTable: 'Gas table',
    leaveOut: 'Leave out {{name}}',
    pendingOver: 'Pending. Last read from the computer: {{value}}',
    checkedAt:
      'Gases are checked at {{depth}}, the planned depth last pushed to this computer.',
    send: 'Send to computer',
    discard: 'Discard pending edits',
    discardText:
      'The edits that have not been sent will be dropped. The computer stays as it is.',
  },
  profiles: {
    title: 'Profiles',
    empty:
      'No profiles yet. A profile holds the gases and settings for a dive, ready to push to your computer.',
    create: 'New profile',
    edit: 'Edit profile',
    startFrom: 'Start from',
    starters: {
      blank: 'Blank',
      air: 'Recreational air',
      nitrox: 'Nitrox',
      trimix: 'Trimix with deco gases',
      rebreather: 'Rebreather with bailout',
    },
    starterHints: {
      blank: 'No gases and no settings',
      air: 'One cylinder of air',
      nitrox: 'One cylinder of EAN32',
      trimix: 'Trimix 18/45, EAN50 and oxygen',
      rebreather: 'A trimix diluent and two bailouts',
    },
    summary: '{{gases}} · planned {{depth}}',
    settingsOnly: 'Settings only · planned {{depth}}',
    lastPushed: 'Last pushed {{when}}',
    neverPushed: 'No verified push yet',
    redWarnings_one: '{{count}} red warning',
    redWarnings_other: '{{count}} red warnings',
    name: 'Name',
    nameMissing: 'Give the profile a name.',
    plannedDepth: 'Planned depth',
    gases: 'Gases',
    noGases: 'With no gases here, the computer keeps the ones it has.',
    addGas: 'Add gas',
    full: 'A computer holds up to {{limit}} gases.',
    moveUp: 'Move gas {{number}} up',
    moveDown: 'Move gas {{number}} down',
    removeGas: 'Remove gas {{number}}',
    chart: {
      planned: 'Planned depth {{depth}}',
      band: '{{gas}} from {{from}} to {{to}}',
      legend: 'Where each gas can be breathed, against the planned {{depth}}',
    },
    settings: 'Settings',
    settingsHint:
      'Only these are written. The computer keeps its other settings.',
    modeFromGases: 'Dive mode, from the gases',
    chooseSettings: 'Choose settings',
    saveAndPush: 'Save and push',
    duplicate: 'Duplicate',
    copyName: '{{name}} (copy)',
    deleteTitle: 'Delete “{{name}}”?',
    deleteText: 'Computers that hold this profile stay as they are.',
    deleteConfirm: 'Delete profile',
  },
  push: {
    title: 'Send to computer',
    action: 'Push',
    actionFor: 'Push {{name}}',
    preview: 'See what a push changes',
    sheetTitle: 'Push “{{name}}”',
    nonePaired:
      'No computer is paired yet. Add one to push this profile to it.',
    choose: 'Choose a computer',
    toComputers_one: 'Push to {{count}} computer',
    toComputers_other: 'Push to {{count}} computers',
    accept_one: 'I understand this warning and accept it',
    accept_other: 'I understand these {{count}} warnings and accept them',
    notReadYet: 'This phone has not read the computer yet.',
    willChange: 'Going by its last reading, this will change:',
    willNotChange: 'Going by its last reading, nothing will change.',
    was: 'was {{value}}',
    holds: 'Holds {{value}}',
    meant: 'should be {{value}}',
    gasesLeftOut: {
      title: 'Gases left out',
      text: 'This computer has no gas table, so it holds none of the gases.',
    },
    keysLeftOut: 'Left out, because this computer lacks them: {{names}}.',
    modLowered:
      '{{gas}} gets a MOD of {{to}} instead of {{from}}, to fit this computer’s ppO₂ limit.',
    headings: {
      settings: 'Your settings',
      undo: 'Undo last write',
    },
    steps: {
      connect: 'Connect',
      check: 'Check',
      write: 'Write',
      verify: 'Verify',
    },
    newWarnings:
      'With what this computer holds, the check found more warnings. Nothing has been written yet.',
    acceptAndWrite: 'Accept and write',
    dontWrite: 'Don’t write',
    outcomes: {
      verified: {
        title: 'Verified',
        text: 'The computer was read back and holds exactly what was sent.',
      },
      partly: {
        title: 'Verified, with differences',
        text: 'The computer was read back and holds all that it can take.',
      },
      notSent: 'Not sent',
      notApplied: 'Nothing changed',
      refused: {
        title: 'Refused',
        range:
          'The computer refused a value as out of its range, and holds what it held before. Look for it below, change it and send again.',
        other:
          'The computer refused the write (“{{refusal}}”), and holds what it held before. Restart it and send again.',
      },
      mismatch: {
        title: 'Mismatch: check the computer before diving',
        text: 'The computer holds something other than what was sent. Send again, undo, or correct it on the computer.',
      },
      unconfirmed: {
        title: 'Unconfirmed: check the computer before diving',
        text: 'The write began, but the computer could not be read back. It may hold the old set-up or the new one. Bring it near and read it again.',
      },
    },
    reasons: {
      diving:
        'The computer reports a dive in progress. Wait until it has ended the dive, then send again.',
      blocked:
        'Together with what the computer holds, this breaks a rule. Nothing was written.',
      nothingFits:
        'The profile holds nothing that this computer can take, so it stays as it is.',
      nothingToSend: 'There was nothing left to send.',
      writeLost:
        'The write was interrupted. The computer was read again and holds what it held before. Send again.',
      cancelled: 'It was cancelled before anything was written.',
    },
    changed: 'What changed',
    unchanged: 'It held all of this already.',
    refusedChanges: 'What it did not take',
    tally: 'Verified on {{verified}} of {{total}} computers.',
    tallyPartly:
      'Some computers could not take everything. See below what was left out.',
    depthUnknown:
      'No profile has given this computer a planned depth, so the checks that need a depth are skipped.',
    analyse:
      'Before you dive, analyse every cylinder and compare it with the computer.',
    undo: 'Undo last write',
  },
  demo: {
    title: 'Demo: virtual computers',
    bluetooth: 'Bluetooth',
    diving: 'Dive in progress',
    faults: {
      outOfRange: 'Out of range',
      vanishAfterWrite: 'Leave range after the next write',
      ignoreKey: 'Ignore the O₂ of gas 1',
      dropAfterDives: 'Drop the link after 2 dives',
    },
    reset: 'Restore factory settings',
    more: 'All settings and faults',
    less: 'Show less',
  },
  devices: {
    names: {
      handset: 'Handset {{serial}}',
      hud: 'Head-up display {{serial}}',
      rebreather: 'Rebreather {{serial}}',
      other: 'Dive computer {{serial}}',
    },
    yours: 'Your computers',
    empty:
      'No computer is paired yet. Add one to set it up and import its dives.',
    add: 'Add device',
    profilesHint: 'Gases and settings, checked and ready to push',
    simulator: 'Simulator',
    simulatorHint: 'Dry-dive a virtual computer',
    vitals: 'Battery {{battery}} · Firmware {{firmware}}',
    scan: {
      hint: 'Wake your dive computer, switch on its Bluetooth and keep it near the phone.',
      running: 'Looking for computers…',
      again: 'Look again',
      tapToPair: 'Tap to pair',
      pairing: 'Pairing…',
      paired: 'Already paired',
    },
    openSettings: 'Open system settings',
    holding: {
      none: 'No profile is known to be on it',
      exactly: '“{{name}}” is on this computer',
      partly: '“{{name}}” is partly on this computer',
      edited: '“{{name}}” was edited since it was pushed',
      changed: '“{{name}}” was changed on the computer',
      inDoubt: 'Check the computer before diving: a write was not verified',
    },
    detailTitle: 'Device',
    onIt: 'On this computer',
    readAt: 'As read on {{when}}',
    searching: 'Connecting…',
    reading: 'Reading…',
    readAgain: 'Read again',
    diving:
      'This computer reports a dive in progress. Nothing is written to it until the dive ends.',
    lastWrite: 'Last attempt to write',
    capture: 'Save as profile',
    syncDives: 'Sync dives',
    settings: 'Settings',
    settingsPending: 'Settings (edits pending)',
    battery: 'Battery',
    firmware: 'Firmware',
    lastSync: 'Last sync',
    remove: 'Remove',
    removeTitle: 'Remove {{name}}?',
    removeText:
      'Its dives stay in your logbook and the computer stays as it is. Edits that were not sent are dropped.',
    removeConfirm: 'Remove device',
  },
  failure: {
    permissionDenied:
      'Dive Logging needs Bluetooth permission to find and talk to your dive computers. Allow it in the system settings.',
    bluetoothOff:
      'Bluetooth is off. Switch it on to reach your dive computers.',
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
    cancelled: 'It was cancelled.',
    unexpected: 'Something went wrong. Try again.',
  },
} as const;
