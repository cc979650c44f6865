import { bilingual } from '../bilingual';

export const pace = bilingual({
  en: {
    title: 'Your real pace',
    proposal: '{{level}} usually takes you {{minutes}} min',
    proposalText: 'Your plans allow {{minutes}} min. Use your real pace from now on?',
    keep: 'Keep {{minutes}} min',
    use: 'Use {{minutes}} min',
    chart: 'Minutes to get ready',
    planned: 'Planned',
    actual: 'Actual',
    bar: '{{date}}: planned {{planned}} min, took {{actual}} min',
    onTime: 'On time',
    onTimeText: '{{onTime}} of {{arrivals}} arrivals in the last two months',
    emptyTitle: 'Nothing timed yet',
    emptyText:
      'Tap “Started preparing” and “Leaving now” a few times, and we’ll learn how long you really take.',
    privacy: 'Worked out on this phone only. Forgotten taps don’t count.',
  },
  ko: {
    title: '내 실제 준비 시간',
    proposal: '“{{level}}” 준비에 보통 {{minutes}}분 걸려요',
    proposalText: '지금은 {{minutes}}분으로 계산하고 있어요. 실제 속도에 맞출까요?',
    keep: '{{minutes}}분 유지',
    use: '{{minutes}}분으로 변경',
    chart: '준비에 걸린 시간(분)',
    planned: '계획',
    actual: '실제',
    bar: '{{date}}: 계획 {{planned}}분, 실제 {{actual}}분',
    onTime: '제시간 도착',
    onTimeText: '최근 두 달 동안 {{arrivals}}번 중 {{onTime}}번',
    emptyTitle: '아직 기록이 없어요',
    emptyText:
      '“준비 시작했어요”와 “지금 출발해요”를 몇 번 누르면 실제로 얼마나 걸리는지 알려 드려요.',
    privacy: '이 휴대폰에서만 계산해요. 깜빡하고 늦게 누른 기록은 빼요.',
  },
});
