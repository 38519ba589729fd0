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
      tooPrecise: 'Too many decimals. The most is {{decimals}}.',
      outOfRange: 'Must be from {{min}} to {{max}}.',
      notPercent: 'Enter a percent, such as 32, and not a fraction.',
    },
    unsaved: {
      title: 'Discard your changes?',
      text: 'What you entered here has not been saved.',
      discard: 'Discard changes',
      keep: 'Keep editing',
    },
    undo: 'Undo',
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
    figures: {
      minDepth: 'Min. depth',
      ppo2At: 'ppO₂ at {{depth}}',
      end: 'END',
      density: 'Density',
      ppo2: 'ppO₂',
      loopEnd: 'Loop END',
      loopDensity: 'Loop density',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'A MOD can only be set shallower. This gas keeps its MOD of {{mod}}.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: 'at\u00a0{{depth}}',
    start: 'start',
    more: 'Helium and role',
    best: 'Best: {{gas}}',
    analysedNote:
      'The computer gets {{o2}}. The MOD comes from the richer of the two figures.',
    marks: {
      modShallow: 'past its MOD',
      atMod: 'at its MOD',
      ppo2High: 'high ppO₂',
      hypoxic: 'hypoxic',
      startGas: 'wrong gas to start on',
      diluentRich: 'rich diluent',
      narcosis: 'narcotic',
      density: 'dense',
      counterdiffusion: 'nitrogen jump',
      duplicateGas: 'repeated',
      invalid: 'needs correcting',
    },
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
    settingOrder: '{{name}} ({{value}}) is above {{upperName}} ({{upper}}).',
    hypoxic: {
      confirm:
        '{{gas}} is hypoxic shallower than {{depth}}, yet the dive starts on it.',
      caution: '{{gas}} is hypoxic. Breathe it only at {{depth}} or deeper.',
    },
    depthGap:
      'No open-circuit gas can be breathed between {{from}} and {{to}}.',
    noBottomGas:
      'There is no bottom gas and no diluent. Add one, or change a role.',
    noBailout: 'There is a diluent but no bailout. Add a bailout gas.',
    diluentRich: {
      confirm:
        '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, so a flush can’t bring the loop below the {{limit}} setpoint.',
      caution:
        '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, over {{limit}}, so it flushes the loop poorly.',
    },
    setpointOverLimit:
      'The high setpoint ({{setpoint}}) is above the ppO₂ limit ({{limit}}). Lower the setpoint.',
    gaugeMode:
      'In gauge mode the computer shows no decompression. Choose another dive mode unless you mean that.',
    narcosis: '{{gas}} has an END of {{end}} at {{depth}}, over {{limit}}.',
    density:
      '{{gas}} has a density of {{density}}\u00a0g/L at {{depth}}, over {{limit}}\u00a0g/L.',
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
        '{{gas}} gives a ppO₂ of {{ppo2}} at {{depth}}, over the usual {{limit}}.',
      caution:
        'A ppO₂ limit of {{setting}} is over the usual {{limit}}, so the computer will warn later.',
    },
    thinMargin:
      'GF high {{gfHigh}} leaves almost no decompression margin. The usual presets end at {{limit}}.',
    more_one: '(+{{count}} more)',
    more_other: '(+{{count}} more)',
    modShallow: {
      oxygen: '{{gas}} is too rich for {{depth}}. Its MOD is {{mod}}.',
      ownLimit:
        'The planned {{depth}} is past the MOD of {{mod}} that is set for {{gas}}.',
      rounding:
        '{{gas}} is within its limit at {{depth}}, but the computer works in whole metres and will alarm from {{mod}}.',
      switchDepth: 'Use {{gas}} at {{mod}} or shallower.',
    },
    startGas: 'The computer will start the dive on {{gas}}.',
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
      gases: 'Gases',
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
    leaveOut: 'Leave out {{name}}',
    pendingOver: 'Pending. {{name}} on the computer: {{value}}',
    checkedAt:
      'Gases are checked at {{depth}}, the planned depth last pushed to this computer.',
    send: 'Send to computer',
    discard: 'Discard pending edits',
    discardText:
      'The edits that have not been sent will be dropped. The computer stays as it is.',
    depthUnknown:
      'No profile has given this computer a planned depth, so the checks that need a depth are skipped.',
    gfPresets: 'GF presets',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: 'Profiles',
    empty:
      'No profiles yet. A profile holds the gases and settings for a dive, ready to push to your computer.',
    create: 'New profile',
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
    lastPushed: 'Last pushed {{when}}',
    neverPushed: 'No verified push yet',
    name: 'Name',
    plannedDepth: 'Planned depth',
    noGases: 'With no gases here, the computer keeps the ones it has.',
    addGas: 'Add gas',
    moveUp: 'Move gas {{number}} up',
    moveDown: 'Move gas {{number}} down',
    removeGas: 'Remove gas {{number}}',
    settingsHint:
      'Only these are pushed. The computer keeps its other settings.',
    chooseSettings: 'Choose settings',
    saveAndPush: 'Save and push',
    duplicate: 'Duplicate',
    copyName: '{{name}} (copy)',
    deleteTitle: 'Delete “{{name}}”?',
    deleteText: 'Computers that hold this profile stay as they are.',
    deleteConfirm: 'Delete profile',
    autoName: {
      open: '{{gas}} to {{depth}}',
      loop: 'CCR {{gas}} to {{depth}}',
      settings: 'Settings only',
    },
    menu: 'Name and actions',
    nameHint: 'Left empty, it follows the gas and the depth: {{name}}',
    share: 'Share',
    simulate: 'Try in Simulator',
    limits: 'Limits',
    noLimits: 'As on the computer',
    limitsHint: 'An empty field keeps what the computer has.',
    otherSettings: 'Other settings ({{number}})',
    removed: '{{gas}} was removed.',
  },
  push: {
    action: 'Push',
    actionFor: 'Push {{name}}',
    preview: 'The computer was just read. This will change:',
    nonePaired: 'The profile is saved. Pair a computer, and the push goes on.',
    choose: 'Choose a computer',
    toComputers_one: 'Push to {{count}} computer',
    toComputers_other: 'Push to {{count}} computers',
    accept_one: 'I understand this warning and accept it',
    accept_other: 'I understand these {{count}} warnings and accept them',
    notReadYet: 'This phone has not read the computer yet.',
    willChange: 'What will change ({{number}})',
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
      undo: 'Undo',
      redo: 'Redo',
    },
    steps: {
      connect: 'Connect',
      check: 'Check',
      write: 'Push',
      verify: 'Verify',
    },
    newWarnings:
      'With what this computer holds, there are more warnings. Nothing has been pushed yet.',
    outcomes: {
      verified: {
        title: 'Verified',
      },
      partly: {
        title: 'Verified, with differences',
      },
      notSent: 'Not sent',
      notApplied: 'Nothing changed',
      refused: {
        title: 'Refused',
        range:
          'The computer refused a value as out of its range, and holds what it held before. Look for it below, change it and send again.',
        other:
          'The computer refused the push (“{{refusal}}”), and holds what it held before. Restart it and try again.',
      },
      mismatch: {
        title: 'Mismatch: check the computer before diving',
        text: 'It holds something that you did not choose. Push again, undo, or correct it on the computer.',
        didNotTake:
          'This change did not take. Push again, or set it on the computer.',
      },
      unconfirmed: {
        title: 'Unconfirmed: check the computer before diving',
        text: 'The push began, but the computer could not be read back. It may hold the old set-up or the new one. Bring it near and read it again.',
      },
      damaged: {
        title: 'Record lost: check the computer before diving',
        text: 'This phone’s record of the computer was damaged, and any warning in it is lost. Check its gases and settings before you keep them.',
      },
    },
    reasons: {
      diving:
        'The computer reported a dive in progress. Wait until it has ended the dive, then try again.',
      blocked:
        'Together with what the computer holds, this breaks a rule. It stays as it is.',
      nothingFits:
        'The profile holds nothing that this computer can take, so it stays as it is.',
      nothingToSend: 'There was nothing left to send.',
      writeLost:
        'The push was interrupted. The computer was read again and holds what it held before.',
      cancelled: 'It was cancelled, and the computer stays as it is.',
      interrupted:
        'The app was closed before the push, and the computer stays as it is.',
      readyNow: 'The computer was not ready then. It is now, so push again.',
    },
    changed: 'What changed ({{number}})',
    unchanged: 'It held all of this already.',
    tally: 'Verified on {{verified}} of {{total}} computers.',
    analyse:
      'Before you dive, analyse every cylinder and compare it with the computer.',
    undo: 'Undo: back to {{what}}',
    redo: 'Redo: {{what}}',
    acceptAndPush: 'Accept and push',
    confirm: 'Push these changes',
    dontPush: 'Don’t push',
    keepValues: 'Keep what the computer holds',
    attention: 'Look at {{names}}.',
    unseen: '{{what}} · {{name}}. Tap to see it.',
  },
  demo: {
    title: 'Demo: virtual computers',
    bluetooth: 'Bluetooth',
    diving: 'Dive in progress',
    faults: {
      outOfRange: 'Out of range',
      vanishAfterWrite: 'Leave range after the next push',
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
    empty:
      'No computer is paired yet. Add one to set it up and import its dives.',
    add: 'Add device',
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
      exactly: '“{{name}}” is on this computer',
      partly: '“{{name}}” is partly on this computer',
      edited: '“{{name}}” was edited since it was pushed',
      changed: '“{{name}}” was changed on the computer',
      adjusted: '“{{name}}” was adjusted from this phone',
    },
    detailTitle: 'Device',
    searching: 'Connecting…',
    reading: 'Reading…',
    readAgain: 'Read again',
    diving:
      'This computer reports a dive in progress. Nothing is pushed to it until the dive ends.',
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
    lastPush: 'Last push',
    nickname: 'Nickname',
    nicknameHint: 'Such as Backup or Left wrist.',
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
  terms: {
    mod: 'MOD is the maximum operating depth: any deeper, this gas has more oxygen than your ppO₂ limit allows.',
    ppo2: 'ppO₂ is the pressure of the oxygen that you breathe, which rises with depth and can cause a seizure when it is too high.',
    minDepth:
      'Any shallower than its minimum depth, this gas has too little oxygen to keep you conscious.',
    end: 'END is the equivalent narcotic depth: the depth at which air would cloud your mind as much as this gas does.',
    density:
      'Density is the weight of a litre of the gas at depth: the denser it is, the harder you breathe and the more CO₂ builds up.',
    gf: 'Gradient factors (GF) set your decompression margin: a lower GF low starts the stops deeper, and a lower GF high makes them longer.',
    setpoint:
      'A setpoint is the ppO₂ that a rebreather keeps in its loop: the low one near the surface, the high one at depth.',
  },
  advice: {
    addHelium: 'Add helium or stay shallower.',
    stayShallower: 'Stay shallower.',
    lessOxygen: 'Use less oxygen or plan shallower.',
    clearMod: 'Clear that MOD or plan shallower.',
    reorder: 'Lower the first or raise the second.',
    startBreathable:
      'Put a deco gas first that can be breathed at the surface.',
    coverGap: 'Add one that covers those depths.',
    bottomFirst: 'Put the gas that you descend on first.',
    diluentFirst: 'Put the diluent first.',
  },
  fixes: {
    depth: 'Plan {{depth}}',
    mix: 'Use {{gas}}',
    clearMod: 'Clear the MOD',
    moveFirst: 'Start on {{gas}}',
    add: 'Add {{gas}}',
  },
  share: {
    paste: 'Paste',
    copy: 'Copy',
    copied: 'Copied. Paste it into any chat.',
    failed: 'It could not be copied. Show the QR code instead.',
    qrCode: 'QR code of this profile',
    hint: 'Your buddy points their phone’s camera at the code. It needs no connection, and your analyses are left out.',
    opened: 'A shared profile, not yet saved. Analyse your own cylinders.',
    refused: 'No profile was opened',
    faults: {
      noLink:
        'No profile link was found. Copy the whole message, then paste again.',
      cutShort: 'The link is cut short. Copy all of it, or ask for it again.',
      altered:
        'The link was altered on the way, so its gases can’t be trusted. Ask for it again.',
      laterVersion:
        'The link is from a later version of Dive Logging. Update the app to open it.',
    },
  },
  fill: {
    title: 'New fill',
    analysed: 'Analysed O₂',
    alsoChanges: 'This also changes',
    updates: 'Updates the profile “{{name}}”.',
    creates: 'Saved as a new profile.',
  },
  card: {
    title: 'Dive card of {{name}}',
    verdict: {
      verified: 'Verified',
      changed: 'Changed on the computer',
      inDoubt: 'Check the computer before diving',
    },
    notRead: 'not read yet',
    readJustNow: 'read just now',
    read: 'read {{ago}}',
    analysedToday: 'analysed {{o2}} today',
    analysedOn: 'analysed {{o2}} on {{date}}, not today',
    water: 'Water: {{water}}',
    notFromProfile: '{{text}} (not from this profile)',
    units: {
      metric: 'Metres',
      imperial: 'Feet',
    },
    setUnits: {
      metric: 'Set the computer to metres',
      imperial: 'Set the computer to feet',
    },
    differs: 'differs from the other computer',
    gauge: {
      title: 'Gauge mode',
      text: 'It shows no decompression and no no-stop time.',
    },
  },
} as const;
