import { expect, test } from 'vitest';
import { finish } from '../importing/job';
import { unfoldedText } from './unfold';

test.each(['\r\n ', '\n\t', '\r ', '\r\n\r\n '])(
  'a long text is whole again after %j between all its bytes',
  (fold) => {
    const text = 'é 수업 🍻'.repeat(3000);
    const folded = [...Buffer.from(text).toString('latin1')].join(fold);
    expect(finish(unfoldedText(Buffer.from(folded, 'latin1')))).toBe(text);
  },
);
