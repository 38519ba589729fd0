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
      notWholePercent:
        '{{min}}~{{max}} 범위의 퍼센트 값을 정수로 입력하세요(예: 32).',
      tooPrecise: '소수 자릿수가 너무 많습니다. 최대 {{decimals}}자리입니다.',
      outOfRange: '{{min}}~{{max}} 범위여야 합니다.',
    },
    unsaved: {
      title: '변경 사항을 버릴까요?',
      text: '여기에 입력한 내용이 저장되지 않았습니다.',
      discard: '변경 사항 버리기',
      keep: '계속 편집',
    },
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
    starting: '기체 1 · 시작 기체',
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
    offHolding: '꺼짐({{gas}})',
    figures: {
      mod: 'MOD',
      modAt: '{{limit}} 기준 MOD',
      minDepth: '최소 수심',
      ppo2At: '{{depth}}에서 ppO₂',
      end: 'END',
      density: '밀도',
    },
    gramsPerLitre: '{{density}}\u00a0g/L',
    best: {
      nitrox: '최적 나이트록스',
      trimix: '최적 트라이믹스',
    },
    noBest: {
      nitrox:
        '{{depth}}에 맞는 나이트록스가 없으며 공기도 맞지 않습니다. ‘최적 트라이믹스’를 사용해 보세요.',
      trimix:
        '한계 내에서 {{depth}}에 맞는 트라이믹스가 없습니다. 더 얕게 계획하세요.',
    },
    limitTooDeep:
      'MOD는 더 얕게만 설정할 수 있습니다. 이 기체의 MOD는 {{mod}} 그대로 유지됩니다.',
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
      '{{name}} 값({{value}})이 {{upperName}} 값({{upper}})보다 높습니다. 앞의 값을 낮추거나 뒤의 값을 높이세요.',
    modShallow: {
      confirm:
        '{{gas}}의 MOD({{mod}})가 계획 수심 {{depth}}보다 얕습니다. 산소 비율을 낮추거나 더 얕게 계획하세요.',
      caution: '{{gas}} 기체는 {{mod}} 또는 그보다 얕은 수심에서만 사용하세요.',
    },
    hypoxic: {
      confirm:
        '{{gas}} 기체는 {{depth}}보다 얕은 수심에서 저산소 상태인데도 시작 기체로 설정되어 있습니다. 트래블 기체를 첫 번째에 두세요.',
      caution:
        '{{gas}} 기체는 저산소 기체입니다. {{depth}} 또는 그보다 깊은 수심에서만 호흡하세요.',
    },
    depthGap:
      '{{from}}~{{to}} 구간에서 호흡할 수 있는 개방회로 기체가 없습니다. 이 수심 구간에서 쓸 수 있는 기체를 추가하세요.',
    startGas: {
      bottom:
        '컴퓨터가 {{gas}} 기체로 다이빙을 시작하게 됩니다. 바텀 기체를 첫 번째로 옮기세요.',
      diluent:
        '컴퓨터가 {{gas}} 기체로 다이빙을 시작하게 됩니다. 딜루언트를 첫 번째로 옮기세요.',
    },
    noBottomGas:
      '바텀 기체도 딜루언트도 없습니다. 하나를 추가하거나 기체의 용도를 바꾸세요.',
    noBailout:
      '딜루언트는 있지만 베일아웃이 없습니다. 베일아웃 기체를 추가하세요.',
    diluentRich: {
      confirm:
        '{{depth}}에서 {{gas}}의 ppO₂는 {{ppo2}}입니다. 따라서 딜루언트 플러시로는 루프를 세트포인트({{limit}}) 아래로 낮출 수 없습니다. 산소 비율이 더 낮은 딜루언트를 사용하세요.',
      caution:
        '{{depth}}에서 {{gas}}의 ppO₂({{ppo2}})가 {{limit}}보다 높습니다. 산소 비율이 더 낮은 딜루언트가 플러시에 더 효과적입니다.',
    },
    setpointOverLimit:
      '높은 세트포인트({{setpoint}})가 ppO₂ 한계({{limit}})보다 높습니다. 세트포인트를 낮추세요.',
    gaugeMode:
      '게이지 모드에서는 컴퓨터가 감압 정보를 표시하지 않습니다. 의도한 것이 아니라면 다른 다이빙 모드를 선택하세요.',
    narcosis:
      '{{depth}}에서 {{gas}}의 END({{end}})가 한계({{limit}})를 초과합니다. 헬륨을 늘리거나 더 얕은 수심에 머무르세요.',
    density:
      '{{depth}}에서 {{gas}}의 밀도({{density}}\u00a0g/L)가 한계({{limit}})를 초과합니다. 헬륨을 늘리거나 더 얕은 수심에 머무르세요.',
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
        '{{gas}}: {{depth}}에서 ppO₂가 {{ppo2}}로 통상 한계 {{limit}}를 넘습니다. 산소를 줄이거나 더 얕게 계획하세요.',
      caution:
        'ppO₂ 한계 {{setting}}는 통상 값 {{limit}}보다 높아 컴퓨터가 더 늦게 경고합니다.',
    },
    thinMargin:
      'GF High {{gfHigh}}에서는 감압 여유가 거의 없습니다. 통상 프리셋은 {{limit}}까지입니다.',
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
    gasTable: '기체 목록',
    leaveOut: '{{name}} 제외',
    pendingOver: '전송 대기 중. 컴퓨터에서 마지막으로 읽은 값: {{value}}',
    checkedAt:
      '이 컴퓨터에 마지막으로 전송한 계획 수심 {{depth}} 기준으로 기체를 점검합니다.',
    send: '컴퓨터로 전송',
    discard: '대기 중인 변경 버리기',
    discardText:
      '전송하지 않은 변경 사항을 버립니다. 컴퓨터는 그대로 유지됩니다.',
  },
  profiles: {
    title: '프로파일',
    empty:
      '아직 프로파일이 없습니다. 프로파일에 다이빙용 기체와 설정을 담아 두면 컴퓨터로 바로 전송할 수 있습니다.',
    create: '새 프로파일',
    edit: '프로파일 편집',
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
    settingsOnly: '설정만 · 계획 수심 {{depth}}',
    lastPushed: '마지막 전송: {{when}}',
    neverPushed: '아직 검증된 전송 없음',
    redWarnings_one: '빨간색 경고 {{count}}개',
    redWarnings_other: '빨간색 경고 {{count}}개',
    name: '이름',
    nameMissing: '프로파일 이름을 입력하세요.',
    plannedDepth: '계획 수심',
    gases: '기체',
    noGases: '여기에 기체가 없으면 컴퓨터의 기존 기체가 유지됩니다.',
    addGas: '기체 추가',
    full: '컴퓨터에는 기체를 최대 {{limit}}개 저장할 수 있습니다.',
    moveUp: '기체 {{number}} 위로 이동',
    moveDown: '기체 {{number}} 아래로 이동',
    removeGas: '기체 {{number}} 제거',
    chart: {
      planned: '계획 수심 {{depth}}',
      band: '{{gas}}: {{from}}부터 {{to}}까지',
      legend: '계획 수심 {{depth}} 대비 기체별 호흡 가능 구간',
    },
    settings: '설정',
    settingsHint: '이 설정만 기록됩니다. 컴퓨터의 다른 설정은 유지됩니다.',
    modeFromGases: '기체에 따른 다이빙 모드',
    chooseSettings: '설정 선택',
    saveAndPush: '저장 후 전송',
    duplicate: '복제',
    copyName: '{{name}} (사본)',
    deleteTitle: '“{{name}}” 프로파일을 삭제할까요?',
    deleteText: '이 프로파일이 들어 있는 컴퓨터는 그대로 유지됩니다.',
    deleteConfirm: '프로파일 삭제',
  },
  push: {
    title: '컴퓨터로 전송',
    action: '전송',
    actionFor: '{{name}} 전송',
    preview: '변경 내용 미리 보기',
    sheetTitle: '“{{name}}” 전송',
    nonePaired:
      '아직 페어링된 컴퓨터가 없습니다. 이 프로파일을 전송하려면 컴퓨터를 추가하세요.',
    choose: '컴퓨터 선택',
    toComputers_one: '컴퓨터 {{count}}대로 전송',
    toComputers_other: '컴퓨터 {{count}}대로 전송',
    accept_one: '이 경고를 이해했으며 이를 감수합니다',
    accept_other: '경고 {{count}}개를 이해했으며 이를 감수합니다',
    notReadYet: '이 휴대폰에서 아직 컴퓨터를 읽지 않았습니다.',
    willChange: '마지막으로 읽은 내용 기준으로 다음이 변경됩니다:',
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
      undo: '마지막 쓰기 되돌리기',
    },
    steps: {
      connect: '연결',
      check: '점검',
      write: '쓰기',
      verify: '검증',
    },
    newWarnings:
      '이 컴퓨터에 저장된 내용과 함께 점검한 결과 문제가 더 발견되었습니다. 아직 아무것도 기록하지 않았습니다.',
    acceptAndWrite: '감수하고 쓰기',
    dontWrite: '쓰지 않기',
    outcomes: {
      verified: {
        title: '검증됨',
        text: '컴퓨터를 다시 읽은 결과, 전송한 내용과 정확히 일치합니다.',
      },
      partly: {
        title: '검증됨, 차이 있음',
        text: '컴퓨터를 다시 읽은 결과, 이 컴퓨터가 받을 수 있는 내용은 모두 저장되어 있습니다.',
      },
      notSent: '전송되지 않음',
      notApplied: '변경되지 않음',
      refused: {
        title: '거부됨',
        range:
          '컴퓨터가 허용 범위를 벗어난 값을 거부했으며 이전 내용을 그대로 유지하고 있습니다. 아래에서 해당 값을 찾아 바꾼 뒤 다시 전송하세요.',
        other:
          '컴퓨터가 쓰기를 거부했으며(“{{refusal}}”) 이전 내용을 그대로 유지하고 있습니다. 컴퓨터를 재시작한 뒤 다시 전송하세요.',
      },
      mismatch: {
        title: '불일치: 다이빙 전에 컴퓨터를 확인하세요',
        text: '컴퓨터에 저장된 내용이 전송한 내용과 다릅니다. 다시 전송하거나, 되돌리거나, 컴퓨터에서 직접 수정하세요.',
      },
      unconfirmed: {
        title: '미확인: 다이빙 전에 컴퓨터를 확인하세요',
        text: '쓰기를 시작했지만 컴퓨터를 다시 읽지 못했습니다. 이전 설정일 수도 있고 새 설정일 수도 있습니다. 컴퓨터를 가까이 두고 다시 읽으세요.',
      },
    },
    reasons: {
      diving:
        '컴퓨터가 다이빙 중 상태입니다. 컴퓨터가 다이빙을 종료할 때까지 기다린 뒤 다시 전송하세요.',
      blocked:
        '컴퓨터에 저장된 내용과 합치면 규칙에 어긋납니다. 아무것도 기록하지 않았습니다.',
      nothingFits:
        '프로파일에 이 컴퓨터가 받을 수 있는 항목이 없어 컴퓨터는 그대로 유지됩니다.',
      nothingToSend: '전송할 내용이 남아 있지 않았습니다.',
      writeLost:
        '쓰기가 중단되었습니다. 컴퓨터를 다시 읽은 결과 이전 내용 그대로입니다. 다시 전송하세요.',
      cancelled: '아무것도 기록하기 전에 취소되었습니다.',
    },
    changed: '변경된 내용',
    unchanged: '이미 모두 저장되어 있었습니다.',
    refusedChanges: '적용되지 않은 내용',
    tally: '컴퓨터 {{total}}대 중 {{verified}}대에서 검증되었습니다.',
    tallyPartly:
      '일부 컴퓨터에는 모든 내용을 적용하지 못했습니다. 제외된 내용을 아래에서 확인하세요.',
    depthUnknown:
      '이 컴퓨터에 계획 수심을 지정한 프로파일이 없어 수심이 필요한 점검은 건너뜁니다.',
    analyse:
      '다이빙 전에 모든 탱크의 기체를 분석하고 컴퓨터 설정과 비교하세요.',
    undo: '마지막 쓰기 되돌리기',
  },
  demo: {
    title: '데모: 가상 컴퓨터',
    bluetooth: '블루투스',
    diving: '다이빙 중',
    faults: {
      outOfRange: '통신 범위 밖',
      vanishAfterWrite: '다음 쓰기 후 통신 범위 이탈',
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
    yours: '내 컴퓨터',
    empty:
      '아직 페어링된 컴퓨터가 없습니다. 컴퓨터를 추가해 설정하고 다이빙 기록을 가져오세요.',
    add: '기기 추가',
    profilesHint: '점검을 거쳐 바로 전송할 수 있는 기체와 설정',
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
      none: '저장된 것으로 확인된 프로파일 없음',
      exactly: '“{{name}}” 프로파일이 이 컴퓨터에 있습니다',
      partly: '“{{name}}” 프로파일이 이 컴퓨터에 일부만 있습니다',
      edited: '“{{name}}” 프로파일이 전송 후 편집되었습니다',
      changed: '“{{name}}” 프로파일이 컴퓨터에서 변경되었습니다',
      inDoubt: '다이빙 전에 컴퓨터를 확인하세요: 쓰기가 검증되지 않았습니다',
    },
    detailTitle: '기기',
    onIt: '이 컴퓨터에 저장된 내용',
    readAt: '{{when}}에 읽은 내용',
    searching: '연결 중…',
    reading: '읽는 중…',
    readAgain: '다시 읽기',
    diving:
      '이 컴퓨터는 다이빙 중 상태입니다. 다이빙이 끝날 때까지 컴퓨터에 아무것도 기록하지 않습니다.',
    lastWrite: '마지막 쓰기 시도',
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
} as const;
