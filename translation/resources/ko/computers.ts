export const computers = {
  common: {
    appName: 'Dive Logging',
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    delete: '삭제',
    done: '완료',
    edit: '편집',
    labelled: '{{label}}: {{text}}',
    loading: '불러오는 중',
    never: '없음',
    notRecorded: '기록 없음',
    off: '꺼짐',
    on: '켜짐',
    retry: '다시 시도',
    save: '저장',
    step: '{{step}} / {{steps}}단계: {{name}}',
    stoppedAt: '{{step}} / {{steps}}단계에서 중단됨: {{name}}',
    tabs: {
      logbook: '로그북',
      devices: '기기',
      community: '커뮤니티',
      gear: '장비',
      account: '내 정보',
    },
    unit: {
      m: 'm',
      ft: 'ft',
      percent: '%',
      bar: 'bar',
      min: '분',
      sec: '초',
      celsius: '°C',
      fahrenheit: '°F',
      months: '개월',
    },
    typing: {
      empty: '{{min}}~{{max}} 범위의 숫자를 입력하세요.',
      notNumber: '숫자가 아닙니다. {{min}}~{{max}} 범위의 숫자를 입력하세요.',
      ambiguous:
        '두 가지로 읽힐 수 있습니다. 천 단위 구분 기호를 빼고 입력하세요.',
      wrongUnit: '이 항목은 다른 단위를 사용합니다: {{min}}~{{max}}.',
      notWhole: '{{min}}~{{max}} 범위의 정수를 입력하세요.',
      tooPrecise: '소수 자릿수가 너무 많습니다. 최대 {{decimals}}자리입니다.',
      outOfRange: '{{min}}~{{max}} 범위여야 합니다.',
      notPercent: '소수 비율이 아니라 32처럼 퍼센트로 입력하세요.',
    },
    unsaved: {
      title: '변경 사항을 버릴까요?',
      text: '여기에 입력한 내용이 저장되지 않았습니다.',
      discard: '변경 사항 버리기',
      keep: '계속 편집',
    },
    undo: '되돌리기',
  },
  forms: {
    required: '이 항목을 입력하세요.',
    tooLong: '너무 깁니다. 현재 {{length}}자이며 최대 {{max}}자입니다.',
    notSaved: '저장되지 않았습니다. 표시된 항목을 수정하세요.',
  },
  gas: {
    name: {
      air: '공기',
      nitrox: 'EAN{{o2}}',
      oxygen: '산소',
      trimix: '트라이믹스 {{o2}}/{{he}}',
      heliox: '헬리옥스 {{o2}}/{{he}}',
    },
    number: '기체 {{number}}',
    field: '기체 {{number}} {{field}}',
    o2: 'O₂',
    he: 'He',
    role: '용도',
    roles: {
      bottom: '바텀',
      deco: '감압',
      diluent: '딜루언트',
      bailout: '베일아웃',
    },
    summary: '{{mix}} · {{role}} · MOD\u00a0{{mod}}',
    figures: {
      minDepth: '최소 수심',
      ppo2At: '{{depth}}에서 ppO₂',
      end: 'END',
      density: '밀도',
      ppo2: 'ppO₂',
      loopEnd: '루프 END',
      loopDensity: '루프 밀도',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    limitTooDeep:
      'MOD는 더 얕게만 설정할 수 있습니다. 이 기체의 MOD는 {{mod}} 그대로 유지됩니다.',
    mod: 'MOD',
    modIs: 'MOD\u00a0{{depth}}',
    switchAt: '{{depth}}에서',
    start: '시작',
    more: '헬륨 및 용도',
    best: '최적: {{gas}}',
    analysedNote:
      '컴퓨터에는 {{o2}}로 전송됩니다. MOD는 둘 중 더 높은 값으로 계산합니다.',
    marks: {
      modShallow: 'MOD 초과',
      atMod: 'MOD 경계',
      ppo2High: '높은 ppO₂',
      hypoxic: '저산소',
      startGas: '잘못된 시작 기체',
      diluentRich: '산소가 많은 딜루언트',
      narcosis: '마취성',
      density: '고밀도',
      counterdiffusion: '질소 급증',
      duplicateGas: '중복',
      invalid: '수정 필요',
    },
  },
  findings: {
    mixInvalid: {
      o2: 'O₂는 5~100% 범위의 정수여야 합니다.',
      he: 'He는 0~95% 범위의 정수여야 합니다.',
      sum: 'O₂와 He의 합이 100%를 넘습니다. 둘 중 하나를 낮추세요.',
    },
    tooManyGases:
      '기체가 최대 개수인 {{limit}}개보다 많습니다. 하나를 제거하세요.',
    settingRange: '{{name}} 값이 허용 범위를 벗어났습니다. 먼저 수정하세요.',
    settingOrder:
      '{{name}}({{value}}) 값이 {{upperName}}({{upper}})보다 높습니다.',
    hypoxic: {
      confirm:
        '{{gas}}: {{depth}}보다 얕은 곳에서는 저산소인데 시작 기체로 되어 있습니다.',
      caution:
        '{{gas}} 기체는 저산소 기체입니다. {{depth}} 또는 그보다 깊은 수심에서만 호흡하세요.',
    },
    depthGap:
      '{{from}}부터 {{to}} 사이에서 호흡할 수 있는 개방식 기체가 없습니다.',
    noBottomGas:
      '바텀 기체도 딜루언트도 없습니다. 하나를 추가하거나 기체의 용도를 바꾸세요.',
    noBailout:
      '딜루언트는 있지만 베일아웃이 없습니다. 베일아웃 기체를 추가하세요.',
    diluentRich: {
      confirm:
        '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}여서 플러시해도 루프를 세트포인트 {{limit}} 아래로 낮출 수 없습니다.',
      caution:
        '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}로 {{limit}}를 넘어 루프 플러시 효과가 낮습니다.',
    },
    setpointOverLimit:
      '높은 세트포인트({{setpoint}})가 ppO₂ 한계({{limit}})보다 높습니다. 세트포인트를 낮추세요.',
    gaugeMode:
      '게이지 모드에서는 컴퓨터가 감압 정보를 표시하지 않습니다. 의도한 것이 아니라면 다른 다이빙 모드를 선택하세요.',
    narcosis: '{{gas}}: {{depth}}에서 END가 {{end}}로 {{limit}}를 넘습니다.',
    density:
      '{{gas}}: {{depth}}에서 밀도가 {{density}}\u00a0g/L로 {{limit}}\u00a0g/L를 넘습니다.',
    counterdiffusion:
      '{{from}}에서 {{gas}} 기체로 전환하면 질소가 {{rise}}%p 늘고 헬륨이 {{fall}}%p 줄어듭니다. 역확산에 대비해 여기에 헬륨을 더하는 다이버도 있습니다.',
    duplicateGas:
      '{{gas}} 기체가 {{number}}번 기체와 중복됩니다. 둘 다 휴대하는 것이 아니라면 제거하세요.',
    modeUnsupported:
      '재호흡기는 이 모드로 작동할 수 없습니다: {{mode}}. 폐쇄회로 모드와 딜루언트가 필요합니다.',
    modeConflict: {
      oc: '딜루언트가 켜진 채로 컴퓨터가 개방회로 모드가 됩니다. 다이빙 모드나 기체를 바꾸세요.',
      ccr: '딜루언트 없이 컴퓨터가 폐쇄회로 모드가 됩니다. 다이빙 모드나 기체를 바꾸세요.',
    },
    startGasOff: '기체 1은 시작 기체이므로 켜 두어야 합니다.',
    ppo2High: {
      confirm:
        '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}로 통상 한계 {{limit}}를 넘습니다.',
      caution:
        'ppO₂ 한계 {{setting}}는 통상 값 {{limit}}보다 높아 컴퓨터가 더 늦게 경고합니다.',
    },
    thinMargin:
      'GF High {{gfHigh}}에서는 감압 여유가 거의 없습니다. 통상 프리셋은 {{limit}}까지입니다.',
    more_one: '(외 {{count}}개)',
    more_other: '(외 {{count}}개)',
    modShallow: {
      oxygen:
        '{{gas}}: {{depth}}에는 산소가 너무 많습니다. MOD는 {{mod}}입니다.',
      ownLimit:
        '계획 수심 {{depth}}가 {{gas}}에 설정한 MOD {{mod}}보다 깊습니다.',
      rounding:
        '{{gas}}: {{depth}}에서 한계 이내이지만, 컴퓨터는 미터 단위로 계산하므로 {{mod}}부터 경고합니다.',
      switchDepth: '{{gas}}: {{mod}} 이내에서 사용하세요.',
    },
    startGas: '컴퓨터가 {{gas}} 기체로 다이빙을 시작합니다.',
  },
  settings: {
    title: '컴퓨터 설정',
    groups: {
      units: '단위',
      gradientFactors: '그래디언트 팩터',
      ppo2Limits: 'ppO₂ 한계',
      alarms: '알람',
      display: '화면',
      salinity: '염도',
      other: '기타',
      gases: '기체',
    },
    names: {
      units: '컴퓨터 표시 단위',
      timeFormat: '시간 형식',
      diveMode: '다이빙 모드',
      gfLow: 'GF Low',
      gfHigh: 'GF High',
      lastStopM: '마지막 정지 수심',
      ppo2Max: '최대 ppO₂',
      ppo2MaxDeco: '최대 감압 ppO₂',
      ppo2Min: '최소 ppO₂',
      setpointLow: '낮은 세트포인트',
      setpointHigh: '높은 세트포인트',
      depthAlarmOn: '수심 알람',
      depthAlarmM: '알람 수심',
      timeAlarmOn: '시간 알람',
      timeAlarmMin: '알람 시간',
      modAlarmOn: 'MOD 알람',
      safetyStopMin: '안전 정지',
      brightness: '밝기',
      flipScreen: '화면 뒤집기',
      alwaysShowPpo2: 'ppO₂ 항상 표시',
      sampleIntervalSec: '기록 간격',
      waterType: '물 종류',
    },
    options: {
      metric: '미터법',
      imperial: '야드파운드법',
      '24h': '24시간제',
      '12h': '12시간제',
      oc: '개방회로',
      ccr: '폐쇄회로',
      gauge: '게이지',
      low: '낮음',
      medium: '중간',
      high: '높음',
      fresh: '담수',
      en13319: 'EN 13319',
      salt: '해수',
    },
    status: {
      synced: '동기화됨',
      pending: '전송 대기',
      sending: '전송 중',
      failed: '실패',
    },
    leaveOut: '{{name}} 제외',
    pendingOver: '대기 중. 컴퓨터의 {{name}}: {{value}}',
    checkedAt:
      '이 컴퓨터에 마지막으로 전송한 계획 수심 {{depth}} 기준으로 기체를 점검합니다.',
    send: '컴퓨터로 전송',
    discard: '대기 중인 변경 버리기',
    discardText:
      '전송하지 않은 변경 사항을 버립니다. 컴퓨터는 그대로 유지됩니다.',
    depthUnknown:
      '이 컴퓨터에 계획 수심을 지정한 프로파일이 없어 수심이 필요한 점검은 건너뜁니다.',
    gfPresets: 'GF 프리셋',
    short: {
      gf: 'GF',
      ppo2: 'ppO₂',
      setpoint: 'SP',
    },
  },
  profiles: {
    title: '프로파일',
    empty:
      '아직 프로파일이 없습니다. 프로파일에 다이빙용 기체와 설정을 담아 두면 컴퓨터로 바로 전송할 수 있습니다.',
    create: '새 프로파일',
    startFrom: '템플릿',
    starters: {
      blank: '빈 프로파일',
      air: '레크리에이션 공기',
      nitrox: '나이트록스',
      trimix: '트라이믹스와 감압 기체',
      rebreather: '재호흡기와 베일아웃',
    },
    starterHints: {
      blank: '기체와 설정 없음',
      air: '공기 탱크 1개',
      nitrox: 'EAN32 탱크 1개',
      trimix: '트라이믹스 18/45, EAN50, 산소',
      rebreather: '트라이믹스 딜루언트 1개와 베일아웃 2개',
    },
    summary: '{{gases}} · 계획 수심 {{depth}}',
    lastPushed: '마지막 전송: {{when}}',
    neverPushed: '아직 검증된 전송 없음',
    name: '이름',
    plannedDepth: '계획 수심',
    noGases: '여기에 기체가 없으면 컴퓨터의 기존 기체가 유지됩니다.',
    addGas: '기체 추가',
    moveUp: '기체 {{number}} 위로 이동',
    moveDown: '기체 {{number}} 아래로 이동',
    removeGas: '기체 {{number}} 제거',
    settingsHint: '이 설정만 전송됩니다. 컴퓨터의 나머지 설정은 유지됩니다.',
    chooseSettings: '설정 선택',
    saveAndPush: '저장 후 전송',
    duplicate: '복제',
    copyName: '{{name}} (사본)',
    deleteTitle: '“{{name}}” 프로파일을 삭제할까요?',
    deleteText: '이 프로파일이 들어 있는 컴퓨터는 그대로 유지됩니다.',
    deleteConfirm: '프로파일 삭제',
    autoName: {
      open: '{{gas}} {{depth}}',
      loop: 'CCR {{gas}} {{depth}}',
      settings: '설정만',
    },
    menu: '이름 및 작업',
    nameHint: '비워 두면 기체와 수심을 따릅니다: {{name}}',
    share: '공유',
    simulate: '시뮬레이터에서 실행',
    limits: '한계값',
    noLimits: '컴퓨터 설정 유지',
    limitsHint: '비워 둔 항목은 컴퓨터의 값을 유지합니다.',
    otherSettings: '기타 설정 ({{number}})',
    removed: '{{gas}} 삭제됨',
  },
  push: {
    action: '전송',
    actionFor: '{{name}} 전송',
    preview: '방금 컴퓨터를 읽었습니다. 다음이 바뀝니다:',
    nonePaired:
      '프로파일을 저장했습니다. 컴퓨터를 페어링하면 전송이 이어집니다.',
    choose: '컴퓨터 선택',
    toComputers_one: '컴퓨터 {{count}}대로 전송',
    toComputers_other: '컴퓨터 {{count}}대로 전송',
    accept_one: '이 경고를 이해했으며 이를 감수합니다',
    accept_other: '경고 {{count}}개를 이해했으며 이를 감수합니다',
    notReadYet: '이 휴대폰에서 아직 컴퓨터를 읽지 않았습니다.',
    willChange: '바뀔 항목 ({{number}})',
    willNotChange: '마지막으로 읽은 내용 기준으로는 변경되는 것이 없습니다.',
    was: '이전: {{value}}',
    holds: '실제 값: {{value}}',
    meant: '의도한 값: {{value}}',
    gasesLeftOut: {
      title: '기체 제외됨',
      text: '이 컴퓨터에는 기체 목록이 없어 어떤 기체도 저장되지 않습니다.',
    },
    keysLeftOut: '이 컴퓨터에 없는 항목이라 제외됨: {{names}}.',
    modLowered:
      '이 컴퓨터의 ppO₂ 한계에 맞춰 {{gas}}의 MOD는 {{from}} 대신 {{to}} 값으로 설정됩니다.',
    headings: {
      settings: '내 설정',
      undo: '되돌리기',
      redo: '다시 적용',
    },
    steps: {
      connect: '연결',
      check: '점검',
      write: '전송',
      verify: '검증',
    },
    newWarnings:
      '이 컴퓨터의 현재 설정 때문에 경고가 더 있습니다. 아직 아무것도 전송하지 않았습니다.',
    outcomes: {
      verified: {
        title: '검증됨',
      },
      partly: {
        title: '검증됨, 차이 있음',
      },
      notSent: '전송되지 않음',
      notApplied: '변경되지 않음',
      refused: {
        title: '거부됨',
        range:
          '컴퓨터가 허용 범위를 벗어난 값을 거부했으며 이전 내용을 그대로 유지하고 있습니다. 아래에서 해당 값을 찾아 바꾼 뒤 다시 전송하세요.',
        other:
          '컴퓨터가 전송을 거부했으며(“{{refusal}}”) 이전 값을 유지합니다. 재시작한 뒤 다시 시도하세요.',
      },
      mismatch: {
        title: '불일치: 다이빙 전에 컴퓨터를 확인하세요',
        text: '선택하지 않은 값이 들어 있습니다. 다시 전송하거나 되돌리거나 컴퓨터에서 고치세요.',
        didNotTake:
          '이 변경이 적용되지 않았습니다. 다시 전송하거나 컴퓨터에서 설정하세요.',
      },
      unconfirmed: {
        title: '미확인: 다이빙 전에 컴퓨터를 확인하세요',
        text: '전송은 시작됐지만 컴퓨터를 다시 읽지 못했습니다. 이전 설정일 수도, 새 설정일 수도 있습니다. 가까이 두고 다시 읽으세요.',
      },
      damaged: {
        title: '기록 손상: 다이빙 전에 컴퓨터를 확인하세요',
        text: '이 휴대폰의 컴퓨터 기록이 손상되어 경고가 사라졌습니다. 유지하기 전에 기체와 설정을 확인하세요.',
      },
    },
    reasons: {
      diving:
        '컴퓨터가 다이빙 중이라고 알렸습니다. 다이빙이 종료된 뒤 다시 시도하세요.',
      blocked:
        '컴퓨터의 현재 설정과 합치면 규칙에 어긋납니다. 컴퓨터는 그대로 유지됩니다.',
      nothingFits:
        '프로파일에 이 컴퓨터가 받을 수 있는 항목이 없어 컴퓨터는 그대로 유지됩니다.',
      nothingToSend: '전송할 내용이 남아 있지 않았습니다.',
      writeLost:
        '전송이 중단되었습니다. 컴퓨터를 다시 읽었으며 이전 값 그대로입니다.',
      cancelled: '취소되었으며 컴퓨터는 그대로 유지됩니다.',
      interrupted: '전송 전에 앱이 종료되어 컴퓨터는 그대로 유지됩니다.',
      readyNow:
        '그때는 컴퓨터가 준비되지 않았습니다. 지금은 준비되었으니 다시 전송하세요.',
    },
    changed: '바뀐 항목 ({{number}})',
    unchanged: '이미 모두 저장되어 있었습니다.',
    tally: '컴퓨터 {{total}}대 중 {{verified}}대에서 검증되었습니다.',
    analyse:
      '다이빙 전에 모든 탱크의 기체를 분석하고 컴퓨터 설정과 비교하세요.',
    undo: '되돌리기: {{what}}',
    redo: '다시 적용: {{what}}',
    acceptAndPush: '수락 후 전송',
    confirm: '변경 사항 전송',
    dontPush: '전송 안 함',
    keepValues: '컴퓨터의 현재 값 유지',
    attention: '확인 필요: {{names}}.',
    unseen: '{{what}} · {{name}}. 탭해서 확인하세요.',
  },
  demo: {
    title: '데모: 가상 컴퓨터',
    bluetooth: '블루투스',
    diving: '다이빙 중',
    faults: {
      outOfRange: '통신 범위 밖',
      vanishAfterWrite: '다음 전송 후 범위 이탈',
      ignoreKey: '기체 1의 O₂ 무시',
      dropAfterDives: '다이빙 2개 전송 후 연결 끊기',
    },
    reset: '공장 설정으로 복원',
    more: '모든 설정과 오류',
    less: '간단히 보기',
  },
  devices: {
    names: {
      handset: '핸드셋 {{serial}}',
      hud: '헤드업 디스플레이 {{serial}}',
      rebreather: '재호흡기 {{serial}}',
      other: '다이브 컴퓨터 {{serial}}',
    },
    empty:
      '아직 페어링된 컴퓨터가 없습니다. 컴퓨터를 추가해 설정하고 다이빙 기록을 가져오세요.',
    add: '기기 추가',
    simulator: '시뮬레이터',
    simulatorHint: '가상 컴퓨터로 모의 다이빙',
    vitals: '배터리 {{battery}} · 펌웨어 {{firmware}}',
    scan: {
      hint: '다이브 컴퓨터를 깨우고 컴퓨터의 블루투스를 켠 뒤 휴대폰 가까이에 두세요.',
      running: '컴퓨터 찾는 중…',
      again: '다시 찾기',
      tapToPair: '탭하여 페어링',
      pairing: '페어링 중…',
      paired: '이미 페어링됨',
    },
    openSettings: '시스템 설정 열기',
    holding: {
      exactly: '“{{name}}” 프로파일이 이 컴퓨터에 있습니다',
      partly: '“{{name}}” 프로파일이 이 컴퓨터에 일부만 있습니다',
      edited: '“{{name}}” 프로파일이 전송 후 편집되었습니다',
      changed: '“{{name}}” 프로파일이 컴퓨터에서 변경되었습니다',
      adjusted: '“{{name}}” 프로파일을 이 휴대폰에서 조정했습니다',
    },
    detailTitle: '기기',
    searching: '연결 중…',
    reading: '읽는 중…',
    readAgain: '다시 읽기',
    diving:
      '이 컴퓨터는 다이빙 중입니다. 다이빙이 끝날 때까지 아무것도 전송하지 않습니다.',
    capture: '프로파일로 저장',
    syncDives: '다이빙 동기화',
    settings: '설정',
    settingsPending: '설정(변경 전송 대기)',
    battery: '배터리',
    firmware: '펌웨어',
    lastSync: '마지막 동기화',
    remove: '제거',
    removeTitle: '{{name}} 기기를 제거할까요?',
    removeText:
      '다이빙 기록은 로그북에 남고 컴퓨터도 그대로 유지됩니다. 전송하지 않은 변경 사항은 사라집니다.',
    removeConfirm: '기기 제거',
    lastPush: '마지막 전송',
    nickname: '별명',
    nicknameHint: '예: 백업, 왼쪽 손목',
  },
  failure: {
    permissionDenied:
      'Dive Logging에서 다이브 컴퓨터를 찾고 통신하려면 블루투스 권한이 필요합니다. 시스템 설정에서 허용하세요.',
    bluetoothOff:
      '블루투스가 꺼져 있습니다. 다이브 컴퓨터에 연결하려면 블루투스를 켜세요.',
    locationOff:
      '이 Android 버전에서는 위치가 켜져 있어야 블루투스 기기를 찾을 수 있습니다. 위치를 켜고 다시 시도하세요.',
    bluetoothUnsupported:
      '이 휴대폰은 블루투스 LE를 지원하지 않아 다이브 컴퓨터에 연결할 수 없습니다.',
    notFound:
      '컴퓨터를 찾지 못했습니다. 컴퓨터를 깨우고 컴퓨터의 블루투스를 켠 뒤 휴대폰 가까이에 두세요.',
    busy: '다른 전송이 아직 진행 중입니다. 끝날 때까지 기다리세요.',
    linkLost: '컴퓨터와의 연결이 끊겼습니다. 더 가까이에서 다시 시도하세요.',
    silent: '컴퓨터가 응답을 멈췄습니다. 컴퓨터를 깨우고 다시 시도하세요.',
    garbled:
      '컴퓨터의 응답을 해석하지 못했습니다. 다시 시도하고, 문제가 계속되면 컴퓨터를 재시작하세요.',
    replyTooLarge:
      '컴퓨터가 앱이 받을 수 있는 양보다 많은 데이터를 보냈습니다. 컴퓨터를 재시작하고 다시 시도하세요.',
    wrongComputer:
      '다른 컴퓨터가 응답했습니다. 올바른 컴퓨터를 휴대폰 가까이에 두고 다시 시도하세요.',
    cancelled: '취소되었습니다.',
    unexpected: '문제가 발생했습니다. 다시 시도하세요.',
  },
  terms: {
    mod: 'MOD는 최대 운용 수심으로, 이보다 깊으면 이 기체의 산소가 ppO₂ 한계를 넘습니다.',
    ppo2: 'ppO₂는 호흡하는 산소의 압력으로, 깊을수록 높아지며 너무 높으면 경련을 일으킬 수 있습니다.',
    minDepth:
      '최소 수심보다 얕은 곳에서는 이 기체의 산소가 부족해 의식을 잃을 수 있습니다.',
    end: 'END는 등가 마취 수심으로, 공기가 이 기체와 같은 정도의 마취를 일으키는 수심입니다.',
    density:
      '밀도는 수심에서 기체 1리터의 무게로, 높을수록 호흡이 힘들고 CO₂가 더 쌓입니다.',
    gf: '그래디언트 팩터(GF)는 감압 여유를 정하며, GF Low가 낮으면 정지가 더 깊이 시작되고 GF High가 낮으면 더 길어집니다.',
    setpoint:
      '세트포인트는 재호흡기가 루프에 유지하는 ppO₂로, 수면 근처에서는 낮은 값을, 깊은 곳에서는 높은 값을 씁니다.',
  },
  advice: {
    addHelium: '헬륨을 추가하거나 더 얕게 다이빙하세요.',
    stayShallower: '더 얕게 다이빙하세요.',
    lessOxygen: '산소를 줄이거나 더 얕게 계획하세요.',
    clearMod: '그 MOD를 지우거나 더 얕게 계획하세요.',
    reorder: '앞의 값을 낮추거나 뒤의 값을 높이세요.',
    startBreathable: '수면에서 호흡할 수 있는 감압 기체를 맨 앞에 두세요.',
    coverGap: '그 수심에 맞는 기체를 추가하세요.',
    bottomFirst: '하강할 때 쓰는 기체를 맨 앞에 두세요.',
    diluentFirst: '딜루언트를 맨 앞에 두세요.',
  },
  fixes: {
    depth: '{{depth}}로 계획',
    mix: '{{gas}} 사용',
    clearMod: 'MOD 지우기',
    moveFirst: '시작 기체: {{gas}}',
    add: '{{gas}} 추가',
  },
  share: {
    paste: '붙여넣기',
    copy: '복사',
    copied: '복사했습니다. 채팅에 붙여 넣으세요.',
    failed: '복사하지 못했습니다. 대신 QR 코드를 보여 주세요.',
    qrCode: '이 프로파일의 QR 코드',
    hint: '버디가 휴대폰 카메라로 코드를 비추면 됩니다. 연결이 필요 없으며 분석값은 포함되지 않습니다.',
    opened:
      '공유받은 프로파일이며 아직 저장되지 않았습니다. 본인의 탱크를 분석하세요.',
    refused: '프로파일을 열지 못했습니다',
    faults: {
      noLink:
        '프로파일 링크를 찾지 못했습니다. 메시지 전체를 복사한 뒤 다시 붙여 넣으세요.',
      cutShort: '링크가 잘렸습니다. 전체를 복사하거나 다시 받으세요.',
      altered:
        '링크가 도중에 바뀌어 기체 정보를 믿을 수 없습니다. 다시 받으세요.',
      laterVersion:
        '더 새로운 Dive Logging 버전의 링크입니다. 앱을 업데이트하세요.',
    },
  },
  fill: {
    title: '새 충전',
    analysed: '분석한 O₂',
    alsoChanges: '함께 바뀌는 항목',
    updates: '“{{name}}” 프로파일을 업데이트합니다.',
    creates: '새 프로파일로 저장됩니다.',
  },
  card: {
    title: '{{name}} 다이브 카드',
    verdict: {
      verified: '검증됨',
      changed: '컴퓨터에서 변경됨',
      inDoubt: '다이빙 전에 컴퓨터를 확인하세요',
    },
    notRead: '아직 읽지 않음',
    readJustNow: '방금 읽음',
    read: '{{ago}} 읽음',
    analysedToday: '오늘 분석 {{o2}}',
    analysedOn: '{{date}} 분석 {{o2}} (오늘 아님)',
    water: '물: {{water}}',
    notFromProfile: '{{text}} (이 프로파일의 값이 아님)',
    units: {
      metric: '미터',
      imperial: '피트',
    },
    setUnits: {
      metric: '컴퓨터를 미터로 설정',
      imperial: '컴퓨터를 피트로 설정',
    },
    differs: '다른 컴퓨터와 다름',
    gauge: {
      title: '게이지 모드',
      text: '감압 정보와 무감압 시간이 표시되지 않습니다.',
    },
  },
} as const;
