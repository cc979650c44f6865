/** What people call chains and landmarks, and the word that their names hold. */
const SHORTHAND = new Map(
  Object.entries({
    스벅: '스타벅스',
    맥날: '맥도날드',
    올영: '올리브영',
    배라: '배스킨라빈스',
    베라: '배스킨라빈스',
    파바: '파리바게뜨',
    메가커피: '메가mgc커피',
    롯백: '롯데백화점',
    현백: '현대백화점',
    고대: '고려대',
    연대: '연세대',
    성대: '성균관대',
    중대: '중앙대',
    건입: '건대입구',
    홍입: '홍대입구',
    종3: '종로3가',
    예당: '예술의전당',
    올공: '올림픽공원',
    롯데타워: '롯데월드타워',
    국중박: '국립중앙박물관',
    동사무소: '주민센터',
  }),
);

/** "In front of", "near", a floor or a room. */
const ASIDE = /^(앞(에서)?|근처|부근|주변|인근|near|(지하|b)?\d+[층호f])$/;

/** No source has lot numbers, so `역삼동 737-1` can only lead to 역삼동. */
const LOT_NUMBER = /(?<=[가-힣][동리]|\d[동가]) ?(산 ?)?\d+( \d+)?( ?번지)?(?= |$)/g;

/** The words as a name would have them: shorthand spelled out, and asides left out. */
export const spelledOut = (words: string[]): string[] =>
  words
    .join(' ')
    .replace(LOT_NUMBER, '')
    .split(/(?<=\S\S)에서(?: |$)| /)
    .filter((word) => word && !ASIDE.test(word))
    .map((word) => SHORTHAND.get(word) ?? word);
