import { bilingual } from '../bilingual';

export const places = bilingual({
  en: {
    search: 'Search for a place',
    hint: 'Station, place or address',
    clear: 'Clear search',
    current: 'Use current location',
    locating: 'Finding where you are…',
    locationDenied:
      'Location is off for Seulseul. Search instead, or allow it in your phone’s settings.',
    locationFailed: 'Your position couldn’t be found. Try again, or search instead.',
    openSettings: 'Open settings',
    unnamedPosition: 'Pinned location',
    recent: 'Recent places',
    results: 'Results',
    coverageTitle: 'What you can search',
    coverage:
      'Subway stations, schools and neighbourhoods across Korea. In and around Seoul, also shops, buildings, clinics, apartments and road addresses.',
    nothingTitle: 'Nothing found for “{{query}}”',
    offline: 'Search needs a connection. Recent places and your current location still work.',
    failed: 'Search isn’t answering. Recent places and your current location still work.',
    ownName: 'Save “{{name}}” at a nearby place',
    ownNameHint: 'Can’t find it? Keep your name and borrow a location',
    pickNearby: 'Pick somewhere close to “{{name}}”. It keeps the name you typed.',
  },
  ko: {
    search: '장소 검색',
    hint: '역, 장소, 주소',
    clear: '검색어 지우기',
    current: '현재 위치 사용',
    locating: '현재 위치를 찾고 있어요…',
    locationDenied: '위치 권한이 꺼져 있어요. 검색하거나 휴대폰 설정에서 허용해 주세요.',
    locationFailed: '현재 위치를 찾지 못했어요. 다시 시도하거나 검색해 주세요.',
    openSettings: '설정 열기',
    unnamedPosition: '지정한 위치',
    recent: '최근 장소',
    results: '검색 결과',
    coverageTitle: '이런 곳을 찾을 수 있어요',
    coverage:
      '전국의 지하철역, 학교, 동네를 찾을 수 있어요. 서울과 그 주변은 가게, 건물, 병원, 아파트, 도로명 주소도 나와요.',
    nothingTitle: '“{{query}}” 검색 결과가 없어요',
    offline: '검색하려면 인터넷 연결이 필요해요. 최근 장소와 현재 위치는 쓸 수 있어요.',
    failed: '지금은 검색할 수 없어요. 최근 장소와 현재 위치는 쓸 수 있어요.',
    ownName: '“{{name}}” 직접 추가',
    ownNameHint: '찾는 곳이 없으면 근처 장소의 위치로 저장해요',
    pickNearby: '“{{name}}” 근처의 장소를 골라 주세요. 적은 이름 그대로 저장돼요.',
  },
});
