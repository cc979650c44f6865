import { bilingual } from '../src/i18n/bilingual';
import { common } from '../src/i18n/strings/common';

/** What the system itself shows about the app, in the phone's language. */
export const SYSTEM_TEXTS = bilingual({
  en: {
    name: common.en.appName,
    widgetName: 'Next appointment',
    widgetDescription: 'See what’s next and when to start getting ready.',
    location: 'Lets you pick where you are as your home or as an appointment’s place.',
    backgroundLocation:
      'Marks you as on the way when you leave and as arrived when you get there, even with the app closed. Friends never see where you are.',
    calendar:
      'Reads the calendars you choose, to work out when to get ready and leave. It never changes them.',
  },
  ko: {
    name: common.ko.appName,
    widgetName: '다음 약속',
    widgetDescription: '다음 약속과 준비를 시작할 시간을 보여 줘요.',
    location: '지금 있는 곳을 집이나 약속 장소로 고를 때 사용해요.',
    backgroundLocation:
      '앱이 닫혀 있어도 출발하면 ‘가는 중’, 도착하면 ‘도착’으로 바꿔 줘요. 친구에게 위치는 보이지 않아요.',
    calendar: '고른 캘린더의 일정을 읽어 준비하고 출발할 시간을 계산해요. 일정을 바꾸지는 않아요.',
  },
});

export type SystemTexts = typeof SYSTEM_TEXTS.en;
