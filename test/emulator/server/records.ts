import { deleteField } from 'firebase/firestore';

export const PLACE = { name: '강남역', address: '서울 강남구', lat: 37.498, lng: 127.0276 };
export const OTHER_PLACE = { name: '서울역', address: '서울 중구', lat: 37.5547, lng: 126.9707 };
export const WHEN = {
  day: '2027-03-10',
  startMinute: 900,
  durationMinutes: 60,
  zone: 'Asia/Seoul',
};
export const DAILY = { rule: 'daily', weekdays: [], until: null, skipHolidays: false };
export const EVENT = { title: '저녁', place: PLACE, when: WHEN, repeat: null };
export const SERIES = { ...EVENT, repeat: DAILY };
export const ON_THE_WAY = {
  status: 'moving',
  statusAt: 1000,
  day: WHEN.day,
  start: 5000,
  eta: 4000,
};

export const DELETION = {
  deleted: true,
  event: deleteField(),
  exceptions: deleteField(),
  skipped: deleteField(),
  splitFrom: deleteField(),
};
