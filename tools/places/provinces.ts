import type { Entry } from './entry';
import { romanizeAddressPart } from './romanize';

/** The short name that addresses use, the English name, and the long names past and present. */
const PROVINCES = [
  ['서울', 'Seoul', '서울특별시 서울시'],
  ['부산', 'Busan', '부산광역시 부산시'],
  ['대구', 'Daegu', '대구광역시 대구시'],
  ['인천', 'Incheon', '인천광역시 인천시'],
  ['광주', 'Gwangju', '광주광역시'],
  ['대전', 'Daejeon', '대전광역시 대전시'],
  ['울산', 'Ulsan', '울산광역시 울산시'],
  ['세종', 'Sejong', '세종특별자치시 세종시'],
  ['경기', 'Gyeonggi-do', '경기도'],
  ['강원', 'Gangwon-do', '강원특별자치도 강원도'],
  ['충북', 'Chungcheongbuk-do', '충청북도'],
  ['충남', 'Chungcheongnam-do', '충청남도'],
  ['전북', 'Jeollabuk-do', '전북특별자치도 전라북도'],
  ['전남', 'Jeollanam-do', '전라남도'],
  ['경북', 'Gyeongsangbuk-do', '경상북도'],
  ['경남', 'Gyeongsangnam-do', '경상남도'],
  ['제주', 'Jeju-do', '제주특별자치도 제주도'],
  ['전남광주', 'Jeonnam-Gwangju', '전남광주통합특별시 광주 광주광역시 전라남도 Jeollanam-do'],
].map(([name, nameEn, longNames]) => ({ name, nameEn, aliases: longNames.split(' ') }));

export function provinceNames(published: string): Pick<Entry, 'name' | 'nameEn' | 'aliases'> {
  const known = PROVINCES.find(({ aliases }) => aliases.includes(published));
  return known ?? { name: published, nameEn: romanizeAddressPart(published) };
}
