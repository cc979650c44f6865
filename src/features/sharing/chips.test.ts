import { expect, test, vi } from 'vitest';
import { SEOUL } from '@/domain/time';
import { wordsFor } from '@/i18n/words';
import { timelineChip } from './chips';

vi.mock('@/components/Chip', () => ({ STATUS_TONES: {} }));
vi.mock('@/components/Icon', () => ({ STATUS_ICONS: {} }));

const ETA = Date.parse('2027-03-09T14:45+09:00');
const STALE = { label: 'Last seen 14:10' };

test.each([
  ['idle', null, STALE, 'Jun'],
  ['idle', ETA, undefined, 'Jun · Expected 14:45'],
  ['idle', ETA, STALE, 'Jun · Expected 14:45 · Last seen 14:10'],
  ['moving', ETA, undefined, 'Jun · On the way · 14:45'],
  ['moving', ETA, STALE, 'Jun · On the way · Last seen 14:10'],
] as const)('the timeline’s chip for a friend who is %s (%#)', (status, eta, stale, label) => {
  const jun = { id: 'jun', name: 'Jun', isOwner: false, status, eta };
  expect(timelineChip(jun, stale, wordsFor('en', SEOUL)).label).toBe(label);
});
