import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRIEND_CODE_ALPHABET } from '@/api/schemas/social';
import { wordsFor } from '@/i18n/words';
import { formatFriendCode, friendCodeIn, friendLink } from './links';

const codes = fc.string({
  unit: fc.constantFrom(...FRIEND_CODE_ALPHABET),
  minLength: 8,
  maxLength: 8,
});
const fullWidth = (text: string) =>
  text.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

test('a code is found however it is typed or pasted', () => {
  fc.assert(
    fc.property(codes, fc.constantFrom('ko', 'en'), (code, language) => {
      const [shown, link] = [formatFriendCode(code), friendLink(code)];
      const message = wordsFor(language, 'UTC').t('friends.code.message', { code: shown, link });
      const spaced = ` ${[...code].join(' ')}\n`;
      for (const text of [shown.toLowerCase(), spaced, fullWidth(shown), link, message]) {
        expect(friendCodeIn(text)).toBe(code);
      }
    }),
    { seed: 1 },
  );
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD-0123', 'seulseul://friend/', '친구코드여덟글자'])(
  '%j is no code, so it costs no guess',
  (text) => expect(friendCodeIn(text)).toBeUndefined(),
);
