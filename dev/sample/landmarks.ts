import type { Entry } from '../../tools/places/entry';

/** Names (the first is shown) | English name | `samplePoint` | district and road address. */
export const SAMPLE_LANDMARKS: Partial<Record<Entry['kind'], string>> = {
  landmark: `
    경복궁 | Gyeongbokgung Palace | 5786 9770 | 종로구 사직로 161
    창덕궁 | Changdeokgung Palace | 5794 9910 | 종로구 율곡로 99
    덕수궁 | Deoksugung Palace | 5658 9751 | 중구 세종대로 99
    광화문광장 | Gwanghwamun Square | 5725 9769 | 종로구 세종대로 172
    세종문화회관 | Sejong Center | 5725 9756 | 종로구 세종대로 175
    북촌한옥마을 | Bukchon Hanok Village | 5815 9850 | 종로구 계동길 37
    국립현대미술관 | MMCA Seoul | 5786 9801 | 종로구 삼청로 30
    마로니에공원 | Marronnier Park | 5803 10028 | 종로구 대학로 104
    서울시청 | Seoul City Hall | 5663 9779 | 중구 세종대로 110
    명동성당 | Myeongdong Cathedral | 5632 9873 | 중구 명동길 74
    숭례문, 남대문 | Sungnyemun Gate | 5600 9753 | 중구 세종대로 40
    동대문디자인플라자, DDP | Dongdaemun Design Plaza | 5668 10095 | 중구 을지로 281
    N서울타워, 남산타워, Namsan Tower | N Seoul Tower | 5512 9882 | 용산구 남산공원길 105
    국립중앙박물관 | National Museum of Korea | 5239 9804 | 용산구 서빙고로 137
    전쟁기념관 | War Memorial of Korea | 5366 9771 | 용산구 이태원로 29
    리움미술관 | Leeum Museum of Art | 5384 9991 | 용산구 이태원로55길 60-16
    블루스퀘어 | Blue Square | 5408 10025 | 용산구 이태원로 294
    코엑스 | COEX | 5118 10592 | 강남구 영동대로 513
    강남파이낸스센터 | Gangnam Finance Center | 5000 10365 | 강남구 테헤란로 152
    봉은사 | Bongeunsa Temple | 5150 10574 | 강남구 봉은사로 531
    도산공원 | Dosan Park | 5244 10353 | 강남구 도산대로45길 20
    예술의전당 | Seoul Arts Center | 4790 10118 | 서초구 남부순환로 2406
    국립중앙도서관 | National Library of Korea | 4976 10028 | 서초구 반포대로 201
    반포한강공원 | Banpo Hangang Park | 5104 9960 | 서초구 신반포로11길 40
    서울고속버스터미널 | Seoul Express Bus Terminal | 5060 10070 | 서초구 신반포로 194
    롯데월드 | Lotte World | 5111 10982 | 송파구 올림픽로 240
    롯데월드타워 | Lotte World Tower | 5126 11026 | 송파구 올림픽로 300
    석촌호수 | Seokchon Lake | 5095 11035 | 송파구
    올림픽공원 | Olympic Park | 5205 11215 | 송파구 올림픽로 424
    잠실야구장 | Jamsil Baseball Stadium | 5122 10719 | 송파구 올림픽로 25
    서울숲 | Seoul Forest | 5444 10374 | 성동구 뚝섬로 273
    어린이대공원 | Children's Grand Park | 5494 10810 | 광진구 능동로 216
    뚝섬한강공원 | Ttukseom Hangang Park | 5293 10700 | 광진구
    동서울터미널 | Dong Seoul Bus Terminal | 5345 10941 | 광진구 강변역로 50
    여의도한강공원 | Yeouido Hangang Park | 5280 9340 | 영등포구 여의동로 330
    국회의사당 | National Assembly | 5318 9141 | 영등포구 의사당대로 1
    63빌딩 | 63 Building | 5198 9402 | 영등포구
    서울월드컵경기장 | Seoul World Cup Stadium | 5683 8973 | 마포구 월드컵로 240
    경의선숲길, 연트럴파크 | Gyeongui Line Forest Park | 5600 9245 | 마포구
    고척스카이돔, 고척돔 | Gocheok Sky Dome | 4982 8671 | 구로구 경인로 430
    보라매공원 | Boramae Park | 4930 9196 | 동작구 여의대방로20길 33
    서울식물원 | Seoul Botanic Park | 5694 8350 | 강서구 마곡동로 161
    김포국제공항, 김포공항 | Gimpo Airport | 5587 8028 | 강서구 하늘길 112`,
  school: `
    서울대학교 | Seoul National University | 4630 9515 | 관악구 관악로 1
    연세대학교, 연대 | Yonsei University | 5640 9380 | 서대문구 연세로 50
    고려대학교, 고대 | Korea University | 5890 10325 | 성북구 안암로 145
    홍익대학교, 홍대 | Hongik University | 5513 9250 | 마포구 와우산로 94
    이화여자대학교, 이대 | Ewha Womans University | 5618 9468 | 서대문구 이화여대길 52
    서강대학교 | Sogang University | 5510 9410 | 마포구 백범로 35
    한양대학교 | Hanyang University | 5572 10453 | 성동구 왕십리로 222
    성균관대학교, 성대 | Sungkyunkwan University | 5880 9936 | 종로구 성균관로 25-2
    중앙대학교, 중대 | Chung-Ang University | 5050 9571 | 동작구 흑석로 84
    경희대학교 | Kyung Hee University | 5962 10525 | 동대문구 경희대로 26
    건국대학교, 건대 | Konkuk University | 5419 10765 | 광진구 능동로 120
    숭실대학교 | Soongsil University | 4963 9572 | 동작구 상도로 369
    숙명여자대학교, 숙대 | Sookmyung Women's University | 5460 9647 | 용산구 청파로47길 100
    경기고등학교 | Kyunggi High School | 5175 10560 | 강남구 영동대로 643`,
  clinic: `
    서울대학교병원 | Seoul National University Hospital | 5797 9990 | 종로구 대학로 101
    세브란스병원 | Severance Hospital | 5623 9408 | 서대문구 연세로 50-1
    서울아산병원 | Asan Medical Center | 5266 11082 | 송파구 올림픽로43길 88
    삼성서울병원 | Samsung Medical Center | 4882 10855 | 강남구 일원로 81
    서울성모병원 | Seoul St. Mary's Hospital | 5017 10048 | 서초구 반포대로 222
    보라매병원 | Boramae Medical Center | 4932 9243 | 동작구 보라매로5길 20`,
  shop: `
    더현대 서울 | The Hyundai Seoul | 5259 9284 | 영등포구 여의대로 108
    IFC몰 | IFC Mall | 5251 9255 | 영등포구 국제금융로 10
    타임스퀘어 | Times Square | 5171 9034 | 영등포구 영중로 15
    아이파크몰 | I'Park Mall | 5293 9645 | 용산구 한강대로23길 55
    롯데백화점 본점 | Lotte Department Store Main | 5647 9817 | 중구 남대문로 81
    신세계백화점 강남점 | Shinsegae Gangnam | 5046 10035 | 서초구 신반포로 176
    교보문고 광화문점 | Kyobo Book Centre Gwanghwamun | 5709 9779 | 종로구 종로 1
    교보문고 강남점 | Kyobo Book Centre Gangnam | 5038 10241 | 서초구 강남대로 465
    광장시장 | Gwangjang Market | 5701 9996 | 종로구 창경궁로 88
    남대문시장 | Namdaemun Market | 5592 9776 | 중구 남대문시장4길 21
    망원시장 | Mangwon Market | 5560 9062 | 마포구 포은로8길 14
    노량진수산시장 | Noryangjin Fish Market | 5149 9378 | 동작구 노들로 674`,
  food: `
    스타벅스 강남역점, Starbucks | Starbucks Gangnam Station | 4977 10285 | 강남구
    스타벅스 역삼역점, Starbucks | Starbucks Yeoksam Station | 5011 10372 | 강남구
    스타벅스 홍대입구역점, Starbucks | Starbucks Hongik University | 5564 9232 | 마포구
    스타벅스 광화문점, Starbucks | Starbucks Gwanghwamun | 5712 9762 | 종로구
    스타벅스 신림역점, Starbucks | Starbucks Sillim Station | 4837 9301 | 관악구
    스타벅스 여의도점, Starbucks | Starbucks Yeouido | 5226 9238 | 영등포구
    블루보틀 성수 | Blue Bottle Seongsu | 5480 10456 | 성동구 아차산로 7
    명동교자 | Myeongdong Kyoja | 5625 9856 | 중구 명동10길 29
    토속촌 삼계탕 | Tosokchon Samgyetang | 5778 9715 | 종로구 자하문로5길 5`,
  apartment: `
    은마아파트 | Eunma Apartments | 4975 10653 | 강남구 삼성로 212
    타워팰리스 | Tower Palace | 4882 10542 | 강남구 언주로30길 56
    반포자이 | Banpo Xi | 5072 10135 | 서초구 신반포로 270
    헬리오시티 | Helio City | 4976 11072 | 송파구 송파대로 345`,
  area: `
    인사동 | Insa-dong | 5740 9856 | 종로구
    익선동 | Ikseon-dong | 5742 9898 | 종로구
    삼청동 | Samcheong-dong | 5845 9818 | 종로구
    대학로 | Daehangno | 5815 10025 | 종로구
    연남동 | Yeonnam-dong | 5625 9225 | 마포구
    성수동 | Seongsu-dong | 5425 10545 | 성동구
    한남동 | Hannam-dong | 5360 10040 | 용산구
    가로수길 | Garosu-gil | 5208 10229 | 강남구
    역삼동 | Yeoksam-dong | 4990 10390 | 강남구
    신림동 | Sillim-dong | 4870 9275 | 관악구
    샤로수길 | Sharosu-gil | 4790 9545 | 관악구`,
};
