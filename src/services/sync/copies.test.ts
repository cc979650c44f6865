import { expect, test } from 'vitest';
import { absorb } from './copies';

const mine = { mark: 'title', field: 'title', value: 'Mine' };
const showing = (title, version) => ({ path: 'a/b', version, data: { title } });

test('a change that another phone got ahead of is watched for until it lands', () => {
  const sent = { version: 1, data: { title: 'Old' }, sending: [mine] };
  const overtaken = absorb(sent, showing('Theirs', 2), false);
  expect(overtaken).toMatchObject({ over: [mine], copy: { sending: [mine] } });
  expect(absorb(overtaken.copy, showing('Mine', 3), false).copy.sending).toEqual([]);
});
