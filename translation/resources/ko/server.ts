export const server = {
  failure: {
    badRequest: '허용 범위를 벗어난 값이 있어 서버가 거부했습니다.',
    tooLarge: '서버가 허용하는 크기를 초과합니다.',
    tooFrequent: '한 번에 너무 많이 요청했습니다. 1분 후 다시 시도하세요.',
    notAnImage: '서버가 사진을 읽지 못했습니다. 다른 사진을 선택하세요.',
    notYourPhoto: '본인의 사진만 첨부할 수 있습니다.',
    quotaExceeded:
      '계정의 저장 공간이 가득 찼습니다. 다이빙이나 게시물을 삭제해 공간을 확보하세요.',
    serverFull: '서버의 저장 공간이 부족합니다. 나중에 다시 시도하세요.',
  },
} as const;
