const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

/** Words that name what people do, and so belong to the title. Korean ones also end compounds. */
export const ACTIVITY = new RegExp(
  `${anyOf(`
    아침 점심 저녁 브런치 식사 밥 밥약 술 술약 술자리 한잔 맥주 치맥 커피 커피챗 회식 약속 모임 정모 번개
    미팅 회의 면접 면담 상담 인터뷰 발표 세미나 워크숍 워크샵 컨퍼런스 설명회 박람회 교육 출근 출장 알바
    근무 수업 강의 특강 스터디 과외 팀플 과제 공부 시험 고사 토익 레슨 연습 합주 동아리 운동 헬스 요가
    필라테스 수영 러닝 조깅 등산 산책 축구 풋살 농구 야구 직관 테니스 배드민턴 골프 클라이밍 볼링 영화 공연
    연극 뮤지컬 콘서트 전시 전시회 관람 쇼핑 데이트 소개팅 생일 생파 파티 결혼식 돌잔치 집들이 상견례 동창회
    송년회 신년회 환영회 송별회 뒤풀이 졸업식 입학식 예배 미사 봉사 진료 검진 검사 치료 예약 접종 커트 염색
    네일 촬영 여행 피크닉 나들이 픽업 마중 출발 출국 비행기 기차 방문 구경 하기 보기 먹기 가기
    고기 삼겹살 곱창 족발 치킨 피자 파스타 초밥 마라탕 국밥 냉면 와인 와인바 술집 맛집 카페 게임 노래방 총회
    투어 토크
  `)}$|^${anyOf(`
    breakfast brunch lunch dinner coffee drinks? beers? meeting meetup call interview class lecture lesson
    study exam seminar workshop conference standup review presentation work shift workout yoga pilates swim
    swimming run running hike hiking walk tennis soccer football futsal climbing game movie film concert
    show exhibition shopping date party birthday wedding appointment checkup haircut picnic flight train
    visit meet catch up gym dentist doctor bbq practice session trip team family club group pt ktx srt
    tour baseball basketball golf
  `)}$`,
  'i',
);

export const COMPANION = new RegExp(
  `.(?:랑|하고|님|[들님]과|와)$|^${anyOf(`
    엄마 아빠 부모님 언니 오빠 누나 형 동생 가족 친구들? 동기들? 선배 후배 팀 거래처 함께 같이
    mom mum dad parents friends?
  `)}과?$`,
  'i',
);

/** Endings that only a place's name has. */
export const PLACE_ENDING = new RegExp(
  `.${anyOf(`
    (?<![번통지전영내])역 입구 공항 터미널 학교 여대 캠퍼스 병원 의원 치과 공원 도서관 미술관 박물관 체육관 회관
    경기장 운동장 구장 극장 백화점 시장 호텔 타워 빌딩 센터 구청 시청 스퀘어 플라자 광장 성당 교회 아파트 사거리
  `)}$|^${anyOf(`
    station stn airport terminal university univ campus hospital park library museum stadium market mall
    hotel tower building center centre hall square plaza palace forest
  `)}$`,
  'i',
);

/** Endings that a place's name often has. */
export const LIKELY_PLACE_ENDING =
  /..(?:동|로|길|점|몰|홀|관|궁|산|숲|원|월드)$|.대$|-(?:dong|ro|gil|gu)$/i;

/** A spot inside or beside a place, which no search knows. */
export const SPOT =
  /^(?:앞|근처|근방|쪽|정문|후문|로비|출구|지하|b?\d+(?:번|번출구|층|호|f)|[a-z]홀)$/i;

/** Chat that says nothing about the appointment. */
export const CHATTER = new RegExp(
  `^${anyOf(`
    [ㄱ-ㅎㅏ-ㅣ]+ 우리 그럼 그러면 그냥 혹시 일단 다들 얘들아 야 자 네 응 꼭 콜 고고 어때요? 어떠세요 괜찮아요?
    보자 봐요? 볼까요? 볼래요? 봅시다 봬요 뵐게요 뵙겠습니다 만나요? 만나자 만날까요? 만날래요? 만나기로 보기로
    모여요? 모이자 모입니다 집합 와 와줘 오세요 가자 갈래요? 갈까 하자 할까요? 할래요? 해요 합니다 먹자 먹을래요?
    먹을까 있어요? 있음 있습니다 입니다 진행합니다 했어 함 늦지마 잊지마 보는 걸로 가능 퇴근 후에? 끝나고
    (?:오전|오후|밤|낮)에? (?:아침|점심|저녁)에
  `)}$`,
);
