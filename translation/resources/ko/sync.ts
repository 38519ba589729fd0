export const sync = {
  sync: {
    title: '백업 및 동기화',
    now: '지금 동기화',
    upToDate: '모두 서버에 저장되어 있습니다.',
    lastSync: '마지막 동기화',
    waiting_one: '변경 사항 {{count}}개가 이 휴대폰에서 전송 대기 중입니다.',
    waiting_other: '변경 사항 {{count}}개가 이 휴대폰에서 전송 대기 중입니다.',
    noneWaiting: '전송 대기 중인 변경 사항이 없습니다.',
    parked_one:
      '변경 사항 {{count}}개가 거부되어 이 휴대폰에만 남아 있습니다. 편집하거나 다시 시도하세요.',
    parked_other:
      '변경 사항 {{count}}개가 거부되어 이 휴대폰에만 남아 있습니다. 편집하거나 다시 시도하세요.',
    item: {
      dive: '다이빙: {{name}}',
      photo: '다이빙 사진: {{name}}',
      gear: '장비: {{name}}',
      profile: '프로파일: {{name}}',
      device: '컴퓨터: {{name}}',
      deleted: '삭제된 항목',
    },
    setAside_one:
      '항목 {{count}}개가 더 새로운 버전의 앱에서 저장되었습니다. 최신 내용을 보려면 앱을 업데이트하세요.',
    setAside_other:
      '항목 {{count}}개가 더 새로운 버전의 앱에서 저장되었습니다. 최신 내용을 보려면 앱을 업데이트하세요.',
  },
  photos: {
    add: '사진 추가',
    count: '사진: {{total}} / {{max}}장',
    photo: '사진',
    numbered: '사진 {{total}}장 중 {{number}}번째',
    remove: '사진 {{number}} 제거',
    previous: '이전 사진',
    next: '다음 사진',
    missing: '불러오지 못함',
    full: '사진은 최대 {{max}}장입니다. 더 추가하려면 한 장을 제거하세요.',
    overLimit_one:
      '사진은 최대 {{max}}장이므로 {{count}}장은 추가되지 않았습니다.',
    overLimit_other:
      '사진은 최대 {{max}}장이므로 {{count}}장은 추가되지 않았습니다.',
    unreadable_one:
      '파일 {{count}}개는 사진으로 읽을 수 없어 추가되지 않았습니다.',
    unreadable_other:
      '파일 {{count}}개는 사진으로 읽을 수 없어 추가되지 않았습니다.',
    pending: '전송 중',
  },
  failure: {
    storeFailed:
      '휴대폰에 저장하지 못했습니다. 저장 공간을 확보하고 다시 시도하세요.',
    storeTooNew:
      '더 새로운 버전의 Dive Logging에서 저장한 데이터입니다. 열려면 앱을 업데이트하세요.',
    recordUnreadable:
      '이 휴대폰의 일부 데이터를 읽지 못했습니다. 서버에 사본이 있는 데이터는 온라인 상태일 때 복원됩니다.',
    recordInvalid: '허용 범위를 벗어난 값이 있어 저장하지 못했습니다.',
    recordDeleted: '삭제된 항목입니다. 다른 휴대폰에서 삭제했을 수 있습니다.',
    offline: '오프라인 상태입니다',
    serverUnreachable:
      '서버에 연결하지 못했습니다. 연결 상태를 확인하고 다시 시도하세요.',
    signedOut:
      '다시 로그인해 주세요. 로그북과 전송하지 않은 변경 사항은 이 휴대폰에 보관됩니다.',
    missing: '더 이상 이용할 수 없습니다.',
    photosOverLimit:
      '다른 휴대폰의 사진과 합치면 이 다이빙의 사진이 너무 많습니다. 어느 한쪽에서 일부를 삭제한 후 다시 시도하세요.',
    photoUnreadable: '사진을 읽지 못했습니다. 다른 사진을 선택하세요.',
    photoPermission:
      '앱에 사진 접근 권한이 없습니다. 시스템 설정에서 허용하세요.',
    photoPending: '이 사진은 추가한 휴대폰에서 아직 전송 중입니다.',
    accountDeleted:
      '다른 휴대폰에서 계정이 삭제되어 이 휴대폰에서도 로그북을 지웠습니다.',
  },
} as const;
