import { bilingual } from '../bilingual';

export const calendar = bilingual({
  en: {
    thisMonth: 'Back to this month',
    upNext: 'Up next',
    addOne: 'Add one, and we’ll work out the rest',
    holidays: 'Public holidays',
    provisional: 'Provisional: the government has not announced this year’s holidays yet.',
  },
  ko: {
    thisMonth: '이번 달로 돌아가기',
    upNext: '다음 약속',
    addOne: '약속을 추가하면 나머지는 알아서 계산해요',
    holidays: '공휴일',
    provisional: '잠정 날짜예요. 이 해의 공휴일은 아직 정부가 발표하지 않았어요.',
  },
});
