/** Each provider sets its button's colours. Naver's white style is the one with enough contrast. */
export const BRANDS = {
  kakao: { ground: '#FEE500', ink: '#191919', mark: '#000000' },
  naver: { ground: '#FFFFFF', ink: '#191919', mark: '#03C75A' },
  apple: { ground: '#000000', ink: '#FFFFFF', mark: '#FFFFFF' },
  appleOnDark: { ground: '#FFFFFF', ink: '#000000', mark: '#000000' },
};
