import { stationPlace } from '../../../dev/demo/drafts';

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** What the tours type. `long` and the long names are as long as the app allows. */
export const SAMPLES = {
  en: {
    long: 'Quarterly planning dinner with the regional partnership team',
    meeting: 'Client meeting',
    coffee: 'Coffee',
    things: ['Laptop', 'Signed copies of the contracts'],
    ownName: 'Alexandria Whitfield',
    longName: 'Maximilian Rosenberg',
    names: ['Jun', 'Mina', 'Sora', 'Tae', 'Yuna', 'Hana', 'Noah', 'Olive'],
    nowhere: 'Zzyzx lodge',
    stations: { home: 'Sillim Station', other: 'Jamsil Station' },
    calendars: ['Regional partnership team (shared with everyone)', 'Family'],
    lines: {
      sure: 'Coffee tomorrow 7pm at Gangnam Station',
      guess: 'yoga every Mon and Wed at 7 at Gangnam Station',
      lost: 'book club monthly at Zzyzx lodge',
      offline: 'dinner tomorrow at COEX',
    },
  },
  ko: {
    long: '상반기 지역 협력 사업 계획을 함께 검토하고 다음 분기 일정을 확정하는 팀 전체 저녁 모임 겸 환영회 뒤풀이',
    meeting: '거래처 미팅',
    coffee: '커피 한잔',
    things: ['노트북', '서명과 날인을 모두 마친 계약서 원본 두 부와 사본 셋'],
    ownName: '언제나 조금씩 늦는 신림동의 황보민아',
    longName: '대학교 사진 동아리 선배 남궁민수 형',
    names: ['준호', '민지', '소라', '태오', '유나', '하나', '서준', '지우'],
    nowhere: '뛟뛟 산장',
    stations: { home: '신림역', other: '잠실역' },
    calendars: ['지역 협력 사업팀 공용 일정 (모든 구성원과 공유됨)', '가족'],
    lines: {
      sure: '내일 저녁 7시 강남역 커피 한잔',
      guess: '매주 월수 7시 강남역 요가',
      lost: '매달 뛟뛟산장에서 독서 모임',
      offline: '내일 코엑스에서 회식',
    },
  },
};

export const LONG_PLACE = {
  ...stationPlace('혜화'),
  name: '서울대학교병원 의학연구혁신센터 대강당',
  nameEn: 'Seoul National University Hospital Medical Innovation Centre',
  address: '서울 종로구 대학로 101 (연건동) 지하 1층',
  addressEn: '101 Daehak-ro, Yeongeon-dong, Jongno-gu, Seoul',
};
