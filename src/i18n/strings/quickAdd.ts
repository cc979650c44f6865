import { bilingual } from '../bilingual';

export const quickAdd = bilingual({
  en: {
    label: 'Quick add',
    placeholder: 'Dinner Fri 7pm at Hongdae',
    clear: 'Clear the line',
    tooLong: 'That’s too long. Keep the part with the time and place, up to {{length}} characters.',
    guess: '{{value}} · guess',
    missing: { day: 'No date', time: 'No time', place: 'No place' },
    searching: 'Finding {{query}}…',
    notFound: 'Couldn’t find {{query}}',
    searchFailed: 'Can’t search for {{query}} now',
    choosePlace: 'Choose the place',
    unsupportedRepeat: 'Can’t repeat that way',
  },
  ko: {
    label: '한 줄로 입력',
    placeholder: '내일 저녁 7시 강남역 민지랑 저녁',
    clear: '입력 지우기',
    tooLong: '너무 길어요. 시간과 장소가 나오는 부분만 {{length}}자 이내로 남겨 주세요.',
    guess: '{{value}} · 추측',
    missing: { day: '날짜 없음', time: '시간 없음', place: '장소 없음' },
    searching: '{{query}} 찾는 중…',
    notFound: '{{query}}: 찾지 못했어요',
    searchFailed: '{{query}}: 지금은 검색할 수 없어요',
    choosePlace: '장소 직접 고르기',
    unsupportedRepeat: '지원하지 않는 반복',
  },
});
